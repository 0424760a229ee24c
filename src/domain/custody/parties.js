import { ruleError } from '../errors/index.js';
import { english, t } from '../language/index.js';

// A party is `{ kind, name, company, userId }`.

export const receiverKinds = {
  pickup: ['crew', 'outside'],
  transfer: ['crew', 'outside'],
  delivery: ['customer', 'outside'],
};

export const customerParty = shipment => ({
  kind: 'customer',
  name: shipment.customerName,
  company: '',
  userId: null,
});

export const crewParty = member => ({
  kind: 'crew',
  name: member.name,
  company: '',
  userId: member.id,
});

export const describeReceiver = handOff => ({
  kind: handOff.toKind,
  name: handOff.toParty,
  company: handOff.toCompany,
  userId: handOff.toUserId,
});

export const readGiver = (handOff, findHandOff) => {
  const { fromKind, fromParty: name, fromCompany, fromUserId } = handOff;
  if (fromUserId) {
    return crewParty({ id: fromUserId, name });
  }
  // Version 0.2.0 stored no kind: the giver had received the one before.
  const previous = !fromKind && findHandOff(handOff.previousId);
  if (!previous) {
    const company = fromCompany ?? '';
    return { kind: fromKind ?? 'customer', name, company, userId: null };
  }
  return handOff.followUp
    ? readGiver({ ...previous, followUp: false }, findHandOff)
    : describeReceiver(previous);
};

export const describeGiver = (job, handOff) =>
  readGiver(handOff, id => job.contents.get('handOffs', id));

export const partyName = ({ name, company }) =>
  company ? `${name} (${company})` : name;

const UNKNOWN_MEMBER = english('A crew member');

// It may be signed for, so it is the same in every language.
export const crewName = (job, userId) =>
  job.directory.get('crew', userId)?.name ?? UNKNOWN_MEMBER;

export const translateCrewName = name =>
  name === UNKNOWN_MEMBER ? t(name) : name;

// Turns what the user chose into the party that receives the items.
export const chosenReceiver = (job, event, to, user) => {
  if (!receiverKinds[event].includes(to.kind)) {
    throw ruleError('receiver_unchosen');
  }
  if (to.kind === 'crew') {
    const member =
      to.userId === user.id ? user : job.directory.get('crew', to.userId);
    if (!member || member.removed) {
      throw ruleError('crew_member_unchosen');
    }
    return crewParty(member);
  }
  const name = to.name?.trim();
  if (to.kind === 'customer') {
    return { ...customerParty(job.shipment), ...(name && { name }) };
  }
  const company = to.company?.trim();
  if (!name) {
    throw ruleError('receiver_unnamed');
  }
  if (!company) {
    throw ruleError('company_unnamed');
  }
  return { kind: 'outside', name, company, userId: null };
};
