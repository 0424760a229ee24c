import * as v from 'valibot';
import { english } from '../../language/index.js';
import { limits } from '../../limits.js';
import {
  flag,
  hexHash,
  id,
  instant,
  optionalList,
  optionalText,
  orNull,
  requiredText,
  text,
  wholeNumber,
} from '../fields.js';
import { placement } from './handOffs.js';
import { tagFields } from './tags.js';

const VOLUME = english('Cubic feet must be a number from 0 to 9999');

export const itemFields = {
  shipmentId: id,
  ...tagFields,
  formerTags: optionalList(text(12), 50),
  catalogItemId: orNull(text()),
  name: requiredText(english('Pick or name the item')),
  room: requiredText(english('Choose a room'), limits.code),
  quantity: v.optional(wholeNumber(english('Quantity'), 1, limits.quantity), 1),
  cubicFeet: v.optional(
    v.pipe(v.number(VOLUME), v.minValue(0, VOLUME), v.maxValue(9999, VOLUME)),
    0,
  ),
  packedBy: v.optional(v.picklist(['carrier', 'owner']), 'carrier'),
  carton: flag,
  contents: optionalText(limits.address),
  highValue: flag,
  makeModel: optionalText(),
  serial: optionalText(),
  barcode: orNull(text(limits.barcode)),
  // The parts of a piece that came apart share a set.
  setId: orNull(id),
  partNo: orNull(wholeNumber(english('A part number'), 1, 99)),
  partCount: orNull(wholeNumber(english('The number of parts'), 1, 99)),
  notes: optionalText(limits.note),
  // What forms ask of some items only.
  declaredValue: orNull(wholeNumber(english('The value'), 1, 99999999)),
  caliber: optionalText(limits.code),
  odometer: orNull(wholeNumber(english('The odometer'), 0, 9999999)),
  keyCount: orNull(wholeNumber(english('The number of keys'), 0, 99)),
  proGear: orNull(v.picklist(['member', 'spouse'])),
  proGearPounds: orNull(wholeNumber(english('The weight'), 1, 9999)),
  disassembledBy: orNull(v.picklist(['carrier', 'owner'])),
  // Where its holder keeps it. It is no part of the description.
  placement: v.nullish(placement),
  deleted: flag,
  deletedReason: optionalText(),
};

export const damageFields = {
  shipmentId: id,
  itemId: id,
  locationCodes: optionalList(text(20), 30),
  conditionCodes: optionalList(text(20), 30),
  note: optionalText(limits.note),
  phase: v.optional(v.picklist(['origin', 'transfer', 'delivery']), 'origin'),
  // Set for a finding of a hand-off; null for the item's own description.
  handOffId: orNull(id),
  deleted: flag,
};

export const photoFields = {
  shipmentId: id,
  ownerType: v.picklist(['damage', 'item', 'customerReport']),
  ownerId: id,
  hash: hexHash,
  width: wholeNumber(english('The width'), 1, limits.photoLongEdge),
  height: wholeNumber(english('The height'), 1, limits.photoLongEdge),
  source: v.picklist(['camera', 'gallery']),
  takenAt: instant,
  deleted: flag,
};
