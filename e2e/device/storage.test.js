/* global twins */
import assert from 'node:assert/strict';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { deviceContract } from '../../__tests__/support/deviceContract.js';
import { contractPicks } from '../../__tests__/support/photoFiles.js';
import { openPhone } from '../support/browser.js';
import { servePage } from './servePage.js';

const { url, scratch } = await servePage();

async function choose(chooser, picks) {
  if (picks.length === 0) {
    await chooser.element().dispatchEvent('cancel');
    return;
  }
  const files = (await contractPicks(picks)).map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await chooser.setFiles(files);
}

for (const [title, { picks, expected }] of Object.entries(deviceContract)) {
  test(`offline, ${title}`, async t => {
    const { page, goOffline } = await openPhone({ t, url });
    await goOffline();
    page.on('filechooser', chooser => choose(chooser, picks));
    const result = await page.evaluate(
      name => twins.deviceContract[name].run(twins.device),
      title,
    );
    assert.deepEqual(result, expected);
  });
}

const countRows = page =>
  page.evaluate(async () => {
    const database = await twins.device.openDatabase('a.db');
    await database.batch([['CREATE TABLE IF NOT EXISTS rows (body)']]);
    const [{ integrity_check: health }] = await database.query(
      'PRAGMA integrity_check',
    );
    const [{ count }] = await database.query(
      'SELECT count(*) AS count FROM rows',
    );
    return health === 'ok' ? count : health;
  });

test('reloading in mid-write keeps every confirmed batch, whole', async t => {
  const profile = join(scratch, 'profile');
  const phone = await openPhone({ t, url, profile });
  let saved = await countRows(phone.page);
  for (let round = 0; round < 6; round += 1) {
    await phone.page.evaluate(async delay => {
      const database = await twins.device.openDatabase('a.db');
      const rows = Array(1000).fill([
        'INSERT INTO rows VALUES (hex(randomblob(2000)))',
      ]);
      await database.batch(rows);
      Array.from({ length: 5 }, () => database.batch(rows));
      await new Promise(resolve => setTimeout(resolve, delay));
    }, round * 15);
    await phone.page.reload();
    const count = await countRows(phone.page);
    assert.ok(count >= saved + 1000 && count % 1000 === 0, `Found ${count}`);
    saved = count;
  }
  await phone.close();
  const reopened = await openPhone({ t, url, profile });
  assert.equal(await countRows(reopened.page), saved);
});

test('a second tab is told to wait, and takes over unharmed', async t => {
  const { page, context } = await openPhone({ t, url });
  await countRows(page);
  await page.evaluate(async () =>
    (await twins.device.openDatabase('a.db')).batch([
      ['INSERT INTO rows VALUES (1)'],
    ]),
  );
  const second = await context.newPage();
  await second.goto(url);
  const codes = await second.evaluate(async () => [
    await twins.device.openDatabase('a.db').catch(error => error.code),
    await twins.device.deleteDatabase('a.db').catch(error => error.code),
  ]);
  assert.deepEqual(codes, ['in_use', 'in_use']);
  await page.close();
  assert.equal(await countRows(second), 1);
});

test('a full disk is named, and loses nothing', async t => {
  const { page, context, goOffline } = await openPhone({ t, url });
  await goOffline();
  const devtools = await context.newCDPSession(page);
  // The app's own files and fonts are saved by now.
  const { usage } = await page.evaluate(() => navigator.storage.estimate());
  await devtools.send('Storage.overrideQuotaForOrigin', {
    origin: new URL(url).origin,
    quotaSize: usage + 15e6,
  });
  await countRows(page);
  const results = await page.evaluate(async () => {
    const folder = await twins.device.openFolder('user');
    const database = await twins.device.openDatabase('a.db');
    await folder.writeText('a', 'kept');
    const rows = Array(40).fill(['INSERT INTO rows VALUES (randomblob(1e6))']);
    const describe = error => error.code ?? error.message;
    return [
      await folder.writeBytes('a', new Uint8Array(40e6)).catch(describe),
      await database.batch(rows).catch(describe),
      await folder.readText('a'),
    ];
  });
  assert.deepEqual(results, ['disk_full', 'disk_full', 'kept']);
  assert.equal(await countRows(page), 0);
});

test('sharing downloads the latest file under a safe name', async t => {
  const { page } = await openPhone({ t, url });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.evaluate(async () => {
      const folder = await twins.device.openFolder('user');
      await folder.writeText('a.pdf', 'draft');
      await folder.uri('a.pdf');
      await folder.writeText('a.pdf', 'signed');
      await twins.shareFile(folder, 'a.pdf', {
        fileName: 'Smith/Jones.pdf',
        mimeType: 'application/pdf',
      });
    }),
  ]);
  assert.equal(download.suggestedFilename(), 'Smith-Jones.pdf');
  assert.equal(await text(await download.createReadStream()), 'signed');
});

test('a picked text file keeps its name and bytes', async t => {
  const { page } = await openPhone({ t, url });
  page.on('filechooser', chooser =>
    chooser.setFiles({
      name: 'orders.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from('a,b'),
    }),
  );
  const picked = await page.evaluate(async () => {
    const { name, blob } = await twins.pickSpreadsheet();
    return [name, await blob.text()];
  });
  assert.deepEqual(picked, ['orders.csv', 'a,b']);
});
