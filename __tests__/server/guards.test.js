import * as fs from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import sharp from 'sharp';
import { createJsonGauge } from '../../server/http/json.js';
import { transact } from '../../server/storage/transaction.js';
import { openBackend } from '../../server/backend.js';
import { sumBy } from '../../src/domain/collections.js';
import { limits } from '../../src/domain/limits.js';
import { pause } from '../../src/domain/pace.js';
import { change, jpeg, newItem, newOrder } from '../support/backendFixtures.js';
import { PASSWORD, startRealBackend } from '../support/realBackend.js';
import { call, everythingIn, serverWorld } from './http.js';

jest.mock('node:fs/promises', () => {
  const actual = jest.requireActual('node:fs/promises');
  return { ...actual, statfs: jest.fn(actual.statfs) };
});

const world = serverWorld({ trustProxy: '127.0.0.1' });

const MB = 1024 * 1024;

const push = (text, headers) =>
  call(world.server, 'POST /sync', { ...world.packer.user, text, headers });

const pushCompressed = bytes => push(bytes, { 'content-encoding': 'gzip' });

test('JSON is gauged the same however it is cut into chunks', () => {
  const countValues = value =>
    value && typeof value === 'object'
      ? Math.max(1, Object.keys(value).length) +
        sumBy(Object.values(value), countValues)
      : 0;
  const text = fc.string({ unit: fc.constantFrom(...'"\\,[{a') });
  const values = fc.array(fc.oneof(text, fc.dictionary(text, fc.array(text))));
  fc.assert(
    fc.property(values, fc.integer({ min: 1, max: 9 }), (value, size) => {
      const bytes = Buffer.from(JSON.stringify(value));
      const gauge = createJsonGauge();
      for (let at = 0; at < bytes.length; at += size) {
        gauge.add(bytes.subarray(at, at + size));
      }
      expect(gauge.values).toBe(countValues(value));
    }),
    { seed: 1 },
  );
});

describe('a push', () => {
  const listNotedItems = count =>
    Array.from({ length: count }, (_, at) =>
      newItem(`item-${at}`, { notes: 'n'.repeat(limits.note) }),
    );

  test.each([
    ['light', 1],
    ['large', 100],
    ['heavy', 600],
  ])('that is %s is merged, compressed or not', async (size, count) => {
    const changes = [newOrder('job'), ...listNotedItems(count)];
    const text = JSON.stringify({ changes });
    for (const { json } of [
      await pushCompressed(gzipSync(text)),
      await push(text),
    ]) {
      expect(json.results).toMatchObject(changes.map(() => ({ status: 200 })));
    }
    expect((await world.driver.get('shipments', 'job')).itemCount).toBe(count);
  });

  test('past a limit, or broken, says why and leaves nothing behind', async () => {
    const before = await everythingIn(world.server);
    const longText = `{"changes":"${'x'.repeat(3 * MB)}"`;
    const replies = [
      await push(`{"changes":[${'{},'.repeat(MB)}{}]}`),
      await pushCompressed(gzipSync(Buffer.alloc(limits.pushBytes + 1, ' '))),
      await pushCompressed(gzipSync('{"changes":[]}').subarray(0, 20)),
      await push('{}', { 'content-encoding': 'br' }),
      await push(longText),
      await push(`${longText}}`),
      await call(world.server, 'POST /sync', {
        ...world.packer.user,
        form: { changes: 'x'.repeat(MB) },
      }),
    ];
    expect(replies.map(({ status, json }) => [status, json.problem])).toEqual([
      [413, 'too_many_values'],
      [413, 'body_too_large'],
      [400, 'upload_unreadable'],
      [400, 'encoding_unknown'],
      [400, 'not_json'],
      [400, 'invalid_field'],
      [413, 'body_too_large'],
    ]);
    expect(await everythingIn(world.server)).toEqual(before);
  });

  test('stores no padding, nor does a hand-in', async () => {
    const { server, orgId, packer, driver } = world;
    const pad = length =>
      change('shipments', 'job', { customerName: 'Lee'.padEnd(length) });
    await server.removeUser(driver.user);
    await expect(driver.handIn([pad(MB)])).rejects.toMatchObject({
      status: 413,
    });
    expect(await packer.statuses(newOrder('job'), pad(MB), pad(500))).toEqual([
      200, 400, 200,
    ]);
    const stored = await everythingIn(server, orgId);
    expect(stored.filter(row => row.includes(' '.repeat(100)))).toEqual([]);
  });

  test('waits by itself while another process is writing', async () => {
    const { server, orgId, packer, driver } = world;
    const other = await openBackend(server);
    let endImport;
    await new Promise(hasLock => {
      transact(other, orgId, () => {
        hasLock();
        return new Promise(resolve => (endImport = resolve));
      }).then(other.close);
    });

    // More than PostgreSQL's pool has connections.
    const pushes = Array.from({ length: 15 }, (_, at) =>
      packer.statuses(newOrder(`job-${at}`)),
    );
    await pause(200);
    expect(await driver.health()).toEqual({ status: 'ok' });
    expect((await driver.pull()).shipments).toEqual([]);
    endImport();
    expect((await Promise.all(pushes)).flat()).toEqual(pushes.map(() => 200));
  });
});

test('a full disk fails /health and takes no file, and records still go in', async () => {
  const { packer } = world;
  const { hash, file } = await jpeg();
  const disk = { bsize: 4096, blocks: 1e7, bavail: 1000, files: 9, ffree: 9 };
  const full = { status: 503, code: 'unavailable' };
  await fs.statfs.withImplementation(
    async () => disk,
    async () => {
      await expect(packer.health()).rejects.toMatchObject(full);
      await expect(packer.uploadPhoto('a', hash, file)).rejects.toMatchObject(
        full,
      );
      expect(await packer.statuses(newOrder('job'))).toEqual([200]);
    },
  );
  expect(await packer.health()).toEqual({ status: 'ok' });
});

test('a photo can be had at print size', async () => {
  const { server, packer } = world;
  const { hash, file } = await jpeg({ width: 1600, height: 1200 });
  await packer.uploadPhoto('photo', hash, file);
  const reply = await fetch(`${server.serverUrl}/photos/photo?size=print`, {
    headers: { authorization: `Bearer ${packer.user.token}` },
  });
  const { width } = await sharp(await reply.arrayBuffer()).metadata();
  expect(width).toBe(640);
});

test('bad tokens meet the rate limit, and hold back nobody else', async () => {
  const server = await startRealBackend({ requestsPerMinute: 2 });
  const statuses = [];
  for (const token of ['a', 'b', 'c']) {
    statuses.push((await call(server, 'GET /me', { token })).status);
  }
  statuses.push((await call(server, 'GET /health')).status);
  await server.stop();
  expect(statuses).toEqual([401, 401, 429, 200]);
});

describe('guessing a password', () => {
  // The addresses are only written in a header, as a proxy would.
  const submit = async (address, password) => {
    const { status } = await call(world.server.direct, 'POST /auth/sign-in', {
      headers: { 'x-forwarded-for': address },
      form: {
        email: world.packer.user.email,
        redirectUri: 'movinginventory://signed-in',
        state: 's'.repeat(22),
        codeChallenge: 'c'.repeat(43),
        password,
      },
    });
    return status;
  };

  const repeatEveryAttempt = attempts =>
    world.server.backend.db
      .updateTable('signInAttempts')
      .set({ attempts })
      .where('attempts', '>', 0)
      .execute();

  test('locks out the guesser’s network, and not the user', async () => {
    expect(await submit('2001:db8::1', 'guess')).toBe(401);
    await repeatEveryAttempt(10);
    expect(await submit('2001:db8:0:0:7::2', PASSWORD)).toBe(429);
    expect(await submit('192.0.2.1', PASSWORD)).toBe(303);
    expect(await submit('2001:db8::1', PASSWORD)).toBe(429);
  });

  test('from many addresses spares those that the user has signed in from', async () => {
    expect(await submit('192.0.2.1', PASSWORD)).toBe(303);
    await repeatEveryAttempt(100);
    expect(await submit('192.0.2.2', PASSWORD)).toBe(429);
    expect(await submit('192.0.2.1', PASSWORD)).toBe(303);
  });
});
