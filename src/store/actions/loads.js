import { listIn } from './replies.js';

export const fetchLoads = async ({ api }) => listIn('loads', await api.loads());

// Only the server links. It must have the order first, which may have been
// made offline, and the phone then pulls the link. A null `load` unlinks.
export const linkLoad = async ({ api, sync }, shipmentId, load) => {
  await sync.syncRecords();
  await api.linkLoad(shipmentId, load?.loadId ?? null, load?.version);
  await sync.syncRecords();
};
