// Deeds that tread on a colleague's. Each takes the workspace, a job and `world`.
import { importShipments } from '../../../server/services/imports.js';
import { listDamages } from '../../../src/domain/inventory/damages.js';
import { formOfItem } from '../../../src/domain/inventory/itemForm.js';
import { pickOrder } from '../../../src/domain/orders/orders.js';
import { assignCrew } from '../../../src/store/actions/admin.js';
import { saveFindings } from '../../../src/store/actions/handOffs.js';
import { deleteItem, restoreItems } from '../../../src/store/actions/items.js';
import { changeOrder } from '../../../src/store/actions/orders.js';
import {
  deleteRoom,
  moveToRoom,
  saveRoom,
  saveRoomName,
} from '../../../src/store/actions/rooms.js';
import { editItem, scratchWith, tagItem, takePhoto } from '../fieldWork.js';

// Everyone works on the same few items, so that they meet.
const onBusyItem = deed => (workspace, job, world) => {
  const items = job.contents.all('items').sort((a, b) => a.tagNo - b.tagNo);
  const item = world.random.pick(items.slice(0, 2));
  return item && deed(workspace, job, world, item);
};

const addRoom = async (workspace, { shipment }, world) => {
  const name = world.uniqueText();
  await saveRoom(workspace, shipment.id, name);
  world.rooms.push({ shipmentId: shipment.id, names: [name] });
};

const inRoom = deed => (workspace, job, world) => {
  const name = world.random.pick(job.shipment.rooms);
  const room = world.rooms.find(({ names }) => names.includes(name));
  return room
    ? deed(workspace, job, world, { name, room })
    : addRoom(workspace, job, world);
};

const renameRoom = inRoom(async (workspace, job, world, { name, room }) => {
  const newName = world.uniqueText();
  await saveRoomName(workspace, job.shipment.id, name, newName);
  room.names.push(newName);
});

const removeRoom = inRoom(async (workspace, job, world, { name, room }) => {
  await deleteRoom(workspace, job.shipment.id, name);
  room.wasRemoved = true;
});

const fillRoom = inRoom((workspace, job, world, { name }) => {
  const item = world.random.pick(job.contents.all('items'));
  return item && world.random.chance(0.3)
    ? moveToRoom(workspace, job.shipment.id, [item.id], name)
    : tagItem(workspace, job.shipment.id, {
        name: world.uniqueText(),
        room: name,
        quantity: 4,
      });
});

const writeNote = onBusyItem((workspace, job, world, item) =>
  editItem(workspace, job.shipment.id, item.id, { notes: world.uniqueText() }),
);

const addDamage = onBusyItem(async (workspace, job, world, item) => {
  const { damages } = formOfItem(job, item);
  const [first = scratchWith([]), ...rest] = damages;
  const photos = [...first.photos.slice(-2), await takePhoto(workspace)];
  const changed = world.random.pick([
    [...damages, { ...scratchWith([]), note: world.uniqueText() }],
    [{ ...first, note: world.uniqueText() }, ...rest],
    [{ ...first, photos }, ...rest],
    rest,
  ]);
  await editItem(workspace, job.shipment.id, item.id, { damages: changed });
});

const deleteBusyItem = onBusyItem(async (workspace, job, world, item) => {
  await deleteItem(workspace, job.shipment.id, item.id);
  if (world.random.chance(0.3)) {
    await restoreItems(workspace, job.shipment.id, [item.id]);
  }
});

const changeDestination = (workspace, { shipment }, world) =>
  changeOrder(workspace, shipment.id, pickOrder(shipment), {
    ...pickOrder(shipment),
    destAddress: world.uniqueText(),
  });

const assign = async (workspace, { shipment }, world) => {
  const before = shipment.assignedUserIds;
  const { id } = world.random.pick(world.crew);
  const isOn = !before.includes(id);
  const after = isOn ? [...before, id] : before.filter(other => other !== id);
  await assignCrew(workspace, shipment.id, before, after);
  world.assignments.push({ shipmentId: shipment.id, id, isOn });
};

const noteFinding = onBusyItem((workspace, job, world, item) => {
  const handOff = job.contents
    .all('handOffs')
    .find(({ state }) => state === 'open');
  if (handOff) {
    const before = listDamages(job, item.id, handOff.id);
    const [first = scratchWith([]), ...rest] = before;
    return saveFindings(workspace, handOff, {
      itemId: item.id,
      before,
      damages: [{ ...first, note: world.uniqueText() }, ...rest],
    });
  }
});

export const teamwork = [
  [addRoom, 2],
  [renameRoom, 3],
  [removeRoom, 1],
  [fillRoom, 4],
  [writeNote, 4],
  [addDamage, 6],
  [deleteBusyItem, 3],
  [changeDestination, 2],
  [assign, 3],
  [noteFinding, 3],
];

// The office sends its one order again, with a new note or one more assigned.
// A restore loses imports, as the manual says, so those runs have none.
export const importOrder = async world => {
  if (world.restores) {
    return;
  }
  const { random, server, carrier, importedRow: last } = world;
  const member = random.pick(world.crew);
  const row = {
    number: 'AB-1001',
    customerName: 'Maria Schmidt',
    originAddress: '18 Alder Street, Denver, CO',
    destAddress: '902 Mesa Drive, Austin, TX',
    moveDate: '2027-01-06',
    notes: last && random.chance(0.5) ? last.notes : world.uniqueText(),
    assignedTo: Array.from(
      new Set([...(last?.assignedTo ?? []), member.email]),
    ),
  };
  const find = async () =>
    (await carrier.records()).shipments.find(one => one.source === 'assigned');
  const before = await find();
  if (before?.deleted || before?.signed) {
    return;
  }
  await importShipments(server.backend, carrier.organisation.id, [row]);
  const { id } = before ?? (await find());
  if (row.notes !== last?.notes) {
    world.diary.noteValue({
      shipmentId: id,
      type: 'shipments',
      id,
      name: 'notes',
      value: row.notes,
    });
    world.diary.replaced.add(last?.notes);
  }
  if (!last?.assignedTo.includes(member.email)) {
    world.assignments.push({ shipmentId: id, id: member.id, isOn: true });
  }
  world.importedRow = row;
};
