import { getVersion } from 'react-native-device-info';

export const appVersion = getVersion();
export const defaultServerUrl = '';
export const isBrowser = false;
