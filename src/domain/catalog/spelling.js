import {
  abbreviations,
  describers,
  fillers,
  nearWords,
} from './data/wording.js';
import { isSpanishWord, listSpanishWords } from './spanish.js';
import { createMisspeltLookup } from './misspelt.js';
import { termsStartingWith } from './vocabulary.js';
import { singular, listTerms } from './words.js';

const SHORTEST_CORRECTED = 5;
const ANY_SLIP_FROM = 7;
const TWO_SLIPS_FROM = 10;

const soundOut = word =>
  word
    .replace(/y/g, 'i')
    .replace(/ph/g, 'f')
    .replace(/sh/g, 'ch')
    .replace(/c(?=[ei])|z/g, 's')
    .replace(/(.)\1/g, '$1');

// What is left of two words without the start and the end that they share.
const findDifference = (one, other) => {
  const shortest = Math.min(one.length, other.length);
  let start = 0;
  while (start < shortest && one[start] === other[start]) {
    start += 1;
  }
  let end = 0;
  while (start + end < shortest && one.at(-1 - end) === other.at(-1 - end)) {
    end += 1;
  }
  return [one, other].map(word => word.slice(start, word.length - end));
};

// In a short word most slips make another word: "state" is no "statue".
const isSlipFor = (word, meant) => {
  const [typed, wanted] = findDifference(soundOut(word), soundOut(meant));
  const length = Math.max(typed.length, wanted.length);
  const isInflected = /(ed|ing|ly|ion)$/.test(word);
  return (
    word[0] === meant[0] &&
    (length === 0 ||
      (length === 2 && typed === wanted[1] + wanted[0]) ||
      (/^[aeiou]{2}$/.test(typed + wanted) &&
        length === 1 &&
        word.startsWith(meant.slice(0, 3))) ||
      (!isInflected &&
        length === 1 &&
        meant.length >=
          ANY_SLIP_FROM + (word.length === meant.length ? 1 : 0)) ||
      (!isInflected && length <= 3 && word.length >= TWO_SLIPS_FROM))
  );
};

const correctWith = (findTypos, word) =>
  word.length < SHORTEST_CORRECTED
    ? undefined
    : findTypos(word)
        .filter(([meant]) => isSlipFor(word, meant))
        .sort((a, b) => b[1] - a[1])[0]?.[0];

let findSpanishTypos;

/** What a vocabulary can say of single words. Corrections are only sure ones. */
export const createWordChecks = (vocabulary, findTypos) => {
  const isKnown = word =>
    fillers.has(word) ||
    [word, singular(word)].some(
      form =>
        vocabulary.postings.has(form) ||
        describers.has(form) ||
        nearWords.has(form) ||
        abbreviations.has(form),
    );
  const findEnglishSpelling = word => correctWith(findTypos, singular(word));
  return {
    isKnown,
    isTerm: term => vocabulary.postings.has(term),
    isWholeName: word =>
      listTerms(word).some(term => vocabulary.wholeNames.has(term)),
    hasPrefix: word => termsStartingWith(vocabulary, word).length > 0,
    findEnglishSpelling,
    findSpanishSpelling: word => {
      if (isSpanishWord(word) || findEnglishSpelling(word)) {
        return undefined;
      }
      findSpanishTypos ??= createMisspeltLookup(listSpanishWords());
      return correctWith(findSpanishTypos, word);
    },
  };
};
