import { findThing, isAdjectiveFault } from './clauses.js';
import {
  addContents,
  holdsContents,
  isCarton,
  readTail,
  reportsDamage,
  startMention,
} from './mentions.js';
import { isPartOf } from './things.js';
import {
  definiteArticles,
  everyWords,
  sizeTerms,
  subsetWords,
} from './vocabulary.js';
import { isDescriber, isFault, isPlace } from './words.js';

// Decides for each clause whether it starts an item or says more of the last.

const LARGEST_PACKED = 6;
const FURNITURE =
  /^(Chair|Table|Stool|Bench|Stand|Rack|Nightstand|Ottoman|Footstool|Ladder|Bicycle|Lamp, floor|Vacuum|Suitcase|Microwave|Crate|Tote|Trash|Hamper|Rug|Mirror|TV|Bed\b)/;

const findOwner = mention =>
  mention.name.findLast(word => word.thing && !word.isAside)?.thing;

const isCounted = ([first]) => Boolean(first.isCounting);

// "one with a broken leg", "two of them are scratched"
const readSubset = (words, next, mention) => {
  const count =
    words[0].count ??
    (/^(the|other|another|una?|otr[oa]|el|la)$/.test(words[0].text) &&
    /^(other|another|una?|otr[oa])$/.test(
      words[words[0].isArticle ? 0 : Math.min(1, words.length - 1)].text,
    )
      ? 1
      : undefined);
  if (
    count === undefined ||
    count >= mention.count + (mention.whole ? mention.whole.count + 1 : 0)
  ) {
    return undefined;
  }
  let from = 1;
  while (
    words[from] &&
    (subsetWords.has(words[from].text) ||
      words[from].value === 1 ||
      /^otr[oa]$/.test(words[from].text))
  ) {
    from += 1;
  }
  const rest = words.slice(from);
  const isSubset =
    rest.length === 0
      ? next?.opener === 'with' || Boolean(next?.fact)
      : !(
          findThing(rest) &&
          !isPartOf(findThing(rest), findOwner(mention)?.entry)
        ) &&
        reportsDamage(rest) &&
        (from > 1 ||
          (isAdjectiveFault(rest[0]) &&
            !(words[0].count > 1 && rest[1]?.isPlural)) ||
          rest[0].damage.text === 'missing');
  return isSubset ? { count, rest } : undefined;
};

// "two large boxes and three small", "... and one of toys"
const leavesThingOut = (words, mention) =>
  isCounted(words) &&
  words.length > 1 &&
  (words[1].terms.some(term => sizeTerms.has(term)) ||
    (/^(of|de)$/.test(words[1].text) &&
      holdsContents(mention) &&
      !words[1].isCounting)) &&
  !reportsDamage(words.slice(0, 4)) &&
  words
    .slice(
      1,
      (words.findIndex(word => /^(of|de)$/.test(word.text)) + 1 ||
        words.length + 1) - 1,
    )
    .every(
      word => !word.thing && (isDescriber(word) || /^ones?$/.test(word.text)),
    );

const borrowThing = (words, owner, lexicon) => {
  const terms = [owner.entry.carton ? 'carton' : owner.head];
  const word = {
    ...owner.first,
    terms,
    english: undefined,
    meanings: undefined,
    damage: {},
    value: undefined,
    isSize: false,
    count: undefined,
    isBorrowed: true,
  };
  word.thing = {
    ...owner,
    terms,
    first: word,
    entry: lexicon.findPhrase(terms) ?? owner.entry,
  };
  const at = words.findIndex(
    one => /^(of|de|ones?)$/.test(one.text) && !one.isCounting,
  );
  const rest =
    at < 0 ? [] : words.slice(at).filter(one => !/^ones?$/.test(one.text));
  return [...words.slice(0, at < 0 ? undefined : at), word, ...rest];
};

const fillsCarton = ({ opener, words }, mention) => {
  const thing = findThing(words);
  const isEmpty = mention.contents.length === 0;
  if (
    !holdsContents(mention) ||
    opener === 'stop' ||
    opener === 'none' ||
    isFault(words[0]) ||
    (isPlace(words[0]) && !thing && reportsDamage(words)) ||
    words[0].damage.kind === 'not'
  ) {
    return false;
  }
  if (opener === 'with' || opener === 'colon') {
    return (
      !reportsDamage(words.slice(0, 4)) &&
      (isCarton(mention) || !words.some(isPlace))
    );
  }
  const isPackable =
    !thing ||
    (thing.entry.cubicFeet <= LARGEST_PACKED &&
      !FURNITURE.test(thing.entry.name) &&
      !holdsContents({ name: words }));
  const isOneThing =
    thing &&
    !thing.isPlural &&
    !/^(Bedding|China|Silver|Jewelry|Bundle|Pots|Decor|Lumber|Sewing box|Painting)/.test(
      thing.entry.name,
    ) &&
    !/(ware|gear|equipment|decor|ropa)$/.test(words[words.length - 1].text);
  return (
    !isCounted(words) &&
    isPackable &&
    !isOneThing &&
    !reportsDamage(words.slice(0, 2)) &&
    (isEmpty
      ? isCarton(mention) &&
        opener === 'comma' &&
        !words.every(isDescriber) &&
        !words[0].isSize
      : mention.isFilling && mention.damage.length === 0)
  );
};

// "Carton, 4.5" and "box, 3 cube"
const givesCartonSize = ({ opener, words }, mention) =>
  opener === 'comma' &&
  isCarton(mention) &&
  words[0].isSize &&
  Boolean(words[0].thing?.entry.carton);

const startsItem = ({ opener, words }, mention) => {
  const thing = findThing(words);
  const hasDamage = reportsDamage(words);
  if (thing) {
    const isPart = isPartOf(thing, findOwner(mention)?.entry);
    if (!isPart || opener === 'with') {
      return !isPart;
    }
    const isListed =
      words[0].isArticle &&
      (words[1].thing === thing || !isPlace(words.find(word => word.thing)));
    return !(
      (hasDamage &&
        !(
          isListed &&
          thing.entry.cubicFeet > 2 &&
          !thing.first.damage.kind?.startsWith('loc')
        )) ||
      (mention.lastOpener === 'with' &&
        opener === 'and' &&
        !isCounted(words)) ||
      (!isCounted(words) &&
        isPlace(thing.first) &&
        opener === 'comma' &&
        !thing.first.damage.noted) ||
      /^(top|drawer|door|shelf|leg|cushion)$/.test(thing.head)
    );
  }
  if (opener === 'with' || opener === 'colon') {
    return false;
  }
  const isUnknown = word =>
    word.damage.kind === 'other' &&
    word.value === undefined &&
    /\p{L}{3}/u.test(word.text) &&
    !word.isCounting &&
    !isDescriber(word) &&
    !/ly$|^(them|total|each|more)$/.test(word.text);
  const unknown = words.findIndex(isUnknown);
  if (
    unknown < 0 ||
    words
      .slice(0, unknown)
      .some(word => !word.isCounting && !isDescriber(word) && !word.isSize)
  ) {
    return false;
  }
  const fault = words.find(isFault);
  if (hasDamage) {
    return (
      isCounted(words) &&
      Boolean(fault) &&
      isAdjectiveFault(fault) &&
      !/^(little|bit|few|lot|poco|sun|water)$/.test(words[unknown].text)
    );
  }
  return (
    !words.some(isPlace) &&
    (isCounted(words) ||
      (opener === 'and' &&
        mention.damage.length === 0 &&
        mention.lastOpener !== 'with'))
  );
};

const addDetail = ({ opener, words }, next, mention) => {
  const isPlaceOnly = words.every(
    word =>
      !word.isCounting &&
      (isPlace(word) ||
        word.damage.kind === 'link' ||
        word.damage.kind === 'article') &&
      !isDescriber(word),
  );
  const leadsToDamage =
    isPlaceOnly &&
    Boolean(next?.words) &&
    (opener !== 'with' || next.opener === 'and') &&
    (reportsDamage(next.words) || next.words.every(isPlace));
  const isMoreDamage =
    mention.damage.length > 0 && mention.wasDamage && opener !== 'with';
  if (
    words[0].count !== undefined &&
    !words[0].damage.numbered &&
    words
      .slice(1)
      .every(word => /^(of|them|total|each|pieces|pcs)$/.test(word.text)) &&
    !isMoreDamage
  ) {
    mention.count = words[0].count;
  } else if (words.some(word => word.isAfterthought)) {
    readTail(mention, words);
  } else if (reportsDamage(words) || leadsToDamage || isMoreDamage) {
    const last = mention.damage[mention.damage.length - 1];
    if (mention.wasDamage) {
      last.push(...words);
    } else {
      mention.damage.push([...words]);
    }
    return true;
  } else {
    const isAside =
      opener === 'with' || (opener === 'and' && mention.lastOpener === 'with');
    mention.name.push(
      ...words.map((word, at) => ({
        ...word,
        isAside,
        isLater: true,
        opener: at === 0 ? opener : undefined,
      })),
    );
  }
  return false;
};

// "..., the table is scratched" goes back to the table.
const findEarlier = (words, mentions) => {
  const thing = words.find(word => word.thing)?.thing;
  const isDefinite =
    thing &&
    words
      .slice(0, words.indexOf(thing.first))
      .some(word => definiteArticles.has(word.text));
  return isDefinite && !isPlace(thing.first) && reportsDamage(words)
    ? mentions
        .slice(-8)
        .findLast(mention => findOwner(mention)?.head === thing.head)
    : undefined;
};

const splitOff = (mentions, mention, { count, rest }) => {
  const whole = mention.whole ?? mention;
  whole.count -= count;
  const part = {
    ...whole,
    whole,
    count,
    facts: { ...whole.facts },
    damage: [...whole.damage, ...(rest.length > 0 ? [rest] : [])].map(words => [
      ...words,
    ]),
    wasDamage: rest.length > 0,
  };
  mentions.push(part);
};

const applyBackwards = (mentions, name, value, canTake) => {
  for (
    let at = mentions.length - 1;
    at >= 0 &&
    mentions[at].facts[name] === undefined &&
    (at === mentions.length - 1 || canTake(mentions[at]));
    at -= 1
  ) {
    mentions[at].facts[name] = value;
  }
};

export const gatherMentions = (clauses, lexicon) => {
  const mentions = [];
  // What a heading such as "Den:" or "Owner packed:" says of all that follows.
  let standing = {};
  clauses.forEach((clause, at) => {
    const { opener, words, fact, room } = clause;
    const next = clauses[at + 1];
    const mention = mentions[mentions.length - 1];
    if (!words) {
      const stated = fact ?? { room };
      const startsNext = Boolean(
        next?.words && (findThing(next.words) || isCounted(next.words)),
      );
      const isHeading =
        !mention ||
        next?.opener === 'colon' ||
        (startsNext &&
          (opener === 'stop' ||
            (opener !== 'none' &&
              (next.opener === 'none' || (room && mention.facts.room)))));
      if (isHeading) {
        standing = { ...standing, ...stated };
      } else if (room && mention.facts.room) {
        mention.facts.room = room;
      } else {
        const canTake = room
          ? () => true
          : one =>
              stated.packedBy &&
              opener === 'comma' &&
              !next &&
              holdsContents(one);
        Object.entries(stated).forEach(([name, value]) => {
          delete mention.facts[name];
          applyBackwards(mentions, name, value, canTake);
        });
      }
      if (mention) {
        mention.wasDamage = false;
      }
      return;
    }
    const begin = said => {
      const started = startMention(said);
      started.facts = { ...standing };
      started.wasDamage =
        started.damage.length > 0 &&
        started.damage[started.damage.length - 1].includes(
          said[said.length - 1],
        );
      // Only a room or a packer holds for the items after the next.
      standing = { room: standing.room, packedBy: standing.packedBy };
      if (started.sharesDamage && started.count === 1 && opener === 'and') {
        mention?.damage.push(...started.damage);
      }
      mentions.push(started);
    };
    const following =
      next?.words && next.opener === 'and' && findThing(next.words);
    if (
      following &&
      words.every(word => word.isCounting || isDescriber(word)) &&
      words[0].count &&
      words.length > 1 &&
      isCounted(next.words) &&
      !(mention && holdsContents(mention))
    ) {
      return begin(borrowThing(words, following, lexicon));
    }
    if (!mention) {
      return begin(words);
    }
    const subset = readSubset(words, next, mention);
    const earlier = findEarlier(words, mentions);
    const stretches = mention.damage.length;
    let wasDamage = false;
    if (subset) {
      return splitOff(mentions, mention, subset);
    }
    if (earlier) {
      earlier.damage.push(...startMention(words).damage);
    } else if (findOwner(mention) && leavesThingOut(words, mention)) {
      return begin(borrowThing(words, findOwner(mention), lexicon));
    } else if (givesCartonSize(clause, mention)) {
      readTail(mention, words);
    } else if (fillsCarton(clause, mention)) {
      mention.isFilling = true;
      addContents(mention, words);
    } else if (mention.name.length === 0 && findThing(words)) {
      mentions.pop();
      begin(words);
      mentions[mentions.length - 1].damage.unshift(...mention.damage);
      return;
    } else if (startsItem(clause, mention)) {
      return begin(words);
    } else if (
      everyWords.has(words[0].text) &&
      reportsDamage(words) &&
      !isPlace(words[1]) &&
      !/^(over|around|four)$/.test(words[1].text)
    ) {
      const reach =
        mention.count > 1 ? 1 : /^(both|amb)/.test(words[0].text) ? 2 : 8;
      mentions.slice(-reach).forEach(one => one.damage.push(words.slice(1)));
    } else {
      wasDamage = addDetail(clause, next, mention);
    }
    mention.wasDamage = wasDamage || mention.damage.length > stretches;
    mention.lastOpener = opener === 'and' ? mention.lastOpener : opener;
  });
  return mentions.filter(
    mention =>
      mention.count > 0 &&
      (mention.name.length > 0 || mention.damage.length > 0),
  );
};
