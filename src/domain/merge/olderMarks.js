import { listStanding, listVersions } from '../records/versions.js';

// Release 0.2.0 gave everyone's mark on an item one id, and edited it. A change
// that holds the whole mark came from a phone that lacked the colleague's.
export const readOlderMark = (record, change, user) =>
  change.type === 'checks' &&
  !change.seen &&
  'handOffId' in change.fields &&
  record.createdBy !== user.id
    ? { ...change, seen: {} }
    : change;

// Of two such marks, a loss outranks a plain tap.
export const keepGravestMark = ({ markedBy, ...mark }) => {
  const [results, shortages] = ['result', 'shortBy'].map(name =>
    listStanding(listVersions(mark, name)),
  );
  const missing = results.find(({ value }) => value === 'missing');
  const short = shortages.reduce((a, b) => (b.value > a.value ? b : a));
  if (missing && results.length > 1) {
    return { ...mark, result: 'missing', markedBy: missing.by };
  }
  return short.value > 0 && shortages.length > 1
    ? { ...mark, shortBy: short.value, markedBy: short.by }
    : mark;
};
