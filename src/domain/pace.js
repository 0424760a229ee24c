const SLICE_MS = 40;

export const pause = ms => new Promise(resolve => setTimeout(resolve, ms));

export const letOthersRun = () => pause(0);

// Lets long work give way to the screen every few frames.
export const createPace = () => {
  let since = Date.now();
  const isDue = () => Date.now() - since >= SLICE_MS;
  const rest = async () => {
    if (isDue()) {
      await letOthersRun();
      since = Date.now();
    }
  };
  return { isDue, rest };
};
