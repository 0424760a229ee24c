import { forIds, insertRows } from './sql.js';

const SELECT = `SELECT id, certificate, batch, received_at AS receivedAt FROM proofs`;

// The signed batches that this phone has made or been passed. A row stays for as
// long as its changes do, since a restored server asks for them again.
//
// `vouched` lists the user's own changes that need no new batch: they are in
// one already, or in the server's copy of the shipment.
export const openProofs = database => {
  const selectByIds = async (head, ids) => {
    const rows = [];
    for (const statement of forIds(head, ids)) {
      rows.push(...(await database.query(...statement)));
    }
    return rows;
  };

  const listUnvouchedRows = (shipmentId, states) =>
    database.query(
      `SELECT id, data FROM changes LEFT JOIN unaccepted USING (id)
        WHERE shipment_id = ? AND (${states})
        AND id NOT IN (SELECT id FROM vouched WHERE shipment_id = ?)
        ORDER BY position`,
      [shipmentId, shipmentId],
    );

  const vouch = (transaction, shipmentId, changeIds) =>
    transaction.add(
      insertRows(
        'INSERT OR IGNORE INTO vouched (id, shipment_id)',
        changeIds.map(id => [id, shipmentId]),
      ),
    );

  // A batch with no changes only says when its author was heard from, and
  // which PDFs are theirs, so their next one replaces it.
  const add = (transaction, proof) => {
    const { id, shipmentId, userId, signedAt, changes, pdfs } = proof;
    transaction.add([
      [
        `DELETE FROM proofs WHERE shipment_id = ? AND certificate = ?
          AND change_count = 0 AND signed_at <= ? AND pdfs IN ('{}', ?)`,
        [shipmentId, proof.certificate, signedAt, JSON.stringify(pdfs)],
      ],
      ...insertRows(
        `INSERT OR IGNORE INTO proofs (id, shipment_id, user_id, signed_at,
          received_at, change_count, pdfs, certificate, batch)`,
        [
          [
            id,
            shipmentId,
            userId,
            signedAt,
            String(proof.receivedAt),
            changes.length,
            JSON.stringify(pdfs),
            proof.certificate,
            proof.batch,
          ],
        ],
      ),
    ]);
    vouch(
      transaction,
      shipmentId,
      changes.map(change => change.id),
    );
    transaction.afterCommit(() =>
      transaction.written.shipmentIds.add(shipmentId),
    );
  };

  return {
    add,

    listUnvouched: async shipmentId =>
      (
        await listUnvouchedRows(shipmentId, `state IS NULL OR state = 'unsent'`)
      ).map(row => JSON.parse(row.data)),

    filterUnvouched: async (shipmentId, changes) => {
      const rows = await database.query(
        'SELECT id FROM vouched WHERE shipment_id = ?',
        [shipmentId],
      );
      const vouched = new Set(rows.map(row => row.id));
      return changes.filter(({ id }) => !vouched.has(id));
    },

    listToPass: shipmentId =>
      database.query(
        `${SELECT} WHERE shipment_id = ? AND in_copy = 0 ORDER BY rowid`,
        [shipmentId],
      ),

    find: async ids =>
      (await selectByIds(`${SELECT} WHERE id IN`, ids)).map(
        ({ certificate, batch, receivedAt }) => ({
          certificate,
          batch,
          receivedAt: Number(receivedAt),
        }),
      ),

    findForPdf: async ({ shipmentId, id, hash }, userId) =>
      (
        await database.query(
          `SELECT certificate, batch, pdfs, user_id FROM proofs
            WHERE shipment_id = ? AND pdfs <> '{}'`,
          [shipmentId],
        )
      ).find(
        row =>
          JSON.parse(row.pdfs)[id] === hash &&
          (userId ?? row.user_id) === row.user_id,
      ),

    findKnownIds: async (table, ids) =>
      new Set(
        (await selectByIds(`SELECT id FROM ${table} WHERE id IN`, ids)).map(
          row => row.id,
        ),
      ),

    // When each user's phone last passed this shipment's work, by user.
    listLastPassed: async shipmentId =>
      Object.fromEntries(
        (
          await database.query(
            `SELECT user_id, MAX(signed_at) AS at FROM proofs
              WHERE shipment_id = ? GROUP BY user_id`,
            [shipmentId],
          )
        ).map(row => [row.user_id, row.at]),
      ),

    // What the server has now, so that any copy it gives from now on holds it.
    listAccepted: async shipmentId => {
      const changes = await listUnvouchedRows(shipmentId, 'state IS NULL');
      const proofs = await database.query(
        `SELECT id FROM proofs WHERE shipment_id = ? AND in_copy = 0
          AND change_count > 0 AND NOT EXISTS (
            SELECT 1 FROM unaccepted CROSS JOIN changes USING (id)
            WHERE changes.shipment_id = proofs.shipment_id AND state = 'unsent'
          )`,
        [shipmentId],
      );
      return {
        changeIds: changes.map(row => row.id),
        proofIds: proofs.map(row => row.id),
      };
    },

    markInCopy: (transaction, shipmentId, { changeIds, proofIds }) => {
      vouch(transaction, shipmentId, changeIds);
      transaction.add(
        forIds('UPDATE proofs SET in_copy = 1 WHERE id IN', proofIds),
      );
    },
  };
};
