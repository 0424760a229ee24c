import { hashContent } from '../../src/domain/documents/canonical.js';
import { checkRecord } from '../../src/domain/documents/checkSitting.js';
import { ruleError } from '../../src/domain/errors/index.js';
import { readAttachments } from './attachments.js';

// The signed record in a PDF, once its hashes have been checked.
export const readRecord = pdf => {
  if (pdf.toString('latin1', 0, 5) !== '%PDF-') {
    throw ruleError('not_verified', { reason: 'The file is not a PDF.' });
  }
  const { snapshot, seal, document } = readAttachments(pdf);
  return {
    ...checkRecord({
      snapshotText: snapshot.toString(),
      sealText: seal.toString(),
      documentText: document.toString(),
    }),
    fileHash: hashContent(pdf),
  };
};
