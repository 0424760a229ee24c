import * as FS from '@dr.pogodin/react-native-fs';

export const PICTURE = /\.(jpe?g|png|gif|webp|hei[cf])$/i;

// On Android the two are one folder.
export const cacheFolders = () =>
  Array.from(new Set([FS.CachesDirectoryPath, FS.TemporaryDirectoryPath]));

export const sharedCopiesFolder = () => `${FS.CachesDirectoryPath}/shared`;

/** Removes the shared copies, and the originals that the photo picker left. */
export async function removeLeftovers() {
  for (const cache of cacheFolders()) {
    for (const name of await FS.readdir(cache)) {
      const path = `${cache}/${name}`;
      if (path === sharedCopiesFolder() || PICTURE.test(name)) {
        await FS.unlink(path);
      }
    }
  }
}
