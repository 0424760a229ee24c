import { groupBy } from '../../collections.js';
import {
  body,
  column,
  gap,
  labelledBox,
  prose,
  quiet,
  small,
  strong,
  total,
} from '../content/paragraphs.js';
import { asItemName, ifAny, joined, phrase } from '../phrase.js';
import { checkMethods } from './schema.js';
import { countExtras, describeExtras, identifyItem } from './sharedContent.js';

// What a document says of a hand-off. content/index.js explains the sections.

const nameMethod = method => method && phrase(`method.${method}`);

export const describeParties = ({ snapshot }) => [
  {
    id: 'parties',
    type: 'boxes',
    part: 'terms',
    boxes: snapshot.signers.map(
      ({ side, name, company, role, label: party }) =>
        snapshot.version === 1
          ? labelledBox(
              270,
              party,
              name,
              quiet(company || phrase(`role.${role}`)),
            )
          : labelledBox(
              270,
              phrase(`side.${side}`),
              name,
              quiet(
                company || phrase(role === 'crew' ? 'carrier' : 'customer'),
              ),
            ),
    ),
  },
];

// "300 scanned, 19 tapped, 1 marked in bulk"
export const summariseMethods = sheets => {
  const totals = groupBy(
    sheets.flatMap(sheet => sheet.cells),
    cell => cell.method,
  );
  return joined(
    ', ',
    checkMethods.map(
      method =>
        totals.has(method) &&
        phrase('methodCount', {
          count: totals.get(method).length,
          method: nameMethod(method),
        }),
    ),
  );
};

// Each mark is a word as well as a look, so it survives a fax.
const describeMark = cell => {
  const { mark, method, shortBy, handed, quantity } = cell;
  if (mark === 'missing') {
    return { look: 'reversed', words: [phrase('cell.missing')] };
  }
  const isHere = mark === 'present' || mark === 'damaged';
  const part =
    handed + (shortBy ?? 0) < quantity &&
    phrase('cell.part', { count: handed, quantity });
  if (mark === 'damaged' || (isHere && shortBy)) {
    return {
      look: 'shaded',
      words: [
        mark === 'damaged' && phrase('cell.damaged'),
        ifAny('cell.short', shortBy),
        part,
      ],
    };
  }
  return isHere
    ? { look: 'ticked', words: [part || phrase(`cell.${method}`)] }
    : { look: 'quiet', words: [phrase(`cell.${mark}`)] };
};

// A grid's one cell is the tag and then the words of its mark.
const describeSheet = ({ roll, cells }, at) => ({
  id: `sheet/${at}`,
  type: 'grid',
  part: 'checkOff',
  title: phrase('checkOffSheet', { roll }),
  rows: cells,
  identify: ({ itemId, tag, mark }) => ({
    itemId,
    tag,
    name: mark === 'void' ? phrase('tagNotUsed') : undefined,
    isVoid: mark === 'void',
    isAbsent: mark === 'missing',
  }),
  chooseLook: cell => describeMark(cell).look,
  listCells: cell => {
    const { look, words } = describeMark(cell);
    const meaning = look === 'ticked' ? phrase('received') : undefined;
    return [
      [
        strong(cell.tag),
        ...words.map(word => word && { ...small(word), meaning }),
      ],
    ];
  },
});

const describeWhereabouts = (rows = []) => ({
  id: 'whereabouts',
  type: 'table',
  part: 'report',
  title: phrase('whereabouts'),
  columns: [
    column('where', 200, 'detail'),
    column('whereCount', 50, 'labelledDetail'),
    column('whereTags', 290, 'labelledDetail'),
  ],
  rows,
  identify: ({ where }) => ({ name: where, isFixed: true }),
  listCells: ({ where, count, tags }) => [
    [strong(where)],
    [body(String(count))],
    [body(tags)],
  ],
});

const describeHandedOver = (rows = []) => ({
  id: 'handedOver',
  type: 'table',
  part: 'report',
  title: phrase('handedOver'),
  columns: [
    column('field.tag', 52, 'detail'),
    column('field.name', 298, 'detail'),
    column('handedCount', 70, 'labelledDetail'),
    column('handedFrom', 120, 'labelledDetail'),
  ],
  rows,
  identify: identifyItem,
  listCells: ({ tag, name, count, quantity, fromPlace }) => [
    [strong(tag)],
    [body(asItemName(name))],
    [
      body(
        count < quantity
          ? phrase('countOf', { count, quantity })
          : String(count),
      ),
    ],
    [body(fromPlace)],
  ],
});

export const describeCheckOff = ({ snapshot }) => {
  const { counts, reconciliation, sheets, noted, extras, event, followUp } =
    snapshot.handOff;
  const methods = summariseMethods(sheets);
  const methodsByItem = new Map(
    sheets.flatMap(({ cells }) =>
      cells.map(cell => [cell.itemId, cell.method]),
    ),
  );
  const describeNotes = (title, rows) => ({
    id: title,
    type: 'table',
    part: 'report',
    title: phrase(title),
    columns: [
      column('field.tag', 52, 'detail'),
      column('field.name', 160, 'detail'),
      column('noted', 238, 'finding'),
      column('checked', 90, 'labelledDetail'),
    ],
    rows,
    identify: note => ({
      ...identifyItem(note),
      isAbsent: note.kind === 'missing' || note.kind === 'short',
    }),
    listCells: ({ itemId, tag, name, kind, text }) => [
      [strong(tag)],
      [body(asItemName(name))],
      [body(text)],
      // A missing item was not seen, however its mark was made.
      [quiet(kind !== 'missing' && nameMethod(methodsByItem.get(itemId)))],
    ],
    listNotes: ({ text }) => [{ text }],
  });
  const isEarlier = note => note.kind === 'earlier';
  const isRider =
    event === 'transfer' &&
    !followUp &&
    snapshot.version > 1 &&
    !snapshot.refusal;

  return [
    isRider && {
      id: 'rider',
      type: 'paragraphs',
      part: 'terms',
      paragraphs: [gap(4), quiet(phrase('rider'))],
    },
    {
      id: 'handOffSummary',
      type: 'paragraphs',
      part: 'summary',
      paragraphs: [
        gap(12),
        total(reconciliation),
        prose(
          joined(' · ', [
            ifAny('receivedDamagedCount', counts.damaged),
            counts.listed > 0 && ifAny('foundCount', counts.found),
            ...countExtras(extras),
          ]),
        ),
        prose(methods && phrase('howChecked', { methods })),
      ],
    },
    {
      ...describeNotes(
        'notedHere',
        noted.filter(note => !isEarlier(note)),
      ),
      none: phrase(noted.some(isEarlier) ? 'nothingNewNoted' : 'nothingNoted'),
    },
    describeNotes('earlierShortages', noted.filter(isEarlier)),
    !snapshot.exceptions && describeExtras('extras', extras),
    describeWhereabouts(snapshot.handOff.whereabouts),
    describeHandedOver(snapshot.handOff.handedOver),
    ...sheets.map(describeSheet),
  ];
};
