import { REGION_NAMES, STREET_TYPES } from '../orders/places.js';
import { JOINING_WORDS } from './fields.js';
import { fold, hasDigit, splitWords, wordSet } from '../words.js';

const LONGEST_QUERY = 256;
const MOST_TERMS = 16;
// Most numbers are stored without it, and the rest match from their area code.
const COUNTRY_CODE = /\+ ?1(?=[ (.-]*\d)/;
const FILLERS = wordSet(`to from in at on of the and for mr mrs ms miss family
  order shipment job number no ref reference load lot phone usa`);

/** Any run of this many digits finds a number; shorter ones must start a part. */
export const SHORTEST_RUN = 4;

const SYNONYMS = new Map();
[
  ...STREET_TYPES,
  ...[...REGION_NAMES].map(([code, name]) => [code, name.replace(/ /g, '')]),
  ...`st saint,ft fort,mt mount,apt apartment,ste suite,n north,s south,e east,w west`
    .split(',')
    .map(pair => pair.split(' ')),
].forEach(pair =>
  pair.forEach((word, at) =>
    SYNONYMS.set(word, [...(SYNONYMS.get(word) ?? []), pair[1 - at]]),
  ),
);

/** Other ways to write an address word: "street" and "st", "texas" and "tx". */
export const listSynonyms = term => SYNONYMS.get(term) ?? [];

export const foldQuery = query =>
  fold(
    String(query ?? '')
      .trim()
      .slice(0, LONGEST_QUERY),
  );

/** Joins each term to the one before it where `belong(before, term, next)`. */
function joinWhere(terms, belong) {
  const joined = [];
  terms.forEach((term, at) => {
    if (at > 0 && belong(terms[at - 1], term, terms[at + 1])) {
      joined[joined.length - 1] += term;
    } else {
      joined.push(term);
    }
  });
  return joined;
}

// Alone, the 7 of "AB 204471 7" could match a postcode and find AB-204471-6.
const endsNumber = (before, term, next) =>
  /\d$/.test(before) &&
  /^\d+$/.test(term) &&
  term.length < SHORTEST_RUN &&
  (next === undefined || hasDigit(next));

const continuesName = (before, term) =>
  (JOINING_WORDS.has(before) && !hasDigit(term)) || SYNONYMS.has(before + term);

/** The query's terms. Punctuation splits words, but never a number. */
export function splitQuery(query) {
  const terms = foldQuery(query)
    .replace(COUNTRY_CODE, '')
    .split(/[\s,;]+/)
    .flatMap(chunk =>
      hasDigit(chunk) ? splitWords(chunk).join('') : splitWords(chunk),
    );
  return joinWhere(terms, endsNumber).slice(0, MOST_TERMS);
}

/**
 * The ways to read a query. A shipment matches when it has every term of one
 * reading; `joined` marks the reading of the whole query as one number or name.
 */
export function listReadings(query) {
  const terms = splitQuery(query);
  const readings = terms.length ? [{ terms, penalty: 0 }] : [];
  const consider = (other, penalty) => {
    if (other.length && other.length < terms.length) {
      readings.push({ terms: other, penalty });
    }
  };
  consider(joinWhere(terms, continuesName), 0);
  consider(
    terms.filter(term => !FILLERS.has(term)),
    12,
  );
  if (terms.length > 1) {
    readings.push({ terms: [terms.join('')], penalty: 0, joined: true });
  }
  return readings;
}
