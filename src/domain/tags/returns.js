import { groupBy } from '../collections.js';
import { isNumberTaken, rollEdit, storedNextNo } from './rolls.js';
import { listHandedOut } from './tally.js';

// Where each roll stands before some edits move it, for an undo to go back to.
export const noteRollPlaces = ({ directory }, edits) =>
  edits
    .filter(edit => edit.type === 'tagRolls')
    .map(({ id }) => directory.get('tagRolls', id))
    .map(({ id, nextNo, highestNo = null }) => ({ id, nextNo, highestNo }));

// A roll goes back only over numbers that this job can vouch for.
const canGoBack = (job, roll, from) => {
  for (let tagNo = from; tagNo < storedNextNo(roll); tagNo += 1) {
    if (!isNumberTaken(job, roll, tagNo)) {
      return false;
    }
  }
  return true;
};

const returnToRoll = (job, roll, records, placeBefore) => {
  const numbers = records.map(record => record.tagNo);
  const [first, last] = [Math.min(...numbers), Math.max(...numbers)];
  if (roll?.shipmentId !== job.shipment.id || !canGoBack(job, roll, last + 1)) {
    return { returned: [], edits: [] };
  }
  const others = listHandedOut(job, roll)
    .filter(record => !records.some(({ id }) => id === record.id))
    .map(record => record.tagNo);
  const isPlaceClear =
    placeBefore &&
    !others.some(tagNo => tagNo >= placeBefore.nextNo && tagNo < first);
  const before = isPlaceClear
    ? placeBefore
    : {
        nextNo: Math.min(first, storedNextNo(roll)),
        highestNo: roll.highestNo > last ? roll.highestNo : null,
      };
  const ahead = others
    .concat(before.highestNo ?? [])
    .filter(tagNo => tagNo >= before.nextNo);
  const highestNo = ahead.length > 0 ? Math.max(...ahead) : null;
  return {
    // A number from behind the roll's place is a gap again, and is not offered.
    returned: records.filter(({ tagNo }) => tagNo >= before.nextNo),
    edits: [rollEdit(roll, { nextNo: before.nextNo, highestNo })],
  };
};

/**
 * Puts the stickers of undone items or voids back on their rolls, where that is
 * safe. Gives `{ returned, edits }`; the others stay in the tally as unaccounted.
 */
export const returnTags = (job, records, rollPlaces = []) => {
  const outcomes = Array.from(
    groupBy(records, record => record.tagRollId),
    ([id, ofRoll]) =>
      returnToRoll(
        job,
        job.directory.get('tagRolls', id),
        ofRoll,
        rollPlaces.find(place => place.id === id),
      ),
  );
  return {
    returned: outcomes.flatMap(({ returned }) => returned),
    edits: outcomes.flatMap(({ edits }) => edits),
  };
};
