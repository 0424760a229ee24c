import { buildTwinHandOff } from '../custody/twins.js';
import { checkSitting } from '../documents/index.js';
import { MINUTE } from '../durations.js';
import { isOrderLocked } from '../orders/statuses.js';
import { applyEdit, splitIntoEdits } from '../records/edits.js';
import { redirectSitting } from './joinedOrders.js';
import { makeRecord } from './writes.js';
import { describeSignedFor } from './signedValues.js';
import { checkParents } from './parents.js';
import { ruleError } from '../errors/index.js';

// Phones follow the server's clock, so this much is more than drift.
const CLOCK_SLACK = 5 * MINUTE;

// Anyone can name a colleague as a signer, so say who sent it, and when.
const describeArrival = ({ signatures }, arrival) =>
  arrival && {
    ...arrival,
    signedInFuture: signatures.some(
      ({ signedAt }) =>
        Date.parse(signedAt) > Date.parse(arrival.receivedAt) + CLOCK_SLACK,
    ),
  };

const signHandOff = (ledger, edit, author) => {
  const handOff = ledger.get('handOffs', edit.id);
  if (!handOff) {
    makeRecord(ledger, edit, author);
  } else if (handOff.state !== 'signed') {
    // Signed beats open and cancelled, whatever the stamps say.
    const { versions, ...signed } = applyEdit(handOff, edit, author);
    ledger.put('handOffs', signed);
  } else if (handOff.sittingId !== edit.fields.sittingId) {
    // A phone can have a sitting's hand-off before it has its documents.
    const twin = buildTwinHandOff(edit);
    if (twin) {
      makeRecord(ledger, twin, author);
    }
  }
};

// Returns the signed texts to keep, by hash.
export const judgeSitting = (ledger, change, author) => {
  const fields = redirectSitting(ledger, checkSitting(change));
  checkParents(ledger, 'sittings', fields);
  const isHere = ({ id, sealHash }) =>
    ledger.get('documents', id)?.sealHash === sealHash;
  if (fields.documents.every(isHere)) {
    return {};
  }

  const edits = splitIntoEdits({ type: 'sittings', fields });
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
  for (const { id, contentHash } of fields.documents) {
    ledger.derive('documents', id, {
      signedFor: describeSignedFor(JSON.parse(change.snapshots[contentHash])),
      ...describeArrival(fields, author.arrival),
    });
  }
  ledger.derive('shipments', fields.shipmentId, {
    signed: true,
    signedByCrewOnly:
      fields.documents.every(({ refusal }) => refusal) &&
      !isOrderLocked(ledger.get('shipments', fields.shipmentId)),
  });

  return change.snapshots;
};
