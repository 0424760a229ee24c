import { isMeasureWord } from './sizes.js';
import { articles, soundAlikeCounts } from './vocabulary.js';
import { isDescriber, isFault, isPlace, say } from './words.js';

// The word that says how many gets a `count`. It and those that help it, as in
// "a set of four", are `isCounting`.

const REACH = 7;
const TIMES = /^(x|×|times|qty|quantity|count|cantidad)$/;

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

// "both lamps", and dictation's "to lamps".
const readCountingWord = (word, before, thing) => {
  if (!thing?.isPlural) {
    return undefined;
  }
  const opens = !before || before.separator || before.fact || before.room;
  if (/^(both|amb[oa]s)$/.test(word.text)) {
    return opens && !isPlace(thing.first) ? 2 : undefined;
  }
  return opens || (before.thing && /^too?$/.test(word.text))
    ? soundAlikeCounts.get(word.text)
    : undefined;
};

const markNumber = (word, before, lead) => {
  if (word.isSize || word.thing || before?.count !== undefined) {
    return;
  }
  const isLocation =
    word.damage.numbered && isPlace(word) && !lead?.at(-1).thing.isPlural;
  if (TIMES.test(before?.text)) {
    Object.assign(word, { count: word.value, isAfterthought: true });
    before.isCounting = true;
  } else if (!isLocation && (!lead || countsThing(word, lead))) {
    word.count = word.value;
  }
};

const markCount = (words, at) => {
  const { [at - 1]: before, [at]: word, [at + 1]: next } = words;
  const lead = readUpToThing(words, at + (say(next) === 'of' ? 2 : 1));
  const thing = lead?.at(-1).thing;
  if (word.value !== undefined) {
    markNumber(word, before, lead);
  } else if (/^(pair|couple)$/.test(say(word))) {
    // A pair of skis is one item, and "two pairs" has its count already.
    const count = /s$/.test(thing?.entry.name.split(',')[0] ?? '') ? 1 : 2;
    Object.assign(
      word,
      { isCounting: true },
      before?.value === undefined && { count },
    );
  } else if (articles.has(word.text) && !word.isJoined) {
    Object.assign(word, { isArticle: true, isCounting: true });
  } else {
    word.count = readCountingWord(word, before, thing);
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
