import { compareText, twoDigits } from '../strings.js';
import { sortByTag } from '../tags/labels.js';
import { namePart } from './fileNames.js';

const collectIds = (value, ids) => {
  if (value && typeof value === 'object') {
    ids.add(value.id).add(value.itemId);
    value.damageIds?.forEach(id => ids.add(id));
    Object.values(value).forEach(part => collectIds(part, ids));
  }
  return ids;
};

// A deleted record stays if a signed document names it, whatever the stamps
// say, or if it was deleted after signing. Any other was a slip. Without every
// snapshot there is no telling, so all stay.
const createEvidenceTest = (documents, snapshots) => {
  const [firstSignedAt] = documents.map(({ signedAt }) => signedAt).sort();
  const signed = documents.map(({ contentHash }) => snapshots[contentHash]);
  let named = null;
  return record =>
    Boolean(record) &&
    (!record.deleted ||
      record.updatedAt > firstSignedAt ||
      signed.includes(undefined) ||
      (named ??= collectIds(signed, new Set())).has(record.id));
};

// The items of a claim file, and its photos as `{ photo, name, isLate }`. A
// late photo was added to a finding that had been signed without it.
export const listEvidence = ({ contents }, documents, snapshots) => {
  const isEvidence = createEvidenceTest(documents, snapshots);
  const perTag = new Map();
  const photos = contents
    .everything('photos')
    .sort((a, b) => compareText(a.takenAt + a.id, b.takenAt + b.id))
    .flatMap(photo => {
      const damage =
        photo.ownerType === 'damage' && contents.get('damages', photo.ownerId);
      const item = contents.get(
        'items',
        damage ? damage.itemId : photo.ownerId,
      );
      if (![photo, damage || item, item].every(isEvidence)) {
        return [];
      }
      const tag = namePart(item.tagLabel);
      perTag.set(tag, (perTag.get(tag) ?? 0) + 1);
      const handOff = damage && contents.get('handOffs', damage.handOffId);
      const isLate = damage?.signedAs?.photoIds.includes(photo.id) === false;
      const phase = isLate ? 'after-signing' : (handOff?.event ?? 'origin');
      const name = `photos/${tag}_${twoDigits(perTag.get(tag))}_${phase}.jpg`;
      return { photo, name, isLate };
    });
  return {
    photos,
    items: sortByTag(contents.everything('items').filter(isEvidence)),
  };
};
