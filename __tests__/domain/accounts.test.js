import fc from 'fast-check';
import { assignmentEdits } from '../../src/domain/accounts/crew.js';
import { describeChange } from '../../src/domain/merge/describeChange.js';
import {
  changedRollEdits,
  deletedRollEdits,
  newRollEdits,
} from '../../src/domain/tags/manage.js';
import { createMove } from '../../server/demo/sample/move.js';

const crewIds = ['a', 'b', 'c', 'd'];

test('assigning crew changes only the ticks that the admin changed', () => {
  const someCrew = fc.subarray(crewIds);
  fc.assert(
    fc.property(someCrew, someCrew, someCrew, (before, after, meanwhile) => {
      const job = { shipment: { id: 's', assignedUserIds: meanwhile } };
      const [{ fields }] = assignmentEdits(
        job,
        { role: 'admin' },
        before,
        after,
      );
      const expected = crewIds.filter(id =>
        (before.includes(id) === after.includes(id)
          ? meanwhile
          : after
        ).includes(id),
      );
      expect(fields.assignedUserIds.sort()).toEqual(expected);
    }),
    { seed: 6 },
  );
});

test('a packer manages neither rolls nor assignments', () => {
  const { job } = createMove();
  const roll = job.directory.get('tagRolls', 'roll-B');
  const packer = { id: 'p', role: 'packer' };
  for (const attempt of [
    () => newRollEdits(packer, roll),
    () => changedRollEdits(job, packer, roll, { endNo: 9 }),
    () => deletedRollEdits(packer, roll),
    () => assignmentEdits(job, packer, [], ['p']),
  ]) {
    expect(attempt).toThrow(/^Only/);
  }
});

test('each kind of change is put in words, with no ids', () => {
  const move = createMove();
  move.changes.length = 0;
  move.addItem('B1', { name: 'Sofa', notes: 'Left leg loose' });
  const damageId = move.addDamage('B1', {
    conditionCodes: ['SC'],
    locationCodes: ['top'],
    note: 'Deep',
  });
  move.addPhoto(damageId);
  move.edit('items', 'B1', { notes: '', highValue: true });
  move.edit('tagRolls', 'roll-B', { holderUserId: 'ben' });
  move.sign({ purpose: 'inventory' });

  expect(
    move.changes.map(change => {
      const { title, details } = describeChange(move.job, change);
      return [title, ...details].join(' | ');
    }),
  ).toEqual([
    'Item B1 | Tag: B1 | Name: Sofa | Room: Dining room | Quantity: 1 | Packed by: carrier | Notes: Left leg loose',
    'Damage B1 | Scratched: top | Note: Deep',
    'Photo B1',
    'Item B1 | High value: yes | Notes: cleared',
    'Tag roll B | Held by: Ben Nguyễn',
    'Signed paperwork | Inventory | Signed by Ana Ruiz and Maria Schmidt',
  ]);
});
