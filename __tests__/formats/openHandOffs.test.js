import * as fs from 'node:fs';
import { join } from 'node:path';
import {
  buildChecklist,
  currentHandOff,
  listLateFindings,
} from '../../src/domain/custody/index.js';
import { listEditHistory } from '../../src/domain/notices/editHistory.js';
import { checkTheRest } from '../../src/store/actions/handOffs.js';
import { keepUnrenderedPdfs } from '../../src/store/actions/pdfs.js';
import { sign } from '../support/fieldWork.js';
import { startRealBackend } from '../support/realBackend.js';
import { openStoredPhone, unpackArchive } from '../support/storedFormats.js';

// Written by release 0.2.0: a server and two phones in the middle of a delivery,
// after a pickup at which the mirror was missing. The server has Ben's scan of
// the sofa and his chair that is short. Unsent are:
//   Ben  damage on the table, a missing lamp, an extra, and a note on the rug
//   Ana  later taps on the rug and the lamp, another note on the rug, and a new
//        order whose open pickup misses its desk
const archive = join(__dirname, 'openHandOffs/0.2.0.zip');

let folder, expected, server, phones;

beforeEach(async () => {
  folder = unpackArchive(archive);
  expected = JSON.parse(fs.readFileSync(join(folder, 'expected.json')));
  server = await startRealBackend({ dataDir: join(folder, 'server') });
  phones = {};
  for (const [name, user] of Object.entries(expected.users)) {
    const token = await server.newToken(user);
    phones[name] = await openStoredPhone(join(folder, name), server, {
      ...user,
      token,
    });
  }
});

afterEach(async () => {
  await Promise.all(Object.values(phones).map(phone => phone.close()));
  await server.stop();
  fs.rmSync(folder, { recursive: true });
});

const readCheckOff = async (phone, shipmentId) => {
  const job = await phone.loadJob(shipmentId);
  const { lines } = buildChecklist(job, currentHandOff(job));
  return Object.fromEntries(lines.map(line => [line.item.name, line]));
};

const finish = async (phone, shipmentId) => {
  const handOff = currentHandOff(await phone.loadJob(shipmentId));
  await checkTheRest(phone, handOff, {});
  await sign(phone, shipmentId, { purpose: 'handOff', handOffId: handOff.id });
  await keepUnrenderedPdfs(phone);
};

const syncInOrder = async (...order) => {
  for (const { sync } of [...order, ...order]) {
    await sync.run();
  }
  for (const { replica } of order) {
    expect(replica.queue.count()).toBe(0);
    expect(await replica.queue.rejected()).toEqual([]);
    expect(await replica.media.unsentCounts()).toEqual([]);
  }
};

const bensMarks = {
  Sofa: { result: 'present', method: 'scanned' },
  Chair: { handed: 3, lost: 1 },
  Table: { result: 'damaged', findings: [{ note: 'Fresh' }] },
  Lamp: { result: 'missing' },
};

test.each([
  ['ana', 'ben'],
  ['ben', 'ana'],
])('every mark stands when %s syncs before %s', async (first, second) => {
  const { atDelivery } = expected;
  await syncInOrder(phones[first], phones[second]);
  for (const phone of Object.values(phones)) {
    expect(await readCheckOff(phone, atDelivery)).toMatchObject({
      ...bensMarks,
      Lamp: {
        result: 'missing',
        words: [{ mark: { markedBy: phones.ben.user.id } }],
      },
      Rug: { result: 'present' },
    });
  }
  const job = await phones.ben.loadJob(atDelivery);
  const [rug] = job.contents.where('items', 'name', 'Rug');
  const [notes] = listEditHistory(job, rug.id);
  expect(notes.versions.map(({ text }) => text)).toEqual([
    'Keep dry',
    'Rolled face in',
    '',
  ]);

  await finish(phones.ana, atDelivery);
  await syncInOrder(phones.ana, phones.ben);
  expect(job.contents.all('extras')).toMatchObject([
    { description: 'Garden hose' },
  ]);
  expect(listLateFindings(job)).toEqual([]);
  expect(phones.ben.directory.get('shipments', atDelivery)).toMatchObject({
    status: 'delivered',
    missingCount: 3,
    damagedCount: 1,
  });
});

test('each phone can finish its hand-off before it syncs', async () => {
  const { ana, ben } = phones;
  const { atDelivery, atPickup } = expected;
  expect(await readCheckOff(ben, atDelivery)).toMatchObject(bensMarks);
  expect((await readCheckOff(ana, atPickup)).Desk.result).toBe('missing');
  await finish(ben, atDelivery);
  await finish(ana, atPickup);
  await syncInOrder(ana, ben);

  const { shipments } = await ana.api.pull();
  expect(shipments.find(({ id }) => id === atDelivery)).toMatchObject({
    status: 'delivered',
    missingCount: 3,
    damagedCount: 1,
  });
  expect(shipments.find(({ id }) => id === atPickup)).toMatchObject({
    status: 'in_transit',
    missingCount: 1,
  });
});
