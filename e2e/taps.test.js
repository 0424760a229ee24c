import assert from 'node:assert/strict';
import { test } from 'node:test';
import { button, checkAccessibility, screenshot } from './support/browser.js';
import { addDamage, chooseRoom, openEditor, SEARCH } from './support/editor.js';

test('everyday entries stay within their taps, saving included', async t => {
  const phone = await openEditor(t);
  const { page } = phone;
  const tapEach = async (...names) => {
    for (const name of names) {
      await phone.tap(name);
    }
  };
  // `proof` names a button that is there only once the entry is saved.
  const within = (budget, name, proof, enter) =>
    t.test(`${name}: at most ${budget}`, async step => {
      phone.taps = 0;
      await enter();
      await button(page, proof).waitFor();
      step.diagnostic(`${name}: ${phone.taps} taps`);
      assert.ok(phone.taps <= budget, `${name} took ${phone.taps} taps`);
    });
  await chooseRoom(phone, 'Primary bedroom');

  await within(2, 'common furniture', 'Undo B1', () =>
    tapEach('Nightstand', 'Save & next'),
  );
  await within(4, 'new carton with contents', 'Undo B2', () =>
    tapEach('New carton', '1.5', 'Books', 'Save & next'),
  );
  await within(1, 'repeat carton', 'Undo B3', () => tapEach('Same again'));
  await within(3, 'rare item', 'Undo B4', async () => {
    await phone.type(SEARCH, 'old harp');
    await tapEach('Harp', 'Save & next');
  });
  await within(4, 'five-piece bed', 'Undo B5–B9', () =>
    tapEach('Queen bed', 'Tag as 5 pieces', 'Save & next'),
  );
  await phone.tap('Dresser');
  await within(7, 'damage with a photo', 'Undo B10', async () => {
    await addDamage(phone, ['Scratched', 'Top', 'Left', 'Front'], {
      photo: true,
    });
    await page.getByText('SC 10, 5, 4').waitFor();
    await screenshot(page, 'item-editor');
    await checkAccessibility(page);
    await phone.tap('Save & next');
  });
  await within(4, 'void', 'Tag B12', () => tapEach('Tag B11', 'Torn'));
  await within(4, 'retag', 'Tag B12', async () => {
    await tapEach('Previous item', 'Tag B10', 'Retag as B12');
    await page.getByText('B10 is now B12').waitFor();
  });

  await t.test('the photo is there, shrunk, and the viewer zooms', async () => {
    await phone.tap(page.getByRole('button', { name: /^Scratched: top/ }));
    await screenshot(page, 'damage');
    await checkAccessibility(page);
    await phone.tap('Photo 1 of 1');
    const photo = page.getByAltText('The photo');
    await photo.waitFor({ state: 'attached' });
    assert.equal(await photo.evaluate(node => node.naturalWidth), 1600);
    await phone.tap('Zoom in');
    await page.waitForFunction(
      node => node.getBoundingClientRect().width > 2 * window.innerWidth,
      await photo.elementHandle(),
    );
  });
});

test('a double tap saves once, and a reload keeps the item in hand', async t => {
  const phone = await openEditor(t);
  const { page } = phone;
  await phone.tap('New carton');
  await button(page, 'Save & next').dblclick({ delay: 40 });
  await button(page, 'Undo B1').waitFor();
  assert.equal(await page.getByRole('alert').count(), 0);
  await button(page, 'Same again').dblclick({ delay: 40 });
  await phone.tap('Same again');
  await button(page, 'Undo B3').waitFor();

  await phone.tap('Bookcase');
  await addDamage(phone, ['Chipped', 'Corner'], { photo: true });
  await page.getByText('CH 3').waitFor();
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await page.reload();
  await phone.tap(page.getByRole('button', { name: /Schmidt/ }));
  await phone.tap('Add item');
  await page.getByText('Chipped: corner').waitFor();
  await phone.tap('Save');
  await page.getByTestId('item-row').filter({ hasText: 'Bookcase' }).waitFor();
  assert.equal(await page.getByTestId('item-row').count(), 4);
});
