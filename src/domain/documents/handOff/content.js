import {
  body,
  column,
  gap,
  labelledBox,
  prose,
  quiet,
  strong,
  total,
} from '../content/paragraphs.js';
import { asItemName, ifAny, joined, phrase } from '../phrase.js';
import { countExtras, describeExtras, identifyItem } from './sharedContent.js';
import { describeSheet, nameMethod, summariseMethods } from './sheetContent.js';
import {
  describeHandedOver,
  describeWhereabouts,
} from './whereaboutsContent.js';

// What a document says of a hand-off. content/index.js explains the sections.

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
