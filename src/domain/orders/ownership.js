export const isOwnShipment = (shipment, userId) =>
  shipment.createdBy === userId ||
  shipment.custodianUserId === userId ||
  shipment.holderUserIds?.includes(userId) ||
  shipment.loadDriverId === userId ||
  shipment.assignedUserIds.includes(userId);
