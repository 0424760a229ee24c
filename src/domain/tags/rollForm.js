import * as v from 'valibot';
import { english } from '../language/index.js';
import { rollColours, rollFields } from '../records/schemas/tags.js';

const DEFAULT_SIZE = 200;

const typedNumber = schema =>
  v.pipe(
    v.string(),
    v.trim(),
    v.transform(typed => (/^\d+$/.test(typed) ? Number(typed) : NaN)),
    schema,
  );

export const rollFormSchema = v.pipe(
  v.object({
    colour: rollFields.colour,
    prefix: rollFields.prefix,
    startNo: typedNumber(rollFields.startNo),
    endNo: typedNumber(rollFields.endNo),
    lotNo: rollFields.lotNo,
  }),
  v.forward(
    v.partialCheck(
      [['startNo'], ['endNo']],
      ({ startNo, endNo }) => startNo <= endNo,
      english('The last number cannot be below the first'),
    ),
    ['endNo'],
  ),
);

export const prefixOfColour = colour => colour[0].toUpperCase();

// The last number of a roll of the usual size, as the form holds numbers.
export const usualEndNo = startNo =>
  /^\d+$/.test(startNo) ? String(Number(startNo) + DEFAULT_SIZE - 1) : '';

// What the form shows for a roll. A new one has no colour or number until the
// user reads them off the roll in hand: with a default, colleagues who have no
// signal would all start the same roll.
export const rollFormValues = ({
  colour = null,
  prefix = colour ? prefixOfColour(colour) : '',
  startNo = '',
  endNo = usualEndNo(startNo),
  lotNo = '',
} = {}) => ({
  colour,
  prefix,
  startNo: String(startNo),
  endNo: String(endNo),
  lotNo,
});

// The prefix and numbers of a form that is still being filled, once it has them.
export const readRollNumbers = ({ prefix, startNo, endNo }) =>
  [startNo, endNo].every(typed => /^\d+$/.test(typed.trim()))
    ? {
        prefix: prefix.trim().toUpperCase(),
        startNo: Number(startNo),
        endNo: Number(endNo),
      }
    : undefined;

// What a sticker says of its roll.
export const guessRollFromTag = ({ prefix, tagNo, lotNo }) => ({
  colour: rollColours.find(colour => prefixOfColour(colour) === prefix),
  prefix,
  startNo: tagNo,
  lotNo,
});
