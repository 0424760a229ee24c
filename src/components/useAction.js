import { useLayoutEffect, useRef, useState } from 'react';
import { showError } from './toasts';

const createRunner = (latest, setBusy) => {
  let isRunning = false;
  let startedAt = -Infinity;

  return async (...args) => {
    const { action, restMs } = latest.current;
    if (isRunning || Math.abs(Date.now() - startedAt) < restMs) {
      return;
    }
    startedAt = Date.now();
    try {
      const result = action?.(...args);
      if (result?.then) {
        isRunning = true;
        setBusy(true);
        await result;
      }
    } catch (error) {
      showError(error);
    }
    if (isRunning) {
      isRunning = false;
      setBusy(false);
    }
  };
};

// Runs an action once at a time and shows its failure. `restMs` also ignores
// a call that follows the last one that closely, for actions that finish
// faster than a double tap. `run` stays the same function, so a new action
// does not draw its button again.
const useAction = (action, { restMs = 0 } = {}) => {
  const latest = useRef({ action, restMs });
  useLayoutEffect(() => {
    latest.current = { action, restMs };
  });
  const [busy, setBusy] = useState(false);
  const [run] = useState(() => createRunner(latest, setBusy));
  return [run, busy];
};

export default useAction;
