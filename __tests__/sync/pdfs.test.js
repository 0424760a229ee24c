import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { drawPhoto } from '../../server/demo/sample/pictures.js';
import { timeouts } from '../../src/config/index.js';
import { pdfPath, photoPath } from '../../src/db/paths.js';
import { pause } from '../../src/domain/pace.js';
import { printSizes } from '../../src/domain/pdf/printSizes.js';
import { preparePdfs } from '../../src/store/actions/pdfAssets.js';
import { keepPdf, openPdf } from '../../src/store/actions/pdfs.js';
import { keepPhoto } from '../../src/store/actions/photoFiles.js';
import { startSitting } from '../../src/store/actions/signing.js';
import { scratchWith, sign, tagItem, takePhoto } from '../support/fieldWork.js';
import { withTwoPhones } from '../support/twoPhones.js';

const scene = withTwoPhones();

const INVENTORY = { purpose: 'inventory' };

afterEach(() => jest.restoreAllMocks());

const signInventory = async form => {
  const { workspace } = scene.ana;
  await tagItem(workspace, scene.shipmentId, form);
  const [document] = await sign(workspace, scene.shipmentId, INVENTORY);
  await keepPdf(workspace, document);
  return document;
};

test('a photo is made ready to print as it is taken, within each size', async () => {
  const { workspace } = scene.ana;
  const { device, folder } = workspace;
  device.nextPick([await drawPhoto(1)]);
  const [uri] = await device.pickPhotos({ source: 'camera' });
  const photo = await keepPhoto(workspace, uri, 'camera');
  for (const [size, { mostBytes }] of Object.entries(printSizes)) {
    while (!(await folder.exists(photoPath(photo.id, size)))) {
      await pause(10);
    }
    expect(await folder.size(photoPath(photo.id, size))).toBeLessThanOrEqual(
      mostBytes,
    );
  }

  const resize = jest.spyOn(device, 'resizePhoto');
  await signInventory({ damages: [scratchWith([photo])] });
  expect(resize).not.toHaveBeenCalled();
});

test('fonts and a colleague’s photos are made ready during the review', async () => {
  const { ana, ben, shipmentId } = scene;
  await tagItem(ana.workspace, shipmentId, {
    name: 'Vase 王',
    damages: [scratchWith([await takePhoto(ana.workspace)])],
  });
  await scene.syncBoth();
  const { workspace } = ben;
  await preparePdfs(
    workspace,
    await startSitting(workspace, shipmentId, INVENTORY),
  );

  const resize = jest.spyOn(workspace.device, 'resizePhoto');
  const readFont = jest.spyOn(workspace.device, 'readFont');
  const [document] = await sign(workspace, shipmentId, INVENTORY);
  await keepPdf(workspace, document);
  const pdf = await workspace.folder.readText(pdfPath(document.id));
  expect(pdf).toContain('NotoSansSC');
  expect(pdf).toContain('/DCTDecode');
  expect(resize).not.toHaveBeenCalled();
  expect(readFont).not.toHaveBeenCalled();
});

test('a font that cannot be read delays the PDF, and never the signing', async () => {
  const { workspace } = scene.ana;
  await tagItem(workspace, scene.shipmentId, { name: 'Vase 🏺' });
  jest
    .spyOn(workspace.device, 'readFont')
    .mockRejectedValueOnce(new Error('Unreadable'));
  const [document] = await sign(workspace, scene.shipmentId, INVENTORY);
  await expect(keepPdf(workspace, document)).rejects.toThrow('Unreadable');
  await keepPdf(workspace, document);
  expect(await workspace.folder.readText(pdfPath(document.id))).toContain(
    'NotoEmoji',
  );
});

test('a stalled download gives way to a reprint, and is used once it ends', async () => {
  const { ana, ben } = scene;
  const document = await signInventory();
  await ana.workspace.sync.run();
  await ben.workspace.sync.syncRecords();
  let resume;
  const stall = new Promise(resolve => (resume = resolve));
  ben.controls.network = (request, send) =>
    request.url.endsWith('/pdf') ? stall.then(send) : send();
  jest.replaceProperty(timeouts, 'preview', 200);

  expect((await openPdf(ben.workspace, document)).mark).toBe('reprint');
  resume();
  const stateOnBen = async () =>
    (await ben.workspace.replica.media.find('pdf', document.id)).state;
  while ((await stateOnBen()) !== 'fetched') {
    await pause(10);
  }
  expect((await openPdf(ben.workspace, document)).mark).toBeNull();
});

test('a PDF that was damaged on the phone is fetched again, not shown', async () => {
  const { folder, sync } = scene.ana.workspace;
  const document = await signInventory();
  await sync.run();
  const hash = await folder.hash(pdfPath(document.id));
  writeFileSync(fileURLToPath(await folder.uri(pdfPath(document.id))), '%PDF');

  const { path, mark } = await openPdf(scene.ana.workspace, document);
  expect([mark, await folder.hash(path)]).toEqual([null, hash]);
});

test('signed PDFs upload before photos, even in the middle of them', async () => {
  const { ana, shipmentId } = scene;
  const { workspace } = ana;
  const photos = [await takePhoto(workspace), await takePhoto(workspace)];
  await signInventory({ damages: [scratchWith(photos)] });
  await tagItem(workspace, shipmentId, { name: 'Lamp' });
  const uploads = [];
  ana.controls.network = async (request, send) => {
    const [kind] = /(pdf|photos)$/.exec(request.url) ?? [];
    if (kind && uploads.push(kind) === 2) {
      const [report] = await sign(workspace, shipmentId, {
        purpose: 'changes',
      });
      await keepPdf(workspace, report);
      await workspace.sync.syncRecords();
    }
    return send();
  };
  await workspace.sync.run();
  expect(uploads).toEqual(['pdf', 'photos', 'pdf', 'photos']);
});
