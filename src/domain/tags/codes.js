// What a scanner adds to a code: a symbology mark such as "]C0", Code 39's
// stars, and separators or control characters at either end.
const SYMBOLOGY_MARK = /^\][A-Za-z][0-9A-Za-z]/;
const isSeparator = character => character <= ' ' || ';,|'.includes(character);

const trimSeparators = text => {
  let [start, end] = [0, text.length];
  while (start < end && isSeparator(text[start])) {
    start += 1;
  }
  while (end > start && isSeparator(text[end - 1])) {
    end -= 1;
  }
  return text.slice(start, end);
};

export const cleanCode = text => {
  const code = trimSeparators(trimSeparators(text).replace(SYMBOLOGY_MARK, ''));
  const isStarred = code.length > 2 && code[0] === '*' && code.endsWith('*');
  return isStarred ? code.slice(1, -1).trim() : code;
};

// iOS reads a UPC as an EAN with a leading zero, and Android without it.
export const listSpellings = code => {
  const upc = /^0?(\d{12})$/.exec(code)?.[1];
  return upc ? [upc, `0${upc}`] : [code];
};

// The app's own stickers name their lot, so that one left on a piece from an
// earlier move is not taken for today's.
export const writeLabelCode = ({ lotNo }, tagLabel) =>
  lotNo ? `TAG/${tagLabel}/${lotNo}` : tagLabel;

export const readLabelCode = code => {
  const [, label, lotNo] = /^TAG\/([A-Z]{0,3}\d{1,6})\/(.+)$/.exec(code) ?? [];
  return label && { label, lotNo };
};
