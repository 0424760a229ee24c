import assert from 'node:assert/strict';
import test from 'node:test';
import { furnish } from '../__tests__/support/smallHouse.js';
import { openApp, openShipment, startCarrier } from './support/app.js';
import {
  button,
  checkAccessibility,
  screenshot,
  seeText,
} from './support/browser.js';
import { SEARCH, takePhoto } from './support/editor.js';
import { startHandOff } from './support/handOff.js';

// Text that sticks out at a side, unless it is in a strip that scrolls that way.
const findOverflow = () => {
  const isInStrip = node =>
    node !== null &&
    (getComputedStyle(node).overflowX === 'auto' ||
      isInStrip(node.parentElement));
  return Array.from(document.querySelectorAll('[dir=auto], input, button'))
    .filter(node => {
      const { left, right } = node.getBoundingClientRect();
      return (
        (left < -1 || right > window.innerWidth + 1) &&
        node.checkVisibility({ visibilityProperty: true }) &&
        !isInStrip(node)
      );
    })
    .map(node => node.ariaLabel ?? node.textContent);
};

// One finger for each `[from, to]` pair of points.
const drag = async (page, ...fingers) => {
  const touch = await page.context().newCDPSession(page);
  for (let step = 0; step <= 8; step += 1) {
    await touch.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(([from, to], id) => ({
        id,
        x: from + ((to - from) * step) / 8,
        y: 300,
      })),
    });
  }
  // A finger lifted at speed starts a fling, which would spend the next tap.
  await page.waitForTimeout(150);
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await touch.detach();
};

test('the screens that no other test looks at fit a small phone and pass axe', async t => {
  const carrier = await startCarrier(t);
  const { admin, packer } = carrier;
  await carrier.addShipment(admin, {
    order: { number: 'T-1001', source: 'training' },
    build: furnish,
  });
  const elsewhere = await carrier.addShipment(packer, {
    order: { number: 'AB-300777' },
  });
  elsewhere.addRoll('R', { colour: 'red' });
  elsewhere.addItem('R1');
  await carrier.send(elsewhere);
  const phone = await openApp(carrier, admin, { t, width: 320, height: 568 });
  const { page } = phone;

  // The window on top comes last in the page.
  const tap = async (...names) => {
    for (const name of names) {
      await phone.tap(page.getByRole('button', { name, exact: true }).last());
    }
  };
  const look = async name => {
    await checkAccessibility(page);
    await screenshot(page, `every-${name}`);
    assert.deepEqual(await page.evaluate(findOverflow), [], name);
  };
  const lookAtTraining = async name => {
    await look(name);
    const top = page.locator('#root, [role=dialog]').last();
    const banners = top.getByText('TRAINING').filter({ visible: true });
    assert.equal(await banners.count(), 1, `TRAINING on ${name}`);
  };

  await t.test('a training order’s menus and sheets', async () => {
    await openShipment(phone, 'T-1001');
    await page.getByTestId('item-row').first().waitFor();
    await tap('More actions');
    await lookAtTraining('menu');
    await tap('Delete order');
    await button(page, 'Delete').waitFor();
    await lookAtTraining('delete');
    await tap('Cancel', /^Blue roll B/);
    await phone.type('Lot (optional)', '555');
    await lookAtTraining('roll');
    await tap('Close');
    await lookAtTraining('discard-over-sheet');
    await tap('Keep editing');
    assert.equal(await page.getByLabel('Lot (optional)').inputValue(), '555');
    await tap('Close', 'Discard');
  });

  await t.test('the editor’s sheets', async () => {
    await tap('Add item', 'Add or rename a room');
    await lookAtTraining('rooms');
    await tap(/^Living room/, 'Tagged lines: ×1');
    await lookAtTraining('lines');
    await tap('Done', 'Scan a tag or barcode');
    await lookAtTraining('scanner');
    await tap('Back');
    await phone.type(SEARCH, 'dress');
    await lookAtTraining('catalogue');
    await tap('Dresser, double', 'Notes, serial');
    await lookAtTraining('details');
  });

  await t.test('the photo viewer pinches, drags and turns', async () => {
    await tap('Damage', 'Scratched');
    await takePhoto(phone);
    await button(page, 'Photo 1 of 1').waitFor();
    await takePhoto(phone);
    await tap('Photo 1 of 2');
    await lookAtTraining('viewer');
    const until = async isThere =>
      page.waitForFunction(
        isThere,
        await page.getByAltText('The photo').elementHandle(),
      );

    await drag(page, [140, 20], [180, 300]);
    await until(photo => photo.getBoundingClientRect().width > 640);
    const { x } = await page.getByAltText('The photo').boundingBox();
    await drag(page, [100, 220]);
    const moved = await page.getByAltText('The photo').boundingBox();
    assert.ok(moved.x > x + 50, 'A drag moves a close-up');

    await page.mouse.dblclick(160, 300, { delay: 40 });
    await until(photo => photo.getBoundingClientRect().width === 320);
    await drag(page, [280, 40]);
    await page.getByRole('heading', { name: 'Photo 2 of 2' }).waitFor();
    await tap('Back');
  });

  await t.test('a double tap on Done does not also save the item', async () => {
    await button(page, 'Done').dblclick({ delay: 40 });
    await tap('Back');
    await seeText(phone, 'It has not been saved.');
    await lookAtTraining('discard-item');
    await tap('Discard');
  });

  await t.test('the check-off’s menu, and signing’s dialogs', async () => {
    await startHandOff(phone, 'Pickup');
    await tap('More actions');
    await lookAtTraining('check-off-menu');
    await tap(/^Custody and receiver/, 'Change the receiver');
    await lookAtTraining('receiver');
    await tap('Close', 'Back', 'Review & sign', 'Start review');
    await tap('Crew: unlock');
    await lookAtTraining('unlock');
    await phone.tap(page.getByRole('checkbox', { name: 'I am on the crew' }));
    await tap('Leave', 'Back');
  });

  await t.test('offline, with a shipment that is not downloaded', async () => {
    await phone.goOffline();
    await openShipment(phone, 'AB-300777');
    await seeText(phone, 'Its items are not on this phone yet');
    await tap('More actions');
    await look('menu-not-downloaded');
    await tap('Close');
    await look('not-downloaded');
    await tap('Paperwork');
    await look('paperwork-not-downloaded');
    await tap('Back', 'Link load');
    await seeText(phone, 'No connection');
    await look('loads-offline');
  });
});
