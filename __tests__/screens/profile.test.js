import { screen, waitFor } from '@testing-library/react-native';
import { syncTiming } from '../../src/config';
import {
  openApp,
  openShipment,
  setOnline,
  startCarrier,
  tap,
  tapText,
  type,
} from '../support/app';
import { createOrder, openProfile, syncNow } from '../support/profile';

let carrier;

beforeEach(async () => {
  carrier = await startCarrier();
});

afterEach(() => jest.restoreAllMocks());

const onServer = (recordType, expected) =>
  waitFor(async () =>
    expect((await carrier.records())[recordType]).toMatchObject(expected),
  );

const addTaggedShipment = (user, roll) =>
  carrier.addShipment(user, {
    build: move => {
      move.addItem('B1');
      move.addItem('B2');
      move.edit('tagRolls', 'roll-B', { nextNo: 3, ...roll });
    },
  });

test('a packer sees who they are and their own rolls, and manages nothing', async () => {
  const move = await addTaggedShipment(carrier.driver, {
    holderUserId: carrier.packer.id,
  });
  move.addRoll('R', { colour: 'red', holderUserId: carrier.driver.id });
  await carrier.send(move);
  await openApp(carrier, carrier.packer);
  await openProfile();

  await screen.findByText('B1–B500 · 498 left\non AB-204471');
  for (const text of [
    'Ana Ruiz',
    'Alder Van Lines',
    'Packer',
    /^Last synced/,
  ]) {
    await screen.findByText(text);
  }
  expect(screen.getByText(/Version 0.3.0 · https:\/\/fake/)).toBeOnTheScreen();
  expect(screen.queryByText(/Red roll|Manage rolls|Crew/)).toBeNull();
});

test('signing out warns of unsent work, and can be called off', async () => {
  await openApp(carrier);
  await setOnline(carrier, false);
  await createOrder();
  await tap('Back');
  await openProfile();
  await tap('Sign out');
  await screen.findByText('Not sent yet: 1 change');
  await tap('Cancel');

  await setOnline(carrier, true);
  await screen.findByText('0 unsent changes');
  await tap('Sign out');
  await tap('Yes, sign out');
  await screen.findByLabelText('Work e-mail');
  expect(carrier.backend.requests.map(one => one.route)).toContain(
    'POST /auth/signout',
  );
});

test('an upload that has run out of retries waits for “Sync now”', async () => {
  jest.replaceProperty(syncTiming.uploadRetries, '0', 0);
  await addTaggedShipment(carrier.packer);
  await openApp(carrier);
  carrier.backend.failWith(500, { route: 'POST /photos' });
  await openShipment();
  await tap(/^B1/);
  await tap('Photo');
  await screen.findByRole('button', { name: 'Camera', disabled: false });
  await tap('Save');
  await tap('Back');
  await openProfile();
  await screen.findByText('1 upload failed');
  expect(screen.getByText('1 pending upload')).toBeOnTheScreen();

  carrier.backend.recover();
  await syncNow();
  await screen.findByText('0 pending uploads');
  expect(screen.queryByText('1 upload failed')).toBeNull();
});

test('a refused change shows why and what was typed, until it is dismissed', async () => {
  const move = await addTaggedShipment(carrier.driver);
  await openApp(carrier, carrier.driver);
  await openShipment();
  await setOnline(carrier, false);
  await tap('More actions');
  await tap('Edit order');
  await type('Customer name', 'Maria Schmidt-Lee');
  await tap('Save order');
  await screen.findByRole('button', { name: 'Hand-off' });
  await tap('Back');
  move.sign({ purpose: 'inventory' });
  carrier.backend.setOffline(false);
  await carrier.send(move);
  await setOnline(carrier, true);

  await openProfile();
  await screen.findByText('1 refused change');
  await tap('See why');
  await screen.findByText('Order AB-204471');
  await screen.findByText('The order has signed paperwork, so it is fixed');
  await screen.findByText('Customer: Maria Schmidt-Lee');

  await tap('Dismiss');
  await tap('Yes, dismiss');
  await syncNow();
  expect(screen.queryByText('1 refused change')).toBeNull();
  await onServer('shipments', [{ customerName: 'Maria Schmidt' }]);
});

test('“Try again” sends a refused change again', async () => {
  await openApp(carrier);
  const body = { code: 'invalid', message: 'This server is too old for that' };
  carrier.backend.failWith(400, { route: 'POST /sync', body });
  await createOrder();
  await tap('Back');
  await openProfile();
  await tap('See why');
  await screen.findByText(body.message);
  await screen.findByText(/^Customer: Maria Schmidt Origin: 18 Alder Street/);

  carrier.backend.recover();
  await tap('Try again');
  await onServer('shipments', [{ customerName: 'Maria Schmidt' }]);
  expect(screen.queryByText('1 refused change')).toBeNull();
});

describe('a driver’s rolls', () => {
  const openRolls = async () => {
    await openApp(carrier, carrier.driver);
    await openProfile();
    await syncNow();
    await tap('Manage rolls');
  };

  test('can be added, handed out, renumbered and deleted', async () => {
    await openRolls();
    await screen.findByText('No rolls yet');
    await tap('New roll');
    await tap('Blue');
    await type('First number', '1');
    await tap('Held by: Nobody');
    await tap('Ana Ruiz');
    await tap('Save roll');
    await tapText('B1–B200 · 200 left\nAna Ruiz');
    await type('First number', '101');
    await tap('Save roll');
    await onServer('tagRolls', [
      { startNo: 101, nextNo: 101, holderUserId: carrier.packer.id },
    ]);

    await tapText('B101–B200 · 100 left\nAna Ruiz');
    await tap('Delete roll');
    await tap('Delete');
    await screen.findByText('No rolls yet');
    await onServer('tagRolls', [{ deleted: true }]);
  });

  test('keep the tags that are already on items', async () => {
    await addTaggedShipment(carrier.driver);
    await openRolls();
    await tapText('Blue roll B · lot 48213');
    for (const [label, wrong, right] of [
      ['Prefix', 'X', 'B'],
      ['First number', '2', '1'],
      ['Last number', '1', '2'],
    ]) {
      await type(label, wrong);
      await tap('Save roll');
      await screen.findByText('Tags up to B2 are already used');
      await type(label, right);
    }
    await tap('Save roll');
    await screen.findByText('B1–B2 · used up\non AB-204471');
  });

  test('cannot come to overlap on one shipment', async () => {
    const move = await addTaggedShipment(carrier.driver);
    move.addRoll('R', { colour: 'red' });
    await carrier.send(move);
    await openRolls();
    await tapText('Red roll R');
    await type('Prefix', 'B');
    await tap('Save roll');
    await screen.findByText(/B1–B500 is already on this shipment/);
  });

  test('mount only a screenful of rows', async () => {
    const move = await addTaggedShipment(carrier.driver);
    for (let count = 0; count < 300; count += 1) {
      move.addRoll('G', { id: `spare-${count}`, shipmentId: null });
    }
    await carrier.send(move);
    await openRolls();
    expect((await screen.findAllByText(/ left/)).length).toBeLessThan(40);
  });
});

test('an admin assigns crew with no signal', async () => {
  await carrier.addShipment(carrier.admin);
  await openApp(carrier, carrier.admin);
  await openShipment();
  await setOnline(carrier, false);
  await tap('More actions');
  await tap('Assign crew');
  await tap('Ana Ruiz · Packer', 'checkbox');
  await tap('Save');
  await screen.findByRole('button', { name: 'Hand-off' });

  await setOnline(carrier, true);
  await onServer('shipments', [{ assignedUserIds: [carrier.packer.id] }]);
});

test('a change of language shows at once, in sync’s last error too', async () => {
  await openApp(carrier);
  await setOnline(carrier, false);
  await openProfile();
  await tap('Sync now');
  await screen.findAllByText(/The server cannot be reached/);

  await tap('Español');
  await screen.findByText(/No hay conexión con el servidor/);
  expect(screen.getByRole('tab', { name: 'Embarques' })).toBeOnTheScreen();
  await tap('Igual que el teléfono');
  await screen.findByText('Packer');
});
