import { photoPath } from '../../src/db/paths.js';
import { freeSpace } from '../../src/store/actions/storage.js';
import { fetchSmallPhoto } from '../../src/store/actions/colleaguesPhotos.js';
import {
  download,
  editItem,
  scratchWith,
  takePhoto,
} from '../support/fieldWork.js';
import { openWorkFile, passByFile, readWorkFile } from '../support/passing.js';
import { withThreePhones } from '../support/threePhones.js';

const crew = withThreePhones();
const { pass, tag, sync, listItems, jobOn } = crew;

describe('after Free up space', () => {
  test('a job that was passed to this phone is still here', async () => {
    const { ana, ben } = crew;
    await tag(ana, 'Sofa');
    await pass(ana, ben);
    await sync(ben);
    expect(await freeSpace(ben)).toBe(0);
    expect(await listItems(ben)).toEqual(['Sofa by Ana']);
  });

  test('a released job comes back by a pass, with its notes, and an old pass undoes nothing', async () => {
    const { ana, ben, dee, shipmentId } = crew;
    await ana.save(shipmentId, () => [
      { type: 'shipments', id: shipmentId, fields: { notes: 'Gate 4471' } },
    ]);
    const itemId = await tag(ana, 'Sofa');
    const oldFile = await readWorkFile(ana, shipmentId);
    await editItem(ana, shipmentId, itemId, { name: 'Loveseat' });
    await sync(ana, ben);
    await download(ben, shipmentId);
    expect(await freeSpace(ben)).toBe(1);
    expect((await jobOn(ben)).shipment.notes).toBe('');

    expect((await pass(ben, ana)).lines).toEqual([]);
    await tag(ana, 'Bed');
    await pass(ana, ben);
    await openWorkFile(ben, oldFile);
    await pass(ben, dee);
    const items = ['Bed by Ana', 'Loveseat by Ana'];
    for (const workspace of [ben, dee]) {
      expect(await listItems(workspace)).toEqual(items);
      const { shipment, downloaded } = await jobOn(workspace);
      expect([shipment.notes, shipment.notesWithheld, downloaded]).toEqual([
        'Gate 4471',
        undefined,
        true,
      ]);
    }
    await sync(dee, ben);
    expect(await listItems()).toEqual(items);
  });

  test('an old pass alone does not stand for a job that has grown since', async () => {
    const { ana, ben, shipmentId } = crew;
    await tag(ana, 'Sofa');
    const oldFile = await readWorkFile(ana, shipmentId);
    await tag(ana, 'Bed');
    await sync(ana, ben);
    await download(ben, shipmentId);
    await freeSpace(ben);
    const { lacksItems } = await openWorkFile(ben, oldFile);
    const job = await jobOn(ben);
    expect(job.shipment.itemCount).toBe(2);
    expect([lacksItems, job.downloaded]).toEqual([true, false]);
    await sync(ben);
    expect(await listItems(ben)).toEqual(['Bed by Ana', 'Sofa by Ana']);
  });

  test('a job that was opened again can be passed on whole', async () => {
    const { ana, ben, dee, shipmentId } = crew;
    await tag(ana, 'Sofa');
    await sync(ana, ben);
    await download(ben, shipmentId);
    await freeSpace(ben);
    await crew.restart('ben');
    await download(crew.ben, shipmentId);
    expect((await pass(crew.ben, dee)).isWhole).toBe(true);
    expect(await listItems(dee)).toEqual(['Sofa by Ana']);
  });
});

describe('a colleague’s photo of which a phone has a small copy', () => {
  let photoId;

  beforeEach(async () => {
    const { ana, ben, shipmentId } = crew;
    const photo = await takePhoto(ana);
    photoId = photo.id;
    await tag(ana, 'Sofa', { damages: [scratchWith([photo])] });
    await sync(ana, ana, ben);
    await download(ben, shipmentId);
    await fetchSmallPhoto(ben, photoId);
    expect(await ben.folder.exists(photoPath(photoId, 'print'))).toBe(true);
  });

  test('arrives whole in its author’s file', async () => {
    const { ana, ben, shipmentId } = crew;
    await passByFile(ana, ben, shipmentId);
    expect(await ben.folder.exists(photoPath(photoId))).toBe(true);
    expect(await ben.replica.media.unsentCounts()).toEqual([]);
  });

  test('is named as absent from that phone’s file, and comes with a signal', async () => {
    const { ben, dee, shipmentId } = crew;
    const { absentPhotos } = await passByFile(ben, dee, shipmentId);
    expect(absentPhotos).toEqual([
      '1 photo is on the server, and not yet on this phone.',
    ]);
    await sync(dee);
    expect(await dee.folder.exists(photoPath(photoId, 'print'))).toBe(true);
  });
});
