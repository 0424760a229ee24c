import { fromBase32, toBase32 } from '@exodus/bytes/base32.js';
import { createDecoder, createEncoder } from 'luby-transform';
import { ruleError } from '../errors/index.js';
import { joinBytes, readNumber, writeNumber } from './bytes.js';
import { passingLimits } from './limits.js';
import { findKey, LABEL_BYTES } from './parcels.js';

// A moving code is an endless run of frames from a fountain code, so any
// frames will do once there are enough. Capitals and digits are what a QR code
// packs best, and what both systems' scanners give back unchanged.

const PREFIX = 'MIW:';
// With its heading, a frame fits a QR code of 97 modules a side.
const SLICE_BYTES = 700;
const SIZE_AT = LABEL_BYTES;
const CHECKSUM_AT = SIZE_AT + 4;
const DEGREE_AT = CHECKSUM_AT + 4;
const INDICES_AT = DEGREE_AT + 1;

export const FRAMES_PER_SECOND = 5;

export const isFrame = text => text.startsWith(PREFIX);

const countSlices = size => Math.ceil(size / SLICE_BYTES);

const pickSlices = (sliceCount, random) => {
  const degree = Math.min(
    Math.ceil(sliceCount / 2),
    Math.max(1, Math.round(3 * Math.log(sliceCount))),
  );
  const picked = new Set();
  while (picked.size < degree) {
    picked.add(Math.floor(random() * sliceCount));
  }
  return Array.from(picked);
};

const writeFrame = (label, { bytes, checksum, indices, data }) =>
  PREFIX +
  toBase32(
    joinBytes([
      label,
      writeNumber(bytes),
      writeNumber(checksum),
      Uint8Array.of(indices.length),
      Uint8Array.from(indices.flatMap(at => [Math.floor(at / 256), at % 256])),
      data,
    ]),
  );

const PLAIN_TURNS = [true, false, true, false, true];

// Plain slices take turns with mixed ones. The library's own choice of slices
// needs up to twice as many frames in its worst runs.
export const createFrameSource = ({ label, sealed }, random = Math.random) => {
  if (sealed.length > passingLimits.codeBytes) {
    throw ruleError('passing_too_large_for_code');
  }
  const encoder = createEncoder(sealed, SLICE_BYTES, false);
  let shown = 0;
  let plainShown = 0;
  return {
    sliceCount: encoder.k,
    next: () => {
      const isPlain = PLAIN_TURNS[shown++ % PLAIN_TURNS.length];
      const indices = isPlain
        ? [plainShown++ % encoder.k]
        : pickSlices(encoder.k, random);
      return writeFrame(label, encoder.createBlock(indices));
    },
  };
};

const decodeText = text => {
  try {
    return fromBase32(text.slice(PREFIX.length));
  } catch {
    throw ruleError('passing_damaged');
  }
};

const readFrame = (keys, text) => {
  if (!isFrame(text)) {
    throw ruleError('passing_not_work');
  }
  const bytes = decodeText(text);
  const label = bytes.slice(0, LABEL_BYTES);
  findKey(keys, label);
  const size = readNumber(bytes, SIZE_AT);
  if (size > passingLimits.codeBytes) {
    throw ruleError('passing_too_large_for_code');
  }
  const k = countSlices(size);
  const indices = Array.from({ length: bytes[DEGREE_AT] }, (_, place) => {
    const at = INDICES_AT + 2 * place;
    return bytes[at] * 256 + bytes[at + 1];
  });
  const data = bytes.slice(INDICES_AT + 2 * indices.length);
  const distinct = new Set(indices.filter(at => at < k));
  if (
    data.length !== SLICE_BYTES ||
    distinct.size !== Math.max(1, indices.length)
  ) {
    throw ruleError('passing_damaged');
  }
  const checksum = readNumber(bytes, CHECKSUM_AT);
  return { label, block: { k, bytes: size, checksum, indices, data } };
};

// Mixed frames pay off all at once near the end, so progress counts frames.
const USUAL_OVERHEAD = 1.25;
const NEARLY_DONE = 0.97;
const CODES_KEPT = 4;

// With some frames missed, as a hand-held camera does.
export const estimateSeconds = ({ sliceCount }) =>
  Math.ceil((sliceCount * USUAL_OVERHEAD * 1.25) / FRAMES_PER_SECOND);

const finishReading = ({ decoder }) => {
  try {
    return decoder.getDecoded();
  } catch {
    throw ruleError('passing_damaged');
  }
};

// `add(text)` gives `{ progress }`, and with the last frame `label` and
// `sealed`. A glimpse of another phone's code does not lose the one in hand.
export const createFrameReader = keys => {
  const readings = new Map();
  return {
    add: text => {
      const { label, block } = readFrame(keys, text);
      const name = `${block.checksum}/${block.bytes}`;
      if (!readings.has(name)) {
        if (readings.size === CODES_KEPT) {
          readings.delete(readings.keys().next().value);
        }
        readings.set(name, { decoder: createDecoder(), seen: new Set() });
      }
      const reading = readings.get(name);
      const slices = block.indices.join();
      if (!reading.seen.has(slices)) {
        reading.seen.add(slices);
        if (reading.decoder.addBlock(block)) {
          readings.delete(name);
          return { progress: 1, label, sealed: finishReading(reading) };
        }
      }
      const share = reading.seen.size / (block.k * USUAL_OVERHEAD);
      return { progress: Math.min(NEARLY_DONE, share) };
    },
  };
};
