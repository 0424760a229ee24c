import { byStatus, buildFilter } from '../orders/listing.js';
import { isOwnShipment } from '../orders/ownership.js';

const MOST_RESULTS = 60;

const countByStatus = lists =>
  Object.fromEntries(
    Object.entries(lists).map(([status, rows]) => [status, rows.length]),
  );

// What the Shipments screen shows for a query under its filters and status tab.
export const listResults = (
  index,
  { query, status, filters, today, userId },
) => {
  const fitsFilters = buildFilter(filters, today);
  const passes = shipment =>
    (filters.everyone || isOwnShipment(shipment, userId)) &&
    (!fitsFilters || fitsFilters(shipment));
  const inTab = {
    today,
    filter: shipment =>
      (status === 'all' || shipment.status === status) && passes(shipment),
  };

  const found = index.search(query, {
    limit: MOST_RESULTS,
    today,
    filter: passes,
  });
  const isCut = found.length === MOST_RESULTS;
  const lists = byStatus(found, result => result.shipment.status);
  const results =
    isCut && status !== 'all'
      ? index.search(query, { limit: MOST_RESULTS, ...inTab })
      : lists[status];
  return {
    results,
    isCut: results.length === MOST_RESULTS,
    // Counts of a cut list would be wrong.
    counts: isCut ? {} : countByStatus(lists),
    nearNumbers: found.length === 0 ? index.nearNumbers(query, inTab) : [],
  };
};
