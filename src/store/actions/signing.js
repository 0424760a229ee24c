import { snapshotPath } from '../../db/paths.js';
import {
  contentChanged,
  draftSitting,
  parseSigning,
  prepareSitting,
  sealSitting,
  signingWarnings,
  snapshotPhotos,
} from '../../domain/documents/index.js';
import { ruleError } from '../../domain/errors/index.js';
import { findCrewOnJob } from './crewOnJob.js';
import { findBestCopy } from './colleaguesPhotos.js';
import { requireDownloaded } from './downloaded.js';
import { SIGNING_LOCK } from './signingLock.js';
import { loadSnapshots } from './snapshots.js';

// One sitting may be under way for each thing that a shipment has to sign.
export const sittingKey = (shipmentId, { purpose, handOffId }) =>
  `sitting/${shipmentId}/${handOffId ?? (purpose === 'changes' ? purpose : 'inventory')}`;

export const signable = async (workspace, shipmentId) => {
  const job = requireDownloaded(await workspace.loadJob(shipmentId));
  const snapshots = await loadSnapshots(workspace, job);
  const options = { user: workspace.user, now: workspace.now(), snapshots };
  return { job, options };
};

const requireSame = (job, sitting, snapshots) => {
  if (contentChanged(job, sitting, snapshots)) {
    throw ruleError('content_changed');
  }
};

export const requireUnchanged = async (workspace, shipmentId, sitting) => {
  const { job, options } = await signable(workspace, shipmentId);
  requireSame(job, sitting, options.snapshots);
};

// An inventory says which colleagues' phones the signing phone had heard from.
// One that was current when the review began stays so, however long that takes.
const withColleagues = (request, crew) => ({
  ...request,
  colleagues: crew?.members
    .filter(member => !member.isUser)
    .map(
      member =>
        request.colleagues?.find(
          ({ userId, isCurrent }) => isCurrent && userId === member.userId,
        ) ?? member,
    ),
});

// The documents as they stand, for both parties to read.
export const startSitting = async (workspace, shipmentId, request) => {
  const { job, options } = await signable(workspace, shipmentId);
  const crew = await findCrewOnJob(workspace, job, request);
  return draftSitting(job, withColleagues(request, crew), options);
};

const listAbsentPhotoIds = async (workspace, sitting) => {
  const photos = sitting.documents.flatMap(one => snapshotPhotos(one.snapshot));
  const absent = [];
  for (const id of new Set(photos.map(photo => photo.id))) {
    if (!(await findBestCopy(workspace, id))) {
      absent.push(id);
    }
  }
  return absent;
};

// What the crew must hear first. `draft` is null when a warning blocks signing.
export const briefCrew = async (workspace, shipmentId, request) => {
  const { job, options } = await signable(workspace, shipmentId);
  const warn = absentPhotos =>
    signingWarnings(job, { ...options, ...request, absentPhotos });
  const crew = await findCrewOnJob(workspace, job, request);
  try {
    const afresh = withColleagues({ ...request, colleagues: [] }, crew);
    const draft = draftSitting(job, afresh, options);
    const absent = await listAbsentPhotoIds(workspace, draft);
    return { draft, crew, warnings: warn(absent.length) };
  } catch (error) {
    if (error.code !== 'duplicate_tags') {
      throw error;
    }
    return { draft: null, crew, warnings: warn(0) };
  }
};

// Fixes the text to be signed: what was reviewed, with `remarks` or a `refusal`.
export const freezeSitting = async (workspace, shipmentId, reviewed, added) => {
  const unseenPhotoIds = await listAbsentPhotoIds(workspace, reviewed);
  const { job, options } = await signable(workspace, shipmentId);
  requireSame(job, reviewed, options.snapshots);
  const request = { ...reviewed.request, ...added, unseenPhotoIds };
  return prepareSitting(job, request, options);
};

// One party's act of signing, from `{ signerName, consent, strokes }`, and
// perhaps the `language` that they read and an agent's `relation`.
export const buildSigning = (workspace, entry, gps = null) =>
  parseSigning({
    ...entry,
    gps,
    signedAt: workspace.now(),
    utcOffset: 0 - new Date().getTimezoneOffset(),
  });

// Saves the signed documents and gives their records. No sync can come between
// the last look at the content and the save.
export const finishSitting = async (
  workspace,
  shipmentId,
  sitting,
  signings,
) => {
  const { fields, snapshots: texts } = sealSitting(sitting, signings);
  await workspace.save(
    shipmentId,
    async job => {
      requireSame(job, sitting, await loadSnapshots(workspace, job));
      for (const [contentHash, text] of Object.entries(texts)) {
        await workspace.folder.writeText(snapshotPath(contentHash), text);
      }
      const snapshots = Object.fromEntries(
        sitting.documents.map(one => [one.contentHash, one.snapshot]),
      );
      return [{ type: 'sittings', id: sitting.id, fields, snapshots }];
    },
    {
      drafts: {
        [sittingKey(shipmentId, sitting.request)]: null,
        [SIGNING_LOCK]: null,
      },
    },
  );
  return fields.documents;
};
