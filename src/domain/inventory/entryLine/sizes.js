import { measures, units } from './vocabulary.js';
import { isFault } from './words.js';

const MOST_COUNTED = 500;
const REACH = 7;

export const isMeasureWord = word =>
  Boolean(word) &&
  (units.has(word.text) ||
    (word.english
      ? word.terms.some(term => measures.has(term))
      : measures.has(word.text)));

const isCode = word => Boolean(word) && isFault(word) && word.text.length <= 3;

// The damage parser takes any number beside a fault for a location. Here "one
// cracked" counts, and "3D printer" is no dented corner.
const settleLocations = words => {
  let isAfterFault = false;
  words.forEach((word, at) => {
    const next = words[at + 1];
    if (
      word.text === '3' &&
      next?.text === 'd' &&
      words[at + 2]?.damage.kind === 'other'
    ) {
      word.damage = next.damage = { kind: 'other' };
    }
    const following = words
      .slice(at + 1, at + REACH)
      .find(one => one.value === undefined && one.text !== ',');
    if (word.damage.numbered && !isAfterFault && !isCode(following)) {
      word.damage = { kind: 'other' };
    }
    if (
      word.value === undefined &&
      word.damage.kind !== 'link' &&
      (word.text !== ',' || !words[at - 1]?.damage.numbered)
    ) {
      isAfterFault = isFault(word);
    }
  });
};

// The measure starts a thing of its own: "2 door mats", "one arm chair", "dos
// sillas". Or it is no measure: "2 x lamp", "two in the den".
const countsAfterAll = ({ before, word, next, after }, lexicon) => {
  const startsThing =
    after &&
    (after.isPlural || (word.value === 1 && next.text === 'arm')) &&
    next.terms.length > 0 &&
    !/^(poster|post|drawer|cushion)$/.test(next.text) &&
    lexicon.findPhrase([...next.terms, ...after.terms]);
  const isSpanishThing =
    next.isPlural &&
    next.meanings?.length > 0 &&
    before?.english !== 'of' &&
    !/^(cajones|gavetas|puertas|asientos|cojines)$/.test(next.text);
  return (
    startsThing ||
    isSpanishThing ||
    (next.text === 'x' && after?.value === undefined) ||
    (next.text === 'in' && !next.isGlued && /^(the|a)$/.test(after?.text))
  );
};

// "9mm" and "PS5", but not "2x" or "x2".
const isInsideWord = ({ before, word, next }) =>
  (next?.isGlued && /^[a-wyz]/.test(next.text)) ||
  (word.isGlued && /^[a-wyz#]/.test(before?.text ?? ''));

/** Marks the numbers that are sizes whatever follows: "55 inch", "4.5", "9 by 12". */
export const markSizes = (words, lexicon) => {
  settleLocations(words);
  words.forEach((word, at) => {
    const { [at - 1]: before, [at + 1]: next, [at + 2]: after } = words;
    if (word.value !== undefined) {
      word.isSize =
        word.isDecimal ||
        word.value === 0 ||
        word.value > MOST_COUNTED ||
        (isMeasureWord(next) &&
          !countsAfterAll({ before, word, next, after }, lexicon)) ||
        isInsideWord({ before, word, next }) ||
        (/^(x|by)$/.test(before?.text) && words[at - 2]?.isSize);
    }
  });
};
