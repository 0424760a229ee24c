import { isPartOf } from './things.js';
import {
  contentsLeads,
  definiteArticles,
  describingFaults,
  prepositions,
  woods,
} from './vocabulary.js';
import { isDescriber, isFault, isPlace } from './words.js';

// A clause is `{ opener, words }`: what stands between two separators, or a
// `fact` or a `room` by itself. Dictation often leaves the commas out, so a
// clause also ends where the next item plainly starts.

const REACH = 7;
const strength = ['none', 'with', 'and', 'comma', 'colon', 'stop'];

const isNoun = ({ damage }) =>
  !/(ed|en|rn|nt|y|se|ing|broke|tore)$/.test(damage.text) ||
  /^(dent|burn)$/.test(damage.text);

/** "scratched" or "rusty", as against "a scratch". */
export const isAdjectiveFault = word => isFault(word) && !isNoun(word);

// "stained glass", "dark stained oak" and "short bookcase" report nothing.
export const describesNext = (word, before, next) =>
  isFault(word) &&
  (describingFaults.has(word.text) ||
    (word.damage.value === 'ST' &&
      (woods.has(next?.text) || /^(dark|light)$/.test(before?.text))) ||
    (isNoun(word) &&
      Boolean(next) &&
      (Boolean(next.thing) || isDescriber(next))));

export const isMentioned = (words, at) => {
  let before = at - 1;
  while (
    before > at - REACH &&
    words[before] &&
    !words[before].thing &&
    (words[before].isArticle ||
      definiteArticles.has(words[before].text) ||
      isDescriber(words[before]) ||
      words[before].value !== undefined ||
      (isPlace(words[before]) && !isFault(words[before])))
  ) {
    if (words[before].count !== undefined && words[before - 1]?.isCounting) {
      return false;
    }
    before -= 1;
  }
  const word = words[before];
  return (
    Boolean(word) &&
    prepositions.has(word.text) &&
    !word.isCounting &&
    !words[before - 1]?.isSize &&
    !/^(set|pair|piece|stack|roll|juego|par|rollo)s?$/.test(
      words[before - 1]?.text,
    )
  );
};

export const findThing = words =>
  words.find((word, at) => word.thing && !isMentioned(words, at))?.thing;

// Where the item whose thing is at `at` starts: at its count, or its adjectives.
const findStart = (words, at) => {
  for (
    let from = at - 1;
    from > Math.max(0, at - REACH) && !words[from].thing;
    from -= 1
  ) {
    if (words[from].isCounting && !words[from].isAfterthought) {
      let start = from;
      while (words[start - 1].isCounting && start > 1) {
        start -= 1;
      }
      return { start, isCounted: true };
    }
    if (words[from].damage.kind === 'link' && !words[from - 1].isSize) {
      break;
    }
  }
  let start = at;
  while (
    start > 1 &&
    !words[start - 1].thing &&
    !isFault(words[start - 1]) &&
    !words[start - 1].damage.numbered &&
    (words[start - 1].isSize ||
      words[start - 2].isSize ||
      words[start - 1].nearbyRoom ||
      (isDescriber(words[start - 1]) && !isPlace(words[start - 1])))
  ) {
    start -= 1;
  }
  return { start, isCounted: false };
};

const splitRunOn = clause => {
  const { words } = clause;
  const starts = [0];
  let last;
  let hasFault = false;
  let hasPlace = false;
  let holds = false;
  words.forEach((word, at) => {
    if (word.thing?.first !== word) {
      hasFault ||=
        isFault(word) &&
        (Boolean(last) || hasPlace || isPlace(words[at + 1] ?? word));
      hasPlace ||= !word.thing && isPlace(word);
      holds ||=
        Boolean(last) &&
        (contentsLeads.has(word.text) || Boolean(last.entry.carton));
      return;
    }
    const { thing } = word;
    const { start, isCounted } =
      at > 0 && !isMentioned(words, at) ? findStart(words, at) : {};
    const isPart = isPartOf(thing, last?.entry ?? { name: 'dresser bed' });
    const isAfterDamage = hasFault && (Boolean(last) || hasPlace) && !isPart;
    const isAfterItem =
      Boolean(last) &&
      !last.entry.carton &&
      !holds &&
      !isPart &&
      !isPartOf(last, thing.entry) &&
      !thing.entry.carton &&
      ((last.isPlural &&
        !/s\b/.test(last.entry.name) &&
        !word.english &&
        !last.first.english) ||
        (last.terms.length > 1 && thing.terms.length > 1 && !word.english) ||
        (last.head === 'washer' && thing.head === 'dryer' && !word.isJoined));
    const isNew = isCounted
      ? (Boolean(last) || hasFault) &&
        !(isPart && !words[start].count) &&
        words[start - 1].damage.text !== 'has'
      : isAfterDamage || isAfterItem;
    if (start > starts[starts.length - 1] && isNew) {
      starts.push(start);
      [hasFault, hasPlace, holds] = [false, false, false];
      last = thing;
    } else if (start !== undefined || at === 0) {
      last = hasFault || holds ? (last ?? thing) : thing;
    }
  });
  return starts.map((start, at) => ({
    opener: at === 0 ? clause.opener : 'none',
    facts: at === 0 ? clause.facts : undefined,
    words: words.slice(start, starts[at + 1]),
  }));
};

// "a black and white rug", "old, scratched dresser": adjectives wait for their thing.
const waitsForThing = (clause, next, isFirst) =>
  Boolean(clause.words && next?.words) &&
  ['and', 'comma'].includes(next.opener) &&
  (isFirst || clause.words[0].isCounting) &&
  !next.words[0].isCounting &&
  clause.words.some(word => !word.isCounting) &&
  clause.words.every(
    word =>
      !word.thing &&
      (word.isCounting ||
        isDescriber(word) ||
        isAdjectiveFault(word) ||
        /ly$/.test(word.text)),
  ) &&
  (isFirst || clause.words[0].count !== 1);

const isPatter = ({ fact }) => fact && Object.keys(fact).length === 0;

// In "two PBO boxes" the fact stands inside its item.
const isStillOpening = ({ words }) =>
  words.length < REACH &&
  words[0].isCounting &&
  words.every(word => word.isCounting || word.isSize || isDescriber(word));

const splitAtSeparators = words => {
  const clauses = [];
  let opener = 'stop';
  let open;
  words.forEach((word, at) => {
    const { fact, room, separator } = word;
    const last = clauses[clauses.length - 1];
    const goesOn = () =>
      words.slice(at, at + REACH).find(one => one.fact !== fact)?.separator ===
        undefined && words.at(-1).fact !== fact;
    if (fact && open && isStillOpening(open) && goesOn()) {
      open.facts = { ...open.facts, ...fact };
    } else if (fact || room) {
      if (opener !== 'none' || last.fact !== fact || last.room !== room) {
        clauses.push({ opener, fact, room });
      }
      [opener, open] = ['none', undefined];
    } else if (separator) {
      opener =
        strength.indexOf(separator) > strength.indexOf(opener)
          ? separator
          : opener;
      open = undefined;
    } else if (open || /[^"“”'’*_#-]/.test(word.text)) {
      if (!open) {
        open = { opener, words: [] };
        clauses.push(open);
      }
      open.words.push(word);
      opener = 'none';
    }
  });
  return clauses;
};

export const readClauses = words => {
  const clauses = splitAtSeparators(words.filter(word => !isPatter(word)));
  const joined = [];
  let hasItem = false;
  for (const clause of clauses) {
    const last = joined[joined.length - 1];
    if (last?.words?.length < REACH && waitsForThing(last, clause, !hasItem)) {
      last.words.push(...clause.words);
    } else {
      hasItem ||= Boolean(last?.words);
      joined.push(clause);
    }
  }
  return joined.flatMap(clause => (clause.words ? splitRunOn(clause) : clause));
};
