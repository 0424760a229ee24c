import { createHash, randomBytes } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { MINUTE } from '../../src/domain/durations.js';
import { ruleError } from '../../src/domain/errors/index.js';
import { withBackend } from '../commands/options.js';
import { readPdf } from '../services/documents.js';
import { chooseOrganisation } from '../services/organisations.js';
import { getDocument } from '../services/storedFiles.js';

// Both ways give the server's PDF of a document, as `{ bytes, reprint }`.

export const copyOnDisk = async (options, id) => {
  // Opening the backend would make a folder whose name was mistyped.
  await stat(options.data);
  return withBackend(options, async backend => {
    const organisation = await chooseOrganisation(backend, options.org);
    return readPdf(backend, await getDocument(backend, organisation.id, id));
  });
};

const TIMEOUT_MS = 5 * MINUTE;
const REDIRECT_URI = 'movinginventory://signed-in';

const failure = message => ruleError('not_verified', { reason: message });

const send = (server, path, request) =>
  fetch(new URL(path, server), {
    redirect: 'manual',
    signal: AbortSignal.timeout(TIMEOUT_MS),
    ...request,
  }).catch(error => {
    throw failure(
      `${server} cannot be reached: ${error.cause?.message ?? error.message}`,
    );
  });

const call = async (server, path, { token, json }) => {
  const reply = await send(server, path, {
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(json && { 'content-type': 'application/json' }),
    },
    ...(json && { method: 'POST', body: JSON.stringify(json) }),
  });
  if (!reply.ok) {
    const { message = '' } = await reply.json().catch(() => ({}));
    throw failure(`The server answered ${reply.status}. ${message}`.trim());
  }
  return reply;
};

// The same steps as the app takes, with the sign-in page filled in here.
const signIn = async (server, email, password) => {
  const codeVerifier = randomBytes(32).toString('base64url');
  const started = await call(server, '/auth/start', {
    json: {
      email,
      redirectUri: REDIRECT_URI,
      state: randomBytes(16).toString('base64url'),
      codeChallenge: createHash('sha256')
        .update(codeVerifier)
        .digest('base64url'),
    },
  });
  const page = new URL((await started.json()).url, server);
  page.searchParams.set('password', password);
  const { headers } = await send(server, page.pathname, {
    method: 'POST',
    body: page.searchParams,
  });
  const token = URL.parse(headers.get('location'))?.searchParams.get('token');
  if (!token) {
    throw failure('The server refused that e-mail and password.');
  }
  const session = await call(server, '/auth/token', {
    json: { token, codeVerifier },
  });
  return (await session.json()).token;
};

export const copyOverHttp = async ({ server, email }, id) => {
  const download = async token => {
    const reply = await call(server, `/documents/${id}/pdf`, { token });
    return {
      bytes: Buffer.from(await reply.arrayBuffer()),
      reprint: reply.headers.has('x-reprint'),
    };
  };
  const { MOVING_INVENTORY_TOKEN, MOVING_INVENTORY_PASSWORD } = process.env;
  if (MOVING_INVENTORY_TOKEN) {
    return download(MOVING_INVENTORY_TOKEN);
  }
  if (!email || !MOVING_INVENTORY_PASSWORD) {
    throw failure(
      'Give --email and set MOVING_INVENTORY_PASSWORD, or set MOVING_INVENTORY_TOKEN.',
    );
  }
  const token = await signIn(server, email, MOVING_INVENTORY_PASSWORD);
  return download(token).finally(() =>
    call(server, '/auth/signout', { token, json: {} }),
  );
};
