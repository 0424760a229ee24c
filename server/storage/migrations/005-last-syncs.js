// When each person last synced. Until they do again, their last change stands in.
export const up = async db => {
  await db.schema.alterTable('users').addColumn('syncedAt', 'bigint').execute();
  const lastChanges = await db
    .selectFrom('history')
    .select(eb => ['userId', eb.fn.max('receivedAt').as('syncedAt')])
    .where('userId', 'is not', null)
    .groupBy('userId')
    .execute();
  for (const { userId, syncedAt } of lastChanges) {
    await db
      .updateTable('users')
      .set({ syncedAt })
      .where('id', '=', userId)
      .execute();
  }
};
