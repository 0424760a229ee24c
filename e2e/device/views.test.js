/* global twins */
import assert from 'node:assert/strict';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import bwip from 'bwip-js';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { samplePhoto } from '../../__tests__/support/photoFiles.js';
import phonePage from '../../src/device/pdfPreview/page.generated.js';
import {
  checkAccessibility,
  openPhone,
  screenshot,
} from '../support/browser.js';
import { buildPreviewLabels } from '../../src/device/previewLabels.js';
import { servePage } from './servePage.js';

const { url, scratch } = await servePage();
const firstEvent = async page =>
  (await page.waitForFunction(() => twins.events[0])).jsonValue();

for (const [bcid, text] of [
  ['code128', 'B17'],
  ['code39', 'RED-204'],
  ['qrcode', 'L-2027/5'],
  ['ean13', '0036000291452'],
]) {
  test(`offline, the camera reads ${bcid}`, async t => {
    const camera = join(scratch, `${bcid}.mjpeg`);
    const code = await bwip.toBuffer({
      bcid,
      text,
      scale: 4,
      padding: 20,
      backgroundcolor: 'FFFFFF',
    });
    await sharp(code)
      .resize(640, 480, { fit: 'contain', background: 'white' })
      .jpeg()
      .toFile(camera);
    const { page, goOffline } = await openPhone({ t, url, camera });
    await goOffline();
    assert.equal(await page.evaluate(() => twins.requestCamera()), 'granted');
    await page.evaluate(() =>
      twins.show('BarcodeCamera', {
        onCode: twins.record,
        frame: { width: 280, height: 180 },
        torch: true,
      }),
    );
    assert.equal(await firstEvent(page), text);

    const track = await page.evaluateHandle(
      () => document.querySelector('video').srcObject.getTracks()[0],
    );
    await page.evaluate(() => twins.show(null));
    await page.waitForFunction(lens => lens.readyState === 'ended', track);
  });
}

test('a refused camera and position are reported, not thrown', async t => {
  const { page } = await openPhone({ t, url });
  const results = await page.evaluate(() =>
    Promise.all([twins.requestCamera(), twins.readPosition()]),
  );
  assert.deepEqual(results, ['denied', null]);
});

test('the position, the network and the sign-in link are read', async t => {
  const position = { lat: 39.5, lng: -105 };
  const { page, goOffline } = await openPhone({
    t,
    url: `${url}?code=a%2Bb`,
    position,
  });
  assert.deepEqual(await page.evaluate(() => twins.readPosition()), position);
  await page.evaluate(() => {
    twins.watchSignInLink(twins.record);
    twins.watchSignInLink(twins.record);
    twins.watchNetwork(twins.record);
  });
  await goOffline();
  await page.waitForFunction(() => twins.events.includes(false));
  assert.deepEqual(await page.evaluate(() => twins.events), [
    { code: 'a+b' },
    true,
    false,
  ]);
  assert.equal(page.url(), url);
});

test('the date picker confirms a date, or cancels', async t => {
  const { page, tap } = await openPhone({ t, url });
  await page.evaluate(() =>
    twins.show('DatePicker', {
      visible: true,
      value: '2027-03-01',
      onPick: twins.record,
      onCancel: () => twins.record('cancelled'),
    }),
  );
  const field = page.getByLabel('Date', { exact: true });
  assert.equal(await field.inputValue(), '2027-03-01');
  await checkAccessibility(page);
  await screenshot(page, 'date-picker');
  await field.fill('');
  await tap('Confirm');
  await field.fill('2027-12-31');
  await tap('Confirm');
  await tap('Cancel');
  assert.deepEqual(await page.evaluate(() => twins.events), [
    '2027-12-31',
    'cancelled',
  ]);
});

async function makeLongPdf() {
  const font = new URL(
    '../../src/assets/fonts/NotoSans-Bold.ttf',
    import.meta.url,
  );
  const pdf = new PDFDocument({
    font: fileURLToPath(font),
    autoFirstPage: false,
  });
  const photo = pdf.openImage(await samplePhoto());
  for (let number = 1; number <= 150; number += 1) {
    pdf
      .addPage()
      .fontSize(60)
      .text(`Page ${number}`)
      .image(photo, { width: 300 });
  }
  pdf.end();
  return buffer(pdf);
}

async function readToTheEnd({ page, tap }, name) {
  const canvasOf = number =>
    page.getByRole('img', { name: `Page ${number} of 150` }).locator('canvas');
  const { channels } = await sharp(await canvasOf(1).screenshot()).stats();
  assert.ok(channels[0].min < 20 && channels[0].max === 255, 'Blank page');
  await checkAccessibility(page);
  await screenshot(page, name);

  await page.getByRole('img', { name: 'Page 150 of' }).scrollIntoViewIfNeeded();
  const width = await canvasOf(150).evaluate(canvas => canvas.width);
  await page.getByText('150 / 150').waitFor();
  assert.ok((await page.locator('canvas').count()) <= 5);
  await screenshot(page, `${name}-end`);
  await tap('Zoom in');
  await page.waitForFunction(
    before =>
      [...document.querySelectorAll('canvas')].some(
        canvas => canvas.width > before * 1.4,
      ),
    width,
  );
  await page.getByText('150 / 150').waitFor();
}

const showPdf = (page, bytes) =>
  page.evaluate(
    async values => {
      const folder = await twins.device.openFolder('user');
      await folder.writeBytes('a.pdf', Uint8Array.from(values));
      twins.show('PdfView', {
        folder,
        path: 'a.pdf',
        onError: error => twins.record(error.message),
      });
    },
    [...bytes],
  );

test('offline, a 150-page PDF scrolls and zooms on few bitmaps', async t => {
  const phone = await openPhone({ t, url });
  await phone.goOffline();
  await showPdf(phone.page, await makeLongPdf());
  await readToTheEnd(phone, 'pdf-preview');
  assert.deepEqual(await phone.page.evaluate(() => twins.events), []);
});

test('a broken PDF is reported', async t => {
  const { page } = await openPhone({ t, url });
  await showPdf(page, Buffer.from('Not a PDF'));
  assert.match(await firstEvent(page), /Invalid PDF/);
});

test("the phones' preview page shows the same PDF, fetching nothing", async t => {
  const phone = await openPhone({ t, url: 'about:blank' });
  const { page, context } = phone;
  const file = await makeLongPdf();
  await context.setOffline(true);
  page.on('request', request => phone.problems.push(request.url()));
  await page.exposeFunction('askApp', async message => {
    const { position, error } = JSON.parse(message);
    assert.equal(error, undefined);
    const base64 = file.toString('base64', position, position + 50000);
    await page.evaluate(part => window.receivePdfPart(part), {
      base64,
      position,
      size: file.length,
      labels: buildPreviewLabels(),
    });
  });
  await page.evaluate(() => {
    window.ReactNativeWebView = { postMessage: window.askApp };
  });
  await page.setContent(phonePage);
  await readToTheEnd(phone, 'pdf-preview-phone');
});
