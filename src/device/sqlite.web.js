import { openDirectory } from './opfs.web';
import { connectWorker } from './workerCalls.web';

const DIRECTORY = 'databases';
const connections = new Map();

async function connect(name) {
  await openDirectory([DIRECTORY]);
  const worker = new Worker(new URL('./sqliteWorker.web.js', import.meta.url), {
    type: 'module',
  });
  const call = connectWorker(worker);
  try {
    await call('open', DIRECTORY, name);
  } catch (error) {
    worker.terminate();
    throw error;
  }
  // Asks the browser not to evict unsent work when its disk runs low.
  navigator.storage.persist();

  let closing;
  const send = (...request) =>
    closing
      ? Promise.reject(new Error('The database is closed.'))
      : call(...request);

  return {
    query: (sql, params = []) => send('query', sql, params),
    batch: statements => send('batch', statements),
    close() {
      if (!closing) {
        connections.delete(name);
        closing = call('close').finally(() => worker.terminate());
      }
      return closing;
    },
  };
}

export function openDatabase(name) {
  if (!connections.has(name)) {
    const connection = connect(name);
    connections.set(name, connection);
    connection.catch(() => connections.delete(name));
  }
  return connections.get(name);
}

export async function deleteDatabase(name) {
  // Opening first fails with 'in_use' when another tab holds the database.
  const database = await openDatabase(name);
  await database.close();
  const directory = await openDirectory([DIRECTORY]);
  await directory.removeEntry(name, { recursive: true });
}
