import { createRecordSet } from '../../src/domain/records/recordSet.js';
import { contentTypes } from '../../src/domain/records/types.js';
import { compareText } from '../../src/domain/strings.js';
import { createReader } from '../storage/records.js';
import { readSnapshot } from './storedFiles.js';

const buildRecordSet = entries => {
  const records = createRecordSet();
  entries.forEach(({ type, record }) => records.put(type, record));
  return records;
};

// All that the domain's rules need from the directory, for many jobs.
export const loadDirectory = async ({ db }, orgId) =>
  buildRecordSet(
    await createReader(db, orgId).inFeed('', [
      'organisations',
      'crew',
      'tagRolls',
    ]),
  );

export const loadJob = async ({ db }, shipment, directory) => {
  const entries = shipment.contentsAt
    ? await createReader(db, shipment.orgId).inFeed(shipment.id, contentTypes)
    : [];
  return { shipment, directory, contents: buildRecordSet(entries) };
};

// Gives a `loadJob(shipment)` for a few jobs. It fetches the crew and each job's
// rolls by their ids, where `loadDirectory` would read through every shipment.
export const createJobLoader = async (backend, orgId) => {
  const reader = createReader(backend.db, orgId);
  const users = await backend.db
    .selectFrom('users')
    .select('id')
    .where('orgId', '=', orgId)
    .execute();
  const directory = buildRecordSet(
    await reader.find([
      { type: 'organisations', id: orgId },
      ...users.map(({ id }) => ({ type: 'crew', id })),
    ]),
  );
  return async shipment => {
    const job = await loadJob(backend, shipment, directory);
    const rollIds = new Set(
      job.contents.everything('items').map(item => item.tagRollId),
    );
    const rolls = await reader.find(
      Array.from(rollIds, id => ({ type: 'tagRolls', id })),
    );
    rolls.forEach(({ type, record }) => directory.put(type, record));
    return job;
  };
};

// Parsed snapshots, by content hash.
export const loadSnapshots = async (backend, documents) => {
  const snapshots = {};
  for (const document of documents) {
    snapshots[document.contentHash] = JSON.parse(
      await readSnapshot(backend, document),
    );
  }
  return snapshots;
};

const PAGE = 2000;

// Leaves out training and deleted orders.
// A page at a time, so that only the wanted are held. A shipment that
// changes meanwhile comes round again, and its later version is kept.
export const listShipments = async ({ db }, orgId, isWanted = () => true) => {
  const reader = createReader(db, orgId);
  const wanted = new Map();
  let page = await reader.directoryPage('shipments', 0, PAGE);
  while (page.length > 0) {
    for (const { record } of page) {
      wanted.delete(record.id);
      if (!record.deleted && record.source !== 'training' && isWanted(record)) {
        wanted.set(record.id, record);
      }
    }
    page = await reader.directoryPage('shipments', page.at(-1).seq, PAGE);
  }
  return [...wanted.values()];
};

export const listShipmentsByMoveDate = async (backend, orgId, { from, to }) =>
  (
    await listShipments(
      backend,
      orgId,
      ({ moveDate }) => !(moveDate < from || moveDate > to),
    )
  ).sort(
    (a, b) =>
      compareText(a.moveDate, b.moveDate) || compareText(a.number, b.number),
  );
