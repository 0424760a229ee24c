import { downloadShipment, openJob } from './actions/jobs';
import { selectJob } from './selectors';
import { useAsync } from './useAsync';
import { useSelected } from './workspace';

// `{ shipment, directory, contents, downloaded }`, a new object after each
// change to the shipment; null for the moment that it is being read.
export const useJob = shipmentId => {
  const job = useSelected(workspace => selectJob(workspace, shipmentId));
  const { error } = useAsync(job || !shipmentId ? null : openJob, [shipmentId]);
  if (error) {
    throw error;
  }
  return job;
};

// Opening a shipment makes the phone keep it, and fetches what is missing.
// Gives the reason when that failed; the next sync tries again.
export const useDownload = shipmentId => {
  const { error, reload } = useAsync(downloadShipment, [shipmentId]);
  return { error, retry: reload };
};
