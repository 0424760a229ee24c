import { areItemsLocked } from '../records/signedDocuments.js';
import { sortByTag } from '../tags/labels.js';

// Numbers the parts of each set again once `items` are deleted or restored, so
// that "3 of 5" never implies a piece that the inventory lacks. A signed
// inventory keeps its numbers: there the deletion itself is the exception.
export const renumberEdits = (job, items, { deleted }) => {
  if (areItemsLocked(job)) {
    return [];
  }
  const changing = new Set(items.map(({ id }) => id));
  const setIds = new Set(items.map(({ setId }) => setId).filter(Boolean));
  return Array.from(setIds).flatMap(setId => {
    const parts = sortByTag([
      ...job.contents
        .where('items', 'setId', setId)
        .filter(({ id }) => !changing.has(id)),
      ...(deleted ? [] : items.filter(item => item.setId === setId)),
    ]);
    return parts.map(({ id }, at) => ({
      type: 'items',
      id,
      fields:
        parts.length > 1
          ? { partNo: at + 1, partCount: parts.length }
          : { partNo: null, partCount: null },
    }));
  });
};
