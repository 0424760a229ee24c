import { groupBy } from '../collections.js';
import { inLocale, plural, t } from '../language/index.js';
import { sortByTag } from '../tags/labels.js';
import { findCustody, listAccountableItems, listLots } from './holders.js';
import { buildPartyKey, countUnits, isIn, isUndelivered } from './lots.js';
import { customerParty, partyName } from './parties.js';
import {
  comparePlaces,
  nameEveryPlace,
  readVaultNumber,
  translatePlace,
} from './places.js';

const STATE_ORDER = ['delivered', 'held', 'origin', 'kept', 'missing'];

const listEveryLot = job => {
  const custody = findCustody(job);
  return sortByTag(listAccountableItems(job, custody)).flatMap(item =>
    listLots(custody, item).map(lot => ({ ...lot, item })),
  );
};

const countItems = lots => new Set(lots.map(lot => lot.item)).size;

const groupByParty = (job, lots) =>
  Array.from(
    groupBy(lots, lot => buildPartyKey(lot.party)),
    ([key, own]) => ({
      key,
      party:
        own[0].party.kind === 'customer'
          ? customerParty(job.shipment)
          : own[0].party,
      items: [...new Set(own.map(lot => lot.item))],
    }),
  );

// Who has items to hand over, as `{ key, party, items }`.
export const listHolders = job =>
  groupByParty(job, listEveryLot(job).filter(isUndelivered));

// Who answers for missing items, in the same shape.
export const listAnswerable = job =>
  groupByParty(job, listEveryLot(job).filter(isIn('missing')));

// The customer, with what she kept, in the same shape.
export const listKeepers = job =>
  groupByParty(job, listEveryLot(job).filter(isIn('kept')));

export const isAnyItemAwaitingPickup = job =>
  listEveryLot(job).some(isIn('origin'));

const joinWithAnd = words =>
  words.length > 1
    ? t('{first} and {second}', {
        first: words.slice(0, -1).join(', '),
        second: words[words.length - 1],
      })
    : words[0];

// "Ben Okafor and Lee Park (Mesa Storage)": who has items now, or had them last.
export const nameCustodians = job => {
  const holders = listHolders(job).map(holder => holder.party);
  const last = findCustody(job).links.slice(-1)[0]?.receiver;
  const parties =
    holders.length > 0 ? holders : [last ?? customerParty(job.shipment)];
  return joinWithAnd(parties.map(partyName));
};

const describeGroup = (lots, count) => {
  const [{ state, party }] = lots;
  const vaults = [...new Set(lots.map(lot => lot.place ?? ''))]
    .sort(comparePlaces)
    .map(readVaultNumber)
    .filter(Boolean);
  if (state === 'held' && vaults.length > 0) {
    return vaults.length === 1
      ? t('{count} in vault {vault}', { count, vault: vaults[0] })
      : t('{count} in vaults {vaults}', { count, vaults: joinWithAnd(vaults) });
  }
  return {
    delivered: plural(count, '1 delivered', '{count} delivered'),
    held: t('{count} with {name}', {
      count,
      name: party.company || party.name,
    }),
    origin: t('{count} awaiting pickup', { count }),
    kept: t('{count} kept', { count }),
    missing: plural(count, '1 missing', '{count} missing'),
  }[state];
};

const buildGroupKey = lot =>
  lot.state === 'held'
    ? `${buildPartyKey(lot.party)}/${Boolean(readVaultNumber(lot.place))}`
    : lot.state;

const describeLots = (lots, count) =>
  Array.from(groupBy(lots, buildGroupKey).values())
    .sort(
      ([a], [b]) => STATE_ORDER.indexOf(a.state) - STATE_ORDER.indexOf(b.state),
    )
    .map(group => describeGroup(group, count(group)))
    .join(' · ');

// "12 delivered · 20 in vaults 14 and 15 · 1 kept", or '' before any hand-off.
// An item whose units have parted counts in each place.
export const describeWhereabouts = job =>
  findCustody(job).links.length > 0
    ? describeLots(listEveryLot(job), countItems)
    : '';

// One lot in full: "With Mesa Storage, Vault 14".
export const describeLot = ({ state, party, place }) => {
  const name = partyName(party);
  return {
    origin: t('With the customer'),
    held: place
      ? t('With {name}, {place}', { name, place: translatePlace(place) })
      : t('With {name}', { name }),
    delivered: t('Delivered to {name}', { name }),
    kept: t('Kept by the customer'),
    missing: t('Missing, last with {name}', { name }),
  }[state];
};

const findCondition = (lots, moves = []) => {
  if (lots.some(isIn('missing'))) {
    return lots.every(isIn('missing')) ? 'missing' : 'short';
  }
  return moves.some(({ check }) => check?.result === 'damaged')
    ? 'damaged'
    : 'good';
};

// `{ holder, place, condition, lots }` of one item, in English for exports.
export const describeItemCustody = (job, item) => {
  const custody = findCustody(job);
  const lots = listLots(custody, item).map(lot =>
    lot.state === 'origin'
      ? { ...lot, party: customerParty(job.shipment) }
      : lot,
  );
  const holders = new Set(
    lots.map(lot => (lot.state === 'missing' ? '' : partyName(lot.party))),
  );
  return {
    holder:
      holders.size === 1
        ? [...holders][0]
        : inLocale('en-US', () => describeLots(lots, countUnits)),
    place: nameEveryPlace(lots),
    condition: findCondition(lots, custody.movesByItem.get(item.id)),
    lots,
  };
};

// Whether a hand-off has named the item, so that it has a story to tell.
export const hasItemMoved = (job, itemId) =>
  findCustody(job)
    .movesByItem.get(itemId)
    ?.some(move => move.check) ?? false;
