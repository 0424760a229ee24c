import { newId } from '../../src/domain/ids.js';
import { inSlices, orIgnore } from '../storage/database.js';

export const pending = (db, orgId) =>
  db
    .selectFrom('handIns')
    .where('handIns.orgId', '=', orgId)
    .where('state', '=', 'pending');

// All that a removed user sends joins one hand-in, until an admin decides it.
export const openHandIn = async ({ db, orgId, authorFor }, user) => {
  const found = await pending(db, orgId)
    .select('id')
    .where('userId', '=', user.id)
    .executeTakeFirst();
  if (found) {
    return found;
  }
  const id = newId();
  const receivedAt = authorFor(user).updatedAt;
  await db
    .insertInto('handIns')
    .values({ id, orgId, userId: user.id, state: 'pending', receivedAt })
    .execute();
  return { id };
};

// Leaves a user's changes for an admin to accept or discard.
export const holdChanges = async (transaction, user, changes) => {
  if (changes.length === 0) {
    return;
  }
  const { db } = transaction;
  const { id: handInId } = await openHandIn(transaction, user);
  const { last } = await db
    .selectFrom('handInChanges')
    .select(eb => eb.fn.max('position').as('last'))
    .where('handInId', '=', handInId)
    .executeTakeFirstOrThrow();
  const rows = changes.map((change, index) => ({
    handInId,
    changeId: change.id,
    data: JSON.stringify(change),
    position: (last ?? 0) + index + 1,
  }));
  await inSlices(rows, slice =>
    db.insertInto('handInChanges').values(slice).onConflict(orIgnore),
  );
};
