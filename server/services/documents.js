import { open } from 'node:fs/promises';
import {
  attachPdf,
  checkHash,
  pdfKey,
  snapshotKey,
} from '../../src/domain/merge/index.js';
import { notFound, ruleError } from '../../src/domain/errors/index.js';
import { createReader } from '../storage/records.js';
import { transact } from '../storage/transaction.js';
import { holdPdf } from './handIns.js';

// Readers look this far from the end for the closing mark.
const TRAILER_BYTES = 1024;

const checkPdf = async path => {
  const handle = await open(path);
  try {
    const { size } = await handle.stat();
    const textAt = async position => {
      const { buffer } = await handle.read({
        buffer: Buffer.alloc(TRAILER_BYTES),
        position,
      });
      return buffer.toString('latin1');
    };
    const start = await textAt(0);
    const end = await textAt(Math.max(0, size - TRAILER_BYTES));
    if (!start.startsWith('%PDF-') || !end.includes('%%EOF')) {
      throw ruleError('not_a_pdf');
    }
  } finally {
    await handle.close();
  }
};

// `chunks` is a stream, or a list of buffers.
export const savePdf = (backend, user, { id, hash: claim, chunks }) =>
  backend.media.receive(user.orgId, chunks, async ({ path, hash, keepAs }) => {
    checkHash(hash, claim);
    await checkPdf(path);
    return transact(backend, user.orgId, async transaction => {
      if (user.removed) {
        await holdPdf(transaction, user, { id, hash });
      } else {
        await attachPdf(transaction.ledger, { id, hash }, user);
      }
      await keepAs(pdfKey(hash));
      return { pdfKey: pdfKey(hash) };
    });
  });

export const getDocument = async ({ db }, orgId, id) => {
  const document = await createReader(db, orgId).get('documents', id);
  if (!document) {
    throw notFound('document');
  }
  return document;
};

export const readSnapshot = async ({ media }, { orgId, contentHash }) =>
  (await media.read(orgId, snapshotKey(contentHash))).toString();
