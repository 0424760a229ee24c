import { markDenials } from './negation.js';
import { isPart, readPhrases } from './phrases.js';
import { settleSenses } from './senses.js';
import { readTokens } from './tokens.js';
import { opposites } from './vocabulary.js';
import { putInEnglishOrder } from './wordOrder.js';

const distinctValues = terms => [
  ...new Set(terms.map(term => term.value).filter(Boolean)),
];

// "top and left side" is two spots; "top, left, front" is one. Numbers stay as the crew wrote them.
const splitSpots = where => {
  const spots = [];
  const isList = where.some((term, at) => at > 0 && term.afterAnd);
  let spot;
  for (const term of where) {
    const contradicts =
      opposites.has(term.value) &&
      spot?.values.has(opposites.get(term.value)) &&
      !term.numbered &&
      !term.links.some(link => /^(of|on|at|to|near)$/.test(link));
    if (
      !spot ||
      term.separator === 'and' ||
      contradicts ||
      (term.separator === 'comma' && (spot.part || isList))
    ) {
      spot = { terms: [], values: new Set() };
      spots.push(spot);
    }
    spot.terms.push(term);
    spot.values.add(term.value);
    spot.part = isPart(term) ? term : spot.part;
  }
  // "left and right legs" names the leg once for both.
  for (let at = spots.length - 2; at >= 0; at -= 1) {
    const { part, values } = spots[at + 1];
    if (
      part &&
      !spots[at].part &&
      spots[at].terms.some(
        term =>
          opposites.has(term.value) && values.has(opposites.get(term.value)),
      )
    ) {
      spots[at].terms.push({ value: part.value, words: [] });
      spots[at].part = part;
    }
  }
  return spots.length > 0 ? spots.map(({ terms }) => terms) : [[]];
};

// Words keep their spelling, and the small words between them ("size of a dime").
const writeNote = (line, tokens, words) => {
  const stretches = [];
  let last;
  const distinct = new Map(words.map(word => [word.at, word])).values();
  for (const word of Array.from(distinct).sort((a, b) => a.at - b.at)) {
    const between =
      last && word.at - last.at <= 4 && tokens.slice(last.at + 1, word.at);
    if (
      between &&
      between.every(
        token => token.kind !== 'condition' && token.kind !== 'location',
      )
    ) {
      stretches[stretches.length - 1].end = word.end;
    } else {
      let first = word.at;
      while (
        /^(near|by|around|along|with|the|a|in)$/.test(
          tokens[first - 1]?.text,
        ) &&
        word.at - first < 2
      ) {
        first -= 1;
      }
      const leadIn = /^(the|a)$/.test(tokens[first].text)
        ? word
        : tokens[first];
      stretches.push({ start: leadIn.start, end: word.end });
    }
    last = word;
  }
  return stretches.map(({ start, end }) => line.slice(start, end)).join(' ');
};

// "3 scratches and 2 dents" must not leave the note "3 2". A count needs what
// it counts, and any other word needs its condition when there are several.
const listNoteWords = (term, hasRivals) => {
  const isDescribed = hasRivals && term.words.some(word => word.at < term.at);
  return [
    ...term.words,
    ...term.words.flatMap(word => word.counted ?? []),
    ...(isDescribed ? [term] : []),
  ];
};

/** A line's words as the parser understands them, each with its `kind`. */
export const readDamageWords = (line, options) => {
  const tokens = readTokens(line, options);
  tokens.forEach((token, at) => (token.at = at));
  settleSenses(tokens, options);
  return tokens;
};

/** A note in lower-case English, as far as its words are known. */
export const translateDamageWords = note =>
  readTokens(note)
    .map(({ text }) => text.replace(/_/g, ' '))
    .join(' ');

/**
 * Reads a typed or dictated line into one entry for each damaged spot.
 * Words that are not understood stay in the note. A line that only denies damage gives no entry.
 */
export const parseDamage = (text, options) => {
  const line = String(text ?? '');
  const tokens = readDamageWords(line, options);
  markDenials(tokens);
  const { phrases, loose } = readPhrases(putInEnglishOrder(tokens));

  const entries = [];
  const asides = [];
  for (const { what, where } of phrases) {
    const present = what.filter(term => !term.denied);
    if (what.length > 0 && present.length === 0) {
      const words = [...what, ...where].flatMap(term =>
        term.noted ? term.words : [...term.words, term],
      );
      asides.push(words);
      continue;
    }
    const conditionCodes = distinctValues(present);
    splitSpots(where).forEach((spot, at) =>
      entries.push({
        conditionCodes: [...conditionCodes],
        locationCodes: distinctValues(spot),
        words: [
          ...(at === 0 ? what : []).flatMap(term =>
            listNoteWords(term, what.length > 1),
          ),
          ...spot.flatMap(term => listNoteWords(term, false)),
        ],
      }),
    );
  }

  const unplaced = [...loose, ...asides.flat()];
  const saysMore = unplaced.some(word => word.kind === 'other' && !word.denied);
  if (entries.length === 0 && saysMore) {
    return [{ conditionCodes: [], locationCodes: [], note: line.trim() }];
  }
  return entries.map(({ words, ...codes }, at) => ({
    ...codes,
    note: writeNote(line, tokens, at === 0 ? words.concat(unplaced) : words),
  }));
};
