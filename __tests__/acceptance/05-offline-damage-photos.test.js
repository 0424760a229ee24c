import { screen } from '@testing-library/react-native';
import { setOnline, tap } from '../support/app';
import { expectOnServer, openEditor, seeButton } from '../support/editor';

test('check 5: two photos taken offline wait, then upload', async () => {
  const carrier = await openEditor();
  await setOnline(carrier, false);

  await tap('Bookcase');
  await tap('Damage');
  await tap('Scratched');
  await tap('Top');
  await tap('Camera');
  await screen.findByText('1 of 6 photos');
  await tap('Gallery');
  await screen.findByText('2 of 6 photos');
  await tap('Done');
  await tap('Save');
  await seeButton('Add item');
  expect(await screen.findByTestId('item-row')).toHaveTextContent(
    /B1.*Bookcase/,
  );

  await tap('Back');
  await tap('Profile', 'tab');
  expect(await screen.findByText('2 pending uploads')).toBeOnTheScreen();

  await setOnline(carrier, true);
  expect(await screen.findByText('0 pending uploads')).toBeOnTheScreen();
  await expectOnServer(
    carrier,
    'photos',
    Array(2).fill({ ownerType: 'damage', remoteKey: expect.any(String) }),
  );
});
