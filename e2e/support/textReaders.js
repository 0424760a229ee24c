import { createDateReader } from '../../server/import/readDates.js';
import { searchCatalog } from '../../src/domain/catalog/index.js';
import { foldRoomName } from '../../src/domain/catalog/translate.js';
import { csvRows } from '../../src/domain/csv.js';
import { parseDamage } from '../../src/domain/damage/index.js';
import { namePart } from '../../src/domain/documents/fileNames.js';
import { readTypedNumber } from '../../src/domain/inventory/details.js';
import { itemMatcher } from '../../src/domain/inventory/itemMatcher.js';
import { parseEntry } from '../../src/domain/inventory/spoken.js';
import { limits } from '../../src/domain/limits.js';
import { cityOf, readStreet } from '../../src/domain/orders/addresses.js';
import { likelyDuplicates } from '../../src/domain/orders/duplicates.js';
import { lastName } from '../../src/domain/orders/names.js';
import {
  createShipmentIndex,
  highlight,
} from '../../src/domain/search/index.js';
import { cleanCode } from '../../src/domain/tags/codes.js';
import { parseTag } from '../../src/domain/tags/labels.js';
import { readRollNumbers } from '../../src/domain/tags/rollForm.js';
import { readStickerCode } from '../../src/domain/tags/stickerCodes.js';

const orderSaying = text => ({
  id: text.length,
  number: text.slice(0, limits.code),
  reference: text.slice(0, limits.code),
  phone: text.slice(0, limits.code),
  customerName: text.slice(0, limits.name),
  originAddress: text,
  destAddress: text,
  moveDate: '2027-01-06',
});

const upTo = (limit, read) => ({ limit, read });

// Everything that takes apart what a person typed, with the longest text that it gets.
export const textReaders = {
  city: upTo(limits.address, cityOf),
  street: upTo(limits.address, readStreet),
  surname: upTo(limits.name, lastName),
  'duplicate orders': upTo(limits.address, text =>
    likelyDuplicates(orderSaying(text), [{ ...orderSaying(text), id: 'b' }]),
  ),
  'shipment search': upTo(limits.address, text => {
    const index = createShipmentIndex([orderSaying(text)]);
    index.search(text);
    index.nearNumbers(text);
  }),
  highlighting: upTo(limits.address, text =>
    highlight(text, text.slice(0, 25)),
  ),
  'catalogue search': upTo(limits.note, searchCatalog),
  'spoken line': upTo(limits.note, parseEntry),
  damage: upTo(limits.note, parseDamage),
  'finding an item': upTo(limits.name, itemMatcher),
  tag: upTo(limits.barcode, parseTag),
  'scanned code': upTo(limits.note, cleanCode),
  'sticker barcode': upTo(limits.barcode, code =>
    readStickerCode(
      { stickerCodes: [{ code, tagNo: 12 }], startNo: 1, endNo: 200 },
      `${code}1`,
    ),
  ),
  'roll numbers': upTo(limits.note, text =>
    readRollNumbers({ prefix: text, startNo: text, endNo: text }),
  ),
  'typed number': upTo(limits.note, readTypedNumber),
  'room name': upTo(limits.name, foldRoomName),
  'imported date': upTo(limits.note, text =>
    createDateReader([{ line: 1, text }]).readDate(text),
  ),
  'file name': upTo(limits.name, namePart),
  'spreadsheet cell': upTo(limits.note, text => csvRows([[text]])),
};
