import {
  writeParcelFile,
  openParcelFile,
} from '../../src/domain/passing/parcelFiles.js';
import { joinBytes } from '../../src/domain/passing/bytes.js';
import { buildLabel } from '../../src/domain/passing/parcels.js';
import { addCarrier } from '../support/carrier.js';
import { editItem, newOrder } from '../support/fieldWork.js';
import { openWorkFile, readWorkFile } from '../support/passing.js';
import { withThreePhones } from '../support/threePhones.js';

const crew = withThreePhones();
const { pass, tag, sync, listItems, jobOn } = crew;

// Ana's file as Ben could seal it again, with other contents.
const reseal = async (changes, sealer = crew.ben) => {
  const bytes = await readWorkFile(crew.ana, crew.shipmentId);
  const parcel = await openParcelFile(await crew.ben.sync.keys.read(), {
    size: bytes.length,
    read: async (at, length) => bytes.slice(at, at + length),
  });
  const keys = await sealer.sync.keys.read();
  const parts = [];
  await writeParcelFile(
    keys,
    buildLabel(keys, Date.now()),
    { ...parcel, ...changes },
    { write: part => parts.push(part) },
  );
  return joinBytes(parts);
};

const listCarried = async workspace => {
  const changes = workspace.replica.queue.entries().map(one => one.change);
  const proofs = await workspace.replica.proofs.find(
    changes.map(one => one.proofId),
  );
  return { changes, proofs };
};

test('a batch put in another shipment’s file adds nothing to either', async () => {
  const { ana, dee } = crew;
  await tag(ana, 'Sofa');
  const shipmentId = await newOrder(dee);
  const { lines } = await openWorkFile(dee, await reseal({ shipmentId }));
  expect(lines).toEqual([]);
  expect(dee.directory.all('shipments')).toMatchObject([{ itemCount: 0 }]);
});

test('a batch is no proof at another carrier, on a phone or the server', async () => {
  const { ana, ben } = crew;
  const birch = await addCarrier(crew.server, 'Birch');
  const stranger = await crew.addPhone(birch.admin);
  await tag(ana, 'Sofa');
  await expect(
    openWorkFile(stranger, await reseal({}, stranger)),
  ).rejects.toThrow('author’s signature');
  await pass(ana, ben);
  const { results } = await stranger.api.push(await listCarried(ben));
  expect(new Set(results.map(result => result.status))).toEqual(new Set([403]));
  expect((await birch.records()).shipments).toEqual([]);
});

test('a batch sent again undoes no later edit', async () => {
  const { ana, ben, shipmentId } = crew;
  const itemId = await tag(ana, 'Sofa');
  await pass(ana, ben);
  const carried = await listCarried(ben);
  await editItem(ana, shipmentId, itemId, { name: 'Loveseat' });
  await sync(ana);
  await ben.api.push(carried);
  expect(await listItems()).toEqual(['Loveseat by Ana']);
});

test('a change whose id a colleague has used up is not taken for saved', async () => {
  const { ana, ben, shipmentId } = crew;
  await sync(ana);
  await tag(ana, 'Sofa');
  await pass(ana, ben);
  const { changes } = await listCarried(ben);
  const { id } = changes.find(change => change.type === 'items');
  await ben.api.push({
    changes: [
      {
        id,
        type: 'shipments',
        recordId: shipmentId,
        updatedAt: ben.now(),
        fields: { notes: 'Hello' },
      },
    ],
  });
  await sync(ana);
  const [{ change, rejection }] = await ana.replica.queue.rejected();
  expect(change.fields.name).toBe('Sofa');
  expect(rejection.message).toMatch('another account');
});

test('an admin who was made a packer gains nothing from an old certificate or copy', async () => {
  const { ana, ben, carrier, shipmentId } = crew;
  await sync(ana);
  await crew.office.changeRole(ana.user.id, 'admin');
  await sync(ana);
  await tag(ana, 'Sofa');
  await crew.office.changeRole(ana.user.id, 'packer');
  await sync(ben);
  await ana.save(shipmentId, () => [
    {
      type: 'shipments',
      id: shipmentId,
      fields: { assignedUserIds: [ana.user.id] },
    },
  ]);
  await pass(ana, ben);
  expect((await jobOn(ben)).shipment.assignedUserIds).toEqual([]);
  await sync(ben);
  expect((await carrier.records()).shipments).toMatchObject([
    { assignedUserIds: [], itemCount: 1 },
  ]);
});
