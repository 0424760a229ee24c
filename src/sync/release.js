import { RELEASED_FILES } from '../db/releaseJob.js';
import { isSpent } from '../domain/orders/keeping.js';

const removeReleasedFiles = async ({ replica, folder }) => {
  const released = await replica.drafts.read(RELEASED_FILES);
  if (!released) {
    return;
  }
  // After a restart, the user may have opened the shipment again.
  if (!replica.holdings.get(released.shipmentId)) {
    for (const path of released.paths) {
      await folder.remove(path);
    }
  }
  await replica.drafts.write(RELEASED_FILES, null);
};

// Takes off the phone the jobs that are over or were only looked at, and that
// nobody has touched for `untouchedFor`. Gives how many went.
export const releaseSpentJobs = async (link, untouchedFor) => {
  const { replica, inTurn, userId } = link;
  const { directory, holdings } = replica;
  const untouchedSince = untouchedFor ? replica.now() - untouchedFor : Infinity;
  const mayGo = id => {
    const shipment = directory.get('shipments', id);
    const holding = holdings.get(id);
    return (
      shipment &&
      holding &&
      isSpent(shipment, holding, { userId, untouchedSince })
    );
  };

  let count = 0;
  for (const id of holdings.ids().filter(mayGo)) {
    await inTurn(async () => {
      await removeReleasedFiles(link);
      count += Number(await replica.release(id, mayGo));
      await removeReleasedFiles(link);
    });
  }
  return count;
};
