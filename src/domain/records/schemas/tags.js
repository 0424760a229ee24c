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
  lotNo: optionalText(limits.code),
  shipmentId: orNull(id),
  holderUserId: orNull(id),
  deleted: flag,
};

export const tagFields = {
  tagRollId: id,
  tagNo: tagNumber('A tag number'),
  tagLabel: requiredText('An item needs a tag', 12),
};

export const voidFields = {
  shipmentId: id,
  ...tagFields,
  reason: requiredText('Say why the tag is void'),
  deleted: flag,
};
