import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { tableKeys } from '../../server/storage/migrations/index.js';
import { newCarrier } from '../support/backendFixtures.js';
import { startRealBackend } from '../support/realBackend.js';

// One server for the file, and a new carrier in `world` for each test.
export const serverWorld = options => {
  const world = {};
  beforeAll(async () => {
    world.server = await startRealBackend(options);
  });
  beforeEach(async () => {
    Object.assign(world, await newCarrier(world.server));
  });
  afterAll(() => world.server.stop());
  return world;
};

const bodyOf = ({ json, text, form, parts }) => {
  if (parts) {
    const body = new FormData();
    Object.entries(parts).forEach(([name, value]) => body.append(name, value));
    return { body };
  }
  if (form) {
    return { body: new URLSearchParams(form) };
  }
  const body = text ?? JSON.stringify(json);
  return { body, type: body && 'application/json' };
};

// `line` is written like 'GET /me'.
export const call = async (
  { serverUrl },
  line,
  { token, headers: extra, ...content } = {},
) => {
  const [method, path] = line.split(' ');
  const { body, type } = { ...bodyOf(content), ...content };
  const response = await fetch(serverUrl + path, {
    method,
    body,
    redirect: 'manual',
    headers: {
      ...extra,
      ...(token && { authorization: `Bearer ${token}` }),
      ...(type && { 'content-type': type }),
    },
  });
  const { status, headers } = response;
  const text = await response.text();
  const isJson = headers.get('content-type')?.startsWith('application/json');
  return { status, headers, text, json: isJson ? JSON.parse(text) : undefined };
};

export const storedFiles = dataDir =>
  readdirSync(join(dataDir, 'media'), { recursive: true }).sort();

// Every row and file, or one organisation's.
export const everythingIn = async (
  { backend: { db }, dataDir },
  orgId = '',
) => {
  const lines = storedFiles(dataDir);
  for (const table of Object.keys(tableKeys)) {
    const rows = await db
      .selectFrom(table)
      .selectAll()
      .$if(orgId !== '' && ['records', 'history'].includes(table), query =>
        query.where('orgId', '=', orgId),
      )
      .execute();
    lines.push(...rows.map(row => `${table} ${JSON.stringify(row)}`));
  }
  return lines.filter(line => line.includes(orgId)).sort();
};
