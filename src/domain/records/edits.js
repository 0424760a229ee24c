import { parseChangedFields, parseNewFields } from './types.js';

// An edit is `{ type, id, fields }`. It makes the record if there is none.

export const deletion = (type, id) => ({ type, id, fields: { deleted: true } });

export const sameValue = (a, b) =>
  a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));

// The checked fields of an edit that differ from the record.
export const changedFields = (record, { type, fields }) =>
  record
    ? Object.fromEntries(
        Object.entries(parseChangedFields(type, fields)).filter(
          ([name, value]) =>
            value !== undefined && !sameValue(record[name], value),
        ),
      )
    : parseNewFields(type, fields);

// A sitting is one change that writes several records; any other writes one.
export const editsOf = ({ type, recordId, fields }) => {
  if (type !== 'sittings') {
    return [{ type, id: recordId, fields }];
  }
  const asEdits = (recordType, records) =>
    records.map(({ id, ...rest }) => ({ type: recordType, id, fields: rest }));
  return [
    ...asEdits('documents', fields.documents),
    ...asEdits('signatures', fields.signatures),
    ...asEdits('handOffs', fields.handOff ? [fields.handOff] : []),
  ];
};

// An exception record says who changed what, so these keep each field's editor.
const attributedTypes = ['items', 'damages'];

const withEditor = (editors, fields, stamp) => ({
  ...editors,
  ...Object.fromEntries(Object.keys(fields).map(name => [name, stamp])),
});

// The `{ updatedAt, updatedBy }` of the last edit to any of the named fields.
export const lastEditOf = (record, names) =>
  names
    .map(name => record.editors?.[name])
    .filter(Boolean)
    .reduce((last, edit) => (edit.updatedAt >= last.updatedAt ? edit : last), {
      updatedAt: record.createdAt,
      updatedBy: record.createdBy,
    });

export const applyEdit = (
  record,
  { type, id, fields },
  { updatedAt, user },
) => {
  const stamp = { updatedAt, updatedBy: user.id };
  const base = record ?? {
    id,
    orgId: user.orgId,
    createdAt: updatedAt,
    createdBy: user.id,
  };
  const isLatest = !record || updatedAt >= record.updatedAt;
  return {
    ...base,
    ...fields,
    ...(isLatest && stamp),
    ...(record &&
      attributedTypes.includes(type) && {
        editors: withEditor(record.editors, fields, stamp),
      }),
  };
};
