import Fuse from 'fuse.js';

const mostRemembered = 500;
const mostCandidates = 12;
const fuseOptions = {
  includeScore: true,
  threshold: 0.45,
  distance: 20,
  ignoreFieldNorm: true,
};

const pairsOf = word =>
  Array.from(word, (letter, at) => (word[at - 1] ?? '^') + letter);

const indexPairs = terms => {
  const termsByPair = new Map();
  for (const term of terms) {
    for (const pair of pairsOf(term)) {
      if (!termsByPair.has(pair)) {
        termsByPair.set(pair, []);
      }
      termsByPair.get(pair).push(term);
    }
  }
  return termsByPair;
};

// Two swapped letters are the commonest slip, and fuse.js counts them as two errors.
const isSwap = (word, term) => {
  const at = [...word].findIndex((letter, index) => letter !== term[index]);
  return (
    word[at] === term[at + 1] &&
    word[at + 1] === term[at] &&
    term.startsWith(word.slice(at + 2), at + 2)
  );
};

// "drssr" and "cbnt": a word without its vowels.
const isSkeleton = (word, term) =>
  word.slice(1) === term.slice(1).replace(/[aeiou]/g, '');

/**
 * Returns a function from a misspelt word to [term, likeness] pairs. fuse.js judges only the few
 * terms that share most letter pairs with the word, which is what keeps a keystroke quick.
 */
export const createTypoFinder = terms => {
  const remembered = new Map();
  const termsByPair = indexPairs(terms);

  const find = word => {
    const sameStart = termsByPair.get(`^${word[0]}`) ?? [];
    const slips = sameStart.filter(
      term =>
        (word[1] === term[1] || word[1] === term[2]) &&
        term.length >= word.length &&
        (isSwap(word, term) || isSkeleton(word, term)),
    );
    const firstTwoSwapped = word[1] + word[0] + word.slice(2);
    if (termsByPair.get(`^${word[1]}`)?.includes(firstTwoSwapped)) {
      slips.push(firstTwoSwapped);
    }
    if (slips.length > 0) {
      return slips.map(term => [term, term.length === word.length ? 1 : 0.85]);
    }
    const shared = new Map();
    for (const pair of pairsOf(word)) {
      termsByPair
        .get(pair)
        ?.forEach(term => shared.set(term, (shared.get(term) ?? 0) + 1));
    }
    const needed = Math.max(2, word.length * 0.4);
    const candidates = [];
    shared.forEach((count, term) => {
      if (count >= needed && term.length >= word.length - 2) {
        candidates.push({
          term,
          fit:
            count +
            (term[0] === word[0] ? 0.5 : 0) -
            Math.abs(term.length - word.length) / 4,
        });
      }
    });
    const nearest = candidates
      .sort((a, b) => b.fit - a.fit)
      .slice(0, mostCandidates)
      .map(({ term }) => term);
    const mostErrors = word.length < 7 ? 0.27 : 0.32;
    return new Fuse(nearest, fuseOptions)
      .search(word)
      .filter(
        ({ score, item }) =>
          score <=
          (item[0] === word[0]
            ? mostErrors + (word.length > 5 ? 0.07 : 0)
            : 0.2),
      )
      .map(({ item, score }) => [
        item,
        1 - score - Math.min(0.3, Math.abs(item.length - word.length) * 0.06),
      ]);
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
