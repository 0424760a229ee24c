import { searchInBothLanguages } from './bilingual.js';
import { createIdentifier } from './identify.js';
import { readQuery } from './query.js';
import { createWordChecks } from './spelling.js';
import { createMisspeltLookup } from './misspelt.js';
import { buildVocabulary } from './vocabulary.js';

const mostResults = 30;
const weakestShare = 0.5;

// An entry's score is the share of the query that it holds anywhere, plus its best single phrase.
// `kind` goes to entries named for the thing asked for: a "cabinet" before a "bedside cabinet".
const points = {
  entry: 3,
  phrase: 1.5,
  wholePhrase: 1.5,
  head: 0.7,
  anyHead: 0.3,
  name: 0.15,
  kind: 0.4,
  common: 0.45,
};

// Rare words say more than "table" does, but only a little more.
const rarity = ({ postings, phrases }, { matches }) => {
  let count = 1;
  matches.forEach(
    (likeness, term) => (count += (postings.get(term)?.length ?? 0) * likeness),
  );
  return 1 + Math.log(1 + phrases.owners.length / count) / 8;
};

const rank = (vocabulary, entries, wanted) => {
  const { owners, lengths, heads, isName } = vocabulary.phrases;
  const entryShare = new Float32Array(entries.length);
  const phraseShare = new Float32Array(owners.length);
  const phraseFound = new Float32Array(owners.length);
  const headPoints = new Float32Array(owners.length);
  const kindPoints = new Float32Array(entries.length);
  const touched = [];
  const weights = wanted.map(word => word.weight * rarity(vocabulary, word));
  const total = weights.reduce((sum, weight) => sum + weight, 0);

  wanted.forEach(({ matches, isHead, weight }, at) => {
    const share = weights[at] / total;
    const inEntry = new Float32Array(entries.length);
    const inPhrase = new Float32Array(owners.length);
    const headValue = isHead ? points.head : points.anyHead * weight;
    matches.forEach((likeness, term) => {
      const phrases = vocabulary.postings.get(term) ?? [];
      // Both words of "love seat" match "loveseat", which is one word found.
      const counts = wanted[at - 1]?.matches.has(term)
        ? 0
        : weight < 1
          ? 0.7
          : 1;
      for (let next = 0; next < phrases.length; next += 1) {
        const phrase = phrases[next];
        const gain = likeness - inPhrase[phrase];
        if (gain > 0) {
          if (phraseFound[phrase] === 0) {
            touched.push(phrase);
          }
          inPhrase[phrase] = likeness;
          phraseShare[phrase] += gain * share;
          phraseFound[phrase] += gain * counts;
          const owner = owners[phrase];
          if (likeness > inEntry[owner]) {
            entryShare[owner] += (likeness - inEntry[owner]) * share;
            inEntry[owner] = likeness;
          }
        }
        if (
          heads[phrase] === term &&
          headValue * likeness > headPoints[phrase]
        ) {
          headPoints[phrase] = headValue * likeness;
          if (isName[phrase]) {
            kindPoints[owners[phrase]] = points.kind * likeness * weight;
          }
        }
      }
    });
  });

  const scores = new Float32Array(entries.length);
  const found = [];
  let best = 0;
  for (let next = 0; next < touched.length; next += 1) {
    const phrase = touched[next];
    const owner = owners[phrase];
    const whole = phraseFound[phrase] / lengths[phrase];
    const score =
      points.entry * entryShare[owner] +
      points.phrase * phraseShare[phrase] +
      points.wholePhrase *
        (whole < 1 ? whole : 1) *
        (0.5 + phraseShare[phrase] / 2) +
      headPoints[phrase] +
      kindPoints[owner] +
      (isName[phrase] ? points.name : 0) +
      points.common * vocabulary.commonness[owner];
    if (scores[owner] === 0) {
      found.push(owner);
    }
    if (score > scores[owner]) {
      scores[owner] = score;
      best = score > best ? score : best;
    }
  }

  // Sorting numbers natively first leaves only the finalists for the slower comparison below.
  const cutoff = Math.max(
    best * weakestShare,
    scores.slice().sort()[entries.length - mostResults] ?? 0,
  );
  return found
    .filter(owner => scores[owner] >= cutoff)
    .sort((a, b) => scores[b] - scores[a] || a - b)
    .slice(0, mostResults)
    .map(owner => entries[owner]);
};

/**
 * A typeahead over catalogue entries, and the `lexicon` that spoken lines are read with.
 * The index is built by its first use, even an empty search.
 */
export const createCatalogIndex = entries => {
  let lexicon;
  const loadLexicon = () => {
    if (!lexicon) {
      const vocabulary = buildVocabulary(entries);
      const findTypos = createMisspeltLookup(vocabulary.sortedTerms);
      lexicon = {
        entries,
        ...createWordChecks(vocabulary, findTypos),
        ...createIdentifier(vocabulary, entries),
        search: text =>
          rank(vocabulary, entries, readQuery(vocabulary, findTypos, text)),
      };
    }
    return lexicon;
  };
  return {
    search: query => searchInBothLanguages(loadLexicon(), String(query ?? '')),
    loadLexicon,
  };
};
