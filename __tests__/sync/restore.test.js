import { syncTiming } from '../../src/config/index.js';
import { pdfPath } from '../../src/db/paths.js';
import { HOUR } from '../../src/domain/durations.js';
import {
  beginHandOff,
  checkTheRest,
} from '../../src/store/actions/handOffs.js';
import { keepUnrenderedPdfs } from '../../src/store/actions/pdfs.js';
import {
  download,
  editItem,
  newOrder,
  scratchWith,
  sign,
  tagItem,
  takePhoto,
} from '../support/fieldWork.js';
import { sha256 } from '../support/sha256.js';
import { withTwoPhones } from '../support/twoPhones.js';

const scene = withTwoPhones();

// The first request may meet a connection to the server that is gone.
const restore = async () => {
  await scene.server.restore();
  await scene.ben.workspace.api.health().catch(() => {});
};

const waitForAuthors = () => {
  const later = Date.now() + syncTiming.waitForAuthors + 60000;
  jest.spyOn(Date, 'now').mockReturnValue(later);
  scene.server.backend.now = () => later;
};

const withoutAuthors = records =>
  Object.fromEntries(
    records.map(record => [
      record.id,
      {
        ...record,
        createdAt: 0,
        createdBy: 0,
        updatedAt: 0,
        updatedBy: 0,
        versions: 0,
        sentBy: 0,
        receivedAt: 0,
      },
    ]),
  );

// Ana makes, signs and hands over a new order, and Ben's phone downloads it.
const workAfterBackup = async () => {
  const { workspace } = scene.ana;
  const id = await newOrder(workspace);
  const photo = await takePhoto(workspace);
  await tagItem(workspace, id, {
    prefix: 'R',
    damages: [scratchWith([photo])],
  });
  await sign(workspace, id, { purpose: 'inventory' });
  const handOff = await beginHandOff(workspace, id, {
    event: 'pickup',
    to: { kind: 'crew', userId: scene.carrier.driver.id },
  });
  await checkTheRest(workspace, handOff, {});
  await sign(workspace, id, { purpose: 'handOff', handOffId: handOff.id });
  await keepUnrenderedPdfs(workspace);
  await scene.syncBoth();
  await scene.syncBoth();
  return id;
};

afterEach(() => jest.restoreAllMocks());

test('work whose author never returns comes back from a phone that holds it', async () => {
  const { ana, ben, server, carrier, shipmentId } = scene;
  const sofaId = await tagItem(ana.workspace, shipmentId, { name: 'Sofa' });
  await scene.syncBoth();
  await server.backUp();
  await editItem(ana.workspace, shipmentId, sofaId, { name: 'Sofa, torn' });
  const id = await workAfterBackup();
  await scene.openFilesOn(ben, id);
  const before = await carrier.records();

  await restore();
  await ben.workspace.sync.run();
  expect((await carrier.records()).documents).toEqual([]);
  await ben.restart();
  waitForAuthors();
  await ben.workspace.sync.run();
  await ben.workspace.sync.run();

  const expectAllBack = async () => {
    const after = await carrier.records();
    for (const type of [
      'items',
      'damages',
      'photos',
      'checks',
      'handOffs',
      'documents',
      'signatures',
    ]) {
      expect(withoutAuthors(after[type])).toEqual(withoutAuthors(before[type]));
    }
    expect(after.shipments.find(one => one.id === id)).toMatchObject({
      status: 'in_transit',
      custodianUserId: carrier.driver.id,
      contested: false,
    });
  };
  await expectAllBack();
  for (const document of before.documents) {
    expect(sha256(await ben.workspace.api.downloadPdf(document.id))).toBe(
      await ana.workspace.folder.hash(pdfPath(document.id)),
    );
  }
  const { queue } = ben.workspace.replica;
  expect([queue.count(), queue.rejectedCount()]).toEqual([0, 0]);

  // An author who turns up after all changes nothing.
  await scene.syncBoth();
  await expectAllBack();
  expect(await ana.workspace.replica.media.unsentCounts()).toEqual([]);
});

test('work whose author returns in time keeps its author', async () => {
  const { ben, server, carrier } = scene;
  await server.backUp();
  await workAfterBackup();
  await restore();
  await ben.workspace.sync.run();
  await scene.syncBoth();
  await scene.syncBoth();
  const { cursor, documents } = await carrier.records();
  expect(documents.map(one => one.createdBy)).toEqual([
    carrier.packer.id,
    carrier.packer.id,
  ]);

  waitForAuthors();
  await scene.syncBoth();
  await scene.syncBoth();
  expect((await carrier.records()).cursor).toBe(cursor);
});

test('a change does not wait for ever on an order whose maker never returns', async () => {
  const { ana, ben, server, carrier } = scene;
  await server.backUp();
  const id = await newOrder(ana.workspace);
  await scene.syncBoth();
  await tagItem(ben.workspace, id, { name: 'Piano' });
  await restore();
  await ben.workspace.sync.run();
  expect(ben.workspace.replica.queue.count()).toBeGreaterThan(0);

  waitForAuthors();
  for (let round = 0; round < 3; round += 1) {
    await ben.workspace.sync.run();
  }
  expect(ben.workspace.replica.queue.count()).toBe(0);
  expect((await carrier.records()).items).toMatchObject([{ name: 'Piano' }]);
});

test.each([
  ['in one request', () => {}],
  ['across requests', (...args) => sign(...args, { purpose: 'inventory' })],
])('a change that waits is not overtaken %s', async (name, between) => {
  const { ana, ben, server, shipmentId } = scene;
  await tagItem(ben.workspace, shipmentId);
  await scene.syncBoth();
  await server.backUp();
  const lostId = await newOrder(ana.workspace);
  await scene.syncBoth();
  const [roll] = ben.workspace.directory.all('tagRolls');
  const take = id =>
    ben.workspace.save(id, () => [
      { type: 'tagRolls', id: roll.id, fields: { shipmentId: id } },
    ]);
  const placeOfRoll = () =>
    ben.workspace.directory.get('tagRolls', roll.id).shipmentId;

  // Stamps from the future are clamped on arrival, so only order can decide.
  ben.controls.clockError = HOUR;
  await take(lostId);
  await between(ben.workspace, shipmentId);
  await take(shipmentId);
  await restore();
  await ben.workspace.sync.run();
  expect(placeOfRoll()).toBe(shipmentId);
  await scene.syncBoth();
  expect(placeOfRoll()).toBe(shipmentId);
  expect(ben.workspace.replica.queue.count()).toBe(0);
});

test('opening a shipment is the first thing to meet the restored server', async () => {
  const { ben, server, carrier } = scene;
  const { job } = await carrier.addShipment(carrier.admin, {
    build: move => move.addItem('B1'),
  });
  await ben.workspace.sync.run();
  await server.backUp();
  await restore();
  await download(ben.workspace, job.shipment.id);
  expect((await ben.workspace.loadJob(job.shipment.id)).downloaded).toBe(true);
});
