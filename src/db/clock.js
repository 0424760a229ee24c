const DRIFT_WORTH_SAVING = 500;

// Stamps for changes. They follow the server's clock, not the phone's, and
// never run backwards while any change is unsent.
export const createClock = (meta, phoneTime) => {
  const now = () => phoneTime() + (meta.get('clockOffset') ?? 0);
  const lastStamp = () => meta.get('lastStamp') ?? 0;

  return {
    now,

    // An edit is always later than the versions that its author was shown.
    stamp: (transaction, seenRecords) => {
      const stamp = seenRecords.reduce(
        (latest, record) => Math.max(latest, Date.parse(record.updatedAt) + 1),
        Math.max(now(), lastStamp() + 1),
      );
      meta.set(transaction, 'lastStamp', stamp);
      return new Date(stamp).toISOString();
    },

    correct: (transaction, serverTime, { allSent }) => {
      if (Math.abs(serverTime - now()) > DRIFT_WORTH_SAVING) {
        meta.set(transaction, 'clockOffset', serverTime - phoneTime());
      }
      // The server clamped any stamp from the future, so forget it here too.
      if (allSent && lastStamp() > serverTime) {
        meta.set(transaction, 'lastStamp', serverTime);
      }
    },
  };
};
