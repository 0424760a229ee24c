import { sql } from 'kysely';
import { existsSync } from 'node:fs';
import { mkdir, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { ruleError } from '../../src/domain/errors/index.js';
import { connect, latestMigration } from './database.js';
import { copyMedia, locateFile, writeDurably } from './media.js';
import { tableKeys } from './migrations/index.js';
import { compareWithMedia, tableFile } from './namedFiles.js';
import { sqliteFile } from './sqlite.js';

export const MANIFEST = 'backup.json';
export const FORMAT = 1;

const PAGE = 1000;

async function* readPages(db, table) {
  const key = tableKeys[table];
  const ordered = key
    .reduce((query, name) => query.orderBy(name), db.selectFrom(table))
    .selectAll()
    .limit(PAGE);
  const columns = sql.join(key.map(name => sql.ref(name)));
  let rows = await ordered.execute();
  while (rows.length > 0) {
    yield rows;
    const last = sql.join(key.map(name => rows.at(-1)[name]));
    rows = await ordered.where(sql`(${columns}) > (${last})`).execute();
  }
}

const dumpTable = async (db, table, folder) => {
  let rows = 0;
  async function* lines() {
    for await (const page of readPages(db, table)) {
      rows += page.length;
      yield Buffer.from(page.map(row => `${JSON.stringify(row)}\n`).join(''));
    }
  }
  const hash = await writeDurably(tableFile(folder, table), lines());
  return { rows, hash };
};

// One transaction, so the tables show one moment while writes go on. It does
// not migrate, so a new release can back up before it upgrades.
const dumpDatabase = async (storage, folder) => {
  const connection = connect(storage);
  try {
    return await connection
      .transaction()
      .setAccessMode('read only')
      .setIsolationLevel('repeatable read')
      .execute(async db => {
        const tables = {};
        for (const { name } of await db.introspection.getTables()) {
          if (Object.hasOwn(tableKeys, name)) {
            tables[name] = await dumpTable(db, name, folder);
          }
        }
        if (!tables.records) {
          throw ruleError('nothing_to_back_up');
        }
        return { migration: await latestMigration(db), tables };
      });
  } finally {
    await connection.destroy();
  }
};

export const writeBackup = async (storage, folder) => {
  const { dataDir, databaseUrl } = storage;
  if (!existsSync(databaseUrl ? dataDir : sqliteFile(dataDir))) {
    throw ruleError('no_server_data', { dataDir });
  }
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) {
    throw ruleError('folder_not_empty', { folder });
  }
  const database = await dumpDatabase(storage, folder);
  // Files are stored before their rows and never change, so a copy made after
  // the dump holds every file that the dump names.
  const { files, damaged } = await copyMedia(dataDir, folder);
  const { lacking, mistaken } = await compareWithMedia(folder, folder);
  const faults = lacking
    .map(({ orgId, key }) => locateFile(dataDir, orgId, key))
    .concat(damaged)
    .map(path => ({ path, fault: existsSync(path) ? 'damaged' : 'missing' }));
  // Written last: a folder without it is an unfinished backup.
  const manifest = { format: FORMAT, madeAt: new Date(), ...database, files };
  await writeDurably(join(folder, MANIFEST), [
    Buffer.from(JSON.stringify(manifest, null, 2)),
  ]);
  return { records: database.tables.records.rows, files, faults, mistaken };
};
