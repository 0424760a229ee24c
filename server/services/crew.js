import { memberSchema } from '../../src/domain/accounts/schemas.js';
import { MINUTE } from '../../src/domain/durations.js';
import { newId } from '../../src/domain/ids.js';
import { putServerRecord } from '../../src/domain/merge/index.js';
import { ruleError } from '../../src/domain/errors/index.js';
import { pause } from '../../src/domain/pace.js';
import { parseOrThrow } from '../../src/domain/records/types.js';
import { orUpdate } from '../storage/database.js';
import { transact } from '../storage/transaction.js';
import { releaseMember } from './departures.js';
import { refreshDriver } from './loads.js';
import { sha256 } from './secrets.js';
import { issueToken, revokeTokens } from './tokens.js';

const selectCrew = (db, orgId) =>
  db.selectFrom('users').selectAll().where('orgId', '=', orgId);

const describe = ({
  id,
  orgId,
  name,
  email,
  role,
  removed,
  passwordHash,
  syncedAt,
}) => ({
  id,
  orgId,
  name,
  email,
  role,
  removed: Boolean(removed),
  invited: !passwordHash,
  syncedAt: syncedAt ? new Date(syncedAt).toISOString() : null,
});

// Phones get the crew record, which leaves out the e-mail.
const saveMember = async (transaction, row) => {
  const { db, ledger, authorFor } = transaction;
  await db
    .insertInto('users')
    .values(row)
    .onConflict(
      orUpdate(['id'], ['name', 'email', 'role', 'removed', 'passwordHash']),
    )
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
// inviting the same address again must lead back to that work. The id is taken
// when an account was made with this address, and then corrected.
const chooseMemberId = async ({ db, orgId }, email) => {
  const id = sha256(`${orgId} ${email}`).slice(0, 20);
  const taken = await selectCrew(db, orgId)
    .where('id', '=', id)
    .executeTakeFirst();
  return taken ? newId() : id;
};

// Frees an address that no present member has, and gives its former accounts.
const claimEmail = async (db, email) => {
  const accounts = await db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .execute();
  if (accounts.some(account => account.orgId && !account.removed)) {
    throw ruleError('email_taken');
  }
  await db
    .updateTable('users')
    .set({ removed: 1 })
    .where('email', '=', email)
    .execute();
  return accounts;
};

// Inviting a removed member brings their account back, with no password.
export const addMember = async (transaction, details) => {
  const { db, orgId, now } = transaction;
  const member = parseOrThrow(memberSchema, details);
  const accounts = await claimEmail(db, member.email);
  const former = accounts.find(account => account.orgId === orgId);
  const user = await saveMember(transaction, {
    ...(former ?? {
      id: await chooseMemberId(transaction, member.email),
      orgId,
      createdAt: now,
    }),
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
  (await selectCrew(db, orgId).orderBy('name').execute()).map(describe);

const withMember = (backend, orgId, id, work) =>
  transact(backend, orgId, async transaction => {
    const row = await selectCrew(transaction.db, orgId)
      .where('id', '=', id)
      .where('removed', '=', 0)
      .executeTakeFirst();
    if (!row) {
      throw ruleError('crew_member_not_found');
    }
    return work(transaction, row);
  });

// The old password works until the link is used, so a slip locks no one out.
export const resetMember = (backend, orgId, id) =>
  withMember(backend, orgId, id, async transaction => ({
    inviteUrl: await newInvite(transaction, id),
  }));

const keepAnAdmin = async ({ db, orgId }) => {
  const admin = await selectCrew(db, orgId)
    .where('role', '=', 'admin')
    .where('removed', '=', 0)
    .executeTakeFirst();
  if (!admin) {
    throw ruleError('last_admin');
  }
};

// `fields` may hold a role, and a corrected name or e-mail address.
export const changeMember = (backend, orgId, id, fields) =>
  withMember(backend, orgId, id, async (transaction, row) => {
    const isNewAddress = fields.email && fields.email !== row.email;
    if (isNewAddress) {
      await claimEmail(transaction.db, fields.email);
    }
    const user = await saveMember(transaction, { ...row, ...fields });
    if (isNewAddress) {
      await refreshDriver(transaction, row.email);
    }
    if (row.role === 'admin') {
      await keepAnAdmin(transaction);
    }
    if (user.removed) {
      await withdrawInvites(transaction.db, id);
      await releaseMember(transaction, id);
    }
    return { user };
  });

// Their sessions stay, good only for handing in unsent work.
export const removeMember = (backend, orgId, id) =>
  changeMember(backend, orgId, id, { removed: 1 });

const NOTE_WAIT_MS = 100;

// At most once a minute. A pull neither waits for a long write nor fails with this.
export const noteSync = async ({ db, now }, user) => {
  if (now() - user.syncedAt >= MINUTE) {
    const noting = db
      .updateTable('users')
      .set({ syncedAt: now() })
      .where('id', '=', user.id)
      .execute()
      .catch(() => {});
    await Promise.race([noting, pause(NOTE_WAIT_MS)]);
  }
};
