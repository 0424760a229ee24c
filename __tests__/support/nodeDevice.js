import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { loadFont } from '../../server/fonts.js';
import { DeviceError } from '../../src/device/DeviceError.js';
import { pathSegments } from '../../src/device/pathSegments.js';
import { openAndroidSqlite } from './androidSqlite.js';
import { resizeFile, writePickedFiles } from './photoFiles.js';
import { sha256 } from './sha256.js';

function withParent(file) {
  fs.mkdirSync(dirname(file), { recursive: true });
  return file;
}

function writeAtomically(file, contents) {
  const draft = withParent(`${file}.${randomUUID()}.draft`);
  fs.writeFileSync(draft, contents);
  fs.renameSync(draft, file);
}

const remove = path => fs.rmSync(path, { recursive: true, force: true });

function openDatabase(directory) {
  const sqlite = openAndroidSqlite(withParent(join(directory, 'main.db')));
  return {
    query: async (sql, params) => sqlite.execute(sql, params),
    async batch(statements) {
      sqlite.execute('BEGIN');
      try {
        statements.forEach(([sql, params]) => sqlite.execute(sql, params));
        sqlite.execute('COMMIT');
      } finally {
        if (sqlite.isInTransaction()) {
          sqlite.execute('ROLLBACK');
        }
      }
    },
    async close() {
      sqlite.close();
    },
  };
}

function openFolder(root) {
  const at = path => join(root, ...pathSegments(path));
  const read = path => fs.readFileSync(at(path));
  return {
    writeText: async (path, text) => writeAtomically(at(path), text),
    readText: async path => read(path).toString(),
    writeBytes: async (path, bytes) => writeAtomically(at(path), bytes),
    readBytes: async path => new Uint8Array(read(path)),
    appendBytes: async (path, bytes) =>
      fs.appendFileSync(withParent(at(path)), bytes),
    exists: async path => fs.existsSync(at(path)),
    remove: async path => remove(at(path)),
    size: async path => fs.statSync(at(path)).size,
    usedBytes: async () =>
      (fs.existsSync(root) ? fs.readdirSync(root, { recursive: true }) : [])
        .map(path => fs.statSync(join(root, path)))
        .reduce((sum, entry) => sum + (entry.isFile() ? entry.size : 0), 0),
    freeBytes: async () => 8e9,
    hash: async path => sha256(read(path)),
    adopt: async (temporaryUri, path) =>
      fs.renameSync(fileURLToPath(temporaryUri), withParent(at(path))),
    uri: async path => pathToFileURL(at(path)).href,
    formPart: async (path, type) =>
      new File([read(path)], basename(path), { type }),
    clear: async () => remove(root),
  };
}

function openJsonStore(directory) {
  const at = key => join(directory, `${encodeURIComponent(key)}.json`);
  return {
    read: async key =>
      fs.existsSync(at(key)) ? JSON.parse(fs.readFileSync(at(key))) : null,
    write: async (key, value) =>
      writeAtomically(at(key), JSON.stringify(value ?? null)),
    remove: async key => remove(at(key)),
  };
}

/**
 * The `device` object for plain Node. Everything lives in `directory`, so a
 * second device on the same directory is the same phone after a restart.
 */
export function createNodeDevice(directory) {
  const cache = join(directory, 'cache');
  const secrets = openJsonStore(join(directory, 'secrets'));
  const settings = openJsonStore(join(directory, 'settings'));
  const picks = [];

  return {
    openDatabase: async name =>
      openDatabase(join(directory, 'databases', name)),
    deleteDatabase: async name => remove(join(directory, 'databases', name)),
    openFolder: async name =>
      openFolder(join(directory, 'folders', ...pathSegments(name))),
    pickPhotos: async ({ limit = 1 }) =>
      (await writePickedFiles(cache, picks.shift() ?? 1)).slice(0, limit),
    resizePhoto: (uri, options) =>
      resizeFile(cache, uri, options).catch(error => {
        throw new DeviceError('not_an_image', error);
      }),
    findAbandonedPhoto: async () => null,
    discardPickedPhoto: async uri => remove(fileURLToPath(uri)),
    discardOldPickedPhotos: async () => {},
    readFont: loadFont,
    readSecret: secrets.read,
    writeSecret: secrets.write,
    removeSecret: secrets.remove,
    readSetting: settings.read,
    writeSetting: settings.write,
    removeSetting: settings.remove,
    appVersion: '0.3.0',

    /** Sets what the next pickPhotos gives: a count, or files' bytes. */
    nextPick: choice => picks.push(choice),
  };
}
