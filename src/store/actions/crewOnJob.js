// When each colleague's phone last passed this job's work, by user.
export const listLastPassed = ({ replica }, shipmentId) =>
  replica.proofs.listLastPassed(shipmentId);

// When each colleague's phone last synced, by user. The sync that follows makes
// sure that this phone has what they had sent by then.
export const fetchLastSyncs = async ({ api, sync }) => {
  const { lastSyncs } = await api.lastSyncs();
  await sync.syncRecords();
  return lastSyncs;
};
