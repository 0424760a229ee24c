import { commonness } from './rooms.js';
import {
  completeSpanish,
  isSpanishNoun,
  isSpanishWord,
  readSpanish,
} from './spanish.js';
import { isNumber, splitWords, listTerms } from './words.js';

const MOST_READINGS = 5;
const MOST_WORDS = 14;
const MOST_CHARACTERS = 200;
const MOST_RESULTS = 30;
const LONGEST_COMPLETED = 4;
const SHORTEST_COMPLETED = 3;

const isJoiner = ({ modifier }) => modifier === 'of';

// Spanish names the thing first and English last, so "silla de cocina" reads
// "kitchen chair". A thing with several meanings gives a reading for each.
const translate = (words, segments, english) => {
  const readWord = ({ from, to }) => words.slice(from, to).join(' ');
  const isEnglishThing = segment =>
    segment.nouns.length === 0 && english.isWholeName(readWord(segment));
  const aside = segments.findIndex(({ modifier }) => modifier === 'with');
  const named = aside > 0 ? segments.slice(0, aside) : segments;
  const joiner = named.findIndex(isJoiner);
  const beforeJoiner = joiner > 0 ? named.slice(0, joiner) : named;
  // In "Santa Cruz bike" the English word is the thing, and "Cruz" no cross.
  const englishHead = beforeJoiner.find(isEnglishThing);
  const head =
    englishHead ?? beforeJoiner.find(({ nouns }) => nouns.length > 0);
  const readOther = segment =>
    segment.modifier ??
    (englishHead && joiner < 0 ? undefined : segment.nouns[0]) ??
    readWord(segment);
  const say = list => list.filter(one => one !== head).map(readOther);
  const things = head?.nouns.length ? head.nouns : [head && readWord(head)];
  return things
    .map(thing => {
      const name = [...say(named), head?.isSmall && 'small', thing];
      const terms = splitWords(name.filter(Boolean).join(' ')).flatMap(
        listTerms,
      );
      return {
        text: [...name, ...say(segments.slice(named.length))]
          .filter(Boolean)
          .join(' '),
        unsaid:
          things.length > 1
            ? english.identify({ terms, head: terms[terms.length - 1] })?.unsaid
            : 0,
      };
    })
    .sort((a, b) => (a.unsaid ?? Infinity) - (b.unsaid ?? Infinity) || 0)
    .map(({ text }) => text);
};

// The last words may be the start of a phrase: "mesa de no", "lavad".
const translateUnfinished = (words, english) => {
  for (let from = Math.max(0, words.length - LONGEST_COMPLETED); ; from += 1) {
    const meanings = completeSpanish(words.slice(from));
    if (meanings.length > 0 || from === words.length - 1) {
      const before = readSpanish(words.slice(0, from));
      return meanings
        .filter(({ nouns }) => from > 0 || nouns.length > 0)
        .slice(0, MOST_READINGS)
        .flatMap(meaning =>
          translate(
            words,
            [...before, { ...meaning, from, to: words.length }],
            english,
          ).slice(0, 1),
        );
    }
  }
};

const byCommonness = lists =>
  lists.sort(
    (a, b) => (commonness.get(b[0]?.id) ?? 0) - (commonness.get(a[0]?.id) ?? 0),
  );

/**
 * Searches in English, Spanish or both. Text in which every word is English
 * goes to `english.search` as it is, so Spanish never costs English a result.
 */
export const searchInBothLanguages = (english, text) => {
  const start = text.trimStart().slice(0, MOST_CHARACTERS);
  const typed = splitWords(start).slice(0, MOST_WORDS);
  const last = typed[typed.length - 1];
  const isUnfinished = /[^\s\d,.]$/.test(start);
  const mayBecomeEnglish = isUnfinished && last && english.hasPrefix(last);
  const isForeign = word => !isNumber(word) && !english.isKnown(word);
  // "barr" is on its way to "barrel", where "tele" is a whole word.
  const isSettled = (word, at) =>
    at < typed.length - 1 ||
    !mayBecomeEnglish ||
    (at === 0 && isSpanishNoun(word));
  if (!typed.some((word, at) => isForeign(word) && isSettled(word, at))) {
    return english.search(text);
  }

  const isOnItsWay =
    isUnfinished &&
    last.length >= SHORTEST_COMPLETED &&
    !mayBecomeEnglish &&
    isForeign(last) &&
    completeSpanish([last]).length > 0;
  // Among English words, "place" is no slip for "plaza".
  const mayBeMisspelt =
    typed.some(word => isForeign(word) && isSpanishWord(word)) ||
    typed.every(word => isNumber(word) || isForeign(word));
  const words = typed.map((word, at) =>
    mayBeMisspelt &&
    isForeign(word) &&
    isSettled(word, at) &&
    !(isOnItsWay && at === typed.length - 1)
      ? (english.findSpanishSpelling(word) ?? word)
      : word,
  );
  const hasSpanish = words.some(
    (word, at) => isForeign(word) && isSettled(word, at) && isSpanishWord(word),
  );
  if (!hasSpanish && !isOnItsWay) {
    return english.search(text);
  }

  const search = reading => english.search(`${reading} `);
  const segments = readSpanish(words);
  const { nouns, modifier } = segments[segments.length - 1];
  const isLastUnderstood = Boolean(
    modifier || nouns.length || english.isKnown(last),
  );
  const asSaid = translate(words, segments, english).map(search);
  const completed = isUnfinished
    ? byCommonness(translateUnfinished(words, english).map(search))
    : [];
  const asEnglish =
    mayBecomeEnglish || !hasSpanish ? [english.search(text)] : [];
  const lists = isLastUnderstood
    ? [...asSaid, ...completed, ...asEnglish]
    : [...completed, ...asSaid, ...asEnglish];
  const leaders = (isLastUnderstood ? asSaid : lists).flatMap(list =>
    list.slice(0, 1),
  );
  const runnersUp = lists.flatMap(list => list.slice(0, 3));
  return Array.from(new Set([...leaders, ...runnersUp, ...lists.flat()])).slice(
    0,
    MOST_RESULTS,
  );
};
