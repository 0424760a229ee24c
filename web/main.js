import './textInputState';
import { AppRegistry } from 'react-native';
import App from '../App';
import { name } from '../app.json';

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });

// Browsers offer service workers only on HTTPS and loopback.
navigator.serviceWorker?.register('/service-worker.js');
// A page that was loading just as the worker started is left out of its care,
// and could not load the PDF code offline.
navigator.serviceWorker?.ready.then(({ active }) =>
  active.postMessage('claim'),
);
