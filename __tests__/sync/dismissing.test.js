import { editItem, scratchWith, sign, tagItem } from '../support/fieldWork.js';
import {
  answerWith,
  noAnswer,
  passThrough,
  withTwoPhones,
} from '../support/twoPhones.js';
import { readBodyText } from '../support/requestBody.js';

const scene = withTwoPhones();

const blockAtProxy = word => {
  scene.ana.controls.network = (request, send) =>
    readBodyText(request).includes(word) ? answerWith(request, 413) : send();
};

test('a dismissed change that the server never judged leaves the phone', async () => {
  const { ana, carrier, shipmentId } = scene;
  const id = await tagItem(ana.workspace, shipmentId, { name: 'Sofa' });
  await scene.syncBoth();
  await editItem(ana.workspace, shipmentId, id, { name: 'Blocked sofa' });
  await tagItem(ana.workspace, shipmentId, {
    name: 'Blocked lamp',
    damages: [scratchWith([])],
  });
  blockAtProxy('Blocked');
  await ana.workspace.sync.run();

  // With no signal the phone still differs, and says that it has unsent changes.
  ana.controls.network = noAnswer;
  await ana.workspace.replica.dismissRejected();
  await ana.restart();
  const { queue } = ana.workspace.replica;
  expect([queue.rejectedCount(), queue.countFor(shipmentId)]).toEqual([0, 3]);

  ana.controls.network = passThrough;
  await ana.workspace.sync.run();
  const { shipment, contents } = await ana.workspace.loadJob(shipmentId);
  const onServer = await carrier.records();
  expect([queue.rejectedCount(), queue.count()]).toEqual([0, 0]);
  expect(contents.everything('items')).toEqual(onServer.items);
  expect(contents.everything('damages')).toEqual([]);
  expect([shipment]).toEqual(onServer.shipments);
  expect(await scene.namesOn(ana)).toEqual(['Sofa']);
});

test('signed paperwork that did not get through cannot be dismissed', async () => {
  const { ana, shipmentId } = scene;
  await tagItem(ana.workspace, shipmentId);
  await sign(ana.workspace, shipmentId, { purpose: 'inventory' });
  blockAtProxy('sittings');
  await ana.workspace.sync.syncRecords();
  await ana.workspace.replica.dismissRejected();
  expect(await ana.workspace.replica.queue.rejected()).toMatchObject([
    { change: { type: 'sittings' } },
  ]);
});
