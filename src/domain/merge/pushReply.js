import { listBlankFields } from '../records/newRecord.js';
import { recordTypes } from '../records/types.js';

// The results of a settled batch, and the current version of each record that
// it named or wrote. With `omitMade`, a record that is still just what its only
// change made is left out, and that change's result says `made`. `blanks`
// then gives, by type, what the server put where a change said nothing.
export const replyToBatch = (ledger, batch, { omitMade } = {}) => {
  const { results, named, made } = batch;
  const fresh = new Set(omitMade ? made.values() : []);
  const omitted = new Set();
  const returned = new Map();
  const blanks = {};
  for (const { type, id } of named) {
    const record = ledger.get(type, id);
    if (fresh.delete(record)) {
      omitted.add(record);
      blanks[type] ??= listBlankFields(type);
    } else if (record) {
      omitted.delete(record);
      returned.set(record, type);
    }
  }
  for (const { type, record } of ledger.written()) {
    if (!omitted.has(record)) {
      returned.set(record, type);
    }
  }

  const lists = Object.fromEntries(recordTypes.map(type => [type, []]));
  returned.forEach((type, record) => lists[type].push(record));
  return {
    results: results.map(result =>
      omitted.has(made.get(result.id)) ? { made: true, ...result } : result,
    ),
    ...(omitted.size > 0 && { blanks }),
    ...lists,
  };
};
