import { t } from '../language/index.js';
import { isClosed } from '../orders/statuses.js';
import { isLive } from '../records/lists.js';
import { sortByTag } from '../tags/labels.js';
import { findItem, nameAuthors } from './wording.js';

const MOST_TAGS = 8;

const findOwner = ({ contents }, photo) =>
  contents.get(
    photo.ownerType === 'damage' ? 'damages' : 'items',
    photo.ownerId,
  );

const describeItem = item =>
  isLive(item) ? item.tagLabel : t('{tag} (deleted)', { tag: item.tagLabel });

export const findClosedNotices = job => {
  if (!isClosed(job.shipment)) {
    return [];
  }
  const late = ['items', 'damages', 'photos'].flatMap(type =>
    job.contents.everything(type).filter(record => record.afterClosing),
  );
  if (late.length === 0) {
    return [];
  }
  const owners = late.map(one => (one.ownerId ? findOwner(job, one) : one));
  const items = new Set(owners.map(owner => owner && findItem(job, owner)));
  const tags = sortByTag(Array.from(items).filter(Boolean)).map(describeItem);
  const listed = tags.slice(0, MOST_TAGS).join(', ');
  const arrivals = late.map(({ afterClosing }) => afterClosing);
  const authors = nameAuthors(job, arrivals);
  const at = arrivals
    .map(({ receivedAt }) => receivedAt)
    .sort()
    .pop();
  return {
    key: `closed/${at}`,
    tone: 'warning',
    icon: 'archive-alert-outline',
    title: t('Work arrived after this shipment was closed'),
    message:
      tags.length > MOST_TAGS
        ? t('{authors} added or changed {tags} and {count} more.', {
            authors,
            tags: listed,
            count: tags.length - MOST_TAGS,
          })
        : t('{authors} added or changed {tags}.', { authors, tags: listed }),
    at,
    dismissible: true,
  };
};
