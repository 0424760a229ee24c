import { checkSitting } from '../documents/index.js';
import { applyEdit, editsOf } from '../records/edits.js';
import { makeRecord } from './lastWriter.js';
import { checkParents } from './parents.js';
import { ruleError } from '../errors/index.js';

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
      throw ruleError('signed_id_taken');
    }
    if (record && record.shipmentId !== fields.shipmentId) {
      throw ruleError('hand_off_of_other_shipment');
    }
  }
  for (const edit of edits) {
    const write = edit.type === 'handOffs' ? signHandOff : makeRecord;
    write(ledger, edit, author);
  }
  ledger.derive('shipments', fields.shipmentId, { signed: true });

  return change.snapshots;
};
