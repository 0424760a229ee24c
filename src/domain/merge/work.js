import { contentTypes } from '../records/types.js';
import { isFirstVersion } from '../records/versions.js';

const workUnderItems = ['damages', 'photos', 'checks', 'documents'];

// For each type that can come back, the types of the work that brings it back.
export const workTypes = {
  shipments: contentTypes.filter(
    type => !['dismissals', 'signatures', 'customerLinks'].includes(type),
  ),
  items: workUnderItems,
  damages: ['photos'],
  tagRolls: [],
};

// The server also edits these by itself, when a member is removed.
const crewFields = ['assignedUserIds', 'holderUserId'];

// An edit by a person or the office's import that leaves something to see.
export const listEdits = record =>
  Object.entries(record.versions ?? {}).flatMap(([name, versions]) =>
    versions
      .filter(
        version =>
          (version.by || !crewFields.includes(name)) &&
          !(isFirstVersion(version) || version.blind || version.follows) &&
          !(name === 'deleted' && version.value),
      )
      .map(({ id, at, by }) => ({ id, at, by, name })),
  );

const listWorkIn = (type, record) => [
  { id: record.id, at: record.createdAt, by: record.createdBy, type, record },
  ...listEdits(record),
];

const listOwnerIds = (type, record, itemIdByDamage) => {
  if (type === 'documents') {
    return record.signedFor?.itemIds ?? [];
  }
  return type === 'photos'
    ? [record.ownerId, itemIdByDamage.get(record.ownerId)]
    : [record.itemId];
};

// Gives `findWork(type, record)`: the `{ id, at, by }` of all that was saved
// under a record. `listRecords(type)` gives a shipment's records, deleted too.
export const createWorkFinder = listRecords => {
  let byOwner = null;

  const indexByOwner = () => {
    const index = new Map();
    const itemIdByDamage = new Map(
      listRecords('damages').map(({ id, itemId }) => [id, itemId]),
    );
    for (const type of workUnderItems) {
      for (const record of listRecords(type)) {
        for (const ownerId of listOwnerIds(type, record, itemIdByDamage)) {
          if (!index.has(ownerId)) {
            index.set(ownerId, []);
          }
          index.get(ownerId).push([type, record]);
        }
      }
    }
    return index;
  };

  return (type, { id }) => {
    if (workTypes[type].length === 0) {
      return [];
    }
    const under =
      type === 'shipments'
        ? workTypes.shipments.flatMap(part =>
            listRecords(part).map(record => [part, record]),
          )
        : ((byOwner ??= indexByOwner()).get(id) ?? []);
    return under.flatMap(([part, record]) => listWorkIn(part, record));
  };
};
