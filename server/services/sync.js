import { limits } from '../../src/domain/limits.js';
import { withholdNotesFrom } from '../../src/domain/orders/withheldNotes.js';
import {
  checkEpoch,
  judgeBatch,
  replyToBatch,
  snapshotKey,
  typesIn,
} from '../../src/domain/merge/index.js';
import { ruleError } from '../../src/domain/errors/index.js';
import { appendHistory, createReader, nameFeed } from '../storage/records.js';
import { transact } from '../storage/transaction.js';
import { traceAuthors } from './passing.js';

export const applyChanges = async (
  media,
  transaction,
  user,
  changes,
  traced,
) => {
  const { db, orgId, ledger, reader, now } = transaction;
  const batch = await judgeBatch(ledger, reader, {
    changes,
    user,
    now,
    ...traced,
  });
  // Files go first: a row must never name one that is not there.
  for (const [hash, text] of Object.entries(batch.snapshots)) {
    await media.write(orgId, snapshotKey(hash), text);
  }
  await appendHistory(db, orgId, batch.history, now);
  return batch;
};

// The same, where some of the changes may be colleagues' work.
export const applyPush = async (backend, transaction, user, sent) => {
  const { changes, ...traced } = await traceAuthors(backend, transaction, sent);
  return applyChanges(backend.media, transaction, user, changes, traced);
};

export const push = async (backend, user, { epoch, omitMade, ...sent }) => {
  checkEpoch(epoch, backend.epoch);
  return transact(
    backend,
    user.orgId,
    transaction => applyPush(backend, transaction, user, sent),
    (batch, { ledger, advanced }) => ({
      epoch: backend.epoch,
      serverTime: backend.now(),
      advanced,
      ...replyToBatch(ledger, batch, { omitMade }),
    }),
  );
};

// Most orders have never had a note, and need not be parsed.
const mayHaveNotes = ({ type, data }) =>
  type === 'shipments' && /"notes":(?!"")/.test(data);

// Gives the page's records by type, as the JSON that is stored.
export const pull = async (backend, { id: userId, orgId }, query) => {
  const { since = 0, scope, shipment, limit = limits.recordsPerPull } = query;
  const { db, epoch } = backend;
  if (shipment && !(await createReader(db, orgId).get('shipments', shipment))) {
    throw ruleError('shipment_not_found');
  }
  const [column, value] =
    scope || shipment ? ['feed', nameFeed(orgId, shipment)] : ['orgId', orgId];
  const rows = await db
    .selectFrom('records')
    .select(['type', 'seq', 'data'])
    .where(column, '=', value)
    .where('seq', '>', since)
    .orderBy('seq')
    .limit(limit + 1)
    .execute();

  const page = rows.slice(0, limit);
  const lists = new Map(typesIn(query).map(type => [type, []]));
  for (const row of page) {
    lists
      .get(row.type)
      .push(
        scope && mayHaveNotes(row)
          ? JSON.stringify(withholdNotesFrom(userId, JSON.parse(row.data)))
          : row.data,
      );
  }
  const head = {
    epoch,
    serverTime: backend.now(),
    cursor: page.at(-1)?.seq ?? since,
    more: rows.length > page.length,
  };
  return { head, lists };
};
