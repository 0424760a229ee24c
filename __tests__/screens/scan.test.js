import { screen } from '@testing-library/react-native';
import { shipmentBarcode } from '../../src/domain/orders/barcode';
import {
  openApp,
  openShipment,
  scan,
  setOnline,
  startCarrier,
  tap,
  tapText,
  type,
} from '../support/app';
import { furnish } from '../support/smallHouse';

const openScanTab = async () => {
  const carrier = await startCarrier();
  await carrier.addShipment(carrier.packer, { build: furnish });
  await openApp(carrier);
  await openShipment();
  await screen.findByText('Sofa, 3 cushion');
  await tap('Back');
  await tap('Scan', 'tab');
};

test('a known tag opens its item once, and the camera stops meanwhile', async () => {
  await openScanTab();
  await scan('B-2');
  await screen.findByRole('button', { name: 'Tag B2' });
  expect(
    screen.queryByTestId('camera', { includeHiddenElements: true }),
  ).toBeNull();

  await tap('Back');
  await scan('B-2');
  expect(screen.queryByRole('button', { name: 'Tag B2' })).toBeNull();
});

test('an unknown tag offers an item, and a void one says why not', async () => {
  await openScanTab();
  await scan('B3');
  await screen.findByText('B3 is void');
  expect(screen.queryByText('Add item with this tag')).toBeNull();

  await scan('B15');
  await tap('Add item with this tag');
  await screen.findByRole('button', { name: 'Tag B15' });
});

test('a shipment’s barcode opens it, with no shipment chosen', async () => {
  const carrier = await startCarrier();
  const move = await carrier.addShipment(carrier.driver, { build: furnish });
  await openApp(carrier);
  await type('Number, customer or city', '4471');
  await screen.findByText('Schmidt');
  await tap('Scan', 'tab');
  await scan(shipmentBarcode(move.job.shipment));
  await screen.findByText('Sofa, 3 cushion');
});

test('a tag is not called unknown while the items are still to come', async () => {
  const carrier = await startCarrier();
  await carrier.addShipment(carrier.driver, { build: furnish });
  await openApp(carrier);
  await tap('Scan', 'tab');
  await scan('B2');
  await screen.findByText('Which shipment is B2 on?');
  await type('Find a shipment', 'schmidt');
  await screen.findByText('Schmidt · AB-204471');
  await setOnline(carrier, false);
  await tapText('Schmidt · AB-204471');

  await screen.findByText(/items are not on this phone yet/);
  expect(screen.queryByText('Add item with this tag')).toBeNull();
});
