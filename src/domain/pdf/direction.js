import createBidi from 'bidi-js';

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const SEPARATOR = /^ ?[,;:·|]/;

let bidi;

const isRightToLeft = type => type === 'R' || type === 'AL';

// A line reads right to left only if it begins, ends and is mostly written so.
// An English sentence that begins with an Arabic name stays English.
const chooseBase = types => {
  const letters = types.filter(type => type === 'L' || isRightToLeft(type));
  return isRightToLeft(letters[0]) &&
    isRightToLeft(letters[letters.length - 1]) &&
    letters.filter(isRightToLeft).length * 2 > letters.length
    ? 'rtl'
    : 'ltr';
};

// In "NAME · 3 items" the number belongs to the English, yet Unicode's rules
// would pull it into the name. So the separator after a name counts as English.
const closeNames = (units, types) => {
  let isLastLetter = true;
  for (let at = units.length - 1; at >= 0; at -= 1) {
    if (isRightToLeft(types[at])) {
      if (
        isLastLetter &&
        SEPARATOR.test(units.slice(at + 1, at + 3).join(''))
      ) {
        units[at + 1] = 'a';
      }
      isLastLetter = false;
    } else if (types[at] === 'L') {
      isLastLetter = true;
    }
  }
};

// Unicode's embedding level for each UTF-16 unit: odd ones read right to left.
// Null when the whole line reads left to right.
export const findLevels = text => {
  if (!RIGHT_TO_LEFT.test(text)) {
    return null;
  }
  bidi ??= createBidi();
  // bidi-js would take the halves of an emoji for Latin letters.
  const units = text.replace(/[\ud800-\udfff]/g, '*').split('');
  const types = units.map(bidi.getBidiCharTypeName);
  const base = chooseBase(types);
  if (base === 'ltr') {
    closeNames(units, types);
  }
  return bidi.getEmbeddingLevels(units.join(''), base).levels;
};

// Puts spans, each with one `level`, in the order in which they print.
export const orderSpans = spans => {
  const ordered = [...spans];
  const highest = Math.max(0, ...spans.map(span => span.level));
  for (let level = highest; level >= 1; level -= 1) {
    for (let start = 0; start < ordered.length; start += 1) {
      let end = start;
      while (ordered[end]?.level >= level) {
        end += 1;
      }
      ordered.splice(
        start,
        end - start,
        ...ordered.slice(start, end).reverse(),
      );
      start = end;
    }
  }
  return ordered;
};

// Right-to-left text as it prints, with its brackets turned round.
export const reverseText = text =>
  Array.from(text, letter => bidi.getMirroredCharacter(letter) ?? letter)
    .reverse()
    .join('');
