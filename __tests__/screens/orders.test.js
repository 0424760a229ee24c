import { act, screen, waitFor } from '@testing-library/react-native';
import moment from 'moment';
import {
  fillOrder,
  openApp,
  openShipment,
  startCarrier,
  syncSoon,
  tap,
  type,
} from '../support/app';
import { phone } from '../support/native/phone';

const inDays = days => moment().add(days, 'days').format('YYYY-MM-DD');

let carrier;
const shipments = async () => (await carrier.records()).shipments;
const listedNumbers = () =>
  screen.queryAllByText(/^N-\d$/).map(node => node.props.children);

beforeEach(async () => {
  carrier = await startCarrier();
});

test('bad input is named at its field, and what was typed stays', async () => {
  await openApp(carrier);
  await tap('New order');
  await type('Customer name', 'x'.repeat(201));
  await type('Origin address', '18 Alder St, Denver CO');
  await type('Phone (optional)', 'abc');
  await tap('Save order');

  await screen.findByText('Use at most 200 characters');
  expect(screen.getByText(/^Enter a phone number/)).toBeOnTheScreen();
  expect(screen.getByText('Enter the destination address')).toBeOnTheScreen();
  expect(screen.getByLabelText('Origin address')).toHaveDisplayValue(
    '18 Alder St, Denver CO',
  );

  await tap('Cancel');
  await tap('Keep editing');
  expect(screen.getByLabelText('Origin city')).toHaveDisplayValue('Denver');
  expect(await shipments()).toEqual([]);
});

test('a corrected city is kept, and a training order is marked', async () => {
  await openApp(carrier);
  await tap('New order');
  await tap('Type: Local move');
  await tap('Training');
  await fillOrder();
  await type('Destination city', 'West Lake Hills');
  await tap('Save order');
  await screen.findByRole('button', { name: 'Add item' });
  expect(screen.getByText('TRAINING')).toBeOnTheScreen();
  await tap('Back');

  await screen.findByText('West Lake Hills');
  expect(screen.getByText(/^T-\w{4}-\w{4}$/)).toBeOnTheScreen();
});

test('a corrected city outlasts a ZIP code, but not another address', async () => {
  const destAddress = '902 Mesa Drive, Austin, TX';
  await carrier.addShipment(carrier.packer, {
    order: { destAddress, destCity: 'West Lake Hills' },
  });
  await openApp(carrier);
  await openShipment();
  await tap('More actions');
  await tap('Edit order');
  const city = () => screen.getByLabelText('Destination city');
  await type('Destination address', '5 Elm St, Boise, ID');
  expect(city()).toHaveDisplayValue('Boise');
  await type('Destination address', `${destAddress} 78746`);
  expect(city()).toHaveDisplayValue('West Lake Hills');
  await tap('Save order');
  await waitFor(async () =>
    expect(await shipments()).toMatchObject([
      { destAddress: `${destAddress} 78746`, destCity: 'West Lake Hills' },
    ]),
  );
});

test('a likely duplicate is pointed out, and can be saved anyway', async () => {
  await carrier.addShipment(carrier.packer, { order: { moveDate: inDays(2) } });
  await openApp(carrier);
  await screen.findByText('Schmidt');
  await tap('New order');
  await fillOrder({ customerName: 'SCHMIDT, maria' });
  await tap('Save order');

  await screen.findByText(/AB-204471 is already an order for Maria Schmidt/);
  await tap('Save anyway');
  await waitFor(async () => expect(await shipments()).toHaveLength(2));
});

test('an edit leaves alone what another phone changed meanwhile', async () => {
  const move = await carrier.addShipment(carrier.packer);
  await openApp(carrier);
  await openShipment();
  await tap('More actions');
  await tap(/Edit order/);
  await type('Phone (optional)', '303 555 0142');

  move.edit('shipments', move.job.shipment.id, { notes: 'Gate code 4410' });
  await carrier.send(move);
  await syncSoon();
  await tap('Save order');

  await waitFor(async () =>
    expect(await shipments()).toMatchObject([
      { phone: '303 555 0142', notes: 'Gate code 4410' },
    ]),
  );
});

test('today’s and coming jobs lead the list, and filters narrow it', async () => {
  const add = (user, number, days) =>
    carrier.addShipment(user, { order: { number, moveDate: inDays(days) } });
  await add(carrier.packer, 'N-1', -3);
  await add(carrier.packer, 'N-2', 20);
  await add(carrier.packer, 'N-3', 0);
  await add(carrier.packer, 'N-4', 2);
  await add(carrier.driver, 'N-5', 1);
  await openApp(carrier);
  await screen.findByText('N-3');
  expect(listedNumbers()).toEqual(['N-3', 'N-4', 'N-2', 'N-1']);

  await tap('Filters');
  await tap('Everyone’s');
  await tap('Next 7 days');
  await tap('Done');
  expect(listedNumbers().sort()).toEqual(['N-3', 'N-4', 'N-5']);
  expect(screen.getByRole('tab', { name: /Draft.*3/ })).toBeOnTheScreen();

  await tap(/In transit/, 'tab');
  await screen.findByText('No shipment fits these filters');
});

test('a scanned barcode opens its shipment', async () => {
  const move = await carrier.addShipment(carrier.driver);
  await openApp(carrier);
  await screen.findByText('Show everyone’s');
  await tap('Scan a barcode');
  await screen.findByTestId('camera');
  await act(async () => phone.scan(`MI:${move.job.shipment.id}`));
  await screen.findByText('Schmidt · AB-204471');
});
