export const statuses = [
  'draft',
  'inventorying',
  'inventoried',
  'in_transit',
  'delivered',
  'closed',
];

export const laterStatus = (a, b) =>
  statuses.indexOf(a) > statuses.indexOf(b) ? a : b;

export const isFinished = ({ status }) =>
  status === 'delivered' || status === 'closed';

export const isClosed = shipment => shipment.status === 'closed';

// Only a document that both parties signed locks an order. Release 0.2.0 did
// not record that, but each such document moved the status on.
export const isOrderLocked = ({ signed, signedByCrewOnly, status }) =>
  Boolean(signed) &&
  !(signedByCrewOnly ?? (status === 'draft' || status === 'inventorying'));

export const canEditOrder = shipment =>
  !isOrderLocked(shipment) && !isClosed(shipment);
