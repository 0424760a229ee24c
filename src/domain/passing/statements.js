import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { ed25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { strToU8 } from 'fflate';
import * as v from 'valibot';
import { ruleError } from '../errors/index.js';
import { limits } from '../limits.js';
import {
  compressJson,
  decompressJson,
  joinBytes,
  readNumber,
} from './bytes.js';

// A statement is a JSON value under an Ed25519 signature. It is kept and passed
// on as the exact bytes that were signed, in base 64, as are keys.

const SIGNATURE_BYTES = 64;

export const createSecretKey = () => toBase64(ed25519.utils.randomSecretKey());

export const derivePublicKey = secretKey =>
  toBase64(ed25519.getPublicKey(fromBase64(secretKey)));

// The kind is signed too, so that one kind of statement cannot pass for another.
const buildMessage = (kind, body) =>
  joinBytes([strToU8(`moving-inventory ${kind} 1\n`), sha256(body)]);

export const signStatement = (secretKey, kind, value) => {
  const body = compressJson(value);
  const signature = ed25519.sign(
    buildMessage(kind, body),
    fromBase64(secretKey),
  );
  return toBase64(joinBytes([signature, body]));
};

const findSignedBody = (publicKey, kind, statement) => {
  try {
    const bytes = fromBase64(statement);
    const body = bytes.subarray(SIGNATURE_BYTES);
    const isSigned = ed25519.verify(
      bytes.subarray(0, SIGNATURE_BYTES),
      buildMessage(kind, body),
      fromBase64(publicKey),
      { zip215: false },
    );
    return isSigned ? body : null;
  } catch {
    return null;
  }
};

export const readStatement = (publicKey, { kind, schema }, statement) => {
  const body = findSignedBody(publicKey, kind, statement);
  if (!body) {
    throw ruleError('passing_unproven');
  }
  const value = decompressJson(body, limits.jsonValues);
  if (!v.is(schema, value)) {
    throw ruleError('passing_damaged');
  }
  return value;
};

// Checking a signature takes as long as parsing this much JSON.
const CHECK_BYTES = 32 * 1024;
const HEAD_CHARACTERS = 92;

// What reading a statement would cost, in bytes of JSON, before it is read. A
// size that was understated still has to be unpacked, so its length counts too.
export const weighStatement = statement => {
  try {
    const head = fromBase64(statement.slice(0, HEAD_CHARACTERS));
    const size = readNumber(head, SIGNATURE_BYTES);
    return CHECK_BYTES + Math.max(size, statement.length * 10);
  } catch {
    return CHECK_BYTES;
  }
};
