import { t } from '../domain/language/index.js';
import { createListeners } from '../domain/listeners.js';
import { createTurns } from '../domain/turns.js';

// A transaction cannot span an await on a phone, so its statements are
// gathered and written as one batch. Memory changes only once that is on disk,
// and listeners then hear what changed.
export const createTransactions = database => {
  const inTurn = createTurns();
  const listeners = createListeners();
  let closed = false;

  const transact = work =>
    inTurn(async () => {
      if (closed) {
        throw new Error(t('You were signed out. Sign in again to go on.'));
      }
      const statements = [];
      const effects = [];
      const written = { directory: [], shipmentIds: new Set() };
      const result = await work({
        add: more => more.forEach(statement => statements.push(statement)),
        afterCommit: effect => effects.push(effect),
        written,
      });
      if (statements.length > 0) {
        await database.batch(statements);
      }
      effects.forEach(effect => effect());
      if (effects.length > 0) {
        listeners.tell(written);
      }
      return result;
    });

  return {
    transact,
    subscribe: listeners.subscribe,
    close: () =>
      inTurn(async () => {
        if (!closed) {
          closed = true;
          await database.close();
        }
      }),
  };
};
