import { applyEdit, editsOf } from '../domain/records/edits.js';
import { forIds, insertRows } from './sql.js';

export const keyOf = (type, id) => `${type}/${id}`;

const REFUSAL_FIELDS = ['code', 'message', 'absent', 'unjudged'];

const entryOf = row => ({
  change: JSON.parse(row.data),
  shipmentId: row.shipment_id,
  size: row.data.length,
});

// The queue of this user's changes. A change is unsent, sent, refused or, once
// the user has seen why it was refused, dismissed. None is ever deleted.
export const openQueue = async database => {
  const unsent = new Map();
  const editsByRecord = new Map();
  const countByShipment = new Map();
  const absent = new Map();
  let refusedCount = 0;

  const count = (shipmentId, step) =>
    countByShipment.set(
      shipmentId,
      (countByShipment.get(shipmentId) ?? 0) + step,
    );

  const remember = entry => {
    const { change } = entry;
    unsent.set(change.id, entry);
    count(entry.shipmentId, 1);
    for (const edit of editsOf(change)) {
      const key = keyOf(edit.type, edit.id);
      editsByRecord.set(key, [
        ...(editsByRecord.get(key) ?? []),
        { change, edit },
      ]);
    }
  };

  const forget = ({ change, shipmentId }) => {
    unsent.delete(change.id);
    count(shipmentId, -1);
    for (const edit of editsOf(change)) {
      const key = keyOf(edit.type, edit.id);
      const rest = editsByRecord.get(key).filter(one => one.change !== change);
      if (rest.length > 0) {
        editsByRecord.set(key, rest);
      } else {
        editsByRecord.delete(key);
      }
    }
  };

  const rowsIn = states =>
    database.query(
      `SELECT shipment_id, state, data, refusal FROM changes
        WHERE state IN (${states}) ORDER BY position`,
    );

  const rememberOnly = rows => {
    [unsent, editsByRecord, countByShipment].forEach(map => map.clear());
    rows.map(entryOf).forEach(remember);
  };

  const refusalsIn = async states =>
    (await rowsIn(states)).map(row => ({
      ...entryOf(row),
      refusal: JSON.parse(row.refusal),
    }));

  const refused = () => refusalsIn(`'refused'`);

  const noteRefusal = ({ change, refusal }) => {
    if (refusal.absent) {
      absent.set(keyOf(change.type, change.recordId), refusal);
    }
  };

  rememberOnly(await rowsIn(`'unsent'`));
  refusedCount = (await refused()).length;
  (await refusalsIn(`'refused', 'dismissed'`)).forEach(noteRefusal);

  const changed = (transaction, effect) =>
    transaction.afterCommit(() => {
      effect();
      transaction.news.queue = true;
    });

  const add = (transaction, shipmentId, changes) => {
    const rows = changes.map(change => [
      change.id,
      shipmentId,
      'unsent',
      JSON.stringify(change),
    ]);
    transaction.add(
      insertRows('INSERT INTO changes (id, shipment_id, state, data)', rows),
    );
    changed(transaction, () =>
      changes.forEach((change, at) =>
        remember({ change, shipmentId, size: rows[at][3].length }),
      ),
    );
  };

  // `answers` are `{ entry, result }`: what the server said of each change.
  const settle = (transaction, answers) => {
    const accepted = answers.filter(({ result }) => result.status === 200);
    const refusals = answers.filter(({ result }) => result.status !== 200);
    transaction.add([
      ...forIds(
        `UPDATE changes SET state = 'sent' WHERE id IN`,
        accepted.map(({ result }) => result.id),
      ),
      // A clamped stamp is kept, so that a resend keeps its place in time.
      ...accepted
        .filter(({ result }) => result.updatedAt)
        .map(({ entry, result: { id, updatedAt } }) => [
          'UPDATE changes SET data = ? WHERE id = ?',
          [JSON.stringify({ ...entry.change, updatedAt }), id],
        ]),
      ...refusals.map(({ result }) => [
        `UPDATE changes SET state = 'refused', refusal = ? WHERE id = ?`,
        [JSON.stringify(result, REFUSAL_FIELDS), result.id],
      ]),
    ]);
    if (answers.length > 0) {
      changed(transaction, () => {
        answers.forEach(({ entry }) => forget(entry));
        refusedCount += refusals.length;
        refusals.forEach(({ entry: { change }, result }) =>
          noteRefusal({ change, refusal: result }),
        );
      });
    }
  };

  const requeue = async (transaction, state) => {
    const rows = await rowsIn(`'unsent', '${state}'`);
    const retried = state === 'refused' ? await refused() : [];
    transaction.add([
      [`UPDATE changes SET state = 'unsent' WHERE state = ?`, [state]],
    ]);
    changed(transaction, () => {
      rememberOnly(rows);
      refusedCount -= retried.length;
      retried.forEach(({ change }) =>
        absent.delete(keyOf(change.type, change.recordId)),
      );
    });
  };

  const dismissRefused = transaction => {
    transaction.add([
      [`UPDATE changes SET state = 'dismissed' WHERE state = 'refused'`, []],
    ]);
    changed(transaction, () => {
      refusedCount = 0;
    });
  };

  // The server's record with this phone's unsent edits on top.
  const replay = (type, record, { user, except }) =>
    (editsByRecord.get(keyOf(type, record.id)) ?? [])
      .filter(({ change }) => !except.has(change.id))
      .reduce(
        (view, { change, edit }) =>
          applyEdit(view, edit, { updatedAt: change.updatedAt, user }),
        record,
      );

  return {
    entries: () => Array.from(unsent.values()),
    entry: id => unsent.get(id),
    count: () => unsent.size,
    countFor: shipmentId => countByShipment.get(shipmentId) ?? 0,
    touches: (type, id) => editsByRecord.has(keyOf(type, id)),
    refusedCount: () => refusedCount,
    refused,
    refusalOfAbsent: key => absent.get(key),
    add,
    settle,
    requeue,
    dismissRefused,
    replay,
  };
};
