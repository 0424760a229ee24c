import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// Global, so that the phones outlive jest.resetModules(), an app's restart.
export const world = (globalThis.fakePhones ??= {
  phones: new Map(),
  name: 'first',
  networkListeners: new Set(),
  linkListeners: new Set(),
  appStateListeners: new Set(),
  cameras: new Set(),
});

function createPhone() {
  // The space makes every test check that file addresses are escaped.
  const directory = mkdtempSync(join(tmpdir(), 'fake phone-'));
  const folders = ['files', 'cache', 'tmp', 'databases'].map(name =>
    join(directory, name),
  );
  folders.forEach(path => mkdirSync(path));
  const [documents, cache, temporary, databases] = folders;
  return {
    directory,
    documents,
    cache,
    temporary,
    databases,
    connections: new Map(),
    secrets: new Map(),
    settings: new Map(),
    online: true,
    diskFull: false,
    camera: 'granted',
    cameraAsked: false,
    position: { lat: 39.7392, lng: -104.9903 },
    picks: [],
    launchLink: null,
    cancelsShare: false,
    openedUrls: [],
    sharedFiles: [],
    buzzes: [],
    settingsOpened: 0,
    excludedFromBackup: [],
  };
}

export function currentPhone() {
  if (!world.phones.has(world.name)) {
    world.phones.set(world.name, createPhone());
  }
  return world.phones.get(world.name);
}

export function discardPhones() {
  for (const { connections, directory } of world.phones.values()) {
    connections.forEach(connection => connection.close());
    rmSync(directory, { recursive: true, force: true });
  }
  world.phones.clear();
  world.name = 'first';
}

export function listen(listeners, listener) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}
