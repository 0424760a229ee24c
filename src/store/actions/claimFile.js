import { timeouts } from '../../config/index.js';
import { photoPath } from '../../db/paths.js';
import { writeClaimFile } from '../../domain/documents/claimFile.js';
import { openPdf } from './pdfs.js';
import { loadSnapshots } from './snapshots.js';

// One path for all shipments, so that these large files never pile up.
const PATH = 'claim-file.zip';

// Writes a shipment's claim file from what this phone has or can fetch, and
// gives `{ path, documents, photos, absent }`.
export const makeClaimFile = async (workspace, shipmentId, onProgress) => {
  const { folder } = workspace;
  const job = await workspace.loadJob(shipmentId);
  await folder.remove(PATH);
  const contents = await writeClaimFile(job, {
    now: workspace.now(),
    snapshots: await loadSnapshots(workspace, job),
    onProgress,
    write: bytes => folder.appendBytes(PATH, bytes),
    readPdf: async document => {
      const { path, mark } = await openPdf(
        workspace,
        document,
        undefined,
        timeouts.request,
      );
      return { bytes: await folder.readBytes(path), reprint: mark !== null };
    },
    readPhoto: async ({ id, hash }) =>
      (await folder.exists(photoPath(id))) &&
      (await folder.hash(photoPath(id))) === hash
        ? folder.readBytes(photoPath(id))
        : null,
  });
  return { ...contents, path: PATH };
};
