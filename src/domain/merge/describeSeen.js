import { sameValue } from '../records/edits.js';
import {
  holdsNote,
  listStanding,
  listVersions,
  noteFields,
  setFields,
} from '../records/versions.js';
import { describeBeside } from './cities.js';
import { listRenameIds } from './roomRenames.js';
import { listAdditions } from './sets.js';
import { createWorkFinder, listEdits, workTypes } from './work.js';

const listIds = list => Array.from(new Set(list.map(({ id }) => id)));

// An open form goes on showing the value that it started with. Writing a note
// does not clear a colleague's that shows beside it.
const listSeenVersions = (record, { type, fields, startedWith }, name) => {
  const versions = listVersions(record, name);
  const shown = startedWith?.[name] ?? record[name];
  if (!sameValue(shown, record[name])) {
    return versions.filter(({ value }) => sameValue(value, shown));
  }
  return noteFields[type] === name
    ? listStanding(versions).filter(
        ({ value }) =>
          !value || [shown, fields[name]].some(note => holdsNote(note, value)),
      )
    : listStanding(versions);
};

const listSeenAdditions = (record, name, removed) =>
  listAdditions(record, name)
    .filter(({ member, isRemoved }) => !isRemoved && removed.includes(member))
    .map(({ versionId }) => ({ id: versionId }));

const describeEdit = (record, edit) => {
  const seen = { versions: {} };
  for (const [name, value] of Object.entries(edit.fields)) {
    if (setFields.includes(name)) {
      const had = edit.startedWith?.[name] ?? record[name];
      const removed = had.filter(member => !value.includes(member));
      seen.members = { ...seen.members, [name]: had };
      seen.versions[name] = listIds(listSeenAdditions(record, name, removed));
    } else {
      seen.versions[name] = listIds(listSeenVersions(record, edit, name));
    }
  }
  return seen;
};

// Gives `describeSeen(shipment, record, edit)`: what the author of an edit has
// seen, as a change's `seen`. The edit holds only the fields that change.
export const createSeenDescriber = contents => {
  const findWork = createWorkFinder(type => contents.everything(type));

  return (shipment, record, edit) => {
    const { type, fields } = edit;
    const seen = record ? describeEdit(record, edit) : {};
    if (record && fields.deleted && workTypes[type]) {
      // A document that 0.2.0 left unsent does not say yet which items it lists.
      const documents = type === 'items' ? contents.all('documents') : [];
      seen.work = listIds([
        ...listEdits(record),
        ...findWork(type, record),
        ...documents,
      ]);
    }
    if (shipment?.versions?.renamedRoom) {
      const { room, rooms = [], renamedRoom } = fields;
      const names = [room, renamedRoom?.from, ...rooms];
      const renames = listRenameIds(shipment, names);
      if (renames.length > 0) {
        seen.renames = renames;
      }
    }
    if (record && type === 'shipments') {
      const beside = describeBeside(record, edit);
      if (Object.keys(beside).length > 0) {
        seen.beside = beside;
      }
    }
    if (edit.followsRename) {
      seen.follows = true;
    }
    return seen;
  };
};
