import { describers, fillers, nearWords } from '../../catalog/data/wording.js';
import { parseDamage } from '../../damage/index.js';
import { capitalised } from '../../strings.js';
import { BED_SIZE, identifyMention, isSized } from './identify.js';
import { measures, units } from './vocabulary.js';
import { isDescriber, quote, readTerms } from './words.js';

// Writes a mention as an item. Its name is the entry's, then in brackets what
// was said that the entry does not say.

const PLAIN_SYNONYMS = 2;
// These also pick a carton's size, and are its contents all the same.
const USUAL_CONTENTS = /^(book|clothe|toy|linen|kitchen)$/;

const asTyped = word => word.raw;
const inEnglish = word =>
  word.english ? (word.value ?? word.english) : word.raw;

// Neighbors keep what stood between them, and other words get a space.
const spell = (line, words, write) =>
  words
    .map((word, at) => {
      const gap = at > 0 ? line.slice(words[at - 1].end, word.start) : ' ';
      const isNeighbor =
        /^[\s,/.&-]*(and\s+)?$/i.test(gap) &&
        word.start >= (words[at - 1]?.end ?? 0);
      return (
        (word.followsWith ? ' with ' : isNeighbor ? gap : ' ') + write(word)
      );
    })
    .join('')
    .replace(/\s+/g, ' ')
    .trim();

// The catalog files a shotgun under Rifle and a mountain bike under Bicycle, so
// another name for an entry stays beside it. Its first synonyms are only other
// words for the same thing, unless they are nothing like its name.
const isOtherName = ({ said, entry, head }, inName) => {
  const isAlike = term =>
    inName.some(
      one =>
        one === nearWords.get(term) ||
        term.includes(one) ||
        one.includes(term.slice(0, 4)),
    );
  const isPlainSynonym = entry.synonyms
    .slice(0, PLAIN_SYNONYMS)
    .some(
      synonym =>
        readTerms(synonym).every(term => said.includes(term)) &&
        readTerms(synonym).length === said.length,
    );
  const naming = said.filter(
    term => !describers.has(term) && !/^\d|^seater$/.test(term),
  );
  return (
    !entry.carton &&
    (isPlainSynonym || head.english
      ? !said.some(isAlike)
      : !naming.every(isAlike))
  );
};

const isUnit = word =>
  Boolean(word) &&
  (units.has(word.text) ||
    measures.has(word.text) ||
    word.terms.some(term => measures.has(term)));

const isLoose = word =>
  Boolean(word) &&
  !word.isAside &&
  inEnglish(word) !== 'without' &&
  (fillers.has(word.english ?? word.text) ||
    /^(foot|[!-/:-@])$/.test(word.text));

const trimLoose = words => {
  const start = words.findIndex(word => !isLoose(word));
  // A unit that ends a size stays: "55 inch".
  const end = words.findLastIndex(
    (word, at) => !isLoose(word) || words[at - 1]?.value !== undefined,
  );
  return start < 0 ? [] : words.slice(start, end + 1);
};

const listKeptWords = (name, found) => {
  const { entry, said, head } = found;
  const inName = readTerms(entry.name);
  const isInName = word =>
    word.terms.every(term => inName.includes(term) || term === 'size');
  const isUsed = word =>
    word === head ||
    (word.terms.length > 0 &&
      word.terms.every(
        term => said.includes(term) || inName.includes(term) || term === 'size',
      ));
  const keepsAll = isOtherName(found, inName);

  // "4 poster" is kept or dropped whole. A TV's name gives only a range of sizes.
  const keepsNumber = word =>
    entry.carton ? !isUsed(word) : !isInName(word) || entry.id.startsWith('tv');
  const isKept = (word, at) => {
    if (word.value !== undefined) {
      return keepsNumber(word);
    }
    if (name[at - 1]?.value !== undefined && isUnit(word)) {
      return keepsNumber(name[at - 1]);
    }
    if (
      word.isBorrowed ||
      word.english === 'of' ||
      (word.thing && /^(room|unit)$/.test(word.terms[0]))
    ) {
      return false;
    }
    const saysMore =
      word.isAside ||
      (entry.carton
        ? USUAL_CONTENTS.test(word.terms[0])
        : isDescriber(word) || BED_SIZE.test(word.terms[0]));
    return (
      !isUsed(word) ||
      (saysMore && !isInName(word)) ||
      (keepsAll && word.terms.length > 0 && !isInName(word))
    );
  };
  return trimLoose(name.filter(isKept));
};

const namesRoom = word => word.nearbyRoom && !word.thing;

// A room's name at either end, which the entry does not use, says where the item
// is: "garage fridge", but not "patio table" or "Pottery Barn sofa".
const findRoomWords = ({ name, facts }, found) => {
  const words = name.filter(namesRoom);
  const isRoom =
    found &&
    words.length > 0 &&
    (words[0] === name[0] ||
      words.at(-1) === name.findLast(word => !word.isLater)) &&
    !words.some(word => word.terms.some(term => found.said.includes(term))) &&
    (!facts.room || facts.room === words[0].nearbyRoom);
  return isRoom ? words : [];
};

// In "toy carton" the word before "carton" is what it holds.
const namesContents = word =>
  !isDescriber(word) &&
  !isSized(word) &&
  !/^(empty|heavy|fragile|open|sealed|several|few|many|assorted|wet)$/.test(
    inEnglish(word),
  );

const writeName = (line, words, found) => {
  if (!found) {
    return capitalised(spell(line, words, asTyped));
  }
  return words.length > 0
    ? `${found.entry.name} (${spell(line, words, inEnglish)})`
    : found.entry.name;
};

/** A mention as `readEntryLine` gives it. */
export const describeMention = (line, mention, context) => {
  const found = identifyMention(mention, context);
  const roomWords = findRoomWords(mention, found);
  const name = mention.name.filter(
    word => !(roomWords.length > 0 && namesRoom(word)),
  );
  const kept = found ? listKeptWords(name, found) : name;
  const isHeld = word =>
    found?.entry.carton && mention.contents.length === 0 && namesContents(word);
  const { room = null, packedBy = null, ...facts } = mention.facts;
  const { isSpanish } = context;
  return {
    name: writeName(
      line,
      kept.filter(word => !isHeld(word)),
      found,
    ),
    catalogItemId: found?.entry.id ?? null,
    count: mention.count,
    room: roomWords[0]?.nearbyRoom ?? room,
    opensRoom: roomWords.length > 0 && roomWords[0] === mention.name[0],
    contents: capitalised(
      quote(line, mention.contents) ||
        spell(line, kept.filter(isHeld), asTyped),
    ),
    packedBy,
    damages: mention.damage.flatMap(words =>
      parseDamage(quote(line, words), { isSpanish }),
    ),
    facts,
    nameWords: spell(line, name, inEnglish),
  };
};
