import { itemMatcher } from '../../src/domain/inventory/itemMatcher.js';
import {
  addRoom,
  moveItems,
  removeRoom,
  renameRoom,
  roomsOfJob,
  unusedRoomName,
} from '../../src/domain/rooms/index.js';
import { sumCubicFeet, groupByRoom } from '../../src/domain/rooms/listing.js';
import { buildTag } from '../../src/domain/tags/rolls.js';
import { memoryJob } from '../support/memoryJob.js';

const house = () => {
  const job = memoryJob();
  const add = (tagNo, fields) =>
    job.addItem(buildTag({ id: 'roll', prefix: 'B' }, tagNo), fields);
  add(10, {
    name: 'Chair, dining',
    room: 'Kitchen',
    cubicFeet: 5,
    quantity: 4,
  });
  add(9, { name: 'Crêpe maker', room: 'Kitchen', cubicFeet: 1.5 });
  add(2, { name: 'TV', serial: '8K21-7740', formerTags: ['B1'] });
  return job;
};

const layoutOf = job =>
  groupByRoom(job.contents.all('items')).map(({ room, items }) => [
    room,
    items.map(item => item.tagLabel).join(' '),
    sumCubicFeet(items),
  ]);

test('items are grouped by room in numeric tag order, with their volume', () => {
  expect(layoutOf(house())).toEqual([
    ['Den', 'B2', 0],
    ['Kitchen', 'B9 B10', 22],
  ]);
});

test('a room is added once, however it is spelt', () => {
  const job = house();
  ['Bedroom', ' bedroom ', 'KITCHEN'].forEach(name =>
    job.apply(addRoom(job, name)),
  );
  expect(roomsOfJob(job)).toEqual(['Bedroom', 'Kitchen', 'Den']);
  expect(unusedRoomName(roomsOfJob(job), 'Bedroom')).toBe('Bedroom 2');
  expect(() => addRoom(job, '  ')).toThrow('Name the room');
  expect(() => addRoom(job, 'x'.repeat(61))).toThrow('at most 60');
});

test('a renamed room takes its items along, and never swallows another', () => {
  const job = house();
  job.apply(addRoom(job, 'Kitchen'));
  expect(() => renameRoom(job, 'Kitchen', 'den')).toThrow('Den already exists');
  job.apply(renameRoom(job, 'Kitchen', 'Pantry'));
  expect(roomsOfJob(job)).toEqual(['Pantry', 'Den']);
  expect(layoutOf(job)[1]).toEqual(['Pantry', 'B9 B10', 22]);
});

test('a room can be removed once its items have moved', () => {
  const job = house();
  job.apply(addRoom(job, 'Den'));
  expect(() => removeRoom(job, 'Den')).toThrow('Move the items out');
  const ids = job.contents.all('items').map(item => item.id);
  const edits = moveItems(job, ids, 'kitchen');
  expect(edits).toHaveLength(1);
  job.apply(edits);
  job.apply(removeRoom(job, 'Den'));
  expect(roomsOfJob(job)).toEqual(['Kitchen']);
});

test.each([
  ['b 009', 'B9'],
  ['10', 'B10'],
  ['b1', 'B2'],
  ['dining chair', 'B10'],
  ['crepe', 'B9'],
  ['21 7740', 'B2'],
  ['.*', ''],
  ['🛋', ''],
])('"%s" finds "%s"', (query, labels) => {
  const found = house().contents.all('items').filter(itemMatcher(query));
  expect(found.map(item => item.tagLabel).join(' ')).toBe(labels);
});
