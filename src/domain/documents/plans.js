import { crewParty, customerParty } from '../custody/parties.js';
import { isAnyItemAwaitingPickup } from '../custody/whereabouts.js';
import { ruleError } from '../errors/index.js';
import {
  areItemsLocked,
  hasSignedInventory,
} from '../records/signedDocuments.js';
import { freezeCoverage } from './coverage.js';
import { listItemChanges } from './exceptions.js';
import { freezeChain } from './handOff/facts.js';
import { noFindings } from './handOff/findings.js';
import { planHandOff } from './handOff/plan.js';
import {
  freezeInventory,
  freezeLegend,
  freezeReplacement,
} from './inventoryFacts.js';
import { withoutBlanks } from './lines.js';
import { phrase } from './phrase.js';
import {
  findSignedLines,
  hasSnapshots,
  mergeSignedLines,
} from './signedLines.js';
import { buildSigner, buildSigners } from './signers.js';
import { buildHeading } from './titles.js';
import { duplicateWarning } from './warnings.js';

// Which documents a sitting holds, and who signs them.

export const canReplaceInventory = job =>
  hasSignedInventory(job) && isAnyItemAwaitingPickup(job);

const requireListable = (job, { isReplacement }) => {
  if (hasSignedInventory(job) && !isReplacement) {
    throw ruleError('already_signed');
  }
  if (job.contents.count('items') === 0) {
    throw ruleError('no_items');
  }
  if (isReplacement && !canReplaceInventory(job)) {
    throw ruleError('inventory_not_replaceable');
  }
};

const compareWithSigned = (job, { handOffId }, snapshots) => {
  // A hand-off never waits for a download: the changes stay open meanwhile.
  if (handOffId && !hasSnapshots(job, snapshots)) {
    return { signedLines: new Map(), changes: [] };
  }
  return {
    signedLines: new Map(
      Array.from(findSignedLines(job, snapshots), ([itemId, lines]) => [
        itemId,
        mergeSignedLines(lines),
      ]),
    ),
    changes: listItemChanges(job, snapshots),
  };
};

const buildBody = (job, kind, subject, { signingId, ...parts }) => ({
  kind,
  heading: buildHeading(kind, subject),
  statement: phrase(`statement.${kind}`),
  chain: freezeChain(job, signingId),
  ...((parts.inventory || parts.exceptions) && { legend: freezeLegend() }),
  ...parts,
});

const requireDistinctTags = job => {
  const duplicates = duplicateWarning(job);
  if (duplicates) {
    throw ruleError('duplicate_tags', { warning: duplicates.message });
  }
};

// Who can be reported as not signing, the likeliest first. The signed-in user
// signs that report, so is never its subject.
export const listAbsentable = (parties, user) =>
  parties
    .filter(party => party.userId !== user.id)
    .sort((a, b) => (a.role === 'crew') - (b.role === 'crew'));

const planRefusal = (job, { refusal }, { user, parties, subject, parts }) => {
  const { side, reason, note } = refusal;
  const party = side
    ? parties.find(one => one.side === side)
    : listAbsentable(parties, user)[0];
  if (party.userId === user.id) {
    throw ruleError('own_refusal');
  }
  const { name, company, label, role } = party;
  return {
    parties,
    signers: [buildSigner('crew', crewParty(user), phrase('recordedByCrew'))],
    bodies: [
      buildBody(job, 'exception', phrase('unsignedSubject', { subject }), {
        refusal: { name, company, label, role, reason, note },
        ...parts,
      }),
    ],
  };
};

export const planSitting = (job, request, { user, snapshots }) => {
  const { purpose, refusal, isReplacement } = request;
  const listsItems = purpose.startsWith('inventory');
  if (listsItems) {
    requireListable(job, request);
  }
  const { signedLines, changes } = compareWithSigned(job, request, snapshots);
  const handOff = planHandOff(job, request, {
    user,
    // The inventory of this very sitting is then the condition at origin.
    signedLines: listsItems ? new Map() : signedLines,
  });
  const parties =
    handOff?.parties ??
    buildSigners(crewParty(user), customerParty(job.shipment));
  const replaces = listsItems && isReplacement && !refusal;
  const exceptions = {
    ...(handOff?.findings ?? noFindings),
    changes: replaces ? [] : changes,
  };
  const listItems = () => ({
    ...freezeInventory(job),
    coverage: freezeCoverage(job, user, request.colleagues),
    ...(replaces && freezeReplacement(job, changes)),
  });

  if (refusal) {
    return planRefusal(job, request, {
      user,
      parties,
      subject:
        handOff?.subject ??
        phrase(listsItems ? 'kind.inventory' : 'changesOnly'),
      parts: withoutBlanks({
        exceptions,
        handOff: handOff?.facts,
        inventory: listsItems && listItems(),
      }),
    });
  }

  requireDistinctTags(job);
  handOff?.requireSignable();
  const hasExceptions = Object.values(exceptions).some(list => list.length > 0);
  if (purpose === 'changes' && !hasExceptions) {
    throw ruleError('no_changes');
  }
  const carriesItems = !listsItems && !areItemsLocked(job);
  const signingId = handOff?.facts?.id;
  const bodies = [
    listsItems &&
      buildBody(job, 'inventory', null, { signingId, inventory: listItems() }),
    handOff?.facts &&
      buildBody(job, 'handoff_receipt', handOff.subject, {
        signingId,
        handOff: handOff.facts,
        inventory: carriesItems && listItems(),
      }),
    hasExceptions &&
      buildBody(
        job,
        'exception',
        handOff?.subject ?? phrase('changesSubject'),
        {
          signingId,
          exceptions,
        },
      ),
  ];
  return {
    parties,
    signers: parties,
    handOffId: handOff?.id,
    bodies: bodies.filter(Boolean),
  };
};
