import { groupBy } from '../collections.js';
import { counted } from '../plural.js';
import { inCreationOrder } from '../records/lists.js';
import { sortByTag } from '../tags/labels.js';
import { latestChecks, signedBefore } from './chain.js';
import { extrasOf } from './extras.js';

const shortageOf = (item, latest) =>
  latest?.check.result === 'missing'
    ? item.quantity
    : Math.min(latest?.check.shortBy ?? 0, item.quantity);

const buildExpectations = (job, handOff) => {
  const latest = latestChecks(signedBefore(job, handOff));
  // Deleting a line does not excuse the holder from producing the piece.
  const items = job.contents
    .everything('items')
    .filter(item => !item.deleted || latest.has(item.id));
  const lines = sortByTag(items).map(item => {
    const before = latest.get(item.id);
    const wasMissing = before?.check.result === 'missing';
    return {
      item,
      wasMissing,
      shortBefore: shortageOf(item, before),
      expected: !wasMissing && !handOff.followUp,
    };
  });
  return handOff.followUp ? lines.filter(line => line.shortBefore > 0) : lines;
};

const cache = new WeakMap();

// Checking a piece changes neither items nor hand-offs, so this is reused.
const expectationsOf = (job, handOff) => {
  const { contents } = job;
  const key = [
    handOff.id,
    contents.version('items'),
    contents.version('handOffs'),
  ].join();
  if (cache.get(contents)?.key !== key) {
    const lines = buildExpectations(job, handOff);
    const byItemId = new Map(lines.map(line => [line.item.id, line]));
    cache.set(contents, { key, lines, byItemId });
  }
  return cache.get(contents);
};

export const expectationOf = (job, handOff, itemId) =>
  expectationsOf(job, handOff).byItemId.get(itemId);

// What a piece is short by when nobody says otherwise.
export const usualShortage = ({ expected, shortBefore }) =>
  expected ? shortBefore : 0;

const NONE = [];

// A finding or a matched extra shows that the piece is here, whatever a second
// phone's tap or bulk mark said.
export const withMarks = (line, check, findings, isMatched) => {
  let result = check?.result ?? (findings.length > 0 ? 'damaged' : null);
  let method = check?.method ?? (result && 'tapped');
  if (isMatched && (result === null || result === 'missing')) {
    result = 'present';
    method = 'matched';
  }
  if (result === 'present' && findings.length > 0) {
    result = 'damaged';
  }
  const isHere = result !== null && result !== 'missing';
  const shortBy = check && !isMatched ? check.shortBy : usualShortage(line);
  return {
    item: line.item,
    expected: line.expected,
    wasMissing: line.wasMissing,
    shortBefore: line.shortBefore,
    result,
    method,
    shortBy: isHere ? Math.min(shortBy, line.item.quantity - 1) : 0,
    findings: isHere ? findings : NONE,
  };
};

export const isNewlyShort = line =>
  line.expected && line.shortBy > line.shortBefore;

export const isFound = line =>
  line.result !== null &&
  line.result !== 'missing' &&
  line.shortBy < line.shortBefore;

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

// A bulk mark has a record of its own. It therefore never overwrites what
// another phone said of that very piece, whichever of them syncs last.
export const checksOf = ({ contents }, handOffId, itemId) =>
  contents
    .where('checks', 'itemId', itemId)
    .filter(check => check.handOffId === handOffId);

const outranks = (check, other) =>
  !other || (other.method === 'bulk' && check.method !== 'bulk');

export const standingCheck = (job, handOffId, itemId) =>
  checksOf(job, handOffId, itemId).reduce(
    (best, check) => (outranks(check, best) ? check : best),
    undefined,
  );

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
    return withMarks(
      line,
      checks.get(id),
      findings.get(id) ?? NONE,
      matched.has(id),
    );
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
