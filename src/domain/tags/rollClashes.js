import { ruleError } from '../errors/index.js';
import { derivedId } from '../ids.js';
import { inCreationOrder } from '../records/lists.js';
import { formatTag } from './labels.js';
import { findReplacement } from './replacedRolls.js';
import { rollEdit, buildTag } from './rolls.js';
import { duplicateTags, rollsOfJob } from './tally.js';

const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

const listTagged = ({ contents }, rollId) =>
  ['items', 'tagVoids'].flatMap(type =>
    contents.where(type, 'tagRollId', rollId).map(record => ({ type, record })),
  );

const findFreePrefix = (job, roll) => {
  const taken = new Set(rollsOfJob(job).map(other => other.prefix));
  const from = LETTERS.indexOf(roll.prefix) + 1;
  return Array.from(LETTERS.slice(from) + LETTERS).find(
    letter => !taken.has(letter),
  );
};

// Rolls that gave out the same labels more than once, as `{ roll, otherRoll,
// labels, prefix }`. `roll` is the later one and `prefix` a free one, so two
// phones that settle the same clash agree. One shared label is quicker to retag.
export const listRollClashes = job => {
  const clashes = new Map();
  for (const items of duplicateTags(job)) {
    const rollIds = new Set(items.map(item => item.tagRollId));
    const [otherRoll, ...later] = inCreationOrder(
      Array.from(rollIds, id => job.directory.get('tagRolls', id)).filter(
        roll =>
          roll && !findReplacement(job.directory, roll.id, job.shipment.id),
      ),
    );
    for (const roll of later) {
      if (!clashes.has(roll.id)) {
        clashes.set(roll.id, { roll, otherRoll, labels: [] });
      }
      clashes.get(roll.id).labels.push(items[0].tagLabel);
    }
  }
  return Array.from(clashes.values())
    .filter(({ labels }) => labels.length > 1)
    .map(clash => ({
      ...clash,
      prefix: findFreePrefix(job, clash.roll) ?? '',
    }));
};

const relabel = (job, fromRollId, roll) =>
  listTagged(job, fromRollId).map(({ type, record }) => ({
    type,
    id: record.id,
    fields: buildTag(roll, record.tagNo),
  }));

// Every sticker stays where it is, and keeps its number.
export const settleRollClash = (job, rollId, { prefix, colour, lotNo }) => {
  const { id: shipmentId } = job.shipment;
  const replaced = job.directory.get('tagRolls', rollId);
  const {
    startNo,
    endNo,
    nextNo,
    highestNo = null,
    stickerCodes = [],
  } = replaced;
  if (rollsOfJob(job).some(other => other.prefix === prefix)) {
    throw ruleError('prefix_in_use');
  }
  const id = derivedId(rollId, shipmentId, prefix);
  return [
    rollEdit(
      { id },
      {
        ...{
          prefix,
          colour,
          lotNo,
          startNo,
          endNo,
          nextNo,
          highestNo,
          stickerCodes,
        },
        shipmentId: replaced.shipmentId === shipmentId ? shipmentId : null,
        replacesRollId: rollId,
        replacesOnShipmentId: shipmentId,
      },
    ),
    ...relabel(job, rollId, { id, prefix }),
  ];
};

// Tags given from a replaced roll by a phone that had not heard, as
// `{ labels, edits }`, where the edits move them to its replacement.
export const findLateTags = job => {
  const moves = rollsOfJob(job).flatMap(roll => {
    const replacement = findReplacement(
      job.directory,
      roll.id,
      job.shipment.id,
    );
    return replacement ? [{ roll, replacement }] : [];
  });
  return {
    labels: moves.flatMap(({ roll }) =>
      listTagged(job, roll.id).map(({ record }) =>
        formatTag(roll, record.tagNo),
      ),
    ),
    edits: moves.flatMap(({ roll, replacement }) =>
      relabel(job, roll.id, replacement),
    ),
  };
};
