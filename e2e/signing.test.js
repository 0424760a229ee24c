import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { samplePhoto } from '../__tests__/support/photoFiles.js';
import { sha256 } from '../__tests__/support/sha256.js';
import { furnish } from '../__tests__/support/smallHouse.js';
import { openApp, openShipment, startCarrier } from './support/app.js';
import {
  button,
  drawSignature,
  look,
  openPhone,
  seeText,
} from './support/browser.js';
import { readPdfText, shareFiles } from './support/sharedFiles.js';
import {
  consentBox,
  documentRow,
  signBoth,
  signTurn,
  startReview,
  waitForPdfs,
} from './support/signing.js';
import { until } from './support/until.js';

const CHANGES = 'Exception report: changes after signing';

const firstPage = ({ page }) => page.locator('canvas').first().waitFor();

// The small house, with a real photo of the TV's scratch.
const addHouse = async carrier => {
  const photo = await samplePhoto({ width: 800, height: 600 });
  const hash = sha256(photo);
  const move = await carrier.addShipment(carrier.driver, {
    build: house => {
      furnish(house);
      const scratch = { conditionCodes: ['SC'], locationCodes: ['top'] };
      house.addPhoto(house.addDamage('B2', scratch), { id: 'scratch', hash });
    },
  });
  await carrier
    .apiOf(carrier.driver)
    .uploadPhoto('scratch', hash, new Blob([photo], { type: 'image/jpeg' }));
  return move;
};

test('inventory and pickup are signed offline in one sitting, through a restart', async t => {
  const carrier = await startCarrier(t);
  await addHouse(carrier);
  const position = { lat: 39.7392, lng: -104.9903 };
  const phone = await openApp(carrier, carrier.driver, { t, position });
  const { page } = phone;
  await openShipment(phone);
  await phone.tap('Review & sign');
  await seeText(phone, '2 tags neither used nor void: B4–B5');
  await look(phone, 'briefing');
  await startReview(phone, { withPickup: true });
  await page.locator('img:visible').waitFor();
  await phone.goOffline();
  await seeText(phone, '6 listed = 6 received');
  await look(phone, 'review');

  await phone.tap('I disagree: B1');
  await phone.type('In your own words', 'The arm was clean on Monday');
  await look(phone, 'remark');
  await phone.tap('Save remark');
  await seeText(phone, 'Maria Schmidt says');
  await phone.tap('Continue');
  await signTurn(phone, '1 of 2');
  await seeText(phone, 'Ben Okafor has signed. Maria Schmidt is next.');

  await page.reload();
  await seeText(phone, 'Customer · 2 of 2');
  await phone.tap('Crew: unlock');
  await look(phone, 'unlock');
  await phone.tap('Stay');
  await phone.tap(consentBox(page));
  await phone.tap('Accept');
  await seeText(phone, 'Sign in the box');
  await drawSignature(page);
  await look(phone, 'sign');
  await phone.tap('Accept');
  await seeText(phone, 'Ben Okafor has custody.');
  await waitForPdfs(phone);
  await look(phone, 'signed');

  const copies = await shareFiles(phone, 'Share copy', 2);
  const inventory = copies.find(({ name }) => /_Inventory_/.test(name));
  assert.match(inventory.name, /^AB-204471_Maria-Schmidt_Inventory_\w+\.pdf$/);
  assert.match(readPdfText(inventory.bytes), /The arm was clean on Monday/);
  await phone.tap(documentRow(phone.page, 'Inventory'));
  await firstPage(phone);
  await look(phone, 'document');

  await phone.goOnline();
  const uploaded = async () =>
    (await carrier.records()).documents.map(one => one.pdfHash).filter(Boolean);
  await until(async () => (await uploaded()).length === 2);
  assert.deepEqual(
    (await uploaded()).sort(),
    copies.map(({ bytes }) => sha256(bytes)).sort(),
  );
  const { signatures } = await carrier.records();
  assert.deepEqual(
    signatures.map(signature => signature.gps),
    Array(4).fill(position),
  );
});

test('a small second phone reprints the inventory and signs for a change', async t => {
  const carrier = await startCarrier(t);
  const move = await addHouse(carrier);
  move.sign({ purpose: 'inventoryAndPickup' });
  move.edit('items', 'B8', { name: 'Table, dining, oak' });
  await carrier.send(move);
  const phone = await openApp(carrier, carrier.driver, {
    t,
    width: 320,
    height: 568,
  });
  const { page } = phone;
  await phone.tap(page.getByRole('tab', { name: 'Paperwork' }));
  await documentRow(page, 'Inventory').waitFor();
  await look(phone, 'paperwork');

  await phone.tap(documentRow(phone.page, 'Inventory'));
  await seeText(phone, /^Reprint\. The original/);
  await firstPage(phone);
  await look(phone, 'reprint');
  const [reprint] = await shareFiles(phone, 'Share');
  assert.match(reprint.name, /_reprint\.pdf$/);
  assert.match(readPdfText(reprint.bytes), /reprint/i);
  assert.doesNotMatch(readPdfText(reprint.bytes), /oak/);
  await phone.tap('Back');

  await phone.tap(page.getByText('Schmidt · AB-204471'));
  await seeText(phone, 'Article as signed');
  await look(phone, 'shipment-paperwork');
  await phone.tap(documentRow(page, CHANGES, 'Draft'));
  await seeText(phone, 'Draft. Nobody has signed this.');
  await firstPage(phone);
  await look(phone, 'draft');
  await phone.tap('Sign changes');
  await startReview(phone);
  await seeText(phone, /Article changed from/);
  await look(phone, 'review-changes');
  await phone.tap('Can’t sign');
  await look(phone, 'refusal');
  await phone.tap('Cancel');
  await phone.tap('Continue');
  await seeText(phone, /· 1 of 2$/);
  await look(phone, 'sign-changes');
  await signTurn(phone, '1 of 2');
  await signTurn(phone, '2 of 2');
  await phone.tap('Done');
  await documentRow(page, CHANGES).waitFor();
  assert.equal(await page.getByText('Article as signed').count(), 0);
});

test('a 2,000-item inventory is signed, synced and reopened after a restart', async t => {
  const carrier = await startCarrier(t);
  await carrier.addShipment(carrier.admin, {
    build: move => {
      move.edit('tagRolls', 'roll-B', { endNo: 2000, nextNo: 2001 });
      for (let no = 1; no <= 2000; no += 1) {
        move.addItem(`B${no}`, { name: `Carton ${no}` });
        if (no % 10 === 0) {
          move.addDamage(`B${no}`, { conditionCodes: ['CR'] });
        }
      }
    },
  });
  const profile = await mkdtemp(join(tmpdir(), 'phone-'));
  let phone = await openApp(carrier, carrier.admin, { profile });
  t.after(async () => {
    await phone.close();
    await rm(profile, { recursive: true, force: true, maxRetries: 3 });
  });
  await openShipment(phone);
  await seeText(phone, 'Carton 1');
  await phone.goOffline();
  await phone.tap('Review & sign');
  await startReview(phone);
  await seeText(phone, '2000 items');
  await seeText(phone, '200 with damage noted');
  await button(phone.page, 'I disagree: B1').waitFor();
  assert.ok((await phone.page.getByText('I disagree').count()) < 60);
  await signBoth(phone);
  const [{ bytes }] = await shareFiles(phone, 'Share copy');
  assert.equal(new Set(readPdfText(bytes).match(/\bB\d+\b/g)).size, 2000);

  await phone.goOnline();
  const api = carrier.apiOf(carrier.admin);
  const onServer = async () => (await carrier.records()).documents[0];
  await until(async () => (await onServer())?.pdfKey);
  assert.ok(bytes.equals(await api.downloadPdf((await onServer()).id)));

  await phone.close();
  const url = carrier.backend.serverUrl;
  phone = await openPhone({ url, profile, offline: true });
  await phone.tap(phone.page.getByRole('tab', { name: 'Paperwork' }));
  await phone.tap(documentRow(phone.page, 'Inventory'));
  await firstPage(phone);
  const [reopened] = await shareFiles(phone, 'Share');
  assert.ok(reopened.bytes.equals(bytes));
});
