import { ana, ben } from '../../../server/demo/sample/move.js';
import { buildStartValues } from '../../../src/domain/custody/checkOff/startForm.js';
import {
  describeItemCustody,
  describeWhereabouts,
  itemTimeline,
} from '../../../src/domain/custody/index.js';
import { inLocale } from '../../../src/domain/language/index.js';
import {
  finishAndRead,
  house,
  listOf,
  loaded,
  toBen,
  toCustomer,
  toWarehouse,
} from '../../support/custody.js';

const toAna = { kind: 'crew', userId: ana.id };

describe('found items', () => {
  test('three of four give quantities, and damage is on the loser’s watch', () => {
    const move = loaded();
    move.start('delivery', toCustomer);
    move.check('B4', { shortBy: 4 });
    finishAndRead(move);
    move.user = ben;
    move.start('delivery', toCustomer, { followUp: true });
    move.check('B4', { shortBy: 1 });
    move.addFinding('B4', { conditionCodes: ['G'] });
    const { handoff_receipt: receipt, exception } = finishAndRead(move);
    expect(receipt).toContain('3 found, of 4 missing until now');
    expect(receipt).toContain('B4 DAMAGED 1 SHORT');
    expect(exception).toContain('CUSTODY OF Ana Ruiz');
    expect(exception).not.toContain('CUSTODY OF Ben');
    expect(itemTimeline(move.job, 'B4').pop()).toMatchObject({
      from: { name: ben.name },
      found: 3,
      custody: ana.name,
    });
    expect(
      describeItemCustody(move.job, move.job.contents.get('items', 'B4')),
    ).toMatchObject({ holder: '5 delivered · 1 missing', condition: 'short' });
  });

  test('one that was missing at the pickup comes from the customer', () => {
    const move = house();
    move.start('pickup', toBen);
    move.check('B2', { result: 'missing' });
    finishAndRead(move);
    expect(buildStartValues(move.job, ana, { followUp: true })).toMatchObject({
      event: 'pickup',
      from: 'customer',
      userId: ben.id,
    });
  });
});

test('the loss of one truck’s share of a quantity is a shortage, last seen on that truck', () => {
  const move = house();
  move.start('pickup', toBen);
  move.check('B4', { staying: 2, stayReason: 'nextTruck' });
  finishAndRead(move);
  move.start('pickup', toAna);
  finishAndRead(move);
  move.start('delivery', toCustomer, { from: 'crew/ben' });
  finishAndRead(move);
  move.start('delivery', toCustomer);
  move.check('B4', { result: 'missing' });
  const { handoff_receipt: receipt, exception } = finishAndRead(move);
  expect(receipt).toContain('4 listed = 1 partly short + 3 handed over before');
  expect(receipt).toContain('B4 2 SHORT');
  expect(receipt).not.toContain('MISSING');
  expect(exception).toContain('Last checked by Ana Ruiz: pickup');
});

describe('what the customer kept', () => {
  const withKept = () => {
    const move = house();
    move.start('pickup', toAna);
    move.check('B1', { result: 'staying', stayReason: 'kept' });
    move.check('B4', { staying: 2, stayReason: 'kept' });
    finishAndRead(move);
    return move;
  };

  test('can be picked up after all, with no conflict, and must then be delivered', () => {
    const move = withKept();
    move.start('pickup', toBen, { wasKept: true, itemIds: ['B4'] });
    expect(listOf(move).lines).toMatchObject([{ item: { id: 'B4' }, due: 2 }]);
    expect(finishAndRead(move).handoff_receipt).toContain(
      '4 listed = 1 received in part + 2 handed over before + 1 kept by the customer',
    );
    move.start('delivery', toCustomer);
    finishAndRead(move);
    expect(describeWhereabouts(move.job)).toBe(
      '3 delivered · 1 with Ben Nguyễn · 1 kept',
    );
    expect(move.job.shipment).toMatchObject({
      status: 'in_transit',
      contested: false,
    });
    move.start('delivery', toCustomer);
    finishAndRead(move);
    expect(move.job.shipment.status).toBe('delivered');
  });

  test('can wait for the next truck instead', () => {
    const move = withKept();
    move.start('pickup', toBen, { wasKept: true });
    move.check('B1', { result: 'staying', stayReason: 'nextTruck' });
    finishAndRead(move);
    expect(describeWhereabouts(move.job)).toContain('1 awaiting pickup');
    expect(describeWhereabouts(move.job)).not.toContain('kept');
  });
});

test('a vault is one place in both languages', () => {
  const move = loaded();
  inLocale('es-US', () => {
    move.start('transfer', toWarehouse);
    move.check('B1', { place: 'bóveda 14' });
    move.check('B2', { place: 'Vault 14' });
  });
  const { handoff_receipt: receipt } = inLocale('es-US', () =>
    finishAndRead(move),
  );
  expect(receipt).toContain('Handed over now · Vault 14 2 B1–B2');
  expect(inLocale('es-US', () => describeWhereabouts(move.job))).toBe(
    '2 en la bóveda 14 · 2 con Mesa Storage',
  );
});
