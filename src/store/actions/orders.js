import { newId } from '../../domain/ids.js';
import { requireEditable } from '../../domain/orders/editable.js';
import {
  changedOrderEdits,
  deleteOrderEdits,
  newOrderEdits,
  restoreOrderEdits,
} from '../../domain/orders/orders.js';
import { buildPracticeOrder } from '../../domain/orders/practice.js';

export const createOrder = async (workspace, order) => {
  const id = newId();
  await workspace.save(id, () => newOrderEdits(id, order));
  return id;
};

export const createPracticeOrder = (workspace, today) =>
  createOrder(workspace, buildPracticeOrder(today));

export const changeOrder = (workspace, shipmentId, before, order) =>
  workspace.save(shipmentId, job => {
    requireEditable(job, before, order);
    return changedOrderEdits(job, before, order);
  });

export const deleteOrder = (workspace, shipmentId) =>
  workspace.save(shipmentId, job => deleteOrderEdits(job, workspace.user));

export const restoreOrder = (workspace, shipmentId) =>
  workspace.save(shipmentId, job => restoreOrderEdits(job, workspace.user));
