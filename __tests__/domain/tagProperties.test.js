import fc from 'fast-check';
import { RuleError } from '../../src/domain/errors/index.js';
import { tagsOfRun } from '../../src/domain/tags/gaps.js';
import { parseTag } from '../../src/domain/tags/labels.js';
import { claimTag, findByCode } from '../../src/domain/tags/lookup.js';
import {
  currentRoll,
  tagsLeft,
  takeTags,
} from '../../src/domain/tags/rolls.js';
import { rollsOfJob, tallyRoll } from '../../src/domain/tags/tally.js';
import { retagItem, voidTag } from '../../src/domain/tags/voids.js';
import { ana, ben } from '../support/memoryJob.js';
import { addNext, jobWithRoll, next, start } from '../support/tagging.js';

const SEEDED = { seed: 47, numRuns: 200 };

describe('whatever two crew members do', () => {
  const number = fc.integer({ min: 0, max: 30 });
  const code = fc
    .tuple(fc.constantFrom('B', 'R', ''), number)
    .map(parts => parts.join(''));
  const steps = {
    add: (job, user, { count }) => addNext(job, count, user),
    claim: (job, user, step) => {
      const { tag, edits } = claimTag(job, user, step.code);
      job.apply(edits, user);
      job.addItem(tag);
    },
    void: (job, user, step) =>
      job.apply(
        voidTag(job, user, claimTag(job, user, step.code).tag, 'Torn'),
        user,
      ),
    retag: (job, user, step) => {
      const item = job.contents.all('items')[step.number];
      const { tag, edits } = claimTag(job, user, step.code);
      job.apply(item ? [...edits, ...retagItem(job, item, tag)] : [], user);
    },
    newRoll: (job, user, step) =>
      start(job, { startNo: step.number, endNo: step.number + 5 }, user),
  };
  const days = fc.array(
    fc.record({
      name: fc.constantFrom(...Object.keys(steps)),
      user: fc.constantFrom(ana, ben),
      count: fc.integer({ min: 1, max: 4 }),
      code,
      number: fc.integer({ min: 0, max: 25 }),
    }),
    { maxLength: 50, size: 'max' },
  );

  const afterAnyDay = check =>
    fc.assert(
      fc.property(days, day => {
        const job = jobWithRoll({ startNo: 0, endNo: 15 });
        start(job, { colour: 'red', endNo: 30 }, ben);
        for (const step of day) {
          try {
            steps[step.name](job, step.user, step);
          } catch (error) {
            if (!(error instanceof RuleError)) {
              throw error;
            }
          }
        }
        check(job, [
          ...job.contents.all('items'),
          ...job.contents.all('tagVoids'),
        ]);
      }),
      SEEDED,
    );

  test('no label is given twice, and the next ones are free', () =>
    afterAnyDay((job, taken) => {
      const labels = [...taken, next(job), next(job, ben)]
        .filter(Boolean)
        .map(tag => tag.tagLabel);
      expect(new Set(labels).size).toBe(labels.length);
    }));

  test('every number that an item ever had finds it', () =>
    afterAnyDay(job => {
      for (const item of job.contents.all('items')) {
        for (const label of [item.tagLabel, ...item.formerTags]) {
          expect(findByCode(job, label).item).toBe(item);
        }
      }
    }));

  test('the tally accounts for every number', () =>
    afterAnyDay((job, taken) => {
      let counted = 0;
      for (const roll of rollsOfJob(job)) {
        const { firstNo, lastNo, used, voided, gaps, unaccountedCount } =
          tallyRoll(job, roll);
        const unaccounted = gaps
          .flatMap(run => tagsOfRun(roll, run))
          .map(tag => tag.tagNo);
        expect(unaccounted).toHaveLength(unaccountedCount);
        expect(used + voided + unaccounted.length).toBe(
          firstNo === null ? 0 : lastNo - firstNo + 1,
        );
        counted += used + voided;
      }
      expect(counted).toBe(taken.length);
    }));

  test('a roll gives exactly as many tags as it says are left', () =>
    afterAnyDay(job => {
      const roll = currentRoll(job, ben);
      const left = tagsLeft(job, roll);
      expect(takeTags(job, ben, left).tags).toHaveLength(left);
      expect(() => takeTags(job, ben, left + 1)).toThrow(RuleError);
    }));
});

test('any spelling of a label reads back as that label', () =>
  fc.assert(
    fc.property(
      fc.stringMatching(/^[a-zA-Z]{0,3}$/),
      fc.constantFrom('', ' ', '-', ' 00', '#0'),
      fc.integer({ min: 0, max: 999999 }),
      (prefix, between, tagNo) =>
        parseTag(`${prefix}${between}${tagNo}`).tagLabel ===
        `${prefix.toUpperCase()}${tagNo}`,
    ),
    SEEDED,
  ));
