import { insertRows } from './sql.js';

const readPart = row => ({
  shipmentId: row.shipment_id,
  epoch: row.epoch,
  since: Number(row.since),
  cursor: Number(row.cursor),
  takenAt: Number(row.taken_at),
  size: Number(row.size),
  mark: row.mark,
});

// The server's signed copies of the held shipments: how downloaded work is
// passed on, and how it goes back to a restored server, under its authors.
// A copy is a run of parts, each starting at the cursor where the last ended.
export const openCopies = async database => {
  const partsByShipment = new Map();
  const listParts = (shipmentId, epoch) =>
    (partsByShipment.get(shipmentId) ?? []).filter(
      part => epoch === undefined || part.epoch === epoch,
    );

  const rows = await database.query(
    `SELECT shipment_id, epoch, since, cursor, taken_at, size, mark
      FROM copies ORDER BY rowid`,
  );
  rows.map(readPart).forEach(part => {
    partsByShipment.set(part.shipmentId, [...listParts(part.shipmentId), part]);
  });
  const pulledTo = new Map(
    (await database.query('SELECT shipment_id, cursor FROM pulls')).map(row => [
      row.shipment_id,
      Number(row.cursor),
    ]),
  );

  // Keeps the parts that end by `since`, and puts `parts` after them.
  const replace = (transaction, { shipmentId, epoch, since }, parts) => {
    transaction.add([
      [
        `DELETE FROM copies WHERE shipment_id = ? AND epoch = ?
          AND CAST(since AS INTEGER) >= CAST(? AS INTEGER)`,
        [shipmentId, epoch, String(since)],
      ],
      ...parts.flatMap(part =>
        insertRows(
          `INSERT INTO copies (shipment_id, epoch, since, cursor, taken_at,
            size, mark, statement)`,
          [
            [
              shipmentId,
              epoch,
              ...[part.since, part.cursor, part.takenAt].map(String),
              part.statement.length,
              part.mark ?? '',
              part.statement,
            ],
          ],
        ),
      ),
    ]);
    transaction.afterCommit(() =>
      partsByShipment.set(shipmentId, [
        ...listParts(shipmentId).filter(
          part => part.epoch !== epoch || part.since < since,
        ),
        ...parts.map(({ statement, ...part }) => ({
          shipmentId,
          epoch,
          since: part.since,
          cursor: part.cursor,
          takenAt: part.takenAt,
          size: statement.length,
          mark: part.mark ?? '',
        })),
      ]),
    );
  };

  return {
    listParts,
    replace,
    shipmentIds: () => Array.from(partsByShipment.keys()),

    read: shipmentId =>
      database.query(
        'SELECT epoch, statement FROM copies WHERE shipment_id = ? ORDER BY rowid',
        [shipmentId],
      ),

    notePull: (transaction, shipmentId, cursor) => {
      transaction.add([
        [
          'INSERT OR REPLACE INTO pulls (shipment_id, cursor) VALUES (?, ?)',
          [shipmentId, String(cursor)],
        ],
      ]);
      transaction.afterCommit(() => pulledTo.set(shipmentId, cursor));
    },

    // The user's own work needs no copy, so only a download puts one behind.
    isBehindDownloads: (shipmentId, epoch) =>
      (pulledTo.get(shipmentId) ?? 0) >
      Math.max(0, ...listParts(shipmentId, epoch).map(part => part.cursor)),
  };
};
