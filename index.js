import './src/device/polyfills';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { registerWakeWhileClosed } from './src/device/background';
import { syncWhileClosed } from './src/store/backgroundSync';

AppRegistry.registerComponent(appName, () => App);
registerWakeWhileClosed(syncWhileClosed);
