import { RuleError } from '../RuleError.js';

const statusByCode = {
  unauthorized: 401,
  forbidden: 403,
  no_org: 403,
  not_found: 404,
  signed: 409,
  conflict: 409,
  epoch_changed: 409,
  too_large: 413,
  waiting: 424,
  throttled: 429,
};

// Any other broken rule is the sender's mistake.
export const statusOf = error => statusByCode[error.code] ?? 400;

// `details` go into the reply beside the code and the message.
export const refusal = (code, message, details) =>
  Object.assign(new RuleError(code, message), { details });

export const bodyOf = ({ code, message, field, details }) => ({
  code,
  message: field && code === 'invalid' ? `${field}: ${message}` : message,
  ...details,
});

export const notFound = what => refusal('not_found', `No such ${what} exists`);

// A removed user is named, so that a phone hands in their work and no other's.
export const noOrganisation = ({ id, removed }) =>
  refusal(
    'no_org',
    'Ask your carrier for access',
    removed ? { removed: true, userId: id } : {},
  );
