import { checklistOf } from '../custody/checklist.js';

// One line of `checklistOf`, or undefined for a piece that is not on it.
export const lineOf = (job, handOff, itemId) =>
  checklistOf(job, handOff).lines.find(line => line.item.id === itemId);

export const isHere = line => line.result !== null && line.result !== 'missing';

export const isOutstanding = line => line.expected && line.result === null;
