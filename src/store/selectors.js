// What `useSelected` can read. A selector takes the workspace, does little
// work, and gives a value that is replaced, never changed, when it is outdated.

export const selectUser = workspace => workspace.user;

export const selectOrganisation = workspace => workspace.organisation;

// The organisation's records.
export const selectDirectory = ({ changes }) => changes.viewDirectory();

// `{ shipment, directory, contents, downloaded }`, or null until it is read.
export const selectJob = ({ changes }, shipmentId) =>
  changes.viewJob(shipmentId);

// The shipments whose contents this phone keeps.
export const selectHeldShipments = ({ replica, directory }) =>
  replica.holdings
    .ids()
    .map(id => directory.get('shipments', id))
    .filter(shipment => shipment && !shipment.deleted);

export const selectIsOnPhone = ({ replica }, shipment) =>
  replica.holdings.isDownloaded(shipment.id) || !shipment.contentsAt;

export const selectHasUnsentChanges = ({ replica }, shipmentId) =>
  replica.queue.countFor(shipmentId) > 0;

export const selectIsUnsent = ({ replica }, type, id) =>
  replica.queue.touches(type, id);

export const selectQueueCounts = ({ replica: { queue } }) => ({
  changes: queue.count(),
  rejected: queue.rejectedCount(),
});

// `{ running, error, lastSyncedAt }`
export const selectSyncStatus = ({ sync }) => sync.status();

// These two grow with each write, for `useAsync` to refresh on.
export const selectQueueRevision = ({ changes }) => changes.revisions.queue;
export const selectMediaRevision = ({ changes }) => changes.revisions.media;

export const selectLastSyncedAt = ({ sync }) => sync.status().lastSyncedAt;
