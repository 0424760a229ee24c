import { rooms as standardRooms, usualInRoom } from '../catalog/index.js';
import { foldRoomName } from '../catalog/translate.js';
import { roomsOfJob } from '../rooms/index.js';

const PICKS_KEPT = 40;
const USUAL_FIRST = 6;
const LATELY_SHOWN = 3;

// Newest first. Cartons have a tile of their own.
export const withPick = (picks, { catalogItemId: id, carton, room }) =>
  id && !carton
    ? [
        { id, room },
        ...picks.filter(one => one.id !== id || one.room !== room),
      ].slice(0, PICKS_KEPT)
    : picks;

// The room's likeliest furniture keeps its place, so that thumbs learn it. Then
// come the user's latest picks, those made in this room first.
export const tilesFor = (room, picks, findEntry) => {
  const usual = usualInRoom(room).map(entry => entry.id);
  const lately = [...picks.filter(one => one.room === room), ...picks]
    .map(one => one.id)
    .filter(id => !usual.includes(id));
  const ids = new Set([
    ...usual.slice(0, USUAL_FIRST),
    ...Array.from(new Set(lately)).slice(0, LATELY_SHOWN),
    ...usual,
  ]);
  return Array.from(ids, findEntry).filter(Boolean);
};

export const roomChoices = (job, current) => {
  const own = Array.from(new Set([...roomsOfJob(job), current])).filter(
    Boolean,
  );
  const taken = new Set(own.map(foldRoomName));
  return [
    ...own,
    ...standardRooms.filter(room => !taken.has(foldRoomName(room))),
  ];
};
