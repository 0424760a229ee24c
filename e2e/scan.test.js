import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import test from 'node:test';
import { furnish } from '../__tests__/support/smallHouse.js';
import { shipmentBarcode } from '../src/domain/orders/barcode.js';
import { openApp, startCarrier } from './support/app.js';
import { writeBarcodeVideo } from './support/barcodeVideo.js';
import { button, checkAccessibility, screenshot } from './support/browser.js';

const tab = (page, name) => page.getByRole('tab', { name, exact: true });

test('the Scan tab reads four kinds of barcode through the camera', async t => {
  const folder = await mkdtemp(join(tmpdir(), 'camera-'));
  t.after(() => rm(folder, { recursive: true, force: true }));
  const camera = join(folder, 'barcode.y4m');
  const carrier = await startCarrier(t);
  const { job } = await carrier.addShipment(carrier.packer, { build: furnish });
  await writeBarcodeVideo(camera, 'qrcode', shipmentBarcode(job.shipment));
  const phone = await openApp(carrier, carrier.packer, { t, camera });
  const { page } = phone;

  // Going back to the tab starts the camera again, on the new picture.
  const holdUp = async (kind, text) => {
    await page.locator('video').waitFor({ state: 'detached' });
    await writeBarcodeVideo(camera, kind, text);
    await phone.tap('Back');
  };

  await t.test('a QR code opens its shipment', async () => {
    await page.getByText('AB-204471').waitFor();
    await phone.tap(tab(page, 'Scan'));
    await page.getByText('Sofa, 3 cushion').waitFor();
  });

  await t.test('a Code 128 tag opens its item', async () => {
    await holdUp('code128', 'B-002');
    await button(page, 'Tag B2').waitFor();
  });

  await t.test('an EAN finds the item that it is attached to', async () => {
    await holdUp('ean13', '4006381333931');
    await button(page, 'Tag B9').waitFor();
  });

  await t.test('an unknown Code 39 tag starts an item', async () => {
    await holdUp('code39', 'B15');
    await page.getByText('No item has B15').waitFor();
    await screenshot(page, 'scan');
    await checkAccessibility(page);
    await phone.tap('Add item with this tag');
    await button(page, 'Tag B15').waitFor();
  });
});

test('with the camera denied, a small phone takes a typed tag', async t => {
  const carrier = await startCarrier(t);
  await carrier.addShipment(carrier.packer, { build: furnish });
  const phone = await openApp(carrier, carrier.packer, {
    t,
    width: 320,
    height: 568,
  });
  const { page } = phone;

  await phone.tap(tab(page, 'Scan'));
  await page.getByText('Camera access is off').waitFor();
  await screenshot(page, 'scan-denied');
  await checkAccessibility(page);

  await phone.type('Tag number', 'b12');
  await phone.tap('Enter');
  await page.getByText('Which shipment is b12 on?').waitFor();
  await screenshot(page, 'scan-which');
  await checkAccessibility(page);
  await phone.tap(page.getByText('Schmidt · AB-204471'));
  await page.getByText('No item has B12').waitFor();
  await screenshot(page, 'scan-unknown');
});
