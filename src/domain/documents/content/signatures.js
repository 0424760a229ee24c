import { partyName } from '../../custody/parties.js';
import { asTime, joined, phrase } from '../phrase.js';
import { findHeading, nameInFull } from './common.js';
import {
  body,
  gap,
  label,
  prose,
  quiet,
  small,
  strong,
  value,
} from './paragraphs.js';

const INK_HEIGHT = 60;

// The two places for a signature, the giver's first. Only a signature of that
// very side fills one.
export const listSigningPlaces = (
  { signers, refusal, shipment, version },
  signatures,
) => [
  ...[...signers].reverse().map(signer => {
    const signature = signatures.find(({ side }) => side === signer.side);
    return {
      ...signer,
      // A delivery may name someone else as receiving for the customer.
      principal:
        signer.role === 'customer' && version > 1
          ? shipment.customerName
          : signer.name,
      signature,
      status: signature
        ? phrase('signedAt', {
            time: asTime(signature.signedAt, signature.utcOffset),
          })
        : phrase('notSigned'),
    };
  }),
  ...(refusal
    ? [{ ...refusal, status: phrase(`unsigned.${refusal.reason}`) }]
    : []),
];

// In whose name the pen was held.
export const nameCapacity = place => {
  const { signature, role, principal: name, company } = place;
  if (signature.relation) {
    const { relation } = signature;
    return phrase('signsAsAgent', { customer: name, relation });
  }
  return joined(', ', [
    // A warehouse's own name says more than its role.
    place.label !== company && phrase(`role.${role}`),
    signature.signerName === name
      ? company
      : phrase('signsFor', { name: partyName({ name, company }) }),
  ]);
};

const namePosition = gps =>
  gps
    ? phrase('position', {
        position: `${gps.lat.toFixed(5)}, ${gps.lng.toFixed(5)}`,
      })
    : phrase('noPosition');

const describePlace = ({ consent }, place) => {
  const { signature, status } = place;
  return signature
    ? [
        label(place.label),
        { ink: signature, height: INK_HEIGHT },
        value(signature.signerName),
        body(nameCapacity(place)),
        body(status),
        body(namePosition(signature.gps)),
        body(signature.language && phrase(`readIn.${signature.language}`)),
        quiet(phrase('quoted', { text: consent.statement })),
      ]
    : [
        label(place.label),
        gap(INK_HEIGHT),
        value(partyName(place)),
        strong(status),
      ];
};

export const describeSignatures = ({ snapshot, signatures, sealHash }) => {
  const { headings, consent, kind } = snapshot;
  const heading = findHeading(snapshot);
  const others = headings.filter(other => other !== heading);
  return [
    {
      id: `statement/${kind}`,
      type: 'paragraphs',
      part: 'statement',
      title: phrase('signatures'),
      keepWithNext: 190,
      about: nameInFull(snapshot),
      statement: snapshot.statement,
      paragraphs: [prose(snapshot.statement), gap(6)],
    },
    {
      id: 'signatures',
      type: 'boxes',
      part: 'terms',
      boxes: listSigningPlaces(snapshot, signatures).map(place => [
        270,
        ...describePlace(snapshot, place),
      ]),
    },
    {
      id: `sitting/${kind}`,
      type: 'paragraphs',
      part: 'statement',
      paragraphs: [
        gap(4),
        others.length > 0 &&
          small(phrase('sameSitting', { titles: joined('; ', others) })),
      ],
    },
    {
      id: 'electronicRecords',
      type: 'paragraphs',
      part: 'terms',
      paragraphs: [
        small(
          phrase('electronicRecords', {
            details: joined(' ', consent.details),
          }),
        ),
        signatures.length > 0 && small(phrase('seal', { hash: sealHash })),
      ],
    },
  ];
};
