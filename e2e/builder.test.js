import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { readCodes } from './support/barcodes.js';
import { button, look, seeText } from './support/browser.js';
import { openEditor, SEARCH } from './support/editor.js';
import { readPdfText, shareFiles } from './support/sharedFiles.js';

const tapEach = async (phone, ...names) => {
  for (const name of names) {
    await phone.tap(name);
  }
};

for (const [width, height] of [
  [390, 844],
  [320, 568],
]) {
  test(`the line, the card and the shipment are accessible at ${width}`, async t => {
    const phone = await openEditor(t, { width, height });
    await phone.type(
      SEARCH,
      'Den: armchair, soiled seat and a tear on the back, two lamps and five large cartons of toys, owner packed',
    );
    await look(phone, 'line');
    await phone.tap('Save & next');
    await tapEach(phone, 'Tag B9', 'Torn');
    await look(phone, 'void');
    await phone.tap('Sofa');
    await look(phone, 'card');
    await tapEach(phone, 'Add damage: Scratched', 'Left', 'Leg');
    await look(phone, 'card-damage');
    await phone.tap('Save & next');

    await phone.type(SEARCH, 'motorcycle, high value, dent on the left side');
    await tapEach(phone, 'Open in the card', 'Notes, serial');
    await phone.type('How many', '100');
    await phone.tap('Save & next');
    await seeText(phone, 'Quantity must be a whole number');
    await phone.page.getByLabel('Odometer, miles').scrollIntoViewIfNeeded();
    await look(phone, 'card-details');
    await phone.type('How many', '1');
    await phone.tap('Save');
    await button(phone.page, 'Order details').waitFor();
    await look(phone, 'shipment-folded');
    await phone.tap(phone.page.getByText('Blue roll B'));
    await look(phone, 'roll');
  });
}

test('printed stickers scan as their own numbers, on each kind of sheet', async t => {
  const phone = await openEditor(t);
  await tapEach(phone, 'Tag B1', 'Change roll', 'Yellow');
  await phone.type('First number', '98');
  await phone.type('Lot (optional)', 'KU0695');
  await tapEach(
    phone,
    'Start roll',
    'Tag Y98',
    'Change roll',
    'Print stickers',
  );
  await phone.type('To number', '130');
  await look(phone, 'print-stickers');

  for (const [sheet, perSheet] of [
    [/^30 a sheet/, 30],
    [/^10 a sheet/, 10],
    [/^A4/, 21],
  ]) {
    await phone.tap(phone.page.getByRole('button', { name: sheet }));
    const [{ name, bytes }] = await shareFiles(phone, 'Make the PDF');
    assert.equal(name, 'Stickers Y98-Y130.pdf');
    assert.match(readPdfText(bytes), /YELLOW.*Y130.*Lot KU0695/);
    const firstPage = execFileSync(
      'pdftoppm',
      ['-png', '-r', '150', '-singlefile', '-'],
      { input: bytes },
    );
    assert.deepEqual(
      (await readCodes(firstPage)).sort(),
      Array.from(
        { length: perSheet },
        (_, at) => `TAG/Y${98 + at}/KU0695`,
      ).sort(),
    );
  }
});
