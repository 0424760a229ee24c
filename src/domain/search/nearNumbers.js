import { END_OF_PART, END_OF_WHOLE, START, entryAt } from './column.js';
import { SHORTEST_RUN, splitQuery } from './query.js';
import { hasDigit } from '../words.js';
import { listSwaps } from '../spelling/typos.js';

const LONGEST_NUMBER = 64;
const ANY = `[^${START}${END_OF_PART}${END_OF_WHOLE}]`;

/** Patterns for what one slip turns into `number`, likeliest first. */
function slipPatterns(number) {
  const edits = (put, skip) =>
    Array.from(
      { length: number.length + 1 - skip },
      (_, at) => number.slice(0, at) + put + number.slice(at + skip),
    );
  const swapped = listSwaps(number);
  const mistyped = edits(ANY, 1);
  const leftOut = edits(ANY, 0);
  const added = edits('', 1);
  // O and I are read for 0 and 1 on a label, often more than once.
  const misread = [number.replace(/[o0]/g, '[o0]').replace(/[il1]/g, '[il1]')];
  const whole = options =>
    `${START}(${options.join('|')})[${END_OF_PART}${END_OF_WHOLE}]`;
  return [
    ...[misread, swapped, mistyped, leftOut, added].map(whole),
    ...[swapped, mistyped, leftOut].map(options => options.join('|')),
  ].map(pattern => new RegExp(pattern));
}

function findSlips(column, number, doubts) {
  const patterns = slipPatterns(number);
  const seen = new Set();
  // One slip leaves the text on one side of the middle character whole.
  const middle = Math.floor(number.length / 2);
  for (const half of [number.slice(0, middle), number.slice(middle + 1)]) {
    column.scan(half, (slot, page, at) => {
      if (seen.has(slot)) {
        return;
      }
      seen.add(slot);
      const entry = entryAt(page, at);
      const doubt = patterns.findIndex(pattern => pattern.test(entry));
      if (doubt >= 0 && !entry.includes(number) && !doubts.has(slot)) {
        doubts.set(slot, doubt);
      }
    });
  }
}

/** A Map from each slot whose number is one slip from the query to its doubt. */
export function slotsNear(column, query) {
  const terms = splitQuery(query);
  const doubts = new Map();
  const numbers = [terms.join(''), terms.filter(hasDigit).join('')];
  for (const number of new Set(numbers)) {
    const fits =
      number.length >= SHORTEST_RUN && number.length <= LONGEST_NUMBER;
    if (fits && hasDigit(number) && doubts.size === 0) {
      findSlips(column, number, doubts);
    }
  }
  return doubts;
}
