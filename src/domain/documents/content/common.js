import { splitIntoGroups } from '../../collections.js';
import { asDate, asItemName, joined, phrase, withAside } from '../phrase.js';
import {
  body,
  carrierName,
  column,
  gap,
  label,
  labelledBox,
  prose,
  quiet,
  small,
  strong,
  title,
  total,
} from './paragraphs.js';

export const findHeading = ({ headings, signedTogether, title: name }) =>
  headings?.[signedTogether.indexOf(name)] ?? name;

// The trade calls a transfer's receipt a rider.
export const nameInFull = snapshot => {
  const { version, kind, handOff } = snapshot;
  const isRider =
    version > 1 && kind === 'handoff_receipt' && handOff.event === 'transfer';
  return withAside(findHeading(snapshot), isRider && phrase('riderName'));
};

export const nameDotNumber = ({ dotNumber }) =>
  dotNumber
    ? phrase('dotNumber', { number: dotNumber })
    : phrase('noDotNumber');

export const describeHeader = snapshot => {
  const { carrier, shipment } = snapshot;
  const { reference } = shipment;
  return [
    {
      id: 'masthead',
      type: 'masthead',
      part: 'terms',
      barcode: shipment.barcode,
      paragraphs: [
        carrierName(carrier.name),
        body(carrier.address),
        body(joined(' · ', [carrier.phone, nameDotNumber(carrier)])),
        gap(12),
        { ...title(nameInFull(snapshot)), isShownElsewhere: true },
      ],
    },
    {
      id: 'order',
      type: 'boxes',
      part: 'terms',
      boxes: [
        labelledBox(270, phrase('customer'), shipment.customerName),
        labelledBox(
          160,
          phrase('shipmentNumber'),
          shipment.number,
          quiet(reference && phrase('reference', { reference })),
        ),
        labelledBox(110, phrase('moveDate'), asDate(shipment.moveDate)),
      ],
    },
    {
      id: 'addresses',
      type: 'boxes',
      part: 'terms',
      boxes: [
        [270, label(phrase('origin')), prose(shipment.originAddress)],
        [270, label(phrase('destination')), prose(shipment.destAddress)],
      ],
    },
  ];
};

export const nameRefusal = ({ name, reason }) =>
  phrase(`refusal.${reason}`, { name });

export const describeRefusal = refusal => ({
  id: 'refusal',
  type: 'boxes',
  part: 'summary',
  spaceAbove: 12,
  boxes: [
    [
      540,
      total(nameRefusal(refusal)),
      prose(refusal.note && phrase('crewNote', { note: refusal.note })),
      prose(phrase('crewRecordAlone')),
    ],
  ],
});

export const describeRemarks = ({ remarks }) => ({
  id: 'remarks',
  type: 'table',
  part: 'remarks',
  title: phrase('remarks'),
  none: phrase('noRemarks'),
  columns: [
    column('remarkAuthor', 140, 'detail'),
    column('remarkSubject', 110, 'detail'),
    column('remarkText', 290),
  ],
  rows: remarks,
  identify: ({ itemId, tag, name, author }) => ({
    author,
    itemId,
    tag,
    name: tag ? asItemName(name) : phrase('generalRemark'),
  }),
  listCells: ({ by, tag, name, isItemDeleted, text }) => [
    [body(by)],
    [
      tag ? strong(tag) : body(phrase('generalRemark')),
      body(asItemName(name)),
      isItemDeleted && quiet(phrase('remarkedItemDeleted')),
    ],
    [body(text)],
  ],
});

export const describeLegend = ({ conditions, locations, other }) => {
  const spread = (heading, codes, widths) =>
    splitIntoGroups(Math.ceil(codes.length / widths.length) || 1, codes).map(
      (group, at) => [
        widths[at],
        at === 0 ? label(phrase(heading)) : gap(9),
        ...group.map(entry => small(joined('  ', entry))),
      ],
    );
  return {
    id: 'legend',
    type: 'boxes',
    part: 'terms',
    title: phrase('legend'),
    boxes: [
      ...spread('legendConditions', conditions, [130, 130, 70]),
      ...spread('legendLocations', locations, [55, 55]),
      ...spread('legendOther', other, [100]),
    ],
  };
};
