import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openWorkspace } from '../../src/store/actions/workspace.js';
import { createNodeDevice } from './nodeDevice.js';

// The app's database, sync and actions under plain Node, with no screens.
// Nothing syncs by itself. `fitDevice` may wrap the device at each start, and
// other options go to `openWorkspace`.
export const openTestPhone = async (
  backend,
  user,
  { fitDevice = device => device, ...options } = {},
) => {
  const directory = mkdtempSync(join(tmpdir(), 'phone-'));
  const { token, ...identity } = user;
  const session = { serverUrl: backend.serverUrl, token, user: identity };
  const open = () =>
    openWorkspace({
      device: fitDevice(createNodeDevice(directory)),
      session,
      adapter: backend.adapter,
      ...options,
    });

  const phone = {
    directory,
    session,
    workspace: await open(),
    restart: async () => {
      await phone.workspace.close();
      phone.workspace = await open();
      await phone.workspace.directoryLoaded;
    },
    discard: async () => {
      await phone.workspace.close();
      rmSync(directory, { recursive: true, force: true });
    },
  };
  return phone;
};
