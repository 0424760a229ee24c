import { pdfPath, photoPath } from '../../src/db/paths.js';
import { listOpenHandOffs } from '../../src/domain/custody/index.js';
import { exceptionRecords } from '../../src/domain/documents/index.js';
import { currentRoll, nextTag } from '../../src/domain/tags/rolls.js';
import {
  beginHandOff,
  checkItem,
  checkTheRest,
} from '../../src/store/actions/handOffs.js';
import { keepPdf } from '../../src/store/actions/pdfs.js';
import { loadSnapshots } from '../../src/store/actions/snapshots.js';
import {
  restoreVoidedTag,
  voidTagInHand,
} from '../../src/store/actions/tags.js';
import {
  download,
  editItem,
  scratchWith,
  sign,
  takePhoto,
} from '../support/fieldWork.js';
import { passByFile } from '../support/passing.js';
import { withThreePhones } from '../support/threePhones.js';

const crew = withThreePhones();
const { pass, tag, sync, listItems, jobOn } = crew;
const listTexts = arrival => arrival.lines.map(line => line.text);

const shareOrder = async () => {
  await pass(crew.ana, crew.ben);
  await pass(crew.ana, crew.dee);
};

test('an order made offline crosses, and work comes back through a third phone', async () => {
  const { ana, ben, dee } = crew;
  await tag(ana, 'Sofa');
  const { number } = (await jobOn(ana)).shipment;
  expect(listTexts(await pass(ana, ben))).toEqual([
    `Order ${number} is now on this phone`,
    '1 piece from Ana Ruiz',
  ]);
  await tag(ben, 'Bed');
  await tag(ben, 'Lamp');
  await pass(ben, dee);
  await tag(dee, 'Desk');
  expect(listTexts(await pass(dee, ana))).toEqual([
    '2 pieces from Ben Okafor',
    '1 piece from Dee Park',
  ]);

  await crew.restart('ana');
  const all = ['Bed by Ben', 'Desk by Dee', 'Lamp by Ben', 'Sofa by Ana'];
  expect(await listItems(crew.ana)).toEqual(all);
  expect(await jobOn(dee)).toMatchObject({
    downloaded: true,
    shipment: { itemCount: 4, status: 'inventorying' },
  });
  await sync(crew.ana);
  expect(await listItems()).toEqual(all);
});

test('passing twice and syncing in any order doubles nothing', async () => {
  const { ana, ben, dee } = crew;
  await shareOrder();
  const id = await tag(ben, 'Bed');
  await pass(ben, dee);
  await editItem(ben, crew.shipmentId, id, { name: 'Bunk bed' });
  await pass(ben, ana);
  expect((await pass(dee, ana)).lines).toEqual([]);
  expect((await pass(ben, ana)).lines).toEqual([]);
  await sync(dee, ben, ana, dee);

  const [made] = (await jobOn(ben)).contents.all('items');
  for (const workspace of [ana, ben, dee]) {
    expect((await jobOn(workspace)).contents.all('items')).toEqual([made]);
    expect(workspace.replica.queue.count()).toBe(0);
    expect(workspace.replica.queue.rejectedCount()).toBe(0);
  }
  expect(await crew.carrier.records()).toMatchObject({
    items: [{ ...made, name: 'Bunk bed' }],
    shipments: [{ itemCount: 1, createdBy: ana.user.id }],
  });
});

test('what the giver synced or downloaded reaches phones that stayed offline', async () => {
  const { ana, ben, dee } = crew;
  const id = await tag(ana, 'Sofa');
  await sync(ana, ben);
  await download(ben, crew.shipmentId);
  await tag(ben, 'Bed');
  await sync(ben);
  await editItem(ben, crew.shipmentId, id, { name: 'Settee' });

  expect(await pass(ben, dee)).toMatchObject({ isWhole: true });
  expect(await listItems(dee)).toEqual(['Bed by Ben', 'Settee by Ana']);
  const eve = await crew.server.addUser({ orgId: ana.user.orgId, name: 'Eve' });
  const fourth = await crew.addPhone(eve);
  await pass(dee, fourth);
  expect(await listItems(fourth)).toEqual(['Bed by Ben', 'Settee by Ana']);
  expect(await jobOn(fourth)).toMatchObject({
    downloaded: true,
    shipment: { itemCount: 2 },
  });
});

test('an old pass does not undo what the receiver has since downloaded', async () => {
  const { ana, ben, dee } = crew;
  const id = await tag(ana, 'Sofa');
  await pass(ana, ben);
  await sync(ana, dee);
  await download(dee, crew.shipmentId);
  await editItem(ana, crew.shipmentId, id, { name: 'Settee' });
  await sync(ana);
  const late = await crew.addPhone(crew.carrier.admin);
  await download(late, crew.shipmentId);
  const before = (await jobOn(late)).contents.all('items');

  expect((await pass(ben, late)).lines).toEqual([]);
  expect((await pass(dee, late)).lines).toEqual([]);
  expect((await jobOn(late)).contents.all('items')).toEqual(before);
});

test('work that the server has counted is not counted again', async () => {
  const { ana, ben } = crew;
  await sync(ana);
  await tag(ana, 'Sofa');
  await sync(ana, ben);
  await tag(ana, 'Bed');
  await pass(ana, ben);
  expect(await jobOn(ben)).toMatchObject({
    downloaded: true,
    shipment: { itemCount: 2 },
  });
});

test('a void crosses, and so does its undoing', async () => {
  const { ana, ben, dee, shipmentId } = crew;
  const listVoids = async workspace =>
    (await jobOn(workspace)).contents.all('tagVoids').map(one => one.tagLabel);
  await tag(ana, 'Sofa');
  const job = await jobOn(ana);
  const inHand = nextTag(job, currentRoll(job, ana.user));
  const { voidId, rollPlaces } = await voidTagInHand(
    ana,
    shipmentId,
    inHand,
    'Torn',
  );
  expect((await pass(ana, ben)).lines.map(line => line.text)).toContain(
    '1 void tag',
  );
  await pass(ben, dee);
  expect(await listVoids(dee)).toEqual(['A2']);

  await restoreVoidedTag(ana, shipmentId, voidId, rollPlaces);
  await tag(ana, 'Bed');
  await pass(ana, ben);
  await pass(dee, ben);
  expect(await listVoids(ben)).toEqual([]);
  await sync(dee, ben);
  expect(await crew.carrier.records()).toMatchObject({
    items: expect.arrayContaining([
      expect.objectContaining({ name: 'Bed', tagLabel: 'A2' }),
    ]),
    tagVoids: [{ deleted: true, createdBy: ana.user.id }],
  });
});

test('a copy stays a few parts long as a colleague goes on tagging', async () => {
  const { ana, ben, dee } = crew;
  await sync(ana, ben);
  await download(ben, crew.shipmentId);
  for (let count = 0; count < 12; count += 1) {
    await tag(ana, `Chair ${count}`);
    await sync(ana, ben);
  }
  expect(ben.replica.copies.listParts(crew.shipmentId)).toHaveLength(1);
  await pass(ben, dee);
  expect(await listItems(dee)).toHaveLength(12);
});

test('photos stay behind on a code, and follow in a file', async () => {
  const { ana, ben } = crew;
  await shareOrder();
  const photo = await takePhoto(ben);
  await tag(ben, 'Bed', { damages: [scratchWith([photo])] });
  expect(await pass(ben, ana)).toMatchObject({
    absentPhotos: ['1 photo is still on Ben Okafor’s phone.'],
  });
  const arrival = await passByFile(ben, ana, crew.shipmentId);
  expect([listTexts(arrival), arrival.absentPhotos]).toEqual([['1 photo'], []]);
  expect(await ana.folder.hash(photoPath(photo.id))).toBe(photo.hash);

  await sync(ana);
  expect(await crew.office.downloadPhoto(photo.id)).toEqual(
    await ben.folder.readBytes(photoPath(photo.id)),
  );
});

test('a signed inventory reaches the server, with its PDF, without the phone that signed', async () => {
  const { ana, ben, dee } = crew;
  await shareOrder();
  await tag(ana, 'Sofa');
  await tag(dee, 'Desk');
  await pass(dee, ana);
  const [document] = await sign(ana, crew.shipmentId, { purpose: 'inventory' });
  await keepPdf(ana, document);
  expect(listTexts(await passByFile(ana, ben, crew.shipmentId))).toContain(
    '1 signed document',
  );
  const job = await jobOn(ben);
  expect(job.shipment).toMatchObject({ status: 'inventoried', signed: true });

  await sync(ben);
  expect((await crew.carrier.records()).documents).toMatchObject([
    {
      sealHash: document.sealHash,
      createdBy: ana.user.id,
      sentBy: ben.user.id,
      pdfHash: await ana.folder.hash(pdfPath(document.id)),
    },
  ]);
  expect(exceptionRecords(job, await loadSnapshots(ben, job))).toEqual([]);
});

test('a crew shares a check-off, and one driver hands the job to another', async () => {
  const { ana, ben, dee, shipmentId } = crew;
  const itemIds = [await tag(ana, 'Sofa'), await tag(ana, 'Bed')];
  const handOver = async (workspace, event, receiver) => {
    const to = { kind: 'crew', userId: receiver.user.id };
    await beginHandOff(workspace, shipmentId, { event, to });
    return listOpenHandOffs(await jobOn(workspace))[0];
  };
  const signFor = (workspace, { id }) =>
    sign(workspace, shipmentId, { purpose: 'handOff', handOffId: id });

  const pickup = await handOver(ana, 'pickup', ana);
  await pass(ana, dee);
  await checkItem(ana, pickup, { itemId: itemIds[0], result: 'present' });
  await checkItem(dee, pickup, { itemId: itemIds[1], result: 'present' });
  expect(listTexts(await pass(dee, ana))).toEqual(['1 check-off mark']);
  await signFor(ana, pickup);

  await pass(ana, ben);
  const transfer = await handOver(ben, 'transfer', ben);
  await checkTheRest(ben, transfer, {});
  await signFor(ben, transfer);
  const held = { status: 'in_transit', custodianUserId: ben.user.id };
  await pass(ben, ana);
  expect((await jobOn(ana)).shipment).toMatchObject(held);
  await sync(ben);
  expect((await crew.carrier.records()).shipments).toMatchObject([held]);
  expect(ben.replica.queue.count()).toBe(0);
});
