import * as FS from '@dr.pogodin/react-native-fs';

const PICTURE = /\.(jpe?g|png|gif|webp|hei[cf])$/i;

export const sharedCopiesFolder = () => `${FS.CachesDirectoryPath}/shared`;

/** Removes the shared copies, and the originals that the photo picker left. */
export async function removeLeftovers() {
  // On Android the two are one folder.
  for (const cache of [FS.CachesDirectoryPath, FS.TemporaryDirectoryPath]) {
    for (const name of await FS.readdir(cache)) {
      const path = `${cache}/${name}`;
      if (path === sharedCopiesFolder() || PICTURE.test(name)) {
        await FS.unlink(path);
      }
    }
  }
}
