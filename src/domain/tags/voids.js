import { newId } from '../ids.js';
import { deletion } from '../records/edits.js';
import { cleanCode } from './codes.js';
import { parseTag } from './labels.js';
import {
  checkTagIsFree,
  claimTag,
  findByCode,
  readPrintedTag,
} from './lookup.js';
import { returnTags } from './returns.js';
import {
  currentRoll,
  markTagsAhead,
  markTagUsed,
  storedNextNo,
} from './rolls.js';

const FORMER_TAGS_KEPT = 50;

const pickTag = ({ tagRollId, tagNo, tagLabel }) => ({
  tagRollId,
  tagNo,
  tagLabel,
});

const voidEdit = (job, tag, reason) => ({
  type: 'tagVoids',
  id: newId(),
  fields: { shipmentId: job.shipment.id, ...pickTag(tag), reason },
});

// Accounts for numbers that were passed over. The roll stays where it is.
export const voidSkipped = (job, tags, reason) => [
  ...tags.map(tag => {
    checkTagIsFree(job, tag);
    return voidEdit(job, tag, reason);
  }),
  ...markTagsAhead(job, tags),
];

// Voids the sticker in hand, and the user's roll goes on from there.
export const voidTag = (job, user, tag, reason) => {
  checkTagIsFree(job, tag);
  const isBehind =
    tag.tagNo < storedNextNo(job.directory.get('tagRolls', tag.tagRollId));
  return [
    voidEdit(job, tag, reason),
    ...(isBehind ? [] : markTagUsed(job, user, tag)),
  ];
};

export const restoreTag = (job, voided, rollPlaces) => {
  const { returned, edits } = returnTags(job, [voided], rollPlaces);
  const fields = { deleted: true, tagReturned: returned.length > 0 };
  return [{ type: 'tagVoids', id: voided.id, fields }, ...edits];
};

const listVoidsOfLabel = ({ contents }, label) =>
  contents.where('tagVoids', 'tagLabel', label);

const moveItemTo = (job, item, tag, formerTags) => [
  {
    type: 'items',
    id: item.id,
    fields: {
      ...pickTag(tag),
      formerTags: formerTags
        .filter(label => label !== tag.tagLabel)
        .slice(-FORMER_TAGS_KEPT),
    },
  },
  ...listVoidsOfLabel(job, tag.tagLabel).map(({ id }) =>
    deletion('tagVoids', id),
  ),
];

// The old number is listed as void, unless a second item carries it.
const replaceTag = (job, item, tag) => {
  const isShared = job.contents
    .where('items', 'tagLabel', item.tagLabel)
    .some(other => other.id !== item.id && other.tagRollId === item.tagRollId);
  const formerTags = [
    ...item.formerTags.filter(label => label !== item.tagLabel),
    item.tagLabel,
  ];
  return [
    ...moveItemTo(job, item, tag, formerTags),
    ...(isShared ? [] : [voidEdit(job, item, `Retagged as ${tag.tagLabel}`)]),
  ];
};

export const retagItem = (job, item, tag) => {
  checkTagIsFree(job, tag);
  return replaceTag(job, item, tag);
};

// The tags that an item had before and can have again, the latest first.
export const listFormerTags = (job, item) =>
  item.formerTags
    .filter(
      label => job.contents.where('items', 'tagLabel', label).length === 0,
    )
    .flatMap(label => listVoidsOfLabel(job, label).slice(0, 1))
    .map(pickTag)
    .reverse();

// `{ tag, edits }` for giving an item the sticker that `code` names, which may
// be one that it had before.
export const retagByCode = (job, user, item, code) => {
  const named = readPrintedTag(job, cleanCode(code)) ?? parseTag(code);
  const isOwn =
    findByCode(job, code, currentRoll(job, user)).item?.id === item.id;
  const former =
    isOwn &&
    named &&
    listFormerTags(job, item).find(
      ({ tagLabel, tagNo }) =>
        named.tagLabel === tagLabel ||
        (named.prefix === '' && named.tagNo === tagNo),
    );
  if (former) {
    return { tag: former, edits: replaceTag(job, item, former) };
  }
  const { tag, edits } = claimTag(job, user, code);
  return { tag, edits: [...edits, ...retagItem(job, item, tag)] };
};

// Leaves no trace of a retag. `before` is the item as it was. The sticker that
// it took by mistake goes back on its roll, or else is listed as void.
export const undoRetag = (job, before, rollPlaces) => {
  const item = job.contents.get('items', before.id);
  if (item.tagLabel === before.tagLabel) {
    return [];
  }
  const wasFormer = before.formerTags.includes(item.tagLabel);
  const { returned, edits } = wasFormer
    ? { returned: [], edits: [] }
    : returnTags(job, [item], rollPlaces);
  return [
    ...moveItemTo(job, item, before, before.formerTags),
    ...(returned.length > 0
      ? []
      : [
          voidEdit(
            job,
            item,
            wasFormer ? `Retagged as ${before.tagLabel}` : 'Retag undone',
          ),
        ]),
    ...edits,
  ];
};
