import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { shareFiles } from '../device/share';
import { documentFileName } from '../domain/documents/index';
import { listPaperwork } from './actions/paperwork';
import { keepUnrenderedPdfs, openDraftPdf, openPdf } from './actions/pdfs';
import { useDirectory, useRevision, useWorkspace } from './workspace';

// Only a closed database fails here, and the next sign-in tries again.
export const finishPdfs = workspace => {
  keepUnrenderedPdfs(workspace).catch(() => {});
};

// The shipments on this phone that have anything to sign, the latest first.
export const usePaperworkShipments = currentId => {
  const { holdings } = useWorkspace().replica;
  const directory = useDirectory();
  const revision = useRevision('holdings');
  return useMemo(
    () =>
      holdings
        .ids()
        .map(id => directory.get('shipments', id))
        .filter(one => one && !one.deleted && (one.itemCount > 0 || one.signed))
        .sort(
          (a, b) =>
            (b.id === currentId) - (a.id === currentId) ||
            b.moveDate.localeCompare(a.moveDate),
        ),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- holdings are live
    [holdings, directory, currentId, revision],
  );
};

// `{ documents, drafts, changes }` or `{ error }`; null while it is being read.
export const usePaperwork = job => {
  const workspace = useWorkspace();
  const isFocused = useIsFocused();
  const [found, setFound] = useState(null);

  useEffect(() => {
    let isLatest = true;
    if (job?.shipment && isFocused) {
      listPaperwork(workspace, job)
        .catch(error => ({ error }))
        .then(list => isLatest && setFound({ list, contents: job.contents }));
    }
    return () => {
      isLatest = false;
    };
  }, [workspace, job, isFocused]);

  return found?.contents === job?.contents ? (found?.list ?? null) : null;
};

const STARTING = { progress: 0 };

// The PDF of a signed `document`, or the draft of what `request` would sign:
// `{ file, progress, error, retry }`.
export const usePdf = ({ shipmentId, document, request }) => {
  const workspace = useWorkspace();
  // Sync renews the record, but what it prints never changes.
  const [signed] = useState(document);
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState(STARTING);

  useEffect(() => {
    let isWanted = true;
    const report = next => isWanted && setState(next);
    const onProgress = progress => report({ progress });
    report(STARTING);
    (signed
      ? openPdf(workspace, signed, onProgress)
      : openDraftPdf(workspace, shipmentId, request, onProgress)
    ).then(
      file => report({ file }),
      error => report({ error }),
    );
    return () => {
      isWanted = false;
    };
  }, [workspace, shipmentId, signed, request, attempt]);

  return { ...state, retry: () => setAttempt(count => count + 1) };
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
