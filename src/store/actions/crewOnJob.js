import { SECOND } from '../../domain/durations.js';
import { listCrewOnJob } from '../../domain/passing/crewOnJob.js';
import { areItemsLocked } from '../../domain/records/signedDocuments.js';

// With a signal, an item is sent long before this.
const SENT_WITHIN = 30 * SECOND;

// Any colleague can open an order that the server has. If this phone listed
// with no signal, so may theirs, and nothing would show it.
const mayBeListedElsewhere = (workspace, { shipment, directory }) => {
  const { replica, sync, user } = workspace;
  const unsent = replica.queue
    .entries()
    .filter(({ shipmentId }) => shipmentId === shipment.id)
    .map(({ change }) => change);
  const isOnlyHere = unsent.some(
    ({ type, fields }) => type === 'shipments' && 'number' in fields,
  );
  const oldest = unsent.find(({ type }) => type === 'items');
  return (
    !isOnlyHere &&
    shipment.source !== 'training' &&
    oldest !== undefined &&
    (sync.status().error !== null ||
      replica.now() - Date.parse(oldest.updatedAt) > SENT_WITHIN) &&
    directory.all('crew').some(({ id, removed }) => id !== user.id && !removed)
  );
};

// Who is on the job, as `{ members, wasPassedOn, mayBeListedElsewhere }`, if
// the sitting lists items.
export const findCrewOnJob = async (workspace, job, { purpose }) => {
  if (!purpose.startsWith('inventory') && areItemsLocked(job)) {
    return null;
  }
  const { replica, user, lastSyncs: synced } = workspace;
  const passed = await replica.proofs.listLastPassed(job.shipment.id);
  return {
    members: listCrewOnJob(job, { user, now: workspace.now(), passed, synced }),
    wasPassedOn: user.id in passed,
    mayBeListedElsewhere: mayBeListedElsewhere(workspace, job),
  };
};

// Asks the server when each colleague's phone last synced. The sync that
// follows makes sure that this phone has what they had sent by then.
export const askAfterColleagues = async workspace => {
  const { lastSyncs } = await workspace.api.lastSyncs();
  await workspace.sync.syncRecords();
  workspace.lastSyncs = lastSyncs;
  return lastSyncs;
};
