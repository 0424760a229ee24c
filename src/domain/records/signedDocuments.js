import { compareText } from '../strings.js';

// `sequence` counts the documents that the signing phone had seen, so the order
// holds even when the phones' clocks disagree.
export const inSigningOrder = documents =>
  [...documents].sort(
    (a, b) =>
      a.sequence - b.sequence ||
      Date.parse(a.signedAt) - Date.parse(b.signedAt) ||
      a.position - b.position ||
      compareText(a.id, b.id),
  );

// The documents whose snapshots say what the items were when last signed for.
export const lockingDocuments = job =>
  inSigningOrder(job.contents.where('documents', 'locksItems', true));

export const areItemsLocked = job => lockingDocuments(job).length > 0;

export const hasSignedInventory = job =>
  job.contents.where('documents', 'kind', 'inventory').length > 0;

// Without the documents that a later whole inventory has taken the place of.
export const withoutSuperseded = documents => {
  const superseded = new Set(
    documents.flatMap(document => document.supersededIds ?? []),
  );
  return documents.filter(({ id }) => !superseded.has(id));
};

// More than one stands only when phones signed without knowing of each other.
export const listStandingInventories = documents =>
  inSigningOrder(withoutSuperseded(documents)).filter(
    ({ kind }) => kind === 'inventory',
  );

// How the listed items differ from the signed ones, as `{ added, removed }`
// counts, or null when they do not.
export const compareItemIds = (signedIds, listedIds) => {
  const added = listedIds.filter(id => !signedIds.has(id)).length;
  const removed = signedIds.size - (listedIds.length - added);
  return added + removed > 0 ? { added, removed } : null;
};

// The same from the documents' records alone, for a shipment's header. A
// version 1 document does not list its items, so nothing is said after one.
export const findUnsignedItems = (documents, listListedIds) => {
  const locking = withoutSuperseded(documents.filter(one => one.locksItems));
  if (locking.length === 0 || locking.some(one => !one.addedItemIds)) {
    return null;
  }
  const signedIds = new Set();
  for (const { addedItemIds, removedItemIds } of inSigningOrder(locking)) {
    addedItemIds.forEach(id => signedIds.add(id));
    removedItemIds.forEach(id => signedIds.delete(id));
  }
  return compareItemIds(signedIds, listListedIds());
};

// From when a person's work on the items counts as after signing, if ever. Of
// inventories signed without knowing of each other, their own decides, or else
// the last.
export const findLockingTime = (job, userId) => {
  const documents = lockingDocuments(job);
  const listTimes = some => some.map(({ signedAt }) => signedAt).sort();
  const rivals = documents.filter(
    ({ kind, supersededIds }) => kind === 'inventory' && !supersededIds?.length,
  );
  if (rivals.length < 2) {
    return listTimes(documents)[0];
  }
  const own = rivals.filter(({ createdBy }) => createdBy === userId);
  return listTimes(own)[0] ?? listTimes(rivals).pop();
};
