import { screen, waitFor } from '@testing-library/react-native';
import moment from 'moment';
import {
  openApp,
  openShipment,
  restartApp,
  setOnline,
  startCarrier,
  syncSoon,
  tap,
  tapText,
  type,
} from '../support/app';
import { change } from '../support/backendFixtures';

const SEARCH = 'Number, customer or city';
const inDays = days => moment().add(days, 'days').format('YYYY-MM-DD');
const listedNumbers = () =>
  screen.queryAllByText(/^N-\d$/).map(node => node.props.children);
const expectListed = numbers =>
  waitFor(() => expect(listedNumbers()).toEqual(numbers));

let carrier;

beforeEach(async () => {
  carrier = await startCarrier();
});

const addOrder = (user, number, moveDate) =>
  carrier.addShipment(user, { order: { number, moveDate } });

test('a search puts the user’s job first, and Mine narrows it', async () => {
  await addOrder(carrier.driver, 'N-1', inDays(300));
  await addOrder(carrier.driver, 'N-2', inDays(7));
  await addOrder(carrier.driver, 'N-3', inDays(6));
  await addOrder(carrier.packer, 'N-4', inDays(0));
  await openApp(carrier);
  await type(SEARCH, 'Denver');
  await expectListed(['N-4', 'N-3', 'N-2', 'N-1']);

  await tap('Filters');
  await tap('Next 7 days');
  await expectListed(['N-4', 'N-3']);
  await tap('Mine');
  await tap('Done');
  await expectListed(['N-4']);
  await tap('Remove the filter Mine');
  await expectListed(['N-4', 'N-3']);
});

test('similar numbers keep to the status tab', async () => {
  await addOrder(carrier.driver, 'AB-204471', inDays(0));
  await openApp(carrier);
  await type(SEARCH, 'AB-204417');
  await screen.findByRole('button', { name: 'Show 1 similar number' });
  await tap(/Delivered/, 'tab');
  await screen.findByRole('button', { name: 'Clear filters' });
  expect(screen.queryByText(/similar number/)).toBeNull();
});

describe('a piece', () => {
  beforeEach(() =>
    carrier.addShipment(carrier.driver, {
      build: move => {
        move.addItem('B1', { name: 'Desk' });
        move.addItem('B2', { name: 'Television', serial: '8K21-7740' });
      },
    }),
  );

  test('is found in any shipment by its serial number, with a signal', async () => {
    await openApp(carrier);
    await type(SEARCH, 'sn 8k217740');
    await tapText('Television');
    await screen.findByRole('button', { name: 'Save' });
    expect(screen.getByText('B2')).toBeOnTheScreen();
  });

  test('is found by its sticker, offline too once its shipment is on the phone', async () => {
    const [{ lotNo }] = (await carrier.records()).tagRolls;
    await openApp(carrier);
    await type(SEARCH, `${lotNo} 1`);
    await tapText('Desk');
    await screen.findByRole('button', { name: 'Save' });

    await setOnline(carrier, false);
    await restartApp();
    await type(SEARCH, `B2 lot ${lotNo}`);
    await screen.findByText('Television');
    await type(SEARCH, 'ZZ9999 2');
    await screen.findByText(/needs a signal/);
  });
});

test('a half-typed order outlives a restart, and is gone once discarded', async () => {
  await openApp(carrier);
  await tap('New order');
  await type('Customer name', 'Pat Lee');
  await restartApp();
  await tap('New order');
  expect(await screen.findByLabelText('Customer name')).toHaveDisplayValue(
    'Pat Lee',
  );

  await tap('Cancel');
  await tap('Discard');
  await tap('New order');
  expect(await screen.findByLabelText('Customer name')).toHaveDisplayValue('');
});

test('an edit is not saved into an order that was deleted elsewhere', async () => {
  const { job } = await addOrder(carrier.packer, 'AB-204471', inDays(0));
  await openApp(carrier);
  await openShipment();
  await tap('More actions');
  await tap('Edit order');
  await type('Customer name', 'Pat Lee');
  await carrier.apiOf(carrier.admin).push({
    changes: [change('shipments', job.shipment.id, { deleted: true })],
  });
  await syncSoon();
  await screen.findByText('This order was deleted on another phone.');
  await tap('Save order');
  await screen.findByText(/was deleted, so it cannot be changed/);
  expect(screen.getByLabelText('Customer name')).toHaveDisplayValue('Pat Lee');
});
