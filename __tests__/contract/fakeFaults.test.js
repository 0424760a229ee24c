import { newCarrier, newOrder } from '../support/backendFixtures.js';
import { createFakeBackend } from '../support/fakeBackend.js';

let fake;
let packer;
beforeEach(async () => {
  fake = createFakeBackend();
  ({ packer } = await newCarrier(fake));
});

test.each([401, 403, 409, 500])('the fake can answer %i', async status => {
  fake.failWith(status, { route: 'POST /sync', times: 1 });
  const order = newOrder('job');
  expect((await packer.pull()).shipments).toEqual([]);
  await expect(packer.send(order)).rejects.toMatchObject({ status });
  expect(await packer.statuses(order)).toEqual([200]);
});

test('the fake can be offline', async () => {
  fake.setOffline(true);
  await expect(packer.pull()).rejects.toMatchObject({ code: 'offline' });
  fake.recover();
  expect((await packer.pull()).more).toBe(false);
});

test('the fake can be slow', async () => {
  jest.useFakeTimers();
  fake.setDelay(5000);
  const answered = jest.fn();
  packer.pull().then(answered);
  await jest.advanceTimersByTimeAsync(4999);
  expect(answered).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(answered).toHaveBeenCalled();
  jest.useRealTimers();
});
