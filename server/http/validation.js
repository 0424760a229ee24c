import * as v from 'valibot';
import { ruleError } from '../../src/domain/errors/index.js';

const explain = issue =>
  issue.kind === 'schema' && issue.received === 'undefined'
    ? 'This is missing'
    : `Expected ${issue.expected}`;

// `part` is 'params', 'querystring' or 'body'. With no schema it is ignored.
export const checkPart = (schema, input, part) => {
  if (!schema) {
    return undefined;
  }
  const options = { abortEarly: true, message: explain };
  const { success, output, issues } = v.safeParse(schema, input, options);
  if (!success) {
    const field = v.getDotPath(issues[0]) ?? part;
    throw ruleError('invalid_field', { reason: issues[0].message, field });
  }
  return output;
};
