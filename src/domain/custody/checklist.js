import { plural, t } from '../language/index.js';
import { listExpectations } from './expectations.js';
import { listExtras } from './extras.js';
import { buildEntry, isFound, isNewlyShort, isOutstanding } from './line.js';

const counters = {
  listed: entry => entry.expected,
  checked: entry => entry.expected && entry.result !== null,
  unchecked: isOutstanding,
  short: isNewlyShort,
  missing: entry => entry.result === 'missing',
  damaged: entry => entry.result === 'damaged',
  found: isFound,
  staying: entry => entry.staying > 0 && entry.stayReason !== 'kept',
  kept: entry => entry.staying > 0 && entry.stayReason === 'kept',
  disputed: entry => entry.isDisputed,
  // Items of which the receipt would say something new.
  changed: entry =>
    entry.handed + entry.lost > 0 || entry.stayReason === 'kept',
};

// How far a check-off has got, in items.
export const countLines = entries =>
  Object.fromEntries(
    Object.entries(counters).map(([name, passes]) => [
      name,
      entries.filter(passes).length,
    ]),
  );

export const buildChecklist = (job, handOff) => {
  const lines = listExpectations(job, handOff).checkable.map(expectation =>
    buildEntry(job, handOff, expectation),
  );
  return { lines, extras: listExtras(job, handOff), counts: countLines(lines) };
};

// Why the hand-off cannot be signed yet, or null.
export const signingBlock = (handOff, counts) => {
  if (counts.unchecked > 0) {
    return plural(
      counts.unchecked,
      '{count} item not checked',
      '{count} items not checked',
    );
  }
  if (counts.disputed > 0) {
    return plural(
      counts.disputed,
      '{count} disagreement to settle',
      '{count} disagreements to settle',
    );
  }
  if (counts.changed > 0) {
    return null;
  }
  return handOff.followUp
    ? t('Check the pieces that were found')
    : t('Everything is staying, so there is nothing to sign for');
};
