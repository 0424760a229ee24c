import * as v from 'valibot';
import { email } from '../../src/domain/accounts/schemas.js';
import {
  RuleError,
  httpStatus,
  ruleError,
} from '../../src/domain/errors/index.js';
import { readBearerToken } from '../http/access.js';
import {
  sendContinuePage,
  sendErrorPage,
  sendInvitePage,
  sendSignInPage,
  sendWelcomePage,
} from '../http/pages/forms.js';
import { readWelcomeCookie, setWelcomeCookie } from '../http/welcomeCookie.js';
import { getOrganisation } from '../services/organisations.js';
import {
  acceptInvite,
  findInvitee,
  isWelcomed,
  signIn,
  signInWelcomed,
  tradeToken,
} from '../services/signIn.js';
import { endSession } from '../services/tokens.js';
import { account, record } from './replies.js';

const APP_LINK = 'movinginventory://signed-in';

const urlSafe = (min, max) =>
  v.pipe(
    v.string(),
    v.regex(
      new RegExp(`^[\\w.~-]{${min},${max}}$`),
      `Use ${min} to ${max} letters, digits, or any of _ . ~ -`,
    ),
  );

const shortText = v.pipe(v.string(), v.maxLength(500, 'This is too long'));

const signInRequest = v.object({
  email,
  redirectUri: shortText,
  state: urlSafe(1, 200),
  language: v.optional(shortText),
  codeChallenge: v.pipe(
    v.string(),
    v.regex(/^[\w-]{43}$/, 'This is the verifier’s SHA-256 in base64url'),
  ),
});

const byToken = v.object({ token: shortText });

// Behind a proxy the scheme can differ, so the host is what is compared.
const checkRedirect = ({ redirectUri }, request) => {
  const url = URL.parse(redirectUri);
  const isHere = /^https?:$/.test(url?.protocol) && url.host === request.host;
  if (redirectUri !== APP_LINK && !isHere) {
    throw ruleError('redirect_not_allowed', { appLink: APP_LINK });
  }
};

// Shows a form again with its problem.
const retryWith = (reply, sendForm, subject) => error => {
  if (!(error instanceof RuleError)) {
    throw error;
  }
  return sendForm(reply.code(httpStatus(error)), subject, error);
};

const redirectWithToken =
  (reply, { redirectUri, state }) =>
  token => {
    const url = new URL(redirectUri);
    url.searchParams.set('token', token);
    url.searchParams.set('state', state);
    return reply.redirect(url.href, 303);
  };

const page = {
  access: 'anyone',
  produces: 'text/html',
  sendError: sendErrorPage,
};
const form = {
  ...page,
  method: 'POST',
  consumes: ['application/x-www-form-urlencoded'],
};

export const authRoutes = [
  {
    method: 'POST',
    url: '/auth/start',
    summary: 'Get the sign-in page’s path. Any address gets the same answer.',
    access: 'anyone',
    body: signInRequest,
    replies: v.object({ url: v.string() }),
    handle: ({ body, request }) => {
      checkRedirect(body, request);
      return { url: `/auth/sign-in?${new URLSearchParams(body)}` };
    },
  },
  {
    ...page,
    method: 'GET',
    url: '/auth/sign-in',
    summary: 'The sign-in page',
    query: signInRequest,
    handle: async ({ backend, query, request, reply }) => {
      checkRedirect(query, request);
      const welcome = readWelcomeCookie(request);
      if (!(await isWelcomed(backend, welcome, query.email))) {
        return sendSignInPage(reply, query);
      }
      // Any app can claim the app's link, so that one takes a tap (RFC 8252, 8.6).
      return query.redirectUri === APP_LINK
        ? sendContinuePage(reply, query)
        : signInWelcomed(backend, welcome, query).then(
            redirectWithToken(reply, query),
          );
    },
  },
  {
    ...form,
    url: '/auth/sign-in',
    summary: 'Check a password, then redirect (303) with a one-time token',
    body: v.object({
      ...signInRequest.entries,
      password: v.optional(shortText),
    }),
    handle: ({ backend, body, request, reply }) => {
      checkRedirect(body, request);
      const signingIn =
        body.password === undefined
          ? signInWelcomed(backend, readWelcomeCookie(request), body)
          : signIn(backend, body, request.ip);
      return signingIn.then(
        redirectWithToken(reply, body),
        retryWith(reply, sendSignInPage, body),
      );
    },
  },
  {
    method: 'POST',
    url: '/auth/token',
    summary: 'Trade the one-time token for a bearer token',
    access: 'anyone',
    body: v.object({ token: shortText, codeVerifier: urlSafe(43, 128) }),
    replies: byToken,
    handle: ({ backend, body }) => tradeToken(backend, body),
  },
  {
    method: 'POST',
    url: '/auth/signout',
    summary: 'Revoke this bearer token',
    access: 'account',
    servesOldApps: true,
    handle: async ({ backend, request }) => {
      await endSession(backend, readBearerToken(request));
    },
  },
  {
    method: 'GET',
    url: '/me',
    summary: 'The signed-in user and their organisation',
    access: 'member',
    replies: v.object({
      user: account,
      organisation: record,
      serverTime: v.number(),
    }),
    handle: async ({ backend, user }) => ({
      user: v.parse(account, user),
      organisation: await getOrganisation(backend, user.orgId),
      serverTime: backend.now(),
    }),
  },
  {
    ...page,
    method: 'GET',
    url: '/invite/:token',
    summary: 'The page on which an invited user chooses a password',
    params: byToken,
    handle: async ({ backend, params, reply }) =>
      sendInvitePage(reply, await findInvitee(backend, params.token)),
  },
  {
    ...form,
    url: '/invite/:token',
    summary: 'Set a password, which uses up the invite',
    params: byToken,
    body: v.object({ password: v.string() }),
    handle: async ({ backend, params, body, request, reply }) => {
      const user = await findInvitee(backend, params.token);
      const serverUrl = `${request.protocol}://${request.host}`;
      return acceptInvite(backend, params.token, body.password).then(
        ({ welcomeToken }) =>
          sendWelcomePage(
            setWelcomeCookie(request, reply, welcomeToken),
            user,
            serverUrl,
          ),
        retryWith(reply, sendInvitePage, user),
      );
    },
  },
];
