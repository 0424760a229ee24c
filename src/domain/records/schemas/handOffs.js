import * as v from 'valibot';
import { limits } from '../../limits.js';
import {
  flag,
  id,
  optionalText,
  orNull,
  requiredText,
  wholeNumber,
} from '../fields.js';

export const handOffFields = {
  shipmentId: id,
  event: v.picklist(['pickup', 'transfer', 'delivery']),
  fromParty: requiredText('Name the giving party'),
  fromUserId: orNull(id),
  toKind: v.picklist(['customer', 'crew', 'outside']),
  toParty: requiredText('Name the receiving party'),
  toCompany: optionalText(),
  toUserId: orNull(id),
  previousId: orNull(id),
  // A receipt for pieces found after a hand-off. It does not move custody.
  followUp: flag,
  // Only a sitting makes a hand-off signed.
  state: v.optional(v.picklist(['open', 'cancelled']), 'open'),
};

// One record per hand-off and item, so that two phones' checks merge, and a
// second for a bulk mark.
export const checkFields = {
  shipmentId: id,
  handOffId: id,
  itemId: id,
  result: v.picklist(['present', 'missing', 'damaged']),
  method: v.picklist(['scanned', 'tapped', 'bulk']),
  shortBy: v.optional(wholeNumber('The shortage', 0, limits.quantity), 0),
  deleted: flag,
};

export const extraFields = {
  shipmentId: id,
  handOffId: id,
  description: requiredText('Describe the piece'),
  matchedItemId: orNull(id),
  deleted: flag,
};
