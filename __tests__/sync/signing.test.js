import { handwriting } from '../../server/demo/sample/handwriting.js';
import { pdfPath } from '../../src/db/paths.js';
import { findTurn } from '../../src/domain/documents/signingState.js';
import { limits } from '../../src/domain/limits.js';
import { listPaperwork } from '../../src/store/actions/paperwork.js';
import {
  keepPdf,
  keepUnrenderedPdfs,
  openPdf,
} from '../../src/store/actions/pdfs.js';
import {
  finishSitting,
  freezeSitting,
  buildSigning,
  sittingKey,
  startSitting,
} from '../../src/store/actions/signing.js';
import { createSigningFlow } from '../../src/store/actions/signingFlow.js';
import { addCarrier } from '../support/carrier.js';
import { createFakeBackend } from '../support/fakeBackend.js';
import { furnish } from '../support/smallHouse.js';
import { openTestPhone } from '../support/testPhone.js';

const request = { purpose: 'inventory' };
const entryOf = ({ name }) => ({
  signerName: name,
  consent: true,
  strokes: handwriting(name),
});

let carrier, shipmentId, phone, phones;

const openPhoneOf = async user => {
  const opened = await openTestPhone(carrier.backend, user);
  phones.push(opened);
  const { sync, directory } = opened.workspace;
  await sync.syncRecords();
  await sync.downloadShipment(directory.get('shipments', shipmentId));
  return opened;
};

beforeEach(async () => {
  phones = [];
  carrier = await addCarrier(createFakeBackend());
  const move = await carrier.addShipment(carrier.packer, { build: furnish });
  shipmentId = move.job.shipment.id;
  phone = await openPhoneOf(carrier.packer);
});

afterEach(() => Promise.all(phones.map(one => one.discard())));

const rename = name =>
  phone.workspace.save(shipmentId, () => [
    { type: 'items', id: 'B8', fields: { name } },
  ]);

const paperwork = async () =>
  listPaperwork(phone.workspace, await phone.workspace.loadJob(shipmentId));

const prepare = async () => {
  const { workspace } = phone;
  const draft = await startSitting(workspace, shipmentId, request);
  const sitting = await freezeSitting(workspace, shipmentId, draft, {});
  const signings = sitting.signers.map(one =>
    buildSigning(workspace, entryOf(one)),
  );
  return () => finishSitting(workspace, shipmentId, sitting, signings);
};

const sign = async () => (await (await prepare())())[0];

const openFlow = async () => {
  const flow = createSigningFlow(phone.workspace, { shipmentId, ...request });
  await flow.followJob();
  const accept = () => {
    const state = flow.read();
    const signer = state.sitting.signers[state.signings.length];
    return flow.accept(findTurn(state), entryOf(signer), null);
  };
  return {
    flow,
    accept,
    get state() {
      return flow.read();
    },
  };
};

const signFirst = async () => {
  const sitting = await openFlow();
  await sitting.flow.beginReview();
  await sitting.flow.remark({ side: 'giving', itemId: 'B1', text: 'Clean' });
  await sitting.flow.beginSigning();
  await sitting.accept();
  return sitting;
};

describe('a sitting', () => {
  test('is refused when an edit is saved just ahead of it', async () => {
    const finish = await prepare();
    const edit = rename('Table, oak');
    await expect(finish()).rejects.toMatchObject({ code: 'content_changed' });
    await edit;
    expect((await paperwork()).documents).toEqual([]);
  });

  test('is saved once, however often it is finished', async () => {
    const finish = await prepare();
    const results = await Promise.allSettled([finish(), finish()]);
    expect(results.map(one => one.status)).toEqual(['fulfilled', 'rejected']);
    expect((await paperwork()).documents).toHaveLength(1);
  });

  test('takes one signature from a double tap', async () => {
    const sitting = await openFlow();
    await sitting.flow.beginReview();
    await sitting.flow.beginSigning();
    await Promise.all([sitting.accept(), sitting.accept()]);
    expect(sitting.state.step).toBe('sign');
    expect(sitting.state.signings).toHaveLength(1);
  });

  test('goes on after a restart with its remarks and first signature', async () => {
    const before = (await signFirst()).state;
    await phone.restart();
    expect((await paperwork()).drafts[0].state).toBe('awaiting_signature');
    const sitting = await openFlow();
    expect(sitting.state).toMatchObject({
      step: 'sign',
      isLocked: true,
      signings: before.signings,
    });
    await sitting.accept();
    expect(sitting.state.documents[0].contentHash).toBe(
      before.sitting.documents[0].contentHash,
    );
    const key = sittingKey(shipmentId, request);
    expect(await phone.workspace.drafts.read(key)).toBeNull();
  });

  test('drops its signatures, not its remarks, if the content changed meanwhile', async () => {
    await signFirst();
    await rename('Table, oak');
    await phone.restart();
    const { state } = await openFlow();
    expect(state).toMatchObject({
      step: 'review',
      isLocked: true,
      signings: [],
      remarks: [{ text: 'Clean' }],
      changedParts: { voidsSignatures: true },
    });
  });

  test('needs the first signature again after a late remark', async () => {
    const sitting = await signFirst();
    await sitting.flow.remark({ side: 'giving', text: 'One more thing' });
    expect(sitting.state.signings).toEqual([]);
    expect(sitting.state.sitting.documents[0].snapshotText).toContain(
      'One more thing',
    );
  });

  test('refuses more remarks than a database row could keep', async () => {
    const { flow } = await openFlow();
    await flow.beginReview();
    const text = '\u0001'.repeat(limits.note);
    const remark = no =>
      flow.remark({ side: 'giving', itemId: `B${no}`, text });
    for (let no = 0; no < 50; no += 1) {
      await remark(no);
    }
    await expect(remark(50)).rejects.toMatchObject({ code: 'too_large' });
    const kept = await phone.workspace.drafts.read(
      sittingKey(shipmentId, request),
    );
    expect(kept.remarks).toHaveLength(50);
    expect(JSON.stringify(kept).length).toBeLessThan(1.5e6);
  });
});

describe('a signed PDF', () => {
  const rowOf = ({ id }) => phone.workspace.replica.media.find('pdf', id);

  test('is rendered once for all who ask', async () => {
    const document = await sign();
    const { workspace } = phone;
    const writes = jest.spyOn(workspace.folder, 'writeBytes');
    const progress = [];
    await Promise.all([
      keepPdf(workspace, document),
      keepUnrenderedPdfs(workspace),
      openPdf(workspace, document, fraction => progress.push(fraction)),
    ]);
    await keepPdf(workspace, document);
    expect(writes).toHaveBeenCalledTimes(1);
    expect(progress.length).toBeGreaterThan(0);
    expect(await rowOf(document)).toMatchObject({
      state: 'pending',
      hash: await workspace.folder.hash(pdfPath(document.id)),
    });
  });

  test('that could not be written loses no signature, and is made at the next start', async () => {
    const document = await sign();
    jest
      .spyOn(phone.workspace.folder, 'writeBytes')
      .mockRejectedValue(new Error('The phone is full.'));
    await expect(keepPdf(phone.workspace, document)).rejects.toThrow('full');
    await phone.workspace.sync.run();
    expect((await carrier.records()).signatures).toHaveLength(2);

    await phone.restart();
    await keepUnrenderedPdfs(phone.workspace);
    await phone.workspace.sync.run();
    const [onServer] = (await carrier.records()).documents;
    expect(onServer.pdfHash).toBe((await rowOf(document)).hash);
  });

  test('is a reprint on another phone until the original can be fetched', async () => {
    const document = await sign();
    await keepPdf(phone.workspace, document);
    await phone.workspace.sync.run();
    const { workspace } = await openPhoneOf(carrier.admin);

    carrier.backend.setOffline(true);
    expect((await openPdf(workspace, document)).mark).toBe('reprint');

    carrier.backend.setOffline(false);
    const { path, mark } = await openPdf(workspace, document);
    expect(mark).toBeNull();
    expect(await workspace.folder.hash(path)).toBe(
      (await rowOf(document)).hash,
    );
  });
});
