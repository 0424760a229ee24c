import { DAY } from '../../src/domain/durations.js';
import { pickOrder } from '../../src/domain/orders/orders.js';
import { pause } from '../../src/domain/pace.js';
import { deleteItem } from '../../src/store/actions/items.js';
import { changeOrder, deleteOrder } from '../../src/store/actions/orders.js';
import { keepUnrenderedPdfs } from '../../src/store/actions/pdfs.js';
import {
  editItem,
  scratchWith,
  sign,
  tagItem,
  takePhoto,
} from '../support/fieldWork.js';
import {
  answerWith,
  noAnswer,
  passThrough,
  withTwoPhones,
} from '../support/twoPhones.js';
import { readBodyText } from '../support/requestBody.js';

const YEAR = 365 * DAY;
const scene = withTwoPhones();
const tag = (phone, name, form) =>
  tagItem(phone.workspace, scene.shipmentId, { name, ...form });
const edit = (phone, itemId, changes) =>
  editItem(phone.workspace, scene.shipmentId, itemId, changes);
const shipmentOn = ({ workspace }) =>
  workspace.directory.get('shipments', scene.shipmentId);

test('the token expires halfway through the queue', async () => {
  const { ana, ben, server, carrier } = scene;
  await tag(ana, 'Sofa');
  // A sitting ends its batch, so this queue takes two requests.
  await sign(ana.workspace, scene.shipmentId, { purpose: 'inventory' });
  await tag(ana, 'Lamp');
  ana.controls.network = async (request, send) => {
    const reply = await send();
    await server.revokeTokens(carrier.packer);
    return reply;
  };
  await expect(ana.workspace.sync.run()).rejects.toMatchObject({ status: 401 });
  expect(ana.workspace.replica.queue.count()).toBe(2);

  ana.controls.network = passThrough;
  ana.session.token = await server.newToken(carrier.packer);
  await ana.restart();
  await scene.syncBoth();
  expect(await scene.namesOn(ben)).toEqual(['Lamp', 'Sofa']);
});

test('the app is killed halfway through a pulled page', async () => {
  const { ana, ben } = scene;
  await tag(ana, 'Carton', { lines: 600 });
  await ana.workspace.sync.run();
  ben.controls.beforeWrite = statements =>
    statements.length > 2
      ? [...statements.slice(0, 2), ['KILLED HERE', []]]
      : statements;
  await expect(ben.workspace.sync.run()).rejects.toThrow();

  ben.controls.beforeWrite = undefined;
  await ben.restart();
  expect((await scene.contentsOn(ben)).count('items')).toBe(0);
  await ben.workspace.sync.run();
  expect((await scene.contentsOn(ben)).count('items')).toBe(600);
});

test('a record is edited, here and elsewhere, while its push is in flight', async () => {
  const { ana, ben } = scene;
  const id = await tag(ana, 'Sofa');
  await scene.syncBoth();
  await edit(ana, id, { name: 'Sofa, 2 cushion' });
  ana.controls.network = async (request, send) => {
    ana.controls.network = passThrough;
    const reply = await send();
    await edit(ana, id, { name: 'Sofa, 3 cushion' });
    await edit(ben, id, { notes: 'Legs in the parts box' });
    await ben.workspace.sync.run();
    return reply;
  };
  await ana.workspace.sync.run();

  const wanted = { name: 'Sofa, 3 cushion', notes: 'Legs in the parts box' };
  expect((await scene.contentsOn(ana)).get('items', id)).toMatchObject(wanted);
  expect(ana.workspace.replica.queue.count()).toBe(1);
  await scene.syncBoth();
  expect((await scene.contentsOn(ben)).get('items', id)).toMatchObject(wanted);
});

test('a record that is created, synced, deleted and synced does not come back', async () => {
  const { ana, ben } = scene;
  const id = await tag(ana, 'Sofa');
  await scene.syncBoth();
  await deleteItem(ana.workspace, scene.shipmentId, id);
  await ana.workspace.sync.run();
  await edit(ben, id, { notes: 'Edited by a phone that had not heard' });
  await scene.syncBoth();
  await ana.restart();

  expect(await scene.namesOn(ana)).toEqual([]);
  expect(await scene.namesOn(ben)).toEqual([]);
  expect(shipmentOn(ana).itemCount).toBe(0);
});

test('an item that the deleter had not seen brings the order back', async () => {
  const { ana, ben } = scene;
  await deleteOrder(ana.workspace, scene.shipmentId);
  await tag(ben, 'Piano');
  await scene.syncBoth();
  expect(shipmentOn(ana)).toMatchObject({ deleted: false, restored: true });
  expect(await scene.namesOn(ana)).toEqual(['Piano']);
});

test('one phone’s clock is years ahead', async () => {
  const { ana, ben } = scene;
  const id = await tag(ana, 'Sofa');
  await scene.syncBoth();
  ana.controls.clockError = 5 * YEAR;
  await edit(ana, id, { name: 'From the future' });
  await scene.syncBoth();
  await edit(ana, id, { name: 'Earlier, and offline' });
  await pause(600);
  await edit(ben, id, { name: 'The last word' });
  await ben.workspace.sync.run();
  await scene.syncBoth();

  expect(await scene.namesOn(ana)).toEqual(['The last word']);
  expect(Date.parse(ana.workspace.now())).toBeCloseTo(Date.now(), -4);
});

test('the server is restored from an old backup', async () => {
  const { ana, ben, server, carrier } = scene;
  await server.backUp();
  const photo = await takePhoto(ana.workspace);
  const id = await tag(ana, 'Sofa', { damages: [scratchWith([photo])] });
  await scene.syncBoth();
  await edit(ben, id, { name: 'Sofa, 3 cushion' });
  await sign(ben.workspace, scene.shipmentId, { purpose: 'inventory' });
  await keepUnrenderedPdfs(ben.workspace);
  await scene.syncBoth();
  await scene.syncBoth();
  const before = await carrier.records();

  await server.restore();
  // Ben's edit rests on Ana's item, and reaches the server first.
  await ben.workspace.sync.now().catch(() => {});
  await ben.workspace.sync.now();
  expect(shipmentOn(ben).status).toBe('inventoried');
  await scene.syncBoth();
  await scene.syncBoth();

  const after = await carrier.records();
  for (const type of ['items', 'damages', 'photos']) {
    expect(after[type]).toEqual(before[type]);
  }
  // The document has arrived anew.
  expect(after.documents).toEqual([
    { ...before.documents[0], receivedAt: expect.any(String) },
  ]);
  expect(after.documents[0].pdfKey).toEqual(expect.any(String));
});

test('a signed order wins over an edit, which is set aside and blocks nothing', async () => {
  const { ana, ben } = scene;
  await tag(ana, 'Sofa');
  await sign(ana.workspace, scene.shipmentId, { purpose: 'inventory' });
  await ana.workspace.sync.run();
  const order = pickOrder(shipmentOn(ben));
  await changeOrder(ben.workspace, scene.shipmentId, order, {
    ...order,
    customerName: 'Mary Smith',
  });
  await tag(ben, 'Lamp', { prefix: 'R' });
  await scene.syncBoth();
  await ben.restart();

  expect(shipmentOn(ben).customerName).toBe('Maria Schmidt');
  expect(await ben.workspace.replica.queue.rejected()).toMatchObject([
    {
      change: { fields: { customerName: 'Mary Smith' } },
      rejection: { code: 'signed' },
    },
  ]);
  expect(await scene.namesOn(ana)).toEqual(['Lamp', 'Sofa']);
});

test('a change that a proxy refuses is set aside, and can be tried again', async () => {
  const { ana, ben } = scene;
  await tag(ana, 'Sofa');
  await tag(ana, 'Too large');
  await tag(ana, 'Lamp');
  ana.controls.network = (request, send) =>
    readBodyText(request).includes('Too large')
      ? answerWith(request, 413)
      : send();
  await scene.syncBoth();
  expect(await scene.namesOn(ben)).toEqual(['Lamp', 'Sofa']);
  expect(await scene.namesOn(ana)).toHaveLength(3);
  expect(ana.workspace.replica.queue.rejectedCount()).toBe(1);

  ana.controls.network = passThrough;
  await ana.workspace.replica.retryRejected();
  await scene.syncBoth();
  expect(await scene.namesOn(ben)).toHaveLength(3);
});

test.each([
  ['a lost reply', (request, send) => send().then(() => noAnswer(request))],
  ['a hotel’s sign-in page', request => answerWith(request, 200, '<html>')],
  ['a failing server', request => answerWith(request, 503)],
])('%s leaves the queue whole, and nothing doubles', async (name, network) => {
  const { ana, ben } = scene;
  await tag(ana, 'Sofa');
  const queued = ana.workspace.replica.queue.count();
  ana.controls.network = network;
  await expect(ana.workspace.sync.run()).rejects.toThrow();
  expect(ana.workspace.replica.queue.count()).toBe(queued);

  ana.controls.network = passThrough;
  await scene.syncBoth();
  expect(await scene.namesOn(ben)).toEqual(['Sofa']);
});

test('a reply that arrives after a sign-out is dropped', async () => {
  const { ana } = scene;
  await tag(ana, 'Sofa');
  const queued = ana.workspace.replica.queue.count();
  ana.controls.network = async (request, send) => {
    await ana.workspace.close();
    return send();
  };
  await expect(ana.workspace.sync.run()).rejects.toThrow('signed out');
  await ana.restart();
  expect(ana.workspace.replica.queue.count()).toBe(queued);
});

test('a phone holds every header, and only the contents that it needs', async () => {
  const { ben, carrier } = scene;
  const { job } = await carrier.addShipment(carrier.admin, {
    build: move => move.addItem('B1'),
  });
  const { id } = job.shipment;
  await ben.workspace.sync.run();
  const before = await ben.workspace.loadJob(id);
  expect([before.shipment.itemCount, before.downloaded]).toEqual([1, false]);
  expect(before.contents.count('items')).toBe(0);

  await ben.workspace.sync.downloadShipment(before.shipment);
  await ben.restart();
  const after = await ben.workspace.loadJob(id);
  expect([after.contents.count('items'), after.downloaded]).toEqual([1, true]);
});
