import { buildChecklist, countLines } from '../checklist.js';
import { listExtras } from '../extras.js';
import { isOutstanding, buildChecklistLine } from '../line.js';

const LISTING_TYPES = ['items', 'handOffs', 'tagVoids'];
// The field by which each kind of mark names its piece.
const PIECE_FIELDS = {
  checks: 'itemId',
  damages: 'itemId',
  extras: 'matchedItemId',
};

const readVersions = ({ contents }) =>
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

// `buildChecklist`, kept up to date one line at a time. While `watch` runs,
// `refresh` takes in what was written since the last call and says whether
// there was anything. What did not change keeps its identity.
export const followChecklist = (job, handOff) => {
  const lines = new Map();
  const outstanding = new Map();
  const writes = [];
  let summary, builtFrom;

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
    const { lines: all, extras, counts } = buildChecklist(job, handOff);
    lines.clear();
    outstanding.clear();
    all.forEach(put);
    summary = {
      counts,
      extras,
      listing: all.map(line => line.item),
      hasPlaces: all.some(line => line.fromPlace),
    };
    builtFrom = readVersions(job);
  };

  const update = marks => {
    let { counts, extras } = summary;
    const itemIds = marks.flatMap(({ type, versions }) =>
      versions.map(record => record?.[PIECE_FIELDS[type]]),
    );
    for (const itemId of new Set(itemIds)) {
      const old = lines.get(itemId);
      if (old) {
        const line = buildChecklistLine(job, handOff, itemId);
        counts = recount(counts, old, line);
        tally(old, -1);
        put(line);
      }
    }
    if (marks.some(({ type }) => type === 'extras')) {
      extras = listExtras(job, handOff);
    }
    summary = { ...summary, counts, extras };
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
      if (builtFrom !== readVersions(job)) {
        writes.push({ type: 'items' });
      }
      return job.contents.watch((type, ...versions) =>
        writes.push({ type, versions }),
      );
    },

    refresh: () => {
      const taken = writes.splice(0);
      const marks = taken.filter(({ type }) => type in PIECE_FIELDS);
      const changesListing = taken.some(({ type }) =>
        LISTING_TYPES.includes(type),
      );
      if (changesListing) {
        rebuild();
      } else if (marks.length > 0) {
        update(marks);
      }
      return changesListing || marks.length > 0;
    },
  };
};
