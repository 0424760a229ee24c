import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {
  openApp,
  openShipment,
  setOnline,
  startCarrier,
  tap,
  tapText,
  type,
} from '../support/app';
import { furnish } from '../support/smallHouse';

const openHouse = async ({ role = 'packer', order, build = furnish } = {}) => {
  const carrier = await startCarrier();
  await carrier.addShipment(carrier[role], { order, build });
  await openApp(carrier, carrier[role]);
  await openShipment();
  await screen.findByText('Sofa, 3 cushion');
  return carrier;
};

const listedTags = () =>
  screen
    .queryAllByTestId('item-row')
    .map(row => within(row).getByText(/^[BR]\d+$/).props.children)
    .sort();
const expectListed = tags => waitFor(() => expect(listedTags()).toEqual(tags));

const fromMenu = async name => {
  await tap('More actions');
  await tap(name);
};

test('it shows the order, the roll and the items by room', async () => {
  await openHouse({ order: { reference: 'BL-77', notes: 'Gate code 4411' } });
  // The list has the room until the order's details are asked for.
  expect(screen.queryByText('BL-77')).toBeNull();
  await tap('Order details');
  for (const text of [
    '18 Alder Street, Denver, CO 80205',
    'Inventorying',
    'BL-77',
    'Gate code 4411',
    '6 items · 112 cu ft',
    'Blue roll B · lot 48213',
    '491 of 500 left',
    '3 items · 62 cu ft',
    'Soiled: left arm',
    'Books · carrier packed',
    'Chair, dining ×4',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByRole('button', { name: 'Link load' })).toBeEnabled();
});

test('it finds by tag, name or serial, and filters', async () => {
  await openHouse();
  await tap('Find or filter items');
  for (const [query, tags] of [
    ['b-6', ['B6']],
    ['table dining', ['B8']],
    ['7740', ['B2']],
    ['piano', []],
  ]) {
    await type('Tag, name or serial', query);
    await expectListed(tags);
  }
  expect(screen.getByText('No item matches')).toBeOnTheScreen();
  await tap('Clear search');
  await tap('Damaged 1', 'tab');
  await expectListed(['B1']);
  await tap('High value 1', 'tab');
  await expectListed(['B2']);
  await tap('Back');
  await screen.findByText('6 items · 112 cu ft');
});

test('several items move to a new room, which can be renamed', async () => {
  const carrier = await openHouse();
  await act(async () => fireEvent(screen.getByText('TV, 55 in'), 'longPress'));
  await tap('All in Dining room');
  await tapText('Mirror, wall');
  await screen.findByText('3 items chosen');
  await tap('Move to…');
  await tap('Garage');
  await screen.findByText('3 items · 60 cu ft');

  await fromMenu('Rooms');
  await tap('Bedroom');
  await tap('Bedroom 2');
  await tap('Remove Bedroom');
  await tap('Rename Garage');
  await type('New name for Garage', 'living room');
  await tap('Rename');
  await screen.findByText(/Living room already exists/);
  await type('New name for Garage', 'Barn');
  await tap('Rename');

  await waitFor(
    async () => {
      const { items, shipments } = await carrier.records();
      const moved = items.filter(item => item.room === 'Barn');
      expect(moved.map(item => item.tagLabel).sort()).toEqual([
        'B2',
        'B7',
        'B8',
      ]);
      expect(shipments[0].rooms).toEqual(['Bedroom 2']);
    },
    { timeout: 10000 },
  );
});

test('two items with one tag are flagged until one is retagged', async () => {
  await openHouse({
    build: move => {
      furnish(move);
      move.addItem('B2', { id: 'lamp', name: 'Lamp' });
    },
  });
  expect(screen.getByText('B2 is on 2 items')).toBeOnTheScreen();
  await tap('Retag Lamp');
  await tap('Retag as B10');
  await waitFor(() =>
    expect(screen.queryByText('B2 is on 2 items')).toBeNull(),
  );
  expect(listedTags()).toContain('B10');
});

test('the tally accounts for numbers that were passed over', async () => {
  await openHouse();
  await fromMenu('Tag tally');
  await screen.findByText('2 numbers unaccounted for');
  await tap('Void B4–B5');
  await tap('Skipped');
  await waitFor(() => expect(screen.getAllByText('Skipped')).toHaveLength(2));
  expect(screen.queryByText(/unaccounted for/)).toBeNull();
  await tap('Restore B3');
  await screen.findByText('1 number unaccounted for');
});

test('a packer’s part-used roll goes on to the next job', async () => {
  const carrier = await startCarrier();
  await carrier.addShipment(carrier.packer, { build: furnish });
  const { job } = await carrier.addShipment(carrier.packer, {
    order: { number: 'CD-990011' },
  });
  await openApp(carrier);
  await openShipment('CD-990011');
  await screen.findByText('No items yet');
  await tap('Choose a tag roll');
  await tap(/Blue roll B/);
  await screen.findByText('491 of 500 left');

  await waitFor(
    async () =>
      expect((await carrier.records()).tagRolls).toMatchObject([
        { shipmentId: job.shipment.id, nextNo: 10 },
      ]),
    { timeout: 10000 },
  );
});

test('a roll that overlaps a colleague’s is refused, and the form is kept', async () => {
  const carrier = await startCarrier();
  await carrier.addShipment(carrier.driver, { build: furnish });
  await openApp(carrier);
  await openShipment();
  await screen.findByText('Sofa, 3 cushion');
  await tap('Choose a tag roll');
  await tap('Start roll');
  await screen.findByText('Choose a color');
  await tap('Red');
  await type('Prefix', 'b');
  await type('First number', '0');
  await tap('Start roll');
  await screen.findByText(/B1–B500 is already on this shipment/);
  await type('Prefix', 'k');
  await tap('Start roll');
  await screen.findByText('K0');
  expect(screen.getByText(/Also on this job: .*Ben Okafor/)).toBeOnTheScreen();
});

test('offline, a shipment that is not on the phone never looks empty', async () => {
  const carrier = await startCarrier();
  await carrier.addShipment(carrier.driver, { build: furnish });
  await openApp(carrier);
  await type('Number, customer or city', '4471');
  await screen.findByText('Schmidt');
  await setOnline(carrier, false);
  await openShipment();

  await screen.findByText('Its items are not on this phone yet');
  expect(screen.getByText('6 items')).toBeOnTheScreen();
  expect(screen.queryByText('No items yet')).toBeNull();
  expect(screen.getByRole('button', { name: 'Review & sign' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Hand-off' })).toBeDisabled();

  carrier.backend.setOffline(false);
  carrier.backend.setDelay(300);
  await tap('Try again');
  await screen.findByRole('progressbar', { name: 'Download' });
  await screen.findByText('Sofa, 3 cushion');
});

test('a signed training order has no edit, delete or load', async () => {
  await openHouse({
    order: { source: 'training' },
    build: move => {
      furnish(move);
      move.sign({ purpose: 'inventory' });
    },
  });
  expect(screen.getByText('TRAINING')).toBeOnTheScreen();
  await tap('More actions');
  await screen.findByRole('button', { name: 'Tag tally' });
  for (const name of [
    'Edit order',
    'Delete order',
    'Link load',
    'Close shipment',
    'Review & sign',
  ]) {
    expect(screen.queryByText(name)).toBeNull();
  }
});

test('an admin closes a shipment, once there is a signal', async () => {
  const carrier = await openHouse({ role: 'admin' });
  await setOnline(carrier, false);
  await fromMenu('Close shipment');
  await tap('Close it');
  await screen.findByText(/The server cannot be reached/);
  await setOnline(carrier, true);
  await tap('Try again');
  await screen.findByText('Closed');
  expect((await carrier.records()).shipments[0].status).toBe('closed');
});

test('an order that came back, and one signed twice, say so', async () => {
  await openHouse({
    build: move => {
      move.edit('shipments', move.job.shipment.id, { deleted: true });
      furnish(move);
      const [{ document }] = move.sign({ purpose: 'inventory' });
      // As on a second phone, which has not heard of the first signing.
      move.job.contents.drop('documents', document.id);
      move.sign({ purpose: 'inventory' });
    },
  });
  expect(
    screen.getByText('This order was deleted, and is back'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Signed twice')).toBeOnTheScreen();
});
