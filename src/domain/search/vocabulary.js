import { append } from '../collections.js';
import { createSpeller } from '../spelling/index.js';

/** The distinct words, each an entry `{ word, postings }`. */
export function createVocabulary() {
  const entries = new Map();
  const byInitial = new Map();
  const typos = createSpeller();

  function add(word, posting) {
    const known = entries.get(word);
    if (known) {
      known.postings.push(posting);
      return;
    }
    const entry = { word, letters: 0, postings: [posting] };
    entries.set(word, entry);
    append(byInitial, word[0], entry);
    typos.add(entry);
  }

  function remove(word, posting) {
    const { postings } = entries.get(word);
    postings[postings.lastIndexOf(posting)] = postings[postings.length - 1];
    postings.pop();
  }

  const startingWith = term =>
    (byInitial.get(term[0]) ?? []).filter(({ word }) => word.startsWith(term));

  return {
    add,
    remove,
    startingWith,
    near: typos.near,
    get: word => entries.get(word),
  };
}
