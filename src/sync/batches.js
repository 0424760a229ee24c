import { snapshotPath } from '../db/paths.js';
import { limits } from '../domain/limits.js';

// Small enough to get through on a weak signal.
const BATCH_CHARACTERS = 500000;

// A sitting ends its batch, as its snapshots may be megabytes.
export const inBatches = entries => {
  const batches = [];
  let size = Infinity;
  let proofIds = new Set();
  for (const entry of entries) {
    if (
      proofIds.add(entry.change.proofId).size > limits.proofsPerPush ||
      size + entry.size > BATCH_CHARACTERS ||
      batches[batches.length - 1].length === limits.changesPerPush
    ) {
      batches.push([]);
      size = 0;
      proofIds = new Set([entry.change.proofId]);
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

// The signed batches behind the changes that colleagues passed to this phone.
export const findProofs = async ({ proofs }, changes) => {
  const ids = new Set(changes.map(change => change.proofId).filter(Boolean));
  return ids.size > 0 ? proofs.find(Array.from(ids)) : undefined;
};

export const lacksSnapshot = async (folder, { type, fields }) => {
  for (const { contentHash } of type === 'sittings' ? fields.documents : []) {
    if (!(await folder.exists(snapshotPath(contentHash)))) {
      return true;
    }
  }
  return false;
};
