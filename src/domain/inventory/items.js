import { pick, sumBy } from '../collections.js';
import { ruleError } from '../errors/index.js';
import { newId } from '../ids.js';
import { formatNumber } from '../language/formats.js';
import { limits } from '../limits.js';
import { changedFields } from '../records/edits.js';
import { parseChangedFields } from '../records/types.js';
import { roomNamed } from '../rooms/index.js';
import { sortByTag } from '../tags/labels.js';
import {
  checkTagIsFree,
  findByCode,
  tagInUse,
  tagIsVoid,
} from '../tags/lookup.js';
import { returnTags } from '../tags/returns.js';
import { currentRoll, markTagUsed, takeTags } from '../tags/rolls.js';
import { blankDamage, damageEdits } from './damages.js';
import { readTypedNumber } from './details.js';
import { itemFieldNames, itemDefaults, tagsNeeded } from './itemForm.js';
import {
  checkPartsKeepDamage,
  findDamagedPart,
  namePart,
  shareVolume,
  withPartInNote,
} from './parts.js';
import { photoEdits } from './photos.js';
import { correctSet, renumberEdits } from './sets.js';

const typedNumbers = ['declaredValue', 'odometer', 'keyCount', 'proGearPounds'];

const checkRoomFor = ({ contents }, count) => {
  if (contents.count('items') + count > limits.itemsPerShipment) {
    throw ruleError('item_limit', {
      count: formatNumber(limits.itemsPerShipment),
    });
  }
};

const checkBarcode = (job, { barcode, itemId, startedWith }) => {
  const isNew = barcode && barcode !== startedWith?.barcode;
  const { item } = isNew ? findByCode(job, barcode) : {};
  if (item && item.id !== itemId) {
    throw tagInUse(item);
  }
};

// The name is checked first, since a pick from the catalogue fills the room.
const checkedFields = form => {
  const { name } = parseChangedFields('items', { name: form.name });
  return parseChangedFields('items', {
    ...pick(form, itemFieldNames),
    ...Object.fromEntries(
      typedNumbers.map(field => [field, readTypedNumber(form[field])]),
    ),
    ...(!form.proGear && { proGearPounds: null }),
    name,
    quantity: Number(form.quantity),
    cubicFeet:
      typeof form.cubicFeet === 'number'
        ? form.cubicFeet
        : (readTypedNumber(form.cubicFeet) ?? 0),
  });
};

// "kitchen" joins "Kitchen". Only a room that is new to the job needs a look at the others.
const withJobsRoom = (job, fields) =>
  job.shipment.rooms.includes(fields.room) ||
  job.contents.has('items', 'room', fields.room)
    ? fields
    : { ...fields, room: roomNamed(job, fields.room) };

const splitIntoParts = (fields, { parts, allParts }) => {
  const setId = parts.length > 1 ? newId() : null;
  const isListed = parts.every(part => allParts.includes(part));
  const volumes = shareVolume(
    fields.cubicFeet,
    parts,
    isListed ? allParts : parts,
  );
  return parts.map((part, at) => ({
    ...fields,
    name: namePart(fields.name, part),
    cubicFeet: volumes[at],
    ...(setId && { setId, partNo: at + 1, partCount: parts.length }),
  }));
};

// One item for each line and part. Serial, notes and photos describe one piece,
// so the first line alone has them, and the damage too unless it is on each.
const listFormEdits = (job, form, fields, takeTag, firstId) =>
  Array.from({ length: form.lines }).flatMap((_, line) => {
    const { parts } = form;
    const items = (
      parts.length > 0 ? splitIntoParts(fields, form) : [fields]
    ).map((ownFields, at) => ({
      type: 'items',
      id: line + at === 0 ? firstId : newId(),
      fields: {
        shipmentId: job.shipment.id,
        ...ownFields,
        ...(line + at > 0 && itemDefaults),
        ...takeTag(),
      },
    }));
    const copies = form.isDamageOnEach ? form.damages : [];
    const damages =
      line === 0
        ? form.damages
        : copies.map(damage => ({
            ...damage,
            id: blankDamage().id,
            photos: [],
          }));
    return [
      ...items,
      ...damages.flatMap(damage =>
        damageEdits(job, {
          itemId:
            items[Math.max(0, parts.indexOf(findDamagedPart(damage, parts)))]
              .id,
          damages: [parts.length > 0 ? damage : withPartInNote(damage)],
        }),
      ),
      ...photoEdits(job, {
        ownerType: 'item',
        ownerId: items[0].id,
        photos: line === 0 ? form.photos : [],
      }),
    ];
  });

// Saves a form, or the several of one line, in tag order. The first holds the
// sticker in hand, and `lastId` is for the first item of the last.
export const newItemEdits = (job, user, oneOrMore, lastId = newId()) => {
  const forms = [oneOrMore].flat();
  const fields = forms.map(form => withJobsRoom(job, checkedFields(form)));
  const [{ tag, strayTag }] = forms;
  const count = sumBy(forms, tagsNeeded);
  checkRoomFor(job, count);
  checkBarcode(job, forms[0]);
  forms.forEach(form => checkPartsKeepDamage(form.damages, form.parts));
  if (strayTag) {
    throw ruleError('stray_tag', { tag: strayTag.tagLabel });
  }
  if (tag) {
    checkTagIsFree(job, tag);
  }
  const { tags, edits: rollEdits } = takeTags(job, user, count, tag);
  const untaken = tags.values();
  return [
    ...forms.flatMap((form, at) =>
      listFormEdits(
        job,
        form,
        fields[at],
        () => untaken.next().value,
        at === forms.length - 1 ? lastId : newId(),
      ),
    ),
    ...rollEdits,
  ];
};

// Only what the user changed, so another phone's changes to the rest survive.
export const changedItemEdits = (job, form) => {
  const { itemId, startedWith, damages, photos } = form;
  const typed = checkedFields(form);
  const { fields, edits } = correctSet(
    job,
    form,
    typed.room === startedWith.room ? typed : withJobsRoom(job, typed),
  );
  const edit = { type: 'items', id: itemId, fields };
  checkBarcode(job, form);
  return [
    { ...edit, fields: changedFields(startedWith, edit), startedWith },
    ...edits,
    ...damageEdits(job, { itemId, damages, before: startedWith.damages }),
    ...photoEdits(job, {
      ownerType: 'item',
      ownerId: itemId,
      photos,
      before: startedWith.photos,
    }),
  ];
};

const findItems = ({ contents }, itemIds) =>
  itemIds.map(id => contents.get('items', id));

// Damage and photos stay with a deleted item, so restoring it brings them back.
const removeItems = (job, items, listFields) => [
  ...items.map(item => ({
    type: 'items',
    id: item.id,
    fields: { deleted: true, ...listFields(item) },
  })),
  ...renumberEdits(job, items, { deleted: true }),
];

// With a reason the number is listed as void, and without one as unaccounted for.
export const deleteItemEdits = (job, itemIds, deletedReason) =>
  removeItems(job, findItems(job, itemIds), item => ({
    // A colleague's work may have brought it back with these still set.
    ...((deletedReason || item.deletedReason) && {
      deletedReason: deletedReason ?? '',
    }),
    ...(item.tagReturned && { tagReturned: false }),
  }));

// Unlike a deletion, an undo offers the tags again if the roll has not moved on.
export const undoItemEdits = (job, itemIds, rollPlaces) => {
  const items = findItems(job, itemIds).filter(item => !item.deleted);
  const { returned, edits } = returnTags(job, items, rollPlaces);
  return [
    ...removeItems(
      job,
      items,
      item => returned.includes(item) && { tagReturned: true },
    ),
    ...edits,
  ];
};

// A sticker that went back on its roll is taken from it again.
const retakeTags = (job, user, items) => {
  const returned = sortByTag(items.filter(item => item.tagReturned));
  const gone = returned.find(({ tagRollId, tagNo }) => {
    const roll = job.directory.get('tagRolls', tagRollId);
    return roll?.shipmentId !== job.shipment.id || tagNo < roll.nextNo;
  });
  if (gone) {
    throw ruleError('tag_moved_on', { tag: gone.tagLabel });
  }
  const lastOfEachRoll = new Map(returned.map(item => [item.tagRollId, item]));
  return Array.from(lastOfEachRoll.values()).flatMap(item =>
    markTagUsed(job, user, item),
  );
};

export const restoreItemEdits = (job, user, itemIds) => {
  const items = findItems(job, itemIds).filter(item => item.deleted);
  checkRoomFor(job, items.length);
  items.forEach(item => checkTagIsFree(job, item));
  return [
    ...items.map(({ id, tagReturned, deletedReason }) => ({
      type: 'items',
      id,
      fields: {
        deleted: false,
        ...(tagReturned && { tagReturned: false }),
        ...(deletedReason && { deletedReason: '' }),
      },
    })),
    ...renumberEdits(job, items, { deleted: false }),
    ...retakeTags(job, user, items),
  ];
};

// The saved items on either side in tag order. A new item comes after them all.
export const findNeighbours = ({ contents }, itemId) => {
  const items = sortByTag(contents.all('items'));
  const at = itemId ? items.findIndex(({ id }) => id === itemId) : items.length;
  return { previous: items[at - 1], next: items[at + 1] };
};

// A code scanned on a saved item can only become its barcode.
export const barcodeForItem = (job, user, itemId, code) => {
  const found = findByCode(job, code, currentRoll(job, user));
  if (found.tag) {
    throw ruleError('free_tag', { tag: found.tag.tagLabel });
  }
  if (found.voided) {
    throw tagIsVoid(found.voided);
  }
  if (found.item && found.item.id !== itemId) {
    throw tagInUse(found.item);
  }
  return found.barcode ?? found.item.barcode;
};
