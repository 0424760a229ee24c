// Forms in progress, kept so that they outlive the app being killed.
export const openDrafts = (database, transact) => {
  // A null value removes the draft.
  const set = (transaction, key, value) =>
    transaction.add([
      value === null
        ? ['DELETE FROM drafts WHERE key = ?', [key]]
        : [
            'INSERT OR REPLACE INTO drafts (key, data) VALUES (?, ?)',
            [key, JSON.stringify(value)],
          ],
    ]);

  return {
    set,
    write: (key, value) =>
      transact(transaction => set(transaction, key, value)),
    read: key =>
      transact(async () => {
        const [row] = await database.query(
          'SELECT data FROM drafts WHERE key = ?',
          [key],
        );
        return row ? JSON.parse(row.data) : null;
      }),
  };
};
