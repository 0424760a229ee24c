import { newId } from '../domain/ids.js';
import { applyChange } from '../domain/merge/applyChange.js';
import { createSeenDescriber } from '../domain/merge/describeSeen.js';
import { describeSignedFor } from '../domain/merge/signedValues.js';
import {
  applyEdit,
  changedFields,
  splitIntoEdits,
  withInseparableFields,
} from '../domain/records/edits.js';
import { newRecord, shortened } from '../domain/records/newRecord.js';
import { isContentType, recordKey } from '../domain/records/types.js';
import { summarised } from './summaries.js';

// A change is an edit as it is queued, synced and passed on:
//   { id, type, recordId, updatedAt, fields, seen }
// `fields` holds only what differs, and `seen` what its author had seen.

// Writes edits to one shipment's records, and queues them, in one transaction.
// With no shipment, the edits are to the directory alone.
export const saveEdits = async (parts, transaction, shipmentId, edits) => {
  const { records, queue, holdings, media, clock, user } = parts;
  const contents = shipmentId && (await records.loadContents(shipmentId));
  const written = new Map();
  const stored = (type, id) =>
    (isContentType(type) ? contents : records.directory).get(type, id);
  const current = (type, id) =>
    written.get(recordKey(type, id))?.record ?? stored(type, id);
  const put = (type, id, record) =>
    written.set(recordKey(type, id), {
      type,
      id,
      record,
      isNew: !stored(type, id),
    });

  const updatedAt = clock.stamp(
    transaction,
    edits.map(({ type, id }) => stored(type, id)).filter(Boolean),
  );
  const author = { updatedAt, user };

  const changes = [];
  const made = new Map();
  const describeSeen = createSeenDescriber(contents);

  const saveSitting = ({ type, id, fields, snapshots }) => {
    const change = { id: newId(), type, recordId: id, updatedAt, fields };
    changes.push(change);
    for (const edit of splitIntoEdits(change)) {
      const before = current(edit.type, edit.id);
      const after = before
        ? applyEdit(before, edit, author)
        : newRecord(edit, author);
      // Work that a colleague passes to this phone is judged against it.
      const snapshot = snapshots?.[after.contentHash];
      const signedFor = snapshot && { signedFor: describeSignedFor(snapshot) };
      put(edit.type, edit.id, { ...after, ...signedFor });
    }
  };

  const saveEdit = asked => {
    const { type, id } = asked;
    const before = current(type, id);
    const edit = { ...asked, fields: changedFields(before, asked) };
    if (Object.keys(edit.fields).length === 0) {
      return;
    }
    if (before) {
      edit.fields = withInseparableFields(before, edit);
    }
    const change = {
      id: newId(),
      type,
      recordId: id,
      updatedAt,
      fields: edit.fields,
      seen: describeSeen(current('shipments', shipmentId), before, edit),
    };
    const queued = before ? change : shortened(change);
    changes.push(queued);
    put(type, id, applyChange(before, change, user));
    if (!before) {
      made.set(queued, current(type, id));
    }
  };

  edits.forEach(edit =>
    (edit.type === 'sittings' ? saveSitting : saveEdit)(edit),
  );
  if (changes.length === 0) {
    return;
  }

  if (shipmentId) {
    const shipment = current('shipments', shipmentId);
    const after = summarised(shipment, {
      contents,
      writes: Array.from(written.values()),
      isCurrent: holdings.isCurrent(shipment) || !shipment.contentsAt,
    });
    if (JSON.stringify(after) !== JSON.stringify(shipment)) {
      put('shipments', shipmentId, after);
    }
    holdings.touch(transaction, shipment, { isWork: true });
  }

  const writes = Array.from(written.values());
  records.write(transaction, writes);
  media.noteMadeHere(transaction, writes);
  queue.add(transaction, shipmentId, changes, made);
  transaction.written.edited = true;
};
