// Keeps the systems' limits: a service must be declared as a data sync, the
// system may refuse it, and a wake must be answered.
import { Platform } from 'react-native';
import { currentPhone, world } from './state';

export const fakeBackgroundActions = {
  async start(task, { taskTitle, foregroundServiceType }) {
    const state = currentPhone();
    if (Platform.OS === 'android') {
      if (state.refusesServices) {
        throw new Error('ForegroundServiceStartNotAllowedException');
      }
      if (!foregroundServiceType?.includes('dataSync')) {
        throw new Error('MissingForegroundServiceTypeException');
      }
    }
    state.keptAwakeFor = taskTitle;
    task().then(() => {
      state.keptAwakeFor = null;
    });
  },
};

export const fakeBackgroundFetch = {
  NETWORK_TYPE_ANY: 1,
  async configure(config, onWake) {
    currentPhone().wakes = { config, onWake };
    return 2;
  },
  registerHeadlessTask(task) {
    world.wakeWhileClosed = task;
  },
  finish: () => currentPhone().finishWake?.(),
};

/** Resolves once the app has said that it is done. */
export const wake = ({ closed = false } = {}) =>
  new Promise((resolve, reject) => {
    const { config, onWake } = currentPhone().wakes;
    const taskId = 'react-native-background-fetch';
    currentPhone().finishWake = resolve;
    if (!closed) {
      return onWake(taskId);
    }
    const wakesClosedApps =
      Platform.OS === 'android' &&
      config.enableHeadless &&
      !config.stopOnTerminate;
    return wakesClosedApps
      ? world.wakeWhileClosed({ taskId, timeout: false })
      : reject(new Error('The system does not wake this closed app.'));
  });
