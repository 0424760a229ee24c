import { screen } from '@testing-library/react-native';
import { openApp, startCarrier, tap, tapText, type } from '../support/app';
import { phone } from '../support/native/phone';
import { furnish } from '../support/smallHouse';

test('check 6: a denied camera gives an explanation and manual tag entry', async () => {
  const carrier = await startCarrier();
  await carrier.addShipment(carrier.packer, { build: furnish });
  phone.setCamera('denied');
  await openApp(carrier);

  await tap('Scan', 'tab');
  await screen.findByText('Camera access is off');
  expect(screen.getByText(/Scanning needs the camera/)).toBeOnTheScreen();
  expect(screen.queryByTestId('camera')).toBeNull();
  await tap('Open Settings');
  expect(phone.timesSettingsOpened()).toBe(1);

  await type('Tag number', 'b 002');
  await tap('Enter');
  await tapText('Schmidt · AB-204471');
  await screen.findByRole('button', { name: 'Tag B2' });
});
