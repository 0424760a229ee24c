// What a crew member may do next. Each takes the workspace, a job and `world`.
import { pdfPath } from '../../../src/db/paths.js';
import {
  currentHandOff,
  openEvents,
} from '../../../src/domain/custody/index.js';
import { orderOf } from '../../../src/domain/orders/orders.js';
import { nextTag, currentRoll } from '../../../src/domain/tags/rolls.js';
import { duplicateTags } from '../../../src/domain/tags/tally.js';
import {
  beginHandOff,
  checkItem,
  checkTheRest,
} from '../../../src/store/actions/handOffs.js';
import { deleteItem } from '../../../src/store/actions/items.js';
import { changeOrder, deleteOrder } from '../../../src/store/actions/orders.js';
import { keepPdf } from '../../../src/store/actions/pdfs.js';
import { retag } from '../../../src/store/actions/tags.js';
import {
  editItem,
  scratchWith,
  sign,
  tagItem,
  takePhoto,
} from '../fieldWork.js';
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
  changeOrder(workspace, shipment.id, orderOf(shipment), {
    ...orderOf(shipment),
    notes: world.uniqueText(),
  });

const removeOrder = (workspace, job) => deleteOrder(workspace, job.shipment.id);

const settleClashes = async (workspace, job) => {
  for (const [, item] of duplicateTags(job)) {
    const free = nextTag(job, currentRoll(job, workspace.user));
    if (free) {
      await retag(workspace, job.shipment.id, item.id, free.tagLabel);
    }
  }
};

const signAndPrint = async (workspace, job, world, request) => {
  await settleClashes(workspace, job);
  for (const document of await sign(workspace, job.shipment.id, request)) {
    await keepPdf(workspace, document);
    world.pdfHashes.set(
      document.id,
      await workspace.folder.hash(pdfPath(document.id)),
    );
  }
};

const signPapers = (workspace, job, world) =>
  signAndPrint(workspace, job, world, {
    purpose: job.shipment.signed ? 'changes' : 'inventory',
  });

const handOver = async (workspace, job, world) => {
  const { random, crew } = world;
  const handOff = currentHandOff(job);
  if (!handOff) {
    const event = random.pick(openEvents(job));
    const to =
      event === 'delivery'
        ? { kind: 'customer' }
        : { kind: 'crew', userId: random.pick(crew).id };
    return event && beginHandOff(workspace, job.shipment.id, { event, to });
  }
  const item = anyItem(job, world);
  if (item && random.chance(0.5)) {
    const result = random.pick(['present', 'missing']);
    return checkItem(workspace, handOff, { itemId: item.id, result });
  }
  await checkTheRest(workspace, handOff, {});
  return signAndPrint(workspace, job, world, {
    purpose: 'handOff',
    handOffId: handOff.id,
  });
};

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
  [handOver, 10],
]);

// Quick enough to happen while a request is on its way.
export const quickDeeds = [tag, edit, edit];
