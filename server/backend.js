import { mkdir } from 'node:fs/promises';
import { completeCustodyHeaders } from './services/custodyHeaders.js';
import { releaseEarlierDepartures } from './services/departures.js';
import { createLastSyncs } from './services/lastSyncs.js';
import { connect, migrate } from './storage/database.js';
import { openMedia } from './storage/media.js';

// The database and the media folder. Every service takes this first, so
// commands use the same code as the HTTP API. A backup must not `upgrade`.
export const openBackend = async ({
  dataDir,
  databaseUrl,
  now = Date.now,
  onFileFault,
  upgrade = true,
}) => {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const media = await openMedia(dataDir, onFileFault);
  const db = connect({ dataDir, databaseUrl });
  try {
    if (upgrade) {
      await migrate(db);
    }
    const settings = await db.selectFrom('settings').selectAll().execute();
    const { epoch, passingSecret } = Object.fromEntries(
      settings.map(({ name, value }) => [name, value]),
    );
    const backend = {
      db,
      media,
      epoch,
      passingSecret,
      lastSyncs: createLastSyncs(now),
      now,
      writeTurns: new Map(),
      close: () => db.destroy(),
    };
    if (upgrade) {
      await completeCustodyHeaders(backend);
      await releaseEarlierDepartures(backend);
    }
    return backend;
  } catch (error) {
    await db.destroy();
    throw error;
  }
};
