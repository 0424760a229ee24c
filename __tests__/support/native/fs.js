import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { Platform } from 'react-native';
import { scriptFonts } from '../../../src/domain/pdf/scriptFonts';
import { currentPhone } from './state';

const onIos = () => Platform.OS === 'ios';
const failure = (code, message) => Object.assign(new Error(message), { code });

export const pickerFolder = () =>
  onIos() ? currentPhone().temporary : currentPhone().cache;

function needSpace(path) {
  if (currentPhone().diskFull) {
    throw onIos()
      ? failure('ENOENT', `ENOENT: no such file or directory, open '${path}'`)
      : failure('RNFS', 'write failed: ENOSPC (No space left on device)');
  }
}

function needNoFile(path) {
  if (onIos() && fs.existsSync(path)) {
    throw failure('NSCocoaErrorDomain:516', 'An item with that name exists.');
  }
}

const BUNDLE = '/MovingInventory.app';

// The fonts that the native projects copy into the app, as `/NAME`.
const findAsset = path =>
  require.resolve(
    Object.values(scriptFonts).find(({ fileName }) => path === `/${fileName}`)
      .modulePath,
  );

const calls = {
  exists: path => fs.existsSync(path),
  mkdir(path, options) {
    fs.mkdirSync(path, { recursive: true });
    if (options?.NSURLIsExcludedFromBackupKey) {
      currentPhone().excludedFromBackup.push(path);
    }
  },
  writeFile(path, contents, encoding) {
    if (!onIos()) {
      // Android empties the file before it writes.
      fs.writeFileSync(path, '');
    }
    needSpace(path);
    fs.writeFileSync(path, contents, encoding);
  },
  appendFile(path, contents, encoding) {
    needSpace(path);
    fs.appendFileSync(path, contents, encoding);
  },
  readFile: (path, encoding) =>
    fs.readFileSync(
      onIos() && path.startsWith(BUNDLE)
        ? findAsset(path.slice(BUNDLE.length))
        : path,
      encoding,
    ),
  readFileAssets(path, encoding) {
    if (onIos()) {
      throw failure('RNFS', 'readFileAssets is only available on Android');
    }
    return fs.readFileSync(findAsset(path.replace(/^fonts/, '')), encoding);
  },
  read: (path, length, position, encoding) =>
    fs
      .readFileSync(path)
      .subarray(position, position + length)
      .toString(encoding),
  copyFile(from, to) {
    needNoFile(to);
    needSpace(to);
    fs.copyFileSync(from, to);
  },
  moveFile(from, to) {
    needNoFile(to);
    fs.renameSync(from, to);
  },
  unlink: path => fs.rmSync(path, { recursive: true }),
  // What `phone.nextPick` set: a list with one address, or an empty one.
  pickFile: () => currentPhone().picks.shift() ?? [],
  readdir: path => fs.readdirSync(path),
  readDir: path =>
    fs.readdirSync(path).map(name => {
      const entry = fs.statSync(`${path}/${name}`);
      const { size, mtime } = entry;
      const isDirectory = () => entry.isDirectory();
      return { name, path: `${path}/${name}`, size, mtime, isDirectory };
    }),
  stat: path => ({ size: fs.statSync(path).size }),
  hash: (path, algorithm) =>
    createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),
  getFSInfo: () => ({ freeSpace: currentPhone().diskFull ? 0 : 8e9 }),
};

const promised =
  call =>
  async (...args) => {
    try {
      return call(...args);
    } catch ({ code, message }) {
      throw failure(code, message);
    }
  };

export const fakeFs = {
  __esModule: true,
  get MainBundlePath() {
    return onIos() ? BUNDLE : undefined;
  },
  get DocumentDirectoryPath() {
    return currentPhone().documents;
  },
  get CachesDirectoryPath() {
    return currentPhone().cache;
  },
  get TemporaryDirectoryPath() {
    return pickerFolder();
  },
  ...Object.fromEntries(
    Object.entries(calls).map(([name, call]) => [name, promised(call)]),
  ),
};
