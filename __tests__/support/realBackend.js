import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { startServer } from '../../server/server.js';
import { inviteMember, removeMember } from '../../server/services/crew.js';
import { saveLoads } from '../../server/services/loads.js';
import { createOrganisation } from '../../server/services/organisations.js';
import { hashPassword } from '../../server/services/secrets.js';
import { revokeTokens, startSession } from '../../server/services/tokens.js';
import { newId } from '../../src/domain/ids.js';
import { startNginx } from './nginx.js';

export const PASSWORD = 'correct horse battery';

// Hashing is slow on purpose, so every test account shares one hash.
let passwordHash;

const onPostgres = async statement => {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

// An empty data folder and, with TEST_DATABASE_URL, an empty database.
export const createStorage = async () => {
  const dataDir = await mkdtemp(join(tmpdir(), 'moving-inventory-'));
  const name = `test_${newId()}`;
  let databaseUrl;
  if (process.env.TEST_DATABASE_URL) {
    await onPostgres(`create database ${name}`);
    databaseUrl = new URL(name, process.env.TEST_DATABASE_URL).href;
  }
  const remove = async () => {
    await rm(dataDir, { recursive: true, force: true });
    if (databaseUrl) {
      await onPostgres(`drop database ${name} with (force)`);
    }
  };
  return { dataDir, databaseUrl, remove };
};

// Quick set-up on an open backend, which need not be serving.
export const accountsOn = backend => {
  const { db } = backend;

  const addUser = async ({
    orgId,
    role = 'packer',
    name = `Test ${role}`,
    email = `${role}-${newId()}@example.com`,
  }) => {
    let user = { id: newId(), orgId, name, role, email };
    if (orgId) {
      ({ user } = await inviteMember(backend, orgId, user));
    } else {
      const row = { ...user, orgId: null, removed: 0, createdAt: Date.now() };
      await db.insertInto('users').values(row).execute();
    }
    passwordHash ??= hashPassword(PASSWORD);
    await db
      .updateTable('users')
      .set({ passwordHash: await passwordHash })
      .where('id', '=', user.id)
      .execute();
    const token = await startSession(backend, user.id);
    return { id: user.id, orgId, name, role, email: user.email, token };
  };

  return {
    addUser,
    addOrganisation: async (details = { name: 'Alder Van Lines' }) =>
      (await createOrganisation(backend, details)).organisation,
    addLoads: (orgId, loads) => saveLoads(backend, orgId, loads),
    removeUser: user => removeMember(backend, user.orgId, user.id),
    revokeTokens: user => revokeTokens(db, user.id),
    newToken: user => startSession(backend, user.id),
  };
};

const startBehindNginx = async ({ port, ...settings }) => {
  const server = await startServer({ trustProxy: '127.0.0.1', ...settings });
  const { url, stop } = await startNginx(server.url, port);
  return { ...server, url, close: () => stop().finally(server.close) };
};

// A real server on loopback, behind the nginx that TEST_NGINX names, if any.
// Takes the options of `startServer`; given a
// `dataDir`, it leaves the data there when it stops.
export const startRealBackend = async (options = {}) => {
  const storage = options.dataDir ? undefined : await createStorage();
  const settings = { ...storage, ...options };
  const { url, app, backend, close } = await (
    process.env.TEST_NGINX ? startBehindNginx : startServer
  )(settings);

  // Fills in the sign-in page at `path`, and returns where it redirects.
  const completeSignIn = async (path, password = PASSWORD) => {
    const page = new URL(path, url);
    const reply = await app.inject({
      method: 'POST',
      url: page.pathname,
      headers: {
        host: page.host,
        'content-type': 'application/x-www-form-urlencoded',
      },
      body: `${page.search.slice(1)}&password=${encodeURIComponent(password)}`,
    });
    return reply.headers.location;
  };

  return {
    serverUrl: url,
    // For the addresses and headers that a proxy would not pass on.
    direct: { serverUrl: app.listeningOrigin },
    dataDir: settings.dataDir,
    databaseUrl: settings.databaseUrl,
    app,
    backend,
    ...accountsOn(backend),
    completeSignIn,
    stop: async () => {
      await close();
      await storage?.remove();
    },
  };
};
