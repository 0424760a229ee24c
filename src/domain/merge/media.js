import { ruleError } from '../errors/index.js';

// Files are named by their hash, so none is ever overwritten.
const keyMaker = (folder, ending) => hash =>
  `${folder}/${hash.slice(0, 2)}/${hash}.${ending}`;

export const photoKey = keyMaker('photos', 'jpg');
export const pdfKey = keyMaker('pdfs', 'pdf');
export const snapshotKey = keyMaker('snapshots', 'json');

export const checkHash = (actual, claimed) => {
  if (claimed && claimed !== actual) {
    throw ruleError('hash_mismatch');
  }
};

// The bytes may come before the record, which then finds them on arrival.
export const attachPhoto = async (ledger, { id, hash }) => {
  const photo = await ledger.fetch('photos', id);
  const remoteKey = photoKey(hash);
  if (photo) {
    checkHash(hash, photo.hash);
    ledger.derive('photos', id, { remoteKey });
  }
  return { remoteKey };
};

// `pdf` has the file's `hash`, and the hashes of the record that it carries.
export const attachPdf = async (ledger, pdf, user) => {
  const { id, hash, contentHash, sealHash } = pdf;
  const document = await ledger.fetch('documents', id);
  if (!document) {
    throw ruleError('document_not_arrived');
  }
  if (document.contentHash !== contentHash || document.sealHash !== sealHash) {
    throw ruleError('pdf_of_other_record');
  }
  if (document.pdfHash && document.pdfHash !== hash) {
    throw ruleError('pdf_already_kept');
  }
  // Once its hash is known, anyone may replace a file that the server has lost.
  if (!document.pdfHash && document.createdBy !== user.id) {
    throw ruleError('pdf_from_other_phone');
  }
  ledger.derive('documents', id, { pdfKey: pdfKey(hash), pdfHash: hash });
  return { pdfKey: pdfKey(hash) };
};
