import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  requestMultiple,
} from 'react-native-permissions';
import { askPosition } from './position';

const { ANDROID, IOS } = PERMISSIONS;

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'android',
});

// To Android, precise means the satellites alone, which cannot be seen indoors.
async function askBothProviders() {
  const [precise, rough] = await Promise.all(
    [true, false].map(isPrecise =>
      askPosition(Geolocation, { precise: isPrecise }),
    ),
  );
  return precise ?? rough;
}

export async function readPosition() {
  // Android 12 wants both asked at once, and may grant only the rough one.
  const wanted =
    Platform.OS === 'ios'
      ? [IOS.LOCATION_WHEN_IN_USE]
      : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
  try {
    const results = await requestMultiple(wanted);
    const granted = wanted.map(name => results[name] === RESULTS.GRANTED);
    if (Platform.OS === 'android' && granted[0]) {
      return await askBothProviders();
    }
    return granted.includes(true)
      ? await askPosition(Geolocation, { precise: granted[0] })
      : null;
  } catch {
    return null;
  }
}
