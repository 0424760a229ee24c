import { mergeEdit } from '../../src/domain/merge/index.js';
import { transact } from '../storage/transaction.js';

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

const RELEASED = { name: 'earlierDeparturesReleased', value: 'yes' };

// Version 0.2.0 left removed members on their rolls and shipments. Finding them
// reads every shipment, so it is done once.
export async function releaseEarlierDepartures(backend) {
  const { db } = backend;
  const isDone = await db
    .selectFrom('settings')
    .select('name')
    .where('name', '=', RELEASED.name)
    .executeTakeFirst();
  const members = isDone
    ? []
    : await db
        .selectFrom('users')
        .select(['id', 'orgId'])
        .where('removed', '=', 1)
        .execute();
  for (const { id, orgId } of members) {
    await transact(backend, orgId, transaction =>
      releaseMember(transaction, id),
    );
  }
  if (members.length > 0) {
    await db
      .insertInto('settings')
      .values(RELEASED)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}
