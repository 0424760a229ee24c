import { reportsDamage } from './damageStart.js';
import {
  addContents,
  findOwner,
  holdsContents,
  readTail,
  startMention,
} from './mentions.js';
import {
  fillsCarton,
  continuesCarton,
  givesCount,
  isDamage,
  sharesDamage,
  startsItem,
} from './relations.js';
import { fillInThing, readSubset, splitOff } from './subsets.js';
import { findThing } from './things.js';
import { definiteArticles } from './vocabulary.js';
import { isPlace } from './words.js';

// Goes through the clauses. Each starts an item or says more of an earlier one.
// A list is `{ mentions, standing }`, where `standing` is what a heading such as
// "Den:" or "Owner packed:" says of the items that follow it.

// How many items back "all" and "the table" can reach.
const REACH = 8;

const findLast = ({ mentions }) => mentions[mentions.length - 1];

const beginMention = (list, { opener, words, facts }) => {
  const last = findLast(list);
  const mention = startMention(words);
  mention.facts = { ...list.standing, ...facts };
  mention.wasDamage = Boolean(mention.damage.at(-1)?.includes(words.at(-1)));
  list.standing = {
    room: list.standing.room,
    packedBy: list.standing.packedBy,
  };
  if (last?.name.length === 0) {
    // "scratched top, oak dresser": the damage came first.
    mention.damage.unshift(...list.mentions.pop().damage);
  } else if (mention.sharesDamage && mention.count === 1 && opener === 'and') {
    last?.damage.push(...mention.damage);
  }
  list.mentions.push(mention);
};

const isHeading = ({ opener, room }, next, last) => {
  const startsNext = Boolean(
    next?.words && (findThing(next.words) || next.words[0].isCounting),
  );
  const goesWithNext =
    opener === 'stop' ||
    (opener !== 'none' &&
      (next?.opener === 'none' || (room && last?.facts.room)));
  return !last || next?.opener === 'colon' || (startsNext && goesWithNext);
};

// A room after several items is the room of all that have none, and a packer
// at the end of a line that of the run of cartons before it.
const applyFact = (list, clause, next) => {
  const { opener, room, fact = { room } } = clause;
  const last = findLast(list);
  if (isHeading(clause, next, last)) {
    list.standing = { ...list.standing, ...fact };
    return;
  }
  const isShared = mention =>
    room
      ? !mention.facts.room
      : fact.packedBy &&
        !mention.facts.packedBy &&
        opener === 'comma' &&
        !next &&
        holdsContents(mention);
  let at = list.mentions.length - 1;
  do {
    Object.assign(list.mentions[at].facts, fact);
    at -= 1;
  } while (at >= 0 && isShared(list.mentions[at]));
};

// "..., the table is scratched" goes back to the table.
const findEarlier = ({ mentions }, words) => {
  const at = words.findIndex(word => word.thing);
  const isReference =
    at > 0 &&
    words.slice(0, at).some(word => definiteArticles.has(word.text)) &&
    !isPlace(words[at]) &&
    reportsDamage(words);
  return (
    isReference &&
    mentions
      .slice(-REACH)
      .findLast(mention => findOwner(mention)?.head === words[at].thing.head)
  );
};

const addToName = (mention, { opener, words }) => {
  const isAside =
    opener === 'with' || (opener === 'and' && mention.lastOpener === 'with');
  mention.name.push(
    ...words.map((word, at) => ({
      ...word,
      isAside,
      isLater: true,
      followsWith: at === 0 && opener === 'with',
    })),
  );
};

const addToMention = (list, clause, next) => {
  const { words } = clause;
  const mention = findLast(list);
  if (sharesDamage(clause)) {
    const reach = /^(both|amb)/.test(words[0].text) ? 2 : REACH;
    const sharing = mention.count > 1 ? [mention] : list.mentions.slice(-reach);
    sharing.forEach(one => one.damage.push(words.slice(1)));
  } else if (givesCount(clause, mention)) {
    mention.count = words[0].count;
  } else if (words.some(word => word.isAfterthought)) {
    readTail(mention, words);
  } else if (!isDamage(clause, next, mention)) {
    addToName(mention, clause);
  } else if (mention.wasDamage) {
    mention.damage.at(-1).push(...words);
  } else {
    mention.damage.push([...words]);
  }
};

const applyWords = (list, clause, next, lexicon) => {
  const { words } = clause;
  const mention = findLast(list);
  const subset = mention && readSubset(clause, next, mention);
  const earlier = findEarlier(list, words);
  const filledIn = fillInThing(clause, next, mention, lexicon);
  if (subset) {
    list.mentions.push(splitOff(mention, subset));
  } else if (earlier) {
    earlier.damage.push(...startMention(words).damage);
  } else if (!mention || filledIn) {
    beginMention(list, { ...clause, words: filledIn ?? words });
  } else if (continuesCarton(clause, mention)) {
    readTail(mention, words);
  } else if (fillsCarton(clause, mention)) {
    addContents(mention, words);
  } else if (startsItem(clause, mention)) {
    beginMention(list, clause);
  } else {
    addToMention(list, clause, next);
  }
};

export const gatherMentions = (clauses, lexicon) => {
  const list = { mentions: [], standing: {} };
  clauses.forEach((clause, at) => {
    const { opener, words } = clause;
    const before = findLast(list);
    if (words) {
      applyWords(list, clause, clauses[at + 1], lexicon);
    } else {
      applyFact(list, clause, clauses[at + 1]);
    }
    if (before && before === findLast(list)) {
      before.wasDamage =
        Boolean(words) && before.damage.at(-1)?.at(-1) === words.at(-1);
      before.lastOpener = opener === 'and' ? before.lastOpener : opener;
    }
  });
  return list.mentions.filter(
    ({ count, name, damage }) => count > 0 && name.length + damage.length > 0,
  );
};
