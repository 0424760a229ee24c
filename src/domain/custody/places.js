import { groupBy } from '../collections.js';
import { ruleError } from '../errors/index.js';
import { t } from '../language/index.js';
import { inCreationOrder } from '../records/lists.js';
import { compareText } from '../strings.js';
import { sortByTag } from '../tags/labels.js';
import { findCustody, listAccountableItems, listLots } from './holders.js';
import { countUnits, isIn, isWith } from './lots.js';
import { readMarkAuthor } from './marks.js';

// A place is a note on where a holder keeps an item. It needs no signature.

const VAULT = /^(?:vault|b[oó]veda|v)?[ #-]?0{0,5}([a-z]?\d{1,6}[a-z]?)$/i;

// "14", "v14" and "bóveda 14" are all Vault 14.
export const normalisePlace = text => {
  const place = text.trim().replace(/\s+/g, ' ');
  const [, number] = VAULT.exec(place) ?? [];
  return number ? `Vault ${number.toUpperCase()}` : place;
};

export const readVaultNumber = place => /^Vault (.+)/i.exec(place ?? '')?.[1];

// A stored place, or a list of them. Any but a vault is someone's own words.
export const translatePlace = places =>
  places?.replace(
    /(^|, )Vault ([A-Z]?\d+[A-Z]?)(?=, |$)/g,
    (_, comma, number) => comma + t('Vault {number}', { number }),
  );

export const isStored = lot =>
  lot.state === 'held' && Boolean(lot.isStored || readVaultNumber(lot.place));

// Vault 9 comes before Vault 10, and no place comes last.
export const comparePlaces = (a, b) =>
  Number(!a) - Number(!b) ||
  compareText(
    ...[a, b].map(place => place.replace(/\d+/, no => no.padStart(8, '0'))),
  );

export const nameEveryPlace = lots =>
  [...new Set(lots.map(lot => lot.place))]
    .filter(Boolean)
    .sort(comparePlaces)
    .join(', ');

// What one party holds, as `[{ place, entries: [{ item, count }] }]`.
export const listByPlace = (job, party) => {
  const custody = findCustody(job);
  const entries = sortByTag(listAccountableItems(job, custody)).flatMap(item =>
    Array.from(
      groupBy(
        listLots(custody, item).filter(isIn('held')).filter(isWith(party)),
        lot => lot.place ?? '',
      ),
      ([place, lots]) => ({
        place,
        item,
        count: countUnits(lots),
      }),
    ),
  );
  return Array.from(groupBy(entries, entry => entry.place))
    .map(([place, ofPlace]) => ({ place, entries: ofPlace }))
    .sort((a, b) => comparePlaces(a.place, b.place));
};

// Where the user was last putting items at a hand-off.
export const findLastPlace = ({ contents }, handOff, user) =>
  inCreationOrder(
    contents
      .where('checks', 'handOffId', handOff.id)
      .filter(mark => mark.place && readMarkAuthor(mark) === user.id),
  ).pop()?.place ?? '';

// The note names the hand-offs that brought the units, so it lapses by itself
// when they leave. An empty `place` clears it.
export const regroupItems = (job, { party, itemIds, place }) => {
  const custody = findCustody(job);
  return itemIds.map(itemId => {
    const item = job.contents.get('items', itemId);
    const lots = item ? listLots(custody, item).filter(isWith(party)) : [];
    if (!lots.some(isIn('held'))) {
      throw ruleError('regroup_not_held', { tag: item?.tagLabel ?? itemId });
    }
    const handOffIds = [...new Set(lots.map(lot => lot.handOffId))];
    const placement = { place: normalisePlace(place), handOffIds };
    return { type: 'items', id: itemId, fields: { placement } };
  });
};
