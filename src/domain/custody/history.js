import { sortByTag } from '../tags/tally.js';
import { signedHandOffs } from './chain.js';
import { inCreationOrder } from './checklist.js';
import { checkIdOf } from './derivedId.js';
import { handOffName } from './handOffs.js';
import { crewName, giverOf, partyName, receiverOf } from './parties.js';

const checksByItem = new WeakMap();

// A signed hand-off never changes, so its index is built once.
const signedCheck = (handOff, itemId) => {
  if (!checksByItem.has(handOff)) {
    checksByItem.set(
      handOff,
      new Map(handOff.checks.map(check => [check.itemId, check])),
    );
  }
  return checksByItem.get(handOff).get(itemId);
};

// Every signed hand-off, first to last.
export const chainOfCustody = job =>
  signedHandOffs(job.contents.all('handOffs')).map(handOff => ({
    handOff,
    title: handOffName(handOff),
    from: giverOf(job, handOff),
    to: receiverOf(handOff),
    at: handOff.completedAt,
  }));

const handOffSteps = (job, itemId, chain) => {
  const steps = [];
  let lostBy = null;
  for (const { handOff, title, from, to, at } of chain) {
    const check = signedCheck(handOff, itemId);
    if (!check) {
      continue;
    }
    const marked = job.contents.get('checks', checkIdOf(handOff.id, itemId));
    steps.push({
      kind: 'handOff',
      title,
      at,
      by: crewName(job, marked?.updatedBy ?? handOff.updatedBy),
      handOffId: handOff.id,
      from,
      to,
      result: check.result,
      method: check.method,
      shortBy: check.shortBy ?? 0,
      // A piece that turns up was last with whoever lost it.
      custody: lostBy ?? partyName(from),
      damages: (check.damageIds ?? [])
        .map(id => job.contents.get('damages', id))
        .filter(Boolean),
    });
    lostBy = check.result === 'missing' ? (lostBy ?? partyName(from)) : null;
  }
  return steps;
};

// An item's life in order. Each step's `damages` first appeared in the custody
// that its `custody` names. Pass `chain` when asking about many items.
export const itemTimeline = (job, itemId, chain = chainOfCustody(job)) => {
  const item = job.contents.get('items', itemId);
  const [lockedAt] = job.contents
    .where('documents', 'locksItems', true)
    .map(document => document.signedAt)
    .sort();
  const custodyAt = time => {
    const link = chain.filter(({ at }) => at <= time).pop();
    return link ? partyName(link.to) : job.shipment.customerName;
  };
  const signed = handOffSteps(job, itemId, chain);
  const signedIds = new Set(
    signed.flatMap(step => step.damages.map(damage => damage.id)),
  );
  const damages = inCreationOrder(
    job.contents.where('damages', 'itemId', itemId),
  ).filter(damage => !signedIds.has(damage.id));
  const listedUntil = item.createdAt > lockedAt ? item.createdAt : lockedAt;
  const isLate = damage =>
    Boolean(damage.handOffId) || damage.createdAt > listedUntil;

  const steps = [...signed];
  for (const damage of damages.filter(isLate)) {
    const later = steps.findIndex(step => step.at > damage.createdAt);
    steps.splice(later < 0 ? steps.length : later, 0, {
      kind: 'noted',
      title: damage.handOffId
        ? 'Noted at a hand-off, not signed'
        : 'Added after signing',
      at: damage.createdAt,
      by: crewName(job, damage.createdBy),
      custody: custodyAt(damage.createdAt),
      damages: [damage],
    });
  }
  return [
    {
      kind: 'listed',
      title: item.createdAt > lockedAt ? 'Listed after signing' : 'Listed',
      at: item.createdAt,
      by: crewName(job, item.createdBy),
      custody: custodyAt(item.createdAt),
      damages: damages.filter(damage => !isLate(damage)),
    },
    ...steps,
  ];
};

export const lastSighting = timeline =>
  timeline
    .filter(step => step.kind !== 'noted' && step.result !== 'missing')
    .pop();

// What helps a crew to find a piece.
export const missingPieceFacts = (job, itemId) => {
  const { contents } = job;
  const item = contents.get('items', itemId);
  const owners = [item, ...contents.where('damages', 'itemId', itemId)];
  const others = sortByTag(
    contents.where('items', 'tagRollId', item.tagRollId),
  ).filter(other => other.id !== itemId);
  return {
    item,
    room: item.room,
    photos: owners.flatMap(({ id }) =>
      inCreationOrder(contents.where('photos', 'ownerId', id)),
    ),
    neighbours: [
      ...others.filter(other => other.tagNo < item.tagNo).slice(-2),
      ...others.filter(other => other.tagNo >= item.tagNo).slice(0, 2),
    ],
    lastSeen: lastSighting(itemTimeline(job, itemId)),
  };
};
