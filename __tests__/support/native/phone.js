import { wake } from './background';
import { currentPhone, discardPhones, world } from './state';

const emit = (listeners, event) =>
  [...listeners].forEach(listener => listener(event));

const setter = field => value => {
  currentPhone()[field] = value;
};

/**
 * Controls the fake phone under the app. Each test starts on a new one: online,
 * with every permission given when asked. Wrap calls that reach a rendered
 * screen in act().
 */
export const phone = {
  /** Throws every phone away, with its files. */
  reset: discardPhones,
  /** Picks up the phone of this name, new or as it was left. Unmount first. */
  switchTo(name) {
    world.name = name;
  },

  setOnline(online) {
    currentPhone().online = online;
    emit(world.networkListeners, online);
  },
  /** 'granted', 'denied' or 'unavailable'. */
  setCamera: setter('camera'),
  /** { lat, lng }, 'denied' or 'no_fix'. */
  setPosition: setter('position'),
  /** Indoors only the network knows the position. */
  setIndoors: setter('isIndoors'),
  setKillsBehindCamera: setter('killsBehindCamera'),
  setRefusesServices: setter('refusesServices'),
  setDatabaseUnopenable: setter('isDatabaseUnopenable'),
  setDiskFull: setter('diskFull'),
  setCancelsShare: setter('cancelsShare'),
  /** What the next picker gives: a count (0 cancels), or files' bytes. */
  nextPick: choice => currentPhone().picks.push(choice),

  /** Holds a barcode in front of the open camera. */
  scan: (text, format) => phone.show([{ text, format }]),
  /** Several at once, each `x` and `y` points from the middle of the view. */
  show(codes) {
    if (world.cameras.size === 0) {
      throw new Error('No camera is open.');
    }
    emit(
      world.cameras,
      codes.map(({ text, format = 'code-128', x = 0, y = 0 }) => ({
        codeStringValue: text,
        codeFormat: format,
        x,
        y,
      })),
    );
  },
  /** Opens a link in the running app. */
  openLink: url => emit(world.linkListeners, { url }),
  /** Sets the link that starts the app. */
  setLaunchLink: setter('launchLink'),
  pocket: () => emit(world.appStateListeners, 'background'),
  wake,
  /** The title of the work that the system lets finish, or null. */
  keptAwakeFor: () => currentPhone().keptAwakeFor ?? null,
  returnToApp() {
    emit(world.appStateListeners, 'background');
    emit(world.appStateListeners, 'active');
  },

  /** Addresses that the app opened, in itself or outside. */
  openedUrls: () => currentPhone().openedUrls,
  isPageOpenInApp: () => Boolean(currentPhone().isPageOpenInApp),
  /** Each { fileName, mimeType, bytes } handed to the share sheet. */
  sharedFiles: () => currentPhone().sharedFiles,
  buzzes: () => currentPhone().buzzes,
  timesSettingsOpened: () => currentPhone().settingsOpened,
};
