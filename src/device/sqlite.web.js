import { DeviceError } from './DeviceError';
import { openDirectory } from './opfs.web';
import { storageError } from './storageError';

const DIRECTORY = 'databases';
const connections = new Map();

function startWorker() {
  const worker = new Worker(new URL('./sqliteWorker.web.js', import.meta.url), {
    type: 'module',
  });
  // The worker answers in the order it was asked.
  const waiting = [];
  worker.onmessage = ({ data: { result, failure } }) => {
    const { resolve, reject } = waiting.shift();
    if (!failure) {
      resolve(result);
    } else if (failure.code === 'in_use') {
      reject(new DeviceError('in_use'));
    } else {
      reject(storageError(failure));
    }
  };
  worker.onerror = event => {
    const error = new Error(event.message ?? 'The database did not load.');
    waiting.splice(0).forEach(({ reject }) => reject(error));
  };
  return {
    ask: (action, ...args) =>
      new Promise((resolve, reject) => {
        worker.postMessage({ action, args });
        waiting.push({ resolve, reject });
      }),
    stop: () => worker.terminate(),
  };
}

async function connect(name) {
  await openDirectory([DIRECTORY]);
  const worker = startWorker();
  try {
    await worker.ask('open', DIRECTORY, name);
  } catch (error) {
    worker.stop();
    throw error;
  }
  // Asks the browser not to evict unsent work when its disk runs low.
  navigator.storage.persist();

  let closing;
  const send = (...request) =>
    closing
      ? Promise.reject(new Error('The database is closed.'))
      : worker.ask(...request);

  return {
    query: (sql, params = []) => send('query', sql, params),
    batch: statements => send('batch', statements),
    close() {
      if (!closing) {
        connections.delete(name);
        closing = worker.ask('close').finally(worker.stop);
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
