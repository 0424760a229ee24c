import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { photoPath } from '../../src/db/paths.js';
import { pause } from '../../src/domain/pace.js';
import { photoFile } from '../../src/store/actions/photoFiles.js';
import { scratchWith, tagItem, takePhoto } from '../support/fieldWork.js';
import {
  answerWith,
  noAnswer,
  passThrough,
  withTwoPhones,
} from '../support/twoPhones.js';

const scene = withTwoPhones();

const photograph = async () => {
  const { workspace } = scene.ana;
  const photo = await takePhoto(workspace);
  await tagItem(workspace, scene.shipmentId, {
    damages: [scratchWith([photo])],
  });
  return photo;
};

const stateOf = async ({ workspace }, { id }) =>
  (await workspace.replica.media.find('photo', id))?.state;

// Gives the list of requests that were failed.
const failRoute = (phone, route, fail = one => answerWith(one, 500)) => {
  const failed = [];
  phone.controls.network = (request, send) => {
    if (!request.route.startsWith(route)) {
      return send();
    }
    failed.push(request);
    return fail(request);
  };
  return failed;
};

// Moves the phone's and the server's clocks on together.
const pass = seconds => {
  const later = Date.now() + seconds * 1000;
  jest.spyOn(Date, 'now').mockReturnValue(later);
  scene.server.backend.now = () => later;
};

afterEach(() => jest.restoreAllMocks());

test('the system clears caches before a photo is uploaded', async () => {
  const { ana, ben } = scene;
  const photo = await photograph();
  rmSync(join(ana.directory, 'cache'), { recursive: true });
  await ana.restart();
  await scene.syncBoth();
  await scene.openFilesOn(ben);
  expect(await ben.workspace.folder.hash(photoPath(photo.id))).toBe(photo.hash);
});

test('an upload retries after 30 s, 2 min and 10 min, then waits for Sync now', async () => {
  const { ana } = scene;
  const photo = await photograph();
  pass(0);
  const tries = failRoute(ana, 'post /photos');
  const triesAfter = async seconds => {
    pass(seconds);
    await ana.restart();
    await ana.workspace.sync.run();
    return tries.length;
  };

  const counts = [];
  for (const seconds of [0, 29, 2, 119, 2, 599, 2, 86400]) {
    counts.push(await triesAfter(seconds));
  }
  expect(counts).toEqual([1, 1, 2, 2, 3, 3, 4, 4]);
  expect(await stateOf(ana, photo)).toBe('failed');

  ana.controls.network = passThrough;
  await ana.workspace.sync.now();
  expect(await stateOf(ana, photo)).toBe('uploaded');
});

test('losing the signal during an upload uses up no retry', async () => {
  const { ana } = scene;
  const photo = await photograph();
  ana.controls.network = (request, send) =>
    request.url === '/sync' ? send() : noAnswer(request);
  for (let round = 0; round < 6; round += 1) {
    await expect(ana.workspace.sync.run()).rejects.toMatchObject({ status: 0 });
  }
  ana.controls.network = passThrough;
  await ana.workspace.sync.run();
  expect(await stateOf(ana, photo)).toBe('uploaded');
});

test('a record arrives and its photo never does', async () => {
  const { ana, ben } = scene;
  const photo = await photograph();
  let release;
  const stalled = new Promise((resolve, reject) => (release = reject));
  const tries = failRoute(ana, 'post /photos', () => stalled);
  const firstRun = ana.workspace.sync.run();
  while (tries.length === 0) {
    await pause(5);
  }

  // The stalled upload holds up no record, here or on the other phone.
  await tagItem(ana.workspace, scene.shipmentId, { name: 'Lamp' });
  await ana.workspace.sync.syncRecords();
  await ben.workspace.sync.run();
  expect(await scene.namesOn(ben)).toEqual(['Lamp', 'Table']);
  expect((await scene.contentsOn(ben)).get('photos', photo.id).hash).toBe(
    photo.hash,
  );
  expect(await photoFile(ben.workspace, photo.id, 'thumbnail')).toBeNull();

  release(new Error('The upload broke'));
  await firstRun;
  expect(await ana.workspace.replica.media.unsentCounts()).toMatchObject([
    { kind: 'photo', count: 1 },
  ]);
});

test.each([
  ['never gets its bytes', request => answerWith(request, 404)],
  ['gets the wrong bytes', one => answerWith(one, 200, Buffer.from('<html>'))],
])('a second phone lists a photo and %s', async (name, fail) => {
  const { ana, ben } = scene;
  const photo = await photograph();
  await ana.workspace.sync.run();
  await tagItem(ben.workspace, scene.shipmentId, { prefix: 'R' });
  failRoute(ben, 'get /photos', fail);
  await ben.workspace.sync.run();
  await expect(scene.openFilesOn(ben)).rejects.toThrow();
  const listCopies = () =>
    Promise.all(
      ['print', 'full'].map(size =>
        ben.workspace.folder.exists(photoPath(photo.id, size)),
      ),
    );
  expect(await listCopies()).toEqual([false, false]);

  ben.controls.network = passThrough;
  await ben.restart();
  pass(31);
  await ben.workspace.sync.run();
  expect(await listCopies()).toEqual([true, false]);
  await scene.openFilesOn(ben);
  expect(await ben.workspace.folder.hash(photoPath(photo.id))).toBe(photo.hash);
});
