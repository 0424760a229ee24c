const unsignedLabels = {
  pickup: 'Pickup not signed',
  transfer: 'Transfer not signed',
  delivery: 'Delivery not signed',
};

// What stands beside a shipment's status, as `{ code, label, tone }`. It needs
// only the header, which every phone holds.
export const listCustodyLabels = ({
  storedCount,
  deliveredCount,
  undeliveredCount,
  missingCount,
  unsignedEvent,
}) =>
  [
    storedCount > 0 && { code: 'stored', label: 'In storage', tone: 'info' },
    deliveredCount > 0 &&
      undeliveredCount > 0 && {
        code: 'partDelivered',
        label: 'Part delivered',
        tone: 'info',
      },
    missingCount > 0 && {
      code: 'missing',
      label: `${missingCount} missing`,
      tone: 'error',
    },
    unsignedEvent && {
      code: 'unsigned',
      label: unsignedLabels[unsignedEvent],
      tone: 'warning',
    },
  ].filter(Boolean);
