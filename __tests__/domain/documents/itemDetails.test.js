import { exceptionRecords } from '../../../src/domain/documents/index.js';
import { createMove } from '../../../server/demo/sample/move.js';
import { deleteItemEdits } from '../../../src/domain/inventory/items.js';
import { readPrinted } from '../../support/printedPages.js';

const furnished = () => {
  const move = createMove();
  move.addItem('B1', { name: 'Rifle', caliber: '.30-06' });
  move.addItem('B2', { name: 'Motorcycle', odometer: 0, keyCount: 2 });
  move.addItem('B3', { name: 'Crib', disassembledBy: 'owner' });
  move.addItem('B4', { proGear: 'member', proGearPounds: 40 });
  move.addItem('B5', { proGear: 'member', proGearPounds: 25 });
  move.addItem('B6', { proGear: 'spouse' });
  move.addItem('B7');
  move.addItem('B8');
  move.edit('tagRolls', 'roll-B', { nextNo: 9 });
  return move;
};

const remove = (move, label, reason) => {
  const [item] = move.job.contents.where('items', 'tagLabel', label);
  move.save(deleteItemEdits(move.job, [item.id], reason));
};

test('the inventory prints what forms ask for, and accounts for deleted numbers', async () => {
  const move = furnished();
  remove(move, 'B7', 'Listed twice');
  remove(move, 'B8');
  const { texts } = await readPrinted(move.sign({ purpose: 'inventory' })[0]);
  expect(texts).toEqual(
    expect.arrayContaining([
      'Caliber .30-06',
      'Odometer 0 miles',
      'Keys handed over: 2',
      'DBO: Disassembled by owner',
      'M-PRO: Member’s professional gear',
      'Weight 40 lb',
      'Member’s professional gear: 2 items, 65 lb in all.',
      'Spouse’s professional gear: 1 item, 0 lb in all. 1 of them has no weight given, and is not in the total.',
      'Item deleted: Listed twice',
      'B8',
    ]),
  );
});

test('a change to one of them after signing is an exception', () => {
  const move = furnished();
  move.sign({ purpose: 'inventory' });
  move.edit('items', 'B2', { keyCount: 1 });
  remove(move, 'B7', 'Not being moved');
  const records = exceptionRecords(move.job, move.snapshots);
  expect(records).toHaveLength(2);
  expect(JSON.stringify(records)).toContain('Not being moved');
});
