import { newId } from '../domain/ids.js';
import { applyEdit, changedFields, editsOf } from '../domain/records/edits.js';
import { startingFields } from '../domain/records/startingFields.js';
import { isContentType, recordKey } from '../domain/records/types.js';
import { summarised } from './summaries.js';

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

  const changes = [];
  for (const { type, id, fields: asked } of edits) {
    const fields =
      type === 'sittings'
        ? asked
        : changedFields(current(type, id), { type, fields: asked });
    if (Object.keys(fields).length > 0) {
      const change = { id: newId(), type, recordId: id, updatedAt, fields };
      changes.push(change);
      for (const edit of editsOf(change)) {
        const before = current(edit.type, edit.id);
        const after = applyEdit(before, edit, { updatedAt, user });
        const starting = before ? undefined : startingFields(edit.type);
        put(edit.type, edit.id, starting ? { ...starting, ...after } : after);
      }
    }
  }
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
    holdings.hold(transaction, shipment);
  }

  const writes = Array.from(written.values());
  records.write(transaction, writes);
  media.noteMadeHere(transaction, writes);
  queue.add(transaction, shipmentId, changes);
  transaction.news.edited = true;
};
