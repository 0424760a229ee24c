import { canUnlinkLoad, isAdmin } from '../roles.js';
import { putServerRecord } from './writes.js';
import { ruleError } from '../errors/index.js';

const fetchShipment = async (ledger, id) => {
  const shipment = await ledger.fetch('shipments', id);
  if (!shipment || shipment.deleted) {
    throw ruleError('shipment_not_found');
  }
  return shipment;
};

export const closeShipment = async (ledger, id, user) => {
  if (!isAdmin(user)) {
    throw ruleError('only_admin_closes');
  }
  await fetchShipment(ledger, id);
  ledger.derive('shipments', id, { status: 'closed' });
  return { shipment: ledger.get('shipments', id) };
};

export const maySeeLoad = (user, load) =>
  isAdmin(user) || load.driverUserId === user.id;

export const writeLink = async (ledger, shipmentId, fields, author) => {
  await putServerRecord(
    ledger,
    {
      type: 'loadLinks',
      id: shipmentId,
      fields: { shipmentId, syncedAt: author.updatedAt, ...fields },
    },
    author,
  );
  return { loadLink: ledger.get('loadLinks', shipmentId) };
};

// `load` is the load with `loadId`, if there is one. A null `loadId` unlinks.
export const linkLoad = async (
  ledger,
  { shipmentId, loadId, version, load },
  author,
) => {
  const shipment = await fetchShipment(ledger, shipmentId);
  if (shipment.source === 'training') {
    throw ruleError('training');
  }
  if (loadId !== null && !load) {
    throw ruleError('load_not_found');
  }
  if (load && !maySeeLoad(author.user, load)) {
    throw ruleError('load_of_other_driver');
  }
  if (load && version && version !== load.version) {
    throw ruleError('load_changed', { loadNumber: load.loadNumber });
  }
  // Linking another load unlinks the first.
  const isUnlinking = shipment.linkedLoadId && shipment.linkedLoadId !== loadId;
  if (isUnlinking && !canUnlinkLoad(author.user, shipment)) {
    throw ruleError('only_admin_or_driver_unlinks', {
      loadNumber: shipment.loadNumber,
    });
  }
  if (!load && !shipment.linkedLoadId) {
    return { loadLink: (await ledger.fetch('loadLinks', shipmentId)) ?? null };
  }
  const loadNumber = load?.loadNumber ?? null;
  ledger.derive('shipments', shipmentId, {
    linkedLoadId: loadId,
    loadNumber,
    loadDriverId: load?.driverUserId ?? null,
  });
  const fields = load
    ? { loadId, loadNumber, state: 'linked', withdrawn: false, deleted: false }
    : { deleted: true };
  return writeLink(ledger, shipmentId, fields, author);
};
