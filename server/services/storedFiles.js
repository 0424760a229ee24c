import { ruleError } from '../../src/domain/errors/index.js';
import { pdfKey, photoKey, snapshotKey } from '../../src/domain/merge/index.js';
import { createReader } from '../storage/records.js';
import { transact } from '../storage/transaction.js';
import { readCarriedRecord } from '../verify/carriedRecord.js';

// Every stored file is read through here, and so is checked against its hash.
// A record whose file is lost gives up its key, which makes any phone that has
// a good copy send it again. It gets the key back once the file is sound.

const noteKey = async (backend, type, record, field, key) => {
  if (record && (record[field] ?? null) !== key) {
    await transact(backend, record.orgId, async ({ ledger }) => {
      await ledger.fetch(type, record.id);
      ledger.derive(type, record.id, { [field]: key });
    });
  }
};

// A photo's bytes, or null if they have not arrived or are lost.
export const findPhotoBytes = async (backend, orgId, id) => {
  const reader = createReader(backend.db, orgId);
  const photo = await reader.get('photos', id);
  const upload = (await reader.uploads([id])).find(({ hash, held }) =>
    photo ? hash === photo.hash : !held,
  );
  if (!upload) {
    return null;
  }
  const key = photoKey(upload.hash);
  const bytes = await backend.media.read(orgId, key);
  await noteKey(backend, 'photos', photo, 'remoteKey', bytes && key);
  return bytes;
};

// Where a document's original PDF is, or null if it has not arrived or is lost.
export const findPdfPath = async (backend, document) => {
  const { orgId, pdfHash } = document;
  if (!pdfHash) {
    return null;
  }
  const key = pdfKey(pdfHash);
  const isSound = await backend.media.isSound(orgId, key);
  await noteKey(backend, 'documents', document, 'pdfKey', isSound ? key : null);
  return isSound ? backend.media.locate(orgId, key) : null;
};

// The signed text. A lost one is taken from the PDF, which carries it.
export const findSnapshot = async (backend, document) => {
  const { id, orgId, contentHash } = document;
  const key = snapshotKey(contentHash);
  const stored = await backend.media.read(orgId, key);
  if (stored) {
    return stored.toString();
  }
  const path = await findPdfPath(backend, document);
  // Older releases kept a PDF without looking inside it.
  const carried = path && (await readCarriedRecord(path, id).catch(() => null));
  if (carried?.contentHash !== contentHash) {
    return null;
  }
  await backend.media.write(orgId, key, carried.snapshot);
  return carried.snapshot.toString();
};

export const readSnapshot = async (backend, document) =>
  (await findSnapshot(backend, document)) ??
  Promise.reject(ruleError('snapshot_lost'));

export const getDocument = async ({ db }, orgId, id) =>
  (await createReader(db, orgId).get('documents', id)) ??
  Promise.reject(ruleError('document_not_found'));

// Checks the files of each `{ type, orgId, id }`, as a request for them would.
export const recheckFiles = async (backend, references) => {
  for (const { type, orgId, id } of references) {
    if (type === 'photos') {
      await findPhotoBytes(backend, orgId, id);
    } else {
      const document = await getDocument(backend, orgId, id);
      await findSnapshot(backend, document);
      await findPdfPath(backend, document);
    }
  }
};
