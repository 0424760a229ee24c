import { MIN_PASSWORD_LENGTH } from '../../services/schemas.js';
import { describeError } from '../errors.js';
import { html, sendPage } from './layout.js';

const problemNote = problem =>
  problem && html`<p class="error" id="problem" role="alert">${problem}</p>`;

const emailField = (email, extra) =>
  html`<label for="email">E-mail</label>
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

const requestFields = ({ redirectUri, state, codeChallenge }) =>
  html`${hidden('redirectUri', redirectUri)} ${hidden('state', state)}
  ${hidden('codeChallenge', codeChallenge)}`;

export const sendContinuePage = (reply, request) =>
  sendPage(
    reply,
    'Sign in',
    html`<form method="post" action="/auth/sign-in">
      ${requestFields(request)} ${emailField(request.email, html`readonly`)}
      <p class="hint">
        You have just chosen your password, so it is not needed.
      </p>
      <button>Sign in</button>
    </form>`,
  );

export const sendSignInPage = (reply, request, problem) =>
  sendPage(
    reply,
    'Sign in',
    html`<form method="post" action="/auth/sign-in">
        ${requestFields(request)} ${emailField(request.email, html`required`)}
        ${passwordField('Password', problem, html`autocomplete="current-password"`)}
        <button>Sign in</button>
      </form>
      <p class="hint">
        No password yet, or forgot it? Ask your carrier’s admin for a link.
      </p>`,
  );

export const sendInvitePage = (reply, user, problem) =>
  sendPage(
    reply,
    'Choose a password',
    html`<p>Welcome, ${user.name}.</p>
      <form method="post">
        ${emailField(user.email, html`readonly`)}
        ${passwordField(
          'New password',
          problem,
          html`autocomplete="new-password" minlength="${MIN_PASSWORD_LENGTH}"`,
        )}
        <p class="hint">At least ${MIN_PASSWORD_LENGTH} characters.</p>
        <button>Set password</button>
      </form>`,
  );

export const sendWelcomePage = (reply, user, serverUrl) =>
  sendPage(
    reply,
    'Your password is set',
    html`<p>Open Moving Inventory and sign in as <b>${user.email}</b>.</p>
      <p>Your carrier’s server address is <b>${serverUrl}</b>.</p>
      <a href="/?${String(new URLSearchParams({ invited: user.email }))}"
        >Open it in this browser</a
      >`,
  );

export const sendErrorPage = (error, request, reply) => {
  const [status, { message }] = describeError(error, request);
  const title =
    error.problem === 'invite_spent'
      ? 'Already chosen your password?'
      : 'That did not work';
  sendPage(
    reply.code(status),
    title,
    html`${problemNote(message)} <a href="/">Sign in</a>`,
  );
};
