import { syncTiming } from '../../src/config/index.js';
import { exceptionRecords } from '../../src/domain/documents/index.js';
import {
  shipmentBarcode,
  shipmentOfCode,
} from '../../src/domain/orders/barcode.js';
import { pickOrder } from '../../src/domain/orders/orders.js';
import { roomsOfJob } from '../../src/domain/rooms/index.js';
import { createShipmentIndex } from '../../src/domain/search/index.js';
import { currentRoll } from '../../src/domain/tags/rolls.js';
import { findPairsFor } from '../../src/store/actions/joinOrders.js';
import { changeOrder, deleteOrder } from '../../src/store/actions/orders.js';
import { keepPdf } from '../../src/store/actions/pdfs.js';
import { saveRoomName } from '../../src/store/actions/rooms.js';
import { loadSnapshots } from '../../src/store/actions/snapshots.js';
import {
  download,
  scratchWith,
  sign,
  tagItem,
  takePhoto,
} from '../support/fieldWork.js';
import { passByCode } from '../support/passing.js';
import { withThreePhones } from '../support/threePhones.js';

const crew = withThreePhones();
const { pass, tag, sync, listItems, jobOn } = crew;
let officeId;
let local;

beforeEach(async () => {
  await tag(crew.ana, 'Sofa');
  await pass(crew.ana, crew.ben);
  await sync(crew.ana);
  local = (await jobOn(crew.ana)).shipment;
  const csv =
    'Order #,Customer,Origin,Destination,Move Date\nAB-7,M. Schmidt,18 Alder St,Austin TX,2027-01-07';
  await crew.office.importFile('shipments', new File([csv], 'orders.csv'));
  const { shipments } = await crew.carrier.records();
  officeId = shipments.find(({ number }) => number === 'AB-7').id;
});

const join = async () => {
  await crew.office.joinOrders(local.id, officeId);
};

const expectAllUnderOffice = async (...workspaces) => {
  const records = await crew.carrier.records();
  for (const type of ['items', 'damages', 'photos', 'documents', 'tagRolls']) {
    expect(records[type].filter(one => one.shipmentId !== officeId)).toEqual(
      [],
    );
  }
  const [shipment, ...others] = records.shipments.filter(one => !one.deleted);
  expect([shipment.itemCount, others]).toEqual([records.items.length, []]);
  for (const workspace of workspaces) {
    const job = await workspace.loadJob(officeId);
    expect(workspace.directory.all('shipments')).toEqual([shipment]);
    expect(job.downloaded).toBe(true);
    expect(new Set(job.contents.all('items'))).toEqual(new Set(records.items));
    expect(workspace.replica.queue.count()).toBe(0);
    expect(await workspace.replica.queue.rejected()).toEqual([]);
  }
  return shipment;
};

test('the pair is suggested from both sides', async () => {
  await sync(crew.ana);
  for (const id of [local.id, officeId]) {
    expect(await findPairsFor(crew.ana, id)).toMatchObject([
      { local: { id: local.id }, office: { id: officeId } },
    ]);
  }
});

test('items and signed documents move, unchanged, and either code finds them', async () => {
  const { ana, office } = crew;
  await tag(ana, 'Bed', { damages: [scratchWith([await takePhoto(ana)])] });
  const [document] = await sign(ana, local.id, { purpose: 'inventory' });
  await keepPdf(ana, document);
  await sync(ana);
  const readSigned = () =>
    Promise.all([
      office.downloadSnapshot(document.id),
      office.downloadPdf(document.id),
    ]);
  const before = await readSigned();
  await join();
  await join();
  await sync(ana);
  await crew.restart('ana');

  const shipment = await expectAllUnderOffice(crew.ana);
  expect(shipment).toMatchObject({
    number: 'AB-7',
    status: 'inventoried',
    customerName: 'Maria Schmidt',
  });
  expect(await readSigned()).toEqual(before);
  const job = await crew.ana.loadJob(officeId);
  expect(exceptionRecords(job, await loadSnapshots(crew.ana, job))).toEqual([]);
  expect(currentRoll(job, crew.ana.user).prefix).toBe('A');
  const index = createShipmentIndex(job.directory.all('shipments'));
  for (const order of [local, shipment]) {
    expect(shipmentOfCode(job.directory, shipmentBarcode(order))).toEqual(
      shipment,
    );
    expect(shipmentOfCode(job.directory, order.number)).toEqual(shipment);
    expect(index.search(order.number)[0].shipment).toEqual(shipment);
  }
});

test('late offline work, a late note and a late signature follow', async () => {
  const { ana, ben } = crew;
  await join();
  await tag(ben, 'Bed', { damages: [scratchWith([await takePhoto(ben)])] });
  await changeOrder(ben, local.id, pickOrder(local), {
    ...pickOrder(local),
    notes: 'Gate code 4411',
  });
  await sign(ben, local.id, { purpose: 'inventory' });
  await sync(ben, ana, ben);
  expect(await expectAllUnderOffice(ana, ben)).toMatchObject({
    itemCount: 2,
    signed: true,
    notes: 'Gate code 4411',
  });
});

test('a note beside the local order’s, and its renames, come along', async () => {
  const { ana, ben, dee } = crew;
  await pass(ana, dee);
  for (const [phone, notes] of [
    [ana, 'Gate code 4411'],
    [ben, 'Mind the dog'],
  ]) {
    await changeOrder(phone, local.id, pickOrder(local), {
      ...pickOrder(local),
      notes,
    });
  }
  await saveRoomName(ana, local.id, 'Kitchen', 'Galley');
  await sync(ana, ben);
  await join();
  await tag(dee, 'Stool', { room: 'Kitchen' });
  await sync(dee, ana);
  const job = await ana.loadJob(officeId);
  expect(job.shipment.notes.split('\n\n').sort()).toEqual([
    'Gate code 4411',
    'Mind the dog',
  ]);
  expect(job.contents.all('items')).toHaveLength(2);
  expect(roomsOfJob(job)).toEqual(['Galley']);
});

test('a late deletion of the local order deletes nothing', async () => {
  await join();
  await deleteOrder(crew.ana, local.id);
  await sync(crew.ana);
  expect(await expectAllUnderOffice(crew.ana)).toMatchObject({ itemCount: 1 });
});

test('work passes both ways between a phone that knows of the join and one that does not', async () => {
  const { ana, ben } = crew;
  await join();
  await sync(ana);
  await tag(ben, 'Bed');
  await tagItem(ana, officeId, { name: 'Desk' });
  expect((await pass(ben, ana)).shipment.id).toBe(officeId);
  await tag(ben, 'Lamp');
  await passByCode(ana, ben, officeId);

  crew.shipmentId = officeId;
  await crew.restart('ben');
  const all = ['Bed by Ben', 'Desk by Ana', 'Lamp by Ben', 'Sofa by Ana'];
  expect(await listItems(crew.ben)).toEqual(all);
  expect(crew.ben.directory.all('shipments')).toMatchObject([
    { id: officeId, itemCount: 4 },
  ]);
  await pass(crew.ben, ana);
  expect(await listItems(ana)).toEqual(all);
  await sync(ana, crew.ben, ana);
  await expectAllUnderOffice(ana, crew.ben);
});

test('a join that a restore lost comes back from a phone’s copy', async () => {
  const { ana } = crew;
  const { waitForAuthors } = syncTiming;
  await crew.server.backUp();
  await join();
  await sync(ana);
  await crew.server.restore();
  syncTiming.waitForAuthors = -1000;
  await sync(ana, ana, ana).finally(() =>
    Object.assign(syncTiming, { waitForAuthors }),
  );
  await download(ana, officeId);
  await expectAllUnderOffice(ana);
});
