import { syncTiming } from '../config/index.js';
import { pdfPath, photoPath } from '../db/paths.js';
import { rethrowUnlessOwnFault } from './faults.js';
import { checkUploadReply } from './replies.js';

const { uploadRetries } = syncTiming;
const LONGEST_WAIT = uploadRetries[uploadRetries.length - 1];

const kinds = {
  photo: {
    type: 'photos',
    pathOf: photoPath,
    mimeType: 'image/jpeg',
    upload: 'uploadPhoto',
    download: 'downloadPhoto',
  },
  pdf: {
    type: 'documents',
    pathOf: pdfPath,
    mimeType: 'application/pdf',
    upload: 'uploadPdf',
    download: 'downloadPdf',
  },
};

// A wait longer than any that we set means that the clock was put back.
const isDue = ({ replica }, { retryAt }) => {
  const wait = retryAt ? Date.parse(retryAt) - replica.now() : 0;
  return wait <= 0 || wait > LONGEST_WAIT;
};

const retryLater = ({ replica }, file, wait) =>
  replica.media.update({
    ...file,
    attempts: file.attempts + 1,
    retryAt: new Date(replica.now() + wait).toISOString(),
  });

// A colleague's PDF goes with the batch in which they signed its hash.
const findCarriedProof = async ({ proofs }, file) => {
  const proof = await proofs.findForPdf(file);
  return proof && { certificate: proof.certificate, batch: proof.batch };
};

export const uploadFile = async ({ api, folder, replica }, file) => {
  const { pathOf, mimeType, upload } = kinds[file.kind];
  const part = await folder.formPart(pathOf(file.id), mimeType);
  const proof =
    file.kind === 'pdf' ? await findCarriedProof(replica, file) : undefined;
  checkUploadReply(await api[upload](file.id, file.hash, part, proof));
  await replica.media.update({ ...file, state: 'uploaded' });
};

const tryUpload = async (link, file) => {
  try {
    await uploadFile(link, file);
  } catch (error) {
    await rethrowUnlessOwnFault(link, error);
    const wait = uploadRetries[file.attempts];
    await (wait
      ? retryLater(link, file, wait)
      : link.replica.media.update({ ...file, state: 'failed' }));
  }
};

export const downloadFile = async ({ api, folder, replica }, file) => {
  const { pathOf, download } = kinds[file.kind];
  const path = pathOf(file.id);
  await folder.writeBytes(path, await api[download](file.id));
  if ((await folder.hash(path)) !== file.hash) {
    await folder.remove(path);
    throw new Error('The file arrived damaged.');
  }
  await replica.media.update({ ...file, state: 'fetched', attempts: 0 });
};

const tryDownload = async (link, file) => {
  try {
    await downloadFile(link, file);
  } catch (error) {
    await rethrowUnlessOwnFault(link, error);
    await retryLater(link, file, uploadRetries[file.attempts] ?? LONGEST_WAIT);
  }
};

// A file follows its record. Signed PDFs go before photos, also one that is
// signed while photos are on their way.
export const uploadFiles = async link => {
  const { media, queue } = link.replica;
  const tried = new Set();
  const listDue = async kind =>
    (await media.inState('pending', kind)).filter(
      file =>
        !tried.has(file.id) &&
        isDue(link, file) &&
        !queue.touches(kinds[kind].type, file.id),
    );
  const uploadPdfs = async () => {
    for (const file of await listDue('pdf')) {
      tried.add(file.id);
      await tryUpload(link, file);
    }
  };
  await uploadPdfs();
  for (const file of await listDue('photo')) {
    await tryUpload(link, file);
    await uploadPdfs();
  }
};

// A finished shipment's file that will not come waits for "Sync now".
const isGivenUp = ({ replica }, { shipmentId, attempts, retryAt }) => {
  const shipment = replica.directory.get('shipments', shipmentId);
  const isOver = !shipment || shipment.deleted || shipment.status === 'closed';
  return isOver && attempts > uploadRetries.length && retryAt !== '';
};

// Newest first: they belong to the shipment that was opened last.
export const downloadFiles = async link => {
  for (const file of (await link.replica.media.inState('wanted')).reverse()) {
    if (isDue(link, file) && !isGivenUp(link, file)) {
      await tryDownload(link, file);
    }
  }
};
