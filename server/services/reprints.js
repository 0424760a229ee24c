import { renderPdf } from '../../src/domain/pdf/index.js';
import { loadFont } from '../fonts.js';
import { atPrintSize } from '../printPhotos.js';
import { createReader } from '../storage/records.js';
import { sha256 } from './secrets.js';
import { findPhotoBytes, readSnapshot } from './storedFiles.js';

// A copy of a document whose PDF has not arrived, made from the signed text.
export const renderReprint = async (backend, document) => {
  const { orgId, shipmentId } = document;
  const reader = createReader(backend.db, orgId);

  const loadPhoto = async ({ id, hash }, size) => {
    const bytes = await findPhotoBytes(backend, orgId, id);
    return bytes && sha256(bytes) === hash ? atPrintSize(bytes, size) : null;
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
