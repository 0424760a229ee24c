import { findProofs, inBatches, withSnapshots } from './batches.js';
import { checkHandInReply } from './replies.js';
import { uploadFile } from './uploads.js';

// A removed user's unsent work goes to an admin. This resolves only when the
// server has all of it, so the caller may then clear the phone.
export const handInWork = async link => {
  const { api, replica, folder } = link;
  await replica.retryRejected();
  for (const changes of inBatches(replica.queue.entries(), link.gauge)) {
    checkHandInReply(
      await api.handIn(
        await withSnapshots(folder, changes),
        await findProofs(replica, changes),
      ),
    );
  }
  await replica.media.retryNow();
  for (const file of await replica.media.inState('pending')) {
    await uploadFile(link, file);
  }
};
