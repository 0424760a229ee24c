import { readdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import axios from 'axios';
import { Platform } from 'react-native';
import { device } from '../../src/device';
import { shareFile, shareFiles } from '../../src/device/share';
import { phone } from '../support/native/phone';
import { currentPhone } from '../support/native/state';

const pdf = { fileName: 'Inventory.pdf', mimeType: 'application/pdf' };

describe.each(['ios', 'android'])('on %s', system => {
  let folder;
  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', system);
    folder = await device.openFolder('user');
    await folder.writeText('a.pdf', 'signed');
  });

  test('a full disk is named, and keeps the old file whole', async () => {
    phone.setDiskFull(true);
    await expect(folder.writeText('a.pdf', 'new')).rejects.toMatchObject({
      code: 'disk_full',
    });
    expect(await folder.readText('a.pdf')).toBe('signed');
    expect(readdirSync(`${currentPhone().documents}/user`)).toEqual(['a.pdf']);
  });

  test('clearing a folder leaves no shared copy or picked photo', async () => {
    const { cache, temporary } = currentPhone();
    writeFileSync(`${cache}/another library.bin`, '');
    await shareFile(folder, 'a.pdf', pdf);
    await device.pickPhotos({ source: 'camera' });
    await folder.clear();
    expect(readdirSync(cache)).toEqual(['another library.bin']);
    expect(readdirSync(temporary)).toEqual([]);
  });

  test('a secret that outlived an uninstall is dropped', async () => {
    await device.writeSecret('session', 'token');
    currentPhone().settings.clear();
    expect(await device.readSecret('session')).toBeNull();
    expect(currentPhone().secrets.size).toBe(0);
  });

  test('adopting a file that is gone keeps the old one', async () => {
    await expect(folder.adopt('file:///gone.jpg', 'a.pdf')).rejects.toThrow();
    expect(await folder.readText('a.pdf')).toBe('signed');
  });

  test('a file is shared under a safe name, as often as asked', async () => {
    const named = { ...pdf, fileName: '../Smith/Jones 50%.pdf' };
    await shareFile(folder, 'a.pdf', named);
    await shareFile(folder, 'a.pdf', named);
    const shared = {
      ...pdf,
      fileName: '--Smith-Jones 50-.pdf',
      bytes: Buffer.from('signed'),
    };
    expect(phone.sharedFiles()).toEqual([shared, shared]);
  });

  test('files with one name are shared together, each whole', async () => {
    await folder.writeText('b.pdf', 'receipt');
    const files = ['a.pdf', 'b.pdf'].map(path => ({ ...pdf, path }));
    await shareFiles(folder, files, pdf.mimeType);
    expect(phone.sharedFiles().map(file => `${file.bytes}`)).toEqual([
      'signed',
      'receipt',
    ]);
  });

  test('closing the share sheet is no error', async () => {
    phone.setCancelsShare(true);
    await shareFile(folder, 'a.pdf', pdf);
    expect(phone.sharedFiles()).toEqual([]);
  });
});

test('a folder stays out of cloud backups, also after clearing', async () => {
  await (await device.openFolder('user')).clear();
  const root = `${currentPhone().documents}/user`;
  expect(currentPhone().excludedFromBackup).toEqual([root, root]);
});

test('a full disk is named when SQLite has ended the transaction', async () => {
  const database = await device.openDatabase('a.db');
  await database.batch([
    ['CREATE TABLE queue (id)'],
    ['INSERT INTO queue VALUES (1)'],
  ]);
  phone.setDiskFull(true);
  await expect(
    database.batch([['INSERT INTO queue VALUES (2)'], ['DELETE FROM queue']]),
  ).rejects.toMatchObject({ code: 'disk_full' });
  expect(await database.query('SELECT id FROM queue')).toEqual([{ id: 1 }]);
});

test("tests are held to the oldest Android's SQLite limits", async () => {
  const database = await device.openDatabase('a.db');
  expect(await database.query('SELECT ? AS a, ? AS b', [5, null])).toEqual([
    { a: '5', b: '' },
  ]);
  const ones = Array(1000).fill(1);
  await expect(
    database.query(`SELECT 1 IN (${ones.map(() => '?')})`, ones),
  ).rejects.toThrow('too many SQL variables');
  const half = 'x'.repeat(1100000);
  await expect(
    database.query('SELECT ? AS a, ? AS b', [half, half]),
  ).rejects.toThrow('Row too big');
});

test('each fake phone has its own storage', async () => {
  const tablesHere = async () =>
    (await device.openDatabase('a.db')).query('SELECT name FROM sqlite_master');
  await (await device.openDatabase('a.db')).batch([['CREATE TABLE a (id)']]);
  await (await device.openFolder('user')).writeText('a', 'first');
  phone.switchTo('second');
  expect(await tablesHere()).toEqual([]);
  expect(await (await device.openFolder('user')).exists('a')).toBe(false);
  phone.switchTo('first');
  expect(await tablesHere()).toEqual([{ name: 'a' }]);
});

test('axios uploads a form part as a file, unless offline', async () => {
  const server = createServer(async (request, response) =>
    response.end(await buffer(request)),
  );
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  const url = `http://127.0.0.1:${server.address().port}`;
  const folder = await device.openFolder('user');
  await folder.writeText('photos/a.jpg', 'pixels');
  const form = new FormData();
  form.append('file', await folder.formPart('photos/a.jpg', 'image/jpeg'));
  try {
    const { data } = await axios.post(url, form, {
      responseType: 'arraybuffer',
    });
    expect(Buffer.from(data).toString()).toContain(
      'filename="a.jpg"\r\nContent-Type: image/jpeg\r\n\r\npixels',
    );
    phone.setOnline(false);
    await expect(axios.post(url, form)).rejects.toMatchObject({
      code: 'ERR_NETWORK',
    });
  } finally {
    server.close();
    server.closeAllConnections();
  }
});
