import * as v from 'valibot';
import { createApi } from '../../api/index.js';
import { challengeOf } from '../../domain/accounts/signIn.js';
import { randomCode } from '../../domain/ids.js';

const SESSION = 'session';
const ATTEMPT = 'sign-in-attempt';
const LAST_SIGN_IN = 'last-sign-in';

const identityKey = ({ serverUrl, email }) => `identity/${serverUrl}/${email}`;

const checked = (schema, reply) => {
  if (!v.is(schema, reply)) {
    throw new Error('That address is not a Moving Inventory server.');
  }
  return reply;
};

const startReply = v.object({ url: v.pipe(v.string(), v.startsWith('/')) });
const tokenReply = v.object({ token: v.string() });
const identityReply = v.object({
  user: v.object({ id: v.string(), orgId: v.string(), role: v.string() }),
});

const readJsonSecret = async (device, key) =>
  JSON.parse((await device.readSecret(key)) ?? 'null');

export const readSession = device => readJsonSecret(device, SESSION);

export const saveSession = (device, session) =>
  device.writeSecret(SESSION, JSON.stringify(session));

export const forgetSession = device => device.removeSecret(SESSION);

export const readLastSignIn = device => device.readSetting(LAST_SIGN_IN);

// Gives the address of the server's sign-in page. The attempt is stored, since
// the system may kill the app while that page is open.
export const beginSignIn = async (
  device,
  { serverUrl, email, redirectUri },
) => {
  const state = randomCode(26);
  const verifier = randomCode(52);
  const { url } = checked(
    startReply,
    await createApi({ serverUrl }).startSignIn({
      email,
      redirectUri,
      state,
      codeChallenge: challengeOf(verifier),
    }),
  );
  await device.writeSecret(
    ATTEMPT,
    JSON.stringify({ serverUrl, email, state, verifier }),
  );
  await device.writeSetting(LAST_SIGN_IN, { serverUrl, email });
  return `${serverUrl}${url}`;
};

// Trades the redirect link's one-time token for a session. Gives null for a
// link that answers no attempt of this phone's.
export const finishSignIn = async (device, link) => {
  const attempt = await readJsonSecret(device, ATTEMPT);
  if (!attempt || attempt.state !== link.state) {
    return null;
  }
  await device.removeSecret(ATTEMPT);
  const { serverUrl, verifier } = attempt;
  const { token } = checked(
    tokenReply,
    await createApi({ serverUrl }).finishSignIn({
      token: link.token,
      codeVerifier: verifier,
    }),
  );
  try {
    const { user, organisation } = checked(
      identityReply,
      await createApi({ serverUrl, getToken: () => token }).me(),
    );
    await device.writeSetting(identityKey(attempt), { user, organisation });
    return { serverUrl, token, user, organisation };
  } catch (error) {
    // Someone removed while signed out may still have work on this phone.
    const identity =
      error.body?.removed && (await device.readSetting(identityKey(attempt)));
    if (!identity) {
      throw error;
    }
    return { serverUrl, token, ...identity, removed: true };
  }
};
