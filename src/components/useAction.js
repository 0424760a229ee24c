import { useRef, useState } from 'react';
import { showError } from './toasts';

// Runs an action once at a time and shows its failure. `restMs` also ignores
// a call that follows the last one that closely, for actions that finish
// faster than a double tap.
const useAction = (action, { restMs = 0 } = {}) => {
  const running = useRef(false);
  const startedAt = useRef(-Infinity);
  const [busy, setBusy] = useState(false);

  const run = async (...args) => {
    if (running.current || Math.abs(Date.now() - startedAt.current) < restMs) {
      return;
    }
    startedAt.current = Date.now();
    try {
      const result = action?.(...args);
      if (result?.then) {
        running.current = true;
        setBusy(true);
        await result;
      }
    } catch (error) {
      showError(error);
    }
    if (running.current) {
      running.current = false;
      setBusy(false);
    }
  };

  return [run, busy];
};

export default useAction;
