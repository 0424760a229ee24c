import { DAY, MINUTE } from '../../src/domain/durations.js';
import { ruleError } from '../../src/domain/errors/index.js';
import { newSecret, sha256 } from './secrets.js';

export const lifetimes = {
  session: 90 * DAY,
  invite: 7 * DAY,
  welcome: 30 * MINUTE,
  redirect: 5 * MINUTE,
};

// Only a token's hash is stored.
export const issueToken = async ({ db, now }, purpose, userId, challenge) => {
  const token = newSecret();
  await db
    .deleteFrom('tokens')
    .where('userId', '=', userId)
    .where('expiresAt', '<=', now())
    .execute();
  await db
    .insertInto('tokens')
    .values({
      hash: sha256(token),
      purpose,
      userId,
      challenge: challenge ?? null,
      expiresAt: now() + lifetimes[purpose],
    })
    .execute();
  return token;
};

const matching = (purpose, token, now) => eb =>
  eb.and([
    eb('hash', '=', sha256(token)),
    eb('purpose', '=', purpose),
    eb('expiresAt', '>', now()),
  ]);

export const findTokenHolder = ({ db, now }, purpose, token) =>
  db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .select(['id', 'orgId', 'name', 'role', 'email', 'removed', 'syncedAt'])
    .where(matching(purpose, token, now))
    .executeTakeFirst();

// Deleting is the check, so of two requests at once only one succeeds.
export const spendToken = async ({ db, now }, purpose, token, challenge) => {
  const spent = await db
    .deleteFrom('tokens')
    .where(matching(purpose, token, now))
    .where('challenge', challenge ? '=' : 'is', challenge ?? null)
    .returning('userId')
    .executeTakeFirst();
  return spent?.userId;
};

export const revokeTokens = (db, userId) =>
  db.deleteFrom('tokens').where('userId', '=', userId).execute();

export const startSession = (backend, userId) =>
  issueToken(backend, 'session', userId);

export const endSession = (backend, token) =>
  spendToken(backend, 'session', token);

export const authenticate = async (backend, token) => {
  const user = await findTokenHolder(backend, 'session', token);
  if (!user) {
    throw ruleError('signed_out');
  }
  return user;
};
