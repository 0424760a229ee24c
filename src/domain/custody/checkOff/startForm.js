import * as v from 'valibot';
import { activeCrew } from '../../accounts/crew.js';
import { optionalText, orNull } from '../../records/fields.js';
import { handOffFields } from '../../records/schemas/handOffs.js';
import { buildPartyKey } from '../lots.js';
import { crewParty, receiverKinds } from '../parties.js';
import { listEventsFrom, listGivers } from '../starting.js';
import { listHolders } from '../whereabouts.js';

// Which fields an event needs is for `startHandOff` to say.
export const startForm = v.object({
  event: handOffFields.event,
  from: orNull(v.string()),
  kind: handOffFields.toKind,
  userId: handOffFields.toUserId,
  name: optionalText(),
  company: handOffFields.toCompany,
  storage: handOffFields.storage,
  itemIds: handOffFields.itemIds,
  stayReason: handOffFields.stayReason,
});

// `purpose` may have `followUp` or `wasKept`.
export const buildStartRequest = (values, purpose) => {
  const { event, from, itemIds, stayReason, ...to } = values;
  return { event, from, itemIds, stayReason, ...purpose, to };
};

export const listPossibleReceivers = (job, giverKey) =>
  activeCrew(job.directory).filter(
    member => buildPartyKey(crewParty(member)) !== giverKey,
  );

// The receiver's fields when the user picks another kind of party.
export const buildBlankReceiver = (job, event, kind) => ({
  kind,
  name: kind === 'customer' ? job.shipment.customerName : '',
  storage: kind === 'outside' && event !== 'delivery',
});

// A packer who starts a pickup is loading the driver's truck, not her own.
const findLikelyReceiverId = ({ shipment, directory }, event, user) => {
  const drivers = shipment.assignedUserIds.filter(id => {
    const member = directory.get('crew', id);
    return member?.role === 'driver' && !member.removed;
  });
  const driverId =
    shipment.loadDriverId ?? (drivers.length === 1 && drivers[0]);
  return (event === 'pickup' && user.role !== 'driver' && driverId) || user.id;
};

export const buildReceiverValues = (party, storage) => ({
  kind: party.kind,
  userId: party.userId,
  name: party.kind === 'crew' ? '' : party.name,
  company: party.company,
  storage: Boolean(storage),
});

export const listGiversAt = (givers, event) =>
  givers.filter(({ party }) => listEventsFrom(party).includes(event));

// What the form offers. `event` and `from` are what the user has chosen so far.
export const buildStartValues = (
  job,
  user,
  { followUp, wasKept, ...chosen },
) => {
  const all = listGivers(job, { followUp, wasKept, user });
  const givers = chosen.event ? listGiversAt(all, chosen.event) : all;
  const isUser = ({ party }) => party.userId === user.id;
  const isCustomer = ({ party }) => party.kind === 'customer';
  const holders = listHolders(job).filter(holder => !isCustomer(holder));
  // Found items join the rest, so their finder gives them unless he has that.
  const preferences = followUp
    ? [isCustomer, holders.some(isUser) ? one => !isUser(one) : isUser]
    : [isUser, isCustomer];
  const giver = [({ key }) => key === chosen.from, ...preferences, Boolean]
    .map(passes => givers.find(passes))
    .find(Boolean);
  const holder = followUp && holders.find(({ key }) => key !== giver.key);

  // Whoever holds items is most likely to be delivering them,
  // and anyone else to be taking them over.
  const isDelivering = followUp ? !holder : isUser(giver);
  const events = listEventsFrom(giver.party);
  const event = chosen.event ?? events[isDelivering ? events.length - 1 : 0];
  const receiverId = findLikelyReceiverId(job, event, user);
  const isStoring = giver.party.kind === 'outside';
  return {
    event,
    from: giver.key,
    itemIds: null,
    stayReason: isStoring ? 'storage' : 'nextTruck',
    ...(holder && event !== 'delivery'
      ? buildReceiverValues(holder.party, holder.party.kind === 'outside')
      : {
          ...buildBlankReceiver(job, event, receiverKinds[event][0]),
          userId: giver.party.userId === receiverId ? null : receiverId,
          company: '',
        }),
  };
};
