import { formOfItem } from '../../src/domain/inventory/itemForm.js';
import { listEditHistory } from '../../src/domain/notices/editHistory.js';
import { listOtherNotes } from '../../src/domain/notices/otherNotes.js';
import { roomsOfJob } from '../../src/domain/rooms/index.js';
import { deletedRollEdits } from '../../src/domain/tags/manage.js';
import { assignCrew } from '../../src/store/actions/admin.js';
import { createItemEditor } from '../../src/store/actions/itemEditor.js';
import {
  deleteItem,
  restoreItems,
  saveItemChanges,
} from '../../src/store/actions/items.js';
import {
  dismissNotice,
  saveOfferedEdits,
} from '../../src/store/actions/notices.js';
import { deleteOrder } from '../../src/store/actions/orders.js';
import {
  deleteRoom,
  moveToRoom,
  saveRoom,
  saveRoomName,
} from '../../src/store/actions/rooms.js';
import { retag } from '../../src/store/actions/tags.js';
import { withColleagues } from '../support/colleagues.js';
import {
  editItem,
  scratchWith,
  tagItem,
  takePhoto,
} from '../support/fieldWork.js';

const scene = withColleagues();

const tag = (phone, form) => tagItem(phone.workspace, scene.shipmentId, form);
const edit = (phone, id, fields) =>
  editItem(phone.workspace, scene.shipmentId, id, fields);
const on = (phone, action, ...args) =>
  action(phone.workspace, scene.shipmentId, ...args);
const findItem = async (phone, id) =>
  (await scene.contentsOn(phone)).get('items', id);
const listRooms = async phone => roomsOfJob(await scene.loadJob(phone)).sort();
const listTitles = async phone =>
  (await scene.listNotices(phone)).map(({ title }) => title);

const shareSofa = async form => {
  const id = await tag(scene.ana, { name: 'Sofa', room: 'Den', ...form });
  await scene.syncBoth();
  return id;
};

const listOthers = async (phone, itemId) => {
  const job = await scene.loadJob(phone);
  return itemId
    ? listOtherNotes(job, 'items', job.contents.get('items', itemId))
    : listOtherNotes(job, 'shipments', job.shipment);
};

// Stamps are in milliseconds, and Ben's work must be the later.
beforeEach(() => {
  scene.ana.controls.clockError = -400;
});

describe.each(['ana', 'ben'])('when %s syncs first', first => {
  const meet = () => scene.syncFrom(first);

  test('both new rooms stand, and a removal takes only what it saw', async () => {
    const { ana, ben } = scene;
    await on(ana, saveRoom, 'Shed');
    await scene.syncBoth();
    await on(ana, saveRoom, 'Attic');
    await on(ana, deleteRoom, 'Shed');
    await on(ben, saveRoom, 'Cellar');
    await meet();
    expect(await listRooms(ana)).toEqual(['Attic', 'Cellar']);
    expect(await listRooms(ben)).toEqual(['Attic', 'Cellar']);
  });

  test('two admins’ assignments both stand', async () => {
    const { server, carrier } = scene;
    const orgId = carrier.organisation.id;
    const admins = [
      await scene.openPhone(carrier.admin),
      await scene.openPhone(await server.addUser({ orgId, role: 'admin' })),
    ];
    const crew = [carrier.packer.id, carrier.driver.id];
    await on(admins[0], assignCrew, [], [crew[0]]);
    await on(admins[1], assignCrew, [], [crew[1]]);
    await scene.syncInOrder(...(first === 'ana' ? admins : admins.reverse()));
    const { shipment } = await scene.loadJob(admins[0]);
    expect(new Set(shipment.assignedUserIds)).toEqual(new Set(crew));
  });

  test('a room that is renamed while a colleague adds to it is one room', async () => {
    const { ana, ben } = scene;
    await on(ana, saveRoom, 'Den');
    const moved = await shareSofa();
    await on(ben, moveToRoom, [moved], 'Garage');
    const added = await tag(ben, { prefix: 'R', room: 'Den' });
    await on(ana, saveRoomName, 'Den', 'Study');
    await meet();
    expect(await listRooms(ben)).toEqual(['Garage', 'Study']);
    expect((await findItem(ben, added)).room).toBe('Study');
    expect((await findItem(ana, moved)).room).toBe('Garage');

    // The old name is free again for someone who has seen the rename.
    await on(ben, saveRoom, 'Den');
    const later = await tag(ben, { room: 'Den' });
    await meet();
    expect(await listRooms(ana)).toEqual(['Den', 'Garage', 'Study']);
    expect((await findItem(ana, later)).room).toBe('Den');
  });

  test('two renames of one room leave one room', async () => {
    const { ana, ben } = scene;
    await on(ana, saveRoom, 'Den');
    await shareSofa();
    await on(ana, saveRoomName, 'Den', 'Study');
    await tag(ana, { room: 'Study' });
    await on(ben, saveRoomName, 'Den', 'Office');
    await meet();
    expect(await listRooms(ana)).toEqual(['Office']);
  });

  test('the later note stands, with the other beside it until cleared', async () => {
    const { ana, ben } = scene;
    const id = await shareSofa();
    await edit(ana, id, { notes: 'Legs are in the drawer' });
    await scene.editOrder(ana, { notes: 'Gate code 4411' });
    await edit(ben, id, { notes: 'Do not stand on end' });
    await scene.editOrder(ben, { notes: 'Dog in the yard' });
    await meet();
    expect((await findItem(ana, id)).notes).toBe('Do not stand on end');
    expect(await listOthers(ben)).toMatchObject([
      { text: 'Gate code 4411', author: 'Ana Ruiz' },
    ]);
    expect(await listTitles(ana)).toEqual(['B1 Sofa has two notes']);

    await edit(ben, id, { notes: 'Do not stand it on end' });
    await meet();
    const [other] = await listOthers(ana, id);
    expect(other.text).toBe('Legs are in the drawer');
    await on(ana, dismissNotice, other.key);
    await meet();
    expect(await listOthers(ben, id)).toEqual([]);
    expect(await listTitles(ben)).toEqual([]);
  });

  test('an overwritten value is in the history, and can be used again', async () => {
    const { ana, ben } = scene;
    const id = await shareSofa();
    await edit(ana, id, { name: 'Couch' });
    await edit(ben, id, { name: 'Settee' });
    await meet();
    const [{ label, versions }] = listEditHistory(await scene.loadJob(ana), id);
    expect(label).toBe('Name');
    expect(versions).toMatchObject([
      { text: 'Settee', author: 'Ben Okafor', isCurrent: true },
      { text: 'Couch', author: 'Ana Ruiz', wasUnseen: true },
      { text: 'Sofa', wasUnseen: false },
    ]);
    await on(ana, saveOfferedEdits, versions[1].edits);
    await meet();
    expect(await scene.namesOn(ben)).toEqual(['Couch']);
  });

  test('two retags leave one whole tag', async () => {
    const { ana, ben } = scene;
    await tag(ana, { prefix: 'B' });
    await tag(ben, { prefix: 'R' });
    const id = await shareSofa();
    const { tagRollId } = await findItem(ana, id);
    await on(ana, retag, id, 'R7');
    await on(ben, retag, id, 'B9');
    await meet();
    expect(await findItem(ana, id)).toMatchObject({
      tagRollId,
      tagNo: 9,
      tagLabel: 'B9',
    });
  });

  const additions = {
    damage: async () => ({ damages: [scratchWith([])] }),
    'a photo': async ({ workspace }) => ({
      photos: [await takePhoto(workspace)],
    }),
  };

  test.each(Object.keys(additions))(
    '%s brings a deleted item back, until a deleter has seen it',
    async kind => {
      const { ana, ben } = scene;
      const id = await shareSofa();
      // The deletion has the later stamp.
      await edit(ana, id, await additions[kind](ana));
      await on(ben, deleteItem, id);
      await meet();
      expect(await scene.listNotices(ben)).toMatchObject([
        {
          title: 'B1 Sofa was deleted, and is back',
          message:
            'Ben Okafor deleted it without seeing what Ana Ruiz had added.',
        },
      ]);
      expect((await scene.loadJob(ben)).shipment.itemCount).toBe(1);

      await on(ben, deleteItem, id);
      await meet();
      expect(await scene.namesOn(ana)).toEqual([]);
      expect(await scene.listNotices(ana)).toEqual([]);
    },
  );

  test.each(Object.keys(additions))(
    '%s brings a deleted order back',
    async kind => {
      const { ana, ben } = scene;
      const id = await shareSofa();
      await deleteOrder(ana.workspace, scene.shipmentId);
      await edit(ben, id, await additions[kind](ben));
      await meet();
      expect(await listTitles(ana)).toEqual([
        'This order was deleted, and is back',
      ]);
      await deleteOrder(ana.workspace, scene.shipmentId);
      await meet();
      expect((await scene.loadJob(ben)).shipment.deleted).toBe(true);
    },
  );

  test('a photo brings deleted damage back', async () => {
    const { ana, ben } = scene;
    const scratch = scratchWith([]);
    const id = await shareSofa({ damages: [scratch] });
    await edit(ana, id, { damages: [] });
    await edit(ben, id, {
      damages: [{ ...scratch, photos: [await takePhoto(ben.workspace)] }],
    });
    await meet();
    expect(await listTitles(ana)).toEqual([
      'Damage on B1 Sofa was deleted, and is back',
    ]);
  });

  test('an edit of a deleted item is told, and can bring it back', async () => {
    const { ana, ben } = scene;
    const id = await shareSofa();
    await on(ana, deleteItem, id);
    await edit(ben, id, { notes: 'Glass top' });
    await meet();
    const [notice] = await scene.listNotices(ben);
    expect(notice.message).toBe(
      'Ana Ruiz deleted it without seeing a change by Ben Okafor.\nNotes: Glass top',
    );
    await on(ben, saveOfferedEdits, notice.action.edits);
    await meet();
    expect(await findItem(ana, id)).toMatchObject({
      deleted: false,
      notes: 'Glass top',
    });
    expect(await scene.listNotices(ana)).toEqual([]);
  });

  test('a roll that is in use comes back, until a deleter has seen that', async () => {
    const { ana, ben } = scene;
    await shareSofa();
    const removeRoll = async () => {
      const [roll] = ben.workspace.directory.all('tagRolls');
      await ben.workspace.save(null, () =>
        deletedRollEdits(ben.workspace.user, roll),
      );
      await meet();
    };
    await tag(ana);
    await removeRoll();
    expect(await listTitles(ben)).toEqual([
      'Blue roll B was deleted, and is back',
    ]);
    await removeRoll();
    expect(ana.workspace.directory.all('tagRolls')).toEqual([]);
  });

  test('an undone deletion beats a colleague’s deletion', async () => {
    const { ana, ben } = scene;
    const id = await shareSofa();
    await on(ana, deleteItem, id);
    await on(ana, restoreItems, [id]);
    await on(ben, deleteItem, id);
    await meet();
    expect(await listTitles(ben)).toEqual(['B1 Sofa was deleted, and is back']);
  });
});

test('changing what one has seen raises no notice', async () => {
  const { ana, ben } = scene;
  const id = await shareSofa({ notes: 'First', damages: [scratchWith([])] });
  await edit(ben, id, { notes: 'Second' });
  await scene.syncBoth();
  await edit(ana, id, { notes: 'Third' });
  await scene.syncBoth();
  expect(await listOthers(ben, id)).toEqual([]);
  await on(ben, deleteItem, id);
  await scene.syncBoth();
  expect(await scene.namesOn(ana)).toEqual([]);
  expect(await scene.listNotices(ana)).toEqual([]);
});

test('a note that syncs in behind an open form has not been seen', async () => {
  const { ana, ben } = scene;
  const id = await shareSofa();
  const job = await scene.loadJob(ben);
  const form = formOfItem(job, job.contents.get('items', id));
  const opened = job.shipment;
  await edit(ana, id, { notes: 'Ana’s' });
  await scene.editOrder(ana, { notes: 'Ana’s' });
  await scene.syncBoth();
  await on(ben, saveItemChanges, { ...form, notes: 'Ben’s' });
  await scene.editOrder(ben, { notes: 'Ben’s' }, opened);
  await scene.syncBoth();
  expect(await listOthers(ana, id)).toMatchObject([{ text: 'Ana’s' }]);
  expect(await listOthers(ana)).toMatchObject([{ text: 'Ana’s' }]);
});

test('an open editor follows a rename that syncs in', async () => {
  const { ana, ben } = scene;
  await tag(ben, { prefix: 'R', room: 'Den' });
  const editor = createItemEditor(ben.workspace, scene.shipmentId);
  await editor.open();
  await scene.syncBoth();
  await on(ana, saveRoomName, 'Den', 'Study');
  await scene.syncBoth();
  editor.change({ name: 'Lamp' });
  await editor.save();
  await scene.syncBoth();
  expect(await listRooms(ana)).toEqual(['Study']);
});

test('each person dismisses a notice for themselves', async () => {
  const { ana, ben } = scene;
  await deleteOrder(ana.workspace, scene.shipmentId);
  await tag(ben);
  await scene.syncBoth();
  const [{ key }] = await scene.listNotices(ana);
  await on(ana, dismissNotice, key);
  await scene.syncBoth();
  await ana.restart();
  expect(await scene.listNotices(ana)).toEqual([]);
  expect(await scene.listNotices(ben)).toHaveLength(1);
});

test('work that reaches a closed shipment is taken, and flagged', async () => {
  const { ben, carrier } = scene;
  const id = await shareSofa();
  await tag(ben, { prefix: 'R', name: 'Lamp' });
  await edit(ben, id, { damages: [scratchWith([])] });
  await carrier.apiOf(carrier.admin).closeShipment(scene.shipmentId);
  await scene.syncBoth();
  expect(await scene.listNotices(ben)).toMatchObject([
    {
      title: 'Work arrived after this shipment was closed',
      message: 'Ben Okafor added or changed B1, R1.',
    },
  ]);
});
