import { damageShorthand, describeDamage } from '../damage/describe.js';
import { inCreationOrder } from '../records/lists.js';

// A snapshot is hashed on a phone, so it leaves out whatever is empty.
export const withoutBlanks = fields => {
  const kept = {};
  for (const name in fields) {
    const value = fields[name];
    if (value && value.length !== 0) {
      kept[name] = value;
    }
  }
  return kept;
};

const printedPhotos = (job, ownerId) =>
  inCreationOrder(job.contents.where('photos', 'ownerId', ownerId)).map(
    ({ id, hash, takenAt, source }) => ({ id, hash, takenAt, source }),
  );

export const printedDamage = (job, damage) =>
  withoutBlanks({
    id: damage.id,
    codes: damageShorthand(damage),
    words: describeDamage(damage),
    note: damage.note,
    photos: printedPhotos(job, damage.id),
  });

// An item as a document prints it: its fields, origin damage and photos.
export const printedLine = (job, item) =>
  withoutBlanks({
    id: item.id,
    tag: item.tagLabel,
    formerTags: item.formerTags?.join(', '),
    name: item.name,
    room: item.room,
    quantity: item.quantity > 1 && item.quantity,
    ownerPacked: item.packedBy === 'owner',
    carton: item.carton,
    contents: item.contents,
    highValue: item.highValue,
    makeModel: item.makeModel,
    serial: item.serial,
    part: item.partNo && `${item.partNo} of ${item.partCount}`,
    notes: item.notes,
    damages: inCreationOrder(job.contents.where('damages', 'itemId', item.id))
      .filter(damage => !damage.handOffId)
      .map(damage => printedDamage(job, damage)),
    photos: printedPhotos(job, item.id),
  });
