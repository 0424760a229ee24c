import { groupBy } from '../../collections.js';
import { totalProGear } from '../../inventory/proGear.js';
import { describeCoverage } from '../coverage.js';
import { lineFields, printFields } from '../lineFields.js';
import {
  asDamage,
  asItemName,
  asReason,
  asTime,
  ifAny,
  joined,
  phrase,
} from '../phrase.js';
import { describeHighValue } from './highValue.js';
import { identifyLine } from './lineNames.js';
import {
  body,
  column,
  describeDamageLines,
  describePhoto,
  gap,
  prose,
  quiet,
  small,
  strong,
  total,
} from './paragraphs.js';

const PHOTO_HEIGHT = 126;

const fieldsByColumn = groupBy(lineFields, field => field.column);
const ONE = [body('1')];

const printColumn = (name, line) => printFields(fieldsByColumn.get(name), line);

// Each photo of the lines, numbered in the order in which they are mentioned.
const listPhotos = lines =>
  lines
    .filter(line => line.photos || line.damages)
    .flatMap(line => [
      ...(line.photos ?? []).map(photo => ({ photo, line })),
      ...(line.damages ?? []).flatMap(damage =>
        (damage.photos ?? []).map(photo => ({ photo, line, damage })),
      ),
    ])
    .map((entry, at) => ({ ...entry, number: at + 1 }));

const describeProGear = ({ owner, count, pounds, unweighedCount }) =>
  prose(
    joined(' ', [
      phrase('proGearTotal', {
        meaning: phrase(`proGear.${owner}`),
        count,
        pounds: String(pounds),
      }),
      ifAny('unweighedCount', unweighedCount),
    ]),
  );

const describeSummary = ({ lines, coverage, replaces = [] }) => {
  const items = lines.filter(line => !line.voided);
  const countWith = name => items.filter(line => line[name]).length;
  return {
    id: 'inventorySummary',
    type: 'paragraphs',
    part: 'summary',
    paragraphs: [
      gap(12),
      total(
        joined(' · ', [
          phrase('itemCount', { count: items.length }),
          phrase('damagedCount', { count: countWith('damages') }),
          phrase('highValueCount', { count: countWith('highValue') }),
        ]),
      ),
      ...totalProGear(items).map(describeProGear),
      ...(coverage ? describeCoverage(coverage) : []),
      ...replaces.map(({ documentId, signedAt }) =>
        prose(phrase('replaces', { id: documentId, time: asTime(signedAt) })),
      ),
    ],
  };
};

const describeLines = ({ snapshot }, photos) => {
  const numbers = new Map(
    photos.map(({ photo, number }) => [photo.id, number]),
  );
  const mention = mentioned =>
    mentioned && {
      ...quiet(
        phrase('photoNumbers', {
          count: mentioned.length,
          numbers: mentioned.map(({ id }) => numbers.get(id)),
        }),
      ),
      photos: mentioned,
    };
  const remarks = groupBy(snapshot.remarks, remark => remark.itemId);
  const describeLineName = line => {
    const paragraphs = printColumn('article', line);
    paragraphs.push(mention(line.photos));
    return paragraphs;
  };
  const describeCondition = line => {
    const paragraphs = [];
    line.damages?.forEach(damage =>
      paragraphs.push(...describeDamageLines(damage), mention(damage.photos)),
    );
    remarks
      .get(line.id)
      ?.forEach(({ by, text }) =>
        paragraphs.push(
          { ...strong(phrase('remarkBy', { author: by })), isRemark: true },
          { ...body(text), isRemark: true },
        ),
      );
    return paragraphs;
  };

  return {
    id: 'lines',
    type: 'table',
    part: 'lines',
    title: phrase('articles'),
    columns: [
      column('field.tag', 52, 'detail'),
      column('field.room', 80, 'detail'),
      column('field.name', 170, 'detail'),
      column('quantityColumn', 28, 'labelledDetail'),
      column('packedColumn', 38, 'detail'),
      column('originCondition', 172, 'finding'),
    ],
    rows: snapshot.inventory.lines,
    identify: identifyLine,
    listCells: line =>
      line.voided
        ? [
            [strong(line.tag)],
            [strong(phrase('voidMark'))],
            [
              quiet(
                typeof line.voided === 'string'
                  ? asReason(line.voided)
                  : line.voided,
              ),
            ],
          ]
        : [
            printColumn('tag', line),
            printColumn('room', line),
            describeLineName(line),
            line.quantity ? printColumn('quantity', line) : ONE,
            printColumn('packedBy', line),
            describeCondition(line),
          ],
    listNotes: line =>
      line.damages?.map(damage => ({
        text: asDamage(damage),
        photos: damage.photos,
      })),
  };
};

const describeRolls = ({ rolls }) => ({
  id: 'rolls',
  type: 'table',
  part: 'lines',
  title: phrase('tagRolls'),
  columns: [
    column('roll', 170, 'detail'),
    column('firstTag', 56, 'labelledDetail'),
    column('lastTag', 56, 'labelledDetail'),
    column('usedTags', 44, 'labelledDetail'),
    column('voidTags', 44, 'labelledDetail'),
    column('unaccountedTags', 170),
  ],
  rows: rolls,
  identify: ({ name }) => ({ name, isFixed: true }),
  listCells: roll =>
    [
      roll.name,
      roll.first,
      roll.last,
      String(roll.used),
      String(roll.voided),
      roll.unaccounted || phrase('none'),
    ].map(text => [body(text)]),
});

const describeGallery = (paper, photos) => ({
  id: 'photos',
  type: 'gallery',
  part: 'photos',
  hasPhotos: true,
  title: phrase('photos'),
  rows: photos,
  identify: ({ line }) => identifyLine(line),
  listCells: ({ photo, line, damage, number }) => {
    const [picture, space, ...below] = describePhoto(
      paper,
      photo,
      PHOTO_HEIGHT,
    );
    const { tag } = line;
    const name = asItemName(line.name);
    return [
      [
        picture,
        space,
        strong(phrase('photoTitle', { number, tag, name })),
        small(joined(': ', [phrase('atOrigin'), damage && asDamage(damage)])),
        ...below,
      ],
    ];
  },
});

// The photos come apart, as they print after the signatures.
export const describeInventory = paper => {
  const { snapshot } = paper;
  const photos = listPhotos(snapshot.inventory.lines);
  return {
    sections: [
      describeSummary(snapshot.inventory),
      describeLines(paper, photos),
      ...describeHighValue(snapshot),
      describeRolls(snapshot.inventory),
    ],
    gallery: describeGallery(paper, photos),
  };
};
