import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import writeWorkbook from 'write-excel-file/node';
import { drawPhoto } from '../server/demo/sample/pictures.js';
import { PASSWORD } from '../__tests__/support/realBackend.js';
import { signIn, startCarrier } from './support/app.js';
import { button, look, screenshot, seeText } from './support/browser.js';
import { addTroubledJobs, daysFromNow, openDesk } from './support/office.js';

const readTable = bytes =>
  Papa.parse(String(bytes).replace('\ufeff', ''), {
    header: true,
    skipEmptyLines: true,
  }).data;

test('the office at a desk', async t => {
  const carrier = await startCarrier(t);
  const { backend, admin, packer, driver } = carrier;
  const { delivered } = await addTroubledJobs(carrier);
  const desk = await openDesk({ t, url: backend.serverUrl });
  const { page } = desk;
  await signIn(desk, admin);

  const rows = page.getByRole('rowgroup').getByRole('row');
  const row = number => rows.filter({ hasText: number });
  const listNumbers = async () =>
    (await rows.allInnerTexts()).map(text => text.split('\n')[0]);
  const trouble = (number, text) =>
    page
      .getByRole('button')
      .filter({ hasText: number })
      .filter({ hasText: text });
  const showOnly = async kind => {
    await desk.tap(page.getByRole('button', { name: /^Show:/ }));
    await desk.tap(page.getByRole('button', { name: `${kind} (` }).last());
  };
  const heading = name => page.getByRole('heading', { name }).waitFor();
  const readPath = () => new URL(page.url()).pathname;
  const step = (name, run) =>
    t.test(name, async () => {
      await desk.go('Shipments');
      await row('AB-100').waitFor();
      await run().catch(async error => {
        await screenshot(page, 'office-failure');
        await page.goto(backend.serverUrl);
        throw error;
      });
    });

  await step(
    'sorts everyone’s shipments, and opens them by keyboard',
    async () => {
      assert.equal((await listNumbers())[0], 'AB-101');
      await desk.tap('Number');
      assert.deepEqual((await listNumbers()).slice(0, 3), [
        'AB-99',
        'AB-100',
        'AB-101',
      ]);
      await desk.tap('Customer');
      await desk.tap('Customer');
      assert.match(await rows.first().innerText(), /Zimmer/);
      await desk.tap('Number');
      await button(page, 'Status').focus();
      for (const key of ['Tab', 'ArrowDown', 'ArrowDown', 'ArrowUp', 'Enter']) {
        await page.keyboard.press(key);
      }
      await heading('Schmidt · AB-100');
      assert.equal(await row('AB-100').getAttribute('aria-selected'), 'true');
      await seeText(desk, 'Piano');
      await look(desk, 'office-shipment');
      await desk.type('Number, customer or city', 'portland');
      await row('AB-100').waitFor({ state: 'detached' });
      assert.deepEqual(await listNumbers(), ['AB-101']);
      await desk.type('Number, customer or city', '');
    },
  );

  await step(
    'keeps its place through reload, Back and a bookmark',
    async () => {
      await desk.go('Paperwork');
      await seeText(desk, 'Nguyễn · AB-101');
      const inventory = page.getByRole('button', {
        name: /^Inventory.*Signed/,
      });
      await inventory.nth(2).waitFor();
      await look(desk, 'office-paperwork');
      await desk.go('Shipments');
      await desk.tap(row('AB-103'));
      await desk.tap(row('AB-101'));
      await desk.tap('Paperwork');
      await desk.tap(inventory);
      await page.waitForURL(/documents/);
      const bookmark = page.url();
      await page.reload();
      await button(page, 'Share').waitFor();
      await page.goBack();
      await heading('Paperwork · Nguyễn');
      await page.goBack();
      await heading('Nguyễn · AB-101');
      await page.goBack();
      await heading('Birchwood Dental LLC · AB-103');
      await page.goBack();
      await heading('Needs attention');
      assert.equal(readPath(), '/');

      const colleague = await openDesk({ t, url: bookmark });
      await colleague.type('Work e-mail', admin.email);
      await colleague.tap('Sign in');
      await colleague.page.getByLabel('Password').fill(PASSWORD);
      await colleague.tap('Sign in');
      await colleague.page
        .getByRole('img', { name: /^Page 1 of/ })
        .locator('canvas')
        .waitFor();
      assert.equal(colleague.page.url(), bookmark);
      await look(colleague, 'office-document');
      await colleague.goOffline();
      await colleague.page.reload();
      await colleague.page
        .getByRole('heading', { name: 'Inventory' })
        .waitFor();
      await colleague.close();
    },
  );

  await step(
    'lists what needs attention, and each row opens its cause',
    async () => {
      await trouble('AB-101', 'Unsigned changes').waitFor();
      await look(desk, 'office-attention');
      assert.match(
        await row('AB-100').innerText(),
        /Delivered\s+Missing or short, \+2/,
      );
      assert.equal(await trouble('AB-106', /./).count(), 0);
      const seenPaths = new Set();
      for (const [number, reason, cause] of [
        ['AB-100', 'Missing or short', /B2 Mirror/],
        ['AB-100', 'New damage', /Gouged: top/],
        ['AB-105', 'Signed twice', /Two phones signed/],
        ['AB-101', 'Unsigned changes', /Piano, upright/],
        ['AB-99', 'Past its date, unsigned', /Ask its crew/],
        ['AB-101', 'Uploads outstanding', /They arrive when that phone/],
        ['AB-103', 'Stale load', /Fort Collins to Reno/],
        ['L-7K3M-Q9X2', 'Likely duplicate', /Join/],
      ]) {
        await showOnly(reason);
        await desk.tap(trouble(number, reason));
        await seeText(desk, cause);
        if (!seenPaths.has(readPath())) {
          seenPaths.add(readPath());
          await look(desk, `office-cause-${reason.split(' ')[0]}`);
        }
        await page.goBack();
        await heading('Needs attention');
      }
      await showOnly('Everything');
    },
  );

  await step('shows whose phone has been silent', async () => {
    await trouble('AB-99', 'Crew silent').waitFor();
    await desk.tap(row('AB-99'));
    await seeText(desk, /Ana Ruiz has never synced. Work on this job/);
    await desk.go('Crew');
    await seeText(desk, /Never synced/);
    assert.match(await trouble('Ben Okafor', /./).innerText(), /Last synced/);
    await look(desk, 'office-crew');
    await desk.tap(trouble('Ana Ruiz', /./));
    await desk.tap('Correct name or e-mail');
    await desk.type('Name', 'Ana Ruiz-Diaz');
    await look(desk, 'office-member');
    await desk.tap('Save');
    await seeText(desk, 'Ana Ruiz-Diaz');

    await carrier.apiOf(packer).pull({ scope: 'directory' });
    await page.goto(backend.serverUrl);
    await trouble('AB-101', 'Unsigned changes').waitFor();
    assert.equal(await trouble('AB-99', 'Crew silent').count(), 0);
  });

  await step(
    'exports items, cartons, and damage and loss by custodian',
    async () => {
      await desk.go('Exports');
      const download = async kind => {
        await desk.tap(kind);
        return readTable(await desk.download('Download CSV'));
      };
      const [piano] = await download('Items');
      assert.deepEqual(
        ['Order #', 'Cubic feet', 'Declared value', 'Holder', 'Condition'].map(
          name => piano[name],
        ),
        ['AB-100', '70', '9000', 'Maria Schmidt', 'Newly damaged'],
      );
      assert.equal((await download('Carton totals'))[0].Count, '4');
      const [ben] = await download('Damage and loss by custodian');
      assert.deepEqual(Object.values(ben), [
        'Ben Okafor',
        '1',
        '2',
        '1',
        '1',
        'AB-100',
      ]);
      await look(desk, 'office-exports');
    },
  );

  await step(
    'logs what a customer reports, and puts it in the claim file',
    async () => {
      await desk.tap(row('AB-100'));
      await desk.tap('Paperwork');
      await desk.tap(
        page.getByRole('button', { name: /Reported after delivery/ }),
      );
      await desk.tap('Log a report');
      await desk.type('In their words', 'The piano’s left leg is cracked.');
      await desk.type('Find an item by tag or name', 'piano');
      await desk.tap(page.getByRole('checkbox', { name: 'B1 Piano' }));
      await desk.chooseFile('Gallery', {
        name: 'leg.jpg',
        mimeType: 'image/jpeg',
        buffer: await drawPhoto(2),
      });
      await button(page, 'Photo 1 of 1').waitFor();
      await look(desk, 'office-report-form');
      await page.reload();
      await desk.tap('Log a report');
      await desk.tap('Save report');
      await seeText(desk, '“The piano’s left leg is cracked.”');
      await seeText(desk, /Delivery: Gouged: top/);
      await look(desk, 'office-report');

      await desk.tap('Back');
      const files = unzipSync(
        await desk.download(page.getByRole('button', { name: /claim file/ })),
      );
      const [logged] = readTable(
        strFromU8(files['reported-after-delivery/reports.csv']),
      );
      assert.equal(logged.Tag, 'B1');
      assert.ok(files[logged['Their photos']].length > 1000);
      assert.doesNotMatch(strFromU8(files['item-history.csv']), /cracked/);
    },
  );

  await step(
    'previews a workbook, asks what it must, and then saves it',
    async () => {
      const importRows = async (...orders) =>
        desk.chooseFile('Choose a file', {
          name: 'March.xlsx',
          mimeType: 'application/octet-stream',
          buffer: await writeWorkbook([
            ['Order #', 'Booked for', 'From', 'To', 'Move Date', 'Price'],
            ...orders,
          ]).toBuffer(),
        });
      const order = (number, name, date) => [
        number,
        name,
        '7 Elm Road, Boise, ID',
        '5 Ford Street, Golden, CO',
        date,
        1200,
      ];
      await desk.go('Import');
      await importRows(
        order('M-1', 'Kim', '2/3/2027'),
        order('M-2', '', '2/5/2027'),
        order('M-3', 'Poe', '22/7/2027'),
      );
      await seeText(desk, /no column for "Customer"/);
      await look(desk, 'office-import-columns');
      await desk.tap('Booked for: Ignore this column');
      await desk.tap('Customer');
      await seeText(desk, /"22\/7\/2027" on line 4 reads only one way/);
      await desk.tap('Month first');
      await seeText(desk, /“2\/3\/2027” is Feb 3, 2027/);
      await page.getByText(/^Line 3: Customer/).waitFor({ state: 'attached' });
      await page.getByText(/^Line 4: Move date/).waitFor({ state: 'attached' });
      assert.ok(await button(page, 'Save import').isDisabled());

      await importRows(
        order('M-1', 'Kim', '2027-02-03'),
        order('AB-106', 'Mary Ann de la Cruz', daysFromNow(7)),
      );
      await seeText(desk, '1 column ignored: Price');
      await seeText(desk, /Move date: .* becomes/);
      await look(desk, 'office-import-preview');
      const findOrder = async number =>
        (await carrier.records()).shipments.find(one => one.number === number);
      assert.equal(await findOrder('M-1'), undefined);
      await desk.tap('Save import');
      await seeText(desk, '1 added, 1 updated, 0 unchanged');

      const { id } = await findOrder('M-1');
      const updatedAt = new Date().toISOString();
      await carrier.apiOf(admin).push({
        changes: [
          {
            id: 'deletion',
            type: 'shipments',
            recordId: id,
            updatedAt,
            fields: { deleted: true },
          },
        ],
      });
      await importRows(order('M-1', 'Kim', '2027-02-03'));
      await desk.tap(page.getByRole('checkbox', { name: 'Restore M-1' }));
      await look(desk, 'office-import-deleted');
      await desk.tap('Save import');
      await seeText(desk, /1 restored/);
      assert.equal((await findOrder('M-1')).deleted, false);
    },
  );

  await step(
    'fits the same pages on a phone, and keeps what was typed',
    async () => {
      await desk.tap('New order');
      await desk.type('Customer name', 'Half typed');
      await page.setViewportSize({ width: 360, height: 740 });
      await rows.first().waitFor({ state: 'detached' });
      assert.equal(
        await page.getByLabel('Customer name').inputValue(),
        'Half typed',
      );
      await desk.type('Customer name', '');
      const shipment = `shipments/${delivered.job.shipment.id}`;
      for (const [path, text] of [
        ['attention', 'Unsigned changes'],
        ['exports', 'Carton totals'],
        [`${shipment}/findings`, 'B2 Mirror'],
        [`${shipment}/reports`, 'What the crew recorded'],
      ]) {
        await page.goto(`${backend.serverUrl}/app/${path}`);
        await seeText(desk, text);
        await look(desk, `office-${path.split('/').pop()}`);
      }
      await page.setViewportSize({ width: 1366, height: 768 });
    },
  );

  await step(
    'says what handed-in work holds before it is discarded',
    async () => {
      delivered.user = driver;
      delivered.edit('items', 'AB-100-3', { notes: 'One lid is torn' });
      delivered.sign({ purpose: 'changes' });
      await backend.removeUser(driver);
      await carrier.apiOf(driver).handIn(delivered.changes);
      await desk.go('Profile');
      await look(desk, 'office-profile');
      await desk.tap('Handed-in work');
      await seeText(desk, 'AB-100 · Maria Schmidt');
      await seeText(desk, /Signed by .*Maria Schmidt/);
      await seeText(desk, 'Notes: One lid is torn');
      await look(desk, 'office-hand-in');
      await desk.tap('Discard');
      await seeText(desk, /It holds signed paperwork for AB-100/);
    },
  );
});
