import { findCustody } from '../custody/holders.js';
import { listUnsignedLateFindings } from '../custody/lateFindings.js';
import { nameSomeTags } from '../custody/tagRuns.js';
import { plural, t } from '../language/index.js';
import { sortByTag } from '../tags/labels.js';

// It stays until they are signed for, or until this person hides it.
const findLateFindings = job => {
  const findings = listUnsignedLateFindings(job);
  const latest = findings[findings.length - 1];
  const names = [...new Set(findings.map(({ by }) => by))];
  return latest
    ? {
        key: `late/${latest.id}/${findings.length}`,
        tone: 'warning',
        icon: 'cellphone-arrow-down',
        title: plural(
          findings.length,
          '{count} finding not on the signed receipt',
          '{count} findings not on the signed receipt',
        ),
        message: t(
          'The phone that signed did not have what {names} noted at the hand-off.',
          {
            names: names.reduce((first, second) =>
              t('{first} and {second}', { first, second }),
            ),
          },
        ),
        action: { label: t('Review them'), route: 'LateFindings' },
        dismissible: true,
      }
    : [];
};

const findConflicts = job => {
  const itemIds = new Set(findCustody(job).conflicts.map(one => one.itemId));
  const tags = nameSomeTags(
    sortByTag([...itemIds].flatMap(id => job.contents.get('items', id) ?? [])),
  );
  return itemIds.size > 0
    ? {
        key: `conflict/${itemIds.size}`,
        tone: 'warning',
        icon: 'call-split',
        title: t('Two hand-offs name {tags}', { tags }),
        message: t(
          'Each item shows with the last party who signed for receiving it. Check where it really is.',
        ),
        action: { label: t('See the hand-offs'), route: 'HandOff' },
        dismissible: true,
      }
    : [];
};

export const findCustodyNotices = job =>
  [findLateFindings, findConflicts].flatMap(find => find(job));
