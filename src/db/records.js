import { listCurrentDays } from '../domain/orders/current.js';
import { sameValue } from '../domain/records/edits.js';
import { createRecordSet } from '../domain/records/recordSet.js';
import {
  contentTypes,
  isContentType,
  findShipmentId,
} from '../domain/records/types.js';
import { forIds, insertRows } from './sql.js';

const SLICE = 400;
// As the index `shipments_by_day` spells it. SQLite 3.9 has no JSON functions.
const MOVE_DATE = `substr(data, instr(data, '"moveDate":"') + 12, 10)`;
const quoted = types => types.map(type => `'${type}'`).join(', ');

const isSameRecord = (held, record) => {
  if (held === record) {
    return true;
  }
  if (!held || Object.keys(held).length !== Object.keys(record).length) {
    return false;
  }
  for (const name in record) {
    if (held[name] !== record[name] && !sameValue(held[name], record[name])) {
      return false;
    }
  }
  return true;
};

// The records table and its copy in memory: the organisation's directory, and
// the contents of each shipment that has been opened since the app started.
// A write is `{ type, id, record }`, with no record to take one away.
export const openRecords = async database => {
  const directory = createRecordSet();
  const contentsById = new Map();

  const readInto = async (set, [sql, params]) => {
    const rows = await database.query(sql, params);
    return rows.map(({ type, data }) => {
      const record = JSON.parse(data);
      set.put(type, record);
      return { type, id: record.id, record };
    });
  };

  // The user's own work and current jobs are read first, so that a large
  // organisation does not hold up the first screen.
  await readInto(directory, [
    `SELECT type, data FROM records WHERE type IN ('organisations', 'crew')`,
  ]);
  await readInto(directory, [
    `SELECT type, data FROM records
      WHERE shipment_id IN (SELECT shipment_id FROM holdings)
      AND type IN ('shipments', 'tagRolls', 'loadLinks')`,
  ]);

  const days = listCurrentDays(Date.now());
  await readInto(directory, [
    `SELECT type, data FROM records
      WHERE type = 'shipments' AND ${MOVE_DATE} BETWEEN ? AND ?`,
    [days[0], days[days.length - 1]],
  ]);

  // Gives the last id read, or null at the end.
  const loadSlice = async (transaction, type, afterId) => {
    const writes = await readInto(directory, [
      `SELECT type, data FROM records WHERE type = ? AND id > ?
        ORDER BY id LIMIT ${SLICE}`,
      [type, afterId],
    ]);
    transaction.afterCommit(() =>
      Object.assign(transaction.written, { directory: writes, loading: true }),
    );
    return writes.length === SLICE ? writes[SLICE - 1].id : null;
  };

  const loadContents = async shipmentId => {
    if (!contentsById.has(shipmentId)) {
      const contents = createRecordSet();
      await readInto(contents, [
        `SELECT type, data FROM records
          WHERE shipment_id = ? AND type IN (${quoted(contentTypes)})`,
        [shipmentId],
      ]);
      const rollIds = new Set(contents.all('items').map(tag => tag.tagRollId));
      for (const statement of forIds(
        `SELECT type, data FROM records WHERE type = 'tagRolls' AND id IN`,
        Array.from(rollIds).filter(id => !directory.get('tagRolls', id)),
      )) {
        await readInto(directory, statement);
      }
      contentsById.set(shipmentId, contents);
    }
    return contentsById.get(shipmentId);
  };

  const remember = ({ type, id, record, shipmentId }, written) => {
    const owner = record ? findShipmentId(type, record) : shipmentId;
    const set = isContentType(type) ? contentsById.get(owner) : directory;
    if (!isContentType(type)) {
      written.directory.push({ type, id, record });
      // A roll that moves on leaves its old job too.
      written.shipmentIds.add(directory.get(type, id)?.shipmentId);
    }
    written.shipmentIds.add(owner);
    if (record) {
      set?.put(type, record);
    } else {
      set?.drop(type, id);
    }
  };

  // Most of the reply to a push is what the phone already holds.
  const isHeld = (type, record) =>
    isContentType(type) &&
    isSameRecord(
      contentsById.get(record.shipmentId)?.get(type, record.id),
      record,
    );

  const write = (transaction, writes) => {
    transaction.add(
      insertRows(
        'INSERT OR REPLACE INTO records (type, id, shipment_id, data)',
        writes
          .filter(({ record }) => record)
          .map(({ type, id, record }) => [
            type,
            id,
            findShipmentId(type, record),
            JSON.stringify(record),
          ]),
      ),
    );
    transaction.add(
      writes
        .filter(({ record }) => !record)
        .map(({ type, id }) => [
          'DELETE FROM records WHERE type = ? AND id = ?',
          [type, id],
        ]),
    );
    if (writes.length > 0) {
      transaction.afterCommit(() =>
        writes.forEach(one => remember(one, transaction.written)),
      );
    }
  };

  const dropContents = (transaction, shipmentId) => {
    transaction.add([
      [
        `DELETE FROM records WHERE shipment_id = ? AND type IN (${quoted(contentTypes)})`,
        [shipmentId],
      ],
    ]);
    transaction.afterCommit(() => contentsById.delete(shipmentId));
  };

  return {
    directory,
    dropContents,
    loadedContents: shipmentId => contentsById.get(shipmentId),
    loadSlice,
    loadContents,
    isHeld,
    write,
  };
};
