import { inCreationOrder } from '../records/lists.js';
import { findCustody, findFirstStep, listLinksSince } from './holders.js';
import { isSameParty, isWith } from './lots.js';
import { describeGiver } from './parties.js';

// What becomes of damage that was noted at a hand-off. It is on a receipt, or
// it waits for the giver's next one, or the item left without it and it is late.

const listMoves = (job, itemId) =>
  findCustody(job).movesByItem.get(itemId) ?? [];

export const findSigningMove = (job, damage) =>
  listMoves(job, damage.itemId).find(({ check }) =>
    check?.damageIds?.includes(damage.id),
  );

// The moves by which the giver of `handOff` accounted for an item since then.
export const listMovesSince = (job, handOff, itemId) => {
  const since = listLinksSince(
    findCustody(job),
    handOff,
    describeGiver(job, handOff),
  );
  return listMoves(job, itemId).filter(move =>
    since.some(link => link.handOff === move.handOff),
  );
};

// The hand-off at which the giver of `handOff` parted with an item, if any. One
// whose signer did not know of the item took it along with the last of the rest,
// and a rival may have taken it without the giver.
export const findPartingLink = (job, handOff, itemId) => {
  const custody = findCustody(job);
  const giver = describeGiver(job, handOff);
  const moves = listMoves(job, itemId);
  const isStillHeld = custody.lotsByItem.get(itemId)?.some(isWith(giver));
  return (
    listMovesSince(job, handOff, itemId).find(move => move.check) ??
    listLinksSince(custody, handOff, giver).find(
      link => link.emptiesGiver && !moves.some(move => move.step <= link.step),
    ) ??
    moves.find(
      ({ check, step }) =>
        check && !isStillHeld && step >= findFirstStep(custody, handOff),
    )
  );
};

const isCarriedTo = (job, handOff, damage) => {
  const source = job.contents.get('handOffs', damage.handOffId);
  const signing = findSigningMove(job, damage);
  if (signing) {
    return signing.handOff.id === handOff.id;
  }
  return (
    Boolean(source) &&
    source.state !== 'open' &&
    isSameParty(describeGiver(job, source), describeGiver(job, handOff)) &&
    !findPartingLink(job, source, damage.itemId)
  );
};

// The new damage that a hand-off's receipt will list for an item.
export const listFindings = (job, handOff, itemId) =>
  inCreationOrder(
    job.contents
      .where('damages', 'itemId', itemId)
      .filter(
        damage =>
          damage.handOffId === handOff.id ||
          (damage.handOffId && isCarriedTo(job, handOff, damage)),
      ),
  );
