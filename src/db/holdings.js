// The shipments whose contents this phone keeps, and how far each is pulled.
export const openHoldings = async database => {
  const rows = await database.query(
    'SELECT shipment_id, cursor, complete FROM holdings',
  );
  const holdings = new Map(
    rows.map(row => [
      row.shipment_id,
      { cursor: Number(row.cursor), complete: row.complete === 1 },
    ]),
  );

  const set = (transaction, shipmentId, holding) => {
    transaction.add([
      [
        'INSERT OR REPLACE INTO holdings (shipment_id, cursor, complete) VALUES (?, ?, ?)',
        [shipmentId, String(holding.cursor), Number(holding.complete)],
      ],
    ]);
    transaction.afterCommit(() => {
      transaction.news.holdings ||=
        holdings.get(shipmentId)?.complete !== holding.complete;
      holdings.set(shipmentId, holding);
      transaction.news.shipmentIds.add(shipmentId);
    });
  };

  return {
    ids: () => Array.from(holdings.keys()),
    get: shipmentId => holdings.get(shipmentId),
    set,

    // A shipment with nothing in it yet has nothing to download.
    hold: (transaction, shipment) => {
      if (!holdings.has(shipment.id)) {
        set(transaction, shipment.id, {
          cursor: 0,
          complete: !shipment.contentsAt,
        });
      }
    },

    isDownloaded: shipmentId => holdings.get(shipmentId)?.complete === true,

    isCurrent: shipment => {
      const holding = holdings.get(shipment.id);
      return (
        holding?.complete === true && holding.cursor >= shipment.contentsAt
      );
    },
  };
};
