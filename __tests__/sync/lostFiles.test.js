import { execFile } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { unzipSync } from 'fflate';
import { photoPath } from '../../src/db/paths.js';
import { pdfKey, photoKey, snapshotKey } from '../../src/domain/merge/index.js';
import { keepPdf } from '../../src/store/actions/pdfs.js';
import { call } from '../server/http.js';
import { scratchWith, sign, tagItem, takePhoto } from '../support/fieldWork.js';
import { sha256 } from '../support/sha256.js';
import { withTwoPhones } from '../support/twoPhones.js';

const scene = withTwoPhones();

let folder;
let photo;
let document;
let paths;

const run = (...args) =>
  new Promise(done =>
    execFile(
      process.execPath,
      [resolve('server/cli.js'), ...args, '--data', scene.server.dataDir],
      { cwd: folder, env: { DATABASE_URL: scene.server.databaseUrl } },
      (error, out, err) => done({ code: error?.code ?? 0, out, err }),
    ),
  );

const get = path => call(scene.server, `GET ${path}`, scene.carrier.admin);

const isSound = path =>
  fs.existsSync(path) && path.includes(sha256(fs.readFileSync(path)));

const flipByte = path => {
  const bytes = fs.readFileSync(path);
  bytes[100] += 1;
  fs.writeFileSync(path, bytes);
};

beforeEach(async () => {
  folder = fs.mkdtempSync(join(tmpdir(), 'lost-files-'));
  const { workspace } = scene.ana;
  photo = await takePhoto(workspace);
  await tagItem(workspace, scene.shipmentId, {
    damages: [scratchWith([photo])],
  });
  const [signed] = await sign(workspace, scene.shipmentId, {
    purpose: 'inventory',
  });
  await keepPdf(workspace, signed);
  await scene.syncBoth();
  await scene.openFilesOn(scene.ben);
  document = (await scene.contentsOn(scene.ben)).get('documents', signed.id);
  const locate = key => scene.server.backend.media.locate(document.orgId, key);
  paths = {
    photo: locate(photoKey(photo.hash)),
    pdf: locate(pdfKey(document.pdfHash)),
    snapshot: locate(snapshotKey(document.contentHash)),
  };
});

afterEach(() => fs.rmSync(folder, { recursive: true }));

test('damaged bytes are never served, and a colleague’s phone sends them again', async () => {
  Object.values(paths).forEach(flipByte);
  for (const path of ['/snapshot', '/pdf']) {
    expect(await get(`/documents/${document.id}${path}`)).toMatchObject({
      status: 404,
      json: { problem: 'snapshot_lost' },
    });
  }
  expect((await get(`/photos/${photo.id}`)).status).toBe(404);

  await scene.ben.workspace.sync.run();
  expect(Object.values(paths).map(isSound)).toEqual([true, true, true]);
  const { headers, status } = await get(`/documents/${document.id}/pdf`);
  expect([status, headers.get('x-reprint')]).toEqual([200, null]);
});

test('a lost PDF is served as a reprint, and a lost snapshot is taken from the PDF', async () => {
  fs.rmSync(paths.snapshot);
  const { text } = await get(`/documents/${document.id}/snapshot`);
  expect(sha256(text)).toBe(document.contentHash);

  fs.truncateSync(paths.pdf, 500);
  const { headers } = await get(`/documents/${document.id}/pdf`);
  expect(headers.get('x-reprint')).toBe('true');
});

test('a phone whose own copy is damaged takes a colleague’s', async () => {
  const { folder: files, sync, replica } = scene.ana.workspace;
  flipByte(fileURLToPath(await files.uri(photoPath(photo.id))));
  fs.rmSync(paths.photo);
  await get(`/photos/${photo.id}`);
  await sync.run();
  expect(isSound(paths.photo)).toBe(false);

  await scene.ben.workspace.sync.run();
  await sync.run();
  expect(await replica.media.unsentCounts()).toEqual([]);
  expect(await files.hash(photoPath(photo.id))).toBe(photo.hash);
});

test('backup names a lost file and fails until a phone has sent it again', async () => {
  fs.rmSync(paths.pdf);
  flipByte(paths.photo);
  for (const name of ['first', 'second']) {
    const { code, out, err } = await run('backup', name);
    expect([code, out]).toEqual([1, expect.stringContaining('and 1 files')]);
    expect(err).toContain(`${paths.pdf} is missing`);
    expect(err).toContain(`${paths.photo} is damaged`);
  }
  await scene.ana.workspace.sync.run();
  expect(await run('backup', 'third')).toMatchObject({ code: 0, err: '' });
});

test('export names a damaged file and fails, writing the rest', async () => {
  const exportTo = async name => {
    const result = await run('export', scene.shipmentId, '--out', name);
    const zip = unzipSync(fs.readFileSync(join(folder, name)));
    return { ...result, names: Object.keys(zip) };
  };
  fs.truncateSync(paths.pdf, 500);
  fs.truncateSync(paths.photo, 50);
  const first = await exportTo('first.zip');
  expect(first.code).toBe(1);
  expect(first.err).toContain(`${paths.pdf} is damaged`);
  expect(first.err).toContain(`${paths.photo} is damaged`);
  expect(first.names).toEqual([
    expect.stringMatching(/_reprint\.pdf$/),
    'item-history.csv',
    'README.txt',
  ]);

  fs.rmSync(paths.snapshot);
  expect(await exportTo('second.zip')).toMatchObject({
    code: 1,
    err: expect.stringContaining(`${paths.snapshot} is missing`),
    names: ['item-history.csv', 'README.txt'],
  });
});
