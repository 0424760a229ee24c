import { refusal } from './refusals.js';

// Files are named by their hash, so none is ever overwritten.
const keyMaker = (folder, ending) => hash =>
  `${folder}/${hash.slice(0, 2)}/${hash}.${ending}`;

export const photoKey = keyMaker('photos', 'jpg');
export const pdfKey = keyMaker('pdfs', 'pdf');
export const snapshotKey = keyMaker('snapshots', 'json');

export const checkHash = (actual, claimed) => {
  if (claimed && claimed !== actual) {
    throw refusal('hash_mismatch', 'The file does not match its hash');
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

export const attachPdf = async (ledger, { id, hash }, user) => {
  const document = await ledger.fetch('documents', id);
  if (!document) {
    throw refusal('waiting', 'The document has not arrived yet');
  }
  if (document.pdfHash && document.pdfHash !== hash) {
    throw refusal('signed', 'The document already has its PDF');
  }
  if (document.createdBy !== user.id) {
    throw refusal('forbidden', 'Only the signing phone sends the PDF');
  }
  ledger.derive('documents', id, { pdfKey: pdfKey(hash), pdfHash: hash });
  return { pdfKey: pdfKey(hash) };
};
