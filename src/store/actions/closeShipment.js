// Only the server closes a shipment. It must have the order first, and the
// phone then pulls the new status.
export const closeShipment = async ({ api, sync }, shipmentId) => {
  await sync.syncRecords();
  await api.closeShipment(shipmentId);
  await sync.syncRecords();
};
