import * as FS from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { Platform } from 'react-native';
import { DeviceError } from './DeviceError';
import { fromFileUri, toFileUri } from './fileUri';
import { removeLeftovers } from './leftovers';
import { pathSegments } from './pathSegments';
import { storageError } from './storageError';

const NEARLY_FULL_BYTES = 16 * 1024 * 1024;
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

const write = (file, contents, encoding) =>
  changeFile(file, async () => {
    // iOS writes atomically by itself, and cannot move onto an existing file.
    if (Platform.OS === 'ios') {
      await FS.writeFile(file, contents, encoding);
      return;
    }
    const draft = `${file}.${drafts++}.draft`;
    try {
      await FS.writeFile(draft, contents, encoding);
      await FS.moveFile(draft, file);
    } catch (error) {
      await removeIfPresent(draft);
      throw error;
    }
  });

export async function openFolder(name) {
  const root = [FS.DocumentDirectoryPath, ...pathSegments(name)].join('/');
  const at = path => [root, ...pathSegments(path)].join('/');
  const create = () => FS.mkdir(root, { NSURLIsExcludedFromBackupKey: true });
  await create();

  return {
    writeText: async (path, text) => write(at(path), text, 'utf8'),
    readText: async path => FS.readFile(at(path), 'utf8'),
    writeBytes: async (path, bytes) =>
      write(at(path), toBase64(bytes), 'base64'),
    readBytes: async path => fromBase64(await FS.readFile(at(path), 'base64')),
    appendBytes: async (path, bytes) =>
      changeFile(at(path), () =>
        FS.appendFile(at(path), toBase64(bytes), 'base64'),
      ),
    exists: async path => FS.exists(at(path)),
    remove: async path => removeIfPresent(at(path)),
    size: async path => (await FS.stat(at(path))).size,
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
