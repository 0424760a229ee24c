import { ruleError } from '../errors/index.js';
import { limits } from '../limits.js';
import { cleanCode, listSpellings } from './codes.js';
import { formatTag, parseTag } from './labels.js';

// No barcode on a tag roll is standard, but each holds a number that rises with
// the sticker's, between text that stays the same. A pattern is
//   before, after  that text
//   hasCheck       whether a check character follows the number
//   offset, width  for a serial that is not the sticker's own number
// A roll keeps its scanned samples, and the pattern is worked out from them.

const LONGEST_SERIAL = 9;

const decode = ({ before, after, hasCheck, offset = 0, width }, code) => {
  const end = code.length - after.length - (hasCheck ? 1 : 0);
  const digits = code.slice(before.length, Math.max(0, end));
  const fits =
    code.startsWith(before) &&
    code.endsWith(after) &&
    /^\d{1,12}$/.test(digits) &&
    (!width || digits.length === width);
  return fits ? Number(digits) - offset : undefined;
};

// Every pattern that one sample allows.
const listPatterns = ({ code, tagNo }) =>
  Array.from(code.matchAll(/\d+/g)).flatMap(({ 0: run, index }) => {
    const end = index + run.length;
    return [
      { end, hasCheck: false },
      { end: end - 1, hasCheck: true },
      ...(end === code.length - 1 ? [{ end, hasCheck: true }] : []),
    ].flatMap(({ end: last, hasCheck }) => {
      const digits = code.slice(index, last);
      const after = code.slice(last + (hasCheck ? 1 : 0));
      const serial = digits.slice(-LONGEST_SERIAL);
      const own = new RegExp(`0{0,11}${tagNo}$`).exec(digits)?.[0];
      const upTo = part => code.slice(0, last - part.length);
      return [
        own && {
          ...{ before: upTo(own), after, hasCheck },
          width:
            own.length > String(tagNo).length && own.length < digits.length
              ? own.length
              : undefined,
          isPlain: own.length > 1 || own === digits,
        },
        serial && {
          ...{ before: upTo(serial), after, hasCheck },
          offset: Number(serial) - tagNo,
          width: serial.length,
        },
      ].filter(Boolean);
    });
  });

const isOwnNumber = pattern => pattern.offset === undefined;

// The patterns to read with, or none while the samples leave doubt. One sticker
// is enough only if its number stands in its code once, and not by chance.
const learn = samples => {
  const fitting = listPatterns(samples[0]).filter(pattern =>
    samples.every(({ code, tagNo }) => decode(pattern, code) === tagNo),
  );
  const own = fitting.filter(isOwnNumber);
  if (samples.length === 1) {
    const places = new Set(own.map(({ before }) => before));
    const isSure =
      places.size === 1 &&
      own[0].isPlain &&
      !own[0].hasCheck &&
      own[0].after === '';
    // The serial reading carries on where the number outgrows its digits.
    return isSure
      ? fitting.filter(one => one.after === '' && !one.hasCheck)
      : [];
  }
  return [...own, ...fitting.filter(one => !isOwnNumber(one))];
};

const patternsBySamples = new WeakMap();

const findPatterns = (samples = []) => {
  if (samples.length > 0 && !patternsBySamples.has(samples)) {
    patternsBySamples.set(samples, learn(samples));
  }
  return patternsBySamples.get(samples) ?? [];
};

export const knowsStickerCodes = samples => findPatterns(samples).length > 0;

/** The number of the roll's sticker that carries `code`, if any does. */
export const readStickerCode = (
  { stickerCodes = [], startNo, endNo },
  code,
) => {
  const [spelling] = listSpellings(code);
  return (
    stickerCodes.find(sample => sample.code === spelling)?.tagNo ??
    findPatterns(stickerCodes)
      .map(pattern => decode(pattern, spelling))
      .find(tagNo => tagNo >= startNo && tagNo <= endNo)
  );
};

/** A roll's samples with one more, for the sticker whose number was typed. */
export const addStickerCode = (roll, scanned, typedNumber) => {
  const { stickerCodes = [], startNo, endNo } = roll;
  const [code] = listSpellings(cleanCode(scanned));
  const tagNo = parseTag(typedNumber)?.tagNo;
  if (code.length > limits.barcode) {
    throw ruleError('sticker_code_too_long');
  }
  if (tagNo === undefined || tagNo < startNo || tagNo > endNo) {
    throw ruleError('sticker_not_on_roll', { first: startNo, last: endNo });
  }
  const twin = stickerCodes.find(
    one => one.code === code || one.tagNo === tagNo,
  );
  if (twin) {
    throw ruleError('sticker_scanned_before', {
      tag: formatTag(roll, twin.tagNo),
    });
  }
  const samples = [...stickerCodes, { code, tagNo }].slice(
    -limits.stickerCodesPerRoll,
  );
  if (samples.length > 1 && !knowsStickerCodes(samples)) {
    throw ruleError('sticker_codes_unrelated');
  }
  return samples;
};
