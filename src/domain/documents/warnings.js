import { counted } from '../plural.js';
import { runLabel, sortByTag } from '../tags/labels.js';
import { duplicateTags, rollsOfJob, tallyRoll } from '../tags/tally.js';
import { areItemsLocked } from '../records/signedDocuments.js';

const TAGS_NAMED = 8;

const someTags = tags =>
  tags.length > TAGS_NAMED
    ? `${tags.slice(0, TAGS_NAMED).join(', ')} and ${tags.length - TAGS_NAMED} more`
    : tags.join(', ');

// A warning is `{ code, blocks, message, itemIds }`.

export const duplicateWarning = job => {
  const groups = duplicateTags(job);
  return groups.length === 0
    ? null
    : {
        code: 'duplicate_tags',
        blocks: true,
        message: `Retag before signing. Used twice: ${someTags(groups.map(([item]) => item.tagLabel))}`,
        itemIds: groups.flat().map(item => item.id),
      };
};

const warning = (code, message, items = []) => ({
  code,
  blocks: false,
  message,
  itemIds: items.map(item => item.id),
});

const aboutItems = (code, items, noun, lack) =>
  items.length > 0 &&
  warning(
    code,
    `${counted(items.length, noun)} with no ${lack}: ${someTags(items.map(item => item.tagLabel))}`,
    items,
  );

const rollWarnings = (job, roll) => {
  const { gaps, unaccountedCount } = tallyRoll(job, roll);
  return [
    gaps.length > 0 &&
      warning(
        'unaccounted_tags',
        `${counted(unaccountedCount, 'tag')} neither used nor void: ${someTags(gaps.map(gap => runLabel(roll, gap)))}`,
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
      'high-value item',
      'description',
    ),
    aboutItems(
      'high_value_photo',
      valuables.filter(item => !hasPhoto(item)),
      'high-value item',
      'photo',
    ),
    aboutItems(
      'carton_contents',
      items.filter(item => item.carton && !item.contents),
      'carton',
      'contents',
    ),
    absentPhotos > 0 &&
      warning(
        'absent_photos',
        `${counted(absentPhotos, 'photo')} not on this phone. The PDF will mark each as not seen at signing.`,
      ),
  ].filter(Boolean);
};
