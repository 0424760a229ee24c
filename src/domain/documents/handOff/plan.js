import {
  checklistOf,
  countLines,
  signingBlock,
} from '../../custody/checklist.js';
import {
  currentHandOff,
  openEvents,
  requireOpen,
  startHandOff,
} from '../../custody/handOffs.js';
import { giverOf, receiverOf } from '../../custody/parties.js';
import { ruleError } from '../../errors/index.js';
import { buildSigners } from '../signers.js';
import { freezeFindings, freezeHandOff, nameHandOff } from './facts.js';

export const isAnyItemAwaitingPickup = job =>
  openEvents(job).includes('pickup');

const findPickup = (job, user) => {
  const open = currentHandOff(job);
  if (open?.event === 'pickup' && !open.followUp) {
    return open;
  }
  const to = { kind: 'crew', userId: user.id };
  const [{ id, fields }] = startHandOff(job, { event: 'pickup', to }, user);
  return { id, ...fields };
};

// The crew has just handled every piece to list it, so none is walked again.
const withInventoryAsCheck = checklist => {
  const lines = checklist.lines.map(line =>
    line.result ? line : { ...line, result: 'present', method: 'inventoried' },
  );
  return { ...checklist, lines, counts: countLines(lines) };
};

const findHandOff = (job, { purpose, handOffId, refusal }, user) => {
  if (purpose === 'handOff') {
    const handOff = requireOpen(job, handOffId);
    return { handOff, checklist: checklistOf(job, handOff) };
  }
  if (purpose !== 'inventoryAndPickup') {
    return null;
  }
  // A refusal can name only a hand-off that was really started.
  const handOff = findPickup(job, user);
  return refusal && !job.contents.get('handOffs', handOff.id)
    ? null
    : { handOff, checklist: withInventoryAsCheck(checklistOf(job, handOff)) };
};

// The hand-off's share of a sitting, or null when the request has none.
// `signedLines` holds each item's signed line, by id.
export const planHandOff = (job, request, { user, signedLines }) => {
  const found = findHandOff(job, request, user);
  if (!found) {
    return null;
  }
  const { handOff, checklist } = found;
  return {
    id: handOff.id,
    subject: nameHandOff(handOff),
    parties: buildSigners(receiverOf(handOff), giverOf(job, handOff)),
    facts: freezeHandOff(job, handOff, checklist),
    findings: freezeFindings(job, handOff, checklist, signedLines),
    requireSignable: () => {
      const reason = signingBlock(handOff, checklist.counts);
      if (reason) {
        throw ruleError('not_checked', { reason });
      }
    },
  };
};
