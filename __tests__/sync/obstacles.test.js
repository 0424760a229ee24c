import { snapshotPath } from '../../src/db/paths.js';
import { HOUR } from '../../src/domain/durations.js';
import { deleteOrder } from '../../src/store/actions/orders.js';
import {
  download,
  editItem,
  newOrder,
  scratchWith,
  sign,
  tagItem,
  takePhoto,
} from '../support/fieldWork.js';
import {
  answerWith,
  passThrough,
  withTwoPhones,
} from '../support/twoPhones.js';
import { readBodyText } from '../support/requestBody.js';

const scene = withTwoPhones();
const inventory = { purpose: 'inventory' };

const photograph = async ({ workspace }, shipmentId, form) => {
  const photo = await takePhoto(workspace);
  const itemId = await tagItem(workspace, shipmentId, {
    damages: [scratchWith([photo])],
    ...form,
  });
  return { ...photo, itemId };
};

const rowOf = ({ workspace }, { id }) =>
  workspace.replica.media.find('photo', id);

afterEach(() => jest.restoreAllMocks());

test('changes that rest on a refused one are set aside with it, and return with it', async () => {
  const { ana, ben, shipmentId } = scene;
  const { itemId } = await photograph(ana, shipmentId, { name: 'Too large' });
  ana.controls.network = (request, send) =>
    request.url === '/sync' && readBodyText(request).includes('Too large')
      ? answerWith(request, 413)
      : send();
  await ana.workspace.sync.run();
  await ana.restart();
  await editItem(ana.workspace, shipmentId, itemId, { notes: 'Wobbly' });
  await ana.workspace.sync.run();

  const { replica } = ana.workspace;
  expect(replica.queue.count()).toBe(0);
  const refused = await replica.queue.rejected();
  expect(refused.map(({ change }) => change.type).sort()).toEqual([
    'damages',
    'items',
    'items',
    'photos',
  ]);
  expect((await scene.contentsOn(ana)).count('damages')).toBe(1);

  ana.controls.network = passThrough;
  await replica.retryRejected();
  await scene.syncBoth();
  const contents = await scene.contentsOn(ben);
  expect(contents.get('items', itemId).notes).toBe('Wobbly');
  expect(contents.all('photos')[0].remoteKey).toEqual(expect.any(String));
});

const failPushes = ({ controls }, fails) => {
  const pushes = [];
  controls.network = (request, send) => {
    if (request.route !== 'post /sync') {
      return send();
    }
    pushes.push(request);
    return fails(readBodyText(request)) ? answerWith(request, 500) : send();
  };
  return pushes;
};

test('a change that always fails the server waits, and blocks no other', async () => {
  const { ana, ben, shipmentId } = scene;
  const sofaId = await tagItem(ana.workspace, shipmentId, { name: 'Sofa' });
  await scene.syncBoth();
  await editItem(ana.workspace, shipmentId, sofaId, { name: 'Unlucky' });
  await editItem(ana.workspace, shipmentId, sofaId, { notes: 'Wobbly' });
  const photo = await photograph(ana, shipmentId, { name: 'Lamp' });
  await tagItem(ben.workspace, shipmentId, { name: 'Rug', prefix: 'R' });
  await ben.workspace.sync.run();

  failPushes(ana, body => body.includes('Unlucky'));
  await expect(ana.workspace.sync.run()).rejects.toThrow(
    'A change could not be sent',
  );
  await ben.workspace.sync.run();
  expect(await scene.namesOn(ana)).toEqual(['Lamp', 'Rug', 'Unlucky']);
  expect(await scene.namesOn(ben)).toEqual(['Lamp', 'Rug', 'Sofa']);
  expect(await rowOf(ana, photo)).toMatchObject({ state: 'uploaded' });
  const { queue } = ana.workspace.replica;
  expect([queue.count(), queue.rejectedCount()]).toEqual([2, 0]);

  ana.controls.network = passThrough;
  await scene.syncBoth();
  expect((await scene.contentsOn(ben)).get('items', sofaId)).toMatchObject({
    name: 'Unlucky',
    notes: 'Wobbly',
  });
});

test.each([
  ['every push', () => true, 2],
  ['every change', body => JSON.parse(body).changes.length > 0, 20],
])('a server that fails %s is not hammered', async (name, fails, most) => {
  const { ana, shipmentId } = scene;
  await tagItem(ana.workspace, shipmentId, { lines: 200 });
  const { queue } = ana.workspace.replica;
  const queued = queue.count();
  const pushes = failPushes(ana, fails);
  await expect(ana.workspace.sync.run()).rejects.toMatchObject({ status: 500 });
  expect(pushes.length).toBeLessThanOrEqual(most);
  expect([queue.count(), queue.rejectedCount()]).toEqual([queued, 0]);
});

test('a sitting whose signed text is gone blocks no other change', async () => {
  const { ana, ben, shipmentId } = scene;
  await tagItem(ana.workspace, shipmentId, { name: 'Sofa' });
  const [{ contentHash }] = await sign(ana.workspace, shipmentId, inventory);
  await tagItem(ana.workspace, shipmentId, { name: 'Lamp' });
  await ana.workspace.folder.remove(snapshotPath(contentHash));
  await scene.syncBoth();
  expect(await scene.namesOn(ben)).toEqual(['Lamp', 'Sofa']);
  expect(await ana.workspace.replica.queue.rejected()).toMatchObject([
    { change: { type: 'sittings' } },
  ]);
});

test.each([
  ['is missing', request => answerWith(request, 404)],
  ['fails', request => answerWith(request, 500)],
  ['is damaged', request => answerWith(request, 200, '{}')],
])(
  'a snapshot that %s is reported, and stops nothing else',
  async (_, fail) => {
    const { ana, ben, shipmentId } = scene;
    const otherId = await newOrder(ana.workspace);
    await scene.syncBoth();
    await download(ben.workspace, otherId);
    await tagItem(ana.workspace, shipmentId);
    await sign(ana.workspace, shipmentId, inventory);
    await tagItem(ana.workspace, otherId, { prefix: 'R' });
    await ana.workspace.sync.run();

    const photo = await photograph(ben, otherId, { prefix: 'G' });
    ben.controls.network = (request, send) =>
      request.url.endsWith('/snapshot') ? fail(request) : send();
    await expect(ben.workspace.sync.run()).rejects.toThrow(
      ben.workspace.directory.get('shipments', shipmentId).number,
    );
    const { contents } = await ben.workspace.loadJob(otherId);
    expect(contents.count('items')).toBe(2);
    expect((await rowOf(ben, photo)).state).toBe('uploaded');

    ben.controls.network = passThrough;
    await ben.workspace.sync.run();
    expect((await scene.contentsOn(ben)).count('documents')).toBe(1);
  },
);

test.each([429, 502, 503])(
  'a server that answers %i to everything uses up no retry',
  async status => {
    const { ana, shipmentId } = scene;
    const photos = [
      await photograph(ana, shipmentId),
      await photograph(ana, shipmentId),
    ];
    ana.controls.network = (request, send) =>
      request.url === '/sync' ? send() : answerWith(request, status);
    await expect(ana.workspace.sync.run()).rejects.toMatchObject({ status });
    for (const photo of photos) {
      expect(await rowOf(ana, photo)).toMatchObject({ attempts: 0 });
    }
  },
);

test('a deleted shipment’s photo is fetched only when someone opens it', async () => {
  const { ana, ben, shipmentId } = scene;
  const photo = await photograph(ana, shipmentId);
  await deleteOrder(ana.workspace, shipmentId);
  await ana.workspace.sync.run();
  let tries = 0;
  ben.controls.network = (request, send) => {
    const isPhoto = request.url.startsWith('/photos');
    tries += Number(isPhoto);
    return isPhoto ? answerWith(request, 404) : send();
  };
  for (let hour = 0; hour < 8; hour += 1) {
    const later = Date.now() + HOUR;
    jest.spyOn(Date, 'now').mockReturnValue(later);
    scene.server.backend.now = () => later;
    await ben.workspace.sync.run();
  }
  expect(tries).toBe(0);

  ben.controls.network = passThrough;
  await scene.openFilesOn(ben);
  expect((await rowOf(ben, photo)).state).toBe('fetched');
});

test('a small push that stalls is given up in a minute', async () => {
  const { ana, shipmentId } = scene;
  await tagItem(ana.workspace, shipmentId);
  const waits = [];
  ana.controls.network = (request, send) => {
    waits.push(request.timeout);
    return send();
  };
  await ana.workspace.sync.run();
  expect(Math.max(...waits)).toBe(60000);
});
