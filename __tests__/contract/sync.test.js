import { limits } from '../../src/domain/limits.js';
import {
  contentTypes,
  directoryTypes,
} from '../../src/domain/records/types.js';
import {
  at,
  change,
  newCarrier,
  newDamage,
  newItem,
  newOrder,
  newPhoto,
} from '../support/backendFixtures.js';
import { describeBothBackends } from './backends.js';

const listsIn = page =>
  Object.keys(page).filter(key => Array.isArray(page[key]));

describeBothBackends(world => {
  beforeEach(() => world.packer.send(newOrder('job')));

  test('work reaches a second phone, with the fields that follow from it', async () => {
    const { packer, driver, orgId } = world;
    expect(await driver.get('shipments', 'job')).toMatchObject({
      orgId,
      status: 'draft',
      itemCount: 0,
      contentsAt: 0,
      createdBy: packer.user.id,
    });
    await driver.send(
      newItem('item', {}, 5),
      newDamage('damage'),
      newPhoto('photo'),
    );
    const page = await packer.pull({ shipment: 'job' });
    expect(listsIn(page)).toEqual(contentTypes);
    expect(page.items).toMatchObject([{ status: 'present', quantity: 1 }]);
    expect(page.damages).toMatchObject([{ photoIds: ['photo'] }]);
    expect(page.photos).toMatchObject([{ remoteKey: null }]);
    expect(await packer.get('shipments', 'job')).toMatchObject({
      status: 'inventorying',
      itemCount: 1,
      contentsAt: page.cursor,
      updatedAt: at(0),
      updatedBy: packer.user.id,
    });
  });

  test('the directory tells which shipments changed, and nothing twice', async () => {
    const { packer } = world;
    const first = await packer.pull({ scope: 'directory' });
    expect(listsIn(first)).toEqual(directoryTypes);
    expect(first.crew).toHaveLength(3);
    expect(first.crew[0].email).toBeUndefined();
    const { advanced } = await packer.send(newItem('item'));
    const next = await packer.pull({ scope: 'directory', since: first.cursor });
    expect(next.crew).toEqual([]);
    expect(advanced).toEqual([
      { shipmentId: 'job', from: 0, to: next.shipments[0].contentsAt },
    ]);
    expect(await packer.pull({ since: next.cursor })).toMatchObject({
      cursor: next.cursor,
      more: false,
      shipments: [],
      items: [],
    });
  });

  test('a long pull comes in pages that miss nothing', async () => {
    const { packer } = world;
    await packer.send(newItem('item'));
    for (let batch = 0; batch < 3; batch += 1) {
      const changes = Array.from({ length: limits.changesPerPush }, (_, n) =>
        newDamage(`damage-${batch}-${n}`),
      );
      await packer.push({ changes });
    }
    const first = await packer.pull({ shipment: 'job' });
    const last = await packer.pull({ shipment: 'job', since: first.cursor });
    expect([first.more, last.more]).toEqual([true, false]);
    expect([...first.items, ...first.damages]).toHaveLength(
      limits.recordsPerPull,
    );
    const ids = [...first.damages, ...last.damages].map(({ id }) => id);
    expect(new Set(ids).size).toBe(3 * limits.changesPerPush);
  });

  test('a shipment takes no item past its ceiling', async () => {
    const { packer } = world;
    const send = (from, length) =>
      packer.statuses(
        ...Array.from({ length }, (_, n) => newItem(`item-${from + n}`)),
      );
    await send(0, 2000);
    await send(2000, limits.itemsAfterMerge - 2001);
    expect(await send(9000, 2)).toEqual([200, 400]);
  });

  test('the last writer wins each field, and on a tie the later arrival', async () => {
    const { packer, driver } = world;
    await packer.send(
      newItem('item'),
      change('items', 'item', { name: 'Late', notes: 'First' }, 9),
    );
    const { items } = await driver.send(
      change('items', 'item', { name: 'Early', room: 'Den' }, 3),
    );
    expect(items).toMatchObject([
      {
        name: 'Late',
        room: 'Den',
        updatedAt: at(9),
        updatedBy: packer.user.id,
      },
    ]);
    await driver.send(change('items', 'item', { notes: 'Second' }, 9));
    expect((await packer.get('items', 'item')).notes).toBe('Second');
  });

  test('a stamp from the future is clamped, and a repeat says so again', async () => {
    const { packer, driver } = world;
    const ahead = { ...newItem('item'), updatedAt: '2099-01-01T00:00:00.000Z' };
    const { results, serverTime } = await packer.send(ahead);
    expect(Date.parse(results[0].updatedAt)).toBeLessThanOrEqual(serverTime);
    const edit = change('items', 'item', { name: 'Desk' });
    await driver.send({ ...edit, updatedAt: results[0].updatedAt });
    const again = await packer.send(ahead);
    expect(again.results).toEqual(results);
    expect(again.advanced).toEqual([]);
    expect(again.items).toMatchObject([{ name: 'Desk' }]);
  });

  test('a bad change names its cause and blocks no other', async () => {
    const good = newItem('item');
    const { results, items } = await world.packer.send(
      newItem('many', { quantity: 100 }),
      newItem('status', { status: 'missing' }),
      change('documents', 'forged', {}),
      { ...newItem('time'), updatedAt: 'yesterday' },
      { ...newItem('empty'), fields: null },
      newItem('../path'),
      good,
    );
    expect(results.pop()).toEqual({ id: good.id, status: 200 });
    expect(
      results.map(({ status, message }) => `${status} ${message}`),
    ).toEqual(
      ['quantity', 'status', 'type', 'updatedAt', 'fields', 'recordId'].map(
        field => expect.stringMatching(`^400 ${field}: `),
      ),
    );
    expect(items.map(item => item.id)).toEqual(['item']);
  });

  test('a change waits for its record and its parents', async () => {
    const { packer } = world;
    const early = [
      change('items', 'item', { name: 'Desk' }, 1),
      newDamage('d'),
    ];
    expect(await packer.statuses(...early)).toEqual([424, 424]);
    await packer.send(newItem('item'));
    expect(await packer.statuses(...early)).toEqual([200, 200]);
  });

  test('parents, numbers and a photo’s facts are fixed', async () => {
    const { admin } = world;
    await admin.send(
      newOrder('other'),
      newItem('item'),
      newDamage('damage'),
      newPhoto('photo'),
    );
    expect(
      await admin.statuses(
        change('items', 'item', { shipmentId: 'other' }, 1),
        change('photos', 'photo', { hash: 'b'.repeat(64) }, 1),
        change('shipments', 'job', { number: 'L-2' }, 1),
        change('shipments', 'job', { source: 'training' }, 1),
        newDamage('astray', { shipmentId: 'other' }),
      ),
    ).toEqual([400, 400, 400, 400, 400]);
  });

  test('an edit does not undo a deletion, and status does not go back', async () => {
    const { packer } = world;
    await packer.send(newItem('item'));
    const reply = await packer.send(
      change('items', 'item', { deleted: true }, 1),
      change('items', 'item', { name: 'Desk' }, 2),
    );
    expect(reply.items).toMatchObject([{ deleted: true, name: 'Desk' }]);
    expect(reply.shipments).toMatchObject([
      { itemCount: 0, status: 'inventorying' },
    ]);
  });

  test.each(['before', 'after'])(
    'an unseen item that arrives %s a deletion brings the order back',
    async when => {
      const { packer, driver } = world;
      const deletion = (seenItemIds, seconds) =>
        change('shipments', 'job', { deleted: true, seenItemIds }, seconds);
      const steps = [newItem('item', {}, 1), deletion([], 2)];
      for (const step of when === 'before' ? steps : steps.reverse()) {
        await packer.send(step);
      }
      expect(await driver.get('shipments', 'job')).toMatchObject({
        deleted: false,
        restored: true,
      });
      await packer.send(deletion(['item'], 3));
      await driver.send(change('items', 'item', { name: 'Desk' }, 4));
      expect((await driver.get('shipments', 'job')).deleted).toBe(true);
    },
  );

  test('a push for another epoch writes nothing', async () => {
    const { packer } = world;
    const { epoch } = await packer.pull();
    await expect(
      packer.push({ epoch: 'old', changes: [newItem('item')] }),
    ).rejects.toMatchObject({
      status: 409,
      body: { code: 'epoch_changed', epoch },
    });
    expect(await packer.get('items', 'item')).toBeUndefined();
  });

  test('organisations share nothing, not even ids', async () => {
    const { admin: stranger } = await newCarrier(world.backend);
    expect((await stranger.pull()).shipments).toEqual([]);
    await expect(stranger.pull({ shipment: 'job' })).rejects.toMatchObject({
      status: 404,
    });
    expect(
      await stranger.send(change('shipments', 'job', { notes: 'Mine' }, 1)),
    ).toMatchObject({ results: [{ status: 424 }], shipments: [] });
    await stranger.send(newOrder('job', { notes: 'Mine' }, 1));
    expect((await world.packer.get('shipments', 'job')).notes).toBe('');
  });
});
