// Runs tasks one at a time, in order. A failure is its own caller's alone.
export const createTurns = () => {
  let last = Promise.resolve();
  return task => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
};
