import { isOrderLocked } from '../orders/statuses.js';
import { orderFields } from '../records/schemas/shipments.js';
import { canDeleteOrder, canManageRolls, isAdmin } from '../roles.js';
import { ruleError } from '../errors/index.js';
import { isBeingTagged } from '../tags/picker.js';
import { changedFields } from '../records/edits.js';
import { signedOrderFields } from './signedValues.js';

const fixedFields = {
  shipments: ['number', 'source'],
  tagRolls: [],
  items: ['shipmentId'],
  tagVoids: ['shipmentId'],
  handOffs: ['shipmentId'],
  damages: ['shipmentId', 'itemId', 'handOffId', 'phase'],
  customerLinks: ['shipmentId', 'token'],
  customerReports: [
    'shipmentId',
    'reportedOn',
    'reportedBy',
    'itemIds',
    'words',
  ],
  dismissals: ['shipmentId', 'key'],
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

const fixedBySignature = [
  ...signedOrderFields,
  'originCity',
  'destCity',
  'deleted',
];

// A phone edits no order that it knows is signed, so a note or phone number
// that says what it saw was saved in good faith, and is on no signed page.
export const losesToSignature = (order, change) =>
  isOrderLocked(order) &&
  Object.keys(changedFields(order, change)).some(
    name =>
      fixedBySignature.includes(name) || (!change.seen && name in orderFields),
  );

const packersRollFields = [
  'highestNo',
  'stickerCodes',
  'nextNo',
  'shipmentId',
  'holderUserId',
];

const forbidIf = (isForbidden, problem) => {
  if (isForbidden) {
    throw ruleError(problem);
  }
};

const isAnother = (userId, user) => Boolean(userId) && userId !== user.id;

const isCustomersWord = (type, { ownerType }) =>
  type === 'customerReports' || ownerType === 'customerReport';

export const checkNewRecord = ({ type, fields }, user) => {
  forbidIf(isCustomersWord(type, fields) && !isAdmin(user), 'only_admin');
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
const checkPackersRoll = (ledger, roll, { changed, after }, user) => {
  forbidIf(
    Object.keys(changed).some(name => !packersRollFields.includes(name)),
    'packer_edits_roll',
  );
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

const checkOrder = ({ record, written }, user) => {
  forbidIf(
    'assignedUserIds' in written && !isAdmin(user),
    'only_admin_assigns',
  );
  forbidIf(
    'deleted' in written && !canDeleteOrder(user, record),
    'only_admin_or_maker_deletes',
  );
};

// `changed` holds the fields of the edit that differ from the record, `written`
// those that need the right to write them, and `after` the record with the edit.
export const checkEdit = (ledger, edit, user) => {
  const { type, record, changed } = edit;
  const fixed = fixedFields[type].find(name => name in changed);
  if (fixed) {
    throw ruleError('field_fixed', { field: fixed });
  }
  forbidIf(isCustomersWord(type, record) && !isAdmin(user), 'only_admin');
  if (type === 'shipments') {
    checkOrder(edit, user);
  }
  if (type === 'customerLinks') {
    forbidIf('revoked' in changed && !isAdmin(user), 'only_admin');
  }
  if (type === 'tagRolls' && !canManageRolls(user)) {
    checkPackersRoll(ledger, record, edit, user);
  }
};
