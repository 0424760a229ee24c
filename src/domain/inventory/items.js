import { pick } from '../collections.js';
import { newId } from '../ids.js';
import { limits } from '../limits.js';
import { changedFields, deletion } from '../records/edits.js';
import { parseChangedFields } from '../records/types.js';
import { ruleError } from '../errors/index.js';
import { sortByTag } from '../tags/labels.js';
import {
  checkTagIsFree,
  findByCode,
  tagInUse,
  tagIsVoid,
} from '../tags/lookup.js';
import { currentRoll, rollEdit, takeTags } from '../tags/rolls.js';
import { damageEdits } from './damages.js';
import { itemFieldNames, pieceDefaults, tagsNeeded } from './itemForm.js';
import { photoEdits } from './photos.js';
import { renumberEdits } from './sets.js';

const checkRoomFor = ({ contents }, count) => {
  if (contents.count('items') + count > limits.itemsPerShipment) {
    throw ruleError('item_limit', {
      count: limits.itemsPerShipment.toLocaleString('en-US'),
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
    name,
    quantity: Number(form.quantity),
  });
};

const tagsFor = (job, user, form) => {
  const inHand = form.tag ? [form.tag] : [];
  inHand.forEach(tag => checkTagIsFree(job, tag));
  const count = tagsNeeded(form) - inHand.length;
  if (count === 0) {
    return { tags: inHand, edits: [] };
  }
  const roll = currentRoll(job, user);
  if (!roll) {
    throw ruleError('no_roll');
  }
  const { tags, edits } = takeTags(job, roll, count, user);
  return { tags: [...inHand, ...tags], edits };
};

const piecesOf = (fields, parts) => {
  const setId = parts.length > 1 ? newId() : null;
  return parts.length === 0
    ? [fields]
    : parts.map((part, at) => ({
        ...fields,
        name: `${fields.name}: ${part}`,
        cubicFeet: fields.cubicFeet / parts.length,
        ...(setId && { setId, partNo: at + 1, partCount: parts.length }),
      }));
};

// One item for each line and part. Serial, notes, damage and photos describe
// one piece, so the first line alone has them.
export const newItemEdits = (job, user, form, firstId = newId()) => {
  const fields = checkedFields(form);
  checkRoomFor(job, tagsNeeded(form));
  checkBarcode(job, form);
  const { tags, edits: rollEdits } = tagsFor(job, user, form);
  const items = Array.from({ length: form.lines })
    .flatMap(() => piecesOf(fields, form.parts))
    .map((piece, at) => ({
      type: 'items',
      id: at === 0 ? firstId : newId(),
      fields: {
        shipmentId: job.shipment.id,
        ...piece,
        ...(at > 0 && pieceDefaults),
        ...tags[at],
      },
    }));
  return [
    ...items,
    ...form.damages.flatMap(damage =>
      damageEdits(job, {
        itemId: items[Math.max(0, form.parts.indexOf(damage.part))].id,
        damages: [damage],
      }),
    ),
    ...photoEdits(job, {
      ownerType: 'item',
      ownerId: items[0].id,
      photos: form.photos,
    }),
    ...rollEdits,
  ];
};

// Only what the user changed, so another phone's changes to the rest survive.
export const changedItemEdits = (job, form) => {
  const { itemId, startedWith, damages, photos } = form;
  const edit = { type: 'items', id: itemId, fields: checkedFields(form) };
  checkBarcode(job, form);
  return [
    { ...edit, fields: changedFields(startedWith, edit), startedWith },
    ...damageEdits(job, { itemId, damages, before: startedWith.damages }),
    ...photoEdits(job, {
      ownerType: 'item',
      ownerId: itemId,
      photos,
      before: startedWith.photos,
    }),
  ];
};

// Damage and photos stay with a deleted item, so restoring it brings them back.
export const deleteItemEdits = (job, itemIds) => [
  ...itemIds.map(id => deletion('items', id)),
  ...renumberEdits(
    job,
    itemIds.map(id => job.contents.get('items', id)),
    { deleted: true },
  ),
];

// Unlike a deletion, an undo offers the tags again if the roll has not moved on.
export const undoItemEdits = (job, user, itemIds) => {
  const roll = currentRoll(job, user);
  const numbers = itemIds
    .map(id => job.contents.get('items', id))
    .filter(item => item.tagRollId === roll?.id)
    .map(item => item.tagNo);
  const isLatest = numbers.includes(roll?.nextNo - 1);
  return [
    ...deleteItemEdits(job, itemIds),
    ...(isLatest ? [rollEdit(roll, { nextNo: Math.min(...numbers) })] : []),
  ];
};

export const restoreItemEdits = (job, itemIds) => {
  const items = itemIds
    .map(id => job.contents.get('items', id))
    .filter(item => item.deleted);
  checkRoomFor(job, items.length);
  items.forEach(item => checkTagIsFree(job, item));
  return [
    ...items.map(({ id }) => ({
      type: 'items',
      id,
      fields: { deleted: false },
    })),
    ...renumberEdits(job, items, { deleted: false }),
  ];
};

// The saved items on either side in tag order. A new item comes after them all.
export const neighboursOf = ({ contents }, itemId) => {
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
