import { useEffect, useMemo, useState } from 'react';
import { useRevision, useWorkspace } from './workspace';

// `{ shipment, directory, contents, downloaded }`, a new object after each
// change to the shipment; null for the moment that it is being read.
export const useJob = shipmentId => {
  const { replica } = useWorkspace();
  const revision = useRevision(shipmentId);
  const [loaded, setLoaded] = useState(null);

  useEffect(() => {
    if (!replica.loadedJob(shipmentId)) {
      replica.loadJob(shipmentId).then(
        () => setLoaded(shipmentId),
        error =>
          setLoaded(() => {
            throw error;
          }),
      );
    }
  }, [replica, shipmentId]);

  return useMemo(
    () => replica.loadedJob(shipmentId),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the job is live
    [replica, shipmentId, revision, loaded],
  );
};

// Opening a shipment makes the phone keep it, and fetches what is missing.
// Gives the reason when that failed; the next sync tries again.
export const useDownload = shipmentId => {
  const { directory, sync } = useWorkspace();
  const [attempt, setAttempt] = useState(0);
  const [error, setError] = useState(null);

  useEffect(() => {
    const shipment = directory.get('shipments', shipmentId);
    setError(null);
    if (shipment) {
      sync.downloadShipment(shipment).catch(setError);
    }
  }, [directory, sync, shipmentId, attempt]);

  return { error, retry: () => setAttempt(count => count + 1) };
};
