import { syncTiming } from '../config/index.js';
import { snapshotPath } from '../db/paths.js';
import { createRecordSet } from '../domain/records/recordSet.js';
import { isContentType, recordTypes } from '../domain/records/types.js';
import { returnOldCopies } from './copies.js';
import { rethrowUnlessOwnFault, buildResendFault } from './faults.js';
import { lostChanges } from './lostChanges.js';
import { fetchPage } from './pull.js';
import { pushChanges } from './push.js';

const fetchAll = async (link, params) => {
  const records = createRecordSet();
  for (let page = { cursor: 0, more: true }; page.more;) {
    page = await fetchPage(link, { ...params, since: page.cursor });
    for (const type of recordTypes) {
      page[type]?.forEach(record => records.put(type, record));
    }
  }
  return records;
};

const rescueShipment = async (link, shipmentId, { headers, noticedAt }) => {
  const { replica, folder } = link;
  const contents = headers.get('shipments', shipmentId)
    ? await fetchAll(link, { shipment: shipmentId })
    : createRecordSet();
  const changes = await lostChanges(shipmentId, {
    copies: await replica.restore.readCopies(shipmentId),
    directory: replica.directory,
    onServer: (type, id) =>
      (isContentType(type) ? contents : headers).get(type, id),
    isQueued: changeId => Boolean(replica.queue.entry(changeId)),
    isMakingQueued: roll =>
      replica.queue
        .entries()
        .some(
          ({ change }) =>
            change.recordId === roll.id && 'startNo' in change.fields,
        ),
    readSnapshot: async hash =>
      JSON.parse(await folder.readText(snapshotPath(hash))),
    noticedAt: new Date(noticedAt).toISOString(),
  });
  await replica.restore.resend(shipmentId, changes);
  // One roll may have tagged several shipments.
  changes
    .filter(({ type }) => type === 'tagRolls')
    .forEach(({ recordId }) => headers.put('tagRolls', { id: recordId }));
};

// After a restore each phone sends its own changes again. What is still
// missing days later has lost its author's phone, so this phone gives back the
// server's signed copy. Only what no such copy holds goes under this user's name.
// Gives the shipments' faults.
export const rescueLostWork = async link => {
  const { replica } = link;
  const noticedAt = await replica.restore.noticedAt();
  if (noticedAt && replica.now() < noticedAt + syncTiming.waitForAuthors) {
    return [];
  }
  const faults = await returnOldCopies(link);
  if (!noticedAt || faults.length > 0) {
    return faults;
  }
  // Changes that waited for what those copies brought go first, as themselves.
  await pushChanges(link);
  const headers = await fetchAll(link, { scope: 'directory' });
  for (const id of await replica.restore.shipmentIds()) {
    // This also loads the rolls that its items name.
    const { shipment } = await replica.loadJob(id);
    try {
      await rescueShipment(link, id, { headers, noticedAt });
    } catch (error) {
      await rethrowUnlessOwnFault(link, error);
      faults.push(buildResendFault(shipment, error));
    }
  }
  if (faults.length === 0) {
    await replica.restore.finish();
  }
  return [...faults, ...(await pushChanges(link))];
};
