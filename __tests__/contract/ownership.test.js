import { change, newOrder } from '../support/backendFixtures.js';
import { describeBothBackends } from './backends.js';

describeBothBackends(world => {
  const setDeleted = (id, deleted, seconds = 1) =>
    change('shipments', id, { deleted }, seconds);

  test('only an admin, or the maker of a local or training order, deletes or restores it', async () => {
    const { admin, driver, packer } = world;
    await packer.send(
      newOrder('local'),
      newOrder('training', { source: 'training' }),
    );
    await admin.send(newOrder('imported', { source: 'assigned' }));
    const deleteAll = phone =>
      phone.statuses(
        ...['local', 'training', 'imported'].map(id => setDeleted(id, true)),
      );
    expect(await deleteAll(driver)).toEqual([403, 403, 403]);
    expect(await deleteAll(packer)).toEqual([200, 200, 403]);
    expect(await admin.statuses(setDeleted('imported', true))).toEqual([200]);
    expect(await driver.statuses(setDeleted('local', false, 2))).toEqual([403]);
    expect(await admin.statuses(setDeleted('local', false, 2))).toEqual([200]);
    expect((await driver.get('shipments', 'local')).deleted).toBe(false);
  });

  test('making an order again, back-dated, gives no right to it', async () => {
    const { driver, packer } = world;
    await packer.send(newOrder('job'));
    await driver.send({ ...newOrder('job', {}, -60), seen: {} });
    expect(await driver.statuses(setDeleted('job', true))).toEqual([403]);
  });

  test('a claim to have seen other crew does not let a packer remove them', async () => {
    const { admin, driver, packer } = world;
    const assignedUserIds = [driver.user.id];
    await admin.send(newOrder('job', { assignedUserIds }));
    const seen = { versions: {}, members: { assignedUserIds: [] } };
    const sent = {
      ...change('shipments', 'job', { assignedUserIds }, 1),
      seen,
    };
    expect(await packer.statuses(sent)).toEqual([403]);
  });

  test('a set that is changed without end is stopped, and a whole list starts it anew', async () => {
    const { packer } = world;
    const addRooms = batch => ({
      ...change(
        'shipments',
        'job',
        { rooms: Array.from({ length: 200 }, (_, n) => `Room ${batch}.${n}`) },
        1,
      ),
      seen: { versions: { rooms: [] } },
    });
    await packer.send(newOrder('job'));
    const statuses = await packer.statuses(
      ...Array.from({ length: 100 }, (_, batch) => addRooms(batch)),
    );
    expect(statuses.filter(status => status === 200)).toHaveLength(3);
    const { shipments } = await packer.send(
      change('shipments', 'job', { rooms: ['Den'] }, 2),
    );
    expect(shipments[0].rooms).toEqual(['Den']);
    expect(await packer.statuses(addRooms('last'))).toEqual([200]);
  });

  test('a malformed `seen` is turned down, and blocks no other change', async () => {
    const { packer } = world;
    const edit = seen => ({
      ...change('shipments', 'job', { notes: 'x' }, 1),
      seen,
    });
    expect(
      await packer.statuses(
        newOrder('job'),
        edit('all'),
        edit({ versions: { notes: [7] } }),
        edit({ versions: { notes: Array(601).fill('a') } }),
        edit({ versions: {} }),
      ),
    ).toEqual([200, 400, 400, 400, 200]);
  });
});
