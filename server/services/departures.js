import { mergeEdit } from '../../src/domain/merge/index.js';

// Takes a removed member off their rolls, and off every shipment but the closed
// ones, whose crew is part of their record.
export async function releaseMember({ ledger, reader, authorFor }, userId) {
  const edits = {
    tagRolls: ({ holderUserId }) =>
      holderUserId === userId && { holderUserId: null },
    shipments: ({ assignedUserIds: ids, status }) =>
      ids.includes(userId) &&
      status !== 'closed' && {
        assignedUserIds: ids.filter(id => id !== userId),
      },
  };
  for (const [type, findFields] of Object.entries(edits)) {
    (await reader.mentioning(type, userId)).forEach(ledger.remember);
    // What this transaction has written is not in the database yet.
    for (const record of ledger.listKnown(type)) {
      const fields = findFields(record);
      if (fields) {
        mergeEdit(ledger, { type, id: record.id, fields }, authorFor());
      }
    }
  }
}
