import { t } from '../language/index.js';
import { problems } from './catalog.js';

// A broken rule, whose message is written for the user.
export class RuleError extends Error {
  constructor(problem, parameters) {
    const { message, code = problem, field } = problems[problem];
    super(t(message, parameters));
    this.name = 'RuleError';
    this.problem = problem;
    this.parameters = parameters;
    this.code = code;
    this.field = parameters.field ?? field;
  }
}

export const ruleError = (problem, parameters = {}) =>
  new RuleError(problem, parameters);

export const notFound = thing => ruleError('not_found', { thing });

// A removed user is named, so that a phone hands in their work and no other's.
export const noOrganisation = ({ id, removed }) =>
  ruleError('no_org', removed ? { removed: true, userId: id } : {});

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
  unavailable: 503,
};

// Any other broken rule is the sender's mistake.
export const httpStatus = error => statusByCode[error.code] ?? 400;

// An error as the API gives it, with its parameters beside the rest.
export const httpBody = ({ code, problem, message, field, parameters }) => ({
  ...parameters,
  code,
  problem,
  message: field && code === 'invalid' ? `${field}: ${message}` : message,
});
