import { fold, wordSet } from '../words.js';
import appliances from './data/spanish/appliances.js';
import furniture from './data/spanish/furniture.js';
import modifiers from './data/spanish/modifiers.js';
import outdoors from './data/spanish/outdoors.js';
import { spanishNames } from './translate.js';

// Spanish is put into the catalogue's own English, so one index serves both and
// a record never depends on the language that it was said in. Each row of a
// table is `English | Spanish, Spanish`. A word under two rows means either,
// the earlier one first.

const LONGEST_PHRASE = 7;
const SHORTEST_RESPELLED = 4;

// A phrase is the same with or without these: "mesa de la noche", "mesa noche".
const smallWords = wordSet('de del para pa el la los las');

const alsoEnglish =
  wordSet(`no once al el la los en e o mi su sin l tv pie par express duplex
  horizontal individual extensible caret series size pool picnic queen king break box`);

// One key for a word's singular and plural, and for the spellings that sound
// alike: "sillones", "sillón" and "siyon".
const soundOut = word =>
  word.length < SHORTEST_RESPELLED
    ? word
    : `~${word}`
        .replace(/e?s$|e$/, '')
        .replace(/c([ei]|$)|z/g, 's$1')
        .replace(/qu|c(?!h)/g, 'k')
        .replace(/g([ei])/g, 'j$1')
        .replace(/([~aeiou])h(?=[aeiou])/g, '$1')
        .replace(/ll/g, 'y')
        .replace(/v/g, 'b')
        .replace(/rr/g, 'r');

const spellPhrase = (words, spell = word => word) =>
  words
    .filter((word, at) => at === 0 || !smallWords.has(word))
    .map(spell)
    .join(' ');

// What a Spanish phone shows must also find its entry. "Chair, swivel" is said
// "swivel chair". A name with a size, or with two things, is read word by word.
const listShownNames = () =>
  Array.from(spanishNames.items)
    .filter(
      ([english, { name }]) =>
        name !== english && !/\d|-| y /.test(english + name),
    )
    .map(
      ([english, { name }]) =>
        `${english.split(', ').reverse().join(' ')} | ${name}`,
    )
    .join('\n');

const buildDictionary = () => {
  const bySpelling = new Map();
  const bySound = new Map();
  const sounds = new Map();
  const openings = new Set();
  const hear = word =>
    sounds.get(word) ?? sounds.set(word, soundOut(word)).get(word);
  const add = (table, kind) => {
    for (const row of fold(table).trim().split('\n')) {
      const [english, phrases] = row.split(' | ');
      for (const phrase of phrases.split(', ')) {
        const words = phrase.split(' ');
        const spelling = spellPhrase(words);
        const sound = spellPhrase(words, hear);
        if (kind === 'shown' && bySpelling.has(spelling)) {
          continue;
        }
        const meaning = bySpelling.get(spelling) ?? { nouns: [] };
        if (kind === 'modifier') {
          meaning.modifier ??= english;
        } else if (!meaning.nouns.includes(english)) {
          meaning.nouns.push(english);
        }
        bySpelling.set(spelling, meaning);
        bySound.set(sound, bySound.get(sound) ?? meaning);
        if (words.length > 1) {
          openings.add(sound.split(' ')[0]);
        }
      }
    }
  };
  [furniture, appliances, outdoors].forEach(table => add(table, 'noun'));
  add(modifiers, 'modifier');
  add(listShownNames(), 'shown');
  return {
    bySpelling,
    bySound,
    openings,
    sounds,
    words: Array.from(sounds.keys()).sort(),
    knownSounds: new Set(sounds.values()),
  };
};

let dictionary;
const loadDictionary = () => (dictionary ??= buildDictionary());

/** Every word of the tables, for a typo finder. */
export const listSpanishWords = () => loadDictionary().words;

// A feminine adjective is listed as masculine, and "mesita" as a small "mesa".
const findListedForm = word => {
  const { knownSounds, bySound } = loadDictionary();
  if (knownSounds.has(soundOut(word))) {
    return { word };
  }
  const masculine = word.replace(/as?$/, 'o');
  if (bySound.get(soundOut(masculine))?.modifier) {
    return { word: masculine };
  }
  const [, stem, vowel] = /^(.{3,}?)(?:e?c)?it([ao])s?$/.exec(word) ?? [];
  const whole =
    stem &&
    [stem.replace(/qu$/, 'c') + vowel, stem, `${stem}e`].find(form =>
      knownSounds.has(soundOut(form)),
    );
  return whole ? { word: whole, isSmall: true } : undefined;
};

/** Whether a word that the catalogue lacks shows a text to be Spanish. */
export const isSpanishWord = word =>
  !alsoEnglish.has(word) &&
  (word.length > SHORTEST_RESPELLED
    ? findListedForm(word) !== undefined
    : loadDictionary().sounds.has(word) || /^(roja|alta|baja)$/.test(word));

export const isSpanishNoun = word =>
  loadDictionary().bySpelling.get(word)?.nouns.length > 0;

const findMeaning = words => {
  const { bySpelling, bySound } = loadDictionary();
  const masculine =
    words.length === 1 && bySpelling.get(words[0].replace(/as?$/, 'o'));
  return (
    bySpelling.get(spellPhrase(words)) ??
    bySound.get(spellPhrase(words, soundOut)) ??
    (masculine?.modifier && { modifier: masculine.modifier })
  );
};

/**
 * Cuts folded words into `{ from, to, nouns, modifier, isSmall }`, the longest
 * phrases first. A word that is not Spanish has no nouns and no modifier.
 */
export const readSpanish = typedWords => {
  const { openings } = loadDictionary();
  const forms = typedWords.map(word => findListedForm(word) ?? { word });
  const words = forms.map(form => form.word);
  const segments = [];
  for (let from = 0; from < words.length;) {
    let to = openings.has(spellPhrase([words[from]], soundOut))
      ? Math.min(words.length, from + LONGEST_PHRASE)
      : from + 1;
    let meaning;
    for (; !meaning && to > from; to -= 1) {
      const endsOnSmallWord = to > from + 1 && smallWords.has(words[to - 1]);
      meaning = !endsOnSmallWord && findMeaning(words.slice(from, to));
    }
    const { isSmall } = forms[from];
    const segment = { from, to: to + 1, nouns: [], isSmall, ...meaning };
    segments.push(segment);
    from = segment.to;
  }
  return segments;
};

/** The English for each phrase that these words begin, the shortest first. */
export const completeSpanish = words => {
  const start = spellPhrase(words);
  const found = [];
  loadDictionary().bySpelling.forEach((meaning, phrase) => {
    if (phrase.startsWith(start) && phrase !== start) {
      found.push({ ...meaning, length: phrase.split(' ').length });
    }
  });
  return found.sort((a, b) => a.length - b.length);
};
