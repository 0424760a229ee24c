import { createRecordSet } from '../domain/records/recordSet.js';

// Copies of the held shipments, taken when the server was found restored and
// before its older versions replace them.
export const openSpares = (database, meta) => ({
  take: transaction => {
    transaction.add([
      [
        `INSERT INTO spares (shipment_id, type, data)
          SELECT shipment_id, type, data FROM records
          WHERE shipment_id IN (SELECT shipment_id FROM holdings)`,
        [],
      ],
    ]);
    meta.set(transaction, 'restore', { noticedAt: null });
  },

  shipmentIds: async () =>
    (await database.query('SELECT DISTINCT shipment_id FROM spares')).map(
      row => row.shipment_id,
    ),

  // After two restores a record has two copies, and the later edit counts.
  read: async shipmentId => {
    const copies = createRecordSet();
    const rows = await database.query(
      'SELECT type, data FROM spares WHERE shipment_id = ? ORDER BY rowid',
      [shipmentId],
    );
    for (const { type, data } of rows) {
      const record = JSON.parse(data);
      if (record.updatedAt >= (copies.get(type, record.id)?.updatedAt ?? '')) {
        copies.put(type, record);
      }
    }
    return copies;
  },

  drop: (transaction, shipmentId) =>
    transaction.add([
      ['DELETE FROM spares WHERE shipment_id = ?', [shipmentId]],
    ]),
});
