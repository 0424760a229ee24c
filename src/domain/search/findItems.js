import { isLive } from '../records/lists.js';
import { compact } from '../words.js';
import { bearsSticker, listItemCodes, readItemQuery } from './items.js';

const MOST_FOUND = 20;
// A lot is a few rolls, and a roll serves a few jobs.
const MOST_SHIPMENTS_PER_LOT = 30;

const latestFirst = (a, b) => b.moveDate.localeCompare(a.moveDate);

const findStickers = async (sticker, source) => {
  const shipments = (await source.listShipmentsByLot(sticker.lot))
    .filter(
      shipment =>
        isLive(shipment) &&
        shipment.rollLots.some(lot => compact(lot) === sticker.lot),
    )
    .sort(latestFirst)
    .slice(0, MOST_SHIPMENTS_PER_LOT);
  const found = [];
  for (const { id } of shipments) {
    for (const item of await source.listItems(id)) {
      if (
        item.tagNo === sticker.tagNo &&
        bearsSticker(
          item,
          await source.get('tagRolls', item.tagRollId),
          sticker,
        )
      ) {
        found.push(item);
      }
    }
  }
  return found;
};

// The items that a query names, as `{ item, colour }` with the colour of the
// sticker. Phone and server each give a `source`, which may offer too much:
//   listShipmentsByLot(lot), listItems(shipmentId), listItemsByCodes(codes), get(type, id)
export const findItems = async (query, source) => {
  const { codes, stickers } = readItemQuery(query);
  const items = (await source.listItemsByCodes(codes)).filter(item =>
    listItemCodes(item).some(code => codes.includes(code)),
  );
  for (const sticker of stickers) {
    items.push(...(await findStickers(sticker, source)));
  }
  const found = new Map();
  for (const item of items.filter(isLive)) {
    if (
      found.size < MOST_FOUND &&
      isLive(await source.get('shipments', item.shipmentId))
    ) {
      const roll = await source.get('tagRolls', item.tagRollId);
      found.set(item.id, { item, colour: roll?.colour ?? null });
    }
  }
  return Array.from(found.values());
};
