import { newId } from '../ids.js';

const listDismissals = ({ contents }, key) =>
  contents.where('dismissals', 'key', key);

export const isDismissed = (job, key) => listDismissals(job, key).length > 0;

export const isDismissedBy = (job, key, user) =>
  listDismissals(job, key).some(({ createdBy }) => createdBy === user.id);

export const dismissEdits = ({ shipment }, key) => [
  { type: 'dismissals', id: newId(), fields: { shipmentId: shipment.id, key } },
];
