const OUT_OF_VIEW_MS = 1500;

// The camera reports a code on every frame. It counts again only after it has left the view.
export const createScanGate = () => {
  const lastSeen = new Map();
  return {
    admit(code, { ready, now }) {
      for (const [known, time] of lastSeen) {
        if (now - time > OUT_OF_VIEW_MS) {
          lastSeen.delete(known);
        }
      }
      const held = lastSeen.has(code);
      if (held || ready) {
        lastSeen.set(code, now);
      }
      return ready && !held;
    },
    // Time with the camera off does not show that a code has left.
    resume(now) {
      lastSeen.forEach((time, code) => lastSeen.set(code, now));
    },
  };
};
