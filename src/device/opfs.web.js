import { DeviceError } from './DeviceError';

/** A directory of the origin's private file system. */
export async function openDirectory(segments, { create = true } = {}) {
  if (!self.isSecureContext) {
    throw new DeviceError('insecure_page');
  }
  let directory = await navigator.storage.getDirectory();
  for (const name of segments) {
    directory = await directory.getDirectoryHandle(name, { create });
  }
  return directory;
}
