import { applyEdit, editsOf } from '../domain/records/edits.js';
import { recordKey } from '../domain/records/types.js';
import { forIds, insertRows } from './sql.js';

const REFUSAL_FIELDS = ['code', 'message', 'absent', 'unjudged'];

const entryOf = row => ({
  change: JSON.parse(row.data),
  shipmentId: row.shipment_id,
  size: row.data.length,
});

// Every new item moves its roll's counter on. The counter is only a hint, so
// of several unsent moves the last is enough.
const isCounterMove = ({ type, fields }) =>
  type === 'tagRolls' && Object.keys(fields).join() === 'nextNo';

// The queue of this user's changes. A change is unsent, sent, refused or, once
// the user has seen why it was refused, dismissed.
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
      const key = recordKey(edit.type, edit.id);
      if (!editsByRecord.has(key)) {
        editsByRecord.set(key, new Map());
      }
      editsByRecord.get(key).set(change, edit);
    }
  };

  const forget = ({ change, shipmentId }) => {
    unsent.delete(change.id);
    count(shipmentId, -1);
    for (const edit of editsOf(change)) {
      const key = recordKey(edit.type, edit.id);
      const edits = editsByRecord.get(key);
      edits.delete(change);
      if (edits.size === 0) {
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
      absent.set(recordKey(change.type, change.recordId), refusal);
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

  const outdatedBy = changes =>
    changes
      .filter(isCounterMove)
      .flatMap(({ type, recordId }) =>
        Array.from(editsByRecord.get(recordKey(type, recordId))?.keys() ?? []),
      )
      .filter(isCounterMove);

  const add = (transaction, shipmentId, changes) => {
    const outdated = Array.from(new Set(outdatedBy(changes)), ({ id }) => id);
    transaction.add(forIds('DELETE FROM changes WHERE id IN', outdated));
    const rows = changes.map(change => [
      change.id,
      shipmentId,
      'unsent',
      JSON.stringify(change),
    ]);
    transaction.add(
      insertRows('INSERT INTO changes (id, shipment_id, state, data)', rows),
    );
    changed(transaction, () => {
      outdated.forEach(id => forget(unsent.get(id)));
      changes.forEach((change, at) =>
        remember({ change, shipmentId, size: rows[at][3].length }),
      );
    });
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
        absent.delete(recordKey(change.type, change.recordId)),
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
  const replay = (type, record, { user, except }) => {
    let view = record;
    editsByRecord.get(recordKey(type, record.id))?.forEach((edit, change) => {
      if (!except.has(change.id)) {
        view = applyEdit(view, edit, { updatedAt: change.updatedAt, user });
      }
    });
    return view;
  };

  return {
    entries: () => Array.from(unsent.values()),
    entry: id => unsent.get(id),
    count: () => unsent.size,
    countFor: shipmentId => countByShipment.get(shipmentId) ?? 0,
    touches: (type, id) => editsByRecord.has(recordKey(type, id)),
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
