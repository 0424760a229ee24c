import { timeouts } from '../config/index.js';
import { SECOND } from '../domain/durations.js';

// Less than this fits a few packets as it is.
const WORTH_COMPRESSING = 4096;
// About 500 bytes, once compressed.
const SLOWEST_CHARACTERS_PER_SECOND = 2500;

// Gives a request up only once no bytes have moved for `quietFor`, however long
// it takes in all. `send` gets the axios options that do this.
export const whileMoving = async (quietFor, send) => {
  const stopper = new AbortController();
  let timer;
  let isOver = false;
  const waitAgain = () => {
    clearTimeout(timer);
    timer = isOver ? null : setTimeout(() => stopper.abort(), quietFor);
  };
  waitAgain();
  try {
    return await send({
      timeout: 0,
      signal: stopper.signal,
      onDownloadProgress: waitAgain,
      onUploadProgress: waitAgain,
    });
  } finally {
    isOver = true;
    clearTimeout(timer);
  }
};

const gzip = async text => {
  const reader = new Blob([text])
    .stream()
    .pipeThrough(new globalThis.CompressionStream('gzip'))
    .getReader();
  const chunks = [];
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    chunks.push(part.value);
  }
  return new Blob(chunks).arrayBuffer();
};

// Posts JSON over a link that may be very slow.
export const postLarge = async (client, path, body) => {
  const text = JSON.stringify(body);
  // As it is, or axios would parse the text to see that it is JSON.
  const plain = {
    headers: { 'Content-Type': 'application/json' },
    transformRequest: [],
  };
  if (text.length < WORTH_COMPRESSING) {
    return client.post(path, text, plain);
  }
  // React Native has no streams. It compresses a text body itself when it sees
  // the header, and on Android drops the header from any other body.
  const data = globalThis.CompressionStream ? await gzip(text) : text;
  // The system takes the bytes at once, and tells nothing of how they then move.
  const onTheWay = (text.length / SLOWEST_CHARACTERS_PER_SECOND) * SECOND;
  return whileMoving(timeouts.request + onTheWay, options =>
    client.post(path, data, {
      ...options,
      ...plain,
      headers: { ...plain.headers, 'Content-Encoding': 'gzip' },
    }),
  );
};
