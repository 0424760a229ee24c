import { damageShorthand } from '../damage/describe.js';
import { findWinner, listVersions, setFields } from '../records/versions.js';
import { findSignedCities, settleCities } from './cities.js';
import { keepGravestMark } from './olderMarks.js';
import { listMembers } from './sets.js';

const listValues = (record, name) =>
  listVersions(record, name).map(({ value }) => value);

// Every version of the snapshot holds a finding's codes as printed, so find the
// lists that print so. The conditions come first.
const findSignedCodes = damage => {
  const { codes } = damage.signedAs;
  const locations = listValues(damage, 'locationCodes');
  const pairs = listValues(damage, 'conditionCodes')
    .filter(conditionCodes =>
      codes.startsWith(damageShorthand({ conditionCodes })),
    )
    .flatMap(conditionCodes =>
      locations.map(locationCodes => ({ conditionCodes, locationCodes })),
    );
  return pairs.find(pair => damageShorthand(pair) === codes);
};

const signedValues = {
  shipments: order => ({
    ...order.signedAs,
    ...findSignedCities(order),
  }),
  damages: damage => ({
    ...findSignedCodes(damage),
    note: damage.signedAs.note,
  }),
  photos: () => ({}),
};

// The record with the named fields as its versions have them. What a signed
// document says of it, in `signedAs`, beats every version.
export const settleFields = (type, record, names) => {
  const settled = { ...record };
  for (const name of names) {
    settled[name] = setFields.includes(name)
      ? listMembers(record, name)
      : findWinner(listVersions(record, name)).value;
  }
  if (names.includes('renamedRoom')) {
    settled.versions = {
      ...record.versions,
      rooms: listVersions(record, 'rooms'),
    };
    settled.rooms = listMembers(record, 'rooms');
  }
  if (type === 'shipments') {
    Object.assign(settled, settleCities(settled, names));
  }
  if (type === 'checks' && names.some(name => name !== 'deleted')) {
    return keepGravestMark(settled);
  }
  return record.signedAs
    ? { ...settled, ...signedValues[type](record), deleted: false }
    : settled;
};
