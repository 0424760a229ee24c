import { tap } from '../support/app';
import { expectOnServer, openEditor, seeButton } from '../support/editor';

test('check 2: two items saved with Save & next take B1 and B2, and B3 is next', async () => {
  const carrier = await openEditor({ lastNo: 100 });

  await tap('Armchair');
  await tap('Save & next');
  await seeButton('Tag B2');
  await tap('New carton');
  await tap('Save & next');

  expect(await seeButton('Tag B3')).toBeOnTheScreen();
  await expectOnServer(carrier, 'items', [
    { tagLabel: 'B1', catalogItemId: 'chair-arm' },
    { tagLabel: 'B2', carton: true },
  ]);
  await expectOnServer(carrier, 'tagRolls', [{ nextNo: 3 }]);
});
