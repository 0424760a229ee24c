import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import sharp from 'sharp';
import { openApp, openShipment, startCarrier } from './support/app.js';
import { button, look } from './support/browser.js';
import { signBoth, startReview, waitForPdfs } from './support/signing.js';

const CUSTOMER = '王秀英';
const NAMES = [
  '髙橋さくらのタンス',
  '김민준 책상',
  'محمد عبد الله',
  'דוד כהן',
  'प्रिया शर्मा क्षत्रिय',
  'สมชาย น้ำใจ',
  '🏺',
];

const addShipment = (carrier, build, customerName = CUSTOMER) =>
  carrier.addShipment(carrier.driver, {
    order: { customerName },
    build: move => {
      NAMES.forEach((name, at) =>
        move.addItem(`B${at + 1}`, { name: `Lamp from ${name} today` }),
      );
      build?.(move);
    },
  });

const run = (command, args, input) =>
  execFileSync(command, args, {
    input,
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
  });

// Two readers, as they undo right-to-left text in different ways.
const checkNames = async bytes => {
  const pdf = await getDocument({ data: Uint8Array.from(bytes) }).promise;
  const { items } = await (await pdf.getPage(1)).getTextContent();
  for (const text of [
    run('pdftotext', ['-l', '1', '-', '-'], bytes).toString(),
    items.map(item => item.str).join(''),
  ]) {
    const plain = text.replace(/[\u202a-\u202c]/g, '');
    assert.ok(!plain.includes('[U+'), plain);
    // In the heading, and beside the signature.
    assert.ok(plain.split(CUSTOMER).length > 2, plain);
    for (const name of NAMES) {
      assert.match(plain, new RegExp(`Lamp from +${name} *today`));
    }
  }

  // Text can extract and yet draw nothing, so each name's place must hold ink.
  const { data, info } = await sharp(
    run('pdftoppm', ['-png', '-r', '72', '-l', '1', '-'], bytes),
  )
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  for (const { str, width, transform } of items) {
    if (NAMES.includes(str.trim())) {
      const row = Math.round(info.height - transform[5] - 3) * info.width;
      const from = row + Math.round(transform[4]);
      assert.ok(
        data.subarray(from, from + width).some(grey => grey < 170),
        str,
      );
    }
  }
};

test('every script prints in a browser that is offline', async t => {
  const carrier = await startCarrier(t);
  await addShipment(carrier);
  const phone = await openApp(carrier, carrier.driver, { t });
  await openShipment(phone);
  await button(phone.page, 'Review & sign').waitFor();
  await phone.goOffline();
  // Chromium's offline switch may not reach a service worker's own requests.
  carrier.backend.app.server.closeAllConnections();
  carrier.backend.app.server.on('connection', socket => socket.destroy());
  await phone.tap('Review & sign');
  await startReview(phone);
  await signBoth(phone);
  await waitForPdfs(phone);
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Share copy'),
  ]);
  assert.ok(download.suggestedFilename().includes(CUSTOMER));
  await checkNames(readFileSync(await download.path()));

  await phone.tap(phone.page.getByRole('button', { name: /^Inventory/ }));
  await phone.page.locator('canvas').first().waitFor();
  await look(phone, 'scripts-preview');
});

test('every script prints in the server’s reprint', async t => {
  const carrier = await startCarrier(t);
  let signed;
  await addShipment(carrier, move => {
    [signed] = move.sign({ purpose: 'inventory' });
  });
  await checkNames(
    await carrier.apiOf(carrier.admin).downloadPdf(signed.document.id),
  );
});

test('unzip keeps the accents in a claim file’s names', async t => {
  const carrier = await startCarrier(t);
  const sign = move => move.sign({ purpose: 'inventory' });
  await addShipment(carrier, sign, 'Zoë Nguyễn 王');
  const folder = mkdtempSync(join(tmpdir(), 'claim-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const zip = join(folder, 'claim.zip');
  const { dataDir } = carrier.backend;
  run('node', [
    'server/cli.js',
    'export',
    'AB-204471',
    '--out',
    zip,
    '--data',
    dataDir,
  ]);
  run('unzip', [zip, '-d', folder]);
  assert.match(readdirSync(join(folder, 'documents'))[0], /_Zoë-Nguyễn-王_/);
});
