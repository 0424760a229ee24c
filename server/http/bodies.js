import { readFile } from 'node:fs/promises';
import { finished, PassThrough, Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import pLimit from 'p-limit';
import { RuleError, ruleError } from '../../src/domain/errors/index.js';
import { createJsonGauge, parseJson } from './json.js';

export const SMALL_BODY_BYTES = 64 * 1024;

// A light body is held in memory. Any other goes to disk as it arrives, so that
// slow senders cost nothing, and waits there for its turn. A heavy one would
// keep this thread from everyone else, and so is handled on another.
const LIGHT = { bytes: 256 * 1024, values: 10000 };
const HEAVY = { bytes: 2 * 1024 * 1024, values: 150000 };

const exceeds = (gauge, { bytes, values }) =>
  gauge.bytes > bytes || gauge.values > values;

const inTurn = pLimit(4);

const decoders = { identity: () => new PassThrough(), gzip: createGunzip };

async function* readChunks({ body: raw, headers }, gauge, mostBytes) {
  const requireWithin = bytes => {
    if (bytes > mostBytes) {
      throw ruleError('body_too_large', { bytes: mostBytes });
    }
  };
  requireWithin(Number(headers['content-length']));
  const encoding = headers['content-encoding']?.toLowerCase() ?? 'identity';
  if (!Object.hasOwn(decoders, encoding)) {
    throw ruleError('encoding_unknown');
  }
  // Giving up on this copy leaves the connection open for the answer.
  const decoded = raw.pipe(decoders[encoding]());
  finished(raw, error => error && decoded.destroy(error));
  try {
    for await (const chunk of decoded) {
      gauge.add(chunk);
      requireWithin(gauge.bytes);
      yield chunk;
    }
  } catch (error) {
    throw error instanceof RuleError
      ? error
      : ruleError('upload_unreadable', { reason: error.message });
  }
}

async function* joinChunks(held, rest) {
  yield* held.splice(0);
  yield* rest;
}

// Gives a request's JSON or form to `handle(body)` once `check` has passed it, or
// if it is heavy, the path of its JSON to `handleApart(path)`. `weigh(body)`
// gives the bytes that the compressed parts of a body stand for.
export const readBody = async (
  request,
  { media, mostBytes = SMALL_BODY_BYTES, check, weigh, handle, handleApart },
) => {
  const handleJson = bytes => {
    const body = check(parseJson(bytes));
    return weigh?.(body) > HEAVY.bytes
      ? media.spool([bytes], handleApart)
      : handle(body);
  };
  if (!(request.body instanceof Readable)) {
    return handle(check(request.body));
  }
  const gauge = createJsonGauge();
  const chunks = readChunks(request, gauge, mostBytes);
  const held = [];
  while (!exceeds(gauge, LIGHT)) {
    const { done, value } = await chunks.next();
    if (done) {
      return handleJson(Buffer.concat(held.splice(0)));
    }
    held.push(value);
  }
  return media.spool(joinChunks(held, chunks), path =>
    exceeds(gauge, HEAVY)
      ? handleApart(path)
      : inTurn(async () => handleJson(await readFile(path))),
  );
};
