import { groupBy } from '../domain/collections.js';
import { findSignedHandOff, placeHandOff } from '../domain/custody/twins.js';
import { mergeCopies } from '../domain/merge/index.js';
import { withKnownNotes } from '../domain/orders/withheldNotes.js';
import { isContentType } from '../domain/records/types.js';

const isSigned = record => Boolean(record.signed || record.signedAs);

// Saved values are the union of both. What only the server derives comes from
// the later of the two, but nothing that is signed becomes unsigned.
const mergeRecord = (type, held, passed, isLater) => {
  if (!held) {
    return passed;
  }
  const copies =
    isLater && (isSigned(passed) || !isSigned(held))
      ? [passed, held]
      : [held, passed];
  return findSignedHandOff(type, copies) ?? mergeCopies(type, ...copies);
};

const putRecord = (working, type, passed, isLater) => {
  const record = type === 'handOffs' ? placeHandOff(working, passed) : passed;
  if (record) {
    const stored = working.get(type, record.id);
    const held = stored && withKnownNotes(stored, record);
    working.put(
      type,
      mergeRecord(type, held, record, isLater(type, held, record)),
    );
  }
};

const findLast = parts => parts[parts.length - 1];

// Puts the records of a colleague's server copies into `working`, and keeps the
// copies to pass on. Gives the cursor up to which this phone now knows the
// shipment. Its own cursor stays, so the next sync pulls the real thing.
export const receiveCopies = (parts, transaction, working, parcel) => {
  const { copies, holdings, meta } = parts;
  const { shipmentId } = parcel;
  const ownEpoch = meta.get('epoch');
  let known = Math.max(
    holdings.get(shipmentId)?.cursor ?? 0,
    findLast(copies.listParts(shipmentId, ownEpoch))?.cursor ?? 0,
  );

  for (const [epoch, passed] of groupBy(parcel.copies, part => part.epoch)) {
    for (const { records, cursor } of passed) {
      const isLater = (type, held, record) =>
        epoch === ownEpoch &&
        (isContentType(type)
          ? cursor > known
          : record.contentsAt > held?.contentsAt);
      for (const [type, list] of Object.entries(records)) {
        list.forEach(record => putRecord(working, type, record, isLater));
      }
    }
    const { cursor, takenAt } = findLast(passed);
    if (epoch === ownEpoch) {
      known = Math.max(known, cursor);
    }
    const kept = findLast(copies.listParts(shipmentId, epoch));
    if (!kept || takenAt > kept.takenAt) {
      copies.replace(transaction, { shipmentId, epoch, since: 0 }, passed);
    }
  }
  return known;
};
