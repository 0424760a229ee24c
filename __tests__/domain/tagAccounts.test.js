import fc from 'fast-check';
import { RuleError } from '../../src/domain/errors/index.js';
import { blankForm } from '../../src/domain/inventory/itemForm.js';
import {
  deleteItemEdits,
  newItemEdits,
  restoreItemEdits,
  undoItemEdits,
} from '../../src/domain/inventory/items.js';
import { createRecordSet } from '../../src/domain/records/recordSet.js';
import { findFreeTag } from '../../src/domain/tags/lookup.js';
import {
  rollsToTake,
  startRoll,
  takeRoll,
} from '../../src/domain/tags/picker.js';
import { noteRollPlaces } from '../../src/domain/tags/returns.js';
import { currentRoll, listNextTags } from '../../src/domain/tags/rolls.js';
import {
  listStandingVoids,
  rollsOfJob,
  tallyRoll,
} from '../../src/domain/tags/tally.js';
import {
  listFormerTags,
  restoreTag,
  retagByCode,
  undoRetag,
  voidTag,
} from '../../src/domain/tags/voids.js';
import { ana, memoryJob } from '../support/memoryJob.js';
import { next, rollOf } from '../support/tagging.js';

// A packer works two jobs. `peeled` holds each sticker that has really left its
// roll, with its job; only an undo can put one back.
const startDay = () => {
  const directory = createRecordSet();
  const jobs = [memoryJob('first', directory), memoryJob('second', directory)];
  return {
    jobs,
    job: jobs[0],
    peeled: new Map(),
    undos: [],
    arrivedAt: new Map(),
    rollCount: 0,
  };
};

const peel = (day, tags, { wasAskedFor } = {}) =>
  tags.forEach((tag, at) => {
    if (!(wasAskedFor && at === 0)) {
      expect(day.peeled.has(tag.tagLabel) && tag.tagLabel).toBe(false);
    }
    day.peeled.set(tag.tagLabel, { ...tag, job: day.job });
  });

const applyUndoably = ({ job }, edits) => {
  const rollPlaces = noteRollPlaces(job, edits);
  job.apply(edits);
  return rollPlaces;
};

const isListed = (job, { tagRollId, tagNo, tagLabel }) => {
  const roll = rollsOfJob(job).find(({ id }) => id === tagRollId);
  return (
    job.contents.has('items', 'tagLabel', tagLabel) ||
    listStandingVoids(job).some(voided => voided.tagLabel === tagLabel) ||
    Boolean(
      roll &&
      tallyRoll(job, roll).gaps.some(
        gap => tagNo >= gap.firstNo && tagNo <= gap.lastNo,
      ),
    )
  );
};

// A sticker from the roll in hand that no other job can have used.
const findInHand = (day, offset) => {
  const roll = currentRoll(day.job, ana);
  return findFreeTag(
    day.job,
    ana,
    `${roll.prefix}${day.arrivedAt.get(roll.id) + offset}`,
  );
};

const noteArrival = day =>
  day.job.directory
    .where('tagRolls', 'shipmentId', day.job.shipment.id)
    .filter(roll => !day.arrivedAt.has(roll.id))
    .forEach(roll => day.arrivedAt.set(roll.id, roll.nextNo));

const pickItem = ({ job }, at, deleted = false) => {
  const items = job.contents
    .everything('items')
    .filter(item => item.deleted === deleted);
  return items[at % items.length];
};

const save = (day, count, tag) => {
  const { job } = day;
  const edits = newItemEdits(job, ana, {
    ...blankForm({ room: 'Den' }),
    name: 'Desk',
    lines: count,
    tag,
  });
  const made = edits.filter(edit => edit.type === 'items');
  const [tags, ids] = [
    made.map(edit => edit.fields),
    made.map(edit => edit.id),
  ];
  const rollPlaces = applyUndoably(day, edits);
  peel(day, tags, { wasAskedFor: Boolean(tag) });
  day.undos.push({ ids, undo: () => undoItemEdits(job, ids, rollPlaces) });
};

const steps = {
  save: (day, { count }) => save(day, count),
  saveInHand: (day, { count, number }) =>
    save(day, count, findInHand(day, number)),
  void: day => {
    const tag = next(day.job);
    if (tag) {
      const edits = voidTag(day.job, ana, tag, 'Torn');
      const rollPlaces = applyUndoably(day, edits);
      peel(day, [tag]);
      day.undos.push({
        tags: [tag],
        undo: () =>
          restoreTag(
            day.job,
            day.job.contents.get('tagVoids', edits[0].id),
            rollPlaces,
          ),
      });
    }
  },
  retag: (day, { number, count }) => {
    const item = pickItem(day, number);
    const former = item && count === 1 && listFormerTags(day.job, item)[0];
    const wanted = former || next(day.job);
    if (item && wanted) {
      const { tag, edits } = retagByCode(day.job, ana, item, wanted.tagLabel);
      const rollPlaces = applyUndoably(day, edits);
      peel(day, [tag], { wasAskedFor: Boolean(former) });
      day.undos.push({
        tags: [tag],
        undo: () => undoRetag(day.job, item, rollPlaces),
        isRetag: true,
      });
    }
  },
  // The editor's Undo passes over voids, which have their own.
  undo: (day, { count }) => {
    const at =
      count === 1
        ? day.undos.findLastIndex(one => one.ids)
        : day.undos.length - 1;
    const [last] = at < 0 ? [] : day.undos.splice(at, 1);
    if (last) {
      day.undos = day.undos.filter(one => !one.isRetag);
      // A retagged item gives back the sticker that it has now.
      const tags =
        last.ids
          ?.map(id => day.job.contents.get('items', id))
          .filter(item => !item.deleted) ?? last.tags;
      day.job.apply(last.undo());
      const offered = listNextTags(day.job, ana, 60).map(tag => tag.tagLabel);
      tags
        .filter(
          tag => offered.includes(tag.tagLabel) || !isListed(day.job, tag),
        )
        .forEach(({ tagLabel }) => day.peeled.delete(tagLabel));
    }
  },
  redo: (day, { number }) => {
    const item = pickItem(day, number, true);
    if (item) {
      day.job.apply(restoreItemEdits(day.job, ana, [item.id]));
      peel(day, [item], { wasAskedFor: true });
      day.undos = [];
    }
  },
  delete: (day, { number, count }) => {
    const item = pickItem(day, number);
    if (item) {
      day.job.apply(
        deleteItemEdits(day.job, [item.id], count > 2 ? 'Listed twice' : ''),
      );
      day.undos = day.undos.filter(one => !one.isRetag);
    }
  },
  newRoll: (day, { count }) => {
    const prefix = 'ABCDEFGHJKLMNPQRSTUVWXYZ'
      .slice(day.rollCount % 24, (day.rollCount % 24) + 1)
      .repeat(1 + Math.floor(day.rollCount / 24));
    day.rollCount += 1;
    const roll = rollOf({
      colour: 'blue',
      prefix,
      startNo: count - 1,
      endNo: 14,
    });
    day.job.apply(
      startRoll(day.job, ana, roll, { finishesCurrent: count > 2 }),
    );
  },
  takeRoll: (day, { number, count }) => {
    if (count > 2) {
      day.job = day.jobs.find(job => job !== day.job);
      day.undos = [];
    }
    const offers = rollsToTake(day.job, ana).filter(
      roll => roll.shipmentId !== day.job.shipment.id,
    );
    const roll = offers[number % offers.length];
    if (roll) {
      day.job.apply(takeRoll(day.job, ana, roll.id));
      day.arrivedAt.delete(roll.id);
    }
  },
};

const days = fc.array(
  fc.record({
    name: fc.constantFrom('save', 'undo', ...Object.keys(steps)),
    count: fc.integer({ min: 1, max: 4 }),
    number: fc.integer({ min: 0, max: 12 }),
  }),
  { maxLength: 40, size: 'max' },
);

test('every number is used, void or listed as unaccounted, and none is offered twice', () =>
  fc.assert(
    fc.property(days, list => {
      const day = startDay();
      for (const step of [{ name: 'newRoll', count: 1 }, ...list]) {
        try {
          if (currentRoll(day.job, ana) || /Roll/.test(step.name)) {
            steps[step.name](day, step);
          }
        } catch (error) {
          if (!(error instanceof RuleError)) {
            throw error;
          }
        }
        noteArrival(day);
        expect(day.peeled.has(next(day.job)?.tagLabel)).toBe(false);
      }
      const lost = Array.from(day.peeled.values()).filter(
        tag => !isListed(tag.job, tag),
      );
      expect(lost.map(tag => tag.tagLabel)).toEqual([]);
      for (const job of day.jobs) {
        const labels = job.contents.all('items').map(item => item.tagLabel);
        expect(new Set(labels).size).toBe(labels.length);
      }
    }),
    { seed: 17, numRuns: 600 },
  ));
