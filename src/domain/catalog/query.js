import { describers, fillers, nearWords } from './data/wording.js';
import { termsStartingWith } from './vocabulary.js';
import {
  isNumber,
  joinSpokenNumbers,
  singular,
  splitWords,
  listTerms,
} from './words.js';

// Only the start of a very long text is read.
const mostCharacters = 200;
const mostWords = 12;

// How well a term stands for a typed word, where the word itself counts 1.
const likeness = { near: 0.85, prefix: 0.85, longerWord: 0.5, typo: 0.8 };
const weights = { describer: 0.35, number: 0.5, screenSize: 0.9, aside: 0.45 };

const weighTerm = (term, termBefore = 'none', isScreen) => {
  if (isNumber(term)) {
    return isScreen ? weights.screenSize : weights.number;
  }
  const isCounted =
    isNumber(termBefore) &&
    /^(door|drawer|cushion|seat|seater|shelf|tier|leg)$/.test(term);
  return isCounted || describers.has(term) ? weights.describer : 1;
};

const splitCompound = ({ postings }, word) => {
  for (let cut = word.length - 3; cut >= 2; cut -= 1) {
    const [first, second] = [word.slice(0, cut), singular(word.slice(cut))];
    if (postings.has(first) && postings.has(second)) {
      return [first, second];
    }
  }
  return undefined;
};

// Crews call a carton by its volume alone: "4.5 cube", "3 cu ft".
const nameCarton = words => {
  const isVolume = word => /^(cubes?|cu|cubic|cuft|cf)$/.test(word);
  const saysNothingElse = word =>
    isVolume(word) ||
    isNumber(word) ||
    fillers.has(word) ||
    describers.has(word) ||
    /^f(oo|ee)t$/.test(word);
  return words.some(isVolume) &&
    words.some(isNumber) &&
    words.every(saysNothingElse)
    ? ['carton', ...words.filter(isNumber)]
    : words;
};

const numberMatches = (ranges, term) => {
  const size = Number(term);
  const inRange = ranges.filter(({ from, to }) => size >= from && size <= to);
  return new Map([[term, 1], ...inRange.map(range => [range.term, 1])]);
};

// Each term that a word may stand for, with its likeness. The last word may be unfinished.
const wordMatches = (vocabulary, term, unfinished) => {
  const matches = new Map();
  const isKnown = vocabulary.postings.has(term);
  if (unfinished || (!isKnown && term.length > 2 && !describers.has(term))) {
    const prefix = unfinished ?? term;
    // "bed" is a piece already, where "dress" is most likely on its way to "dresser".
    const base =
      vocabulary.wholeNames.has(term) && prefix.length > 2
        ? likeness.longerWord
        : likeness.prefix;
    for (const longer of termsStartingWith(vocabulary, prefix)) {
      matches.set(longer, base + (0.1 * prefix.length) / longer.length);
    }
  }
  if (nearWords.has(term)) {
    matches.set(nearWords.get(term), likeness.near);
  }
  return isKnown ? matches.set(term, 1) : matches;
};

/** Reads text into wanted words: { matches: Map of term to likeness, weight, isHead }. */
export const readQuery = (vocabulary, findTypos, text) => {
  const start = text.trimStart().slice(0, mostCharacters);
  const words = nameCarton(
    joinSpokenNumbers(splitWords(start)).slice(0, mostWords),
  );
  const isScreen = words.some(word =>
    /^(tvs?|televisions?|screen|inch|inches|in)$/.test(word),
  );
  const wanted = [];
  let isAside = false;
  const want = (term, matches) => {
    const weight = weighTerm(term, wanted[wanted.length - 1]?.term, isScreen);
    if (!wanted.some(earlier => earlier.term === term)) {
      wanted.push({
        term,
        matches,
        weight: weight * (isAside ? weights.aside : 1),
        isAside,
      });
    }
  };

  words.forEach((word, at) => {
    const unfinished =
      at === words.length - 1 && /[a-z]$/i.test(start) ? word : undefined;
    // In "desk with lamp" the desk is the piece.
    isAside ||=
      wanted.length > 0 &&
      /^(with|w|without|from|incl|including)$/.test(word) &&
      !unfinished;
    // A "2 pc" sectional has two pieces and is no computer.
    if (word === 'pc' && at > 0 && isNumber(words[at - 1])) {
      return;
    }
    if (fillers.has(word) && unfinished && wanted.length === 0) {
      want(word, wordMatches(vocabulary, word, unfinished));
    }
    listTerms(word).forEach((term, place) => {
      if (isNumber(term) && isNumber(word)) {
        return want(
          term,
          numberMatches(isScreen ? vocabulary.ranges : [], term),
        );
      }
      const matches = wordMatches(
        vocabulary,
        term,
        place === 0 ? unfinished : undefined,
      );
      if (matches.size > 0 || term.length < 4 || describers.has(term)) {
        return want(term, matches);
      }
      const typos = findTypos(term);
      // "labtop" is nearer to "laptop" than to "lab top".
      const isSlip = typos.some(
        ([meant, fit]) => fit > 0.8 && meant.length >= term.length,
      );
      const parts = !isSlip && splitCompound(vocabulary, word);
      return parts
        ? parts.forEach(part => want(part, wordMatches(vocabulary, part)))
        : want(
            term,
            new Map(typos.map(([meant, fit]) => [meant, fit * likeness.typo])),
          );
    });

    // "book case" also asks for "bookcase", and both words count as found in it.
    const compound =
      at > 0 && !isNumber(word) && singular(words[at - 1] + word);
    if (compound && wanted.length > 1 && !fillers.has(word)) {
      const joined =
        unfinished && word.length > 1
          ? [compound, ...termsStartingWith(vocabulary, words[at - 1] + word)]
          : [compound];
      for (const term of joined.filter(each => vocabulary.postings.has(each))) {
        wanted
          .slice(-2)
          .forEach(({ matches }) =>
            matches.set(term, term === compound ? 1 : likeness.prefix),
          );
      }
    }
  });

  // The piece is named last ("lamp table"), or before a comma in the trade's order ("table, lamp").
  const beforeComma = start.includes(',')
    ? splitWords(start.split(',')[0]).flatMap(listTerms)
    : [];
  const naming = wanted.filter(
    ({ weight, matches }) => weight === 1 && matches.size > 0,
  );
  const head =
    naming.filter(({ term }) => beforeComma.includes(term)).pop() ??
    naming.pop();
  return wanted.map(word => ({ ...word, isHead: word === head }));
};
