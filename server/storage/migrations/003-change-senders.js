// The account that sent a change, which may only have relayed it.
export const up = db =>
  db.schema.alterTable('history').addColumn('sentBy', 'text').execute();
