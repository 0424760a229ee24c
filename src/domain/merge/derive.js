import { itemStatuses } from '../custody/index.js';
import { summarise } from '../custody/summary.js';
import { isLive } from '../records/lists.js';
import { contentTypes, findShipmentId } from '../records/types.js';
import {
  reviewDeletedContents,
  reviewDeletedOrder,
  reviewDeletedRolls,
} from './deletions.js';
import { photoKey } from './media.js';
import { deriveRooms } from './roomRenames.js';
import { fixSignedFindings, fixSignedOrder } from './signedValues.js';
import { deriveUnsignedItems } from './unsignedItems.js';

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
    if (['shipments', 'items', 'documents', 'handOffs'].includes(type)) {
      const id = findShipmentId(type, record);
      if (!effects.has(id)) {
        effects.set(id, { gained: 0, newItems: [], hasSitting: false });
      }
      const effect = effects.get(id);
      effect.hasSitting ||= type === 'documents' || type === 'handOffs';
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

const shipmentTypes = ['shipments', ...contentTypes];

// By shipment, and then by type, the records that the batch wrote.
const groupWritten = ledger => {
  const byShipment = new Map();
  for (const { type, record } of ledger.written()) {
    if (shipmentTypes.includes(type)) {
      const id = findShipmentId(type, record);
      if (!byShipment.has(id)) {
        byShipment.set(
          id,
          Object.fromEntries(shipmentTypes.map(name => [name, []])),
        );
      }
      byShipment.get(id)[type].push(record);
    }
  }
  return byShipment;
};

// Brings what follows from several records into line with what a batch wrote.
export const deriveFields = async (ledger, reader) => {
  await reviewDeletedRolls(ledger);
  const byShipment = groupWritten(ledger);
  for (const [id, written] of byShipment) {
    await deriveRooms(ledger, id, written);
    await fixSignedFindings(ledger, id, written);
    await reviewDeletedContents(ledger, id, written);
  }
  const all = ledger.written();
  await derivePhotos(
    ledger,
    reader,
    all.filter(({ type }) => type === 'photos').map(({ record }) => record),
  );
  for (const [id, effect] of effectsOn(ledger, all)) {
    await deriveSummary(ledger, id, effect);
  }
  for (const [id, written] of groupWritten(ledger)) {
    await deriveUnsignedItems(ledger, id, written);
  }
  for (const [id, written] of byShipment) {
    await fixSignedOrder(ledger, id, written);
    await reviewDeletedOrder(ledger, id);
  }
};
