import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { openApp, openShipment, startCarrier } from './support/app.js';
import { writeBarcodeVideo } from './support/barcodeVideo.js';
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

test('a move goes from inventory to a piece found later, signed offline', async t => {
  const folder = await mkdtemp(join(tmpdir(), 'camera-'));
  t.after(() => rm(folder, { recursive: true, force: true }));
  const camera = join(folder, 'tag.y4m');
  await writeBarcodeVideo(camera, 'code128', 'B2');
  const carrier = await startCarrier(t);
  await carrier.addShipment(carrier.packer, { build: withCartons(27) });
  const phone = await openApp(carrier, carrier.packer, { t, camera });
  const { page } = phone;
  await openShipment(phone);
  await seeText(phone, 'TV, 55 in');
  await phone.goOffline();

  await phone.tap('Review & sign');
  await signAll(phone);

  await startHandOff(phone, 'Pickup');
  await phone.tap('Scan tags');
  await seeText(phone, '1 of 33 checked');
  await look(phone, 'scanning');
  await phone.tap('Done');
  await checkPieces(phone, ['B1', 'B6']);
  await phone.tap('Sign');
  await seeText(phone, '30 items not checked');
  await look(phone, 'outstanding');
  await markRestPresent(phone);
  await signHandOff(phone);

  await startHandOff(phone, 'Transfer', { receiver: 'Ben Okafor' });
  await openView(phone, 'Keypad');
  await phone.tap('8');
  await look(phone, 'keypad');
  await phone.tap('Check this tag');
  await seeText(phone, '1 of 33 checked');
  await openView(phone, 'By room');
  await phone.tap('Mark the rest of Living room present');
  await phone.tap('Mark present');
  await seeText(phone, '4 of 33 checked');
  await look(phone, 'rooms');
  await markRestPresent(phone);
  await signHandOff(phone);

  await phone.tap('Hand-off');
  await seeText(phone, 'Ana Ruiz to Ben Okafor');
  await look(phone, 'hand-off');
  await phone.tap('Back');
  await startHandOff(phone, 'Delivery');
  await checkPieces(phone, ['B2', 'B7', 'B8', 'B9', 'B10', 'B12', 'B6']);
  await phone.tap('Missing');
  await cell(page, 'B6', 'Missing').waitFor();
  await phone.tap(page.getByTestId('touched-piece'));
  await seeText(phone, 'Last checked by');
  await look(phone, 'missing');
  await phone.tap('Close');
  await checkPieces(phone, ['B1']);
  await seeText(phone, /^At origin: soiled/);
  await noteNewDamage(phone, ['Gouged', 'Top']);
  await cell(page, 'B1', 'New damage').waitFor();
  await phone.tap('Extra piece');
  await phone.type('What is it?', 'Garden hose');
  await phone.tap('Log it');
  await button(page, 'Keep as extra').waitFor();
  await look(phone, 'extra');
  await phone.tap('Keep as extra');

  await page.reload();
  await openShipment(phone);
  await phone.tap('Hand-off');
  await seeText(phone, '8 of 33 checked');
  await look(phone, 'resume');
  await phone.tap('Resume');
  await seeText(phone, '1 missing · 1 damaged · 1 extra');
  await checkPieces(phone, ['B1']);
  await look(phone, 'check-off');
  await markRestPresent(phone);
  await signHandOff(phone);

  await phone.tap('Hand-off');
  await look(phone, 'delivered');
  await phone.tap('Piece found');
  await phone.tap('Start delivery');
  await checkPieces(phone, ['B6']);
  await seeText(phone, '1 of 1 found');
  await look(phone, 'found');
  await signHandOff(phone);

  await phone.tap(page.getByText('Sofa, 3 cushion'));
  await seeText(phone, 'First appeared in the custody of Ben Okafor');
  await look(phone, 'history');

  assert.deepEqual((await carrier.records()).documents, []);
  await phone.goOnline();
  const documents = await uploadedPdfs(carrier, 6);
  const texts = await Promise.all(
    documents.map((one, at) => textOfPdf(carrier, one, `${at}-${one.kind}`)),
  );
  const ofKind = kind => texts.filter((_, at) => documents[at].kind === kind);
  const [pickup, transfer, delivery, found] = ofKind('handoff_receipt');
  assert.match(pickup, /33 listed = 33 received/);
  assert.match(pickup, /1 scanned.*2 tapped.*30 marked/);
  assert.match(transfer, /Ben Okafor/);
  assert.match(delivery, /33 listed = 32 received \+ 1 missing/);
  assert.match(found, /33 listed = 1 received \+ 32 handed over before/);
  for (const words of [/Carton, 1\.5 cu ft/, /Gouged/, /Garden hose/]) {
    assert.match(ofKind('exception')[0], words);
  }
  const { shipments, items } = await carrier.records();
  assert.equal(shipments[0].status, 'delivered');
  assert.ok(items.every(item => item.status === 'delivered'));
});

test('two phones check one load, and no rapid tap is lost', async t => {
  const carrier = await startCarrier(t);
  await carrier.addShipment(carrier.driver, { build: withCartons(400) });
  const small = { t, width: 320, height: 568 };
  const phones = await Promise.all([
    openApp(carrier, carrier.driver, { t }),
    openApp(carrier, carrier.packer, small),
  ]);
  const [first, second] = phones;
  for (const phone of phones) {
    await openShipment(phone);
    await seeText(phone, 'TV, 55 in');
    await phone.goOffline();
    await startHandOff(phone, 'Pickup', { receiver: 'Ben Okafor' });
  }

  await cell(first.page, 'B30').waitFor();
  const cells = first.page.getByTestId('cell');
  // About two screens of cells are mounted, however long the roll.
  assert.ok((await cells.count()) < 200);
  await cells.evaluateAll(nodes =>
    nodes
      .filter(node => /^[12]\d, /.test(node.ariaLabel))
      .forEach(node => node.click()),
  );
  await seeText(first, '20 of 406 checked');

  await checkPieces(second, ['B1', 'B10', 'B7']);
  await second.tap('Short');
  await look(second, 'short');
  await second.tap('Save 1 short');
  await seeText(second, '3 of 4 here');
  await look(second, 'check-off');
  await second.tap('Damage');
  await look(second, 'finding');
  await second.tap(button(second.page.getByRole('dialog'), 'Back'));
  await openView(second, 'Keypad');
  await look(second, 'keypad');
  await second.tap('Scan tags');
  await look(second, 'scanning');

  await first.goOnline();
  await second.goOnline();
  for (const phone of phones) {
    await seeText(phone, '22 of 406 checked');
  }
});
