import { groupBy } from '../collections.js';
import { crewName } from '../custody/parties.js';
import { counted } from '../plural.js';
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
  const line = (icon, count, text, isWarning = false) =>
    count > 0 && { icon, text, isWarning };
  const tally = (icon, count, one, many) =>
    line(icon, count, counted(count, one, many));

  const itemsByAuthor = groupBy(listNew('items'), item => item.createdBy);
  return [
    ...listNew('shipments').map(({ number }) =>
      line('truck-outline', 1, `Order ${number} is now on this phone`),
    ),
    ...Array.from(itemsByAuthor, ([userId, { length }]) =>
      line(
        'package-variant-closed',
        length,
        `${counted(length, 'piece')} from ${crewName(job, userId)}`,
      ),
    ),
    tally(
      'pencil-outline',
      countChanged('items'),
      'piece updated',
      'pieces updated',
    ),
    tally('image-broken-variant', listNew('damages').length, 'damage note'),
    tally('camera-outline', photoCount, 'photo'),
    tally('tag-off-outline', listNew('tagVoids').length, 'void tag'),
    tally(
      'checkbox-marked-outline',
      listNew('checks').length + countChanged('checks'),
      'check-off mark',
    ),
    tally('file-sign', listNew('documents').length, 'signed document'),
    line(
      'tag-multiple-outline',
      newClashCount,
      counted(newClashCount, 'tag clash', 'tag clashes'),
      true,
    ),
    line(
      'cloud-clock-outline',
      turnedDownCount,
      `${counted(turnedDownCount, 'change')} left for the server to decide`,
      true,
    ),
  ].filter(Boolean);
};

// The photos that this phone knows of and lacks, by who took them.
export const describeAbsentPhotos = (job, photos) =>
  Array.from(
    groupBy(photos, photo => photo.createdBy),
    ([userId, { length }]) =>
      `${counted(length, 'photo is', 'photos are')} still on ${crewName(job, userId)}’s phone.`,
  );
