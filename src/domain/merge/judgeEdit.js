import { limits } from '../limits.js';
import { isClosed } from '../orders/statuses.js';
import { changedFields } from '../records/edits.js';
import { parseChangedFields, parseNewFields } from '../records/types.js';
import { applyChange, holdsChange } from './applyChange.js';
import { checkParents } from './parents.js';
import { checkEdit, checkNewRecord, losesToSignature } from './permissions.js';
import { checkSetsHaveRoom } from './sets.js';
import { ruleError } from '../errors/index.js';

// Sound fields that do not make a whole record are an edit that has come
// before the record did.
const wholeFields = (type, fields) => {
  try {
    return parseNewFields(type, fields);
  } catch (error) {
    parseChangedFields(type, fields);
    throw ruleError('record_not_arrived', { reason: error.message });
  }
};

// A shipment's count is derived at the end of a batch.
const checkRoomForItem = (ledger, { shipmentId }) => {
  const most = limits.itemsAfterMerge;
  const { itemCount } = ledger.get('shipments', shipmentId);
  if (itemCount + ledger.tally(`items/${shipmentId}`) > most) {
    throw ruleError('too_many_items', { most });
  }
};

const judgeNew = (ledger, sent, { updatedAt, user }) => {
  const { type } = sent;
  const fields = wholeFields(type, sent.fields);
  checkNewRecord({ type, fields }, user);
  checkParents(ledger, type, fields);
  if (type === 'items') {
    checkRoomForItem(ledger, fields);
  }
  ledger.put(type, applyChange(null, { ...sent, fields, updatedAt }, user), {});
  return fields;
};

// Two phones can open one hand-off. Joining it never changes its terms.
const joinsHandOff = (record, { type, fields }) =>
  type === 'handOffs' && fields.shipmentId === record.shipmentId;

const judgeChanged = (ledger, record, change, user) => {
  const { type, fields } = change;
  if (joinsHandOff(record, change) || holdsChange(record, change, user)) {
    return;
  }
  if (type === 'handOffs' && record.state === 'signed') {
    throw ruleError('hand_off_fixed');
  }
  // An edit that says what it saw counts even where the record agrees with it.
  const changed = changedFields(record, change);
  const written = change.seen?.versions ? fields : changed;
  const stamps = ledger.readStamps(type, record.id);
  checkSetsHaveRoom(record, change);
  const after = applyChange(record, change, user, stamps);
  checkEdit(ledger, { type, record, changed, written, after }, user);
  checkParents(ledger, type, { ...record, ...changed });
  // What loses to a signature is kept as a version, just as it would be had it
  // come first. A change with no `seen` may have known, and is only turned down.
  const loses = type === 'shipments' && losesToSignature(record, change);
  if (!loses || change.seen) {
    ledger.put(type, after);
  }
  if (loses) {
    throw ruleError('order_fixed');
  }
};

const flagIfClosed = (ledger, { type, recordId }, { user, arrival }) => {
  const { shipmentId, ownerType } = ledger.get(type, recordId);
  // A customer's report is expected after closing.
  if (
    arrival &&
    ownerType !== 'customerReport' &&
    isClosed(ledger.get('shipments', shipmentId))
  ) {
    ledger.derive(type, recordId, {
      afterClosing: { by: user.id, receivedAt: arrival.receivedAt },
    });
  }
};

const noteLot = (ledger, shipmentId, lotNo) => {
  const shipment = ledger.get('shipments', shipmentId);
  if (shipment && lotNo && !shipment.rollLots.includes(lotNo)) {
    ledger.derive('shipments', shipmentId, {
      rollLots: [...shipment.rollLots, lotNo].sort(),
    });
  }
};

// Puts the checked fields in the history's `entry`, even if the change then
// loses to a signature. A new record's include its defaults. Gives the record as
// the change alone left it.
export const judgeEdit = (ledger, change, author, entry) => {
  const { updatedAt, user } = author;
  const record = ledger.get(change.type, change.recordId);
  if (record) {
    const fields = parseChangedFields(change.type, change.fields);
    entry.fields = fields;
    judgeChanged(ledger, record, { ...change, fields, updatedAt }, user);
  } else {
    entry.fields = judgeNew(ledger, change, author);
  }
  const after = ledger.get(change.type, change.recordId);
  if (
    after !== record &&
    ['items', 'damages', 'photos'].includes(change.type)
  ) {
    flagIfClosed(ledger, change, author);
  }
  if (change.type === 'tagRolls') {
    // A take that was overtaken has still put the roll's stickers on the job.
    noteLot(ledger, after.shipmentId, after.lotNo);
    noteLot(ledger, change.fields.shipmentId, after.lotNo);
  }
  return after;
};
