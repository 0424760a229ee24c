const ASCII = /^[ -~\s]*$/;
const MARKS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\ufe00-\ufe0f]/g;
const INVISIBLE = /[\u00ad\u200b-\u200f\u2060]/g;
const APOSTROPHES = /['`´‘’ʻʼ′]/g;
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ς: 'σ',
};
const SPECIAL_LETTERS = new RegExp(
  `[${Object.keys(PLAIN_LETTERS).join('')}]`,
  'g',
);
// Letters and digits of any script, without punctuation, symbols or emoji.
const WORD =
  /[a-z0-9\u00df-\u00f6\u00f8-\u02af\u0370-\u060b\u0620-\u1fff\u3040-\u30fa\u30fc-\ud7ff]+/g;

/** Text without case, accents or apostrophes. */
export function fold(text) {
  const bare = text.replace(APOSTROPHES, '');
  if (ASCII.test(bare)) {
    return bare.toLowerCase();
  }
  return bare
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .replace(INVISIBLE, '')
    .replace(SPECIAL_LETTERS, letter => PLAIN_LETTERS[letter])
    .replace(EASTERN_DIGITS, digit => digit.charCodeAt(0) % 16);
}

export const splitWords = folded => folded.match(WORD) ?? [];

export const listWords = text => splitWords(fold(String(text ?? '')));

/** Folded letters and digits only: "AB-204471-6" gives "ab2044716". */
export const compact = text => listWords(text).join('');

export const wordSet = words => new Set(words.trim().split(/\s+/));

export const hasDigit = text => /\d/.test(text);

/** Chinese, Japanese, Korean and Thai put no spaces between words. */
export const isUnspaced = word => /[\u0e00-\u11ff\u3040-\ud7ff]/.test(word);
