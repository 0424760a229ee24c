import { limits } from '../limits.js';
import { deletion } from '../records/edits.js';
import { inCreationOrder, without } from '../records/lists.js';
import { ruleError } from '../errors/index.js';

export const tooManyPhotos = () =>
  ruleError('photo_limit', { count: limits.photosPerOwner });

// A damage's or an item's photos, as a form holds them.
export const listPhotos = (job, ownerId) =>
  inCreationOrder(job.contents.where('photos', 'ownerId', ownerId))
    .sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt))
    .map(({ id, hash, width, height, source, takenAt, createdBy }) => ({
      id,
      hash,
      width,
      height,
      source,
      takenAt,
      createdBy,
    }));

// `before` is what the form started with, so another phone's photos stay.
export const photoEdits = (
  job,
  { ownerType, ownerId, photos, before = [] },
) => {
  const added = without(photos, before);
  if (added.length > 0 && photos.length > limits.photosPerOwner) {
    throw tooManyPhotos();
  }
  return [
    ...without(before, photos).map(({ id }) => deletion('photos', id)),
    ...added.map(({ id, hash, width, height, source, takenAt }) => ({
      type: 'photos',
      id,
      fields: {
        shipmentId: job.shipment.id,
        ownerType,
        ownerId,
        hash,
        width,
        height,
        source,
        takenAt,
      },
    })),
  ];
};
