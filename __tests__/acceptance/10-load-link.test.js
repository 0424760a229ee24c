import { screen } from '@testing-library/react-native';
import {
  openApp,
  openShipment,
  setOnline,
  startCarrier,
  tap,
  tapText,
} from '../support/app';
import { createOrder } from '../support/profile';

let carrier;

beforeEach(async () => {
  carrier = await startCarrier();
  const { backend, organisation, driver, packer } = carrier;
  await backend.addLoads(organisation.id, [
    { loadId: 'a', loadNumber: 'LD-5531', driverEmail: driver.email },
    { loadId: 'b', loadNumber: 'LD-7000', driverEmail: packer.email },
  ]);
});

test('check 10: a linked load shows as linked, with its number', async () => {
  await carrier.addShipment(carrier.driver);
  await openApp(carrier, carrier.driver);
  await openShipment();
  await tap('Link load');
  await tapText('LD-5531');
  expect(screen.queryByText('LD-7000')).toBeNull();
  await tap('Link');

  await screen.findByText('Load LD-5531');
  expect(screen.getByText('Linked')).toBeOnTheScreen();
  expect((await carrier.records()).loadLinks).toMatchObject([
    { loadNumber: 'LD-5531', state: 'linked' },
  ]);

  await tap('Unlink');
  await tap('Yes, unlink');
  await screen.findByText('No load linked');
  expect((await carrier.records()).shipments[0].linkedLoadId).toBeNull();
});

test('check 10: a training order hides Link load', async () => {
  await carrier.addShipment(carrier.driver, { order: { source: 'training' } });
  await openApp(carrier, carrier.driver);
  await openShipment();
  await screen.findByRole('button', { name: 'Hand-off' });
  expect(screen.queryByText('Link load')).toBeNull();
});

test('an order that the server lacks is sent before it is linked', async () => {
  await openApp(carrier, carrier.driver);
  await setOnline(carrier, false);
  await createOrder();
  await tap('Link load');
  await screen.findByText('No connection');

  carrier.backend.failWith(500, { route: 'POST /sync' });
  await setOnline(carrier, true);
  await tap('Try again');
  await tapText('LD-5531');
  await tap('Link');
  await screen.findByText('The server failed. Try again.');
  expect((await carrier.records()).shipments).toEqual([]);

  carrier.backend.recover();
  await tap('Link');
  await screen.findByText('Linked');
});
