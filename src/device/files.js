import * as FS from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { Platform } from 'react-native';
import { DeviceError } from './DeviceError';
import { fromFileUri, toFileUri } from './fileUri';
import { removeLeftovers } from './leftovers';
import { pathSegments } from './pathSegments';
import { storageError } from './storageError';

const NEARLY_FULL_BYTES = 16 * 1024 * 1024;
// Bytes cross to native code as base64, at several times their size in memory.
const PART_BYTES = 768 * 1024;
let drafts = 0;

async function removeIfPresent(file) {
  if (await FS.exists(file)) {
    await FS.unlink(file);
  }
}

async function changeFile(file, change) {
  try {
    await FS.mkdir(file.slice(0, file.lastIndexOf('/')));
    await change();
  } catch (error) {
    // iOS reports every failed write as a missing file, so ask the disk.
    const { freeSpace } = await FS.getFSInfo();
    throw freeSpace < NEARLY_FULL_BYTES
      ? new DeviceError('disk_full', error)
      : storageError(error);
  }
}

async function appendParts(file, bytes, from = 0) {
  for (let at = from; at < bytes.length; at += PART_BYTES) {
    await FS.appendFile(
      file,
      toBase64(bytes.subarray(at, at + PART_BYTES)),
      'base64',
    );
  }
}

async function readParts(file) {
  const bytes = new Uint8Array(Number((await FS.stat(file)).size));
  for (let at = 0; at < bytes.length; at += PART_BYTES) {
    bytes.set(fromBase64(await FS.read(file, PART_BYTES, at, 'base64')), at);
  }
  return bytes;
}

// `fill(path)` writes the contents, in one call if `isWhole`.
const write = (file, fill, isWhole) =>
  changeFile(file, async () => {
    const onIos = Platform.OS === 'ios';
    // iOS makes one write atomic by itself, and cannot move onto an existing file.
    if (onIos && isWhole) {
      await fill(file);
      return;
    }
    const draft = `${file}.${drafts++}.draft`;
    try {
      await fill(draft);
      if (onIos) {
        await removeIfPresent(file);
      }
      await FS.moveFile(draft, file);
    } catch (error) {
      await removeIfPresent(draft);
      throw error;
    }
  });

const writeBytes = (file, bytes) =>
  write(
    file,
    async path => {
      await FS.writeFile(
        path,
        toBase64(bytes.subarray(0, PART_BYTES)),
        'base64',
      );
      await appendParts(path, bytes, PART_BYTES);
    },
    bytes.length <= PART_BYTES,
  );

async function measureTree(directory) {
  let bytes = 0;
  for (const entry of await FS.readDir(directory)) {
    bytes += entry.isDirectory()
      ? await measureTree(entry.path)
      : Number(entry.size);
  }
  return bytes;
}

export async function openFolder(name) {
  const root = [FS.DocumentDirectoryPath, ...pathSegments(name)].join('/');
  const at = path => [root, ...pathSegments(path)].join('/');
  const create = () => FS.mkdir(root, { NSURLIsExcludedFromBackupKey: true });
  await create();

  return {
    writeText: async (path, text) =>
      write(at(path), file => FS.writeFile(file, text, 'utf8'), true),
    readText: async path => FS.readFile(at(path), 'utf8'),
    writeBytes: async (path, bytes) => writeBytes(at(path), bytes),
    readBytes: async path => readParts(at(path)),
    appendBytes: async (path, bytes) =>
      changeFile(at(path), () => appendParts(at(path), bytes)),
    exists: async path => FS.exists(at(path)),
    remove: async path => removeIfPresent(at(path)),
    size: async path => (await FS.stat(at(path))).size,
    usedBytes: () => measureTree(root),
    freeBytes: async () => (await FS.getFSInfo()).freeSpace,
    hash: async path => FS.hash(at(path), 'sha256'),
    async adopt(temporaryUri, path) {
      const source = fromFileUri(temporaryUri);
      // A missing source must fail before the file that it replaces is gone.
      await FS.stat(source);
      await changeFile(at(path), async () => {
        await removeIfPresent(at(path));
        await FS.moveFile(source, at(path));
      });
    },
    uri: async path => toFileUri(at(path)),
    formPart: async (path, mimeType) => ({
      uri: toFileUri(at(path)),
      type: mimeType,
      name: pathSegments(path).pop(),
    }),
    async clear() {
      await removeIfPresent(root);
      await create();
      await removeLeftovers();
    },
  };
}
