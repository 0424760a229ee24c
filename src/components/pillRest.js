import { createContext } from 'react';

const DOUBLE_TAP_MS = 350;

// Every page has its pills in the same place, so the second half of a double
// tap would press a pill of the next page. The others rest for that long.
export const createPillRest = () => {
  const listeners = new Set();
  let rest = null;

  const setRest = next => {
    clearTimeout(rest?.timer);
    rest = next;
    listeners.forEach(listener => listener());
  };

  return {
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    isResting: pill => rest !== null && rest.except !== pill,
    start: except =>
      setRest({
        except,
        timer: setTimeout(() => setRest(null), DOUBLE_TAP_MS),
      }),
  };
};

export const PillRestContext = createContext(null);
