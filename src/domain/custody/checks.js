import { newId } from '../ids.js';
import { RuleError } from '../RuleError.js';
import {
  checklistOf,
  checksOf,
  expectationOf,
  standingCheck,
  usualShortage,
} from './checklist.js';
import { checkIdOf } from './derivedId.js';
import { extraEdit, extrasOf } from './extras.js';
import { currentHandOff, requireOpen } from './handOffs.js';

const checkEdit = (handOff, itemId, fields) => ({
  type: 'checks',
  id: checkIdOf(handOff.id, itemId, fields.method),
  fields: {
    shipmentId: handOff.shipmentId,
    handOffId: handOff.id,
    itemId,
    deleted: false,
    ...fields,
  },
});

const requireLine = (job, handOff, itemId) => {
  const line = expectationOf(job, handOff, itemId);
  if (!line) {
    throw new RuleError('not_listed', 'This piece is not on the checklist');
  }
  return line;
};

// `shortBy` counts from the line's full quantity. Left out, it stays as it is,
// so scanning a piece twice does not wipe its shortage.
export const checkItem = (
  job,
  { handOffId, itemId, result = 'present', method = 'tapped', shortBy },
) => {
  const handOff = requireOpen(job, handOffId);
  const line = requireLine(job, handOff, itemId);
  const { quantity } = line.item;
  if (shortBy > quantity) {
    throw new RuleError(
      'invalid',
      `The line lists only ${quantity}`,
      'shortBy',
    );
  }
  if (result === 'missing' || shortBy === quantity) {
    return [
      checkEdit(handOff, itemId, { result: 'missing', method, shortBy: 0 }),
    ];
  }
  if (!line.expected && shortBy > line.shortBefore) {
    throw new RuleError(
      'invalid',
      `This receipt covers only the ${line.shortBefore} that went short`,
      'shortBy',
    );
  }
  const old = standingCheck(job, handOffId, itemId);
  const usual =
    old && old.result !== 'missing' ? old.shortBy : usualShortage(line);
  return [
    checkEdit(handOff, itemId, { result, method, shortBy: shortBy ?? usual }),
  ];
};

export const uncheckItem = (job, { handOffId, itemId }) => {
  requireOpen(job, handOffId);
  return checksOf(job, handOffId, itemId).map(({ id }) => ({
    type: 'checks',
    id,
    fields: { deleted: true },
  }));
};

// With `room`, only that room's outstanding pieces.
export const markRestPresent = (job, { handOffId, room }) => {
  const handOff = requireOpen(job, handOffId);
  return checklistOf(job, handOff)
    .lines.filter(line => line.expected && line.result === null)
    .filter(line => room === undefined || line.item.room === room)
    .map(line =>
      checkEdit(handOff, line.item.id, {
        result: 'present',
        method: 'bulk',
        shortBy: usualShortage(line),
      }),
    );
};

// Saves new damage, or changes the finding that `id` names. The first edit is
// the damage, which photos name as their owner.
export const saveFinding = (
  job,
  { handOffId, itemId, id = newId(), ...damage },
) => {
  const handOff = requireOpen(job, handOffId);
  const { conditionCodes = [], locationCodes = [], note = '' } = damage;
  if (conditionCodes.length === 0 && note.trim() === '') {
    throw new RuleError('invalid', 'Say what the damage is', 'conditionCodes');
  }
  const old = standingCheck(job, handOffId, itemId);
  return [
    {
      type: 'damages',
      id,
      fields: {
        shipmentId: handOff.shipmentId,
        itemId,
        handOffId,
        phase: handOff.event === 'pickup' ? 'origin' : handOff.event,
        conditionCodes,
        locationCodes,
        note,
      },
    },
    ...checkItem(job, {
      handOffId,
      itemId,
      result: 'damaged',
      method: old?.method === 'scanned' ? 'scanned' : 'tapped',
    }),
  ];
};

export const removeFinding = (job, damageId) => {
  const { handOffId, itemId } = job.contents.get('damages', damageId);
  requireOpen(job, handOffId);
  const isLast = !job.contents
    .where('damages', 'itemId', itemId)
    .some(other => other.handOffId === handOffId && other.id !== damageId);
  const check = standingCheck(job, handOffId, itemId);
  return [
    { type: 'damages', id: damageId, fields: { deleted: true } },
    ...(isLast && check?.result === 'damaged'
      ? [{ type: 'checks', id: check.id, fields: { result: 'present' } }]
      : []),
  ];
};

export const addExtra = (job, { handOffId, description }) => [
  extraEdit(requireOpen(job, handOffId), { description }),
];

// An extra that an earlier hand-off logged may have no record of its own yet.
const requireExtra = (job, extraId) => {
  const record = job.contents.get('extras', extraId);
  const handOff = requireOpen(
    job,
    record?.handOffId ?? currentHandOff(job)?.id,
  );
  const extra =
    record ?? extrasOf(job, handOff).find(({ id }) => id === extraId);
  if (!extra) {
    throw new RuleError('not_listed', 'This piece is not on the checklist');
  }
  return { handOff, extra };
};

export const removeExtra = (job, extraId) => {
  const { handOff, extra } = requireExtra(job, extraId);
  return [extraEdit(handOff, extra, { deleted: true })];
};

// The lines that an untagged piece could be: those not seen yet.
export const matchCandidates = ({ lines }) =>
  lines.filter(({ result }) => result === null || result === 'missing');

// `itemId: null` undoes the match.
export const matchExtra = (job, { extraId, itemId }) => {
  const { handOff, extra } = requireExtra(job, extraId);
  const checklist = checklistOf(job, handOff);
  const isCandidate = matchCandidates(checklist).some(
    line => line.item.id === itemId,
  );
  if (itemId !== null && !isCandidate) {
    throw new RuleError('not_missing', 'That piece is not missing');
  }
  return [extraEdit(handOff, extra, { matchedItemId: itemId })];
};
