import secureJson from 'secure-json-parse';
import { ruleError } from '../../src/domain/errors/index.js';
import { limits } from '../../src/domain/limits.js';

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, OPEN_MAP, CLOSE_LIST, CLOSE_MAP] =
  Buffer.from('"\\,[{]}');

// Where the text that runs on from `from` ends: at its closing quote, at the
// chunk's end, or one past that if the chunk ends in the middle of an escape.
const skipText = (chunk, from) => {
  const { length } = chunk;
  let at = from;
  while (at < length && chunk[at] !== QUOTE) {
    at += chunk[at] === BACKSLASH ? 2 : 1;
  }
  return at;
};

// Looks at JSON a chunk at a time, before any of it is parsed. Parsing builds
// some fifty bytes for each value, so a body's length says little of its cost.
export const createJsonGauge = (levels = limits.nesting) => {
  const gauge = { bytes: 0, values: 0 };
  let depth = 0;
  let isInText = false;
  let skipped = 0;

  gauge.add = chunk => {
    let { values } = gauge;
    let at = skipped;
    while (at < chunk.length && depth <= levels) {
      at = isInText ? skipText(chunk, at) : at;
      if (at >= chunk.length) {
        break;
      }
      const byte = chunk[at];
      at += 1;
      if (byte === QUOTE) {
        isInText = !isInText;
      } else if (byte === COMMA) {
        values += 1;
      } else if (byte === OPEN_LIST || byte === OPEN_MAP) {
        depth += 1;
        values += 1;
      } else if (byte === CLOSE_LIST || byte === CLOSE_MAP) {
        depth -= 1;
      }
    }
    skipped = Math.max(0, at - chunk.length);
    gauge.values = values;
    gauge.bytes += chunk.length;
    if (depth > levels) {
      throw ruleError('nested_too_deep', { levels });
    }
    if (values > limits.jsonValues) {
      throw ruleError('too_many_values', { values: limits.jsonValues });
    }
  };
  return gauge;
};

export const parseJson = bytes => {
  try {
    return bytes.length > 0 ? secureJson.parse(bytes) : undefined;
  } catch {
    throw ruleError('not_json');
  }
};

// The body stays unread until its route asks for it: see bodies.js.
export const acceptJson = app => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', (request, stream, done) =>
    done(null, stream),
  );
};
