import * as FS from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { sharedCopiesFolder } from './leftovers';
import { storageError } from './storageError';

/**
 * Lets the user choose a file that another phone sent. Gives null, or
 * `{ size, read(at, length), close() }`.
 */
export async function pickReceivedFile() {
  const [source] = await FS.pickFile();
  if (!source) {
    return null;
  }
  // Android gives a content address, which can be copied but not measured.
  const copy = `${sharedCopiesFolder()}/received`;
  const close = async () => (await FS.exists(copy)) && FS.unlink(copy);
  try {
    await close();
    await FS.mkdir(sharedCopiesFolder());
    await FS.copyFile(source, copy);
  } catch (error) {
    throw storageError(error);
  }
  return {
    size: Number((await FS.stat(copy)).size),
    read: async (at, length) =>
      fromBase64(await FS.read(copy, length, at, 'base64')),
    close,
  };
}
