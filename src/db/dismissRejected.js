import { newId } from '../domain/ids.js';
import { recordKey } from '../domain/records/types.js';

// A change with no fields only asks the server for its version of a record.
export const isEnquiry = ({ fields, seen }) =>
  !seen && Object.keys(fields).length === 0;

// A change that the server never judged still shows on this phone. Until the
// server's record has replaced it, an enquiry counts as unsent, so the phone
// never differs unannounced. Signed paperwork cannot be undone, so it stays listed.
export const dismissRejected = async ({ queue, clock }, transaction) => {
  const entries = (await queue.rejected()).filter(
    ({ change }) => change.type !== 'sittings',
  );
  const updatedAt = clock.stamp(transaction, []);
  const asked = new Set();
  for (const { change, shipmentId, rejection } of entries) {
    const { type, recordId } = change;
    const key = recordKey(type, recordId);
    if (rejection.unjudged && !asked.has(key)) {
      asked.add(key);
      const enquiry = { id: newId(), type, recordId, updatedAt, fields: {} };
      queue.add(transaction, shipmentId, [enquiry]);
    }
  }
  queue.dismiss(
    transaction,
    entries.map(({ change }) => change.id),
  );
  transaction.written.edited = asked.size > 0;
};
