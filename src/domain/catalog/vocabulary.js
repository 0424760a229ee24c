import { commonness } from './rooms.js';
import { isNumber, splitWords, listTerms } from './words.js';

// "TV, 40 to 59 in" and "TV, up to 39 in" answer to every size in their range.
const sizeRange = /\b(?:up|(\d+)) to (\d+) in$/;

/**
 * Inverts a catalogue. A phrase is an entry's name or one of its synonyms, and `postings` lists
 * the phrases that hold each term. `heads` holds the term that says what a phrase is: "table" in
 * both "Table, end" and "side table".
 */
export const buildVocabulary = entries => {
  const postings = new Map();
  const phrases = {
    owners: [],
    terms: [],
    namings: [],
    lengths: [],
    heads: [],
    isName: [],
  };
  const ranges = [];
  const wholeNames = new Set();
  const knownWords = new Map();

  const termsIn = text => {
    const terms = [];
    for (const word of splitWords(text)) {
      if (!knownWords.has(word)) {
        knownWords.set(word, listTerms(word));
      }
      terms.push(...knownWords.get(word));
    }
    return terms;
  };

  const addPhrase = (owner, text, isName) => {
    const phrase = phrases.owners.length;
    const terms = termsIn(text);
    const cut = text.search(/,| (of|with|in) /);
    const naming = cut < 0 ? terms : termsIn(text.slice(0, cut));
    for (const term of terms) {
      const list = postings.get(term);
      if (!list) {
        postings.set(term, [phrase]);
      } else if (list[list.length - 1] !== phrase) {
        list.push(phrase);
      }
    }
    if (naming.length === 1) {
      wholeNames.add(naming[0]);
    }
    phrases.owners.push(owner);
    phrases.terms.push(terms);
    phrases.namings.push(naming);
    phrases.lengths.push(terms.length);
    phrases.heads.push(naming[naming.length - 1]);
    phrases.isName.push(isName);
  };

  entries.forEach(({ name, synonyms = [] }, owner) => {
    const range = sizeRange.exec(name);
    if (range) {
      ranges.push({
        from: Number(range[1] ?? 10),
        to: Number(range[2]),
        term: range[2],
      });
    }
    addPhrase(owner, name, true);
    synonyms.forEach(synonym => addPhrase(owner, synonym, false));
  });

  return {
    postings,
    phrases,
    ranges,
    wholeNames,
    sortedTerms: [...postings.keys()].filter(term => !isNumber(term)).sort(),
    commonness: entries.map(({ id }) => commonness.get(id) ?? 0),
  };
};

export const termsStartingWith = ({ sortedTerms }, prefix) => {
  let low = 0;
  for (let high = sortedTerms.length; low < high;) {
    const middle = Math.floor((low + high) / 2);
    if (sortedTerms[middle] < prefix) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  let end = low;
  while (sortedTerms[end]?.startsWith(prefix)) {
    end += 1;
  }
  return sortedTerms.slice(low, end);
};
