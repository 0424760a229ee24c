import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { newId } from '../../src/domain/ids.js';
import { ruleError } from '../../src/domain/errors/index.js';
import { FORMAT, MANIFEST } from './backup.js';
import { connect, migrate } from './database.js';
import { copyMedia } from './media.js';
import { migrations } from './migrations/index.js';
import { compareWithMedia, readTable, tableFile } from './namedFiles.js';

const ROWS_PER_INSERT = 500;

const readManifest = async folder => {
  const path = join(folder, MANIFEST);
  if (!existsSync(path)) {
    throw ruleError('backup_unfinished', { folder });
  }
  const manifest = JSON.parse(await readFile(path, 'utf8'));
  if (manifest.format !== FORMAT || !migrations[manifest.migration]) {
    throw ruleError('backup_too_new');
  }
  for (const [table, { hash }] of Object.entries(manifest.tables)) {
    const actual = createHash('sha256');
    await pipeline(createReadStream(tableFile(folder, table)), actual);
    if (actual.digest('hex') !== hash) {
      throw ruleError('backup_table_damaged', {
        path: tableFile(folder, table),
      });
    }
  }
  return manifest;
};

const requireEmpty = async db => {
  const tables = await db.introspection.getTables();
  const isInUse =
    tables.some(({ name }) => name === 'organisations') &&
    (await db.selectFrom('organisations').select('id').executeTakeFirst());
  if (isInUse) {
    throw ruleError('database_in_use');
  }
};

const loadTable = async (db, table, folder) => {
  const insert = rows => db.insertInto(table).values(rows).execute();
  await db.deleteFrom(table).execute();
  let rows = [];
  for await (const row of readTable(folder, table)) {
    rows.push(row);
    if (rows.length === ROWS_PER_INSERT) {
      await insert(rows);
      rows = [];
    }
  }
  if (rows.length > 0) {
    await insert(rows);
  }
};

export const restoreBackup = async (storage, folder, { skipDamaged } = {}) => {
  const manifest = await readManifest(folder);
  await mkdir(storage.dataDir, { recursive: true, mode: 0o700 });
  const connection = connect(storage);
  try {
    await requireEmpty(connection);
    const { files, damaged } = await copyMedia(folder, storage.dataDir);
    if (files < manifest.files && !skipDamaged) {
      const lines = [
        `The backup lacks ${manifest.files - files} of its files.`,
        ...damaged.map(path => `${path} is damaged`),
        'To restore all the rest, add --skip-damaged.',
      ];
      throw ruleError('backup_lacks_files', { report: lines.join('\n') });
    }
    await migrate(connection, manifest.migration);
    await connection.transaction().execute(async db => {
      for (const table of Object.keys(manifest.tables)) {
        await loadTable(db, table, folder);
      }
      // A new epoch tells each phone that its cursors and receipts are void.
      await db
        .updateTable('settings')
        .set({ value: newId() })
        .where('name', '=', 'epoch')
        .execute();
    });
    await migrate(connection);
    const { lacking, mistaken } = await compareWithMedia(
      folder,
      storage.dataDir,
    );
    return { records: manifest.tables.records.rows, files, lacking, mistaken };
  } finally {
    await connection.destroy();
  }
};
