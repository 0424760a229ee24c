import {
  containerTerms,
  definiteArticles,
  partTerms,
  prepositions,
  units,
} from './vocabulary.js';
import { isDescriber, isFault, isPlace } from './words.js';

// A thing is a run of words that is one of the catalogue's names. Each of its
// words gets the same `{ entry, head, isPlural, first }`.

const LONGEST_NAME = 5;

const canBeInName = word =>
  !word.separator &&
  !word.entry &&
  word.text !== 'without' &&
  !word.fact &&
  !word.room &&
  (word.value === undefined || word.isSize) &&
  // "CH" and "BR" are also a chair and a bedroom.
  !(isFault(word) && word.text.length <= 2);

const listTerms = (said, [first] = said) =>
  first.meanings?.length > 0
    ? first.meanings.map(terms => [
        ...terms,
        ...said.slice(1).flatMap(word => word.terms),
      ])
    : [said.flatMap(word => word.terms)];

// In "chair arm torn" the arm is where the damage is, and in "box of books" the
// books are what it holds.
const runsOn = (words, from, to) => {
  const said = words.slice(from, to);
  const last = words[to - 1];
  const isDamagedPart =
    isPlace(last) &&
    !last.damage.noted &&
    words[to - 2].text !== 'of' &&
    !words[to - 2].isSize &&
    Boolean(words[to]) &&
    (isFault(words[to]) ||
      isPlace(words[to]) ||
      /^(is|are|has)$/.test(words[to].text));
  const holds = said.some(
    (word, at) =>
      at > 0 &&
      /^(of|kitchen|books?|linens?|dish(es)?|toys?|tools?|clothes|shoes?|files|parts|pictures|lamps|electronics|wine)$/.test(
        word.english ?? word.text,
      ) &&
      said[at - 1].terms.some(term => containerTerms.has(term)),
  );
  return { isDamagedPart, holds };
};

const findThingAt = (words, from, lexicon) => {
  let found;
  for (
    let to = from + 1;
    to <= from + LONGEST_NAME && words[to - 1] && canBeInName(words[to - 1]);
    to += 1
  ) {
    const said = words.slice(from, to);
    const last = words[to - 1];
    const entry =
      last.terms.length > 0 &&
      listTerms(said).map(lexicon.findPhrase).find(Boolean);
    const { isDamagedPart, holds } =
      entry && to - from > 1 ? runsOn(words, from, to) : {};
    const isOnlyDescribing =
      said.every(word => isDescriber(word) || isFault(word)) &&
      !said[0].meanings?.length &&
      !(
        last.text === 'iron' &&
        (!words[to] || words[to].separator) &&
        (from === 0 || /^(an|and)$/.test(words[from - 1].text))
      );
    // "loose shelf" is a fault once something has been named, glassware no carton,
    // and "pictures the big one" no large picture.
    const isOther =
      (from > 1 && words[from].text === 'loose') ||
      (said.at(-2)?.text === 'the' && words[to]?.text === 'one') ||
      (entry?.carton && /^(glassware|papers)$/.test(last.text));
    if (
      entry &&
      !holds &&
      !(isDamagedPart && found) &&
      !isOnlyDescribing &&
      !isOther
    ) {
      found = { entry, said };
    }
  }
  return found;
};

// Crews call a carton by its volume alone: "three 4.5s", "a 6 cube".
const findVolumeAt = (words, at, lexicon) => {
  const word = words[at];
  const isVolume =
    word.isDecimal ||
    (word.isSize && /^(cubes?|cu|cubic|cuft|cf)$/.test(words[at + 1]?.text));
  const entry = isVolume && lexicon.findPhrase(['carton', ...word.terms]);
  if (!entry) {
    return undefined;
  }
  let to = at + 1;
  while (
    words[to] &&
    /^(cubes?|cu|cubic|cuft|cf|ft|foot|feet|s)$/.test(words[to].text)
  ) {
    to += 1;
  }
  const next = words[to];
  const isSizeOfOther =
    next &&
    !next.separator &&
    (units.has(next.text) ||
      /^(freezer|refrigerator|fridge|microwave|washer|dryer|safe)$/.test(
        next.terms[0],
      ));
  if (isSizeOfOther) {
    return undefined;
  }
  const isNamed = next?.terms.some(term => term === 'carton' || term === 'box');
  const said = words.slice(at, isNamed ? to + 1 : to);
  said.slice(1, to - at).forEach(one => (one.terms = []));
  word.terms = isNamed ? word.terms : [...word.terms, 'carton'];
  return { entry, said };
};

export const markThings = (words, lexicon) => {
  for (let at = 0; at < words.length; at += 1) {
    const word = words[at];
    const found =
      word.terms.length > 0 &&
      (word.entry
        ? { entry: word.entry, said: [word] }
        : (findVolumeAt(words, at, lexicon) ??
          findThingAt(words, at, lexicon)));
    if (found) {
      const { entry, said } = found;
      const terms = said[0].meanings?.[0] ?? said.flatMap(one => one.terms);
      const thing = {
        entry,
        first: word,
        terms,
        head: terms.findLast(lexicon.isThing) ?? terms[terms.length - 1],
        isPlural:
          said.some(one => one.isPlural) ||
          words[at + said.length - 1].text === 's',
      };
      said.forEach(one => (one.thing = thing));
      at += said.length - 1;
    }
  }
};

// Two words make a thing of its own ("coffee table"), unless the first is one of these.
const PART_KINDS =
  /^(glass|marble|stone|granite|ice|keyboard|lamp|bed|side|seat|table|foot|water)$/;

/** Whether a thing is more likely a part of `owner`, an entry, than an item. */
export const belongsTo = (thing, owner = { name: '' }) => {
  const { first, terms, head } = thing;
  const ownerName = owner.name.toLowerCase();
  if (first.english && isPlace(first)) {
    return partTerms.get(first.damage.text)?.test(ownerName) ?? true;
  }
  if (owner.parts?.includes(terms.join(' '))) {
    return !/^(chair|table|desk|sofa|dresser|piano)/.test(head);
  }
  return (
    (terms.length === 1 || PART_KINDS.test(terms[0])) &&
    Boolean(partTerms.get(head)?.test(ownerName))
  );
};

/** What follows these is what they hold: "three totes Christmas decorations". */
export const isPackedFull = ({ entry, isPlural }) =>
  Boolean(entry.carton) || (isPlural && entry.name.startsWith('Tote'));

const REACH = 7;
const GROUP = /^(set|pair|piece|stack|roll|juego|par|rollo)s?$/;

const leadsUpToThing = word =>
  !word.thing &&
  (word.isArticle ||
    definiteArticles.has(word.text) ||
    isDescriber(word) ||
    word.value !== undefined ||
    isPlace(word));

/** "near the mirror" mentions a mirror, where "set of four chairs" lists chairs. */
export const isMentioned = (words, at) => {
  let before = at - 1;
  while (before > Math.max(-1, at - REACH) && leadsUpToThing(words[before])) {
    before -= 1;
  }
  const { [before - 1]: earlier, [before]: word } = words;
  return (
    prepositions.has(word?.text) &&
    !word.isCounting &&
    !earlier?.isSize &&
    !GROUP.test(earlier?.text)
  );
};

/** The first thing that these words list. */
export const findThing = words =>
  words.find((word, at) => word.thing && !isMentioned(words, at))?.thing;
