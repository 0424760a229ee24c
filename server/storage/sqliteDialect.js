import { setImmediate, setTimeout } from 'node:timers/promises';
import { SqliteDialect } from 'kysely';
import { MINUTE } from '../../src/domain/durations.js';
import { ruleError } from '../../src/domain/errors/index.js';
import { createTurns } from '../../src/domain/turns.js';
import { openSqlite } from './sqlite.js';

const RETRY_MS = 10;
const PATIENCE_MS = 4 * MINUTE;

// SQLite's own wait for another process's lock would stop the whole thread.
const whenUnlocked = async run => {
  const giveUpAt = performance.now() + PATIENCE_MS;
  while (performance.now() < giveUpAt) {
    try {
      return run();
    } catch (error) {
      if (!error.code?.startsWith('SQLITE_BUSY')) {
        throw error;
      }
    }
    await setTimeout(RETRY_MS);
  }
  throw ruleError('server_busy');
};

const execute = (database, { sql, parameters }) => {
  const statement = database.prepare(sql);
  if (statement.reader) {
    return { rows: statement.all(parameters) };
  }
  const { changes } = statement.run(parameters);
  return { rows: [], numAffectedRows: BigInt(changes) };
};

// Kysely's own driver has one connection, so a write that waits holds up every
// read. Here writes take turns on one connection, and reads have another.
const createDriver = dataDir => {
  const inTurn = createTurns();
  let reader;
  let writer;

  // Gives the function that ends the turn. Other requests are heard between
  // turns, however long the queue.
  const takeTurn = () =>
    new Promise(begin => {
      inTurn(() => new Promise(begin).then(() => setImmediate()));
    });

  const finish = (connection, command) => {
    // A failed write, as on a full disk, may have rolled back by itself.
    if (command === 'commit' || writer.isInTransaction()) {
      writer.prepare(command).run();
    }
    connection.endTurn();
    connection.endTurn = null;
  };

  const createConnection = () => {
    const connection = {
      endTurn: null,
      executeQuery: async query => {
        if (connection.endTurn) {
          return execute(writer, query);
        }
        if (/^\s*select\b/i.test(query.sql)) {
          return whenUnlocked(() => execute(reader, query));
        }
        const endTurn = await takeTurn();
        return whenUnlocked(() => execute(writer, query)).finally(endTurn);
      },
    };
    return connection;
  };

  return {
    init: async () => {
      writer = openSqlite(dataDir);
      reader = openSqlite(dataDir);
    },
    acquireConnection: async () => createConnection(),
    releaseConnection: async () => {},
    // Taking the lock first means that no later statement can meet it.
    beginTransaction: async (connection, { accessMode }) => {
      const endTurn = await takeTurn();
      const command = accessMode === 'read only' ? 'begin' : 'begin immediate';
      await whenUnlocked(() => writer.prepare(command).run()).catch(error => {
        endTurn();
        throw error;
      });
      connection.endTurn = endTurn;
    },
    commitTransaction: async connection => finish(connection, 'commit'),
    rollbackTransaction: async connection =>
      connection.endTurn && finish(connection, 'rollback'),
    destroy: () =>
      inTurn(() => {
        reader.close();
        writer.close();
      }),
  };
};

export const createSqliteDialect = dataDir =>
  Object.assign(new SqliteDialect({}), {
    createDriver: () => createDriver(dataDir),
  });
