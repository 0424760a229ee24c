import { isAdjectiveFault } from './faultWords.js';
import { isSmallWord, reportsDamage } from './damageStart.js';
import { findOwner, holdsContents, isCarton } from './mentions.js';
import { findThing, belongsTo } from './things.js';
import { contentsLeads, everyWords } from './vocabulary.js';
import { isDescriber, isFault, isPlace } from './words.js';

// What a clause is to the item before it.

const LARGEST_PACKED = 6;
const NEVER_PACKED =
  /^(Chair|Table|Stool|Bench|Stand|Rack|Nightstand|Ottoman|Footstool|Ladder|Bicycle|Lamp, floor|Vacuum|Suitcase|Microwave|Crate|Tote|Trash|Hamper|Rug|Mirror|TV|Bed\b)/;
// Entries and words that are singular and yet mean many things.
const BULK_ENTRY =
  /^(Bedding|China|Silver|Jewelry|Bundle|Pots|Decor|Lumber|Sewing box|Painting)/;
const BULK_WORD = /(ware|gear|equipment|decor|ropa)$/;

// "Carton, | 4.5" and "two boxes PBO | of books"
export const continuesCarton = ({ opener, words: [first] }, mention) =>
  isCarton(mention) &&
  (opener === 'comma'
    ? first.isSize && Boolean(first.thing?.entry.carton)
    : opener === 'none' && contentsLeads.has(first.text));

// "towels" and "pillows" go on a list of contents, where "lamp" and "chairs" end it.
const canBeContents = words => {
  const thing = findThing(words);
  if (!thing) {
    return true;
  }
  const { name, cubicFeet } = thing.entry;
  const isMany =
    thing.isPlural ||
    BULK_ENTRY.test(name) ||
    BULK_WORD.test(words[words.length - 1].text);
  return (
    isMany &&
    cubicFeet <= LARGEST_PACKED &&
    !NEVER_PACKED.test(name) &&
    !holdsContents({ name: words })
  );
};

const opensWithDamage = words =>
  reportsDamage(words.slice(0, 2)) ||
  words[0].damage.kind === 'not' ||
  (isPlace(words[0]) && !findThing(words) && reportsDamage(words));

export const fillsCarton = ({ opener, words }, mention) => {
  if (
    !holdsContents(mention) ||
    ['stop', 'none'].includes(opener) ||
    opensWithDamage(words)
  ) {
    return false;
  }
  if (opener === 'with' || opener === 'colon') {
    return (
      !reportsDamage(words.slice(0, 4)) &&
      (isCarton(mention) || !words.some(isPlace))
    );
  }
  const isOpen =
    mention.contents.length > 0
      ? mention.damage.length === 0
      : isCarton(mention) &&
        opener === 'comma' &&
        !words.every(isDescriber) &&
        !words[0].isSize;
  return isOpen && !words[0].isCounting && canBeContents(words);
};

// "crib and mattress" lists the mattress. "crib, mattress stained" and "bed
// with rails and mattress" do not.
const listsPart = ({ opener, words }, thing, mention) => {
  const isCounted = words[0].isCounting;
  if (
    opener === 'with' ||
    /^(top|drawer|door|shelf|leg|cushion)$/.test(thing.head)
  ) {
    return false;
  }
  if (reportsDamage(words)) {
    return (
      Boolean(words[0].isArticle) &&
      thing.entry.cubicFeet > 2 &&
      !isPlace(thing.first)
    );
  }
  const isStillWith = mention.lastOpener === 'with' && opener === 'and';
  const isBarePlace =
    opener === 'comma' && isPlace(thing.first) && !thing.first.damage.noted;
  return isCounted || !(isStillWith || isBarePlace);
};

const isUnknown = word =>
  word.damage.kind === 'other' &&
  word.value === undefined &&
  /[a-z]{3}|[^ -~]/.test(word.text) &&
  !word.isCounting &&
  !isDescriber(word) &&
  !/ly$|^(them|total|each|more)$/.test(word.text);

// "and a didgeridoo" is an item, where ", Ethan Allen" and "a nasty gouge" are not.
const listsUnknownThing = ({ opener, words }, mention) => {
  const name = words.find(
    word => !word.isCounting && !isDescriber(word) && !word.isSize,
  );
  if (opener === 'with' || opener === 'colon' || !name || !isUnknown(name)) {
    return false;
  }
  if (reportsDamage(words)) {
    const fault = words.find(isFault);
    const isDegree = /^(little|bit|few|lot|poco|sun|water)$/.test(name.text);
    return (
      words[0].isCounting &&
      Boolean(fault) &&
      isAdjectiveFault(fault) &&
      !isDegree
    );
  }
  const continuesList =
    opener === 'and' &&
    mention.damage.length === 0 &&
    mention.lastOpener !== 'with';
  return !words.some(isPlace) && (words[0].isCounting || continuesList);
};

export const startsItem = (clause, mention) => {
  const thing = findThing(clause.words);
  if (!thing) {
    return listsUnknownThing(clause, mention);
  }
  return (
    !belongsTo(thing, findOwner(mention)?.entry) ||
    listsPart(clause, thing, mention)
  );
};

// "both dented", but not "both doors dented" or "all over".
export const sharesDamage = ({ words }) =>
  everyWords.has(words[0].text) &&
  reportsDamage(words) &&
  !isPlace(words[1]) &&
  !/^(over|around|four)$/.test(words[1].text);

// "dining chairs, six of them"
export const givesCount = ({ words: [first, ...rest] }, mention) =>
  first.count !== undefined &&
  !first.damage.numbered &&
  !mention.wasDamage &&
  rest.every(word => /^(of|them|total|each|pieces|pcs)$/.test(word.text));

// In "top | and left side scratched" the place waits for its fault.
const leadsToDamage = ({ opener, words }, next) =>
  words.every(
    word =>
      !word.isCounting &&
      !isDescriber(word) &&
      (isPlace(word) || isSmallWord(word)),
  ) &&
  Boolean(next?.words) &&
  (opener !== 'with' || next.opener === 'and') &&
  (reportsDamage(next.words) || next.words.every(isPlace));

export const isDamage = (clause, next, mention) =>
  reportsDamage(clause.words) ||
  leadsToDamage(clause, next) ||
  (mention.wasDamage && clause.opener !== 'with');
