import fc from 'fast-check';
import { ana, ben, createMove } from '../../../server/demo/sample/move.js';
import { markRestPresent } from '../../../src/domain/custody/index.js';
import {
  checkSitting,
  exceptionRecords,
} from '../../../src/domain/documents/index.js';
import { createRecordSet } from '../../../src/domain/records/recordSet.js';
import { contentTypes } from '../../../src/domain/records/types.js';

const signedHouse = () => {
  const move = createMove();
  ['B1', 'B2', 'B3'].forEach(tag => move.addItem(tag));
  move.addDamage('B1', { id: 'scratch', conditionCodes: ['SC'] });
  move.sign({ purpose: 'inventory' });
  return move;
};

const recordsOf = move => exceptionRecords(move.job, move.snapshots);

const changeEverything = move => {
  move.user = ben;
  move.edit('items', 'B2', { name: 'Stool' });
  move.edit('items', 'B3', { deleted: true });
  move.addItem('B4', { quantity: 2 });
  move.user = ana;
  move.addPhoto('scratch');
};

test('each change after signing says what it was, what it is, who and when', () => {
  const move = signedHouse();
  expect(recordsOf(move)).toEqual([]);
  changeEverything(move);
  expect(recordsOf(move)).toMatchObject([
    {
      tag: 'B1',
      kind: 'edited',
      differences: [{ label: 'Photo', before: '', by: ana.name }],
    },
    {
      tag: 'B2',
      kind: 'edited',
      differences: [
        {
          label: 'Article',
          before: 'Chair, dining',
          after: 'Stool',
          by: ben.name,
          at: move.job.contents.get('items', 'B2').updatedAt,
        },
      ],
    },
    { tag: 'B3', kind: 'removed', differences: [{ after: '' }] },
    {
      tag: 'B4',
      kind: 'added',
      differences: [{ after: '2 × Chair, dining; Dining room' }],
    },
  ]);
});

test('an undone edit, an unprinted field and a hand-off finding are no exception', () => {
  const move = signedHouse();
  move.edit('items', 'B2', { name: 'Stool', cubicFeet: 9 });
  move.edit('items', 'B2', { name: 'Chair, dining' });
  move.start('pickup', { kind: 'crew', userId: ana.id });
  move.addPhoto(move.addFinding('B1', { note: 'Wet' }));
  expect(recordsOf(move)).toEqual([]);
});

test('a signed report settles its changes, and later ones start from it', () => {
  const move = signedHouse();
  expect(() => move.prepare({ purpose: 'changes' })).toThrow(
    'Nothing has changed',
  );
  changeEverything(move);
  move.sign({ purpose: 'changes' });
  expect(checkSitting(move.changes.at(-1)).documents).toHaveLength(1);
  expect(recordsOf(move)).toEqual([]);
  move.edit('items', 'B2', { name: 'Bench' });
  expect(recordsOf(move)).toMatchObject([
    { differences: [{ before: 'Stool', after: 'Bench' }] },
  ]);
});

test('a hand-off is signed without the snapshot, and the changes stay open', () => {
  const move = signedHouse();
  move.edit('items', 'B2', { name: 'Stool' });
  const { snapshots } = move;
  move.snapshots = {};
  expect(() => recordsOf(move)).toThrow('has not reached this phone');
  const handOffId = move.start('pickup', { kind: 'crew', userId: ana.id });
  move.save(markRestPresent(move.job, { handOffId }));
  expect(move.sign({ purpose: 'handOff', handOffId })).toHaveLength(1);
  expect(exceptionRecords(move.job, snapshots)).toMatchObject([{ tag: 'B2' }]);
});

test('the order in which records arrive does not matter', () => {
  const move = signedHouse();
  changeEverything(move);
  move.sign({ purpose: 'changes' });
  move.edit('items', 'B2', { room: 'Den' });
  move.edit('damages', 'scratch', { deleted: true });
  move.addDamage('B4', { conditionCodes: ['D'] });
  move.addDamage('B4', { conditionCodes: ['T'] });
  const records = contentTypes.flatMap(type =>
    move.job.contents.everything(type).map(record => [type, record]),
  );
  const expected = recordsOf(move);
  expect(expected).toHaveLength(3);
  fc.assert(
    fc.property(
      fc.shuffledSubarray(records, { minLength: records.length }),
      shuffled => {
        const contents = createRecordSet();
        shuffled.forEach(([type, record]) => contents.put(type, record));
        expect(
          exceptionRecords({ ...move.job, contents }, move.snapshots),
        ).toEqual(expected);
      },
    ),
    { seed: 1, numRuns: 40 },
  );
});

test('two people’s changes to one item each name their own author', () => {
  const move = signedHouse();
  move.user = ben;
  move.edit('items', 'B2', { name: 'Stool' });
  const renamedAt = move.job.contents.get('items', 'B2').updatedAt;
  move.user = ana;
  move.edit('items', 'B2', { packedBy: 'owner' });

  expect(recordsOf(move)[0].differences).toMatchObject([
    { label: 'Article', by: ben.name, at: renamedAt },
    { label: 'Packed by', by: ana.name },
  ]);
});
