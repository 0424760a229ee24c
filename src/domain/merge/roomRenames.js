import {
  compareVersions,
  findWinner,
  listVersions,
} from '../records/versions.js';

// The name that a room has now, to someone who had seen only `seenIds`.
export const followRenames = (name, renames, seenIds = []) =>
  renames.reduce(
    (room, { id, from, to }) =>
      room === from && !seenIds.includes(id) ? to : room,
    name,
  );

// A shipment's renames in order. When two people rename one room, the later
// rename applies to the result of the earlier, so one room is left.
export const listRenames = shipment => {
  const renames = [];
  const versions = (shipment?.versions?.renamedRoom ?? [])
    .filter(({ value }) => value)
    .sort((a, b) => a.value.number - b.value.number || compareVersions(a, b));
  for (const version of versions) {
    const { from: typed, to } = version.value;
    const from = followRenames(typed, renames, version.renames);
    renames.push({ id: version.id, typed, from, to });
  }
  return renames;
};

// Someone who uses a name after seeing it renamed means a new room.
export const listRenameIds = (shipment, names) =>
  listRenames(shipment)
    .filter(({ typed, from }) => names.includes(typed) || names.includes(from))
    .map(({ id }) => id);

const placeItem = (ledger, item, renames) => {
  const versions = listVersions(
    item,
    'room',
    ledger.readStamps('items', item.id),
  );
  const written = findWinner(versions);
  const room = followRenames(written.value, renames, written.renames);
  if (room !== item.room) {
    ledger.put('items', {
      ...item,
      room,
      versions: { ...item.versions, room: versions },
    });
  }
};

// Moves the items that were put in a room while someone else renamed it.
export const deriveRooms = async (ledger, shipmentId, written) => {
  const shipment = ledger.get('shipments', shipmentId);
  const renames = listRenames(shipment);
  if (renames.length > 0) {
    const before = ledger.before('shipments', shipmentId);
    const items =
      before?.versions?.renamedRoom === shipment.versions.renamedRoom
        ? written.items
        : await ledger.contents(shipmentId, 'items');
    items.forEach(({ id }) =>
      placeItem(ledger, ledger.get('items', id), renames),
    );
  }
};
