import { checkSitting } from '../documents/index.js';
import { applyEdit, editsOf } from '../records/edits.js';
import { makeRecord } from './lastWriter.js';
import { checkParents } from './parents.js';
import { refusal } from './refusals.js';

const signHandOff = (ledger, edit, author) => {
  const handOff = ledger.get('handOffs', edit.id);
  if (!handOff) {
    makeRecord(ledger, edit, author);
  } else if (handOff.state !== 'signed') {
    // Signed beats open and cancelled, whatever the stamps say. A rival
    // sitting leaves it alone, and is kept through its own documents.
    ledger.put('handOffs', applyEdit(handOff, edit, author));
  }
};

// Returns the signed texts to keep, by hash.
export const judgeSitting = (ledger, change, author) => {
  const fields = checkSitting(change);
  checkParents(ledger, 'sittings', fields);
  const isHere = ({ id, sealHash }) =>
    ledger.get('documents', id)?.sealHash === sealHash;
  if (fields.documents.every(isHere)) {
    return {};
  }

  const edits = editsOf({ type: 'sittings', fields });
  for (const { type, id } of edits) {
    const record = ledger.get(type, id);
    if (record && type !== 'handOffs') {
      throw refusal('signed', 'A signed record already has this id');
    }
    if (record && record.shipmentId !== fields.shipmentId) {
      throw refusal('invalid', 'Its hand-off belongs to another shipment');
    }
  }
  for (const edit of edits) {
    const write = edit.type === 'handOffs' ? signHandOff : makeRecord;
    write(ledger, edit, author);
  }
  ledger.derive('shipments', fields.shipmentId, { signed: true });

  return change.snapshots;
};
