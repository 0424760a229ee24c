import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  catalog,
  searchCatalog,
  usualContents,
} from '../src/domain/catalog/index.js';
import { button, look } from './support/browser.js';
import { openEditor, SEARCH, takePhoto } from './support/editor.js';
import {
  CARTON_SIZES,
  checkHouse,
  createDamages,
  rooms,
} from './support/house.js';

const COUNTS = ['', 'one', 'two', 'three', 'four', 'five', 'six'];
const CARTONS = {
  '3.0': ['medium cartons', 'carton-3-0-cu-ft'],
  1.5: ['small cartons', 'carton-1-5-cu-ft'],
  4.5: ['large cartons', 'carton-4-5-cu-ft'],
  'Dish pack': ['dish packs', 'carton-dish-pack'],
};

// As a packer says it: "end table" for "Table, end".
const sayEntry = ({ name, synonyms }) =>
  (/\d/.test(name)
    ? synonyms[0]
    : name.split(', ').reverse().join(' ')
  ).toLowerCase();

const pluralize = words =>
  /(s|x|ch)$/.test(words) ? `${words}es` : `${words}s`;

// One line for each piece, or run of like pieces with no damage.
const listLines = (room, nextDamage) => {
  const pieces = [
    ...room.furniture.map(id => ({
      id,
      words: sayEntry(catalog.find(entry => entry.id === id)),
    })),
    ...room.rare.map(words => ({ id: searchCatalog(words)[0].id, words })),
  ];
  const runs = [];
  for (const piece of pieces) {
    const damage = nextDamage();
    const last = runs[runs.length - 1];
    if (!damage && last?.id === piece.id && !last.damage) {
      last.count += 1;
    } else {
      runs.push({ ...piece, damage, count: 1 });
    }
  }
  const cartons = Array.from({ length: room.cartons }, (_, at) => {
    const [words, id] = CARTONS[CARTON_SIZES[at % CARTON_SIZES.length]];
    const contents = usualContents(room.name)[at % 6].toLowerCase();
    return { id, count: 2, line: `two ${words} of ${contents}` };
  });
  return runs
    .map(({ words, ...run }) => ({
      ...run,
      line: [
        run.count > 1 ? `${COUNTS[run.count]} ${pluralize(words)}` : words,
        ...(run.damage?.spot ?? []),
      ]
        .join(' ')
        .toLowerCase(),
    }))
    .concat(cartons);
};

test('a 320-piece house takes at most 700 taps by dictation', async t => {
  const phone = await openEditor(t);
  const { page } = phone;
  const nextDamage = createDamages();
  const expected = [];
  let lineCount = 0;

  for (const room of rooms) {
    for (const [at, { line, id, count, damage }] of listLines(
      room,
      nextDamage,
    ).entries()) {
      // The keyboard's microphone key.
      phone.taps += 1;
      await phone.type(SEARCH, at === 0 ? `${room.name}: ${line}` : line);
      if (damage?.photo) {
        await takePhoto(
          phone,
          page.getByRole('button', { name: /^Photograph damage 1/ }),
        );
      }
      if (lineCount === 0) {
        await look(phone, 'entry-line');
      }
      lineCount += 1;
      await phone.tap('Save & next');
      expected.push(...Array(count).fill(`${room.name} ${id}`));
      await button(page, `Tag B${expected.length + 1}`).waitFor();
    }
  }
  t.diagnostic(`${phone.taps} taps for ${lineCount} lines`);
  assert.ok(phone.taps <= 700, `The house took ${phone.taps} taps`);

  const { items } = await checkHouse(phone);
  assert.deepEqual(
    items
      .sort((a, b) => a.tagNo - b.tagNo)
      .map(item => `${item.room} ${item.catalogItemId}`),
    expected,
  );
});
