import { HOUR } from '../domain/durations.js';

// The shipments whose contents this phone keeps. A holding says how far one is
// pulled, when the user last touched it, and whether they have worked on it.
export const openHoldings = async (database, clock) => {
  const rows = await database.query(
    'SELECT shipment_id, cursor, complete, touched_at, worked_on FROM holdings ORDER BY rowid',
  );
  const holdings = new Map(
    rows.map(row => [
      row.shipment_id,
      {
        cursor: Number(row.cursor),
        complete: row.complete === 1,
        touchedAt: Number(row.touched_at),
        isWorkedOn: row.worked_on === 1,
      },
    ]),
  );
  // What a transaction has set so far, as it may set one holding twice.
  const staged = new WeakMap();

  const write = (transaction, shipmentId, holding, statement) => {
    staged.set(
      transaction,
      (staged.get(transaction) ?? new Map()).set(shipmentId, holding),
    );
    transaction.add([statement]);
    transaction.afterCommit(() => {
      transaction.written.holdings ||=
        holdings.get(shipmentId)?.complete !== holding?.complete;
      if (holding) {
        holdings.set(shipmentId, holding);
      } else {
        holdings.delete(shipmentId);
      }
      transaction.written.shipmentIds.add(shipmentId);
    });
  };

  const find = (transaction, shipmentId) =>
    staged.get(transaction)?.get(shipmentId) ?? holdings.get(shipmentId);

  const set = (transaction, shipmentId, changes) => {
    const holding = {
      touchedAt: clock.now(),
      isWorkedOn: false,
      ...find(transaction, shipmentId),
      ...changes,
    };
    write(transaction, shipmentId, holding, [
      `INSERT OR REPLACE INTO holdings (shipment_id, cursor, complete, touched_at, worked_on)
        VALUES (?, ?, ?, ?, ?)`,
      [
        shipmentId,
        String(holding.cursor),
        Number(holding.complete),
        String(holding.touchedAt),
        Number(holding.isWorkedOn),
      ],
    ]);
  };

  // A shipment with nothing in it yet has nothing to download.
  const hold = (transaction, shipment) => {
    if (!find(transaction, shipment.id)) {
      set(transaction, shipment.id, {
        cursor: 0,
        complete: !shipment.contentsAt,
      });
    }
  };

  return {
    ids: () => Array.from(holdings.keys()),
    get: shipmentId => holdings.get(shipmentId),
    set,
    hold,

    // The user has opened the shipment, or with `isWork` saved something on it.
    touch: (transaction, shipment, { isWork = false } = {}) => {
      hold(transaction, shipment);
      const { touchedAt, isWorkedOn } = find(transaction, shipment.id);
      if ((isWork && !isWorkedOn) || Math.abs(clock.now() - touchedAt) > HOUR) {
        set(transaction, shipment.id, {
          touchedAt: clock.now(),
          isWorkedOn: isWorkedOn || isWork,
        });
      }
    },

    drop: (transaction, shipmentId) =>
      write(transaction, shipmentId, undefined, [
        'DELETE FROM holdings WHERE shipment_id = ?',
        [shipmentId],
      ]),

    isDownloaded: shipmentId => holdings.get(shipmentId)?.complete === true,

    isCurrent: shipment => {
      const holding = holdings.get(shipment.id);
      return (
        holding?.complete === true && holding.cursor >= shipment.contentsAt
      );
    },
  };
};
