import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOrder, openApp, startCarrier } from './support/app.js';
import { button, checkAccessibility, screenshot } from './support/browser.js';

const SEARCH = 'Number, customer or city';

test('a found sticker opens its piece, and the job can then leave the phone', async t => {
  const carrier = await startCarrier(t);
  await carrier.addShipment(carrier.driver, {
    build: move => move.addItem('B1', { name: 'Television' }),
  });
  const [{ lotNo }] = (await carrier.records()).tagRolls;
  const phone = await openApp(carrier, carrier.packer, { t });
  const { page } = phone;

  await phone.type(SEARCH, `${lotNo} 1`);
  const piece = page.getByRole('button').filter({ hasText: 'Television' });
  await piece.waitFor();
  await checkAccessibility(page);
  await screenshot(page, 'search-piece');
  await phone.tap(piece);
  await button(page, 'Save').waitFor();
  await phone.tap('Back');
  await phone.tap('Back');

  await phone.tap(page.getByRole('tab', { name: 'Profile' }));
  await page.getByText(/^\d+ MB$/).waitFor();
  await phone.tap('Free up space');
  await phone.tap('Free up');
  await page.getByText('Jobs taken off this phone: 1').waitFor();
  await checkAccessibility(page);
  await screenshot(page, 'profile-storage');
});

test('a full browser says so plainly, and keeps what was typed', async t => {
  const carrier = await startCarrier(t);
  const phone = await openApp(carrier, carrier.packer, { t });
  const { page } = phone;
  const devTools = await page.context().newCDPSession(page);
  const setQuota = quotaSize =>
    devTools.send('Storage.overrideQuotaForOrigin', {
      origin: carrier.backend.serverUrl,
      quotaSize,
    });
  await setQuota(1);

  // The database has some room of its own, which long notes soon use up.
  const outOfStorage = page.getByText('This device is out of storage');
  for (
    let made = 0;
    made < 40 && !(await outOfStorage.isVisible());
    made += 1
  ) {
    await createOrder(phone, {
      customerName: `Customer ${'abcdefghijklmnopqrst'[made % 20]}${made}`,
      originAddress: `${made} ${'Long '.repeat(70)}St`,
    });
    await outOfStorage.or(button(page, 'Add item')).first().waitFor();
    if (!(await outOfStorage.isVisible())) {
      await phone.tap('Back');
    }
  }
  assert.ok(await outOfStorage.isVisible());

  await setQuota(undefined);
  await phone.tap('Save order');
  await button(page, 'Add item').waitFor();
});
