import { getLocale, inLocale, t, translateKnown } from '../language/index.js';
import { findLanguage } from '../language/locales.js';
import { problems } from './catalog.js';

const describeProblem = (problem, parameters) => {
  const { message, translated } = problems[problem];
  return t(message, {
    ...parameters,
    ...(translated && { [translated]: translateKnown(parameters[translated]) }),
  });
};

// A broken rule, whose message is written for the user.
export class RuleError extends Error {
  constructor(problem, parameters) {
    const { code = problem, field } = problems[problem];
    super(describeProblem(problem, parameters));
    this.name = 'RuleError';
    this.problem = problem;
    this.parameters = parameters;
    this.code = code;
    this.field = parameters.field ?? field;
  }
}

export const ruleError = (problem, parameters = {}) =>
  new RuleError(problem, parameters);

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
  // Not 426: this is the one status that 0.2.0 shows, and holds against no
  // change and no upload.
  app_too_old: 429,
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

// Why a change was rejected, as its result gives it.
export const buildRejection = error => {
  const { problem, parameters } = error;
  // It is stored, so its message is the same whatever the phone's language.
  const { code, message } = inLocale('en-US', () =>
    httpBody(ruleError(problem, parameters)),
  );
  return {
    status: httpStatus(error),
    code,
    problem,
    message,
    ...(Object.keys(parameters).length > 0 && { parameters }),
  };
};

// What a server said, in the user's language. A server of another release may
// name no problem, or one that this app lacks.
export const describeServerError = ({ problem, parameters = {}, message }) => {
  if (!Object.hasOwn(problems, problem)) {
    return translateKnown(message);
  }
  if (findLanguage(getLocale()) === 'en') {
    return message;
  }
  const said = describeProblem(problem, parameters);
  // A fault in a program's request has no translation.
  return said === parameters.reason
    ? t('The server did not accept this: {reason}', { reason: message })
    : said;
};
