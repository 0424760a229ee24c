import { RuleError } from '../RuleError.js';
import { runLength } from './labels.js';
import { tagOf } from './rolls.js';

export { runLabel, runLength } from './labels.js';

const MOST_VOIDED_AT_ONCE = 500;

// [3, 4, 5, 9] gives 3 to 5 and 9 to 9.
export const runsOf = numbers => {
  const runs = [];
  for (const tagNo of numbers) {
    const run = runs[runs.length - 1];
    if (run?.lastNo === tagNo - 1) {
      run.lastNo = tagNo;
    } else {
      runs.push({ firstNo: tagNo, lastNo: tagNo });
    }
  }
  return runs;
};

export const tagsOfRun = (roll, run) => {
  if (runLength(run) > MOST_VOIDED_AT_ONCE) {
    throw new RuleError(
      'too_many',
      `At most ${MOST_VOIDED_AT_ONCE} tags can be voided at once. Check for a mistyped tag.`,
    );
  }
  return Array.from({ length: runLength(run) }, (_, at) =>
    tagOf(roll, run.firstNo + at),
  );
};
