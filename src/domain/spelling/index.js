import { append } from '../collections.js';
import { soundKeys } from './sound.js';
import { canBeMisspelt, letterSet, misspellings } from './typos.js';

const MOST_SILENT_LETTERS = 3;
export const ONE_TYPO_SCORE = 20;
const TYPO_SCORES = [0, ONE_TYPO_SCORE, 12];
const PARTIAL_TYPO_SCORES = [0, 9, 3];
const SOUND_SCORE = 17;
const SOUND_BONUS = 4;
const SILENT_LETTERS_LEFT_OUT_SCORE = 26;

export const BEST_NEAR_SCORE = 28;

// "Smidt" only leaves letters out of "Schmidt", but changes some of "Smith".
function leavesLettersOut(term, word) {
  let at = 0;
  for (const letter of word) {
    at += letter === term[at] ? 1 : 0;
  }
  return at === term.length && word.length > term.length;
}

/** Finds the words that a misspelt or misheard one may stand for. */
export function createSpeller() {
  const bySound = new Map();
  const spelt = [];

  /** Takes `{ word, letters }`, and fills in `letters`. */
  function add(entry) {
    if (canBeMisspelt(entry.word)) {
      entry.letters = letterSet(entry.word);
      spelt.push(entry);
    }
    soundKeys(entry.word).forEach(key => append(bySound, key, entry));
  }

  /** A Map from each entry that `term` nearly matches to its score. */
  function near(term, { twoTyposFrom } = {}) {
    const scores = new Map();
    // A word too short to misspell can still be misheard: "Li" for "Lee".
    const isSpelt = canBeMisspelt(term);
    if (!isSpelt && !/^(?=.*[aeiouy])[a-z]{2,}$/.test(term)) {
      return scores;
    }
    const raise = (entry, score) =>
      scores.set(entry, Math.max(score, scores.get(entry) ?? 0));
    for (const { entry, typos, partial } of isSpelt
      ? misspellings(term, spelt, twoTyposFrom)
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
        if (leavesLettersOut(term, entry.word)) {
          raise(entry, SILENT_LETTERS_LEFT_OUT_SCORE - silent);
        }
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

  return { add, near };
}
