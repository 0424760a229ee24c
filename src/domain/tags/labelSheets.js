import { ruleError } from '../errors/index.js';
import { formatNumber } from '../language/formats.js';
import { english } from '../language/index.js';
import { limits } from '../limits.js';
import { runLength } from './labels.js';

const INCH = 72;
const MM = 72 / 25.4;
const LETTER = [8.5 * INCH, 11 * INCH];

// Common address-label sheets, in points. Rows touch, and `pitch` is from one
// column to the next.
export const labelSheets = [
  {
    id: 'letter30',
    name: english('30 a sheet, 2⅝ × 1 in (5160)'),
    page: LETTER,
    ...{ columns: 3, rows: 10, width: 2.625 * INCH, height: INCH },
    ...{ left: 0.1875 * INCH, top: 0.5 * INCH, pitch: 2.75 * INCH },
  },
  {
    id: 'letter10',
    name: english('10 a sheet, 4 × 2 in (5163)'),
    page: LETTER,
    ...{ columns: 2, rows: 5, width: 4 * INCH, height: 2 * INCH },
    ...{ left: 0.15625 * INCH, top: 0.5 * INCH, pitch: 4.1875 * INCH },
  },
  {
    id: 'a4x21',
    name: english('A4, 21 a sheet (L7160)'),
    page: [210 * MM, 297 * MM],
    ...{ columns: 3, rows: 7, width: 63.5 * MM, height: 38.1 * MM },
    ...{ left: 7.21 * MM, top: 15.15 * MM, pitch: 66.04 * MM },
  },
];

// The typed numbers of the stickers to print, as `{ firstNo, lastNo }`.
export const checkLabelRun = ({ startNo, endNo }, typed) => {
  const [firstNo, lastNo] = [typed.firstNo, typed.lastNo].map(text =>
    /^\d+$/.test(String(text).trim()) ? Number(text) : NaN,
  );
  if (!(startNo <= firstNo && firstNo <= lastNo && lastNo <= endNo)) {
    throw ruleError('labels_off_roll', { first: startNo, last: endNo });
  }
  if (runLength({ firstNo, lastNo }) > limits.labelsPerPdf) {
    throw ruleError('too_many_labels', {
      count: formatNumber(limits.labelsPerPdf),
    });
  }
  return { firstNo, lastNo };
};
