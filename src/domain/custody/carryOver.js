import { pick } from '../collections.js';
import { ruleError } from '../errors/index.js';
import { derivedId } from '../ids.js';
import { deletion } from '../records/edits.js';
import { isRecorded } from './chain.js';
import { markWords } from './checks.js';
import { findExpectation } from './expectations.js';
import { listMovesSince } from './findings.js';
import { cancelHandOff, isUnderWay, requireOpen } from './handOffs.js';
import { findCustody, listLinksSince } from './holders.js';
import { isSameParty } from './lots.js';
import { readMarkAuthor } from './marks.js';
import { describeGiver } from './parties.js';

// Marks that were made on another hand-off of the same items: one that was
// cancelled, or that a second phone started with other terms.

const findLeftovers = (job, handOff, source) => {
  const listOwn = type => job.contents.where(type, 'handOffId', source.id);
  const isOpen = isUnderWay(job, source);
  const isStale =
    listLinksSince(findCustody(job), source, describeGiver(job, source))
      .length > 0;
  const marks = listOwn('checks').filter(mark => {
    const expectation = findExpectation(job, handOff, mark.itemId);
    return (
      Boolean(expectation) &&
      (expectation.expected || expectation.due === 0 || !isOpen) &&
      (!isStale || listMovesSince(job, source, mark.itemId).length === 0)
    );
  });
  const extras =
    !isStale && (marks.length > 0 || !isOpen) ? listOwn('extras') : [];
  return { source, isOpen, marks, extras };
};

// `{ source, isOpen, marks, extras }` for each hand-off with something to offer.
export const listCarryOvers = (job, handOff) =>
  job.contents
    .all('handOffs')
    .filter(
      other =>
        other.id !== handOff.id &&
        !isRecorded(other) &&
        isSameParty(describeGiver(job, other), describeGiver(job, handOff)),
    )
    .map(source => findLeftovers(job, handOff, source))
    .filter(({ marks, extras }) => marks.length + extras.length > 0);

// Each mark keeps its author, so two that differ show as a disagreement.
export const carryMarksOver = (job, { handOffId, sourceId }) => {
  const handOff = requireOpen(job, handOffId);
  const offer = listCarryOvers(job, handOff).find(
    ({ source }) => source.id === sourceId,
  );
  if (!offer) {
    throw ruleError('nothing_to_carry_over');
  }
  const move = (type, record, names, more) => [
    {
      type,
      id: derivedId('carried', handOffId, record.id),
      fields: {
        ...pick(
          record,
          ['shipmentId', ...names].filter(name => name in record),
        ),
        handOffId,
        ...more,
      },
    },
    deletion(type, record.id),
  ];
  return [
    ...offer.marks.flatMap(mark =>
      move('checks', mark, ['itemId', ...markWords], {
        markedBy: readMarkAuthor(mark),
      }),
    ),
    ...offer.extras.flatMap(extra =>
      move('extras', extra, ['description', 'matchedItemId', 'matchedCount']),
    ),
    ...(offer.isOpen ? cancelHandOff(job, { handOffId: sourceId }) : []),
  ];
};
