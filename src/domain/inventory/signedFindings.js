import { sameValue } from '../records/edits.js';
import { isFirstVersion, listStanding } from '../records/versions.js';

const findOverruled = (record, name) =>
  listStanding(record.versions?.[name] ?? [])
    .filter(one => !isFirstVersion(one) && !sameValue(one.value, record[name]))
    .pop();

const listWordingChanges = damage => {
  const byChange = new Map();
  for (const name of ['conditionCodes', 'locationCodes', 'note', 'deleted']) {
    const version = findOverruled(damage, name);
    if (version) {
      const { id, by, at, value } = version;
      const fields = { ...byChange.get(id)?.fields, [name]: value };
      byChange.set(id, { by, at, fields });
    }
  }
  return Array.from(byChange.values(), ({ by, at, fields }) => ({
    before: damage,
    after: fields.deleted ? null : { ...damage, ...fields },
    by,
    at,
  }));
};

const listPhotoChanges = ({ contents }, damage) =>
  contents.where('photos', 'ownerId', damage.id).flatMap(photo => {
    if (!damage.signedAs.photoIds.includes(photo.id)) {
      return { photo, isAdded: true, by: photo.createdBy, at: photo.createdAt };
    }
    const removal = findOverruled(photo, 'deleted');
    return removal
      ? { photo, isAdded: false, by: removal.by, at: removal.at }
      : [];
  });

// What people changed in a signed finding, which itself stays as signed. Each
// is `{ by, at }` with the damage `{ before, after }`, or `{ photo, isAdded }`.
export const listFindingChanges = (job, damage) =>
  damage.signedAs
    ? [...listWordingChanges(damage), ...listPhotoChanges(job, damage)]
    : [];
