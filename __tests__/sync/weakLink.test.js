import { connect, createServer } from 'node:net';
import { timeouts } from '../../src/config/index.js';
import { SECOND } from '../../src/domain/durations.js';
import { pause } from '../../src/domain/pace.js';
import { inBatches } from '../../src/sync/batches.js';
import { createLinkGauge } from '../../src/sync/linkGauge.js';
import { download, tagItem } from '../support/fieldWork.js';
import { readBodyText } from '../support/requestBody.js';
import { openTestPhone } from '../support/testPhone.js';
import { withTwoPhones } from '../support/twoPhones.js';

const scene = withTwoPhones();

afterEach(() => jest.restoreAllMocks());

const listHouse = async count => {
  for (let made = 0; made < count; made += 1) {
    await tagItem(scene.ana.workspace, scene.shipmentId, {
      name: `Carton ${made}`,
    });
  }
};

// A loopback relay to the scene's server that hands replies on in small parts.
const startTrickle = async link => {
  const { port } = new URL(scene.server.serverUrl);
  const sockets = [];
  const relay = createServer(async phone => {
    const server = connect(port, '127.0.0.1');
    sockets.push(
      phone.on('error', () => {}),
      server,
    );
    phone.pipe(server);
    try {
      for await (const bytes of server) {
        const size = link.bytes;
        for (let at = 0; at < bytes.length && !link.isDead; at += size) {
          phone.write(bytes.subarray(at, at + size));
          link.parts += 1;
          await pause(link.everyMs);
        }
      }
    } catch {
      // The test has ended.
    }
  });
  await new Promise(resolve => relay.listen(0, '127.0.0.1', resolve));
  return {
    serverUrl: `http://127.0.0.1:${relay.address().port}`,
    stop: () => {
      sockets.forEach(socket => socket.destroy());
      relay.close();
    },
  };
};

test('a pull that outlasts the timeout arrives while bytes move, and is given up when they stop', async () => {
  await listHouse(600);
  await scene.ana.workspace.sync.run();
  const link = { bytes: Infinity, everyMs: 0, parts: 0 };
  const trickle = await startTrickle(link);
  const phone = await openTestPhone(trickle, scene.carrier.admin);
  await phone.workspace.sync.run();

  jest.replaceProperty(timeouts, 'request', 3 * SECOND);
  Object.assign(link, { bytes: 250, everyMs: 40, parts: 0 });
  await download(phone.workspace, scene.shipmentId);
  expect(link.parts * link.everyMs).toBeGreaterThan(timeouts.request);
  expect(await scene.namesOn(phone)).toHaveLength(600);

  link.isDead = true;
  await expect(phone.workspace.sync.run()).rejects.toMatchObject({
    code: 'offline',
  });
  await phone.discard();
  trickle.stop();
});

test('a push is compressed to under a quarter', async () => {
  await listHouse(150);
  const pushes = [];
  scene.ana.controls.network = (request, send) => {
    if (request.route === 'post /sync') {
      pushes.push(request);
    }
    return send();
  };
  await scene.syncBoth();
  expect(pushes[0].data.byteLength).toBeLessThan(
    readBodyText(pushes[0]).length / 4,
  );
  expect(await scene.namesOn(scene.ben)).toHaveLength(150);
});

test('batches shrink until they fit a link that drops every 20 seconds, and grow on a good one', async () => {
  let now = 0;
  const gauge = createLinkGauge(() => now);
  let queue = Array.from({ length: 2000 }, (_, id) => ({
    change: { id },
    size: 400,
  }));
  const sendAll = async charactersPerSecond => {
    for (const batch of inBatches(queue, gauge)) {
      await gauge.measure(async () => {
        const seconds = (batch.length * 400) / charactersPerSecond;
        now += Math.min(seconds, 20) * SECOND;
        if (seconds > 20) {
          throw new Error('The link dropped');
        }
      });
      queue = queue.slice(batch.length);
    }
  };

  let drops = 0;
  while (queue.length > 0 && drops < 10) {
    await sendAll(1000).catch(() => (drops += 1));
  }
  expect({ drops, left: queue.length }).toEqual({ drops: 2, left: 0 });

  queue = Array.from({ length: 2000 }, (_, id) => ({
    change: { id },
    size: 400,
  }));
  await sendAll(1e6);
  expect(gauge.scale(1000)).toBe(1000);
});
