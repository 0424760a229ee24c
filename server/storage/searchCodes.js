import { bulkInsert, inSlices } from './database.js';
import { listCodeRows, nameCode } from './searchCodeRows.js';

const addRows = bulkInsert('searchCodes', ['code', 'key'], insert =>
  insert.onConflict(conflict => conflict.doNothing()),
);

// A row is only ever added, so a caller checks that what it finds still fits.
export const addSearchCodes = (db, entries) =>
  addRows(db, listCodeRows(entries));

// `{ type, record }` for each record that has had one of the `[kind, value]` codes.
export const findByCodes = async (db, orgId, codes) => {
  const rows = await inSlices(codes, slice =>
    db
      .selectFrom('records')
      .select(['type', 'data'])
      .where(
        'key',
        'in',
        db
          .selectFrom('searchCodes')
          .select('key')
          .where(
            'code',
            'in',
            slice.map(code => nameCode(orgId, code)),
          ),
      ),
  );
  return rows.map(({ type, data }) => ({ type, record: JSON.parse(data) }));
};
