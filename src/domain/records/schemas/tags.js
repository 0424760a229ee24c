import * as v from 'valibot';
import { english } from '../../language/index.js';
import { limits } from '../../limits.js';
import {
  flag,
  id,
  optionalList,
  optionalText,
  orNull,
  requiredText,
  wholeNumber,
} from '../fields.js';

export const rollColours = [
  'blue',
  'red',
  'green',
  'yellow',
  'orange',
  'white',
];

const tagNumber = name => wholeNumber(name, 0, limits.tagNumber);

export const rollFields = {
  prefix: v.pipe(
    v.string(),
    v.trim(),
    v.toUpperCase(),
    v.regex(/^[A-Z]{0,3}$/, english('A prefix is at most 3 letters')),
  ),
  colour: v.picklist(rollColours, english('Choose a color')),
  startNo: tagNumber(english('The first number')),
  endNo: tagNumber(english('The last number')),
  nextNo: wholeNumber(english('The next number'), 0, limits.tagNumber + 1),
  // The highest number given so far, which `nextNo` may have gone back from.
  highestNo: orNull(tagNumber(english('The highest number'))),
  lotNo: optionalText(limits.code),
  // Scanned stickers, from which the barcodes of the rest are worked out.
  stickerCodes: optionalList(
    v.object({
      code: requiredText(
        english('A sticker’s code cannot be empty'),
        limits.barcode,
      ),
      tagNo: tagNumber(english('A tag number')),
    }),
    limits.stickerCodesPerRoll,
  ),
  shipmentId: orNull(id),
  holderUserId: orNull(id),
  replacesRollId: orNull(id),
  replacesOnShipmentId: orNull(id),
  deleted: flag,
};

export const tagFields = {
  tagRollId: id,
  tagNo: tagNumber(english('A tag number')),
  tagLabel: requiredText(english('An item needs a tag'), 12),
  // Set when an undo put the sticker back on its roll.
  tagReturned: flag,
};

export const voidFields = {
  shipmentId: id,
  ...tagFields,
  reason: requiredText(english('Say why the tag is void')),
  deleted: flag,
};
