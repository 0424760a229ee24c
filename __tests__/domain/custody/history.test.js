import { ana, ben } from '../../../server/demo/sample/move.js';
import {
  itemTimeline,
  describeMissingItem,
} from '../../../src/domain/custody/index.js';
import {
  finish,
  house,
  loaded,
  toBen,
  toWarehouse,
} from '../../support/custody.js';

test('a timeline shows in whose custody each damage first appeared', () => {
  const move = house();
  move.addDamage('B1', { conditionCodes: ['SC'] });
  move.sign({ purpose: 'inventoryAndPickup' });
  const find = code => move.addFinding('B1', { conditionCodes: [code] });
  move.start('transfer', toWarehouse);
  find('G');
  finish(move);
  move.addDamage('B1', { conditionCodes: ['T'] });
  move.start('delivery', { kind: 'customer' });
  find('BR');
  finish(move);

  expect(
    itemTimeline(move.job, 'B1').flatMap(({ title, custody, damages }) =>
      damages.map(({ conditionCodes }) => [conditionCodes[0], title, custody]),
    ),
  ).toEqual([
    ['SC', 'Listed', 'Maria Schmidt'],
    ['G', 'Transfer', 'Ana Ruiz'],
    ['T', 'Added after signing', 'Lee Park (Mesa Storage)'],
    ['BR', 'Delivery', 'Lee Park (Mesa Storage)'],
  ]);
});

test('a missing piece shows its photo, neighbours and last checker', () => {
  const move = loaded();
  const photoId = move.addPhoto('B2');
  move.start('transfer', toBen);
  move.user = ben;
  move.check('B2');
  move.user = ana;
  finish(move);
  const facts = describeMissingItem(move.job, 'B2');
  expect(facts.photos.map(({ id }) => id)).toEqual([photoId]);
  expect(facts.neighbours.map(({ id }) => id)).toEqual(['B1', 'B3', 'B4']);
  expect(facts.lastSeen).toMatchObject({ title: 'Transfer', by: ben.name });
});
