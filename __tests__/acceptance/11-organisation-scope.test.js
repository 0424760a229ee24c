import { screen } from '@testing-library/react-native';
import { openApp, startCarrier, tap, type } from '../support/app';
import { addCarrier } from '../support/carrier';

test('check 11: another organisation’s number gives no result', async () => {
  const own = await startCarrier();
  const other = await addCarrier(own.backend, 'Birch Movers');
  await own.addShipment(own.driver, { order: { number: 'AB-204471' } });
  await other.addShipment(other.driver, {
    order: { number: 'AB-204472', customerName: 'Lee Park' },
  });
  await openApp(own, own.packer);

  await type('Number, customer or city', 'AB-204471');
  await screen.findByText('Schmidt');

  await type('Number, customer or city', 'AB-204472');
  await screen.findByText('No shipment matches');
  expect(screen.queryByText('Schmidt')).toBeNull();

  await tap('Show 1 similar number');
  await screen.findByText('Near match');
  expect(screen.getByText('Schmidt')).toBeOnTheScreen();
  expect(screen.queryByText('Park')).toBeNull();
});
