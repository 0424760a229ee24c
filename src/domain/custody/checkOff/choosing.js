import {
  translateItemName,
  translateRoomName,
} from '../../catalog/translate.js';
import { ruleError } from '../../errors/index.js';
import { t } from '../../language/index.js';
import { limits } from '../../limits.js';
import { groupByRoom } from '../../rooms/listing.js';
import { parseTag } from '../../tags/labels.js';
import { listByPlace, translatePlace } from '../places.js';
import { nameSomeTags, readTagPrefix } from '../tagRuns.js';

// Ways to choose some of a holder's items.

const listIds = items => items.map(({ id }) => id);

// `{ rooms, places }`, each a list of `{ name, label, itemIds }`.
export const listItemGroups = (job, { party, items }) => ({
  rooms: groupByRoom(items).map(group => ({
    name: group.room,
    label: translateRoomName(group.room),
    itemIds: listIds(group.items),
  })),
  places: listByPlace(job, party)
    .filter(({ place }) => place)
    .map(({ place, entries }) => ({
      name: place,
      label: translatePlace(place),
      itemIds: listIds(entries.map(entry => entry.item)),
    })),
});

const RANGE_SIGN = /-|–|—|\bto\b|(?<=\d) (?:a|al|hasta) /i;

const parseRange = text => {
  const single = parseTag(text);
  const [first, last, more] = single
    ? [single, single]
    : text.split(RANGE_SIGN).map(parseTag);
  if (!first || !last || more !== undefined) {
    throw ruleError('tag_range_unreadable');
  }
  if (last.prefix && last.prefix !== first.prefix) {
    throw ruleError('tag_range_unreadable');
  }
  const [low, high] = [first.tagNo, last.tagNo].sort((a, b) => a - b);
  return item =>
    item.tagNo >= low &&
    item.tagNo <= high &&
    (first.prefix === '' || readTagPrefix(item) === first.prefix);
};

// The ids of the items that "B1-B12, 20 to 24, G7" names. A number with no
// letter fits every roll.
export const findItemsInRanges = (items, typed) => {
  const ranges = typed
    .slice(0, limits.address)
    .split(/[,;]/)
    .map(text => text.trim())
    .filter(Boolean);
  if (ranges.length === 0) {
    throw ruleError('tag_range_unreadable');
  }
  const found = ranges.flatMap(range => {
    const inRange = items.filter(parseRange(range));
    if (inRange.length === 0) {
      throw ruleError('tag_range_empty', { range });
    }
    return listIds(inRange);
  });
  return [...new Set(found)];
};

// Adds `itemIds` to the chosen ones, or takes them out if all are in already.
export const toggleItems = (chosenIds, itemIds) => {
  const chosen = new Set(chosenIds);
  const isAllIn = itemIds.every(id => chosen.has(id));
  itemIds.forEach(id => (isAllIn ? chosen.delete(id) : chosen.add(id)));
  return [...chosen];
};

// "B2 TV, 55 in", or for several "B1–B10, B14".
export const describeItems = items =>
  items.length === 1
    ? `${items[0].tagLabel} ${translateItemName(items[0].name)}`
    : nameSomeTags(items);

// "All 33 items", or "12 of 33: B1–B10, B14, B20". `items` are in tag order.
export const describeChoice = (items, itemIds) => {
  if (!itemIds) {
    return items.length > 1
      ? t('All {count} items', { count: items.length })
      : describeItems(items);
  }
  const wanted = new Set(itemIds);
  const chosen = items.filter(({ id }) => wanted.has(id));
  return chosen.length === 0
    ? t('None yet')
    : t('{count} of {total}: {tags}', {
        count: chosen.length,
        total: items.length,
        tags: nameSomeTags(chosen),
      });
};
