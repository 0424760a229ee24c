import { linkLoad, writeLink } from '../../src/domain/merge/index.js';
import { ruleError } from '../../src/domain/errors/index.js';
import { parseOrThrow } from '../../src/domain/records/types.js';
import { isAdmin } from '../../src/domain/roles.js';
import { inSlices, orUpdate } from '../storage/database.js';
import { transact } from '../storage/transaction.js';
import { loadSchema } from './schemas.js';
import { sha256 } from './secrets.js';

// A load names its driver by e-mail, so either may be added first.
const selectLoads = (db, orgId) =>
  db
    .selectFrom('loads')
    .leftJoin('users', join =>
      join
        .onRef('users.email', '=', 'loads.driverEmail')
        .onRef('users.orgId', '=', 'loads.orgId')
        .on('users.removed', '=', 0),
    )
    .select(['loadId', 'data', 'users.id as driverUserId'])
    .where('loads.orgId', '=', orgId);

const describe = ({ data, driverUserId }) => {
  const { loadId, loadNumber, origin, destination, pickupDate } =
    JSON.parse(data);
  const version = sha256(data).slice(0, 16);
  return {
    loadId,
    loadNumber,
    origin,
    destination,
    pickupDate,
    driverUserId,
    version,
  };
};

const findLoads = ({ db, orgId }, ids) =>
  inSlices(ids, slice => selectLoads(db, orgId).where('loadId', 'in', slice));

export const listLoads = async ({ db }, user) => {
  const all = selectLoads(db, user.orgId).orderBy('loadId');
  const query = isAdmin(user) ? all : all.where('users.id', '=', user.id);
  return (await query.execute()).map(describe);
};

// With a `version`, the load must still be what the user was shown.
export const linkShipment = (backend, user, shipmentId, loadId, version) =>
  transact(backend, user.orgId, async transaction => {
    const [row] = await findLoads(transaction, loadId === null ? [] : [loadId]);
    return linkLoad(
      transaction.ledger,
      { shipmentId, loadId, version, load: row && describe(row) },
      transaction.authorFor(user),
    );
  });

// Brings the shipments on these loads into line with them, and returns links.
const followLoads = async (transaction, loadIds) => {
  const { ledger, reader } = transaction;
  const links = (await reader.lookUp('loadLinks', loadIds))
    .map(entry => entry.record)
    .filter(link => !link.deleted);
  const rows = await findLoads(
    transaction,
    links.map(link => link.loadId),
  );
  const drivers = new Map(rows.map(row => [row.loadId, row.driverUserId]));
  await ledger.load(links.map(({ id }) => ({ type: 'shipments', id })));
  for (const { id, loadId } of links) {
    const loadDriverId = drivers.get(loadId) ?? null;
    ledger.derive('shipments', id, { loadDriverId });
  }
  return links;
};

const markStale = async (transaction, loadIds, { withdrawn = false } = {}) => {
  const { ledger, authorFor } = transaction;
  for (const link of await followLoads(transaction, loadIds)) {
    const state = link.state === 'linked' ? 'stale' : link.state;
    if (state !== link.state || withdrawn !== Boolean(link.withdrawn)) {
      await writeLink(ledger, link.id, { state, withdrawn }, authorFor());
    }
  }
};

export const refreshDriver = async (transaction, email) => {
  const rows = await selectLoads(transaction.db, transaction.orgId)
    .where('driverEmail', '=', email)
    .execute();
  await followLoads(
    transaction,
    rows.map(row => row.loadId),
  );
};

export const findStoredLoads = async (source, ids) =>
  new Map(
    (await findLoads(source, ids)).map(row => [
      row.loadId,
      JSON.parse(row.data),
    ]),
  );

// Adds or updates loads. A field that is left out keeps its value.
export const storeLoads = async (transaction, loads) => {
  const { db, orgId } = transaction;
  const sent = new Map(loads.map(load => [load.loadId, load]));
  const stored = await findStoredLoads(transaction, [...sent.keys()]);
  const rows = Array.from(sent, ([loadId, fields]) => {
    const load = parseOrThrow(loadSchema, { ...stored.get(loadId), ...fields });
    const { driverEmail } = load;
    return { orgId, loadId, driverEmail, data: JSON.stringify(load) };
  }).filter(row => row.data !== JSON.stringify(stored.get(row.loadId)));

  await inSlices(rows, slice =>
    db
      .insertInto('loads')
      .values(slice)
      .onConflict(orUpdate(['orgId', 'loadId'], ['driverEmail', 'data'])),
  );
  await markStale(
    transaction,
    rows.map(row => row.loadId),
  );
  const created = sent.size - stored.size;
  return {
    created,
    updated: rows.length - created,
    unchanged: sent.size - rows.length,
  };
};

export const saveLoads = (backend, orgId, loads) =>
  transact(backend, orgId, transaction => storeLoads(transaction, loads));

export const withdrawLoad = (backend, orgId, loadId) =>
  transact(backend, orgId, async transaction => {
    const { numDeletedRows } = await transaction.db
      .deleteFrom('loads')
      .where('orgId', '=', orgId)
      .where('loadId', '=', loadId)
      .executeTakeFirst();
    if (!numDeletedRows) {
      throw ruleError('load_not_found');
    }
    await markStale(transaction, [loadId], { withdrawn: true });
  });

export const rejectLink = (backend, orgId, shipmentId) =>
  transact(backend, orgId, async ({ ledger, authorFor }) => {
    const link = await ledger.fetch('loadLinks', shipmentId);
    if (!link || link.deleted) {
      throw ruleError('linked_shipment_not_found');
    }
    return writeLink(ledger, shipmentId, { state: 'error' }, authorFor());
  });
