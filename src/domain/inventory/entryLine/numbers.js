import { isFault, isFigure, joinWords, say } from './words.js';

const numberWords = new Map(
  `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`
    .split(/\s+/)
    .map((word, value) => [word, value])
    .concat(
      'twenty thirty forty fifty sixty seventy eighty ninety'
        .split(' ')
        .map((word, at) => [word, (at + 2) * 10]),
    ),
);

const readValue = word => {
  const text = word && !word.fact && !word.room ? say(word) : '';
  return /^\d/.test(text) ? Number(text) : numberWords.get(text);
};

// `[value, how many words say it]` for the number that starts at `at`.
const readNumber = (words, at) => {
  const said = words
    .slice(at, at + 4)
    .map(say)
    .join(' ');
  const dozens =
    /^(?:(?:a )?(half a|half|media) |an? )?(?:dozen|docena)\b/.exec(said);
  if (dozens) {
    return [dozens[1] ? 6 : 12, dozens[0].split(' ').length];
  }
  const value = readValue(words[at]);
  if (value === undefined) {
    return undefined;
  }
  const next = say(words[at + 1]);
  const isTens = value >= 20 && value % 10 === 0 && !isFigure(words[at]);
  const skip = words[at + 1]?.text === 'y' ? 1 : 0;
  const ones = readValue(words[at + 1 + skip]);
  if (
    isTens &&
    ones > 0 &&
    ones < 10 &&
    !isFigure(words[at + 1 + skip]) &&
    say(words[at + 2]) !== 'point'
  ) {
    return [value + ones, 2 + skip];
  }
  const tenths = /^(oh?|cero)$/.test(words[at + 2]?.text)
    ? 0
    : readValue(words[at + 2]);
  if (next === 'point' && tenths < 10) {
    return [value + tenths / 10, 3, true];
  }
  if (next === 'hundred') {
    return [value * 100, 2];
  }
  return next === 'dozen'
    ? [value * 12, 2]
    : [value, 1, words[at].raw.includes('.')];
};

// "las dos abolladas"
const meansBoth = (words, at) =>
  /^l[oa]s$/.test(words[at].text) &&
  words[at + 1]?.text === 'dos' &&
  Boolean(words[at + 2]) &&
  isFault(words[at + 2]);

/** Makes one word of each number, with its `value`. */
export const joinNumbers = (line, words) => {
  const joined = [];
  for (let at = 0; at < words.length;) {
    if (meansBoth(words, at)) {
      joined.push(
        joinWords(line, words.slice(at, at + 2), {
          text: 'ambos',
          terms: [],
          damage: { kind: 'other' },
        }),
      );
      at += 2;
      continue;
    }
    const [value, length = 1, isDecimal] = readNumber(words, at) ?? [];
    joined.push(
      value === undefined
        ? words[at]
        : joinWords(line, words.slice(at, at + length), {
            value,
            isDecimal,
            terms: [String(value)],
            isPlural: false,
          }),
    );
    at += length;
  }
  return joined;
};
