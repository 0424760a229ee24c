import { organisationSchema } from '../../src/domain/accounts/schemas.js';
import { newId } from '../../src/domain/ids.js';
import { putServerRecord } from '../../src/domain/merge/index.js';
import { ruleError } from '../../src/domain/errors/index.js';
import { parseOrThrow } from '../../src/domain/records/types.js';
import { createReader } from '../storage/records.js';
import { transact, transactIn } from '../storage/transaction.js';
import { addMember } from './crew.js';

const writeDetails = async ({ ledger, orgId, authorFor }, details, user) => {
  const fields = parseOrThrow(organisationSchema, details);
  await putServerRecord(
    ledger,
    { type: 'organisations', id: orgId, fields },
    authorFor(user),
  );
  return ledger.get('organisations', orgId);
};

// With `admin`, a name and an e-mail, also invites the first admin.
export const createOrganisation = (backend, details, admin) =>
  backend.db.transaction().execute(async db => {
    const id = newId();
    await db.insertInto('organisations').values({ id, clock: 0 }).execute();
    return transactIn({ ...backend, db }, id, async transaction => ({
      organisation: await writeDetails(transaction, details),
      ...(admin && (await addMember(transaction, { ...admin, role: 'admin' }))),
    }));
  });

export const updateOrganisation = (backend, user, details) =>
  transact(backend, user.orgId, transaction =>
    writeDetails(transaction, details, user),
  );

export const getOrganisation = ({ db }, orgId) =>
  createReader(db, orgId).get('organisations', orgId);

const listOrganisations = async backend => {
  const rows = await backend.db
    .selectFrom('organisations')
    .select('id')
    .execute();
  return Promise.all(rows.map(({ id }) => getOrganisation(backend, id)));
};

// By id or name. With neither, the only one.
export const chooseOrganisation = async (backend, wanted) => {
  const all = await listOrganisations(backend);
  if (all.length === 0) {
    throw ruleError('no_organisation_yet');
  }
  const found = all.filter(
    ({ id, name }) => !wanted || id === wanted || name === wanted,
  );
  if (found.length !== 1) {
    const choices = all.map(({ id, name }) => `\n  ${id}  ${name}`).join('');
    throw ruleError('organisation_unclear', { choices });
  }
  return found[0];
};
