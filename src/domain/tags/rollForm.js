import * as v from 'valibot';
import { rollFields } from '../records/schemas/tags.js';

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
      'The last number cannot be below the first',
    ),
    ['endNo'],
  ),
);

export const prefixOfColour = colour => colour[0].toUpperCase();

// What the form shows for a roll, or for the part of one that is known.
export const rollFormValues = ({
  colour = 'blue',
  prefix = prefixOfColour(colour),
  startNo = 1,
  endNo = startNo + DEFAULT_SIZE - 1,
  lotNo = '',
} = {}) => ({
  colour,
  prefix,
  startNo: String(startNo),
  endNo: String(endNo),
  lotNo,
});
