import {
  RuleError,
  httpBody,
  httpStatus,
  ruleError,
} from '../../src/domain/errors/index.js';
import { ImportError } from '../import/readError.js';
import { isDiskFull } from '../storage/diskSpace.js';

const codeByStatus = { 404: 'not_found', 413: 'too_large' };

// A database's message and details can quote a customer's data. The stack's
// frames cannot.
const forLog = error => ({
  name: error.name,
  code: error.code,
  frames: error.stack?.split('\n').filter(line => /^\s+at /.test(line)),
});

export const describeError = (error, request) => {
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return [
      413,
      httpBody(
        ruleError('body_too_large', { bytes: request.routeOptions.bodyLimit }),
      ),
    ];
  }
  if (isDiskFull(error)) {
    request.log.error('The disk is full');
    return describeError(ruleError('server_disk_full'), request);
  }
  if (error instanceof ImportError) {
    const { code, message, problems, reading } = error;
    return [400, { code, message, problems, reading }];
  }
  if (error instanceof RuleError) {
    return [httpStatus(error), httpBody(error)];
  }
  const { statusCode, message } = error;
  if (statusCode >= 400 && statusCode < 500) {
    const code = codeByStatus[statusCode] ?? 'invalid';
    return [statusCode, { code, message }];
  }
  request.log.error({ fault: forLog(error) }, 'fault');
  return [500, httpBody(ruleError('server_failed'))];
};

export const sendError = (error, request, reply) => {
  const [status, body] = describeError(error, request);
  // A refused upload is read to its end, or its sender could not finish.
  request.raw.unpipe();
  request.raw.resume();
  return reply.code(status).type('application/json').send(body);
};
