import { photoSizes } from '../config/index.js';
import { isFinished } from '../domain/orders/statuses.js';
import { withholdNotes } from '../domain/orders/withheldNotes.js';
import { printSizes } from '../domain/pdf/printSizes.js';
import { pdfPath, photoPath, reprintPath, snapshotPath } from './paths.js';

export const RELEASED_FILES = 'released-files';

const TABLES = ['changes', 'media', 'proofs', 'vouched'];

const hasUnsentWork = async (database, shipmentId) => {
  const rows = await database.query(
    `SELECT 1 FROM unaccepted CROSS JOIN changes USING (id)
      WHERE shipment_id = ? AND state <> 'dismissed'
    UNION ALL SELECT 1 FROM media
      WHERE state IN ('unrendered', 'pending', 'failed') AND shipment_id = ?
    UNION ALL SELECT 1 FROM spares WHERE shipment_id = ?
    LIMIT 1`,
    [shipmentId, shipmentId, shipmentId],
  );
  return rows.length > 0;
};

const listFiles = contents => [
  ...contents
    .everything('photos')
    .flatMap(({ id }) =>
      Object.keys({ ...photoSizes, ...printSizes }).map(size =>
        photoPath(id, size),
      ),
    ),
  ...contents
    .everything('documents')
    .flatMap(({ id, contentHash }) => [
      pdfPath(id),
      reprintPath(id),
      snapshotPath(contentHash),
    ]),
];

// Takes a shipment's contents off the phone, unless the server lacks any of
// them. Its files are listed for removal, which a restart does not interrupt.
export const releaseJob = async (parts, transaction, shipmentId) => {
  const { database, records, holdings, copies, drafts } = parts;
  const shipment = records.directory.get('shipments', shipmentId);
  if (
    !holdings.isCurrent(shipment) ||
    (await hasUnsentWork(database, shipmentId))
  ) {
    return false;
  }
  const paths = listFiles(await records.loadContents(shipmentId));
  if (isFinished(shipment)) {
    // Its half-filled forms can no longer be saved.
    transaction.add([
      ['DELETE FROM drafts WHERE instr(key, ?) > 0', [shipmentId]],
    ]);
  }
  drafts.set(transaction, RELEASED_FILES, { shipmentId, paths });
  transaction.add(
    TABLES.map(table => [
      `DELETE FROM ${table} WHERE shipment_id = ?`,
      [shipmentId],
    ]),
  );
  for (const epoch of new Set(
    copies.listParts(shipmentId).map(part => part.epoch),
  )) {
    copies.replace(transaction, { shipmentId, epoch, since: 0 }, []);
  }
  copies.notePull(transaction, shipmentId, 0);
  records.dropContents(transaction, shipmentId);
  records.write(transaction, [
    { type: 'shipments', id: shipmentId, record: withholdNotes(shipment) },
  ]);
  holdings.drop(transaction, shipmentId);
  return true;
};

// SQLite's file keeps its size, and fills the freed pages again.
export const measureBytes = async database => {
  const read = async name => (await database.query(`PRAGMA ${name}`))[0][name];
  const pages = (await read('page_count')) - (await read('freelist_count'));
  return pages * (await read('page_size'));
};
