import { findCustody, listLots } from '../../src/domain/custody/holders.js';
import { listLateFindings } from '../../src/domain/custody/index.js';
import { listEditHistory } from '../../src/domain/notices/editHistory.js';
import {
  addExtra,
  beginHandOff,
  cancelHandOff,
  checkItem,
  checkTheRest,
  matchExtra,
  regroupItems,
} from '../../src/store/actions/handOffs.js';
import { withColleagues } from '../support/colleagues.js';
import { sign, tagItem } from '../support/fieldWork.js';
import { passByCode } from '../support/passing.js';
import { readBodyText } from '../support/requestBody.js';
import { answerWith, noAnswer, passThrough } from '../support/twoPhones.js';

const scene = withColleagues();
const mesa = { kind: 'outside', name: 'Lee Park', company: 'Mesa Storage' };
let ana, ben, lamp, chairs, driver;

beforeEach(async () => {
  [ana, ben] = [scene.ana.workspace, scene.ben.workspace];
  driver = { kind: 'crew', userId: ben.user.id };
  lamp = await tagItem(ana, scene.shipmentId, { name: 'Lamp' });
  chairs = await tagItem(ana, scene.shipmentId, { name: 'Chair', quantity: 4 });
  await scene.syncBoth();
});

const start = (workspace, request) =>
  beginHandOff(workspace, scene.shipmentId, {
    event: 'pickup',
    to: driver,
    ...request,
  });

const finish = async (workspace, handOff) => {
  await checkTheRest(workspace, handOff, {});
  await sign(workspace, scene.shipmentId, {
    purpose: 'handOff',
    handOffId: handOff.id,
  });
};

const regroup = (workspace, party, itemId, place) =>
  regroupItems(workspace, scene.shipmentId, {
    party,
    itemIds: [itemId],
    place,
  });

test('each holder keeps a place, and a place that lost is an earlier value', async () => {
  await finish(ana, await start(ana));
  const transfer = await start(ana, {
    event: 'transfer',
    from: `crew/${ben.user.id}`,
    to: mesa,
  });
  const staying = { staying: 1, stayReason: 'nextTruck' };
  await checkItem(ana, transfer, { itemId: chairs, ...staying });
  await finish(ana, transfer);
  await scene.syncBoth();
  await regroup(ana, mesa, chairs, '14');
  await regroup(ben, driver, chairs, 'Truck 2');
  await regroup(ana, mesa, lamp, '14');
  await regroup(ben, mesa, lamp, '15');
  await scene.syncBoth();

  const job = await scene.loadJob(scene.ana);
  expect(
    listLots(findCustody(job), job.contents.get('items', chairs)),
  ).toMatchObject([
    { count: 1, place: 'Truck 2' },
    { count: 3, place: 'Vault 14' },
  ]);
  const [{ versions }] = listEditHistory(job, lamp);
  expect(versions.map(({ text }) => text).sort()).toEqual([
    '',
    'Vault 14',
    'Vault 15',
  ]);
});

test('two matches of one extra leave one whole match', async () => {
  const handOff = await start(ana);
  const [{ id: extraId }] = await addExtra(ana, handOff, {
    description: 'Untagged',
  });
  const toChairs = { extraId, itemId: chairs, count: 3 };
  await matchExtra(ana, handOff, toChairs);
  await matchExtra(ana, handOff, { extraId, itemId: null });
  await scene.syncBoth();
  await matchExtra(ben, handOff, { extraId, itemId: lamp });
  await matchExtra(ana, handOff, toChairs);
  await scene.syncBoth();
  const extra = (await scene.contentsOn(scene.ana)).get('extras', extraId);
  expect([
    [chairs, 3],
    [lamp, 1],
  ]).toContainEqual([extra.matchedItemId, extra.matchedCount]);
});

test('a loss is late if another receipt says that the customer kept the item', async () => {
  const open = await start(ana, { to: mesa });
  await checkItem(ana, open, { itemId: lamp, result: 'missing' });
  await finish(
    ben,
    await start(ben, { itemIds: [chairs], stayReason: 'kept' }),
  );
  await scene.syncBoth();
  expect(listLateFindings(await scene.loadJob(scene.ben))).toMatchObject([
    { kind: 'missing', item: { id: lamp } },
  ]);
});

test('a loss is late if its giver turns out never to have had the item', async () => {
  const pickup = await start(ana);
  await scene.syncBoth();
  const staying = { result: 'staying', stayReason: 'nextTruck' };
  const rug = await tagItem(ana, scene.shipmentId, { name: 'Rug' });
  await checkItem(ana, pickup, { itemId: rug, ...staying });
  await finish(ana, pickup);
  await finish(ben, pickup);
  const bed = await tagItem(ben, scene.shipmentId, { prefix: 'R' });
  const delivery = await start(ben, {
    event: 'delivery',
    to: { kind: 'customer' },
  });
  await checkItem(ben, delivery, { itemId: bed, result: 'missing' });
  await scene.syncBoth();
  expect(listLateFindings(await scene.loadJob(scene.ana))).toContainEqual(
    expect.objectContaining({
      kind: 'missing',
      item: expect.objectContaining({ id: bed }),
    }),
  );
});

test('a signed hand-off stays signed beside a passed copy that cancels it', async () => {
  const handOff = await start(ana);
  await scene.syncBoth();
  await cancelHandOff(ana, handOff);
  await ana.sync.run();
  const office = await scene.openPhone(scene.carrier.admin);
  await finish(ben, handOff);
  await ben.sync.run();
  await passByCode(office.workspace, ben, scene.shipmentId);
  const contents = await scene.contentsOn(scene.ben);
  expect(contents.get('handOffs', handOff.id).state).toBe('signed');
});

test('a passed sitting whose hand-off came in a reply is not counted twice', async () => {
  const handOff = await start(ana);
  await scene.syncBoth();
  await finish(ana, handOff);
  await finish(ben, handOff);
  // Ana does not hear that hers arrived, and Ben hears only the answer to his.
  for (const [phone, hearsAnswer] of [
    [scene.ana, false],
    [scene.ben, true],
  ]) {
    phone.controls.network = async (request, send) => {
      const reply = request.route === 'post /sync' && (await send());
      return reply && hearsAnswer ? reply : noAnswer(request);
    };
    await phone.workspace.sync.run().catch(() => {});
    phone.controls.network = passThrough;
  }
  await passByCode(ana, ben, scene.shipmentId);
  expect((await scene.contentsOn(scene.ben)).all('handOffs')).toHaveLength(2);
});

test('a second sitting that is pulled before its push is answered stays on the phone', async () => {
  await finish(ana, await start(ana));
  await finish(ben, await start(ben));
  await ana.sync.run();
  scene.ben.controls.network = async (request, send) => {
    const response = await send();
    const hasHandOff =
      request.route === 'post /sync' &&
      /"(sittings|handOffs)"/.test(readBodyText(request));
    return hasHandOff ? answerWith(request, 500) : response;
  };
  await expect(ben.sync.run()).rejects.toThrow('could not be sent');
  scene.ben.controls.network = passThrough;
  await ben.sync.now();
  await scene.syncBoth();

  const listSittingIds = async phone =>
    (await scene.contentsOn(phone))
      .all('handOffs')
      .map(({ sittingId }) => sittingId)
      .sort();
  expect(new Set(await listSittingIds(scene.ana)).size).toBe(2);
  expect(await listSittingIds(scene.ben)).toEqual(
    await listSittingIds(scene.ana),
  );
});
