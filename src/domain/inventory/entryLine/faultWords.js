import { describingFaults, woods } from './vocabulary.js';
import { isDescriber, isFault } from './words.js';

const isNoun = ({ damage }) =>
  !/(ed|en|rn|nt|y|se|ing|broke|tore)$/.test(damage.text) ||
  /^(dent|burn)$/.test(damage.text);

/** "scratched" or "rusty", as against "a scratch". */
export const isAdjectiveFault = word => isFault(word) && !isNoun(word);

// "stained glass", "dark stained oak" and "short bookcase" report nothing.
export const describesNext = (word, before, next) =>
  isFault(word) &&
  (describingFaults.has(word.text) ||
    (word.damage.value === 'ST' &&
      (woods.has(next?.text) || /^(dark|light)$/.test(before?.text))) ||
    (isNoun(word) &&
      Boolean(next) &&
      (Boolean(next.thing) || isDescriber(next))));
