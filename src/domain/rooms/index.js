import { foldRoomName } from '../catalog/translate.js';
import { itemFields } from '../records/schemas/items.js';
import { parseOrThrow } from '../records/types.js';
import { ruleError } from '../errors/index.js';

export const roomsOfJob = ({ shipment, contents }) => {
  const rooms = new Set(shipment.rooms);
  contents.all('items').forEach(item => rooms.add(item.room));
  return Array.from(rooms);
};

const checkedName = typed => {
  if (typed.trim() === '') {
    throw ruleError('room_unnamed');
  }
  return parseOrThrow(itemFields.room, typed.replace(/\s+/g, ' '));
};

// The job's own spelling of a room, so that "kitchen" joins "Kitchen".
export const roomNamed = (job, typed) => {
  const name = checkedName(typed);
  const rooms = roomsOfJob(job);
  return rooms.includes(name)
    ? name
    : (rooms.find(room => foldRoomName(room) === foldRoomName(name)) ?? name);
};

// "Bedroom", or "Bedroom 2" when `rooms` has one already.
export const unusedRoomName = (rooms, kind) => {
  const taken = new Set(rooms.map(foldRoomName));
  let name = kind;
  for (let number = 2; taken.has(foldRoomName(name)); number += 1) {
    name = `${kind} ${number}`;
  }
  return name;
};

const listRooms = ({ shipment }, rooms) => ({
  type: 'shipments',
  id: shipment.id,
  fields: { rooms },
});

export const addRoom = (job, typed) => {
  const name = roomNamed(job, typed);
  const { rooms } = job.shipment;
  return rooms.includes(name) ? [] : [listRooms(job, [...rooms, name])];
};

const placeIn = room => item => ({
  type: 'items',
  id: item.id,
  fields: { room },
});

const countRenames = ({ versions }) =>
  Math.max(
    0,
    ...(versions?.renamedRoom ?? []).map(one => one.value?.number ?? 0),
  );

export const renameRoom = (job, room, typed) => {
  const name = checkedName(typed);
  const twin = roomsOfJob(job).find(
    other => other !== room && foldRoomName(other) === foldRoomName(name),
  );
  if (twin) {
    throw ruleError('room_exists', { room: twin });
  }
  if (name === room) {
    return [];
  }
  const { id, rooms } = job.shipment;
  const fields = {
    rooms: rooms.map(other => (other === room ? name : other)),
    renamedRoom: {
      number: countRenames(job.shipment) + 1,
      from: room,
      to: name,
    },
  };
  return [
    { type: 'shipments', id, fields },
    ...job.contents
      .where('items', 'room', room)
      .map(item => ({ ...placeIn(name)(item), followsRename: true })),
  ];
};

export const removeRoom = (job, room) => {
  if (job.contents.where('items', 'room', room).length > 0) {
    throw ruleError('room_in_use', { room });
  }
  const rooms = job.shipment.rooms.filter(other => other !== room);
  return [listRooms(job, rooms)];
};

export const moveItems = (job, itemIds, typed) => {
  const room = roomNamed(job, typed);
  return itemIds
    .map(id => job.contents.get('items', id))
    .filter(item => item && !item.deleted && item.room !== room)
    .map(placeIn(room));
};
