import { screen, waitFor } from '@testing-library/react-native';
import {
  closeApp,
  launchApp,
  openApp,
  openShipment,
  startCarrier,
  tap,
  type,
} from '../support/app';
import { phone } from '../support/native/phone';

test('check 12: a deleted draft leaves this phone and, after a sync, another', async () => {
  const carrier = await startCarrier();
  await carrier.addShipment(carrier.packer);

  phone.switchTo('driver');
  await openApp(carrier, carrier.driver);
  await tap('Show everyone’s');
  await screen.findByText('Schmidt');
  await closeApp();

  phone.switchTo('packer');
  await openApp(carrier, carrier.packer);
  await openShipment();
  await tap('More actions');
  await tap(/Delete order/);
  await tap('Delete');
  await screen.findByText('No shipment matches');
  await tap('Clear search');
  await screen.findByText('No shipments yet. Search or create an order.');
  await waitFor(async () =>
    expect((await carrier.records()).shipments).toMatchObject([
      { deleted: true },
    ]),
  );
  await closeApp();

  phone.switchTo('driver');
  launchApp();
  await type('Number, customer or city', 'AB-204471');
  await screen.findByText('No shipment matches');
  await tap('Clear search');
  await screen.findByText('No shipments yet. Search or create an order.');
  expect(screen.queryByText('Show everyone’s')).toBeNull();
});
