import { fold } from '../words.js';
import profiles from './data/rooms.js';
import spanishRooms from './data/spanish/rooms.js';
import { catalog } from './entries.js';

export const rooms = Object.keys(profiles);

// "Master bath" is a bathroom and "Basement office" an office, so places that hold other rooms come last.
const first = [
  'Bathroom',
  'Closet',
  'Nursery',
  'Playroom',
  'Office',
  'Shed',
  'Patio',
];
const last = ['Bedroom', 'Garage', 'Basement', 'Attic', 'Yard'];
const byPrecedence = [
  ...first,
  ...rooms.filter(room => !first.includes(room) && !last.includes(room)),
  ...last,
];

const spanishNames = spanishRooms.map(([room, pattern]) => ({
  room,
  whole: new RegExp(`^(?:${pattern})$`),
  start: new RegExp(`^(?:${pattern})\\b`),
}));

/** The English for a room's folded Spanish name. */
export const translateRoom = (name, { isStartEnough } = {}) =>
  spanishNames.find(({ whole, start }) =>
    (isStartEnough ? start : whole).test(name),
  )?.room;

const findRoomProfile = roomName => {
  const typed = String(roomName ?? '');
  const name = (translateRoom(fold(typed), { isStartEnough: true }) ?? typed)
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/[\d\s#_-]+/g, ' ');
  return profiles[
    byPrecedence.find(room => profiles[room].called.test(name)) ?? 'Other'
  ];
};

const entriesById = new Map(catalog.map(entry => [entry.id, entry]));
const usualIds = profile => profile.usual.split(/\s+/);

/** The furniture that a room of this name most often holds, likeliest first. */
export const usualInRoom = roomName =>
  usualIds(findRoomProfile(roomName)).map(id => entriesById.get(id));

/** What cartons from a room of this name most often hold, likeliest first. */
export const usualContents = roomName =>
  findRoomProfile(roomName).contents.split(', ');

/** From 0 to 1 by entry id: how high an entry stands in any room's list. */
export const commonness = new Map();
for (const ids of [
  ...Object.values(profiles).map(usualIds),
  catalog
    .filter(entry => entry.carton)
    .slice(0, 6)
    .map(entry => entry.id),
]) {
  ids.forEach((id, place) =>
    commonness.set(
      id,
      Math.min(1, (commonness.get(id) ?? 0.3) + 1 / (place + 3)),
    ),
  );
}
