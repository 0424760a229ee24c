import * as FS from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { Linking } from 'react-native';
import { fromFileUri } from './fileUri';
import { sharedCopiesFolder } from './leftovers';
import { storageError } from './storageError';

// getInitialURL repeats an address for as long as the app runs.
let isLaunchSeen = false;

/** Tells of each file that the system opens the app on, by its address. */
export function watchOpenedFiles(listener) {
  const receive = url => /^(file|content):/.test(url) && listener(url);
  if (!isLaunchSeen) {
    isLaunchSeen = true;
    Linking.getInitialURL().then(receive);
  }
  const subscription = Linking.addEventListener('url', ({ url }) =>
    receive(url),
  );
  return () => subscription.remove();
}

/** Lets the user choose a file that another phone sent. Null if they cancel. */
export const pickReceivedFile = async () => (await FS.pickFile())[0] ?? null;

/** Gives a picked or opened file as `{ size, read(at, length), close() }`. */
export async function openReceivedFile(address) {
  const copy = `${sharedCopiesFolder()}/received`;
  const close = async () => (await FS.exists(copy)) && FS.unlink(copy);
  const source = address.startsWith('file:') ? fromFileUri(address) : address;
  try {
    await close();
    await FS.mkdir(sharedCopiesFolder());
    // iOS leaves an opened file in the app's Inbox. Android gives a content
    // address, which can be copied but not measured.
    const isInInbox = source.includes('/Documents/Inbox/');
    await (isInInbox ? FS.moveFile : FS.copyFile)(source, copy);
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
