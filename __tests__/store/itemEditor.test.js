import { photoPath } from '../../src/db/paths';
import { device } from '../../src/device';
import { catalog, catalogUpdatedAt } from '../../src/domain/catalog';
import { hasUnsavedWork } from '../../src/domain/inventory/itemForm';
import {
  loadStoredCatalog,
  refreshCatalog,
} from '../../src/store/actions/catalog';
import { takePhotos } from '../../src/store/actions/damagePhotos';
import { createItemEditor } from '../../src/store/actions/itemEditor';
import { fieldsOfCode } from '../../src/store/actions/items';
import { saveRoomName } from '../../src/store/actions/rooms';
import { openWorkspace } from '../../src/store/actions/workspace';
import { startBlueRoll, startJob } from '../support/editorJob';
import { phone } from '../support/native/phone';

const user = { id: 'ana', orgId: 'alder', name: 'Ana', role: 'packer' };
const session = { serverUrl: 'http://127.0.0.1', token: '', user };
const desk = { name: 'Desk', room: 'Office' };

let workspace;
let shipmentId;
let editor;

const openEditor = async itemId => {
  editor = createItemEditor(workspace, shipmentId);
  await editor.open(itemId);
};
const restart = async itemId => {
  await workspace.close();
  workspace = await openWorkspace({ device, session });
  await workspace.directoryLoaded;
  await openEditor(itemId);
};
const items = () =>
  workspace.replica.loadedJob(shipmentId).contents.all('items');
const labels = () => items().map(item => `${item.tagLabel} ${item.name}`);
const save = fields => {
  editor.change(fields);
  return editor.save();
};
const addPhotos = () =>
  takePhotos(workspace, {
    source: 'gallery',
    held: editor.read().form.photos.length,
    beforePick: editor.flush,
    onPhoto: photo =>
      editor.change(form => ({ ...form, photos: [...form.photos, photo] })),
  });

beforeEach(async () => {
  workspace = await openWorkspace({ device, session });
  shipmentId = await startJob(workspace, { endNo: 5 });
  await openEditor();
});

afterEach(() => workspace.close());

test('a draft outlives a restart, and its save leaves only the room set', async () => {
  editor.change({ ...desk, packedBy: 'owner' });
  await addPhotos();
  await editor.flush();
  await restart();
  expect(editor.read().form).toMatchObject({ ...desk, photos: [{}] });

  await editor.save();
  await restart();
  const { form } = editor.read();
  expect(labels()).toEqual(['B1 Desk']);
  expect(hasUnsavedWork(form)).toBe(false);
  expect(form).toMatchObject({ room: 'Office', packedBy: 'owner' });
});

test('two saves at once make one item', async () => {
  await Promise.allSettled([save(desk), editor.save()]);
  expect(labels()).toEqual(['B1 Desk']);
});

test('a pick made during a save starts the next item', async () => {
  await Promise.all([save(desk), save({ name: 'Lamp' })]);
  expect(labels()).toEqual(['B1 Desk', 'B2 Lamp']);
});

test('Same again repeats the kind of piece and not its own details', async () => {
  await save({ ...desk, contents: 'Books', serial: 'X1', notes: 'Heavy' });
  await editor.saveSameAgain();
  expect(items()[1]).toMatchObject({
    ...desk,
    tagLabel: 'B2',
    contents: 'Books',
    serial: '',
    notes: '',
  });
});

test('Undo gives the tags back, and Redo the items', async () => {
  await save(desk);
  await save({ name: 'Chair', lines: 2 });
  await editor.undo();
  expect(labels()).toEqual(['B1 Desk']);
  await editor.redo();
  expect(labels()).toEqual(['B1 Desk', 'B2 Chair', 'B3 Chair']);
  await editor.undo();
  await editor.saveSameAgain();
  expect(labels()).toEqual(['B1 Desk', 'B2 Desk']);
});

test('the item in hand is kept when the roll ends or the disk is full', async () => {
  await expect(save({ ...desk, lines: 6 })).rejects.toMatchObject({
    code: 'roll_ended',
  });
  await startBlueRoll(workspace, shipmentId, { startNo: 101, endNo: 200 });
  phone.setDiskFull(true);
  await expect(editor.save()).rejects.toThrow('out of storage');
  await expect(addPhotos()).rejects.toThrow('out of storage');
  phone.setDiskFull(false);
  await editor.save();
  expect(items()).toHaveLength(6);
});

test('an edit leaves alone what changed meanwhile', async () => {
  await save(desk);
  const [{ id }] = items();
  await editor.open(id);
  await workspace.save(shipmentId, () => [
    { type: 'items', id, fields: { notes: 'Key taped inside' } },
  ]);
  await save({ highValue: true });
  expect(items()[0]).toMatchObject({
    highValue: true,
    notes: 'Key taped inside',
  });
});

test('a scanned tag moves the roll, and any other code is a barcode', async () => {
  editor.change(await fieldsOfCode(workspace, shipmentId, 'b-003'));
  editor.change(await fieldsOfCode(workspace, shipmentId, '4006381333931'));
  await save(desk);
  expect(items()).toMatchObject([{ tagLabel: 'B3', barcode: '4006381333931' }]);
  await expect(fieldsOfCode(workspace, shipmentId, 'B3')).rejects.toThrow(
    'Tag in use by Desk',
  );
});

test('the room that stays set follows a rename', async () => {
  await save(desk);
  await saveRoomName(workspace, shipmentId, 'Office', 'Study');
  await openEditor();
  expect(editor.read().form.room).toBe('Study');
});

test('six of seven photos are kept, and discarding the item frees them', async () => {
  phone.nextPick(7);
  await expect(addPhotos()).rejects.toThrow('At most 6 photos');
  const paths = editor.read().form.photos.map(photo => photoPath(photo.id));
  expect(paths).toHaveLength(6);
  expect(await workspace.folder.exists(paths[5])).toBe(true);
  await editor.discard();
  expect(await workspace.folder.exists(paths[5])).toBe(false);
});

describe('the catalogue', () => {
  const ball = { ...catalog[0], id: 'new', name: 'Zorbing ball' };
  const serve = entries => {
    workspace.api.catalog = async since => ({
      updatedAt: catalogUpdatedAt + 1,
      items: since > catalogUpdatedAt ? [] : entries,
    });
  };

  test('a newer edition is searched, also after a restart', async () => {
    serve([...catalog, ball]);
    await refreshCatalog(workspace);
    await refreshCatalog(workspace);
    await restart();
    await loadStoredCatalog(workspace);
    expect(workspace.catalog.search('zorbing')[0]).toEqual(ball);
  });

  test('a malformed edition changes nothing', async () => {
    serve([{ id: 'broken' }]);
    await expect(refreshCatalog(workspace)).rejects.toThrow();
    expect(workspace.catalog.updatedAt).toBe(catalogUpdatedAt);
  });
});

test.each(['king bed', 'Bed, king: footboard'])(
  'a part that is renamed "%s" takes its set along',
  async name => {
    const { parts } = catalog.find(({ id }) => id === 'bed-queen');
    await save({
      name: 'Bed, queen',
      room: 'Den',
      catalogItemId: 'bed-queen',
      cubicFeet: 65,
      parts,
    });
    await openEditor(items()[1].id);
    await save({ name });
    expect(items().map(item => item.name)).toEqual(
      parts.map(part => `${name.split(':')[0]}: ${part}`),
    );
    expect(items().reduce((sum, item) => sum + item.cubicFeet, 0)).toBe(70);
  },
);

test('a draft and an item from 0.2.0, which lack the newer fields, open and save', async () => {
  const draft = {
    ...desk,
    damages: [],
    photos: [],
    parts: [],
    lines: 1,
    query: '',
    itemId: null,
    startedWith: null,
  };
  await workspace.drafts.write(`item/${shipmentId}/new`, draft);
  await restart();
  await editor.save();
  const { caliber, proGear, odometer, ...old } = items()[0];
  expect([caliber, proGear, odometer]).toEqual(['', null, null]);
  workspace.replica.loadedJob(shipmentId).contents.put('items', old);
  await openEditor(old.id);
  expect(hasUnsavedWork(editor.read().form)).toBe(false);
  await save({ notes: 'Top lifts off' });
  expect(items()[0]).toEqual({
    ...items()[0],
    notes: 'Top lifts off',
    caliber: undefined,
  });
});
