import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  download,
  editItem,
  newOrder,
  scratchWith,
  sign,
  tagItem,
} from '../__tests__/support/fieldWork.js';
import { openTestPhone } from '../__tests__/support/testPhone.js';
import { pickOrder } from '../src/domain/orders/orders.js';
import { deleteItem } from '../src/store/actions/items.js';
import { changeOrder, deleteOrder } from '../src/store/actions/orders.js';
import { openApp, openShipment, startCarrier } from './support/app.js';
import { button, look, seeText } from './support/browser.js';

// Ana and Ben share an order with three items, and then lose their signal.
const startJob = async t => {
  const carrier = await startCarrier(t);
  const [ana, ben] = await Promise.all(
    [carrier.packer, carrier.driver].map(async user => {
      const phone = await openTestPhone(carrier.backend, user);
      t.after(phone.discard);
      return phone.workspace;
    }),
  );
  const id = await newOrder(ana);
  const itemIds = [];
  for (const name of ['Sofa', 'Dresser', 'Mirror']) {
    itemIds.push(await tagItem(ana, id, { name }));
  }
  const meet = async () => {
    for (const workspace of [ana, ben, ana]) {
      await workspace.sync.run();
    }
  };
  await meet();
  await download(ben, id);
  const editOrder = (workspace, fields) => {
    const before = pickOrder(workspace.directory.get('shipments', id));
    return changeOrder(workspace, id, before, { ...before, ...fields });
  };
  const { number } = ana.directory.get('shipments', id);
  return { carrier, ana, ben, id, number, itemIds, meet, editOrder };
};

const tapFirst = (phone, name) =>
  phone.tap(button(phone.page, name).filter({ visible: true }).first());

const seeNo = ({ page }, text) =>
  page
    .getByText(text)
    .filter({ visible: true })
    .first()
    .waitFor({ state: 'hidden' });

test('what two phones did at once is shown, and can be had back', async t => {
  const { carrier, ana, ben, id, number, itemIds, meet, editOrder } =
    await startJob(t);
  const [sofa, dresser, mirror] = itemIds;
  await editItem(ana, id, sofa, {
    name: 'Couch',
    notes: 'Legs are in the drawer',
  });
  await editOrder(ana, { notes: 'Gate code 4411' });
  await deleteItem(ana, id, dresser);
  await deleteItem(ana, id, mirror);
  await editItem(ben, id, sofa, {
    name: 'Settee',
    notes: 'Do not stand on end',
  });
  await editOrder(ben, { notes: 'Dog in the yard' });
  await editItem(ben, id, dresser, { damages: [scratchWith([])] });
  await editItem(ben, id, mirror, { notes: 'Silvering is worn' });
  await meet();

  const phone = await openApp(carrier, carrier.packer, { t });
  await openShipment(phone, number);
  await seeText(phone, 'B2 Dresser was deleted, and is back');
  await look(phone, 'colleagues-notices');
  await phone.tap('Bring it back');
  await seeNo(phone, 'B3 Mirror was deleted');
  await tapFirst(phone, 'Got it');
  await seeNo(phone, 'B2 Dresser was deleted');
  await look(phone, 'colleagues-order-note');
  await phone.tap('Keep both');
  await seeText(phone, /Dog in the yard\s+Gate code 4411/);

  await phone.tap('Open B1');
  await seeText(phone, 'Legs are in the drawer');
  await look(phone, 'colleagues-item-note');
  await tapFirst(phone, 'Clear it');
  await seeNo(phone, 'Ana Ruiz also wrote');
  await tapFirst(phone, 'More actions');
  await phone.tap('Earlier values');
  await seeText(phone, 'Replaced by someone who had not seen it');
  await look(phone, 'colleagues-earlier-values');
  await tapFirst(phone, 'Use this');
  await tapFirst(phone, 'Back');
  await seeText(phone, /^Couch$/);
});

test('signed details stand, and a closed shipment offers no changes', async t => {
  const { carrier, ana, ben, id, number, meet, editOrder } = await startJob(t);
  await sign(ana, id, { purpose: 'inventory' });
  await editOrder(ben, { destAddress: '4 Pine Road, Boise, ID' });
  await ben.sync.run();
  await tagItem(ben, id, { prefix: 'R', name: 'Lamp' });
  await ana.sync.run();
  await carrier.apiOf(carrier.admin).closeShipment(id);
  await meet();

  const phone = await openApp(carrier, carrier.admin, { t });
  const offers = name =>
    phone.page.getByRole('button', { name }).filter({ visible: true }).count();
  await openShipment(phone, number);
  await seeText(phone, 'Destination: 4 Pine Road, Boise, ID');
  await seeText(phone, 'Ben Okafor added or changed R1.');
  await look(phone, 'colleagues-closed');
  assert.equal(await offers('Add item'), 0);
  await phone.tap(phone.page.getByRole('button', { name: /Sofa/ }));
  await seeText(phone, 'Listed');
  await look(phone, 'colleagues-closed-item');
  assert.equal(await offers(/^(Save|Edit|Delete)/), 0);
  await tapFirst(phone, 'Back');
  await tapFirst(phone, 'More actions');
  await seeText(phone, 'Earlier values');
  assert.equal(await offers(/Edit order|Delete order|Move items|Rooms/), 0);
});

test('only its maker or an admin deletes an order, and an admin restores it', async t => {
  const { carrier, ana, id, number } = await startJob(t);
  const driver = await openApp(carrier, carrier.driver, { t });
  await openShipment(driver, number);
  await driver.tap('More actions');
  await seeText(driver, 'Edit order');
  assert.equal(await driver.page.getByText('Delete order').count(), 0);
  await driver.close();

  await deleteOrder(ana, id);
  await ana.sync.run();
  const admin = await openApp(carrier, carrier.admin, { t });
  await admin.tap(admin.page.getByRole('tab', { name: /Profile/ }));
  await admin.tap('Deleted orders');
  await seeText(admin, 'Deleted by Ana Ruiz');
  await look(admin, 'colleagues-deleted-orders');
  const pushed = admin.page.waitForResponse(
    reply => reply.request().method() === 'POST',
  );
  await admin.tap(`Restore ${number}`);
  await seeText(admin, 'No deleted orders');
  await pushed;
  assert.equal((await carrier.records()).shipments[0].deleted, false);
});
