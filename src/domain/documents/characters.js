// The characters that both weights of the PDF font draw, left to right and
// without shaping. A test holds this list against the font files.
export const printableRanges = [
  [0x20, 0x7e],
  [0xa0, 0x377],
  [0x37a, 0x37f],
  [0x384, 0x38a],
  [0x38c, 0x38c],
  [0x38e, 0x3a1],
  [0x3a3, 0x3e1],
  [0x3f0, 0x52f],
  [0x1d00, 0x1df9],
  [0x1dfb, 0x1f15],
  [0x1f18, 0x1f1d],
  [0x1f20, 0x1f45],
  [0x1f48, 0x1f4d],
  [0x1f50, 0x1f57],
  [0x1f59, 0x1f59],
  [0x1f5b, 0x1f5b],
  [0x1f5d, 0x1f5d],
  [0x1f5f, 0x1f7d],
  [0x1f80, 0x1fb4],
  [0x1fb6, 0x1fc4],
  [0x1fc6, 0x1fd3],
  [0x1fd6, 0x1fdb],
  [0x1fdd, 0x1fef],
  [0x1ff2, 0x1ff4],
  [0x1ff6, 0x1ffe],
  [0x2000, 0x200a],
  [0x2010, 0x2027],
  [0x202f, 0x205f],
  [0x2070, 0x2071],
  [0x2074, 0x208e],
  [0x2090, 0x209c],
  [0x20a0, 0x20c0],
  [0x2100, 0x215f],
  [0x2212, 0x2212],
  [0x2c60, 0x2c7f],
  [0xa640, 0xa69f],
  [0xa722, 0xa7ca],
  [0xfb00, 0xfb06],
];

const escaped = code => `\\u${code.toString(16).padStart(4, '0')}`;

const LACKING = new RegExp(
  `[\\ud800-\\udbff][\\udc00-\\udfff]|[^\\n${printableRanges
    .map(range => range.map(escaped).join('-'))
    .join('')}]`,
  'g',
);

const NOT_PLAIN = /[^ -~]/;

const tidy = text =>
  text.normalize('NFC').replace(/\r\n?/g, '\n').replace(/\t/g, ' ');

const codeName = character =>
  `U+${character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}`;

// Text as a PDF prints it: a character that the font lacks becomes its code.
export const printable = text =>
  NOT_PLAIN.test(text)
    ? tidy(text).replace(LACKING, character => `[${codeName(character)}]`)
    : text;

// The characters that the font lacks in a text, or in any text within a value.
export const unprintableCharacters = value => {
  const found = new Set();
  const visit = part => {
    if (typeof part !== 'string') {
      Object.values(part ?? {}).forEach(visit);
    } else if (NOT_PLAIN.test(part)) {
      tidy(part)
        .match(LACKING)
        ?.forEach(character => found.add(character));
    }
  };
  visit(value);
  return [...found];
};

const SHOWN = 12;

// What to tell a signer about those characters, or null.
export const unprintableNotice = value => {
  const characters = unprintableCharacters(value);
  if (characters.length === 0) {
    return null;
  }
  const shown = characters.slice(0, SHOWN).join(' ');
  const more = characters.length > SHOWN ? ' and others' : '';
  return `The PDF cannot draw ${shown}${more}. Each prints as its code, such as [${codeName(characters[0])}]. The exact text stays in the signed record.`;
};
