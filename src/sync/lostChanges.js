import { pick } from '../domain/collections.js';
import { inSignersOrder, sittingFields } from '../domain/documents/seal.js';
import { newId } from '../domain/ids.js';
import { changedFields } from '../domain/records/edits.js';
import { contentTypes, writableFields } from '../domain/records/types.js';
import { findWinner, listVersions } from '../domain/records/versions.js';

const editableTypes = ['shipments', ...contentTypes].filter(
  type => writableFields[type],
);

const isSigned = record => record?.signed || record?.state === 'signed';

// A record's fields, in a form that any crew member may send.
const pickSendableFields = (type, record) => {
  const fields = pick(record, Object.keys(writableFields[type]));
  if (type === 'shipments') {
    delete fields.assignedUserIds;
    fields.source = record.source === 'assigned' ? 'local' : record.source;
  }
  if (record.state === 'signed') {
    fields.state = 'open';
  }
  return fields;
};

// Where the server has had the copy's edit, its value is a colleague's later one.
// An edit that is still queued goes as itself, with what its author had seen.
const lacksLastEdit = (current, copy, name, isQueued) => {
  if (!copy.versions) {
    return true;
  }
  const { id } = findWinner(listVersions(copy, name));
  return (
    !isQueued(id) &&
    !listVersions(current, name).some(version => version.id === id)
  );
};

const lostFields = (type, copy, current, { noticedAt, isQueued }) => {
  // A twin is made by its sitting, and which of two is the twin may have changed.
  if (copy.twinOf) {
    return {};
  }
  if (!current) {
    return pickSendableFields(type, copy);
  }
  // A stamp later than the restore came from a wrong clock, and proves nothing.
  const isNewer =
    copy.updatedAt > current.updatedAt && copy.updatedAt <= noticedAt;
  if (!isNewer || isSigned(current)) {
    return {};
  }
  const fields = pickSendableFields(type, copy);
  delete fields.source;
  const names = Object.keys(fields).filter(name =>
    lacksLastEdit(current, copy, name, isQueued),
  );
  return changedFields(current, { type, fields: pick(fields, names) });
};

const lostRolls = (
  shipmentId,
  { copies, onServer, directory, isMakingQueued },
) =>
  Array.from(new Set(copies.all('items').map(item => item.tagRollId)))
    .map(id => directory.get('tagRolls', id))
    .filter(
      roll => roll && !onServer('tagRolls', roll.id) && !isMakingQueued(roll),
    )
    .map(roll => [
      roll,
      {
        ...pickSendableFields('tagRolls', roll),
        shipmentId: roll.shipmentId === shipmentId ? shipmentId : null,
        holderUserId: null,
      },
    ]);

// A sitting is made again from its signed texts and signatures, so the server
// checks it as it checked the first.
const rebuildSitting = async (first, { copies, readSnapshot }) => {
  const documents = await Promise.all(
    copies
      .where('documents', 'sittingId', first.sittingId)
      .sort((a, b) => a.position - b.position)
      .map(async ({ contentHash }) => ({
        contentHash,
        snapshot: await readSnapshot(contentHash),
      })),
  );
  const signatures = copies.where('signatures', 'documentId', first.id);
  return sittingFields(
    documents,
    inSignersOrder(documents[0].snapshot, signatures),
  );
};

// The changes that give a restored server what this phone's `copies` of one
// shipment hold and it lacks. `onServer(type, id)` is the server's record.
export const lostChanges = async (shipmentId, sources) => {
  const { copies, onServer } = sources;
  const changes = [];
  const add = (type, { id, updatedAt }, fields) => {
    if (Object.keys(fields).length > 0) {
      changes.push({ id: newId(), type, recordId: id, updatedAt, fields });
    }
  };

  // An assigned shipment that nobody worked on comes back by import.
  const { source } = copies.get('shipments', shipmentId) ?? {};
  if (source === 'assigned' && !copies.hasAny('items')) {
    return changes;
  }
  for (const type of editableTypes) {
    for (const copy of copies.everything(type)) {
      const current = onServer(type, copy.id);
      add(type, copy, lostFields(type, copy, current, sources));
    }
  }
  for (const [roll, fields] of lostRolls(shipmentId, sources)) {
    add('tagRolls', roll, fields);
  }
  for (const first of copies.where('documents', 'position', 0)) {
    if (!onServer('documents', first.id)) {
      const sitting = { id: first.sittingId, updatedAt: first.updatedAt };
      add('sittings', sitting, await rebuildSitting(first, sources));
    }
  }
  return changes;
};
