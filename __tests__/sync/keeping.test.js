import { unzipSync } from 'fflate';
import { pdfPath, photoPath, snapshotPath } from '../../src/db/paths.js';
import { DAY } from '../../src/domain/durations.js';
import { makeClaimFile } from '../../src/store/actions/claimFile.js';
import { keepPdf, openPdf } from '../../src/store/actions/pdfs.js';
import { findPhotoUri } from '../../src/store/actions/photoFiles.js';
import { freeSpace } from '../../src/store/actions/storage.js';
import {
  download,
  newOrder,
  scratchWith,
  sign,
  tagItem,
  takePhoto,
} from '../support/fieldWork.js';
import {
  answerWith,
  passThrough,
  withTwoPhones,
} from '../support/twoPhones.js';

const scene = withTwoPhones();

let photo;
let inventory;

beforeEach(async () => {
  const { workspace } = scene.ana;
  photo = await takePhoto(workspace);
  await tagItem(workspace, scene.shipmentId, {
    damages: [scratchWith([photo])],
  });
  [inventory] = await sign(workspace, scene.shipmentId, {
    purpose: 'inventory',
  });
  await keepPdf(workspace, inventory);
});

afterEach(() => jest.restoreAllMocks());

const listFilesOn = async ({ workspace: { folder } }) => {
  const paths = {
    full: photoPath(photo.id),
    small: photoPath(photo.id, 'print'),
    pdf: pdfPath(inventory.id),
    snapshot: snapshotPath(inventory.contentHash),
  };
  const present = [];
  for (const [name, path] of Object.entries(paths)) {
    if (await folder.exists(path)) {
      present.push(name);
    }
  }
  return present;
};

const holds = ({ workspace }) =>
  workspace.replica.holdings.ids().includes(scene.shipmentId);
const close = () =>
  scene.carrier.apiOf(scene.carrier.admin).closeShipment(scene.shipmentId);

// Moves one phone's clock on, and the server's as that phone hears it.
const skipDays = ({ controls }, days) => {
  controls.clockError = days * DAY;
  controls.network = async (request, send) => {
    const response = await send();
    if (typeof response.data === 'string') {
      response.data = response.data.replace(
        /"serverTime":\d+/,
        `"serverTime":${Date.now() + days * DAY}`,
      );
    }
    return response;
  };
};

describe('a colleague’s files', () => {
  beforeEach(() => scene.syncBoth());

  test('stay on the server while the job is only looked at, and come when asked for', async () => {
    const { ben } = scene;
    await ben.workspace.sync.run();
    expect(await listFilesOn(ben)).toEqual(['snapshot']);
    expect(await findPhotoUri(ben.workspace, photo.id, 'thumbnail')).toMatch(
      /^file:/,
    );
    expect(await listFilesOn(ben)).toEqual(['small', 'snapshot']);
    await findPhotoUri(ben.workspace, photo.id, 'full');
    expect(await ben.workspace.folder.hash(photoPath(photo.id))).toBe(
      photo.hash,
    );
  });

  test('come small and unasked for a job in hand, until the disk is nearly full', async () => {
    const { ben, shipmentId } = scene;
    const freeBytes = jest
      .spyOn(ben.workspace.folder, 'freeBytes')
      .mockResolvedValue(60e6);
    await tagItem(ben.workspace, shipmentId, { prefix: 'R' });
    await ben.workspace.sync.run();
    expect(await listFilesOn(ben)).toEqual(['snapshot']);
    await expect(findPhotoUri(ben.workspace, photo.id, 'full')).rejects.toThrow(
      /nearly full/,
    );

    freeBytes.mockRestore();
    await ben.workspace.sync.run();
    expect(await listFilesOn(ben)).toEqual(['small', 'pdf', 'snapshot']);
  });

  test('go into a claim file whole, without staying on the phone', async () => {
    const { workspace } = scene.ben;
    const { path, absent } = await makeClaimFile(workspace, scene.shipmentId);
    const names = Object.keys(
      unzipSync(await workspace.folder.readBytes(path)),
    );
    expect(absent).toEqual([]);
    expect(names.filter(name => name.startsWith('photos/'))).toHaveLength(1);
    expect(await listFilesOn(scene.ben)).not.toContain('full');
  });
});

describe('a job leaves the phone', () => {
  test('30 days after it was finished, and opens whole again', async () => {
    const { ana, shipmentId } = scene;
    await scene.syncBoth();
    await close();
    skipDays(ana, 29);
    await ana.workspace.sync.run();
    expect(holds(ana)).toBe(true);

    skipDays(ana, 31);
    await ana.workspace.sync.run();
    await ana.restart();
    await ana.workspace.sync.run();
    expect(holds(ana)).toBe(false);
    expect(await listFilesOn(ana)).toEqual([]);
    expect(await scene.namesOn(ana)).toEqual([]);

    await download(ana.workspace, shipmentId);
    expect(await scene.namesOn(ana)).toEqual(['Table']);
    expect((await openPdf(ana.workspace, inventory)).mark).toBeNull();
  });

  test('30 days after it was only looked at, with its notes, while the user’s own stays', async () => {
    const { ana, ben } = scene;
    const otherId = await newOrder(ana.workspace, { notes: 'Gate code 4471' });
    await scene.syncBoth();
    await download(ben.workspace, otherId);
    [ana, ben].forEach(phone => skipDays(phone, 31));
    await scene.syncBoth();
    expect([holds(ana), holds(ben)]).toEqual([true, false]);
    expect(ben.workspace.directory.get('shipments', otherId).notes).toBe('');
  });

  test('on request, but never with a file or a change that the server lacks', async () => {
    const { ana, shipmentId } = scene;
    ana.controls.network = (request, send) =>
      request.route === 'post /photos' ? answerWith(request, 500) : send();
    await ana.workspace.sync.run();
    await close();
    await ana.workspace.sync.run();
    expect(await freeSpace(ana.workspace)).toBe(0);

    ana.controls.network = passThrough;
    await ana.workspace.sync.now();
    await ana.workspace.sync.run();
    await ana.workspace.save(shipmentId, () => [
      {
        type: 'damages',
        id: ana.workspace.replica
          .loadedJob(shipmentId)
          .contents.all('damages')[0].id,
        fields: { note: 'Deep' },
      },
    ]);
    expect(await freeSpace(ana.workspace)).toBe(0);

    await ana.workspace.sync.run();
    expect(await freeSpace(ana.workspace)).toBe(1);
    expect(await listFilesOn(ana)).toEqual([]);
  });
});
