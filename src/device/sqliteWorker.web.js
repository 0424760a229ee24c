import loadSqlite from '@sqlite.org/sqlite-wasm';
import { pause } from '../domain/pace';
import { DeviceError } from './DeviceError';
import { openDirectory } from './opfs.web';
import { serveActions } from './workerCalls.web';

// Long enough for the page that a reload replaces to let go of its files.
const HANDOVER_MS = 3000;
const RETRY_MS = 50;

let pool;
let database;

const holdLock = (name, signal) =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request(name, { signal }, () => {
        resolve();
        return new Promise(() => {});
      })
      .catch(reject);
  });

async function waitUntilFree(entry, signal) {
  if (entry.kind === 'directory') {
    for await (const child of entry.values()) {
      await waitUntilFree(child, signal);
    }
    return;
  }
  for (;;) {
    try {
      (await entry.createSyncAccessHandle()).close();
      return;
    } catch {
      signal.throwIfAborted();
      await pause(RETRY_MS);
    }
  }
}

// A pool that cannot open its files tries to delete them, so it must only be
// started once no other tab holds any.
async function claim(segments) {
  const directory = await openDirectory(segments);
  const signal = AbortSignal.timeout(HANDOVER_MS);
  try {
    await holdLock(segments.join('/'), signal);
    await waitUntilFree(directory, signal);
  } catch (error) {
    throw signal.aborted ? new DeviceError('in_use') : error;
  }
}

serveActions({
  async open(...segments) {
    const [sqlite] = await Promise.all([loadSqlite(), claim(segments)]);
    pool = await sqlite.installOpfsSAHPoolVfs({
      directory: segments.join('/'),
    });
    database = new pool.OpfsSAHPoolDb('/main.db');
    database.exec(`PRAGMA locking_mode = EXCLUSIVE;
      PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL`);
  },

  query: (sql, params) =>
    database.selectObjects(sql, params.length > 0 ? params : undefined),

  batch(statements) {
    const prepared = new Map();
    database.exec('BEGIN');
    try {
      for (const [sql, params = []] of statements) {
        if (!prepared.has(sql)) {
          prepared.set(sql, database.prepare(sql));
        }
        const statement = prepared.get(sql);
        if (params.length > 0) {
          statement.bind(params.map(value => value ?? null));
        }
        statement.stepReset();
      }
      database.exec('COMMIT');
    } catch (error) {
      try {
        database.exec('ROLLBACK');
      } catch {
        // SQLite has already rolled back, as it does on a full disk.
      }
      // The pool reports a write past the browser's quota as an I/O error.
      throw error.message.startsWith('SQLITE_IOERR')
        ? new DOMException(error.message, 'QuotaExceededError')
        : error;
    } finally {
      prepared.forEach(statement => statement.finalize());
    }
  },

  close() {
    database.close();
    pool.pauseVfs();
  },
});
