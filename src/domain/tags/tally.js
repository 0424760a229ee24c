import { sumOf } from '../collections.js';
import { compareText } from '../strings.js';
import { runLength, sortByTag } from './labels.js';
import { applyReplacements } from './replacedRolls.js';

// The rolls on this job now, and those that have since gone on to another.
export const rollsOfJob = ({ shipment, directory, contents }) => {
  const ids = new Set(
    applyReplacements(
      directory,
      directory.where('tagRolls', 'shipmentId', shipment.id),
    ).map(roll => roll.id),
  );
  for (const type of ['items', 'tagVoids']) {
    contents.all(type).forEach(record => ids.add(record.tagRollId));
  }
  return Array.from(ids, id => directory.get('tagRolls', id))
    .filter(Boolean)
    .sort(
      (a, b) =>
        compareText(a.prefix, b.prefix) ||
        a.startNo - b.startNo ||
        compareText(a.id, b.id),
    );
};

// Accounts for every number from the first to the last that this job took
// from the roll. Both are null when it took none.
export const tallyRoll = ({ contents }, roll) => {
  const numbersOf = type =>
    new Set(contents.where(type, 'tagRollId', roll.id).map(tag => tag.tagNo));
  const used = numbersOf('items');
  const voided = Array.from(numbersOf('tagVoids')).filter(no => !used.has(no));
  const taken = [...used, ...voided].sort((a, b) => a - b);
  const gaps = taken
    .slice(1)
    .map((no, at) => ({ firstNo: taken[at] + 1, lastNo: no - 1 }))
    .filter(gap => runLength(gap) > 0);
  return {
    roll,
    firstNo: taken[0] ?? null,
    lastNo: taken[taken.length - 1] ?? null,
    used: used.size,
    voided: voided.length,
    gaps,
    unaccountedCount: sumOf(gaps, runLength),
  };
};

// Groups of items that carry one label, as two offline phones can make.
export const duplicateTags = ({ contents }) => {
  const seen = new Set();
  const repeated = new Map();
  for (const item of contents.all('items')) {
    if (seen.has(item.tagLabel)) {
      repeated.set(item.tagLabel, item);
    }
    seen.add(item.tagLabel);
  }
  return sortByTag(Array.from(repeated.values())).map(({ tagLabel }) =>
    sortByTag(contents.where('items', 'tagLabel', tagLabel)),
  );
};
