import { sha256 } from 'js-sha256';
import { createApi } from '../../api/index.js';
import { openReplica } from '../../db/index.js';
import { createSync } from '../../sync/index.js';
import { createPhoneKeys } from '../../sync/phoneKeys.js';
import { bundledCatalog } from './catalog.js';
import { createChanges } from './changes.js';

// Each server, organisation and user has its own database and media folder.
export const nameStorage = ({ serverUrl, user }) =>
  `crew-${sha256(`${serverUrl} ${user.orgId} ${user.id}`).slice(0, 24)}`;

// All that one signed-in user works with. Once it is closed, a reply that is
// still on its way has nowhere to be stored, and is dropped.
export const openWorkspace = async ({
  device,
  session,
  onAccessLost,
  adapter,
  phoneTime = Date.now,
}) => {
  const name = nameStorage(session);
  const api = createApi({
    serverUrl: session.serverUrl,
    getToken: () => session.token,
    appVersion: device.appVersion,
    onAccessLost,
    adapter,
  });
  const database = await device.openDatabase(name);
  const folder = await device.openFolder(name);
  const replica = await openReplica({
    database,
    user: session.user,
    phoneTime,
  });
  const cursorKey = `${name}/cursor`;
  const keys = createPhoneKeys({ api, device, replica, session, name });
  const sync = createSync({
    api,
    replica,
    folder,
    device,
    cursorKey,
    keys,
    userId: session.user.id,
  });
  const { directory } = replica;

  const directoryLoaded = replica.loadWholeDirectory();
  // Closing ends the loading, and nobody need be waiting for it.
  directoryLoaded.catch(() => {});

  const close = async () => {
    sync.stop();
    await replica.close();
  };

  return {
    device,
    api,
    folder,
    replica,
    sync,
    directory,
    directoryLoaded,
    changes: createChanges({ replica, sync, directoryLoaded }),
    // Replaced by a newer edition from the server.
    catalog: bundledCatalog,
    // `{ index, isComplete }` and the list's piles, while the screens are up.
    shipmentSearch: null,
    listShipments: null,
    // Photos that outlasted a killed app, by the form that asked for them.
    rescuedPhotos: {},
    // The original PDFs being made, by document.
    pdfRenders: new Map(),
    // The signed texts that have been parsed, by shipment.
    parsedSnapshots: new Map(),
    // When each colleague's phone had last synced, as of the last asking.
    lastSyncs: {},
    instance: replica.instance,
    serverUrl: session.serverUrl,
    drafts: replica.drafts,
    save: replica.save,
    loadJob: replica.loadJob,
    now: () => new Date(replica.now()).toISOString(),
    close,

    // An admin may have changed the name or role since the sign-in.
    get user() {
      const { name: userName, role } =
        directory.get('crew', session.user.id) ?? session.user;
      return { ...session.user, name: userName, role };
    },

    get organisation() {
      return (
        directory.get('organisations', session.user.orgId) ??
        session.organisation
      );
    },

    erase: async () => {
      await close();
      await device.deleteDatabase(name);
      await folder.clear();
      await device.removeSetting(cursorKey);
      await keys.erase();
    },
  };
};
