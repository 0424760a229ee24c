// What a crew member may do next. Each takes the workspace, a job and `world`.
import { pickOrder } from '../../../src/domain/orders/orders.js';
import { deleteItem } from '../../../src/store/actions/items.js';
import { changeOrder, deleteOrder } from '../../../src/store/actions/orders.js';
import { editItem, scratchWith, tagItem, takePhoto } from '../fieldWork.js';
import { handOffDeeds } from './handOffDeeds.js';
import { signAndPrint } from './signing.js';
import { teamwork } from './teamwork.js';

const anyItem = ({ contents }, { random }) =>
  random.pick(contents.all('items'));

const tag = (workspace, job, world, form) =>
  tagItem(workspace, job.shipment.id, {
    // Two phones often start rolls with one prefix, so tags clash.
    prefix: world.random.pick(['B', 'R', 'G', 'Y']),
    name: world.uniqueText(),
    ...form,
  });

const photograph = async (workspace, job, world) =>
  tag(workspace, job, world, {
    damages: [scratchWith([await takePhoto(workspace)])],
  });

const edit = async (workspace, job, world) => {
  const item = anyItem(job, world);
  const field = world.random.pick(['name', 'notes']);
  if (item) {
    await editItem(workspace, job.shipment.id, item.id, {
      [field]: world.uniqueText(),
    });
  }
};

const remove = (workspace, job, world) => {
  const item = anyItem(job, world);
  return item && deleteItem(workspace, job.shipment.id, item.id);
};

const editOrder = (workspace, { shipment }, world) =>
  changeOrder(workspace, shipment.id, pickOrder(shipment), {
    ...pickOrder(shipment),
    notes: world.uniqueText(),
  });

const removeOrder = (workspace, job) => deleteOrder(workspace, job.shipment.id);

const signPapers = (workspace, job, world) =>
  signAndPrint(workspace, job, world, {
    purpose: job.shipment.signed ? 'changes' : 'inventory',
  });

const weighted = pairs =>
  pairs.flatMap(([deed, weight]) => Array(weight).fill(deed));

export const deeds = weighted([
  ...teamwork,
  [tag, 6],
  [photograph, 4],
  [edit, 8],
  [remove, 2],
  [editOrder, 2],
  [removeOrder, 1],
  [signPapers, 2],
  ...handOffDeeds,
]);

// Quick enough to happen while a request is on its way.
export const quickDeeds = [tag, edit, edit];
