import { createTurns } from '../../src/domain/turns.js';

// While another thread makes a long write, writers wait here. Waiting for the
// database's lock would stop reads too: SQLite blocks the whole thread, and in
// PostgreSQL the waiters would use up the pool's connections.
export const createWriteGate = () => {
  const inTurn = createTurns();
  return { closeDuring: inTurn, pass: () => inTurn(() => {}) };
};
