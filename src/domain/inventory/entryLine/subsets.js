import { isAdjectiveFault } from './faultWords.js';
import { reportsDamage } from './damageStart.js';
import { findOwner, holdsContents } from './mentions.js';
import { findThing, belongsTo } from './things.js';
import { sizeTerms, subsetWords } from './vocabulary.js';
import { isDescriber } from './words.js';

// Clauses that count something without naming it again.

const isOther = word => /^(other|another|una?|otr[oa])$/.test(word?.text);

const isThe = word => /^(the|el|la)$/.test(word.text);

/** The "left" of "the left one", which singles out one of several. */
export const findSingledOut = ([first, second, third]) => {
  const [word, next] = isThe(first) ? [second, third] : [first, second];
  return next?.text === 'one' &&
    (isDescriber(word) ||
      /^(left|right|first|second|third|last)$/.test(word.text))
    ? word
    : undefined;
};

export const readSubsetCount = words => {
  const [first, second] = words;
  const isOne =
    isOther(first) ||
    (isThe(first) && isOther(second)) ||
    findSingledOut(words);
  return first.count ?? (isOne ? 1 : undefined);
};

// "two broken legs" is a damage, where "two broken" and "two have broken legs"
// are two of the items.
const isAboutItems = (words, rest) =>
  rest.length < words.length - 1 ||
  rest[0].damage.text === 'missing' ||
  (isAdjectiveFault(rest[0]) && !(words[0].count > 1 && rest[1]?.isPlural));

/** "one with a broken leg", "two of them are scratched": `{ count, which, rest }`. */
export const readSubset = ({ words }, next, mention) => {
  const count = readSubsetCount(words);
  const most = mention.whole ? mention.whole.count : mention.count - 1;
  if (!(count <= most)) {
    return undefined;
  }
  const which = findSingledOut(words);
  const from = words.findIndex(
    (word, at) =>
      at > 0 &&
      word !== which &&
      !subsetWords.has(word.text) &&
      word.value !== 1,
  );
  if (from < 0) {
    return next?.opener === 'with' || next?.fact
      ? { count, which, rest: [] }
      : undefined;
  }
  const rest = words.slice(from);
  const thing = findThing(rest);
  const namesAnother = thing && !belongsTo(thing, findOwner(mention)?.entry);
  return !namesAnother && reportsDamage(rest) && isAboutItems(words, rest)
    ? { count, which, rest }
    : undefined;
};

/** Takes a subset out of its mention, so that only those items get the damage. */
export const splitOff = (mention, { count, which, rest }) => {
  const whole = mention.whole ?? mention;
  const damage = rest.length > 0 ? [...whole.damage, rest] : whole.damage;
  whole.listedCount ??= whole.count;
  whole.count -= count;
  return {
    ...whole,
    whole,
    count,
    name: which
      ? [...whole.name, { ...which, isLater: true }]
      : [...whole.name],
    facts: { ...whole.facts },
    damage: damage.map(words => [...words]),
    wasDamage: rest.length > 0,
  };
};

const isPartitive = word => /^(of|de)$/.test(word.text) && !word.isCounting;
const isOnes = word => /^ones?$/.test(word.text) && !word.isCounting;

// "two large boxes | and three small", "| and one of toys"
const findThingBefore = ({ words }, mention) => {
  const [first, second] = words;
  if (
    !mention ||
    !first.isCounting ||
    !second ||
    reportsDamage(words.slice(0, 4))
  ) {
    return undefined;
  }
  const of = words.findIndex(isPartitive);
  const leavesOut =
    (second.terms.some(term => sizeTerms.has(term)) ||
      (of === 1 && holdsContents(mention))) &&
    words
      .slice(1, of < 0 ? undefined : of)
      .every(word => !word.thing && (isDescriber(word) || isOnes(word)));
  return leavesOut ? findOwner(mention) : undefined;
};

// "two large | and three small boxes"
const findThingAfter = ({ words }, next) =>
  words.length > 1 &&
  words[0].count &&
  words.every(word => word.isCounting || isDescriber(word)) &&
  next?.opener === 'and' &&
  next.words?.[0].isCounting &&
  findThing(next.words);

/** A clause's words with the thing that it leaves out put in, if it leaves one out. */
export const fillInThing = (clause, next, mention, lexicon) => {
  const owner =
    findThingAfter(clause, next) || findThingBefore(clause, mention);
  if (!owner) {
    return undefined;
  }
  const terms = [owner.entry.carton ? 'carton' : owner.head];
  const { raw, text, start, end } = owner.first;
  const word = { raw, text, start, end, terms, damage: {}, isBorrowed: true };
  word.thing = {
    ...owner,
    terms,
    first: word,
    entry: lexicon.findPhrase(terms) ?? owner.entry,
  };
  const words = clause.words.filter(one => !isOnes(one));
  const of = words.findIndex(isPartitive);
  return of < 0
    ? [...words, word]
    : [...words.slice(0, of), word, ...words.slice(of)];
};
