import { device } from '../device';
import {
  keepAwakeFor,
  scheduleWakes,
  watchBackground,
} from '../device/background';
import { t } from '../domain/language';
import { setOutOfSight } from '../domain/pace';
import { createSessionControl } from './actions/session';
import { hasWorkToSend } from './actions/unsentWork';

const describeNotification = () => ({
  title: t('Sending your work'),
  message: t('This ends by itself once your photos and paperwork are sent.'),
});

// Sync reports its own failures, and what is unsent stays in the queue.
const syncQuietly = async workspace => workspace?.sync.run().catch(() => {});

// Finishes a sync when the phone is pocketed, and resumes it when woken.
export const syncInBackground = workspace => {
  let current = workspace;
  scheduleWakes(() => syncQuietly(current));
  const unwatch = watchBackground(async isOutOfSight => {
    setOutOfSight(isOutOfSight);
    if (isOutOfSight && (await hasWorkToSend(workspace).catch(() => false))) {
      await keepAwakeFor(() => syncQuietly(current), describeNotification());
    }
  });
  return () => {
    current = null;
    unwatch();
    setOutOfSight(false);
  };
};

// A database must be open only once, so the screens and a wake take turns.
let screensUp = 0;
let wakeControl = null;

export const syncWhileClosed = async () => {
  if (screensUp > 0 || wakeControl) {
    return;
  }
  let workspace;
  const control = createSessionControl(device, state => {
    ({ workspace } = state);
  });
  wakeControl = control;
  await control.resume();
  await syncQuietly(workspace);
  await control.stop();
  wakeControl = null;
};

// Resolves once a wake has let go of the database.
export const noteScreensUp = async () => {
  screensUp += 1;
  await wakeControl?.stop();
};

export const noteScreensDown = () => {
  screensUp -= 1;
};
