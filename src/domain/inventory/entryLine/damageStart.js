import { isAdjectiveFault } from './faultWords.js';
import { complaints } from './vocabulary.js';
import { isDescriber, isFault, isPlace } from './words.js';

const isComplaint = word =>
  !word.thing && !word.isReassuring && complaints.has(word.text);

export const reportsDamage = words =>
  words.some(word => isFault(word) || isComplaint(word));

export const isSmallWord = word =>
  ['link', 'article'].includes(word.damage.kind) && /^[a-z]/.test(word.text);

const OPENS_DAMAGE =
  /ly$|^(very|some|thats?|its|which|que|muy|may|might|could|be|not|maybe|bit|little|poco|tod[oa])$/;
const SIZES_DAMAGE = /^(small|large|big|long|heavy|old|white|black|dark|red)$/;

// The "drawer" of "6 drawer" and the "glass" of "de vidrio" are part of the name.
const isPartOfName = (words, at, fault) => {
  const {
    [at - 2]: earlier,
    [at - 1]: before,
    [at]: word,
    [at + 1]: next,
  } = words;
  return (
    (before?.value !== undefined &&
      (!word.isPlural || earlier?.english === 'of')) ||
    (at === 1 && word.english && before.english === 'of') ||
    (isDescriber(word) &&
      at + 1 < fault &&
      !isPlace(next) &&
      !isSmallWord(next))
  );
};

const leadsToFault = word =>
  isPlace(word) ||
  word.damage.kind === 'not' ||
  /^(is|are|has|have)$/.test(word.damage.text);

/**
 * Where the damage starts among the words after a thing, or -1. "Cigarette" goes
 * with "burn" and "brown" with the sofa; "2 inch" with "scratch", and "55 inch"
 * with the TV whose screen is cracked.
 */
export const findDamageStart = words => {
  const fault = words.findIndex(word => reportsDamage([word]));
  if (fault < 0) {
    return -1;
  }
  let start = words.findIndex(
    (word, at) =>
      at === fault || (leadsToFault(word) && !isPartOfName(words, at, fault)),
  );
  const isNounFault = start === fault && !isAdjectiveFault(words[fault]);
  const goesWithDamage = word =>
    OPENS_DAMAGE.test(word.text) ||
    isSmallWord(word) ||
    word.count !== undefined ||
    (isNounFault &&
      !word.english &&
      (!isDescriber(word) || SIZES_DAMAGE.test(word.text)));
  while (start > 0 && goesWithDamage(words[start - 1])) {
    start -= 1;
  }
  return start;
};
