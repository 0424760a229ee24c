import { snapshotPath } from '../../db/paths.js';
import { lockingDocuments } from '../../domain/documents/index.js';

// A signed text never changes, so it is parsed once while its job is in memory.
const parsedByJob = new WeakMap();

// The snapshots that say what a job's items were when last signed for, by
// content hash. One that has not reached this phone is left out.
export const loadSnapshots = async ({ folder }, job) => {
  const known = parsedByJob.get(job.contents) ?? {};
  const snapshots = { ...known };
  for (const { contentHash } of lockingDocuments(job)) {
    const path = snapshotPath(contentHash);
    if (!snapshots[contentHash] && (await folder.exists(path))) {
      snapshots[contentHash] = JSON.parse(await folder.readText(path));
    }
  }
  parsedByJob.set(job.contents, snapshots);
  return snapshots;
};
