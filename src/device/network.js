import NetInfo from '@react-native-community/netinfo';

// Left on, the probe calls a Google address every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchNetwork = listener =>
  NetInfo.addEventListener(state => listener(state.isConnected !== false));

export { watchForeground } from './foreground';
