import { applyChange } from '../domain/merge/applyChange.js';
import { sameValue } from '../domain/records/edits.js';
import { listBlankFields } from '../domain/records/newRecord.js';
import { findAuthor } from './queue.js';

// The server does not send back a record that is just as this phone made it.
// This gives the reply as it would have been with them. Another release may
// fill a new record differently, so the blanks are the server's.
export const withMadeRecords = (queue, reply, user) => {
  const lists = {};
  const agreesOnBlanks = {};

  const rebuild = ({ change }, result) => {
    const { type } = change;
    const own = listBlankFields(type);
    const blanks = reply.blanks?.[type] ?? own;
    const updatedAt = result.updatedAt ?? change.updatedAt;
    const fields = { ...blanks, ...change.fields };
    const record = applyChange(
      null,
      { ...change, fields, updatedAt },
      findAuthor(change, user),
    );
    Object.keys(own)
      .filter(name => !(name in fields))
      .forEach(name => delete record[name]);
    return record;
  };

  for (const result of reply.results ?? []) {
    const entry = result.made && queue.entry(result.id);
    if (entry) {
      const { type, updatedAt } = entry.change;
      lists[type] ??= [...(reply[type] ?? [])];
      agreesOnBlanks[type] ??= sameValue(
        reply.blanks?.[type],
        listBlankFields(type),
      );
      const isAsMade =
        agreesOnBlanks[type] &&
        entry.made?.createdAt === (result.updatedAt ?? updatedAt);
      lists[type].push(isAsMade ? entry.made : rebuild(entry, result));
    }
  }
  return { ...reply, ...lists };
};
