import { createListeners } from '../listeners.js';
import { isLive } from './lists.js';

const addTo = (index, key, record) => {
  if (!index.has(key)) {
    index.set(key, new Map());
  }
  index.get(key).set(record.id, record);
};

const createTable = () => ({
  records: new Map(),
  indexes: new Map(),
  liveCount: 0,
  version: 0,
});

// Records in memory, by type. A write costs the same however many there are.
// Records are never changed in place: a changed record is a new object.
export const createRecordSet = (recordsByType = {}) => {
  const tables = new Map();
  const watchers = createListeners();

  const findTable = type => {
    if (!tables.has(type)) {
      tables.set(type, createTable());
    }
    return tables.get(type);
  };

  const replace = (type, id, record) => {
    const table = findTable(type);
    const old = table.records.get(id);
    table.version += 1;
    table.liveCount += Number(isLive(record)) - Number(isLive(old));
    if (record) {
      table.records.set(id, record);
    } else {
      table.records.delete(id);
    }
    for (const [field, index] of table.indexes) {
      if (isLive(old) && !(isLive(record) && old[field] === record[field])) {
        index.get(old[field]).delete(id);
      }
      if (isLive(record)) {
        addTo(index, record[field], record);
      }
    }
    watchers.tell(type, old, record);
  };

  const everything = type => Array.from(findTable(type).records.values());

  const all = type => everything(type).filter(isLive);

  // The index of a field is built when it is first asked for, then kept.
  const lookUp = (type, field, value) => {
    const { indexes } = findTable(type);
    if (!indexes.has(field)) {
      const index = new Map();
      all(type).forEach(record => addTo(index, record[field], record));
      indexes.set(field, index);
    }
    return indexes.get(field).get(value);
  };

  const where = (type, field, value) => {
    const found = lookUp(type, field, value);
    return found ? Array.from(found.values()) : [];
  };

  for (const [type, records] of Object.entries(recordsByType)) {
    records.forEach(record => replace(type, record.id, record));
  }

  // `get`, `everything` and `hasAny` include deleted records; the rest do not.
  return {
    // A key for caches, which a set shares with the views that screens get of it.
    identity: tables,
    get: (type, id) => findTable(type).records.get(id),
    everything,
    hasAny: type => findTable(type).records.size > 0,
    all,
    where,
    has: (type, field, value) => lookUp(type, field, value)?.size > 0,
    count: type => findTable(type).liveCount,
    version: type => findTable(type).version,
    put: (type, record) => replace(type, record.id, record),
    drop: (type, id) => replace(type, id, undefined),
    // Tells of each write, as `(type, old, record)`.
    watch: watchers.subscribe,
  };
};
