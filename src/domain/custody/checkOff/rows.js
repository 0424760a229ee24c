import { checkOffGrid, matchCandidates } from '../index.js';
import { isOutstanding } from '../line.js';
import { itemMatcher } from '../../inventory/itemMatcher.js';
import { groupByRoom } from '../../rooms/listing.js';
import { rollName } from '../../tags/rolls.js';
import { stateOf } from './wording.js';

// The rows of each view of a checklist. They name pieces by id and hold no
// marks, so checking a piece leaves them as they are.

const pieceRow = item => ({ id: item.id, type: 'piece', itemId: item.id });

const section = (title, rows, type = 'heading') =>
  rows.length === 0
    ? []
    : [{ id: title, type, title, detail: rows.length }, ...rows];

const pieceSection = (title, lines, headingType) =>
  section(
    title,
    lines.map(line => pieceRow(line.item)),
    headingType,
  );

const extrasSection = extras =>
  section(
    'Extra pieces',
    extras.map(extra => ({ id: extra.id, type: 'extra', extra })),
  );

const listedApart = ({ lines, extras }) => [
  ...extrasSection(extras),
  ...pieceSection(
    'Missing before this hand-off',
    lines.filter(line => !line.expected),
  ),
];

const cellOf = ({ no, line, voided }) => ({
  no,
  itemId: line?.item.id,
  voided: Boolean(voided),
});

const rollRows = ({ rollId, roll, cells }, columns) => [
  {
    id: `roll/${rollId}`,
    type: 'heading',
    title: roll ? rollName(roll) : 'A roll that has not reached this phone',
    detail: `${cells[0].no}–${cells[cells.length - 1].no}`,
  },
  ...Array.from({ length: Math.ceil(cells.length / columns) }, (_, row) => ({
    id: `cells/${rollId}/${row}`,
    type: 'cells',
    columns,
    cells: cells.slice(row * columns, (row + 1) * columns).map(cellOf),
  })),
];

export const numberRows = (job, handOff, checklist, columns) => [
  ...checkOffGrid(job, handOff, checklist).flatMap(sheet =>
    rollRows(sheet, columns),
  ),
  ...listedApart(checklist),
];

export const roomRows = checklist => [
  ...groupByRoom(
    checklist.lines.filter(line => line.expected).map(line => line.item),
  ).flatMap(({ room, items }) => [
    { id: `room/${room}`, type: 'room', room, total: items.length },
    ...items.map(pieceRow),
  ]),
  ...listedApart(checklist),
];

const EXCEPTIONS = ['missing', 'short', 'damaged'];

export const outstandingRows = checklist => [
  ...pieceSection('Not checked', checklist.lines.filter(isOutstanding), 'rest'),
  ...pieceSection(
    'Missing, short or damaged',
    checklist.lines.filter(
      line => line.expected && EXCEPTIONS.includes(stateOf(line)),
    ),
  ),
  ...listedApart(checklist),
];

export const foundLaterRows = ({ lines }) =>
  pieceSection('Tap each piece that turned up', lines);

// The lines that an untagged piece could be, those given up for lost first.
export const likelyMatches = (checklist, query) => {
  const matches = itemMatcher(query);
  const lines = matchCandidates(checklist).filter(line => matches(line.item));
  return [
    ...lines.filter(line => !isOutstanding(line)),
    ...lines.filter(isOutstanding),
  ];
};

// One `{ prefix, colour }` for each prefix on the checklist, in tag order.
export const rollsToType = (job, items) => {
  const byPrefix = new Map();
  for (const { tagLabel, tagNo, tagRollId } of items) {
    const prefix = tagLabel.slice(0, -String(tagNo).length);
    if (!byPrefix.has(prefix)) {
      const colour = job.directory.get('tagRolls', tagRollId)?.colour;
      byPrefix.set(prefix, { prefix, colour });
    }
  }
  return Array.from(byPrefix.values());
};
