import { readFile } from 'node:fs/promises';
import moment from 'moment';
import { openPhone } from './browser.js';

export const daysFromNow = days =>
  moment().add(days, 'days').format('YYYY-MM-DD');

// A desktop browser, on which `tap` is a click.
export const openDesk = async options => {
  const desk = await openPhone({
    width: 1366,
    height: 768,
    hasTouch: false,
    isMobile: false,
    ...options,
  });
  const { page } = desk;
  desk.tap = target =>
    (typeof target === 'string'
      ? page.getByRole('button', { name: target, exact: true })
      : target
    ).click();
  desk.go = name => page.getByRole('tab', { name, exact: true }).click();
  desk.chooseFile = async (buttonName, file) => {
    const chooser = page.waitForEvent('filechooser');
    await desk.tap(buttonName);
    await (await chooser).setFiles(file);
  };
  desk.download = async target => {
    const download = page.waitForEvent('download');
    await desk.tap(target);
    return readFile(await (await download).path());
  };
  return desk;
};

const handOver = (move, event, to, check = () => {}) => {
  const handOffId = move.start(event, to);
  move.job.contents.all('items').forEach(({ id }) => move.check(id));
  check();
  move.sign({ purpose: 'handOff', handOffId });
};

// A job for each thing that can go wrong, and one that is in order.
export const addTroubledJobs = async carrier => {
  const { backend, organisation, admin, driver, packer } = carrier;
  const add = (number, customerName, day, build, more) =>
    carrier.addShipment(admin, {
      order: {
        number,
        customerName,
        moveDate: daysFromNow(day),
        source: 'assigned',
        ...more,
      },
      startsAt: moment().subtract(3, 'days').valueOf(),
      build: move => {
        move.user = driver;
        // Ids are shared by a carrier's shipments.
        const ids = [1, 2, 3].map(tagNo => `${number}-${tagNo}`);
        const items = [
          {
            name: 'Piano',
            cubicFeet: 70,
            highValue: true,
            declaredValue: 9000,
          },
          { name: 'Mirror', cubicFeet: 5 },
          {
            name: 'Carton, 3.0 cu ft',
            cubicFeet: 3,
            carton: true,
            quantity: 4,
          },
        ];
        if (build) {
          items.forEach((item, at) =>
            move.addItem(`B${at + 1}`, { id: ids[at], ...item }),
          );
          build(move, ids);
        }
        move.user = admin;
      },
    });

  const delivered = await add(
    'AB-100',
    'Maria Schmidt',
    -3,
    (move, [piano, mirror]) => {
      move.sign({ purpose: 'inventory' });
      handOver(move, 'pickup', { kind: 'crew', userId: driver.id });
      handOver(move, 'delivery', { kind: 'customer' }, () => {
        move.check(mirror, { result: 'missing' });
        move.addFinding(piano, {
          conditionCodes: ['G'],
          locationCodes: ['top'],
        });
      });
    },
  );
  await add(
    'AB-101',
    'Thảo Nguyễn',
    0,
    (move, [piano]) => {
      move.sign({ purpose: 'inventory' });
      move.edit('items', piano, { name: 'Piano, upright' });
    },
    { destAddress: '77 Burnside Street, Portland, OR' },
  );
  await add('AB-99', 'Sean O’Brien', -2, null, {
    assignedUserIds: [packer.id],
  });
  const loaded = await add('AB-103', 'Birchwood Dental LLC', 4, null, {
    originAddress: '300 College Avenue, Fort Collins, CO',
  });
  await add('AB-104', 'Ann Zimmer', 9);
  await add('L-7K3M-Q9X2', 'Ann Zimmer', 9, null, { source: 'local' });
  const twice = await add('AB-105', 'Lee Park', 1, move => {
    const signed = move.job.contents.everything('documents');
    move.sign({ purpose: 'inventory' });
    // As a second phone would, which has not seen that signing.
    move.job.contents
      .everything('documents')
      .filter(one => !signed.includes(one))
      .forEach(({ id }) => move.job.contents.drop('documents', id));
    move.job.shipment = {
      ...move.job.shipment,
      signed: false,
      status: 'inventorying',
    };
    move.sign({ purpose: 'inventory' });
  });
  await add('AB-106', 'Mary Ann de la Cruz', 6);

  const load = {
    loadId: 'a',
    loadNumber: 'LD-5521',
    origin: 'Fort Collins, CO',
  };
  await backend.addLoads(organisation.id, [load]);
  await carrier.apiOf(admin).linkLoad(loaded.job.shipment.id, 'a');
  await backend.addLoads(organisation.id, [
    { ...load, destination: 'Reno, NV' },
  ]);
  await carrier.apiOf(driver).pull({ scope: 'directory' });
  return { delivered, twice };
};
