import * as v from 'valibot';
import { activeCrew } from '../../accounts/crew.js';
import { custodianOf, receiverKinds } from '../index.js';
import { handOffFields } from '../../records/schemas/handOffs.js';
import { optionalText } from '../../records/fields.js';

// Which fields an event needs is for `startHandOff` to say.
export const receiverForm = v.object({
  event: handOffFields.event,
  kind: handOffFields.toKind,
  userId: handOffFields.toUserId,
  name: optionalText(),
  company: handOffFields.toCompany,
});

export const possibleReceivers = job => {
  const holderId = custodianOf(job).userId;
  return activeCrew(job.directory).filter(member => member.id !== holderId);
};

export const nameToOffer = (job, kind) =>
  kind === 'customer' ? job.shipment.customerName : '';

export const usualReceiver = (job, event, user) => {
  const [kind] = receiverKinds[event];
  return {
    event,
    kind,
    userId: custodianOf(job).userId === user.id ? null : user.id,
    name: nameToOffer(job, kind),
    company: '',
  };
};

// Whoever holds the shipment is most likely to be delivering it, and anyone
// else to be taking it over.
export const likelyEvent = (job, events, user) =>
  custodianOf(job).userId === user.id ? events[events.length - 1] : events[0];

export const receiverValues = handOff => ({
  event: handOff.event,
  kind: handOff.toKind,
  userId: handOff.toUserId,
  name: handOff.toKind === 'crew' ? '' : handOff.toParty,
  company: handOff.toCompany,
});
