import * as fs from 'node:fs';
import { join } from 'node:path';
import { restoreBackup } from '../../server/storage/restore.js';
import { readRecord } from '../../server/verify/readRecord.js';
import { checkSitting } from '../../src/domain/documents/index.js';
import { renderPdf } from '../../src/domain/pdf/index.js';
import { recordTypes } from '../../src/domain/records/types.js';
import { openForm } from '../../src/store/actions/items.js';
import { connect } from '../support/backendFixtures.js';
import { tagItem } from '../support/fieldWork.js';
import { startRealBackend } from '../support/realBackend.js';
import { sha256 } from '../support/sha256.js';
import { openStoredPhone, unpackArchive } from '../support/storedFormats.js';

const archives = fs.readdirSync(__dirname).filter(name => /\.zip$/.test(name));

const expectFilesWhole = async (api, { photos, documents }) => {
  expect(photos.length * documents.length).toBeGreaterThan(0);
  for (const { id, hash } of photos) {
    expect(sha256(await api.downloadPhoto(id))).toBe(hash);
  }
  for (const { id, contentHash, pdfHash } of documents) {
    expect(sha256(await api.downloadSnapshot(id))).toBe(contentHash);
    expect(sha256(await api.downloadPdf(id))).toBe(pdfHash);
  }
};

describe.each(archives)('what was stored in %s', archive => {
  let folder, expected, server;
  const read = name => fs.readFileSync(join(folder, name));

  const serve = async name => {
    server = await startRealBackend({ dataDir: join(folder, name) });
    return { ...expected.user, token: await server.newToken(expected.user) };
  };

  const expectServerWhole = async name => {
    const user = await serve(name);
    const api = connect(server, user);
    const records = await api.pull();
    for (const type of recordTypes) {
      expect(records[type]).toMatchObject(expected.onServer[type] ?? []);
    }
    await expectFilesWhole(api, records);
  };

  beforeEach(() => {
    folder = unpackArchive(join(__dirname, archive));
    expected = JSON.parse(read('expected.json'));
    server = null;
  });

  afterEach(async () => {
    await server?.stop();
    fs.rmSync(folder, { recursive: true });
  });

  test('the server’s database and media open whole', () =>
    expectServerWhole('server'));

  test('the backup restores whole', async () => {
    const dataDir = join(folder, 'restored');
    await restoreBackup({ dataDir }, join(folder, 'backup'));
    await expectServerWhole('restored');
  });

  test('the phone opens with its unsent work, goes on, and sends it all', async () => {
    const { shipmentId } = expected;
    const user = await serve('server');
    const workspace = await openStoredPhone(
      join(folder, 'phone'),
      server,
      user,
    );
    const { queue, media } = workspace.replica;
    try {
      expect(queue.count()).toBe(expected.unsentChanges);
      expect((await openForm(workspace, shipmentId)).name).toBe('Half typed');
      await tagItem(workspace, shipmentId, { name: 'Mirror' });
      await workspace.sync.run();
      expect([queue.count(), queue.rejectedCount()]).toEqual([0, 0]);
      expect(await media.unsentCounts()).toEqual([]);
    } finally {
      await workspace.close();
    }

    const records = await workspace.api.pull();
    expect(
      records.items.map(item => `${item.tagLabel} ${item.name}`).sort(),
    ).toEqual(['B1 Sofa, 3 cushion', 'B2 Table, café', 'B3 Lamp', 'B4 Mirror']);
    expect(records.shipments[0].status).toBe('in_transit');
    expect(records.photos).toHaveLength(2);
    expect(records.documents.map(one => one.sealHash).sort()).toEqual(
      expected.sealHashes.sort(),
    );
    await expectFilesWhole(workspace.api, records);
  });

  test('the signed document verifies, and renders again', async () => {
    const sitting = JSON.parse(read('sitting.json'));
    const { documents, signatures } = checkSitting(sitting);
    const [document] = documents;
    const { id, contentHash, sealHash } = document;
    expect(readRecord(read('signed.pdf'))).toMatchObject({
      document: { id, contentHash, sealHash, reprint: false },
      fileHash: expected.onServer.documents[0].pdfHash,
    });

    const reprint = await renderPdf({
      document,
      snapshotText: sitting.snapshots[contentHash],
      signatures,
      mark: 'reprint',
      loadPhoto: async () => null,
    });
    expect(readRecord(Buffer.from(reprint))).toMatchObject({
      document: { id, contentHash, sealHash, reprint: true },
      signatures,
    });
  });
});
