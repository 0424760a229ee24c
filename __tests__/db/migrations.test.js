import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openReplica } from '../../src/db/index.js';
import { migrate, migrations } from '../../src/db/migrations.js';
import { newItem } from '../support/backendFixtures.js';
import { createNodeDevice } from '../support/nodeDevice.js';

let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'phone-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

const recordIdsIn = entries => entries.map(({ change }) => change.recordId);

test('each change of a first-release phone keeps its state and its place', async () => {
  const connect = () => createNodeDevice(directory).openDatabase('crew');
  const open = async () =>
    openReplica({
      database: await connect(),
      user: { id: 'ana', orgId: 'carrier' },
      phoneTime: Date.now,
    });
  const rejection = { code: 'forbidden', message: 'No', absent: true };
  const states = ['sent', 'unsent', 'refused', 'dismissed', 'sent', 'unsent'];
  const old = await connect();
  await migrate(old, migrations.slice(0, 1));
  await old.batch(
    states.map((state, at) => {
      const change = newItem(`${state}-${at}`);
      const isRefusal = ['refused', 'dismissed'].includes(state);
      return [
        `INSERT INTO changes (id, shipment_id, state, data, refusal)
          VALUES (?, 'job', ?, ?, ?)`,
        [
          change.id,
          state,
          JSON.stringify(change),
          isRefusal ? JSON.stringify(rejection) : null,
        ],
      ];
    }),
  );
  await old.close();

  const upgraded = await open();
  const { queue } = upgraded;
  expect(recordIdsIn(queue.entries())).toEqual(['unsent-1', 'unsent-5']);
  expect(await queue.rejected()).toMatchObject([
    { change: { recordId: 'refused-2' }, shipmentId: 'job', rejection },
  ]);
  expect(queue.findRejectionOfAbsent('items/dismissed-3')).toEqual(rejection);

  // A restored server gets the accepted ones again, and no refused one.
  const resent = ['sent-0', 'unsent-1', 'sent-4', 'unsent-5'];
  await upgraded.startEpoch('restored');
  expect(recordIdsIn(queue.entries())).toEqual(resent);
  await upgraded.close();

  const restarted = await open();
  expect(recordIdsIn(restarted.queue.entries())).toEqual(resent);
  expect(restarted.queue.rejectedCount()).toBe(1);
  await restarted.close();
});

test('a dismissed change that the server never judged is listed again', async () => {
  const database = await createNodeDevice(directory).openDatabase('crew');
  await migrate(database, migrations.slice(0, 2));
  const [judged, unjudged] = [newItem('judged'), newItem('unjudged')];
  await database.batch(
    [judged, unjudged].flatMap(change => [
      [
        `INSERT INTO changes (id, data) VALUES (?, ?)`,
        [change.id, JSON.stringify(change)],
      ],
      [
        `INSERT INTO unaccepted VALUES (?, 'dismissed', ?)`,
        [
          change.id,
          JSON.stringify({ code: 'too_large', unjudged: change === unjudged }),
        ],
      ],
    ]),
  );
  const upgraded = await openReplica({
    database,
    user: { id: 'ana', orgId: 'carrier' },
    phoneTime: Date.now,
  });
  expect(recordIdsIn(await upgraded.queue.rejected())).toEqual(['unjudged']);
  await upgraded.close();
});
