import { getLocale } from '../language/index.js';
import { findLanguage } from '../language/locales.js';
import { fold } from '../words.js';
import bedroom from './data/spanishNames/bedroom.js';
import cartons from './data/spanishNames/cartons.js';
import garage from './data/spanishNames/garage.js';
import kitchen from './data/spanishNames/kitchen.js';
import living from './data/spanishNames/living.js';
import office from './data/spanishNames/office.js';
import parts from './data/spanishNames/parts.js';
import { contents, rooms } from './data/spanishNames/rooms.js';
import sport from './data/spanishNames/sport.js';

// Records hold the catalog's English, which these functions show in the app's
// language. Any other text is someone's own words, and comes back as it was.

// A row is: English | Spanish | Spanish for a tile, where that is shorter.
const readTables = (...tables) =>
  new Map(
    tables
      .flatMap(table => table.trim().split('\n'))
      .map(row => row.split(' | '))
      .map(([english, name, short]) => [english, { name, short }]),
  );

export const spanishNames = {
  items: readTables(living, bedroom, kitchen, office, garage, sport, cartons),
  parts: readTables(parts),
  rooms: readTables(rooms),
  contents: readTables(contents),
};

const inSpanish = translate => text =>
  text && findLanguage(getLocale()) === 'es' ? translate(text) : text;

const lookUp = (table, text) => table.get(text)?.name ?? text;

export const translatePart = inSpanish(part =>
  lookUp(spanishNames.parts, part),
);

/** "Bed, queen (old oak): headboard" is "Cama queen (old oak): cabecera". */
export const translateItemName = inSpanish(name => {
  const [head] = name.split(/ \(|: /, 1);
  if (!spanishNames.items.has(head)) {
    return name;
  }
  const cut = name.lastIndexOf(': ');
  const rest =
    cut < 0
      ? name.slice(head.length)
      : `${name.slice(head.length, cut)}: ${translatePart(name.slice(cut + 2))}`;
  return lookUp(spanishNames.items, head) + rest;
});

/** An entry's name for a tile. */
export const translateShortName = ({ name, short }) => {
  const row =
    findLanguage(getLocale()) === 'es' && spanishNames.items.get(name);
  return row ? (row.short ?? row.name) : (short ?? name);
};

const splitRoomNumber = room => {
  const number = / \d{1,3}$/.exec(room)?.[0] ?? '';
  return [room.slice(0, room.length - number.length), number];
};

/** A standard room, which may be numbered: "Bedroom 2" is "Recámara 2". */
export const translateRoomName = inSpanish(room => {
  const [name, number] = splitRoomNumber(room);
  return lookUp(spanishNames.rooms, name) + number;
});

const roomsBySpanish = new Map(
  Array.from(spanishNames.rooms, ([english, { name }]) => [
    fold(name),
    fold(english),
  ]),
);

/** The same for names that mean one room: "Kitchen", "kitchen" and "Cocina". */
export const foldRoomName = room => {
  const [name, number] = splitRoomNumber(
    fold(room).replace(/\s+/g, ' ').trim(),
  );
  return (roomsBySpanish.get(name) ?? name) + number;
};

/** A carton's contents, as its chips wrote them: "Books, Decor". */
export const translateContents = inSpanish(text =>
  text
    .split(', ')
    .map(one => lookUp(spanishNames.contents, one))
    .join(', '),
);
