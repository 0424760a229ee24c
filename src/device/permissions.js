import { Platform } from 'react-native';
import * as Permissions from 'react-native-permissions';

const { PERMISSIONS, RESULTS } = Permissions;

export async function requestCamera() {
  const result = await Permissions.request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
  );
  if (result === RESULTS.UNAVAILABLE) {
    return 'unavailable';
  }
  return result === RESULTS.GRANTED ? 'granted' : 'denied';
}

export const openSettings = () => Permissions.openSettings('application');
