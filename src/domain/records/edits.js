import { pick } from '../collections.js';
import { findWinner, isFirstVersion } from './versions.js';
import { parseChangedFields, parseNewFields } from './types.js';

// An edit is `{ type, id, fields }`. It makes the record if there is none. A
// form adds `startedWith`, the values that it showed, so that an edit which
// synced while it was open does not count as seen.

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

// Half of one person's value and half of another's would be nobody's.
const inseparableFields = {
  items: [
    ['tagRollId', 'tagNo', 'tagLabel'],
    ['partNo', 'partCount'],
  ],
  extras: [['matchedItemId', 'matchedCount']],
  handOffs: [['toKind', 'toParty', 'toCompany', 'toUserId']],
};

// The changed `fields` of a record, and those that must change with them.
export const withInseparableFields = (record, { type, fields }) =>
  (inseparableFields[type] ?? [])
    .filter(names => names.some(name => name in fields))
    .map(names => names.filter(name => name in record))
    .reduce((all, names) => ({ ...pick(record, names), ...all }), fields);

// A sitting is one change that writes several records; any other writes one.
export const splitIntoEdits = ({ type, recordId, fields }) => {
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

const findLastEditor = (record, name) => {
  const version = record.versions?.[name] && findWinner(record.versions[name]);
  return version && !isFirstVersion(version)
    ? { updatedAt: version.at, updatedBy: version.by }
    : record.editors?.[name];
};

// The `{ updatedAt, updatedBy }` of the last edit to any of the named fields.
export const findLastEdit = (record, names) =>
  names
    .map(name => findLastEditor(record, name))
    .filter(Boolean)
    .reduce((last, edit) => (edit.updatedAt >= last.updatedAt ? edit : last), {
      updatedAt: record.createdAt,
      updatedBy: record.createdBy,
    });

// Overwrites, for a record with one writer. Colleagues' changes are merged.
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
