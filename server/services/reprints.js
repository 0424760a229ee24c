import { photoKey } from '../../src/domain/merge/index.js';
import { renderPdf } from '../../src/domain/pdf/index.js';
import { loadFont } from '../fonts.js';
import { atPrintSize } from '../printPhotos.js';
import { createReader } from '../storage/records.js';
import { readSnapshot } from './documents.js';

// A copy of a document whose PDF has not arrived, made from the signed text.
export const renderReprint = async (backend, document) => {
  const { orgId, shipmentId } = document;
  const reader = createReader(backend.db, orgId);

  const loadPhoto = async ({ id, hash }, size) => {
    const uploads = await reader.uploads([id]);
    if (!uploads.some(upload => upload.hash === hash)) {
      return null;
    }
    return atPrintSize(backend.media.pathOf(orgId, photoKey(hash)), size);
  };

  const signatures = (await reader.contents(shipmentId, 'signatures'))
    .map(entry => entry.record)
    .filter(signature => signature.documentId === document.id);
  const pdf = await renderPdf({
    document,
    signatures,
    snapshotText: await readSnapshot(backend, document),
    mark: 'reprint',
    loadPhoto,
    loadFont,
  });
  return Buffer.from(pdf.buffer, pdf.byteOffset, pdf.byteLength);
};
