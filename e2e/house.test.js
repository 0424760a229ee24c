import assert from 'node:assert/strict';
import { test } from 'node:test';
import { catalog, usualContents } from '../src/domain/catalog/index.js';
import { button } from './support/browser.js';
import {
  chooseRoom,
  enterDamage,
  openEditor,
  SEARCH,
} from './support/editor.js';
import {
  CARTON_SIZES,
  checkHouse,
  createDamages,
  rooms,
} from './support/house.js';

const total = count => rooms.reduce((sum, room) => sum + count(room), 0);

test('a 320-piece house takes at most 1,200 taps by tiles and chips', async t => {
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
  const { page } = phone;
  let pieces = 0;
  const nextDamage = createDamages();
  let swipes = 0;

  const saveBy = async name => {
    pieces += 1;
    await phone.tap(name);
    await button(page, `Undo B${pieces}`).waitFor();
  };

  const saveLoosePiece = async () => {
    const damage = nextDamage();
    if (damage) {
      await enterDamage(phone, damage.spot, damage);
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
      const size = CARTON_SIZES[at % CARTON_SIZES.length];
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
  assert.ok(phone.taps <= 1200, `The house took ${phone.taps} taps`);

  await checkHouse(phone);
});
