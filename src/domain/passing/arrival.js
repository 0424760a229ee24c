import { groupBy } from '../collections.js';
import { crewName, translateCrewName } from '../custody/parties.js';
import { plural, t } from '../language/index.js';
import { isLive } from '../records/lists.js';

// What a parcel brought, as lines of `{ icon, text, isWarning }`.
export const describeArrival = (job, facts) => {
  const { writes, newClashCount, turnedDownCount, photoCount } = facts;
  const listNew = type =>
    writes
      .filter(write => write.type === type && !write.before)
      .map(write => write.record)
      .filter(isLive);
  const countChanged = type =>
    writes.filter(write => write.type === type && write.before).length;
  const line = (icon, count, describe, isWarning = false) =>
    count > 0 && { icon, text: describe(count), isWarning };

  const itemsByAuthor = groupBy(listNew('items'), item => item.createdBy);
  return [
    ...listNew('shipments').map(({ number }) =>
      line('truck-outline', 1, () =>
        t('Order {number} is now on this phone', { number }),
      ),
    ),
    ...Array.from(itemsByAuthor, ([userId, { length }]) =>
      line('package-variant-closed', length, count =>
        plural(
          count,
          '{count} piece from {name}',
          '{count} pieces from {name}',
          { name: translateCrewName(crewName(job, userId)) },
        ),
      ),
    ),
    line('pencil-outline', countChanged('items'), count =>
      plural(count, '{count} piece updated', '{count} pieces updated'),
    ),
    line('image-broken-variant', listNew('damages').length, count =>
      plural(count, '{count} damage note', '{count} damage notes'),
    ),
    line('camera-outline', photoCount, count =>
      plural(count, '{count} photo', '{count} photos'),
    ),
    line('tag-off-outline', listNew('tagVoids').length, count =>
      plural(count, '{count} void tag', '{count} void tags'),
    ),
    line(
      'checkbox-marked-outline',
      listNew('checks').length + countChanged('checks'),
      count =>
        plural(count, '{count} check-off mark', '{count} check-off marks'),
    ),
    line('file-sign', listNew('documents').length, count =>
      plural(count, '{count} signed document', '{count} signed documents'),
    ),
    line(
      'tag-multiple-outline',
      newClashCount,
      count => plural(count, '{count} tag clash', '{count} tag clashes'),
      true,
    ),
    line(
      'cloud-clock-outline',
      turnedDownCount,
      count =>
        plural(
          count,
          '{count} change left for the server to decide',
          '{count} changes left for the server to decide',
        ),
      true,
    ),
  ].filter(Boolean);
};

// The photos that this phone knows of and lacks, by who took them.
export const describeAbsentPhotos = (job, photos) =>
  Array.from(
    groupBy(photos, photo => photo.createdBy),
    ([userId, { length }]) =>
      plural(
        length,
        '{count} photo is still on {name}’s phone.',
        '{count} photos are still on {name}’s phone.',
        { name: translateCrewName(crewName(job, userId)) },
      ),
  );

export const describePhotosOnServer = count =>
  plural(
    count,
    '{count} photo is on the server, and not yet on this phone.',
    '{count} photos are on the server, and not yet on this phone.',
  );
