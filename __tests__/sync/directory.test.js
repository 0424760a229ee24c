import { newId } from '../../src/domain/ids.js';
import { pickOrder } from '../../src/domain/orders/orders.js';
import { changeOrder } from '../../src/store/actions/orders.js';
import { todayIso } from '../../src/utils/dates.js';
import { change } from '../support/backendFixtures.js';
import { download, newOrder } from '../support/fieldWork.js';
import { openTestPhone } from '../support/testPhone.js';
import { noAnswer, withTwoPhones } from '../support/twoPhones.js';

const scene = withTwoPhones();

const findHeader = ({ workspace }, id) =>
  workspace.directory.get('shipments', id);

const setNotes = (phone, id, notes) => {
  const before = pickOrder(findHeader(phone, id));
  return changeOrder(phone.workspace, id, before, { ...before, notes });
};

describe('an order’s notes', () => {
  let id;

  beforeEach(async () => {
    id = await newOrder(scene.ana.workspace, { notes: 'Gate code 4471' });
    await setNotes(scene.ana, id, 'Gate code 9902');
    await scene.syncBoth();
  });

  test('reach only a phone that holds the shipment', async () => {
    expect(JSON.stringify(findHeader(scene.ben, id))).not.toMatch(/Gate code/);
    await download(scene.ben.workspace, id);
    expect(findHeader(scene.ben, id).notes).toBe('Gate code 9902');
    expect(findHeader(scene.ben, id)).toEqual(findHeader(scene.ana, id));
  });

  test('follow their changes there, and cost no request while they stay the same', async () => {
    const { ana, ben } = scene;
    await download(ben.workspace, id);
    await setNotes(ana, id, 'Ring the bell');
    await scene.syncBoth();
    expect(findHeader(ben, id).notes).toBe('Ring the bell');

    const before = pickOrder(findHeader(ana, id));
    await changeOrder(ana.workspace, id, before, {
      ...before,
      phone: '555 0142',
    });
    await ana.workspace.sync.run();
    const routes = [];
    ben.controls.network = (request, send) => {
      routes.push(request.route);
      return send();
    };
    await ben.workspace.sync.run();
    expect(routes).not.toContain(`get /sync/shipments/${id}`);
    expect(findHeader(ben, id)).toEqual(findHeader(ana, id));
  });

  test('cannot be overwritten by someone who was not shown them', async () => {
    await expect(setNotes(scene.ben, id, 'Park behind')).rejects.toThrow(
      /notes have not reached this phone/,
    );
  });
});

test('a new phone has its own and today’s jobs before the old ones', async () => {
  const { server, carrier } = scene;
  const order = (number, moveDate, more) =>
    change('shipments', newId(), {
      number,
      source: 'assigned',
      customerName: 'Pat Lee',
      originAddress: '9 Elm Rd, Waco, TX',
      destAddress: '4 Pine Ave, Buda, TX',
      moveDate,
      ...more,
    });
  await carrier.apiOf(carrier.admin).push({
    changes: [
      ...Array.from({ length: 1100 }, (_, at) =>
        order(`OLD-${at}`, '2020-03-01'),
      ),
      order('OWN', '2031-01-01', { assignedUserIds: [carrier.driver.id] }),
      order('TODAY', todayIso()),
    ],
  });
  const phone = await openTestPhone(server, carrier.driver);
  const { api, sync, directory } = phone.workspace;
  const { pull } = api;
  api.pull = noAnswer;
  await expect(sync.run()).rejects.toThrow();

  const numbers = directory.all('shipments').map(({ number }) => number);
  expect(numbers).toEqual(expect.arrayContaining(['OWN', 'TODAY']));
  expect(numbers).not.toContain('OLD-0');
  expect(directory.count('crew')).toBe(3);
  expect(sync.status().lacksOlderShipments).toBe(true);

  api.pull = pull;
  await sync.run();
  expect(directory.count('shipments')).toBe(1103);
  expect(sync.status().lacksOlderShipments).toBe(false);

  // After a restart they are read from the phone in the same order.
  await phone.restart();
  const firstRead = phone.workspace.directory.all('shipments').slice(0, 3);
  expect(firstRead.map(({ number }) => number)).toEqual(
    expect.arrayContaining(['OWN', 'TODAY']),
  );
  await phone.discard();
});
