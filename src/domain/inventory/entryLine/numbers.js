import { articles, measures, soundAlikeCounts, units } from './vocabulary.js';
import { isDescriber, isFault, isFigure, isPlace, joinWords } from './words.js';

const MOST_COUNTED = 500;
const REACH = 7;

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

const say = word => word?.english ?? word?.text;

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
    : [value, 1, words[at].text.includes('.') || /\./.test(words[at].raw)];
};

/** Makes one word of each number, with its `value`. */
export const joinNumbers = (line, words) => {
  const joined = [];
  for (let at = 0; at < words.length;) {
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

const isMeasureWord = word =>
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

/** Marks the numbers that are sizes whatever follows: "55 inch", "4.5", "9 by 12". */
export const markSizes = (words, lexicon) => {
  settleLocations(words);
  words.forEach((word, at) => {
    const { [at - 1]: before, [at + 1]: next, [at + 2]: after } = words;
    if (word.value === undefined) {
      return;
    }
    // "2 door mats" are two mats, and "2 x lamp" two lamps.
    const isCountOfThings =
      ((after?.isPlural ||
        (word.value === 1 && next?.text === 'arm' && after)) &&
        lexicon.findPhrase([...next.terms, ...after.terms]) &&
        next.terms.length > 0 &&
        !/^(poster|post|drawer|cushion)$/.test(next.text)) ||
      (next?.text === 'x' && after?.value === undefined) ||
      (next?.text === 'in' && !next.isGlued && /^(the|a)$/.test(after?.text)) ||
      (next?.isPlural &&
        next.meanings?.length > 0 &&
        before?.english !== 'of' &&
        !/^(cajones|gavetas|puertas|asientos|cojines)$/.test(next.text));
    word.isSize =
      word.isDecimal ||
      word.value === 0 ||
      word.value > MOST_COUNTED ||
      (isMeasureWord(next) && !isCountOfThings) ||
      (next?.isGlued && /^[a-wyz]/.test(next.text)) ||
      (word.isGlued && /^[a-wyz#]/.test(before.text)) ||
      (/^(x|by)$/.test(before?.text) && words[at - 2]?.isSize);
  });
};

// The words from `from` to the first thing, if nothing comes between.
const readUpToThing = (words, from) => {
  for (let at = from; at < from + REACH && words[at]; at += 1) {
    const { thing, separator, fact, room, damage } = words[at];
    if (thing) {
      return words.slice(from, at + 1);
    }
    if (
      separator ||
      fact ||
      room ||
      (damage.kind === 'link' &&
        /^[a-z]/.test(words[at].text) &&
        !words[at - 1]?.isSize)
    ) {
      break;
    }
  }
  return undefined;
};

const isGroup = word =>
  /^(pairs?|couple|set|stack|group|pieces|matching|more|x)$/.test(say(word));

// Whether a number before a thing says how many. With a single thing after it,
// it does so only in shorthand: "2 lamp", but not "5 burner grill" or "22 rifle".
const countsThing = (word, lead) => {
  const { thing } = lead[lead.length - 1];
  const isPlural =
    thing.isPlural ||
    lead.some(one => one.isPlural && !one.isGlued && !isFault(one));
  if (isPlural || word.value === 1) {
    return true;
  }
  const isKnownBySize =
    /^(tv|rifle|handgun|monitor)/.test(thing.entry.id) && word.value > 9;
  return (
    !isKnownBySize &&
    !word.damage.numbered &&
    lead.every(
      one =>
        one.thing ||
        one.isSize ||
        one.nearbyRoom ||
        isDescriber(one) ||
        isMeasureWord(one) ||
        isGroup(one) ||
        isFault(one),
    )
  );
};

// Marks `count` on the word that says how many, and `isCounting` on those that help.
const markCount = (words, at) => {
  const { [at - 1]: before, [at]: word, [at + 1]: next } = words;
  const opens = !before || before.separator || before.fact || before.room;
  const lead = readUpToThing(words, at + (say(next) === 'of' ? 2 : 1));
  const thing = lead?.[lead.length - 1].thing;
  if (/^(pair|couple)$/.test(say(word)) && word.value === undefined) {
    // A pair of skis is one item.
    const isOne = thing && /s$/.test(thing.entry.name.split(',')[0]);
    word.count = before?.value === undefined ? (isOne ? 1 : 2) : undefined;
    word.isCounting = true;
  } else if (
    articles.has(word.text) &&
    !word.isJoined &&
    word.value === undefined
  ) {
    word.isArticle = true;
    word.isCounting = true;
  } else if (
    opens &&
    /^(both|amb[oa]s)$/.test(word.text) &&
    thing?.isPlural &&
    !isPlace(thing.first)
  ) {
    word.count = 2;
  } else if (
    (opens || (before.thing && /^too?$/.test(word.text))) &&
    soundAlikeCounts.has(word.text) &&
    thing?.isPlural
  ) {
    word.count = soundAlikeCounts.get(word.text);
  } else if (
    word.value !== undefined &&
    !word.isSize &&
    !word.thing &&
    before?.count === undefined
  ) {
    const isTimes = /^(x|×|times|qty|quantity|count|cantidad)$/.test(
      before?.text,
    );
    const isLocation =
      word.damage.numbered && isPlace(word) && !thing?.isPlural;
    if (isTimes) {
      Object.assign(word, { count: word.value, isAfterthought: true });
      before.isCounting = true;
    } else if (!isLocation && (!lead || countsThing(word, lead))) {
      word.count = word.value;
    }
  }
};

export const markCounts = words => {
  words.forEach((_, at) => markCount(words, at));
  words.forEach((word, at) => {
    const { [at - 1]: before, [at + 1]: next, [at + 2]: after } = words;
    // "set of four", "a couple of", "two more", "2 x"
    word.isCounting ||=
      word.count !== undefined ||
      (isGroup(word) &&
        !word.thing &&
        word.text !== 'matching' &&
        (before?.count !== undefined ||
          (say(next) === 'of' &&
            (after?.count !== undefined || say(word) === 'set')))) ||
      (say(word) === 'of' && isGroup(before) && before.isCounting);
  });
};
