import { syncTiming } from '../config/index.js';
import { createListeners } from '../domain/listeners.js';
import { KEPT_UNTOUCHED_FOR } from '../domain/orders/keeping.js';
import { createTurns } from '../domain/turns.js';
import { prepareForPassing } from './copies.js';
import { downloadFiles } from './downloads.js';
import { PartFault } from './faults.js';
import { handInWork } from './handIn.js';
import { createLinkGauge } from './linkGauge.js';
import {
  pullContents,
  pullDirectory,
  pullHeldShipments,
  readDirectoryCursor,
} from './pull.js';
import { pushChanges } from './push.js';
import { createRequestTurns } from './requestTurns.js';
import { rescueLostWork } from './rescue.js';
import { releaseSpentJobs } from './release.js';
import { uploadFiles } from './uploads.js';

// Calls made while the task runs share one further run, which starts after it.
const coalesced = task => {
  const inTurn = createTurns();
  let next = null;
  return () => {
    next ??= inTurn(() => {
      next = null;
      return task();
    });
    return next;
  };
};

const ignore = () => {};

export const createSync = parts => {
  const { replica, keys } = parts;
  const listeners = createListeners();
  let status = {
    running: false,
    error: null,
    lastSyncedAt: null,
    lacksOlderShipments: false,
  };
  let timer = null;
  let dueAt = Infinity;
  let unsubscribe = null;

  const report = change => {
    if (Object.keys(change).some(name => change[name] !== status[name])) {
      status = { ...status, ...change };
      listeners.tell(status);
    }
  };

  const link = {
    ...parts,
    ...createRequestTurns(),
    gauge: createLinkGauge(),
    report,
  };

  const followingEpoch = async task => {
    try {
      await task();
    } catch (error) {
      if (error.code !== 'epoch_changed') {
        throw error;
      }
      await link.inTurn(() => replica.startEpoch(error.body.epoch));
      await followingEpoch(task);
    }
  };

  const exchangeRecords = async () => {
    const unsent = await pushChanges(link);
    await pullDirectory(link);
    await replica.followJoins();
    const [fault] = [
      ...unsent,
      ...(await rescueLostWork(link)),
      ...(await pullHeldShipments(link)),
    ];
    if (fault) {
      throw fault;
    }
  };

  const syncRecords = coalesced(async () => {
    report({ running: true });
    try {
      await followingEpoch(exchangeRecords);
      report({ running: false, error: null, lastSyncedAt: replica.now() });
    } catch (error) {
      report({ running: false, error });
      throw error;
    }
  });

  // Files go beside the records, and never hold them up.
  const prepare = coalesced(() => prepareForPassing(link));
  const upload = coalesced(() => uploadFiles(link));
  const download = coalesced(() => downloadFiles(link));

  const run = async () => {
    const fault = await syncRecords().catch(error => {
      if (!(error instanceof PartFault)) {
        throw error;
      }
      return error;
    });
    await prepare();
    await upload();
    await releaseSpentJobs(link, KEPT_UNTOUCHED_FOR);
    await download();
    if (fault) {
      throw fault;
    }
  };

  // Brings the next automatic sync forward, never back.
  const runIn = delay => {
    if (unsubscribe && Date.now() + delay < dueAt) {
      clearTimeout(timer);
      dueAt = Date.now() + delay;
      timer = setTimeout(() => {
        dueAt = Infinity;
        run().catch(ignore);
        runIn(syncTiming.poll);
      }, delay);
    }
  };

  return {
    run,
    keys,
    syncRecords,
    soon: () => runIn(0),
    status: () => status,
    freeSpace: () => releaseSpentJobs(link, 0),
    handIn: () => handInWork(link),

    // "Sync now" also wakes the uploads whose retries have run out.
    now: async () => {
      await replica.media.retryNow();
      await run();
    },

    downloadShipment: async shipment => {
      await replica.hold(shipment);
      await followingEpoch(() => pullContents(link, shipment.id));
      await prepare().catch(ignore);
      if (unsubscribe) {
        download().catch(ignore);
      }
    },

    subscribe: listeners.subscribe,

    start: () => {
      unsubscribe = replica.subscribe(written => {
        if (written.edited) {
          runIn(syncTiming.afterEdit);
        }
      });
      // A first sync that was cut short may not be able to go on yet.
      readDirectoryCursor(link).then(
        ({ cursor, more }) =>
          cursor > 0 && more && report({ lacksOlderShipments: true }),
        ignore,
      );
      runIn(0);
    },

    stop: () => {
      unsubscribe?.();
      unsubscribe = null;
      clearTimeout(timer);
      dueAt = Infinity;
    },
  };
};
