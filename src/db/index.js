import { letOthersRun } from '../domain/pace.js';
import { createClock } from './clock.js';
import { dismissRejected } from './dismissRejected.js';
import { openCopies } from './copies.js';
import { openDrafts } from './drafts.js';
import { followJoin, learnOfJoins, listJoinsToFollow } from './followJoins.js';
import { openHoldings } from './holdings.js';
import { openMedia } from './media.js';
import { openMeta } from './meta.js';
import { migrate } from './migrations.js';
import { openProofs } from './proofs.js';
import { openQueue } from './queue.js';
import { receiveParcel } from './receiveParcel.js';
import { receiveReply } from './receiveReply.js';
import { openRecords } from './records.js';
import { measureBytes, releaseJob } from './releaseJob.js';
import { saveEdits } from './saveEdits.js';
import { openSpares } from './spares.js';
import { createTransactions } from './transactions.js';

// One user's copy of the organisation's records, and their unsent work.
export const openReplica = async ({ database, user, phoneTime }) => {
  await migrate(database);
  const { transact, subscribe, close } = createTransactions(database);
  const meta = await openMeta(database);
  const records = await openRecords(database);
  const queue = await openQueue(database);
  const clock = createClock(meta, phoneTime);
  const holdings = await openHoldings(database, clock);
  const media = openMedia(database, transact);
  const drafts = openDrafts(database, transact);
  const spares = openSpares(database, meta);
  const proofs = openProofs(database);
  const copies = await openCopies(database);
  const parts = {
    database,
    drafts,
    records,
    queue,
    holdings,
    media,
    meta,
    proofs,
    copies,
    clock,
    user,
  };
  const { directory } = records;

  // A job is all that a rule may read about one shipment: the record set of its
  // `contents`, and that of the organisation's `directory`. All of it is live.
  const buildJob = (shipmentId, contents) => ({
    get shipment() {
      return directory.get('shipments', shipmentId);
    },
    get downloaded() {
      return holdings.isDownloaded(shipmentId);
    },
    directory,
    contents,
  });

  const loadJob = async shipmentId =>
    buildJob(
      shipmentId,
      shipmentId && (await records.loadContents(shipmentId)),
    );

  const loadWholeDirectory = async () => {
    for (const type of ['shipments', 'tagRolls', 'loadLinks']) {
      for (let afterId = ''; afterId !== null;) {
        afterId = await transact(transaction =>
          records.loadSlice(transaction, type, afterId),
        );
        if (afterId !== null) {
          await letOthersRun();
        }
      }
    }
  };

  // `decide(job)` gives the edits. It runs with no other write in between, so
  // two quick saves cannot take one tag.
  const save = (shipmentId, decide, { drafts: draftsAfter = {} } = {}) =>
    transact(async transaction => {
      const edits = await decide(await loadJob(shipmentId));
      await saveEdits(parts, transaction, shipmentId, edits);
      Object.entries(draftsAfter).forEach(([key, value]) =>
        drafts.set(transaction, key, value),
      );
      return edits;
    });

  const receive = (reply, { shipmentId } = {}) =>
    transact(async transaction => {
      if (reply.epoch && !meta.get('epoch')) {
        meta.set(transaction, 'epoch', reply.epoch);
      }
      await receiveReply(parts, transaction, reply);
      if (shipmentId) {
        copies.notePull(transaction, shipmentId, reply.cursor);
        holdings.set(transaction, shipmentId, {
          cursor: reply.cursor,
          complete: holdings.isDownloaded(shipmentId) || !reply.more,
        });
      }
    });

  // The server was restored from a backup: send everything again, and pull
  // from the start. It knows the changes that it already has.
  const startEpoch = epoch =>
    transact(async transaction => {
      if (epoch === meta.get('epoch')) {
        return;
      }
      spares.take(transaction);
      await queue.resendAccepted(transaction);
      for (const id of holdings.ids()) {
        holdings.set(transaction, id, { cursor: 0 });
        copies.notePull(transaction, id, 0);
      }
      meta.set(transaction, 'epoch', epoch);
    });

  const followJoins = async () => {
    for (const local of listJoinsToFollow(parts)) {
      await transact(transaction => followJoin(parts, transaction, local));
    }
  };

  const restore = {
    // Set at the first asking, when a reply has put the clock right.
    noticedAt: async () => {
      if (meta.get('restore')?.noticedAt === null) {
        await transact(transaction =>
          meta.set(transaction, 'restore', { noticedAt: clock.now() }),
        );
      }
      return meta.get('restore')?.noticedAt;
    },
    shipmentIds: spares.shipmentIds,
    readCopies: spares.read,
    resend: (shipmentId, changes) =>
      transact(transaction => {
        queue.add(transaction, shipmentId, changes);
        spares.drop(transaction, shipmentId);
      }),
    finish: () =>
      transact(transaction => meta.set(transaction, 'restore', null)),
  };

  return {
    directory,
    queue,
    holdings,
    media,
    drafts,
    proofs,
    copies,
    now: clock.now,
    epoch: () => meta.get('epoch'),
    instance: meta.get('instance'),
    subscribe,
    close,
    loadWholeDirectory,
    save,
    receive,
    startEpoch,
    restore,

    loadedJob: shipmentId => {
      const contents = records.loadedContents(shipmentId);
      return contents ? buildJob(shipmentId, contents) : null;
    },
    loadJob: shipmentId => transact(() => loadJob(shipmentId)),
    hold: shipment =>
      transact(transaction => holdings.touch(transaction, shipment)),
    // `mayGo` is asked with no other write in between.
    release: (shipmentId, mayGo) =>
      transact(
        transaction =>
          mayGo(shipmentId) && releaseJob(parts, transaction, shipmentId),
      ),
    measureBytes: () => measureBytes(database),
    followJoins,
    receiveParcel: async parcel => {
      await transact(transaction => learnOfJoins(parts, transaction, parcel));
      await followJoins();
      return transact(transaction => receiveParcel(parts, transaction, parcel));
    },
    keepOwnProofs: batches =>
      transact(transaction =>
        batches.forEach(batch =>
          proofs.add(transaction, { ...batch, receivedAt: clock.now() }),
        ),
      ),
    // `accepted` is what the server had before it was asked for the copy.
    keepCopy: (place, copyParts, accepted) =>
      transact(transaction => {
        copies.replace(transaction, place, copyParts);
        proofs.markInCopy(transaction, place.shipmentId, accepted);
      }),
    dropCopy: (shipmentId, epoch) =>
      transact(transaction =>
        copies.replace(transaction, { shipmentId, epoch, since: 0 }, []),
      ),
    retryRejected: () => transact(queue.retryRejected),
    dismissRejected: () =>
      transact(transaction => dismissRejected(parts, transaction)),
  };
};
