import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { Platform } from 'react-native';
import '../../index';
import { syncTiming } from '../../src/config';
import {
  closeApp,
  launchApp,
  openApp,
  openShipment,
  restartApp,
  startCarrier,
  tap,
  type,
} from '../support/app';
import { SEARCH, seeButton } from '../support/editor';
import { pickerFolder } from '../support/native/fs';
import { phone } from '../support/native/phone';

jest.mock('../../src/device/polyfills', () => ({}));

const listPickedFiles = () =>
  readdirSync(pickerFolder()).filter(name => name.startsWith('rn_image'));

// Automatic syncs are put off, as a pocketed phone's timers would be.
const openItem = async () => {
  jest.replaceProperty(syncTiming, 'afterEdit', 600000);
  jest.replaceProperty(syncTiming, 'poll', 600000);
  const carrier = await startCarrier();
  await carrier.addShipment(carrier.packer, { build: () => {} });
  await openApp(carrier);
  await openShipment();
  await tap('Add item');
  await type(SEARCH, 'dresser');
  await tap('Dresser, double');
  return carrier;
};

const saveItemWithPhoto = async () => {
  const carrier = await openItem();
  await tap('Photo');
  await seeButton('Photo 1 of 1');
  await tap('Save');
  await seeButton('Add item');
  expect(await countUploaded(carrier)).toBe(0);
  return carrier;
};

const countUploaded = async carrier =>
  (await carrier.records()).photos.filter(photo => photo.remoteKey).length;

afterEach(() => jest.restoreAllMocks());

test('a pocketed iPhone finishes its upload, and then lets go', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const carrier = await saveItemWithPhoto();
  phone.pocket();
  await waitFor(async () => expect(await countUploaded(carrier)).toBe(1));
  await waitFor(() => expect(phone.keptAwakeFor()).toBeNull());
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('a refused service loses nothing, and the next wake needs no timer', async () => {
    const carrier = await saveItemWithPhoto();
    phone.setRefusesServices(true);
    await act(async () => phone.pocket());
    expect(await countUploaded(carrier)).toBe(0);

    const timers = jest.spyOn(globalThis, 'setTimeout').mockReturnValue(0);
    await phone.wake();
    timers.mockRestore();
    expect(await countUploaded(carrier)).toBe(1);
  });

  test('a closed app is woken to send, and can be opened meanwhile', async () => {
    const carrier = await saveItemWithPhoto();
    await closeApp();
    carrier.backend.setOffline(true);
    await phone.wake({ closed: true });
    carrier.backend.setOffline(false);
    await phone.wake({ closed: true });
    expect(await countUploaded(carrier)).toBe(1);

    const waking = phone.wake({ closed: true });
    launchApp();
    await waking;
    await openShipment();
    expect(await screen.findByTestId('item-row')).toHaveTextContent(/Dresser/);
  });

  test('a photo outlasts the app being killed behind the camera', async () => {
    const carrier = await openItem();
    await tap('Damage');
    await tap('Scratched');
    phone.setKillsBehindCamera(true);
    // This press never ends, so it is not awaited.
    fireEvent.press(await seeButton('Camera'));
    await waitFor(() => expect(listPickedFiles()).toHaveLength(1));
    await restartApp();
    phone.setKillsBehindCamera(false);

    await openShipment();
    await tap('Add item');
    await screen.findByText('1 of 6 photos');
    await tap('Camera');
    await screen.findByText('2 of 6 photos');
    await waitFor(() => expect(listPickedFiles()).toEqual([]));
    await tap('Done');
    await tap('Save');
    await seeButton('Add item');
    phone.pocket();
    await waitFor(async () => expect(await countUploaded(carrier)).toBe(2));
  });
});
