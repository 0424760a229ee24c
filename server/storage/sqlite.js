import Database from 'better-sqlite3';
import { join } from 'node:path';

export const sqliteFile = dataDir => join(dataDir, 'server.db');

const STATEMENTS_KEPT = 200;
const QUIET_MS = 500;

// Kysely prepares every statement anew, which costs as much as running it.
const keepingStatements = database => {
  const statements = new Map();
  return text => {
    const statement = statements.get(text) ?? database.prepare(text);
    statements.delete(text);
    statements.set(text, statement);
    if (statements.size > STATEMENTS_KEPT) {
      statements.delete(statements.keys().next().value);
    }
    return statement;
  };
};

// Commits are already safe in the log, so a failure here loses nothing.
const checkpoint = database => {
  try {
    if (!database.inTransaction) {
      database.pragma('wal_checkpoint(PASSIVE)');
    }
  } catch (error) {
    process.emitWarning(error.message);
  }
};

export const openSqlite = dataDir => {
  const database = new Database(sqliteFile(dataDir), { timeout: 30000 });
  database.pragma('journal_mode = WAL');
  // Otherwise WAL mode acknowledges commits that a power cut would lose.
  database.pragma('synchronous = FULL');
  // A statement of many rows keeps an undo log, which need not be a file.
  database.pragma('temp_store = MEMORY');
  // The log is copied into the file at a quiet moment, so that no push waits
  // for that. A server that is never quiet does it every 10,000 pages.
  database.pragma('wal_autocheckpoint = 10000');
  // From here on sqliteDialect.js does the waiting.
  database.pragma('busy_timeout = 0');
  const whenQuiet = setTimeout(checkpoint, QUIET_MS, database).unref();
  const prepare = keepingStatements(database);

  return {
    prepare: text => {
      whenQuiet.refresh();
      return prepare(text);
    },
    isInTransaction: () => database.inTransaction,
    close: () => {
      clearTimeout(whenQuiet);
      database.close();
    },
  };
};
