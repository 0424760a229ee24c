import { newId } from '../ids.js';
import { ruleError } from '../errors/index.js';
import { checklistOf } from './checklist.js';
import { notListed } from './expectations.js';
import { extrasOf } from './extras.js';
import { currentHandOff, requireOpen } from './handOffs.js';
import { isHere } from './line.js';

const extraEdit = (handOff, { id = newId(), description }, fields) => ({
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
    throw notListed();
  }
  return { handOff, extra };
};

export const removeExtra = (job, extraId) => {
  const { handOff, extra } = requireExtra(job, extraId);
  return [extraEdit(handOff, extra, { deleted: true })];
};

// The lines that an untagged piece could be: those not seen yet.
export const matchCandidates = ({ lines }) =>
  lines.filter(line => !isHere(line));

// `itemId: null` undoes the match.
export const matchExtra = (job, { extraId, itemId }) => {
  const { handOff, extra } = requireExtra(job, extraId);
  const checklist = checklistOf(job, handOff);
  const isCandidate = matchCandidates(checklist).some(
    line => line.item.id === itemId,
  );
  if (itemId !== null && !isCandidate) {
    throw ruleError('not_missing');
  }
  return [extraEdit(handOff, extra, { matchedItemId: itemId })];
};
