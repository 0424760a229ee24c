export const syncNow = ({ sync }) => sync.now();

// `[{ shipmentId, kind, state, count }]`
export const countUnsentFiles = ({ replica }) => replica.media.unsentCounts();

// `[{ change, shipmentId, refusal: { code, message } }]`
export const listRejectedChanges = ({ replica }) => replica.queue.rejected();

export const retryRejectedChanges = async ({ replica, sync }) => {
  await replica.retryRejected();
  sync.soon();
};

export const dismissRejectedChanges = ({ replica }) =>
  replica.dismissRejected();

// Whether a sync is under way, or one now would have anything to send.
export const hasWorkToSend = async ({ replica, sync }) =>
  sync.status().running ||
  replica.queue.count() > 0 ||
  (await replica.media.unsentCounts()).some(row => row.state === 'pending');
