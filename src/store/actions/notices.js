import { dismissEdits } from '../../domain/notices/dismissals.js';
import { pickOrder } from '../../domain/orders/orders.js';
import { changeOrder } from './orders.js';

export const dismissNotice = (workspace, shipmentId, key) =>
  workspace.save(shipmentId, job => dismissEdits(job, key));

// Saves the edits that a notice or a history offers.
export const saveOfferedEdits = (workspace, shipmentId, edits) =>
  workspace.save(shipmentId, () => edits);

export const changeOrderNotes = (workspace, shipment, notes) => {
  const before = pickOrder(shipment);
  return changeOrder(workspace, shipment.id, before, { ...before, notes });
};
