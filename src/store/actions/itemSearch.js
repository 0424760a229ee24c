import { checkFoundItems } from '../../sync/replies.js';
import { findItems } from '../../domain/search/findItems.js';
import { readItemQuery } from '../../domain/search/items.js';
import { compact } from '../../domain/words.js';

export const mayNameAnItem = query => {
  const { codes, stickers } = readItemQuery(query);
  return codes.length > 0 || stickers.length > 0;
};

// Searches the shipments that this phone holds, with their unsent work.
export const findItemsOnPhone = ({ replica, directory }, query) => {
  const held = replica.holdings
    .ids()
    .map(id => directory.get('shipments', id))
    .filter(Boolean);
  // The server lists a roll's lot on its shipment only once the roll has synced.
  const withLots = shipment => ({
    ...shipment,
    rollLots: [
      ...shipment.rollLots,
      ...directory
        .where('tagRolls', 'shipmentId', shipment.id)
        .map(roll => compact(roll.lotNo)),
    ],
  });
  return findItems(query, {
    get: directory.get,
    listShipmentsByLot: () => held.map(withLots),
    listItems: async id => (await replica.loadJob(id)).contents.all('items'),
    // Reading every held job at each key would be slow, and the server has the rest.
    listItemsByCodes: () =>
      held.flatMap(
        ({ id }) => replica.loadedJob(id)?.contents.all('items') ?? [],
      ),
  });
};

export const findItemsOnServer = async ({ api }, query) =>
  checkFoundItems(await api.findItems(query)).found;

// An item that is on the phone opens with no signal.
export const fetchFoundItem = async (workspace, { id, shipmentId }) => {
  const { contents, shipment } = await workspace.loadJob(shipmentId);
  const download = workspace.sync.downloadShipment(shipment);
  if (contents.get('items', id)) {
    download.catch(() => {});
  } else {
    await download;
  }
};
