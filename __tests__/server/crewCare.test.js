import { createMove } from '../../server/demo/sample/move.js';
import { releaseEarlierDepartures } from '../../server/services/departures.js';
import { MINUTE } from '../../src/domain/durations.js';
import { newId } from '../../src/domain/ids.js';
import { inLocale } from '../../src/domain/language/index.js';
import { change, jpeg, newOrder } from '../support/backendFixtures.js';
import { PASSWORD } from '../support/realBackend.js';
import { sha256 } from '../support/sha256.js';
import { call, serverWorld } from './http.js';

let skew = 0;
const world = serverWorld({ now: () => Date.now() + skew });

const findMember = async ({ user }) =>
  (await world.admin.crew()).crew.find(({ id }) => id === user.id);

describe('a member', () => {
  test('is invited only with an address that sign-in takes', async () => {
    await expect(
      world.admin.invite({
        name: 'Ana',
        email: 'typo@example,com',
        role: 'packer',
      }),
    ).rejects.toMatchObject({
      status: 400,
      message: expect.stringMatching(/^email/),
    });
  });

  test('can be corrected, and keeps their account while the old address is reused', async () => {
    const { server, admin, packer, orgId } = world;
    const [wrong, right] = [newId(), newId()].map(id => `${id}@example.com`);
    const { user } = await admin.invite({
      name: 'Bne',
      email: wrong,
      role: 'driver',
    });
    await server.addLoads(orgId, [
      { loadId: 'a', loadNumber: 'LD-1', driverEmail: right },
    ]);
    await admin.correctMember(user.id, {
      name: 'Ben',
      email: right.toUpperCase(),
    });
    await admin.invite({ name: 'Other', email: wrong, role: 'packer' });

    expect(await findMember({ user })).toMatchObject({
      name: 'Ben',
      email: right,
      role: 'driver',
    });
    expect((await packer.get('crew', user.id)).name).toBe('Ben');
    expect((await admin.loads()).loads[0].driverUserId).toBe(user.id);
    await expect(
      admin.correctMember(user.id, { email: packer.user.email }),
    ).rejects.toMatchObject({ status: 409 });
  });

  test('shows when they last synced', async () => {
    const { packer } = world;
    const readSyncedAt = async () => (await findMember(packer)).syncedAt;
    expect(await readSyncedAt()).toBeNull();
    await packer.pull({ scope: 'directory' });
    const first = Date.parse(await readSyncedAt());
    skew += 10 * MINUTE;
    await packer.pull({ scope: 'directory' });
    expect(Date.parse(await readSyncedAt()) - first).toBeGreaterThanOrEqual(
      10 * MINUTE,
    );
  });

  test('leaves open shipments and rolls when removed, and handed-in work does not put them back', async () => {
    const { admin, packer, driver } = world;
    const assignedUserIds = [packer.user.id, driver.user.id];
    const roll = {
      prefix: 'B',
      colour: 'blue',
      startNo: 1,
      endNo: 9,
      nextNo: 1,
      holderUserId: packer.user.id,
    };
    await admin.send(
      newOrder('open', { assignedUserIds }),
      newOrder('closed', { assignedUserIds }),
      change('tagRolls', 'held', roll),
    );
    await admin.closeShipment('closed');
    await admin.removeMember(packer.user.id);
    await packer.handIn([change('tagRolls', 'late', roll)]);
    await admin.acceptHandIn((await admin.handIns()).handIns[0].id);

    expect((await admin.get('shipments', 'open')).assignedUserIds).toEqual([
      driver.user.id,
    ]);
    expect(
      (await admin.get('shipments', 'closed')).assignedUserIds,
    ).toHaveLength(2);
    expect((await admin.pull()).tagRolls).toMatchObject([
      { holderUserId: null },
      { holderUserId: null },
    ]);
  });

  test('who was removed under 0.2.0 leaves them at the upgrade', async () => {
    const { admin, packer, driver, server } = world;
    await admin.send(
      newOrder('open', { assignedUserIds: [packer.user.id, driver.user.id] }),
      change('tagRolls', 'held', {
        prefix: 'B',
        colour: 'blue',
        startNo: 1,
        endNo: 9,
        nextNo: 1,
        holderUserId: packer.user.id,
      }),
    );
    await server.backend.db
      .updateTable('users')
      .set({ removed: 1 })
      .where('id', '=', packer.user.id)
      .execute();
    const { cursor } = await admin.pull();
    await releaseEarlierDepartures(server.backend);
    expect(await admin.pull({ since: cursor })).toMatchObject({
      shipments: [{ assignedUserIds: [driver.user.id] }],
      tagRolls: [{ holderUserId: null }],
    });
  });
});

describe('after choosing a password', () => {
  let cookie, inviteUrl;
  const signInPage = (fields, method = 'GET') => {
    const form = new URLSearchParams({
      email: world.packer.user.email,
      redirectUri: `${world.server.serverUrl}/`,
      state: 's',
      codeChallenge: sha256('v'.repeat(43), 'base64url'),
      ...fields,
    });
    return fetch(`${world.server.serverUrl}/auth/sign-in?${form}`, {
      method,
      redirect: 'manual',
      headers: { cookie },
      body: method === 'POST' ? form : undefined,
    });
  };

  beforeEach(async () => {
    ({ inviteUrl } = await world.admin.resetMember(world.packer.user.id));
    const { headers } = await call(world.server, `POST ${inviteUrl}`, {
      form: { password: PASSWORD },
    });
    [cookie] = headers.get('set-cookie').split(';');
  });

  test('that browser signs in once without it, and as nobody else', async () => {
    const other = { email: world.admin.user.email };
    expect((await signInPage(other)).status).toBe(200);
    expect((await signInPage(other, 'POST')).status).toBe(401);
    const token = new URL(
      (await signInPage()).headers.get('location'),
    ).searchParams.get('token');
    const { json } = await call(world.server, 'POST /auth/token', {
      json: { token, codeVerifier: 'v'.repeat(43) },
    });
    expect((await call(world.server, 'GET /me', json)).json.user.id).toBe(
      world.packer.user.id,
    );
    expect(await (await signInPage()).text()).toContain('type="password"');
  });

  test('the phone app needs one tap, within half an hour', async () => {
    const app = { redirectUri: 'movinginventory://signed-in' };
    expect(await (await signInPage(app)).text()).not.toContain(
      'type="password"',
    );
    skew += 31 * MINUTE;
    expect((await signInPage(app, 'POST')).status).toBe(401);
    skew -= 31 * MINUTE;
    expect((await signInPage(app, 'POST')).status).toBe(303);
  });

  test('the used link leads to sign-in', async () => {
    expect((await call(world.server, `GET ${inviteUrl}`)).text).toContain(
      '<a href="/">Sign in</a>',
    );
  });
});

test('a USDOT number is digits', async () => {
  const save = dotNumber =>
    world.admin.saveOrganisation({ name: 'Alder', dotNumber });
  await expect(save('abc')).rejects.toMatchObject({ status: 400 });
  expect((await save('USDOT 0123456')).organisation.dotNumber).toBe('0123456');
});

test('a load is linked only as the driver saw it', async () => {
  const { server, orgId, driver } = world;
  const load = {
    loadId: 'a',
    loadNumber: 'LD-1',
    driverEmail: driver.user.email,
  };
  await driver.send(newOrder('job'));
  await server.addLoads(orgId, [load]);
  const [seen] = (await driver.loads()).loads;
  await server.addLoads(orgId, [{ ...load, destination: 'Reno' }]);
  await expect(driver.linkLoad('job', 'a', seen.version)).rejects.toMatchObject(
    { status: 409 },
  );
  const [fresh] = (await driver.loads()).loads;
  expect(
    (await driver.linkLoad('job', 'a', fresh.version)).loadLink.state,
  ).toBe('linked');
});

test('a hand-in says what it holds, whatever else is in it', async () => {
  const { server, admin, driver } = world;
  const move = createMove({ shipmentId: 'job', crew: [driver.user] });
  move.addItem('B1', { name: 'Desk' });
  await driver.send(...move.changes.splice(0));
  move.addItem('B2', { name: 'Piano' });
  move.edit('items', 'B1', { room: 'Den' });
  move.sign({ purpose: 'inventory' });
  await server.removeUser(driver.user);
  await driver.handIn([
    ...move.changes,
    { id: 'junk', type: 'sittings', fields: null },
  ]);

  const [{ shipments }] = (await admin.handIns()).handIns;
  expect(shipments).toMatchObject([
    {
      number: 'AB-204471',
      customerName: 'Maria Schmidt',
      signed: [
        {
          details: [
            expect.stringMatching(/inventory/i),
            expect.stringMatching(/^Signed by/),
          ],
        },
      ],
      changes: expect.arrayContaining([
        { title: 'Item B2', details: expect.arrayContaining(['Name: Piano']) },
        { title: 'Item B1', details: ['Room: Den'] },
      ]),
    },
    { shipmentId: '', signed: [{ title: 'A change that cannot be read' }] },
  ]);

  const inSpanish = await inLocale('es-US', admin.handIns);
  expect(inSpanish.handIns[0].shipments[1].signed[0].title).toBe(
    'Un cambio que no se puede leer',
  );
});

test('unsigned changes and outstanding uploads are listed until they are dealt with', async () => {
  const { admin, driver } = world;
  const { hash, file } = await jpeg();
  const move = createMove({ shipmentId: 'job', crew: [driver.user] });
  const review = async () => {
    await driver.send(...move.changes.splice(0));
    return admin.attention();
  };
  move.addItem('B1');
  move.addPhoto('B1', { id: 'photo', hash, width: 64, height: 48 });
  expect((await review()).reviews).toEqual([
    { shipmentId: 'job', photos: 1, pdfs: 0 },
  ]);
  await driver.uploadPhoto('photo', hash, file);
  expect(await admin.attention()).toEqual({ isComplete: true, reviews: [] });
  move.sign({ purpose: 'inventory' });
  move.edit('items', 'B1', { name: 'Stool' });
  expect((await review()).reviews).toEqual([
    { shipmentId: 'job', photos: 0, pdfs: 1, unsignedChanges: 1 },
  ]);
});
