import { bulkInsert, inSlices, orUpdate } from './database.js';

// What the last import said about each order or load, which tells the next
// import what the file has changed and what people have.

export const findImportedRows = async ({ db, orgId }, kind, ids) => {
  const rows = await inSlices(ids, slice =>
    db
      .selectFrom('importedRows')
      .select(['id', 'data'])
      .where('orgId', '=', orgId)
      .where('kind', '=', kind)
      .where('id', 'in', slice),
  );
  return new Map(rows.map(({ id, data }) => [id, JSON.parse(data)]));
};

const putRows = bulkInsert(
  'importedRows',
  ['orgId', 'kind', 'id', 'data'],
  insert => insert.onConflict(orUpdate(['orgId', 'kind', 'id'], ['data'])),
);

export const saveImportedRows = ({ db, orgId }, kind, rows) =>
  putRows(
    db,
    rows.map(({ id, values }) => [orgId, kind, id, JSON.stringify(values)]),
  );
