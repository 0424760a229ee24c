import { t } from '../../src/domain/language/index.js';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
} from '../../src/domain/limits.js';
import { fileError } from './readError.js';
import { loadLayout } from './readLoads.js';
import { readRows } from './readRows.js';
import { shipmentLayout } from './readShipments.js';

export const layouts = { shipments: shipmentLayout, loads: loadLayout };

const ZIP_SIGNATURE = 'PK\x03\x04';

// The readers' libraries are large, so only an import loads them.
const readSheets = async (bytes, { encoding }) =>
  bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE
    ? (await import('./readWorkbook.js')).readWorkbook(bytes)
    : [(await import('./readText.js')).readText(bytes, encoding)];

/**
 * Reads an .xlsx, CSV or TSV file of shipments or loads, as `readRows` does.
 * The options are `dateOrder`, `sheet`, `encoding`, and `columns` from header to field.
 */
export async function readImportFile(kind, bytes, options = {}) {
  if (bytes.length > MAX_IMPORT_BYTES) {
    throw fileError(
      'too_large',
      t(
        'The file is larger than {megabytes} MB. Split it and import each part.',
        { megabytes: MAX_IMPORT_MEGABYTES },
      ),
    );
  }
  return readRows(await readSheets(bytes, options), layouts[kind], options);
}
