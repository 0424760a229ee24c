import { limits } from '../limits.js';
import { countUnits, isIn, isWith, resizeLots, takeUnits } from './lots.js';

// What one hand-off does to the lots of one item. A move is
// `{ handOff, step, giver, receiver, check, stay }`, with the hand-off's entries
// for that item:
//   check  { itemId, result, method, quantity, handed, found, lost, place, damageIds }
//   stay   { itemId, quantity, count, reason }
// `found` of the `handed` units were missing until then. Each function gives
// `{ lots, watch, rivalIds }`: the lots afterwards, the party in whose care the
// units last were, and the hand-offs that had already taken them elsewhere.

const isUnlisted = isIn('unlisted');
const isMissing = isIn('missing');

const buildReceivedLot = ({ handOff, receiver, check }, count) => {
  const isDelivery = handOff.event === 'delivery';
  return {
    state: isDelivery ? 'delivered' : 'held',
    count,
    party: receiver,
    handOffId: handOff.id,
    place: check.place ?? '',
    isStored: !isDelivery && Boolean(handOff.storage),
    isUnsigned: handOff.state !== 'signed',
  };
};

const buildGiversLot = ({ handOff, giver }, state, count) => ({
  state,
  count,
  party: giver,
  handOffId: handOff.id,
});

const withUnits = lots => lots.filter(lot => lot.count > 0);

// `wasKept` says that the signers knew that the customer had kept the item. A
// rival pickup, which did not, is still a conflict.
const listGiversTests = ({ giver, check, stay }) => [
  isWith(giver),
  isUnlisted,
  ...((check ?? stay).wasKept ? [isIn('kept')] : []),
];

// Staying moves nothing, so it never competes with another hand-off.
const noteStay = (lots, move) => {
  const { giver, stay } = move;
  const { rest, taken } = takeUnits(lots, stay.count, listGiversTests(move));
  const state = giver.kind === 'customer' ? 'origin' : 'held';
  const noted = taken.map(lot => ({
    ...(isUnlisted(lot) || lot.state === 'kept'
      ? buildGiversLot(move, state, lot.count)
      : lot),
    stayReason: stay.reason,
    isStored: lot.isStored || stay.reason === 'storage',
  }));
  return [...rest, ...noted];
};

const applyCountedMove = (before, move) => {
  const { giver, check, stay } = move;
  const { handed = 0, found = 0, lost = 0 } = check ?? {};
  const kept = stay?.reason === 'kept' ? stay.count : 0;
  const isGivers = listGiversTests(move);
  let lots = resizeLots(before, (check ?? stay).quantity);
  const take = (count, tests) => {
    const { rest, taken } = takeUnits(lots, count, tests);
    lots = rest;
    return taken;
  };

  const recovered = take(found, [isMissing]);
  const given = take(handed - countUnits(recovered), isGivers);
  // Both parties saw these units, so they are here whatever a rival signed.
  const disputed = take(handed - countUnits([...recovered, ...given]), [
    isMissing,
    isIn('kept'),
    isIn('held'),
    () => true,
  ]);
  // Nobody saw these, so they stay with a rival who did.
  const lostCount = countUnits(take(lost, isGivers));
  const keptCount = countUnits(take(kept, isGivers));
  const isOverruled = lostCount < lost || keptCount < kept;
  const rivals = [...disputed, ...(isOverruled ? lots : [])];

  if (stay && kept === 0) {
    lots = noteStay(lots, move);
  }
  const received = countUnits([...recovered, ...given, ...disputed]);
  return {
    lots: withUnits([
      ...lots,
      buildGiversLot(move, 'missing', lostCount),
      { ...buildGiversLot(move, 'kept', keptCount), step: move.step },
      ...(check ? [buildReceivedLot(move, received)] : []),
    ]),
    watch: given.length === 0 && recovered[0] ? recovered[0].party : giver,
    rivalIds: rivals.map(lot => lot.handOffId).filter(Boolean),
  };
};

// Version 0.2.0 moved a whole line and did not sign its quantity. So the line
// is taken to be as large as can be, and is cut to size when it is next read.
const applyWholeLineMove = (before, move) => {
  const { handOff, giver, check } = move;
  const short =
    check.result === 'missing' ? limits.quantity : (check.shortBy ?? 0);
  const earlier = before.filter(isMissing);
  const { rest, taken } = takeUnits(earlier, countUnits(earlier) - short, [
    isMissing,
  ]);
  const isOnlyFound = handOff.followUp || earlier.length === before.length;
  return {
    lots: withUnits([
      ...rest,
      buildGiversLot(move, 'missing', short - countUnits(rest)),
      buildReceivedLot(move, limits.quantity - short),
    ]),
    watch: isOnlyFound && taken[0] ? taken[0].party : giver,
    rivalIds: [],
  };
};

export const applyMove = (lots, move) =>
  (move.check ?? move.stay).quantity === undefined
    ? applyWholeLineMove(lots, move)
    : applyCountedMove(lots, move);
