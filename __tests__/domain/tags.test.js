import { parseOrThrow } from '../../src/domain/records/types.js';
import { tagsOfRun } from '../../src/domain/tags/gaps.js';
import { claimTag, findByCode } from '../../src/domain/tags/lookup.js';
import { rollsToTake, takeRoll } from '../../src/domain/tags/picker.js';
import {
  rollFormSchema,
  rollFormValues,
} from '../../src/domain/tags/rollForm.js';
import {
  currentRoll,
  buildTag,
  tagsLeft,
} from '../../src/domain/tags/rolls.js';
import { identifyCode } from '../../src/domain/tags/scan.js';
import {
  duplicateTags,
  rollsOfJob,
  tallyRoll,
} from '../../src/domain/tags/tally.js';
import { restoreTag, retagItem, voidTag } from '../../src/domain/tags/voids.js';
import { ana, ben, memoryJob } from '../support/memoryJob.js';
import {
  addAs,
  addNext,
  jobWithRoll,
  next,
  start,
} from '../support/tagging.js';

describe('a roll', () => {
  test('may start at 0, and ends at its last number', () => {
    const job = jobWithRoll({ startNo: 0, endNo: 2 });
    expect(addNext(job, 2).map(item => item.tagLabel)).toEqual(['B0', 'B1']);
    expect(() => addNext(job, 2)).toThrow('needs 2 tags, and the roll has 1');
    addNext(job);
    expect(next(job)).toBeNull();
    expect(() => addNext(job)).toThrow(
      expect.objectContaining({ code: 'roll_ended' }),
    );
  });

  test('skips labels in use when its next number is stale', () => {
    const job = jobWithRoll();
    const roll = currentRoll(job, ana);
    [1, 2, 4].forEach(tagNo => job.addItem(buildTag(roll, tagNo)));
    expect(tagsLeft(job, roll)).toBe(197);
    expect(addNext(job, 2).map(item => item.tagNo)).toEqual([3, 5]);
  });

  test('goes on to the next job where it stopped, even after a gap was filled', () => {
    const first = jobWithRoll();
    addNext(first, 2);
    addAs(first, 'B4');
    addAs(first, 'B3');
    const second = memoryJob('second', first.directory);
    const [offer] = rollsToTake(second, ana);
    second.apply(takeRoll(second, ana, offer.id));
    expect(next(second).tagLabel).toBe('B5');
    expect(currentRoll(first, ana)).toBeNull();
    expect(() => claimTag(first, ana, 'B5')).toThrow('B5 is on none');
    expect(tallyRoll(first, rollsOfJob(first)[0]).used).toBe(4);
  });

  test('stays with a colleague who is tagging another job', () => {
    const first = memoryJob();
    const roll = start(first, {}, ben);
    const second = memoryJob('second', first.directory);
    expect(rollsToTake(second, ana)).toEqual([]);
    expect(() => takeRoll(second, ana, roll.id)).toThrow('another shipment');
  });

  test('is one of several on a job, each with its own crew member', () => {
    const job = jobWithRoll();
    expect(currentRoll(job, ben)).toBeNull();
    expect(() => start(job, { startNo: 200 }, ben)).toThrow(
      'B1–B200 is already on this shipment',
    );
    start(job, { colour: 'red' }, ben);
    addAs(job, 'R7');
    expect([next(job).tagLabel, next(job, ben).tagLabel]).toEqual(['B1', 'R1']);
  });

  test('that is on the job for anyone goes to its first user', () => {
    const job = jobWithRoll();
    const { id } = currentRoll(job, ana);
    job.apply([{ type: 'tagRolls', id, fields: { holderUserId: null } }]);
    addNext(job, 1, ben);
    expect(next(job, ben).tagLabel).toBe('B2');
    expect(currentRoll(job, ana)).toBeNull();
  });

  test('that was started by mistake gives way, but for the numbers it gave', () => {
    const job = jobWithRoll();
    start(job, { colour: 'red', prefix: 'B' });
    addNext(job, 3);
    expect(() => start(job, { startNo: 3 })).toThrow('B1–B3 is already');
    expect(start(job, { startNo: 4 }).nextNo).toBe(4);
  });

  test.each([
    [rollFormValues(), 'Choose a color'],
    [{ prefix: 'ABCD' }, 'at most 3 letters'],
    [{ prefix: 'B1' }, 'at most 3 letters'],
    [{ startNo: '' }, 'The first number must be a whole number'],
    [{ startNo: '1e2' }, 'The first number must be a whole number'],
    [{ endNo: '1000000' }, 'from 0 to 999999'],
    [{ startNo: '9', endNo: '8' }, 'cannot be below the first'],
  ])('is refused with %j', (typed, message) => {
    expect(() =>
      parseOrThrow(rollFormSchema, {
        ...rollFormValues({ colour: 'blue', startNo: 1 }),
        ...typed,
      }),
    ).toThrow(message);
  });
});

describe('a code', () => {
  test.each(['B5', 'b5', 'B 005', 'B-5', ' 5 '])('"%s" means B5', code => {
    const job = jobWithRoll();
    const item = addAs(job, 'B5', { name: 'Dresser' });
    expect(findByCode(job, code)).toEqual({ item });
    expect(() => claimTag(job, ana, code)).toThrow('Tag in use by Dresser');
  });

  test('that is a bare number means the roll in hand when two rolls have it', () => {
    const job = jobWithRoll();
    start(job, { colour: 'red' }, ben);
    expect(findByCode(job, '5')).toEqual({ barcode: '5' });
    expect(claimTag(job, ben, '5').tag.tagLabel).toBe('R5');
  });

  test('on no roll cannot be claimed', () => {
    const job = jobWithRoll();
    expect(() => claimTag(job, ana, 'b201')).toThrow('B201 is on none');
    expect(() => claimTag(job, ana, '')).toThrow('A tag is a number');
  });

  test('attached as a barcode finds its item, as a UPC or an EAN', () => {
    const job = jobWithRoll();
    const item = addAs(job, 'B1', { barcode: '036000291452' });
    expect(findByCode(job, '0036000291452')).toEqual({ item });
  });

  test('names a shipment only when it is no tag of the job', () => {
    const job = jobWithRoll();
    const { directory } = job;
    const shipment = { id: 'other', number: 'AB-1', reference: 'B7' };
    directory.put('shipments', shipment);
    const identify = (code, on) =>
      identifyCode({ directory, job: on, user: ana }, code);
    expect(identify('ab-1', job)).toEqual({ shipment });
    expect(identify('B7', job).tag.tagNo).toBe(7);
    expect(identify('B8', null)).toBeNull();
  });
});

describe('voids and retags', () => {
  test('a void tag is passed over and refused until it is restored', () => {
    const job = jobWithRoll();
    job.apply(voidTag(job, ana, next(job), 'Torn'));
    expect(next(job).tagLabel).toBe('B2');
    expect(() => claimTag(job, ana, 'B1')).toThrow('B1 is void: Torn');
    job.apply(restoreTag(job, findByCode(job, 'B1').voided));
    expect(next(job).tagLabel).toBe('B1');
  });

  test('retagging one of two items with a label voids nothing', () => {
    const job = jobWithRoll();
    const tag = next(job);
    const [first, second] = [job.addItem(tag), job.addItem(tag)];
    expect(duplicateTags(job)).toHaveLength(1);
    job.apply(retagItem(job, second, next(job)));
    expect(duplicateTags(job)).toEqual([]);
    expect(job.contents.count('tagVoids')).toBe(0);
    expect(findByCode(job, 'B1')).toEqual({ item: first });
  });

  test('a mistyped tag cannot be followed by thousands of voids', () => {
    expect(() =>
      tagsOfRun({ prefix: 'B' }, { firstNo: 2, lastNo: 9000 }),
    ).toThrow('At most 500');
  });
});
