// Two phones that work without hearing of each other, and then sync.
import { strFromU8, unzipSync } from 'fflate';
import { listNotices } from '../../src/domain/notices/index.js';
import { pickOrder } from '../../src/domain/orders/orders.js';
import { makeClaimFile } from '../../src/store/actions/claimFile.js';
import { changeOrder } from '../../src/store/actions/orders.js';
import { download } from './fieldWork.js';
import { openTestPhone } from './testPhone.js';
import { withTwoPhones } from './twoPhones.js';

export const withColleagues = () => {
  const scene = withTwoPhones();
  const extraPhones = [];
  afterEach(() => Promise.all(extraPhones.splice(0).map(one => one.discard())));

  const loadJob = ({ workspace }) => workspace.loadJob(scene.shipmentId);

  const syncInOrder = async (...phones) => {
    for (const phone of [...phones, ...phones]) {
      await phone.workspace.sync.run();
    }
  };

  return Object.assign(scene, {
    loadJob,
    syncInOrder,
    syncFrom: first =>
      syncInOrder(scene[first], first === 'ana' ? scene.ben : scene.ana),

    openPhone: async user => {
      const phone = await openTestPhone(scene.server, user);
      extraPhones.push(phone);
      await phone.workspace.sync.run();
      await download(phone.workspace, scene.shipmentId);
      return phone;
    },

    editOrder: async (phone, fields, opened) => {
      const before = pickOrder(opened ?? (await loadJob(phone)).shipment);
      await changeOrder(phone.workspace, scene.shipmentId, before, {
        ...before,
        ...fields,
      });
    },

    listNotices: async phone =>
      listNotices(await loadJob(phone), phone.workspace.user),

    // The files' names, and the text of each.
    readClaimFile: async ({ workspace }) => {
      const { path } = await makeClaimFile(workspace, scene.shipmentId);
      const files = unzipSync(await workspace.folder.readBytes(path));
      return {
        names: Object.keys(files),
        read: name => strFromU8(files[name]),
      };
    },
  });
};
