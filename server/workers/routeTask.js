import { readFile } from 'node:fs/promises';
import { createJsonGauge, parseJson } from '../http/json.js';
import { checkPart } from '../http/validation.js';

const SNAPSHOT_LEVELS = 64;

// A snapshot is JSON inside a string, which the body's own gauge passed over.
const gaugeSnapshots = body => {
  for (const { snapshots } of body.changes ?? [body]) {
    for (const text of typeof snapshots === 'object'
      ? Object.values(snapshots ?? {})
      : []) {
      if (typeof text === 'string') {
        createJsonGauge(SNAPSHOT_LEVELS).add(Buffer.from(text));
      }
    }
  }
};

// Handles a request whose body, at `path`, is too heavy for the main thread.
export const handleRoute = async (backend, { method, url, path, ...asked }) => {
  // The other tasks start sooner without the routes.
  const { routes } = await import('../routes/index.js');
  const route = routes.find(one => one.method === method && one.url === url);
  const body = checkPart(route.body, parseJson(await readFile(path)), 'body');
  gaugeSnapshots(body);
  return JSON.stringify(await route.handle({ backend, ...asked, body }));
};
