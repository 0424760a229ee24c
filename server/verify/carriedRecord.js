import { ruleError } from '../../src/domain/errors/index.js';
import { limits } from '../../src/domain/limits.js';
import { describeAttachedDocument } from '../../src/domain/pdf/attachments.js';
import { createTurns } from '../../src/domain/turns.js';
import { sha256 } from '../services/secrets.js';
import { readFilePart } from '../storage/media.js';
import { readAttachments } from './attachments.js';

// Only the fonts and the index follow the attachments, so the pages go unread.
const TAIL_BYTES = 2 * limits.snapshotBytes;

// Readers look this far from the end for the closing mark.
const TRAILER_BYTES = 1024;

const inTurn = createTurns();

// The record that a PDF carries: the `snapshot`'s bytes, and the hashes of that
// and of the seal. It must be the original of the document with this id.
export const findCarriedRecord = (start, tail, id) => {
  if (
    start.toString('latin1', 0, 5) !== '%PDF-' ||
    !tail.subarray(-TRAILER_BYTES).includes('%%EOF')
  ) {
    throw ruleError('not_a_pdf');
  }
  const { snapshot, seal, document } = readAttachments(tail);
  const hashes = { contentHash: sha256(snapshot), sealHash: sha256(seal) };
  if (document.toString() !== describeAttachedDocument({ id, ...hashes })) {
    throw ruleError('pdf_of_other_record');
  }
  return { ...hashes, snapshot };
};

// One file at a time, so that many uploads ending at once take little memory.
export const readCarriedRecord = (path, id) =>
  inTurn(async () =>
    findCarriedRecord(
      await readFilePart(path, 5),
      await readFilePart(path, -TAIL_BYTES),
      id,
    ),
  );
