import { t } from '../language/index.js';
import { limits } from '../limits.js';
import { isLive } from '../records/lists.js';
import { listLostNotes } from '../records/lostNotes.js';
import { isDismissed } from './dismissals.js';
import { findItem, nameAuthor, nameItem, openItem } from './wording.js';

// The notes that lost to one whose author had not seen them, until cleared.
// A signed finding's are exception records instead.
export const listOtherNotes = (job, type, record) => {
  if (type === 'damages' && record.signedAs) {
    return [];
  }
  return listLostNotes(type, record)
    .map(({ key, value, at, by }) => ({
      key,
      type,
      recordId: record.id,
      text: value,
      author: nameAuthor(job, by),
      at,
    }))
    .filter(({ key }) => !isDismissed(job, key));
};

// Those of an item, and of its damage.
export const listOtherItemNotes = (job, item) => [
  ...listOtherNotes(job, 'items', item),
  ...job.contents
    .where('damages', 'itemId', item.id)
    .flatMap(damage => listOtherNotes(job, 'damages', damage)),
];

// Both notes as one, or null if that would be too long.
export const joinNotes = (note, other) => {
  const joined = [note.trim(), other.text].filter(Boolean).join('\n');
  return joined.length > limits.note ? null : joined;
};

// An order's other note shows beside its own, on the same screen as these.
export const findNoteNotices = job =>
  ['items', 'damages'].flatMap(type =>
    job.contents
      .all(type)
      .filter(record => record.versions && isLive(findItem(job, record)))
      .flatMap(record =>
        listOtherNotes(job, type, record).map(other => {
          const item = findItem(job, record);
          return {
            key: `notice/${other.key}`,
            icon: 'note-multiple-outline',
            title: t('{name} has two notes', { name: nameItem(item) }),
            message: t(
              '{author} wrote one that a colleague had not seen. Both are kept.',
              { author: other.author },
            ),
            action: openItem(item),
            dismissible: true,
          };
        }),
      ),
  );
