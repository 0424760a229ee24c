// iOS drops a modal presented while the last is leaving, and React Native
// does not report when an unmounted one has gone.
const LEAVING_MS = 60;

let windows = [];
let host = null;
let leftAt = -Infinity;

function chooseHost() {
  const wait = LEAVING_MS - Math.abs(Date.now() - leftAt);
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
