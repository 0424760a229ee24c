import { strToU8, Zlib } from 'fflate';
import { canonicalText, buildSeal } from '../documents/canonical.js';

export const attachmentNames = {
  snapshot: 'snapshot.json',
  seal: 'seal.json',
  document: 'document.json',
};

const SLICE_BYTES = 64 * 1024;

// pdfkit's file() checksums and compresses in one go, which for a large
// snapshot would freeze a phone for seconds.
const attach = async (doc, name, text, pace) => {
  const bytes = strToU8(text);
  const stream = doc.ref({
    Type: 'EmbeddedFile',
    Subtype: 'application#2Fjson',
    Filter: 'FlateDecode',
    Params: { Size: bytes.length },
  });
  const zlib = new Zlib({ level: 1 }, chunk => stream.write(chunk));
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    const end = at + SLICE_BYTES;
    zlib.push(bytes.subarray(at, end), end >= bytes.length);
    await pace.rest();
  }
  stream.end();
  // pdfkit writes a boxed string as text, and a plain one as a PDF name.
  const boxed = Object(name);
  const file = doc.ref({
    Type: 'Filespec',
    F: boxed,
    EF: { F: stream },
    UF: boxed,
  });
  file.end();
  doc.addNamedEmbeddedFile(name, file);
};

export const describeAttachedDocument = ({ id, contentHash, sealHash }, mark) =>
  canonicalText({ id, contentHash, sealHash, reprint: mark === 'reprint' });

// The SHA-256 of the first file is the content hash, and of the second the seal.
export const attachRecord = async (doc, record, pace) => {
  const { document, snapshotText, signatures, mark } = record;
  const texts = {
    snapshot: snapshotText,
    seal: canonicalText(buildSeal(document.contentHash, signatures)),
    document: describeAttachedDocument(document, mark),
  };
  for (const [part, text] of Object.entries(texts)) {
    await attach(doc, attachmentNames[part], text, pace);
  }
};
