import { snapshotPath } from '../db/paths.js';
import { ApiError } from '../api/index.js';
import { t } from '../domain/language/index.js';
import { limits } from '../domain/limits.js';
import { letOthersRun } from '../domain/pace.js';
import { rethrowUnlessOwnFault, buildDownloadFault } from './faults.js';
import { checkPage, checkRecords } from './replies.js';

// Small enough that storing one leaves the screen responsive.
const HEADERS_PER_PAGE = 1000;
// Raised when phones must pull the directory again, as to drop others' notes.
const DIRECTORY_EDITION = 2;

const ofThisEpoch = ({ replica }, reply) => {
  if (replica.epoch() && reply.epoch !== replica.epoch()) {
    throw new ApiError(409, { code: 'epoch_changed', epoch: reply.epoch });
  }
  return reply;
};

export const fetchPage = async (link, params) => {
  const { api, gauge } = link;
  const limit = gauge.scale(
    params.scope ? HEADERS_PER_PAGE : limits.recordsPerPull,
  );
  return ofThisEpoch(
    link,
    checkPage(await gauge.measure(() => api.pull({ ...params, limit }))),
  );
};

const storeReply = (link, request) =>
  link.inTurn(async () =>
    link.replica.receive(ofThisEpoch(link, checkRecords(await request()))),
  );

// The cursor is kept apart from the database, so it names the database and the
// epoch that it belongs to, and is saved only after its page.
const nameCursorOwner = ({ replica }) =>
  `${replica.instance}/${replica.epoch()}/${DIRECTORY_EDITION}`;

export const readDirectoryCursor = async link => {
  const saved = await link.device.readSetting(link.cursorKey);
  return saved?.owner === nameCursorOwner(link)
    ? saved
    : { cursor: 0, more: true };
};

const pullDirectoryPage = async link => {
  const before = await readDirectoryCursor(link);
  const page = await fetchPage(link, {
    scope: 'directory',
    since: before.cursor,
  });
  await link.replica.receive(page);
  const { cursor, more } = page;
  if (cursor !== before.cursor || more !== before.more) {
    await link.device.writeSetting(link.cursorKey, {
      owner: nameCursorOwner(link),
      cursor,
      more,
    });
  }
  return more;
};

// The directory comes oldest first, so a new phone asks for current jobs ahead of it.
export const pullDirectory = async link => {
  if ((await readDirectoryCursor(link)).cursor === 0) {
    link.report({ lacksOlderShipments: true });
    await storeReply(link, link.api.pullCurrent);
    await letOthersRun();
  }
  while (await link.inTurn(() => pullDirectoryPage(link))) {
    link.report({ lacksOlderShipments: true });
    await letOthersRun();
  }
  link.report({ lacksOlderShipments: false });
};

// A signed document is no use offline without the text that was signed.
const fetchSnapshot = async ({ api, folder }, { id, contentHash }) => {
  const path = snapshotPath(contentHash);
  const isHere = async () =>
    (await folder.exists(path)) && (await folder.hash(path)) === contentHash;
  if (!(await isHere())) {
    await folder.writeText(path, await api.downloadSnapshot(id));
    if (!(await isHere())) {
      throw new Error(t('A signed document arrived damaged. Sync again.'));
    }
  }
};

const markUnknown = error => {
  throw Object.assign(error, { isUnknownShipment: error.status === 404 });
};

const pullContentsPage = async (link, shipmentId) => {
  const { replica } = link;
  const since = replica.holdings.get(shipmentId)?.cursor;
  // It was taken off the phone while this waited its turn.
  if (since === undefined) {
    return false;
  }
  const page = await fetchPage(link, { shipment: shipmentId, since }).catch(
    markUnknown,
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
  if (directory.get('shipments', shipmentId)?.notesWithheld) {
    await storeReply(link, () =>
      link.api.pullOrder(shipmentId).catch(markUnknown),
    );
  }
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
        faults.push(buildDownloadFault(shipment, error));
      }
    }
  }
  return faults;
};
