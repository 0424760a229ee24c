import assert from 'node:assert/strict';
import test from 'node:test';
import { furnish } from '../__tests__/support/smallHouse.js';
import { limits } from '../src/domain/limits.js';
import { openApp, openShipment, startCarrier } from './support/app.js';
import { button, checkAccessibility, screenshot } from './support/browser.js';

const MOST_MOUNTED_ROWS = 60;

const openHouse = async (t, build, size) => {
  const carrier = await startCarrier(t);
  await carrier.addShipment(carrier.packer, { build });
  const phone = await openApp(carrier, carrier.packer, { t, ...size });
  await openShipment(phone);
  return phone;
};

const tapsOf = async (phone, steps) => {
  const before = phone.taps;
  for (const step of steps) {
    await phone.tap(step);
  }
  return phone.taps - before;
};

const itemRow = (page, text) =>
  page.getByTestId('item-row').filter({ hasText: text });

const fromMenu = (phone, name) => tapsOf(phone, ['More actions', name]);

test('a roll starts from its colour and first number, and a void or a retag takes at most four', async t => {
  const phone = await openHouse(t, move => {
    move.edit('tagRolls', 'roll-B', {
      shipmentId: null,
      holderUserId: move.user.id,
    });
  });
  const { page } = phone;
  await page.getByText('No items yet').waitFor();
  await screenshot(page, 'shipment-empty');
  assert.equal(await tapsOf(phone, ['Choose a tag roll', 'Blue']), 2);
  await phone.type('First number', '1');
  await phone.tap('Start roll');
  await page.getByRole('button', { name: /200 of 200 left/ }).waitFor();

  await phone.tap('Add item');
  assert.ok((await tapsOf(phone, ['Tag B1', 'Torn'])) <= 4);
  await phone.tap('Tag B2');
  await screenshot(page, 'tag-sheet');
  await checkAccessibility(page);
  await phone.type('Tag number', 'b 5');
  await phone.tap('Continue');
  await button(page, 'Tag B5').waitFor();
  await phone.type('Search the catalog or name it', 'dresser');
  await phone.tap(page.getByRole('button', { name: /^Dresser/ }).first());
  await phone.tap('Save');

  const retag = [itemRow(page, 'B5'), 'Tag B5', 'Retag as B6'];
  assert.ok((await tapsOf(phone, retag)) <= 4);
  await button(page, 'Tag B6').waitFor();
  await phone.tap('Back');
  await phone.tap('Find or filter items');
  await phone.type('Tag, name or serial', 'B5');
  await itemRow(page, 'B6').waitFor();
  await phone.tap('Back');

  await fromMenu(phone, 'Tag tally');
  for (const text of ['Torn', 'B2–B4', 'Retagged as B6']) {
    await page.getByText(text, { exact: true }).waitFor();
  }
});

test('the shipment’s screens are accessible on a small phone', async t => {
  const phone = await openHouse(t, furnish, { width: 320, height: 568 });
  const { page } = phone;
  const inspect = async name => {
    await screenshot(page, name);
    await checkAccessibility(page);
  };

  await page.getByText('6 items · 112 cu ft').waitFor();
  await inspect('shipment');
  await phone.tap(page.getByText('491 of 500 left'));
  await inspect('roll-sheet');
  await phone.tap('Close');
  await phone.tap('Find or filter items');
  await inspect('shipment-find');
  await phone.tap('Back');
  await fromMenu(phone, 'Move items');
  await phone.tap('All in Living room');
  await inspect('shipment-choose');
  await phone.tap('Move to…');
  await inspect('shipment-move');
  await phone.tap('Garage');
  await fromMenu(phone, 'Rooms');
  await phone.tap('Rename Garage');
  await inspect('rooms');
  await phone.tap('Close');
  await fromMenu(phone, 'Tag tally');
  await inspect('tally');
});

test('a list of 2,000 items mounts a bounded number of rows', async t => {
  const phone = await openHouse(t, move => {
    move.addRoll('R', { colour: 'red', endNo: limits.itemsPerShipment });
    for (let tagNo = 1; tagNo <= limits.itemsPerShipment; tagNo += 1) {
      move.addItem(`R${tagNo}`, { room: `Room ${Math.ceil(tagNo / 200)}` });
    }
  });
  const { page } = phone;
  const checkRows = async () => {
    const mounted = await page.getByTestId('item-row').count();
    t.diagnostic(`${mounted} rows mounted`);
    assert.ok(mounted > 0 && mounted <= MOST_MOUNTED_ROWS);
  };

  await page.getByText('2000 items · 0 cu ft').waitFor();
  await itemRow(page, 'R1').first().waitFor();
  await checkRows();

  await fromMenu(phone, 'Rooms');
  await phone.tap(page.getByRole('button', { name: /^Room 10/ }));
  await page.waitForFunction(() =>
    Array.from(document.querySelectorAll('[data-testid="item-row"]')).some(
      row => {
        const { top, bottom } = row.getBoundingClientRect();
        return (
          row.textContent.startsWith('R1801') &&
          top > 0 &&
          bottom < window.innerHeight / 2
        );
      },
    ),
  );
  await screenshot(page, 'shipment-2000');
  await checkRows();

  await phone.tap('Find or filter items');
  await phone.type('Tag, name or serial', 'r2000');
  await itemRow(page, 'R2000').waitFor();
  await checkRows();
});
