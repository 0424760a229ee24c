import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { createMove } from '../../server/demo/sample/move.js';
import { markRestPresent } from '../../src/domain/custody/index.js';
import { hashContent } from '../../src/domain/documents/canonical.js';
import { renderPdf } from '../../src/domain/pdf/index.js';
import { addCarrier } from '../support/carrier.js';
import { samplePhoto } from '../support/photoFiles.js';
import { PASSWORD, startRealBackend } from '../support/realBackend.js';

const CLI = resolve('server/cli.js');

let backend;
let carrier;
let folder;
let photo;
let inventory;
let receipt;
let original;

const run = (args, env) =>
  new Promise(done =>
    execFile(
      process.execPath,
      [CLI, ...args],
      { cwd: folder, env: { DATABASE_URL: backend.databaseUrl, ...env } },
      (error, stdout, stderr) =>
        done({ code: error?.code ?? 0, output: stdout + stderr }),
    ),
  );

const verify = async (bytes, args = [], env = {}) => {
  await writeFile(join(folder, 'copy.pdf'), bytes);
  return run(['verify', 'copy.pdf', ...args], env);
};

const verifyOnServer = bytes =>
  verify(bytes, ['--server', backend.serverUrl], {
    MOVING_INVENTORY_TOKEN: carrier.admin.token,
  });

const withByteChanged = (bytes, after, offset) => {
  const changed = Buffer.from(bytes);
  const at = changed.indexOf(after) + offset;
  changed[at] = (changed[at] + 1) % 256;
  return changed;
};

const outcome = (code, text) => ({
  code,
  output: expect.stringContaining(text),
});

beforeAll(async () => {
  backend = await startRealBackend();
  carrier = await addCarrier(backend);
  folder = await mkdtemp(join(tmpdir(), 'signed-records-'));
  photo = await samplePhoto({ width: 1600, height: 1200 });
  await carrier.addShipment(carrier.driver, {
    build: move => {
      move.addItem('B1', { name: '=HYPERLINK("x")\nSofa' });
      move.addItem('B2');
      move.addPhoto('B1', { id: 'sofa', hash: hashContent(photo) });
      move.addPhoto('B2', { id: 'unsent' });
      move.edit('photos', move.addPhoto('B2'), { deleted: true });
      [inventory, receipt] = move.sign({ purpose: 'inventoryAndPickup' });
      move.edit('photos', 'sofa', { deleted: true });
      const handOffId = move.start('delivery', { kind: 'customer' });
      move.addFinding('B2', { conditionCodes: ['G'] });
      move.save(markRestPresent(move.job, { handOffId }));
      move.sign({ purpose: 'handOff', handOffId });
    },
  });
  const api = carrier.apiOf(carrier.driver);
  original = await renderPdf(inventory);
  await api.uploadPhoto('sofa', hashContent(photo), new Blob([photo]));
  await api.uploadPdf(
    inventory.document.id,
    hashContent(original),
    new Blob([original]),
  );
});

afterAll(async () => {
  await backend.stop();
  await rm(folder, { recursive: true });
});

describe('verify', () => {
  test('with no server it checks the hashes, and says the pages were not checked', async () => {
    const result = await verify(original);
    expect(result).toEqual(outcome(0, 'The pages were not checked'));
    expect(result.output).toContain(inventory.document.sealHash);
  });

  test('the signed file matches, over HTTP and on the server’s disk', async () => {
    const signIn = [
      '--server',
      backend.serverUrl,
      '--email',
      carrier.admin.email,
    ];
    const verified = outcome(0, 'byte for byte the server’s copy');
    expect(
      await verify(original, signIn, { MOVING_INVENTORY_PASSWORD: PASSWORD }),
    ).toEqual(verified);
    expect(await verify(original, ['--data', backend.dataDir])).toEqual(
      verified,
    );
    expect(
      await verify(original, signIn, { MOVING_INVENTORY_PASSWORD: 'wrong' }),
    ).toEqual(outcome(1, 'refused that e-mail and password'));
  });

  test('one changed byte of a page fails against a server', async () => {
    expect(
      await verifyOnServer(withByteChanged(original, '/MediaBox [0 0 612', 17)),
    ).toEqual(outcome(1, 'differs from the server’s copy'));
  });

  test('a changed record fails with no server', async () => {
    expect(
      await verify(withByteChanged(original, '/EmbeddedFile\n', 300)),
    ).toEqual(outcome(1, 'is damaged'));
    const snapshotText = inventory.snapshotText.replace('Chair', 'Stool');
    expect(
      await verify(await renderPdf({ ...inventory, snapshotText })),
    ).toEqual(outcome(1, 'content hash'));
    const signatures = inventory.signatures.map(signature => ({
      ...signature,
      signerName: 'Eve',
    }));
    expect(await verify(await renderPdf({ ...inventory, signatures }))).toEqual(
      outcome(1, 'seal'),
    );
  });

  test('until the phone’s file arrives, only the server’s reprint verifies', async () => {
    const reprint = await carrier
      .apiOf(carrier.admin)
      .downloadPdf(receipt.document.id);
    expect(await verifyOnServer(reprint)).toEqual(
      outcome(0, 'the server’s reprint'),
    );
    expect(await verify(reprint, ['--data', backend.dataDir])).toEqual(
      outcome(0, 'the server’s reprint'),
    );
    expect(await verifyOnServer(await renderPdf(receipt))).toEqual(
      outcome(1, 'has not uploaded its PDF'),
    );
  });

  test('a draft and a file that is no PDF are refused', async () => {
    expect(
      await verify(await renderPdf({ ...inventory, mark: 'draft' })),
    ).toEqual(outcome(1, 'It is a draft'));
    expect(await verify('Dear Sir')).toEqual(outcome(1, 'not a PDF'));
  });
});

describe('export', () => {
  const exportTo = (number, out) =>
    run(['export', number, '--data', backend.dataDir, '--out', out]);

  test('one zip holds the PDFs, the full-size photos and the history', async () => {
    expect(await exportTo('AB-204471', 'claim.zip')).toEqual(
      outcome(0, '4 documents and 1 photo'),
    );
    const files = unzipSync(await readFile(join(folder, 'claim.zip')));
    expect(Object.keys(files)).toEqual([
      expect.stringMatching(
        /^documents\/01_AB-204471_Maria-Schmidt_Inventory_\w{4}\.pdf$/,
      ),
      expect.stringMatching(/02_.*receipt-pickup_\w{4}_reprint\.pdf$/),
      expect.stringMatching(/03_.*receipt-delivery/),
      expect.stringMatching(/04_.*Exception-report/),
      'photos/B1_01_origin.jpg',
      'item-history.csv',
      'README.txt',
    ]);
    expect(hashContent(Object.values(files)[0])).toBe(hashContent(original));
    expect(hashContent(files['photos/B1_01_origin.jpg'])).toBe(
      hashContent(photo),
    );
    expect(strFromU8(files['README.txt'])).toContain(
      'made:\r\nphotos/B2_01_origin.jpg\r\n\r\n',
    );

    const { data } = Papa.parse(strFromU8(files['item-history.csv']), {
      header: true,
      skipEmptyLines: true,
    });
    expect(data).toHaveLength(7);
    expect(data[0]).toMatchObject({
      Article: `'=HYPERLINK("x")\nSofa`,
      Photos: 'photos/B1_01_origin.jpg',
    });
    expect(data[3]).toMatchObject({
      Event: 'Changed after signing: photo',
      'As signed': `Photo ${hashContent(photo).slice(0, 12)}`,
      'Changed to': '',
    });
    expect(data[6]).toMatchObject({
      Tag: 'B2',
      Event: 'Delivery',
      Damage: 'Gouged',
      'In the custody of': 'Ben Okafor',
    });
  });

  test('it names an unknown shipment, and replaces no file', async () => {
    expect(await exportTo('ZZ-1', 'none.zip')).toEqual(
      outcome(1, 'No shipment has the number ZZ-1'),
    );
    await writeFile(join(folder, 'kept.zip'), 'mine');
    expect(await exportTo('AB-204471', 'kept.zip')).toEqual(
      outcome(1, 'exists'),
    );
    expect(await readFile(join(folder, 'kept.zip'), 'utf8')).toBe('mine');
  });
});

test('verify names an agent and their relation', async () => {
  const move = createMove();
  move.addItem('B1');
  const { signingsFor } = move;
  move.signingsFor = sitting => {
    const [crew, customer] = signingsFor(sitting);
    return [crew, { ...customer, signerName: 'Lena', relation: 'daughter' }];
  };
  const [signed] = move.sign({ purpose: 'inventory' });
  expect(await verify(await renderPdf(signed))).toEqual(
    outcome(0, 'Lena (agent for the customer: daughter), Jun 8, 2026, 8:01 AM'),
  );
});
