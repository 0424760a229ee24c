import { AppState } from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import BackgroundFetch from 'react-native-background-fetch';

// The shortest that either system allows.
const MINUTES_BETWEEN_WAKES = 15;

let isKeptAwake = false;

/** Tells `listener` whether the app is out of sight, each time that changes. */
export function watchBackground(listener) {
  const subscription = AppState.addEventListener('change', state =>
    listener(state === 'background'),
  );
  return () => subscription.remove();
}

/**
 * Asks the system to let `task` finish: about 30 seconds on iOS, and behind a
 * notification on Android. The task must not reject. It ends the service by
 * ending, as Android kills an app that stops a service before it has started.
 */
export async function keepAwakeFor(task, { title, message }) {
  if (isKeptAwake) {
    return;
  }
  isKeptAwake = true;
  const release = () => {
    isKeptAwake = false;
  };
  await BackgroundActions.start(() => task().then(release), {
    taskName: 'sync',
    taskTitle: title,
    taskDesc: message,
    taskIcon: { name: 'ic_launcher_tag', type: 'drawable' },
    foregroundServiceType: ['dataSync'],
  }).catch(release);
}

// A system wakes an app less often once it has failed to say that it is done.
const answerWake = async (task, taskId) => {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
};

/** Has the system run `task` now and then, while there is a network. */
export function scheduleWakes(task) {
  BackgroundFetch.configure(
    {
      minimumFetchInterval: MINUTES_BETWEEN_WAKES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    taskId => answerWake(task, taskId),
    taskId => BackgroundFetch.finish(taskId),
    // The user may have turned Background App Refresh off.
  ).catch(() => {});
}

/** Android alone also wakes an app that has been closed, with no screens. */
export function registerWakeWhileClosed(task) {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : answerWake(task, taskId),
  );
}
