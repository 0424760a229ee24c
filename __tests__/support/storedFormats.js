// A release's stored data, in one archive: a phone, its server, a backup of
// that server, and a signed document.
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import axios from 'axios';
import { unzipSync } from 'fflate';
import { openWorkspace } from '../../src/store/actions/workspace.js';
import { createNodeDevice } from './nodeDevice.js';

const http = axios.getAdapter('http');

// Gives the temporary folder that it fills.
export const unpackArchive = path => {
  const folder = fs.mkdtempSync(join(tmpdir(), 'formats-'));
  for (const [name, bytes] of Object.entries(
    unzipSync(fs.readFileSync(path)),
  )) {
    fs.mkdirSync(dirname(join(folder, name)), { recursive: true });
    fs.writeFileSync(join(folder, name), bytes);
  }
  return folder;
};

// A phone names its storage after the server's address, which must stay the
// same while the test server's port does not.
export const openStoredPhone = (directory, server, user, options) =>
  openWorkspace({
    device: createNodeDevice(directory),
    session: { serverUrl: 'http://127.0.0.1', token: user.token, user },
    adapter: config => http({ ...config, baseURL: server.serverUrl }),
    ...options,
  });
