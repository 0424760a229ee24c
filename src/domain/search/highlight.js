import { SHORTEST_RUN, listReadings, listSynonyms } from './query.js';
import { fold, hasDigit, isUnspaced, splitWords } from '../words.js';
import { createVocabulary } from './vocabulary.js';

const LONGEST_TEXT = 1000;

/** The text's folded letters, where each came from, and its words among them. */
function spell(text) {
  const places = [];
  const words = [];
  let letters = '';
  let word = null;
  let from = 0;
  for (const character of text.slice(0, LONGEST_TEXT)) {
    const to = from + character.length;
    const folded = fold(character);
    const plain = splitWords(folded).join('');
    if (plain) {
      if (!word) {
        word = { start: letters.length, text: '' };
        words.push(word);
      }
      word.text += plain;
      letters += plain;
      places.push(...Array.from(plain, () => ({ from, to })));
    } else if (folded) {
      word = null;
    } else if (word && /[\u0300-\u036f]/.test(character)) {
      places[places.length - 1].to = to;
    }
    from = to;
  }
  return { letters, places, words, spaced: text.includes(' ') };
}

/** Ranges of `letters` that hold the term as typed. */
function exactRanges({ letters, words, spaced }, term) {
  const inNumber = hasDigit(term) || (hasDigit(letters) && !spaced);
  const anywhere =
    isUnspaced(term) || (inNumber && term.length >= SHORTEST_RUN);
  const partStarts = new Set();
  for (const { start, text } of words) {
    // Digits may be typed without the letters and zeros in front of them.
    const lead = /^\d/.test(term) ? /^[a-z]*0*/.exec(text)[0].length : 0;
    for (let at = start; at <= start + lead; at++) {
      partStarts.add(at);
    }
  }
  const ranges = [];
  for (
    let at = letters.indexOf(term);
    at >= 0;
    at = letters.indexOf(term, at + 1)
  ) {
    if (anywhere || partStarts.has(at)) {
      ranges.push([at, at + term.length]);
    }
  }
  return ranges;
}

function nearRanges({ words }, term) {
  const vocabulary = createVocabulary();
  words.forEach(word => vocabulary.add(word.text, word));
  const synonyms = listSynonyms(term).flatMap(
    word => vocabulary.get(word) ?? [],
  );
  return [...vocabulary.near(term).keys(), ...synonyms]
    .flatMap(entry => entry.postings)
    .map(({ start, text }) => [start, start + text.length]);
}

/** Cuts `text` into `{ text, matched }` segments that join up to it again. */
export function highlight(value, query) {
  const text = String(value ?? '');
  const readings = listReadings(query);
  const spelling = spell(readings.length ? text : '');
  const matched = new Uint8Array(text.length);
  const done = new Set();
  for (const { terms, joined } of readings) {
    for (const term of terms.filter(each => !done.has(each))) {
      done.add(term);
      const exact = exactRanges(spelling, term);
      const ranges =
        exact.length || joined ? exact : nearRanges(spelling, term);
      for (const [start, end] of ranges) {
        matched.fill(
          1,
          spelling.places[start].from,
          spelling.places[end - 1].to,
        );
      }
    }
  }
  const segments = [];
  for (let start = 0; start < text.length;) {
    const change = matched.indexOf(1 - matched[start], start);
    const end = change < 0 ? text.length : change;
    segments.push({
      text: text.slice(start, end),
      matched: matched[start] === 1,
    });
    start = end;
  }
  return segments;
}
