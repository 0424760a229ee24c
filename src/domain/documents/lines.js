import { damageShorthand, describeDamage } from '../damage/describe.js';
import { inCreationOrder } from '../records/lists.js';
import { lineFields } from './lineFields.js';

const isBlank = value => !value || value.length === 0;

// A snapshot is hashed on a phone, so it leaves out whatever is empty.
export const withoutBlanks = fields => {
  const kept = {};
  for (const name in fields) {
    if (!isBlank(fields[name])) {
      kept[name] = fields[name];
    }
  }
  return kept;
};

// Photos saved together are made at one instant, so their taking orders them.
const freezePhotos = (job, ownerId) =>
  inCreationOrder(job.contents.where('photos', 'ownerId', ownerId))
    .map(({ id, hash, takenAt, source }) => ({ id, hash, takenAt, source }))
    .sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt));

export const freezeDamage = (job, damage) =>
  withoutBlanks({
    id: damage.id,
    codes: damageShorthand(damage),
    words: describeDamage(damage),
    conditionCodes: damage.conditionCodes,
    locationCodes: damage.locationCodes,
    note: damage.note,
    photos: freezePhotos(job, damage.id),
  });

// An item as a document holds it: its fields, origin damage and photos.
export const freezeLine = (job, item) => {
  const line = withoutBlanks({
    id: item.id,
    damages: inCreationOrder(job.contents.where('damages', 'itemId', item.id))
      .filter(damage => !damage.handOffId)
      .map(damage => freezeDamage(job, damage)),
    photos: freezePhotos(job, item.id),
  });
  for (const { name, freeze } of lineFields) {
    const value = freeze(item);
    if (!isBlank(value)) {
      line[name] = value;
    }
  }
  return line;
};

export const listLinePhotos = line => [
  ...(line.photos ?? []),
  ...(line.damages ?? []).flatMap(damage => damage.photos ?? []),
];
