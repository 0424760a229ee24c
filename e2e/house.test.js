import assert from 'node:assert/strict';
import { test } from 'node:test';
import { catalog, usualContents } from '../src/domain/catalog/index.js';
import { button } from './support/browser.js';
import { addDamage, chooseRoom, openEditor, SEARCH } from './support/editor.js';
import { rooms, spots } from './support/house.js';

const SIZES = ['3.0', '1.5', '3.0', '4.5', '1.5', 'Dish pack'];

const total = count => rooms.reduce((sum, room) => sum + count(room), 0);

test('a 320-piece house takes at most 1,500 taps', async t => {
  assert.equal(rooms.length, 12);
  assert.equal(
    total(room => room.cartons),
    70,
  );
  assert.equal(
    total(room => room.furniture.length),
    140,
  );
  assert.equal(
    total(room => room.rare.length),
    40,
  );
  assert.ok(new Set(rooms.flatMap(room => room.furniture)).size >= 40);

  const phone = await openEditor(t);
  const { page, carrier } = phone;
  let pieces = 0;
  let loosePieces = 0;
  let damages = 0;
  let swipes = 0;

  const saveBy = async name => {
    pieces += 1;
    await phone.tap(name);
    await button(page, `Undo B${pieces}`).waitFor();
  };

  // Five in nine loose pieces are damaged, and two in five damages have a photo.
  const saveLoosePiece = async () => {
    loosePieces += 1;
    if (loosePieces % 9 < 5) {
      damages += 1;
      await addDamage(phone, spots[damages % 5], { photo: damages % 5 < 2 });
    }
    await saveBy('Save & next');
  };

  const tapTile = async label => {
    const tile = button(page, label);
    const { x, width } = await tile.boundingBox();
    const screenWidth = page.viewportSize().width;
    swipes += Math.floor((x + width) / screenWidth);
    await phone.tap(tile);
  };

  for (const room of rooms) {
    if (room.name === 'Bedroom 2') {
      await phone.tap('Add or rename a room');
      await phone.tap(room.name);
    } else {
      await chooseRoom(phone, room.name);
    }
    await button(page, `Room: ${room.name}`).waitFor();

    for (const id of room.furniture) {
      const entry = catalog.find(one => one.id === id);
      await tapTile(entry.short ?? entry.name);
      await saveLoosePiece();
    }
    for (const words of room.rare) {
      await phone.type(SEARCH, words);
      const matches = page.getByRole('group', { name: 'Matches' });
      await phone.tap(matches.getByRole('button').first());
      await saveLoosePiece();
    }
    for (let at = 0; at < room.cartons; at += 1) {
      const size = SIZES[at % SIZES.length];
      await phone.tap('New carton');
      if (size !== '3.0') {
        await phone.tap(size);
      }
      await phone.tap(usualContents(room.name)[at % 6]);
      await saveBy('Save & next');
      await saveBy('Same again');
    }
  }
  t.diagnostic(`${phone.taps} taps, and ${swipes} swipes to reach a tile`);
  assert.ok(phone.taps <= 1500, `The house took ${phone.taps} taps`);

  let records;
  do {
    await page.waitForResponse(response => response.url().includes('/sync'));
    records = await carrier.records();
  } while (records.items.length < pieces);
  assert.equal(new Set(records.items.map(item => item.tagLabel)).size, 320);
  assert.equal(new Set(records.items.map(item => item.room)).size, 12);
  assert.equal(records.items.filter(item => item.contents).length, 140);
  assert.deepEqual(
    records.damages.map(damage => damage.locationCodes.length),
    Array(100).fill(3),
  );
  assert.equal(records.photos.length, 40);
});
