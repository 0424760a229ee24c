import { derivedId } from '../ids.js';
import { inCreationOrder } from '../records/lists.js';
import { findCustody } from './holders.js';
import { isSameParty } from './lots.js';
import { describeGiver } from './parties.js';

// Untagged pieces. One that matches no tag stays with its holder, so their next
// hand-off lists it with `carriedFrom`, the event that first logged it. There it
// has a derived id, and a record only once it is matched, removed or left.

const listAt = ({ contents }, handOff, held) => {
  const carried = held.map(heldExtra => {
    const id = derivedId('extra', handOff.id, heldExtra.id);
    const record = contents.get('extras', id);
    return {
      id,
      handOffId: handOff.id,
      description: heldExtra.description,
      matchedItemId: null,
      ...record,
      // A hand-off of chosen items takes it only when the crew says so.
      staying: record?.staying ?? Boolean(handOff.itemIds),
      carriedFrom: heldExtra.carriedFrom,
    };
  });
  const carriedIds = new Set(carried.map(({ id }) => id));
  const logged = contents
    .where('extras', 'handOffId', handOff.id)
    .filter(({ id }) => !carriedIds.has(id));
  return [...carried, ...inCreationOrder(logged)];
};

const isOffered = (handOff, giver) => extra =>
  !handOff.followUp && isSameParty(extra.party, giver);

const passOn = (job, held, { handOff, giver, receiver }) => {
  const offered = held.filter(isOffered(handOff, giver));
  return [
    ...held.filter(extra => !offered.includes(extra)),
    ...listAt(job, handOff, offered)
      .filter(extra => !extra.deleted && !extra.matchedItemId)
      .filter(extra => extra.staying || handOff.event !== 'delivery')
      .map(extra => ({
        carriedFrom: handOff.event,
        ...extra,
        party: extra.staying ? giver : receiver,
      })),
  ];
};

const listAllExtras = (job, handOff) =>
  listAt(
    job,
    handOff,
    findCustody(job, handOff)
      .links.filter(link => !link.handOff.twinOf)
      .reduce((held, link) => passOn(job, held, link), [])
      .filter(isOffered(handOff, describeGiver(job, handOff))),
  );

export const listExtras = (job, handOff) =>
  listAllExtras(job, handOff).filter(extra => !extra.deleted);

// The pieces that the giver received as extras and cannot produce.
export const listWithheldExtras = (job, handOff) =>
  listAllExtras(job, handOff).filter(extra => extra.deleted);
