import { newId } from '../ids.js';
import { deletion } from '../records/edits.js';
import { checkTagIsFree } from './lookup.js';
import { advancePast, rollEdit, storedNextNo } from './rolls.js';

export const voidReasons = ['Torn', 'Lost', 'Skipped', 'Will not stick'];

const FORMER_TAGS_KEPT = 50;

const voidEdit = (job, { tagRollId, tagNo, tagLabel }, reason) => ({
  type: 'tagVoids',
  id: newId(),
  fields: { shipmentId: job.shipment.id, tagRollId, tagNo, tagLabel, reason },
});

const rollHere = ({ directory, shipment }, tag) => {
  const roll = directory.get('tagRolls', tag.tagRollId);
  return roll?.shipmentId === shipment.id ? roll : null;
};

// Accounts for numbers that were passed over. The roll stays where it is.
export const voidSkipped = (job, tags, reason) =>
  tags.map(tag => {
    checkTagIsFree(job, tag);
    return voidEdit(job, tag, reason);
  });

// Voids the sticker in hand, and its roll goes on from there.
export const voidTag = (job, tag, reason) => {
  const roll = rollHere(job, tag);
  const edits = voidSkipped(job, [tag], reason);
  return roll && tag.tagNo >= storedNextNo(roll)
    ? [...edits, advancePast(job, roll, tag.tagNo)]
    : edits;
};

// A roll that has not moved since the void offers the number again.
export const restoreTag = (job, voided) => {
  const roll = rollHere(job, voided);
  const edits = [deletion('tagVoids', voided.id)];
  return roll?.nextNo === voided.tagNo + 1
    ? [...edits, rollEdit(roll, { nextNo: voided.tagNo })]
    : edits;
};

// The old number is listed as void, unless a second item carries it.
export const retagItem = (job, item, tag) => {
  checkTagIsFree(job, tag);
  const { tagRollId, tagNo, tagLabel } = tag;
  const formerTags = [
    ...item.formerTags.filter(label => label !== item.tagLabel),
    item.tagLabel,
  ].slice(-FORMER_TAGS_KEPT);
  const isShared = job.contents
    .where('items', 'tagLabel', item.tagLabel)
    .some(other => other.id !== item.id && other.tagRollId === item.tagRollId);
  return [
    {
      type: 'items',
      id: item.id,
      fields: { tagRollId, tagNo, tagLabel, formerTags },
    },
    ...(isShared ? [] : [voidEdit(job, item, `Retagged as ${tagLabel}`)]),
  ];
};
