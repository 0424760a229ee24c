import { isDamageFormChanged } from './damageForm.js';
import { listDamages } from './damages.js';
import { checkPartsKeepDamage, findDamagedPart } from './parts.js';
import { listPhotos } from './photos.js';
import { withName, withVolumeOfName } from './volume.js';

// An item form is plain JSON, so that it can be stored as a draft.

// What a piece is. "Same again" repeats these.
const kindDefaults = {
  catalogItemId: null,
  name: '',
  cubicFeet: 0,
  quantity: 1,
  carton: false,
  contents: '',
  highValue: false,
  makeModel: '',
  caliber: '',
  proGear: null,
  disassembledBy: null,
};

// `parts` are those that get a tag, out of `allParts`.
const wholeDefaults = { parts: [], allParts: [] };

// What belongs to one piece alone.
export const itemDefaults = {
  serial: '',
  barcode: null,
  notes: '',
  declaredValue: null,
  odometer: null,
  keyCount: null,
  proGearPounds: null,
};

const blankValues = {
  ...kindDefaults,
  ...itemDefaults,
  damages: [],
  photos: [],
  parts: [],
  lines: 1,
  query: '',
  linePhotos: [],
};

export const itemFieldNames = [
  ...Object.keys(kindDefaults),
  ...Object.keys(itemDefaults),
  'room',
  'packedBy',
];

// Room and packed-by stay as the form before had them.
export const blankForm = ({
  room = '',
  packedBy = 'carrier',
  last = null,
} = {}) => ({
  ...blankValues,
  room,
  packedBy,
  last,
  // What one catalogue pick filled in, the next may replace.
  roomIsGuess: false,
  valueIsGuess: false,
  itemId: null,
  isPart: false,
  allParts: [],
  isDamageOnEach: false,
  // The sticker in hand, if it is not the roll's next. A stray one is on no roll yet.
  tag: null,
  strayTag: null,
  damageForm: null,
  startedWith: null,
});

// A record from an earlier release lacks the newer fields.
const pickFields = (record, names) =>
  Object.fromEntries(
    names.map(name => [name, record[name] ?? blankValues[name]]),
  );

export const formOfItem = (job, item) => {
  const values = {
    ...pickFields(item, itemFieldNames),
    damages: listDamages(job, item.id),
    photos: listPhotos(job, item.id),
  };
  return {
    ...blankForm(),
    ...values,
    itemId: item.id,
    isPart: Boolean(item.setId),
    startedWith: { ...blankValues, ...values },
  };
};

export const hasUnsavedWork = form =>
  Object.entries(form.startedWith ?? blankValues).some(
    ([name, value]) => JSON.stringify(form[name]) !== JSON.stringify(value),
  ) || Boolean(form.damageForm && isDamageFormChanged(form.damageForm));

export const photoIdsIn = form =>
  [form, ...form.damages, ...(form.damageForm?.damages ?? [])]
    .flatMap(owner => owner.photos)
    .concat(form.linePhotos.map(({ photo }) => photo))
    .map(photo => photo.id);

// A draft from an earlier release lacks the newer fields.
export const completeDraft = draft => ({
  ...blankForm(),
  ...draft,
  startedWith: draft.startedWith && { ...blankValues, ...draft.startedWith },
});

export const withEntry = (form, entry, name = entry.name) => {
  const roomIsGuess = form.room === '' || form.roomIsGuess;
  const isDeclared = form.highValue && !form.valueIsGuess;
  return {
    ...form,
    query: '',
    catalogItemId: entry.id,
    name,
    cubicFeet: entry.cubicFeet,
    carton: Boolean(entry.carton),
    contents: entry.carton ? form.contents : '',
    highValue: isDeclared || Boolean(entry.highValue),
    valueIsGuess: !isDeclared && Boolean(entry.highValue),
    // A queen bed that becomes a king stays in its parts.
    parts: form.parts.every(part => entry.parts?.includes(part))
      ? form.parts
      : [],
    allParts: entry.parts ?? [],
    room: roomIsGuess ? entry.defaultRoom : form.room,
    roomIsGuess,
  };
};

// Words that say more than the size before did, such as "Lamp", are kept.
export const withCartonSize = (form, size, entryBefore) =>
  withEntry(
    form,
    size,
    entryBefore?.carton
      ? form.name.replace(entryBefore.name, size.name)
      : form.name || size.name,
  );

export const withOwnWords = (form, name, catalog) => {
  const named = withName({ ...form, query: '' }, name, catalog);
  const entry = catalog.findEntry(named.catalogItemId);
  return { ...named, carton: form.carton || Boolean(entry?.carton) };
};

export const withoutKind = form => ({
  ...form,
  ...kindDefaults,
  ...wholeDefaults,
});

// A plain carton that is turned off was nothing else, and anything else gets its
// own volume back.
export const withCartonToggled = (form, catalog) => {
  const entry = catalog.findEntry(form.catalogItemId);
  if (!form.carton || !entry?.carton) {
    return { ...form, carton: !form.carton };
  }
  if (form.name === entry.name && !form.itemId) {
    return withoutKind(form);
  }
  const loose = withVolumeOfName({ ...form, carton: false }, catalog);
  return catalog.findEntry(loose.catalogItemId)?.carton
    ? { ...loose, catalogItemId: null, cubicFeet: 0 }
    : loose;
};

// Damage that was on a part stays on it, so that part cannot be unticked.
export const withParts = (form, parts) => {
  const damages =
    form.parts.length > 0
      ? form.damages.map(damage => ({
          ...damage,
          part: findDamagedPart(damage, form.parts),
        }))
      : form.damages;
  checkPartsKeepDamage(damages, parts);
  return { ...form, parts, damages };
};

export const pickKind = record => ({
  ...pickFields(record, Object.keys(kindDefaults)),
  parts: record.parts ?? [],
  allParts: record.allParts ?? [],
});

export const formAfterSaving = (form, itemId) =>
  blankForm({
    room: form.room,
    packedBy: form.usualPacker ?? form.packedBy,
    last: {
      kind: pickKind(form),
      itemId,
      room: form.room,
      packedBy: form.usualPacker && form.packedBy,
    },
  });

// The room that stayed set may since have been renamed on another screen.
export const withRoomFollowed = ({ contents }, form) => {
  const item = form.last && contents.get('items', form.last.itemId);
  const isGone =
    item &&
    form.room === form.last.room &&
    contents.where('items', 'room', form.room).length === 0;
  return isGone ? { ...form, room: item.room } : form;
};

export const contentsList = ({ contents }) =>
  contents
    .split(',')
    .map(word => word.trim())
    .filter(Boolean);

export const tagsNeeded = form => form.lines * Math.max(1, form.parts.length);
