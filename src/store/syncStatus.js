import { sumBy } from '../domain/collections';
import { countUnsentFiles, listRejectedChanges } from './actions/unsentWork';
import {
  selectMediaRevision,
  selectQueueCounts,
  selectQueueRevision,
} from './selectors';
import { useAsync } from './useAsync';
import { useSelected } from './workspace';

const NONE = [];

const total = rows => sumBy(rows, row => row.count);

// `[{ shipmentId, kind, state, count }]`
export const useUnsentFiles = () => {
  const refreshOn = useSelected(selectMediaRevision);
  return useAsync(countUnsentFiles, [], { refreshOn }).data ?? NONE;
};

// What has yet to reach the server.
export const useUnsentWork = () => {
  const files = useUnsentFiles();
  return {
    ...useSelected(selectQueueCounts),
    photos: total(files.filter(row => row.kind === 'photo')),
    pdfs: total(files.filter(row => row.kind === 'pdf')),
    failedUploads: total(files.filter(row => row.state === 'failed')),
  };
};

// `[{ change, shipmentId, refusal: { code, message } }]`
export const useRejectedChanges = () => {
  const refreshOn = useSelected(selectQueueRevision);
  return useAsync(listRejectedChanges, [], { refreshOn }).data ?? NONE;
};
