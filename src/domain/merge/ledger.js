import { isContentType, recordKey } from '../records/types.js';

// The records that one transaction has read or written, for one organisation.
// An entry is `{ type, record, stamps }`, and `reader` fetches entries:
//   find([{ type, id }])         those that exist
//   contents(shipmentId, type)   all of a shipment's records of one type
export const createLedger = reader => {
  const entries = new Map();
  const stored = new Map();
  const written = new Map();

  const remember = entry => {
    const key = recordKey(entry.type, entry.record.id);
    if (!entries.get(key)) {
      entries.set(key, entry);
      stored.set(key, entry.record);
    }
  };

  const load = async references => {
    const wanted = [];
    for (const reference of references) {
      const key = recordKey(reference.type, reference.id);
      if (!entries.has(key)) {
        entries.set(key, undefined);
        wanted.push(reference);
      }
    }
    if (wanted.length > 0) {
      (await reader.find(wanted)).forEach(remember);
    }
  };

  const get = (type, id) => entries.get(recordKey(type, id))?.record;

  const stampsOf = (type, id) => entries.get(recordKey(type, id))?.stamps ?? {};

  const put = (type, record, stamps = stampsOf(type, record.id)) => {
    const key = recordKey(type, record.id);
    const entry = { type, record, stamps };
    entries.set(key, entry);
    written.set(key, entry);
  };

  // Sets fields that the server owns. Writes nothing if none differs.
  const derive = (type, id, fields) => {
    const record = get(type, id);
    if (Object.keys(fields).some(name => record[name] !== fields[name])) {
      put(type, { ...record, ...fields });
    }
  };

  const fetch = async (type, id) => {
    await load([{ type, id }]);
    return get(type, id);
  };

  const contents = async (shipmentId, type) => {
    (await reader.contents(shipmentId, type)).forEach(remember);
    return Array.from(entries.values())
      .filter(
        entry => entry?.type === type && entry.record.shipmentId === shipmentId,
      )
      .map(entry => entry.record);
  };

  // Gives every written record its place in the feed, after `clock`. Contents
  // come first, so that each shipment can say when they last changed.
  const settle = async (clock, now) => {
    let seq = Math.max(clock, now * 1000);
    const place = ({ type, record, stamps }) => ({
      seq: (seq += 1),
      type,
      record,
      stamps,
    });
    const writtenWhere = isContent =>
      Array.from(written.values()).filter(
        entry => isContentType(entry.type) === isContent,
      );

    const contentRows = writtenWhere(true).map(place);
    const latest = new Map(
      contentRows.map(row => [row.record.shipmentId, row.seq]),
    );
    await load(Array.from(latest.keys(), id => ({ type: 'shipments', id })));
    const advanced = Array.from(latest, ([shipmentId, to]) => {
      const from = get('shipments', shipmentId).contentsAt;
      derive('shipments', shipmentId, { contentsAt: to });
      return { shipmentId, from, to };
    });
    const rows = [...contentRows, ...writtenWhere(false).map(place)];
    return { rows, advanced, clock: rows.length > 0 ? seq : clock };
  };

  return {
    load,
    remember,
    fetch,
    contents,
    get,
    stampsOf,
    put,
    derive,
    settle,
    written: () => Array.from(written.values()),
    // The record as it was before this transaction.
    before: (type, id) => stored.get(recordKey(type, id)),
  };
};
