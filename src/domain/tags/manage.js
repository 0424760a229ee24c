import { newId } from '../ids.js';
import { canManageRolls } from '../roles.js';
import { ruleError } from '../errors/index.js';
import { formatTag } from './labels.js';
import { checkNoOverlap } from './picker.js';
import { applyReplacements } from './replacedRolls.js';
import { findNextOnAnotherJob, rollEdit, storedNextNo } from './rolls.js';

export const stickersLeft = roll =>
  Math.max(0, roll.endNo - storedNextNo(roll) + 1);

// Rolls with stickers left come first, then the most recently used.
const inListOrder = rolls =>
  rolls.sort(
    (a, b) =>
      Math.sign(stickersLeft(b)) - Math.sign(stickersLeft(a)) ||
      (a.updatedAt > b.updatedAt ? -1 : 1),
  );

const listRolls = directory =>
  applyReplacements(directory, directory.all('tagRolls'));

export const heldRolls = (directory, user) =>
  inListOrder(
    listRolls(directory).filter(roll => roll.holderUserId === user.id),
  );

export const visibleRolls = (directory, user) =>
  canManageRolls(user)
    ? inListOrder(listRolls(directory))
    : heldRolls(directory, user);

const STICKER_FIELDS = ['colour', 'prefix', 'startNo', 'endNo', 'lotNo'];

const hasSameStickers = (a, b) =>
  STICKER_FIELDS.every(name => a[name] === b[name]);

// Another roll that would read just as `typed` does. An edit that leaves the
// stickers alone finds none, and nor does a used-up roll that has no lot.
export const findTwinRoll = (directory, roll, typed) =>
  roll?.id && hasSameStickers(roll, typed)
    ? undefined
    : directory
        .where('tagRolls', 'prefix', typed.prefix)
        .find(
          other =>
            other.id !== roll?.id &&
            hasSameStickers(other, typed) &&
            (other.lotNo || stickersLeft(other) > 0),
        );

const requireManager = user => {
  if (!canManageRolls(user)) {
    throw ruleError('only_drivers_manage_rolls');
  }
};

export const newRollEdits = (user, fields) => {
  requireManager(user);
  return [rollEdit({ id: newId() }, { ...fields, nextNo: fields.startNo })];
};

// Stickers that are already on furniture must stay part of their roll.
const checkKeepsUsedTags = (roll, after) => {
  const lastUsed = Math.min(findNextOnAnotherJob(roll) - 1, roll.endNo);
  const field = [
    after.prefix !== roll.prefix && 'prefix',
    after.startNo > roll.startNo && 'startNo',
    after.endNo < lastUsed && 'endNo',
  ].find(Boolean);
  if (field) {
    throw ruleError('roll_used', { tag: formatTag(roll, lastUsed), field });
  }
};

// `before` is the roll as the form showed it, and `job` that of its shipment.
export const changedRollEdits = (job, user, before, typed) => {
  requireManager(user);
  const roll = job.directory.get('tagRolls', before.id);
  const fields = Object.fromEntries(
    Object.entries(typed).filter(([name, value]) => value !== before[name]),
  );
  const after = { ...roll, ...fields };
  if (findNextOnAnotherJob(roll) > roll.startNo) {
    checkKeepsUsedTags(roll, after);
  } else if ('startNo' in fields) {
    fields.nextNo = fields.startNo;
  }
  if (
    job.shipment &&
    ['prefix', 'startNo', 'endNo'].some(name => name in fields)
  ) {
    checkNoOverlap(job, after);
  }
  return [rollEdit(roll, fields)];
};

export const deletedRollEdits = (user, roll) => {
  requireManager(user);
  return [rollEdit(roll, { deleted: true })];
};
