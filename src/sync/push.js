import { WAITING } from '../db/answers.js';
import { buildRejection, ruleError } from '../domain/errors/index.js';
import { t } from '../domain/language/index.js';
import { recordKey } from '../domain/records/types.js';
import {
  findProofs,
  inBatches,
  lacksSnapshot,
  withSnapshots,
} from './batches.js';
import { PartFault } from './faults.js';
import { checkPushReply } from './replies.js';

const UNACCEPTABLE = [400, 413];
const SERVER_FAILED = 500;
// A server with a full disk fails every change, so the search must end.
const MOST_FAILED_CHANGES = 5;

const setAside = ({ replica, inTurn }, { id }, rejection) =>
  inTurn(() =>
    replica.receive({
      results: [{ id, ...rejection, unjudged: true }],
    }),
  );

// Records that the server has, with a change that waits for a parent.
const heldUpIn = (reply, changes) =>
  changes
    .filter(
      ({ type, recordId }, at) =>
        reply.results[at]?.status === WAITING &&
        reply[type]?.some(record => record.id === recordId),
    )
    .map(({ type, recordId }) => recordKey(type, recordId));

const pushBatch = async (link, batch, run) => {
  const { api, replica, folder, gauge, sendAhead } = link;
  const { heldUp, faults, stored: storedBefore } = run;
  if (faults.length === MOST_FAILED_CHANGES) {
    return;
  }
  // A change must not overtake an earlier one to the same record.
  const changes = batch.filter(
    ({ type, recordId }) =>
      heldUp.size === 0 || !heldUp.has(recordKey(type, recordId)),
  );
  const last = changes[changes.length - 1];
  if (last && (await lacksSnapshot(folder, last))) {
    await setAside(
      link,
      changes.pop(),
      buildRejection(ruleError('snapshot_gone')),
    );
  }
  if (changes.length === 0) {
    return;
  }
  try {
    const { reply, stored } = await sendAhead(
      async () => {
        const body = {
          epoch: replica.epoch(),
          omitMade: true,
          changes: await withSnapshots(folder, changes),
          proofs: await findProofs(replica, changes),
        };
        return checkPushReply(await gauge.measure(() => api.push(body)));
      },
      answer => storedBefore.then(() => replica.receive(answer)),
    );
    run.stored = stored;
    heldUpIn(reply, changes).forEach(key => heldUp.add(key));
    await storedBefore;
  } catch (error) {
    if (error.status === SERVER_FAILED) {
      // If an empty push fails too, no change is to blame, and the run ends.
      await (run.probe ??= api.push({ changes: [] }));
    } else if (!UNACCEPTABLE.includes(error.status)) {
      throw error;
    }
    // The request as a whole failed. Halve it until the cause stands alone, so
    // that one change cannot block the others.
    if (changes.length > 1) {
      const half = Math.ceil(changes.length / 2);
      await pushBatch(link, changes.slice(0, half), run);
      await pushBatch(link, changes.slice(half), run);
    } else if (error.status === SERVER_FAILED) {
      heldUp.add(recordKey(changes[0].type, changes[0].recordId));
      faults.push(
        new PartFault(error, reason =>
          t('A change could not be sent. {reason}', { reason }),
        ),
      );
    } else {
      await setAside(link, changes[0], error.rejection);
    }
  }
};

// Gives a fault for each change that the server failed on. Those stay queued.
export const pushChanges = async link => {
  const run = { heldUp: new Set(), faults: [], stored: Promise.resolve() };
  try {
    for (const changes of inBatches(link.replica.queue.entries(), link.gauge)) {
      await pushBatch(link, changes, run);
    }
  } finally {
    await run.stored;
  }
  return run.faults;
};
