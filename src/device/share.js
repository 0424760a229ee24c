import * as FS from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { fromFileUri, toFileUri } from './fileUri';
import { safeFileName } from './safeFileName';
import { storageError } from './storageError';

export async function shareFile(folder, path, { fileName, mimeType }) {
  // Android shares only from the cache, and both systems show the file's own
  // name. The copy outlives the call because the other app reads it later.
  const outbox = `${FS.CachesDirectoryPath}/shared`;
  const copy = `${outbox}/${safeFileName(fileName)}`;
  try {
    await FS.mkdir(outbox);
    if (await FS.exists(copy)) {
      await FS.unlink(copy);
    }
    await FS.copyFile(fromFileUri(await folder.uri(path)), copy);
  } catch (error) {
    throw storageError(error);
  }
  await Share.open({
    url: toFileUri(copy),
    type: mimeType,
    failOnCancel: false,
  });
}
