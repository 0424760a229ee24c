import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { limits } from '../../src/domain/limits.js';
import {
  change,
  jpeg,
  newCarrier,
  newOrder,
} from '../support/backendFixtures.js';
import { PASSWORD, startRealBackend } from '../support/realBackend.js';
import { sha256 } from '../support/sha256.js';
import { call, everythingIn, serverWorld } from './http.js';

const world = serverWorld();

const withServer = async (options, work) => {
  const server = await startRealBackend(options);
  await work(server).finally(server.stop);
};

const photo = (bytes, id = 'photo') => ({
  parts: { id, file: new Blob([bytes]) },
});
const pdfOf = text => ({
  parts: { hash: sha256(text), file: new Blob([text]) },
});
const asPng = async () =>
  sharp((await jpeg()).bytes)
    .png()
    .toBuffer();
const tooMany = Array(limits.changesPerPush + 1).fill(newOrder('job'));

test.each([
  ['POST /sync', 400, /not valid JSON/, () => ({ text: '{"changes":' })],
  ['POST /sync', 400, /^body: /, () => ({})],
  ['POST /sync', 400, /^changes: This is missing/, () => ({ json: {} })],
  ['POST /sync', 400, /must be a list/, () => ({ json: { changes: 1 } })],
  [
    'POST /sync',
    400,
    /needs an id/,
    () => ({ json: { changes: [newOrder('job'), null] } }),
  ],
  ['POST /sync', 400, /at most 2000/, () => ({ json: { changes: tooMany } })],
  ['POST /sync', 400, /16 levels/, () => ({ text: '['.repeat(1e6) })],
  ['POST /sync', 400, /JSON/, () => ({ text: '{"__proto__":{"changes":[]}}' })],
  ['POST /sync', 415, /Media Type/, () => ({ text: 'x', type: 'text/csv' })],
  ['GET /sync?since=yesterday', 400, /^since: /, () => ({})],
  ['GET /sync?scope=directory&shipment=a', 400, /not both/, () => ({})],
  ['GET /photos/..%2F..%2Fserver.db', 400, /^id: /, () => ({})],
  ['GET /photos/%E0%A4%A', 400, /not a valid url/, () => ({})],
  ['GET /nowhere', 404, /No such address/, () => ({})],
  ['POST /photos', 400, /multipart/, () => ({ json: {} })],
  ['POST /photos', 400, /named file/, () => ({ parts: { id: 'photo' } })],
  [
    'POST /photos',
    400,
    /^id: Send/,
    () => ({ parts: { file: new Blob(['x'.repeat(3e6)]) } }),
  ],
  [
    'POST /photos',
    400,
    /^id: /,
    async () => photo((await jpeg()).bytes, '../a'),
  ],
  ['POST /photos', 400, /not a JPEG/, () => photo('<script>')],
  [
    'POST /photos',
    400,
    /not a JPEG/,
    () => photo(Buffer.from('ffd8ff00', 'hex')),
  ],
  ['POST /photos', 400, /not a JPEG/, async () => photo(await asPng())],
  [
    'POST /photos',
    400,
    /1600 pixels/,
    async () => photo((await jpeg({ width: 1601, height: 9 })).bytes),
  ],
  [
    'POST /photos',
    413,
    /8388608 bytes/,
    () => photo(Buffer.alloc(limits.photoBytes + 1)),
  ],
  [
    'POST /photos',
    413,
    /8388608 bytes/,
    () => photo(Buffer.alloc(limits.photoBytes * 2)),
  ],
  [
    'POST /photos',
    400,
    /could not be read|named file/,
    () => ({
      text: '--b\r\nContent-Disposition: form-data; name="id"\r\n\r\na\r\n--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut sh',
      type: 'multipart/form-data; boundary=b',
    }),
  ],
  [
    'POST /documents/a/pdf',
    400,
    /not a whole PDF/,
    () => pdfOf('%PDF-1.7 cut'),
  ],
  ['POST /documents/a/pdf', 400, /not a whole PDF/, () => pdfOf('<p>%%EOF')],
  [
    'POST /crew',
    400,
    /^role: /,
    () => ({ json: { name: 'A', email: 'a@b.c', role: 'boss' } }),
  ],
  [
    'POST /crew',
    400,
    /^name: /,
    () => ({ json: { name: 'A\0', email: 'a@b.c', role: 'admin' } }),
  ],
  [
    'PUT /organisation',
    413,
    /65536 bytes/,
    () => ({ json: { name: 'x'.repeat(70000) } }),
  ],
  ['GET /reports/shipments.csv?from=2027-02-30', 400, /^from: /, () => ({})],
  [
    'GET /reports/shipments.csv?from=2027-02-02&to=2027-02-01',
    400,
    /ends before/,
    () => ({}),
  ],
])(
  '%s gets %i, says %s and writes nothing',
  async (line, status, cause, make) => {
    const { server, admin } = world;
    const before = await everythingIn(server);
    const reply = await call(
      line.includes('%') ? server.direct : server,
      line,
      {
        ...admin.user,
        ...(await make()),
      },
    );
    expect(reply).toMatchObject({
      status,
      json: { code: expect.any(String), message: expect.stringMatching(cause) },
    });
    expect(await everythingIn(server)).toEqual(before);
  },
);

test('changes of any shape are refused one by one, and write nothing', async () => {
  const { server, admin } = world;
  const before = await everythingIn(server);
  const odd = [null, 7, 'constructor', '\0', [], [null], { toString: 1 }];
  const changes = odd.flatMap(value => [
    change(value, 'a', {}),
    change('items', value, { quantity: 0 }),
    change('photos', 'a', {
      ownerType: value,
      ownerId: value,
      shipmentId: value,
      width: 0,
    }),
    change('sittings', 'a', {
      documents: value,
      signatures: value,
      handOff: value,
    }),
    change('sittings', 'a', value),
  ]);
  expect(await admin.statuses(...changes)).toEqual(changes.map(() => 400));
  expect(await everythingIn(server)).toEqual(before);
});

test('any text comes back as it was sent', async () => {
  const text = `a\0b\ud800 "'\\ [[[[[[[[[[[[[[[[[[ 𝄞`;
  await world.packer.send(newOrder('job', { number: text, notes: text }));
  expect(await world.driver.get('shipments', 'job')).toMatchObject({
    number: text,
    notes: text,
  });
});

test('the rate limit holds one user back, and not their crew', () =>
  withServer({ requestsPerMinute: 3 }, async server => {
    const { packer, driver } = await newCarrier(server);
    await Promise.all([packer.me(), packer.pull(), packer.loads()]);
    const { status, json, headers } = await call(
      server,
      'GET /me',
      packer.user,
    );
    expect([status, json.code]).toEqual([429, 'throttled']);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await driver.me()).user.role).toBe('driver');
  }));

test('logs hold no token, e-mail or customer detail, even on a fault', () => {
  const lines = [];
  const logger = { stream: { write: line => lines.push(line) } };
  return withServer({ logger }, async server => {
    const { admin } = await newCarrier(server);
    const { email, token, id } = admin.user;
    const { inviteUrl } = await admin.resetMember(id);
    await call(server, `GET ${inviteUrl}`);
    await call(server, `GET /auth/sign-in?email=${email}`);
    await call(server, 'POST /auth/sign-in', { form: { password: PASSWORD } });
    await call(server, 'GET /Schmidt');
    await server.backend.db.schema.dropTable('history').execute();
    await expect(admin.send(newOrder('job'))).rejects.toMatchObject({
      status: 500,
    });
    await admin.health();
    const entries = lines.map(line => JSON.parse(line));
    expect(entries).toContainEqual(
      expect.objectContaining({ route: '/sync', status: 500, userId: id }),
    );
    expect(entries.some(entry => entry.fault?.frames.length > 0)).toBe(true);
    for (const secret of [token, email, inviteUrl, 'horse', 'Schmidt']) {
      expect(lines.join()).not.toContain(secret);
    }
  });
});

test('the browser build is served under a policy that keeps it at home', async () => {
  const webDist = mkdtempSync(join(tmpdir(), 'web-'));
  writeFileSync(join(webDist, 'index.html'), '<p>App</p>');
  await withServer({ webDist }, async server => {
    const { text, headers } = await call(server, 'GET /?token=a&state=b');
    expect(text).toBe('<p>App</p>');
    expect(headers.get('cache-control')).toBe('no-cache');
    expect(headers.get('content-security-policy')).toMatch(
      /^default-src 'self';.*'wasm-unsafe-eval'/,
    );
  });
  rmSync(webDist, { recursive: true });
});

test('docs/openapi.json is current (npm run openapi)', async () => {
  const { json } = await call(world.server, 'GET /openapi.json');
  const saved = readFileSync(join(__dirname, '../../docs/openapi.json'));
  expect(JSON.parse(saved)).toEqual(json);
});
