import { exceptionRecords } from '../../src/domain/documents/index.js';
import { DAY } from '../../src/domain/durations.js';
import { listDamages } from '../../src/domain/inventory/damages.js';
import {
  beginHandOff,
  checkTheRest,
  saveFindings,
} from '../../src/store/actions/handOffs.js';
import { deleteItem } from '../../src/store/actions/items.js';
import { keepUnrenderedPdfs } from '../../src/store/actions/pdfs.js';
import { loadSnapshots } from '../../src/store/actions/snapshots.js';
import { change } from '../support/backendFixtures.js';
import { withColleagues } from '../support/colleagues.js';
import {
  editItem,
  scratchWith,
  sign,
  tagItem,
  takePhoto,
} from '../support/fieldWork.js';

const scene = withColleagues();

const signOn = async ({ workspace }, request = { purpose: 'inventory' }) => {
  await sign(workspace, scene.shipmentId, request);
  await keepUnrenderedPdfs(workspace);
};

const shareSofa = async () => {
  const { workspace } = scene.ana;
  const id = await tagItem(workspace, scene.shipmentId, {
    name: 'Sofa',
    damages: [scratchWith([await takePhoto(workspace)])],
  });
  await scene.syncFrom('ana');
  return id;
};

const listExceptions = async phone => {
  const job = await scene.loadJob(phone);
  return exceptionRecords(job, await loadSnapshots(phone.workspace, job));
};

// Ben finds a gouge at pickup, and both phones have it before he signs.
const shareFinding = async () => {
  const { ben, carrier, shipmentId } = scene;
  const itemId = await shareSofa();
  const handOff = await beginHandOff(ben.workspace, shipmentId, {
    event: 'pickup',
    to: { kind: 'crew', userId: carrier.driver.id },
  });
  const finding = {
    ...scratchWith([await takePhoto(ben.workspace)]),
    conditionCodes: ['G'],
    note: 'Deep',
  };
  await saveFindings(ben.workspace, handOff, { itemId, damages: [finding] });
  await checkTheRest(ben.workspace, handOff, {});
  await scene.syncFrom('ben');
  const signPickup = () =>
    signOn(ben, { purpose: 'handOff', handOffId: handOff.id });
  return { itemId, handOff, finding, signPickup };
};

describe.each(['ana', 'ben'])('when %s syncs first', first => {
  test('the signed details stand, and the other person is told', async () => {
    const { ana, ben } = scene;
    await shareSofa();
    await signOn(ana);
    await scene.editOrder(ben, {
      destAddress: '4 Pine Road, Boise, ID',
      destCity: 'Garden City',
    });
    await scene.editOrder(ben, { notes: 'Gate code 4411' });
    await scene.syncFrom(first);
    expect((await scene.loadJob(ben)).shipment).toMatchObject({
      destAddress: '902 Mesa Drive, Austin, TX 78731',
      destCity: '',
      notes: 'Gate code 4411',
    });
    expect(await scene.listNotices(ben)).toMatchObject([
      {
        title: 'The signed details stand',
        message: expect.stringContaining('Destination: 4 Pine Road, Boise, ID'),
      },
    ]);
  });

  test('an item that was signed for beats a deletion with an earlier stamp', async () => {
    const { ana, ben } = scene;
    const id = await shareSofa();
    await deleteItem(ana.workspace, scene.shipmentId, id);
    await signOn(ben);
    await scene.syncFrom(first);
    expect(await scene.listNotices(ana)).toMatchObject([
      { message: 'Ana Ruiz deleted it, but it is on signed paperwork.' },
    ]);
    expect(await listExceptions(ana)).toEqual([]);
    expect((await scene.readClaimFile(ana)).names).toContain(
      'photos/B1_01_origin.jpg',
    );
  });

  test('signed damage and its photo stay in the claim file, though deleted first', async () => {
    const { ana, ben } = scene;
    const id = await shareSofa();
    await editItem(ana.workspace, scene.shipmentId, id, { damages: [] });
    await signOn(ben);
    await scene.syncFrom(first);
    const { names, read } = await scene.readClaimFile(ana);
    expect(names).toContain('photos/B1_01_origin.jpg');
    expect(read('item-history.csv')).toMatch(
      /not signed for: damage.*Ana Ruiz.*Scratched/,
    );
  });

  test('a finding that is reworded unseen stays as signed', async () => {
    const { ana, ben } = scene;
    const { itemId, handOff, finding, signPickup } = await shareFinding();
    const before = listDamages(await scene.loadJob(ana), itemId, handOff.id);
    await saveFindings(ana.workspace, handOff, {
      itemId,
      before,
      damages: [
        { ...before[0], conditionCodes: ['R'], note: 'Slight', photos: [] },
      ],
    });
    await signPickup();
    await scene.syncFrom(first);

    const { contents } = await scene.loadJob(ana);
    expect(contents.get('damages', finding.id)).toMatchObject({
      conditionCodes: ['G'],
      note: 'Deep',
      photoIds: [finding.photos[0].id],
    });
    expect(await scene.listNotices(ana)).toContainEqual(
      expect.objectContaining({ title: 'The signed damage on B1 Sofa stands' }),
    );
    expect(await listExceptions(ben)).toMatchObject([
      {
        differences: [
          {
            before: 'Gouged: top. Deep',
            after: 'Rubbed: top. Slight',
            by: 'Ana Ruiz',
          },
          { after: '', by: 'Ana Ruiz', photos: [{ id: finding.photos[0].id }] },
        ],
      },
    ]);
    await signOn(ben, { purpose: 'changes' });
    expect(await listExceptions(ben)).toEqual([]);
  });
});

test.each([
  ['rewords', { note: 'Nothing to see' }],
  ['deletes', { deleted: true }],
])(
  'a back-dated push that %s a finding on a closed job is its author’s exception',
  async (_, fields) => {
    const { ben, carrier } = scene;
    const { finding, signPickup } = await shareFinding();
    await signPickup();
    await scene.syncFrom('ben');
    await carrier.apiOf(carrier.admin).closeShipment(scene.shipmentId);
    const { createdAt } = (await scene.contentsOn(ben)).get(
      'damages',
      finding.id,
    );
    await carrier.apiOf(carrier.packer).push({
      changes: [
        { ...change('damages', finding.id, fields), updatedAt: createdAt },
      ],
    });
    await scene.syncFrom('ben');

    const rows = (await scene.readClaimFile(ben))
      .read('item-history.csv')
      .split('\r\n');
    const signed = rows.find(
      row => row.includes('Ben Okafor') && row.includes('Gouged'),
    );
    expect(signed).toContain('Deep');
    expect(rows.filter(row => row.includes('Changed after signing'))).toEqual([
      expect.stringMatching(
        /damage at a hand-off.*Ana Ruiz.*Gouged: top\. Deep/,
      ),
    ]);
  },
);

test('custody that is signed on a colleague’s phone says so', async () => {
  const { ana, ben, carrier, shipmentId } = scene;
  await shareSofa();
  const handOff = await beginHandOff(ana.workspace, shipmentId, {
    event: 'pickup',
    to: { kind: 'crew', userId: carrier.driver.id },
  });
  await checkTheRest(ana.workspace, handOff, {});
  ana.controls.clockError = 2 * DAY;
  await signOn(ana, { purpose: 'handOff', handOffId: handOff.id });
  await scene.syncFrom('ana');

  expect(await scene.listNotices(ben)).toMatchObject([
    { title: 'You were given custody on Ana Ruiz’s phone' },
    { title: expect.stringContaining('has a signing time in the future') },
  ]);
  const [{ sentBy, receivedAt }] = (await carrier.records()).documents;
  expect(sentBy).toBe(carrier.packer.id);
  expect(Date.parse(receivedAt)).toBeCloseTo(Date.now(), -5);
  expect((await scene.readClaimFile(ben)).read('README.txt')).toContain(
    [
      '  Sent by the account of: Ana Ruiz',
      `  Reached the server: ${receivedAt}`,
      '  WARNING: the signing time is later than its arrival.',
    ].join('\r\n'),
  );
});

test('a value that lost to a signature is still told after a restore', async () => {
  const { ana, ben, server } = scene;
  await shareSofa();
  await server.backUp();
  await signOn(ana);
  await scene.editOrder(ben, { destAddress: '4 Pine Road, Boise, ID' });
  await scene.syncFrom('ana');
  await server.restore();
  await ana.workspace.api.health().catch(() => {});
  await scene.syncFrom('ana');
  expect(await scene.listNotices(ana)).toMatchObject([
    { title: 'The signed details stand' },
  ]);
  expect(ben.workspace.replica.queue.rejectedCount()).toBe(1);
});
