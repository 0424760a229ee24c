// Puts a fake under each native library; the app's own adapters run for real.
import '@shopify/flash-list/jestSetup';
import { NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { PhoneFormData, PhoneXMLHttpRequest } from './http';
import './libraryWarnings';
import { discardPhones } from './state';

jest.mock('react-native-sqlite-storage', () => {
  const { sqliteModule } = require('./sqliteModule');
  require('react-native').NativeModules.SQLite = sqliteModule;
  return jest.requireActual('react-native-sqlite-storage');
});
jest.mock('@dr.pogodin/react-native-fs', () => require('./fs').fakeFs);
jest.mock('react-native-camera-kit', () => require('./camera').fakeCameraKit);
jest.mock(
  'react-native-image-picker',
  () => require('./camera').fakeImagePicker,
);
jest.mock(
  '@bam.tech/react-native-image-resizer',
  () => require('./camera').fakeImageResizer,
);
jest.mock(
  'react-native-permissions',
  () => require('./services').fakePermissions,
);
jest.mock(
  '@react-native-community/geolocation',
  () => require('./services').fakeGeolocation,
);
jest.mock(
  'react-native-haptic-feedback',
  () => require('./services').fakeHaptics,
);
jest.mock('react-native-share', () => require('./services').fakeShare);
jest.mock('react-native-keychain', () => require('./services').fakeKeychain);
jest.mock(
  '@react-native-async-storage/async-storage',
  () => require('./services').fakeAsyncStorage,
);
jest.mock(
  '@react-native-community/netinfo',
  () => require('./services').fakeNetInfo,
);
jest.mock('react-native/Libraries/Linking/Linking', () => ({
  default: require('./services').fakeLinking,
}));
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  default: require('./services').fakeAppState,
}));
jest.mock(
  '@swan-io/react-native-browser',
  () => require('./services').fakeInAppBrowser,
);
jest.mock(
  'react-native-background-actions',
  () => require('./background').fakeBackgroundActions,
);
jest.mock(
  'react-native-background-fetch',
  () => require('./background').fakeBackgroundFetch,
);
jest.mock('react-native-webview', () => require('./WebView'));
jest.mock('react-native-device-info', () => ({ getVersion: () => '0.3.0' }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Android's pickers are looked up on import. Tests answer above them.
for (const name of [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
]) {
  NativeModules[name] = {
    open: () => new Promise(() => {}),
    dismiss: async () => true,
  };
}

// The test renderer has no native views to give tags to.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));

globalThis.FormData = PhoneFormData;
globalThis.XMLHttpRequest = PhoneXMLHttpRequest;
delete globalThis.CompressionStream;

// Before, and not after, so that a test's own clean-up still has its phone.
beforeEach(discardPhones);
afterAll(discardPhones);

// Storage and sync run for real, so screens also update between a test's steps.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
