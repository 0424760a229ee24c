import { forIds, insertRows } from './sql.js';

const INSERT =
  'INSERT OR IGNORE INTO media (kind, id, shipment_id, hash, state)';
const UNSENT = `('unrendered', 'pending', 'failed')`;

// Where each photo and PDF stands. One made here goes (unrendered →) pending →
// uploaded, or failed when its retries run out. Others go wanted →
// (previewed, with a small copy of a photo →) fetched.
export const openMedia = (database, transact) => {
  const write = (transaction, statements) => {
    if (statements.length > 0) {
      transaction.add(statements);
      transaction.afterCommit(() => {
        transaction.written.media = true;
      });
    }
  };

  const noteMadeHere = (transaction, writes) => {
    const rows = [];
    for (const { type, record, isNew } of writes) {
      if (isNew && type === 'photos') {
        rows.push([
          'photo',
          record.id,
          record.shipmentId,
          record.hash,
          'pending',
        ]);
      } else if (isNew && type === 'documents') {
        rows.push(['pdf', record.id, record.shipmentId, null, 'unrendered']);
      }
    }
    write(transaction, insertRows(INSERT, rows));
  };

  // A file that the server has is wanted here. One that it lacks, after a
  // restore or damage, is sent again by a phone that has it. It takes a PDF
  // that it has never had only from the user who signed, or with their proof.
  const noteOnServer = (transaction, { photos = [], documents = [] }, user) => {
    const stored = [
      ...photos.filter(photo => photo.remoteKey),
      ...documents.filter(document => document.pdfKey),
    ].map(({ id }) => id);
    write(transaction, [
      ...insertRows(INSERT, [
        ...photos
          .filter(photo => photo.remoteKey)
          .map(one => ['photo', one.id, one.shipmentId, one.hash, 'wanted']),
        ...documents
          .filter(document => document.pdfKey)
          .map(one => ['pdf', one.id, one.shipmentId, one.pdfHash, 'wanted']),
      ]),
      // This phone's copy may be the damaged one, and a colleague's has arrived.
      ...forIds(
        `UPDATE media SET state = 'wanted', attempts = 0, retry_at = ''
          WHERE state IN ('pending', 'failed') AND attempts > 0 AND id IN`,
        stored,
      ),
      // A file that was passed between phones need go up only once.
      ...forIds(
        `UPDATE media SET state = 'uploaded' WHERE state = 'pending' AND id IN`,
        stored,
      ),
      ...forIds(
        `UPDATE media SET state = 'pending', attempts = 0, retry_at = ''
          WHERE kind = 'pdf' AND state IN ('uploaded', 'fetched') AND EXISTS (
            SELECT 1 FROM proofs WHERE proofs.shipment_id = media.shipment_id
            AND instr(pdfs, media.hash) > 0
          ) AND id IN`,
        documents.filter(one => !one.pdfKey).map(one => one.id),
      ),
      ...forIds(
        `UPDATE media SET state = 'pending', attempts = 0, retry_at = ''
          WHERE kind = 'photo' AND state IN ('uploaded', 'fetched') AND id IN`,
        photos.filter(photo => !photo.remoteKey).map(photo => photo.id),
      ),
      ...forIds(
        `UPDATE media SET state = 'pending', attempts = 0, retry_at = ''
          WHERE kind = 'pdf' AND state IN ('uploaded', 'fetched') AND id IN`,
        documents
          .filter(
            one => !one.pdfKey && (one.pdfHash || one.createdBy === user.id),
          )
          .map(one => one.id),
      ),
    ]);
  };

  const notePassed = ({ kind, id, shipmentId, hash, state }) =>
    transact(transaction =>
      write(
        transaction,
        insertRows(INSERT.replace('IGNORE', 'REPLACE'), [
          [kind, id, shipmentId, hash, state],
        ]),
      ),
    );

  const update = ({ kind, id, hash, state, attempts = 0, retryAt = '' }) =>
    transact(transaction =>
      write(transaction, [
        [
          `UPDATE media SET hash = ?, state = ?, attempts = ?, retry_at = ?
            WHERE kind = ? AND id = ?`,
          [hash, state, attempts, retryAt, kind, id],
        ],
      ]),
    );

  const retryNow = () =>
    transact(transaction =>
      write(transaction, [
        [
          `UPDATE media SET state = 'pending', attempts = 0, retry_at = ''
            WHERE state IN ('pending', 'failed')`,
          [],
        ],
        [`UPDATE media SET retry_at = '' WHERE state = 'wanted'`, []],
      ]),
    );

  const select = (where, params) =>
    database.query(
      `SELECT kind, id, shipment_id AS shipmentId, hash, state, attempts,
        retry_at AS retryAt FROM media WHERE ${where} ORDER BY rowid`,
      params,
    );

  return {
    noteMadeHere,
    noteOnServer,
    notePassed,
    update,
    retryNow,
    notePreviewed: id =>
      transact(transaction =>
        write(transaction, [
          [
            `UPDATE media SET state = 'previewed' WHERE kind = 'photo' AND id = ? AND state = 'wanted'`,
            [id],
          ],
        ]),
      ),
    listWanted: async shipmentIds => {
      const files = [];
      for (const id of shipmentIds) {
        files.push(
          ...(await select(`shipment_id = ? AND state = 'wanted'`, [id])),
        );
      }
      return files;
    },
    inState: (state, kind) =>
      kind
        ? select('state = ? AND kind = ?', [state, kind])
        : select('state = ?', [state]),
    find: async (kind, id) =>
      (await select('kind = ? AND id = ?', [kind, id]))[0],
    unsentCounts: () =>
      database.query(
        `SELECT kind, state, shipment_id AS shipmentId, COUNT(*) AS count
          FROM media WHERE state IN ${UNSENT} GROUP BY kind, state, shipment_id`,
      ),
  };
};
