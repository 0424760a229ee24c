import { sha256 } from 'js-sha256';
import { snapshotPath } from '../../db/paths.js';
import { ruleError } from '../../domain/errors/index.js';
import { findJoinTarget } from '../../domain/merge/joinedOrders.js';
import { createPace } from '../../domain/pace.js';
import { describeArrival } from '../../domain/passing/arrival.js';
import { createFrameReader } from '../../domain/passing/frames.js';
import { openParcelFile } from '../../domain/passing/parcelFiles.js';
import { openParcel } from '../../domain/passing/parcels.js';
import {
  createProofReader,
  nameStatement,
  readCopy,
} from '../../domain/passing/proofs.js';
import { duplicateTags } from '../../domain/tags/tally.js';
import { describeLackingPhotos } from './absentPhotos.js';
import { attachmentKinds, requireKeys } from './giveWork.js';

// Checks every signature that this phone has not checked before.
const checkParcel = async (workspace, { serverKey }, parcel) => {
  const { replica, device, directory } = workspace;
  await workspace.directoryLoaded;
  const pace = createPace();
  const readProof = createProofReader(serverKey);
  const proofs = parcel.proofs.map(proof => ({
    ...proof,
    id: nameStatement(proof.batch),
  }));
  const known = await replica.proofs.findKnownIds(
    'proofs',
    proofs.map(proof => proof.id),
  );
  const batches = [];
  for (const proof of proofs.filter(({ id }) => !known.has(id))) {
    batches.push({ ...readProof(proof), ...proof });
    await pace.rest();
  }
  const copies = [];
  for (const statement of parcel.copies) {
    copies.push({ ...readCopy(serverKey, statement), statement });
    await pace.rest();
  }
  if (
    copies.some(copy => copy.shipmentId !== parcel.shipmentId) ||
    Object.entries(parcel.snapshots).some(
      ([hash, text]) => sha256(text) !== hash,
    )
  ) {
    throw ruleError('passing_damaged');
  }

  // Either phone may know that a local order has been joined to the office's.
  const target = findJoinTarget(directory, parcel.shipmentId);
  const shipmentId = target ?? parcel.shipmentId;
  const ownIds = [
    directory.get('shipments', shipmentId),
    ...copies.map(copy => copy.records.shipments[0]),
  ]
    .flatMap(header => header?.joinedOrderIds ?? [])
    .concat(shipmentId);
  return {
    ...parcel,
    shipmentId,
    batches: batches
      .filter(batch => ownIds.includes(batch.shipmentId))
      .map(batch => ({ ...batch, shipmentId })),
    copies: target ? [] : copies,
    isWhole: target ? replica.holdings.isDownloaded(target) : parcel.isWhole,
    isFromOtherVersion: parcel.appVersion !== device.appVersion,
  };
};

// `keepFiles(job)` stores the photos and PDFs, and gives how many photos.
const receive = async (workspace, checked, keepFiles) => {
  const { replica, folder } = workspace;
  const { shipmentId } = checked;
  // Files go first: a row must never name one that is not there.
  for (const [hash, text] of Object.entries(checked.snapshots)) {
    if (!(await folder.exists(snapshotPath(hash)))) {
      await folder.writeText(snapshotPath(hash), text);
    }
  }
  const job = await workspace.loadJob(shipmentId);
  const clashesBefore = duplicateTags(job).length;
  const { writes, turnedDown, lacksItems } =
    await replica.receiveParcel(checked);
  const lines = describeArrival(job, {
    writes,
    photoCount: await keepFiles?.(job),
    newClashCount: duplicateTags(job).length - clashesBefore,
    turnedDownCount: turnedDown.length,
  });
  return {
    shipment: job.shipment,
    lines,
    isWhole: checked.isWhole,
    lacksItems,
    absentPhotos: await describeLackingPhotos(workspace, job),
  };
};

// `add(text)` takes what the camera read. It gives `{ progress }`, and once
// there are frames enough also `finish()`, which gives what arrived.
export const startReadingCode = async workspace => {
  const keys = await requireKeys(workspace);
  const reader = createFrameReader(keys);
  return {
    add: text => {
      const { progress, label, sealed } = reader.add(text);
      const finish = async () => {
        const parcel = openParcel(keys, label, sealed);
        return receive(workspace, await checkParcel(workspace, keys, parcel));
      };
      return sealed ? { progress, finish } : { progress };
    },
  };
};

const nameIncoming = ({ kind, id }) => `incoming/${kind}-${id}`;

// A photo's hash is in its record. A PDF's is in its record once the server has
// it, and until then in a batch of the phone that made it.
const isVouchedFor = async ({ proofs }, record, hash) =>
  (record.hash ?? record.pdfHash)
    ? (record.hash ?? record.pdfHash) === hash
    : Boolean(await proofs.findForPdf({ ...record, hash }, record.createdBy));

const keepAttachment = async (workspace, job, attachment) => {
  const { replica, folder } = workspace;
  const { kind, id } = attachment;
  const { type, locate } = attachmentKinds[kind];
  const record = job.contents.get(type, id);
  const hash = await folder.hash(nameIncoming(attachment));
  if (!record || !(await isVouchedFor(replica, record, hash))) {
    return false;
  }
  await folder.adopt(await folder.uri(nameIncoming(attachment)), locate(id));
  await replica.media.notePassed({
    kind,
    id,
    shipmentId: job.shipment.id,
    hash,
    state: (record.remoteKey ?? record.pdfKey) ? 'fetched' : 'pending',
  });
  return true;
};

// `file` is `{ size, read(at, length) }`. Gives what arrived.
export const receiveWorkFile = async (workspace, file, onProgress) => {
  const { replica, folder } = workspace;
  const keys = await requireKeys(workspace);
  const parcel = await openParcelFile(keys, file);
  const checked = await checkParcel(workspace, keys, parcel);
  const unpacked = [];
  try {
    // All of them open before anything is kept, so a damaged file changes nothing.
    for (const [at, attachment] of parcel.attachments.entries()) {
      const held = await replica.media.find(attachment.kind, attachment.id);
      if (!held || ['wanted', 'previewed'].includes(held.state)) {
        const bytes = await attachment.read();
        await folder.writeBytes(nameIncoming(attachment), bytes);
        unpacked.push(attachment);
      }
      onProgress?.((at + 1) / parcel.attachments.length);
    }
    return await receive(workspace, checked, async job => {
      let photoCount = 0;
      for (const attachment of unpacked) {
        const isKept = await keepAttachment(workspace, job, attachment);
        photoCount += Number(isKept && attachment.kind === 'photo');
      }
      return photoCount;
    });
  } finally {
    await folder.remove('incoming');
  }
};
