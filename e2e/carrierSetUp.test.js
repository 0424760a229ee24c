import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { openShipment, startBackend } from './support/app.js';
import {
  button,
  checkAccessibility,
  openPhone,
  screenshot,
} from './support/browser.js';

const CLI = fileURLToPath(new URL('../server/cli.js', import.meta.url));

const carla = { email: 'carla@example.com', password: 'blue van on the hill' };
const ben = { email: 'ben@example.com', password: 'forty feet of trailer' };

const shipmentsFile = secondCustomer =>
  [
    'Order #;Customer;Origin;Destination;Move Date',
    '004471;Maria Schmidt;18 Alder Street, Denver, CO 80205;902 Mesa Drive, Austin, TX 78731;03/04/2027',
    `004502;${secondCustomer};7 Elm Road, Boise, ID 83702;55 Oak Street, Portland, OR 97204;05/04/2027`,
  ].join('\r\n');

const loadsFile = [
  'Load #,Driver Email,Origin,Destination,Pickup Date',
  `LD-5531,${ben.email},"Denver, CO","Austin, TX",2027-04-03`,
  'LD-5532,someone@example.com,"Boise, ID","Portland, OR",2027-04-05',
].join('\n');

const see = ({ page }, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).waitFor();

const review = async ({ page }, name) => {
  await checkAccessibility(page);
  await screenshot(page, name);
};

const openProfile = phone =>
  phone.tap(phone.page.getByRole('tab', { name: 'Profile' }));

const choosePassword = async (phone, { password }) => {
  await phone.page.getByLabel('New password').fill(password);
  await phone.tap('Set password');
  await phone.tap(phone.page.getByRole('link'));
  await button(phone.page, 'New order').waitFor();
};

const importText = async (phone, name, text) => {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose a file');
  const buffer = Buffer.from(text);
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer });
};

const makeOrganisation = async ({ dataDir, databaseUrl, serverUrl }) => {
  const admin = ['--admin', carla.email, '--admin-name', 'Carla Weiss'];
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [CLI, 'org', 'Alder Van Lines', ...admin, '--url', serverUrl],
    { env: { DATA_DIR: dataDir, DATABASE_URL: databaseUrl } },
  );
  return stdout.match(/http\S+/)[0];
};

const inviteDriver = async office => {
  await office.tap('Crew');
  await office.tap('Invite');
  await office.type('Name', 'Ben Okafor');
  await office.type('E-mail', ben.email);
  await office.tap('Driver');
  await review(office, 'invite');
  await office.tap('Make invite link');
  await office.tap('Copy');
  await see(office, 'Copied');
  await review(office, 'invite-link');
  await office.tap('Done');
  await see(office, 'Invited');
  await office.tap('Back');
  return office.page.evaluate(() => navigator.clipboard.readText());
};

const importWork = async office => {
  await office.tap('Import');
  await importText(office, 'moves.csv', shipmentsFile('Linh Nguyễn'));
  await see(office, 'Which comes first, day or month?');
  await review(office, 'import-dates');
  await office.tap('Day first');
  await office.tap('Save import');
  await see(office, '2 added, 0 updated, 0 unchanged');

  const unambiguous = text =>
    text
      .replace('03/04', '3 Apr')
      .replace('05/04', '15/04')
      .replace('Apr/', 'Apr ');
  await importText(office, 'moves.csv', unambiguous(shipmentsFile('')));
  await see(office, 'Nothing was imported');
  await office.page.getByText(/^Line 3: Customer/).waitFor();
  await review(office, 'import-bad-rows');
  await importText(office, 'moves.csv', unambiguous(shipmentsFile('Linh Vo')));
  await office.tap('Save import');
  await see(office, '0 added, 1 updated, 1 unchanged');

  await office.tap('Loads');
  await importText(office, 'loads.csv', loadsFile);
  await office.tap('Save import');
  await see(office, '2 added, 0 updated, 0 unchanged');
  await office.tap('Back');
};

test('a carrier starts from an empty server', async t => {
  const backend = await startBackend(t);

  const office = await openPhone({
    t,
    url: await makeOrganisation(backend),
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await review(office, 'invite-page');
  await choosePassword(office, carla);
  await openProfile(office);
  await see(office, 'Alder Van Lines');
  await review(office, 'profile-admin');
  const invite = await inviteDriver(office);
  await importWork(office);

  const cab = await openPhone({ t, url: invite, width: 320, height: 568 });
  await choosePassword(cab, ben);
  await openShipment(cab, '004471');
  await cab.tap('Link load');
  await cab.tap(cab.page.getByText('LD-5531'));
  assert.equal(await cab.page.getByText('LD-5532').count(), 0);
  await cab.tap('Link');
  await see(cab, 'Load LD-5531');
  await see(cab, 'Linked');
  await review(cab, 'link-load');

  // With the search cleared, the list holds only what is on the driver's load.
  await cab.page.reload();
  await see(cab, 'Schmidt');
  assert.equal(await cab.page.getByText('004502').count(), 0);

  await office.tap('Shipment report');
  const download = office.page.waitForEvent('download');
  await office.tap('Download CSV');
  const report = await readFile(await (await download).path(), 'utf8');
  assert.match(report, /"Order #","Move date"/);
  await office.tap('Back');

  await office.tap('Crew');
  await office.tap(office.page.getByText('Ben Okafor'));
  await review(office, 'member');
  await office.tap('Remove from crew');
  await office.tap('Remove');
  await see(office, 'Removed');
  await cab.page.reload();
  await cab.page.getByText(/You were removed from the crew/).waitFor();
  await review(cab, 'removed');

  await cab.tap('Back to sign-in');
  await cab.type('Work e-mail', ben.email);
  await review(cab, 'sign-in');
  await cab.tap('Sign in');
  await cab.page.getByLabel('Password').fill('not the password');
  await cab.tap('Sign in');
  await see(cab, 'The e-mail or the password is wrong.');
  await review(cab, 'sign-in-page');
});
