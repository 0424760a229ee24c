import { requireOpen } from '../custody/handOffs.js';
import { checkItem, uncheckItem } from '../custody/index.js';
import { damageEdits, damagesOf } from '../inventory/damages.js';
import { without } from '../records/lists.js';
import { RuleError } from '../RuleError.js';
import { isHere, lineOf } from './line.js';

// A match shows that a piece is here whole, so any other word on it ends that.
const releaseMatches = (job, handOffId, itemId) =>
  job.contents
    .where('extras', 'matchedItemId', itemId)
    .filter(extra => extra.handOffId === handOffId)
    .map(({ id }) => ({ type: 'extras', id, fields: { matchedItemId: null } }));

// As `checkItem`, but a piece that was scanned stays so while it is here.
export const markLine = (job, { handOffId, itemId, ...mark }) => {
  const line = lineOf(job, requireOpen(job, handOffId), itemId);
  const staysScanned =
    line?.method === 'scanned' && isHere(line) && mark.result !== 'missing';
  const isLoss = mark.result === 'missing' || mark.shortBy > 0;
  return [
    ...checkItem(job, {
      handOffId,
      itemId,
      ...mark,
      ...(staysScanned && { method: 'scanned' }),
    }),
    ...(isLoss ? releaseMatches(job, handOffId, itemId) : []),
  ];
};

export const unmarkLine = (job, { handOffId, itemId }) => {
  const line = lineOf(job, requireOpen(job, handOffId), itemId);
  if (line?.findings.length > 0) {
    throw new RuleError(
      'has_findings',
      `${line.item.tagLabel} has new damage. Remove that first, under Damage.`,
    );
  }
  return [
    ...uncheckItem(job, { handOffId, itemId }),
    ...releaseMatches(job, handOffId, itemId),
  ];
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
