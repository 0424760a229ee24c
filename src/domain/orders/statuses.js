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

export const canEditOrder = shipment => !shipment.signed && !isClosed(shipment);
