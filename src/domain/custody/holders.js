import { isRecorded, isWholeShipment, listLinks } from './chain.js';
import { isSameParty, isUndelivered, isWith, resizeLots } from './lots.js';
import { applyMove } from './moves.js';

const AT_ORIGIN = {
  state: 'origin',
  party: { kind: 'customer', name: '', company: '', userId: null },
};

const NONE = [];

const listMoves = link => {
  const { checks, stays = NONE } = link.handOff;
  const moves = new Map(checks.map(check => [check.itemId, { check }]));
  for (const stay of stays) {
    moves.set(stay.itemId, { ...moves.get(stay.itemId), stay });
  }
  return Array.from(moves, ([itemId, move]) => ({ ...link, ...move, itemId }));
};

const isLeftToDeliver = lot => isUndelivered(lot) || lot.isUnsigned;

// Who has each item after `links`. It follows from them alone, so every phone
// and the server agree, in any order of arrival:
//   links        each with `emptiesGiver`, if it left the giver nothing
//   lotsByItem   the lots of each item that a hand-off names
//   movesByItem  its moves, each with the `watch` in which damage appeared
//   conflicts    `{ itemId, handOffIds }`, where two hand-offs took one unit
//   unlistedLot  where an item is that reached the inventory late: it is taken
//                to travel with the last of the shipment
//   isDelivered  whether a signed delivery has ever left nothing to deliver
export const followLinks = links => {
  const lotsByItem = new Map();
  const movesByItem = new Map();
  const conflicts = [];
  const hasLot = passes =>
    Array.from(lotsByItem.values()).some(lots => lots.some(passes));
  let unlistedLot = AT_ORIGIN;
  let hasDelivery = false;
  let isDelivered = false;

  const followed = links.map(link => {
    const { handOff, giver, receiver } = link;
    for (const move of listMoves(link)) {
      const { itemId } = move;
      const before = lotsByItem.get(itemId) ?? NONE;
      const { lots, watch, rivalIds } = applyMove(before, move);
      lotsByItem.set(itemId, lots);
      movesByItem.set(itemId, [
        ...(movesByItem.get(itemId) ?? NONE),
        { ...move, watch },
      ]);
      if (rivalIds.length > 0) {
        const handOffIds = [...new Set([...rivalIds, handOff.id])];
        conflicts.push({ itemId, handOffIds });
      }
    }

    const isWhole = isWholeShipment(handOff);
    const emptiesGiver =
      isWhole || (!handOff.followUp && !hasLot(isWith(giver)));
    if (handOff.event === 'delivery') {
      hasDelivery ||= handOff.state === 'signed';
      isDelivered ||= isWhole;
    } else if (
      isWhole ||
      (emptiesGiver && isSameParty(giver, unlistedLot.party))
    ) {
      unlistedLot = {
        state: 'held',
        party: receiver,
        handOffId: handOff.id,
        isStored: Boolean(handOff.storage),
      };
    }
    isDelivered ||= hasDelivery && !hasLot(isLeftToDeliver);
    return { ...link, emptiesGiver };
  });

  return {
    links: followed,
    lotsByItem,
    movesByItem,
    conflicts,
    unlistedLot,
    isDelivered,
  };
};

let latest = { recorded: NONE, custody: followLinks(NONE) };

// Every save summarises its shipment, and a signed record never changes, so the
// last answer is kept.
export const traceCustody = handOffs => {
  const recorded = handOffs.filter(isRecorded);
  if (
    recorded.length !== latest.recorded.length ||
    recorded.some((handOff, at) => handOff !== latest.recorded[at])
  ) {
    latest = { recorded, custody: followLinks(listLinks(recorded)) };
  }
  return latest.custody;
};

// As `traceCustody`, for a job. With `handOff`, as it stood before that one.
export const findCustody = (job, handOff) => {
  const custody = traceCustody(job.contents.all('handOffs'));
  const at = custody.links.findIndex(link => link.handOff.id === handOff?.id);
  return at < 0 ? custody : followLinks(custody.links.slice(0, at));
};

// Two parties can each hold some units, so one's note does not end the other's.
const findPlacement = ({ placement, versions }, { handOffId }) =>
  placement &&
  [...(versions?.placement ?? NONE).map(({ value }) => value), placement]
    .filter(one => one?.handOffIds.includes(handOffId))
    .pop();

// Where each unit of an item is. The counts add up to its quantity.
export const listLots = ({ lotsByItem, unlistedLot }, item) =>
  resizeLots(lotsByItem.get(item.id) ?? NONE, item.quantity).map(lot => {
    const listed = lot.state === 'unlisted' ? { ...lot, ...unlistedLot } : lot;
    const placement = listed.state === 'held' && findPlacement(item, listed);
    return placement ? { ...listed, place: placement.place } : listed;
  });

// Deleting an item does not excuse its holder from producing it.
export const listAccountableItems = (job, { lotsByItem }) =>
  job.contents
    .everything('items')
    .filter(item => !item.deleted || lotsByItem.has(item.id));

// The earliest step that `handOff` did not know of when it began.
export const findFirstStep = ({ links }, handOff) => {
  const findStep = id => links.find(link => link.handOff.id === id)?.step;
  return findStep(handOff.id) ?? (findStep(handOff.previousId) ?? 0) + 1;
};

// The links of a giver since `handOff` began, its own among them.
export const listLinksSince = (custody, handOff, giver) => {
  const first = findFirstStep(custody, handOff);
  return custody.links.filter(
    link =>
      link.handOff.twinOf === handOff.id ||
      (link.step >= first && isSameParty(link.giver, giver)),
  );
};
