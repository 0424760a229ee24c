import SQLite from 'react-native-sqlite-storage';
import { storageError } from './storageError';

// On iOS the default location is excluded from cloud backups.
const locate = name => ({ name, location: 'default' });

const promised = start =>
  new Promise((resolve, reject) => {
    start(resolve, failure => reject(storageError(failure)));
  });

export async function openDatabase(name) {
  const handle = await promised((done, fail) =>
    SQLite.openDatabase(locate(name), done, fail),
  );
  let closing;

  // The library queues work for a closed database and never answers.
  const send = start =>
    closing
      ? Promise.reject(new Error('The database is closed.'))
      : promised(start);

  const query = async (sql, params = []) => {
    const result = await send((done, fail) =>
      handle.executeSql(sql, params, done, fail),
    );
    return result.rows.raw();
  };

  await query('PRAGMA synchronous = FULL');
  return {
    query,
    batch: statements =>
      send((done, fail) => handle.sqlBatch(statements, done, fail)),
    close() {
      // It refuses to close mid-transaction, so wait for its queue to drain.
      closing ??= query('SELECT 1').then(() =>
        promised((done, fail) => handle.close(done, fail)),
      );
      return closing;
    },
  };
}

export async function deleteDatabase(name) {
  // Deleting fails when there is no file, and on iOS leaves an open one open.
  const database = await openDatabase(name);
  await database.close();
  await promised((done, fail) =>
    SQLite.deleteDatabase(locate(name), done, fail),
  );
}
