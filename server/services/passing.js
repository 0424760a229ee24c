import { ruleError, RuleError } from '../../src/domain/errors/index.js';
import {
  deriveServerKey,
  issueKeys,
} from '../../src/domain/passing/issuing.js';
import { createProofReader } from '../../src/domain/passing/proofs.js';
import { inSlices } from '../storage/database.js';
import { holdChanges } from './heldChanges.js';

export const certifyPhone = (backend, user, phoneKey) =>
  issueKeys(backend.passingSecret, user, { phoneKey, now: backend.now() });

const findMember = (db, orgId, id) =>
  db
    .selectFrom('users')
    .select(['id', 'orgId', 'name', 'role', 'removed', 'passwordSetAt'])
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirst();

// A proof that fails proves nothing, and its changes are turned down one by one.
const readProofs = ({ passingSecret }, orgId, proofs) => {
  const readProof = createProofReader(deriveServerKey(passingSecret, orgId));
  return proofs.flatMap(proof => {
    try {
      return { ...readProof(proof), receivedAt: proof.receivedAt ?? Infinity };
    } catch (error) {
      if (!(error instanceof RuleError)) {
        throw error;
      }
      return [];
    }
  });
};

// A new password signs a lost phone out. What that phone passed on afterwards
// may be a finder's work, so an admin decides, as for a removed member.
const needsAnAdmin = (member, { author, receivedAt }) =>
  Boolean(member.removed) ||
  (author.issuedAt < member.passwordSetAt && member.passwordSetAt < receivedAt);

const findDecisions = async (db, member, changes) => {
  const rows = await inSlices(
    changes.map(change => change.id),
    slice =>
      db
        .selectFrom('handInChanges')
        .innerJoin('handIns', 'handIns.id', 'handInChanges.handInId')
        .select(['changeId', 'state'])
        .where('orgId', '=', member.orgId)
        .where('userId', '=', member.id)
        .where('changeId', 'in', slice),
  );
  return new Map(rows.map(row => [row.changeId, row.state]));
};

// Works out who made each change of a push. A passed change is taken from its
// signed batch, whatever the sender wrote, and is judged with the role that its
// author has now.
export const traceAuthors = async (backend, transaction, push) => {
  const { db, orgId, reader } = transaction;
  const { changes, proofs = [] } = push;
  const authors = new Map();
  const obstacles = new Map();
  const signed = new Map();
  const passedIds = new Set(
    changes.filter(change => change.authorId).map(change => change.id),
  );
  if (passedIds.size === 0) {
    return { changes, authors, obstacles };
  }
  const sent = new Map(changes.map(change => [change.id, change]));
  const judged = await reader.history(Array.from(passedIds));
  const judgedIds = new Set(judged.map(entry => entry.id));

  for (const batch of readProofs(backend, orgId, proofs)) {
    const member = await findMember(db, orgId, batch.userId);
    const own = batch.changes
      .filter(({ id }) => passedIds.has(id) && !signed.has(id))
      .map(change => ({ ...change, snapshots: sent.get(change.id).snapshots }));
    own.forEach(change => signed.set(change.id, change));
    if (!member) {
      const unknown = ruleError('passing_author_unknown', batch.author);
      own.forEach(({ id }) => obstacles.set(id, unknown));
      continue;
    }
    own.forEach(({ id }) => authors.set(id, member));
    if (needsAnAdmin(member, batch)) {
      const unjudged = own.filter(({ id }) => !judgedIds.has(id));
      const decisions = await findDecisions(db, member, unjudged);
      await holdChanges(
        transaction,
        member,
        unjudged.filter(({ id }) => !decisions.has(id)),
      );
      for (const { id } of unjudged) {
        const state = decisions.get(id) ?? 'pending';
        if (state !== 'accepted') {
          const problem =
            state === 'pending'
              ? 'passing_hand_in_pending'
              : 'passing_hand_in_discarded';
          obstacles.set(id, ruleError(problem, { name: member.name }));
        }
      }
    }
  }
  for (const id of passedIds) {
    if (!signed.has(id)) {
      obstacles.set(id, ruleError('passing_unproven'));
    }
  }
  return {
    changes: changes.map(change => signed.get(change.id) ?? change),
    authors,
    obstacles,
  };
};

// A colleague may bring a PDF whose hash the signing phone has signed.
export const tracePdfMaker = async (backend, user, { id, hash }, proof) => {
  const [batch] = readProofs(backend, user.orgId, [proof]);
  const member =
    batch?.pdfs[id] === hash &&
    (await findMember(backend.db, user.orgId, batch.userId));
  if (!member) {
    throw ruleError('passing_unproven');
  }
  // Its document is on the server only if the work was accepted.
  return { ...member, removed: 0 };
};
