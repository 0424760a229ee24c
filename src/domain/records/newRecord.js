import { sameValue } from './edits.js';
import { startingFields } from './startingFields.js';
import { defaultFields } from './types.js';

// A record as the server first stores it: who made it and last edited it, the
// fields that the server owns, and those that phones write. Edits add `versions`.
export const newRecord = ({ type, id, fields }, { updatedAt, user }) => ({
  id,
  orgId: user.orgId,
  createdAt: updatedAt,
  createdBy: user.id,
  updatedAt,
  updatedBy: user.id,
  ...startingFields(type),
  ...fields,
});

// What a new record holds where its change says nothing.
export const listBlankFields = type => ({
  ...startingFields(type),
  ...defaultFields[type],
});

// The change that makes an item, less the blanks that the server fills in. Two
// phones can make one check or damage, so there a blank may be an edit.
export const shortened = change => {
  if (change.type !== 'items') {
    return change;
  }
  const filled = Object.entries(change.fields).filter(
    ([name, value]) => !sameValue(value, defaultFields.items[name]),
  );
  return { ...change, fields: Object.fromEntries(filled) };
};
