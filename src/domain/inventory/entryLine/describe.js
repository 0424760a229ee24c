import { fillers, nearWords } from '../../catalog/data/wording.js';
import { parseDamage } from '../../damage/index.js';
import { capitalised } from '../../strings.js';
import { isCarton } from './mentions.js';
import {
  cartonTerms,
  measures,
  prepositions,
  sizeTerms,
  units,
} from './vocabulary.js';
import { isDescriber, readTerms } from './words.js';

const quote = (line, words) =>
  words.length > 0
    ? line
        .slice(words[0].start, words[words.length - 1].end)
        .replace(/\s+/g, ' ')
    : '';

// The words as typed. Those that stood apart in the line get a space between them.
const spell = (line, words) =>
  words
    .map((word, at) => {
      const gap = at > 0 ? line.slice(words[at - 1].end, word.start) : '';
      const lead = at === 0 && word.opener === 'with' ? 'with ' : '';
      const isKept =
        /^[\s,/.&-]*(and\s+)?$/i.test(gap) &&
        word.start >= (words[at - 1]?.end ?? 0);
      return (
        lead +
        (isKept ? gap : word.opener === 'with' ? ' with ' : ' ') +
        (word.english && word.value !== undefined
          ? word.value
          : (word.english ?? word.raw))
      );
    })
    .join('')
    .replace(/\s+/g, ' ');

// English names the thing last, and before any "of" or "for". Spanish names it first.
const findHead = (name, lexicon) => {
  const own = name.filter(word => !word.isAside && !word.isLater);
  const first = own.findIndex(word => word.thing);
  const aside = own.findIndex(
    (word, at) =>
      at > first &&
      first >= 0 &&
      !word.thing &&
      prepositions.has(word.text) &&
      !own[at - 1].isSize,
  );
  const naming = aside < 0 ? own : own.slice(0, aside);
  const english = naming.filter(
    word => !word.english && word.terms.some(lexicon.isThing),
  );
  const spanish = naming.find(word => word.meanings?.length > 0);
  const lastThing =
    english.findLast(word => word.thing) ??
    naming.findLast(word => word.thing && !word.english);
  if (spanish && !(lastThing && lastThing.thing !== spanish.thing)) {
    return { word: spanish, meanings: spanish.meanings };
  }
  // "dresser master" and "TV Samsung" end on no thing of their own.
  const word = english[english.length - 1] ?? lastThing;
  return (
    word && {
      asides: own
        .slice(naming.length)
        .filter(one => !one.english && !one.nearbyRoom),
      word: word.thing
        ? (naming.find(
            one =>
              one.thing === word.thing && one.terms.includes(word.thing.head),
          ) ?? word)
        : word,
    }
  );
};

const identifyName = (name, lexicon) => {
  const formal = name.find(word => word.entry);
  if (formal) {
    const { entry } = formal;
    return { entry, said: readTerms(entry.name), head: formal };
  }
  const head = findHead(name, lexicon);
  if (!head) {
    return undefined;
  }
  const others = name.filter(word => word !== head.word);
  const listTerms = isAside =>
    others
      .filter(
        word =>
          Boolean(word.isAside || head.asides?.includes(word)) === isAside,
      )
      .flatMap(word => word.terms)
      .filter(term => term !== 'piece' || !others.some(word => word.value));
  return (head.meanings ?? [head.word.terms])
    .map(terms => {
      const found = lexicon.identify({
        terms: [...listTerms(false), ...terms],
        head: terms.findLast(lexicon.isThing) ?? terms[terms.length - 1],
        asides: listTerms(true),
      });
      return found && { ...found, head: head.word };
    })
    .filter(Boolean)
    .sort((a, b) => a.unsaid - b.unsaid)[0];
};

const isSized = word =>
  word.isSize || word.terms.some(term => sizeTerms.has(term));

// A carton's size is what was said, or else follows from what it holds. Words
// before "box" that name no size are its contents.
const identifyCarton = ({ name, contents }, lexicon) => {
  const size = name.filter(
    word => isSized(word) || word.terms.some(term => cartonTerms.has(term)),
  );
  const named = identifyName(name, lexicon);
  const isGeneral = named?.said.some(term =>
    /^(book|kitchen|linen)$/.test(term),
  );
  if (named?.entry.carton && !(isGeneral && name.some(isSized))) {
    const held =
      contents.length === 1 &&
      named.said.length === 1 &&
      !name.some(isSized) &&
      lexicon.identify({
        terms: [...contents[0].terms, 'carton'],
        head: 'carton',
      });
    return held?.entry?.carton &&
      /^(1.5|dish|wine|file)/.test(held.entry.name.split(', ')[1])
      ? { ...named, entry: held.entry }
      : named;
  }
  const sized = identifyName(
    size.map(word => ({ ...word, isLater: false })),
    lexicon,
  );
  return sized?.entry.carton ? sized : named;
};

// The catalogue files a shotgun under Rifle and an oboe under Flute, so a word
// that is nothing like the entry's name stays beside it.
const isOtherName = ({ said }, known) =>
  !said.some(term =>
    Array.from(known).some(
      one =>
        one === nearWords.get(term) ||
        term.includes(one) ||
        one.includes(term.slice(0, 4)),
    ),
  );

const isUnderstood = (word, found, known) =>
  word === found.head ||
  (word.nearbyRoom && word.text === 'room') ||
  word.isBorrowed ||
  (word.terms.length > 0 &&
    word.terms.every(
      term => found.said.includes(term) || known.has(term) || term === 'size',
    ));

// What the entry's name does not already say. A size keeps its unit: "4 poster".
const listKeptWords = (name, found) => {
  const known = new Set(readTerms(found.entry.name));
  const kept = new Set(
    name.filter(
      word =>
        !isUnderstood(word, found, known) ||
        (!found.entry.carton &&
          isOtherName(found, known) &&
          word.terms.length > 0) ||
        (word.isAside && !word.terms.every(term => known.has(term))),
    ),
  );
  name.forEach((word, at) => {
    const next = name[at + 1];
    const hasUnit =
      next &&
      (units.has(next.text) ||
        measures.has(next.text) ||
        next.terms.some(term => measures.has(term)));
    if (word.value !== undefined) {
      const isInName =
        known.has(word.terms[0]) && !found.entry.id.startsWith('tv');
      const pair = hasUnit ? [word, next] : [word];
      pair.forEach(one =>
        isInName || (found.entry.carton && !kept.has(word))
          ? kept.delete(one)
          : kept.add(one),
      );
    } else if (
      isDescriber(word) &&
      !word.terms.every(term => known.has(term) || term === 'size') &&
      !found.entry.carton
    ) {
      kept.add(word);
    }
  });
  const words = name.filter(word => kept.has(word) && word.english !== 'of');
  const isLoose = word =>
    word &&
    !word.isAside &&
    (fillers.has(word.english ?? word.text) ||
      (/^[^\p{L}\d]$/u.test(word.text) && /^[ -~]$/.test(word.text)) ||
      word.text === 'foot');
  while (isLoose(words[0])) {
    words.shift();
  }
  while (
    isLoose(words[words.length - 1]) &&
    words[words.length - 2]?.value === undefined
  ) {
    words.pop();
  }
  return words;
};

const FEWEST_IN_A_SET = 3;
const SEATING =
  /\b(dining|kitchen|patio|office|desk|vanity|conference|folding)\b/;
const BED_SIZE = /\b(king|queen|full|twin|crib)\b/;

// A bare "chair" goes with the table before it or with the room, and a bare
// "box spring" with the mattress.
const findSetting = (thing, { count, facts }, previous = { name: '' }) => {
  const [name, room] = [previous.name, facts.room ?? ''].map(text =>
    text.toLowerCase().replace(/deck|porch/, 'patio'),
  );
  if (/^(mattress|box spring)$/.test(thing)) {
    return BED_SIZE.exec(name)?.[1];
  }
  if (thing === 'keyboard') {
    return /^(computer|monitor|printer)/.test(name) || room === 'office'
      ? 'computer'
      : undefined;
  }
  if (thing === 'chair') {
    const setting =
      (/^(table|desk|vanity)/.test(name) && SEATING.exec(name)) ||
      SEATING.exec(room);
    return setting?.[1] ?? (count >= FEWEST_IN_A_SET ? 'straight' : undefined);
  }
  return thing === 'table' ? /kitchen|patio/.exec(room)?.[0] : undefined;
};

const fitToSetting = (found, mention, { previous, lexicon }) => {
  const said =
    found?.said.filter(term => term !== 'straight' || !found.head.english) ??
    [];
  const setting = findSetting(said.join(' '), mention, previous);
  const entry = setting && lexicon.findPhrase([setting, ...said]);
  return entry ? { ...found, entry } : found;
};

/** A mention as `parseEntry` gives it. `previous` is the item before it in the line. */
export const describeMention = (line, mention, context) => {
  const { lexicon, isSpanish } = context;
  const found = isCarton(mention)
    ? identifyCarton(mention, lexicon)
    : fitToSetting(identifyName(mention.name, lexicon), mention, context);
  // A room's name that the entry does not use says where the item is.
  const placed = mention.name.filter(word => word.nearbyRoom && !word.thing);
  const isPlaced =
    found &&
    placed.length > 0 &&
    !placed.some(word => word.terms.some(term => found.said.includes(term))) &&
    (!mention.facts.room || mention.facts.room === placed[0].nearbyRoom);
  const name = isPlaced
    ? mention.name.filter(word => !placed.includes(word))
    : mention.name;
  const kept = found ? listKeptWords(name, found) : name;
  const isContents = word =>
    found?.entry.carton &&
    mention.contents.length === 0 &&
    !isDescriber(word) &&
    !isSized(word) &&
    !/^(empty|heavy|fragile|open|sealed)$/.test(word.english ?? word.text);
  const extra = found
    ? spell(
        line,
        kept.filter(word => !isContents(word)),
      )
    : spell(
        line,
        kept.map(word => ({ ...word, english: undefined })),
      );
  const { room, packedBy, ...facts } = mention.facts;
  return {
    name: found
      ? extra
        ? `${found.entry.name} (${extra})`
        : found.entry.name
      : capitalised(extra),
    catalogItemId: found?.entry.id ?? null,
    count: mention.count,
    room: (isPlaced ? placed[0].nearbyRoom : room) ?? null,
    contents: capitalised(
      quote(line, mention.contents) || spell(line, kept.filter(isContents)),
    ),
    packedBy: packedBy ?? null,
    damages: mention.damage.flatMap(words =>
      parseDamage(quote(line, words), { isSpanish }),
    ),
    ...facts,
  };
};
