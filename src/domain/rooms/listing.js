import { translateContents } from '../catalog/translate.js';
import { groupBy, sumBy } from '../collections.js';
import { summariseDamage } from '../damage/describe.js';
import { plural, t } from '../language/index.js';
import { capitalised } from '../strings.js';
import { sortByTag } from '../tags/labels.js';

export const sumCubicFeet = items =>
  Math.round(sumBy(items, item => item.cubicFeet * item.quantity));

// "46 items · 512 cu ft", breaking only at the dot.
export const describeSize = items =>
  plural(
    items.length,
    '{count} item · {cubicFeet}\u00a0cu\u00a0ft',
    '{count} items · {cubicFeet}\u00a0cu\u00a0ft',
    { cubicFeet: sumCubicFeet(items) },
  );

// What a total of cubic feet leaves out, if anything.
export const describeUnmeasured = items => {
  const count = items.filter(item => !item.cubicFeet).length;
  if (count === 0) {
    return null;
  }
  return plural(
    count,
    '{count} item has no volume',
    '{count} items have no volume',
  );
};

// Rooms in the order of their first tag, which is how the house was walked.
export const groupByRoom = items => {
  const byRoom = groupBy(sortByTag(items), item => item.room);
  return Array.from(byRoom, ([room, inRoom]) => ({ room, items: inRoom }));
};

const listAllDamages = ({ contents }, item) =>
  contents.where('damages', 'itemId', item.id);

export const itemFilters = {
  all: () => true,
  damaged: (job, item) => listAllDamages(job, item).length > 0,
  highValue: (job, item) => item.highValue,
  missing: (job, item) => item.status === 'missing',
};

// What a list shows of an item besides its tag and name.
export const itemSummary = (job, item) => {
  const damages = listAllDamages(job, item);
  const countPhotos = ({ id }) =>
    job.contents.where('photos', 'ownerId', id).length;
  const [first, ...others] = damages;
  const parts = [
    item.partCount &&
      t('{number} of {count}', { number: item.partNo, count: item.partCount }),
    item.contents && translateContents(item.contents),
    item.carton &&
      (item.packedBy === 'owner' ? t('owner packed') : t('carrier packed')),
    item.serial && t('Serial {serial}', { serial: item.serial }),
    first && (summariseDamage(first) || t('Damage noted')),
    others.length > 0 && t('{count} more', { count: others.length }),
  ];
  return {
    text: capitalised(parts.filter(Boolean).join(' · ')),
    photoCount: sumBy([item, ...damages], countPhotos),
    sharesTag:
      job.contents.where('items', 'tagLabel', item.tagLabel).length > 1,
  };
};
