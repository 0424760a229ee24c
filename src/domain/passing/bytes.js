import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { sumOf } from '../collections.js';
import { ruleError } from '../errors/index.js';
import { passingLimits } from './limits.js';

export const NUMBER_BYTES = 4;

export const writeNumber = number => {
  const bytes = new Uint8Array(NUMBER_BYTES);
  new DataView(bytes.buffer).setUint32(0, number);
  return bytes;
};

export const readNumber = (bytes, at = 0) => {
  if (at + NUMBER_BYTES > bytes.length) {
    throw ruleError('passing_damaged');
  }
  return new DataView(bytes.buffer, bytes.byteOffset).getUint32(at);
};

export const joinBytes = parts => {
  const bytes = new Uint8Array(sumOf(parts, part => part.length));
  let at = 0;
  for (const part of parts) {
    bytes.set(part, at);
    at += part.length;
  }
  return bytes;
};

// Each part follows its length.
export const packParts = parts =>
  joinBytes(parts.flatMap(part => [writeNumber(part.length), part]));

export const unpackParts = bytes => {
  const parts = [];
  for (let at = 0; at < bytes.length;) {
    const start = at + NUMBER_BYTES;
    at = start + readNumber(bytes, at);
    if (at > bytes.length) {
      throw ruleError('passing_damaged');
    }
    parts.push(bytes.subarray(start, at));
  }
  return parts;
};

// The size comes first, so that a reader knows what it is about to unpack.
export const compressJson = value => {
  const text = strToU8(JSON.stringify(value));
  if (text.length > passingLimits.unpackedBytes) {
    throw ruleError('passing_too_large');
  }
  return joinBytes([writeNumber(text.length), deflateSync(text)]);
};

export const decompressJson = bytes => {
  const size = readNumber(bytes);
  if (size > passingLimits.unpackedBytes) {
    throw ruleError('passing_too_large');
  }
  try {
    const out = new Uint8Array(size);
    return JSON.parse(
      strFromU8(inflateSync(bytes.subarray(NUMBER_BYTES), { out })),
    );
  } catch {
    throw ruleError('passing_damaged');
  }
};
