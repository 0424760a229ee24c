import { derivedId } from '../ids.js';
import { isOwnShipment } from './ownership.js';
import { isFinished } from './statuses.js';

// An order's notes hold such things as gate codes, so only the phones that hold
// the shipment get them. Elsewhere `notesWithheld` stands in, and changes when
// they do.

const fingerprintNotes = ({ notes, versions }) =>
  derivedId(JSON.stringify([notes, versions?.notes]));

export const withholdNotes = shipment => {
  const { notes: noteVersions, ...versions } = shipment.versions ?? {};
  return shipment.notesWithheld || !(shipment.notes || noteVersions)
    ? shipment
    : {
        ...shipment,
        notes: '',
        notesWithheld: fingerprintNotes(shipment),
        ...(shipment.versions && { versions }),
      };
};

// A phone always holds its user's unfinished jobs.
export const withholdNotesFrom = (userId, shipment) =>
  isOwnShipment(shipment, userId) && !isFinished(shipment)
    ? shipment
    : withholdNotes(shipment);

// A header whose notes were withheld, with those of the phone's `known` copy.
// It stays marked if they are out of date.
export const withKnownNotes = (header, known) => {
  if (!header.notesWithheld || !known) {
    return header;
  }
  const { notesWithheld, ...rest } = header;
  const noteVersions = known.versions?.notes;
  return {
    ...(notesWithheld === fingerprintNotes(known) ? rest : header),
    notes: known.notes,
    ...(noteVersions && {
      versions: { ...header.versions, notes: noteVersions },
    }),
  };
};
