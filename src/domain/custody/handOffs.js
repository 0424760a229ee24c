import { pick } from '../collections.js';
import { derivedId } from '../ids.js';
import { inCreationOrder } from '../records/lists.js';
import { ruleError } from '../errors/index.js';
import { latestChecks, signedHandOffs } from './chain.js';
import {
  chosenReceiver,
  crewParty,
  custodianOf,
  giverOf,
  lastHandOff,
  receiverOf,
} from './parties.js';

export const eventNames = {
  pickup: 'Pickup',
  transfer: 'Transfer',
  delivery: 'Delivery',
};

export const handOffName = handOff =>
  handOff.followUp ? `Found after ${handOff.event}` : eventNames[handOff.event];

export const openEvents = job => {
  const last = lastHandOff(job);
  if (job.shipment.status === 'closed' || last?.event === 'delivery') {
    return [];
  }
  if (last) {
    return ['transfer', 'delivery'];
  }
  return job.contents.count('items') > 0 ? ['pickup'] : [];
};

export const hasShortages = job =>
  Array.from(
    latestChecks(signedHandOffs(job.contents.all('handOffs'))).values(),
  ).some(({ check }) => check.result === 'missing' || check.shortBy > 0);

// An open hand-off that another has overtaken can no longer be signed.
const isCurrent = (job, handOff) =>
  handOff?.state === 'open' &&
  handOff.previousId === (lastHandOff(job)?.id ?? null);

export const currentHandOff = job =>
  inCreationOrder(
    job.contents.all('handOffs').filter(handOff => isCurrent(job, handOff)),
  )[0] ?? null;

export const requireOpen = (job, handOffId) => {
  const handOff = job.contents.get('handOffs', handOffId);
  if (isCurrent(job, handOff)) {
    return handOff;
  }
  const reasons = {
    signed: 'hand_off_signed',
    cancelled: 'hand_off_cancelled',
    open: 'hand_off_overtaken',
  };
  throw ruleError(reasons[handOff?.state] ?? 'hand_off_absent');
};

const plan = (job, { event, followUp, from, to }) => {
  const shipmentId = job.shipment.id;
  const previousId = lastHandOff(job)?.id ?? null;
  const idOf = attempt =>
    derivedId('handOff', shipmentId, event, previousId, followUp, attempt);
  const isSpent = id =>
    (job.contents.get('handOffs', id)?.state ?? 'open') !== 'open';
  let attempt = 1;
  while (isSpent(idOf(attempt))) {
    attempt += 1;
  }
  const id = idOf(attempt);
  const current = currentHandOff(job);
  if (current && current.id !== id) {
    throw ruleError('hand_off_open', { name: handOffName(current) });
  }
  return {
    type: 'handOffs',
    id,
    fields: {
      shipmentId,
      event,
      fromParty: from.name,
      fromUserId: from.userId,
      toKind: to.kind,
      toParty: to.name,
      toCompany: to.company,
      toUserId: to.userId,
      previousId,
      followUp,
      state: 'open',
    },
  };
};

const whyNot = (job, event) => {
  const last = lastHandOff(job);
  if (job.shipment.status === 'closed') {
    return 'closed_to_hand_offs';
  }
  if (!last) {
    return event === 'pickup' ? 'pickup_without_items' : 'pickup_unsigned';
  }
  return last.event === 'delivery'
    ? 'delivery_already_signed'
    : 'pickup_already_signed';
};

// Starting the open hand-off again only changes its receiver.
export const startHandOff = (job, { event, to }, user) => {
  if (!openEvents(job).includes(event)) {
    throw ruleError(whyNot(job, event));
  }
  const from = custodianOf(job);
  const receiver = chosenReceiver(job, event, to, user);
  if (receiver.userId && receiver.userId === from.userId) {
    throw ruleError('already_has_custody', { name: from.name });
  }
  return [plan(job, { event, followUp: false, from, to: receiver })];
};

// A receipt for pieces that turned up: they go to whoever holds the shipment.
// A holder who starts it gets them from whoever handed the shipment over.
export const startFoundLater = (job, user) => {
  if (!hasShortages(job)) {
    throw ruleError('nothing_missing');
  }
  const last = lastHandOff(job);
  const to = receiverOf(last);
  const from = to.userId === user.id ? giverOf(job, last) : crewParty(user);
  return [plan(job, { event: last.event, followUp: true, from, to })];
};

export const cancelHandOff = (job, handOffId) => {
  requireOpen(job, handOffId);
  return [{ type: 'handOffs', id: handOffId, fields: { state: 'cancelled' } }];
};

// What both parties sign for, in a snapshot and in the signed record alike.
export const termsOf = handOff =>
  pick(handOff, [
    'event',
    'followUp',
    'previousId',
    'fromParty',
    'fromUserId',
    'toKind',
    'toParty',
    'toCompany',
    'toUserId',
  ]);
