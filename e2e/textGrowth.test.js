import assert from 'node:assert/strict';
import { Session } from 'node:inspector/promises';
import { test } from 'node:test';
import fc from 'fast-check';

// Work is counted in blocks of code run, so nothing here is timed. The count
// cannot see inside a regular expression; the lint checks those.
const session = new Session();
session.connect();
await session.post('Profiler.enable');
await session.post('Profiler.startPreciseCoverage', {
  callCount: true,
  detailed: true,
});
const { textReaders } = await import('./support/textReaders.js');

const countSteps = async work => {
  await session.post('Profiler.takePreciseCoverage');
  work();
  const { result } = await session.post('Profiler.takePreciseCoverage');
  return result
    .filter(({ url }) => url.startsWith('file:'))
    .flatMap(({ functions }) => functions.flatMap(({ ranges }) => ranges))
    .reduce((sum, { count }) => sum + count, 0);
};

const WORDS =
  `1 12 0 ne n st ct fl apt floor # broadway new york usa 80205 co mr de van
  and with of not no the left leg top scratch chipped five cartons bed box b1
  é 王 ا`.split(/\s+/);
const fragment = fc
  .array(
    fc.tuple(
      fc.constantFrom(...WORDS),
      fc.constantFrom(' ', ' ', ',', ', ', '.', '-', ':', '(', '\n', ''),
    ),
    { minLength: 1, maxLength: 3 },
  )
  .map(parts => parts.flat().join(''));
const FRAGMENTS = [
  ...['1,ne,', '1,ct,', '1 a st ', 'apt 1,', 'a', '1', ' ', 'no ', 'and '],
  ...fc.sample(fragment, { seed: 12, numRuns: 40 }),
];

const repeatedTo = (text, length) =>
  text.repeat(Math.floor(length / text.length));

// Four times the text may take up to eight times the work; a square takes 16.
const MOST_GROWTH = 8;
const TOO_LITTLE_TO_MATTER = 50000;

for (const [name, { read, limit }] of Object.entries(textReaders)) {
  test(`${name} does work in step with its text`, async () => {
    read('warm');
    for (const text of FRAGMENTS) {
      let before = Infinity;
      // The shortest comes first, so that a runaway reader fails and ends.
      for (const length of [limit / 16, limit / 4, limit]) {
        const steps = await countSteps(() => read(repeatedTo(text, length)));
        assert.ok(
          steps <= Math.max(before * MOST_GROWTH, TOO_LITTLE_TO_MATTER),
          `${JSON.stringify(text)} to ${length}: ${before} steps became ${steps}`,
        );
        before = steps;
      }
    }
  });
}
