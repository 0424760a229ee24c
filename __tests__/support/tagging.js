import { parseOrThrow } from '../../src/domain/records/types.js';
import { claimTag } from '../../src/domain/tags/lookup.js';
import { startRoll } from '../../src/domain/tags/picker.js';
import {
  rollFormSchema,
  rollFormValues,
} from '../../src/domain/tags/rollForm.js';
import { currentRoll, nextTag, takeTags } from '../../src/domain/tags/rolls.js';
import { ana, memoryJob } from './memoryJob.js';

export const rollOf = known =>
  parseOrThrow(
    rollFormSchema,
    rollFormValues({ colour: 'blue', startNo: 1, ...known }),
  );

export const start = (job, known, user = ana) => {
  job.apply(startRoll(job, user, rollOf(known)), user);
  return currentRoll(job, user);
};

export const jobWithRoll = known => {
  const job = memoryJob();
  start(job, known);
  return job;
};

export const next = (job, user = ana) => nextTag(job, currentRoll(job, user));

export const addNext = (job, count = 1, user = ana) => {
  const { tags, edits } = takeTags(job, user, count);
  job.apply(edits, user);
  return tags.map(tag => job.addItem(tag));
};

export const addAs = (job, code, fields) => {
  const { tag, edits } = claimTag(job, ana, code);
  job.apply(edits);
  return job.addItem(tag, fields);
};
