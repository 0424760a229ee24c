import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { sumBy } from '../collections.js';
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
  const bytes = new Uint8Array(sumBy(parts, part => part.length));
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

const [COMMA, OPEN_LIST, OPEN_MAP] = strToU8(',[{');

// Parsed, `{},` takes twenty times its length, so length alone is no bound.
const hasMoreValues = (text, most) => {
  let values = 0;
  const length = text.length > most ? text.length : 0;
  for (let at = 0; at < length; at += 1) {
    const byte = text[at];
    values += byte === COMMA || byte === OPEN_LIST || byte === OPEN_MAP;
  }
  return values > most;
};

const unlessDamaged = read => {
  try {
    return read();
  } catch {
    throw ruleError('passing_damaged');
  }
};

export const decompressJson = (bytes, mostValues = Infinity) => {
  const size = readNumber(bytes);
  if (size > passingLimits.unpackedBytes) {
    throw ruleError('passing_too_large');
  }
  const text = unlessDamaged(() =>
    inflateSync(bytes.subarray(NUMBER_BYTES), { out: new Uint8Array(size) }),
  );
  if (hasMoreValues(text, mostValues)) {
    throw ruleError('passing_too_large');
  }
  return unlessDamaged(() => JSON.parse(strFromU8(text)));
};
