import { crewName } from '../custody/parties.js';
import { listFindingChanges } from '../inventory/signedFindings.js';
import { pick } from '../collections.js';
import { lockingDocuments } from '../records/signedDocuments.js';
import { asDamage, phrase } from './phrase.js';

const describeChange = (job, { by, at, before, after, photo, isAdded }) => {
  const field = photo ? 'findingPhoto' : 'finding';
  const sides = photo
    ? {
        before: isAdded ? '' : phrase('aPhoto'),
        after: isAdded ? phrase('aPhoto') : '',
        photos: [pick(photo, ['id', 'hash', 'takenAt', 'source'])],
      }
    : { before: asDamage(before), after: after ? asDamage(after) : '' };
  const label = phrase(`field.${field}`);
  return { field, label, ...sides, by: crewName(job, by), at };
};

const identify = (itemId, { field, at, photos }) =>
  [itemId, field, at, photos?.[0].id].join();

// Gives `listFor(item)`: the changes to the item's signed findings that no
// exception report has yet signed for, each under its real author.
export const createFindingDifferences = (job, snapshots) => {
  const signedFor = new Set(
    lockingDocuments(job)
      .map(({ contentHash }) => snapshots[contentHash])
      .flatMap(({ exceptions, inventory }) => [
        ...(exceptions?.changes ?? []),
        ...(inventory?.changes ?? []),
      ])
      .flatMap(({ itemId, differences }) =>
        differences.map(difference => identify(itemId, difference)),
      ),
  );
  return item =>
    job.contents
      .where('damages', 'itemId', item.id)
      .flatMap(damage => listFindingChanges(job, damage))
      .map(change => describeChange(job, change))
      .filter(difference => !signedFor.has(identify(item.id, difference)));
};
