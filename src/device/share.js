import * as FS from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { HOUR } from '../domain/durations';
import { fromFileUri, toFileUri } from './fileUri';
import { sharedCopiesFolder } from './leftovers';
import { safeFileName } from './safeFileName';
import { storageError } from './storageError';

const READ_WITHIN = HOUR;

// Android shares only from the cache, and both systems show the file's own
// name. The copy outlives the call because the other app reads it later.
async function copyToCache(folder, { path, fileName }, index) {
  const outbox = `${sharedCopiesFolder()}/${index}`;
  const copy = `${outbox}/${safeFileName(fileName)}`;
  try {
    await FS.mkdir(outbox);
    for (const { name, path: earlier, mtime } of await FS.readDir(outbox)) {
      if (name === safeFileName(fileName) || Date.now() - mtime > READ_WITHIN) {
        await FS.unlink(earlier);
      }
    }
    await FS.copyFile(fromFileUri(await folder.uri(path)), copy);
    return toFileUri(copy);
  } catch (error) {
    throw storageError(error);
  }
}

/** Offers each { path, fileName } in one share sheet. */
export async function shareFiles(folder, files, mimeType) {
  const urls = await Promise.all(
    files.map((file, index) => copyToCache(folder, file, index)),
  );
  // More Android apps accept one file than a list that holds one.
  const shared = urls.length === 1 ? { url: urls[0] } : { urls };
  await Share.open({ ...shared, type: mimeType, failOnCancel: false });
}

// For a large file that was made only to be shared. Its copy in the cache goes
// at a later share, or when the system needs the room.
export async function shareFileOnce(folder, path, details) {
  try {
    await shareFile(folder, path, details);
  } finally {
    await folder.remove(path);
  }
}

export const shareFile = (folder, path, { fileName, mimeType }) =>
  shareFiles(folder, [{ path, fileName }], mimeType);
