import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { createOrder, openApp, startCarrier } from './support/app.js';
import { button, screenshot } from './support/browser.js';
import { addDamage, SEARCH } from './support/editor.js';
import {
  documentRow,
  signBoth,
  startReview,
  waitForPdfs,
} from './support/signing.js';

const card = ({ page }) => page.getByRole('button', { name: /^Schmidt/ });
const tab = ({ page }, name) => page.getByRole('tab', { name });

const sharedBytes = async (phone, name) => {
  const download = phone.page.waitForEvent('download');
  await phone.tap(name);
  return readFile(await (await download).path());
};

const pick = async (phone, words, entry) => {
  await phone.type(SEARCH, words);
  await phone.tap(
    phone.page.getByRole('button', { name: new RegExp(`^${entry}`) }).first(),
  );
};

const saveAs = async (phone, tagNo) => {
  await phone.tap('Save & next');
  await button(phone.page, `Tag B${tagNo + 1}`).waitFor();
};

const pieces = [
  ['sofa', 'Sofa'],
  ['end table', 'Table, end'],
  ['floor lamp', 'Lamp, floor'],
  ['bookcase', 'Bookcase'],
  ['recliner', 'Recliner|^Chair, reclin'],
  ['coffee table', 'Table, coffee'],
  ['rug', 'Rug'],
  ['ottoman', 'Ottoman'],
  ['mirror', 'Mirror'],
  ['dress', 'Dresser'],
];

test('a job is tagged and signed offline, and reaches a second phone', async t => {
  const carrier = await startCarrier(t);
  const ana = await openApp(carrier, carrier.packer, { t });
  await ana.goOffline();

  await createOrder(ana);
  await ana.tap('Choose a tag roll');
  await screenshot(ana.page, 'roll');
  await ana.tap('Blue');
  await ana.type('First number', '1');
  await ana.tap('Start roll');
  await ana.tap('Add item');
  for (const [at, [words, entry]] of pieces.entries()) {
    await pick(ana, words, entry);
    if (at === 5) {
      // The reload comes with five items saved and the sixth in hand.
      await addDamage(ana, ['Scratched', 'Top', 'Left'], { photo: true });
      await ana.page.getByText('Scratched: top left').waitFor();
      await ana.page.locator('img:visible').waitFor();
      await screenshot(ana.page, 'editor');
      await ana.page.reload();
      await ana.tap(card(ana));
      await ana.page
        .getByText(/^5 items/)
        .first()
        .waitFor();
      await ana.tap('Add item');
      await ana.page.getByText('Scratched: top left').waitFor();
    }
    await saveAs(ana, at + 1);
  }
  await ana.tap('Back');
  await ana.page
    .getByText(/^10 items/)
    .first()
    .waitFor();
  await screenshot(ana.page, 'shipment');

  await ana.tap('Review & sign');
  await startReview(ana);
  await signBoth(ana);
  await waitForPdfs(ana);
  const signed = await sharedBytes(ana, 'Share copy');
  await ana.tap(documentRow(ana.page, 'Inventory'));
  await ana.page.locator('canvas').first().waitFor();
  await screenshot(ana.page, 'pdf');
  assert.deepEqual((await carrier.records()).shipments, []);

  await ana.page.reload();
  await ana.tap(tab(ana, 'Profile'));
  await ana.page.getByText('1 pending upload').waitFor();
  await ana.goOnline();
  await ana.page.getByText('0 pending uploads').waitFor();
  await ana.page.getByText('0 unsent changes').waitFor();
  await ana.tap('Sync now');

  const ben = await openApp(carrier, carrier.driver, { t });
  await ben.tap('Show everyone’s');
  await ben.tap(card(ben));
  await ben.page
    .getByText(/^10 items/)
    .first()
    .waitFor();
  await ben.tap(ben.page.getByRole('button', { name: /^B6 / }));
  await ben.page.waitForFunction(() =>
    [...document.images].some(image => image.naturalWidth > 0),
  );
  await ben.tap('Back');
  await ben.tap('Paperwork');
  await ben.tap(documentRow(ben.page, 'Inventory'));
  await ben.page.locator('canvas').first().waitFor();
  assert.ok(signed.equals(await sharedBytes(ben, 'Share')));
});
