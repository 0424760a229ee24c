import { importShipments } from '../../server/services/imports.js';
import { listNotices } from '../../src/domain/notices/index.js';
import { deleteOrder } from '../../src/store/actions/orders.js';
import { withColleagues } from '../support/colleagues.js';
import { download } from '../support/fieldWork.js';

const scene = withColleagues();

const importNote = notes =>
  importShipments(scene.server.backend, scene.carrier.organisation.id, [
    {
      number: 'AB-1001',
      customerName: 'Maria Schmidt',
      originAddress: '18 Alder Street, Denver, CO',
      destAddress: '902 Mesa Drive, Austin, TX',
      moveDate: '2027-01-06',
      notes,
    },
  ]);

test('an imported note brings a deleted order back, until a deleter has seen it', async () => {
  await importNote('Gate code 12');
  const { workspace } = await scene.openPhone(scene.carrier.admin);
  const { id } = workspace.directory
    .all('shipments')
    .find(({ number }) => number === 'AB-1001');
  await download(workspace, id);

  await deleteOrder(workspace, id);
  await importNote('Gate code 34');
  await workspace.sync.run();
  const job = await workspace.loadJob(id);
  expect(job.shipment).toMatchObject({ deleted: false, notes: 'Gate code 34' });
  expect(listNotices(job, workspace.user)).toMatchObject([
    {
      title: 'This order was deleted, and is back',
      message: expect.stringContaining('office'),
    },
  ]);

  await deleteOrder(workspace, id);
  await workspace.sync.run();
  await importNote('Gate code 56');
  await workspace.sync.run();
  expect(workspace.directory.get('shipments', id).deleted).toBe(true);
});
