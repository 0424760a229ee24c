import { inflateSync } from 'node:zlib';
import { mapValues } from '../../src/domain/collections.js';
import { ruleError } from '../../src/domain/errors/index.js';
import { limits } from '../../src/domain/limits.js';
import { attachmentNames } from '../../src/domain/pdf/attachments.js';

// Enough for any one dictionary around an attachment.
const WINDOW = 400;

// Reads only the layout that this app writes. A file that another program has
// saved again is no longer the signed file, so it need not be readable.
const readAttachment = (pdf, name) => {
  const textAt = at => (at < 0 ? '' : pdf.toString('latin1', at, at + WINDOW));
  const specification = textAt(
    pdf.lastIndexOf(`/Type /Filespec\n/F (${name})`),
  );
  const [, object] = /\/EF <<\n\/F (\d+) 0 R/.exec(specification) ?? [];
  const start = pdf.lastIndexOf(`\n${object} 0 obj\n<<\n/Type /EmbeddedFile`);
  const [head, length] =
    /^[^]*?\/Length (\d+)\n>>\nstream\n/.exec(textAt(start)) ?? [];
  if (!head) {
    throw ruleError('attachment_missing', { name });
  }
  const from = start + head.length;
  try {
    return inflateSync(pdf.subarray(from, from + Number(length)), {
      maxOutputLength: limits.snapshotBytes,
    });
  } catch {
    throw ruleError('attachment_damaged', { name });
  }
};

// The bytes of a signed PDF's `snapshot`, `seal` and `document`.
export const readAttachments = pdf =>
  mapValues(attachmentNames, name => readAttachment(pdf, name));
