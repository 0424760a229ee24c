import { acceptInvite } from '../../server/services/signIn.js';
import { syncTiming } from '../../src/config/index.js';
import { newId } from '../../src/domain/ids.js';
import { signBatch } from '../../src/domain/passing/proofs.js';
import { addCarrier } from '../support/carrier.js';
import {
  download,
  scratchWith,
  sign,
  takePhoto,
} from '../support/fieldWork.js';
import { openWorkFile, readWorkFile } from '../support/passing.js';
import { PASSWORD } from '../support/realBackend.js';
import { withThreePhones } from '../support/threePhones.js';

const crew = withThreePhones();
const { pass, tag, sync, listItems, jobOn } = crew;

describe('authors', () => {
  const changeOrder = fields => ({
    id: newId(),
    type: 'shipments',
    recordId: crew.shipmentId,
    updatedAt: crew.ana.now(),
    fields,
  });

  test('cannot be claimed without their signature', async () => {
    const { ana, ben, shipmentId } = crew;
    await sync(ana);
    const authorId = crew.carrier.admin.id;
    const change = changeOrder({ assignedUserIds: [ben.user.id] });
    const proof = signBatch(await ben.sync.keys.read(), {
      userId: authorId,
      shipmentId,
      signedAt: ben.now(),
      changes: [change],
    });
    for (const proofs of [undefined, [proof]]) {
      const reply = await ben.api.push({
        changes: [{ ...change, authorId }],
        proofs,
      });
      expect(reply.results).toMatchObject([{ status: 403 }]);
      expect(reply.shipments).toMatchObject([{ assignedUserIds: [] }]);
    }
  });

  test('keep their words, whatever the carrying phone sends', async () => {
    const { ana, ben } = crew;
    await tag(ana, 'Sofa');
    await pass(ana, ben);
    const entry = ben.replica.queue
      .entries()
      .find(({ change }) => change.type === 'items');
    entry.change.fields.name = 'Piano';
    await sync(ben);
    expect(await listItems()).toEqual(['Sofa by Ana']);
  });

  test('gain no role from the admin who carries their work', async () => {
    const { ana, shipmentId } = crew;
    const admin = await crew.addPhone(crew.carrier.admin);
    await ana.save(shipmentId, () => [
      {
        type: 'shipments',
        id: shipmentId,
        fields: { assignedUserIds: [ana.user.id] },
      },
    ]);
    expect((await pass(ana, admin)).lines.pop().text).toBe(
      '1 change left for the server to decide',
    );
    expect((await jobOn(admin)).shipment.assignedUserIds).toEqual([]);
    await sync(admin);
    expect((await crew.carrier.records()).shipments).toMatchObject([
      { assignedUserIds: [] },
    ]);
  });
});

test('a damaged or foreign file changes nothing', async () => {
  const { ana, ben, shipmentId } = crew;
  await tag(ana, 'Sofa', { damages: [scratchWith([await takePhoto(ana)])] });
  const bytes = await readWorkFile(ana, shipmentId);
  const stranger = await crew.addPhone(
    (await addCarrier(crew.server, 'Birch')).admin,
  );
  await expect(openWorkFile(stranger, bytes)).rejects.toThrow(
    'another carrier',
  );

  bytes[bytes.length - 30] += 1;
  await expect(openWorkFile(ben, bytes)).rejects.toThrow('arrived damaged');
  expect(ben.directory.all('shipments')).toEqual([]);
  expect(ben.replica.queue.count()).toBe(0);
});

describe('a removed user’s', () => {
  const removeAnaAfterPassing = async () => {
    const { ana, ben } = crew;
    await sync(ana);
    await tag(ana, 'Sofa');
    await pass(ana, ben);
    await crew.server.removeUser(ana.user);
    await sync(ben, ben);
    expect(await listItems()).toEqual([]);
    const { handIns } = await crew.office.handIns();
    expect(handIns).toMatchObject([{ userName: 'Ana Ruiz' }]);
    return handIns[0].id;
  };

  test('passed work waits for an admin to accept it', async () => {
    await crew.office.acceptHandIn(await removeAnaAfterPassing());
    await sync(crew.ben);
    expect(await listItems()).toEqual(['Sofa by Ana']);
    expect(crew.ben.replica.queue.count()).toBe(0);
  });

  test('discarded work leaves the phone that carried it, with a reason', async () => {
    await crew.office.discardHandIn(await removeAnaAfterPassing());
    await sync(crew.ben);
    expect(await listItems(crew.ben)).toEqual([]);
    expect((await crew.ben.replica.queue.rejected())[0].rejection.message).toBe(
      'It is by Ana Ruiz, and an admin discarded it',
    );
    expect((await crew.office.handIns()).handIns).toEqual([]);
  });

  test('work stays off a phone that knows of the removal', async () => {
    const { ana, ben } = crew;
    await sync(ana);
    await crew.server.removeUser(ana.user);
    await sync(ben);
    await tag(ana, 'Sofa');
    expect((await pass(ana, ben)).lines.pop().text).toMatch(
      'left for the server',
    );
    expect(await listItems(ben)).toEqual([]);
  });

  test('phone still delivers a colleague’s work', async () => {
    const { ana, ben } = crew;
    await tag(ana, 'Sofa');
    await pass(ana, ben);
    await tag(ben, 'Bed');
    await crew.server.removeUser(ben.user);
    await ben.sync.handIn();
    expect(await listItems()).toEqual(['Sofa by Ana']);
  });
});

test('a lost phone’s work is taken until its owner sets a new password', async () => {
  const { ana, ben } = crew;
  await tag(ana, 'Sofa');
  await pass(ana, ben);
  const { inviteUrl } = await crew.office.resetMember(ana.user.id);
  await acceptInvite(crew.server.backend, inviteUrl.split('/').pop(), PASSWORD);
  await tag(ana, 'Piano');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 5000);
  await pass(ana, ben).finally(jest.restoreAllMocks);
  await sync(ben);
  expect(await listItems()).toEqual(['Sofa by Ana']);
  expect((await crew.office.handIns()).handIns).toHaveLength(1);
});

describe('after a restore', () => {
  const { waitForAuthors } = syncTiming;
  afterEach(() => Object.assign(syncTiming, { waitForAuthors }));

  test('passed work goes back under its author', async () => {
    const { ana, ben } = crew;
    await crew.server.backUp();
    await tag(ana, 'Sofa');
    await pass(ana, ben);
    await sync(ben);
    await crew.server.restore();
    await sync(ben);
    expect(await listItems()).toEqual(['Sofa by Ana']);
  });

  test('downloaded work does too, even from a phone that it was only passed to', async () => {
    const { ana, ben, dee } = crew;
    await crew.server.backUp();
    await tag(ana, 'Sofa');
    await sign(ana, crew.shipmentId, { purpose: 'inventory' });
    await sync(ana, ben);
    await download(ben, crew.shipmentId);
    await pass(ben, dee);
    const before = await crew.carrier.records();
    await crew.server.restore();
    syncTiming.waitForAuthors = -1000;
    await sync(dee, dee);

    const after = await crew.carrier.records();
    for (const type of ['items', 'documents', 'signatures', 'tagRolls']) {
      expect(after[type]).toEqual(expect.arrayContaining(before[type]));
    }
    expect(after.shipments).toEqual([
      { ...before.shipments[0], contentsAt: expect.any(Number) },
    ]);
  });
});
