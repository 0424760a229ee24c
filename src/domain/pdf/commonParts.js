import { partyName } from '../custody/parties.js';
import { damageText, roleNames } from '../documents/wording.js';
import { carrierLine, drawBarcode } from './frame.js';
import {
  body,
  gap,
  label,
  MARGIN,
  prose,
  quiet,
  small,
  strong,
  styles,
  value,
  WIDTH,
} from './styles.js';
import { dateText } from './times.js';

const PHOTO_HEIGHT = 126;

export const inGroupsOf = (size, list) =>
  Array.from({ length: Math.ceil(list.length / size) }, (_, at) =>
    list.slice(at * size, (at + 1) * size),
  );

export const field = (width, name, text, ...more) => [
  width,
  label(name.toUpperCase()),
  value(text),
  ...more,
];

export const damageParts = damage => [
  strong(damage.codes),
  body(damageText(damage)),
];

export const photoParts = (paper, photo, height = PHOTO_HEIGHT) => [
  { photo, height },
  gap(2),
  small(
    `${photo.source === 'gallery' ? 'From the gallery' : 'Taken'} ${paper.timeOf(photo.takenAt)}`,
  ),
];

// A list that is signed even when it is empty.
export const listOrNone = async (flow, table, none) => {
  if (table.rows.length > 0) {
    await flow.table(table);
  } else {
    flow.heading(table.title, styles.prose.leading);
    flow.paragraphs([prose(none)]);
  }
};

export const masthead = async (flow, { snapshot }) => {
  const { carrier, shipment, title } = snapshot;
  const barcode = drawBarcode(flow, shipment.barcode);
  flow.paragraphs(
    [
      { text: carrier.name, style: styles.carrier },
      body(carrierLine(carrier)),
      gap(12),
      { text: title, style: styles.title },
    ],
    barcode.left - MARGIN - 16,
  );
  flow.y = Math.max(flow.y, barcode.bottom) + 10;
  await flow.boxes([
    field(270, 'Customer', shipment.customerName),
    field(
      160,
      'Shipment number',
      shipment.number,
      quiet(shipment.reference && `Reference ${shipment.reference}`),
    ),
    field(110, 'Move date', dateText(shipment.moveDate)),
  ]);
  await flow.boxes([
    [270, label('ORIGIN'), prose(shipment.originAddress)],
    [270, label('DESTINATION'), prose(shipment.destAddress)],
  ]);
};

export const chainOfCustody = (flow, { snapshot, timeOf }) =>
  flow.table({
    title: 'Earlier hand-offs',
    columns: [
      ['Event', 100],
      ['From', 155],
      ['To', 155],
      ['Signed', 130],
    ],
    rows: snapshot.chain ?? [],
    cellsOf: ({ title, from, to, at }) => [
      [strong(title)],
      [body(from)],
      [body(to)],
      [body(timeOf(at))],
    ],
  });

export const remarks = (flow, { snapshot }) =>
  listOrNone(
    flow,
    {
      title: 'Remarks',
      columns: [
        ['By', 150],
        ['About', 60],
        ['In their own words', 330],
      ],
      rows: snapshot.remarks,
      cellsOf: ({ by, tag, text }) => [
        [body(by)],
        [tag ? strong(tag) : body('General')],
        [body(text)],
      ],
    },
    'No remarks were made.',
  );

export const legend = async (flow, { snapshot }) => {
  if (!snapshot.legend) {
    return;
  }
  const { conditions, locations, other } = snapshot.legend;
  const columns = (heading, codes, widths) =>
    inGroupsOf(Math.ceil(codes.length / widths.length), codes).map(
      (group, at) => [
        widths[at],
        at === 0 ? label(heading) : gap(styles.label.leading),
        ...group.map(([code, word]) => small(`${code}  ${word}`)),
      ],
    );
  await flow.boxes(
    [
      ...columns('CONDITIONS', conditions, [140, 140, 70]),
      ...columns('LOCATIONS', locations, [55, 55]),
      ...columns('OTHER', other, [80]),
    ],
    { title: 'Legend: left and right are as you face the piece' },
  );
};

const positionText = gps =>
  gps
    ? `Position ${gps.lat.toFixed(5)}, ${gps.lng.toFixed(5)}`
    : 'Position not recorded';

const signerParts = ({ consent }, signer) => {
  const { signature, role, status } = signer;
  const heading = label(signer.label.toUpperCase());
  if (!signature) {
    return [heading, gap(60), value(partyName(signer)), strong(status)];
  }
  const signsForAnother = signature.signerName !== signer.name;
  return [
    heading,
    { ink: signature, height: 60 },
    value(signature.signerName),
    body(
      [
        roleNames[role],
        signsForAnother ? `for ${partyName(signer)}` : signer.company,
      ]
        .filter(Boolean)
        .join(', '),
    ),
    body(status),
    body(positionText(signature.gps)),
    quiet(`“${consent.statement}”`),
  ];
};

export const signatureBlock = async (flow, paper) => {
  const { snapshot, document, signers } = paper;
  const others = snapshot.signedTogether.filter(
    title => title !== snapshot.title,
  );
  flow.heading('Signatures', 190);
  flow.paragraphs([prose(snapshot.statement), gap(6)]);
  await flow.boxes(
    signers.map(signer => [WIDTH / 2, ...signerParts(snapshot, signer)]),
  );
  flow.paragraphs([
    gap(4),
    small(others.length > 0 && `In the same sitting: ${others.join('; ')}.`),
    small(`Electronic records: ${snapshot.consent.details.join(' ')}`),
    small(
      paper.isSigned &&
        `The signed record is attached to this file. Seal ${document.sealHash}`,
    ),
  ]);
};
