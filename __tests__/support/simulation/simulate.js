// Three phones run the app's own database, actions and sync against a real
// server, under faults. The seed fixes the deeds and the faults; ids and
// timings differ from run to run.
import assert from 'node:assert/strict';
import { syncTiming } from '../../../src/config/index.js';
import { statuses } from '../../../src/domain/orders/statuses.js';
import { DAY } from '../../../src/domain/durations.js';
import { recordTypes } from '../../../src/domain/records/types.js';
import { keepUnrenderedPdfs } from '../../../src/store/actions/pdfs.js';
import { addCarrier } from '../carrier.js';
import { download, newOrder } from '../fieldWork.js';
import { createRandom } from '../sampleShipments.js';
import { deeds, quickDeeds } from './deeds.js';
import { createDiary } from './diary.js';
import { Killed, openFaultyPhone, PLANNED_FAILURE } from './faultyPhone.js';
import { getWork, losePhone } from './passingDeeds.js';
import { importOrder } from './teamwork.js';
import { judge } from './verdict.js';

const STEPS = 110;
const YEAR = 365 * DAY;

// A broken rule or a lost signal is an answer that users get; all else is a bug.
const attempt = async (phone, task) => {
  try {
    await task();
  } catch (error) {
    if (error.status === 401) {
      await phone.signInAgain();
    } else if (
      !((error.cause ?? error) instanceof Killed) &&
      (error.cause ?? error).code !== PLANNED_FAILURE &&
      error.name !== 'RuleError' &&
      ![0, 404].includes(error.status)
    ) {
      throw error;
    }
  }
  if (phone.state.writesToLive < 0) {
    await phone.restart();
  }
};

const doOneOf = async (choices, { workspace }, world) => {
  const { random } = world;
  const shipment = random.pick(workspace.directory.all('shipments'));
  if (shipment) {
    const job = await workspace.loadJob(shipment.id);
    await random.pick(choices)(workspace, job, world);
  }
};

const work = (phone, world) => doOneOf(deeds, phone, world);

const sync = async (phone, world) => {
  const { state, workspace } = phone;
  if (world.random.chance(0.25)) {
    state.writesToLive = world.random.below(6);
  }
  state.duringRequest = () =>
    world.random.chance(0.15) &&
    doOneOf(quickDeeds, phone, world).catch(error => {
      assert.ok(error instanceof Killed || error.name === 'RuleError', error);
    });
  try {
    await workspace.sync.now();
    for (const { id } of workspace.directory.all('shipments')) {
      await download(workspace, id);
    }
  } finally {
    state.duringRequest = null;
  }
};

const events = [
  [60, work],
  [24, sync],
  [12, getWork],
  [2, (phone, world) => importOrder(world)],
  [
    2,
    ({ workspace }) =>
      workspace.directory.count('shipments') < 2 && newOrder(workspace),
  ],
  [6, ({ state }, { random }) => (state.offline = random.chance(0.4))],
  [4, ({ state }, { random }) => (state.writesToLive = random.below(5))],
  [2, ({ state }, { server }) => server.revokeTokens(state.user)],
  [
    4,
    ({ state }, { random }) =>
      (state.clockError = random.pick([
        0,
        3 * YEAR,
        -3 * YEAR,
        600000,
        -600000,
      ])),
  ],
  [
    3,
    async (phone, world) => {
      if (world.restores) {
        await world.server[world.hasBackup ? 'restore' : 'backUp']();
        world.hasBackup = !world.hasBackup;
      }
    },
  ],
].flatMap(([weight, event]) => Array(weight).fill(event));

const statusNeverGoesBack = (phone, seen) => {
  for (const { id, status } of phone.workspace.directory.everything(
    'shipments',
  )) {
    const key = `${phone.directory} ${id}`;
    const rank = statuses.indexOf(status);
    assert.ok(rank >= (seen.get(key) ?? 0), 'A status went back');
    seen.set(key, rank);
  }
};

// The faults end, and every phone opens every shipment.
const calmDown = async ({ phones }) => {
  for (const phone of phones) {
    Object.assign(phone.state, { faultRate: 0, offline: false });
    await phone.signInAgain();
    await keepUnrenderedPdfs(phone.workspace);
  }
  // After a restore one phone's changes may wait on another's, and files on those.
  for (let round = 0; round < 5; round += 1) {
    for (const { workspace } of phones) {
      await workspace.sync.now();
      for (const shipment of workspace.directory.everything('shipments')) {
        await workspace.replica.hold(shipment);
      }
    }
  }
};

// What a restore lost of the lost phone's work now comes from its colleagues'
// copies. With every author there, they would have nothing to add.
const endTheWaitForAuthors = async world => {
  const { phones, lostPhone } = world;
  const { waitForAuthors } = syncTiming;
  const { cursor, ...before } = await phones[0].workspace.api.pull({
    since: 0,
  });
  syncTiming.waitForAuthors = -YEAR;
  await calmDown(world).finally(() =>
    Object.assign(syncTiming, { waitForAuthors }),
  );
  const after = await phones[0].workspace.api.pull({ since: cursor });
  // Contents first, as a change to them also shows in their shipment.
  for (const type of lostPhone ? [] : [...recordTypes].reverse()) {
    const earlier = after[type].map(({ id }) =>
      before[type].find(one => one.id === id),
    );
    assert.deepEqual(after[type], earlier);
  }
  assert.ok(
    lostPhone || after.cursor === cursor,
    'A spare copy changed the server',
  );
};

// `breakRule(workspace, state)` damages the app on purpose, to show that it is caught.
export const simulate = async (server, seed, { breakRule } = {}) => {
  const random = createRandom(seed);
  const carrier = await addCarrier(server);
  let texts = 0;
  const world = {
    random,
    server,
    carrier,
    breakRule,
    crew: [carrier.packer, carrier.driver, carrier.admin],
    restores: Boolean(server.restore) && seed % 4 === 0,
    uniqueText: () => `Text ${(texts += 1)}`,
    diary: createDiary(),
    rooms: [],
    assignments: [],
    noticeKinds: new Set(),
    pdfHashes: new Map(),
    phones: [],
    lostPhone: null,
    passCount: 0,
  };
  const seen = new Map();

  try {
    for (const user of world.crew) {
      world.phones.push(await openFaultyPhone(world, user));
    }
    await newOrder(world.phones[0].workspace);
    for (const phone of world.phones) {
      await phone.workspace.sync.run();
      phone.state.faultRate = 0.06;
    }
    // One seed in eight has restores and keeps every phone.
    const lossStep =
      seed % 8 === 0 ? STEPS : STEPS - 5 - random.below(STEPS / 2);
    for (let step = 0; step < STEPS; step += 1) {
      const phone = random.pick(world.phones);
      const isLost = step >= lossStep && !world.lostPhone;
      const event = isLost ? losePhone : random.pick(events);
      await attempt(phone, () => event(phone, world));
      statusNeverGoesBack(phone, seen);
    }
    await calmDown(world);
    if (world.restores) {
      await endTheWaitForAuthors(world);
    }
    world.phones.forEach(phone => statusNeverGoesBack(phone, seen));
    return {
      ...(await judge(world)),
      noticeKinds: world.noticeKinds,
      passCount: world.passCount,
      isPhoneLost: Boolean(world.lostPhone),
    };
  } finally {
    await Promise.all(
      [...world.phones, world.lostPhone].map(phone => phone?.discard()),
    );
  }
};
