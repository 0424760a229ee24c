import * as v from 'valibot';
import { randomCode } from '../ids.js';
import { changedFields, deletion } from '../records/edits.js';
import { inCreationOrder, without } from '../records/lists.js';
import { parseOrThrow } from '../records/types.js';
import { ruleError } from '../errors/index.js';
import { photoEdits, listPhotos } from './photos.js';
import { damageFields } from '../records/schemas/items.js';

const wording = v.pick(v.object(damageFields), [
  'conditionCodes',
  'locationCodes',
  'note',
]);

const pickWording = ({ conditionCodes, locationCodes, note }) => ({
  conditionCodes,
  locationCodes,
  note,
});

// Records of one save are listed by id, so these rise in the order of entry.
let lastStamp = 0;
const risingId = () => {
  lastStamp = Math.max(lastStamp + 1, Date.now());
  return lastStamp.toString(32) + randomCode(14);
};

export const blankDamage = () => ({
  id: risingId(),
  conditionCodes: [],
  locationCodes: [],
  note: '',
  photos: [],
});

export const saysWhat = damage =>
  damage.conditionCodes.length > 0 || damage.note.trim() !== '';

export const checkDamage = damage => {
  if (!saysWhat(damage)) {
    throw ruleError('damage_unsaid');
  }
  return parseOrThrow(wording, damage);
};

// A stored damage as a damage form holds it.
export const describeDamageRecord = (job, damage) => ({
  id: damage.id,
  ...pickWording(damage),
  photos: listPhotos(job, damage.id),
});

// An item's own damage, or with `handOffId` the findings of that hand-off.
export const listDamages = (job, itemId, handOffId = null) =>
  inCreationOrder(job.contents.where('damages', 'itemId', itemId))
    .filter(damage => (damage.handOffId ?? null) === handOffId)
    .map(damage => describeDamageRecord(job, damage));

// Writes only what differs from `before`, which is what the form started with.
export const damageEdits = (
  job,
  { itemId, damages, before = [], phase = 'origin', handOffId = null },
) => [
  ...without(before, damages).map(({ id }) => deletion('damages', id)),
  ...damages.flatMap(damage => {
    const old = before.find(({ id }) => id === damage.id);
    const words = checkDamage(damage);
    const fields = old
      ? changedFields(old, { type: 'damages', fields: words })
      : { shipmentId: job.shipment.id, itemId, phase, handOffId, ...words };
    return [
      { type: 'damages', id: damage.id, fields, startedWith: old },
      ...photoEdits(job, {
        ownerType: 'damage',
        ownerId: damage.id,
        photos: damage.photos,
        before: old?.photos,
      }),
    ];
  }),
];
