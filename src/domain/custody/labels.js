import { english, plural, t } from '../language/index.js';

const unsignedLabels = {
  pickup: english('Pickup not signed'),
  transfer: english('Transfer not signed'),
  delivery: english('Delivery not signed'),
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
    storedCount > 0 && { code: 'stored', label: t('In storage'), tone: 'info' },
    deliveredCount > 0 &&
      undeliveredCount > 0 && {
        code: 'partDelivered',
        label: t('Part delivered'),
        tone: 'info',
      },
    missingCount > 0 && {
      code: 'missing',
      label: plural(missingCount, '1 missing', '{count} missing'),
      tone: 'error',
    },
    unsignedEvent && {
      code: 'unsigned',
      label: t(unsignedLabels[unsignedEvent]),
      tone: 'warning',
    },
  ].filter(Boolean);
