import { isSmallWord, reportsDamage } from './damageStart.js';
import { readSubsetCount } from './subsets.js';
import { findThing, isMentioned, isPackedFull, belongsTo } from './things.js';
import { contentsLeads } from './vocabulary.js';
import { isDescriber, isFault, isPlace } from './words.js';

// Dictation often leaves the commas out, so a clause also ends where the next
// item plainly starts. `seen` is what the item so far has had:
// `{ thing, count, hasFault, hasPlace, holds, isInSubset }`.

const REACH = 7;
// A clause that names no item may be about the parts of any.
const ANY_OWNER = { name: 'dresser bed' };

// The first word of the count of the thing at `at`.
const findCountStart = (words, at) => {
  for (let from = at - 1; from > Math.max(0, at - REACH); from -= 1) {
    const word = words[from];
    if (
      word.thing ||
      (word.damage.kind === 'link' &&
        !word.isCounting &&
        !words[from - 1].isSize)
    ) {
      break;
    }
    if (word.isCounting && !word.isAfterthought) {
      while (from > 1 && words[from - 1].isCounting) {
        from -= 1;
      }
      return from;
    }
  }
  return undefined;
};

const findAdjectivesStart = (words, at) => {
  const isAdjective = (word, before) =>
    !word.thing &&
    !isFault(word) &&
    !word.damage.numbered &&
    (word.isSize ||
      before.isSize ||
      word.nearbyRoom ||
      (isDescriber(word) && !isPlace(word)));
  let start = at;
  while (start > 1 && isAdjective(words[start - 1], words[start - 2])) {
    start -= 1;
  }
  return start;
};

// "two lamps coffee table" and "washer dryer" are two items. "piano lamp" and
// "glass top coffee table" are one.
const followsItem = (word, before, { thing: last, holds, isInList }) => {
  const { thing } = word;
  if (
    !last ||
    holds ||
    last.entry.carton ||
    thing.entry.carton ||
    belongsTo(last, thing.entry)
  ) {
    return false;
  }
  // Spanish joins nouns with "de", so "escalera licuadora y tostador" is three.
  if (word.english) {
    return isInList && before.thing === last && Boolean(last.first.english);
  }
  return (
    (last.isPlural && !/s\b/.test(last.entry.name) && !last.first.english) ||
    (last.terms.length > 1 && thing.terms.length > 1) ||
    (last.head === 'washer' && thing.head === 'dryer' && !word.isJoined)
  );
};

// Where the item of the thing at `at` starts, if it is a new item.
const findItemStart = (words, at, seen) => {
  const isPart = belongsTo(words[at].thing, seen.thing?.entry ?? ANY_OWNER);
  const count = findCountStart(words, at);
  if (count !== undefined) {
    const isOwned =
      (isPart && !words[count].count) || words[count - 1].damage.text === 'has';
    return (seen.thing || seen.hasFault) && !isOwned ? count : undefined;
  }
  const followsDamage = seen.hasFault && (seen.thing || seen.hasPlace);
  return !isPart &&
    (followsDamage || followsItem(words[at], words[at - 1], seen))
    ? findAdjectivesStart(words, at)
    : undefined;
};

// A fault before any thing or place is an adjective: "scratched dresser".
const noteWord = (seen, word, next = word) => {
  seen.hasFault ||=
    isFault(word) && (seen.thing || seen.hasPlace || isPlace(next));
  seen.hasPlace ||= !word.thing && isPlace(word);
  seen.holds ||=
    seen.thing && (contentsLeads.has(word.text) || isPackedFull(seen.thing));
};

// In "six chairs two with loose legs" the second count is some of the first.
const startsSubset = (
  words,
  at,
  { thing, count, hasFault, holds, isInSubset },
) => {
  if (
    !thing?.isPlural ||
    words[at - 1].isCounting ||
    (isInSubset && !hasFault) ||
    (holds && !words[at].count)
  ) {
    return false;
  }
  const rest = words.slice(at, at + REACH);
  // "two tables one leg broken" is no table with one leg.
  if (
    words[at - 1].thing === thing &&
    words[at].value === 1 &&
    rest[1] &&
    isPlace(rest[1])
  ) {
    return reportsDamage(rest);
  }
  const isRunOn = !hasFault || isFault(words[at - 1]) || isPlace(words[at - 1]);
  return (
    isRunOn &&
    !words[at].isAfterthought &&
    !isSmallWord(words[at - 1]) &&
    !words[at].damage.numbered &&
    readSubsetCount(rest) < count &&
    (rest.length === 1 || reportsDamage(rest)) &&
    !findThing(rest.slice(0, 2))
  );
};

const isTalkedAbout = (words, at) => {
  const after = words
    .slice(at, at + REACH)
    .find(word => word.thing !== words[at].thing);
  return (
    Boolean(after) && (isFault(after) || /^(is|has)$/.test(after.damage.text))
  );
};

// "desk scratched on top chair dented" lists the chair.
const followsPlace = (words, at, { thing, hasFault }) =>
  Boolean(thing && hasFault) &&
  isPlace(words[at - 1]) &&
  !belongsTo(words[at].thing, thing.entry) &&
  words[at].thing.head !== thing.head &&
  !isPlace(words[at]) &&
  isTalkedAbout(words, at);

export const splitRunOn = ({ opener, words, facts }, next) => {
  const starts = [0];
  const isInList =
    next?.opener === 'and' && Boolean(next.words && findThing(next.words));
  let seen = {};
  words.forEach((word, at) => {
    if (!word.thing && startsSubset(words, at, seen)) {
      starts.push(at);
      seen = { ...seen, hasFault: false, isInSubset: true };
    } else if (word.thing?.first !== word) {
      noteWord(seen, word, words[at + 1]);
    } else if (!isMentioned(words, at) || followsPlace(words, at, seen)) {
      const start = findItemStart(words, at, { ...seen, isInList });
      if (start > starts.at(-1)) {
        starts.push(start);
        seen = {};
      }
      seen.count ??= words
        .slice(Math.max(starts.at(-1), at - REACH), at)
        .findLast(one => one.count)?.count;
      seen.thing =
        (seen.hasFault || seen.holds ? seen.thing : undefined) ?? word.thing;
    }
  });
  return starts.map((start, at) => ({
    ...(at === 0 ? { opener, facts } : { opener: 'none' }),
    words: words.slice(start, starts[at + 1]),
  }));
};
