// Stands in for the native half only, so the library's own JavaScript runs.
import { existsSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { openAndroidSqlite } from '../androidSqlite';
import { currentPhone } from './state';

const later = (callback, value) => Promise.resolve(value).then(callback);

// The library remembers what is open, and knows nothing of a second phone.
function connect(name) {
  const { connections, databases } = currentPhone();
  if (!connections.has(name)) {
    connections.set(name, openAndroidSqlite(join(databases, name)));
  }
  return connections.get(name);
}

function execute(connection, { sql, params }) {
  if (currentPhone().diskFull && /^\s*(insert|update|create)/i.test(sql)) {
    // On a full disk SQLite may end the transaction by itself.
    if (connection.isInTransaction()) {
      connection.execute('ROLLBACK');
    }
    throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  }
  const rows = connection.execute(sql, params);
  return rows.length > 0 ? { rows } : {};
}

export const sqliteModule = {
  open({ name }, success, error) {
    if (currentPhone().isDatabaseUnopenable) {
      later(error, 'Unable to open DB');
      return;
    }
    connect(name);
    later(success, 'Database opened');
  },

  close({ path }, success) {
    const { connections } = currentPhone();
    connections.get(path)?.close();
    connections.delete(path);
    later(success, 'database removed');
  },

  delete({ path }, success, error) {
    const file = join(currentPhone().databases, path);
    if (existsSync(file)) {
      rmSync(file);
      later(success, 'database deleted');
    } else {
      later(error, "couldn't delete database");
    }
  },

  backgroundExecuteSqlBatch({ dbargs, executes }, success) {
    const connection = connect(dbargs.dbname);
    let failure;
    const results = executes.map(statement => {
      try {
        if (!failure) {
          return { type: 'success', result: execute(connection, statement) };
        }
      } catch ({ message }) {
        failure = { message };
      }
      return { type: 'error', result: failure };
    });
    later(success, results);
  },
};
