import { derivedId } from '../../src/domain/ids.js';
import { describeCustomerCopy } from '../../src/domain/documents/customerCopy.js';
import {
  buildLinkUrl,
  makeCustomerLink,
  noteLinkShared,
  revokeCustomerLinks,
} from '../../src/store/actions/customerCopy.js';
import { keepPdf } from '../../src/store/actions/pdfs.js';
import { markRestPresent } from '../../src/domain/custody/index.js';
import { change, connect, newCarrier } from '../support/backendFixtures.js';
import { download, sign, tagItem } from '../support/fieldWork.js';
import { sha256 } from '../support/sha256.js';
import { openTestPhone } from '../support/testPhone.js';
import { withTwoPhones } from '../support/twoPhones.js';

const scene = withTwoPhones();

const readCopy = async ({ workspace }, shipmentId = scene.shipmentId) =>
  describeCustomerCopy(await workspace.loadJob(shipmentId));

const makeUrl = async (phone, shipmentId = scene.shipmentId) => {
  await makeCustomerLink(phone.workspace, shipmentId);
  return buildLinkUrl(
    phone.workspace,
    (await readCopy(phone, shipmentId)).link,
  );
};

const open = async (url, options) => {
  const reply = await fetch(url, options);
  const bytes = Buffer.from(await reply.arrayBuffer());
  const text = bytes.toString();
  const ids = Array.from(text.matchAll(/href=".*\/(\w+)"/g), ([, id]) => id);
  return { status: reply.status, headers: reply.headers, bytes, text, ids };
};

const signInventory = async () => {
  const { workspace } = scene.ana;
  await tagItem(workspace, scene.shipmentId);
  const [document] = await sign(workspace, scene.shipmentId, {
    purpose: 'inventory',
  });
  await keepPdf(workspace, document);
  return document;
};

test('a link made offline works after a sync, and lists later documents too', async () => {
  const { ana, shipmentId } = scene;
  expect(await readCopy(ana)).toBeNull();
  const inventory = await signInventory();
  const url = await makeUrl(ana);
  await noteLinkShared(ana.workspace, shipmentId);
  expect(await open(url)).toMatchObject({
    status: 404,
    text: expect.stringContaining('try again later'),
  });

  await ana.restart();
  expect(await makeUrl(ana)).toBe(url);
  await ana.workspace.sync.run();
  expect((await open(url)).ids).toEqual([inventory.id]);
  const { bytes, headers } = await open(`${url}/${inventory.id}`);
  const { pdfHash } = (await scene.carrier.records()).documents[0];
  expect(sha256(bytes)).toBe(pdfHash);
  expect(headers.get('content-disposition')).toContain('Maria-Schmidt');

  await tagItem(ana.workspace, shipmentId, { name: 'Lamp' });
  const [report] = await sign(ana.workspace, shipmentId, {
    purpose: 'changes',
  });
  await ana.workspace.sync.run();
  expect(await open(url)).toMatchObject({
    ids: [inventory.id, report.id],
    text: expect.stringContaining('This is a reprint'),
  });
  expect((await open(`${url}/${report.id}`)).headers.has('x-reprint')).toBe(
    true,
  );
});

test('the first opening is recorded, and a message’s preview is not one', async () => {
  const { ana, ben } = scene;
  await signInventory();
  const url = await makeUrl(ana);
  await noteLinkShared(ana.workspace, scene.shipmentId);
  await ana.workspace.sync.run();
  await open(url, { headers: { 'user-agent': 'WhatsApp/2.24' } });
  await open(url, { method: 'HEAD' });
  await scene.syncBoth();
  expect(await readCopy(ben)).toMatchObject({
    sharedAt: expect.any(String),
    openedAt: null,
  });

  await open(url);
  await scene.syncBoth();
  const { openedAt } = await readCopy(ben);
  await open(url);
  await scene.syncBoth();
  expect([typeof openedAt, (await readCopy(ana)).openedAt]).toEqual([
    'string',
    openedAt,
  ]);
});

test('a link shows nothing but what its own customer signed', async () => {
  const { carrier, ana, server } = scene;
  const neighbors = await signInventory();
  let own;
  let transfer;
  const move = await carrier.addShipment(carrier.packer, {
    order: { number: '<b>7</b>', notes: 'Gate code 4471', phone: '555-0100' },
    build: house => {
      house.addItem('B1');
      own = house.sign({ purpose: 'inventoryAndPickup' });
      const to = { kind: 'crew', userId: carrier.driver.id };
      const handOffId = house.start('transfer', to);
      house.save(markRestPresent(house.job, { handOffId }));
      [transfer] = house.sign({ purpose: 'handOff', handOffId });
    },
  });
  const { id } = move.job.shipment;
  await ana.workspace.sync.run();
  await download(ana.workspace, id);
  const url = await makeUrl(ana, id);
  await ana.workspace.sync.run();

  const page = await open(url);
  expect(page.ids).toEqual(own.map(({ document }) => document.id));
  expect(page.text).toContain('&lt;b&gt;7');
  expect(page.text).not.toMatch(/Gate code|555-0100|Alder Street/);
  const { orgId: otherOrgId } = await newCarrier(server);
  const { token } = (await readCopy(ana, id)).link;
  for (const wrong of [
    `${url}/${transfer.document.id}`,
    `${url}/${neighbors.id}`,
    url.slice(0, -1),
    url.replace(token, derivedId('customerLink', token)),
    url.replace(carrier.organisation.id, otherOrgId),
    `${server.direct.serverUrl}/copy/%00/${token}`,
  ]) {
    expect((await open(wrong)).status).toBe(404);
  }
  const asBearer = connect(server, { token });
  await expect(asBearer.pull()).rejects.toMatchObject({ status: 401 });
});

test('the page is in the language that the customer signed in', async () => {
  const { carrier, ana } = scene;
  const move = await carrier.addShipment(carrier.packer, {
    build: house => {
      const { signingsFor } = house;
      house.signingsFor = sitting =>
        signingsFor(sitting).map((signing, at) => ({
          ...signing,
          language: sitting.signers[at].role === 'customer' ? 'es' : 'en',
        }));
      house.addItem('B1');
      house.sign({ purpose: 'inventory' });
    },
  });
  await ana.workspace.sync.run();
  await download(ana.workspace, move.job.shipment.id);
  const url = await makeUrl(ana, move.job.shipment.id);
  await ana.workspace.sync.run();
  expect((await open(url)).text).toMatch(
    /<html lang="es">[^]*Inventario \(PDF\)[^]*Firmado el/,
  );
});

test('only an admin revokes, for good, and the links of both phones', async () => {
  const { ana, ben, server, carrier, shipmentId } = scene;
  const { id: documentId } = await signInventory();
  await scene.syncBoth();
  const urls = [await makeUrl(ana), await makeUrl(ben)];
  await scene.syncBoth();
  const listStatuses = () =>
    Promise.all(
      [...urls, `${urls[0]}/${documentId}`].map(
        async url => (await open(url)).status,
      ),
    );
  const { link } = await readCopy(ana);
  const edit = (user, fields) =>
    connect(server, user).statuses(change('customerLinks', link.id, fields));
  expect(await edit(carrier.driver, { revoked: true })).toEqual([403]);
  expect(await listStatuses()).toEqual([200, 200, 200]);

  const office = await openTestPhone(server, carrier.admin);
  await office.workspace.sync.run();
  await download(office.workspace, shipmentId);
  await revokeCustomerLinks(office.workspace, shipmentId);
  await office.workspace.sync.run();
  await office.discard();
  await noteLinkShared(ana.workspace, shipmentId);
  await scene.syncBoth();
  expect(await edit(carrier.admin, { revoked: false })).toEqual([400]);
  expect(await listStatuses()).toEqual([404, 404, 404]);
  expect(await readCopy(ben)).toMatchObject({ link: null, isRevoked: true });

  const fresh = await makeUrl(ben);
  await scene.syncBoth();
  expect((await open(fresh)).ids).toEqual([documentId]);
  expect(await listStatuses()).toEqual([404, 404, 404]);
});
