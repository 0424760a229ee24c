import { isDescriber, isFault } from './words.js';

// A speaker who takes back a count or a thing: "ten boxes, no, make that twelve".
// Any other correction stays as it was said, for the packer to see.

const REACH = 7;
const TAKES_BACK =
  /^(?:no (?:, )?)?(?:make (?:that|it)|scratch that|sorry|i mean|correction|actually|perdon|digo|mejor dicho)(?: , |\s|$)/;

const countTakingBack = (words, at) => {
  const said = words.slice(at, at + 5).map(word => word.text);
  return TAKES_BACK.exec(said.join(' '))?.[0].trim().split(' ').length ?? 0;
};

const leadsToThing = word =>
  !word.thing && (word.isCounting || word.isSize || isDescriber(word));

// The words of the item that `kept` ends with, if nothing is said of its condition.
const readLastItem = kept => {
  const recent = kept.slice(-REACH);
  const item = recent.slice(recent.findLastIndex(word => word.separator) + 1);
  const counted = item.findLastIndex(word => word.count || word.isArticle);
  return item.some(isFault) ? [] : item.slice(Math.max(0, counted));
};

// `{ dropped, skipped }`: how many of the item's last words go, and of those that follow.
const correct = (item, following) => {
  const [first, second] = following;
  const counter = item.find(word => word.count);
  const old = item.findLast(word => word.thing)?.thing;
  const meant = following.find(word => !leadsToThing(word))?.thing;
  if (
    first?.count &&
    counter &&
    old &&
    (!second || second.separator || second.fact)
  ) {
    return { counter, count: first.count, dropped: 0, skipped: 1 };
  }
  if (!meant || item.length === 0) {
    return undefined;
  }
  if (!old) {
    return item.every(leadsToThing) && first.isCounting
      ? { dropped: item.length, skipped: 0 }
      : undefined;
  }
  const isOnlyThing = item.every(
    word => word.thing === old || leadsToThing(word),
  );
  const start = first.isCounting ? 0 : item.indexOf(old.first);
  return isOnlyThing ? { dropped: item.length - start, skipped: 0 } : undefined;
};

export const applyCorrections = words => {
  const kept = [];
  for (let at = 0; at < words.length; at += 1) {
    const length = countTakingBack(words, at);
    const commas = kept.at(-1)?.separator === 'comma' ? 1 : 0;
    const change =
      length > 0 &&
      correct(
        readLastItem(kept.slice(-REACH - commas, kept.length - commas)),
        words.slice(at + length, at + length + REACH),
      );
    if (change) {
      if (change.counter) {
        change.counter.count = change.count;
      }
      kept.length -= commas + change.dropped;
      at += length + change.skipped - 1;
    } else {
      kept.push(words[at]);
    }
  }
  return kept;
};
