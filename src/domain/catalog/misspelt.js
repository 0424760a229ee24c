import {
  BEST_NEAR_SCORE,
  ONE_TYPO_SCORE,
  createSpeller,
} from '../spelling/index.js';

const mostRemembered = 500;
const leastLikeness = 0.45;
const bestLikeness = 0.95;
// The catalogue has few words, so a short one may hold two slips.
const leniently = { twoTyposFrom: 6 };

// "drssr" and "cbnt": a word without its vowels.
const withoutVowels = term => term[0] + term.slice(1).replace(/[aeiou]/g, '');

// Too many words sound alike, or start alike, for any to pass on that alone.
const isLikely = (word, term, score) =>
  score >= ONE_TYPO_SCORE || word[0] === term[0];

const likeness = score =>
  leastLikeness + ((bestLikeness - leastLikeness) * score) / BEST_NEAR_SCORE;

/** Returns a function from a misspelt word to the [term, likeness] pairs that it may mean. */
export const createMisspeltLookup = terms => {
  const remembered = new Map();
  let finder;

  const find = word => {
    if (!finder) {
      finder = createSpeller();
      terms.forEach(term => finder.add({ word: term, letters: 0 }));
    }
    const found = Array.from(finder.near(word, leniently))
      .filter(([entry, score]) => isLikely(word, entry.word, score))
      .map(([entry, score]) => [entry.word, likeness(score)]);
    const abbreviated =
      withoutVowels(word) === word
        ? terms.filter(
            term => term[0] === word[0] && withoutVowels(term) === word,
          )
        : [];
    return [...found, ...abbreviated.map(term => [term, bestLikeness])];
  };

  return word => {
    if (!remembered.has(word)) {
      if (remembered.size >= mostRemembered) {
        remembered.clear();
      }
      remembered.set(word, find(word));
    }
    return remembered.get(word);
  };
};
