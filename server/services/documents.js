import { readFile } from 'node:fs/promises';
import {
  attachPdf,
  checkHash,
  pdfKey,
  snapshotKey,
} from '../../src/domain/merge/index.js';
import { transact } from '../storage/transaction.js';
import { readCarriedRecord } from '../verify/carriedRecord.js';
import { holdPdf } from './handIns.js';
import { renderReprint } from './reprints.js';
import { findPdfPath } from './storedFiles.js';

// `chunks` is a stream, or a list of buffers.
export const savePdf = (backend, user, { id, hash: claim, chunks }) =>
  backend.media.receive(user.orgId, chunks, async ({ path, hash, keepAs }) => {
    checkHash(hash, claim);
    const { snapshot, ...hashes } = await readCarriedRecord(path, id);
    const pdf = { id, hash, ...hashes };
    return transact(backend, user.orgId, async transaction => {
      if (user.removed) {
        await holdPdf(transaction, user, pdf);
      } else {
        const { pdfHash } =
          (await transaction.ledger.fetch('documents', id)) ?? {};
        await attachPdf(transaction.ledger, pdf, user);
        // A PDF that comes again was lost, and its snapshot may be too.
        if (pdfHash) {
          await backend.media.write(
            user.orgId,
            snapshotKey(pdf.contentHash),
            snapshot,
          );
        }
      }
      await keepAs(pdfKey(hash));
      return { pdfKey: pdfKey(hash) };
    });
  });

// The signing phone's file, or a reprint while the server lacks that.
export const readPdf = async (backend, document) => {
  const path = await findPdfPath(backend, document);
  return path
    ? { bytes: await readFile(path), reprint: false }
    : { bytes: await renderReprint(backend, document), reprint: true };
};
