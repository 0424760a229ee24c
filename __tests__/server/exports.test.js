import Papa from 'papaparse';
import { unzipSync, strFromU8 } from 'fflate';
import { createMove } from '../../server/demo/sample/move.js';
import { exportClaimFile } from '../../server/services/claimFiles.js';
import { change, jpeg } from '../support/backendFixtures.js';
import { serverWorld } from './http.js';

const world = serverWorld();

const parse = text =>
  Papa.parse(text.replace('\ufeff', ''), { header: true, skipEmptyLines: true })
    .data;

const download = async (kind, period) =>
  parse(Buffer.from(await world.admin.exportTable(kind, period)).toString());

// The driver gouges the piano and loses a carton, and the packer, who takes over
// on 8 June and delivers that night, loses the mirror.
const deliver = async () => {
  const { driver, packer } = world;
  const move = createMove({
    shipmentId: 'job',
    crew: [driver.user, packer.user],
  });
  const handOver = (event, to, note = () => {}) => {
    const handOffId = move.start(event, to);
    ['B1', 'B2', 'B3'].forEach(id => move.check(id));
    note();
    move.sign({ purpose: 'handOff', handOffId });
  };
  move.addItem('B1', {
    name: '=Piano',
    cubicFeet: 70,
    highValue: true,
    declaredValue: 9000,
  });
  move.addDamage('B1', { conditionCodes: ['SC'], locationCodes: ['leg'] });
  move.addItem('B2', { name: 'Mirror' });
  move.addItem('B3', {
    name: 'Carton, 3.0 cu ft',
    carton: true,
    quantity: 4,
    cubicFeet: 3,
  });
  handOver('pickup', { kind: 'crew', userId: driver.user.id });
  handOver('transfer', { kind: 'crew', userId: packer.user.id }, () => {
    move.addFinding('B1', { conditionCodes: ['G'], locationCodes: ['top'] });
    move.check('B3', { shortBy: 1 });
  });
  move.tick(12 * 60 * 60 * 1000);
  handOver('delivery', { kind: 'customer' }, () =>
    move.check('B2', { result: 'missing' }),
  );
  await driver.send(...move.changes);
};

beforeEach(deliver);

test('each item has a row, with its holder and condition', async () => {
  expect(await download('items')).toMatchObject([
    {
      Article: "'=Piano",
      'Cubic feet': '70',
      'Declared value': '9000',
      Holder: 'Maria Schmidt',
      Condition: 'Newly damaged',
      'Damage at origin': 'Scratched: leg',
      'Damage at hand-offs': 'Gouged: top',
    },
    { Tag: 'B2', Holder: '', Condition: 'Missing', 'Declared value': '' },
    {
      Quantity: '4',
      'Cubic feet': '12',
      Holder: '3 delivered · 1 missing',
      Condition: 'Short',
    },
  ]);
  expect(await download('items', { from: '2026-06-09' })).toEqual([]);
});

test('cartons are totalled by kind and packer', async () => {
  expect(await download('cartons')).toMatchObject([
    {
      Carton: 'Carton, 3.0 cu ft',
      'Packed by': 'Carrier',
      Count: '4',
      'Cubic feet': '12',
    },
  ]);
});

test('damage and loss fall to whoever had the item, on the local day of the hand-off', async () => {
  const { driver, packer } = world;
  const totals = async period =>
    Object.fromEntries(
      (await download('custodians', period)).map(row => [
        row.Custodian,
        `${row['Items newly damaged']} ${row['Items missing or short']}`,
      ]),
    );
  const all = {
    'Customers, before pickup': '0 0',
    [driver.user.name]: '1 1',
    [packer.user.name]: '0 1',
  };
  expect(await totals()).toEqual(all);
  expect(await totals({ from: '2026-06-09' })).toEqual({
    [packer.user.name]: '0 1',
  });
  expect(await totals({ to: '2026-06-08', utcOffset: -360 })).toEqual(all);
  expect(
    (await download('findings')).map(row => [
      row.Custodian,
      row.Tag,
      row.Details,
    ]),
  ).toEqual([
    [driver.user.name, 'B1', 'Gouged: top'],
    [driver.user.name, 'B3', '1 of 4 missing'],
    [packer.user.name, 'B2', 'Missing'],
  ]);
});

describe('a customer’s report', () => {
  const report = {
    shipmentId: 'job',
    reportedOn: '2026-06-20',
    reportedBy: 'Maria Schmidt',
    itemIds: ['B1'],
    words: 'The leg is cracked',
  };
  const log = (fields = report) =>
    change('customerReports', 'report', fields, 1);
  const statusOf = async (sender, sent) =>
    (await sender.push({ changes: [sent] })).results[0].status;

  test('is logged only by an admin, and is never reworded', async () => {
    const { admin, driver } = world;
    expect(await statusOf(driver, log())).toBe(403);
    expect(await statusOf(admin, log())).toBe(200);
    expect(await statusOf(driver, log({ deleted: true }))).toBe(403);
    expect(await statusOf(admin, log({ words: 'All is well' }))).toBe(400);
  });

  test('is no finding, and stays in the claim file when withdrawn', async () => {
    const { server, admin } = world;
    const before = await download('findings');
    const { hash, file } = await jpeg();
    const photo = {
      shipmentId: 'job',
      ownerType: 'customerReport',
      ownerId: 'report',
      hash,
      width: 64,
      height: 48,
      source: 'gallery',
      takenAt: new Date().toISOString(),
    };
    await admin.closeShipment('job');
    await admin.send(
      log(),
      change('photos', 'theirs', photo),
      change('customerReports', 'report', { deleted: true }, 2),
    );
    await admin.uploadPhoto('theirs', hash, file);
    expect(await download('findings')).toEqual(before);
    expect(await admin.get('photos', 'theirs')).not.toHaveProperty(
      'afterClosing',
    );

    const chunks = [];
    await exportClaimFile(
      server.backend,
      await admin.get('shipments', 'job'),
      bytes => chunks.push(bytes),
    );
    const files = unzipSync(Buffer.concat(chunks));
    const [row] = parse(
      strFromU8(files['reported-after-delivery/reports.csv']),
    );
    expect(row).toMatchObject({
      Tag: 'B1',
      'In their words': report.words,
      'Withdrawn at': expect.stringMatching(/^20/),
    });
    expect(files[row['Their photos']]).toHaveLength(file.size);
  });
});
