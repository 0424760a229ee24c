import { createShipmentIndex } from '../../domain/search/index.js';

const SLICE_MS = 12;
const PROGRESS_MS = 1000;

// Keeps a search index level with the workspace's shipments. A large backlog
// is worked off in slices, between which the screen stays responsive.
// `workspace.shipmentSearch` is renewed now and then meanwhile, and at the end.
// Gives the function that stops it.
export const keepSearchIndex = workspace => {
  const { directory, replica } = workspace;
  const index = createShipmentIndex();
  const backlog = new Set(directory.all('shipments').map(({ id }) => id));
  let timer = null;
  let isLoaded = false;
  let toldAt = Date.now();

  const isComplete = () => isLoaded && backlog.size === 0;

  const publish = () => {
    const revision = workspace.changes.countAnnouncements();
    workspace.shipmentSearch = { index, isComplete: isComplete(), revision };
    workspace.changes.announce();
  };

  const reindex = id => {
    const shipment = directory.get('shipments', id);
    try {
      if (shipment) {
        index.put(shipment);
      } else {
        index.remove(id);
      }
    } catch (error) {
      // Thrown from a timer, it would end the app at every start.
      console.error(`Shipment ${id} cannot be searched`, error);
    }
  };

  const work = () => {
    timer = null;
    const deadline = Date.now() + SLICE_MS;
    for (const id of backlog) {
      if (Date.now() > deadline) {
        timer = setTimeout(work, 0);
        break;
      }
      reindex(id);
      backlog.delete(id);
    }
    if (isComplete() || Date.now() - toldAt > PROGRESS_MS) {
      toldAt = Date.now();
      publish();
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
  publish();

  return () => {
    unsubscribe();
    clearTimeout(timer);
    backlog.clear();
    isLoaded = false;
    workspace.shipmentSearch = null;
  };
};
