import { isAdjectiveFault } from './faultWords.js';
import { splitRunOn } from './runOns.js';
import { isDescriber } from './words.js';

// A clause is `{ opener, words }`: what stands between two separators, or a
// `fact` or a `room` by itself.

const REACH = 7;
const strength = ['none', 'with', 'and', 'comma', 'colon', 'stop'];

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
  return joined.flatMap((clause, at) =>
    clause.words ? splitRunOn(clause, joined[at + 1]) : clause,
  );
};
