import { cityFields, correctionStillHolds } from '../orders/correctedCity.js';
import { findWinner, listVersions } from '../records/versions.js';

// A corrected city belongs to an address, though each merges by itself. So a
// version of either notes, as `beside`, the other as its author left it.

export const partnerFields = Object.fromEntries(
  Object.entries(cityFields).flatMap(([address, city]) => [
    [address, city],
    [city, address],
  ]),
);

export const describeBeside = (order, { fields, startedWith }) =>
  Object.fromEntries(
    Object.entries(partnerFields)
      .filter(([name]) => name in fields)
      .map(([name, partner]) => [
        name,
        fields[partner] ?? startedWith?.[partner] ?? order[partner] ?? '',
      ]),
  );

const fitsAddress = (order, addressName, address, { value, beside }) =>
  correctionStillHolds(value, beside, address) ||
  listVersions(order, addressName).some(
    version => version.value === address && version.beside === value,
  );

const isNoted = city => Boolean(city.value) && city.beside !== undefined;

// The cities that the named fields bear on. One that was corrected for another
// address than the one that has won is blank.
export const settleCities = (order, names) =>
  Object.fromEntries(
    Object.entries(cityFields)
      .filter(pair => pair.some(name => names.includes(name)))
      .map(([address, name]) => {
        const city = findWinner(listVersions(order, name));
        const isOutdated =
          isNoted(city) && !fitsAddress(order, address, order[address], city);
        return [name, isOutdated ? '' : (city.value ?? '')];
      }),
  );

// A city corrects the address that its author had, which may have lost.
const findSignedCity = (order, address, name) => {
  const fitsSignedAddress = city => {
    if (isNoted(city)) {
      return fitsAddress(order, address, order.signedAs[address], city);
    }
    const typed = listVersions(order, address)
      .filter(({ by, at }) => by === city.by && at <= city.at)
      .pop();
    return (
      !typed ||
      typed.at === order.createdAt ||
      typed.value === order.signedAs[address]
    );
  };
  return listVersions(order, name).filter(fitsSignedAddress).pop()?.value ?? '';
};

export const findSignedCities = order =>
  Object.fromEntries(
    Object.entries(cityFields).map(([address, name]) => [
      name,
      findSignedCity(order, address, name),
    ]),
  );
