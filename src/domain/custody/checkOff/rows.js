import { translateRoomName } from '../../catalog/translate.js';
import { groupBy } from '../../collections.js';
import { itemMatcher } from '../../inventory/itemMatcher.js';
import { t } from '../../language/index.js';
import { groupByRoom } from '../../rooms/listing.js';
import { rollName } from '../../tags/rolls.js';
import { countUnseen } from '../extraEdits.js';
import { checkOffGrid } from '../grid.js';
import { isOutstanding } from '../line.js';
import { comparePlaces, translatePlace } from '../places.js';
import { readTagPrefix } from '../tagRuns.js';
import { findLineState } from './wording.js';

// The rows of each view of a checklist. They name pieces by id and hold no
// marks, so checking a piece leaves them as they are.

const itemRow = item => ({ id: item.id, type: 'piece', itemId: item.id });

const section = (title, rows, type = 'heading') =>
  rows.length === 0
    ? []
    : [{ id: title, type, title, detail: rows.length }, ...rows];

const itemSection = (title, lines, headingType) =>
  section(
    title,
    lines.map(line => itemRow(line.item)),
    headingType,
  );

const extrasSection = extras =>
  section(
    t('Extra pieces'),
    extras.map(extra => ({ id: extra.id, type: 'extra', extra })),
  );

const isUnchosen = line => line.due > 0 && !line.expected;

const listedApart = ({ lines, extras }) => [
  ...extrasSection(extras),
  ...itemSection(
    t('Missing before this hand-off'),
    lines.filter(line => line.due === 0),
  ),
];

const buildCell = ({ no, line, voided }) => ({
  no,
  itemId: line?.item.id,
  voided: Boolean(voided),
});

const rollRows = ({ rollId, roll, cells }, columns, heading) => [
  {
    id: `roll/${rollId}/${heading}`,
    type: 'heading',
    title: [
      heading,
      roll ? rollName(roll) : t('A roll that has not reached this phone'),
    ]
      .filter(Boolean)
      .join(': '),
    detail: `${cells[0].no}–${cells[cells.length - 1].no}`,
  },
  ...Array.from({ length: Math.ceil(cells.length / columns) }, (_, row) => ({
    id: `cells/${rollId}/${heading}/${row}`,
    type: 'cells',
    columns,
    cells: cells.slice(row * columns, (row + 1) * columns).map(buildCell),
  })),
];

export const numberRows = (job, checklist, columns) => {
  const { lines, extras } = checklist;
  const gridRows = (some, heading) =>
    checkOffGrid(job, {
      lines: some,
      isWhole: some.length >= job.contents.count('items'),
    }).flatMap(sheet => rollRows(sheet, columns, heading));
  return [
    ...gridRows(lines.filter(line => !isUnchosen(line))),
    // Where only missing items are listed, the grid has them all.
    ...(lines.some(line => line.due > 0)
      ? listedApart(checklist)
      : extrasSection(extras)),
    ...gridRows(lines.filter(isUnchosen), t('Not chosen')),
  ];
};

// `where` picks the group's items for `markRestPresent`.
const groupRows = (title, where, items) => [
  {
    id: `group/${JSON.stringify(where)}`,
    type: 'group',
    title,
    where,
    total: items.length,
  },
  ...items.map(itemRow),
];

const listExpected = ({ lines }) => lines.filter(line => line.expected);

export const roomRows = checklist => [
  ...groupByRoom(listExpected(checklist).map(line => line.item)).flatMap(
    ({ room, items }) => groupRows(translateRoomName(room), { room }, items),
  ),
  ...listedApart(checklist),
];

// The pull list: what goes, by where the giver keeps it.
export const placeRows = checklist => [
  ...Array.from(groupBy(listExpected(checklist), line => line.fromPlace))
    .sort(([a], [b]) => comparePlaces(a, b))
    .flatMap(([fromPlace, lines]) =>
      groupRows(
        translatePlace(fromPlace) || t('No vault'),
        { fromPlace },
        lines.map(line => line.item),
      ),
    ),
  ...listedApart(checklist),
];

const EXCEPTIONS = ['missing', 'short', 'damaged'];

export const outstandingRows = checklist => {
  const { lines } = checklist;
  return [
    ...itemSection(
      t('Disagreements to settle'),
      lines.filter(line => line.isDisputed),
    ),
    ...itemSection(t('Not checked'), lines.filter(isOutstanding), 'rest'),
    ...itemSection(
      t('Missing, short or damaged'),
      lines.filter(
        line => line.due > 0 && EXCEPTIONS.includes(findLineState(line)),
      ),
    ),
    ...itemSection(
      t('Staying'),
      listExpected(checklist).filter(line =>
        ['staying', 'kept', 'part'].includes(findLineState(line)),
      ),
    ),
    ...listedApart(checklist),
  ];
};

// The lines that an untagged piece could be, those given up for lost first.
export const likelyMatches = (checklist, query) => {
  const matches = itemMatcher(query);
  const lines = checklist.lines.filter(
    line => countUnseen(line) > 0 && matches(line.item),
  );
  return [
    ...lines.filter(line => !isOutstanding(line)),
    ...lines.filter(isOutstanding),
  ];
};

// One `{ prefix, colour }` for each prefix on the checklist, in tag order.
export const rollsToType = (job, items) => {
  const byPrefix = new Map();
  for (const item of items) {
    const prefix = readTagPrefix(item);
    if (!byPrefix.has(prefix)) {
      const colour = job.directory.get('tagRolls', item.tagRollId)?.colour;
      byPrefix.set(prefix, { prefix, colour });
    }
  }
  return Array.from(byPrefix.values());
};
