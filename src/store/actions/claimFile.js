import { timeouts } from '../../config/index.js';
import { photoPath } from '../../db/paths.js';
import { writeClaimFile } from '../../domain/documents/claimFile.js';
import { fetchChecked, isOnServer, requireRoom } from '../../sync/downloads.js';
import { openPdf } from './pdfs.js';
import { loadSnapshots } from './snapshots.js';

// One path for all shipments, so that these large files never pile up.
const PATH = 'claim-file.zip';

const PASSING_PHOTO = 'claim-photo.jpg';

// A colleague's full photo goes into the zip, and is not kept beside it.
const createPhotoReader = workspace => {
  const { folder, replica } = workspace;
  let hasSignal = true;
  return async ({ id, hash }) => {
    const path = photoPath(id);
    if ((await folder.exists(path)) && (await folder.hash(path)) === hash) {
      return folder.readBytes(path);
    }
    const file = await replica.media.find('photo', id);
    if (!hasSignal || !isOnServer(file)) {
      return null;
    }
    await requireRoom(workspace);
    try {
      await fetchChecked(workspace, file, PASSING_PHOTO);
      return await folder.readBytes(PASSING_PHOTO);
    } catch (error) {
      hasSignal = error.status !== 0;
      return null;
    } finally {
      await folder.remove(PASSING_PHOTO);
    }
  };
};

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
    readPhoto: createPhotoReader(workspace),
  }).catch(async error => {
    await folder.remove(PATH);
    throw error;
  });
  return { ...contents, path: PATH };
};
