import axios from 'axios';
import { timeouts } from '../../src/config/index.js';
import { openPdf } from '../../src/store/actions/pdfs.js';
import { findPhotoUri } from '../../src/store/actions/photoFiles.js';
import { addCarrier } from './carrier.js';
import { newOrder } from './fieldWork.js';
import { startRestorableBackend } from './restorableBackend.js';
import { openTestPhone } from './testPhone.js';

const http = axios.getAdapter('http');

export const passThrough = (request, send) => send();

// Requests pass through `controls.network(request, send)`, the clock is off by
// `controls.clockError`, and `controls.beforeWrite` may alter a transaction.
const openPhone = async (server, user) => {
  const controls = { network: passThrough, clockError: 0 };
  const phone = await openTestPhone(server, user, {
    adapter: config =>
      controls.network(
        { route: `${config.method} ${config.url}`, ...config },
        () => http(config),
      ),
    phoneTime: () => Date.now() + controls.clockError,
    fitDevice: device => ({
      ...device,
      openDatabase: async name => {
        const database = await device.openDatabase(name);
        return {
          ...database,
          batch: statements =>
            database.batch(controls.beforeWrite?.(statements) ?? statements),
        };
      },
    }),
  });
  return Object.assign(phone, { controls });
};

// Gives each test a real server, and an order that two synced phones hold.
export const withTwoPhones = () => {
  const scene = {};

  beforeEach(async () => {
    scene.server = await startRestorableBackend();
    scene.carrier = await addCarrier(scene.server);
    scene.ana = await openPhone(scene.server, scene.carrier.packer);
    scene.ben = await openPhone(scene.server, scene.carrier.driver);
    scene.shipmentId = await newOrder(scene.ana.workspace);
    await scene.ana.workspace.sync.run();
    const { sync, directory } = scene.ben.workspace;
    await sync.run();
    await sync.downloadShipment(directory.get('shipments', scene.shipmentId));
  });

  afterEach(async () => {
    await scene.ana.discard();
    await scene.ben.discard();
    await scene.server.stop();
  });

  scene.syncBoth = async () => {
    for (const phone of [scene.ana, scene.ben, scene.ana]) {
      await phone.workspace.sync.run();
    }
  };
  scene.contentsOn = async ({ workspace }) =>
    (await workspace.loadJob(scene.shipmentId)).contents;
  // A phone has a colleague's full photos and PDFs once its user has opened them.
  scene.openFilesOn = async ({ workspace }, shipmentId = scene.shipmentId) => {
    const { contents } = await workspace.loadJob(shipmentId);
    for (const { id } of contents.all('photos')) {
      await findPhotoUri(workspace, id, 'full');
    }
    for (const document of contents.all('documents')) {
      await openPdf(workspace, document, undefined, timeouts.request);
    }
  };
  scene.namesOn = async phone =>
    (await scene.contentsOn(phone))
      .all('items')
      .map(item => item.name)
      .sort();

  return scene;
};

export const noAnswer = config =>
  Promise.reject(new axios.AxiosError('Network Error', 'ERR_NETWORK', config));

export const answerWith = (config, status, data = {}) => {
  const response = { status, data, headers: {}, config };
  return status < 400
    ? Promise.resolve(response)
    : Promise.reject(new axios.AxiosError('Refused', '', config, {}, response));
};
