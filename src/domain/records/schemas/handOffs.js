import * as v from 'valibot';
import { english } from '../../language/index.js';
import { limits } from '../../limits.js';
import {
  flag,
  id,
  optionalText,
  orNull,
  requiredText,
  text,
  wholeNumber,
} from '../fields.js';

// A merge can leave a shipment with more items than its limit.
const ids = v.pipe(v.array(id), v.maxLength(limits.itemsPerShipment * 4));

const partyKind = v.picklist(['customer', 'crew', 'outside']);

const units = (name, least = 0) => wholeNumber(name, least, limits.quantity);

export const stayReason = v.picklist(['nextTruck', 'storage', 'kept']);

// Where a holder keeps an item, for the units that these hand-offs brought.
export const placement = v.strictObject({
  place: text(limits.code),
  handOffIds: v.pipe(v.array(id), v.maxLength(limits.quantity)),
});

export const handOffFields = {
  shipmentId: id,
  event: v.picklist(['pickup', 'transfer', 'delivery']),
  fromKind: orNull(partyKind),
  fromParty: requiredText(english('Name the giving party')),
  fromCompany: optionalText(),
  fromUserId: orNull(id),
  toKind: partyKind,
  toParty: requiredText(english('Name the receiving party')),
  toCompany: optionalText(),
  toUserId: orNull(id),
  storage: flag,
  // The last hand-off that the phone had seen when this one began.
  previousId: orNull(id),
  // The chosen items, and why the others stay. Null is all that the giver has.
  itemIds: orNull(ids),
  stayReason: orNull(stayReason),
  // It names only items that were missing.
  followUp: flag,
  // Only a sitting makes a hand-off signed.
  state: v.optional(v.picklist(['open', 'cancelled']), 'open'),
  // The findings that whoever cancelled it had seen.
  seenIds: v.optional(ids),
};

// One person's mark on one item: see custody/marks.js.
export const checkFields = {
  shipmentId: id,
  handOffId: id,
  itemId: id,
  result: v.picklist(['present', 'missing', 'damaged', 'staying']),
  method: v.picklist(['scanned', 'tapped', 'bulk']),
  // All the units that are missing, and those of them that were so already.
  shortBy: v.optional(units(english('The shortage')), 0),
  shortBefore: v.optional(units(english('The earlier shortage'))),
  staying: v.optional(units(english('The number that stay'))),
  stayReason: v.nullish(stayReason),
  place: v.optional(text(limits.code)),
  // Its author, when another person carried it over from another hand-off.
  markedBy: v.optional(id),
  deleted: flag,
};

export const extraFields = {
  shipmentId: id,
  handOffId: id,
  description: requiredText(english('Describe the piece')),
  matchedItemId: orNull(id),
  // How many of the item's units it is. Version 0.2.0 matched them all.
  matchedCount: v.optional(units(english('The number of pieces'), 1)),
  staying: v.optional(v.boolean()),
  deleted: flag,
};
