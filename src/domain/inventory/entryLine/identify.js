import { isCarton } from './mentions.js';
import { cartonTerms, prepositions, sizeTerms } from './vocabulary.js';
import { isDescriber, readTerms } from './words.js';

// Finds a mention's catalog entry, as `{ entry, said, head }`: the terms that
// named it, and the word that says what it is.

const FEWEST_IN_A_SET = 3;
const SEATING =
  /\b(dining|kitchen|patio|office|desk|vanity|conference|folding)\b/;

export const BED_SIZE = /\b(king|queen|full|twin|crib)\b/;

export const isSized = word =>
  word.isSize || word.terms.some(term => sizeTerms.has(term));

// The words before any "of" or "for", and those after it.
const splitAtPreposition = words => {
  const first = words.findIndex(word => word.thing);
  const cut = words.findIndex(
    (word, at) =>
      first >= 0 &&
      at > first &&
      !word.thing &&
      prepositions.has(word.text) &&
      !words[at - 1].isSize,
  );
  return cut < 0 ? [words, []] : [words.slice(0, cut), words.slice(cut)];
};

// English names the thing last, and Spanish first. "dresser master" and "TV
// Samsung" end on no thing of their own.
const findHead = (naming, lexicon) => {
  const english = naming.filter(word => !word.english);
  const spanish = naming.find(word => word.meanings?.length > 0);
  const lastThing = english.findLast(word => word.thing);
  if (spanish && (!lastThing || lastThing.thing === spanish.thing)) {
    return spanish;
  }
  const last =
    english.findLast(word => word.terms.some(lexicon.isThing)) ?? lastThing;
  const { thing } = last ?? {};
  return (
    (thing &&
      english.find(
        word => word.thing === thing && word.terms.includes(thing.head),
      )) ??
    last
  );
};

// "foosball" is in one entry's name alone, and a "baby grand" is a piano.
const identifyUnnamed = (naming, lexicon) => {
  const words = naming.filter(word => !isDescriber(word));
  const head = words.at(-1);
  if (head?.text === 'grand') {
    const terms = [...words.flatMap(word => word.terms), 'piano'];
    const piano = lexicon.identify({ terms, head: 'piano' });
    return piano && { ...piano, head };
  }
  const entry =
    head?.terms.length === 1 && lexicon.findByRareTerm(head.terms[0]);
  return entry ? { entry, said: head.terms, head } : undefined;
};

const identifyName = (name, lexicon) => {
  const formal = name.find(word => word.entry);
  if (formal) {
    return {
      entry: formal.entry,
      said: readTerms(formal.entry.name),
      head: formal,
    };
  }
  const [naming, after] = splitAtPreposition(
    name.filter(word => !word.isAside && !word.isLater),
  );
  const head = findHead(naming, lexicon);
  if (!head || head.text === 'grand') {
    return identifyUnnamed(naming, lexicon);
  }
  const lacking = after.find(word => /^(without|no|sin)$/.test(word.text));
  const isAside = word =>
    word.isAside ||
    (word.start >= after[0]?.start &&
      !word.isLater &&
      !word.english &&
      !word.nearbyRoom);
  // A "3 piece" sectional is no sectional piece.
  const isCounted = name.some(word => word.value);
  const listTerms = words =>
    words
      .flatMap(word =>
        word === head || (word.start > lacking?.start && !word.isLater)
          ? []
          : word.terms,
      )
      .filter(term => term !== 'piece' || !isCounted);
  const terms = listTerms(name.filter(word => !isAside(word)));
  const asides = listTerms(name.filter(isAside));
  const [found] = (head.meanings?.length ? head.meanings : [head.terms])
    .map(meaning =>
      lexicon.identify({
        terms: [...terms, ...meaning],
        head: meaning.findLast(lexicon.isThing) ?? meaning.at(-1),
        asides,
      }),
    )
    .filter(Boolean)
    .sort((a, b) => a.unsaid - b.unsaid);
  return found && { ...found, head };
};

// A carton's size is what was said, or else follows from what it holds.
const identifyCarton = ({ name, contents }, lexicon) => {
  const named = identifyName(name, lexicon);
  const hasSize = name.some(isSized);
  const isByContents = named?.said.some(term =>
    /^(book|kitchen|linen)$/.test(term),
  );
  if (!named?.entry.carton || (hasSize && isByContents)) {
    const sizeWords = name.filter(
      word => isSized(word) || word.terms.some(term => cartonTerms.has(term)),
    );
    const sized = identifyName(
      sizeWords.map(word => ({ ...word, isLater: false })),
      lexicon,
    );
    return sized?.entry.carton ? sized : named;
  }
  const isPlain = !hasSize && named.said.length === 1 && contents.length === 1;
  const { entry } =
    (isPlain &&
      lexicon.identify({
        terms: [...contents[0].terms, 'carton'],
        head: 'carton',
      })) ||
    {};
  return /^Carton, (1\.5|dish|wine|file)/.test(entry?.name)
    ? { ...named, entry }
    : named;
};

// A bare "chair" goes with the table before it or with the room, a bare "box
// spring" with the mattress, and a wardrobe that is packed is a carton.
const findSetting = (
  thing,
  { count, listedCount = count, facts, contents },
  previous,
) => {
  const [name, room] = [previous?.name, facts.room].map((text = '') =>
    text.toLowerCase().replace(/deck|porch/, 'patio'),
  );
  switch (thing) {
    case 'mattress':
    case 'box spring':
      return BED_SIZE.exec(name)?.[1];
    case 'keyboard':
      return (
        (/^(computer|monitor|printer)/.test(name) || room === 'office') &&
        'computer'
      );
    case 'wardrobe':
      return (contents.length > 0 || facts.packedBy) && 'carton';
    case 'table':
      return /kitchen|patio/.exec(room)?.[0];
    case 'chair':
      return (
        ((/^(table|desk|vanity)/.test(name) && SEATING.exec(name)) ||
          SEATING.exec(room))?.[1] ??
        (listedCount >= FEWEST_IN_A_SET && 'straight')
      );
    default:
      return undefined;
  }
};

/** `previous` is the item before this one in the line. */
export const identifyMention = (mention, { previous, lexicon }) => {
  if (isCarton(mention)) {
    return identifyCarton(mention, lexicon);
  }
  const found = identifyName(mention.name, lexicon);
  // "Silla" is read as a straight chair only for want of a setting.
  const said =
    found?.said.filter(term => term !== 'straight' || !found.head.english) ??
    [];
  const setting = findSetting(said.join(' '), mention, previous);
  const entry = setting && lexicon.findPhrase([setting, ...said]);
  return entry ? { ...found, entry } : found;
};
