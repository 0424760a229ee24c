import { soundKeys } from './sound.js';
import { canBeMisspelt, letterSet, misspellings } from './typos.js';

const MOST_SILENT_LETTERS = 3;
// With the bonuses below and a source's own, these stay under fields.js's EXACT.
const TYPO_SCORES = [0, 20, 12];
const PARTIAL_TYPO_SCORES = [0, 9, 3];
const SOUND_SCORE = 17;
const SOUND_BONUS = 4;

function append(lists, key, item) {
  const list = lists.get(key);
  if (list) {
    list.push(item);
  } else {
    lists.set(key, [item]);
  }
}

/** The distinct words, each an entry `{ word, postings }`. */
export function createVocabulary() {
  const entries = new Map();
  const byInitial = new Map();
  const bySound = new Map();
  const spelt = [];

  function add(word, posting) {
    const known = entries.get(word);
    if (known) {
      known.postings.push(posting);
      return;
    }
    const entry = { word, letters: 0, postings: [posting] };
    entries.set(word, entry);
    append(byInitial, word[0], entry);
    if (canBeMisspelt(word)) {
      entry.letters = letterSet(word);
      spelt.push(entry);
    }
    soundKeys(word).forEach(key => append(bySound, key, entry));
  }

  function remove(word, posting) {
    const { postings } = entries.get(word);
    postings[postings.lastIndexOf(posting)] = postings[postings.length - 1];
    postings.pop();
  }

  const startingWith = term =>
    (byInitial.get(term[0]) ?? []).filter(({ word }) => word.startsWith(term));

  /** A Map from each entry that `term` nearly matches to its score. */
  function near(term) {
    const scores = new Map();
    // A word too short to misspell can still be misheard: "Li" for "Lee".
    const isSpelt = canBeMisspelt(term);
    if (!isSpelt && !/^(?=.*[aeiouy])[a-z]{2,}$/.test(term)) {
      return scores;
    }
    const raise = (entry, score) =>
      scores.set(entry, Math.max(score, scores.get(entry) ?? 0));
    for (const { entry, typos, partial } of isSpelt
      ? misspellings(term, spelt)
      : []) {
      raise(entry, (partial ? PARTIAL_TYPO_SCORES : TYPO_SCORES)[typos]);
    }
    const alike = new Set(
      soundKeys(term).flatMap(key => bySound.get(key) ?? []),
    );
    for (const entry of alike) {
      const silent = Math.abs(entry.word.length - term.length);
      if (silent <= MOST_SILENT_LETTERS) {
        raise(entry, (scores.get(entry) ?? 0) + SOUND_BONUS);
        raise(entry, SOUND_SCORE - silent);
      }
    }
    // People seldom get the first or the last letter wrong.
    scores.forEach((score, entry) => {
      const first = entry.word[0] === term[0] ? 2 : 0;
      const last = entry.word.endsWith(term[term.length - 1]) ? 1 : 0;
      scores.set(entry, score + first + last);
    });
    return scores;
  }

  return { add, remove, startingWith, near, get: word => entries.get(word) };
}
