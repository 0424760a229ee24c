import {
  expectationOf,
  standingCheck,
  withMarks,
} from '../custody/checklist.js';
import { inCreationOrder } from '../records/lists.js';

// One line of `checklistOf`, at a cost that does not grow with the shipment.
// Undefined for a piece that is not on the checklist.
export const lineOf = (job, handOff, itemId) => {
  const expectation = expectationOf(job, handOff, itemId);
  const ofPiece = (type, field) =>
    job.contents
      .where(type, field, itemId)
      .filter(record => record.handOffId === handOff.id);
  return (
    expectation &&
    withMarks(
      expectation,
      standingCheck(job, handOff.id, itemId),
      inCreationOrder(ofPiece('damages', 'itemId')),
      ofPiece('extras', 'matchedItemId').length > 0,
    )
  );
};

export const isHere = line => line.result !== null && line.result !== 'missing';

export const isOutstanding = line => line.expected && line.result === null;
