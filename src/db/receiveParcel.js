import { pick } from '../domain/collections.js';
import { ruleError } from '../domain/errors/index.js';
import { createLedger, judgeBatch } from '../domain/merge/index.js';
import { createRecordSet } from '../domain/records/recordSet.js';
import { isContentType, recordTypes } from '../domain/records/types.js';
import { compareText } from '../domain/strings.js';
import { WAITING } from './answers.js';
import { receiveCopies } from './receiveCopies.js';
import { summarised } from './summaries.js';

const INVALID = 400;

// The phone's records with what a parcel changes on top, not yet written.
const createWorkingSet = (directory, contents) => {
  const changed = createRecordSet();
  const stored = (type, id) =>
    (isContentType(type) ? contents : directory).get(type, id);
  const get = (type, id) => changed.get(type, id) ?? stored(type, id);
  return {
    get,
    put: (type, record) => {
      if (record !== get(type, record.id)) {
        changed.put(type, record);
      }
    },
    listContents: type => [
      ...contents.everything(type).filter(({ id }) => !changed.get(type, id)),
      ...changed.everything(type),
    ],
    listWrites: () =>
      recordTypes.flatMap(type =>
        changed.everything(type).map(record => ({
          type,
          id: record.id,
          record,
          before: stored(type, record.id),
        })),
      ),
  };
};

const createReader = (working, shipmentId) => ({
  find: references =>
    references
      .map(({ type, id }) => ({ type, record: working.get(type, id) }))
      .filter(({ record }) => record),
  contents: (id, type) =>
    id === shipmentId
      ? working.listContents(type).map(record => ({ type, record }))
      : [],
  history: () => [],
  uploads: () => [],
});

const pickSnapshots = ({ snapshots }, { fields }) =>
  pick(snapshots, fields?.documents?.map?.(one => one?.contentHash) ?? []);

// The server's merge, with each change judged by its author's role. What waits
// for another phone's change is tried again until nothing more gets through.
const judgeChanges = async (parts, working, parcel, changes) => {
  const { user, clock } = parts;
  const reader = createReader(working, parcel.shipmentId);
  const statuses = new Map();
  const authors = new Map(
    changes.map(({ id, authorId }) => {
      const { role } = working.get('crew', authorId);
      return [id, { id: authorId, orgId: user.orgId, role }];
    }),
  );
  // A removed member's work is for an admin to accept.
  const obstacles = new Map(
    changes
      .map(({ id, authorId }) => [id, working.get('crew', authorId)])
      .filter(([, member]) => member.removed)
      .map(([id, { name }]) => [
        id,
        ruleError('passing_hand_in_pending', { name }),
      ]),
  );
  let waiting = changes.map(change =>
    change.type === 'sittings'
      ? { ...change, snapshots: pickSnapshots(parcel, change) }
      : change,
  );
  for (let before = Infinity; waiting.length > 0 && waiting.length < before;) {
    before = waiting.length;
    const ledger = createLedger(reader);
    const { results } = await judgeBatch(ledger, reader, {
      changes: waiting,
      authors,
      obstacles,
      user,
      now: clock.now(),
      onPhone: true,
    });
    ledger.written().forEach(({ type, record }) => working.put(type, record));
    results.forEach(({ id, status }) => statuses.set(id, status));
    waiting = waiting.filter(({ id }) => statuses.get(id) === WAITING);
  }
  return statuses;
};

const listNewChanges = async ({ proofs }, { batches }) => {
  const passed = batches.flatMap(({ id: proofId, userId: authorId, changes }) =>
    changes.map(change => ({ ...change, authorId, proofId })),
  );
  const known = await proofs.findKnownIds(
    'changes',
    passed.map(change => change.id),
  );
  return passed
    .filter(({ id }) => !known.has(id) && known.add(id))
    .sort((a, b) => compareText(String(a.updatedAt), String(b.updatedAt)));
};

// A colleague who joined since this phone last synced is known by certificate.
const introduceAuthors = ({ user }, working, { batches }) => {
  for (const { userId: id, name, role } of batches.map(one => one.author)) {
    if (!working.get('crew', id)) {
      working.put('crew', {
        id,
        orgId: user.orgId,
        name,
        role,
        removed: false,
      });
    }
  }
};

// Stores a checked parcel in one transaction, and queues its changes for the
// server under their authors. Gives `{ writes, turnedDown, lacksItems }`,
// the last if the server is known to have items that this phone still lacks.
export const receiveParcel = async (parts, transaction, parcel) => {
  const { records, queue, holdings, proofs, clock } = parts;
  const { shipmentId } = parcel;
  const contents = await records.loadContents(shipmentId);
  const working = createWorkingSet(records.directory, contents);
  const knownTo = receiveCopies(parts, transaction, working, parcel);
  introduceAuthors(parts, working, parcel);
  // The merge counts on from here, though the server may have counted those items.
  const knownCount = working.get('shipments', shipmentId)?.itemCount ?? 0;

  const changes = await listNewChanges(parts, parcel);
  // What an earlier parcel could not show may have been waiting for this one.
  const unshown = queue
    .entries()
    .filter(entry => entry.shipmentId === shipmentId && entry.change.unshown)
    .map(entry => entry.change);
  const statuses = await judgeChanges(parts, working, parcel, [
    ...changes,
    ...unshown,
  ]);
  const isInvalid = ({ id }) => statuses.get(id) === INVALID;
  if (parcel.isFromOtherVersion && changes.some(isInvalid)) {
    throw ruleError('passing_other_version');
  }
  const shipment = working.get('shipments', shipmentId);
  if (!shipment) {
    throw ruleError('passing_order_unknown');
  }
  working.put(
    'shipments',
    summarised(
      { ...shipment, itemCount: knownCount },
      {
        contents,
        writes: working.listWrites(),
        isCurrent: knownTo >= shipment.contentsAt,
      },
    ),
  );

  const lacksItems = working.listContents('items').length < knownCount;
  const writes = working.listWrites();
  records.write(transaction, writes);
  // The server has the last word, so it gets even what this phone cannot show.
  const queued = changes
    .filter(change => !isInvalid(change))
    .map(change =>
      statuses.get(change.id) === 200 ? change : { ...change, unshown: true },
    );
  queue.add(transaction, shipmentId, queued);
  parcel.batches.forEach(batch =>
    proofs.add(transaction, { ...batch, receivedAt: clock.now() }),
  );
  holdings.set(transaction, shipmentId, {
    cursor: holdings.get(shipmentId)?.cursor ?? 0,
    complete:
      holdings.isDownloaded(shipmentId) || (parcel.isWhole && !lacksItems),
  });
  holdings.touch(transaction, shipment, { isWork: true });
  transaction.written.edited = true;
  const turnedDown = changes.filter(({ id }) => statuses.get(id) !== 200);
  return { writes, turnedDown, lacksItems };
};
