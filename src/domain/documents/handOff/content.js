import { groupBy } from '../../collections.js';
import {
  body,
  column,
  describeDamageLines,
  describePhotoStack,
  gap,
  label,
  labelledBox,
  prose,
  quiet,
  small,
  strong,
  total,
} from '../content/paragraphs.js';
import {
  asDamage,
  asTime,
  ifAny,
  inLowerCase,
  joined,
  phrase,
  withAside,
} from '../phrase.js';
import { checkMethods } from './schema.js';

// What a document says of a hand-off. content/index.js explains the sections.

const identifyItem = ({ itemId, tag, name }) => ({ itemId, tag, name });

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

const countExtras = extras => {
  const unmatched = extras.filter(extra => !extra.matchedItemId);
  const withheld = unmatched.filter(extra => extra.withheld).length;
  return [
    ifAny('extraCount', unmatched.length - withheld),
    ifAny('withheldCount', withheld),
  ];
};

const describeExtras = (id, extras) => ({
  id,
  type: 'table',
  part: 'report',
  title: phrase('extras'),
  columns: [column('description', 400, 'detail'), column('matchedTo', 140)],
  rows: extras,
  identify: ({ description }) => ({ name: description }),
  listCells: ({ description, tag }) => [
    [body(description)],
    [tag ? strong(tag) : body(phrase('noMatch'))],
  ],
  listNotes: ({ tag }) => !tag && [{ text: phrase('extra') }],
});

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
    [body(name)],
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
    listCells: ({ itemId, tag, name, text }) => [
      [strong(tag)],
      [body(name)],
      [body(text)],
      [quiet(nameMethod(methodsByItem.get(itemId)))],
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
        body(entry.name),
        quiet(entry.room),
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
      body(name),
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

// A hand-off that only the crew sealed is a gap, which every later document names.
export const describeGaps = ({ snapshot: { chain = [] } }) => {
  const gaps = chain.filter(link => link.unsigned);
  return (
    gaps.length > 0 && {
      id: 'gaps',
      type: 'paragraphs',
      part: 'summary',
      paragraphs: gaps.flatMap(({ unsigned }) => [
        gap(8),
        { ...strong(unsigned), headline: unsigned },
      ]),
    }
  );
};

export const describeChain = ({ snapshot }) => ({
  id: 'chain',
  type: 'table',
  part: 'terms',
  title: phrase('chain'),
  columns: [
    column('chainEvent', 100, 'detail'),
    column('chainFrom', 155, 'labelledDetail'),
    column('chainTo', 155, 'labelledDetail'),
    column('chainSigned', 130, 'labelledDetail'),
  ],
  rows: snapshot.chain,
  identify: ({ title }) => ({ name: title, isFixed: true }),
  listCells: ({ title, from, to, at, itemCount, unsigned }) => [
    [strong(title), quiet(ifAny('chainItems', itemCount))],
    [body(from)],
    [body(to)],
    [unsigned && strong(phrase('chainUnsigned')), body(asTime(at))],
  ],
});
