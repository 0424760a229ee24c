import { isContentType } from '../../src/domain/records/types.js';
import { bulkInsert, inSlices, orUpdate } from './database.js';
import { addSearchCodes } from './searchCodes.js';

// Each way of finding records has one column, which starts with the
// organisation. No query can leave it out, and no planner can pick badly.
const nameRecordKey = (orgId, type, id) => `${orgId}/${type}/${id}`;

// A phone pulls the directory, or the contents of one shipment.
export const nameFeed = (orgId, shipmentId = '') => `${orgId}/${shipmentId}`;

const lookupFields = {
  shipments: 'number',
  loadLinks: 'loadId',
  documents: 'shipmentId',
  handOffs: 'shipmentId',
};

// As JSON, since PostgreSQL cannot store every character.
const nameLookup = (orgId, type, value) =>
  nameRecordKey(orgId, type, JSON.stringify(value));

const parseEntryRow = ({ type, data, stamps }) => ({
  type,
  record: JSON.parse(data),
  stamps: JSON.parse(stamps),
});

export const createReader = (db, orgId) => {
  const records = db.selectFrom('records').select(['type', 'data', 'stamps']);
  const entriesBy = async (column, values) =>
    (await inSlices(values, slice => records.where(column, 'in', slice))).map(
      parseEntryRow,
    );

  const find = references =>
    entriesBy(
      'key',
      references.map(({ type, id }) => nameRecordKey(orgId, type, id)),
    );

  // The records whose field in `lookupFields` has one of the values.
  const lookUp = (type, values) =>
    entriesBy(
      'lookup',
      values.map(value => nameLookup(orgId, type, value)),
    );

  const inFeed = async (shipmentId, types) =>
    (
      await records
        .where('feed', '=', nameFeed(orgId, shipmentId))
        .where('type', 'in', types)
        .execute()
    ).map(parseEntryRow);

  // The directory's records that hold an id anywhere, and perhaps a few more.
  const mentioning = async (type, id) =>
    (
      await records
        .where('feed', '=', nameFeed(orgId))
        .where('type', '=', type)
        .where('data', 'like', `%"${id}"%`)
        .execute()
    ).map(parseEntryRow);

  const directoryPage = async (type, since, limit) => {
    const rows = await records
      .select('seq')
      .where('feed', '=', nameFeed(orgId))
      .where('seq', '>', since)
      .where('type', '=', type)
      .orderBy('seq')
      .limit(limit)
      .execute();
    return rows.map(row => ({ ...parseEntryRow(row), seq: row.seq }));
  };

  const history = async ids => {
    const rows = await inSlices(ids, slice =>
      db
        .selectFrom('history')
        .select([
          'id',
          'userId',
          'type',
          'recordId',
          'status',
          'updatedAt',
          'refusal',
        ])
        .where('orgId', '=', orgId)
        .where('id', 'in', slice),
    );
    return rows.map(({ refusal, ...row }) => ({
      ...row,
      ...JSON.parse(refusal),
    }));
  };

  return {
    find,
    lookUp,
    inFeed,
    mentioning,
    directoryPage,
    history,
    get: async (type, id) => (await find([{ type, id }]))[0]?.record,
    contents: (shipmentId, type) =>
      lookupFields[type]
        ? lookUp(type, [shipmentId])
        : inFeed(shipmentId, [type]),
    uploads: ids =>
      inSlices(ids, slice =>
        db
          .selectFrom('photoUploads')
          .select(['photoId', 'hash', 'held'])
          .where('orgId', '=', orgId)
          .where('photoId', 'in', slice),
      ),
  };
};

const putRecords = bulkInsert(
  'records',
  ['key', 'orgId', 'type', 'feed', 'lookup', 'data', 'stamps', 'seq'],
  insert =>
    insert.onConflict(
      orUpdate(['key'], ['feed', 'lookup', 'data', 'stamps', 'seq']),
    ),
);

export const writeRecords = async (db, orgId, rows) => {
  await putRecords(
    db,
    rows.map(({ type, record, stamps, seq }) => [
      nameRecordKey(orgId, type, record.id),
      orgId,
      type,
      nameFeed(orgId, isContentType(type) ? record.shipmentId : ''),
      lookupFields[type]
        ? nameLookup(orgId, type, record[lookupFields[type]])
        : null,
      JSON.stringify(record),
      JSON.stringify(stamps),
      seq,
    ]),
  );
  await addSearchCodes(
    db,
    rows.map(({ type, record }) => ({
      orgId,
      key: nameRecordKey(orgId, type, record.id),
      type,
      record,
    })),
  );
};

const addHistory = bulkInsert('history', [
  'orgId',
  'id',
  'userId',
  'sentBy',
  'type',
  'recordId',
  'updatedAt',
  'fields',
  'status',
  'refusal',
  'receivedAt',
  'position',
]);

export const appendHistory = (db, orgId, entries, receivedAt) =>
  addHistory(
    db,
    entries.map((entry, position) => [
      orgId,
      entry.id,
      entry.userId,
      entry.sentBy ?? entry.userId,
      entry.type,
      entry.recordId,
      entry.updatedAt,
      JSON.stringify(entry.fields),
      entry.status,
      entry.code
        ? JSON.stringify({
            code: entry.code,
            problem: entry.problem,
            message: entry.message,
            parameters: entry.parameters,
          })
        : null,
      receivedAt,
      position,
    ]),
  );
