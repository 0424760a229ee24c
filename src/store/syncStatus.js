import { useEffect, useState } from 'react';
import { sumOf } from '../domain/collections';
import { useRevision, useWorkspace } from './workspace';

// Reads from the database whenever the topic changes.
const useQuery = (topic, query) => {
  const { replica } = useWorkspace();
  const revision = useRevision(topic);
  const [rows, setRows] = useState([]);
  useEffect(() => {
    let isLatest = true;
    query(replica).then(
      result => isLatest && setRows(result),
      // Only a closed database fails to be read, and its screens are leaving.
      () => {},
    );
    return () => {
      isLatest = false;
    };
  }, [replica, revision, query]);
  return rows;
};

const unsentFiles = replica => replica.media.unsentCounts();
const refusedChanges = replica => replica.queue.refused();

const total = rows => sumOf(rows, row => row.count);

// What has yet to reach the server.
export const useUnsentWork = () => {
  const { queue } = useWorkspace().replica;
  useRevision('queue');
  const files = useQuery('media', unsentFiles);
  return {
    changes: queue.count(),
    refused: queue.refusedCount(),
    photos: total(files.filter(row => row.kind === 'photo')),
    pdfs: total(files.filter(row => row.kind === 'pdf')),
    failedUploads: total(files.filter(row => row.state === 'failed')),
    isUnsent: shipmentId =>
      queue.countFor(shipmentId) > 0 ||
      files.some(row => row.shipmentId === shipmentId),
  };
};

// `[{ change, shipmentId, refusal: { code, message } }]`
export const useRefusedChanges = () => useQuery('queue', refusedChanges);

// `{ running, error, lastSyncedAt }`
export const useSyncStatus = () => {
  useRevision('sync');
  return useWorkspace().sync.status();
};
