export const listOwnerIds = shipment =>
  [
    shipment.createdBy,
    shipment.custodianUserId,
    shipment.loadDriverId,
    ...shipment.assignedUserIds,
    ...(shipment.holderUserIds ?? []),
  ].filter(Boolean);

export const isOwnShipment = (shipment, userId) =>
  listOwnerIds(shipment).includes(userId);
