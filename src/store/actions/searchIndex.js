import { createCurrentTest } from '../../domain/orders/current.js';
import { createShipmentIndex } from '../../domain/search/index.js';

const SLICE_MS = 12;
const PROGRESS_MS = 1000;
// Fewer than this are indexed before anyone could read that they are coming.
const NOTICEABLE_BACKLOG = 1000;

// Keeps a search index level with the workspace's shipments. A large backlog
// is worked off in slices, current jobs first, between which the screen stays responsive.
// `workspace.shipmentSearch` is renewed now and then meanwhile, and at the end.
// Gives the function that stops it.
export const keepSearchIndex = workspace => {
  const { directory, replica } = workspace;
  const userId = workspace.user.id;
  const index = createShipmentIndex([], { userId });
  const isCurrent = createCurrentTest(userId, replica.now());
  const urgent = new Set(directory.all('shipments').map(({ id }) => id));
  const backlog = new Set();
  let isBehind = false;
  let timer = null;
  let isLoaded = false;
  let toldAt = Date.now();

  const isComplete = () => isLoaded && urgent.size + backlog.size === 0;

  const publish = () => {
    const revision = workspace.changes.countAnnouncements();
    isBehind = !isComplete() && (isBehind || backlog.size > NOTICEABLE_BACKLOG);
    workspace.shipmentSearch = {
      index,
      isComplete: isComplete(),
      isBehind,
      revision,
    };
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

  const workOff = (ids, deadline) => {
    for (const id of ids) {
      if (Date.now() > deadline) {
        schedule();
        return;
      }
      reindex(id);
      ids.delete(id);
    }
  };

  const work = () => {
    timer = null;
    const deadline = Date.now() + SLICE_MS;
    const hadUrgent = urgent.size > 0;
    workOff(urgent, deadline);
    workOff(backlog, deadline);
    const isUrgentDone = hadUrgent && urgent.size === 0;
    if (isComplete() || isUrgentDone || Date.now() - toldAt > PROGRESS_MS) {
      toldAt = Date.now();
      publish();
    }
  };

  const schedule = () => {
    timer ??= setTimeout(work, 0);
  };

  const unsubscribe = replica.subscribe(written => {
    for (const { type, id, record } of written.directory) {
      if (type === 'shipments') {
        (!record || isCurrent(record) ? urgent : backlog).add(id);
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
    urgent.clear();
    backlog.clear();
    isLoaded = false;
    workspace.shipmentSearch = null;
  };
};
