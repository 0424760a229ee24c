// iOS drops a modal presented while the last is leaving, and React Native
// does not report when an unmounted one has gone.
const LEAVING_MS = 60;

// It may also drop one presented while a screen slides in.
const LONGEST_TURN_MS = 600;

let windows = [];
let host = null;
let leftAt = -Infinity;
let turningSince = -Infinity;

function chooseHost() {
  const wait = Math.max(
    LEAVING_MS - Math.abs(Date.now() - leftAt),
    windows.includes(host)
      ? 0
      : LONGEST_TURN_MS - Math.abs(Date.now() - turningSince),
  );
  host = wait > 0 ? null : windows[0];
  windows.forEach(({ setHost }) => setHost(host));
  if (!host && windows.length > 0) {
    setTimeout(chooseHost, wait);
  }
}

/** Keeps `joiner` told which window holds the modal. Gives a way to leave. */
export function joinOpenWindows(joiner) {
  windows.push(joiner);
  chooseHost();
  return () => {
    windows = windows.filter(other => other !== joiner);
    if (joiner === host) {
      leftAt = Date.now();
      chooseHost();
    }
  };
}

/** A navigator's `screenListeners`, which hold a new window until a screen is in place. */
export const pageTurnListeners = {
  transitionStart() {
    turningSince = Date.now();
  },
  transitionEnd() {
    turningSince = -Infinity;
    chooseHost();
  },
};
