import { describeLinkTrouble } from '../../src/domain/accounts/loads.js';
import { sumBy } from '../../src/domain/collections.js';
import { BYTE_ORDER_MARK, csvRows } from '../../src/domain/csv.js';
import { signedHandOffs } from '../../src/domain/custody/index.js';
import {
  exceptionRecords,
  lockingDocuments,
} from '../../src/domain/documents/index.js';
import { createReader } from '../storage/records.js';
import {
  listShipmentsByMoveDate,
  loadDirectory,
  loadJob,
  loadSnapshots,
} from './jobs.js';

const countFindings = async (backend, shipment, directory) => {
  const job = await loadJob(backend, shipment, directory);
  const items = job.contents.all('items');
  const snapshots = await loadSnapshots(backend, lockingDocuments(job));
  const damaged = signedHandOffs(job.contents.all('handOffs'))
    .flatMap(handOff => handOff.checks)
    .filter(check => check.result === 'damaged');
  return {
    items: items.length,
    pieces: sumBy(items, item => item.quantity),
    cubicFeet: Math.round(sumBy(items, item => item.quantity * item.cubicFeet)),
    missing: items.filter(item => item.status === 'missing').length,
    newlyDamaged: new Set(damaged.map(check => check.itemId)).size,
    changedAfterSigning: exceptionRecords(job, snapshots).length,
  };
};

const columns = {
  number: 'Order #',
  moveDate: 'Move date',
  customerName: 'Customer',
  originAddress: 'Origin',
  destAddress: 'Destination',
  status: 'Status',
  custodianName: 'Custodian',
  loadNumber: 'Load #',
  items: 'Items',
  pieces: 'Pieces',
  cubicFeet: 'Cubic feet',
  missing: 'Missing',
  newlyDamaged: 'Newly damaged',
  changedAfterSigning: 'Changed after signing',
  linkState: 'Load link',
};

export const shipmentReport = async (backend, orgId, period) => {
  const shipments = await listShipmentsByMoveDate(backend, orgId, period);
  const links = await createReader(backend.db, orgId).find(
    shipments
      .filter(one => one.linkedLoadId)
      .map(({ id }) => ({ type: 'loadLinks', id })),
  );
  const linkStates = new Map(
    links.map(({ record }) => [
      record.id,
      describeLinkTrouble(record)?.label ?? 'Linked',
    ]),
  );
  const directory = await loadDirectory(backend, orgId);
  const names = Object.keys(columns);
  const table = [Object.values(columns)];
  // One job is in memory at a time.
  for (const shipment of shipments) {
    const counts = await countFindings(backend, shipment, directory);
    const row = {
      ...shipment,
      ...counts,
      linkState: linkStates.get(shipment.id),
    };
    table.push(names.map(name => row[name]));
  }
  return BYTE_ORDER_MARK + csvRows(table);
};

// What the load app reads back. It holds nothing about the customer.
export const linkedShipments = async (backend, orgId, loadId) => {
  const reader = createReader(backend.db, orgId);
  const links = await reader.lookUp('loadLinks', [loadId]);
  const states = new Map(links.map(({ record }) => [record.id, record.state]));
  const shipments = (
    await reader.find([...states.keys()].map(id => ({ type: 'shipments', id })))
  )
    .map(entry => entry.record)
    .filter(shipment => shipment.linkedLoadId === loadId && !shipment.deleted);
  const directory = await loadDirectory(backend, orgId);
  const rows = [];
  for (const shipment of shipments) {
    const { id, number, status } = shipment;
    const counts = await countFindings(backend, shipment, directory);
    rows.push({ id, number, status, linkState: states.get(id), ...counts });
  }
  return rows;
};
