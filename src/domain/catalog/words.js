import { fold } from '../words.js';
import { abbreviations, fillers } from './data/wording.js';

const irregular = new Map([
  ['shelves', 'shelf'],
  ['bookshelves', 'bookshelf'],
  ['leaves', 'leaf'],
  ['knives', 'knife'],
  ['feet', 'foot'],
]);
const tens = [
  'twenty',
  'thirty',
  'forty',
  'fifty',
  'sixty',
  'seventy',
  'eighty',
  'ninety',
];

export const singular = word => {
  if (word.length < 3 || !/[^s]s$|feet/.test(word) || word === 'gas') {
    return word;
  }
  return (
    irregular.get(word) ??
    word.replace(/([^aeiou])ies$/, '$1y').replace(/(ch|sh|ss|x)es$|s$/, '$1')
  );
};

export const isNumber = word => word[0] <= '9';

/** Lower-case words and numbers, without accents or signs. "O/S" is one word and "3.0" is 3. */
export const splitWords = text => {
  const plain = fold(text)
    .replace(/\b(cu|cubic) cap\b/, '$1')
    .replace(/\b([a-z])[/.]([a-z])\b/g, '$1$2')
    .replace(/(\d)\.0\b/g, '$1');
  return plain.match(/\d+(?:\.\d+)?|[a-z\u0370-\u1fff\u3040-\ud7ff]+/g) ?? [];
};

/** The terms that a word stands for: none for a filler, several for some abbreviations. */
export const listTerms = word =>
  (abbreviations.get(word) ?? abbreviations.get(singular(word)) ?? [word])
    .filter(term => !fillers.has(term))
    .map(singular);

/** Dictated numbers become figures: "fifty five" is 55 and "one point five" is 1.5. */
export const joinSpokenNumbers = words => {
  const joined = [];
  const digitAt = at =>
    /^\d$/.exec(abbreviations.get(words[at]) ?? words[at])?.[0];
  for (let at = 0; at < words.length; at += 1) {
    const ten = tens.indexOf(words[at]) + 2;
    if (ten > 1) {
      joined.push(`${ten}${digitAt(at + 1) ?? 0}`);
      at += digitAt(at + 1) ? 1 : 0;
    } else if (digitAt(at) && words[at + 1] === 'point') {
      joined.push(
        digitAt(at + 2) ? `${digitAt(at)}.${digitAt(at + 2)}` : digitAt(at),
      );
      at += 2;
    } else {
      joined.push(words[at]);
    }
  }
  return joined;
};
