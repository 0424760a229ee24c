import { DAY } from '../../domain/durations.js';
import { findLikelyPairs } from '../../domain/orders/likelyPairs.js';
import { SAME_MOVE_DAYS } from '../../domain/orders/duplicates.js';

const listNearbyDates = moveDate =>
  Array.from({ length: 2 * SAME_MOVE_DAYS + 1 }, (_, at) =>
    new Date(Date.parse(moveDate) + (at - SAME_MOVE_DAYS) * DAY)
      .toISOString()
      .slice(0, 10),
  );

// The orders that may be the same move as this one and come from the other side.
const listJoinCandidates = async (workspace, shipmentId) => {
  await workspace.directoryLoaded;
  const { directory } = workspace;
  const shipment = directory.get('shipments', shipmentId);
  const where = (field, value) =>
    value ? directory.where('shipments', field, value) : [];
  const candidates = new Set([
    ...where('number', shipment.reference),
    ...where('reference', shipment.number),
    ...listNearbyDates(shipment.moveDate).flatMap(date =>
      where('moveDate', date),
    ),
  ]);
  const otherSource = { local: 'assigned', assigned: 'local' }[shipment.source];
  return Array.from(candidates).filter(({ source }) => source === otherSource);
};

export const findPairsFor = async (workspace, shipmentId) => {
  const candidates = await listJoinCandidates(workspace, shipmentId);
  const shipment = workspace.directory.get('shipments', shipmentId);
  return findLikelyPairs([shipment, ...candidates]);
};

// This phone's own work goes first, so that the result counts it.
export const joinOrders = async ({ api, sync }, { localId, officeId }) => {
  await sync.syncRecords();
  await api.joinOrders(localId, officeId);
  await sync.syncRecords();
};
