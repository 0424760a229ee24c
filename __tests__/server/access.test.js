import * as v from 'valibot';
import { createMove } from '../../server/demo/sample/move.js';
import { routes } from '../../server/routes/index.js';
import { newId } from '../../src/domain/ids.js';
import { change, jpeg, newCarrier, pdf } from '../support/backendFixtures.js';
import { PASSWORD } from '../support/realBackend.js';
import { sha256 } from '../support/sha256.js';
import { call, everythingIn, serverWorld } from './http.js';

const world = serverWorld();

// A carrier with one of everything, and a token for each kind of caller.
const furnish = async () => {
  const { server, orgId, admin, driver, packer, join } = world;
  const move = createMove({ shipmentId: 'job', crew: [driver.user] });
  move.addItem('B1');
  const [inventory] = move.sign({ purpose: 'inventory' });
  await driver.send(...move.changes);
  const photo = await jpeg();
  await driver.uploadPhoto('photo', photo.hash, photo.file);
  await server.addLoads(orgId, [
    { loadId: 'load', loadNumber: 'LD-1', driverEmail: driver.user.email },
  ]);
  await driver.linkLoad('job', 'load');
  const removed = await join('admin');
  await server.removeUser(removed.user);
  await removed.handIn([change('items', 'B1', { name: 'Desk' })]);
  const key = await admin.createKey('Loads');
  const stranger = (await newCarrier(server)).admin;
  return {
    photo,
    pdf: await pdf(inventory),
    ids: {
      shipments: 'job',
      photos: 'photo',
      loads: 'load',
      documents: inventory.document.id,
      crew: packer.user.id,
      keys: key.id,
      'hand-ins': (await admin.handIns()).handIns[0].id,
      invite: (await admin.resetMember(packer.user.id)).inviteUrl.slice(8),
    },
    tokens: {
      nobody: undefined,
      noOrg: (await server.addUser({ orgId: null })).token,
      stranger: stranger.user.token,
      strangersKey: (await stranger.createKey('Loads')).key,
      removed: removed.user.token,
      packer: packer.user.token,
      driver: driver.user.token,
      admin: admin.user.token,
      key: key.key,
    },
  };
};

const everyone = status => ({
  nobody: status,
  noOrg: status,
  stranger: status,
  strangersKey: status,
  removed: status,
  packer: status,
  driver: status,
  admin: status,
  key: status,
});

// `stranger` is another organisation's admin, asking with this one's ids.
const crew = (stranger = 200) => ({
  ...everyone(401),
  ...{ noOrg: 403, removed: 403, stranger },
  ...{ packer: 200, driver: 200, admin: 200 },
});
const admins = (stranger = 200, admin = 200) => ({
  ...crew(stranger),
  ...{ packer: 403, driver: 403, admin },
});
const keys = (strangersKey = 200, key = 200) => ({
  ...everyone(401),
  ...{ strangersKey, key },
});

const json = body => () => ({ json: body });
const file = text => () => ({ parts: { file: new Blob([text]) } });
const signIn = () => ({
  email: world.packer.user.email,
  redirectUri: 'movinginventory://signed-in',
  state: 's',
  codeChallenge: sha256('v', 'base64url'),
});
const edit = () => ({
  json: { changes: [change('items', 'B1', { name: 'Sofa' })] },
});

const table = {
  'GET /health': [everyone(200)],
  'GET /openapi.json': [everyone(200)],
  'POST /auth/start': [everyone(200), () => ({ json: signIn() })],
  'GET /auth/sign-in': [everyone(200), () => ({ query: signIn() })],
  'POST /auth/sign-in': [
    everyone(303),
    () => ({ form: { ...signIn(), password: PASSWORD } }),
  ],
  'POST /auth/token': [
    everyone(401),
    ({ tokens }) => ({
      json: { token: tokens.admin, codeVerifier: 'v'.repeat(43) },
    }),
  ],
  'POST /auth/signout': [
    { ...everyone(204), nobody: 401, key: 401, strangersKey: 401 },
  ],
  'GET /invite/:token': [everyone(200)],
  // The link itself is the authority, and the first caller uses it up.
  'POST /invite/:token': [
    { ...everyone(404), nobody: 200 },
    () => ({ form: { password: PASSWORD } }),
  ],
  'GET /me': [crew()],
  'GET /sync': [crew(404), () => ({ query: { shipment: 'job' } })],
  'GET /sync/current': [crew()],
  'GET /sync/shipments/:id': [crew(404)],
  'GET /items': [crew(), () => ({ query: { q: '48213 1' } })],
  'POST /sync': [crew(), edit],
  'POST /sync/hand-in': [{ ...admins(403, 403), removed: 200 }, edit],
  'POST /sync/copies': [
    { ...crew(204), packer: 204, driver: 204, admin: 204 },
    json({ statements: [], snapshots: {} }),
  ],
  'POST /phones': [crew(), json({ phoneKey: `${'A'.repeat(43)}=` })],
  'GET /phones/last-syncs': [crew()],
  'GET /shipments/:id/copy': [crew(404)],
  'GET /catalog': [crew()],
  'POST /photos': [
    { ...crew(), removed: 200 },
    ({ photo }) => ({ parts: { id: 'photo', file: photo.file } }),
  ],
  'GET /photos/:id': [crew(404)],
  'GET /documents/:id/snapshot': [crew(404)],
  'GET /documents/:id/pdf': [crew(404)],
  'POST /documents/:id/pdf': [
    // The admin comes after the signer, and repeats bytes that are known by then.
    { ...crew(424), packer: 403 },
    ({ pdf: { hash, file: blob } }) => ({ parts: { hash, file: blob } }),
  ],
  // The link is the only key. customerCopy.test.js tries real ones.
  'GET /copy/:orgId/:token': [everyone(404)],
  'GET /copy/:orgId/:token/:documentId': [everyone(404)],
  'GET /loads': [crew()],
  'POST /shipments/:id/link': [
    { ...crew(404), packer: 403 },
    json({ loadId: 'load' }),
  ],
  'POST /shipments/:id/join': [admins(404, 409), json({ into: 'job' })],
  'POST /shipments/:id/close': [admins(404)],
  'PUT /organisation': [admins(), json({ name: 'Birch Movers' })],
  'GET /crew': [admins()],
  'POST /crew': [
    admins(),
    () => ({ json: { name: 'N', email: `${newId()}@x.test`, role: 'admin' } }),
  ],
  'POST /crew/:id/reset': [admins(404)],
  'PATCH /crew/:id': [admins(404), json({ role: 'admin' })],
  'DELETE /crew/:id': [admins(404)],
  'GET /hand-ins': [admins()],
  'POST /hand-ins/:id/accept': [admins(404)],
  'POST /hand-ins/:id/discard': [admins(404, 204)],
  'GET /keys': [admins()],
  'POST /keys': [admins(), json({ name: 'Loads' })],
  'DELETE /keys/:id': [admins(404, 204)],
  'POST /import/shipments': [
    admins(),
    file('Order #,Customer,Origin,Destination,Move Date\n1,A,B,C,2027-01-06'),
  ],
  'POST /import/loads': [admins(), file('Load ID,Load #\nload,LD-2')],
  'GET /attention': [admins()],
  'GET /shipments/:id/documents': [crew(404)],
  'GET /reports/shipments.csv': [admins()],
  'GET /reports/items.csv': [admins()],
  'GET /reports/cartons.csv': [admins()],
  'GET /reports/custodians.csv': [admins()],
  'GET /reports/findings.csv': [admins()],
  'PUT /companion/loads': [
    keys(),
    json({ loads: [{ loadId: 'load', loadNumber: 'LD-2' }] }),
  ],
  'DELETE /companion/loads/:loadId': [keys(404, 204)],
  'GET /companion/loads/:loadId/shipments': [keys()],
  'POST /companion/shipments/:id/reject': [keys(404)],
};

const lineOf = ({ method, url }) => `${method} ${url}`;

test('the table lists every route', () => {
  expect(Object.keys(table).sort()).toEqual(routes.map(lineOf).sort());
});

test.each(Object.keys(table))('%s', async line => {
  const [expected, contentFor = () => ({})] = table[line];
  const { server, orgId } = world;
  const furniture = await furnish();
  const { ids, tokens } = furniture;
  const { replies, access } = routes.find(route => lineOf(route) === line);
  const filled = line.replace(/([\w-]+)\/:\w+/, (_, of) => `${of}/${ids[of]}`);
  const ours = new RegExp(`${orgId}|Schmidt|AB-204471|LD-1|${ids.keys}`);

  const statuses = {};
  let before = await everythingIn(server, orgId);
  for (const [caller, token] of Object.entries(tokens)) {
    const { query, ...content } = contentFor(furniture);
    const reply = await call(
      server,
      `${filled}?${new URLSearchParams(query)}`,
      {
        token,
        ...content,
      },
    );
    statuses[caller] = reply.status;

    const after = await everythingIn(server, orgId);
    const isOutsider = caller.startsWith('stranger') && access !== 'anyone';
    if (reply.status >= 400 || isOutsider) {
      expect(reply.text).not.toMatch(ours);
      expect(after).toEqual(before);
    }
    before = after;
    if (reply.status === 200 && replies) {
      expect(v.safeParse(replies, reply.json).issues).toBeUndefined();
    }
  }
  expect(statuses).toEqual(expected);
});
