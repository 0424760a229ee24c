import { abbreviations, describers } from '../../catalog/data/wording.js';
import { isSpanishWord, readSpanish } from '../../catalog/spanish.js';
import { singular, splitWords, listTerms } from '../../catalog/words.js';
import { readDamageWords } from '../../damage/index.js';
import { fold } from '../../words.js';
import { separators } from './vocabulary.js';

// A word is `{ raw, text, start, end, terms }`: as typed, folded, its place in
// the line, and the catalogue's terms for it. Later passes add what it does.

const WORD =
  /\d+(?:\.\d+)?|\b[a-z]\/[a-z]\b|[a-z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u1fff\u3040-\ud7ff]+(?:['’][a-z]+)?|[\ud800-\udbff][\udc00-\udfff]|\n|\S/gi;

const SHORTEST_HALF = 3;

// A word in English, if it has been translated.
export const say = word => word?.english ?? word?.text;

export const isFigure = word => /^\d/.test(word?.text ?? '');

export const splitLine = line => {
  const words = [];
  for (const { 0: raw, index: start } of line.matchAll(WORD)) {
    const end = start + raw.length;
    const isGlued = /\S/.test(line[start - 1] ?? '');
    const isInsideWord = isGlued && /\w/.test(line[end] ?? '');
    // The hyphen of "4-poster", and the stops of "cu. ft." and "w/".
    const isSpelling =
      (raw === '-' && isInsideWord) ||
      (raw === '/' &&
        (words[words.length - 1]?.text === 'w' ||
          (isInsideWord && /\d/.test(line[end])))) ||
      (raw === '.' &&
        isGlued &&
        /^(cu|ft|in|no|lbs?|mrs?|st|[a-z])$/.test(
          words[words.length - 1].text,
        ));
    if (
      raw === '-' &&
      isInsideWord &&
      words[words.length - 1].text.length <= 2
    ) {
      words[words.length - 1].isJoined = true;
    }
    if (!isSpelling) {
      const text = raw.length > 1 || /[^'’]/.test(raw) ? fold(raw) : raw;
      words.push({
        raw,
        text: text === '&' ? 'and' : text.replace(/\b\/\b/, ''),
        start,
        end,
        isGlued,
      });
    }
  }
  return words;
};

export const joinWords = (line, [first, ...rest], fields) => {
  const { end } = rest[rest.length - 1] ?? first;
  return { ...first, end, raw: line.slice(first.start, end), ...fields };
};

export const quote = (line, words) =>
  words.length > 0
    ? line.slice(words[0].start, words.at(-1).end).replace(/\s+/g, ' ')
    : '';

export const readTerms = text => splitWords(text).flatMap(listTerms);

/** Adds what the damage parser makes of each word, as `damage`. */
export const markDamageWords = (line, words, isSpanish) => {
  const tokens = readDamageWords(line, { isSpanish, hasSeveralItems: true });
  let at = 0;
  for (const word of words) {
    while (tokens[at] && tokens[at].end <= word.start) {
      at += 1;
    }
    word.damage = tokens[at] ?? {};
  }
};

export const isFault = word => !word.thing && word.damage?.kind === 'condition';
export const isPlace = word => word.damage?.kind === 'location';
export const isDescriber = word =>
  word.terms.length > 0 && word.terms.every(term => describers.has(term));

const isForeign = (lexicon, { text }) =>
  /^[a-z]{2}/.test(text) && !lexicon.isKnown(text);

export const hasSpanish = (lexicon, words) =>
  words.some(
    word =>
      isForeign(lexicon, word) &&
      word.text !== 'once' &&
      isSpanishWord(word.text),
  );

// Each Spanish phrase becomes one word with English terms.
const translate = (line, words, lexicon) => {
  const spellings = words.map(word =>
    word.fact || word.room
      ? '|'
      : (isForeign(lexicon, word) &&
          word.damage.kind === 'other' &&
          lexicon.findSpanishSpelling(word.text)) ||
        word.text,
  );
  return readSpanish(spellings).flatMap(
    ({ from, to, nouns, modifier, isSmall }) => {
      const said = words.slice(from, to);
      const english = modifier ?? nouns[0];
      if (
        !english ||
        (said.length === 1 && said[0].damage.kind === 'condition')
      ) {
        return said;
      }
      return joinWords(line, said, {
        english,
        meanings: nouns.map(noun =>
          readTerms(isSmall ? `small ${noun}` : noun),
        ),
        terms: readTerms(english),
        isPlural: /s$/.test(said[0].text),
        ...(said.length > 1 &&
          nouns.length > 0 && { damage: {}, nearbyRoom: undefined }),
      });
    },
  );
};

const splitCompound = (lexicon, text) => {
  for (let cut = text.length - SHORTEST_HALF; cut >= SHORTEST_HALF; cut -= 1) {
    const halves = [text.slice(0, cut), singular(text.slice(cut))];
    if (halves.every(lexicon.isTerm) && lexicon.findPhrase(halves)) {
      return halves;
    }
  }
  return undefined;
};

const findTerms = (lexicon, word) => {
  const { text, damage } = word;
  if (!isForeign(lexicon, word) || damage.kind !== 'other') {
    return readTerms(text);
  }
  const meant = lexicon.findEnglishSpelling(text);
  return splitCompound(lexicon, text) ?? readTerms(meant ?? text);
};

// "book case" is "bookcase".
const joinCompounds = (line, words, lexicon) => {
  const joined = [];
  for (const [at, word] of words.entries()) {
    const last = joined[joined.length - 1];
    const term =
      last &&
      singular((abbreviations.get(last.text)?.[0] ?? last.text) + word.text);
    const isCompound =
      last?.terms.length === 1 &&
      word.terms.length === 1 &&
      word.text.length > 1 &&
      !last.fact &&
      !word.fact &&
      !word.room &&
      !last.room &&
      lexicon.isTerm(term) &&
      (!isPlace(word) || Boolean(lexicon.findPhrase([term]))) &&
      !lexicon.findPhrase([...last.terms, ...word.terms]) &&
      !lexicon.findPhrase([
        ...last.terms,
        ...word.terms,
        ...(words[at + 1]?.terms ?? []),
      ]);
    if (isCompound) {
      joined[joined.length - 1] = joinWords(line, [last, word], {
        text: last.text + word.text,
        terms: [term],
        isPlural: word.isPlural,
        damage: {},
      });
    } else {
      joined.push(word);
    }
  }
  return joined;
};

export const addTerms = (line, words, lexicon, isSpanish) =>
  joinCompounds(
    line,
    (isSpanish ? translate(line, words, lexicon) : words).map(word => ({
      isPlural: singular(word.text) !== word.text && !word.raw.match(/['’]s$/),
      ...word,
      terms: word.terms ?? findTerms(lexicon, word),
      separator:
        word.isJoined || word.meanings?.length
          ? undefined
          : separators.get(word.text),
    })),
    lexicon,
  );
