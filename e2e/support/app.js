import { addCarrier } from '../../__tests__/support/carrier.js';
import {
  PASSWORD,
  startRealBackend,
} from '../../__tests__/support/realBackend.js';
import { button, openPhone } from './browser.js';

// The real server on a scratch folder, serving the browser build.
export const startBackend = async t => {
  const backend = await startRealBackend({ webDist: process.env.WEB_DIST });
  t?.after(backend.stop);
  return backend;
};

export const startCarrier = async t => addCarrier(await startBackend(t));

export const signIn = async (phone, { email }, password = PASSWORD) => {
  await phone.type('Work e-mail', email);
  await phone.tap('Sign in');
  await phone.page.getByLabel('Password').fill(password);
  await phone.tap('Sign in');
  await button(phone.page, 'New order').waitFor();
};

// A phone on the Shipments tab. Takes the options of `openPhone`.
export const openApp = async (carrier, user, options) => {
  const phone = await openPhone({ url: carrier.backend.serverUrl, ...options });
  await signIn(phone, user);
  phone.taps = 0;
  return phone;
};

export const openShipment = async (phone, number = 'AB-204471') => {
  await phone.type('Number, customer or city', number);
  await phone.tap(
    phone.page.getByRole('button').filter({ hasText: number }).first(),
  );
};

export const createOrder = async (
  phone,
  {
    customerName = 'Maria Schmidt',
    originAddress = '18 Alder Street, Denver, CO 80205',
    destAddress = '902 Mesa Drive, Austin, TX 78731',
  } = {},
) => {
  await phone.tap('New order');
  await phone.type('Customer name', customerName);
  await phone.type('Origin address', originAddress);
  await phone.type('Destination address', destAddress);
  await phone.tap('Save order');
};
