import { areItemsLocked } from '../records/signedDocuments.js';
import { sortByTag } from '../tags/labels.js';
import { namePart, shareVolume, splitPartName } from './parts.js';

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

// A part that is corrected to another item that comes apart, as a queen bed to a
// king, takes its whole set along. Gives the part's `fields`, and the `edits` of
// the others. A part that is corrected to anything else is only that.
export const correctSet = (job, form, fields) => {
  const item = job.contents.get('items', form.itemId);
  if (!item.setId || form.allParts.length === 0) {
    return { fields, edits: [] };
  }
  const set = job.contents
    .where('items', 'setId', item.setId)
    .filter(
      one => one.id === item.id || one.catalogItemId === item.catalogItemId,
    );
  const parts = set.map(({ name }) => splitPartName(name).part ?? name);
  const isListed = parts.every(part => form.allParts.includes(part));
  const volumes = shareVolume(
    fields.cubicFeet,
    parts,
    isListed ? form.allParts : parts,
  );
  const corrections = set.map(({ id }, at) => ({
    type: 'items',
    id,
    fields: {
      catalogItemId: fields.catalogItemId,
      name: namePart(splitPartName(fields.name).name, parts[at]),
      cubicFeet: volumes[at],
    },
  }));
  return {
    fields: {
      ...fields,
      ...corrections.find(({ id }) => id === item.id)?.fields,
    },
    edits: corrections.filter(({ id }) => id !== item.id),
  };
};
