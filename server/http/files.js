import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { findPdfPath } from '../services/storedFiles.js';

// A document's original, or a reprint while the server lacks that.
export const sendPdf = async (backend, reply, document) => {
  const path = await findPdfPath(backend, document);
  if (path) {
    const { size } = await stat(path);
    return reply
      .type('application/pdf')
      .header('content-length', size)
      .send(createReadStream(path));
  }
  const reprint = await backend.workers.run('reprint', document);
  return reply
    .type('application/pdf')
    .header('x-reprint', 'true')
    .send(reprint);
};
