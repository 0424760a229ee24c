import { isMentioned, isPartOf } from './things.js';
import { contentsLeads } from './vocabulary.js';
import { isDescriber, isFault, isPlace } from './words.js';

// Dictation often leaves the commas out, so a clause also ends where the next
// item plainly starts. `seen` is what the item so far has had:
// `{ thing, hasFault, hasPlace, holds }`.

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
const followsItem = (word, { thing: last, holds }) => {
  const { thing } = word;
  if (
    !last ||
    holds ||
    last.entry.carton ||
    thing.entry.carton ||
    isPartOf(last, thing.entry) ||
    word.english
  ) {
    return false;
  }
  return (
    (last.isPlural && !/s\b/.test(last.entry.name) && !last.first.english) ||
    (last.terms.length > 1 && thing.terms.length > 1) ||
    (last.head === 'washer' && thing.head === 'dryer' && !word.isJoined)
  );
};

// Where the item of the thing at `at` starts, if it is a new item.
const findItemStart = (words, at, seen) => {
  const isPart = isPartOf(words[at].thing, seen.thing?.entry ?? ANY_OWNER);
  const count = findCountStart(words, at);
  if (count !== undefined) {
    const isOwned =
      (isPart && !words[count].count) || words[count - 1].damage.text === 'has';
    return (seen.thing || seen.hasFault) && !isOwned ? count : undefined;
  }
  const followsDamage = seen.hasFault && (seen.thing || seen.hasPlace);
  return !isPart && (followsDamage || followsItem(words[at], seen))
    ? findAdjectivesStart(words, at)
    : undefined;
};

// A fault before any thing or place is an adjective: "scratched dresser".
const noteWord = (seen, word, next = word) => {
  seen.hasFault ||=
    isFault(word) && (seen.thing || seen.hasPlace || isPlace(next));
  seen.hasPlace ||= !word.thing && isPlace(word);
  seen.holds ||=
    seen.thing && (contentsLeads.has(word.text) || seen.thing.entry.carton);
};

export const splitRunOn = ({ opener, words, facts }) => {
  const starts = [0];
  let seen = {};
  words.forEach((word, at) => {
    if (word.thing?.first !== word) {
      noteWord(seen, word, words[at + 1]);
    } else if (!isMentioned(words, at)) {
      const start = findItemStart(words, at, seen);
      if (start > starts.at(-1)) {
        starts.push(start);
        seen = {};
      }
      seen.thing =
        (seen.hasFault || seen.holds ? seen.thing : undefined) ?? word.thing;
    }
  });
  return starts.map((start, at) => ({
    ...(at === 0 ? { opener, facts } : { opener: 'none' }),
    words: words.slice(start, starts[at + 1]),
  }));
};
