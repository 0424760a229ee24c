import { migrate, migrations } from '../../src/db/migrations.js';
import { nameStorage } from '../../src/store/actions/workspace.js';
import { sign, tagItem } from '../support/fieldWork.js';
import { createNodeDevice } from '../support/nodeDevice.js';
import { withTwoPhones } from '../support/twoPhones.js';

const scene = withTwoPhones();

const withDatabaseOf = async (phone, work) => {
  await phone.workspace.close();
  const database = await createNodeDevice(phone.directory).openDatabase(
    nameStorage(phone.session),
  );
  try {
    return await work(database);
  } finally {
    await database.close();
  }
};

test('an edit that cannot be written leaves no trace, in memory or on disk', async () => {
  const { ana, shipmentId } = scene;
  await tagItem(ana.workspace, shipmentId, { name: 'Sofa' });
  const queued = ana.workspace.replica.queue.count();
  ana.controls.beforeWrite = statements => [...statements, ['DISK FULL', []]];
  await expect(tagItem(ana.workspace, shipmentId)).rejects.toThrow();

  for (const step of [() => {}, ana.restart]) {
    await step();
    expect(await scene.namesOn(ana)).toEqual(['Sofa']);
    expect(ana.workspace.replica.queue.count()).toBe(queued);
  }
});

test('two saves at once take two tags', async () => {
  const { ana, shipmentId } = scene;
  await tagItem(ana.workspace, shipmentId);
  await Promise.all([1, 2].map(() => tagItem(ana.workspace, shipmentId)));
  const items = (await scene.contentsOn(ana)).all('items');
  expect(items.map(item => item.tagLabel)).toEqual(['B1', 'B2', 'B3']);
});

test('the app is upgraded with unsent work', async () => {
  const { ana, ben, shipmentId } = scene;
  await tagItem(ana.workspace, shipmentId, { name: 'Sofa' });
  const next = ['ALTER TABLE changes ADD COLUMN added_later TEXT'];

  // An upgrade that is cut short changes nothing, and runs again.
  await withDatabaseOf(ana, database =>
    expect(
      migrate(database, [...migrations, [...next, 'KILLED HERE']]),
    ).rejects.toThrow(),
  );
  migrations.push(next);
  try {
    await ana.restart();
    await scene.syncBoth();
  } finally {
    migrations.pop();
  }
  expect(await scene.namesOn(ben)).toEqual(['Sofa']);
  await withDatabaseOf(ana, database =>
    expect(migrate(database)).rejects.toThrow('newer version of the app'),
  );
});

test('no row nears Android’s 2 MB, with 2,000 items signed and picked up', async () => {
  const { ana, ben, shipmentId } = scene;
  await tagItem(ana.workspace, shipmentId, { lines: 2000 });
  await sign(ana.workspace, shipmentId, { purpose: 'inventoryAndPickup' });
  await scene.syncBoth();
  expect((await scene.contentsOn(ben)).count('documents')).toBe(2);

  for (const table of ['records', 'changes', 'drafts']) {
    const [{ largest }] = await withDatabaseOf(ana, database =>
      database.query(
        `SELECT MAX(LENGTH(CAST(data AS BLOB))) AS largest FROM ${table}`,
      ),
    );
    expect(largest).toBeLessThan(1024 * 1024);
  }
});

test('a directory larger than one slice is all there after a restart', async () => {
  const { ben, carrier } = scene;
  const move = await carrier.addShipment(carrier.admin);
  const { number, source, customerName, originAddress, destAddress, moveDate } =
    move.job.shipment;
  const order = { source, customerName, originAddress, destAddress, moveDate };
  for (let at = 0; at < 900; at += 1) {
    move.edit('shipments', `more-${at}`, { ...order, number: number + at });
  }
  await carrier.send(move);
  await ben.workspace.sync.run();
  await ben.restart();
  expect(ben.workspace.directory.count('shipments')).toBe(902);
});

test('of a roll’s unsent counter moves only the last is queued, also mid-push', async () => {
  const { ana, ben, shipmentId } = scene;
  await tagItem(ana.workspace, shipmentId, { name: 'Sofa' });
  ana.controls.network = async (request, send) => {
    ana.controls.network = (_, sendOn) => sendOn();
    const reply = await send();
    await tagItem(ana.workspace, shipmentId, { name: 'Lamp' });
    await tagItem(ana.workspace, shipmentId, { name: 'Rug' });
    return reply;
  };
  await ana.workspace.sync.run();
  await ana.restart();
  expect(
    ana.workspace.replica.queue
      .entries()
      .map(({ change }) => change.type)
      .sort(),
  ).toEqual(['items', 'items', 'tagRolls']);

  await scene.syncBoth();
  expect(await scene.namesOn(ben)).toEqual(['Lamp', 'Rug', 'Sofa']);
  expect(ben.workspace.directory.all('tagRolls')).toMatchObject([
    { nextNo: 4 },
  ]);
});
