import { listCrewOnJob } from '../../domain/passing/crewOnJob.js';
import { areItemsLocked } from '../../domain/records/signedDocuments.js';

// Who is on the job, as `{ members, wasPassedOn }`, if the sitting lists items.
export const findCrewOnJob = async (workspace, job, { purpose }) => {
  if (!purpose.startsWith('inventory') && areItemsLocked(job)) {
    return null;
  }
  const { replica, user, lastSyncs: synced } = workspace;
  const passed = await replica.proofs.listLastPassed(job.shipment.id);
  return {
    members: listCrewOnJob(job, { user, now: workspace.now(), passed, synced }),
    wasPassedOn: user.id in passed,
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
