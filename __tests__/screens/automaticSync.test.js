import { screen, waitFor } from '@testing-library/react-native';
import { syncTiming } from '../../src/config';
import { HOUR } from '../../src/domain/durations';
import { pause } from '../../src/domain/pace';
import { openApp, setOnline, startCarrier, syncSoon } from '../support/app';
import { createOrder } from '../support/profile';

const timing = { ...syncTiming };
let carrier;

const ordersOnServer = async () => (await carrier.records()).shipments.length;

// With the regular poll out of the way, only the trigger under test can sync.
beforeEach(async () => {
  Object.assign(syncTiming, { poll: HOUR, afterEdit: 50 });
  carrier = await startCarrier();
  await openApp(carrier);
  await pause(200);
});

afterEach(() => Object.assign(syncTiming, timing));

test('an edit is sent by itself', async () => {
  await createOrder();
  await waitFor(async () => expect(await ordersOnServer()).toBe(1));
});

test('work done offline is sent on reconnecting', async () => {
  await setOnline(carrier, false);
  await createOrder();
  await pause(500);
  carrier.backend.setOffline(false);
  expect(await ordersOnServer()).toBe(0);

  await setOnline(carrier, true);
  await waitFor(async () => expect(await ordersOnServer()).toBe(1));
});

test('returning to the app fetches what others did', async () => {
  await carrier.addShipment(carrier.packer);
  await pause(500);
  expect(screen.queryByText('AB-204471')).toBeNull();

  await syncSoon();
  expect(await screen.findByText('AB-204471')).toBeOnTheScreen();
});

test('the poll goes on after the server asks it to slow down', async () => {
  syncTiming.poll = 100;
  carrier.backend.failWith(429, { route: 'POST /sync', times: 3 });
  await createOrder();
  await waitFor(async () => expect(await ordersOnServer()).toBe(1));
});
