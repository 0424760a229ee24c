import { sumBy } from '../../src/domain/collections.js';
import { BYTE_ORDER_MARK, csvRows } from '../../src/domain/csv.js';
import { DAY } from '../../src/domain/durations.js';
import { ruleError } from '../../src/domain/errors/index.js';
import {
  tablesByHandOffDate,
  tablesByMoveDate,
} from '../../src/domain/office/exportTables.js';
import {
  listShipments,
  listShipmentsByMoveDate,
  loadDirectory,
  loadJob,
} from './jobs.js';
import { shipmentReport } from './reports.js';

const MOST_ITEMS = 500000;

// A hand-off comes after its order was made, and before it reached the server.
// The margins are for time zones and wrong clocks.
const mayHaveHandOffIn =
  ({ from, to }) =>
  ({ contentsAt, createdAt, itemCount, signed, unsignedEvent }) =>
    (signed || unsignedEvent) &&
    itemCount > 0 &&
    !(contentsAt / 1000 < Date.parse(from) - 2 * DAY) &&
    !(Date.parse(createdAt) > Date.parse(to) + 2 * DAY);

async function buildTable(backend, orgId, kind, period) {
  const { columns, listRows, combine } =
    tablesByMoveDate[kind] ?? tablesByHandOffDate[kind];
  const shipments = tablesByMoveDate[kind]
    ? await listShipmentsByMoveDate(backend, orgId, period)
    : await listShipments(backend, orgId, mayHaveHandOffIn(period));
  if (sumBy(shipments, shipment => shipment.itemCount) > MOST_ITEMS) {
    throw ruleError('export_too_large', {
      most: MOST_ITEMS.toLocaleString('en-US'),
    });
  }
  const directory = await loadDirectory(backend, orgId);
  const readers = Object.values(columns);
  const toText = rows =>
    rows.length > 0
      ? csvRows(rows.map(row => readers.map(read => read(row))))
      : '';
  // One job is in memory at a time, and rows wait only if they are to be combined.
  const parts = [];
  for (const shipment of shipments.filter(({ contentsAt }) => contentsAt)) {
    const rows = listRows(await loadJob(backend, shipment, directory), period);
    parts.push(combine ? rows : toText(rows));
  }
  const body = combine ? toText(combine(parts.flat())) : parts.join('');
  return BYTE_ORDER_MARK + csvRows([Object.keys(columns)]) + body;
}

export const buildExport = (backend, { orgId, kind, period }) =>
  kind === 'shipments'
    ? shipmentReport(backend, orgId, period)
    : buildTable(backend, orgId, kind, period);
