import { damageEdits, damagesOf } from '../inventory/damages.js';
import { deletion } from '../records/edits.js';
import { without } from '../records/lists.js';
import { ruleError } from '../errors/index.js';
import { checklistOf } from './checklist.js';
import { notListed, usualShortage } from './expectations.js';
import { requireOpen } from './handOffs.js';
import {
  checkIdOf,
  checksOf,
  isHere,
  isOutstanding,
  lineOf,
  standingCheck,
} from './line.js';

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

// `shortBy` counts from the line's full quantity. Left out, it stays as it is,
// so scanning a piece twice does not wipe its shortage.
const markEdit = (
  job,
  handOff,
  line,
  { result = 'present', method = 'tapped', shortBy },
) => {
  const { id: itemId, quantity } = line.item;
  if (shortBy > quantity) {
    throw ruleError('short_by_too_many', { quantity });
  }
  if (result === 'missing' || shortBy === quantity) {
    return checkEdit(handOff, itemId, {
      result: 'missing',
      method,
      shortBy: 0,
    });
  }
  if (!line.expected && shortBy > line.shortBefore) {
    throw ruleError('short_beyond_receipt', { count: line.shortBefore });
  }
  const old = standingCheck(job, handOff.id, itemId);
  const usual =
    old && old.result !== 'missing' ? old.shortBy : usualShortage(line);
  return checkEdit(handOff, itemId, {
    result,
    method,
    shortBy: shortBy ?? usual,
  });
};

// A match shows that a piece is here whole, so any other word on it ends that.
const releaseMatches = (job, handOffId, itemId) =>
  job.contents
    .where('extras', 'matchedItemId', itemId)
    .filter(extra => extra.handOffId === handOffId)
    .map(({ id }) => ({ type: 'extras', id, fields: { matchedItemId: null } }));

// `mark` is `{ result, method, shortBy }`. A piece that was scanned stays so
// while it is here.
export const markLine = (job, { handOffId, itemId, ...mark }) => {
  const handOff = requireOpen(job, handOffId);
  const line = lineOf(job, handOff, itemId);
  if (!line) {
    throw notListed();
  }
  const staysScanned =
    line.method === 'scanned' && isHere(line) && mark.result !== 'missing';
  const isLoss = mark.result === 'missing' || mark.shortBy > 0;
  return [
    markEdit(job, handOff, line, {
      ...mark,
      ...(staysScanned && { method: 'scanned' }),
    }),
    ...(isLoss ? releaseMatches(job, handOffId, itemId) : []),
  ];
};

export const unmarkLine = (job, { handOffId, itemId }) => {
  const line = lineOf(job, requireOpen(job, handOffId), itemId);
  if (line?.findings.length > 0) {
    throw ruleError('has_findings', { tag: line.item.tagLabel });
  }
  return [
    ...checksOf(job, handOffId, itemId).map(({ id }) => deletion('checks', id)),
    ...releaseMatches(job, handOffId, itemId),
  ];
};

// With `room`, only that room's outstanding pieces.
export const markRestPresent = (job, { handOffId, room }) => {
  const handOff = requireOpen(job, handOffId);
  return checklistOf(job, handOff)
    .lines.filter(isOutstanding)
    .filter(line => room === undefined || line.item.room === room)
    .map(line =>
      checkEdit(handOff, line.item.id, {
        result: 'present',
        method: 'bulk',
        shortBy: usualShortage(line),
      }),
    );
};

// Saves a damage form as the hand-off's findings on one piece.
export const findingEdits = (
  job,
  { handOffId, itemId, damages, before = [] },
) => {
  const { event } = requireOpen(job, handOffId);
  if (damages.length === 0 && before.length === 0) {
    return [];
  }
  const fromElsewhere = without(damagesOf(job, itemId, handOffId), before);
  const isDamaged = damages.length + fromElsewhere.length > 0;
  const phase = event === 'pickup' ? 'origin' : event;
  return [
    ...damageEdits(job, { itemId, damages, before, phase, handOffId }),
    ...markLine(job, {
      handOffId,
      itemId,
      result: isDamaged ? 'damaged' : 'present',
    }),
  ];
};
