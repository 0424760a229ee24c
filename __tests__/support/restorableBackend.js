import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeBackup } from '../../server/storage/backup.js';
import { restoreBackup } from '../../server/storage/restore.js';
import { createStorage, startRealBackend } from './realBackend.js';

// A real server that can lose its disk and come back, at the same address,
// from its last backup.
export const startRestorableBackend = async () => {
  const backups = await mkdtemp(join(tmpdir(), 'backups-'));
  const backup = join(backups, 'last');
  let storage = await createStorage();
  let running = await startRealBackend(storage);
  const { port } = new URL(running.serverUrl);

  const discard = async () => {
    running.app.server.closeAllConnections();
    await running.stop();
    await storage.remove();
  };

  const server = {
    ...running,
    backUp: async () => {
      await rm(backup, { recursive: true, force: true });
      await writeBackup(storage, backup);
    },
    restore: async () => {
      await discard();
      storage = await createStorage();
      await restoreBackup(storage, backup);
      running = await startRealBackend({ ...storage, port: Number(port) });
      Object.assign(server, { ...running, stop: server.stop });
    },
    stop: async () => {
      await discard();
      await rm(backups, { recursive: true, force: true });
    },
  };
  return server;
};
