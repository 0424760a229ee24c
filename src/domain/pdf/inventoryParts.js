import { linePhotos } from '../documents/photos.js';
import { inventorySummary } from '../documents/wording.js';
import {
  damageParts,
  inGroupsOf,
  listOrNone,
  photoParts,
} from './commonParts.js';
import { body, gap, quiet, small, strong, total, WIDTH } from './styles.js';

const PHOTOS_ACROSS = 3;

const listedPhotos = ({ lines }) =>
  lines
    .filter(line => line.photos || line.damages)
    .flatMap(linePhotos)
    .map((photo, at) => ({ ...photo, number: at + 1 }));

export const inventoryLines = async (flow, { snapshot }) => {
  const { inventory } = snapshot;
  const numbers = new Map(
    listedPhotos(inventory).map(({ id, number }) => [id, number]),
  );
  const seePhotos = photos =>
    photos &&
    quiet(
      `${photos.length > 1 ? 'Photos' : 'Photo'} ${photos.map(({ id }) => numbers.get(id)).join(', ')}`,
    );
  const remarksOn = new Map();
  for (const { itemId, by, text } of snapshot.remarks) {
    const earlier = remarksOn.get(itemId) ?? [];
    remarksOn.set(itemId, [...earlier, strong(`Remark by ${by}:`), body(text)]);
  }

  const article = line => [
    body(line.part ? `${line.name} (part ${line.part})` : line.name),
    line.highValue && strong('HV, high value'),
    line.contents && quiet(`Contents: ${line.contents}`),
    line.carton && !line.contents && quiet('Contents not listed'),
    quiet(line.makeModel),
    line.serial && quiet(`Serial ${line.serial}`),
    quiet(line.notes),
    line.formerTags && quiet(`Formerly tagged ${line.formerTags}`),
    seePhotos(line.photos),
  ];
  const condition = line => [
    ...(line.damages?.flatMap(damage => [
      ...damageParts(damage),
      seePhotos(damage.photos),
    ]) ?? []),
    ...(remarksOn.get(line.id) ?? []),
  ];

  flow.paragraphs([gap(12), total(inventorySummary(inventory))]);
  flow.skip(-8);
  await flow.table({
    title: 'Articles',
    columns: [
      ['Tag', 52],
      ['Room', 80],
      ['Article', 174],
      ['Qty', 24],
      ['Packed', 36],
      ['Condition at origin', 174],
    ],
    rows: inventory.lines,
    cellsOf: line =>
      line.voided
        ? [[strong(line.tag)], [strong('VOID')], [quiet(line.voided)]]
        : [
            [strong(line.tag)],
            [body(line.room)],
            article(line),
            [body(String(line.quantity ?? 1))],
            [body(line.ownerPacked ? 'PBO' : 'CP')],
            condition(line),
          ],
  });

  await listOrNone(
    flow,
    {
      title: 'High-value articles',
      columns: [
        ['Tag', 52],
        ['Article', 160],
        ['Description', 218],
        ['Serial', 110],
      ],
      rows: inventory.lines.filter(line => line.highValue),
      cellsOf: line => [
        [strong(line.tag)],
        [body(line.name)],
        [body(line.makeModel), body(line.contents), body(line.notes)],
        [body(line.serial)],
      ],
    },
    'None declared.',
  );

  await flow.table({
    title: 'Tag rolls',
    columns: [
      ['Roll', 170],
      ['First', 56],
      ['Last', 56],
      ['Used', 44],
      ['Void', 44],
      ['Not accounted for', 170],
    ],
    rows: inventory.rolls,
    cellsOf: roll =>
      [
        roll.name,
        roll.first,
        roll.last,
        String(roll.used),
        String(roll.voided),
        roll.unaccounted || 'None',
      ].map(text => [body(text)]),
  });
};

export const inventoryPhotos = (flow, paper) =>
  flow.table({
    title: 'Photos',
    columns: Array(PHOTOS_ACROSS).fill(['', WIDTH / PHOTOS_ACROSS]),
    rows: inGroupsOf(PHOTOS_ACROSS, listedPhotos(paper.snapshot.inventory)),
    padding: 4,
    isRagged: true,
    cellsOf: photos =>
      photos.map(photo => {
        const [picture, space, taken] = photoParts(paper, photo);
        return [
          picture,
          space,
          strong(`Photo ${photo.number} · ${photo.tag} ${photo.name}`),
          small(photo.caption),
          taken,
        ];
      }),
  });
