import { act, screen, waitFor } from '@testing-library/react-native';
import { readSecret } from '../../src/device/keystore';
import {
  closeApp,
  launchApp,
  openApp,
  restartApp,
  setOnline,
  signIn,
  startCarrier,
  syncSoon,
  tap,
  type,
} from '../support/app';
import { addCarrier } from '../support/carrier';
import { phone } from '../support/native/phone';
import { createOrder, openProfile, signOut, syncNow } from '../support/profile';

let carrier;
let backend;

beforeEach(async () => {
  carrier = await startCarrier();
  ({ backend } = carrier);
});

test('a sign-out with no signal is sent when there is one', async () => {
  await openApp(carrier);
  const { token } = JSON.parse(await readSecret('session'));
  const checkSession = () => carrier.apiOf({ token }).me();
  await setOnline(carrier, false);
  await signOut();
  await screen.findByLabelText('Work e-mail');
  backend.setOffline(false);
  await checkSession();
  await setOnline(carrier, true);
  await waitFor(() =>
    expect(checkSession()).rejects.toMatchObject({ status: 401 }),
  );
});

const submitForm = async (server = backend.serverUrl) => {
  await type('Work e-mail', carrier.packer.email);
  await type('Carrier’s server', server);
  await tap('Sign in');
};

// Gives the link that the server's page would open.
const linkFromPage = async () => {
  await submitForm();
  await waitFor(() => expect(phone.openedUrls()).toHaveLength(1));
  return backend.completeSignIn(phone.openedUrls()[0]);
};

const seeShipments = () => screen.findByRole('button', { name: 'New order' });

const asked = route => backend.requests.filter(one => one.route === route);

test('an account with no organisation is told to ask, and gets no data', async () => {
  await carrier.addShipment(carrier.driver);
  launchApp();
  await signIn(carrier, await backend.addUser({ orgId: null }));
  await screen.findByText('Ask your carrier for access');
  expect(asked('GET /sync')).toEqual([]);

  await tap('Back to sign-in');
  await signIn(carrier, carrier.driver);
  await screen.findByText('Schmidt');
});

test('a 401 returns to sign-in, and keeps local data and unsent work', async () => {
  const { packer } = carrier;
  await carrier.addShipment(packer, { order: { customerName: 'Lee Park' } });
  await openApp(carrier, packer);
  await screen.findByText('Park');
  await setOnline(carrier, false);
  await createOrder();

  await backend.revokeTokens(packer);
  await setOnline(carrier, true);
  await screen.findByText('Sign in again. Your work is safe on this phone.');
  expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue(packer.email);
  expect((await carrier.records()).shipments).toHaveLength(1);

  backend.failWith(500, { route: 'POST /sync' });
  await signIn(carrier, packer);
  await screen.findByText('Park');
  await screen.findByText('Schmidt');
  await openProfile();
  await screen.findByText('1 unsent change');
  backend.recover();
  await syncNow();
  await screen.findByText('0 unsent changes');
  expect((await carrier.records()).shipments).toHaveLength(2);
});

test('a signed-in app starts with no network', async () => {
  await carrier.addShipment(carrier.packer);
  await openApp(carrier);
  await screen.findByText('Schmidt');
  await setOnline(carrier, false);
  await restartApp();

  await screen.findByText('Schmidt');
  await openProfile();
  await screen.findByText('Alder Van Lines');
  await screen.findByText(/The server cannot be reached/);
});

describe('the server’s address, in a release build', () => {
  beforeEach(() => {
    globalThis.__DEV__ = false;
    launchApp();
  });
  afterEach(() => {
    globalThis.__DEV__ = true;
  });

  test.each(['http://moves.invalid', 'http://localhost.invalid:8080'])(
    'may not be %s',
    async server => {
      await submitForm(server);
      await screen.findByText('The address must start with https://');
      expect(backend.requests).toEqual([]);
    },
  );

  test.each([
    ['http://127.0.0.1:8080', 'http://127.0.0.1:8080'],
    [' Fake.invalid/ ', 'https://fake.invalid'],
    ['https://fake.invalid/invite/AbC', 'https://fake.invalid'],
  ])('may be %s', async (typed, origin) => {
    await submitForm(typed);
    await waitFor(() => expect(phone.openedUrls()).toHaveLength(1));
    expect(new URL(phone.openedUrls()[0]).origin).toBe(origin);
  });
});

test.each([404, 200])('another website’s %i is named as such', async status => {
  backend.failWith(status, { body: '<html>Welcome</html>' });
  launchApp();
  await submitForm();
  await screen.findByText('That address is not a Moving Inventory server.');
  expect(phone.openedUrls()).toEqual([]);
});

test('the redirect signs in an app that was killed meanwhile', async () => {
  launchApp();
  const link = await linkFromPage();
  await closeApp();
  phone.setLaunchLink(link);
  launchApp();
  await seeShipments();

  await act(async () => phone.openLink(link));
  await restartApp();
  expect(asked('POST /auth/token')).toHaveLength(1);
});

test('a link with the wrong state signs nobody in, and spoils nothing', async () => {
  launchApp();
  const link = await linkFromPage();
  await act(async () => phone.openLink(link.replace('state=', 'state=x')));
  await screen.findByText('That sign-in page was out of date. Sign in again.');
  expect(asked('POST /auth/token')).toEqual([]);

  await act(async () => phone.openLink(link));
  await seeShipments();
});

test('losing the signal on the way back says so', async () => {
  launchApp();
  const link = await linkFromPage();
  await setOnline(carrier, false);
  await act(async () => phone.openLink(link));
  await screen.findByText(/The server cannot be reached/);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
});

test.each([
  ['one carrier', async () => carrier.driver],
  ['two carriers', async () => (await addCarrier(backend, 'Birch')).driver],
])('two users of %s share a phone and nothing else', async (_, addOther) => {
  const other = await addOther();
  await carrier.addShipment(carrier.packer, {
    order: { customerName: 'Lee Park' },
  });
  await openApp(carrier, carrier.packer);
  backend.failWith(500, { route: 'POST /sync' });
  await createOrder();
  await tap('Back');
  await tap(/Park/);
  await tap('Back');
  await signOut('Sign out anyway');
  backend.recover();
  expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue('');

  await signIn(carrier, other);
  await openProfile();
  await syncNow();
  await screen.findByText('0 unsent changes');
  expect(screen.queryByText(/Ana/)).toBeNull();
  await tap('Scan', 'tab');
  await screen.findByLabelText('Tag number');
  expect(screen.queryByText(/Park|Schmidt/)).toBeNull();
  await tap('Shipments', 'tab');
  await type('Number, customer or city', 'Schmidt');
  await screen.findByText('No shipment matches');
  expect((await carrier.records()).shipments).toHaveLength(1);

  await signOut();
  await signIn(carrier, carrier.packer);
  await screen.findByText('Schmidt');
  await syncSoon();
  await waitFor(async () =>
    expect((await carrier.records()).shipments[1]?.createdBy).toBe(
      carrier.packer.id,
    ),
  );
});
