import { newId } from '../ids.js';
import { applyEdit } from '../records/edits.js';
import { newRecord } from '../records/newRecord.js';
import { createRecordSet } from '../records/recordSet.js';
import { applyChange } from './applyChange.js';
import { createSeenDescriber } from './describeSeen.js';

// The server's own writes. An `author` is `{ updatedAt, user }`.

export const makeRecord = (ledger, edit, author) =>
  ledger.put(edit.type, newRecord(edit, author), {});

// An edit by someone who has seen the record as it is, or as `startedWith` says.
export const mergeEdit = (ledger, edit, { updatedAt, user }) => {
  const { type, id: recordId, fields } = edit;
  const record = ledger.get(type, recordId);
  const seen = createSeenDescriber(createRecordSet())(record, record, edit);
  const change = { id: newId(), type, recordId, updatedAt, fields, seen };
  const stamps = ledger.readStamps(type, recordId);
  ledger.put(type, applyChange(record, change, user, stamps));
};

// Writes a record that only the server may write.
export const putServerRecord = async (ledger, edit, author) =>
  ledger.put(
    edit.type,
    applyEdit(await ledger.fetch(edit.type, edit.id), edit, author),
  );
