import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { sqliteFile } from '../../server/storage/sqlite.js';
import { pause } from '../../src/domain/pace.js';
import { newCarrier, newOrder } from '../support/backendFixtures.js';
import { startRealBackend } from '../support/realBackend.js';

test('a quiet server copies SQLite’s log into its file', async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'moving-inventory-'));
  const server = await startRealBackend({ dataDir });

  // A copy of the file alone has nothing that is only in the log.
  const ordersInTheFile = () => {
    const copy = join(mkdtempSync(join(dataDir, 'copy-')), 'copy.db');
    copyFileSync(sqliteFile(dataDir), copy);
    const database = new Database(copy);
    const rows = database.pragma('table_info(records)').length
      ? database.prepare(`SELECT 1 FROM records WHERE type = 'shipments'`).all()
      : [];
    database.close();
    return rows.length;
  };

  try {
    const { packer } = await newCarrier(server);
    await packer.send(newOrder('job'));
    for (let tries = 0; tries < 40 && ordersInTheFile() === 0; tries += 1) {
      await pause(100);
    }
    expect(ordersInTheFile()).toBe(1);
  } finally {
    await server.stop();
    rmSync(dataDir, { recursive: true });
  }
});
