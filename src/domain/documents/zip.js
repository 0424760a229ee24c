import { Zip, ZipDeflate } from 'fflate';
import { sumBy } from '../collections.js';
import { ruleError } from '../errors/index.js';

const SLICE_BYTES = 256 * 1024;
// The most that a zip holds without the 64-bit extension, less its index.
const MOST_BYTES = 2 ** 32 - 32 * 1024 * 1024;
const MOST_FILES = 65535;
const UNIX = 3;
const READABLE_FILE = 0o100644 * 2 ** 16;

const joined = chunks => {
  const bytes = new Uint8Array(sumBy(chunks, chunk => chunk.length));
  let at = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, at);
    at += chunk.length;
  }
  return bytes;
};

// Writes a zip a slice at a time, so it never has to fit in memory.
export const createZip = ({ write, pace, now }) => {
  const waiting = [];
  let size = 0;
  let count = 0;
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    waiting.push(chunk);
  });

  const flush = async () => {
    if (waiting.length > 0) {
      await write(joined(waiting.splice(0)));
    }
    await pace.rest();
  };

  // PDFs and JPEGs are compressed already, so level 0 only copies them.
  const add = async (name, bytes, level = 0) => {
    size += bytes.length;
    count += 1;
    if (size > MOST_BYTES || count > MOST_FILES) {
      throw ruleError('claim_file_too_large');
    }
    const file = new ZipDeflate(name, { level });
    file.mtime = now;
    // unzip reads the names in a zip from MS-DOS as code page 437, even those
    // that are marked as UTF-8.
    file.os = UNIX;
    file.attrs = READABLE_FILE;
    zip.add(file);
    let at = 0;
    do {
      const slice = bytes.subarray(at, at + SLICE_BYTES);
      at += SLICE_BYTES;
      file.push(slice, at >= bytes.length);
      await flush();
    } while (at < bytes.length);
  };

  const end = () => {
    zip.end();
    return flush();
  };

  return { add, end };
};
