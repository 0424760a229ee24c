import { listRejectedChanges } from '../../src/store/actions/unsentWork.js';
import { call, serverWorld } from '../server/http.js';
import {
  newOrder,
  scratchWith,
  tagItem,
  takePhoto,
} from '../support/fieldWork.js';
import { openTestPhone } from '../support/testPhone.js';

const world = serverWorld();

const askAs = (version, line = 'GET /me') =>
  call(world.server, line, {
    token: world.packer.user.token,
    headers: version && { 'x-app-version': version },
  });

test('an app that is too old is told so, and its work syncs once it is updated', async () => {
  let appVersion = '0.2.0';
  const phone = await openTestPhone(world.server, world.packer.user, {
    fitDevice: device => ({ ...device, appVersion }),
  });
  const shipmentId = await newOrder(phone.workspace);
  const photo = await takePhoto(phone.workspace);
  await tagItem(phone.workspace, shipmentId, {
    damages: [scratchWith([photo])],
  });
  const { sync, replica } = phone.workspace;
  const unsent = replica.queue.count();

  await expect(sync.run()).rejects.toThrow(/too old for the server. Update it/);
  expect(replica.queue.count()).toBe(unsent);
  expect(await listRejectedChanges(phone.workspace)).toEqual([]);
  expect(await replica.media.find('photo', photo.id)).toMatchObject({
    state: 'pending',
    attempts: 0,
  });

  appVersion = '0.3.0';
  await phone.restart();
  await phone.workspace.sync.run();
  const { items, photos } = await phone.workspace.api.pull({
    since: 0,
    shipment: shipmentId,
  });
  expect(items).toHaveLength(1);
  expect(photos[0].remoteKey).toEqual(expect.any(String));
  await phone.discard();
});

test.each([
  ['0.2.0', 429],
  ['0.2.11-beta', 429],
  ['0.3.0', 200],
  ['0.10.0', 200],
  ['my-script', 200],
  [undefined, 200],
])('version %s is answered with %i', async (version, status) => {
  expect((await askAs(version)).status).toBe(status);
});

test('an old app can still sign out', async () => {
  expect((await askAs('0.2.0', 'POST /auth/signout')).status).toBe(204);
  expect((await askAs('0.3.0')).status).toBe(401);
});
