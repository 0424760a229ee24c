import { compact } from '../words.js';
import {
  COMPASS_WORDS,
  COUNTRIES,
  DIRECTIONS,
  KNOWN_CITIES,
  NUMBERED_ROADS,
  NUMBER_WORDS,
  OTHER_COUNTRIES,
  RARE_STREET_TYPES,
  REGIONS,
  REGIONS_THAT_ARE_CITIES,
  STREET_WORDS,
  UNITS,
} from './places.js';

const LONGEST_ADDRESS = 1000;
const LONGEST_PLACE = 4;
// Each line passed over is read in two ways, so the work doubles with each.
const MOST_LINES_AFTER_CITY = 3;
const POSTCODE =
  /^(\d{5}( ?\d{4})?|[a-z]\d[a-z] ?\d[a-z]\d|[a-z]{1,2}\d[a-z\d]? \d[a-z]{2}|(nsw|vic|qld|tas|act) \d{4})$/;
const PHONE =
  /(\b(phone|tel|cell)\W{0,3})?\(?\b\d{3}[-.) ]{1,2}\d{3}[-. ]\d{4}\b/gi;

const hasDigit = token => /\d/.test(token.key);
const joinKeys = tokens => tokens.map(token => token.key).join(' ');
const joinTexts = tokens => tokens.map(token => token.text).join(' ');

/** Words, each with the number of its line or comma-separated part. */
function tokenise(address) {
  return (address ?? '')
    .slice(0, LONGEST_ADDRESS)
    .replace(/ comma /gi, ', ')
    .replace(/\b\d( \d){4}\b/, digits => digits.replace(/ /g, ''))
    .replace(/,[^,\d]{1,30} (county|parish)(?=,)/i, '')
    .replace(PHONE, '')
    .replace(/\([^()]*\)/g, ' ')
    .replace(/\b([A-Z]{2})(\d{5})\b/g, '$1 $2')
    .split(/[,;|\t\r\n·•]| [-–—] /)
    .flatMap((part, line) =>
      part
        .replace(/# +/g, '#')
        .split(/\s+/)
        .map(text => ({ text, key: compact(text), line })),
    )
    .filter(token => token.key);
}

/** How many of the last words, at most, form a phrase that passes the test. */
function endingLength(tokens, test) {
  for (let size = Math.min(LONGEST_PLACE, tokens.length); size > 0; size--) {
    const ending = tokens.slice(-size);
    if (ending[0].line === ending[size - 1].line && test(joinKeys(ending))) {
      return size;
    }
  }
  return 0;
}

const dropLast = (tokens, count) => tokens.slice(0, tokens.length - count);
const withoutEnding = (tokens, test) =>
  dropLast(tokens, endingLength(tokens, test));

/** Where the unit at `at` ends ("Apt 4 B", "#12", "2nd floor"), or `at`. */
function skipUnit(tokens, at) {
  const token = tokens[at];
  const next = tokens[at + 1];
  if (!token) {
    return at;
  }
  if (UNITS.has(token.key) && next && (hasDigit(next) || !next.key[1])) {
    return at + 2;
  }
  if (UNITS.has(token.key) && NUMBER_WORDS.has(next?.key)) {
    const end = tokens.findIndex(
      (word, index) => index > at && !NUMBER_WORDS.has(word.key),
    );
    return end < 0 ? tokens.length : end;
  }
  if (next?.key === 'floor' || (UNITS.has(token.key) && UNITS.has(next?.key))) {
    return at + 1;
  }
  const isPart = hasDigit(token) || token.text[0] === '#' || !token.key[1];
  return isPart || token.key === 'floor' ? at + 1 : at;
}

function startsCity(tokens, at) {
  const rest = tokens.slice(at + 1);
  return (
    KNOWN_CITIES.has(joinKeys(tokens.slice(at))) ||
    (rest.length > 0 &&
      !KNOWN_CITIES.has(joinKeys(rest)) &&
      skipUnit(tokens, at + 1) === at + 1 &&
      !COMPASS_WORDS.has(rest[0].key) &&
      !DIRECTIONS.has(rest[0].key))
  );
}

/** Passes what trails a street's name: directions, road numbers and units. */
function skipStreetTail(tokens, from) {
  let at = from;
  while (at < tokens.length) {
    const { key } = tokens[at];
    const ambiguous = COMPASS_WORDS.has(key) || key === 'st';
    const trails = ambiguous
      ? !startsCity(tokens, at)
      : DIRECTIONS.has(key) || STREET_WORDS.has(key) || key === 'in';
    const next = trails ? at + 1 : skipUnit(tokens, at);
    if (next === at) {
      break;
    }
    at = next;
  }
  return at;
}

/** Where the city starts in one line, or the line's length when it has none. */
function cityStart(tokens) {
  const first = tokens.findIndex(hasDigit);
  const known = tokens.length - endingLength(tokens, k => KNOWN_CITIES.has(k));
  const after = test =>
    tokens.findIndex(
      (token, at) => at > first + 1 && at < known && test(token, at),
    ) + 1;
  const isRoadNumber = (token, at) =>
    hasDigit(token) && NUMBERED_ROADS.has(tokens[at - 1].key);
  const streetEnd =
    after(
      (token, at) => STREET_WORDS.has(token.key) || isRoadNumber(token, at),
    ) ||
    after(token => RARE_STREET_TYPES.has(token.key)) ||
    after((token, at) => skipUnit(tokens, at) > at && hasDigit(token)) ||
    tokens.findIndex(token => token.key === 'broadway') + 1;
  if (streetEnd) {
    const start = skipStreetTail(tokens, streetEnd);
    const rest = tokens.slice(start);
    // A second street type means that the first was part of the street's name.
    return rest.some(hasDigit) ||
      rest.slice(1, -1).some(t => t.key !== 'st' && STREET_WORDS.has(t.key))
      ? start - 1 + cityStart([{ key: '0', text: '0' }, ...rest])
      : start;
  }
  if (UNITS.has(tokens[first - 1]?.key) || tokens[0].text[0] === '#') {
    return skipStreetTail(tokens, first);
  }
  return known > first + 1 ? known : tokens.length;
}

function isStreetLine(tokens, isOnlyLine) {
  const last = tokens[tokens.length - 1].key;
  return (
    tokens.some(hasDigit) ||
    (isOnlyLine &&
      !KNOWN_CITIES.has(joinKeys(tokens)) &&
      tokens.some(
        (t, at) => at > 0 && STREET_WORDS.has(t.key) && t.key !== 'st',
      )) ||
    (isOnlyLine && last === 'st')
  );
}

function splitAtCity(tokens, linesPassed = 0) {
  const lastLine = tokens.filter(
    t => t.line === tokens[tokens.length - 1].line,
  );
  if (!lastLine.length) {
    return { street: [], city: [] };
  }
  // Much of the world writes the postcode first: "10115 Berlin".
  const isOnlyLine = lastLine.length === tokens.length;
  const earlier = dropLast(tokens, lastLine.length);
  if (
    /^\d{4,5}$/.test(lastLine[0].key) &&
    lastLine.length === 2 &&
    earlier.some(hasDigit)
  ) {
    return { street: earlier, city: lastLine.slice(1) };
  }
  const start = isStreetLine(lastLine, isOnlyLine) ? cityStart(lastLine) : 0;
  const city = lastLine.slice(start);
  if (
    !city.length &&
    !isOnlyLine &&
    linesPassed < MOST_LINES_AFTER_CITY &&
    skipStreetTail(lastLine, 0) >= lastLine.length
  ) {
    const beforeUnit = splitAtCity(
      withoutRegion(earlier, linesPassed + 1),
      linesPassed + 1,
    );
    return beforeUnit.city.length ? beforeUnit : { street: tokens, city };
  }
  return { street: dropLast(tokens, city.length), city };
}

function withoutRegion(tokens, linesPassed = 0) {
  const place = withoutEnding(
    withoutEnding(
      withoutEnding(tokens, key => COUNTRIES.has(key)),
      key => POSTCODE.test(key),
    ),
    key => COUNTRIES.has(key),
  );
  if (
    UNITS.has(place[place.length - 1]?.key) &&
    place[place.length - 1].key !== 'fl'
  ) {
    return tokens;
  }
  const size = endingLength(place, key => REGIONS.has(key));
  const rest = dropLast(place, size);
  const region = joinKeys(place.slice(rest.length));
  // "12 Oak Ct" and "5 Main St NE" end in a street, and "New York" is a city.
  const mayStay =
    REGIONS_THAT_ARE_CITIES.has(region) ||
    STREET_WORDS.has(region) ||
    DIRECTIONS.has(region);
  const { city } = mayStay ? splitAtCity(rest, linesPassed) : {};
  const stays =
    mayStay &&
    (!city.length || /^(port|fort|mount|west)$/.test(joinKeys(city)));
  return stays ? place : rest;
}

/** A state with its ZIP code ends the address; a note may follow. */
function untilZip(tokens) {
  const zip = tokens.findIndex(
    (token, at) =>
      at > 1 &&
      /^(\d{5}|\d{9})$/.test(token.key) &&
      REGIONS.has(tokens[at - 1].key),
  );
  return zip < 0 ? tokens : tokens.slice(0, zip + 1);
}

/** Such a name is a country when it stands alone after a part that is no street. */
function withoutOtherCountry(tokens) {
  const rest = withoutEnding(tokens, key => OTHER_COUNTRIES.has(key));
  const line = rest[rest.length - 1]?.line;
  if (!rest.length || line === tokens[rest.length]?.line) {
    return tokens;
  }
  return splitAtCity(withoutRegion(rest)).city.length ? rest : tokens;
}

const parse = address =>
  splitAtCity(withoutRegion(withoutOtherCountry(untilZip(tokenise(address)))));

/** Dictation gives "austin" and labels give "AUSTIN"; mixed case is kept. */
function tidyCase(name) {
  return name === name.toLowerCase() || name === name.toUpperCase()
    ? name.toLowerCase().replace(/(^|[ -])\S/g, start => start.toUpperCase())
    : name;
}

/** The city of an address that was typed, pasted or dictated; '' when unsure. */
export function cityOf(address) {
  const { city } = parse(address);
  return city.length > LONGEST_PLACE + 1
    ? ''
    : tidyCase(joinTexts(city).replace(/[.!]{1,3}$/, ''));
}

/** What comes before the city, on one line. */
export function readStreet(address) {
  const { street } = parse(address);
  const lines = [...new Set(street.map(token => token.line))];
  return lines
    .map(line => joinTexts(street.filter(token => token.line === line)))
    .join(', ');
}

/** A city that the user corrected wins over the one read from the address. */
export const readCities = shipment => ({
  origin: shipment.originCity?.trim() || cityOf(shipment.originAddress),
  dest: shipment.destCity?.trim() || cityOf(shipment.destAddress),
});
