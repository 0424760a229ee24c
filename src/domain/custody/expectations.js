import { ruleError } from '../errors/index.js';
import { sortByTag } from '../tags/labels.js';
import { latestChecks, signedBefore } from './chain.js';

// What a hand-off should find, before any piece is checked.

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
export const expectationsOf = (job, handOff) => {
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

export const notListed = () => ruleError('item_not_listed');
