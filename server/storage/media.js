import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import {
  mkdir,
  open,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { dirname, join, parse, relative, resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { DAY } from '../../src/domain/durations.js';
import { requireRoom } from './diskSpace.js';

const MB = 1024 * 1024;

const flush = async path => {
  const handle = await open(path, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
};

// A new name is only safe once its folder is flushed, and so for new folders.
const moveDurably = async (from, to) => {
  const firstMade = await mkdir(dirname(to), { recursive: true });
  await rename(from, to);
  // Windows cannot flush a folder; NTFS journals the names itself.
  if (process.platform !== 'win32') {
    const top = dirname(firstMade ?? to);
    for (let at = dirname(to); at.length >= top.length; at = dirname(at)) {
      await flush(at);
    }
  }
};

const writeAndHash = async (path, chunks) => {
  const hash = createHash('sha256');
  const handle = await open(path, 'wx');
  try {
    for await (const chunk of chunks) {
      hash.update(chunk);
      await handle.writeFile(chunk);
    }
    await handle.sync();
  } finally {
    await handle.close();
  }
  return hash.digest('hex');
};

// Returns the content's hash.
export const writeDurably = async (path, chunks) => {
  const draft = `${resolve(path)}.draft`;
  const hash = await writeAndHash(draft, chunks);
  await moveDurably(draft, resolve(path));
  return hash;
};

const mediaFolder = dataDir => resolve(dataDir, 'media');

// A path is made of an organisation's id and a hash, never of a client's text.
export const locateFile = (dataDir, orgId, key) =>
  join(mediaFolder(dataDir), orgId, key);

// A file's first bytes or, when `length` is negative, its last.
export const readFilePart = async (path, length) => {
  const { size } = await stat(path);
  const range =
    length < 0 ? { start: Math.max(0, size + length) } : { end: length - 1 };
  return buffer(createReadStream(path, { ...range, highWaterMark: MB }));
};

const faultsByCode = { ENOENT: 'missing', EIO: 'damaged' };

// Gives null, or says whether a file is 'missing' or 'damaged'. `copy` reads
// the file and gives the hash of what it read.
const findFault = (path, copy) =>
  copy().then(
    hash => (hash === parse(path).name ? null : 'damaged'),
    error => faultsByCode[error.code] ?? Promise.reject(error),
  );

const hashChunks = async chunks => {
  const hash = createHash('sha256');
  for await (const chunk of chunks) {
    hash.update(chunk);
  }
  return hash.digest('hex');
};

const INCOMING = '.incoming';

// Uploads that a crash cut short. Another process may own the newer ones.
const sweep = async folder => {
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    const found = await stat(path).catch(() => null);
    if (found?.mtimeMs < Date.now() - DAY) {
      await rm(path, { force: true });
    }
  }
};

// `onFault({ path, fault })` hears of each stored file that is not as it was.
export const openMedia = async (dataDir, onFault = () => {}) => {
  const root = mediaFolder(dataDir);
  await mkdir(join(root, INCOMING), { recursive: true, mode: 0o700 });
  await sweep(join(root, INCOMING));
  const locate = (orgId, key) => locateFile(dataDir, orgId, key);

  // Gives `decide` a flushed temporary file, which is gone unless it is kept.
  const receive = async (orgId, chunks, decide) => {
    const path = join(root, INCOMING, randomUUID());
    try {
      const hash = await writeAndHash(path, chunks);
      const keepAs = key => moveDurably(path, locate(orgId, key));
      return await decide({ path, hash, keepAs });
    } finally {
      await rm(path, { force: true });
    }
  };

  // The same for a request's body, which need not outlive a crash.
  const spool = async (chunks, consume) => {
    const path = join(root, INCOMING, randomUUID());
    try {
      await writeFile(path, chunks, { flag: 'wx' });
      return await consume(path);
    } finally {
      await rm(path, { force: true });
    }
  };

  const check = async (path, hashFile) => {
    const fault = await findFault(path, hashFile);
    if (fault) {
      onFault({ path, fault });
    }
    return !fault;
  };

  const isSound = (orgId, key) => {
    const path = locate(orgId, key);
    return check(path, () =>
      hashChunks(createReadStream(path, { highWaterMark: MB })),
    );
  };

  // Null when the file is missing or damaged.
  const read = async (orgId, key) => {
    const path = locate(orgId, key);
    let bytes;
    const hashFile = async () => hashChunks([(bytes = await readFile(path))]);
    return (await check(path, hashFile)) ? bytes : null;
  };

  return {
    locate,
    receive,
    spool,
    requireRoom: () => requireRoom(root),
    isSound,
    read,
    write: (orgId, key, content) =>
      receive(orgId, [Buffer.from(content)], file => file.keepAs(key)),
  };
};

async function* filesIn(folder) {
  for (const entry of await readdir(folder, { withFileTypes: true })) {
    if (entry.name.startsWith('.')) {
      continue;
    }
    const path = join(folder, entry.name);
    yield* entry.isDirectory() ? filesIn(path) : [path];
  }
}

// Copies every file that still has the hash that names it. Returns how many
// did, and the paths of those that did not.
export const copyMedia = async (fromDataDir, toDataDir) => {
  const from = mediaFolder(fromDataDir);
  const media = await openMedia(toDataDir);
  const copied = { files: 0, damaged: [] };
  for await (const path of existsSync(from) ? filesIn(from) : []) {
    const copy = () =>
      media.receive('', createReadStream(path), async ({ hash, keepAs }) => {
        if (hash === parse(path).name) {
          await keepAs(relative(from, path));
        }
        return hash;
      });
    if (await findFault(path, copy)) {
      copied.damaged.push(path);
    } else {
      copied.files += 1;
    }
  }
  return copied;
};
