import { WAITING } from '../db/answers.js';
import { snapshotPath } from '../db/paths.js';
import { limits } from '../domain/limits.js';
import { recordKey } from '../domain/records/types.js';
import { checkPushReply } from './replies.js';

// Small enough to get through on a weak signal.
const BATCH_CHARACTERS = 500000;
const UNACCEPTABLE = [400, 413];
const SNAPSHOT_GONE = {
  status: 400,
  code: 'snapshot_gone',
  message: 'The signed text is missing from this phone',
};

// A sitting ends its batch, as its snapshots may be megabytes.
export const inBatches = entries => {
  const batches = [];
  let size = Infinity;
  for (const entry of entries) {
    if (
      size + entry.size > BATCH_CHARACTERS ||
      batches[batches.length - 1].length === limits.changesPerPush
    ) {
      batches.push([]);
      size = 0;
    }
    batches[batches.length - 1].push(entry.change);
    size += entry.change.type === 'sittings' ? Infinity : entry.size;
  }
  return batches;
};

export const withSnapshots = async (folder, changes) => {
  const whole = [];
  for (const change of changes) {
    if (change.type === 'sittings') {
      const snapshots = {};
      for (const { contentHash } of change.fields.documents) {
        snapshots[contentHash] = await folder.readText(
          snapshotPath(contentHash),
        );
      }
      whole.push({ ...change, snapshots });
    } else {
      whole.push(change);
    }
  }
  return whole;
};

const setAside = ({ replica, inTurn }, { id }, { status, code, message }) =>
  inTurn(() =>
    replica.receive({
      results: [{ id, status, code, message, unjudged: true }],
    }),
  );

const lacksSnapshot = async (folder, { type, fields }) => {
  for (const { contentHash } of type === 'sittings' ? fields.documents : []) {
    if (!(await folder.exists(snapshotPath(contentHash)))) {
      return true;
    }
  }
  return false;
};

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
  const { api, replica, folder, sendAhead } = link;
  const { heldUp, stored: storedBefore } = run;
  // A change must not overtake an earlier one to the same record.
  const changes = batch.filter(
    ({ type, recordId }) =>
      heldUp.size === 0 || !heldUp.has(recordKey(type, recordId)),
  );
  const last = changes[changes.length - 1];
  if (last && (await lacksSnapshot(folder, last))) {
    await setAside(link, changes.pop(), SNAPSHOT_GONE);
  }
  if (changes.length === 0) {
    return;
  }
  try {
    const { reply, stored } = await sendAhead(
      async () =>
        checkPushReply(
          await api.push({
            epoch: replica.epoch(),
            omitMade: true,
            changes: await withSnapshots(folder, changes),
          }),
        ),
      answer => storedBefore.then(() => replica.receive(answer)),
    );
    run.stored = stored;
    heldUpIn(reply, changes).forEach(key => heldUp.add(key));
    await storedBefore;
  } catch (error) {
    if (!UNACCEPTABLE.includes(error.status)) {
      throw error;
    }
    // The request as a whole was refused. Halve it until the cause stands
    // alone, so that one change cannot block the others.
    if (changes.length > 1) {
      const half = Math.ceil(changes.length / 2);
      await pushBatch(link, changes.slice(0, half), run);
      await pushBatch(link, changes.slice(half), run);
    } else {
      await setAside(link, changes[0], error);
    }
  }
};

export const pushChanges = async link => {
  const run = { heldUp: new Set(), stored: Promise.resolve() };
  try {
    for (const changes of inBatches(link.replica.queue.entries())) {
      await pushBatch(link, changes, run);
    }
  } finally {
    await run.stored;
  }
};
