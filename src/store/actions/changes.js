import { createListeners } from '../../domain/listeners.js';

// Record sets change in place, so that a save costs the same at any size. React
// compares by identity, so screens get a view: the same set under a new
// identity after each change.
const makeView = (recordSet, revision) => ({ ...recordSet, revision });

// The one channel by which screens learn of anything. Whatever changes a value
// that a screen may show calls `announce`.
export const createChanges = ({ replica, sync, directoryLoaded }) => {
  const listeners = createListeners();
  const jobViews = new Map();
  const revisions = { all: 0, queue: 0, media: 0 };
  let directoryView = makeView(replica.directory, 0);

  let holds = 0;

  const announce = () => {
    revisions.all += 1;
    if (holds === 0) {
      listeners.tell();
    }
  };

  // Announces all that `task` changes at its end, so that it is drawn once.
  const together = async task => {
    holds += 1;
    try {
      return await task();
    } finally {
      holds -= 1;
      announce();
    }
  };

  const renewDirectory = () => {
    directoryView = makeView(replica.directory, revisions.all + 1);
  };

  replica.subscribe(written => {
    // The rest of a large directory is announced once, when it is all read.
    if (written.loading) {
      return;
    }
    written.shipmentIds.forEach(id => jobViews.delete(id));
    if (written.directory.length > 0) {
      renewDirectory();
    }
    // Any job may show any crew member or roll.
    if (written.directory.some(({ type }) => type !== 'shipments')) {
      jobViews.clear();
    }
    revisions.queue += Number(Boolean(written.queue));
    revisions.media += Number(Boolean(written.media));
    announce();
  });
  sync.subscribe(announce);
  directoryLoaded.then(
    () => {
      renewDirectory();
      jobViews.clear();
      announce();
    },
    () => {},
  );

  const viewJob = shipmentId => {
    const job = replica.loadedJob(shipmentId);
    if (job && !jobViews.has(shipmentId)) {
      const contents = makeView(job.contents, revisions.all);
      jobViews.set(shipmentId, { ...job, contents, directory: directoryView });
    }
    return job && jobViews.get(shipmentId);
  };

  return {
    announce,
    together,
    subscribe: listeners.subscribe,
    revisions,
    countAnnouncements: () => revisions.all,
    viewDirectory: () => directoryView,
    viewJob,
  };
};
