import { isId } from '../records/fields.js';
import { parseOrThrow, recordTypes } from '../records/types.js';
import { RuleError, buildRejection, ruleError } from '../errors/index.js';
import { deriveFields } from './derive.js';
import { loadJoinTargets, redirectChange } from './joinedOrders.js';
import { judgeEdit } from './judgeEdit.js';
import { judgeSitting } from './judgeSitting.js';
import { listParents } from './parents.js';
import { changeSchema, changeTypes } from './requests.js';

// Records are fetched before their changes are checked, so nothing in a
// change is trusted here.
const isSound = ({ type, id }) => recordTypes.includes(type) && isId(id);

// Far more records of one type than any sitting has. A longer list is rejected
// when the sitting is checked, and is not worth looking up first.
const MOST_IN_A_SITTING = 16;

const namedBy = ({ type, recordId, fields }) => {
  if (type !== 'sittings') {
    return [{ type, id: recordId }];
  }
  const named = (recordType, records) =>
    Array.isArray(records) && records.length <= MOST_IN_A_SITTING
      ? records.map(record => ({ type: recordType, id: record?.id }))
      : [];
  return [
    ...named('documents', fields?.documents),
    ...named('signatures', fields?.signatures),
    ...named('handOffs', [fields?.handOff]),
  ];
};

const fetchAffected = async (ledger, changes, named) => {
  await ledger.load(named);
  const parents = [];
  const addParents = (type, fields) => {
    if (fields) {
      parents.push(...listParents(type, fields));
    }
  };
  changes
    .filter(({ type }) => changeTypes.includes(type))
    .forEach(({ type, fields }) => addParents(type, fields));
  named.forEach(({ type, id }) => addParents(type, ledger.get(type, id)));
  await ledger.load(parents.filter(isSound));
  await loadJoinTargets(ledger);
};

const buildResult = (change, outcome) => {
  const { status, code, problem, message, parameters, updatedAt } = outcome;
  if (status !== 200) {
    return { id: change.id, status, code, problem, message, parameters };
  }
  return updatedAt === change.updatedAt
    ? { id: change.id, status }
    : { id: change.id, status, updatedAt };
};

// Two phones may send one lost record again under one id, and an order's edit
// may have followed a join.
const isAnothersChange = (outcome, { type, recordId }, author) =>
  outcome.userId !== author.id &&
  (outcome.type !== type ||
    (type !== 'shipments' && outcome.recordId !== recordId));

// Judges a phone's changes one by one, and leaves the accepted ones in the
// ledger. Besides the ledger's needs, `reader` gives:
//   history(changeIds)   the entries that earlier batches returned
//   uploads(photoIds)    `{ photoId, hash }` for the bytes that are here
// `user` is the account that sent the batch. `authors` gives, by change id, the
// user who made a change that it only relays, and `obstacles` the error that
// stops one. `onPhone` leaves stamps alone, and records no arrival.
export const judgeBatch = async (ledger, reader, batch) => {
  const { changes, user: sender, now, authors, obstacles, onPhone } = batch;
  const arrival = onPhone
    ? null
    : { sentBy: sender.id, receivedAt: new Date(now).toISOString() };
  const named = changes.flatMap(namedBy).filter(isSound);
  await fetchAffected(ledger, changes, named);
  const earlier = await reader.history(changes.map(change => change.id));
  const outcomes = new Map(earlier.map(entry => [entry.id, entry]));
  const history = [];
  const snapshots = {};
  // By change id, each record as that change made it.
  const made = new Map();
  // Records with a change that waits. Later ones may rest on it, so they wait.
  const heldUp = new Set();

  const findAuthor = ({ id }) => authors?.get(id) ?? sender;

  const judge = sent => {
    let entry;
    try {
      if (obstacles?.has(sent.id)) {
        throw obstacles.get(sent.id);
      }
      const parsed = parseOrThrow(changeSchema, sent);
      const change = redirectChange(ledger, parsed);
      const before = ledger.get(change.type, change.recordId);
      if (heldUp.has(before)) {
        throw ruleError('earlier_change_waiting');
      }
      const stamp = Math.max(Date.parse(change.updatedAt), 0);
      const user = findAuthor(change);
      const author = {
        updatedAt: new Date(
          onPhone ? stamp : Math.min(stamp, now),
        ).toISOString(),
        user,
        arrival,
      };
      entry = {
        id: change.id,
        type: change.type,
        recordId: change.recordId,
        fields: change.fields,
        updatedAt: author.updatedAt,
        userId: user.id,
        sentBy: sender.id,
        status: 200,
      };
      if (change.type === 'sittings') {
        Object.assign(snapshots, judgeSitting(ledger, sent, author));
      } else {
        const after = judgeEdit(ledger, change, author, entry);
        if (!before && change === parsed) {
          made.set(change.id, after);
        }
      }
    } catch (error) {
      if (!(error instanceof RuleError)) {
        throw error;
      }
      entry = { ...entry, ...buildRejection(error) };
    }
    if (entry.status === 424 && ledger.get(sent.type, sent.recordId)) {
      heldUp.add(ledger.get(sent.type, sent.recordId));
    }
    // What lost to a later edit or to a signature stays in the history.
    if (entry.status === 200 || entry.status === 409) {
      history.push(entry);
      outcomes.set(sent.id, entry);
    }
    return entry;
  };

  // A pass shows colleagues a change's id before the server has it.
  const findOutcome = change => {
    const outcome = outcomes.get(change.id);
    return outcome && isAnothersChange(outcome, change, findAuthor(change))
      ? buildRejection(ruleError('passing_id_used'))
      : outcome;
  };

  const results = changes.map(change =>
    buildResult(change, findOutcome(change) ?? judge(change)),
  );
  await deriveFields(ledger, reader);
  return { results, history, snapshots, named, made };
};
