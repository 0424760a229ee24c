import { handwriting } from '../../server/demo/sample/handwriting.js';
import { snapshotPath } from '../../src/db/paths.js';
import { itemTimeline } from '../../src/domain/custody/index.js';
import { findTurn } from '../../src/domain/documents/signingState.js';
import { pickOrder } from '../../src/domain/orders/orders.js';
import { canEditOrder } from '../../src/domain/orders/statuses.js';
import { beginHandOff } from '../../src/store/actions/handOffs.js';
import { changeOrder } from '../../src/store/actions/orders.js';
import {
  listItemRemarks,
  listPaperwork,
} from '../../src/store/actions/paperwork.js';
import { createSigningFlow } from '../../src/store/actions/signingFlow.js';
import { readSigningLock } from '../../src/store/actions/signingLock.js';
import { prepareDraft } from '../../src/store/actions/sittingInProgress.js';
import { editItem, scratchWith, sign, tagItem } from '../support/fieldWork.js';
import { readPrinted } from '../support/printedPages.js';
import { withTwoPhones } from '../support/twoPhones.js';

const scene = withTwoPhones();

const loadJob = phone => phone.workspace.loadJob(scene.shipmentId);

const add = (phone, form) => tagItem(phone.workspace, scene.shipmentId, form);

const saveItem = (phone, id, fields) =>
  phone.workspace.save(scene.shipmentId, () => [{ type: 'items', id, fields }]);

const open = async (phone, target = { purpose: 'inventory' }) => {
  const { shipmentId } = scene;
  const flow = createSigningFlow(phone.workspace, { shipmentId, ...target });
  await flow.followJob();
  return flow;
};

const review = async (phone, target) => {
  const flow = await open(phone, target);
  await flow.beginReview();
  return flow;
};

const accept = flow => {
  const { sitting, signings } = flow.read();
  const { name } = sitting.signers[signings.length];
  const entry = { signerName: name, consent: true, strokes: handwriting(name) };
  return flow.accept(findTurn(flow.read()), entry);
};

const readSigned = async (phone, document) =>
  readPrinted({
    document,
    snapshotText: await phone.workspace.folder.readText(
      snapshotPath(document.contentHash),
    ),
  });

// Gives the text of the first document's PDF.
const signBoth = async (phone, flow) => {
  await flow.beginSigning();
  await accept(flow);
  await accept(flow);
  return (await readSigned(phone, flow.read().documents[0])).text;
};

const refuse = async flow => {
  await flow.beginRefusal();
  await flow.recordRefusal({ side: 'giving', reason: 'refused' });
  await accept(flow);
};

test('a remark on a deleted item says so, and is not put on the tag’s next item', async () => {
  const { ana } = scene;
  const lamp = await add(ana, { name: 'Lamp' });
  const sofa = await add(ana, { name: 'Sofa' });
  const first = await review(ana);
  await first.remark({ side: 'giving', itemId: lamp, text: 'Not mine' });
  await first.stop();
  await saveItem(ana, lamp, { deleted: true });
  await saveItem(ana, sofa, { tagNo: 1, tagLabel: 'B1' });

  const text = await signBoth(ana, await review(ana));
  expect(text).toContain(
    'B1\nLamp\nSince deleted from the inventory\nNot mine',
  );
  expect(text).not.toContain('Remark by');
});

test('a remark stays its author’s when the receiver changes', async () => {
  const { ana, carrier, shipmentId } = scene;
  await add(ana);
  const withPickup = { purpose: 'inventoryAndPickup' };
  const first = await review(ana, withPickup);
  await first.remark({
    side: 'receiving',
    itemId: null,
    text: 'Stairs were wet',
  });
  await first.stop();
  await beginHandOff(ana.workspace, shipmentId, {
    event: 'pickup',
    to: { kind: 'crew', userId: carrier.driver.id },
  });

  const flow = await review(ana, withPickup);
  expect(flow.read().sitting.parties[0].name).toBe(carrier.driver.name);
  expect(await signBoth(ana, flow)).toContain(
    `${carrier.packer.name} (carrier)\nGeneral\nStairs were wet`,
  );
});

test('after a refusal the name can be mended, and her remarks follow her to another phone', async () => {
  const { ana, ben, shipmentId } = scene;
  const table = await add(ana);
  const first = await review(ana);
  await first.remark({
    side: 'giving',
    itemId: table,
    text: 'It was never scratched',
  });
  await refuse(first);
  await scene.syncBoth();

  const { shipment } = await loadJob(ben);
  expect(canEditOrder(shipment)).toBe(true);
  await changeOrder(ben.workspace, shipmentId, pickOrder(shipment), {
    ...pickOrder(shipment),
    customerName: 'Marie Schmitt',
  });
  await scene.syncBoth();
  expect((await loadJob(ana)).shipment.customerName).toBe('Marie Schmitt');

  expect(await listItemRemarks(ben.workspace, shipmentId, table)).toMatchObject(
    [{ text: 'It was never scratched', title: expect.stringMatching(/not s/) }],
  );
  const hers = 'Remark by Marie Schmitt (customer):\nIt was never scratched';
  const [draft] = (
    await prepareDraft(ben.workspace, shipmentId, { purpose: 'inventory' })
  ).documents;
  const { text } = await readPrinted({ ...draft, document: draft }, 'draft');
  expect(text).toContain(hers);
  expect(await signBoth(ben, await review(ben))).toContain(hers);
  await scene.syncBoth();
  expect(canEditOrder((await loadJob(ana)).shipment)).toBe(false);

  await editItem(ben.workspace, shipmentId, table, { name: 'Desk' });
  const later = await review(ben, { purpose: 'exceptions' });
  expect(later.read().remarks).toEqual([]);
});

test('a carried remark that she takes back stays gone', async () => {
  const { ana } = scene;
  const table = await add(ana);
  const first = await review(ana);
  await first.remark({ side: 'giving', itemId: table, text: 'Wrong table' });
  await refuse(first);
  const second = await review(ana);
  expect(second.read().remarks).toHaveLength(1);
  await second.remark({ side: 'giving', itemId: table, text: '' });
  await second.stop();
  expect((await review(ana)).read().remarks).toEqual([]);
});

test('a restart keeps the choice of a pickup, and then the lock', async () => {
  const { ana } = scene;
  await add(ana);
  await (await open(ana)).amendRequest({ purpose: 'inventoryAndPickup' });
  await ana.restart();
  expect(await readSigningLock(ana.workspace)).toBeNull();
  const flow = await open(ana);
  expect(flow.read().request.purpose).toBe('inventoryAndPickup');

  await flow.beginReview();
  await flow.chooseLanguage('es');
  await ana.restart();
  await add(ana, { name: 'Added meanwhile' });
  const resumed = await open(ana, await readSigningLock(ana.workspace));
  expect(resumed.read()).toMatchObject({
    step: 'review',
    isLocked: true,
    languages: { review: 'es' },
  });
  await signBoth(ana, resumed);
  expect(resumed.read().documents).toHaveLength(2);
  expect(await readSigningLock(ana.workspace)).toBeNull();
});

test('a colleague’s change is named, and leaves a Can’t sign note in place', async () => {
  const { ana, ben, shipmentId } = scene;
  await add(ana);
  const chair = await add(ana, { name: 'Chair' });
  await scene.syncBoth();
  const flow = await review(ana);
  await flow.beginRefusal();
  const refusalEntry = { side: 'giving', reason: 'absent', note: 'At work' };
  await flow.noteRefusal(refusalEntry);
  await flow.recordRefusal(refusalEntry);

  await editItem(ben.workspace, shipmentId, chair, { name: 'Stool' });
  await scene.syncBoth();
  await flow.followJob();
  expect(flow.read()).toMatchObject({
    step: 'refusal',
    refusalEntry,
    changedParts: { tags: ['B2'] },
  });
  await flow.cancelRefusal();
  expect(flow.read().step).toBe('review');
});

test('two phones sign one inventory: both are named, and both count as signed', async () => {
  const { ana, ben, carrier, shipmentId } = scene;
  const table = await add(ana);
  await scene.syncBoth();
  for (const [phone, prefix] of [
    [ana, 'B'],
    [ben, 'G'],
  ]) {
    await editItem(phone.workspace, shipmentId, table, {
      damages: [{ ...scratchWith([]), note: `Seen with roll ${prefix}` }],
    });
    await add(phone, { prefix });
    await sign(phone.workspace, shipmentId, { purpose: 'inventory' });
  }
  await scene.syncBoth();

  for (const phone of [ana, ben]) {
    const job = await loadJob(phone);
    const { documents, changes } = await listPaperwork(phone.workspace, job);
    expect(job.contents.count('damages')).toBe(2);
    expect(changes).toEqual([]);
    expect(
      job.contents
        .all('items')
        .flatMap(({ id }) => itemTimeline(job, id).map(step => step.title)),
    ).toEqual(['Listed', 'Listed', 'Listed']);
    expect(documents.map(one => one.signerNames[0]).sort()).toEqual(
      [carrier.packer.name, carrier.driver.name].sort(),
    );
    expect(job.shipment.contested).toBe(true);
  }

  const again = { purpose: 'inventory', isReplacement: true };
  const text = await signBoth(ana, await review(ana, again));
  expect(text.match(/replaces the one signed/g)).toHaveLength(2);
  await scene.syncBoth();
  expect((await loadJob(ben)).shipment.contested).toBe(false);
});

test('the shipment’s header says how the list differs, offline and on the server', async () => {
  const { ana, carrier, shipmentId } = scene;
  const onServer = async () => {
    await scene.syncBoth();
    return (await carrier.records()).shipments[0].unsignedItems ?? null;
  };
  const table = await add(ana);
  await sign(ana.workspace, shipmentId, { purpose: 'inventory' });
  expect(await onServer()).toBeNull();

  await add(ana, { name: 'Bicycle' });
  await saveItem(ana, table, { deleted: true });
  const swapped = { added: 1, removed: 1 };
  expect((await loadJob(ana)).shipment.unsignedItems).toEqual(swapped);
  expect(await onServer()).toEqual(swapped);

  await sign(ana.workspace, shipmentId, { purpose: 'changes' });
  expect((await loadJob(ana)).shipment.unsignedItems).toBeNull();
  expect(await onServer()).toBeNull();
});

test('a review that release 0.2.0 left half done opens locked, with its remarks', async () => {
  const { ana, shipmentId } = scene;
  const table = await add(ana);
  const { user, now, drafts } = ana.workspace;
  await drafts.write(`sitting/${shipmentId}/inventory`, {
    remarks: [{ side: 'giving', itemId: table, text: 'Clean' }],
    signings: [{ signerName: user.name }],
    entry: null,
    isLocked: true,
    basis: { id: 'old-sitting', user, now: now() },
    request: { purpose: 'inventory' },
    hashes: 'a'.repeat(64),
  });
  expect((await open(ana)).read()).toMatchObject({
    step: 'review',
    isLocked: true,
    signings: [],
    changedParts: { voidsSignatures: true },
    remarks: [{ author: { name: 'Maria Schmidt' }, text: 'Clean' }],
  });
});
