import { ruleError } from '../../src/domain/errors/index.js';
import { newId } from '../../src/domain/ids.js';
import { closeShipment } from '../../src/domain/merge/index.js';
import { joinOrders } from '../../src/domain/merge/joinOrders.js';
import { appendHistory, createReader } from '../storage/records.js';
import { transact } from '../storage/transaction.js';

// The history of a change that came from the office, not from a phone.
export const officeEntry = (recordId, fields, { updatedAt, user }) => ({
  id: newId(),
  userId: user.id,
  type: 'shipments',
  recordId,
  updatedAt,
  fields,
  status: 200,
});

export const close = (backend, user, id) =>
  transact(
    backend,
    user.orgId,
    async ({ db, orgId, ledger, now, authorFor }) => {
      const closed = await closeShipment(ledger, id, user);
      const entry = officeEntry(id, { status: 'closed' }, authorFor(user));
      await appendHistory(db, orgId, [entry], now);
      return closed;
    },
  );

export const join = (backend, user, ids) =>
  transact(
    backend,
    user.orgId,
    async ({ db, orgId, ledger, reader, now, authorFor }) => {
      const author = authorFor(user);
      await joinOrders(ledger, reader, ids, author);
      const fields = { joinedInto: ids.officeId };
      await appendHistory(
        db,
        orgId,
        [officeEntry(ids.localId, fields, author)],
        now,
      );
    },
    (_, { ledger }) => ({ shipment: ledger.get('shipments', ids.officeId) }),
  );

export const listDocuments = async ({ db }, orgId, id) => {
  const reader = createReader(db, orgId);
  if (!(await reader.get('shipments', id))) {
    throw ruleError('shipment_not_found');
  }
  return (await reader.contents(id, 'documents')).map(entry => entry.record);
};
