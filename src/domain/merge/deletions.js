import { isOrderLocked } from '../orders/statuses.js';
import { isLive } from '../records/lists.js';
import { isContentType } from '../records/types.js';
import {
  isFirstVersion,
  listStanding,
  listVersions,
} from '../records/versions.js';
import { createWorkFinder, listEdits, workTypes } from './work.js';

export const listDeletions = record =>
  record.deleted || record.versions?.deleted
    ? listStanding(listVersions(record, 'deleted')).filter(({ value }) => value)
    : [];

// A deletion from 0.2.0 names only an order's items, so stamps must tell.
const guessIfSeen = (record, deletion) => {
  const seenItemIds = new Set(record.seenItemIds);
  const at = isFirstVersion(deletion) ? record.updatedAt : deletion.at;
  return work =>
    record.seenItemIds && work.type === 'items'
      ? seenItemIds.has(work.id) || !isLive(work.record)
      : !work.type || work.by === deletion.by || work.at <= at;
};

// The part of `work` that nobody who deleted the record had seen.
export const listUnseenWork = (record, work) => {
  const tests = listDeletions(record).map(deletion => {
    const ids = new Set(deletion.work);
    return deletion.work
      ? ({ id }) => ids.has(id)
      : guessIfSeen(record, deletion);
  });
  return work.filter(one => !tests.some(hadSeen => hadSeen(one)));
};

// An edit of an item's own fields leaves it deleted, and raises a notice on its
// shipment. A deleted order or roll has no screen for a notice, so it comes back.
export const listRevivingWork = (type, record, findWork) =>
  listUnseenWork(record, [
    ...listEdits(record).filter(
      ({ name }) => !isContentType(type) || name === 'deleted',
    ),
    ...findWork(type, record),
  ]);

const review = (ledger, type, record, findWork) => {
  const isDeleted = listDeletions(record).length > 0;
  const restored =
    isDeleted &&
    (isOrderLocked(record) ||
      listRevivingWork(type, record, findWork).length > 0);
  const deleted = isDeleted && !restored;
  if (deleted !== record.deleted || restored !== Boolean(record.restored)) {
    const { restored: _, ...rest } = record;
    const stamps = ledger.readStamps(type, record.id);
    ledger.put(type, {
      ...rest,
      deleted,
      ...((restored || type === 'shipments') && { restored }),
      versions: {
        ...record.versions,
        deleted: listVersions(record, 'deleted', stamps),
      },
    });
  }
};

// A signed finding cannot be deleted at all, nor a joined order come back. What
// is back stays so until someone deletes or restores it again.
const needsReview = (ledger, type, record) =>
  !record.joinedInto &&
  (type === 'shipments' || !record.signedAs) &&
  (record.deleted ||
    (!record.restored && listDeletions(record).length > 0) ||
    record.versions?.deleted !==
      ledger.before(type, record.id)?.versions?.deleted);

const reviewAll = async (ledger, shipmentId, type, records) => {
  const doubtful = Array.from(new Set(records)).filter(record =>
    needsReview(ledger, type, record),
  );
  if (doubtful.length > 0) {
    const lists = {};
    for (const part of workTypes[type]) {
      lists[part] = await ledger.contents(shipmentId, part);
    }
    const findWork = createWorkFinder(part => lists[part] ?? []);
    doubtful.forEach(record => review(ledger, type, record, findWork));
  }
};

const fetchAll = async (ledger, type, ids) => {
  await ledger.load(ids.map(id => ({ type, id })));
  return ids.map(id => ledger.get(type, id)).filter(Boolean);
};

// Work that the deleter had not seen brings a damage or an item back, flagged.
export const reviewDeletedContents = async (ledger, shipmentId, written) => {
  const listOwnerIds = ownerType =>
    written.photos
      .filter(photo => photo.ownerType === ownerType)
      .map(photo => photo.ownerId);
  const damages = await fetchAll(ledger, 'damages', [
    ...written.damages.map(({ id }) => id),
    ...listOwnerIds('damage'),
  ]);
  await reviewAll(ledger, shipmentId, 'damages', damages);

  const items = await fetchAll(ledger, 'items', [
    ...written.items.map(({ id }) => id),
    ...listOwnerIds('item'),
    ...[...damages, ...written.checks].map(({ itemId }) => itemId),
    ...written.documents.flatMap(({ signedFor }) => signedFor?.itemIds ?? []),
  ]);
  const own = items.filter(item => item.shipmentId === shipmentId);
  await reviewAll(ledger, shipmentId, 'items', own);
};

export const reviewDeletedOrder = (ledger, shipmentId) =>
  reviewAll(ledger, shipmentId, 'shipments', [
    ledger.get('shipments', shipmentId),
  ]);

export const reviewDeletedRolls = ledger =>
  reviewAll(
    ledger,
    null,
    'tagRolls',
    ledger
      .written()
      .flatMap(({ type, record }) => (type === 'tagRolls' ? record : [])),
  );
