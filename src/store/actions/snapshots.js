import { snapshotPath } from '../../db/paths.js';

// A job's signed snapshots, by content hash. One that has not reached this phone
// is left out. A signed text never changes, so it is parsed once.
export const loadSnapshots = async ({ folder, parsedSnapshots }, job) => {
  const known = parsedSnapshots.get(job.shipment?.id) ?? {};
  const snapshots = { ...known };
  for (const { contentHash } of job.contents.all('documents')) {
    const path = snapshotPath(contentHash);
    if (!snapshots[contentHash] && (await folder.exists(path))) {
      snapshots[contentHash] = JSON.parse(await folder.readText(path));
    }
  }
  parsedSnapshots.set(job.shipment?.id, snapshots);
  return snapshots;
};
