import * as v from 'valibot';
import { snapshotPath } from '../db/paths.js';
import { derivedId } from '../domain/ids.js';
import { passingLimits } from '../domain/passing/limits.js';
import { readCopy } from '../domain/passing/proofs.js';
import { rethrowUnlessOwnFault, buildResendFault } from './faults.js';

const SMALL_PART = 4000;

const replySchema = v.object({
  epoch: v.string(),
  cursor: v.number(),
  more: v.boolean(),
  takenAt: v.number(),
  statement: v.string(),
});

const MOVES_WITH_EVERY_ITEM = ['itemCount', 'contentsAt'];

const listRollIds = (directory, shipment) =>
  directory
    .where('tagRolls', 'shipmentId', shipment.id)
    .map(roll => roll.id)
    .sort()
    .slice(0, passingLimits.rollsPerCopy);

// What a copy holds besides the contents: the order, and which rolls are on it.
const markHeader = (directory, shipment) =>
  derivedId(
    JSON.stringify(shipment, (name, value) =>
      MOVES_WITH_EVERY_ITEM.includes(name) ? undefined : value,
    ),
    listRollIds(directory, shipment),
  );

// Small parts at the end are fetched again as one, so a copy stays a few parts
// long without the whole of it being fetched at every change.
const chooseSince = parts => {
  let since = parts[parts.length - 1]?.cursor ?? 0;
  let size = 0;
  for (const part of [...parts].reverse()) {
    if (part.size > Math.max(SMALL_PART, 2 * size)) {
      break;
    }
    since = part.since;
    size += part.size;
  }
  return since;
};

const needsCopy = ({ copies, directory, epoch }, shipment) => {
  const last = copies.listParts(shipment.id, epoch()).pop();
  if (!last) {
    return !shipment.deleted && shipment.status !== 'closed';
  }
  return (
    copies.isBehindDownloads(shipment.id, epoch()) ||
    last.mark !== markHeader(directory, shipment)
  );
};

const refreshCopy = async ({ api, replica }, shipment) => {
  const { id: shipmentId } = shipment;
  const epoch = replica.epoch();
  const mark = markHeader(replica.directory, shipment);
  const accepted = await replica.proofs.listAccepted(shipmentId);
  const held = replica.copies.listParts(shipmentId, epoch);
  const since = chooseSince(held);
  const rolls = listRollIds(replica.directory, shipment).join();
  const parts = [];
  for (let last = { cursor: since, more: true }; last.more;) {
    const reply = v.parse(
      replySchema,
      await api.copy(shipmentId, { since: last.cursor, rolls }),
    );
    if (reply.epoch !== epoch) {
      return;
    }
    parts.push({ ...reply, since: last.cursor, mark });
    last = reply;
  }
  await replica.keepCopy({ shipmentId, epoch, since }, parts, accepted);
};

// Gets what the phone needs to pass work on once it has lost the signal. What
// cannot be had now is asked for at the next sync.
export const prepareForPassing = async link => {
  const { replica, keys } = link;
  await keys.renew().catch(error => rethrowUnlessOwnFault(link, error));
  for (const id of replica.holdings.ids()) {
    const shipment = replica.directory.get('shipments', id);
    if (shipment && needsCopy(replica, shipment)) {
      await refreshCopy(link, shipment).catch(error =>
        rethrowUnlessOwnFault(link, error),
      );
    }
  }
};

export const readSnapshotsNamed = async (folder, documents) => {
  const snapshots = {};
  for (const { contentHash } of documents) {
    if (await folder.exists(snapshotPath(contentHash))) {
      snapshots[contentHash] = await folder.readText(snapshotPath(contentHash));
    }
  }
  return snapshots;
};

const returnCopy = async (link, shipmentId, epoch) => {
  const { api, replica, folder, keys } = link;
  await keys.renew();
  const { serverKey } = await keys.read();
  const statements = (await replica.copies.read(shipmentId))
    .filter(part => part.epoch === epoch)
    .map(part => part.statement);
  try {
    const documents = statements.flatMap(
      statement => readCopy(serverKey, statement).records.documents ?? [],
    );
    const snapshots = await readSnapshotsNamed(folder, documents);
    await api.returnCopy({ statements, snapshots });
  } catch (error) {
    // A backup from before the server had keys brings new ones.
    if (error.problem !== 'passing_unproven') {
      throw error;
    }
  }
  await replica.dropCopy(shipmentId, epoch);
};

// Gives a restored server the copies that it signed before the restore. It
// takes from them what it lacks, under the authors that they name.
// Gives the shipments' faults.
export const returnOldCopies = async link => {
  const { copies, directory, epoch } = link.replica;
  const faults = [];
  for (const shipmentId of copies.shipmentIds()) {
    const epochs = new Set(copies.listParts(shipmentId).map(one => one.epoch));
    epochs.delete(epoch());
    for (const old of epochs) {
      await returnCopy(link, shipmentId, old).catch(async error => {
        await rethrowUnlessOwnFault(link, error);
        const shipment = directory.get('shipments', shipmentId);
        faults.push(buildResendFault(shipment, error));
      });
    }
  }
  return faults;
};
