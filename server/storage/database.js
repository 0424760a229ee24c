import {
  CompiledQuery,
  DEFAULT_MIGRATION_TABLE,
  Kysely,
  Migrator,
  PostgresDialect,
} from 'kysely';
import { migrations } from './migrations/index.js';
import { createSqliteDialect } from './sqliteDialect.js';

// The driver is loaded only where PostgreSQL is used.
const openPool = async connectionString => {
  const { default: pg } = await import('pg');
  // Cursors are microseconds, which a JavaScript number holds exactly.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types });
  // The pool replaces a lost connection. Unheard, the loss ends the process.
  const warn = error => process.emitWarning(error.message);
  pool.on('error', warn);
  pool.on('connect', client => client.on('error', warn));
  return pool;
};

export const connect = ({ dataDir, databaseUrl }) =>
  new Kysely({
    dialect: databaseUrl
      ? new PostgresDialect({ pool: () => openPool(databaseUrl) })
      : createSqliteDialect(dataDir),
  });

export const migrate = async (db, target = Object.keys(migrations).at(-1)) => {
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateTo(target);
  if (error) {
    throw error;
  }
};

export const latestMigration = async db => {
  const { name } = await db
    .selectFrom(DEFAULT_MIGRATION_TABLE)
    .select('name')
    .orderBy('name', 'desc')
    .executeTakeFirstOrThrow();
  return name;
};

const ROWS_PER_STATEMENT = 200;

// Runs one statement for each slice of a list, and joins their rows.
export const inSlices = async (list, statementFor) => {
  const results = [];
  for (let at = 0; at < list.length; at += ROWS_PER_STATEMENT) {
    const slice = list.slice(at, at + ROWS_PER_STATEMENT);
    results.push(await statementFor(slice).execute());
  }
  return results.flat();
};

// Inserts rows, given as lists of values in the order of `columns`. Building a
// statement of many rows costs more than running it, so each size is built once.
export const bulkInsert = (table, columns, finish = insert => insert) => {
  const byDialect = new WeakMap();
  const blank = Object.fromEntries(columns.map(name => [name, '']));

  const compiled = (db, count) => {
    const dialect = db.getExecutor().adapter.constructor;
    if (!byDialect.has(dialect)) {
      byDialect.set(dialect, []);
    }
    return (byDialect.get(dialect)[count] ??= finish(
      db.insertInto(table).values(Array(count).fill(blank)),
    ).compile().sql);
  };

  return (db, rows) =>
    inSlices(rows, slice => ({
      execute: () =>
        db.executeQuery(
          CompiledQuery.raw(compiled(db, slice.length), [].concat(...slice)),
        ),
    }));
};

// Makes an insert overwrite `columns` of the row that has the same `key`.
export const orUpdate = (key, columns) => conflict =>
  conflict
    .columns(key)
    .doUpdateSet(eb =>
      Object.fromEntries(
        columns.map(name => [name, eb.ref(`excluded.${name}`)]),
      ),
    );

export const orIgnore = conflict => conflict.doNothing();
