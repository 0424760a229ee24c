import { newId } from '../ids.js';
import { ruleError } from '../errors/index.js';
import { coversNumber } from './lookup.js';
import { applyReplacements } from './replacedRolls.js';
import {
  buildClaim,
  currentRoll,
  findNextOnAnotherJob,
  rollEdit,
  rollName,
  rollRange,
  rollsOnJob,
} from './rolls.js';
import { rollsOfJob } from './tally.js';

export const isBeingTagged = shipment =>
  Boolean(shipment) &&
  !shipment.deleted &&
  ['draft', 'inventorying'].includes(shipment.status);

// Refuses a roll whose labels another roll of the job already claims.
export const checkNoOverlap = (job, roll, leaving = []) => {
  const clash = rollsOfJob(job)
    .filter(other => other.id !== roll.id && other.prefix === roll.prefix)
    .map(other =>
      buildClaim(
        job,
        other,
        leaving.some(({ id }) => id === other.id),
      ),
    )
    .find(
      claim =>
        claim && claim.startNo <= roll.endNo && roll.startNo <= claim.endNo,
    );
  if (clash) {
    throw ruleError('roll_overlap', {
      range: rollRange(clash),
      roll: rollName(clash),
    });
  }
};

export const mayHoldTag = (roll, { prefix, tagNo }) =>
  (prefix === '' || prefix === roll.prefix) && coversNumber(roll, tagNo);

// A crew member works from one roll at a time, and keeps the others. With
// `finishesCurrent`, the last stickers of the roll in hand are used first. With
// `forTag`, the roll must be the one that this sticker came from.
const switchTo = (
  job,
  user,
  roll,
  fields,
  { finishesCurrent, forTag } = {},
) => {
  if (forTag && !mayHoldTag(roll, forTag)) {
    throw ruleError('roll_lacks_tag', { tag: forTag.tagLabel });
  }
  const staying = finishesCurrent && currentRoll(job, user);
  const leaving = rollsOnJob(job).filter(
    other =>
      other.holderUserId === user.id &&
      other.id !== roll.id &&
      other.id !== staying?.id,
  );
  checkNoOverlap(job, roll, leaving);
  return [
    ...leaving.map(other => rollEdit(other, { shipmentId: null })),
    rollEdit(roll, {
      ...fields,
      shipmentId: job.shipment.id,
      holderUserId: user.id,
    }),
  ];
};

// `fields` are what `rollFormSchema` gives.
export const startRoll = (job, user, fields, options) =>
  switchTo(
    job,
    user,
    { ...fields, id: newId() },
    { ...fields, nextNo: fields.startNo },
    options,
  );

const isBusyElsewhere = (job, user, roll) =>
  roll.holderUserId !== user.id &&
  roll.shipmentId !== job.shipment.id &&
  isBeingTagged(job.directory.get('shipments', roll.shipmentId));

export const takeRoll = (job, user, rollId, options) => {
  const roll = job.directory.get('tagRolls', rollId);
  if (!roll || roll.deleted) {
    throw ruleError('roll_deleted');
  }
  if (isBusyElsewhere(job, user, roll)) {
    throw ruleError('roll_busy');
  }
  const isHere = roll.shipmentId === job.shipment.id;
  const fields = isHere ? {} : { nextNo: findNextOnAnotherJob(roll) };
  return switchTo(job, user, roll, fields, options);
};

// Rolls with stickers left: the user's own, then nobody's, then a colleague's.
export const rollsToTake = (job, user) => {
  const current = currentRoll(job, user);
  const rankRoll = ({ holderUserId }) =>
    holderUserId ? Number(holderUserId !== user.id) * 2 : 1;
  return applyReplacements(job.directory, job.directory.all('tagRolls'))
    .filter(
      roll =>
        roll.id !== current?.id &&
        findNextOnAnotherJob(roll) <= roll.endNo &&
        !isBusyElsewhere(job, user, roll),
    )
    .sort(
      (a, b) =>
        rankRoll(a) - rankRoll(b) || (a.updatedAt > b.updatedAt ? -1 : 1),
    );
};
