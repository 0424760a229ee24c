export const createListeners = () => {
  const listeners = new Set();
  return {
    // Gives the function that unsubscribes.
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    tell: (...written) => listeners.forEach(listener => listener(...written)),
  };
};
