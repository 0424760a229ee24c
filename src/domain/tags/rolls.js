import { inCreationOrder } from '../records/lists.js';
import { ruleError } from '../errors/index.js';
import { t } from '../language/index.js';
import { formatTag } from './labels.js';
import { applyReplacements } from './replacedRolls.js';
import { listHandedOut, tallyRoll } from './tally.js';
import { translateColor } from './translate.js';

export const buildTag = (roll, tagNo) => ({
  tagRollId: roll.id,
  tagNo,
  tagLabel: formatTag(roll, tagNo),
});

export const rollEdit = (roll, fields) => ({
  type: 'tagRolls',
  id: roll.id,
  fields,
});

// "Blue roll B · lot 48213"
export const rollName = ({ colour, prefix, lotNo }) =>
  [
    t('{color} roll {prefix}', {
      color: translateColor(colour),
      prefix,
    }).trim(),
    lotNo && t('lot {lot}', { lot: lotNo }),
  ]
    .filter(Boolean)
    .join(' · ');

export const rollRange = roll =>
  `${formatTag(roll, roll.startNo)}–${formatTag(roll, roll.endNo)}`;

export const rollSize = roll => roll.endNo - roll.startNo + 1;

// A merge can leave `nextNo` behind a start that someone else has raised.
export const storedNextNo = roll => Math.max(roll.nextNo, roll.startNo);

// Another job cannot see which labels this one took, so it starts past them all.
export const findNextOnAnotherJob = roll =>
  Math.max(storedNextNo(roll), (roll.highestNo ?? -1) + 1);

// A deleted item's number is not offered again, though it may be asked for. Only
// a roll that has gone back can meet one.
export const isNumberTaken = (job, roll, tagNo) =>
  ['items', 'tagVoids'].some(
    type =>
      job.contents.where(type, 'tagLabel', formatTag(roll, tagNo)).length > 0,
  ) ||
  (tagNo < findNextOnAnotherJob(roll) &&
    listHandedOut(job, roll, ['items']).some(item => item.tagNo === tagNo));

// One past the roll's end when nothing is free.
const firstFreeFrom = (job, roll, from) => {
  let tagNo = from;
  while (tagNo <= roll.endNo && isNumberTaken(job, roll, tagNo)) {
    tagNo += 1;
  }
  return tagNo;
};

const nextFreeNo = (job, roll) => {
  const tagNo = firstFreeFrom(job, roll, storedNextNo(roll));
  return tagNo <= roll.endNo ? tagNo : null;
};

export const nextTag = (job, roll) => {
  const tagNo = roll ? nextFreeNo(job, roll) : null;
  return tagNo === null ? null : buildTag(roll, tagNo);
};

export const tagsLeft = (job, roll) => {
  const from = storedNextNo(roll);
  const takenAhead = new Set();
  for (const { tagNo, tagLabel } of [
    ...job.contents.all('items'),
    ...job.contents.all('tagVoids'),
    ...(from < findNextOnAnotherJob(roll)
      ? listHandedOut(job, roll, ['items'])
      : []),
  ]) {
    const isAhead = tagNo >= from && tagNo <= roll.endNo;
    if (isAhead && tagLabel === formatTag(roll, tagNo)) {
      takenAhead.add(tagNo);
    }
  }
  return Math.max(0, roll.endNo - from + 1 - takenAhead.size);
};

export const rollsOnJob = ({ shipment, directory }) =>
  inCreationOrder(
    applyReplacements(
      directory,
      directory.where('tagRolls', 'shipmentId', shipment.id),
    ),
  );

// A roll cut to the numbers that it claims on this job: all of them while it
// stays, and once it has left, those from the first to the last that it gave.
export const buildClaim = (job, roll, isLeaving = false) => {
  if (roll.shipmentId === job.shipment.id && !isLeaving) {
    return roll;
  }
  const { firstNo, lastNo } = tallyRoll(job, roll);
  return firstNo === null ? null : { ...roll, startNo: firstNo, endNo: lastNo };
};

const countAhead = roll => roll.endNo - storedNextNo(roll);

// The user's own rolls on this job, or else those put on it for anyone. The last
// few stickers of one roll are used before the next.
const listUsableRolls = (job, user) => {
  const rolls = rollsOnJob(job);
  const own = rolls.filter(roll => roll.holderUserId === user.id);
  return own.length > 0
    ? own.sort((a, b) => countAhead(a) - countAhead(b))
    : rolls.filter(roll => !roll.holderUserId);
};

// An ended roll is given only when no other is left.
export const currentRoll = (job, user) => {
  const usable = listUsableRolls(job, user);
  return (
    usable.find(roll => nextFreeNo(job, roll) !== null) ??
    usable[usable.length - 1] ??
    null
  );
};

// A roll that was put on the job for anyone goes to the first `user` of it.
const advancePast = (job, roll, tagNo, user) => {
  const nextNo = firstFreeFrom(job, roll, tagNo + 1);
  const reached = findNextOnAnotherJob(roll);
  return rollEdit(roll, {
    nextNo,
    ...(nextNo < reached && { highestNo: reached - 1 }),
    ...(user && !roll.holderUserId && { holderUserId: user.id }),
  });
};

// For stickers from further down a roll, which stays where it is.
export const markTagsAhead = (job, tags) =>
  rollsOnJob(job).flatMap(roll => {
    const numbers = tags
      .filter(tag => tag.tagRollId === roll.id)
      .map(tag => tag.tagNo);
    const highestNo = Math.max(...numbers);
    return highestNo >= findNextOnAnotherJob(roll)
      ? [rollEdit(roll, { highestNo })]
      : [];
  });

// The user's roll goes on from a tag that is used. Anyone else's stays where it
// is, and skips the label when it gets there.
export const markTagUsed = (job, user, tag) => {
  const roll = listUsableRolls(job, user).find(
    ({ id }) => id === tag.tagRollId,
  );
  return roll
    ? [advancePast(job, roll, tag.tagNo, user)]
    : markTagsAhead(job, [tag]);
};

// Up to `count` tags in the order of their use: the sticker in hand, if there is
// one, and then those that follow on the user's rolls.
export const listNextTags = (job, user, count, inHand) => {
  const tags = inHand ? [inHand] : [];
  const isInHand = roll => roll.id === inHand?.tagRollId;
  const usable = listUsableRolls(job, user);
  for (const roll of [
    ...usable.filter(isInHand),
    ...usable.filter(one => !isInHand(one)),
  ]) {
    let tagNo = isInHand(roll) ? inHand.tagNo : storedNextNo(roll) - 1;
    while (
      tags.length < count &&
      (tagNo = firstFreeFrom(job, roll, tagNo + 1)) <= roll.endNo
    ) {
      tags.push(buildTag(roll, tagNo));
    }
  }
  return tags;
};

export const takeTags = (job, user, count, inHand) => {
  const tags = listNextTags(job, user, count, inHand);
  if (tags.length < count) {
    if (!currentRoll(job, user)) {
      throw ruleError('no_roll');
    }
    throw tags.length === 0
      ? ruleError('roll_ended')
      : ruleError('roll_too_short', { needed: count, left: tags.length });
  }
  const lastOfEachRoll = new Map(tags.map(tag => [tag.tagRollId, tag]));
  return {
    tags,
    edits: Array.from(lastOfEachRoll.values()).flatMap(tag =>
      markTagUsed(job, user, tag),
    ),
  };
};
