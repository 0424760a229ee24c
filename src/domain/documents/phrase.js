// A phrase says what is meant, and leaves the words to a language. It is a
// key of the phrase table with its facts, or a person's own text, which is
// never translated. Version 1 snapshots hold only such plain text.
export const phrase = (say, facts) => ({ say, ...facts });

// Parts that are empty are left out.
export const joined = (separator, parts) => {
  const present = parts.filter(Boolean);
  return present.length > 1
    ? phrase('joined', { separator, parts: present })
    : (present[0] ?? '');
};

export const inLowerCase = text => phrase('lowerCase', { text });

export const inUpperCase = text => phrase('upperCase', { text });

export const withAside = (text, aside) =>
  aside ? phrase('withAside', { text, aside }) : text;

// In the document's zone, unless it has an offset of its own.
export const asTime = (at, offset) => phrase('time', { at, offset });

export const asDate = on => phrase('date', { on });

export const asDollars = amount => phrase('dollars', { amount });

// Stored English that may be the app's own, such as a catalog name. Whatever is
// not stays as it was written.
const asStandard = kind => text => text && { say: 'standard', kind, text };

export const asItemName = asStandard('name');
export const asRoom = asStandard('room');
export const asContents = asStandard('contents');
export const asPlace = asStandard('place');
export const asReason = asStandard('reason');

// "3 missing", or nothing at all for none.
export const ifAny = (say, count) => count > 0 && phrase(say, { count });

// "Scratched: top left. Under the lamp", or within a sentence "scratched, top
// left. Under the lamp". A version 1 damage has only its English `words`.
export const asDamage = (damage, isInSentence = false) => {
  const { words, conditionCodes = [], locationCodes = [], note } = damage;
  const say = isInSentence ? 'damageInSentence' : 'damage';
  const isCoded = conditionCodes.length + locationCodes.length > 0;
  const what = isCoded ? { say, conditionCodes, locationCodes } : words;
  return what && note ? joined('. ', [what, note]) : what || note || '';
};
