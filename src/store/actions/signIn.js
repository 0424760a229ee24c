import * as v from 'valibot';
import { createApi } from '../../api/index.js';
import { makeChallenge } from '../../domain/accounts/signIn.js';
import { randomCode } from '../../domain/ids.js';
import { getLocale, t } from '../../domain/language/index.js';
import { findLanguage } from '../../domain/language/locales.js';
import { checked } from './replies.js';

const SESSION = 'session';
const ATTEMPT = 'sign-in-attempt';
const LAST_SIGN_IN = 'last-sign-in';

// By id, as the e-mail can be changed on the sign-in page.
const identityKey = (serverUrl, userId) => `identity/${serverUrl}/${userId}`;

const fromOurServer = (entries, reply) =>
  checked(entries, reply, t('That address is not a Moving Inventory server.'));

const startReply = { url: v.pipe(v.string(), v.startsWith('/')) };
const tokenReply = { token: v.string() };
const identityReply = {
  user: v.object({ id: v.string(), orgId: v.string(), role: v.string() }),
};

const readJsonSecret = async (device, key) =>
  JSON.parse((await device.readSecret(key)) ?? 'null');

export const readSession = device => readJsonSecret(device, SESSION);

export const saveSession = (device, session) =>
  device.writeSecret(SESSION, JSON.stringify(session));

export const forgetSession = device => device.removeSecret(SESSION);

export const readAttempt = device => readJsonSecret(device, ATTEMPT);

export const readLastSignIn = device => device.readSetting(LAST_SIGN_IN);

// The next person to sign in keeps the server's address.
export const forgetEmail = async device => {
  const last = await readLastSignIn(device);
  await device.writeSetting(LAST_SIGN_IN, last && { ...last, email: '' });
};

export const forgetIdentity = (device, { serverUrl, user }) =>
  device.removeSetting(identityKey(serverUrl, user.id));

// Gives the address of the server's sign-in page. The attempt is stored, since
// the system may kill the app while that page is open.
export const beginSignIn = async (
  device,
  { serverUrl, email, redirectUri },
) => {
  const state = randomCode(26);
  const verifier = randomCode(52);
  const reply = await createApi({ serverUrl })
    .startSignIn({
      email,
      redirectUri,
      state,
      language: findLanguage(getLocale()),
      codeChallenge: makeChallenge(verifier),
    })
    .catch(error => {
      // Some other website has no such page.
      if (![404, 405].includes(error.status)) {
        throw error;
      }
    });
  const { url } = fromOurServer(startReply, reply);
  await device.writeSecret(
    ATTEMPT,
    JSON.stringify({ serverUrl, state, verifier }),
  );
  await device.writeSetting(LAST_SIGN_IN, { serverUrl, email });
  return `${serverUrl}${url}`;
};

// Trades the redirect link's one-time token for a session.
export const finishSignIn = async (device, { serverUrl, verifier }, link) => {
  await device.removeSecret(ATTEMPT);
  const { token } = fromOurServer(
    tokenReply,
    await createApi({ serverUrl }).finishSignIn({
      token: link.token,
      codeVerifier: verifier,
    }),
  );
  try {
    const { user, organisation } = fromOurServer(
      identityReply,
      await createApi({ serverUrl, getToken: () => token }).me(),
    );
    const identity = { user, organisation };
    await device.writeSetting(identityKey(serverUrl, user.id), identity);
    return { serverUrl, token, ...identity };
  } catch (error) {
    // Someone removed while signed out may still have work on this phone.
    const identity =
      error.body?.removed &&
      (await device.readSetting(identityKey(serverUrl, error.body.userId)));
    if (!identity) {
      throw error;
    }
    return { serverUrl, token, ...identity, removed: true };
  }
};
