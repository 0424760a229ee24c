import { createContext } from 'react';
import { createListeners } from '../domain/listeners';

const DOUBLE_TAP_MS = 350;

// Every page has its pills in the same place, so the second half of a double
// tap would press a pill of the next page. The others rest for that long.
export const createPillRest = () => {
  const listeners = createListeners();
  let rest = null;

  const setRest = next => {
    clearTimeout(rest?.timer);
    rest = next;
    listeners.tell();
  };

  return {
    subscribe: listeners.subscribe,
    isResting: pill => rest !== null && rest.except !== pill,
    start: except =>
      setRest({
        except,
        timer: setTimeout(() => setRest(null), DOUBLE_TAP_MS),
      }),
  };
};

export const PillRestContext = createContext(null);
