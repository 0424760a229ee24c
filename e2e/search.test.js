import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOrder, signIn, startCarrier } from './support/app.js';
import {
  button,
  checkAccessibility,
  openPhone,
  screenshot,
} from './support/browser.js';
import { scrollToRow } from './support/scrolling.js';

const SEARCH = 'Number, customer or city';

const orders = [
  ['AB-204471-6', 'Maria Schmidt', '902 Mesa Dr, Austin, TX 78731'],
  ['AB-204502', 'Thảo Nguyễn', '77 Burnside St, Portland, OR 97209'],
  ['AB-310877', 'O’Brien, Sean Jr.', '5 Ford St, Golden, CO 80401'],
  ...Array.from({ length: 30 }, (_, at) => [
    `CD-88${at + 10}`,
    `Kim Walker${at}`,
    `${at + 1} Pine St, Boise, ID 83702`,
  ]),
];

test('a driver finds shipments offline, and keeps their place', async t => {
  const carrier = await startCarrier(t);
  for (const [number, customerName, destAddress] of orders) {
    await carrier.addShipment(carrier.driver, {
      order: { number, customerName, destAddress, phone: '303-555-0142' },
    });
  }
  const phone = await openPhone({ t, url: carrier.backend.serverUrl });
  const { page } = phone;
  const card = text => page.getByRole('button').filter({ hasText: text });
  await button(page, 'Sign in').waitFor();
  await checkAccessibility(page);
  await screenshot(page, 'sign-in');
  await signIn(phone, carrier.driver);
  await card('Schmidt').waitFor();
  await phone.goOffline();
  await checkAccessibility(page);
  await screenshot(page, 'shipments');

  for (const [query, wanted] of [
    ['4471', 'AB-204471-6'],
    ['nguyen', 'AB-204502'],
    ['obrien golden', 'AB-310877'],
    ['Shmit', 'AB-204471-6'],
  ]) {
    await phone.type(SEARCH, query);
    await page.locator('[aria-busy=true]').waitFor({ state: 'detached' });
    await card(wanted).waitFor();
    assert.equal(await card('Move date').count(), 1);
  }
  await page.getByText('Near match').waitFor();
  await checkAccessibility(page);
  await screenshot(page, 'search-near');

  await phone.tap(card('Schmidt'));
  await phone.tap('Back');
  assert.equal(await page.getByLabel(SEARCH).inputValue(), 'Shmit');
  await phone.tap('Clear search');
  await phone.tap(page.getByLabel(SEARCH));
  await button(page, 'Search again for Shmit').waitFor();

  for (const hostile of ['"%_\\', '(.*[', '🚚📦', 'a1 '.repeat(3334)]) {
    await phone.type(SEARCH, hostile);
    await page.getByText('No shipment matches').waitFor();
  }
  await phone.tap('Clear search');

  await card('Schmidt').hover();
  const far = card('CD-8820');
  await scrollToRow(page, far);
  await phone.tap(far);
  await phone.tap('Back');
  const { y } = await far.boundingBox();
  assert.ok(y > 100 && y < 844, `The card is back in view, at ${y}`);

  await phone.tap('Filters');
  await phone.tap('Training');
  await checkAccessibility(page);
  await screenshot(page, 'filters');
  await phone.tap('Done');
  await page.getByText('No shipment fits these filters').waitFor();
  await phone.tap('Clear filters');

  await createOrder(phone, {
    customerName: '',
    destAddress: '9 Elm salt lake city utah',
  });
  await page.getByText('Enter the customer’s name').waitFor();
  assert.equal(
    await page.getByLabel('Destination city').inputValue(),
    'Salt Lake City',
  );
  await checkAccessibility(page);
  await screenshot(page, 'order-form');
});
