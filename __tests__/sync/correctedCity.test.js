import { readCities } from '../../src/domain/orders/addresses.js';
import { pickOrder } from '../../src/domain/orders/orders.js';
import { changeOrder } from '../../src/store/actions/orders.js';
import { addCarrier } from '../support/carrier.js';
import { download, sign, tagItem } from '../support/fieldWork.js';
import { startRealBackend } from '../support/realBackend.js';
import { openTestPhone } from '../support/testPhone.js';
import { importShipments } from '../../server/services/imports.js';

const OAK = '12 Oak St, Denver';
const ELM = '5 Elm St, Boise, ID';

let server, carrier, ana, ben, shipmentId;

const importOrder = originAddress =>
  importShipments(server.backend, carrier.organisation.id, [
    {
      number: '007',
      customerName: 'Ruiz',
      originAddress,
      destAddress: 'Austin',
      moveDate: '2027-01-06',
    },
  ]);

const findOrder = ({ workspace }) =>
  workspace.directory.get('shipments', shipmentId);

const editOrder = (phone, fields) => {
  const before = pickOrder(findOrder(phone));
  return changeOrder(phone.workspace, shipmentId, before, {
    ...before,
    ...fields,
  });
};

const listCities = async () => {
  for (const phone of [ben, ana, ben]) {
    await phone.workspace.sync.syncRecords();
  }
  const [stored] = (await carrier.records()).shipments;
  return [stored, findOrder(ana), findOrder(ben)].map(
    order => readCities(order).origin,
  );
};

beforeEach(async () => {
  server = await startRealBackend();
  carrier = await addCarrier(server);
  ana = await openTestPhone(server, carrier.packer);
  ben = await openTestPhone(server, carrier.driver);
  await importOrder(OAK);
  shipmentId = (await carrier.records()).shipments[0].id;
  await listCities();
});

afterEach(async () => {
  await ana.discard();
  await ben.discard();
  await server.stop();
});

describe.each([
  [ELM, 'Boise'],
  [`${OAK}, CO 80226`, 'Lakewood'],
])('a city corrected offline, when an import gives %s', (address, city) => {
  test('afterwards', async () => {
    await editOrder(ana, { originCity: 'Lakewood' });
    await importOrder(address);
    expect(await listCities()).toEqual([city, city, city]);
  });

  test('beforehand', async () => {
    await importOrder(address);
    await editOrder(ana, { originCity: 'Lakewood' });
    await ana.restart();
    expect(await listCities()).toEqual([city, city, city]);
  });
});

test('a dropped correction can be made again for the new address', async () => {
  await editOrder(ana, { originCity: 'Lakewood' });
  await editOrder(ben, { originAddress: ELM });
  expect(await listCities()).toEqual(Array(3).fill('Boise'));
  await editOrder(ana, { originCity: 'Lakewood' });
  expect(await listCities()).toEqual(Array(3).fill('Lakewood'));
});

test('a correction that is typed again beside a new address stays', async () => {
  await editOrder(ana, { originCity: 'Lakewood' });
  await editOrder(ana, { originAddress: ELM, originCity: 'Lakewood' });
  expect(await listCities()).toEqual(Array(3).fill('Lakewood'));
});

test('a signed order has the city of the address that was signed', async () => {
  await download(ana.workspace, shipmentId);
  await editOrder(ana, { originCity: 'Lakewood' });
  await tagItem(ana.workspace, shipmentId);
  await sign(ana.workspace, shipmentId, { purpose: 'inventory' });
  await importOrder(ELM);
  expect(await listCities()).toEqual(Array(3).fill('Lakewood'));
});
