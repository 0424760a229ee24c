import { newId } from '../domain/ids.js';

export const openMeta = async database => {
  const rows = await database.query('SELECT key, value FROM meta');
  const values = Object.fromEntries(
    rows.map(row => [row.key, JSON.parse(row.value)]),
  );

  const meta = {
    get: key => values[key],
    set: (transaction, key, value) => {
      transaction.add([
        [
          'INSERT OR REPLACE INTO meta (key, value) VALUES (?, ?)',
          [key, JSON.stringify(value)],
        ],
      ]);
      transaction.afterCommit(() => {
        values[key] = value;
      });
    },
  };

  // Tells this database from an earlier one of the same name.
  if (!values.instance) {
    values.instance = newId();
    await database.batch([
      [
        `INSERT INTO meta (key, value) VALUES ('instance', ?)`,
        [JSON.stringify(values.instance)],
      ],
    ]);
  }
  return meta;
};
