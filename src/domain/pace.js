const SLICE_MS = 40;

export const pause = ms => new Promise(resolve => setTimeout(resolve, ms));

let isOutOfSight = false;

// Android stops an app's timers while it is out of sight, and there is then no
// screen to give way to.
export const setOutOfSight = isNow => {
  isOutOfSight = isNow;
};

export const letOthersRun = () => (isOutOfSight ? Promise.resolve() : pause(0));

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
