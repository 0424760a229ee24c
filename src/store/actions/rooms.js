import {
  addRoom,
  moveItems,
  removeRoom,
  renameRoom,
  roomNamed,
} from '../../domain/rooms/index.js';

// Gives the room's name as the job spells it.
export const saveRoom = async (workspace, shipmentId, typed) => {
  await workspace.save(shipmentId, job => addRoom(job, typed));
  return roomNamed(await workspace.loadJob(shipmentId), typed);
};

export const saveRoomName = (workspace, shipmentId, room, typed) =>
  workspace.save(shipmentId, job => renameRoom(job, room, typed));

export const deleteRoom = (workspace, shipmentId, room) =>
  workspace.save(shipmentId, job => removeRoom(job, room));

export const moveToRoom = (workspace, shipmentId, itemIds, room) =>
  workspace.save(shipmentId, job => moveItems(job, itemIds, room));
