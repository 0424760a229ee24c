import { rethrowUnlessOwnFault } from './faults.js';
import { fileKinds, isDue, retryLater, retryWaits } from './fileKinds.js';
import { checkUploadReply } from './replies.js';

// A colleague's PDF goes with the batch in which they signed its hash.
const findCarriedProof = async ({ proofs }, file) => {
  const proof = await proofs.findForPdf(file);
  return proof && { certificate: proof.certificate, batch: proof.batch };
};

export const uploadFile = async ({ api, folder, replica }, file) => {
  const { locate, mimeType, upload } = fileKinds[file.kind];
  const part = await folder.formPart(locate(file.id), mimeType);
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
    const wait = retryWaits[file.attempts];
    await (wait
      ? retryLater(link, file, wait)
      : link.replica.media.update({ ...file, state: 'failed' }));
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
        !queue.touches(fileKinds[kind].type, file.id),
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
