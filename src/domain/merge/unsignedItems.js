import { sameValue } from '../records/edits.js';
import { isLive } from '../records/lists.js';
import { findUnsignedItems } from '../records/signedDocuments.js';

// Keeps on the shipment how its items differ from the signed ones, so that its
// card says so on phones that do not hold them.
export const deriveUnsignedItems = async (ledger, shipmentId, written) => {
  const shipment = ledger.get('shipments', shipmentId);
  const hasComeOrGone = ({ id }) =>
    isLive(ledger.get('items', id)) !== isLive(ledger.before('items', id));
  const mayDiffer =
    written.documents.length > 0 || written.items.some(hasComeOrGone);
  if (!shipment.signed || !mayDiffer) {
    return;
  }
  const items = await ledger.contents(shipmentId, 'items');
  const unsignedItems = findUnsignedItems(
    await ledger.contents(shipmentId, 'documents'),
    () => items.filter(isLive).map(({ id }) => id),
  );
  if (!sameValue(shipment.unsignedItems ?? null, unsignedItems)) {
    ledger.derive('shipments', shipmentId, { unsignedItems });
  }
};
