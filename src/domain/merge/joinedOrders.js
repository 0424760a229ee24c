import { isId } from '../records/fields.js';

// Once a local order has been joined to the office's, its header only points
// there with `joinedInto`. Work that still names it follows that pointer.

export const findJoinTarget = (records, shipmentId) =>
  (isId(shipmentId) && records.get('shipments', shipmentId)?.joinedInto) ||
  null;

// A record as it is under another shipment.
export const moveRecord = (record, shipmentId) => {
  const { shipmentId: _, ...versions } = record.versions ?? {};
  return { ...record, shipmentId, ...(record.versions && { versions }) };
};

// Deleting the local order must not delete the office's.
const redirectOrderEdit = (change, recordId) => {
  const { deleted, seenItemIds, ...fields } = change.fields;
  return { ...change, recordId, fields };
};

// The change as it applies now, or the same object if no join concerns it.
export const redirectChange = (ledger, change) => {
  const { type, recordId, fields } = change;
  if (type === 'sittings') {
    return change;
  }
  if (type === 'shipments') {
    const target = findJoinTarget(ledger, recordId);
    const makesIt = 'number' in fields;
    return target && !makesIt ? redirectOrderEdit(change, target) : change;
  }
  const moved = ['shipmentId', 'replacesOnShipmentId']
    .map(name => [name, findJoinTarget(ledger, fields[name])])
    .filter(([, target]) => target);
  return moved.length > 0
    ? { ...change, fields: { ...fields, ...Object.fromEntries(moved) } }
    : change;
};

// A sitting is checked as it was signed, and only its records move.
export const redirectSitting = (ledger, fields) => {
  const shipmentId = findJoinTarget(ledger, fields.shipmentId);
  const move = record => record && { ...record, shipmentId };
  return shipmentId
    ? {
        ...move(fields),
        documents: fields.documents.map(move),
        signatures: fields.signatures.map(move),
        handOff: move(fields.handOff),
      }
    : fields;
};

export const loadJoinTargets = ledger =>
  ledger.load(
    ledger
      .listKnown('shipments')
      .filter(shipment => shipment.joinedInto)
      .map(({ joinedInto: id }) => ({ type: 'shipments', id })),
  );
