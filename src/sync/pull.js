import { snapshotPath } from '../db/paths.js';
import { ApiError } from '../api/index.js';
import { letOthersRun } from '../domain/pace.js';
import { rethrowUnlessOwnFault, shipmentFault } from './faults.js';
import { checkPage } from './replies.js';

export const fetchPage = async ({ api, replica }, params) => {
  const page = checkPage(await api.pull(params));
  if (replica.epoch() && page.epoch !== replica.epoch()) {
    throw new ApiError(409, { code: 'epoch_changed', epoch: page.epoch });
  }
  return page;
};

// The cursor is kept apart from the database, so it names the database and the
// epoch that it belongs to, and is saved only after its page.
const pullDirectoryPage = async link => {
  const { replica, device, cursorKey } = link;
  const owner = () => `${replica.instance}/${replica.epoch()}`;
  const saved = await device.readSetting(cursorKey);
  const since = saved?.owner === owner() ? saved.cursor : 0;
  const page = await fetchPage(link, { scope: 'directory', since });
  await replica.receive(page);
  if (page.cursor !== since) {
    await device.writeSetting(cursorKey, {
      owner: owner(),
      cursor: page.cursor,
    });
  }
  return page.more;
};

export const pullDirectory = async link => {
  while (await link.inTurn(() => pullDirectoryPage(link))) {
    await letOthersRun();
  }
};

// A signed document is no use offline without the text that was signed.
const fetchSnapshot = async ({ api, folder }, { id, contentHash }) => {
  const path = snapshotPath(contentHash);
  const isHere = async () =>
    (await folder.exists(path)) && (await folder.hash(path)) === contentHash;
  if (!(await isHere())) {
    await folder.writeText(path, await api.downloadSnapshot(id));
    if (!(await isHere())) {
      throw new Error('A signed document arrived damaged. Sync again.');
    }
  }
};

const pullContentsPage = async (link, shipmentId) => {
  const { replica } = link;
  const since = replica.holdings.get(shipmentId).cursor;
  const page = await fetchPage(link, { shipment: shipmentId, since }).catch(
    error => {
      throw Object.assign(error, { isUnknownShipment: error.status === 404 });
    },
  );
  for (const document of page.documents ?? []) {
    await fetchSnapshot(link, document);
  }
  await replica.receive(page, { shipmentId });
  return page.more;
};

export const pullContents = async (link, shipmentId) => {
  const { directory, holdings } = link.replica;
  const isBehind = () => {
    const shipment = directory.get('shipments', shipmentId);
    return shipment !== undefined && !holdings.isCurrent(shipment);
  };
  let more = isBehind();
  while (more) {
    more = await link.inTurn(() => pullContentsPage(link, shipmentId));
  }
};

// Gives the shipments' faults: one that cannot be had holds up no other.
export const pullHeldShipments = async link => {
  const { holdings, directory } = link.replica;
  const faults = [];
  for (const shipmentId of holdings.ids()) {
    try {
      await pullContents(link, shipmentId);
    } catch (error) {
      await rethrowUnlessOwnFault(link, error);
      // A restored server lacks a shipment until its maker has synced.
      if (!error.isUnknownShipment) {
        const shipment = directory.get('shipments', shipmentId);
        faults.push(shipmentFault(shipment, 'downloaded', error));
      }
    }
  }
  return faults;
};
