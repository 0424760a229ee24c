import { screen } from '@testing-library/react-native';
import { scan, tap, type } from '../support/app';
import { expectOnServer, openEditor, seeButton } from '../support/editor';

const withBookcaseB5 = async () => {
  const carrier = await openEditor();
  await tap('Tag B1');
  await type('Tag number', 'b5');
  await tap('Continue');
  await seeButton('Tag B5');
  await tap('Bookcase');
  await tap('Save & next');
  await seeButton('Tag B6');
  return carrier;
};

const expectNothingSaved = async carrier => {
  await expectOnServer(carrier, 'items', [{ tagLabel: 'B5' }]);
  await expectOnServer(carrier, 'tagRolls', [{ nextNo: 6 }]);
};

test('check 3: Add item after scanning a used tag says that it is in use', async () => {
  const carrier = await withBookcaseB5();
  await tap('Back');
  await seeButton('Add item');
  await tap('Back');
  await tap('Scan', 'tab');

  await scan('B5');
  await seeButton('Tag B5');
  await tap('Add item');

  expect(await screen.findByText('Tag in use by Bookcase')).toBeOnTheScreen();
  await expectNothingSaved(carrier);
});

test('check 3: a scan inside the editor says the same', async () => {
  const carrier = await withBookcaseB5();
  await tap('Scan a tag or barcode');
  await scan('B-005');

  expect(await screen.findByText('Tag in use by Bookcase')).toBeOnTheScreen();
  await expectNothingSaved(carrier);
});
