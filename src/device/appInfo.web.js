import { version } from '../../package.json';

export const appVersion = version;
export const defaultServerUrl = location.origin;
export const isBrowser = true;
