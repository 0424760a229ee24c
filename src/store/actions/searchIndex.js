import { createShipmentIndex } from '../../domain/search/index.js';

const SLICE_MS = 12;

// Keeps a search index level with the workspace's shipments. A large backlog
// is worked off in slices, between which the screen stays responsive.
export const followShipments = (workspace, onCaughtUp) => {
  const { directory, replica } = workspace;
  const index = createShipmentIndex();
  const backlog = new Set(directory.all('shipments').map(({ id }) => id));
  let timer = null;
  let isLoaded = false;

  const work = () => {
    timer = null;
    const deadline = Date.now() + SLICE_MS;
    for (const id of backlog) {
      if (Date.now() > deadline) {
        timer = setTimeout(work, 0);
        return;
      }
      const shipment = directory.get('shipments', id);
      if (shipment) {
        index.put(shipment);
      } else {
        index.remove(id);
      }
      backlog.delete(id);
    }
    if (isLoaded) {
      onCaughtUp();
    }
  };

  const schedule = () => {
    timer ??= setTimeout(work, 0);
  };

  const unsubscribe = replica.subscribe(news => {
    for (const { type, id } of news.directory) {
      if (type === 'shipments') {
        backlog.add(id);
        schedule();
      }
    }
  });

  workspace.directoryLoaded.then(
    () => {
      isLoaded = true;
      schedule();
    },
    () => {},
  );
  schedule();

  return {
    index,
    isComplete: () => isLoaded && backlog.size === 0,
    stop: () => {
      unsubscribe();
      clearTimeout(timer);
      backlog.clear();
      isLoaded = false;
    },
  };
};
