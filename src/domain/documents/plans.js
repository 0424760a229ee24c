import { checklistOf, countLines, signingBlock } from '../custody/checklist.js';
import {
  currentHandOff,
  handOffName,
  requireOpen,
  startHandOff,
} from '../custody/handOffs.js';
import {
  crewParty,
  customerParty,
  giverOf,
  receiverOf,
} from '../custody/parties.js';
import { ruleError } from '../errors/index.js';
import { exceptionRecords, hasSnapshots, signedLines } from './exceptions.js';
import {
  chainSection,
  findingsSection,
  handOffSection,
  inventorySection,
  legendSection,
} from './sections.js';
import {
  areItemsLocked,
  hasSignedInventory,
} from '../records/signedDocuments.js';
import { duplicateWarning } from './warnings.js';
import { documentTitle, kindNames, statements } from './wording.js';

// Which documents a sitting holds, and who signs them.

const signerRoles = { customer: 'customer', crew: 'crew', outside: 'receiver' };

const signer = (side, label, { kind, name, company }) => ({
  side,
  label,
  role: signerRoles[kind],
  name,
  company,
});

// In signing order: the receiver, then the giver.
const partiesOf = (job, handOff, user) =>
  handOff
    ? [
        signer('receiving', 'Receiving party', receiverOf(handOff)),
        signer('giving', 'Giving party', giverOf(job, handOff)),
      ]
    : [
        signer('receiving', 'For the carrier', crewParty(user)),
        signer('giving', 'Customer', customerParty(job.shipment)),
      ];

const pickupFor = (job, user) => {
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

const handOffOf = (job, { purpose, handOffId, refusal }, user) => {
  if (purpose === 'handOff') {
    const handOff = requireOpen(job, handOffId);
    return { handOff, checklist: checklistOf(job, handOff) };
  }
  if (purpose !== 'inventoryAndPickup') {
    return {};
  }
  // A refusal can name only a hand-off that was really started.
  const handOff = pickupFor(job, user);
  return refusal && !job.contents.get('handOffs', handOff.id)
    ? {}
    : { handOff, checklist: withInventoryAsCheck(checklistOf(job, handOff)) };
};

const requireListable = job => {
  if (hasSignedInventory(job)) {
    throw ruleError('already_signed');
  }
  if (job.contents.count('items') === 0) {
    throw ruleError('no_items');
  }
};

const exceptionsOf = (job, { purpose }, { handOff, checklist }, snapshots) => {
  // A hand-off never waits for a download: the changes stay open meanwhile.
  const canCompare = purpose !== 'handOff' || hasSnapshots(job, snapshots);
  const signed = canCompare ? signedLines(job, snapshots) : new Map();
  return {
    missing: [],
    damaged: [],
    extras: [],
    ...(handOff && findingsSection(job, handOff, checklist, signed)),
    changes: canCompare ? exceptionRecords(job, snapshots) : [],
  };
};

const report = (job, title, parts) => ({
  kind: 'exception',
  title: documentTitle('exception', title),
  statement: statements.exception,
  chain: chainSection(job),
  legend: legendSection(),
  ...parts,
});

export const planSitting = (job, request, { user, snapshots }) => {
  const { purpose, refusal } = request;
  const listsItems = purpose.startsWith('inventory');
  if (listsItems) {
    requireListable(job);
  }
  const { handOff, checklist } = handOffOf(job, request, user);
  const parties = partiesOf(job, handOff, user);
  const exceptions = exceptionsOf(
    job,
    request,
    { handOff, checklist },
    snapshots,
  );
  const checks = handOff && handOffSection(job, handOff, checklist);
  const listing = () => ({
    inventory: inventorySection(job),
    legend: legendSection(),
  });

  if (refusal) {
    const { side, reason, note = '' } = refusal;
    const { name, company, label } = parties.find(p => p.side === side);
    const subject = handOff
      ? handOffName(handOff)
      : purpose.replace(/And.*/, '');
    return {
      parties,
      signers: [signer('crew', 'Recorded by the crew', crewParty(user))],
      bodies: [
        report(job, `${subject} not signed`, {
          refusal: { name, company, label, reason, note: note.trim() },
          exceptions,
          handOff: checks,
          ...(listsItems && listing()),
        }),
      ],
    };
  }

  const duplicates = duplicateWarning(job);
  if (duplicates) {
    throw ruleError('duplicate_tags', { warning: duplicates.message });
  }
  const block = handOff && signingBlock(handOff, checklist.counts);
  if (block) {
    throw ruleError('not_checked', { reason: block });
  }
  const hasExceptions = Object.values(exceptions).some(list => list.length > 0);
  if (purpose === 'changes' && !hasExceptions) {
    throw ruleError('no_changes');
  }
  const carriesItems = !listsItems && !areItemsLocked(job);
  const bodies = [
    listsItems && {
      kind: 'inventory',
      title: kindNames.inventory,
      statement: statements.inventory,
      ...listing(),
    },
    handOff && {
      kind: 'handoff_receipt',
      title: documentTitle('handoff_receipt', handOffName(handOff)),
      statement: statements.receipt,
      chain: chainSection(job),
      handOff: checks,
      ...(carriesItems && listing()),
    },
    hasExceptions &&
      report(job, handOff ? handOffName(handOff) : 'Changes after signing', {
        exceptions,
      }),
  ];
  return {
    parties,
    signers: parties,
    handOffId: handOff?.id,
    bodies: bodies.filter(Boolean),
  };
};
