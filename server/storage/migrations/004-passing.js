import { createSecretKey } from '../../../src/domain/passing/statements.js';

// Every key for passing work between phones follows from this secret.
// `passwordSetAt` tells which phones were certified before a new password.
export const up = async db => {
  await db
    .insertInto('settings')
    .values({ name: 'passingSecret', value: createSecretKey() })
    .execute();
  await db.schema
    .alterTable('users')
    .addColumn('passwordSetAt', 'bigint')
    .execute();
};
