import { memberSchema } from '../../src/domain/accounts/schemas.js';
import { putServerRecord } from '../../src/domain/merge/index.js';
import { notFound, ruleError } from '../../src/domain/errors/index.js';
import { parseOrThrow } from '../../src/domain/records/types.js';
import { orUpdate } from '../storage/database.js';
import { transact } from '../storage/transaction.js';
import { refreshDriver } from './loads.js';
import { sha256 } from './secrets.js';
import { issueToken, revokeTokens } from './tokens.js';

const crewOf = (db, orgId) =>
  db.selectFrom('users').selectAll().where('orgId', '=', orgId);

const describe = ({ id, orgId, name, email, role, removed, passwordHash }) => ({
  id,
  orgId,
  name,
  email,
  role,
  removed: Boolean(removed),
  invited: !passwordHash,
});

// Phones get the crew record, which leaves out the e-mail.
const saveMember = async (transaction, row) => {
  const { db, ledger, authorFor } = transaction;
  await db
    .insertInto('users')
    .values(row)
    .onConflict(orUpdate(['id'], ['name', 'role', 'removed', 'passwordHash']))
    .execute();
  const user = describe(row);
  const { id, name, role, removed } = user;
  await putServerRecord(
    ledger,
    { type: 'crew', id, fields: { name, role, removed } },
    authorFor(),
  );
  await refreshDriver(transaction, user.email);
  return user;
};

const withdrawInvites = (db, userId) =>
  db
    .deleteFrom('tokens')
    .where('userId', '=', userId)
    .where('purpose', '=', 'invite')
    .execute();

const newInvite = async ({ db, now }, userId) => {
  await withdrawInvites(db, userId);
  const token = await issueToken({ db, now: () => now }, 'invite', userId);
  return `/invite/${token}`;
};

// A phone keeps its work under the user's id. If a restore loses the account,
// inviting the same address again must lead back to that work.
const memberId = (orgId, email) => sha256(`${orgId} ${email}`).slice(0, 20);

// Inviting a removed member brings their account back, with no password.
export const addMember = async (transaction, details) => {
  const { db, orgId, now } = transaction;
  const member = parseOrThrow(memberSchema, details);
  const accounts = await db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', member.email)
    .execute();
  if (accounts.some(account => account.orgId && !account.removed)) {
    throw ruleError('email_taken');
  }
  await db
    .updateTable('users')
    .set({ removed: 1 })
    .where('email', '=', member.email)
    .execute();
  const former = accounts.find(account => account.orgId === orgId);
  const user = await saveMember(transaction, {
    ...(former ?? { id: memberId(orgId, member.email), orgId, createdAt: now }),
    ...member,
    removed: 0,
    passwordHash: null,
  });
  await revokeTokens(db, user.id);
  return { user, inviteUrl: await newInvite(transaction, user.id) };
};

export const inviteMember = (backend, orgId, details) =>
  transact(backend, orgId, transaction => addMember(transaction, details));

export const listCrew = async ({ db }, orgId) =>
  (await crewOf(db, orgId).orderBy('name').execute()).map(describe);

const withMember = (backend, orgId, id, work) =>
  transact(backend, orgId, async transaction => {
    const row = await crewOf(transaction.db, orgId)
      .where('id', '=', id)
      .where('removed', '=', 0)
      .executeTakeFirst();
    if (!row) {
      throw notFound('crew member');
    }
    return work(transaction, row);
  });

// The old password works until the link is used, so a slip locks no one out.
export const resetMember = (backend, orgId, id) =>
  withMember(backend, orgId, id, async transaction => ({
    inviteUrl: await newInvite(transaction, id),
  }));

const keepAnAdmin = async ({ db, orgId }) => {
  const admin = await crewOf(db, orgId)
    .where('role', '=', 'admin')
    .where('removed', '=', 0)
    .executeTakeFirst();
  if (!admin) {
    throw ruleError('last_admin');
  }
};

const changeMember = (backend, orgId, id, fields) =>
  withMember(backend, orgId, id, async (transaction, row) => {
    const user = await saveMember(transaction, { ...row, ...fields });
    if (row.role === 'admin') {
      await keepAnAdmin(transaction);
    }
    if (user.removed) {
      await withdrawInvites(transaction.db, id);
    }
    return { user };
  });

export const changeRole = (backend, orgId, id, role) =>
  changeMember(backend, orgId, id, { role });

// Their sessions stay, good only for handing in unsent work.
export const removeMember = (backend, orgId, id) =>
  changeMember(backend, orgId, id, { removed: 1 });
