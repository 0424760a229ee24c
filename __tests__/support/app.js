import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import axios from 'axios';
import App from '../../App';
import { pause } from '../../src/domain/pace';
import { addCarrier } from './carrier';
import { createFakeBackend } from './fakeBackend';
import { phone } from './native/phone';

// Automatic syncs wait a second, and a busy machine is slow.
configure({ asyncUtilTimeout: 10000 });

// A carrier on the in-memory backend, which every call of the app then reaches.
export const startCarrier = async options => {
  const backend = createFakeBackend(options);
  axios.defaults.adapter = backend.adapter;
  return addCarrier(backend);
};

// Waits for the button, presses it, and lets what it started get going.
export const tap = async (name, role = 'button') => {
  const target = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(target));
};

export const tapText = async text => {
  const target = await screen.findByText(text);
  await act(async () => fireEvent.press(target));
};

export const type = async (label, text) => {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
};

export const scan = async code => {
  await screen.findByTestId('camera');
  await act(async () => phone.scan(code));
};

export const signIn = async ({ backend }, user) => {
  const pagesBefore = phone.openedUrls().length;
  await type('Work e-mail', user.email);
  await type('Carrier’s server', backend.serverUrl);
  await tap('Sign in');
  await waitFor(() => expect(phone.openedUrls()).toHaveLength(pagesBefore + 1));
  const link = await backend.completeSignIn(phone.openedUrls().at(-1));
  await act(async () => phone.openLink(link));
};

export const launchApp = () => render(<App />);

export const closeApp = async () => {
  screen.unmount();
  // The database closes a moment after the screens are gone.
  await pause(50);
};

// Starts the app on the current phone and signs in through its screens.
export const openApp = async (carrier, user = carrier.packer) => {
  launchApp();
  await signIn(carrier, user);
  await screen.findByRole('button', { name: 'New order' });
};

// As after the app was killed: the phone keeps its database and its session.
export const restartApp = async () => {
  await closeApp();
  launchApp();
  await screen.findByRole('button', { name: 'New order' });
};

export const setOnline = ({ backend }, online) =>
  act(async () => {
    backend.setOffline(!online);
    phone.setOnline(online);
  });

// Returning to the app starts a sync.
export const syncSoon = () => act(async () => phone.returnToApp());

// Opens a shipment from the list, by its number.
export const openShipment = async (number = 'AB-204471') => {
  await type('Number, customer or city', number);
  await tapText(number);
};

export const fillOrder = async ({
  customerName = 'Maria Schmidt',
  originAddress = '18 Alder Street, Denver, CO 80205',
  destAddress = '902 Mesa Drive, Austin, TX 78731',
} = {}) => {
  await type('Customer name', customerName);
  await type('Origin address', originAddress);
  await type('Destination address', destAddress);
};

afterEach(async () => {
  if (!screen.isDetached) {
    await closeApp();
  }
});
