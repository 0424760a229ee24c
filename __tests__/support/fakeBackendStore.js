import {
  createLedger,
  judgeBatch,
  replyToBatch,
} from '../../src/domain/merge/index.js';
import { isContentType } from '../../src/domain/records/types.js';

// One organisation's data in memory, under the server's own merge.
export const createFakeStore = now => {
  const rows = new Map();
  const history = new Map();
  const uploads = [];
  const snapshots = {};
  let clock = 0;
  let queue = Promise.resolve();

  const rowOf = ({ type, id }) => rows.get(`${type}/${id}`);

  const reader = {
    find: references => references.map(rowOf).filter(Boolean),
    contents: (shipmentId, type) =>
      [...rows.values()].filter(
        row => row.type === type && row.record.shipmentId === shipmentId,
      ),
    history: ids => ids.map(id => history.get(id)).filter(Boolean),
    uploads: ids => uploads.filter(upload => ids.includes(upload.photoId)),
  };

  // Transactions take turns, as they do under the server's lock.
  const transact = (work, reply = result => result) => {
    const turn = queue.then(async () => {
      const ledger = createLedger(reader);
      const result = await work(ledger);
      const settled = await ledger.settle(clock, now());
      settled.rows.forEach(row =>
        rows.set(`${row.type}/${row.record.id}`, row),
      );
      clock = settled.clock;
      return reply(result, ledger, settled.advanced);
    });
    queue = turn.catch(() => {});
    return turn;
  };

  const push = (user, changes, options) =>
    transact(
      ledger => judgeBatch(ledger, reader, { changes, user, now: now() }),
      (batch, ledger, advanced) => {
        batch.history.forEach(entry => history.set(entry.id, entry));
        Object.assign(snapshots, batch.snapshots);
        return { advanced, ...replyToBatch(ledger, batch, options) };
      },
    );

  const changedSince = ({ since, scope, shipment }) =>
    [...rows.values()]
      .filter(({ type, record, seq }) => {
        const feed = isContentType(type) ? record.shipmentId : undefined;
        return seq > since && (!(scope || shipment) || feed === shipment);
      })
      .sort((a, b) => a.seq - b.seq);

  return {
    transact,
    push,
    changedSince,
    get: (type, id) => rowOf({ type, id })?.record,
    list: type =>
      [...rows.values()]
        .filter(row => row.type === type)
        .map(row => row.record),
    history,
    uploads,
    snapshots,
    files: new Map(),
    loads: [],
    handedIn: [],
  };
};
