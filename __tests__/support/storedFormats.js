// A release's stored data, in one archive: a phone, its server, a backup of
// that server, and a signed document.
import axios from 'axios';
import { openWorkspace } from '../../src/store/actions/workspace.js';
import { createNodeDevice } from './nodeDevice.js';

const http = axios.getAdapter('http');

// A phone names its storage after the server's address, which must stay the
// same while the test server's port does not.
export const openStoredPhone = (directory, server, user, options) =>
  openWorkspace({
    device: createNodeDevice(directory),
    session: { serverUrl: 'http://127.0.0.1', token: user.token, user },
    adapter: config => http({ ...config, baseURL: server.serverUrl }),
    ...options,
  });
