import { tap, type } from '../support/app';
import { openEditor, SEARCH, seeButton } from '../support/editor';

test('check 4: typing "dress" offers a dresser, and picking it fills the room', async () => {
  await openEditor();
  await seeButton('Room: Choose');

  await type(SEARCH, 'dress');
  await tap('Dresser, double');

  expect(await seeButton(/^Room: .*bedroom$/i)).toBeOnTheScreen();
});
