import { describeServerError } from '../../../src/domain/errors/index.js';
import { t } from '../../../src/domain/language/index.js';
import { MIN_PASSWORD_LENGTH } from '../../services/schemas.js';
import { describeError } from '../errors.js';
import { inPageLocale } from './language.js';
import { html, sendPage } from './layout.js';

// A page is worded only once its reader's language is set.
const definePage =
  draw =>
  (reply, ...facts) =>
    inPageLocale(reply, () => sendPage(reply, ...draw(...facts)));

// A text's one parameter, in bold.
const emphasize = (text, value) => {
  const [before, after] = text.split(/\{\w+\}/);
  return html`${before}<b>${value}</b>${after}`;
};

const problemNote = problem =>
  problem &&
  html`<p class="error" id="problem" role="alert">
    ${describeServerError(problem)}
  </p>`;

const emailField = (email, extra) =>
  html`<label for="email">${t('E-mail')}</label>
    <input
      id="email"
      name="email"
      type="email"
      autocomplete="username"
      value="${email}"
      ${extra}
    />`;

const passwordField = (label, problem, extra) =>
  html`<label for="password">${label}</label>
    <input
      id="password"
      name="password"
      type="password"
      required
      autofocus
      ${extra}
      ${problem && html`aria-invalid="true" aria-describedby="problem"`}
    />
    ${problemNote(problem)}`;

const hidden = (name, value) =>
  html`<input type="hidden" name="${name}" value="${value}" />`;

const requestFields = ({ redirectUri, state, codeChallenge, language }) =>
  html`${hidden('redirectUri', redirectUri)} ${hidden('state', state)}
  ${hidden('codeChallenge', codeChallenge)}
  ${language && hidden('language', language)}`;

export const sendContinuePage = definePage(request => [
  t('Sign in'),
  html`<form method="post" action="/auth/sign-in">
    ${requestFields(request)} ${emailField(request.email, html`readonly`)}
    <p class="hint">
      ${t('You have just chosen your password, so it is not needed.')}
    </p>
    <button>${t('Sign in')}</button>
  </form>`,
]);

export const sendSignInPage = definePage((request, problem) => [
  t('Sign in'),
  html`<form method="post" action="/auth/sign-in">
      ${requestFields(request)} ${emailField(request.email, html`required`)}
      ${passwordField(t('Password'), problem, html`autocomplete="current-password"`)}
      <button>${t('Sign in')}</button>
    </form>
    <p class="hint">
      ${t('No password yet, or forgot it? Ask your carrier’s admin for a link.')}
    </p>`,
]);

export const sendInvitePage = definePage((user, problem) => [
  t('Choose a password'),
  html`<p>${t('Welcome, {name}.', { name: user.name })}</p>
    <form method="post">
      ${emailField(user.email, html`readonly`)}
      ${passwordField(
        t('New password'),
        problem,
        html`autocomplete="new-password" minlength="${MIN_PASSWORD_LENGTH}"`,
      )}
      <p class="hint">
        ${t('At least {count} characters.', { count: MIN_PASSWORD_LENGTH })}
      </p>
      <button>${t('Set password')}</button>
    </form>`,
]);

export const sendWelcomePage = definePage((user, serverUrl) => [
  t('Your password is set'),
  html`<p>
      ${emphasize(t('Open Moving Inventory and sign in as {email}.'), user.email)}
    </p>
    <p>
      ${emphasize(t('Your carrier’s server address is {address}.'), serverUrl)}
    </p>
    <a href="/?${String(new URLSearchParams({ invited: user.email }))}"
      >${t('Open it in this browser')}</a
    >`,
]);

const sendProblemPage = definePage(problem => [
  problem.problem === 'invite_spent'
    ? t('Already chosen your password?')
    : t('That did not work'),
  html`${problemNote(problem)} <a href="/">${t('Sign in')}</a>`,
]);

export const sendErrorPage = (error, request, reply) => {
  const [status, body] = describeError(error, request);
  sendProblemPage(reply.code(status), { ...body, parameters: body });
};
