import { DAY } from '../durations.js';
import { compact, listWords } from '../words.js';
import { readStreet } from './addresses.js';
import { lastName } from './names.js';
import { STREET_TYPES } from './places.js';

export const SAME_MOVE_DAYS = 14;
const PHONE_DIGITS = 10;

const nameKey = name => listWords(name).sort().join(' ');
const surnameKey = name => compact(lastName(name));
const phoneKey = phone => (phone ?? '').replace(/\D/g, '').slice(-PHONE_DIGITS);
const streetKey = address =>
  listWords(readStreet(address))
    .map(word => STREET_TYPES.get(word) ?? word)
    .join(' ');

/** A test for shipments whose `field` reads the same as the order's. */
function sameAs(order, field, findKey) {
  const key = findKey(order[field]);
  return other => key !== '' && key === findKey(other[field]);
}

/**
 * The candidates that are probably the same move as `order`, nearest date
 * first: they share its reference, or its customer within two weeks.
 */
export function likelyDuplicates(order, candidates) {
  const sameReference = sameAs(order, 'reference', compact);
  const sameName = sameAs(order, 'customerName', nameKey);
  const sameSurname = sameAs(order, 'customerName', surnameKey);
  const samePhone = sameAs(order, 'phone', phoneKey);
  const sameOrigin = sameAs(order, 'originAddress', streetKey);
  const sameDestination = sameAs(order, 'destAddress', streetKey);
  const moveTime = Date.parse(order.moveDate);
  // A missing date cannot rule a duplicate out.
  const daysApart = other =>
    Math.abs(Date.parse(other.moveDate) - moveTime) / DAY || 0;
  const sameCustomer = other =>
    sameName(other) ||
    samePhone(other) ||
    (sameSurname(other) && (sameOrigin(other) || sameDestination(other)));

  return candidates
    .filter(
      other =>
        !other.deleted &&
        (order.id === undefined || other.id !== order.id) &&
        (other.source === 'training') === (order.source === 'training') &&
        (sameReference(other) ||
          (daysApart(other) <= SAME_MOVE_DAYS && sameCustomer(other))),
    )
    .sort((a, b) => daysApart(a) - daysApart(b));
}

/** The shipments of a search index that have something in common with `order`. */
export function listSuspects(order, index) {
  const clues = [
    compact(order.reference),
    nameKey(order.customerName),
    phoneKey(order.phone),
    streetKey(order.originAddress),
    streetKey(order.destAddress),
  ];
  const found = clues.flatMap(clue => index.search(clue, { limit: Infinity }));
  return Array.from(new Set(found.map(({ shipment }) => shipment)));
}
