import { limits } from '../limits.js';
import { newRecord } from '../records/newRecord.js';
import {
  listVersions,
  nameFirstVersion,
  setFields,
} from '../records/versions.js';
import { addSetVersion, addVersion, isSameVersion } from './addVersion.js';
import { readOlderMark } from './olderMarks.js';
import { settleFields } from './settleFields.js';

const KEPT_DELETIONS = 10;

const roomFields = ['room', 'rooms', 'renamedRoom'];

// No screen shows a roll's earlier values, and a deletion can be long.
const countKept = (type, name) => {
  if (type === 'tagRolls' || name === 'seenItemIds') {
    return 1;
  }
  return name === 'deleted' ? KEPT_DELETIONS : limits.versionsPerField;
};

const isMaking = ({ seen }) => Boolean(seen) && !seen.versions;

const describeValue = (name, value, had = []) => {
  if (!setFields.includes(name)) {
    return { value };
  }
  const [before, after] = [new Set(had), new Set(value)];
  const removed = had.filter(member => !after.has(member));
  return {
    added: value.filter(member => !before.has(member)),
    ...(removed.length > 0 && { removed }),
  };
};

// With nothing said, the later arrival wins a tie, as it did in 0.2.0.
const describeBlindness = (versions, at) => {
  const seen = versions.filter(other => other.at === at).map(({ id }) => id);
  return { blind: true, ...(seen.length > 0 && { seen }) };
};

const buildVersion = (change, name, userId, versions) => {
  const { seen, updatedAt: at } = change;
  return {
    id: isMaking(change) ? nameFirstVersion(userId) : change.id,
    at,
    by: userId,
    ...describeValue(name, change.fields[name], seen?.members?.[name]),
    ...(!seen && describeBlindness(versions, at)),
    ...(seen?.versions?.[name] && { seen: seen.versions[name] }),
    ...(seen?.work && name === 'deleted' && { work: seen.work }),
    ...(seen?.renames &&
      roomFields.includes(name) && { renames: seen.renames }),
    ...(seen?.beside?.[name] !== undefined && { beside: seen.beside[name] }),
    ...(seen?.follows && name === 'room' && { follows: true }),
  };
};

const holdsField = (record, change, name, userId) => {
  const versions = listVersions(record, name);
  const version = buildVersion(change, name, userId, versions);
  return versions.some(other => isSameVersion(other, version));
};

// Whether the record has had this change already, by any route.
export const holdsChange = (record, change, user) => {
  const names = Object.keys(change.fields);
  const holdsAll = form =>
    names.every(name => holdsField(record, form, name, user.id));
  const mayHaveMadeIt = !change.seen && change.updatedAt === record.createdAt;
  return (
    holdsAll(change) || (mayHaveMadeIt && holdsAll({ ...change, seen: {} }))
  );
};

const findLastEdit = (record, { updatedAt, updatedBy }) =>
  `${updatedAt} ${updatedBy}` > `${record.updatedAt} ${record.updatedBy}` && {
    updatedAt,
    updatedBy,
  };

const withVersion = (type, name, versions, version) => {
  if (versions.some(other => isSameVersion(other, version))) {
    return versions;
  }
  return setFields.includes(name)
    ? addSetVersion(versions, version)
    : addVersion(versions, version, countKept(type, name));
};

const makeFromChange = (change, user) => {
  const { type, recordId: id, fields, updatedAt, seen } = change;
  const record = newRecord({ type, id, fields }, { updatedAt, user });
  if (seen?.renames && type === 'items') {
    record.versions = { room: [buildVersion(change, 'room', user.id, [])] };
  }
  return record;
};

// The record with one more change by `user`, whose fields have been checked.
// Applying changes twice, or in another order, gives the same record.
// `stamps` are those that a 0.2.0 server stored beside the record.
export const applyChange = (record, sent, user, stamps) => {
  if (!record) {
    return makeFromChange(sent, user);
  }
  const change = readOlderMark(record, sent, user);
  if (holdsChange(record, change, user)) {
    return record;
  }
  const { type, updatedAt } = change;
  const names = Object.keys(change.fields);
  const versions = { ...record.versions };
  for (const name of names) {
    const earlier = listVersions(record, name, stamps);
    const version = buildVersion(change, name, user.id, earlier);
    versions[name] = withVersion(type, name, earlier, version);
  }
  const lastEdit = findLastEdit(record, { updatedAt, updatedBy: user.id });
  return settleFields(type, { ...record, ...lastEdit, versions }, names);
};

// One record from two copies of it. What only the server derives is `record`'s.
export const mergeCopies = (type, record, copy) => {
  const versions = { ...record.versions };
  const names = Object.keys(copy.versions ?? {}).filter(name => {
    const earlier = listVersions(record, name);
    const merged = copy.versions[name].reduce(
      (all, version) => withVersion(type, name, all, version),
      earlier,
    );
    if (merged !== earlier) {
      versions[name] = merged;
    }
    return merged !== earlier;
  });
  return names.length === 0
    ? record
    : settleFields(
        type,
        { ...record, ...findLastEdit(record, copy), versions },
        names,
      );
};
