import Fuse from 'fuse.js';

const SHORTEST_WORD = 3;
const LONGEST_WORD = 32;
const SHORTEST_PARTIAL_WORD = 4;
const TWO_TYPOS_FROM = 7;
const MOST_CANDIDATES = 48;

export const canBeMisspelt = word =>
  word.length >= SHORTEST_WORD &&
  word.length <= LONGEST_WORD &&
  !/\d/.test(word);

/* eslint-disable no-bitwise -- letter sets are bit masks, for speed */
export function letterSet(word) {
  let letters = 0;
  for (let at = 0; at < word.length; at++) {
    letters |= 1 << (word.charCodeAt(at) & 31);
  }
  return letters;
}

/** The entries that lack at most `allowed` (1 or 2) of the term's letters. */
function withMostLetters(entries, term, allowed) {
  const wanted = letterSet(term);
  const found = [];
  for (let at = 0; at < entries.length; at++) {
    let missing = wanted & ~entries[at].letters;
    missing &= missing - 1;
    if (missing === 0 || (allowed > 1 && (missing & (missing - 1)) === 0)) {
      found.push(entries[at]);
    }
  }
  return found;
}
/* eslint-enable no-bitwise */

/** How many letters of `word` are not within `reach` of their place in `other`. */
function strayLetters(word, other, reach) {
  let strays = 0;
  for (let at = 0; at < word.length && strays <= reach; at++) {
    const found = other.indexOf(word[at], at - reach);
    if (found < 0 || found > at + reach) {
      strays += 1;
    }
  }
  return strays;
}

/** The few words that are worth handing to fuse.js, likeliest first. */
function candidatesFor(term, entries, allowed) {
  const candidates = [];
  for (const entry of withMostLetters(entries, term, allowed)) {
    const { word } = entry;
    const extra = word.length - term.length;
    const sameInitial = word[0] === term[0];
    const mayBePartial = sameInitial && term.length >= SHORTEST_PARTIAL_WORD;
    if (extra < -allowed || (extra > allowed && !mayBePartial)) {
      continue;
    }
    const strays = strayLetters(term, word, allowed);
    if (strays <= allowed && !word.startsWith(term)) {
      const unused = strayLetters(word, term, allowed);
      const partial = extra > allowed || unused > allowed;
      if (!partial || mayBePartial) {
        const doubt =
          strays + unused + (partial ? 2 : 0) + (sameInitial ? 0 : 1);
        const text = word.slice(0, term.length + allowed);
        candidates.push({ entry, text, partial, doubt, unused });
      }
    }
  }
  return candidates.sort((a, b) => a.doubt - b.doubt).slice(0, MOST_CANDIDATES);
}

/** The term with each pair of neighbouring letters swapped. */
export const listSwaps = term =>
  Array.from(
    { length: term.length - 1 },
    (_, at) => term.slice(0, at) + term[at + 1] + term[at] + term.slice(at + 2),
  );

/**
 * The vocabulary entries that `term` may be a misspelling of, as
 * `{ entry, typos, partial }`; `partial` means that it spells only the start.
 */
export function misspellings(term, entries, twoTyposFrom = TWO_TYPOS_FROM) {
  const allowed = term.length >= twoTyposFrom ? 2 : 1;
  const candidates = candidatesFor(term, entries, allowed);
  if (!candidates.length) {
    return [];
  }
  const fuse = new Fuse(
    candidates.map(candidate => candidate.text),
    {
      includeScore: true,
      isCaseSensitive: true,
      ignoreLocation: true,
      ignoreFieldNorm: true,
      shouldSort: false,
      threshold: (allowed + 0.5) / term.length,
    },
  );
  const found = fuse.search(term).map(({ refIndex, score }) => {
    const { entry, partial, unused } = candidates[refIndex];
    const errors = Math.max(1, Math.round(score * term.length));
    // fuse.js matches a stretch of the word; what lies outside it is a typo too.
    const outside = Math.max(unused, entry.word.length - term.length);
    return {
      entry,
      partial,
      typos: partial ? errors : Math.max(errors, outside),
    };
  });
  // fuse.js counts two swapped letters as two errors, though they are one slip.
  const swaps = listSwaps(term);
  for (const { entry, text } of candidates) {
    if (swaps.includes(text.slice(0, term.length))) {
      found.push({ entry, typos: 1, partial: entry.word.length > term.length });
    }
  }
  return found;
}
