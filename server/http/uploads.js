import { ruleError } from '../../src/domain/errors/index.js';
import { parseOrThrow } from '../../src/domain/records/types.js';

// Room for the text fields and the boundaries.
const FORM_BYTES = 16 * 1024;

const unreadable = error =>
  ruleError('upload_unreadable', { reason: error.message });

async function* readChunks(file, maxBytes) {
  try {
    yield* file;
  } catch (error) {
    throw unreadable(error);
  }
  if (file.truncated) {
    throw ruleError('file_too_large', { bytes: maxBytes });
  }
}

// Reads a multipart form whose text fields come before its one file.
export const readUpload = async (request, { fields, maxBytes }) => {
  if (Number(request.headers['content-length']) > maxBytes + FORM_BYTES) {
    throw ruleError('file_too_large', { bytes: maxBytes });
  }
  const part = await request
    .file({
      limits: { fileSize: maxBytes, files: 1, fields: 8, fieldSize: 256 },
    })
    .catch(error => Promise.reject(unreadable(error)));
  if (part?.fieldname !== 'file') {
    throw ruleError('upload_without_file');
  }
  const values = Object.entries(part.fields).map(([name, field]) => [
    name,
    field.value,
  ]);
  return {
    ...parseOrThrow(fields, Object.fromEntries(values)),
    chunks: readChunks(part.file, maxBytes),
  };
};
