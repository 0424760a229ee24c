// Only a worker can write a file in place. On the page, each append would copy
// the whole file first.
import { openDirectory } from './opfs.web';
import { serveActions } from './workerCalls.web';

serveActions({
  async append(segments, bytes) {
    const parent = await openDirectory(segments.slice(0, -1));
    const file = await parent.getFileHandle(segments.at(-1), { create: true });
    const access = await file.createSyncAccessHandle();
    try {
      if (access.write(bytes, { at: access.getSize() }) !== bytes.length) {
        throw new DOMException('The write fell short.', 'QuotaExceededError');
      }
    } finally {
      access.close();
    }
  },
});
