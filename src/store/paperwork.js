import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { shareFiles } from '../device/share';
import { documentFileName } from '../domain/documents/index';
import { isAdmin } from '../domain/roles';
import { compareText } from '../domain/strings';
import { fetchDocuments } from './actions/office';
import { listPaperwork } from './actions/paperwork';
import { keepUnrenderedPdfs, openDraftPdf, openPdf } from './actions/pdfs';
import { selectDirectory, selectHeldShipments, selectUser } from './selectors';
import { useAsync } from './useAsync';
import { useSelected } from './workspace';

// Only a closed database fails here, and the next sign-in tries again.
export const finishPdfs = workspace => {
  keepUnrenderedPdfs(workspace).catch(() => {});
};

const MOST_FROM_SERVER = 200;

const byLatestMove = (a, b) => compareText(b.moveDate, a.moveDate);

const listLatestSigned = directory =>
  directory
    .all('shipments')
    .filter(one => one.signed)
    .sort(byLatestMove)
    .slice(0, MOST_FROM_SERVER);

// The shipments on this phone that have anything to sign, the latest first. An
// admin has the carrier's latest signed ones too.
export const usePaperworkShipments = currentId => {
  const held = useSelected(selectHeldShipments).filter(
    one => one.itemCount > 0 || one.signed,
  );
  const directory = useSelected(
    workspace => isAdmin(selectUser(workspace)) && selectDirectory(workspace),
  );
  const signed = directory ? listLatestSigned(directory) : [];
  return Array.from(new Set([...held, ...signed])).sort(
    (a, b) => (b.id === currentId) - (a.id === currentId) || byLatestMove(a, b),
  );
};

const readPaperwork = async (workspace, shipmentId) =>
  listPaperwork(workspace, await workspace.loadJob(shipmentId));

// `{ documents, drafts, changes }` or `{ error }`; null while it is being read.
export const usePaperwork = job => {
  const shipmentId = job?.shipment?.id;
  // A signing that was left half done changes the list, but not the job.
  const refreshOn = useIsFocused() && job;
  const { data, error } = useAsync(
    shipmentId ? readPaperwork : null,
    [shipmentId],
    { refreshOn },
  );
  return error ? { error } : (data ?? null);
};

// The PDF of a signed `document`, or the draft of what `request` would sign:
// `{ file, progress, error, retry }`.
export const usePdf = ({ shipmentId, document, request }) => {
  // Sync renews the record, but what it prints never changes.
  const [signed] = useState(document);
  const [progress, setProgress] = useState(0);
  const { data, error, reload } = useAsync(
    signed ? openPdf : openDraftPdf,
    signed ? [signed, setProgress] : [shipmentId, request, setProgress],
  );
  const retry = () => {
    setProgress(0);
    reload();
  };
  return { file: data, progress, error, retry };
};

export const sharePdfs = ({ folder }, shipment, files) =>
  shareFiles(
    folder,
    files.map(({ document, path, mark }) => ({
      path,
      fileName: documentFileName(shipment, document, mark),
    })),
    'application/pdf',
  );

// What the server has signed for a shipment that is not on this phone.
export const useServerDocuments = job => {
  const isWanted = job?.downloaded === false && job.shipment?.signed;
  return useAsync(isWanted ? fetchDocuments : null, [job?.shipment?.id], {
    refreshOn: job?.shipment?.contentsAt,
  }).data;
};
