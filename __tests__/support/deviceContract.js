// What every `device` must do: phone, browser and Node. Each case returns plain
// data, so that a test can run it inside a page and compare it outside.
// `picks` names the files that the photo picker gives.

const failureOf = work =>
  work.then(
    () => 'no failure',
    error =>
      error.name === 'DeviceError' ? error.code : error.message && 'error',
  );

async function openNotes(device, name = 'notes.db') {
  const database = await device.openDatabase(name);
  await database.batch([
    ['CREATE TABLE IF NOT EXISTS notes (id INTEGER PRIMARY KEY, body)'],
  ]);
  return database;
}

const insert = (id, body) => ['INSERT INTO notes VALUES (?, ?)', [id, body]];
const ALL_NOTES = 'SELECT id, body FROM notes ORDER BY id';
const AWKWARD_TEXT = "O'Hara; DROP TABLE notes -- Ångström 📦\n";
const everyByte = Array.from({ length: 256 }, (_, value) => value);

async function resizePicked(device, longEdge) {
  const [picked] = await device.pickPhotos({ source: 'gallery', limit: 1 });
  return device.resizePhoto(picked, { longEdge, quality: 80 });
}

export const deviceContract = {
  'a database keeps typed values after it is reopened': {
    async run(device) {
      const first = await openNotes(device);
      await first.batch([
        insert(1, AWKWARD_TEXT),
        insert(2, null),
        insert(3, 1.5),
        insert(4, 1800000000000),
        insert(5, ''),
      ]);
      await first.close();
      const rows = await (await openNotes(device)).query(ALL_NOTES);
      return rows.map(row => row.body);
    },
    expected: [AWKWARD_TEXT, null, 1.5, 1800000000000, ''],
  },
  'a batch that fails writes nothing, and the next one works': {
    async run(device) {
      const database = await openNotes(device);
      const failure = await failureOf(
        database.batch([insert(1, 'a'), insert(1, 'b'), insert(2, 'c')]),
      );
      await database.batch([insert(3, 'd')]);
      await database.batch([]);
      return [failure, await database.query(ALL_NOTES)];
    },
    expected: ['error', [{ id: 3, body: 'd' }]],
  },
  'work runs in the order it was sent, and closing waits for it': {
    async run(device) {
      const database = await openNotes(device);
      const [before, , after] = await Promise.all([
        database.query(ALL_NOTES),
        database.batch([insert(1, 'a')]),
        database.query('SELECT body FROM notes WHERE id = ?', [1]),
        database.close(),
      ]);
      return [before, after, await failureOf(database.query(ALL_NOTES))];
    },
    expected: [[], [{ body: 'a' }], 'error'],
  },
  'a bad query fails and leaves the database usable': {
    async run(device) {
      const database = await openNotes(device);
      return [
        await failureOf(database.query('SELECT * FROM nothing')),
        await database.query(ALL_NOTES),
      ];
    },
    expected: ['error', []],
  },
  'deleting a database empties it and no other': {
    async run(device) {
      for (const name of ['a.db', 'b.db']) {
        const database = await openNotes(device, name);
        await database.batch([insert(1, name)]);
        await database.close();
      }
      await device.deleteDatabase('a.db');
      await device.deleteDatabase('never-made.db');
      return [
        await (await openNotes(device, 'a.db')).query(ALL_NOTES),
        await (await openNotes(device, 'b.db')).query(ALL_NOTES),
      ];
    },
    expected: [[], [{ id: 1, body: 'b.db' }]],
  },
  'text is written, replaced, measured and hashed': {
    async run(device) {
      const folder = await device.openFolder('user');
      const path = 'deep/er/50% off #1.txt';
      await folder.writeText(path, AWKWARD_TEXT);
      const first = await folder.readText(path);
      await folder.writeText(path, 'abc');
      return [first, await folder.size(path), await folder.hash(path)];
    },
    expected: [
      AWKWARD_TEXT,
      3,
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    ],
  },
  'bytes survive writing and appending': {
    async run(device) {
      const folder = await device.openFolder('user');
      const bytes = Uint8Array.from(everyByte);
      await folder.writeBytes('a.bin', bytes.subarray(0, 100));
      await folder.appendBytes('a.bin', bytes.subarray(100));
      await folder.appendBytes('new/b.bin', bytes.subarray(7, 9));
      await folder.writeBytes('empty.bin', new Uint8Array(0));
      const files = await Promise.all(
        ['a.bin', 'new/b.bin', 'empty.bin'].map(folder.readBytes),
      );
      return [...files.map(file => [...file]), bytes.length];
    },
    expected: [everyByte, [7, 8], [], 256],
  },
  'a missing file cannot be read, but can be removed': {
    async run(device) {
      const folder = await device.openFolder('user');
      await folder.writeText('a.txt', 'a');
      const before = await folder.exists('a.txt');
      await folder.remove('a.txt');
      await folder.remove('no/such.txt');
      return [
        before,
        await folder.exists('a.txt'),
        await folder.exists('no/such.txt'),
        await failureOf(folder.readText('a.txt')),
      ];
    },
    expected: [true, false, false, 'error'],
  },
  'clearing a folder spares the others, and it can be used again': {
    async run(device) {
      const [mine, theirs] = await Promise.all(
        ['mine', 'theirs'].map(name => device.openFolder(name)),
      );
      await mine.writeText('a/b.txt', 'mine');
      await theirs.writeText('a/b.txt', 'theirs');
      await mine.clear();
      await mine.writeText('c.txt', 'again');
      return [
        await mine.exists('a/b.txt'),
        await theirs.readText('a/b.txt'),
        await mine.readText('c.txt'),
      ];
    },
    expected: [false, 'theirs', 'again'],
  },
  'a folder measures all that it holds': {
    async run(device) {
      const folder = await device.openFolder('measured');
      await folder.writeText('a/b/c.txt', 'four');
      await folder.writeText('d.txt', 'two');
      return [await folder.usedBytes(), (await folder.freeBytes()) > 0];
    },
    expected: [7, true],
  },
  'a path cannot leave its folder': {
    async run(device) {
      const folder = await device.openFolder('user');
      return Promise.all(
        ['../other/a.txt', '/a.txt', ''].map(path =>
          failureOf(folder.writeText(path, 'a')),
        ),
      );
    },
    expected: ['error', 'error', 'error'],
  },
  'a photo comes out upright, small enough and with no metadata': {
    picks: ['sideways'],
    async run(device) {
      const { uri, width, height } = await resizePicked(device, 1600);
      const folder = await device.openFolder('user');
      await folder.writeText('photos/a.jpg', 'an older file');
      await folder.adopt(uri, 'photos/a.jpg');
      const bytes = await folder.readBytes('photos/a.jpg');
      const thumbnail = await device.resizePhoto(
        await folder.uri('photos/a.jpg'),
        { longEdge: 200, quality: 60 },
      );
      return {
        sizes: [width, height, thumbnail.width, thumbnail.height],
        isJpeg: bytes[0] === 0xff && bytes[1] === 0xd8,
        hasExif: String.fromCharCode(...bytes.subarray(0, 2000)).includes(
          'Exif',
        ),
        type: (await folder.formPart('photos/a.jpg', 'image/jpeg')).type,
      };
    },
    expected: {
      sizes: [1200, 1600, 150, 200],
      isJpeg: true,
      hasExif: false,
      type: 'image/jpeg',
    },
  },
  'a small photo is not enlarged': {
    picks: ['small'],
    async run(device) {
      const { width, height } = await resizePicked(device, 1600);
      return [width, height];
    },
    expected: [300, 200],
  },
  'a file that is no photo is refused': {
    picks: ['text'],
    run: device => failureOf(resizePicked(device, 1600)),
    expected: 'not_an_image',
  },
  'the picker gives no more than the limit': {
    picks: ['small', 'small', 'small'],
    run: async device =>
      (await device.pickPhotos({ source: 'gallery', limit: 2 })).length,
    expected: 2,
  },
  'cancelling the picker gives no photos': {
    picks: [],
    run: device => device.pickPhotos({ source: 'camera', limit: 1 }),
    expected: [],
  },
  'secrets and settings are kept apart, and can be removed': {
    async run(device) {
      const read = () =>
        Promise.all([device.readSecret('a'), device.readSetting('a')]);
      const before = await read();
      await device.writeSecret('a', 'token');
      await device.writeSetting('a', { cursor: 7, on: false });
      const written = await read();
      await device.removeSecret('a');
      await device.removeSetting('a');
      await device.removeSecret('a');
      return [before, written, await read()];
    },
    expected: [
      [null, null],
      ['token', { cursor: 7, on: false }],
      [null, null],
    ],
  },
};
