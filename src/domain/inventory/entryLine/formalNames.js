import { groupBy } from '../../collections.js';
import { separators } from './vocabulary.js';
import { isFault, isPlace, joinWords, readTerms, splitLine } from './words.js';

// Forms put the thing first: "Table, end". Such a name becomes one word, so
// that its comma separates nothing.

const REACH = 12;

const namesByLexicon = new WeakMap();

const indexNames = entries =>
  groupBy(
    entries
      .filter(({ name }) => /,| set$/.test(name))
      .map(entry => ({
        entry,
        texts: splitLine(entry.name).map(word => word.text),
      }))
      .sort((a, b) => b.texts.length - a.texts.length),
    ({ texts }) => texts[0],
  );

const findNameAt = (words, from, lexicon) => {
  if (!namesByLexicon.has(lexicon)) {
    namesByLexicon.set(lexicon, indexNames(lexicon.entries));
  }
  const isThing = word => lexicon.isWholeName(word.text) && !isPlace(word);
  return namesByLexicon
    .get(lexicon)
    .get(words[from].text)
    ?.find(({ texts }) => {
      const to = from + texts.length;
      if (!texts.every((text, at) => words[from + at]?.text === text)) {
        return false;
      }
      const next = words[to];
      // "chair, arm torn" names a place, and "sofa, loveseat and rug" three items.
      const isClosed =
        !next ||
        separators.has(next.text) ||
        (isFault(next) && !isPlace(words[to - 1]));
      const isInList =
        isThing(words[to - 1]) &&
        [
          ...words.slice(Math.max(0, from - REACH), from),
          ...words.slice(to, to + REACH),
        ].some(isThing);
      return isClosed && !isInList;
    });
};

export const joinFormalNames = (line, words, lexicon) => {
  const joined = [];
  for (let at = 0; at < words.length; at += 1) {
    const { entry, texts } = findNameAt(words, at, lexicon) ?? {};
    const isAfterWord =
      /^[a-z]{3}/.test(words[at - 1]?.text ?? '') &&
      !separators.has(words[at - 1].text);
    if (entry && !isAfterWord) {
      const said = words.slice(at, at + texts.length);
      const terms = readTerms(entry.name.split(',')[0]);
      joined.push(
        joinWords(line, said, { text: '|', terms, entry, damage: {} }),
      );
      at += texts.length - 1;
    } else {
      joined.push(words[at]);
    }
  }
  return joined;
};
