const SPELLINGS = new Map([
  ['caliber', 'calibre'],
  ['canceled', 'cancelled'],
  ['catalog', 'catalogue'],
  ['center', 'centre'],
  ['color', 'colour'],
  ['colors', 'colours'],
  ['organization', 'organisation'],
]);

// A word before a closing brace is a parameter's name.
const WORD = new RegExp(
  `\\b(${Array.from(SPELLINGS.keys()).join('|')})\\b(?!\\})`,
  'gi',
);

export const spellAsInBritain = text =>
  text.replace(
    WORD,
    word => word[0] + SPELLINGS.get(word.toLowerCase()).slice(1),
  );
