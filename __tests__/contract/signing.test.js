import { hashContent, hashSeal } from '../../src/domain/documents/canonical.js';
import { createMove } from '../../server/demo/sample/move.js';
import { asFile, change, newItem, pdf } from '../support/backendFixtures.js';
import { describeBothBackends } from './backends.js';

describeBothBackends(world => {
  const moveBy = ({ user }) => {
    const move = createMove({ shipmentId: 'job', crew: [user] });
    ['B1', 'B2'].forEach(tag => move.addItem(tag));
    return move;
  };

  // B2 is missing.
  const checkPickup = move => {
    const to = { kind: 'crew', userId: move.user.id };
    const handOffId = move.start('pickup', to);
    move.check('B1');
    move.check('B2', { result: 'missing' });
    return { purpose: 'handOff', handOffId };
  };

  const sendAll = async (phone, { changes }) =>
    expect(await phone.statuses(...changes)).toEqual(changes.map(() => 200));

  test('a sitting fixes the order, but not its rooms, crew or items', async () => {
    const { admin, driver } = world;
    const move = moveBy(driver);
    const [{ document, snapshotText }] = move.sign({ purpose: 'inventory' });
    await sendAll(driver, move);
    expect(await admin.downloadSnapshot(document.id)).toBe(snapshotText);
    const edit = fields => change('shipments', 'job', fields);
    expect(await admin.send(edit({ customerName: 'Other' }))).toMatchObject({
      results: [{ status: 409, code: 'signed' }],
      shipments: [{ customerName: 'Maria Schmidt', status: 'inventoried' }],
    });
    await admin.closeShipment('job');
    expect(
      await admin.statuses(
        edit({ deleted: true }),
        edit({ rooms: ['Attic'], assignedUserIds: [driver.user.id] }),
        newItem('late'),
      ),
    ).toEqual([409, 200, 200]);
    expect(await admin.get('shipments', 'job')).toMatchObject({
      status: 'closed',
      itemCount: 3,
    });
  });

  test('a sitting that was tampered with is refused whole', async () => {
    const { driver } = world;
    const move = moveBy(driver);
    move.sign({ purpose: 'inventory' });
    move.changes.at(-1).fields.signatures[0].signerName = 'Someone Else';
    expect((await driver.statuses(...move.changes)).pop()).toBe(400);
    expect(await driver.pull()).toMatchObject({
      documents: [],
      signatures: [],
    });
  });

  test('a signed pickup moves custody, and beats a cancel and a deletion', async () => {
    const { admin, driver } = world;
    const move = moveBy(driver);
    const request = checkPickup(move);
    await sendAll(driver, move);
    const cancel = () =>
      change('handOffs', request.handOffId, { state: 'cancelled' });
    await admin.send(
      cancel(),
      change('shipments', 'job', { deleted: true, seenItemIds: ['B1', 'B2'] }),
    );
    move.sign(request);
    await sendAll(driver, move);
    expect(await admin.get('shipments', 'job')).toMatchObject({
      status: 'in_transit',
      custodianUserId: driver.user.id,
      deleted: false,
      restored: true,
      contested: false,
    });
    expect((await admin.get('items', 'B2')).status).toBe('missing');
    expect(await admin.send(cancel())).toMatchObject({
      results: [{ status: 409 }],
      handOffs: [{ state: 'signed' }],
    });
  });

  test('competing sittings are both kept, and flagged', async () => {
    const { packer, driver } = world;
    const signed = [];
    for (const phone of [driver, packer]) {
      const move = moveBy(phone);
      signed.push(...move.sign(checkPickup(move)));
      await sendAll(phone, move);
    }
    const { documents, shipments, handOffs } = await driver.pull();
    expect(documents).toMatchObject(signed.map(({ document }) => document));
    expect(handOffs.map(({ state }) => state)).toEqual(['signed', 'signed']);
    expect(shipments).toMatchObject([{ contested: true }]);
  });

  test('a PDF is written once, by its signer, after its document', async () => {
    const { admin, driver } = world;
    const move = moveBy(driver);
    const [signed] = move.sign({ purpose: 'inventory' });
    const { document } = signed;
    const [original, other] = [await pdf(signed), await pdf(signed)];
    const upload = (phone, { hash, file }) =>
      phone.uploadPdf(document.id, hash, file).catch(error => error.status);
    expect(await upload(driver, original)).toBe(424);
    await sendAll(driver, move);
    expect(await upload(admin, other)).toBe(403);
    expect(await upload(driver, { ...original, file: other.file })).toBe(400);
    const { pdfKey } = await upload(driver, original);
    expect(await upload(driver, original)).toEqual({ pdfKey });
    expect(await upload(driver, other)).toBe(409);
    expect(await admin.get('documents', document.id)).toMatchObject({
      pdfKey,
      pdfHash: original.hash,
    });
    const downloaded = await admin.downloadPdf(document.id);
    expect(Buffer.from(downloaded)).toEqual(original.bytes);
  });

  test('a PDF is kept only if it carries its document’s snapshot and seal', async () => {
    const { driver } = world;
    const move = moveBy(driver);
    const [signed, receipt] = move.sign({ purpose: 'inventoryAndPickup' });
    await sendAll(driver, move);
    const { document } = signed;
    const reworded = signed.snapshotText.replace('Schmidt', 'Smith');
    const renamed = signed.signatures.map(one => ({ ...one, signerName: 'X' }));
    const withOwnHashes = (snapshotText, signatures) => {
      const contentHash = hashContent(snapshotText);
      const sealHash = hashSeal(contentHash, signatures);
      const forged = { ...document, contentHash, sealHash };
      return pdf({ document: forged, snapshotText, signatures });
    };
    for (const { hash, file } of [
      asFile(Buffer.from('%PDF-1.7\n% not a page\n%%EOF\n')),
      await pdf(receipt),
      await pdf(signed, { mark: 'draft' }),
      await pdf(signed, { mark: 'reprint' }),
      await pdf(signed, { snapshotText: reworded }),
      await pdf(signed, { signatures: renamed }),
      await withOwnHashes(reworded, signed.signatures),
      await withOwnHashes(signed.snapshotText, renamed),
    ]) {
      await expect(
        driver.uploadPdf(document.id, hash, file),
      ).rejects.toMatchObject({ status: 400 });
    }
    const { hash, file } = await pdf(signed);
    await driver.uploadPdf(document.id, hash, file);
    expect((await driver.get('documents', document.id)).pdfHash).toBe(hash);
  });
});
