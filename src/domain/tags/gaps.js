import { RuleError } from '../RuleError.js';
import { runLength } from './labels.js';
import { tagOf } from './rolls.js';

const MOST_VOIDED_AT_ONCE = 500;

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
