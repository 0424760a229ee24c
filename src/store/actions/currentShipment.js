const KEY = 'currentShipment';

export const readCurrentShipmentId = ({ drafts }) => drafts.read(KEY);

// Forgetting it costs one question after a restart, so a failure is let pass.
export const rememberCurrentShipment = ({ drafts }, shipmentId) =>
  drafts.write(KEY, shipmentId).catch(() => {});
