import { groupBy } from '../collections.js';
import { counted } from '../plural.js';
import { inCreationOrder } from '../records/lists.js';
import { expectationsOf } from './expectations.js';
import { extrasOf } from './extras.js';
import { isFound, isNewlyShort, outranks, withMarks } from './line.js';

export const countLines = lines => {
  const counts = {
    listed: 0,
    checked: 0,
    unchecked: 0,
    received: 0,
    short: 0,
    missing: 0,
    damaged: 0,
    found: 0,
  };
  for (const line of lines) {
    counts.found += isFound(line) ? 1 : 0;
    counts.damaged += line.result === 'damaged' ? 1 : 0;
    if (!line.expected) {
      continue;
    }
    counts.listed += 1;
    if (line.result === null) {
      counts.unchecked += 1;
    } else if (line.result === 'missing') {
      counts.missing += 1;
    } else if (isNewlyShort(line)) {
      counts.short += 1;
    } else {
      counts.received += 1;
    }
  }
  counts.checked = counts.listed - counts.unchecked;
  return counts;
};

// "320 listed = 319 received + 1 missing"
export const reconcile = counts => {
  if (counts.listed === 0) {
    return `${counted(counts.found, 'item')} found and received`;
  }
  const terms = [
    `${counts.received} received`,
    counts.short > 0 && `${counts.short} partly short`,
    counts.missing > 0 && `${counts.missing} missing`,
    counts.unchecked > 0 && `${counts.unchecked} not checked`,
  ];
  return `${counts.listed} listed = ${terms.filter(Boolean).join(' + ')}`;
};

export const checklistOf = (job, handOff) => {
  const ofHandOff = type => job.contents.where(type, 'handOffId', handOff.id);
  const checks = new Map();
  for (const check of ofHandOff('checks')) {
    if (outranks(check, checks.get(check.itemId))) {
      checks.set(check.itemId, check);
    }
  }
  const findings = groupBy(
    inCreationOrder(ofHandOff('damages')),
    damage => damage.itemId,
  );
  const extras = extrasOf(job, handOff);
  const matched = new Set(extras.map(extra => extra.matchedItemId));
  const lines = expectationsOf(job, handOff).lines.map(line => {
    const { id } = line.item;
    return withMarks(line, checks.get(id), findings.get(id), matched.has(id));
  });
  return { lines, extras, counts: countLines(lines) };
};

// Why the hand-off cannot be signed yet, or null.
export const signingBlock = (handOff, counts) => {
  if (counts.unchecked > 0) {
    return `${counted(counts.unchecked, 'item')} not checked`;
  }
  return handOff.followUp && counts.found === 0
    ? 'Check the pieces that were found'
    : null;
};
