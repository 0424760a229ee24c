import { plural, t } from '../language/index.js';
import { runLabel, sortByTag } from '../tags/labels.js';
import { duplicateTags, rollsOfJob, tallyRoll } from '../tags/tally.js';
import { areItemsLocked } from '../records/signedDocuments.js';

const TAGS_NAMED = 8;

const someTags = tags =>
  tags.length > TAGS_NAMED
    ? t('{tags} and {count} more', {
        tags: tags.slice(0, TAGS_NAMED).join(', '),
        count: tags.length - TAGS_NAMED,
      })
    : tags.join(', ');

// A warning is `{ code, blocks, message, itemIds }`.

export const duplicateWarning = job => {
  const groups = duplicateTags(job);
  return groups.length === 0
    ? null
    : {
        code: 'duplicate_tags',
        blocks: true,
        message: t('Retag before signing. Used twice: {tags}', {
          tags: someTags(groups.map(([item]) => item.tagLabel)),
        }),
        itemIds: groups.flat().map(item => item.id),
      };
};

const warning = (code, message, items = []) => ({
  code,
  blocks: false,
  message,
  itemIds: items.map(item => item.id),
});

const aboutItems = (code, items, describe) =>
  items.length > 0 &&
  warning(
    code,
    describe(items.length, {
      tags: someTags(items.map(item => item.tagLabel)),
    }),
    items,
  );

const rollWarnings = (job, roll) => {
  const { gaps, unaccountedCount } = tallyRoll(job, roll);
  return [
    gaps.length > 0 &&
      warning(
        'unaccounted_tags',
        plural(
          unaccountedCount,
          '{count} tag neither used nor void: {tags}',
          '{count} tags neither used nor void: {tags}',
          { tags: someTags(gaps.map(gap => runLabel(roll, gap))) },
        ),
      ),
  ];
};

// What the crew should hear before the customer is handed the phone.
// `absentPhotos` counts the sitting's photos that are not on this phone.
export const signingWarnings = (job, { purpose, absentPhotos = 0 }) => {
  const { contents } = job;
  const listsItems = purpose.startsWith('inventory') || !areItemsLocked(job);
  const items = listsItems ? sortByTag(contents.all('items')) : [];
  const rolls = listsItems ? rollsOfJob(job) : [];
  const valuables = items.filter(item => item.highValue);
  const hasPhoto = item =>
    [item, ...contents.where('damages', 'itemId', item.id)].some(
      owner => contents.where('photos', 'ownerId', owner.id).length > 0,
    );
  const isDescribed = item =>
    item.makeModel || item.serial || item.notes || item.contents;
  return [
    duplicateWarning(job),
    ...rolls.flatMap(roll => rollWarnings(job, roll)),
    aboutItems(
      'high_value_description',
      valuables.filter(item => !isDescribed(item)),
      (count, tags) =>
        plural(
          count,
          '{count} high-value item with no description: {tags}',
          '{count} high-value items with no description: {tags}',
          tags,
        ),
    ),
    aboutItems(
      'high_value_photo',
      valuables.filter(item => !hasPhoto(item)),
      (count, tags) =>
        plural(
          count,
          '{count} high-value item with no photo: {tags}',
          '{count} high-value items with no photo: {tags}',
          tags,
        ),
    ),
    aboutItems(
      'carton_contents',
      items.filter(item => item.carton && !item.contents),
      (count, tags) =>
        plural(
          count,
          '{count} carton with no contents: {tags}',
          '{count} cartons with no contents: {tags}',
          tags,
        ),
    ),
    absentPhotos > 0 &&
      warning(
        'absent_photos',
        plural(
          absentPhotos,
          '{count} photo not on this phone. The PDF will mark each as not seen at signing.',
          '{count} photos not on this phone. The PDF will mark each as not seen at signing.',
        ),
      ),
  ].filter(Boolean);
};
