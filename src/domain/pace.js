const SLICE_MS = 40;

// Lets long work give way to the screen every few frames.
export const createPace = () => {
  let since = Date.now();
  const isDue = () => Date.now() - since >= SLICE_MS;
  const rest = async () => {
    if (isDue()) {
      await new Promise(resolve => setTimeout(resolve, 0));
      since = Date.now();
    }
  };
  return { isDue, rest };
};
