import { toHex } from '@exodus/bytes/hex.js';
import { blobAt, createBlobUri, releaseBlobUri } from './blobUris.web';
import { openDirectory } from './opfs.web';
import { pathSegments } from './pathSegments';
import { storageError } from './storageError';
import { connectWorker } from './workerCalls.web';

// One address for each file, kept until the file changes.
const uris = new Map();

function forgetUri(segments) {
  const key = segments.join('/');
  if (uris.has(key)) {
    releaseBlobUri(uris.get(key));
    uris.delete(key);
  }
}

const openParent = (segments, options) =>
  openDirectory(segments.slice(0, -1), options);

async function read(segments) {
  const parent = await openParent(segments, { create: false });
  return (await parent.getFileHandle(segments.at(-1))).getFile();
}

async function unlessMissing(work) {
  try {
    await work;
    return true;
  } catch (error) {
    if (error.name === 'NotFoundError') {
      return false;
    }
    throw error;
  }
}

async function remove(segments) {
  forgetUri(segments);
  await unlessMissing(
    openParent(segments, { create: false }).then(parent =>
      parent.removeEntry(segments.at(-1), { recursive: true }),
    ),
  );
}

async function write(segments, contents) {
  const draftName = `${crypto.randomUUID()}.draft`;
  let parent;
  try {
    parent = await openParent(segments);
    const draft = await parent.getFileHandle(draftName, { create: true });
    const stream = await draft.createWritable();
    await new Blob([contents]).stream().pipeTo(stream);
    await draft.move(parent, segments.at(-1));
    forgetUri(segments);
  } catch (error) {
    // The write's failure is the one to report.
    await parent?.removeEntry(draftName).catch(() => {});
    throw storageError(error);
  }
}

let callAppender;

async function append(segments, bytes) {
  callAppender ??= connectWorker(
    new Worker(new URL('./appendWorker.web.js', import.meta.url), {
      type: 'module',
    }),
  );
  // A view would take the whole of its buffer along to the worker.
  await callAppender('append', segments, bytes.slice());
  forgetUri(segments);
}

// Changes to one file run in turn, as they do on a phone.
const inTurn = (segments, change) =>
  navigator.locks.request(segments.join('/'), change);

async function measureTree(directory) {
  let bytes = 0;
  for await (const entry of directory.values()) {
    // A draft may be gone by the time that it is measured.
    bytes += await (entry.kind === 'directory'
      ? measureTree(entry)
      : entry.getFile().then(
          file => file.size,
          () => 0,
        ));
  }
  return bytes;
}

export async function openFolder(name) {
  const root = ['folders', ...pathSegments(name)];
  const at = path => [...root, ...pathSegments(path)];
  await openDirectory(root);

  const readBytes = async path =>
    new Uint8Array(await (await read(at(path))).arrayBuffer());
  const replace = async (path, contents) =>
    inTurn(at(path), () => write(at(path), contents));

  return {
    writeText: replace,
    readText: async path => (await read(at(path))).text(),
    writeBytes: replace,
    readBytes,
    appendBytes: async (path, bytes) =>
      inTurn(at(path), () => append(at(path), bytes)),
    exists: async path => unlessMissing(read(at(path))),
    remove: async path => inTurn(at(path), () => remove(at(path))),
    size: async path => (await read(at(path))).size,
    usedBytes: async () => measureTree(await openDirectory(root)),
    async freeBytes() {
      const { quota, usage } = await navigator.storage.estimate();
      return quota - usage;
    },
    async hash(path) {
      const bytes = await readBytes(path);
      return toHex(
        new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)),
      );
    },
    async adopt(temporaryUri, path) {
      await replace(path, blobAt(temporaryUri));
      releaseBlobUri(temporaryUri);
    },
    async uri(path) {
      const key = at(path).join('/');
      const file = await read(at(path));
      if (!uris.has(key)) {
        uris.set(key, createBlobUri(file));
      }
      return uris.get(key);
    },
    async formPart(path, mimeType) {
      const file = await read(at(path));
      return new File([file], file.name, { type: mimeType });
    },
    async clear() {
      [...uris.keys()]
        .filter(key => key.startsWith(`${root.join('/')}/`))
        .forEach(key => forgetUri([key]));
      await remove(root);
    },
  };
}
