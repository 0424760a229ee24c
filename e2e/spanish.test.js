import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApp, openShipment, startCarrier } from './support/app.js';
import { button, screenshot, seeText } from './support/browser.js';
import { SEARCH } from './support/editor.js';
import { checkPieces, textOfPdf, uploadedPdfs } from './support/handOff.js';
import { openAppInSpanish, say, signInSpanish } from './support/spanish.js';

const DICTATED = ['comedor: mesa de comedor rayada arriba', 'lavadora'];

const handOver = async (phone, start, name) => {
  await phone.tapEach('Hand-off');
  await button(phone.page, say(start)).waitFor();
  await phone.look(`${name}-start`);
  await phone.tapEach(start);
  await checkPieces(phone, ['B2', 'B1']);
  await seeText(phone, '2 de 2 verificados');
  await phone.look(`${name}-check-off`);
  await phone.tapEach('Sign');
  await signInSpanish(phone, name);
};

test('a whole move is done in Spanish with no signal, and a colleague reads it in English', async t => {
  const carrier = await startCarrier(t);
  const ben = await openAppInSpanish(carrier, carrier.driver, { t });
  await ben.goOffline();
  await ben.look('shipments');

  await ben.tapEach('New order');
  await ben.fillIn({
    'Customer name': 'Lucía Peña',
    'Origin address': '18 Alder Street, Denver, CO 80205',
    'Destination address': '902 Mesa Drive, Austin, TX 78731',
  });
  await ben.look('order');
  await ben.tapEach('Save order', 'Add item', 'Blue');
  await ben.fillIn({ 'First number': '1', 'Last number': '500' });
  await ben.look('roll');
  await ben.tapEach('Start roll');

  for (const [at, line] of DICTATED.entries()) {
    await button(ben.page, `Etiqueta B${at + 1}`).waitFor();
    await ben.fillIn({ [SEARCH]: line });
    await ben.look(`line-${at + 1}`);
    await ben.tapEach('Save & next');
  }
  await button(ben.page, 'Etiqueta B3').waitFor();
  await ben.look('editor');
  await ben.tapEach('Back');
  await seeText(ben, 'Mesa de comedor');
  await ben.look('shipment');

  await ben.tapEach('Review & sign');
  await button(ben.page, say('Start review')).waitFor();
  await ben.look('briefing');
  await ben.tapEach('Start review');
  await signInSpanish(ben, 'inventory');
  await handOver(ben, 'Start pickup', 'pickup');
  await handOver(ben, 'Start delivery', 'delivery');
  await seeText(ben, '2 entregados');
  await ben.look('delivered');
  assert.deepEqual(ben.englishSeen, []);

  await ben.goOnline();
  const documents = await uploadedPdfs(carrier, 3);
  assert.deepEqual(
    documents.map(({ kind }) => kind),
    ['inventory', 'handoff_receipt', 'handoff_receipt'],
  );
  const inventory = await textOfPdf(carrier, documents[0], 'spanish-inventory');
  for (const words of [
    'Table, dining',
    'Mesa de comedor',
    'Scratched: top',
    'Rayado: arriba',
    'Read in Spanish',
  ]) {
    assert.ok(inventory.includes(words), words);
  }

  // The records are those that an English phone would have saved.
  const { shipments, items, damages } = await carrier.records();
  assert.equal(shipments[0].status, 'delivered');
  assert.deepEqual(
    items.map(item => `${item.tagLabel} ${item.room}: ${item.name}`).sort(),
    ['B1 Dining room: Table, dining', 'B2 Dining room: Washer'],
  );
  assert.deepEqual(
    damages.map(damage => [damage.conditionCodes, damage.locationCodes]),
    [[['SC'], ['top']]],
  );

  const ana = await openApp(carrier, carrier.packer, { t });
  await openShipment(ana, shipments[0].number);
  await seeText(ana, '2 delivered');
  await ana.tap(ana.page.getByText('Table, dining'));
  await seeText(ana, 'Delivered to Lucía Peña');
  await seeText(ana, 'Scratched: top');
  await screenshot(ana.page, 'spanish-read-in-english');
  await ana.tap('Back');
  await ana.tap('Paperwork');
  await seeText(ana, 'Share the claim file');
  assert.equal(await ana.page.getByText('Changed after signing').count(), 0);
});
