import { newRecord } from '../domain/records/newRecord.js';
import { defaultFields } from '../domain/records/types.js';

const recordMadeBy = ({ change, made }, result, user) => {
  const { type, recordId: id, fields } = change;
  const updatedAt = result.updatedAt ?? change.updatedAt;
  return made?.createdAt === updatedAt
    ? made
    : newRecord(
        { type, id, fields: { ...defaultFields[type], ...fields } },
        { updatedAt, user },
      );
};

// The server does not send back a record that is just as this phone made it.
// This gives the reply as it would have been with them.
export const withMadeRecords = (queue, reply, user) => {
  const lists = {};
  for (const result of reply.results ?? []) {
    const entry = result.made && queue.entry(result.id);
    if (entry) {
      const { type } = entry.change;
      lists[type] ??= [...(reply[type] ?? [])];
      lists[type].push(recordMadeBy(entry, result, user));
    }
  }
  return { ...reply, ...lists };
};
