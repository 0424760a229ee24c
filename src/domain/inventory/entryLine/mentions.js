import { describesNext, isAdjectiveFault } from './faultWords.js';
import { findDamageStart, isSmallWord, reportsDamage } from './damageStart.js';
import { isMentioned, isPackedFull, belongsTo } from './things.js';
import {
  cartonTerms,
  containerTerms,
  contentsLeads,
  definiteArticles,
  everyWords,
  sizeTerms,
} from './vocabulary.js';
import { isDescriber, isFault, isPlace } from './words.js';

// A mention is one kind of item as the line gives it: its `count`, and the
// words of its `name`, its `contents` and each stretch of its `damage`.

// A name's thing is among its first words, however many are added later.
const LONGEST_NAME = 16;

export const findOwner = ({ name }) =>
  name.slice(0, LONGEST_NAME).findLast(word => word.thing && !word.isAside)
    ?.thing;

const findNameEnd = (words, first) => {
  const owner = words[first].thing;
  let end = first;
  for (let at = first; at < words.length; at += 1) {
    const { thing } = words[at];
    if (reportsDamage([words[at]])) {
      break;
    }
    const isDamagedPart =
      thing &&
      thing !== owner &&
      belongsTo(thing, owner.entry) &&
      !belongsTo(owner, thing.entry) &&
      reportsDamage(words.slice(at, at + 5));
    if (
      isDamagedPart ||
      (contentsLeads.has(words[at].text) &&
        !thing &&
        isContainer(words[end - 1]))
    ) {
      break;
    }
    end = thing ? at + 1 : end;
    if (thing && isPackedFull(thing) && words[at + 1]?.thing !== thing) {
      break;
    }
  }
  return end;
};

const isContainer = word =>
  containerTerms.has(word.thing?.head) || Boolean(word.thing?.entry.carton);

export const holdsContents = ({ name }) =>
  name.slice(0, LONGEST_NAME).some(isContainer);

export const isCarton = ({ name }) =>
  name.slice(0, LONGEST_NAME).some(word => word.thing?.entry.carton);

const isCartonSize = word =>
  word.isSize ||
  /^(cubes?|cu|cubic|ft|feet|foot|size)$/.test(word.text) ||
  (word.terms.length > 0 &&
    word.terms.every(term => sizeTerms.has(term) || cartonTerms.has(term)));

// Words before the thing: "scratched oak", or "a chip on the leg of the".
const readLead = (mention, lead, thingWord) => {
  const isReal = (word, at) =>
    isFault(word) &&
    !describesNext(word, lead[at - 1], lead[at + 1] ?? thingWord);
  const fault = lead.findLastIndex(isReal);
  if (fault < 0) {
    mention.name.push(...lead);
    return;
  }
  const link = lead.findLastIndex(
    (word, at) => at > fault && isSmallWord(word),
  );
  let start = link < 0 ? lead.findIndex(isReal) : 0;
  while (
    start > 0 &&
    /ly$|^(very|sun|water|smoke)$/.test(lead[start - 1].text)
  ) {
    start -= 1;
  }
  const end =
    Math.max(fault, link) +
    (lead[fault + 1]?.text === 'up' && link < 0 ? 2 : 1);
  mention.damage.push(lead.slice(start, end));
  mention.name.push(...lead.slice(0, start), ...lead.slice(end));
};

// "of broken toys" and "of loose parts" say what a carton holds.
const findContentsEnd = words => {
  const isHeld = (word, at) =>
    isAdjectiveFault(word) &&
    Boolean(words[at + 1]) &&
    at === 0 &&
    !isPlace(words[at + 1]) &&
    !isSmallWord(words[at + 1]);
  const from = words.findIndex((word, at) => !isHeld(word, at));
  const fault = words.findIndex((word, at) => at >= from && isFault(word));
  if (fault < 0) {
    return words.length;
  }
  let end = fault;
  while (
    end > 0 &&
    (isSmallWord(words[end - 1]) ||
      /ly$|^(water|very|muy)$/.test(words[end - 1].text) ||
      words[end - 1].count !== undefined ||
      (end > 1 && isPlace(words[end - 1]) && !words[end - 1].thing))
  ) {
    end -= 1;
  }
  return end;
};

export const addContents = (mention, words) => {
  const end = findContentsEnd(words);
  mention.contents.push(...words.slice(0, end));
  if (end < words.length) {
    mention.damage.push(words.slice(end));
  }
};

const fillsTote = ({ name }, [first]) => {
  const tote = name.at(-1)?.thing;
  return Boolean(tote && first?.thing) && isPackedFull(tote) && !isPlace(first);
};

/** Shares out the words that follow a thing among its name, contents and damage. */
export const readTail = (mention, words) => {
  const times = words.find(
    (word, at) =>
      word.isAfterthought ||
      (word.count > 1 &&
        at === words.length - 1 &&
        at === 0 &&
        mention.name.some(one => one.isPlural)),
  );
  mention.count = times?.count ?? mention.count;
  const tail = times
    ? words.filter(
        (word, at) =>
          word !== times && !(words[at + 1] === times && word.isCounting),
      )
    : words;
  let sizes = 0;
  while (
    holdsContents(mention) &&
    tail[sizes] &&
    (isCartonSize(tail[sizes]) ||
      (tail[sizes].english === 'of' && tail[sizes + 1]?.isSize) ||
      (tail[sizes].english &&
        isDescriber(tail[sizes]) &&
        !tail[sizes].meanings.length))
  ) {
    sizes += 1;
  }
  mention.name.push(...tail.slice(0, sizes));
  const rest = tail.slice(sizes);
  let leads = 0;
  while (rest[leads] && contentsLeads.has(rest[leads].text)) {
    leads += 1;
  }
  const isFull = /^(full|filled|containing|llen[oa]s?)$/.test(rest[0]?.text);
  const isPlaced =
    rest.length > 0 &&
    isPlace(rest[0]) &&
    !rest[0].thing &&
    reportsDamage(rest);
  if (
    isFull ||
    (leads > 0 && holdsContents(mention)) ||
    ((isCarton(mention) || fillsTote(mention, rest)) &&
      !isPlaced &&
      !isFault(rest[0] ?? {}))
  ) {
    addContents(mention, rest.slice(leads));
    return;
  }
  const start = findDamageStart(rest);
  mention.sharesDamage = start > 0 && everyWords.has(rest[start - 1].text);
  mention.name.push(
    ...(start < 0 ? rest : rest.slice(0, start)).filter(
      word => !everyWords.has(word.text),
    ),
  );
  if (start >= 0) {
    mention.damage.push(rest.slice(start));
  }
};

export const startMention = clauseWords => {
  let from = 0;
  while (
    clauseWords[from] &&
    (clauseWords[from].isCounting ||
      (definiteArticles.has(clauseWords[from].text) &&
        !clauseWords[from].isJoined) ||
      /^(some|unos|unas)$/.test(clauseWords[from].text))
  ) {
    from += 1;
  }
  const words = clauseWords.slice(from);
  const count = clauseWords.slice(0, from).findLast(word => word.count)?.count;
  const mention = {
    count: count ?? 1,
    name: [],
    contents: [],
    damage: [],
    facts: {},
  };
  const listed = words.findIndex(
    (word, at) => word.thing && !isMentioned(words, at),
  );
  const isLedByDamage = reportsDamage(
    words.slice(
      0,
      Math.max(0, listed < 0 ? words.findIndex(word => word.thing) : listed),
    ),
  );
  // In "a chip on the door of the dresser" the last thing is the item.
  const first =
    listed < 0 && isLedByDamage
      ? words.indexOf(words.findLast(word => word.thing).thing.first)
      : listed;
  if (first >= 0) {
    const end = findNameEnd(words, first);
    readLead(mention, words.slice(0, first), words[first]);
    mention.name.push(...words.slice(first, end));
    readTail(mention, words.slice(end));
    return mention;
  }
  // With no known thing, the name is what stands between the damage words.
  const start = Math.max(
    0,
    words.findIndex(
      (word, at) =>
        !isFault(word) &&
        !isSmallWord(word) &&
        !(/ly$/.test(word.text) && words[at + 1]) &&
        !(isPlace(word) && reportsDamage(words)),
    ),
  );
  const isNamed =
    Boolean(words[start]) &&
    !isFault(words[start]) &&
    !isSmallWord(words[start]) &&
    !(start === 0 && isPlace(words[0]) && reportsDamage(words));
  if (isNamed) {
    readLead(mention, words.slice(0, start), undefined);
    mention.name.push(words[start]);
    readTail(mention, words.slice(start + 1));
  } else if (words.length > 0) {
    mention.damage.push(words);
  }
  return mention;
};
