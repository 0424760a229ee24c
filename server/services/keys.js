import { newId } from '../../src/domain/ids.js';
import { ruleError } from '../../src/domain/errors/index.js';
import { newSecret, sha256 } from './secrets.js';

// The key is shown once. Only its hash is stored.
export const createKey = async ({ db, now }, orgId, name) => {
  const id = newId();
  const key = newSecret();
  const createdAt = new Date(now()).toISOString();
  await db
    .insertInto('apiKeys')
    .values({ hash: sha256(key), id, orgId, name, createdAt })
    .execute();
  return { id, key };
};

export const listKeys = ({ db }, orgId) =>
  db
    .selectFrom('apiKeys')
    .select(['id', 'name', 'createdAt'])
    .where('orgId', '=', orgId)
    .orderBy('createdAt')
    .execute();

export const revokeKey = async ({ db }, orgId, id) => {
  const { numDeletedRows } = await db
    .deleteFrom('apiKeys')
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!numDeletedRows) {
    throw ruleError('key_not_found');
  }
};

export const authenticateKey = async ({ db }, key) => {
  const found = await db
    .selectFrom('apiKeys')
    .select(['id', 'orgId'])
    .where('hash', '=', sha256(key))
    .executeTakeFirst();
  if (!found) {
    throw ruleError('key_invalid');
  }
  return found;
};
