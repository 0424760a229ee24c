import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { shareFiles } from '../device/share';
import { documentFileName } from '../domain/documents/index';
import { listPaperwork } from './actions/paperwork';
import { keepUnrenderedPdfs, openDraftPdf, openPdf } from './actions/pdfs';
import { selectHeldShipments } from './selectors';
import { useAsync } from './useAsync';
import { useSelected } from './workspace';

// Only a closed database fails here, and the next sign-in tries again.
export const finishPdfs = workspace => {
  keepUnrenderedPdfs(workspace).catch(() => {});
};

// The shipments on this phone that have anything to sign, the latest first.
export const usePaperworkShipments = currentId =>
  useSelected(selectHeldShipments)
    .filter(one => one.itemCount > 0 || one.signed)
    .sort(
      (a, b) =>
        (b.id === currentId) - (a.id === currentId) ||
        b.moveDate.localeCompare(a.moveDate),
    );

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
