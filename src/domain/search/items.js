import { rollColours } from '../records/schemas/tags.js';
import { compact, hasDigit, wordSet, listWords } from '../words.js';

const SHORTEST_CODE = 4;
const SHORTEST_LOT = 3;
const MOST_WORDS = 8;
const TAG = /^([a-z]{0,3})(\d{1,6})$/;
const LABELS = wordSet(
  `lot no number tag sticker serial sn barcode ${rollColours.join(' ')}`,
);

const readSticker = (tagWord, lotWords) => {
  const [, prefix, digits] = TAG.exec(tagWord ?? '') ?? [];
  const lot = lotWords.join('');
  return digits && lot.length >= SHORTEST_LOT && hasDigit(lot)
    ? { lot, prefix, tagNo: Number(digits) }
    : [];
};

// The ways in which a query may name one item: as a serial number or barcode,
// among `codes`, or as a sticker's lot and number in either order.
export const readItemQuery = query => {
  const words = listWords(query).filter(word => !LABELS.has(word));
  const codes = new Set([compact(query), words.join('')]);
  return {
    codes: Array.from(codes).filter(
      code => code.length >= SHORTEST_CODE && hasDigit(code),
    ),
    stickers:
      words.length > MOST_WORDS
        ? []
        : [
            readSticker(words[words.length - 1], words.slice(0, -1)),
            readSticker(words[0], words.slice(1)),
          ].flat(),
  };
};

export const listItemCodes = ({ serial, barcode }) =>
  [serial, barcode].filter(Boolean).map(compact).filter(Boolean);

export const bearsSticker = (item, roll, { lot, prefix, tagNo }) =>
  item.tagNo === tagNo &&
  compact(roll?.lotNo) === lot &&
  (prefix === '' || prefix === compact(roll.prefix));
