import { accountForInventory } from '../../custody/account.js';
import {
  buildChecklist,
  countLines,
  signingBlock,
} from '../../custody/checklist.js';
import { listOpenHandOffs, requireOpen } from '../../custody/handOffs.js';
import { listUnsignedLateFindings } from '../../custody/lateFindings.js';
import { isOutstanding } from '../../custody/line.js';
import { describeGiver, describeReceiver } from '../../custody/parties.js';
import { startHandOff } from '../../custody/starting.js';
import { ruleError } from '../../errors/index.js';
import { buildSigners } from '../signers.js';
import { freezeHandOff, nameHandOff, nameLateFindings } from './facts.js';
import { freezeFindings, freezeLateFindings, noFindings } from './findings.js';
import { isLastHandOff } from './record.js';

// The pickup that the crew set up last, or else one to the user.
const findPickup = (job, user) => {
  const open = listOpenHandOffs(job).filter(
    ({ event, followUp }) => event === 'pickup' && !followUp,
  );
  const chosen =
    open.filter(handOff => handOff.createdBy === user.id).pop() ?? open[0];
  if (chosen) {
    return chosen;
  }
  const to = { kind: 'crew', userId: user.id };
  const [{ id, fields }] = startHandOff(job, { event: 'pickup', to }, user);
  return { id, ...fields };
};

// The crew has just handled every piece to list it, so none is walked again.
const withInventoryAsCheck = checklist => {
  const lines = checklist.lines.map(line =>
    isOutstanding(line)
      ? { ...line, result: 'present', method: 'inventoried', handed: line.due }
      : line,
  );
  return { ...checklist, lines, counts: countLines(lines) };
};

const listParties = (job, handOff) =>
  buildSigners(describeReceiver(handOff), describeGiver(job, handOff));

const planReceipt = (job, handOff, checklist, signedLines) => {
  const account = {
    ...accountForInventory(job, handOff, checklist),
    extras: checklist.extras,
  };
  const facts = freezeHandOff(job, handOff, account);
  return {
    id: handOff.id,
    subject: nameHandOff(handOff),
    parties: listParties(job, handOff),
    facts: { ...facts, isLast: isLastHandOff(job, facts) },
    findings: freezeFindings(job, handOff, account, signedLines),
    requireSignable: () => {
      const reason = signingBlock(handOff, checklist.counts);
      if (reason) {
        throw ruleError('not_checked', { reason });
      }
    },
  };
};

// An exception report alone, for the two who signed the receipt.
const planLateFindings = (job, handOffId) => {
  const findings = listUnsignedLateFindings(job, handOffId);
  if (!handOffId || findings.length === 0) {
    throw ruleError('no_late_findings');
  }
  const { handOff } = findings[0].link;
  return {
    id: handOff.id,
    subject: nameLateFindings(handOff),
    parties: listParties(job, handOff),
    findings: { ...noFindings, late: freezeLateFindings(job, findings) },
    requireSignable: () => {},
  };
};

// The hand-off's share of a sitting, or null when the request has none.
// `signedLines` holds each item's signed line, by id.
export const planHandOff = (job, request, { user, signedLines }) => {
  const { purpose, handOffId } = request;
  if (purpose === 'lateFindings') {
    return planLateFindings(job, handOffId);
  }
  if (purpose === 'handOff') {
    const handOff = requireOpen(job, handOffId);
    return planReceipt(job, handOff, buildChecklist(job, handOff), signedLines);
  }
  if (purpose !== 'inventoryAndPickup') {
    return null;
  }
  const pickup = findPickup(job, user);
  const checklist = withInventoryAsCheck(buildChecklist(job, pickup));
  return planReceipt(job, pickup, checklist, signedLines);
};
