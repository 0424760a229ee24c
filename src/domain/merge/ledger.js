import { isContentType, recordTypes } from '../records/types.js';

// The records that one transaction has read or written, for one organisation.
// An entry is `{ type, record, stamps }`, and `reader` fetches entries:
//   find([{ type, id }])         those that exist
//   contents(shipmentId, type)   all of a shipment's records of one type
export const createLedger = reader => {
  // A slot holds one record's `entry`, and its `stored` version if it has one.
  const slotsByType = new Map(recordTypes.map(type => [type, new Map()]));
  const writtenSlots = new Set();
  const tallies = new Map();

  const findSlot = (type, id) => slotsByType.get(type)?.get(id);

  const addSlot = (type, id) => {
    const slot = { entry: undefined, stored: undefined };
    slotsByType.get(type).set(id, slot);
    return slot;
  };

  const findOrAddSlot = (type, id) => findSlot(type, id) ?? addSlot(type, id);

  const remember = entry => {
    const slot = findOrAddSlot(entry.type, entry.record.id);
    if (!slot.entry) {
      slot.entry = entry;
      slot.stored = entry.record;
    }
  };

  const load = async references => {
    const wanted = [];
    for (const reference of references) {
      if (!findSlot(reference.type, reference.id)) {
        addSlot(reference.type, reference.id);
        wanted.push(reference);
      }
    }
    if (wanted.length > 0) {
      (await reader.find(wanted)).forEach(remember);
    }
  };

  const get = (type, id) => findSlot(type, id)?.entry?.record;

  const readStamps = (type, id) => findSlot(type, id)?.entry?.stamps ?? {};

  const put = (type, record, stamps = readStamps(type, record.id)) => {
    const slot = findOrAddSlot(type, record.id);
    slot.entry = { type, record, stamps };
    writtenSlots.add(slot);
  };

  const written = () => Array.from(writtenSlots, slot => slot.entry);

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

  const listKnown = type =>
    Array.from(
      slotsByType.get(type).values(),
      slot => slot.entry?.record,
    ).filter(Boolean);

  const contents = async (shipmentId, type) => {
    (await reader.contents(shipmentId, type)).forEach(remember);
    return listKnown(type).filter(record => record.shipmentId === shipmentId);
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
      written().filter(entry => isContentType(entry.type) === isContent);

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
    listKnown,
    get,
    readStamps,
    put,
    derive,
    settle,
    written,
    // Counts one more of something in this transaction, and gives the count.
    tally: key => tallies.set(key, (tallies.get(key) ?? 0) + 1).get(key),
    // The record as it was before this transaction.
    before: (type, id) => findSlot(type, id)?.stored,
  };
};
