const ROWS_PER_INSERT = 200;

// Until now only the history told what an import had said. Its entries are the
// ones that no user made.
const listEarlierImports = async db => {
  const entries = await db
    .selectFrom('history')
    .select(['orgId', 'recordId', 'fields'])
    .where('type', '=', 'shipments')
    .where('userId', 'is', null)
    .orderBy('receivedAt')
    .orderBy('position')
    .execute();
  const rows = new Map();
  for (const { orgId, recordId: id, fields } of entries) {
    const key = `${orgId}/${id}`;
    const values = { ...rows.get(key)?.values, ...JSON.parse(fields) };
    rows.set(key, { orgId, id, values });
  }
  return Array.from(rows.values(), ({ orgId, id, values }) => ({
    orgId,
    kind: 'shipments',
    id,
    data: JSON.stringify(values),
  }));
};

export const up = async db => {
  let table = db.schema.createTable('importedRows');
  for (const column of ['orgId', 'kind', 'id', 'data']) {
    table = table.addColumn(column, 'text', definition => definition.notNull());
  }
  await table
    .addPrimaryKeyConstraint('importedRowsKey', ['orgId', 'kind', 'id'])
    .execute();

  const rows = await listEarlierImports(db);
  for (let at = 0; at < rows.length; at += ROWS_PER_INSERT) {
    await db
      .insertInto('importedRows')
      .values(rows.slice(at, at + ROWS_PER_INSERT))
      .execute();
  }
};
