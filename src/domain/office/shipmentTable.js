import { t } from '../language/index.js';
import { readCities } from '../orders/addresses.js';
import { lastName } from '../orders/names.js';
import { statuses } from '../orders/statuses.js';
import { fold } from '../words.js';

const NUMBER_WIDTH = 12;

// So that AB-9 comes before AB-10.
const padNumbers = text =>
  fold(text).replace(/\d+/g, digits => digits.padStart(NUMBER_WIDTH, '0'));

// Reading a name or an address is slow, and a record never changes in place.
const remembered = read => {
  const known = new WeakMap();
  return shipment => {
    if (!known.has(shipment)) {
      known.set(shipment, read(shipment));
    }
    return known.get(shipment);
  };
};

const readRoute = remembered(shipment => {
  const { origin, dest } = readCities(shipment);
  return {
    from: origin || shipment.originAddress,
    to: dest || shipment.destAddress,
  };
});

export const describeRoute = shipment =>
  t('{from} to {to}', readRoute(shipment));

const sortKeys = {
  number: remembered(({ number }) => padNumbers(number)),
  customer: remembered(({ customerName }) =>
    fold(`${lastName(customerName)} ${customerName}`),
  ),
  route: remembered(shipment =>
    fold(Object.values(readRoute(shipment)).join(' ')),
  ),
  moveDate: ({ moveDate }) => moveDate,
  itemCount: ({ itemCount }) => itemCount,
  status: ({ status }) => statuses.indexOf(status),
};

/** A sorted copy. `sort` is `{ column, isDescending }`, and ties keep their order. */
export function sortShipments(shipments, { column, isDescending }) {
  const direction = isDescending ? -1 : 1;
  return shipments
    .map(shipment => ({ shipment, key: sortKeys[column](shipment) }))
    .sort((a, b) => direction * (Number(a.key > b.key) - Number(a.key < b.key)))
    .map(({ shipment }) => shipment);
}

/** A heading's presses go round: rising, falling, and the working order. */
export function chooseNextSort(sort, column) {
  if (sort?.column !== column) {
    return { column, isDescending: false };
  }
  return sort.isDescending ? null : { column, isDescending: true };
}
