import { derivedId } from '../ids.js';
import { inCreationOrder } from '../records/lists.js';
import { expectationOf, usualShortage } from './expectations.js';

export const checkIdOf = (handOffId, itemId, method) =>
  derivedId(method === 'bulk' ? 'bulk' : 'check', handOffId, itemId);

// A bulk mark has a record of its own. It therefore never overwrites what
// another phone said of that very piece, whichever of them syncs last.
export const checksOf = ({ contents }, handOffId, itemId) =>
  contents
    .where('checks', 'itemId', itemId)
    .filter(check => check.handOffId === handOffId);

export const outranks = (check, other) =>
  !other || (other.method === 'bulk' && check.method !== 'bulk');

export const standingCheck = (job, handOffId, itemId) =>
  checksOf(job, handOffId, itemId).reduce(
    (best, check) => (outranks(check, best) ? check : best),
    undefined,
  );

const NONE = [];

export const isHere = line => line.result !== null && line.result !== 'missing';

export const isOutstanding = line => line.expected && line.result === null;

export const isNewlyShort = line =>
  line.expected && line.shortBy > line.shortBefore;

export const isFound = line => isHere(line) && line.shortBy < line.shortBefore;

// A finding or a matched extra shows that the piece is here, whatever a second
// phone's tap or bulk mark said.
export const withMarks = (line, check, findings = NONE, isMatched) => {
  let result = check?.result ?? (findings.length > 0 ? 'damaged' : null);
  let method = check?.method ?? (result && 'tapped');
  if (isMatched && !isHere({ result })) {
    result = 'present';
    method = 'matched';
  }
  if (result === 'present' && findings.length > 0) {
    result = 'damaged';
  }
  const isSeen = isHere({ result });
  const shortBy = check && !isMatched ? check.shortBy : usualShortage(line);
  return {
    item: line.item,
    expected: line.expected,
    wasMissing: line.wasMissing,
    shortBefore: line.shortBefore,
    result,
    method,
    shortBy: isSeen ? Math.min(shortBy, line.item.quantity - 1) : 0,
    findings: isSeen ? findings : NONE,
  };
};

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
