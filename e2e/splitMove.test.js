import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApp, openShipment, startCarrier } from './support/app.js';
import { button, look, seeText } from './support/browser.js';
import {
  cell,
  checkPieces,
  markRestPresent,
  noteNewDamage,
  openView,
  signHandOff,
  startHandOff,
  textOfPdf,
  uploadedPdfs,
  withCartons,
} from './support/handOff.js';
import { signAll } from './support/signing.js';

const tapMatching = (phone, name) =>
  phone.tap(phone.page.getByRole('button', { name }).first());

// A phone asks for its colleagues' work every 15 seconds.
const seeSynced = ({ page }, text) =>
  page.getByText(text).filter({ visible: true }).waitFor({ timeout: 60_000 });

const setVault = async (phone, chip, place) => {
  await phone.tap(chip);
  await phone.type('Vault or place', place);
  await phone.tap('Save');
  await button(phone.page, `Vault ${place}`).waitFor();
};

// From the shipment to the check-off of a transfer into the warehouse.
const startStoring = async phone => {
  await phone.tap('Hand-off');
  await phone.tap('Transfer');
  await phone.tap('Outside party');
  await phone.type('Receiver’s name', 'Lee Park');
  await phone.type('Company', 'Mesa Storage');
  await look(phone, 'to-warehouse');
  await phone.tap('Start transfer');
};

const openBoth = async (t, cartons) => {
  const carrier = await startCarrier(t);
  await carrier.addShipment(carrier.driver, { build: withCartons(cartons) });
  const phones = await Promise.all([
    openApp(carrier, carrier.driver, { t }),
    openApp(carrier, carrier.packer, { t, width: 320, height: 568 }),
  ]);
  for (const phone of phones) {
    await openShipment(phone);
    await seeText(phone, 'Moving');
    await phone.page
      .getByRole('button', { name: 'Hand-off', disabled: false })
      .waitFor();
  }
  return { carrier, phones };
};

test('a move is split over two trucks, two vaults and three deliveries', async t => {
  const { carrier, phones } = await openBoth(t, 27);
  const [ben, ana] = phones;

  // The first truck takes the furniture and half of the chairs.
  await ben.goOffline();
  await startHandOff(ben, 'Pickup');
  await checkPieces(ben, ['B1', 'B2', 'B6', 'B8', 'B9']);
  await ben.tap('Stays');
  await ben.tap('Kept by the customer');
  await ben.tap('Save');
  await cell(ben.page, 'B9', 'Kept by the customer').waitFor();
  await checkPieces(ben, ['B7']);
  await ben.tap('Stays');
  await ben.tap('Next truck');
  await ben.tap('Decrease pieces that stay');
  await ben.tap('Decrease pieces that stay');
  await look(ben, 'part-stays');
  await ben.tap('Save');
  await ben.tap('Sign');
  await seeText(ben, '27 items not checked');
  await look(ben, 'rest');
  await ben.tap('The rest stays');
  await ben.tap('Next truck');
  await ben.tap('Save');
  await openView(ben, 'Numbers');
  await look(ben, 'first-truck');
  await signHandOff(ben);
  await ben.goOnline();

  // The second truck takes the overflow.
  await seeSynced(ana, '5 with Ben Okafor · 28 awaiting pickup · 1 kept');
  await Promise.all(phones.map(phone => phone.goOffline()));
  await startHandOff(ana, 'Pickup', { receiver: 'Ana Ruiz' });
  await seeText(ana, '0 of 28 checked');
  await markRestPresent(ana);
  await signHandOff(ana);

  // Each unloads into a vault, neither knowing of the other. The TV is lost.
  await startStoring(ben);
  await setVault(ben, 'Set the vault', '14');
  await checkPieces(ben, ['B1', 'B2']);
  await ben.tap('Missing');
  await markRestPresent(ben);
  await look(ben, 'vault');
  await signHandOff(ben);
  await startStoring(ana);
  await setVault(ana, 'Set the vault', '15');
  await checkPieces(ana, ['B7']);
  await look(ana, 'vault');
  await markRestPresent(ana);
  await signHandOff(ana);
  await Promise.all(phones.map(phone => phone.goOnline()));
  for (const phone of phones) {
    await seeSynced(phone, '31 in vaults 14 and 15 · 1 kept · 1 missing');
  }
  await ben.goOffline();

  // The warehouse regroups, and the customer takes some things early.
  await ben.tap('Hand-off');
  await ben.tap('Vaults and pull list');
  await ben.type('Tag numbers', 'B10-B12');
  await ben.tap('Add');
  await look(ben, 'vaults');
  await ben.tap('Move 3');
  await ben.type('Vault or place', '14');
  await ben.tap('Save');
  await seeText(ben, 'Moved 3 items.');
  await ben.tap('Back');
  await ben.tap('Delivery');
  await ben.tap('Choose items');
  await tapMatching(ben, /^Living room/);
  await ben.type('Tag numbers', '10 to 19');
  await ben.tap('Add');
  await look(ben, 'choose');
  await ben.tap('Take 12');
  await look(ben, 'release');
  await ben.tap('Start delivery');
  await look(ben, 'release-grid');
  await openView(ben, 'By vault');
  await look(ben, 'pull-list');
  for (const vault of [14, 15]) {
    await ben.tap(`Mark the rest of Vault ${vault} present`);
    await ben.tap('Mark present');
  }
  await signHandOff(ben);
  await seeText(
    ben,
    '12 delivered · 19 in vaults 14 and 15 · 1 kept · 1 missing',
  );
  await look(ben, 'part-delivered');
  await ben.tap('Back');
  for (const label of [
    'In transit',
    'In storage',
    'Part delivered',
    '1 missing',
  ]) {
    await seeText(ben, label);
  }
  await look(ben, 'card');
  await openShipment(ben);

  // The TV turns up in the first truck, and joins the rest.
  await ben.tap('Hand-off');
  await ben.tap('Piece found');
  await look(ben, 'piece-found');
  await ben.tap('Start transfer');
  await setVault(ben, 'Set the vault', '15');
  await checkPieces(ben, ['B2']);
  await look(ben, 'found-grid');
  await signHandOff(ben);

  await startHandOff(ben, 'Delivery');
  await seeText(ben, '0 of 20 checked');
  await markRestPresent(ben);
  await signHandOff(ben);
  await seeText(ben, '32 delivered · 1 kept');
  await ben.tap(ben.page.getByText('TV, 55 in'));
  await seeText(ben, 'Delivered to Maria Schmidt');
  await look(ben, 'story');
  await ben.goOnline();

  const documents = await uploadedPdfs(carrier, 9);
  const texts = await Promise.all(
    documents.map((one, at) =>
      textOfPdf(carrier, one, `split-${at}-${one.kind}`),
    ),
  );
  const ofKind = kind => texts.filter((_, at) => documents[at].kind === kind);
  assert.deepEqual(
    ofKind('handoff_receipt')
      .map(
        text =>
          text.match(/33 listed = (\d+ [a-z ]+?(?: \+ |(?= How| \d)))+/)[0],
      )
      .sort(),
    [
      '33 listed = 4 received + 1 received in part + 27 staying + 1 kept by the customer',
      '33 listed = 27 received + 1 received in part + 4 handed over before + 1 kept by the customer',
      '33 listed = 3 received + 1 received in part + 27 still to come + 1 kept by the customer + 1 missing',
      '33 listed = 27 received + 1 received in part + 4 still to come + 1 kept by the customer',
      '33 listed = 12 received + 19 staying + 1 kept by the customer + 1 missing',
      '33 listed = 1 received + 31 handed over before + 1 kept by the customer',
      '33 listed = 20 received + 12 handed over before + 1 kept by the customer',
    ].sort(),
  );
  // Only the TV was ever missing: at the warehouse, and at the early release.
  for (const text of ofKind('exception')) {
    assert.match(text, /1 missing or short.*B2.*Ben Okafor/);
  }
  assert.deepEqual(
    texts.flatMap(text => text.match(/MISSING|\d SHORT|short earlier/g) ?? []),
    ['MISSING', 'short earlier'],
  );
  const { shipments, items } = await carrier.records();
  assert.equal(shipments[0].status, 'delivered');
  assert.equal(shipments[0].contested, false);
  assert.deepEqual(
    items
      .filter(item => item.status !== 'delivered')
      .map(item => [item.id, item.status]),
    [['B9', 'present']],
  );
});

test('two phones settle a disagreement, and sign for what came late', async t => {
  const { carrier, phones } = await openBoth(t, 0);
  const [ben, ana] = phones;
  for (const phone of phones) {
    await phone.goOffline();
    await startHandOff(phone, 'Pickup', { receiver: 'Ben Okafor' });
    await seeText(phone, 'Maria Schmidt to Ben Okafor');
    await checkPieces(phone, ['B7']);
  }
  await ana.tap('Short');
  await ana.tap('Save 1 short');
  await Promise.all(phones.map(phone => phone.goOnline()));
  for (const phone of phones) {
    await seeSynced(phone, '1 to settle');
  }

  await ana.goOffline();
  await checkPieces(ana, ['B1']);
  await noteNewDamage(ana, ['Gouged', 'Top']);
  await ana.tap('Extra piece');
  await ana.type('What is it?', 'Garden hose');
  await ana.tap('Log it');
  await ana.tap('Keep as extra');
  await checkPieces(ana, ['B2']);
  await ana.tap('Missing');
  await seeText(ana, '1 to settle · 1 missing · 1 short · 1 damaged · 1 extra');
  await look(ana, 'many-exceptions');

  await markRestPresent(ben);
  await ben.tap('Sign');
  await seeText(ben, '1 disagreement to settle');
  await ben.tap(ben.page.getByTestId('piece-row'));
  await look(ben, 'disagreement');
  await tapMatching(ben, /^3 here, 1 missing/);
  await ben.page.getByText(/^1 to settle/).waitFor({ state: 'hidden' });
  await signHandOff(ben);
  await uploadedPdfs(carrier, 2);

  await ana.goOnline();
  await seeSynced(ben, '3 findings not on the signed receipt');
  await look(ben, 'late-notice');
  await ben.tap('Review them');
  await look(ben, 'late-findings');
  await ben.tap('Sign an exception report');
  await signAll(ben);
  const report = (await uploadedPdfs(carrier, 3)).pop();
  const text = await textOfPdf(carrier, report, 'late-findings');
  for (const words of [
    /Marked missing/,
    /Gouged/,
    /Garden hose/,
    /Noted by Ana Ruiz/,
  ]) {
    assert.match(text, words);
  }
  await ben.page
    .getByText(/not on the signed receipt/)
    .waitFor({ state: 'hidden' });
});
