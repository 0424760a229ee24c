import { act, fireEvent, screen } from '@testing-library/react-native';
import { cancelHandOff } from '../../src/domain/custody';
import {
  openApp,
  openShipment,
  startCarrier,
  syncSoon,
  tap,
  tapText,
  type,
} from '../support/app';
import { finish, toCustomer, toWarehouse } from '../support/custody';
import {
  afterTroubledPickup,
  checkPieces,
  openHandOff,
  seeCell,
  startPickup,
} from '../support/handOff';
import { signTurn, startReview, waitForPdfs } from '../support/signing';
import { furnish } from '../support/smallHouse';

jest.setTimeout(90000);

const see = text => screen.findByText(text);

const sendAs = async ({ carrier, move }, user, work) => {
  move.user = user;
  work();
  await carrier.send(move);
  await syncSoon();
};

const pickedUp = move => {
  furnish(move);
  move.sign({ purpose: 'inventoryAndPickup' });
};

test('a packer’s pickup goes to the assigned driver, whom the check-off names', async () => {
  const carrier = await startCarrier();
  const { admin, driver, packer } = carrier;
  await carrier.addShipment(admin, {
    order: { assignedUserIds: [driver.id, packer.id] },
    build: furnish,
  });
  await openApp(carrier, packer);
  await openShipment();
  await tap('Hand-off');
  await tap('Start pickup');
  await see('Maria Schmidt to Ben Okafor');
});

test('a colleague’s other hand-off shows, and its marks can be carried over', async () => {
  const opened = await startPickup();
  await checkPieces(['B1']);
  const { carrier, move } = opened;
  await sendAs(opened, carrier.packer, () => {
    move.start('pickup', { kind: 'crew', userId: carrier.packer.id });
    move.check('B2', { result: 'missing' });
    move.check('B6');
  });
  await see(/open too, with 2 checked, 1 missing or short/);
  await tap('Back');
  expect(await screen.findAllByText('Resume')).toHaveLength(2);

  await act(async () =>
    fireEvent.press(screen.getAllByText('Carry the marks over')[0]),
  );
  await see('3 of 6 checked');
  await tap('Resume');
  await seeCell('B2', 'Missing');

  await checkPieces(['B6']);
  await tap('Undo');
  await see('Ana Ruiz checked B6, not you.');
  await tap('Remove it');
  await seeCell('B6', 'Not checked');
});

test('damage from a cancelled hand-off is new damage on the next', async () => {
  await openHandOff(move => {
    pickedUp(move);
    const handOffId = move.start('delivery', toCustomer);
    move.addFinding('B8', { conditionCodes: ['G'] });
    move.save(cancelHandOff(move.job, { handOffId }));
  });
  await tap('Start delivery');
  await see(/ended unsigned, with 1 checked/);
  await checkPieces(['B8']);
  await seeCell('B8', 'New damage');
  await tap('Damage');
  await see('No damage was noted before');
});

test('an untagged piece is matched to one of a missing line of four', async () => {
  await startPickup();
  await checkPieces(['B7']);
  await tap('Missing');
  await tap('Extra piece');
  await type('What is it?', 'Chair');
  await tap('Log it');
  await tapText('Chair, dining ×4');
  await see('How many of the 4 is it?');
  await tap('Match 1');
  await seeCell('B7', 'Partly short');
  await see(/1 of 4 here/);
});

test('opening Piece found and going back leaves nothing open', async () => {
  const { carrier } = await openHandOff(afterTroubledPickup);
  await tap('Piece found');
  await see('B6 Carton, 1.5 cu ft');
  expect(screen.getByText('Maria Schmidt')).toBeOnTheScreen();
  await tap('Back');
  await see('Start delivery');
  await syncSoon();
  expect((await carrier.records()).handOffs).toMatchObject([
    { state: 'signed' },
  ]);
});

test('the start page follows a transfer that syncs', async () => {
  const opened = await openHandOff(pickedUp);
  await see('Start delivery');
  const { carrier, move } = opened;
  await sendAs(opened, carrier.driver, () => {
    move.start('transfer', toWarehouse);
    finish(move);
  });
  await see('6 with Mesa Storage');
  await tap('Start transfer');
  await see('Lee Park (Mesa Storage) to Ben Okafor');
});

test('after the crew’s report of an absent customer, the delivery goes ahead', async () => {
  await startPickup();
  await tap('More actions');
  await tapText('Record a refusal or absence');
  await screen.findByRole('button', { name: /^(Start review|Continue)$/ });
  if (screen.queryByText('Start review')) {
    await tap('Start review');
  }
  await tap('Is not here');
  await tap('Continue');
  await signTurn('1 of 1');
  await waitForPdfs();
  await tap('Done');
  await see('Pickup not signed');

  await tap('Hand-off');
  await tap('Start delivery');
  await checkPieces(['B1', 'B2', 'B6', 'B7', 'B8', 'B9']);
  await tap('Sign');
  await startReview();
  await see(/^Not signed: Maria Schmidt was absent at the pickup/);
});

test('an item that was picked up opens on its story, and can still be edited', async () => {
  await openHandOff(move => {
    pickedUp(move);
    move.start('delivery', toCustomer);
    move.addFinding('B8', { conditionCodes: ['G'] });
    finish(move);
  });
  await tap('Back');
  await tapText('Table, dining');
  await see('Delivered to Maria Schmidt');
  await see('First appeared in the custody of Ben Okafor');
  await tap('Edit item');
  await screen.findByRole('button', { name: 'Save' });
});

test('an item that the customer kept can be picked up after all', async () => {
  await openHandOff(move => {
    furnish(move);
    move.start('pickup', toWarehouse);
    move.check('B9', { result: 'staying', stayReason: 'kept' });
    finish(move);
  });
  await tap('Pick up kept items');
  await see('B9 Mirror, wall');
  await tap('Start pickup');
  await checkPieces(['B9']);
  await see('1 of 1 checked');
});
