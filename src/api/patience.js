import { gzipSync, strToU8 } from 'fflate';
import { timeouts } from '../config/index.js';
import { SECOND } from '../domain/durations.js';

// Less than this fits a few packets as it is.
const WORTH_COMPRESSING = 4096;
const SLOWEST_BYTES_PER_SECOND = 500;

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

// Posts JSON over a link that may be very slow.
export const postLarge = (client, path, body) => {
  const text = JSON.stringify(body);
  const headers = { 'Content-Type': 'application/json' };
  if (text.length < WORTH_COMPRESSING) {
    return client.post(path, text, { headers });
  }
  const bytes = gzipSync(strToU8(text), { level: 1 });
  // The system takes the bytes at once, and tells nothing of how they then move.
  const onTheWay = (bytes.length / SLOWEST_BYTES_PER_SECOND) * SECOND;
  return whileMoving(timeouts.request + onTheWay, options =>
    client.post(path, bytes, {
      ...options,
      headers: { ...headers, 'Content-Encoding': 'gzip' },
    }),
  );
};
