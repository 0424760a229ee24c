import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { furnish } from '../__tests__/support/smallHouse.js';
import { openApp, openShipment, startCarrier } from './support/app.js';
import { button, drawSignature, look, seeText } from './support/browser.js';
import { scrollToRow } from './support/scrolling.js';
import { readPdfText, shareFiles } from './support/sharedFiles.js';
import {
  documentRow,
  signBoth,
  signTurn,
  startReview,
  waitForPdfs,
} from './support/signing.js';

const openHouse = async (t, build = furnish, options) => {
  const carrier = await startCarrier(t);
  const move = await carrier.addShipment(carrier.packer, { build });
  const phone = await openApp(carrier, carrier.packer, { t, ...options });
  await openShipment(phone);
  await seeText(phone, 'Sofa, 3 cushion');
  return { carrier, move, phone, page: phone.page };
};

const openTab = (phone, name) =>
  phone.tap(phone.page.getByRole('tab', { name }));

const tick = (phone, name) =>
  phone.tap(phone.page.getByRole('checkbox', { name }));

// The text of the sitting's PDFs. They are kept beside the screenshots.
const readCopies = async (phone, name, count = 1) => {
  await waitForPdfs(phone);
  const copies = await shareFiles(phone, 'Share copy', count);
  for (const [at, { bytes }] of copies.entries()) {
    if (process.env.SCREENSHOTS) {
      await writeFile(
        join(process.env.SCREENSHOTS, `${name}-${at}.pdf`),
        bytes,
      );
    }
  }
  return copies.map(({ bytes }) => readPdfText(bytes)).join(' ');
};

test('an agent declares values and signs, offline', async t => {
  const { phone, page } = await openHouse(t);
  await phone.goOffline();
  await phone.tap('Review & sign');
  await startReview(phone);
  await seeText(phone, '1 high-value article has no value yet.');
  await look(phone, 'values-review');

  await phone.tap('Declare');
  await phone.tap('Declare value: B2');
  await phone.type('Value in US dollars', 'a lot');
  await phone.tap('Save value');
  await seeText(phone, 'Enter whole dollars');
  await phone.type('Value in US dollars', '$1,400');
  await phone.tap('Save value');
  await phone.tap('Declare a high-value article');
  await phone.type('Tag or name', 'mirror');
  await look(phone, 'values-find');
  await phone.tap(page.getByText('B9 · Mirror, wall'));
  await phone.type('Value in US dollars', '9000');
  await phone.tap('Save value');
  await seeText(phone, 'Total declared value: $10,400');
  assert.equal(await page.getByText('The paperwork changed').count(), 0);
  await look(phone, 'values-list');
  await openTab(phone, 'Statement');
  await look(phone, 'values-statement');

  await phone.tap('General remark');
  await phone.type('In your own words', 'My mother keeps the key');
  await tick(phone, 'I am an agent for Maria Schmidt');
  await phone.type('Agent’s name', 'Lena Schmidt');
  await phone.tap('Save remark');
  await seeText(phone, 'Say how you know the customer');
  await phone.type('Relation to the customer', 'daughter');
  await look(phone, 'agent-remark');
  await phone.tap('Save remark');
  await seeText(phone, 'Lena Schmidt says');

  await phone.tap('Continue');
  await signTurn(phone, '1 of 2');
  await seeText(phone, 'Customer · 2 of 2');
  await look(phone, 'agent-sign');
  await signTurn(phone, '2 of 2');
  const text = await readCopies(phone, 'agent');
  assert.match(text, /Total declared value: \$10,400/);
  assert.match(
    text,
    /Lena Schmidt Agent for Maria Schmidt\. Relation: daughter/,
  );
  assert.match(text, /Lena Schmidt \(agent for Maria/);
});

test('a complete inventory replaces the signed one, offline', async t => {
  const { carrier, phone, page } = await openHouse(t, move => {
    furnish(move);
    move.edit('items', 'B2', { highValue: false });
    move.sign({ purpose: 'inventory' });
    move.addItem('B10', { name: 'Bicycle', room: 'Garage' });
    move.edit('items', 'B9', { deleted: true });
  });
  const [first] = (await carrier.records()).documents;
  const differs = '1 item not signed for · 1 signed item deleted';
  await seeText(phone, 'The list differs from what was signed');
  await phone.goOffline();
  await look(phone, 'differs-shipment');
  await phone.tap('Back');
  await seeText(phone, differs);
  await look(phone, 'differs-card');

  await openShipment(phone);
  await phone.tap('Sign a complete inventory');
  await seeText(phone, 'This is a new inventory of every item.');
  await startReview(phone);
  await openTab(phone, /^Noted/);
  await look(phone, 'replacement-review');
  await phone.tap('Continue');
  await signTurn(phone, '1 of 2');
  await tick(phone, 'I am an agent for Maria Schmidt');
  await phone.type('Name', 'Omar Haddad');
  await phone.type('Relation to the customer', 'neighbor');
  await signTurn(phone, '2 of 2');
  const text = await readCopies(phone, 'replacement');
  assert.ok(text.includes(`(document ${first.id})`));
  assert.match(text, /None declared\. The customer declares no article/);
  assert.match(text, /Omar Haddad Agent for Maria Schmidt/);

  await phone.tap('Done');
  await page.getByText(differs).first().waitFor({ state: 'hidden' });
  await phone.tap('Paperwork');
  await seeText(phone, 'Replaced by a later inventory');
  assert.equal(await documentRow(page, 'Inventory').count(), 2);
  await look(phone, 'replacement-paperwork');
});

test('the customer reads in Spanish on a small phone, and a restart stays locked', async t => {
  const { phone, page } = await openHouse(t, furnish, {
    width: 320,
    height: 568,
  });
  await phone.goOffline();
  await phone.tap('Review & sign');
  await startReview(phone, { withPickup: true });
  await phone.tap('Español');
  await seeText(phone, 'Revise, por favor');
  await page.reload();
  await seeText(phone, 'Revise, por favor');
  assert.equal(await button(page, 'Back').count(), 0);
  await look(phone, 'spanish-review');
  await seeText(phone, 'Sucio: izquierda, brazo');
  await page.getByText('Sucio: izquierda, brazo').scrollIntoViewIfNeeded();
  await look(phone, 'spanish-lines');

  await phone.tap('Continuar');
  await signTurn(phone, '1 of 2');
  await seeText(phone, 'Cliente · 2 de 2');
  await look(phone, 'spanish-sign');
  await tick(phone, /^Acepto firmar/);
  await drawSignature(page);
  await phone.tap('Aceptar');
  const text = await readCopies(phone, 'spanish', 2);
  for (const words of [
    'Soiled: left arm Sucio: izquierda, brazo',
    'Recibo de custodia: recogida',
    'Read in English',
    'Read in Spanish',
  ]) {
    assert.ok(text.includes(words), words);
  }
});

test('a colleague’s change is marked, and the reader keeps her place', async t => {
  const { carrier, move, phone, page } = await openHouse(t, house => {
    furnish(house);
    for (let no = 10; no < 70; no += 1) {
      house.addItem(`B${no}`, { name: `Crate ${no}`, room: 'Yard' });
    }
  });
  await phone.tap('Review & sign');
  await startReview(phone);
  await page.mouse.move(200, 500);
  const row = button(page, 'I disagree: B40');
  const y = await scrollToRow(page, row);

  move.edit('items', 'B41', { name: 'Barrel' });
  move.addItem('B4', { name: 'Hat stand' });
  await carrier.send(move);
  await phone.goOffline();
  await phone.goOnline();
  await seeText(phone, 'Changed: B4, B41.');
  await look(phone, 'changed-place');
  assert.ok(Math.abs((await row.boundingBox()).y - y) < 8);
  await phone.tap('Show changes');
  await seeText(phone, 'Hat stand');
  await look(phone, 'changed-list');
  await signBoth(phone);
});

test('Sign both now keeps the receiver, and a refusal leaves the order open to edit', async t => {
  const { phone, page } = await openHouse(t);
  await phone.goOffline();
  await phone.tap('Hand-off');
  await phone.tap(page.getByRole('button', { name: /^Receiver: / }));
  await phone.tap(page.getByText('Ben Okafor'));
  await phone.tap('Sign both now');
  await seeText(phone, 'Ben Okafor takes custody');
  await page.reload();
  await openShipment(phone);
  await phone.tap('Review & sign');
  await seeText(phone, 'Ben Okafor takes custody');
  await startReview(phone);
  await seeText(phone, 'From Maria Schmidt to Ben Okafor');

  await phone.tap('I disagree: B1');
  await phone.type('In your own words', 'The arm was clean');
  await phone.tap('Save remark');
  await openTab(phone, /^Remarks/);
  await look(phone, 'remarks');
  await phone.tap('Can’t sign');
  await phone.tap('Refuses to sign');
  await phone.tap('Continue');
  await signTurn(phone, '1 of 1');
  assert.match(await readCopies(phone, 'refusal'), /The arm was clean/);
  await phone.tap('Done');
  await phone.tap('More actions');
  await seeText(phone, 'Edit order');
});
