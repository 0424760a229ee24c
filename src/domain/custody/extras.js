import { derivedId } from '../ids.js';
import { inCreationOrder } from '../records/lists.js';
import { signedBefore } from './chain.js';

// Untagged pieces. One that matches no tag stays with the shipment, so every
// later hand-off lists it with `carriedFrom`, the event that first logged it.
// There it has a derived id, and a record only once it is matched or removed.

const listedAt = ({ contents }, handOff, held) => {
  const carried = held.map(({ id, description, carriedFrom }) => {
    const carriedId = derivedId('extra', handOff.id, id);
    return {
      id: carriedId,
      handOffId: handOff.id,
      description,
      matchedItemId: null,
      ...contents.get('extras', carriedId),
      carriedFrom,
    };
  });
  const carriedIds = new Set(carried.map(({ id }) => id));
  const logged = contents
    .where('extras', 'handOffId', handOff.id)
    .filter(({ id }) => !carriedIds.has(id));
  return [...carried, ...inCreationOrder(logged)];
};

const heldAfter = (job, held, handOff) => [
  // A found-later receipt leaves the shipment, and these with it, where it is.
  ...(handOff.followUp ? held : []),
  ...listedAt(job, handOff, handOff.followUp ? [] : held)
    .filter(extra => !extra.deleted && !extra.matchedItemId)
    .map(extra => ({ carriedFrom: handOff.event, ...extra })),
];

const allExtrasOf = (job, handOff) =>
  listedAt(
    job,
    handOff,
    handOff.followUp
      ? []
      : signedBefore(job, handOff).reduce(
          (held, earlier) => heldAfter(job, held, earlier),
          [],
        ),
  );

export const extrasOf = (job, handOff) =>
  allExtrasOf(job, handOff).filter(extra => !extra.deleted);

// The pieces that the giver received as extras and is not handing over.
export const withheldExtrasOf = (job, handOff) =>
  allExtrasOf(job, handOff).filter(extra => extra.deleted);
