import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { exceptionRecords } from '../src/domain/documents/index.js';
import { createRecordSet } from '../src/domain/records/recordSet.js';
import { contentTypes, directoryTypes } from '../src/domain/records/types.js';
import { pick } from '../src/domain/collections.js';
import {
  createOrder,
  openApp,
  openShipment,
  startCarrier,
} from './support/app.js';
import { filmMovingCode, writeBarcodeVideo } from './support/barcodeVideo.js';
import { button, look, seeText } from './support/browser.js';
import { addDamage, SEARCH } from './support/editor.js';
import { signBoth, waitForPdfs } from './support/signing.js';

const tab = ({ page }, name) => page.getByRole('tab', { name });

const download = async (phone, name) => {
  const started = phone.page.waitForEvent('download');
  await phone.tap(name);
  return (await started).path();
};

const openFile = async (phone, path) => {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Open a file');
  await (await chooser).setFiles(path);
};

const listItems = async (phone, colour, names) => {
  await phone.tap('Add item');
  await phone.tap(colour);
  await phone.type('First number', '1');
  await phone.tap('Start roll');
  for (const [at, name] of names.entries()) {
    await phone.type(SEARCH, name);
    await phone.tap(
      phone.page.getByRole('button', { name: new RegExp(`^${name}`) }).first(),
    );
    if (at === 0) {
      await addDamage(phone, ['Scratched', 'Top'], { photo: true });
    }
    await phone.tap('Save & next');
    await button(phone.page, `Tag ${colour[0]}${at + 2}`).waitFor();
  }
  await phone.tap('Back');
};

const syncUp = async phone => {
  await phone.goOnline();
  await phone.page.reload();
  await phone.tap(tab(phone, 'Profile'));
  await seeText(phone, /^0 unsent changes/);
  await seeText(phone, /^0 pending uploads/);
};

// A phone can pass work once its first sync has brought its keys.
const openOffline = async (carrier, user, options) => {
  const phone = await openApp(carrier, user, options);
  await phone.page.waitForFunction(() =>
    Object.keys(localStorage).some(key => key.endsWith('-passing')),
  );
  await phone.goOffline();
  return phone;
};

test('three phones with no signal make one signed inventory', async t => {
  const folder = await mkdtemp(join(tmpdir(), 'camera-'));
  t.after(() => rm(folder, { recursive: true, force: true }));
  const camera = join(folder, 'camera.y4m');
  const showNothing = () => writeBarcodeVideo(camera, 'code128', 'B-999');
  await showNothing();
  const carrier = await startCarrier(t);
  const orgId = carrier.organisation.id;
  const third = await carrier.backend.addUser({ orgId, name: 'Dee Park' });
  const ana = await openOffline(carrier, carrier.packer, { t, camera });
  const ben = await openOffline(carrier, carrier.driver, { t, camera });
  const dee = await openOffline(carrier, third, { t, width: 320, height: 568 });
  let signedPdf;

  await t.test('Ana passes the order that she made', async () => {
    await createOrder(ana);
    await ana.tap('Pass work');
    await filmMovingCode(camera, ana.page, 10);
    const file = await download(ana, 'Send as a file');
    await ana.tap('Back');

    await ben.tap(tab(ben, 'Scan'));
    await seeText(ben, /^Order .* is now on this phone/);
    await ben.tap('Done');
    await dee.tap(tab(dee, 'Scan'));
    await dee.tap('Get a colleague’s work');
    await look(dee, 'combine-no-camera');
    await openFile(dee, camera);
    await seeText(dee, 'That is not a colleague’s work.');
    await look(dee, 'combine-wrong-file');
    await openFile(dee, file);
    await dee.tap('Done');
  });

  await t.test('each lists some rooms, and two use a blue roll', async () => {
    await Promise.all([
      listItems(ana, 'Blue', ['Sofa', 'Bookcase']),
      listItems(ben, 'Red', ['Dresser', 'Mirror', 'Ottoman']),
      listItems(dee, 'Blue', ['Sofa', 'Mirror']),
    ]);
    await look(ana, 'combine-shipment');
  });

  await t.test('Ana is stopped from signing alone unawares', async () => {
    await ana.tap('Review & sign');
    await ana.tap('Start review');
    await seeText(ana, 'no work has come back');
    await look(ana, 'combine-question');
    await ana.tap('Go back');
  });

  await t.test('she reads Ben’s code and Dee’s file', async () => {
    await showNothing();
    await ana.tap('Get their pieces');
    await ana.page.locator('video').waitFor();
    await look(ana, 'combine-camera');
    await ana.tap('Back');
    await ben.tap('Pass work');
    await filmMovingCode(camera, ben.page, 25);
    await look(ben, 'combine-code');
    await ana.tap('Get their pieces');
    await seeText(ana, '3 pieces from Ben Okafor');
    await seeText(ana, '1 photo is still on Ben Okafor’s phone.');
    await look(ana, 'combine-arrival');

    await showNothing();
    await ana.tap('Another phone');
    await dee.tap('Pass work');
    await dee.page.getByRole('img', { name: 'Moving code' }).waitFor();
    await look(dee, 'combine-code');
    await openFile(ana, await download(dee, 'Send as a file'));
    await seeText(ana, '2 pieces from Dee Park');
    await seeText(ana, '2 tag clashes');
    await ana.tap('Done');
  });

  await t.test(
    'she renames a roll, and the customer signs for all',
    async () => {
      await seeText(ana, 'Two rolls share 2 tags');
      await look(ana, 'combine-crew');
      await ana.tap(ana.page.getByRole('button', { name: /^Rename .* roll$/ }));
      await look(ana, 'combine-rename');
      await ana.tap('Rename roll');
      await seeText(ana, /tags now start with C/);
      await ana.page
        .getByText('Two rolls share')
        .filter({ visible: true })
        .waitFor({ state: 'detached' });
      await ana.tap('Start review');
      await seeText(
        ana,
        'Covers the work of 3 phones: Ana Ruiz (2 items), Ben Okafor (3 items), Dee Park (2 items).',
      );
      // Her own photo and Dee's, which came in the file.
      await ana.page.waitForFunction(
        () =>
          [...document.images].filter(image => image.naturalWidth > 0).length >=
          2,
      );
      await look(ana, 'combine-review');
      await signBoth(ana);
      await waitForPdfs(ana);
      signedPdf = await readFile(await download(ana, 'Share copy'));
      await ana.tap('Done');
      assert.deepEqual((await carrier.records()).shipments, []);
    },
  );

  await t.test('they sync in another order, and nothing doubles', async () => {
    for (const phone of [dee, ana, ben]) {
      await syncUp(phone);
    }
    const records = await carrier.records();
    const countBy = ({ id }) =>
      records.items.filter(item => item.createdBy === id).length;
    assert.deepEqual(
      [carrier.packer, carrier.driver, third].map(countBy),
      [2, 3, 2],
    );
    assert.deepEqual(records.items.map(item => item.tagLabel).sort(), [
      'B1',
      'B2',
      'C1',
      'C2',
      'R1',
      'R2',
      'R3',
    ]);
    assert.equal(records.photos.filter(photo => photo.remoteKey).length, 3);

    const [{ id, contentHash }, ...others] = records.documents;
    const office = carrier.apiOf(carrier.admin);
    const snapshot = JSON.parse(await office.downloadSnapshot(id));
    const job = {
      shipment: records.shipments[0],
      directory: createRecordSet(pick(records, directoryTypes)),
      contents: createRecordSet(pick(records, contentTypes)),
    };
    assert.deepEqual([snapshot.inventory.lines.length, others], [7, []]);
    assert.deepEqual(exceptionRecords(job, { [contentHash]: snapshot }), []);
    assert.ok(signedPdf.equals(await office.downloadPdf(id)));
  });

  await t.test(
    'the office enters the job late, and an admin joins the two',
    async () => {
      const csv =
        'Order #,Customer,Origin,Destination,Move Date\n' +
        `AB-7,Maria Schmidt,18 Alder St,Austin TX,${new Date().toISOString().slice(0, 10)}`;
      const [{ number }] = (await carrier.records()).shipments;
      await carrier
        .apiOf(carrier.admin)
        .importFile('shipments', new File([csv], 'orders.csv'));
      await Promise.all([ben.close(), dee.close()]);
      const carla = await openApp(carrier, carrier.admin, { t });
      await openShipment(carla, number);
      await seeText(carla, 'The office may have this move as AB-7');
      await look(carla, 'combine-pair');
      await carla.tap('Compare and join');
      await look(carla, 'combine-join');
      await carla.tap('Another order');
      await look(carla, 'combine-choose');
      await carla.tap(carla.page.getByRole('button', { name: /AB-7/ }));
      await carla.tap('Join orders');
      await carla.tap('Join them');
      await carla.page.getByRole('heading', { name: /AB-7/ }).waitFor();
      await seeText(carla, /^7 items/);
    },
  );
});
