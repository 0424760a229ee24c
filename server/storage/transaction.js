import { createLedger } from '../../src/domain/merge/index.js';
import { ruleError } from '../../src/domain/errors/index.js';
import { createTurns } from '../../src/domain/turns.js';
import { createReader, writeRecords } from './records.js';

// Runs `work` in one transaction under the organisation's lock, then writes
// what it left in the ledger. Cursors are given out under that lock, so they
// rise in the order of the commits and a pull can miss nothing.
//
// `reply(result, { ledger, advanced })` sees the records as they were stored.
export const transact = (backend, orgId, work, reply) => {
  // Waiting at the lock would take a connection, and one organisation's queue
  // could take them all.
  const { writeTurns } = backend;
  if (!writeTurns.has(orgId)) {
    writeTurns.set(orgId, createTurns());
  }
  return writeTurns.get(orgId)(() =>
    backend.db
      .transaction()
      .execute(db => transactIn({ ...backend, db }, orgId, work, reply)),
  );
};

// The same, where `backend.db` is a transaction that is already open.
export async function transactIn(
  backend,
  orgId,
  work,
  reply = result => result,
) {
  const { db } = backend;
  const organisation = db.updateTable('organisations').where('id', '=', orgId);
  // A write takes the row's lock in PostgreSQL and the file's in SQLite.
  const locked = await organisation
    .set(eb => ({ clock: eb.ref('clock') }))
    .returning('clock')
    .executeTakeFirst();
  if (!locked) {
    throw ruleError('organization_not_found');
  }

  const now = backend.now();
  const reader = createReader(db, orgId);
  const ledger = createLedger(reader);
  const authorFor = user => ({
    updatedAt: new Date(now).toISOString(),
    user: user ?? { id: null, orgId },
  });
  const result = await work({ db, orgId, ledger, reader, now, authorFor });

  const { rows, advanced, clock } = await ledger.settle(locked.clock, now);
  if (rows.length > 0) {
    await writeRecords(db, orgId, rows);
    await organisation.set({ clock }).execute();
  }
  return reply(result, { ledger, advanced });
}
