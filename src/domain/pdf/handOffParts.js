import {
  extrasSummary,
  methodNames,
  methodSummary,
  roleNames,
} from '../documents/wording.js';
import { field, inGroupsOf, listOrNone } from './commonParts.js';
import {
  body,
  gap,
  greys,
  MARGIN,
  prose,
  quiet,
  strong,
  styles,
  total,
  WIDTH,
} from './styles.js';
import { wrap } from './wrap.js';

const CELL_HEIGHT = 22;

const methodWords = {
  scanned: 'scanned',
  tapped: 'tapped',
  bulk: 'in bulk',
  inventoried: 'inventory',
  matched: 'matched',
};

const otherMarks = {
  void: 'void',
  earlier: 'short earlier',
  unchecked: 'not checked',
};

// Each mark is a word as well as a shade, so it survives a fax.
const lookOf = ({ mark, method, shortBy }) => {
  if (mark === 'missing') {
    return { word: 'MISSING', fill: greys.ink, isReversed: true };
  }
  if (mark === 'damaged' || shortBy) {
    const word = mark === 'damaged' ? 'DAMAGED' : `${shortBy} SHORT`;
    return { word, fill: 0.8 };
  }
  return mark === 'present'
    ? { word: methodWords[method], isTicked: true }
    : { word: otherMarks[mark], fill: greys.shade, isQuiet: true };
};

const drawCell = (page, cell, x, y, width) => {
  const { word, fill, isReversed, isTicked, isQuiet } = lookOf(cell);
  if (fill !== undefined) {
    page.fill(x, y, width, CELL_HEIGHT, fill);
  }
  page.outline(x, y, width, CELL_HEIGHT);
  page.text(
    cell.tag,
    x + 3,
    y + 2,
    isReversed ? styles.reversed : styles.strong,
  );
  if (isTicked) {
    page.tick(x + 3, y + 13.5);
    page.text(word, x + 11, y + 12, styles.small);
  } else {
    const plain = isQuiet ? styles.small : styles.smallStrong;
    page.text(word, x + 3, y + 12, isReversed ? styles.smallReversed : plain);
  }
};

const checkOffSheet = async (flow, pace, { roll, cells }) => {
  const { typesetter } = flow;
  const printed = cells.map(cell => ({
    ...cell,
    tag: wrap(typesetter, cell.tag, styles.strong, Infinity).join(' '),
  }));
  const widest = printed.reduce(
    (most, { tag }) => Math.max(most, typesetter.widthOf(tag, styles.strong)),
    0,
  );
  const across = [12, 10, 6].find(count => WIDTH / count >= widest + 6) ?? 1;
  const width = WIDTH / across;
  flow.heading(`Check-off: ${roll}`, CELL_HEIGHT);
  for (const row of inGroupsOf(across, printed)) {
    flow.makeRoom(CELL_HEIGHT);
    row.forEach((cell, at) =>
      drawCell(flow.page, cell, MARGIN + at * width, flow.y, width),
    );
    flow.skip(CELL_HEIGHT);
    await pace.rest();
  }
};

export const handOffParties = (flow, { signers }) =>
  flow.boxes(
    signers.map(({ label, name, company, role }) =>
      field(WIDTH / 2, label, name, quiet(company || roleNames[role])),
    ),
  );

export const extraPieces = (flow, extras) =>
  flow.table({
    title: 'Extra pieces with no tag',
    columns: [
      ['Description', 400],
      ['Matched to', 140],
    ],
    rows: extras,
    cellsOf: ({ description, tag }) => [
      [body(description)],
      [tag ? strong(tag) : body('No tag on the inventory')],
    ],
  });

export const checkOff = async (flow, { snapshot, pace }) => {
  const { counts, reconciliation, sheets, noted, extras } = snapshot.handOff;
  const besides = [
    counts.damaged > 0 && `${counts.damaged} of those received newly damaged`,
    counts.listed > 0 &&
      counts.found > 0 &&
      `${counts.found} found after an earlier shortage`,
    ...extrasSummary(extras),
  ].filter(Boolean);
  const methods = methodSummary(sheets);
  flow.paragraphs([
    gap(12),
    total(reconciliation),
    prose(besides.join(' · ')),
    prose(methods && `How they were checked: ${methods}.`),
  ]);

  const methodOf = new Map(
    sheets.flatMap(({ cells }) =>
      cells.map(cell => [cell.itemId, cell.method]),
    ),
  );
  const notes = (title, rows) => ({
    title,
    columns: [
      ['Tag', 52],
      ['Article', 160],
      ['Noted', 238],
      ['Checked', 90],
    ],
    rows,
    cellsOf: ({ itemId, tag, name, text }) => [
      [strong(tag)],
      [body(name)],
      [body(text)],
      [quiet(methodNames[methodOf.get(itemId)])],
    ],
  });
  const isEarlier = note => note.kind === 'earlier';
  await listOrNone(
    flow,
    notes(
      'Noted at this hand-off',
      noted.filter(note => !isEarlier(note)),
    ),
    'No shortage and no new damage.',
  );
  await flow.table(notes('Earlier shortages', noted.filter(isEarlier)));
  if (!snapshot.exceptions) {
    await extraPieces(flow, extras);
  }
  for (const sheet of sheets) {
    await checkOffSheet(flow, pace, sheet);
  }
};
