import { holdsNote, listStanding, noteFields } from './versions.js';

// The versions of a record's note that lost to one whose author had not seen
// them. A dismissal with a version's `key` clears it.
export const listLostNotes = (type, record) => {
  const name = noteFields[type];
  return listStanding(record.versions?.[name] ?? [])
    .filter(({ value }) => value && !holdsNote(record[name], value))
    .map(version => ({ ...version, key: `note/${record.id}/${version.id}` }));
};
