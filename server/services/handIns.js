import { groupBy } from '../../src/domain/collections.js';
import { attachPdf, pdfKey } from '../../src/domain/merge/index.js';
import { RuleError, ruleError } from '../../src/domain/errors/index.js';
import { orUpdate } from '../storage/database.js';
import { transact } from '../storage/transaction.js';
import { readCarriedRecord } from '../verify/carriedRecord.js';
import { holdChanges, openHandIn, pending } from './heldChanges.js';
import { traceAuthors } from './passing.js';
import { releaseMember } from './departures.js';
import { describeHandIn } from './handInContents.js';
import { applyChanges } from './sync.js';

const countChanges = eb =>
  eb
    .selectFrom('handInChanges')
    .select(eb.fn.countAll().as('count'))
    .whereRef('handInId', '=', 'handIns.id')
    .as('changeCount');

// A hand-in is stored unjudged, and no edit that could be accepted is this long.
const MOST_EDIT_BYTES = 512 * 1024;

const isOversized = change =>
  change.type !== 'sittings' && JSON.stringify(change).length > MOST_EDIT_BYTES;

// Colleagues' work that the phone carries is theirs, and needs no admin unless
// it rests on the removed user's own.
export const handIn = async (backend, user, { changes, proofs }) => {
  if (changes.some(isOversized)) {
    throw ruleError('change_too_large', { bytes: MOST_EDIT_BYTES });
  }
  await transact(backend, user.orgId, async transaction => {
    const own = changes.filter(change => !change.authorId);
    await holdChanges(transaction, user, own);
    const { changes: carried, ...traced } = await traceAuthors(
      backend,
      transaction,
      {
        changes: changes.filter(change => change.authorId),
        proofs,
      },
    );
    const { results } = await applyChanges(
      backend.media,
      transaction,
      user,
      carried,
      traced,
    );
    const waiting = carried.filter(
      ({ id }, at) =>
        results[at].code === 'waiting' && !traced.obstacles.has(id),
    );
    for (const [, held] of groupBy(
      waiting,
      ({ id }) => traced.authors.get(id).id,
    )) {
      await holdChanges(transaction, traced.authors.get(held[0].id), held);
    }
  });
  return { kept: changes.length };
};

export const holdPdf = async (transaction, user, { id, hash }) => {
  const document = await transaction.ledger.fetch('documents', id);
  if (document && document.createdBy !== user.id) {
    throw ruleError('pdf_from_other_phone');
  }
  if (document?.pdfHash !== hash) {
    const { id: handInId } = await openHandIn(transaction, user);
    await transaction.db
      .insertInto('handInPdfs')
      .values({ handInId, documentId: id, hash })
      .onConflict(orUpdate(['handInId', 'documentId'], ['hash']))
      .execute();
  }
};

export const listHandIns = async (backend, orgId, locale) => {
  const handIns = await pending(backend.db, orgId)
    .innerJoin('users', 'users.id', 'handIns.userId')
    .select(['handIns.id', 'name as userName', countChanges, 'receivedAt'])
    .orderBy('receivedAt')
    .execute();
  for (const row of handIns) {
    row.shipments = await describeHandIn(backend, orgId, row.id, locale);
  }
  return handIns;
};

// Either way the changes stay stored, so no decision destroys evidence.
const decide = async ({ db, orgId }, id, state) => {
  const decided = await db
    .updateTable('handIns')
    .set({ state })
    .where('id', '=', id)
    .where('orgId', '=', orgId)
    .where('state', '=', 'pending')
    .returning('userId')
    .executeTakeFirst();
  if (!decided) {
    throw ruleError('hand_in_not_found');
  }
  return decided.userId;
};

export const discardHandIn = async ({ db }, orgId, id) => {
  await decide({ db, orgId }, id, 'discarded');
};

const attachHeldPdfs = async (media, { db, orgId, ledger }, handInId, user) => {
  const pdfs = await db
    .selectFrom('handInPdfs')
    .select(['documentId as id', 'hash'])
    .where('handInId', '=', handInId)
    .execute();
  for (const pdf of pdfs) {
    await readCarriedRecord(media.locate(orgId, pdfKey(pdf.hash)), pdf.id)
      .then(carried => attachPdf(ledger, { ...pdf, ...carried }, user))
      .catch(error => {
        // One whose sitting was rejected, or whose file is lost, stays held.
        if (!(error instanceof RuleError) && error.code !== 'ENOENT') {
          throw error;
        }
      });
  }
};

// The changes are judged as their author's, with the role that they had.
export const acceptHandIn = (backend, orgId, id) =>
  transact(backend, orgId, async transaction => {
    const { db } = transaction;
    const user = await db
      .selectFrom('users')
      .select(['id', 'orgId', 'name', 'role', 'removed'])
      .where('id', '=', await decide(transaction, id, 'accepted'))
      .executeTakeFirstOrThrow();
    const rows = await db
      .selectFrom('handInChanges')
      .select('data')
      .where('handInId', '=', id)
      .orderBy('position')
      .execute();
    const changes = rows.map(row => JSON.parse(row.data));
    const { results } = await applyChanges(
      backend.media,
      transaction,
      user,
      changes,
    );
    await attachHeldPdfs(backend.media, transaction, id, user);
    if (user.removed) {
      await releaseMember(transaction, user.id);
    }
    const refused = results.filter(result => result.status !== 200);
    return { accepted: results.length - refused.length, refused };
  });
