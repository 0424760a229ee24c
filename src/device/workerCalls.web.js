import { t } from '../domain/language/index.js';
import { DeviceError } from './DeviceError';
import { storageError } from './storageError';

/** The page's side: `call(action, ...args)` runs one of a worker's actions. */
export function connectWorker(worker) {
  // The worker answers in the order it was asked.
  const waiting = [];
  let crash;
  worker.onmessage = ({ data: { result, failure } }) => {
    const { resolve, reject } = waiting.shift();
    if (!failure) {
      resolve(result);
    } else if (failure.name === 'DeviceError') {
      reject(new DeviceError(failure.code));
    } else {
      reject(storageError(failure));
    }
  };
  worker.onerror = event => {
    crash = new Error(
      event.message ?? t('Storage did not load. Reload the page.'),
    );
    waiting.splice(0).forEach(({ reject }) => reject(crash));
  };
  return (action, ...args) =>
    new Promise((resolve, reject) => {
      if (crash) {
        throw crash;
      }
      worker.postMessage({ action, args });
      waiting.push({ resolve, reject });
    });
}

/** The worker's side: runs each requested action in turn. */
export function serveActions(actions) {
  let lastRequest = Promise.resolve();
  self.onmessage = ({ data: { action, args } }) => {
    lastRequest = lastRequest
      .then(() => actions[action](...args))
      .then(
        result => self.postMessage({ result }),
        ({ name, code, message }) =>
          self.postMessage({ failure: { name, code, message } }),
      );
  };
}
