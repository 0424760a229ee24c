import { sumBy } from '../collections.js';
import { compareText } from '../strings.js';
import { runLength, sortByTag } from './labels.js';
import { applyReplacements, findReplacement } from './replacedRolls.js';

// A deleted item's sticker has left its roll all the same, unless an undo put
// it back. An undo before 0.3 left no mark, only a roll that had gone back.
const isHandedOut = (record, { shipment, directory }) => {
  if (!record.deleted) {
    return true;
  }
  const roll = directory.get('tagRolls', record.tagRollId);
  return (
    Boolean(roll) &&
    !record.tagReturned &&
    record.tagNo <= Math.max(roll.nextNo - 1, roll.highestNo ?? -1) &&
    !findReplacement(directory, roll.id, shipment.id)
  );
};

export const listHandedOut = (job, roll, types = ['items', 'tagVoids']) =>
  types.flatMap(type =>
    job.contents
      .everything(type)
      .filter(
        record => record.tagRollId === roll.id && isHandedOut(record, job),
      ),
  );

// The number of an item that was deleted for a reason is void, until it is used again.
const listDeletionVoids = job => {
  const isFree = ({ tagLabel }) =>
    ['items', 'tagVoids'].every(
      type => job.contents.where(type, 'tagLabel', tagLabel).length === 0,
    );
  const voids = job.contents
    .everything('items')
    .filter(
      item =>
        item.deleted &&
        item.deletedReason &&
        isHandedOut(item, job) &&
        isFree(item),
    )
    .map(({ id, name, tagRollId, tagNo, tagLabel, deletedReason }) => [
      tagLabel,
      { id, itemName: name, tagRollId, tagNo, tagLabel, reason: deletedReason },
    ]);
  return Array.from(new Map(voids).values());
};

// One phone can void a tag that another has used. The item is real, so it wins.
export const listUnusedVoids = ({ contents }) =>
  contents
    .all('tagVoids')
    .filter(({ tagLabel }) => !contents.has('items', 'tagLabel', tagLabel));

export const listStandingVoids = job => [
  ...listUnusedVoids(job),
  ...listDeletionVoids(job),
];

// The rolls on this job now, and those that have since gone on to another.
export const rollsOfJob = ({ shipment, directory, contents }) => {
  const ids = new Set(
    applyReplacements(
      directory,
      directory.where('tagRolls', 'shipmentId', shipment.id),
    ).map(roll => roll.id),
  );
  for (const type of ['items', 'tagVoids']) {
    for (const record of contents.everything(type)) {
      if (
        !ids.has(record.tagRollId) &&
        isHandedOut(record, { shipment, directory })
      ) {
        ids.add(record.tagRollId);
      }
    }
  }
  return Array.from(ids, id => directory.get('tagRolls', id))
    .filter(Boolean)
    .sort(
      (a, b) =>
        compareText(a.prefix, b.prefix) ||
        a.startNo - b.startNo ||
        compareText(a.id, b.id),
    );
};

// Accounts for every number from the first to the last that this job took
// from the roll. Both are null when it took none.
export const tallyRoll = (job, roll) => {
  const listNumbers = records =>
    records.filter(tag => tag.tagRollId === roll.id).map(tag => tag.tagNo);
  const handedOut = listHandedOut(job, roll);
  const used = new Set(
    listNumbers(job.contents.where('items', 'tagRollId', roll.id)),
  );
  const voided = Array.from(
    new Set(
      listNumbers([...job.contents.all('tagVoids'), ...listDeletionVoids(job)]),
    ),
  ).filter(no => !used.has(no));
  const [firstNo = null, ...rest] = listNumbers(handedOut).sort(
    (a, b) => a - b,
  );
  const lastNo = rest.pop() ?? firstNo;
  const taken = [...used, ...voided].sort((a, b) => a - b);
  const gaps = (firstNo === null ? [] : [...taken, lastNo + 1])
    .map((no, at) => ({
      firstNo: (taken[at - 1] ?? firstNo - 1) + 1,
      lastNo: no - 1,
    }))
    .filter(gap => runLength(gap) > 0);
  return {
    roll,
    firstNo,
    lastNo,
    used: used.size,
    voided: voided.length,
    gaps,
    unaccountedCount: sumBy(gaps, runLength),
  };
};

// Groups of items that carry one label, as two offline phones can make.
export const duplicateTags = ({ contents }) => {
  const seen = new Set();
  const repeated = new Map();
  for (const item of contents.all('items')) {
    if (seen.has(item.tagLabel)) {
      repeated.set(item.tagLabel, item);
    }
    seen.add(item.tagLabel);
  }
  return sortByTag(Array.from(repeated.values())).map(({ tagLabel }) =>
    sortByTag(contents.where('items', 'tagLabel', tagLabel)),
  );
};
