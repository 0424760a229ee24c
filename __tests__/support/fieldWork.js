// A crew's work through the app's own actions, for tests with no screens.
import { handwriting } from '../../server/demo/sample/handwriting.js';
import { blankDamage } from '../../src/domain/inventory/damages.js';
import { blankForm, formOfItem } from '../../src/domain/inventory/itemForm.js';
import { blankOrder } from '../../src/domain/orders/orders.js';
import { currentRoll } from '../../src/domain/tags/rolls.js';
import {
  saveItemChanges,
  saveNewItems,
} from '../../src/store/actions/items.js';
import { createOrder } from '../../src/store/actions/orders.js';
import { keepPhoto } from '../../src/store/actions/photoFiles.js';
import {
  finishSitting,
  freezeSitting,
  buildSigning,
  startSitting,
} from '../../src/store/actions/signing.js';
import { startNewRoll } from '../../src/store/actions/tags.js';
import { samplePhoto } from './photoFiles.js';

export const newOrder = (workspace, order) =>
  createOrder(workspace, {
    ...blankOrder('2027-01-06'),
    customerName: 'Maria Schmidt',
    originAddress: '18 Alder Street, Denver, CO 80205',
    destAddress: '902 Mesa Drive, Austin, TX 78731',
    ...order,
  });

export const takePhoto = async workspace => {
  const { device } = workspace;
  device.nextPick([await samplePhoto({ width: 64, height: 48 })]);
  const [uri] = await device.pickPhotos({ source: 'camera', limit: 1 });
  return keepPhoto(workspace, uri, 'camera');
};

export const scratchWith = photos => ({
  ...blankDamage(),
  conditionCodes: ['SC'],
  locationCodes: ['top'],
  photos,
});

// Gives the new item's id. A user with no roll starts one with `prefix`.
export const tagItem = async (
  workspace,
  shipmentId,
  { prefix = 'B', ...form } = {},
) => {
  if (!currentRoll(await workspace.loadJob(shipmentId), workspace.user)) {
    await startNewRoll(workspace, shipmentId, {
      prefix,
      colour: 'blue',
      startNo: 1,
      endNo: 5000,
    });
  }
  const { batch } = await saveNewItems(workspace, shipmentId, {
    ...blankForm({ room: 'Kitchen' }),
    name: 'Table',
    ...form,
  });
  return batch.items[0].id;
};

export const editItem = async (workspace, shipmentId, itemId, changes) => {
  const job = await workspace.loadJob(shipmentId);
  const form = formOfItem(job, job.contents.get('items', itemId));
  await saveItemChanges(workspace, shipmentId, { ...form, ...changes });
};

// Gives the signed documents. Their PDFs are not rendered yet.
export const sign = async (workspace, shipmentId, request) => {
  const draft = await startSitting(workspace, shipmentId, request);
  const sitting = await freezeSitting(workspace, shipmentId, draft, {});
  const signings = sitting.signers.map(({ name }) =>
    buildSigning(workspace, {
      signerName: name,
      consent: true,
      strokes: handwriting(name),
    }),
  );
  return finishSitting(workspace, shipmentId, sitting, signings);
};

export const download = (workspace, shipmentId) =>
  workspace.sync.downloadShipment(
    workspace.directory.get('shipments', shipmentId),
  );
