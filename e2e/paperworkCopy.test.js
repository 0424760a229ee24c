import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sha256 } from '../__tests__/support/sha256.js';
import { furnish } from '../__tests__/support/smallHouse.js';
import { openApp, openShipment, startCarrier } from './support/app.js';
import { readCodes } from './support/barcodes.js';
import { button, look, openPhone, seeText } from './support/browser.js';
import {
  markRestPresent,
  signHandOff,
  startHandOff,
} from './support/handOff.js';
import { signBoth, startReview, waitForPdfs } from './support/signing.js';
import { until } from './support/until.js';

const scanCode = async ({ page }) => {
  const code = page.getByRole('img', { name: /^QR code/ });
  const [url] = await readCodes(await code.screenshot());
  return url;
};

const openCopy = phone =>
  phone.tap(phone.page.getByRole('button', { name: /^Customer’s copy/ }));

test('the customer scans her link offline, opens it later, and an admin revokes it', async t => {
  const carrier = await startCarrier(t);
  await carrier.addShipment(carrier.driver, { build: furnish });
  const crew = await openApp(carrier, carrier.driver, { t });
  await crew.context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openShipment(crew);
  await button(crew.page, 'Review & sign').waitFor();
  await crew.goOffline();

  await crew.tap('More actions');
  await crew.tap('Edit order');
  await crew.type('E-mail (optional)', 'maria at example');
  await crew.tap('Save order');
  await seeText(crew, 'Enter an e-mail address');
  await crew.type('E-mail (optional)', 'maria@example.com');
  await crew.tap('Save order');

  await crew.tap('Review & sign');
  await startReview(crew, { withPickup: true });
  await signBoth(crew);
  await waitForPdfs(crew);
  await seeText(crew, 'once this phone has synced');
  await look(crew, 'copy-signed');
  const url = await scanCode(crew);
  await button(crew.page, 'E-mail link').waitFor();
  await crew.tap('Copy link');
  await seeText(crew, 'Copied');
  assert.equal(
    await crew.page.evaluate(() => navigator.clipboard.readText()),
    url,
  );
  await crew.tap('Done');

  const customer = await openPhone({ t, url });
  await seeText(customer, 'keep it and try again later');
  await look(customer, 'copy-page-waiting');

  const waitForOriginals = count =>
    until(async () => {
      const { documents } = await carrier.records();
      return documents.filter(one => one.pdfKey).length === count;
    });
  await crew.goOnline();
  await waitForOriginals(2);
  const links = customer.page.getByRole('link');
  await customer.page.reload();
  assert.equal(await links.count(), 2);

  await startHandOff(crew, 'Delivery');
  await markRestPresent(crew);
  await signHandOff(crew);
  await waitForOriginals(3);
  await customer.page.reload();
  await look(customer, 'copy-page');
  const hashes = [];
  for (const link of await links.all()) {
    const reply = await fetch(new URL(await link.getAttribute('href'), url));
    hashes.push(sha256(Buffer.from(await reply.arrayBuffer())));
  }
  const { documents } = await carrier.records();
  assert.deepEqual(hashes.sort(), documents.map(one => one.pdfHash).sort());
  await crew.close();

  const office = await openApp(carrier, carrier.admin, { t });
  await openShipment(office);
  await office.tap('Paperwork');
  await seeText(office, /Link shared .*\s+First opened /);
  await look(office, 'copy-card');
  await openCopy(office);
  await look(office, 'copy-sheet');
  assert.equal(await scanCode(office), url);
  await office.tap('Close');
  await office.tap('Revoke link');
  await office.tap('Revoke');
  await seeText(office, 'The link was revoked');
  await until(async () => (await fetch(url)).status === 404);
});
