export const syncNow = ({ sync }) => sync.now();

// `[{ shipmentId, kind, state, count }]`
export const countUnsentFiles = ({ replica }) => replica.media.unsentCounts();

// `[{ change, shipmentId, refusal: { code, message } }]`
export const listRejectedChanges = ({ replica }) => replica.queue.refused();

export const retryRejectedChanges = async ({ replica, sync }) => {
  await replica.retryRefused();
  sync.soon();
};

export const dismissRejectedChanges = ({ replica }) => replica.dismissRefused();
