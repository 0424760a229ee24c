// Reads a shipment's contents into memory, where `selectJob` finds them.
export const openJob = async (workspace, shipmentId) => {
  await workspace.loadJob(shipmentId);
  workspace.changes.announce();
};

// Makes the phone keep a shipment, and fetches what is missing of it.
export const downloadShipment = async ({ directory, sync }, shipmentId) => {
  const shipment = directory.get('shipments', shipmentId);
  if (shipment) {
    await sync.downloadShipment(shipment);
  }
};

// The same, without waiting for the server.
export const holdShipment = async ({ replica, sync }, shipment) => {
  await replica.hold(shipment);
  sync.soon();
};
