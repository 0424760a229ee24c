import fc from 'fast-check';
import { ana, ben, createMove } from '../../../server/demo/sample/move.js';
import {
  addExtra,
  cancelHandOff,
  chainOfCustody,
  currentHandOff,
  findingEdits,
  itemStatuses,
  checkItem,
  listHolders,
  listOpenHandOffs,
  markRestPresent,
  matchExtra,
  openEvents,
  uncheckItem,
} from '../../../src/domain/custody/index.js';
import {
  accountForInventory,
  accountTerms,
} from '../../../src/domain/custody/account.js';
import { checkOffGrid } from '../../../src/domain/custody/grid.js';
import { listDamages } from '../../../src/domain/inventory/damages.js';
import {
  finish,
  house,
  listOf,
  loaded,
  toBen,
  toWarehouse,
} from '../../support/custody.js';
import { readInEnglish } from '../../support/phrases.js';

const toAna = { kind: 'crew', userId: ana.id };

const lineOf = (move, id) =>
  listOf(move).lines.find(line => line.item.id === id);
const statusesOf = ({ job }) =>
  Object.fromEntries(itemStatuses(job.contents.all('handOffs')));

test('events open in order, and custody follows each signature', () => {
  expect(openEvents(createMove().job)).toEqual([]);
  const move = house();
  expect(openEvents(move.job)).toEqual(['pickup']);
  expect(() => move.start('transfer', toBen)).toThrow('Sign the pickup first');
  move.start('pickup', toAna);
  expect(listHolders(move.job)[0].party.name).toBe('Maria Schmidt');
  finish(move);
  expect(move.job.shipment).toMatchObject({
    status: 'in_transit',
    custodianUserId: 'ana',
  });
  expect(() => move.start('transfer', toAna)).toThrow('already has custody');
  move.start('transfer', toWarehouse);
  finish(move);
  expect(move.job.shipment.custodianUserId).toBeNull();
  move.start('delivery', { kind: 'customer' });
  const [{ signatures }] = finish(move);
  expect(signatures.map(({ signerRole }) => signerRole)).toEqual([
    'customer',
    'receiver',
  ]);
  expect(move.job.shipment.status).toBe('delivered');
  expect(openEvents(move.job)).toEqual([]);
  expect(chainOfCustody(move.job).map(({ to }) => to.name)).toEqual([
    'Ana Ruiz',
    'Lee Park',
    'Maria Schmidt',
  ]);
});

test('an outside party needs a name and a company', () => {
  expect(() =>
    house().start('pickup', { ...toWarehouse, company: ' ' }),
  ).toThrow('Name their company');
});

test('two offline phones that start one hand-off check one list', () => {
  const [first, second] = [house(), house()];
  second.user = ben;
  expect(second.start('pickup', toBen)).toBe(first.start('pickup', toBen));
});

test('a cancelled hand-off takes no checks, and the next starts clean', () => {
  const move = house();
  const handOffId = move.start('pickup', toAna);
  move.check('B1');
  move.save(cancelHandOff(move.job, { handOffId }));
  expect(() => checkItem(move.job, { handOffId, itemId: 'B2' }, ana)).toThrow(
    'canceled',
  );
  expect(move.start('pickup', toAna)).not.toBe(handOffId);
  expect(listOf(move).counts.checked).toBe(0);
});

test('the same terms join the open hand-off, and other terms open another', () => {
  const move = loaded();
  const transferId = move.start('transfer', toBen);
  expect(move.start('transfer', toBen)).toBe(transferId);
  move.start('delivery', { kind: 'customer' });
  expect(listOpenHandOffs(move.job)).toHaveLength(2);
  finish(move);
  expect(listOpenHandOffs(move.job)).toEqual([]);
});

test('Missing twice gives a shortage back', () => {
  const move = loaded();
  move.start('transfer', toBen);
  move.check('B4', { shortBy: 2 });
  move.check('B4', { result: 'missing' });
  expect(lineOf(move, 'B4').lost).toBe(6);
  move.check('B4', { result: 'present' });
  expect(lineOf(move, 'B4')).toMatchObject({ handed: 4, lost: 2 });
});

test('an untagged piece is matched by number, to a short line too', () => {
  const move = loaded();
  const handOffId = move.start('transfer', toBen);
  move.check('B4', { result: 'missing' });
  const match = count => {
    const extraId = move.save(
      addExtra(move.job, { handOffId, description: 'Stool' }),
    );
    move.save(
      matchExtra(move.job, { handOffId, extraId, itemId: 'B4', count }),
    );
  };
  expect(() => match()).toThrow('Say how many of them it is, from 1 to 6');
  match(1);
  expect(lineOf(move, 'B4')).toMatchObject({ handed: 1, lost: 5 });
  expect(() => match(6)).toThrow('from 1 to 5');
  match(2);
  expect(lineOf(move, 'B4')).toMatchObject({ handed: 3, lost: 3 });
});

test('an unchecked item blocks signing', () => {
  const move = house();
  const handOffId = move.start('pickup', toAna);
  move.save(markRestPresent(move.job, { handOffId }));
  move.save(uncheckItem(move.job, { handOffId, itemId: 'B2' }, ana));
  expect(() => move.prepare({ purpose: 'handOff', handOffId })).toThrow(
    '1 item not checked',
  );
});

test('marking a room in bulk leaves other rooms and earlier marks alone', () => {
  const move = house();
  const handOffId = move.start('pickup', toAna);
  move.check('B1', { result: 'missing' });
  move.save(markRestPresent(move.job, { handOffId, room: 'Dining room' }));
  expect(
    listOf(move).lines.map(({ result, method }) => [result, method]),
  ).toEqual([
    ['missing', 'tapped'],
    ['present', 'bulk'],
    ['present', 'bulk'],
    [null, null],
  ]);
});

test('the next checklist expects what was received, with shortages apart', () => {
  const move = loaded();
  move.start('transfer', toBen);
  move.check('B2', { result: 'missing' });
  move.check('B4', { shortBy: 2 });
  move.check('B4', { method: 'scanned' });
  expect(lineOf(move, 'B4').shortBy).toBe(2);
  finish(move);

  move.start('delivery', { kind: 'customer' });
  expect(lineOf(move, 'B2')).toMatchObject({
    expected: false,
    shortBefore: 1,
  });
  const documents = finish(move);
  expect(documents).toHaveLength(2);
  expect(readInEnglish(documents[0]).handOff).toMatchObject({
    reconciliation: '4 listed = 2 received + 1 partly short + 1 missing',
    noted: [
      { tag: 'B2', text: 'Missing since an earlier hand-off' },
      { tag: 'B4', text: '2 of 6 short since an earlier hand-off' },
    ],
  });
  expect(statusesOf(move)).toMatchObject({ B1: 'delivered', B2: 'missing' });
});

test('deleting a line does not take a received piece off the checklist', () => {
  const move = loaded();
  move.edit('items', 'B2', { deleted: true });
  move.start('transfer', toBen);
  expect(lineOf(move, 'B2').expected).toBe(true);
});

test('a finding survives another phone’s tap, and goes when removed', () => {
  const move = loaded();
  const handOffId = move.start('transfer', toBen);
  move.addFinding('B1', { conditionCodes: ['G'] });
  move.check('B1');
  expect(lineOf(move, 'B1').result).toBe('damaged');
  const before = listDamages(move.job, 'B1', handOffId);
  move.save(
    findingEdits(
      move.job,
      { handOffId, itemId: 'B1', damages: [], before },
      ana,
    ),
  );
  expect(lineOf(move, 'B1').result).toBe('present');
});

test('matching an extra piece clears the missing tag, and can be undone', () => {
  const move = loaded();
  const handOffId = move.start('transfer', toBen);
  move.check('B1');
  move.check('B2', { result: 'missing' });
  const extraId = move.save(
    addExtra(move.job, { handOffId, description: 'Chair' }),
  );
  expect(() =>
    matchExtra(move.job, { handOffId, extraId, itemId: 'B1' }),
  ).toThrow('not missing');
  move.save(matchExtra(move.job, { handOffId, extraId, itemId: 'B2' }));
  expect(lineOf(move, 'B2')).toMatchObject({
    result: 'present',
    method: 'matched',
  });
  move.save(matchExtra(move.job, { handOffId, extraId, itemId: null }));
  expect(lineOf(move, 'B2').result).toBe('missing');
});

test('a piece found later gets its own receipt, and the first one stands', () => {
  const move = loaded();
  const startFound = () =>
    move.start('delivery', { kind: 'customer' }, { followUp: true });
  expect(startFound).toThrow('No piece is missing');
  const deliveryId = move.start('delivery', { kind: 'customer' });
  move.check('B2', { result: 'missing' });
  finish(move);
  const delivery = move.job.contents.get('handOffs', deliveryId);

  const handOffId = startFound();
  expect(listOf(move).lines.map(({ item }) => item.id)).toEqual(['B2']);
  expect(() => move.prepare({ purpose: 'handOff', handOffId })).toThrow(
    'Check the pieces',
  );
  move.check('B2');
  const [receipt] = move.sign({ purpose: 'handOff', handOffId });

  expect(receipt.document.title).toBe('Hand-off receipt: delivery');
  expect(move.job.contents.get('handOffs', deliveryId)).toBe(delivery);
  expect(statusesOf(move).B2).toBe('delivered');
  expect(move.job.shipment.missingCount).toBe(0);
  expect(move.job.shipment.contested).toBe(false);
});

test('the grid shows voids and short gaps, but not a long unused run', () => {
  const move = house();
  move.addVoid('B6', 'Torn');
  move.addItem('B400');
  move.start('pickup', toAna);
  const [{ cells }] = checkOffGrid(move.job, {
    ...listOf(move),
    isWhole: true,
  });
  expect(
    cells.slice(3).map(({ no, voided, unused }) => [no, voided, unused]),
  ).toEqual([
    [4, undefined, undefined],
    [5, undefined, true],
    [6, true, undefined],
    [400, undefined, undefined],
  ]);
});

test('the counts reconcile whatever is marked', () => {
  const mark = fc.record({
    itemId: fc.constantFrom('B1', 'B2', 'B3', 'B4'),
    result: fc.constantFrom('present', 'missing', 'damaged'),
    shortBy: fc.constantFrom(undefined, 0, 1),
  });
  fc.assert(
    fc.property(fc.array(mark), marks => {
      const move = house();
      move.start('pickup', toAna);
      marks.forEach(({ itemId, ...fields }) => move.check(itemId, fields));
      const { totals } = accountForInventory(
        move.job,
        currentHandOff(move.job),
        listOf(move),
      );
      const terms = accountTerms.map(term => totals[term]);
      expect(totals.listed).toBe(4);
      expect(terms.reduce((sum, term) => sum + term)).toBe(4);
    }),
    { seed: 1, numRuns: 60 },
  );
});
