import { abbreviations, describers, fillers } from '../catalog/data/wording.js';
import { fold } from '../words.js';

const splitName = text => fold(text).match(/[a-z]+|\d+(\.\d+)?/g) ?? [];

const isMeasure = word => /^(inch|inches|ft|lbs?)$/.test(fold(word));

const sameWord = (typed, known) =>
  /\d/.test(typed)
    ? Number(typed) === Number(known)
    : known.startsWith(typed) || typed.replace(/e?s$/, '') === known;

// The entry's name, then the typed words that it does not already say:
// "old oak nightstand" becomes "Nightstand (old oak)".
export const nameWithTypedWords = (
  entry,
  typed,
  search,
  { isTranslated } = {},
) => {
  const inName = splitName(entry.name);
  const inSynonyms = entry.synonyms.flatMap(splitName);
  const isAmong = (known, part) =>
    known.some(
      word => sameWord(part, word) || abbreviations.get(part)?.includes(word),
    );
  // The last word of "mesa de no" is on its way to "noche".
  const typedParts = splitName(typed);
  const unfinished = typedParts.length > 1 && typedParts[typedParts.length - 1];
  const isSaid = part =>
    isAmong(inName, part) ||
    (part === unfinished &&
      isTranslated &&
      part.length < 5 &&
      !describers.has(part) &&
      !/\d/.test(part)) ||
    (!/\d/.test(part) &&
      !describers.has(part) &&
      !fillers.has(part) &&
      (isAmong(inSynonyms, part) || search(part).includes(entry)));

  const kept = typed
    .split(/[\s,]+/)
    .filter(word => /[^\s.!?-]/.test(word))
    .filter(
      word => splitName(word).length === 0 || !splitName(word).every(isSaid),
    );
  const isSmall = word => fillers.has(fold(word));
  const first = kept.findIndex(word => !isSmall(word));
  let end = kept.length;
  while (end > 0 && isSmall(kept[end - 1]) && !isMeasure(kept[end - 1])) {
    end -= 1;
  }
  return first < 0
    ? entry.name
    : `${entry.name} (${kept.slice(first, end).join(' ')})`;
};
