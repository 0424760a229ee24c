import { checklistOf, countLines } from '../checklist.js';
import { extrasOf } from '../extras.js';
import { isOutstanding, lineOf } from '../line.js';

const LISTING_TYPES = ['items', 'handOffs', 'tagVoids'];
// The field by which each kind of mark names its piece.
const PIECE_FIELDS = {
  checks: 'itemId',
  damages: 'itemId',
  extras: 'matchedItemId',
};

const versionsOf = ({ contents }) =>
  [...LISTING_TYPES, ...Object.keys(PIECE_FIELDS)]
    .map(type => contents.version(type))
    .join();

const buildGroupKey = where => JSON.stringify(where);

const recount = (counts, oldLine, newLine) => {
  const [less, more] = [countLines([oldLine]), countLines([newLine])];
  return Object.fromEntries(
    Object.entries(counts).map(([name, count]) => [
      name,
      count - less[name] + more[name],
    ]),
  );
};

// `checklistOf`, kept up to date one line at a time. While `watch` runs,
// `refresh` takes in what was written since the last call and says whether
// there was anything. What did not change keeps its identity.
export const followChecklist = (job, handOff) => {
  const lines = new Map();
  const outstanding = new Map();
  const changedIds = new Set();
  let summary, builtFrom, isListingStale, areExtrasStale;

  const tally = (line, step) => {
    if (isOutstanding(line)) {
      [{}, { room: line.item.room }, { fromPlace: line.fromPlace }]
        .map(buildGroupKey)
        .forEach(key =>
          outstanding.set(key, (outstanding.get(key) ?? 0) + step),
        );
    }
  };

  const put = line => {
    lines.set(line.item.id, line);
    tally(line, 1);
  };

  const rebuild = () => {
    const { lines: all, extras, counts } = checklistOf(job, handOff);
    lines.clear();
    outstanding.clear();
    all.forEach(put);
    summary = {
      counts,
      extras,
      listing: all.map(line => line.item),
      hasPlaces: all.some(line => line.fromPlace),
    };
    builtFrom = versionsOf(job);
  };

  const update = () => {
    let { counts, extras } = summary;
    for (const itemId of changedIds) {
      const old = lines.get(itemId);
      if (old) {
        const line = lineOf(job, handOff, itemId);
        counts = recount(counts, old, line);
        tally(old, -1);
        put(line);
      }
    }
    if (areExtrasStale) {
      extras = extrasOf(job, handOff);
    }
    summary = { ...summary, counts, extras };
  };

  const note = (type, ...versions) => {
    isListingStale ||= LISTING_TYPES.includes(type);
    areExtrasStale ||= type === 'extras';
    if (type in PIECE_FIELDS) {
      versions.forEach(record => changedIds.add(record?.[PIECE_FIELDS[type]]));
    }
  };

  rebuild();

  return {
    line: itemId => lines.get(itemId),
    // `where` is `{ room }`, `{ fromPlace }`, or empty for all.
    outstandingIn: where => outstanding.get(buildGroupKey(where)) ?? 0,
    // `{ counts, extras, listing, hasPlaces }`, where the listing is the items in tag order.
    summary: () => summary,
    whole: () => ({ ...summary, lines: Array.from(lines.values()) }),

    watch: () => {
      isListingStale ||= builtFrom !== versionsOf(job);
      return job.contents.watch(note);
    },

    refresh: () => {
      if (!isListingStale && changedIds.size === 0) {
        return false;
      }
      (isListingStale ? rebuild : update)();
      changedIds.clear();
      isListingStale = areExtrasStale = false;
      return true;
    },
  };
};
