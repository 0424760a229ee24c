import NetInfo from '@react-native-community/netinfo';
import { randomBytes } from 'node:crypto';
import { Platform } from 'react-native';
import { openFolder } from '../../src/device/files';
import { buzz } from '../../src/device/haptics';
import { readPosition } from '../../src/device/location';
import { watchForeground, watchNetwork } from '../../src/device/network';
import { openSettings, requestCamera } from '../../src/device/permissions';
import { pickPhotos, resizePhoto } from '../../src/device/photos';
import {
  openSignInPage,
  redirectUri,
  watchSignInLink,
} from '../../src/device/signInLink';
import { openDatabase } from '../../src/device/sqlite';
import { letOthersRun } from '../../src/domain/pace';
import { fakeFs } from '../support/native/fs';
import { phone } from '../support/native/phone';

describe.each(['ios', 'android'])('on %s', system => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', system);
  });

  test('a signature indoors still gets a position', async () => {
    phone.setIndoors(true);
    expect(await readPosition()).toEqual({ lat: 39.7392, lng: -104.9903 });
  });

  test('a full disk is not blamed on the photo', async () => {
    const [uri] = await pickPhotos({ source: 'camera' });
    phone.setDiskFull(true);
    await expect(
      resizePhoto(uri, { longEdge: 100, quality: 50 }),
    ).rejects.toMatchObject({ code: 'disk_full' });
  });

  test('a database that cannot be opened says so', async () => {
    phone.setDatabaseUnopenable(true);
    await expect(openDatabase(`unopenable-${system}`)).rejects.toThrow(/open/);
  });

  test('a large file crosses in parts, and comes back whole', async () => {
    const folder = await openFolder('user');
    const bytes = randomBytes(2000000);
    const append = jest.spyOn(fakeFs, 'appendFile');
    await folder.writeBytes('a.pdf', new Uint8Array(9));
    await folder.writeBytes('a.pdf', bytes);
    expect(append.mock.calls.map(([, text]) => text.length <= 2 ** 20)).toEqual(
      [true, true],
    );
    expect(bytes.equals(await folder.readBytes('a.pdf'))).toBe(true);
    append.mockRestore();
  });

  test('taking a photo asks for the camera first', async () => {
    expect(await pickPhotos({ source: 'camera' })).toHaveLength(1);
  });

  test.each(['denied', 'unavailable'])(
    'a camera that is %s leaves the gallery',
    async state => {
      phone.setCamera(state);
      expect(await requestCamera()).toBe(state);
      await expect(pickPhotos({ source: 'camera' })).rejects.toMatchObject({
        code: `camera_${state}`,
      });
      expect(await pickPhotos({ source: 'gallery' })).toHaveLength(1);
    },
  );

  test.each([
    [
      { lat: 1.5, lng: -2 },
      { lat: 1.5, lng: -2 },
    ],
    ['denied', null],
    ['no_fix', null],
  ])('a position of %j reads as %j', async (position, expected) => {
    phone.setPosition(position);
    expect(await readPosition()).toEqual(expected);
  });
});

test('a limit of no photos does not open an unlimited picker', async () => {
  expect(await pickPhotos({ source: 'gallery', limit: 0 })).toEqual([]);
});

test('settings open, and each occasion has its own buzz', async () => {
  await openSettings();
  ['scan', 'saved', 'error'].forEach(buzz);
  expect(phone.timesSettingsOpened()).toBe(1);
  expect(phone.buzzes()).toEqual([
    'impactMedium',
    'notificationSuccess',
    'notificationError',
  ]);
});

test('the network is watched without probing an outside address', async () => {
  const states = [];
  const stop = watchNetwork(online => states.push(online));
  await letOthersRun();
  phone.setOnline(false);
  stop();
  phone.setOnline(true);
  expect(states).toEqual([true, false]);
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('returning to the app is reported until watching stops', () => {
  const listener = jest.fn();
  const stop = watchForeground(listener);
  phone.returnToApp();
  stop();
  phone.returnToApp();
  expect(listener).toHaveBeenCalledTimes(1);
});

describe('the sign-in link', () => {
  test('reaches a running app', async () => {
    const listener = jest.fn();
    const stop = watchSignInLink(listener);
    await openSignInPage('https://carrier.example/auth');
    phone.openLink('movinginventory://elsewhere?code=no');
    expect(phone.isPageOpenInApp()).toBe(true);
    phone.openLink(`${redirectUri}/?code=a%2Bb&state=1#ignored`);
    expect(phone.isPageOpenInApp()).toBe(false);
    stop();
    phone.openLink(`${redirectUri}?code=late`);
    expect(phone.openedUrls()).toEqual(['https://carrier.example/auth']);
    expect(listener.mock.calls).toEqual([[{ code: 'a+b', state: '1' }]]);
  });

  test('that started the app is delivered once', async () => {
    phone.setLaunchLink(`${redirectUri}?code=cold`);
    const [gone, first, later] = [jest.fn(), jest.fn(), jest.fn()];
    watchSignInLink(gone)();
    const stops = [watchSignInLink(first), watchSignInLink(later)];
    await letOthersRun();
    stops.forEach(stop => stop());
    expect(first.mock.calls).toEqual([[{ code: 'cold' }]]);
    expect(gone).not.toHaveBeenCalled();
    expect(later).not.toHaveBeenCalled();
  });
});
