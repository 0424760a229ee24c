import { itemStatuses } from '../custody/index.js';
import { summarise } from '../custody/summary.js';
import { isLive } from '../records/lists.js';
import { shipmentIdOf } from '../records/types.js';
import { photoKey } from './media.js';

const listPhoto = (ledger, photo) => {
  const { photoIds } = ledger.get('damages', photo.ownerId);
  if (photoIds.includes(photo.id) !== isLive(photo)) {
    ledger.derive('damages', photo.ownerId, {
      photoIds: isLive(photo)
        ? [...photoIds, photo.id].sort()
        : photoIds.filter(id => id !== photo.id),
    });
  }
};

const derivePhotos = async (ledger, reader, photos) => {
  photos
    .filter(photo => photo.ownerType === 'damage')
    .forEach(photo => listPhoto(ledger, photo));
  const awaited = photos.filter(photo => !photo.remoteKey);
  const uploads = await reader.uploads(awaited.map(photo => photo.id));
  for (const { photoId, hash } of uploads) {
    if (ledger.get('photos', photoId).hash === hash) {
      ledger.derive('photos', photoId, { remoteKey: photoKey(hash) });
    }
  }
};

// What the batch did to each shipment that it touched.
const effectsOn = (ledger, written) => {
  const effects = new Map();
  for (const { type, record } of written) {
    if (['shipments', 'items', 'documents'].includes(type)) {
      const id = shipmentIdOf(type, record);
      if (!effects.has(id)) {
        effects.set(id, { gained: 0, newItems: [], hasSitting: false });
      }
      const effect = effects.get(id);
      effect.hasSitting ||= type === 'documents';
      if (type === 'items') {
        const before = ledger.before(type, record.id);
        effect.gained += Number(isLive(record)) - Number(isLive(before));
        if (!before) {
          effect.newItems.push(record);
        }
      }
    }
  }
  return effects;
};

const deriveSummary = async (ledger, id, { gained, newItems, hasSitting }) => {
  const shipment = ledger.get('shipments', id);
  const itemCount = shipment.itemCount + gained;
  const everHadItems = newItems.length > 0;
  if (shipment.signed && !hasSitting && !everHadItems) {
    ledger.derive('shipments', id, { itemCount });
    return;
  }
  const paperwork = type => (shipment.signed ? ledger.contents(id, type) : []);
  const documents = await paperwork('documents');
  const handOffs = await paperwork('handOffs');
  ledger.derive(
    'shipments',
    id,
    summarise(shipment, { itemCount, everHadItems, documents, handOffs }),
  );

  if (handOffs.length > 0) {
    const statuses = itemStatuses(handOffs);
    const items = hasSitting ? await ledger.contents(id, 'items') : newItems;
    for (const item of items) {
      const status = statuses.get(item.id) ?? 'present';
      ledger.derive('items', item.id, { status });
    }
  }
};

// Work that the deleter had not seen brings an order back, flagged.
const reviewDeletion = async (ledger, id) => {
  const { deleted, signed, seenItemIds } = ledger.get('shipments', id);
  if (deleted) {
    const seen = new Set(seenItemIds);
    const restored =
      signed ||
      (await ledger.contents(id, 'items')).some(
        item => isLive(item) && !seen.has(item.id),
      );
    ledger.derive('shipments', id, { deleted: !restored, restored });
  }
};

// Brings the server's own fields into line with what a batch wrote.
export const deriveFields = async (ledger, reader) => {
  const written = ledger.written();
  await derivePhotos(
    ledger,
    reader,
    written.filter(({ type }) => type === 'photos').map(({ record }) => record),
  );
  for (const [id, effect] of effectsOn(ledger, written)) {
    await deriveSummary(ledger, id, effect);
    await reviewDeletion(ledger, id);
  }
};
