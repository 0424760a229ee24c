import { PARTICLES } from '../orders/names.js';
import { STREET_WORDS } from '../orders/places.js';
import { fold, isUnspaced, splitWords, wordSet, listWords } from '../words.js';

const LONGEST_TEXT = 500;
const LONGEST_UNSPACED_WORD = 30;
const STREET_LINE = /^[^\d]*\d[^,\n]*[,\n]/;
const HOUSE_AND_STREET = /\d[^,\n]{0,40}/;
const SPLIT_CODES = /\b\d+-[a-z\d]+|\b[a-z]\d[a-z] \d[a-z]\d\b/g;

/** Words that people write both joined to the next one and apart from it. */
export const JOINING_WORDS = new Set([
  ...PARTICLES,
  ...wordSet('o d new fort'),
]);

/** Scores below this are near matches: the typo finder's, plus a source's `near`. */
export const EXACT = 32;

/**
 * The places where a query can match, and what a match there scores: on the
 * `whole` value or word, on one `part` of a number, at the `start` of either,
 * or `inside` a number. `near` is added to a near match's own score.
 */
export const SOURCES = [];
const source = (field, scores) => SOURCES.push({ field, ...scores }) - 1;

const CODE = { whole: 92, part: 72, start: 55, inside: 50 };
const CITY = { whole: 70, start: 44, near: 2 };
const STREET = { whole: 47, start: 34, near: 0 };

export const NUMBER = source('number', {
  whole: 100,
  part: 90,
  start: 62,
  inside: 60,
});
const OTHER_CODES = [
  'reference',
  'loadNumber',
  'rollLots',
  'formerNumbers',
].map(field => source(field, CODE));
export const PHONE = source('phone', {
  whole: 92,
  part: 56,
  start: 42,
  inside: 40,
});
export const CODES = [NUMBER, ...OTHER_CODES, PHONE];
export const FULL_NAME = source('customerName', { whole: 85, start: 48 });
export const SURNAME = source('customerName', {
  whole: 80,
  start: 52,
  near: 3,
});
export const GIVEN_NAME = source('customerName', {
  whole: 76,
  start: 48,
  near: 2,
});
const ENDS = ['origin', 'dest'].map(end => ({
  street: source(`${end}Address`, STREET),
  place: source(`${end}Address`, CITY),
  city: source(`${end}City`, CITY),
}));

export const STREETS = ENDS.map(end => end.street);

const asText = value => String(value ?? '').slice(0, LONGEST_TEXT);

/** The searchable text of a shipment, in the order of `SOURCES`. */
export const listSearchTexts = shipment =>
  [
    shipment.number,
    shipment.reference,
    shipment.loadNumber,
    shipment.rollLots?.join('\n'),
    shipment.formerNumbers?.join('\n'),
    shipment.phone,
    shipment.customerName,
    shipment.originAddress,
    shipment.originCity,
    shipment.destAddress,
    shipment.destCity,
  ].map(asText);

/** What is also matched as one phrase: `[source, words]` for each column. */
export const listPhrases = texts => [
  [FULL_NAME, listWords(texts?.[FULL_NAME])],
  ...STREETS.map((id, index) => [
    id,
    listWords(
      HOUSE_AND_STREET.exec(texts?.[FULL_NAME + 1 + index * 2] ?? '')?.[0],
    ),
  ]),
];

/** Visits each word, and its other forms: "de la cruz" is also "delacruz". */
function visitWords(words, place, visit) {
  let joined = '';
  for (let at = words.length - 1; at >= 0; at--) {
    const word = words[at];
    visit(word, place);
    if (joined && JOINING_WORDS.has(word)) {
      joined = word + joined;
      visit(joined, place);
    } else {
      joined = word;
    }
    if (word > '~' && isUnspaced(word)) {
      const end = Math.min(word.length, LONGEST_UNSPACED_WORD);
      for (let start = 1; start < end; start++) {
        visit(word.slice(start, end), place);
      }
    }
  }
}

// The two splits below only weigh the ranking, so they trade the precision of
// lastName() and cityOf() for a quick build.
function visitName(name, visit) {
  const folded = fold(name);
  const words = splitWords(folded);
  const surname = folded.includes(',') ? words[0] : words[words.length - 1];
  visitWords(words, GIVEN_NAME, (word, place) =>
    visit(word, word.endsWith(surname) ? SURNAME : place),
  );
}

function visitAddress(address, { street, place }, visit) {
  const folded = fold(address);
  const words = splitWords(folded);
  const line = STREET_LINE.exec(folded);
  const streetLength = line
    ? splitWords(line[0]).length
    : words.findIndex((word, at) => at > 1 && STREET_WORDS.has(word)) + 1;
  visitWords(words.slice(0, streetLength), street, visit);
  visitWords(words.slice(streetLength), place, visit);
  folded
    .match(SPLIT_CODES)
    ?.forEach(code => visit(code.replace(/[- ]/, ''), place));
}

/** Calls `visit(word, source)` for the name and address words in `texts`. */
export function forEachWord(texts, visit) {
  visitName(texts[FULL_NAME], visit);
  ENDS.forEach((end, index) => {
    const at = FULL_NAME + 1 + index * 2;
    visitAddress(texts[at], end, visit);
    if (texts[at + 1]) {
      visitWords(splitWords(fold(texts[at + 1])), end.city, visit);
    }
  });
}
