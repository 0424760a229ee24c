import Papa from 'papaparse';
import { createMove } from '../../server/demo/sample/move.js';
import { newId } from '../../src/domain/ids.js';
import { change, jpeg, newItem, newOrder } from '../support/backendFixtures.js';
import { call, everythingIn, serverWorld } from './http.js';

const world = serverWorld();

// B2 went missing at pickup, and B1 was renamed afterwards.
const signPickup = async () => {
  const { user, send } = world.driver;
  const move = createMove({ shipmentId: 'job', crew: [user] });
  move.addItem('B1', { quantity: 4, cubicFeet: 5 });
  move.addItem('B2');
  const handOffId = move.start('pickup', { kind: 'crew', userId: user.id });
  move.check('B1');
  move.check('B2', { result: 'missing' });
  move.sign({ purpose: 'handOff', handOffId });
  move.edit('items', 'B1', { name: 'Stool' });
  await send(...move.changes);
};

test('the report counts exceptions, and has no training order or formula', async () => {
  const { admin } = world;
  await signPickup();
  await admin.send(
    newOrder('formula', { customerName: '=1+1\n2', destAddress: '@A1;=2' }),
    newOrder('training', { source: 'training' }),
    newOrder('deleted', { deleted: true }),
    newOrder('later', { moveDate: '2026-07-02' }),
  );
  const bytes = await admin.shipmentReport('2026-06-08', '2026-07-01');
  const { data } = Papa.parse(Buffer.from(bytes).toString(), {
    header: true,
    skipEmptyLines: true,
  });
  expect(data).toMatchObject([
    {
      'Order #': 'AB-204471',
      Status: 'in_transit',
      Items: '2',
      Pieces: '5',
      'Cubic feet': '20',
      Missing: '1',
      'Newly damaged': '0',
      'Changed after signing': '1',
    },
    { Customer: "'=1+1\n2", Destination: "'@A1;=2", Items: '0' },
  ]);
});

describe('the load app', () => {
  const load = fields => ({ loadId: 'a/1', loadNumber: 'LD-1', ...fields });
  let key;
  const companion = (line, json) =>
    call(world.server, line.replace(' ', ' /companion'), {
      token: key.key,
      json,
    });
  const put = async fields =>
    (await companion('PUT /loads', { loads: [load(fields)] })).json;
  const state = async () => (await world.admin.get('loadLinks', 'job')).state;

  beforeEach(async () => {
    key = await world.admin.createKey('Loads');
    await signPickup();
    await put();
    await world.admin.linkLoad('job', 'a/1');
  });

  test('reads back status and counts, until its key is revoked', async () => {
    const read = () => companion('GET /loads/a%2F1/shipments');
    const { json, text } = await read();
    expect(json.shipments).toMatchObject([
      { id: 'job', status: 'in_transit', items: 2, missing: 1 },
    ]);
    expect(text).not.toContain('Schmidt');
    await world.admin.linkLoad('job', null);
    expect((await read()).json.shipments).toEqual([]);
    await world.admin.revokeKey(key.id);
    expect((await read()).status).toBe(401);
  });

  test('makes a link stale by a change or a withdrawal, and an error by rejecting it', async () => {
    const { admin } = world;
    expect(await put()).toMatchObject({ unchanged: 1 });
    expect(await state()).toBe('linked');
    expect(await put({ pickupDate: '2027-01-09' })).toMatchObject({
      updated: 1,
    });
    expect(await state()).toBe('stale');
    await companion('POST /shipments/job/reject');
    expect(await state()).toBe('error');
    await admin.linkLoad('job', 'a/1');
    expect(await state()).toBe('linked');
    await companion('DELETE /loads/a%2F1');
    expect(await state()).toBe('stale');
    expect((await admin.loads()).loads).toEqual([]);
  });

  test('may name a driver who joins later', async () => {
    const { server, admin, orgId } = world;
    const email = `${newId()}@example.com`;
    await admin.importFile(
      'loads',
      new Blob([`Load ID,Load #,Driver\na/1,LD-1,${email}`]),
    );
    const { id } = await server.addUser({ orgId, role: 'driver', email });
    expect((await admin.get('shipments', 'job')).loadDriverId).toBe(id);
    expect((await admin.loads()).loads).toMatchObject([{ driverUserId: id }]);
  });
});

test('until its PDF arrives, a document is a reprint with the photos that are here', async () => {
  const { server, driver } = world;
  const { hash, file } = await jpeg();
  const move = createMove({ crew: [driver.user] });
  move.addItem('B1');
  move.addPhoto('B1', { id: 'photo', hash, width: 64, height: 48 });
  const [{ document }] = move.sign({ purpose: 'inventory' });
  await driver.send(...move.changes);
  const reprint = () =>
    call(server, `GET /documents/${document.id}/pdf`, driver.user);
  const { headers, text } = await reprint();
  expect(headers.get('x-reprint')).toBe('true');
  expect(text).toMatch(/^%PDF-/);
  expect(text).not.toContain('DCTDecode');
  await driver.uploadPhoto('photo', hash, file);
  expect((await reprint()).text).toContain('DCTDecode');
});

test('a value that lost stays in the history', async () => {
  const { server, orgId, packer } = world;
  await signPickup();
  await packer.send(
    newItem('item', { name: 'Winner' }, 2),
    change('items', 'item', { name: 'Loser' }, 1),
    change('shipments', 'job', { customerName: 'Too late' }),
  );
  const history = (await everythingIn(server, orgId)).filter(line =>
    line.startsWith('history'),
  );
  expect(history.filter(line => /Loser|Too late/.test(line))).toHaveLength(2);
});

test('a reader misses nothing while eight writers push', async () => {
  const { packer, driver } = world;
  await packer.send(newOrder('job'));
  let writers = 8;
  const writing = Array.from({ length: writers }, async () => {
    for (let turn = 0; turn < 15; turn += 1) {
      await packer.send(newItem(newId()));
    }
    writers -= 1;
  });
  const seen = new Set();
  for (let since = 0, isLast = false; !isLast;) {
    isLast = writers === 0;
    const page = await driver.pull({ since });
    page.items.forEach(item => seen.add(item.id));
    since = page.cursor;
  }
  await Promise.all(writing);
  expect(seen.size).toBe(120);
  expect((await driver.get('shipments', 'job')).itemCount).toBe(120);
});
