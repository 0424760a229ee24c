import { limits } from '../../src/domain/limits.js';
import { ruleError } from '../../src/domain/errors/index.js';

const [QUOTE, BACKSLASH, OPEN_LIST, OPEN_MAP, CLOSE_LIST, CLOSE_MAP] =
  Buffer.from('"\\[{]}');

// Looks before parsing, so a body of nothing but brackets builds nothing.
const isTooDeep = bytes => {
  let depth = 0;
  for (let at = 0; at < bytes.length && depth <= limits.nesting; at += 1) {
    const byte = bytes[at];
    if (byte === QUOTE) {
      for (at += 1; at < bytes.length && bytes[at] !== QUOTE; at += 1) {
        at += bytes[at] === BACKSLASH ? 1 : 0;
      }
    } else if (byte === OPEN_LIST || byte === OPEN_MAP) {
      depth += 1;
    } else if (byte === CLOSE_LIST || byte === CLOSE_MAP) {
      depth -= 1;
    }
  }
  return depth > limits.nesting;
};

export const acceptJson = app => {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'buffer' },
    (request, bytes, done) => {
      if (bytes.length === 0) {
        done(null, undefined);
      } else if (isTooDeep(bytes)) {
        done(ruleError('nested_too_deep', { levels: limits.nesting }));
      } else {
        parse(request, bytes.toString(), done);
      }
    },
  );
};
