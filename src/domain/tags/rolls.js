import { inCreationOrder } from '../records/lists.js';
import { ruleError } from '../errors/index.js';
import { capitalised } from '../strings.js';
import { labelOf } from './labels.js';
import { applyReplacements } from './replacedRolls.js';
import { tallyRoll } from './tally.js';

export const tagOf = (roll, tagNo) => ({
  tagRollId: roll.id,
  tagNo,
  tagLabel: labelOf(roll, tagNo),
});

export const rollEdit = (roll, fields) => ({
  type: 'tagRolls',
  id: roll.id,
  fields,
});

export const colourName = capitalised;

// "Blue roll B · lot 48213"
export const rollName = ({ colour, prefix, lotNo }) =>
  [`${colourName(colour)} roll ${prefix}`.trim(), lotNo && `lot ${lotNo}`]
    .filter(Boolean)
    .join(' · ');

export const rollRange = roll =>
  `${labelOf(roll, roll.startNo)}–${labelOf(roll, roll.endNo)}`;

export const rollSize = roll => roll.endNo - roll.startNo + 1;

// A merge can leave `nextNo` behind a start that someone else has raised.
export const storedNextNo = roll => Math.max(roll.nextNo, roll.startNo);

const isTaken = ({ contents }, label) =>
  contents.where('items', 'tagLabel', label).length > 0 ||
  contents.where('tagVoids', 'tagLabel', label).length > 0;

// One past the roll's end when nothing is free.
const firstFreeFrom = (job, roll, from) => {
  let tagNo = from;
  while (tagNo <= roll.endNo && isTaken(job, labelOf(roll, tagNo))) {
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
  return tagNo === null ? null : tagOf(roll, tagNo);
};

export const tagsLeft = (job, roll) => {
  const from = storedNextNo(roll);
  const takenAhead = new Set();
  for (const type of ['items', 'tagVoids']) {
    for (const { tagNo, tagLabel } of job.contents.all(type)) {
      const isAhead = tagNo >= from && tagNo <= roll.endNo;
      if (isAhead && tagLabel === labelOf(roll, tagNo)) {
        takenAhead.add(tagNo);
      }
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
export const claimOf = (job, roll, isLeaving = false) => {
  if (roll.shipmentId === job.shipment.id && !isLeaving) {
    return roll;
  }
  const { firstNo, lastNo } = tallyRoll(job, roll);
  return firstNo === null ? null : { ...roll, startNo: firstNo, endNo: lastNo };
};

// The user's own roll on this job, or else one put on it for anyone. An ended
// roll is given only when no other is left.
export const currentRoll = (job, user) => {
  const rolls = rollsOnJob(job);
  const own = rolls.filter(roll => roll.holderUserId === user.id);
  const usable =
    own.length > 0 ? own : rolls.filter(roll => !roll.holderUserId);
  return (
    usable.find(roll => nextFreeNo(job, roll) !== null) ??
    usable[usable.length - 1] ??
    null
  );
};

// Stores the next free number, since the roll's next job cannot see which
// labels this one took. A roll that was put on the job for anyone goes to the
// first `user` of it.
export const advancePast = (job, roll, tagNo, user) =>
  rollEdit(roll, {
    nextNo: firstFreeFrom(job, roll, tagNo + 1),
    ...(user && !roll.holderUserId && { holderUserId: user.id }),
  });

export const takeTags = (job, roll, count, user) => {
  const tags = [];
  let tagNo = storedNextNo(roll) - 1;
  while (tags.length < count) {
    tagNo = firstFreeFrom(job, roll, tagNo + 1);
    if (tagNo > roll.endNo) {
      throw tags.length === 0
        ? ruleError('roll_ended')
        : ruleError('roll_too_short', { needed: count, left: tags.length });
    }
    tags.push(tagOf(roll, tagNo));
  }
  return { tags, edits: [advancePast(job, roll, tagNo, user)] };
};
