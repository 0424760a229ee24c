import { change, newOrder, newRoll } from '../support/backendFixtures.js';
import { describeBothBackends } from './backends.js';

const roll = (fields, seconds) => change('tagRolls', 'roll', fields, seconds);

const take = ({ user }, shipmentId, seconds) =>
  roll({ shipmentId, holderUserId: user.id }, seconds);

describeBothBackends(world => {
  beforeEach(() =>
    world.admin.send(
      newOrder('job'),
      newOrder('next'),
      newRoll('roll', { lotNo: '48213' }),
    ),
  );

  test('only an admin assigns work', async () => {
    const { admin, driver } = world;
    const assignedUserIds = [driver.user.id];
    const changes = [
      newOrder('assigned', { source: 'assigned' }),
      newOrder('crewed', { assignedUserIds }),
      change('shipments', 'job', { assignedUserIds }, 1),
    ];
    expect(await driver.statuses(...changes)).toEqual([403, 403, 403]);
    expect(await admin.statuses(...changes)).toEqual([200, 200, 200]);
  });

  test('a packer starts, takes, advances and hands on a roll', async () => {
    const { packer } = world;
    const { results, shipments } = await packer.send(
      newRoll('own', { shipmentId: 'job', holderUserId: packer.user.id }),
      take(packer, 'job', 1),
      roll({ nextNo: 9 }, 2),
      roll({ shipmentId: 'next' }, 3),
      roll({ shipmentId: null }, 4),
    );
    expect(results.filter(({ status }) => status !== 200)).toEqual([]);
    expect(shipments).toMatchObject([
      { id: 'job', rollLots: ['48213'] },
      { id: 'next', rollLots: ['48213'] },
    ]);
  });

  test('a packer does not edit, delete or reassign a roll, but a driver does', async () => {
    const { packer, driver, admin } = world;
    const changes = [
      { colour: 'red' },
      { prefix: 'R' },
      { endNo: 50 },
      { lotNo: '7' },
      { holderUserId: admin.user.id },
      { deleted: true },
    ].map(fields => roll(fields, 1));
    expect(await packer.statuses(...changes)).toEqual(changes.map(() => 403));
    expect(await driver.statuses(...changes)).toEqual(changes.map(() => 200));
  });

  test('a roll in use elsewhere stays, and a harmless take is accepted', async () => {
    const { packer, driver, admin } = world;
    await driver.send(take(driver, 'job', 5));
    expect(await packer.statuses(take(packer, 'next', 6))).toEqual([403]);
    expect(await packer.send(take(packer, 'next', 4))).toMatchObject({
      results: [{ status: 200 }],
      tagRolls: [{ shipmentId: 'job', holderUserId: driver.user.id }],
    });
    expect(await packer.statuses(take(packer, 'job', 7))).toEqual([200]);
    await driver.send(take(driver, 'job', 8));
    await admin.closeShipment('job');
    expect(await packer.statuses(take(packer, 'next', 9))).toEqual([200]);
  });

  test('a change does not overtake a take that is waiting', async () => {
    const { packer } = world;
    const changes = [take(packer, 'later', 1), roll({ shipmentId: 'next' }, 2)];
    expect(await packer.statuses(...changes)).toEqual([424, 424]);
    await packer.send(newOrder('later'));
    expect(await packer.statuses(...changes)).toEqual([200, 200]);
  });

  test('only an admin closes a shipment', async () => {
    const { admin, driver } = world;
    await expect(driver.closeShipment('job')).rejects.toMatchObject({
      status: 403,
    });
    await admin.closeShipment('job');
    expect((await driver.get('shipments', 'job')).status).toBe('closed');
  });

  test('a driver links their own load, and never to a training order', async () => {
    const { backend, orgId, admin, driver } = world;
    await backend.addLoads(orgId, [
      { loadId: 'mine', loadNumber: 'LD-1', driverEmail: driver.user.email },
      { loadId: 'theirs', loadNumber: 'LD-2' },
    ]);
    await driver.send(newOrder('practice', { source: 'training' }));
    expect((await driver.loads()).loads).toMatchObject([{ loadId: 'mine' }]);
    expect((await admin.loads()).loads).toHaveLength(2);
    const refusalOf = (...args) => driver.linkLoad(...args).catch(e => e.code);
    expect(await refusalOf('practice', 'mine')).toBe('training');
    expect(await refusalOf('job', 'theirs')).toBe('forbidden');
    expect(await refusalOf('job', 'unknown')).toBe('not_found');

    expect((await driver.linkLoad('job', 'mine')).loadLink).toMatchObject({
      id: 'job',
      loadNumber: 'LD-1',
      state: 'linked',
    });
    expect(await admin.get('shipments', 'job')).toMatchObject({
      linkedLoadId: 'mine',
      loadDriverId: driver.user.id,
    });
    await expect(world.packer.linkLoad('job', null)).rejects.toMatchObject({
      status: 403,
    });
    await driver.linkLoad('job', null);
    expect((await admin.get('loadLinks', 'job')).deleted).toBe(true);
    expect((await admin.get('shipments', 'job')).linkedLoadId).toBeNull();
  });
});
