import { newCarrier } from '../support/backendFixtures.js';
import { createFakeBackend } from '../support/fakeBackend.js';
import { startRealBackend } from '../support/realBackend.js';

// Runs a suite against both backends. Each test gets a new carrier in `world`.
export const describeBothBackends = suite =>
  describe.each([
    ['the real server', startRealBackend],
    ['the fake', createFakeBackend],
  ])('%s', (name, start) => {
    const world = {};
    beforeAll(async () => {
      world.backend = await start();
    });
    beforeEach(async () => {
      Object.assign(world, await newCarrier(world.backend));
    });
    afterAll(() => world.backend.stop());
    suite(world);
  });
