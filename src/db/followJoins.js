import { moveRecord } from '../domain/merge/joinedOrders.js';
import { contentTypes } from '../domain/records/types.js';
import { summarised } from './summaries.js';

// The held local orders that have been joined to one of the office's.
export const listJoinsToFollow = ({ records: { directory }, holdings, meta }) =>
  holdings
    .ids()
    .map(id => directory.get('shipments', id))
    .filter(
      local =>
        directory.get('shipments', local?.joinedInto) &&
        meta.get(`joined/${local.id}`) !== local.joinedInto,
    );

// Refiles what this phone has of a local order under the office's, unsent work
// included, so that it stays on the screens.
export const followJoin = async (parts, transaction, local) => {
  const { records, queue, holdings, meta } = parts;
  const { id: localId, joinedInto: officeId } = local;
  const from = await records.loadContents(localId);
  const contents = await records.loadContents(officeId);
  const writes = contentTypes.flatMap(type =>
    from
      .everything(type)
      .filter(({ id }) => !contents.get(type, id))
      .map(record => ({
        type,
        id: record.id,
        record: moveRecord(record, officeId),
      })),
  );
  const office = records.directory.get('shipments', officeId);
  const hasUnsentWork = queue.countFor(localId) > 0;
  if (hasUnsentWork) {
    const record = summarised(office, { contents, writes, isCurrent: false });
    writes.push({ type: 'shipments', id: officeId, record });
  }
  records.write(transaction, writes);
  transaction.add(
    ['media', 'proofs', 'vouched'].map(table => [
      `UPDATE OR IGNORE ${table} SET shipment_id = ? WHERE shipment_id = ?`,
      [officeId, localId],
    ]),
  );
  queue.refile(transaction, localId, officeId);
  holdings.hold(transaction, office);
  meta.set(transaction, `joined/${localId}`, officeId);
};

// A colleague's copy may tell of a join before the server has.
export const learnOfJoins = ({ records }, transaction, parcel) => {
  const { directory } = records;
  const headers = parcel.copies.flatMap(copy => copy.records.shipments);
  const joined = headers.filter(
    ({ id, joinedInto }) =>
      joinedInto && directory.get('shipments', id)?.deleted === false,
  );
  if (joined.length > 0) {
    const unknown = headers.filter(({ id }) => !directory.get('shipments', id));
    records.write(
      transaction,
      [...unknown, ...joined].map(record => ({
        type: 'shipments',
        id: record.id,
        record,
      })),
    );
  }
};
