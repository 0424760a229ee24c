import { createMove } from '../../server/demo/sample/move.js';
import { up as addImportedRows } from '../../server/storage/migrations/002-imported-rows.js';
import { inLocale } from '../../src/domain/language/index.js';
import { readCities } from '../../src/domain/orders/addresses.js';
import {
  listStanding,
  listVersions,
} from '../../src/domain/records/versions.js';
import { change } from '../support/backendFixtures.js';
import { call, everythingIn, serverWorld } from './http.js';

const world = serverWorld();

const HEADER = 'Order #,Customer,Origin,Destination,Move Date';

const importLines = (
  lines,
  dateOrder,
  { kind = 'shipments', ...options } = {},
) =>
  world.admin.importFile(
    kind,
    new Blob([lines.join('\n')]),
    dateOrder,
    options,
  );

const importOrder = (
  { origin = 'Denver', phone = '', notes = '', crew = [] } = {},
  options,
) =>
  importLines(
    [
      `${HEADER},Phone,Notes,Assigned to`,
      `007,Ruiz,"${origin}",Austin,2027-01-06,${phone},${notes},${crew.map(({ user }) => user.email).join(';')}`,
    ],
    undefined,
    options,
  );

const fetchOrder = async () => (await world.admin.pull()).shipments[0];

const editInApp = async fields => {
  const edit = change('shipments', (await fetchOrder()).id, fields);
  await world.admin.send({ ...edit, updatedAt: new Date().toISOString() });
};

describe('importing shipments', () => {
  test('again updates, does not duplicate, and keeps the crew’s notes', async () => {
    const { packer } = world;
    const lines = name => [
      `${HEADER},Assigned to`,
      `007,${name},Denver,Austin,2027-01-06,${packer.user.email}`,
      '008,Lee,Boise,Reno,2027-01-07,',
    ];
    expect(await importLines(lines('Ruiz'))).toMatchObject({ created: 2 });
    const { shipments, cursor } = await packer.pull();
    expect(shipments[0]).toMatchObject({
      number: '007',
      source: 'assigned',
      status: 'draft',
      createdBy: null,
      assignedUserIds: [packer.user.id],
    });
    expect(await importLines(lines('Ruiz'))).toMatchObject({ unchanged: 2 });
    expect((await packer.pull({ since: cursor })).shipments).toEqual([]);
    const note = change('shipments', shipments[0].id, { notes: 'Gate 4' });
    await packer.send({ ...note, updatedAt: shipments[0].updatedAt });
    expect(await importLines(lines('Ruiz-Diaz'))).toMatchObject({
      created: 0,
      updated: 1,
      unchanged: 1,
    });
    expect(await packer.get('shipments', shipments[0].id)).toMatchObject({
      customerName: 'Ruiz-Diaz',
      notes: 'Gate 4',
    });
  });

  test('leaves a signed shipment’s details alone, and says so', async () => {
    const { admin } = world;
    const move = createMove({
      crew: [admin.user],
      order: { source: 'assigned' },
    });
    move.addItem('B1');
    move.sign({ purpose: 'inventory' });
    await admin.send(...move.changes);
    expect(
      await importLines([HEADER, 'AB-204471,Lee,A,B,2027-01-06']),
    ).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 1,
      locked: ['AB-204471'],
    });
  });

  test.each([
    ['bad_rows', /Line 3/, '2,Lee,A,B,soon,'],
    [
      'bad_rows',
      /Order 2: no@x.test is not in the crew/,
      '2,Lee,A,B,2027-01-06,no@x.test',
    ],
    ['date_order', /./, '2,Lee,A,B,03/04/2027,'],
  ])('imports nothing on %s (%s)', async (code, cause, line) => {
    const before = await everythingIn(world.server);
    await expect(
      importLines([`${HEADER},Assigned to`, '1,Ruiz,A,B,2027-01-06,', line]),
    ).rejects.toMatchObject({
      status: 400,
      body: { code, message: expect.stringMatching(cause), problems: [{}] },
    });
    expect(await everythingIn(world.server)).toEqual(before);
  });

  test('reads dates in the order that it is told', async () => {
    await importLines([HEADER, '1,Lee,A,B,03/04/2027'], 'dmy');
    expect((await world.admin.pull()).shipments[0].moveDate).toBe('2027-04-03');
  });
});

describe.each([
  ['an order', async () => {}],
  [
    'an order that 0.2.0 imported',
    async ({ db }) => {
      await db.schema.dropTable('importedRows').execute();
      await addImportedRows(db);
    },
  ],
])('importing %s again', (_, upgrade) => {
  const importThenEdit = async (row, fields) => {
    await importOrder(row);
    await editInApp(fields);
    await upgrade(world.server.backend);
  };

  test('from the same file keeps all that was done in the app', async () => {
    const row = { crew: [world.packer] };
    const edits = {
      assignedUserIds: [world.driver.user.id],
      phone: '269 555 0142',
      notes: 'Gate 4',
      moveDate: '2027-01-09',
    };
    await importThenEdit(row, edits);
    expect(await importOrder(row)).toMatchObject({ unchanged: 1, rows: [] });
    expect(await fetchOrder()).toMatchObject(edits);
  });

  test('applies only what the file changed, and lists it', async () => {
    const { packer, driver, admin } = world;
    await importThenEdit(
      { crew: [packer], phone: '555-0100', notes: 'Piano' },
      {
        assignedUserIds: [packer.user.id, driver.user.id],
        phone: '555-0142',
        moveDate: '2027-01-09',
      },
    );
    const { rows } = await importOrder({ crew: [admin], phone: '555-0199' });
    expect(rows).toEqual([
      {
        line: 2,
        number: '007',
        name: 'Ruiz',
        outcome: 'updated',
        changes: [
          { field: 'notes', from: 'Piano', to: '' },
          {
            field: 'phone',
            from: '555-0142',
            to: '555-0199',
            replacesEdit: true,
          },
          {
            field: 'assignedTo',
            from: `${packer.user.name}, ${driver.user.name}`,
            to: `${driver.user.name}, ${admin.user.name}`,
          },
        ],
      },
    ]);
    const order = await fetchOrder();
    expect(order).toMatchObject({ moveDate: '2027-01-09', phone: '555-0199' });
    expect(order.assignedUserIds.sort()).toEqual(
      [driver.user.id, admin.user.id].sort(),
    );
  });

  test('with a cell emptied keeps what the crew put in its place', async () => {
    await importThenEdit({ notes: 'Piano' }, { notes: 'Piano, and a safe' });
    await importOrder();
    expect((await fetchOrder()).notes).toBe('Piano, and a safe');
  });

  test('with a new note keeps the crew’s beside it', async () => {
    await importThenEdit({ notes: 'Piano' }, { notes: 'Gate 4' });
    await importOrder({ notes: 'Two pianos' });
    const order = await fetchOrder();
    expect(order.notes).toBe('Two pianos');
    expect(
      listStanding(listVersions(order, 'notes')).map(({ value }) => value),
    ).toContain('Gate 4');
  });

  test.each([
    ['5 Elm St, Boise, ID', 'Boise'],
    ['12 Oak St, Denver, CO 80226', 'Lakewood'],
  ])('with the origin %s shows the city %s', async (origin, city) => {
    await importThenEdit(
      { origin: '12 Oak St, Denver' },
      { originCity: 'Lakewood' },
    );
    await importOrder({ origin });
    expect(readCities(await fetchOrder()).origin).toBe(city);
  });

  test('after its deletion names it, and restores it when asked', async () => {
    await importThenEdit({}, { deleted: true });
    const row = { phone: '555-0100' };
    expect(await importOrder(row)).toMatchObject({
      updated: 0,
      unchanged: 0,
      deleted: ['007'],
    });
    expect(await fetchOrder()).toMatchObject({ deleted: true, phone: '' });
    expect(await importOrder(row, { restore: ['007'] })).toMatchObject({
      restored: 1,
      deleted: [],
    });
    expect(await fetchOrder()).toMatchObject({ deleted: false, ...row });
  });
});

test('problems come in the language of the app that asks, and of no other', async () => {
  const listProblems = locale =>
    inLocale(locale, () =>
      importLines([
        `${HEADER},Phone`,
        '1,,A,B,soon,',
        '2,Lee,A,B,2027-01-06,abc',
      ]),
    ).catch(({ body }) => body.problems.map(({ message }) => message));
  expect(await listProblems('es-US')).toEqual([
    'Cliente: Está vacío.',
    expect.stringContaining('"soon" no es una fecha'),
    'Teléfono: "abc" no es un número de teléfono.',
  ]);
  expect((await listProblems('en-US'))[0]).toBe('Customer: This is empty.');
});

test('a preview saves nothing, and says what saving then does', async () => {
  await importOrder();
  const row = { phone: '555-0100', crew: [world.driver] };
  const before = await everythingIn(world.server);
  const preview = await importOrder(row, { preview: true });
  expect(await everythingIn(world.server)).toEqual(before);
  expect(preview.updated).toBe(1);
  expect(await importOrder(row)).toEqual(preview);
});

test('a removed member’s address blocks nothing, and assigns nobody', async () => {
  const { server, packer, driver } = world;
  await server.removeUser(packer.user);
  const { rows } = await importOrder({ crew: [packer, driver] });
  expect(rows).toMatchObject([{ removedCrew: [packer.user.name] }]);
  expect((await fetchOrder()).assignedUserIds).toEqual([driver.user.id]);
});

test('unreadable rows and unknown crew come together, by line', async () => {
  const { body } = await importLines([
    `${HEADER},Assigned to`,
    '1,Lee,A,B,2027-01-06,no@x.test',
    '2,,A,B,soon,none@x.test',
  ]).catch(error => error);
  expect(body.problems.map(({ line }) => line)).toEqual([2, 3, 3, 3]);
});

test('a phone number needs digits', async () => {
  await expect(importOrder({ phone: 'abc' })).rejects.toThrow(
    'Line 2: Phone: "abc" is not a phone number.',
  );
});

test('the customer’s e-mail is imported', async () => {
  await importLines([
    `${HEADER},E-mail`,
    '1,Lee,A,B,2027-01-06,Lee@example.com',
  ]);
  expect((await fetchOrder()).customerEmail).toBe('lee@example.com');
});

test('the same file of loads does not undo the load app’s work', async () => {
  const { server, admin, orgId } = world;
  const importLoads = options =>
    importLines(['Load #,From', 'L1,Waco', 'L2,Buda'], undefined, {
      kind: 'loads',
      ...options,
    });
  await importLoads();
  await server.addLoads(orgId, [{ loadId: 'L1', origin: 'Reno' }]);
  const { key } = await admin.createKey('Loads');
  await call(server, 'DELETE /companion/loads/L2', { token: key });
  expect(await importLoads()).toMatchObject({ unchanged: 1, deleted: ['L2'] });
  await importLoads({ restore: ['L2'] });
  expect((await admin.loads()).loads).toMatchObject([
    { origin: 'Reno' },
    { origin: 'Buda' },
  ]);
});
