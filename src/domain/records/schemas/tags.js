import * as v from 'valibot';
import { limits } from '../../limits.js';
import {
  flag,
  id,
  listOf,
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
    v.regex(/^[A-Z]{0,3}$/, 'A prefix is at most 3 letters'),
  ),
  colour: v.picklist(rollColours, 'Choose a colour'),
  startNo: tagNumber('The first number'),
  endNo: tagNumber('The last number'),
  nextNo: wholeNumber('The next number', 0, limits.tagNumber + 1),
  // The highest number given so far, which `nextNo` may have gone back from.
  highestNo: orNull(tagNumber('The highest number')),
  lotNo: optionalText(limits.code),
  // Scanned stickers, from which the barcodes of the rest are worked out.
  stickerCodes: listOf(
    v.object({
      code: requiredText('A sticker’s code cannot be empty', limits.barcode),
      tagNo: tagNumber('A tag number'),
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
  tagNo: tagNumber('A tag number'),
  tagLabel: requiredText('An item needs a tag', 12),
  // Set when an undo put the sticker back on its roll.
  tagReturned: flag,
};

export const voidFields = {
  shipmentId: id,
  ...tagFields,
  reason: requiredText('Say why the tag is void'),
  deleted: flag,
};
