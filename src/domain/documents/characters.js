import { t } from '../language/index.js';
import { fontCoverage } from './fontCoverage.js';

const NOT_PLAIN = /[^ -~]/;

// One character, where a string's own idea of one would split an emoji.
const BEYOND_PLAIN = /[\ud800-\udbff][\udc00-\udfff]|[^\n -~]/g;

// Marks that draw nothing. Direction overrides go too, so that no text can
// make its neighbors read backwards.
const INVISIBLE =
  /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]|[\ufe00-\ufe0f]/g;

// These two decide whether their neighbors join, so they go with their font.
export const isJoiner = code => code === 0x200c || code === 0x200d;

const fontsByCode = new Map();

// The name of the font that draws a code point, or null.
export const findFont = code => {
  if (!fontsByCode.has(code)) {
    const name = Object.keys(fontCoverage).find(font =>
      fontCoverage[font].some(([first, last]) => code >= first && code <= last),
    );
    fontsByCode.set(code, name ?? null);
  }
  return fontsByCode.get(code);
};

const isLacking = character => {
  const code = character.codePointAt(0);
  return !findFont(code) && !isJoiner(code);
};

const tidy = text =>
  text
    .replace(INVISIBLE, '')
    .normalize('NFC')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/\t/g, ' ');

export const spellCode = character =>
  `[U+${character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}]`;

// Text as a PDF prints it: a character that no font has becomes its code.
export const printable = text =>
  NOT_PLAIN.test(text)
    ? tidy(text).replace(BEYOND_PLAIN, character =>
        isLacking(character) ? spellCode(character) : character,
      )
    : text;

// The characters beyond ASCII in a text, or in any text within a value.
const listCharacters = value => {
  const found = new Set();
  const visit = part => {
    if (typeof part !== 'string') {
      Object.values(part ?? {}).forEach(visit);
      return;
    }
    // A snapshot runs to megabytes, so only these stretches are tidied.
    for (const stretch of new Set(part.match(/[ -~]?[^\n -~]+/g))) {
      tidy(stretch)
        .match(BEYOND_PLAIN)
        ?.forEach(character => found.add(character));
    }
  };
  visit(value);
  return [...found];
};

// The fonts that a value's texts need besides the app's own.
export const listScriptFonts = value => {
  const needed = new Set(
    listCharacters(value).map(character => findFont(character.codePointAt(0))),
  );
  return Object.keys(fontCoverage).filter(
    name => name !== 'latin' && needed.has(name),
  );
};

export const unprintableCharacters = value =>
  listCharacters(value).filter(isLacking);

const SHOWN = 12;

// What to tell a signer about characters that no font has, or null.
export const unprintableNotice = value => {
  const characters = unprintableCharacters(value);
  if (characters.length === 0) {
    return null;
  }
  const shown = characters.slice(0, SHOWN).join(' ');
  const more = characters.length > SHOWN ? ' …' : '';
  return t(
    'The PDF cannot draw {characters}. Each prints as its code, such as {code}. The exact text stays in the signed record.',
    { characters: shown + more, code: spellCode(characters[0]) },
  );
};
