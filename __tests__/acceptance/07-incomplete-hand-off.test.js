import { screen } from '@testing-library/react-native';
import { tap, tapText } from '../support/app';
import { checkPieces, startPickup } from '../support/handOff';
import { phone } from '../support/native/phone';
import { startReview } from '../support/signing';

test('check 7: a pickup with one item unchecked cannot be signed', async () => {
  await startPickup();
  await checkPieces(['B1', 'B2', 'B6', 'B7', 'B8']);

  await tap('Sign');

  await screen.findByText('1 item not checked');
  expect(phone.buzzes()).toContain('notificationError');
  expect(screen.getByText('5 of 6 checked')).toBeOnTheScreen();
  expect(screen.getAllByTestId('piece-row')).toHaveLength(1);

  await tapText('Mirror, wall');
  await tap('Sign');
  await startReview();
  expect(screen.getByText('6 listed = 6 received')).toBeOnTheScreen();
}, 60000);
