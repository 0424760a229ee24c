import { strFromU8, unzipSync } from 'fflate';
import { completeCustodyHeaders } from '../../server/services/custodyHeaders.js';
import { transact } from '../../server/storage/transaction.js';
import {
  buildChecklist,
  describeWhereabouts,
  listCarryOvers,
  listLateFindings,
  listOpenHandOffs,
  listUnsignedLateFindings,
} from '../../src/domain/custody/index.js';
import { writeClaimFile } from '../../src/domain/documents/claimFile.js';
import {
  addExtra,
  beginHandOff,
  cancelHandOff,
  carryOver,
  changeReceiver,
  checkItem,
  checkTheRest,
  leaveTheRest,
  saveFindings,
  settleDisagreement,
  uncheckItem,
  whyUnsignable,
} from '../../src/store/actions/handOffs.js';
import { scratchWith, sign, tagItem } from '../support/fieldWork.js';
import { withTwoPhones } from '../support/twoPhones.js';

const scene = withTwoPhones();
let ana, ben, table, chairs, toDriver;

const jobOn = workspace => workspace.loadJob(scene.shipmentId);
const start = (workspace, request) =>
  beginHandOff(workspace, scene.shipmentId, {
    event: 'pickup',
    to: toDriver,
    ...request,
  });
const findEntry = async (workspace, handOff, itemId) =>
  buildChecklist(await jobOn(workspace), handOff).lines.find(
    ({ item }) => item.id === itemId,
  );
const finish = async (workspace, handOff) => {
  await checkTheRest(workspace, handOff, {});
  return sign(workspace, scene.shipmentId, {
    purpose: 'handOff',
    handOffId: handOff.id,
  });
};
const syncFrom = async first => {
  await scene[first].workspace.sync.run();
  await scene.syncBoth();
};

beforeEach(async () => {
  [ana, ben] = [scene.ana.workspace, scene.ben.workspace];
  toDriver = { kind: 'crew', userId: scene.carrier.driver.id };
  table = await tagItem(ana, scene.shipmentId);
  chairs = await tagItem(ana, scene.shipmentId, { name: 'Chair', quantity: 4 });
  await scene.syncBoth();
});

const startOnBoth = async () => {
  const [handOff, joined] = [await start(ben), await start(ana)];
  expect(joined.id).toBe(handOff.id);
  return handOff;
};

describe.each(['ana', 'ben'])('when %s syncs first', first => {
  test('a plain tap erases no finding, and the disagreement is settled before signing', async () => {
    const handOff = await startOnBoth();
    await checkItem(ana, handOff, { itemId: table, result: 'missing' });
    await checkItem(ana, handOff, { itemId: chairs, shortBy: 1 });
    await checkItem(ben, handOff, { itemId: table });
    await checkItem(ben, handOff, { itemId: chairs });
    await syncFrom(first);

    for (const phone of [ana, ben]) {
      expect(buildChecklist(await jobOn(phone), handOff).lines).toMatchObject([
        { result: 'missing', isDisputed: true },
        { handed: 3, lost: 1, isDisputed: true },
      ]);
    }
    await expect(finish(ben, handOff)).rejects.toThrow(
      '2 disagreements to settle',
    );
    for (const [itemId, at] of [
      [table, 1],
      [chairs, 0],
    ]) {
      const { words } = await findEntry(ben, handOff, itemId);
      await settleDisagreement(ben, handOff, {
        itemId,
        markId: words[at].mark.id,
      });
    }
    await finish(ben, handOff);
    await scene.syncBoth();
    const job = await jobOn(ana);
    expect(job.contents.get('handOffs', handOff.id).checks).toMatchObject([
      { result: 'present' },
      { handed: 3, lost: 1 },
    ]);
    expect(job.shipment.missingCount).toBe(1);
    expect(listLateFindings(job)).toEqual([]);
  });

  test('an undo takes back only one’s own mark', async () => {
    const handOff = await startOnBoth();
    await checkItem(ana, handOff, { itemId: table });
    await checkItem(ben, handOff, { itemId: table });
    await uncheckItem(ben, handOff, { itemId: table });
    await syncFrom(first);
    expect((await findEntry(ben, handOff, table)).result).toBe('present');
    await expect(uncheckItem(ben, handOff, { itemId: table })).rejects.toThrow(
      'checked B1, not you',
    );
  });

  test('findings that come after the signing can be signed, and are in the claim file', async () => {
    const handOff = await startOnBoth();
    await checkItem(ana, handOff, { itemId: table, result: 'missing' });
    await saveFindings(ana, handOff, {
      itemId: chairs,
      damages: [scratchWith([])],
    });
    await addExtra(ana, handOff, { description: 'Garden hose' });
    await finish(ben, handOff);
    await syncFrom(first);

    const job = await jobOn(ben);
    expect(ana.replica.queue.rejectedCount()).toBe(0);
    expect(
      listUnsignedLateFindings(job).map(({ kind, by }) => [kind, by]),
    ).toEqual(
      ['missing', 'damage', 'extra'].map(kind => [
        kind,
        scene.carrier.packer.name,
      ]),
    );
    const chunks = [];
    await writeClaimFile(job, {
      now: ben.now(),
      readPdf: () => null,
      readPhoto: () => null,
      write: bytes => chunks.push(bytes),
    });
    const csv = strFromU8(unzipSync(Buffer.concat(chunks))['item-history.csv']);
    for (const row of [
      /B1.*Marked missing/,
      /B2.*not on the receipt.*Scratched/,
      /Garden hose/,
    ]) {
      expect(csv).toMatch(row);
    }

    const request = { purpose: 'lateFindings', handOffId: handOff.id };
    expect(await sign(ben, scene.shipmentId, request)).toMatchObject([
      {
        kind: 'exception',
        title: 'Exception report: findings after the pickup',
      },
    ]);
    await scene.syncBoth();
    expect(listLateFindings(await jobOn(ana)).map(one => one.isSigned)).toEqual(
      [true, true, true],
    );
    await expect(sign(ana, scene.shipmentId, request)).rejects.toThrow(
      'Every finding is on',
    );
  });

  test('two phones that sign one hand-off for different items both count', async () => {
    const handOff = await startOnBoth();
    for (const [phone, itemId] of [
      [ana, table],
      [ben, chairs],
    ]) {
      await checkItem(phone, handOff, { itemId });
      await leaveTheRest(phone, handOff, { stayReason: 'nextTruck' });
      await finish(phone, handOff);
    }
    await syncFrom(first);
    for (const phone of [ana, ben]) {
      const job = await jobOn(phone);
      expect(describeWhereabouts(job)).toBe(
        `2 with ${scene.carrier.driver.name}`,
      );
      expect(job.shipment.contested).toBe(false);
      expect(listLateFindings(job)).toEqual([]);
    }
  });

  test('two phones that sign for one item are a conflict', async () => {
    await finish(ben, await start(ben));
    await finish(
      ana,
      await start(ana, { to: { kind: 'crew', userId: ana.user.id } }),
    );
    await syncFrom(first);
    expect((await jobOn(ana)).shipment.contested).toBe(true);
  });

  test('two phones that each sign for a different found item both count', async () => {
    const pickup = await start(ben);
    await checkItem(ben, pickup, { itemId: table, result: 'missing' });
    await checkItem(ben, pickup, { itemId: chairs, result: 'missing' });
    await finish(ben, pickup);
    await scene.syncBoth();
    for (const [phone, itemId] of [
      [ana, table],
      [ben, chairs],
    ]) {
      const found = await start(phone, { followUp: true });
      await checkItem(phone, found, { itemId });
      await finish(phone, found);
    }
    await syncFrom(first);
    const { shipment, contents } = await jobOn(ana);
    expect(shipment).toMatchObject({ missingCount: 0, contested: false });
    expect(contents.all('items').map(item => item.status)).toEqual([
      'present',
      'present',
    ]);
  });

  test('other terms make a second hand-off, whose marks can be carried over', async () => {
    const drivers = await start(ben);
    const packers = await start(ana, {
      to: { kind: 'crew', userId: ana.user.id },
    });
    await checkItem(ana, packers, { itemId: table, result: 'missing' });
    await saveFindings(ana, packers, {
      itemId: chairs,
      damages: [scratchWith([])],
    });
    await checkItem(ben, drivers, { itemId: table });
    await syncFrom(first);

    const job = await jobOn(ben);
    expect(new Set(listOpenHandOffs(job).map(open => open.toUserId))).toEqual(
      new Set([ben.user.id, ana.user.id]),
    );
    await carryOver(ben, drivers, { sourceId: packers.id });
    expect(listOpenHandOffs(job)).toMatchObject([{ id: drivers.id }]);
    expect(listCarryOvers(job, drivers)).toEqual([]);
    expect((await findEntry(ben, drivers, chairs)).result).toBe('damaged');
    expect(await whyUnsignable(ben, drivers)).toBe('1 disagreement to settle');
  });
});

test('a tap on a finding that has synced is a disagreement too', async () => {
  const handOff = await startOnBoth();
  await checkItem(ana, handOff, { itemId: table, result: 'missing' });
  await checkItem(ana, handOff, { itemId: chairs, shortBy: 1 });
  await scene.syncBoth();
  await checkItem(ben, handOff, { itemId: table, method: 'scanned' });
  await checkItem(ben, handOff, { itemId: chairs, method: 'scanned' });
  expect(buildChecklist(await jobOn(ben), handOff).lines).toMatchObject([
    { result: 'missing', isDisputed: true },
    { lost: 1, isDisputed: false },
  ]);
});

test('joining offline does not undo a change of receiver', async () => {
  const handOff = await startOnBoth();
  const to = { kind: 'outside', name: 'Lee Park', company: 'Mesa Storage' };
  await changeReceiver(ben, handOff, { to });
  await syncFrom('ben');
  expect(listOpenHandOffs(await jobOn(ana))).toMatchObject([
    { toParty: 'Lee Park' },
  ]);
});

test('of a cancelled hand-off, damage is on the next receipt and an unseen loss is late', async () => {
  const cancelled = await startOnBoth();
  await saveFindings(ben, cancelled, {
    itemId: chairs,
    damages: [scratchWith([])],
  });
  await addExtra(ben, cancelled, { description: 'A slip' });
  await checkItem(ana, cancelled, { itemId: table, result: 'missing' });
  await cancelHandOff(ben, cancelled);
  const documents = await finish(ben, await start(ben));
  expect(documents.map(({ kind }) => kind)).toEqual([
    'handoff_receipt',
    'exception',
  ]);
  await syncFrom('ben');
  const job = await jobOn(ben);
  expect(job.shipment.damagedCount).toBe(1);
  expect(listLateFindings(job)).toMatchObject([
    { kind: 'missing', item: { id: table } },
  ]);
});

test('a loss of an item that the signing phone did not have is late too', async () => {
  const handOff = await startOnBoth();
  const lamp = await tagItem(ana, scene.shipmentId, { name: 'Lamp' });
  await checkItem(ana, handOff, { itemId: lamp, result: 'missing' });
  await finish(ben, handOff);
  await syncFrom('ben');
  expect(listLateFindings(await jobOn(ben))).toMatchObject([
    { kind: 'missing', item: { name: 'Lamp' } },
  ]);
});

test('two trucks that deliver offline make the job delivered on every phone', async () => {
  const toAna = { kind: 'crew', userId: ana.user.id };
  await finish(
    ben,
    await start(ben, { itemIds: [table], stayReason: 'nextTruck' }),
  );
  await finish(ben, await start(ben, { to: toAna }));
  await scene.syncBoth();
  for (const phone of [ana, ben]) {
    await finish(
      phone,
      await start(phone, { event: 'delivery', to: { kind: 'customer' } }),
    );
    expect((await jobOn(phone)).shipment.status).toBe('in_transit');
  }
  await syncFrom('ben');
  for (const phone of [ana, ben]) {
    expect((await jobOn(phone)).shipment).toMatchObject({
      status: 'delivered',
      contested: false,
    });
  }
});

test('a header that lacks the counts, as 0.2.0 stored it, gets them', async () => {
  const handOff = await start(ben);
  await checkItem(ben, handOff, { itemId: table, result: 'missing' });
  await finish(ben, handOff);
  await scene.syncBoth();
  const { backend } = scene.server;
  await transact(backend, ben.user.orgId, async ({ ledger }) => {
    const header = await ledger.fetch('shipments', scene.shipmentId);
    ledger.put('shipments', { ...header, missingCount: undefined });
  });
  await scene.syncBoth();
  expect((await jobOn(ana)).shipment.missingCount).toBeUndefined();
  await completeCustodyHeaders(backend);
  await scene.syncBoth();
  expect((await jobOn(ana)).shipment.missingCount).toBe(1);
});
