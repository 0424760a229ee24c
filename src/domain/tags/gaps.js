import { ruleError } from '../errors/index.js';
import { runLength } from './labels.js';
import { buildTag } from './rolls.js';

const MOST_VOIDED_AT_ONCE = 500;

export const tagsOfRun = (roll, run) => {
  if (runLength(run) > MOST_VOIDED_AT_ONCE) {
    throw ruleError('too_many_voids', { count: MOST_VOIDED_AT_ONCE });
  }
  return Array.from({ length: runLength(run) }, (_, at) =>
    buildTag(roll, run.firstNo + at),
  );
};
