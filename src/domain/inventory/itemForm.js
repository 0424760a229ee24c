import { pick } from '../collections.js';
import { capitalised } from '../strings.js';
import { isDamageFormChanged } from './damageForm.js';
import { damagesOf } from './damages.js';
import { photosOf } from './photos.js';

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
};

// What belongs to one piece alone.
export const pieceDefaults = { serial: '', barcode: null, notes: '' };

const blankValues = {
  ...kindDefaults,
  ...pieceDefaults,
  damages: [],
  photos: [],
  parts: [],
  lines: 1,
  query: '',
};

export const itemFieldNames = [
  ...Object.keys(kindDefaults),
  ...Object.keys(pieceDefaults),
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
  // Set only for a sticker from someone else's roll.
  tag: null,
  damageForm: null,
  startedWith: null,
});

export const formOfItem = (job, item) => {
  const values = {
    ...pick(item, itemFieldNames),
    damages: damagesOf(job, item.id),
    photos: photosOf(job, item.id),
  };
  return {
    ...blankForm(),
    ...values,
    itemId: item.id,
    startedWith: { ...blankValues, ...values },
  };
};

export const hasUnsavedWork = form =>
  Object.entries(form.startedWith ?? blankValues).some(
    ([name, value]) => JSON.stringify(form[name]) !== JSON.stringify(value),
  ) || Boolean(form.damageForm && isDamageFormChanged(form.damageForm));

export const photoIdsIn = form =>
  [form, ...form.damages, ...(form.damageForm?.damages ?? [])].flatMap(owner =>
    owner.photos.map(photo => photo.id),
  );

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
    parts: [],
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

export const withFreeText = form => ({
  ...form,
  query: '',
  catalogItemId: null,
  name: capitalised(form.query.trim()),
  cubicFeet: form.itemId ? form.cubicFeet : 0,
  parts: [],
});

const kindOf = form => pick(form, [...Object.keys(kindDefaults), 'parts']);

export const withoutKind = form => ({ ...form, ...kindDefaults, parts: [] });

export const withLastKind = form => ({ ...form, ...form.last.kind });

export const formAfterSaving = (form, itemId) =>
  blankForm({ ...form, last: { kind: kindOf(form), itemId, room: form.room } });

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
