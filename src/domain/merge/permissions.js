import { orderFields } from '../records/schemas/shipments.js';
import { canManageRolls, isAdmin } from '../roles.js';
import { ruleError } from '../errors/index.js';
import { isBeingTagged } from '../tags/picker.js';

const fixedFields = {
  shipments: ['number', 'source'],
  tagRolls: [],
  items: ['shipmentId'],
  tagVoids: ['shipmentId'],
  handOffs: ['shipmentId'],
  damages: ['shipmentId', 'itemId', 'handOffId'],
  checks: ['shipmentId', 'handOffId', 'itemId'],
  extras: ['shipmentId', 'handOffId'],
  photos: [
    'shipmentId',
    'ownerType',
    'ownerId',
    'hash',
    'width',
    'height',
    'source',
    'takenAt',
  ],
};

const lockedBySignature = [...Object.keys(orderFields), 'deleted'];

const packersRollFields = ['nextNo', 'shipmentId', 'holderUserId'];

const forbidIf = (isForbidden, problem) => {
  if (isForbidden) {
    throw ruleError(problem);
  }
};

const isAnother = (userId, user) => Boolean(userId) && userId !== user.id;

export const checkNewRecord = ({ type, fields }, user) => {
  if (type === 'shipments' && !isAdmin(user)) {
    forbidIf(
      fields.source === 'assigned' || fields.assignedUserIds.length > 0,
      'only_admin_assigns',
    );
  }
  if (type === 'tagRolls' && !canManageRolls(user)) {
    forbidIf(isAnother(fields.holderUserId, user), 'packer_reassigns_roll');
  }
};

// Only the fields that would win count as a take: one that a later take has
// overtaken moves nothing, so it is no offence.
const checkPackersRoll = (ledger, roll, { changed, winning }, user) => {
  forbidIf(
    Object.keys(changed).some(name => !packersRollFields.includes(name)),
    'packer_edits_roll',
  );
  const after = { ...roll, ...winning };
  if (after.holderUserId !== roll.holderUserId) {
    forbidIf(isAnother(after.holderUserId, user), 'packer_reassigns_roll');
  }
  if (isAnother(roll.holderUserId, user)) {
    forbidIf(after.holderUserId === null, 'packer_reassigns_roll');
    forbidIf(
      after.shipmentId !== roll.shipmentId &&
        isBeingTagged(ledger.get('shipments', roll.shipmentId)),
      'roll_used_by_colleague',
    );
  }
};

// `changed` holds the fields of the edit that differ from the record.
export const checkEdit = (ledger, { type, record, changed, winning }, user) => {
  const fixed = fixedFields[type].find(name => name in changed);
  if (fixed) {
    throw ruleError('field_fixed', { field: fixed });
  }
  if (type === 'shipments') {
    forbidIf(
      'assignedUserIds' in changed && !isAdmin(user),
      'only_admin_assigns',
    );
    if (record.signed && lockedBySignature.some(name => name in changed)) {
      throw ruleError('order_fixed');
    }
  }
  if (type === 'tagRolls' && !canManageRolls(user)) {
    checkPackersRoll(ledger, record, { changed, winning }, user);
  }
};
