import { timeouts } from '../../config/index.js';
import { pdfPath, reprintPath, snapshotPath } from '../../db/paths.js';
import { getAppLanguage } from '../../domain/documents/speaker.js';
import { renderPdf } from '../../domain/pdf/index.js';
import { createTurns } from '../../domain/turns.js';
import { downloadFile, isOnServer } from '../../sync/downloads.js';
import { createPdfLoaders } from './pdfAssets.js';
import { prepareDraft } from './sittingInProgress.js';

// One render at a time, whoever is signed in: each takes much of a phone's memory.
const inTurn = createTurns();

const render = (workspace, parts) =>
  renderPdf({ ...parts, ...createPdfLoaders(workspace) });

const renderSigned = async (workspace, document, { mark, onProgress }) => {
  const { contents } = await workspace.loadJob(document.shipmentId);
  return render(workspace, {
    document,
    snapshotText: await workspace.folder.readText(
      snapshotPath(document.contentHash),
    ),
    signatures: contents.where('signatures', 'documentId', document.id),
    mark,
    onProgress,
  });
};

const makeOriginal = async (workspace, document, onProgress) => {
  const { folder, replica, sync } = workspace;
  const row = await replica.media.find('pdf', document.id);
  if (row.state !== 'unrendered') {
    return;
  }
  const path = pdfPath(document.id);
  // Files are written whole, so one left by a killed app is the original.
  if (!(await folder.exists(path))) {
    const bytes = await renderSigned(workspace, document, { onProgress });
    await folder.writeBytes(path, bytes);
  }
  const hash = await folder.hash(path);
  await replica.media.update({ ...row, hash, state: 'pending' });
  sync.soon();
};

// Renders a document that was signed on this phone, keeps it and queues it.
// Callers share one render. After a failure it can be called again.
export const keepPdf = (workspace, document, onProgress) => {
  const renders = workspace.pdfRenders;
  if (!renders.has(document.id)) {
    const watchers = [];
    const tell = fraction => watchers.forEach(watch => watch?.(fraction));
    const done = inTurn(() => makeOriginal(workspace, document, tell)).finally(
      () => renders.delete(document.id),
    );
    renders.set(document.id, { watchers, done });
  }
  const { watchers, done } = renders.get(document.id);
  watchers.push(onProgress);
  return done;
};

// Finishes whatever a killed app or a full disk left unrendered. One that fails
// again stays unrendered, and says why when it is opened.
export const keepUnrenderedPdfs = async workspace => {
  for (const row of await workspace.replica.media.inState('unrendered')) {
    const { contents } = await workspace.loadJob(row.shipmentId);
    await keepPdf(workspace, contents.get('documents', row.id)).catch(() => {});
  }
};

// Gives up waiting, not downloading: a slow original is there the next time.
const fetchOriginal = (workspace, row, patience) =>
  new Promise(resolve => {
    const timer = setTimeout(resolve, patience, false);
    // On a dead signal the probe fails in seconds, and a download in minutes.
    workspace.api
      .health()
      .catch(error => error.status || Promise.reject(error))
      .then(() => downloadFile(workspace, row))
      .then(
        () => resolve(true),
        () => resolve(false),
      )
      .finally(() => clearTimeout(timer));
  });

const hasOriginal = async (workspace, document, onProgress, patience) => {
  const { folder, replica } = workspace;
  const path = pdfPath(document.id);
  const row = await replica.media.find('pdf', document.id);
  if (row?.state === 'unrendered') {
    await keepPdf(workspace, document, onProgress);
    return folder.exists(path);
  }
  const isHere =
    (await folder.exists(path)) && (await folder.hash(path)) === row?.hash;
  return isHere || (isOnServer(row) && fetchOriginal(workspace, row, patience));
};

// A signed document's file as `{ path, mark }`: the original if it is here or
// can be fetched within `patience`, and otherwise a copy marked 'reprint'.
export const openPdf = async (
  workspace,
  document,
  onProgress,
  patience = timeouts.preview,
) => {
  if (await hasOriginal(workspace, document, onProgress, patience)) {
    return { document, path: pdfPath(document.id), mark: null };
  }
  const file = {
    document,
    path: reprintPath(document.id),
    mark: 'reprint',
  };
  await inTurn(async () =>
    workspace.folder.writeBytes(
      file.path,
      await renderSigned(workspace, document, { mark: file.mark, onProgress }),
    ),
  );
  return file;
};

// The first document that `request` would sign, as it stands, marked 'draft'.
export const openDraftPdf = (workspace, shipmentId, request, onProgress) =>
  inTurn(async () => {
    const draft = await prepareDraft(workspace, shipmentId, request);
    const [document] = draft.documents;
    const file = {
      document,
      path: `drafts/${document.kind}.pdf`,
      mark: 'draft',
    };
    const bytes = await render(workspace, {
      document,
      snapshotText: document.snapshotText,
      signatures: [],
      draftLanguage: getAppLanguage(),
      mark: file.mark,
      onProgress,
    });
    await workspace.folder.writeBytes(file.path, bytes);
    return file;
  });
