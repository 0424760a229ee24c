import { isEnquiry } from '../../db/dismissRejected.js';
import { pdfPath, photoPath } from '../../db/paths.js';
import { ruleError } from '../../domain/errors/index.js';
import { createPace } from '../../domain/pace.js';
import { createFrameSource } from '../../domain/passing/frames.js';
import { passingLimits } from '../../domain/passing/limits.js';
import {
  PARCEL_FILE_ENDING,
  writeParcelFile,
} from '../../domain/passing/parcelFiles.js';
import { buildLabel, sealParcel } from '../../domain/passing/parcels.js';
import { nameStatement, signBatch } from '../../domain/passing/proofs.js';
import { rollsOfJob } from '../../domain/tags/tally.js';
import { readSnapshotsNamed } from '../../sync/copies.js';
import { keepUnrenderedPdfs } from './pdfs.js';

// One path for all shipments, so that these large files never pile up.
const FILE_PATH = `passed-work.${PARCEL_FILE_ENDING}`;

export const attachmentKinds = {
  photo: { type: 'photos', locate: photoPath },
  pdf: { type: 'documents', locate: pdfPath },
};

export const requireKeys = async ({ sync }) => {
  const keys = await sync.keys.read();
  if (!keys) {
    throw ruleError('passing_no_keys');
  }
  return keys;
};

// A roll may have been started in Profile, or on another job, with no signal.
const listRollChanges = async ({ queue, proofs }, job) => {
  const rollIds = new Set(rollsOfJob(job).map(roll => roll.id));
  const changes = queue
    .entries()
    .filter(({ shipmentId }) => shipmentId !== job.shipment.id)
    .map(({ change }) => change)
    .filter(({ recordId, authorId }) => rollIds.has(recordId) && !authorId);
  return proofs.filterUnvouched(job.shipment.id, changes);
};

// Signs what the user has done since the last pass. With nothing new, an empty
// batch still tells the reader that this is all.
const signNewWork = async (workspace, keys, job, pdfs) => {
  const { replica, user } = workspace;
  const shipmentId = job.shipment.id;
  const unsigned = [
    ...(await listRollChanges(replica, job)),
    ...(await replica.proofs.listUnvouched(shipmentId)),
  ].filter(change => !isEnquiry(change));
  const contents = [];
  while (unsigned.length > 0) {
    const changes = unsigned.splice(0, passingLimits.changesPerBatch);
    contents.push({ changes, pdfs: {} });
  }
  if (contents.length === 0 || Object.keys(pdfs).length > 0) {
    contents.push({ changes: [], pdfs });
  }
  const pace = createPace();
  const batches = [];
  for (const content of contents) {
    const signedAt = workspace.now();
    const details = { userId: user.id, shipmentId, signedAt, ...content };
    const proof = signBatch(keys, details);
    batches.push({ ...details, ...proof, id: nameStatement(proof.batch) });
    await pace.rest();
  }
  await replica.keepOwnProofs(batches);
};

const packParcel = async (workspace, keys, job, pdfs = {}) => {
  const { replica, folder, device } = workspace;
  const shipmentId = job.shipment.id;
  await signNewWork(workspace, keys, job, pdfs);
  const copies = await replica.copies.read(shipmentId);
  return {
    shipmentId,
    appVersion: device.appVersion,
    isWhole:
      job.downloaded &&
      !replica.copies.isBehindDownloads(shipmentId, replica.epoch()),
    proofs: await replica.proofs.listToPass(shipmentId),
    copies: copies.map(part => part.statement),
    snapshots: await readSnapshotsNamed(folder, job.contents.all('documents')),
  };
};

// Gives `{ frames, isWhole }`, where `frames.next()` is the next text to show.
export const prepareMovingCode = async (workspace, shipmentId) => {
  const keys = await requireKeys(workspace);
  const job = await workspace.loadJob(shipmentId);
  const parcel = await packParcel(workspace, keys, job);
  const label = buildLabel(keys, workspace.replica.now());
  const sealed = sealParcel(keys, label, parcel);
  return {
    frames: createFrameSource({ label, sealed }),
    isWhole: parcel.isWhole,
  };
};

const listAttachments = async ({ folder }, { contents }) => {
  const attachments = [];
  for (const [kind, { type, locate }] of Object.entries(attachmentKinds)) {
    for (const { id } of contents.everything(type)) {
      const size =
        (await folder.exists(locate(id))) && (await folder.size(locate(id)));
      if (size && size <= passingLimits.attachmentBytes) {
        attachments.push({ kind, id, size });
      }
    }
  }
  return attachments;
};

const hashOwnPdfs = async ({ folder, user }, job, attachments) => {
  const pdfs = {};
  for (const { id } of attachments.filter(({ kind }) => kind === 'pdf')) {
    if (job.contents.get('documents', id).createdBy === user.id) {
      pdfs[id] = await folder.hash(pdfPath(id));
    }
  }
  return pdfs;
};

// Writes the shipment's work with its photos and PDFs, and gives
// `{ path, fileName }` for the share sheet.
export const makeWorkFile = async (workspace, shipmentId, onProgress) => {
  const { folder, replica } = workspace;
  const keys = await requireKeys(workspace);
  await keepUnrenderedPdfs(workspace);
  const job = await workspace.loadJob(shipmentId);
  const attachments = await listAttachments(workspace, job);
  const pdfs = await hashOwnPdfs(workspace, job, attachments);
  const parcel = await packParcel(workspace, keys, job, pdfs);
  await folder.remove(FILE_PATH);
  let done = 0;
  await writeParcelFile(
    keys,
    buildLabel(keys, replica.now()),
    { ...parcel, attachments },
    {
      read: ({ kind, id }) =>
        folder.readBytes(attachmentKinds[kind].locate(id)),
      write: async bytes => {
        await folder.appendBytes(FILE_PATH, bytes);
        onProgress?.((done += 1) / (attachments.length + 1));
      },
    },
  );
  const name = `${job.shipment.number} from ${workspace.user.name}`;
  return { path: FILE_PATH, fileName: `${name}.${PARCEL_FILE_ENDING}` };
};
