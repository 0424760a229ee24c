import { compact, listWords } from '../words.js';
import { cityOf, readStreet } from './addresses.js';

export const cityFields = {
  originAddress: 'originCity',
  destAddress: 'destCity',
};

const joinWords = text => ` ${listWords(text).join(' ')} `;

// A ZIP code may be half typed, so any number at the end is left out.
const readAddress = address => {
  const words = address.trim().split(/\s+/);
  while (/^[\d-]+$/.test(words.at(-1) ?? '')) {
    words.pop();
  }
  const bare = words.join(' ');
  return { street: compact(readStreet(bare)), city: compact(cityOf(bare)) };
};

/**
 * Whether a city that someone corrected for one address is still right for
 * another: only a state or ZIP code differs, or the same misreading recurs.
 */
export function correctionStillHolds(city, oldAddress, newAddress) {
  const before = readAddress(oldAddress);
  const after = readAddress(newAddress);
  const place = before.street + before.city;
  return (
    compact(oldAddress) === compact(newAddress) ||
    (place !== '' && place === after.street + after.city) ||
    (before.city === after.city &&
      joinWords(newAddress).includes(joinWords(city)))
  );
}

/** The city fields to clear when a shipment's addresses become those of `fields`. */
export const clearOutdatedCities = (shipment, fields) =>
  Object.fromEntries(
    Object.entries(cityFields)
      .filter(
        ([address, city]) =>
          address in fields &&
          shipment[city] &&
          !correctionStillHolds(
            shipment[city],
            shipment[address],
            fields[address],
          ),
      )
      .map(([, city]) => [city, '']),
  );
