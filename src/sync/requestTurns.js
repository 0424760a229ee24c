import { letOthersRun } from '../domain/pace.js';
import { createTurns } from '../domain/turns.js';

// Requests for records take turns, and their replies are stored in that order,
// so no reply overtakes a newer one.
export const createRequestTurns = () => {
  const toSend = createTurns();
  const toStore = createTurns();

  return {
    inTurn: task => toSend(() => toStore(task)),

    // Resolves at the reply, so that the next push can leave while this one is
    // being stored.
    sendAhead: (send, store) =>
      toSend(async () => {
        const reply = await send();
        const stored = toStore(() => letOthersRun().then(() => store(reply)));
        return { reply, stored };
      }),
  };
};
