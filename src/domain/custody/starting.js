import { ruleError } from '../errors/index.js';
import { derivedId } from '../ids.js';
import { isRecorded } from './chain.js';
import { listOpenHandOffs, requireOpen } from './handOffs.js';
import { findCustody } from './holders.js';
import { buildPartyKey, isSameParty } from './lots.js';
import {
  chosenReceiver,
  crewParty,
  describeGiver,
  describeReceiver,
} from './parties.js';
import { listAnswerable, listHolders, listKeepers } from './whereabouts.js';

export const stayReasons = {
  pickup: ['nextTruck', 'kept'],
  transfer: ['nextTruck', 'storage'],
  delivery: ['nextTruck', 'storage'],
};

export const requireStayReason = (event, reason) => {
  if (!stayReasons[event].includes(reason)) {
    throw ruleError('stay_reason_unchosen');
  }
  return reason;
};

export const listEventsFrom = ({ kind }) =>
  kind === 'customer' ? ['pickup'] : ['transfer', 'delivery'];

// Who can hand something over, as `{ key, party, items }`. Missing items come
// from whoever answers for them, or from the crew member who found them. Those
// that never left the house can come only from the customer. With `wasKept`,
// it is the customer, with what she kept.
export const listGivers = (job, { followUp, wasKept, user }) => {
  if (!followUp) {
    const list = wasKept ? listKeepers : listHolders;
    return job.shipment.status === 'closed' ? [] : list(job);
  }
  const answerable = listAnswerable(job);
  const items = answerable
    .filter(({ party }) => party.kind !== 'customer')
    .flatMap(giver => giver.items);
  const party = crewParty(user);
  const key = buildPartyKey(party);
  return items.length === 0 || answerable.some(giver => giver.key === key)
    ? answerable
    : [...answerable, { key, party, items: [...new Set(items)] }];
};

export const openEvents = job => {
  const events = listGivers(job, {}).flatMap(({ party }) =>
    listEventsFrom(party),
  );
  return ['pickup', 'transfer', 'delivery'].filter(one => events.includes(one));
};

const explainNoGiver = (job, { event, followUp }) => {
  if (followUp) {
    return 'nothing_missing';
  }
  if (job.shipment.status === 'closed') {
    return 'closed_to_hand_offs';
  }
  if (findCustody(job).links.length === 0) {
    return event === 'pickup' ? 'pickup_without_items' : 'pickup_unsigned';
  }
  return event === 'pickup'
    ? 'pickup_already_signed'
    : 'delivery_already_signed';
};

const chooseGiver = (job, request, user) => {
  const { event, from, followUp, wasKept, itemIds } = request;
  const givers = listGivers(job, { followUp, wasKept, user }).filter(
    ({ party }) => listEventsFrom(party).includes(event),
  );
  if (givers.length === 0) {
    throw ruleError(explainNoGiver(job, { event, followUp }));
  }
  const giver = from
    ? givers.find(({ key }) => key === from)
    : (givers.find(({ items }) =>
        items.some(({ id }) => id === itemIds?.[0]),
      ) ??
      givers.find(({ party }) => party.userId === user.id) ??
      (givers.length === 1 && givers[0]));
  if (!giver) {
    throw ruleError('giver_unchosen');
  }
  return giver;
};

const buildReceiverFields = (job, { event, giver, to }, user) => {
  const receiver = chosenReceiver(job, event, to, user);
  if (event !== 'delivery' && isSameParty(receiver, giver)) {
    throw ruleError('already_has_custody', {
      name: giver.company || giver.name,
    });
  }
  return {
    toKind: receiver.kind,
    toParty: receiver.name,
    toCompany: receiver.company,
    toUserId: receiver.userId,
    storage: event !== 'delivery' && (to.storage ?? to.kind === 'outside'),
  };
};

const buildChoiceFields = (giver, { event, itemIds, stayReason, wasKept }) => {
  if (!itemIds && !wasKept) {
    return { itemIds: null, stayReason: null };
  }
  const wanted = new Set(itemIds ?? giver.items.map(({ id }) => id));
  const held = giver.items.map(({ id }) => id).filter(id => wanted.has(id));
  if (held.length === 0 || held.length < wanted.size) {
    throw ruleError(wanted.size === 0 ? 'items_unchosen' : 'items_not_held', {
      name: giver.party.company || giver.party.name,
    });
  }
  // Kept items must be named. What else she has still waits for its truck.
  if (wasKept) {
    return { itemIds: held, stayReason: 'nextTruck' };
  }
  return held.length === giver.items.length
    ? { itemIds: null, stayReason: null }
    : { itemIds: held, stayReason: requireStayReason(event, stayReason) };
};

const describeTerms = (job, handOff) =>
  [
    handOff.event,
    buildPartyKey(describeGiver(job, handOff)),
    buildPartyKey(describeReceiver(handOff)),
    handOff.followUp,
    handOff.itemIds ?? '',
  ].join();

// `request` is `{ event, to, from?, itemIds?, stayReason?, followUp?, wasKept? }`,
// where `from` is a giver's key. Phones that start the same terms check one list,
// also offline. Other terms make another hand-off, so joining never changes any.
export const startHandOff = (job, request, user) => {
  const { event, to, followUp = false } = request;
  const giver = chooseGiver(job, request, user);
  const { party } = giver;
  const fields = {
    shipmentId: job.shipment.id,
    event,
    fromKind: party.kind,
    fromParty: party.name,
    fromCompany: party.company,
    fromUserId: party.userId,
    ...buildReceiverFields(job, { event, giver: party, to }, user),
    ...buildChoiceFields(giver, followUp ? {} : request),
    previousId: findCustody(job).links.slice(-1)[0]?.handOff.id ?? null,
    followUp,
    state: 'open',
  };
  const terms = describeTerms(job, fields);
  const joined = listOpenHandOffs(job).find(
    open => !isRecorded(open) && describeTerms(job, open) === terms,
  );
  if (joined) {
    return [{ type: 'handOffs', id: joined.id, fields: {} }];
  }
  for (let attempt = 1; ; attempt += 1) {
    const { shipmentId, previousId } = fields;
    const id = derivedId('handOff', shipmentId, previousId, terms, attempt);
    if (!job.contents.get('handOffs', id)) {
      return [{ type: 'handOffs', id, fields }];
    }
  }
};

export const changeReceiver = (job, { handOffId, to }, user) => {
  const handOff = requireOpen(job, handOffId);
  if (isRecorded(handOff)) {
    throw ruleError('hand_off_reported');
  }
  const terms = {
    event: handOff.event,
    giver: describeGiver(job, handOff),
    to,
  };
  const fields = buildReceiverFields(job, terms, user);
  return [{ type: 'handOffs', id: handOffId, fields }];
};
