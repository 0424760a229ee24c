import { ruleError } from '../../src/domain/errors/index.js';
import { parseOrThrow } from '../../src/domain/records/types.js';
import { newPassword } from './schemas.js';
import { hashPassword, passwordMatches, sha256 } from './secrets.js';
import { countAttempt, forgetAttempts, noteSuccess } from './signInAttempts.js';
import {
  findTokenHolder,
  issueToken,
  revokeTokens,
  spendToken,
  startSession,
} from './tokens.js';

// Returns the token for the redirect, which only the holder of the
// challenge's verifier can trade for a session.
export const signIn = async (
  backend,
  { email, password, codeChallenge },
  address,
) => {
  await countAttempt(backend, email, address);
  const user = await backend.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .orderBy('removed')
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
  if (!(await passwordMatches(password, user?.passwordHash))) {
    throw ruleError('wrong_password');
  }
  await noteSuccess(backend, email, address);
  return issueToken(backend, 'redirect', user.id, codeChallenge);
};

export const tradeToken = async (backend, { token, codeVerifier }) => {
  const challenge = sha256(codeVerifier, 'base64url');
  const userId = await spendToken(backend, 'redirect', token, challenge);
  if (!userId) {
    throw ruleError('sign_in_expired');
  }
  return { token: await startSession(backend, userId) };
};

const spentInvite = () => ruleError('invite_spent');

export const findInvitee = async (backend, token) => {
  const user = await findTokenHolder(backend, 'invite', token);
  if (!user) {
    throw spentInvite();
  }
  return user;
};

// A new password signs the account out everywhere.
export const acceptInvite = async (backend, token, password) => {
  const user = await findInvitee(backend, token);
  const passwordHash = await hashPassword(parseOrThrow(newPassword, password));
  await backend.db.transaction().execute(async db => {
    if (!(await spendToken({ ...backend, db }, 'invite', token))) {
      throw spentInvite();
    }
    await db
      .updateTable('users')
      .set({ passwordHash, passwordSetAt: backend.now() })
      .where('id', '=', user.id)
      .execute();
    await revokeTokens(db, user.id);
    await forgetAttempts(db, user.email);
  });
  return { user, welcomeToken: await issueToken(backend, 'welcome', user.id) };
};

export const isWelcomed = async (backend, welcomeToken, email) =>
  (await findTokenHolder(backend, 'welcome', welcomeToken))?.email === email;

// As `signIn`, once, for the browser in which the password was just chosen.
export const signInWelcomed = async (backend, welcomeToken, request) => {
  const userId =
    (await isWelcomed(backend, welcomeToken, request.email)) &&
    (await spendToken(backend, 'welcome', welcomeToken));
  if (!userId) {
    throw ruleError('wrong_password');
  }
  return issueToken(backend, 'redirect', userId, request.codeChallenge);
};
