import { ana, ben } from '../../../server/demo/sample/move.js';
import { findItemsInRanges } from '../../../src/domain/custody/checkOff/choosing.js';
import { lineOfCode } from '../../../src/domain/custody/checkOff/codes.js';
import {
  addExtra,
  cancelHandOff,
  currentHandOff,
  describeWhereabouts,
  listCustodyLabels,
  listHolders,
  listLateFindings,
  listOpenHandOffs,
  markRestPresent,
  markRestStaying,
  openEvents,
} from '../../../src/domain/custody/index.js';
import {
  listByPlace,
  regroupItems,
} from '../../../src/domain/custody/places.js';
import {
  finishAndRead,
  house,
  listOf,
  loaded,
  signAndRead,
  toBen,
  toCustomer,
  toWarehouse,
} from '../../support/custody.js';

const toAna = { kind: 'crew', userId: ana.id };

const readLabels = ({ job }) =>
  listCustodyLabels(job.shipment).map(one => one.label);

const leaveTheRest = (move, stayReason) =>
  move.save(
    markRestStaying(move.job, {
      handOffId: currentHandOff(move.job).id,
      stayReason,
    }),
  );

test('what the customer keeps is expected nowhere, and is never missing', () => {
  const move = house();
  move.start('pickup', toAna);
  move.check('B1', { result: 'staying', stayReason: 'kept' });
  move.check('B4', { staying: 2, stayReason: 'kept' });
  const pickup = finishAndRead(move);
  expect(pickup.handoff_receipt).toContain(
    '4 listed = 2 received + 1 received in part + 1 kept by the customer',
  );
  expect(openEvents(move.job)).toEqual(['transfer', 'delivery']);

  move.start('delivery', toCustomer);
  expect(listOf(move).lines.map(({ item, due }) => [item.id, due])).toEqual([
    ['B2', 1],
    ['B3', 1],
    ['B4', 4],
  ]);
  const delivery = finishAndRead(move);
  expect(delivery.handoff_receipt).toContain('B1, B4 (2 of 6)');
  for (const documents of [pickup, delivery]) {
    expect(Object.keys(documents)).toEqual(['handoff_receipt']);
    expect(documents.handoff_receipt).not.toMatch(/missing/i);
  }
  expect(move.job.shipment).toMatchObject({
    status: 'delivered',
    missingCount: 0,
  });
});

test('two trucks hold parts at once, and the last delivery makes it delivered', () => {
  const move = house();
  move.start('pickup', toAna);
  move.check('B1');
  move.check('B4', { staying: 4, stayReason: 'nextTruck' });
  leaveTheRest(move, 'nextTruck');
  finishAndRead(move);
  move.start('pickup', toBen);
  expect(finishAndRead(move).handoff_receipt).toContain(
    '4 listed = 2 received + 1 received in part + 1 handed over before',
  );
  expect(describeWhereabouts(move.job)).toBe(
    '2 with Ana Ruiz · 3 with Ben Nguyễn',
  );
  expect(move.job.shipment.holderUserIds).toEqual([ana.id, ben.id]);

  move.user = ben;
  move.start('delivery', toCustomer);
  expect(() => lineOfCode(move.job, currentHandOff(move.job), 'B1')).toThrow(
    'B1 is not in this hand-off. With Ana Ruiz.',
  );
  expect(finishAndRead(move).handoff_receipt).toContain('1 still to come');
  expect(move.job.shipment).toMatchObject({
    status: 'in_transit',
    custodianUserId: ana.id,
  });
  expect(readLabels(move)).toEqual(['Part delivered']);

  move.start('delivery', toCustomer);
  finishAndRead(move);
  expect(move.job.shipment).toMatchObject({
    status: 'delivered',
    contested: false,
  });
  expect(readLabels(move)).toEqual([]);
});

describe('storage', () => {
  const stored = () => {
    const move = loaded();
    const handOffId = move.start('transfer', toWarehouse);
    move.check('B1', { place: '14' });
    move.check('B2', { place: 'vault 9' });
    move.save(markRestPresent(move.job, { handOffId, place: 'V14' }));
    expect(finishAndRead(move).handoff_receipt).toContain(
      'Handed over now · Vault 14 3 B1, B3–B4',
    );
    return move;
  };
  const listVaults = ({ job }) =>
    listByPlace(job, listHolders(job)[0].party).map(({ place, entries }) => [
      place,
      entries.map(({ item }) => item.id).join(),
    ]);

  test('a release leaves the rest in its vaults, and not missing', () => {
    const move = stored();
    move.start('delivery', toCustomer, {
      itemIds: ['B1'],
      stayReason: 'storage',
    });
    const documents = finishAndRead(move);
    expect(Object.keys(documents)).toEqual(['handoff_receipt']);
    expect(documents.handoff_receipt).toContain(
      '4 listed = 1 received + 3 staying',
    );
    expect(describeWhereabouts(move.job)).toBe(
      '1 delivered · 3 in vaults 9 and 14',
    );
    expect(readLabels(move)).toEqual(['In storage', 'Part delivered']);
    expect(move.job.shipment.status).toBe('in_transit');
  });

  test('regrouping is no change to sign for, and lapses when the item leaves', () => {
    const move = stored();
    const { party } = listHolders(move.job)[0];
    move.save(regroupItems(move.job, { party, itemIds: ['B3'], place: '9' }));
    expect(listVaults(move)).toEqual([
      ['Vault 9', 'B2,B3'],
      ['Vault 14', 'B1,B4'],
    ]);
    expect(() => move.prepare({ purpose: 'changes' })).toThrow(
      'Nothing has changed',
    );
    move.start('transfer', toBen);
    finishAndRead(move);
    expect(listVaults(move)).toEqual([['', 'B1,B2,B3,B4']]);
    expect(readLabels(move)).toEqual([]);
  });

  test('an item that was not chosen can still be checked onto the truck', () => {
    const move = stored();
    move.start('transfer', toBen, { itemIds: ['B1'], stayReason: 'storage' });
    move.check('B2', { method: 'scanned' });
    expect(finishAndRead(move).handoff_receipt).toContain(
      '2 received + 2 staying',
    );
  });

  test('a hand-off in which everything stays cannot be signed', () => {
    const move = stored();
    const handOffId = move.start('delivery', toCustomer);
    expect(() => leaveTheRest(move, 'kept')).toThrow('Say why it stays');
    leaveTheRest(move, 'storage');
    expect(() => move.prepare({ purpose: 'handOff', handOffId })).toThrow(
      'Everything is staying',
    );
  });
});

test('an extra piece stays with the rest, and goes with it later', () => {
  const move = loaded();
  const handOffId = move.start('transfer', toWarehouse);
  move.save(addExtra(move.job, { handOffId, description: 'Rake' }));
  finishAndRead(move);
  move.start('delivery', toCustomer);
  move.check('B1');
  leaveTheRest(move, 'storage');
  expect(JSON.stringify(finishAndRead(move))).not.toContain('Rake');
  move.start('delivery', toCustomer);
  expect(finishAndRead(move).handoff_receipt).toContain(
    'Rake (first logged at the transfer)',
  );
});

test('damage that Missing replaced on the signing phone is no late finding', () => {
  const move = loaded();
  move.start('transfer', toBen);
  move.addFinding('B1', { conditionCodes: ['G'] });
  move.check('B1', { result: 'missing' });
  finishAndRead(move);
  expect(listLateFindings(move.job)).toEqual([]);
});

test('a loss at a transfer is on the customer’s receipt and exception report', () => {
  const move = loaded();
  move.start('transfer', toBen);
  move.check('B2', { result: 'missing' });
  finishAndRead(move);
  move.start('delivery', toCustomer);
  const { handoff_receipt: receipt, exception } = finishAndRead(move);
  expect(receipt).toContain('4 listed = 3 received + 1 missing');
  expect(receipt).not.toContain('No shortage');
  expect(exception).toMatch(
    /B2.*CUSTODY OF Ana Ruiz.*Missing since an earlier hand-off/,
  );
  expect(readLabels(move)).toEqual(['1 missing']);
  expect(move.job.shipment.status).toBe('delivered');
});

describe('when the customer is not there', () => {
  const refusal = { side: 'giving', reason: 'absent' };
  const GAP = 'Not signed: Maria Schmidt was absent at the pickup';

  test.each(['handOff', 'inventoryAndPickup'])(
    'later hand-offs go ahead after a report of the %s, and say so',
    purpose => {
      const move = house();
      const handOffId =
        purpose === 'handOff' ? move.start('pickup', toAna) : null;
      signAndRead(move, { purpose, handOffId, refusal });
      expect(readLabels(move)).toEqual(['Pickup not signed']);
      expect(move.job.shipment.custodianUserId).toBeNull();
      expect(openEvents(move.job)).toEqual(['transfer', 'delivery']);

      move.start('delivery', toCustomer);
      move.check('B1', { result: 'missing' });
      const documents = finishAndRead(move);
      expect(documents.handoff_receipt).toContain(GAP);
      expect(documents.exception).toContain(GAP);
      expect(move.job.shipment.status).toBe('delivered');

      const [pickup] = listOpenHandOffs(move.job);
      expect(finishAndRead(move, pickup.id).handoff_receipt).not.toContain(GAP);
      expect(readLabels(move)).toEqual(['1 missing']);
      expect(describeWhereabouts(move.job)).toBe('3 delivered · 1 missing');
      expect(move.job.shipment.contested).toBe(false);
    },
  );

  test('an unsigned delivery is not Delivered, and cancelling it takes the goods back', () => {
    const move = loaded();
    const handOffId = move.start('delivery', toCustomer);
    move.save(markRestPresent(move.job, { handOffId }));
    signAndRead(move, {
      purpose: 'handOff',
      handOffId,
      refusal: { side: 'receiving', reason: 'refused' },
    });
    expect(move.job.shipment.status).toBe('in_transit');
    move.save(cancelHandOff(move.job, { handOffId }));
    expect(describeWhereabouts(move.job)).toBe('4 with Ana Ruiz');
  });

  test('a pickup that a later hand-off rests on cannot be cancelled', () => {
    const move = house();
    const handOffId = move.start('pickup', toAna);
    signAndRead(move, { purpose: 'handOff', handOffId, refusal });
    move.start('transfer', toBen);
    finishAndRead(move);
    expect(() => cancelHandOff(move.job, { handOffId })).toThrow('must stay');
  });
});

test.each([
  ['B1-B3', 'B1,B2,B3'],
  ['b 2 to 1; 4', 'B1,B2,B4'],
  ['B-004', 'B4'],
  ['B1 a B2, 3 al 4', 'B1,B2,B3,B4'],
  ['2–999999', 'B2,B3,B4'],
])('the range %s', (typed, tags) => {
  const items = house().job.contents.all('items');
  expect(findItemsInRanges(items, typed).join()).toBe(tags);
});

test.each([
  ['', 'Type tags or ranges'],
  ['B1-G4', 'Type tags or ranges'],
  ['1-2-3', 'Type tags or ranges'],
  ['B1, G7', 'No item on this list has a tag in G7'],
])('the range “%s” is turned down', (typed, message) => {
  const items = house().job.contents.all('items');
  expect(() => findItemsInRanges(items, typed)).toThrow(message);
});
