import { groupBy } from '../../collections.js';
import { isOutstanding } from '../../custody/line.js';
import { countUnits, isIn } from '../../custody/lots.js';
import { comparePlaces } from '../../custody/places.js';
import { listTagRuns } from '../../custody/tagRuns.js';
import { asPlace, joined, phrase } from '../phrase.js';

// Where every unit of the inventory is once a hand-off is signed.

const ORDER = [
  'now',
  'delivered',
  'with',
  'origin',
  'nextTruck',
  'storage',
  'kept',
  'missing',
  'unchecked',
];

// Each share is `{ kind, count, name?, place? }`.
const listShares = entry => {
  const { lots, dueLots, due, staying, stayReason, fromPlace } = entry;
  const others = lots.filter(lot => !dueLots.includes(lot));
  return [
    { kind: 'now', count: entry.handed, place: entry.place },
    // Of a quantity that is in several places, nobody said which part goes.
    ...(staying === due
      ? dueLots.map(({ count, place }) => ({ kind: stayReason, count, place }))
      : [
          {
            kind: stayReason,
            count: staying,
            place: dueLots.length === 1 ? fromPlace : '',
          },
        ]),
    { kind: 'missing', count: entry.shortBy },
    { kind: 'unchecked', count: isOutstanding(entry) ? due : 0 },
    ...['delivered', 'origin', 'kept'].map(kind => ({
      kind,
      count: countUnits(others, isIn(kind)),
    })),
    ...others.filter(isIn('held')).map(({ count, party, place }) => ({
      kind: 'with',
      count,
      name: party.company || party.name,
      place,
    })),
  ].filter(share => share.count > 0);
};

const listTags = shares => {
  const counts = Array.from(
    groupBy(shares, share => share.item),
    ([item, own]) => ({
      item,
      count: countUnits(own),
    }),
  );
  const isWhole = ({ item, count }) => count === item.quantity;
  const runs = listTagRuns(counts.filter(isWhole).map(({ item }) => item));
  return {
    count: counts.length,
    tags: joined(', ', [
      runs.join(', '),
      ...counts
        .filter(one => !isWhole(one))
        .map(({ item: { tagLabel: tag, quantity }, count }) =>
          phrase('tagPart', { tag, count, quantity }),
        ),
    ]),
  };
};

// Rows of `{ where, count, tags }`. None when all simply changes hands.
export const freezeWhereabouts = entries => {
  const shares = entries.flatMap(entry =>
    listShares(entry).map(share => ({ ...share, item: entry.item })),
  );
  const isPlain = ({ kind, place }) =>
    kind === 'missing' || (kind === 'now' && !place);
  if (shares.every(isPlain)) {
    return [];
  }
  const groups = groupBy(shares, ({ kind, name, place }) =>
    JSON.stringify([kind, name ?? '', place ?? '']),
  );
  return Array.from(groups.values())
    .sort(
      ([a], [b]) =>
        ORDER.indexOf(a.kind) - ORDER.indexOf(b.kind) ||
        comparePlaces(a.place ?? '', b.place ?? ''),
    )
    .map(group => {
      const [{ kind, name, place }] = group;
      const where = phrase(`where.${kind}`, name && { name });
      return {
        where: joined(' · ', [where, asPlace(place)]),
        ...listTags(group),
      };
    });
};
