import { compareText } from '../strings.js';

// Once a field is edited, `record.versions[field]` lists its saved values,
// oldest first. A version is `{ id, at, by, value }`, where `id` is that of its
// change, and may have:
//   seen       the ids of the versions that its author had seen
//   blind      its change did not say, so it replaces whatever is older
//   replaced   the author of another version had seen this one
//   added, removed   in place of `value`, for a list that merges as a set
//   work       on a deletion, the ids of the work that its author had seen
//   renames    on a room's name, the renames of it that its author had seen
//   beside     on an address, the corrected city that went with it, and the reverse
//   follows    it only carries out a room's rename

const FIRST = 'first-';

// A record's making has no version of its own until a field is edited.
export const nameFirstVersion = userId => FIRST + (userId ?? 'office');

export const isFirstVersion = version => version.id.startsWith(FIRST);

export const setFields = ['rooms', 'assignedUserIds'];

export const noteFields = {
  shipments: 'notes',
  items: 'notes',
  damages: 'note',
};

export const holdsNote = (note, other) =>
  `\n${note}\n`.includes(`\n${other}\n`);

// Release 0.2.0 kept a field's last edit in `editors`, or the server's `stamps`.
const findEarlierEdit = (record, name, stamps) => {
  const editor = record.editors?.[name];
  if (editor) {
    return { at: editor.updatedAt, by: editor.updatedBy };
  }
  const at = stamps?.[name];
  return at && { at, by: at === record.updatedAt ? record.updatedBy : null };
};

export const listVersions = (record, name, stamps) =>
  record.versions?.[name] ?? [
    {
      id: nameFirstVersion(record.createdBy),
      at: record.createdAt,
      by: record.createdBy,
      ...findEarlierEdit(record, name, stamps),
      [setFields.includes(name) ? 'added' : 'value']: record[name] ?? null,
    },
  ];

export const compareVersions = (a, b) =>
  compareText(a.at, b.at) ||
  Number(!a.replaced) - Number(!b.replaced) ||
  compareText(a.id, b.id) ||
  compareText(JSON.stringify(a), JSON.stringify(b));

// Several stand when their authors had not seen each other's.
export const listStanding = versions =>
  versions.filter(version => !version.replaced);

// The last writer wins, but a real move beats one that follows a rename.
export const findWinner = versions => {
  const standing = listStanding(versions);
  return (
    standing.filter(version => !version.follows).pop() ??
    standing.pop() ??
    versions[versions.length - 1]
  );
};
