import { fromBase64 } from '@exodus/bytes/base64.js';
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { randomBytes } from '@noble/ciphers/utils.js';
import { DAY } from '../durations.js';
import { ruleError } from '../errors/index.js';
import { joinBytes } from './bytes.js';

// A carrier's phones share one secret key for each period, so whoever leaves
// the crew soon can read nothing new. `carrierKeys` holds them by period.

const PERIOD = 30 * DAY;
const NONCE_BYTES = 24;
const TAG_BYTES = 16;

export const ENCRYPTION_OVERHEAD = NONCE_BYTES + TAG_BYTES;

export const findPeriod = time => Math.floor(time / PERIOD);

// A year back opens old files. One ahead lets a phone stay offline for a month.
export const listPeriodsToHold = time =>
  Array.from({ length: 14 }, (_, back) => findPeriod(time) + 1 - back);

export const choosePeriod = (carrierKeys, time) => {
  const held = Object.keys(carrierKeys).map(Number);
  const due = held.filter(period => period <= findPeriod(time));
  return due.length > 0 ? Math.max(...due) : Math.min(...held);
};

// `label` is not hidden, but opening fails under any other.
export const encrypt = (key, label, bytes) => {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = xchacha20poly1305(fromBase64(key), nonce, label);
  return joinBytes([nonce, cipher.encrypt(bytes)]);
};

export const decrypt = (key, label, bytes) => {
  try {
    const nonce = bytes.subarray(0, NONCE_BYTES);
    return xchacha20poly1305(fromBase64(key), nonce, label).decrypt(
      bytes.subarray(NONCE_BYTES),
    );
  } catch {
    throw ruleError('passing_damaged');
  }
};
