import { changedFields } from '../records/edits.js';
import { parseChangedFields, parseNewFields } from '../records/types.js';
import { makeRecord, mergeEdit, winningFields } from './lastWriter.js';
import { checkParents } from './parents.js';
import { checkEdit, checkNewRecord } from './permissions.js';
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

const judgeNew = (ledger, { type, recordId: id, fields: sent }, author) => {
  const edit = { type, id, fields: wholeFields(type, sent) };
  checkNewRecord(edit, author.user);
  checkParents(ledger, type, edit.fields);
  makeRecord(ledger, edit, author);
  return edit.fields;
};

const judgeChanged = (ledger, record, { type, fields: sent }, author) => {
  const edit = { type, id: record.id, fields: parseChangedFields(type, sent) };
  if (type === 'handOffs' && record.state === 'signed') {
    // After a restore, a hand-off's opening can come after its signing.
    if (edit.fields.shipmentId === record.shipmentId && sent.state === 'open') {
      return;
    }
    throw ruleError('hand_off_fixed');
  }
  const changed = changedFields(record, edit);
  const winning = winningFields(ledger, edit, author.updatedAt);
  checkEdit(ledger, { type, record, changed, winning }, author.user);
  checkParents(ledger, type, { ...record, ...changed });
  mergeEdit(ledger, edit, author);
};

const noteLot = (ledger, shipmentId, lotNo) => {
  const shipment = ledger.get('shipments', shipmentId);
  if (shipment && lotNo && !shipment.rollLots.includes(lotNo)) {
    ledger.derive('shipments', shipmentId, {
      rollLots: [...shipment.rollLots, lotNo].sort(),
    });
  }
};

// Gives the fields for the history, which for a new record include its defaults.
export const judgeEdit = (ledger, change, author) => {
  const record = ledger.get(change.type, change.recordId);
  let { fields } = change;
  if (record) {
    judgeChanged(ledger, record, change, author);
  } else {
    fields = judgeNew(ledger, change, author);
  }
  if (change.type === 'tagRolls') {
    // A take that was overtaken has still put the roll's stickers on the job.
    const roll = ledger.get('tagRolls', change.recordId);
    noteLot(ledger, roll.shipmentId, roll.lotNo);
    noteLot(ledger, change.fields.shipmentId, roll.lotNo);
  }
  return fields;
};
