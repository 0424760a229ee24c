import { appendFileSync } from 'node:fs';
import Database from 'better-sqlite3';

const MAX_BOUND_VALUES = 999;
const MAX_ROW_BYTES = 2 * 1024 * 1024;
const BINDS_TYPED_VALUES = /^\s*(insert|update|delete)\s/i;

const logged = new Set();

// Other suites send SQL that is wrong on purpose, or for an older schema.
const isLoggedSuite = () =>
  /__tests__\/(db\/database|sync\/|formats\/)/.test(
    globalThis.expect?.getState().testPath,
  );

function log(sql) {
  if (process.env.SQL_LOG && !logged.has(sql) && isLoggedSuite()) {
    logged.add(sql);
    appendFileSync(process.env.SQL_LOG, `${JSON.stringify(sql)}\n`);
  }
}

function bindValue(given, typed) {
  const value = typeof given === 'boolean' ? Number(given) : (given ?? null);
  if (value !== null && !['string', 'number'].includes(typeof value)) {
    throw new Error(`A phone cannot bind a value of type ${typeof value}.`);
  }
  if (!typed) {
    return String(value ?? '');
  }
  return Number.isSafeInteger(value) ? BigInt(value) : value;
}

function checkRowSize(values) {
  const bytes = values
    .filter(value => typeof value === 'string')
    .reduce((sum, text) => sum + Buffer.byteLength(text), 0);
  if (bytes > MAX_ROW_BYTES) {
    throw new Error('Row too big to fit into CursorWindow');
  }
}

/** A SQLite file that binds and refuses what the oldest Android does. */
export function openAndroidSqlite(file) {
  const database = new Database(file);
  database.pragma('foreign_keys = OFF');
  database.pragma('journal_mode = WAL');
  const statements = new Map();

  function run(sql, params) {
    if (params.length > MAX_BOUND_VALUES) {
      throw new Error('too many SQL variables');
    }
    const typed = BINDS_TYPED_VALUES.test(sql);
    const values = params.map(value => bindValue(value, typed));
    // Android would store such a value and then never be able to read it.
    values
      .filter(value => value?.length > MAX_ROW_BYTES / 3)
      .forEach(value => checkRowSize([value]));
    // better-sqlite3 takes ?1, ?2 … by name.
    const bound = /\?\d/.test(sql)
      ? Object.fromEntries(values.map((value, index) => [index + 1, value]))
      : values;

    // A PRAGMA does its work while it is prepared, so it cannot be reused.
    if (!statements.has(sql) || /^\s*pragma/i.test(sql)) {
      statements.set(sql, database.prepare(sql));
    }
    const statement = statements.get(sql);
    log(sql);
    if (!statement.reader) {
      statement.run(bound);
      return [];
    }
    return Array.from(statement.all(bound), row => {
      checkRowSize(Object.values(row));
      return { ...row };
    });
  }

  return {
    execute(sql, params = []) {
      try {
        return run(sql, params);
      } catch (error) {
        // Phones give a message and none of better-sqlite3's codes.
        throw new Error(error.message);
      }
    },
    isInTransaction: () => database.inTransaction,
    close: () => database.close(),
  };
}
