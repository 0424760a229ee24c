import { extrasSummary, refusalText } from '../documents/wording.js';
import { damageParts, photoParts } from './commonParts.js';
import { extraPieces } from './handOffParts.js';
import {
  body,
  gap,
  label,
  prose,
  quiet,
  strong,
  total,
  WIDTH,
} from './styles.js';

const PHOTO_HEIGHT = 102;

const changeNames = { added: 'Added', edited: 'Edited', removed: 'Deleted' };

const photoStack = (paper, photos = []) =>
  photos.flatMap(photo => [gap(2), ...photoParts(paper, photo, PHOTO_HEIGHT)]);

const findingsTable = (flow, paper, title, rows) => {
  const { timeOf } = paper;
  const withPhotos = damage => [
    ...damageParts(damage),
    ...photoStack(paper, damage.photos),
    gap(3),
  ];
  const origin = entry => [
    ...(entry.origin?.flatMap(withPhotos) ?? [quiet('No damage noted')]),
    ...photoStack(paper, entry.photos),
  ];
  const earlier = entry =>
    entry.earlier?.flatMap(damage => [
      ...withPhotos(damage),
      quiet(
        `${damage.title}, ${timeOf(damage.at)}, in the custody of ${damage.custody}`,
      ),
      gap(3),
    ]) ?? [quiet('None')];
  const now = ({ finding, findings, lastSeen }) =>
    finding
      ? [
          strong(finding),
          lastSeen &&
            quiet(
              `Last checked by ${lastSeen.by}: ${lastSeen.title.toLowerCase()}, ${timeOf(lastSeen.at)}`,
            ),
        ]
      : (findings?.flatMap(withPhotos) ?? [body('Damaged, not described')]);

  return flow.table({
    title,
    columns: [
      ['Item', 108],
      ['Condition at origin', 144],
      ['Earlier findings', 144],
      ['New finding', 144],
    ],
    rows,
    padding: 4,
    cellsOf: entry => [
      [
        strong(entry.tag),
        body(entry.name),
        quiet(entry.room),
        gap(4),
        label('IN THE CUSTODY OF'),
        body(entry.custody),
      ],
      origin(entry),
      earlier(entry),
      now(entry),
    ],
  });
};

const changesTable = (flow, paper, changes) => {
  const side = (text, photos) =>
    text ? [body(text), ...photoStack(paper, photos)] : [quiet('Nothing')];
  return flow.table({
    title: 'Changed after signing',
    columns: [
      ['Item', 108],
      ['As signed', 144],
      ['Now', 144],
      ['Change', 144],
    ],
    rows: changes.flatMap(change =>
      change.differences.map(difference => ({ ...change, ...difference })),
    ),
    padding: 4,
    cellsOf: row => [
      [strong(row.tag), body(row.name)],
      side(row.before, row.after ? [] : row.photos),
      side(row.after, row.photos),
      [
        strong(row.kind === 'edited' ? row.label : changeNames[row.kind]),
        body(`By ${row.by}`),
        quiet(paper.timeOf(row.at)),
      ],
    ],
  });
};

export const refusalNotice = (flow, { snapshot: { refusal } }) => {
  flow.skip(12);
  return flow.boxes([
    [
      WIDTH,
      total(refusalText(refusal)),
      prose(refusal.note && `The crew’s note: ${refusal.note}`),
      prose(
        'What follows is the crew’s record alone. It does not complete the inventory or move custody.',
      ),
    ],
  ]);
};

export const exceptionLists = async (flow, paper) => {
  const { exceptions, refusal } = paper.snapshot;
  const { missing, damaged, extras, changes } = exceptions;
  if (!refusal) {
    const summary = [
      missing.length > 0 && `${missing.length} missing or short`,
      damaged.length > 0 && `${damaged.length} newly damaged`,
      ...extrasSummary(extras),
      changes.length > 0 && `${changes.length} changed after signing`,
    ];
    flow.paragraphs([
      gap(12),
      total(summary.filter(Boolean).join(' · ')),
      prose('This report is not itself a claim.'),
    ]);
  }
  await findingsTable(flow, paper, 'Missing or short', missing);
  await findingsTable(flow, paper, 'Newly damaged', damaged);
  await extraPieces(flow, extras);
  await changesTable(flow, paper, changes);
};
