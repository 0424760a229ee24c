import { ruleError } from '../errors/index.js';
import { newId } from '../ids.js';
import { listExtras } from './extras.js';
import { requireOpen } from './handOffs.js';
import { buildChecklistLine } from './line.js';

const buildExtraEdit = (handOff, { id = newId(), description }, fields) => ({
  type: 'extras',
  id,
  fields: {
    shipmentId: handOff.shipmentId,
    handOffId: handOff.id,
    description,
    ...fields,
  },
});

export const addExtra = (job, { handOffId, description }) => [
  buildExtraEdit(requireOpen(job, handOffId), { description }),
];

// An extra that an earlier hand-off logged may have no record of its own yet.
const changeExtra = (job, { handOffId, extraId }, fields) => {
  const handOff = requireOpen(job, handOffId);
  const extra = listExtras(job, handOff).find(({ id }) => id === extraId);
  if (!extra) {
    throw ruleError('item_not_listed');
  }
  return [buildExtraEdit(handOff, extra, fields)];
};

export const removeExtra = (job, request) =>
  changeExtra(job, request, { deleted: true });

// Says whether an extra from an earlier hand-off stays with the giver.
export const leaveExtra = (job, request) =>
  changeExtra(job, request, { staying: request.staying });

// The units of an item that nobody has seen, which an untagged piece could be.
export const countUnseen = ({ due, shortBefore, handed, staying }) =>
  due + shortBefore - handed - staying;

// `count` says how many of the item's units the extra is, and must be given
// where that could be more than one. `itemId: null` undoes the match.
export const matchExtra = (job, { itemId, count, ...request }) => {
  if (itemId === null) {
    return changeExtra(job, request, { matchedItemId: null });
  }
  const entry = buildChecklistLine(
    job,
    requireOpen(job, request.handOffId),
    itemId,
  );
  const unseen = entry ? countUnseen(entry) : 0;
  if (unseen === 0) {
    throw ruleError('not_missing');
  }
  const matchedCount = count ?? (unseen === 1 ? 1 : 0);
  if (matchedCount < 1 || matchedCount > unseen) {
    throw ruleError('match_count_unchosen', { count: unseen });
  }
  return changeExtra(job, request, {
    matchedItemId: itemId,
    matchedCount,
    staying: false,
  });
};
