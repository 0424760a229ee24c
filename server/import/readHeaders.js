import { t } from '../../src/domain/language/index.js';
import { compact } from '../../src/domain/words.js';
import { fileError, quoted } from './readError.js';

export const MOST_COLUMNS = 500;
const LONGEST_HEADER = 200;

/** "Order #", "order_no" and "ORDERNUMBER" all give "ordernumber". */
const headerKey = header =>
  compact(header.slice(0, LONGEST_HEADER).replace(/#|№|n[°º]/gi, 'number'))
    .replace(/(no|nr|nbr|num)$/, 'number')
    .replace(/addr(?!ess)/, 'address')
    .replace(/^cust(?!om)/, 'customer')
    .replace(/dest(?!in)/, 'destination')
    .replace(/orig(?!in)/, 'origin')
    .replace(/^ref(?!er)/, 'reference');

const withoutRemark = header => header.replace(/[([].*/s, '');

export const names = list => list.split(',').map(name => name.trim());

/** Each of `owners` before each of `parts`: "origin zip", "pickup zip"… */
export const combined = (owners, parts) =>
  names(owners).flatMap(owner => names(parts).map(part => `${owner} ${part}`));

const ADDRESS_PARTS = {
  Street:
    'address, full address, street, street address, address 1, address line 1, street 1',
  Unit: 'address 2, address line 2, street 2, unit, apt',
  City: 'city, town, city state',
  State: 'state, province, state province, st',
  Postcode: 'zip, zip code, postcode, postal code, postal, zip postal code',
  Country: 'country',
};
const ENDS = {
  origin: 'origin, pickup, from, moving from, move from, ship from, loading',
  dest: 'destination, delivery, to, moving to, move to, ship to, deliver to, drop off, unloading',
};

/** Columns for both addresses, whether in one cell or spread over several. */
export const addressColumns = Object.fromEntries(
  Object.entries(ENDS).flatMap(([end, owners]) =>
    Object.entries(ADDRESS_PARTS).map(([part, words]) => [
      end + part,
      [
        ...combined(owners, words),
        ...combined(words, owners),
        ...(part === 'Street'
          ? [...names(owners), ...combined(owners, 'location')]
          : []),
      ],
    ]),
  ),
);

export const addressParts = end =>
  Object.keys(ADDRESS_PARTS).map(part => end + part);

// A spreadsheet drops the zero that starts these states' ZIP codes.
const ZERO_ZIP_STATES = /^(ct|ma|me|nh|nj|pr|ri|vt)$/i;

/** The address at one end of a row, or undefined when no column holds it. */
export function joinAddress(cells, end) {
  const parts = addressParts(end).map(part => cells[part]);
  if (parts.every(part => part === undefined)) {
    return undefined;
  }
  const [street, unit, city, state, postcode, country] = parts.map(
    part => part ?? '',
  );
  const zip = ZERO_ZIP_STATES.test(state)
    ? postcode.replace(/^\d{4}$/, '0$&')
    : postcode;
  // Some exports give the whole address and repeat its city beside it.
  const lastParts = street
    .toLowerCase()
    .split(/[,\n] */)
    .slice(1);
  if (
    city &&
    lastParts.some(part => part === city.toLowerCase()) &&
    street.includes(zip)
  ) {
    return street;
  }
  return [street, unit, city, `${state} ${zip}`.trim(), country]
    .filter(Boolean)
    .join(', ');
}

/** A name for each column that no other has, by which an admin can choose it. */
export function labelHeaders(headers) {
  const seen = new Set();
  return headers.map((text, at) => {
    const header = text.slice(0, LONGEST_HEADER).replace(/\s+/g, ' ');
    const isRepeated = seen.has(header);
    seen.add(header);
    if (!header) {
      return `Column ${at + 1}`;
    }
    return isRepeated ? `${header} (column ${at + 1})` : header;
  });
}

function checkChoices(columns, chosen) {
  const fields = Object.values(chosen).filter(Boolean);
  const unknown = fields.find(field => !Object.hasOwn(columns, field));
  if (unknown) {
    throw fileError(
      'no_header',
      t('No column can be read as {field}. Choose from {fields}.', {
        field: quoted(unknown),
        fields: Object.keys(columns).join(', '),
      }),
    );
  }
}

/**
 * Gives a function from a header row to `{ positions, repeated }`. `columns`
 * lists each column's names, and an earlier name wins over a later one.
 * `chosen` overrules them: it maps a label to a column, or to null to ignore it.
 */
export function createHeaderMatcher(columns, chosen = {}) {
  checkChoices(columns, chosen);
  const keysByColumn = Object.entries(columns).map(([column, headers]) => [
    column,
    headers.map(headerKey),
  ]);
  return headers => {
    const positions = {};
    const unchosen = labelHeaders(headers).map((label, at) => {
      if (!Object.hasOwn(chosen, label)) {
        return headers[at];
      }
      if (chosen[label]) {
        positions[chosen[label]] = at;
      }
      return '';
    });
    const keys = unchosen.map(headerKey);
    const bareKeys = unchosen.map(header => headerKey(withoutRemark(header)));
    const present = new Set([...keys, ...bareKeys]);
    let repeated;
    for (const [column, known] of keysByColumn) {
      const key =
        !(column in positions) && known.find(each => present.has(each));
      if (key) {
        const at = (keys.includes(key) ? keys : bareKeys).indexOf(key);
        positions[column] = at;
        if (keys.lastIndexOf(keys[at]) !== at) {
          repeated = headers[at];
        }
      }
    }
    return { positions, repeated };
  };
}
