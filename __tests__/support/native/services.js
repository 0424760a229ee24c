import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import { currentPhone, listen, world } from './state';

const { PERMISSIONS, RESULTS } = require('react-native-permissions/mock');

async function request(permission) {
  if (!permission.startsWith(Platform.OS)) {
    return RESULTS.UNAVAILABLE;
  }
  const state = currentPhone();
  if (permission.endsWith('CAMERA')) {
    state.cameraAsked = true;
    return state.camera === 'denied' ? RESULTS.BLOCKED : state.camera;
  }
  return state.position === 'denied' ? RESULTS.BLOCKED : RESULTS.GRANTED;
}

export const fakePermissions = {
  PERMISSIONS,
  RESULTS,
  request,
  requestMultiple: async names =>
    Object.fromEntries(
      await Promise.all(names.map(async name => [name, await request(name)])),
    ),
  async openSettings() {
    currentPhone().settingsOpened += 1;
  },
};

export const fakeGeolocation = {
  setRNConfiguration() {},
  async getCurrentPosition(success, error, { enableHighAccuracy }) {
    const position = await currentPhone().position;
    // To Android, high accuracy means the satellites and nothing else.
    const seesNoSatellite =
      Platform.OS === 'android' &&
      enableHighAccuracy &&
      currentPhone().isIndoors;
    if (position === 'denied') {
      error({ code: 1, message: 'Location permission was not granted.' });
    } else if (position === 'no_fix' || seesNoSatellite) {
      error({ code: 3, message: 'Location request timed out' });
    } else {
      success({ coords: { latitude: position.lat, longitude: position.lng } });
    }
  },
};

export const fakeHaptics = {
  trigger: effect => currentPhone().buzzes.push(effect),
};

export const fakeShare = {
  async open({ url, urls = [url], type, failOnCancel = true }) {
    const { cache, cancelsShare, sharedFiles } = currentPhone();
    const files = urls.map(each => fileURLToPath(each));
    if (!files.every(file => file.startsWith(cache))) {
      throw new Error(`Failed to find configured root that contains ${files}`);
    }
    if (cancelsShare && failOnCancel) {
      throw new Error('User did not share');
    }
    for (const file of cancelsShare ? [] : files) {
      const bytes = readFileSync(file);
      sharedFiles.push({ fileName: basename(file), mimeType: type, bytes });
    }
    return { success: !cancelsShare };
  },
};

export const fakeKeychain = {
  ...jest.requireActual(
    '../../../node_modules/react-native-keychain/src/enums',
  ),
  async setGenericPassword(username, password, { service }) {
    if (!username || !password) {
      throw new Error('you passed empty or null username/password');
    }
    currentPhone().secrets.set(service, { username, password, service });
    return { service };
  },
  getGenericPassword: async ({ service }) =>
    currentPhone().secrets.get(service) ?? false,
  async resetGenericPassword({ service }) {
    currentPhone().secrets.delete(service);
    return true;
  },
};

export const fakeAsyncStorage = {
  getItem: async key => currentPhone().settings.get(key) ?? null,
  async setItem(key, value) {
    if (typeof value !== 'string') {
      throw new Error('AsyncStorage stores only strings.');
    }
    currentPhone().settings.set(key, value);
  },
  async removeItem(key) {
    currentPhone().settings.delete(key);
  },
};

export const fakeNetInfo = {
  configure: jest.fn(),
  addEventListener(listener) {
    const report = isConnected => listener({ isConnected });
    Promise.resolve().then(() => {
      if (world.networkListeners.has(report)) {
        report(currentPhone().online);
      }
    });
    return listen(world.networkListeners, report);
  },
};

export const fakeLinking = {
  async openURL(url) {
    currentPhone().openedUrls.push(url);
  },
  getInitialURL: async () => currentPhone().launchLink,
  addEventListener: (_type, listener) => ({
    remove: listen(world.linkListeners, listener),
  }),
};

export const fakeInAppBrowser = {
  async openBrowser(url) {
    const state = currentPhone();
    state.isPageOpenInApp = true;
    state.openedUrls.push(url);
  },
  closeBrowser() {
    currentPhone().isPageOpenInApp = false;
  },
};

export const fakeAppState = {
  currentState: 'active',
  addEventListener: (type, listener) => ({
    remove: listen(
      type === 'change' ? world.appStateListeners : new Set(),
      listener,
    ),
  }),
};
