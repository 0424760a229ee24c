import { inflateSync } from 'node:zlib';
import { hashOf } from '../../src/domain/documents/canonical.js';
import { checkRecord } from '../../src/domain/documents/checkSitting.js';
import { limits } from '../../src/domain/limits.js';
import { attachmentNames } from '../../src/domain/pdf/attachments.js';
import { ruleError } from '../../src/domain/errors/index.js';

const failure = message => ruleError('not_verified', { reason: message });

// Enough for any one dictionary around an attachment.
const WINDOW = 400;

// Reads only the layout that this app writes. A file that another program has
// saved again is no longer the signed file, so it need not be readable.
const attachmentOf = (pdf, name) => {
  const textAt = at => (at < 0 ? '' : pdf.toString('latin1', at, at + WINDOW));
  const specification = textAt(
    pdf.lastIndexOf(`/Type /Filespec\n/F (${name})`),
  );
  const [, object] = /\/EF <<\n\/F (\d+) 0 R/.exec(specification) ?? [];
  const start = pdf.lastIndexOf(`\n${object} 0 obj\n<<\n/Type /EmbeddedFile`);
  const [head, length] =
    /^[^]*?\/Length (\d+)\n>>\nstream\n/.exec(textAt(start)) ?? [];
  if (!head) {
    throw failure(
      `The file has no ${name} attached. It is a draft, or is not as Moving Inventory wrote it.`,
    );
  }
  const from = start + head.length;
  try {
    return inflateSync(pdf.subarray(from, from + Number(length)), {
      maxOutputLength: limits.snapshotBytes,
    }).toString();
  } catch {
    throw failure(`The attached ${name} is damaged.`);
  }
};

// The signed record in a PDF, once its hashes have been checked.
export const readRecord = pdf => {
  if (pdf.toString('latin1', 0, 5) !== '%PDF-') {
    throw failure('The file is not a PDF.');
  }
  return {
    ...checkRecord({
      snapshotText: attachmentOf(pdf, attachmentNames.snapshot),
      sealText: attachmentOf(pdf, attachmentNames.seal),
      documentText: attachmentOf(pdf, attachmentNames.document),
    }),
    fileHash: hashOf(pdf),
  };
};
