import { groupBy } from '../collections.js';
import { lockingDocuments } from '../records/signedDocuments.js';
import { inCreationOrder } from '../records/lists.js';
import { sortByTag } from '../tags/labels.js';
import { signedHandOffs } from './chain.js';
import { handOffName } from './handOffs.js';
import { checkIdOf } from './line.js';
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
    const markId = checkIdOf(handOff.id, itemId, check.method);
    const marked = job.contents.get('checks', markId);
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

const deletedByItem = new WeakMap();

// The record set indexes only what is live.
const deletedDamagesOf = ({ contents }, itemId) => {
  const version = contents.version('damages');
  if (deletedByItem.get(contents.identity)?.version !== version) {
    const deleted = contents
      .everything('damages')
      .filter(damage => damage.deleted && !damage.handOffId);
    const index = groupBy(deleted, damage => damage.itemId);
    deletedByItem.set(contents.identity, { version, index });
  }
  return deletedByItem.get(contents.identity).index.get(itemId) ?? [];
};

// An item's life in order. Each step's `damages` first appeared in the custody
// that its `custody` names. Pass `chain` when asking about many items.
export const itemTimeline = (job, itemId, chain = chainOfCustody(job)) => {
  const item = job.contents.get('items', itemId);
  const [lockedAt] = lockingDocuments(job)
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
  const listedUntil = item.createdAt > lockedAt ? item.createdAt : lockedAt;
  // What was deleted before signing was a slip; what was deleted later is evidence.
  const damages = inCreationOrder([
    ...job.contents.where('damages', 'itemId', itemId),
    ...deletedDamagesOf(job, itemId).filter(
      damage => damage.updatedAt > listedUntil,
    ),
  ]).filter(damage => !signedIds.has(damage.id));
  const isLate = damage =>
    Boolean(damage.handOffId) || damage.createdAt > listedUntil;

  const steps = [...signed];
  const note = (title, at, userId, details) => {
    const later = steps.findIndex(step => step.at > at);
    steps.splice(later < 0 ? steps.length : later, 0, {
      kind: 'noted',
      title,
      at,
      by: crewName(job, userId),
      ...details,
    });
  };
  // A receipt cannot change, but the word of a phone that synced too late shows.
  for (const step of signed.filter(({ method }) => method === 'bulk')) {
    const own = job.contents.get('checks', checkIdOf(step.handOffId, itemId));
    if (
      own &&
      !own.deleted &&
      (own.result === 'missing' || own.shortBy > step.shortBy)
    ) {
      const word =
        own.result === 'missing' ? 'missing' : `${own.shortBy} short`;
      const title = `Marked ${word} on another phone, not on the receipt`;
      note(title, own.updatedAt, own.updatedBy, { damages: [] });
    }
  }
  for (const damage of damages) {
    const { id, handOffId, createdAt, updatedAt } = damage;
    const custody = custodyAt(isLate(damage) ? createdAt : item.createdAt);
    if (isLate(damage)) {
      const title = handOffId
        ? 'Noted at a hand-off, not signed'
        : 'Added after signing';
      note(title, createdAt, damage.createdBy, { custody, damages: [damage] });
    }
    if (!handOffId && updatedAt > listedUntil && updatedAt > createdAt) {
      const title = damage.deleted
        ? 'Damage removed after signing'
        : 'Damage reworded after signing';
      // Under another id, as the damage and its photos are in an earlier step.
      note(title, updatedAt, damage.updatedBy, {
        custody,
        damages: [{ ...damage, id: `${id}/changed` }],
      });
    }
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
