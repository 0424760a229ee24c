import { spawn } from 'node:child_process';
import { once } from 'node:events';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { createMove } from '../../server/demo/sample/move.js';
import {
  connect,
  jpeg,
  newCarrier,
  newItem,
  pdf,
} from '../support/backendFixtures.js';
import {
  createStorage,
  PASSWORD,
  startRealBackend,
} from '../support/realBackend.js';
import { call, storedFiles } from './http.js';

jest.setTimeout(120000);

let folder;
let cleanups;
beforeEach(() => {
  folder = fs.mkdtempSync(join(tmpdir(), 'commands-'));
  cleanups = [() => fs.rmSync(folder, { recursive: true })];
});
afterEach(async () => {
  for (const cleanup of cleanups.reverse()) {
    await cleanup();
  }
});

const newStorage = async () => {
  const storage = await createStorage();
  cleanups.push(storage.remove);
  return storage;
};

const serving = async storage => {
  const server = await startRealBackend(storage);
  cleanups.push(server.stop);
  return server;
};

const start = ({ dataDir, databaseUrl }, args) =>
  spawn(process.execPath, [join(__dirname, '../../server/cli.js'), ...args], {
    cwd: folder,
    env: { DATA_DIR: dataDir, DATABASE_URL: databaseUrl },
  });

const run = async (storage, ...args) => {
  const child = start(storage, args);
  const [out, error, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { code, out, error };
};

const failure = cause => ({ code: 1, error: expect.stringMatching(cause) });

const writeCsv = (...rows) =>
  fs.writeFileSync(
    join(folder, 'orders.csv'),
    ['Order #,Customer,Origin,Destination,Move Date', ...rows].join('\n'),
  );

test('a carrier starts from nothing, and the server stops cleanly', async () => {
  const storage = await newStorage();
  const server = start(storage, ['serve', '--port', '0']);
  cleanups.push(() => server.kill('SIGKILL'));
  const [serverUrl] = /http:\/\/127\.0\.0\.1:\d+/.exec(
    await once(server.stdout, 'data'),
  );
  const org = email =>
    run(storage, 'org', 'Alder', '--admin', email, '--admin-name', 'Ana');
  expect(await org('ana')).toMatchObject(failure(/^email: Enter an e-mail/));
  const [invite] = /\/invite\/\S+/.exec((await org('ana@example.com')).out);
  const form = { password: PASSWORD };
  expect((await call({ serverUrl }, `POST ${invite}`, { form })).status).toBe(
    200,
  );

  const invited = await run(
    storage,
    'invite',
    'ben@example.com',
    '--name',
    'Ben',
    '--url',
    serverUrl,
  );
  const page = await fetch(/http\S+/.exec(invited.out)[0]);
  expect(await page.text()).toContain('Welcome, Ben');

  writeCsv('007,Lee,Denver,Austin,2027-01-06');
  const importing = () => run(storage, 'import', 'shipments', 'orders.csv');
  expect((await importing()).out.split('\n')).toEqual([
    '1 created, 0 updated, 0 unchanged',
    'Dates can be read only one way: “2027-01-06” is Jan 6, 2027.',
    '007: New',
    '',
  ]);
  expect((await importing()).out).toMatch(
    /^0 created, 0 updated, 1 unchanged\n/,
  );

  server.kill('SIGTERM');
  expect(await once(server, 'exit')).toEqual([0, null]);
});

test('a dry run prints the rows, and makes no database', async () => {
  const dryRun = (...args) =>
    run({}, 'import', 'shipments', 'orders.csv', '--dry-run', ...args);
  expect(await dryRun()).toMatchObject(failure(/no such file.*orders.csv/));
  writeCsv('007,Lee,Denver,Austin,03/04/2027');
  expect(await dryRun()).toMatchObject(failure(/--date-order/));
  expect(JSON.parse((await dryRun('--date-order', 'dmy')).out)).toMatchObject([
    { number: '007', customerName: 'Lee', moveDate: '2027-04-03' },
  ]);
  expect(fs.readdirSync(folder)).toEqual(['orders.csv']);
});

describe('a backup of a running server', () => {
  // The source is always SQLite, so on PostgreSQL this is also the move to it.
  const backUp = async () => {
    const source = { dataDir: join(folder, 'source') };
    const { driver, admin } = await newCarrier(await serving(source));
    const photo = await jpeg();
    const move = createMove({ shipmentId: 'job', crew: [driver.user] });
    move.addItem('B1');
    move.addPhoto('B1', { id: 'photo', hash: photo.hash });
    const [inventory] = move.sign({ purpose: 'inventory' });
    const { document } = inventory;
    const signed = await pdf(inventory);
    const many = Array.from({ length: 1200 }, (_, n) => newItem(`item-${n}`));
    await driver.send(...move.changes, ...many);
    await driver.uploadPhoto('photo', photo.hash, photo.file);
    await driver.uploadPdf(document.id, signed.hash, signed.file);
    expect((await run(source, 'backup', 'first')).out).toMatch(/and 3 files/);
    return { source, admin, driver, move, photo, signed, document };
  };

  test('restores whole, under a new epoch, and can be backed up in turn', async () => {
    const { admin, driver, move, photo, signed, document } = await backUp();
    const { epoch, serverTime, ...records } = await driver.pull();
    const lost = newItem('lost');
    await driver.send(lost);
    const late = { name: 'Cy', email: 'cy@example.com', role: 'packer' };
    const { user } = await admin.invite(late);

    const [between, target] = [await newStorage(), await newStorage()];
    expect((await run(between, 'restore', 'first')).code).toBe(0);
    expect((await run(between, 'backup', 'second')).code).toBe(0);
    expect((await run(target, 'restore', 'second')).code).toBe(0);

    const restored = await serving(target);
    const phone = connect(restored, driver.user);
    expect(await phone.pull()).toMatchObject(records);
    expect(Buffer.from(await phone.downloadPhoto('photo'))).toEqual(
      photo.bytes,
    );
    expect(Buffer.from(await phone.downloadPdf(document.id))).toEqual(
      signed.bytes,
    );
    await expect(phone.push({ epoch, changes: [] })).rejects.toMatchObject({
      code: 'epoch_changed',
    });
    const again = [...move.changes, lost];
    expect(await phone.statuses(...again)).toEqual(again.map(() => 200));
    expect((await phone.get('shipments', 'job')).itemCount).toBe(1202);
    expect((await connect(restored, admin.user).invite(late)).user).toEqual(
      user,
    );
  });

  test('overwrites nothing, and is refused when it is damaged', async () => {
    const { source } = await backUp();
    expect(await run(source, 'backup', 'first')).toMatchObject(
      failure(/not empty/),
    );
    expect(await run(source, 'restore', 'first')).toMatchObject(
      failure(/in use/),
    );

    const target = await newStorage();
    const restore = (...flags) => run(target, 'restore', 'first', ...flags);
    const backup = join(folder, 'first');
    const photo = join(
      backup,
      'media',
      storedFiles(backup).find(name => name.endsWith('.jpg')),
    );
    fs.appendFileSync(photo, 'x');
    expect(await restore()).toMatchObject(failure(/jpg is damaged/));
    fs.rmSync(photo);
    expect(await restore()).toMatchObject(failure(/lacks 1 of its files/));
    expect((await restore('--skip-damaged')).out).toMatch(/and 2 files/);
    fs.appendFileSync(photo.replace(backup, source.dataDir), 'x');
    expect(await run(source, 'backup', 'second')).toMatchObject({
      ...failure(/jpg is damaged/),
      out: expect.stringMatching(/and 2 files/),
    });
    fs.truncateSync(join(backup, 'records.ndjson'), 100);
    expect(await restore()).toMatchObject(failure(/records.ndjson is damaged/));
  });
});
