import { newOrder } from '../support/backendFixtures.js';
import { call, serverWorld } from './http.js';

const world = serverWorld({ requestsPerMinute: 1e6 });

const importOrders = count =>
  world.admin.importFile(
    'shipments',
    new Blob([
      'Order #,Customer,Origin,Destination,Move Date',
      ...Array.from(
        { length: count },
        (_, at) => `\nA${at},Lee,Boise,Reno,2027-01-07`,
      ),
    ]),
  );

test('what phones send during an import is kept beside it', async () => {
  let isImporting = true;
  const importing = importOrders(1000).finally(() => (isImporting = false));
  let sent = 0;
  while (isImporting && sent < 3000) {
    const { results } = await world.packer.push({
      changes: [newOrder(`own-${sent}`)],
    });
    expect(results[0].status).toBe(200);
    sent += 1;
  }
  expect(await importing).toMatchObject({ created: 1000 });
  expect((await world.driver.pull()).shipments).toHaveLength(1000 + sent);
});

test('writes go on after an import is refused', async () => {
  const file = new Blob([
    'Order #,Customer,Origin,Destination,Move Date,Assigned to\n',
    'A1,Lee,Boise,Reno,2027-01-07,stranger@example.com',
  ]);
  await expect(world.admin.importFile('shipments', file)).rejects.toMatchObject(
    {
      status: 400,
      code: 'bad_rows',
    },
  );
  expect(await importOrders(1)).toMatchObject({ created: 1 });
});

test('a large reply is compressed, and a small one is not', async () => {
  const { token } = world.admin.user;
  const encodingOf = async line =>
    (await call(world.server, line, { token })).headers.get('content-encoding');
  await importOrders(200);
  expect(await encodingOf('GET /sync')).toBe('gzip');
  expect(await encodingOf('GET /me')).toBeNull();
});
