import { groupBy } from '../collections.js';
import { english } from '../language/index.js';
import { inCreationOrder } from '../records/lists.js';
import { findLockingTime } from '../records/signedDocuments.js';
import { sortByTag } from '../tags/labels.js';
import { readCheckedId } from './chain.js';
import { eventNames } from './handOffs.js';
import { findCustody } from './holders.js';
import { listLateFindings } from './lateFindings.js';
import { listMarks, readMarkAuthor } from './marks.js';
import { crewName, partyName } from './parties.js';

// Titles here are English, for exports. A screen shows them with `t`.

// Every hand-off that moved items, first to last.
export const chainOfCustody = job =>
  findCustody(job).links.map(({ handOff, giver, receiver, at }) => ({
    handOff,
    title: eventNames[handOff.event],
    from: giver,
    to: receiver,
    at,
    itemCount: handOff.checks.filter(({ result }) => result !== 'missing')
      .length,
  }));

const buildHandOffStep = (job, move) => {
  const { handOff, giver, receiver, at, itemId, stay, watch } = move;
  const check = move.check ?? { result: 'staying' };
  const mark = listMarks(job, readCheckedId(handOff), itemId).find(
    ({ method }) => method === check.method,
  );
  return {
    key: handOff.id,
    kind: 'handOff',
    title: eventNames[handOff.event],
    at,
    by: crewName(job, mark ? readMarkAuthor(mark) : handOff.updatedBy),
    handOffId: handOff.id,
    isSigned: handOff.state === 'signed',
    from: giver,
    to: receiver,
    shortBy: 0,
    ...check,
    stay,
    custody: partyName(watch),
    damages: (check.damageIds ?? [])
      .map(id => job.contents.get('damages', id))
      .filter(Boolean),
  };
};

// To stay where it is, is no step in an item's story, unless it stays for good.
const listHandOffSteps = (job, itemId) =>
  (findCustody(job).movesByItem.get(itemId) ?? [])
    .filter(({ check, stay }) => check || stay.reason === 'kept')
    .map(move => buildHandOffStep(job, move));

const lateTitles = {
  missing: english('Marked missing on another phone, not on the receipt'),
  short: english('Marked short on another phone, not on the receipt'),
  staying: english('Marked as staying on another phone, not on the receipt'),
  present: english('Marked present on another phone, not on the receipt'),
  damage: english('Damage noted on another phone, not on the receipt'),
  extra: english(
    'Matched to an untagged piece on another phone, not on the receipt',
  ),
};

const buildLateStep = ({ id, kind, record, link, watch, by, isSigned }) => ({
  key: id,
  kind: 'late',
  title: lateTitles[kind],
  at: record.createdAt,
  by,
  handOffId: link.handOff.id,
  isSigned,
  shortBy: kind === 'short' ? record.shortBy : 0,
  custody: partyName(watch),
  damages: kind === 'damage' ? [record] : [],
});

const deletedByItem = new WeakMap();

// The record set indexes only what is live.
const listDeletedDamages = ({ contents }, itemId) => {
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
// that its `custody` names. `lateFindings: []` leaves those out, which is quicker.
export const itemTimeline = (
  job,
  itemId,
  { lateFindings = listLateFindings(job) } = {},
) => {
  const item = job.contents.get('items', itemId);
  const lockedAt = findLockingTime(job, item.createdBy);
  const signed = listHandOffSteps(job, itemId);
  const custodyAt = time => {
    const step = signed
      .filter(({ at, result }) => at <= time && result !== 'staying')
      .pop();
    if (!step) {
      return job.shipment.customerName;
    }
    return step.result === 'missing' ? step.custody : partyName(step.to);
  };
  const late = lateFindings
    .filter(finding => finding.item?.id === itemId)
    .map(buildLateStep);
  const steps = signed.flatMap(step => [
    step,
    ...late.filter(({ handOffId }) => handOffId === step.handOffId),
  ]);
  steps.push(...late.filter(step => !steps.includes(step)));
  const placedIds = new Set(
    steps.flatMap(step => step.damages.map(damage => damage.id)),
  );
  const isAfterSigning = (time, userId) =>
    time > item.createdAt && time > findLockingTime(job, userId);
  // What was deleted before signing was a slip; what was deleted later is evidence.
  const damages = inCreationOrder([
    ...job.contents.where('damages', 'itemId', itemId),
    ...listDeletedDamages(job, itemId).filter(damage =>
      isAfterSigning(damage.updatedAt, damage.updatedBy),
    ),
  ]).filter(damage => !placedIds.has(damage.id));
  const isLate = damage =>
    Boolean(damage.handOffId) ||
    isAfterSigning(damage.createdAt, damage.createdBy);

  const note = (title, at, userId, details) => {
    const later = steps.findIndex(step => step.at > at);
    steps.splice(later < 0 ? steps.length : later, 0, {
      key: details.damages[0].id,
      kind: 'noted',
      title,
      at,
      by: crewName(job, userId),
      ...details,
    });
  };
  for (const damage of damages) {
    const { id, handOffId, createdAt, updatedAt } = damage;
    const custody = custodyAt(isLate(damage) ? createdAt : item.createdAt);
    if (isLate(damage)) {
      const title = handOffId
        ? english('Noted at a hand-off, not signed')
        : english('Added after signing');
      note(title, createdAt, damage.createdBy, { custody, damages: [damage] });
    }
    if (
      !handOffId &&
      isAfterSigning(updatedAt, damage.updatedBy) &&
      updatedAt > createdAt
    ) {
      const title = damage.deleted
        ? english('Damage removed after signing')
        : english('Damage reworded after signing');
      // Under another id, as the damage and its photos are in an earlier step.
      note(title, updatedAt, damage.updatedBy, {
        custody,
        damages: [{ ...damage, id: `${id}/changed` }],
      });
    }
  }
  return [
    {
      key: 'listed',
      kind: 'listed',
      title:
        item.createdAt > lockedAt
          ? english('Listed after signing')
          : english('Listed'),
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
    .filter(
      ({ kind, result }) =>
        kind === 'listed' || result === 'present' || result === 'damaged',
    )
    .pop();

// What helps a crew to find a piece.
export const describeMissingItem = (job, itemId) => {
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
    lastSeen: lastSighting(itemTimeline(job, itemId, { lateFindings: [] })),
  };
};
