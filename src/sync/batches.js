import { snapshotPath } from '../db/paths.js';
import { limits } from '../domain/limits.js';

const BATCH_CHARACTERS = 500000;

// Each batch is cut when it is asked for, to what the link has just shown that
// it can carry. A sitting ends its batch, as its snapshots may be megabytes.
export function* inBatches(entries, gauge) {
  let batch = [];
  let room = gauge.scale(BATCH_CHARACTERS);
  let proofIds = new Set();
  for (const { change, size } of entries) {
    if (
      proofIds.add(change.proofId).size > limits.proofsPerPush ||
      batch.length === limits.changesPerPush ||
      (batch.length > 0 && size > room)
    ) {
      yield batch;
      batch = [];
      proofIds = new Set([change.proofId]);
      room = gauge.scale(BATCH_CHARACTERS);
    }
    batch.push(change);
    room -= change.type === 'sittings' ? Infinity : size;
  }
  if (batch.length > 0) {
    yield batch;
  }
}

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
