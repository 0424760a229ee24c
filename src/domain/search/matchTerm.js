import { END_OF_PART, END_OF_WHOLE, START } from './column.js';
import {
  CODES,
  EXACT,
  FULL_NAME,
  GIVEN_NAME,
  PHONE,
  SOURCES,
  STREETS,
  SURNAME,
} from './fields.js';
import { SHORTEST_RUN, listSynonyms } from './query.js';
import { hasDigit } from '../words.js';
import { canBeMisspelt } from '../spelling/typos.js';

/** Postings and marks pack a source into the low end of one integer. */
export const SOURCE_COUNT = 16;

const SHORTEST_FULL_NAME = 4;
const LETTERS_IN_NUMBER = 45;
const NAME_IN_ORDER = 66;
const STREET_IN_ORDER = { whole: 84, start: 82 };

const isName = id => id === SURNAME || id === GIVEN_NAME;
const marksBy = chooseScore =>
  SOURCES.map(
    (source, id) => (chooseScore(source, id) || 0) * SOURCE_COUNT + id,
  );

const WHOLE = marksBy(source => source.whole);
const STARTED = marksBy(source => source.start);
const NEAR = Array.from({ length: EXACT }, (_, score) =>
  marksBy(source => score + source.near),
);
// Too many short words sound alike for any but a surname to count.
const NEAR_SURNAME = NEAR.map(marks =>
  marks.map((mark, id) => (id === SURNAME ? mark : 0)),
);
// Two letters are more often the start of a name than a state or a street type.
const TWO_LETTERS = marksBy((source, id) =>
  isName(id) ? source.whole : source.start + 2,
);

// "Street" stands for the St of Oak St, but not for that of St. Louis.
const synonymMarks = (marks, term) =>
  marks.map((mark, id) =>
    isName(id) || (term === 'street' && !STREETS.includes(id))
      ? 0
      : mark - SOURCE_COUNT,
  );

function marksForWhole(term) {
  if (term.length > 2 || hasDigit(term)) {
    return WHOLE;
  }
  return term.length === 2 ? TWO_LETTERS : STARTED;
}

/**
 * Finds one term in every shipment. Gives the `slots` that match and `marks`,
 * which holds each slot's best score and its source, or 0.
 */
export function matchTerm({ vocabulary, columns, size }, term, joined) {
  const marks = new Uint16Array(size);
  const slots = [];

  function markWord({ postings }, sourceMarks) {
    for (let at = 0; at < postings.length; at++) {
      const id = postings[at] % SOURCE_COUNT;
      const slot = (postings[at] - id) / SOURCE_COUNT;
      if (sourceMarks[id] > marks[slot]) {
        if (marks[slot] === 0) {
          slots.push(slot);
        }
        marks[slot] = sourceMarks[id];
      }
    }
  }

  function markColumn(id, text, { whole, part, start, inside }) {
    const anywhere = text.length >= SHORTEST_RUN && inside !== undefined;
    // indexOf is quickest when the needle's first character is a rare one.
    const needle = /^\d$/.test(text) ? START + text : text;
    columns[id].scan(needle, (slot, page, at) => {
      const next = page[at + needle.length];
      let score = start;
      if (needle === text && page[at - 1] !== START) {
        if (!anywhere) {
          return;
        }
        // The last digits are the ones that people quote.
        score =
          next === END_OF_PART || next === END_OF_WHOLE ? inside + 3 : inside;
      } else if (next === END_OF_WHOLE) {
        score = whole;
      } else if (next === END_OF_PART) {
        score = part;
      }
      const mark = score * SOURCE_COUNT + id;
      if (mark > marks[slot]) {
        if (marks[slot] === 0) {
          slots.push(slot);
        }
        marks[slot] = mark;
      }
    });
  }

  const isNumber = hasDigit(term);
  const wholeMarks = marksForWhole(term);
  for (const entry of vocabulary.startingWith(term)) {
    markWord(entry, entry.word === term ? wholeMarks : STARTED);
  }
  for (const id of CODES) {
    const { whole } = SOURCES[id];
    const letters = {
      whole,
      part: LETTERS_IN_NUMBER,
      start: LETTERS_IN_NUMBER,
      inside: EXACT,
    };
    markColumn(id, term, isNumber ? SOURCES[id] : letters);
  }
  // The 1 that North Americans dial before an area code.
  if (/^1\d{6,10}$/.test(term)) {
    const { whole, start } = SOURCES[PHONE];
    markColumn(PHONE, term.slice(1), { whole, part: start, start });
  }
  if (term.length >= SHORTEST_FULL_NAME) {
    const { whole, start } = SOURCES[FULL_NAME];
    markColumn(FULL_NAME, term, {
      whole,
      start: joined ? NAME_IN_ORDER : start,
    });
  }
  if (joined && isNumber) {
    STREETS.forEach(id => markColumn(id, term, STREET_IN_ORDER));
  }
  for (const word of listSynonyms(term)) {
    const entry = vocabulary.get(word);
    if (entry) {
      markWord(entry, synonymMarks(wholeMarks, term));
    }
  }
  if (!joined) {
    const nearMarks = canBeMisspelt(term) ? NEAR : NEAR_SURNAME;
    vocabulary.near(term).forEach((score, entry) => {
      markWord(entry, nearMarks[score]);
    });
  }
  return { marks, slots };
}
