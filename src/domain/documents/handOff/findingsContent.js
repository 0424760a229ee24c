import {
  body,
  column,
  describeDamageLines,
  describePhotoStack,
  gap,
  label,
  quiet,
  strong,
} from '../content/paragraphs.js';
import {
  asDamage,
  asItemName,
  asRoom,
  asTime,
  ifAny,
  inLowerCase,
  joined,
  phrase,
  withAside,
} from '../phrase.js';
import { countExtras, describeExtras, identifyItem } from './sharedContent.js';

// What an exception report says of a hand-off.

export const countFindings = ({ missing, damaged, extras, late = [] }) => [
  ifAny('missingOrShortCount', missing.length),
  ifAny('newlyDamagedCount', damaged.length),
  ifAny('lateCount', late.length),
  ...countExtras(extras),
];

const describeFindingsTable = (paper, title, rows) => {
  const withPhotos = damage => [
    ...describeDamageLines(damage),
    ...describePhotoStack(paper, damage.photos),
    gap(3),
  ];
  const describeOrigin = entry => [
    ...(entry.origin?.flatMap(withPhotos) ?? [quiet(phrase('noDamageNoted'))]),
    ...describePhotoStack(paper, entry.photos),
  ];
  const describeEarlier = entry =>
    entry.earlier?.flatMap(damage => [
      ...withPhotos(damage),
      quiet(
        phrase('earlierFinding', {
          title: damage.title,
          time: asTime(damage.at),
          custody: damage.custody,
        }),
      ),
      gap(3),
    ]) ?? [quiet(phrase('none'))];
  const describeNew = ({ finding, findings, lastSeen }) =>
    finding
      ? [
          strong(finding),
          lastSeen &&
            quiet(
              phrase('lastChecked', {
                by: lastSeen.by,
                title: inLowerCase(lastSeen.title),
                time: asTime(lastSeen.at),
              }),
            ),
        ]
      : (findings?.flatMap(withPhotos) ?? [
          body(phrase('damagedNotDescribed')),
        ]);
  const noteDamage = (damage, when) => ({
    text: withAside(asDamage(damage), inLowerCase(when)),
    photos: damage.photos,
  });

  return {
    id: title,
    type: 'table',
    part: 'report',
    title: phrase(title),
    columns: [
      column('field.item', 108),
      column('originCondition', 144),
      column('earlierFindings', 144),
      column('newFinding', 144),
    ],
    padding: 4,
    hasPhotos: true,
    rows,
    identify: entry => ({
      ...identifyItem(entry),
      isAbsent: Boolean(entry.finding),
    }),
    listCells: entry => [
      [
        strong(entry.tag),
        body(asItemName(entry.name)),
        quiet(asRoom(entry.room)),
        gap(4),
        label(phrase('custodyLabel')),
        body(entry.custody),
      ],
      describeOrigin(entry),
      describeEarlier(entry),
      describeNew(entry),
    ],
    // The receipt's note has named the new damage; these are its evidence.
    listNotes: ({ finding, findings = [], origin = [], earlier = [] }) =>
      !finding && [
        { photos: findings.flatMap(damage => damage.photos ?? []) },
        ...origin.map(damage => noteDamage(damage, phrase('atOrigin'))),
        ...earlier.map(damage => noteDamage(damage, damage.title)),
      ],
  };
};

const describeLateFindings = (paper, rows = []) => ({
  id: 'late',
  type: 'table',
  part: 'report',
  title: phrase('late'),
  columns: [
    column('field.item', 160),
    column('onReceipt', 120),
    column('newFinding', 260),
  ],
  padding: 4,
  hasPhotos: true,
  rows,
  identify: row => ({ ...identifyItem(row), isAbsent: row.kind === 'missing' }),
  listCells: ({
    tag,
    name,
    custody,
    onReceipt,
    finding,
    findings = [],
    by,
    at,
  }) => [
    [
      strong(tag),
      body(asItemName(name)),
      gap(4),
      label(phrase('custodyLabel')),
      body(custody),
    ],
    [body(onReceipt)],
    [
      strong(finding),
      ...findings.flatMap(damage => [
        ...describeDamageLines(damage),
        ...describePhotoStack(paper, damage.photos),
      ]),
      quiet(phrase('lateNotedBy', { by, time: asTime(at) })),
    ],
  ],
  listNotes: ({ finding, findings: [damage] = [] }) => [
    {
      text: joined(': ', [finding, damage && asDamage(damage, true)]),
      photos: damage?.photos,
    },
  ],
});

export const describeFindings = paper => {
  const { missing, damaged, extras, late } = paper.snapshot.exceptions;
  return [
    describeFindingsTable(paper, 'missingOrShort', missing),
    describeFindingsTable(paper, 'newlyDamaged', damaged),
    describeExtras('extras', extras),
    describeLateFindings(paper, late),
  ];
};
