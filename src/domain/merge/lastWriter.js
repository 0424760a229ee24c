import { applyEdit } from '../records/edits.js';
import { newRecord } from '../records/newRecord.js';

export const makeRecord = (ledger, edit, author) =>
  ledger.put(edit.type, newRecord(edit, author), {});

// The fields of an edit that no later edit has written. A field that was
// never edited is as old as its record, and on a tie the newcomer wins.
export const winningFields = (ledger, { type, id, fields }, updatedAt) => {
  const { createdAt } = ledger.get(type, id);
  const stamps = ledger.stampsOf(type, id);
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name]) => updatedAt >= (stamps[name] ?? createdAt),
    ),
  );
};

export const mergeEdit = (ledger, edit, author) => {
  const { type, id } = edit;
  const fields = winningFields(ledger, edit, author.updatedAt);
  const names = Object.keys(fields);
  if (names.length > 0) {
    ledger.put(
      type,
      applyEdit(ledger.get(type, id), { type, id, fields }, author),
      {
        ...ledger.stampsOf(type, id),
        ...Object.fromEntries(names.map(name => [name, author.updatedAt])),
      },
    );
  }
};

// Writes a record that only the server may write.
export const putServerRecord = async (ledger, edit, author) =>
  ledger.put(
    edit.type,
    applyEdit(await ledger.fetch(edit.type, edit.id), edit, author),
  );
