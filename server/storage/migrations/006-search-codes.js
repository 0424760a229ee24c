import { listCodeRows, searchableTypes } from '../searchCodeRows.js';

const PAGE = 500;

export const up = async db => {
  await db.schema
    .createTable('searchCodes')
    .addColumn('code', 'text', column => column.notNull())
    .addColumn('key', 'text', column => column.notNull())
    .addPrimaryKeyConstraint('searchCodesKey', ['code', 'key'])
    .execute();

  for (let after = ''; after !== undefined;) {
    const rows = await db
      .selectFrom('records')
      .select(['orgId', 'key', 'type', 'data'])
      .where('key', '>', after)
      .where('type', 'in', searchableTypes)
      .orderBy('key')
      .limit(PAGE)
      .execute();
    const codes = listCodeRows(
      rows.map(row => ({ ...row, record: JSON.parse(row.data) })),
    );
    if (codes.length > 0) {
      await db
        .insertInto('searchCodes')
        .values(codes.map(([code, key]) => ({ code, key })))
        .onConflict(conflict => conflict.doNothing())
        .execute();
    }
    after = rows.at(-1)?.key;
  }
};
