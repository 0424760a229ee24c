import * as FS from '@dr.pogodin/react-native-fs';
import { DAY, SECOND } from '../domain/durations';
import { toFileUri } from './fileUri';
import { cacheFolders, PICTURE } from './leftovers';

// How the picker names what it hands to Android's camera.
const CAMERA_FILE = /^rn_image_picker_lib_temp_.*\.jpg$/;
// Some file systems keep times in whole seconds, or in twos.
const ROUNDING_MS = 2 * SECOND;

const listCached = async () =>
  (await Promise.all(cacheFolders().map(folder => FS.readDir(folder)))).flat();

/** The uri of a photo that the camera wrote after `since`, or null. */
export async function findAbandonedPhoto(since) {
  const [latest] = (await listCached())
    // The file stays empty if no photo was taken.
    .filter(({ name, size }) => CAMERA_FILE.test(name) && size > 0)
    .filter(({ mtime }) => mtime >= since - ROUNDING_MS)
    .sort((a, b) => b.mtime - a.mtime);
  return latest ? toFileUri(latest.path) : null;
}

/** Only in the app's own caches: a picker may name the user's original. */
export async function discardPickedPhoto(uri) {
  for (const folder of cacheFolders()) {
    const path = `${folder}/${uri.split('/').pop()}`;
    if (await FS.exists(path)) {
      await FS.unlink(path);
    }
  }
}

export async function discardOldPickedPhotos() {
  for (const { name, path, mtime } of await listCached()) {
    if (PICTURE.test(name) && mtime < Date.now() - DAY) {
      await FS.unlink(path);
    }
  }
}
