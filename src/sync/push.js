import { snapshotPath } from '../db/paths.js';
import { limits } from '../domain/limits.js';
import { checkPushReply } from './replies.js';

// Small enough to get through on a weak signal.
const BATCH_CHARACTERS = 1500000;
const UNACCEPTABLE = [400, 413];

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

export const withSnapshots = (folder, changes) =>
  Promise.all(
    changes.map(async change => {
      if (change.type !== 'sittings') {
        return change;
      }
      const snapshots = {};
      for (const { contentHash } of change.fields.documents) {
        snapshots[contentHash] = await folder.readText(
          snapshotPath(contentHash),
        );
      }
      return { ...change, snapshots };
    }),
  );

const pushBatch = async (link, changes) => {
  const { api, replica, folder, inTurn } = link;
  try {
    await inTurn(async () => {
      const reply = await api.push({
        epoch: replica.epoch(),
        changes: await withSnapshots(folder, changes),
      });
      await replica.receive(checkPushReply(reply));
    });
  } catch (error) {
    if (!UNACCEPTABLE.includes(error.status)) {
      throw error;
    }
    // The request as a whole was refused. Halve it until the cause stands
    // alone, so that one change cannot block the others.
    if (changes.length > 1) {
      const half = Math.ceil(changes.length / 2);
      await pushBatch(link, changes.slice(0, half));
      await pushBatch(link, changes.slice(half));
    } else {
      const { status, code, message } = error;
      await replica.receive({
        results: [{ id: changes[0].id, status, code, message, unjudged: true }],
      });
    }
  }
};

export const pushChanges = async link => {
  for (const changes of inBatches(link.replica.queue.entries())) {
    await pushBatch(link, changes);
  }
};
