import { orderFields } from '../orders/schemas.js';
import { canManageRolls, isAdmin } from '../roles.js';
import { RuleError } from '../RuleError.js';
import { isBeingTagged } from '../tags/picker.js';
import { refusal } from './refusals.js';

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

const forbidIf = (isForbidden, message) => {
  if (isForbidden) {
    throw refusal('forbidden', message);
  }
};

const isAnother = (userId, user) => Boolean(userId) && userId !== user.id;

const ASSIGNING = 'Only an admin assigns shipments';
const REASSIGNING = 'Packers cannot reassign a roll';

export const checkNewRecord = ({ type, fields }, user) => {
  if (type === 'shipments' && !isAdmin(user)) {
    forbidIf(
      fields.source === 'assigned' || fields.assignedUserIds.length > 0,
      ASSIGNING,
    );
  }
  if (type === 'tagRolls' && !canManageRolls(user)) {
    forbidIf(isAnother(fields.holderUserId, user), REASSIGNING);
  }
};

// Only the fields that would win count as a take: one that a later take has
// overtaken moves nothing, so it is no offence.
const checkPackersRoll = (ledger, roll, { changed, winning }, user) => {
  forbidIf(
    Object.keys(changed).some(name => !packersRollFields.includes(name)),
    'Packers cannot edit or delete a roll',
  );
  const after = { ...roll, ...winning };
  if (after.holderUserId !== roll.holderUserId) {
    forbidIf(isAnother(after.holderUserId, user), REASSIGNING);
  }
  if (isAnother(roll.holderUserId, user)) {
    forbidIf(after.holderUserId === null, REASSIGNING);
    forbidIf(
      after.shipmentId !== roll.shipmentId &&
        isBeingTagged(ledger.get('shipments', roll.shipmentId)),
      'Another crew member is using this roll on another shipment',
    );
  }
};

// `changed` holds the fields of the edit that differ from the record.
export const checkEdit = (ledger, { type, record, changed, winning }, user) => {
  const fixed = fixedFields[type].find(name => name in changed);
  if (fixed) {
    throw new RuleError('invalid', 'This cannot change once it is set', fixed);
  }
  if (type === 'shipments') {
    forbidIf('assignedUserIds' in changed && !isAdmin(user), ASSIGNING);
    if (record.signed && lockedBySignature.some(name => name in changed)) {
      throw refusal('signed', 'The order has signed paperwork, so it is fixed');
    }
  }
  if (type === 'tagRolls' && !canManageRolls(user)) {
    checkPackersRoll(ledger, record, { changed, winning }, user);
  }
};
